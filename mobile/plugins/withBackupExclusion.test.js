import { execFile } from 'node:child_process';
import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

const MOBILE_DIRECTORY = path.join(import.meta.dirname, '..');
const MODULES_DIRECTORY = path.join(MOBILE_DIRECTORY, '../node_modules');
const PROJECT_PATHS = ['package.json', 'app.config.js', 'assets', 'plugins', 'src/theme'];

let projectDirectory;

const readProjectFile = (filePath) => readFile(path.join(projectDirectory, filePath), 'utf8');

beforeAll(async () => {
  projectDirectory = await mkdtemp(path.join(tmpdir(), 'roadlark-prebuild-'));
  for (const projectPath of PROJECT_PATHS) {
    await cp(path.join(MOBILE_DIRECTORY, projectPath), path.join(projectDirectory, projectPath), { recursive: true });
  }
  await symlink(MODULES_DIRECTORY, path.join(projectDirectory, 'node_modules'), 'junction');
  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const args = [path.join(MODULES_DIRECTORY, 'expo/bin/cli'), 'prebuild', '--no-install'];
  await promisify(execFile)(process.execPath, args, { cwd: projectDirectory, env });
}, 180_000);

afterAll(() => rm(projectDirectory, { recursive: true, force: true }));

describe('the generated native projects', () => {
  it('exclude the database directory from iCloud backups before React Native starts', async () => {
    expect(await readProjectFile('ios/Roadlark/AppDelegate.swift')).toMatch(
      /didFinishLaunchingWithOptions.+appendingPathComponent\("SQLite".+isExcludedFromBackup = true.+startReactNative/s,
    );
  });

  it('name the directory that expo-sqlite uses', async () => {
    const moduleSource = await readProjectFile('node_modules/expo-sqlite/ios/SQLiteModule.swift');
    expect(moduleSource).toContain('documentDirectory?.appendingPathComponent("SQLite")');
  });

  it('do not register for remote push', async () => {
    const manifest = await readProjectFile('android/app/src/main/AndroidManifest.xml');
    expect(manifest).toContain('android:name="firebase_messaging_auto_init_enabled" android:value="false"');
    expect(await readProjectFile('ios/Roadlark/Roadlark.entitlements')).not.toContain('aps-environment');
  });

  it('disable Android backups and declare exact alarms', async () => {
    const manifest = await readProjectFile('android/app/src/main/AndroidManifest.xml');
    expect(manifest).toContain('android:allowBackup="false"');
    expect(manifest).toContain('<uses-permission android:name="android.permission.SCHEDULE_EXACT_ALARM"/>');
  });
});

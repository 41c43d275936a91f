import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';
import { beforeAll, describe, expect, it } from 'vitest';

let manifest;
let infoPlist;

const listNames = (elements, isRemoved) =>
  elements
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => $['android:name'].split('.').at(-1))
    .sort();

beforeAll(async () => {
  const args = [createRequire(import.meta.url).resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const { stdout } = await promisify(execFile)(process.execPath, args, { cwd: path.dirname(import.meta.dirname), env });
  const { android, ios } = JSON.parse(stdout)._internal.modResults;
  manifest = android.manifest.manifest;
  infoPlist = ios.infoPlist;
}, 120_000);

describe('the generated native configuration', () => {
  it('removes the components that upload usage metrics and initialise Firebase', () => {
    const [{ service, receiver, provider }] = manifest.application;
    expect(manifest.$['xmlns:tools']).toBe('http://schemas.android.com/tools');
    expect(listNames(service, true)).toEqual(['JobInfoSchedulerService', 'TransportBackendDiscovery']);
    expect(listNames(receiver, true)).toEqual(['AlarmManagerSchedulerBroadcastReceiver']);
    expect(listNames(provider, true)).toEqual(['FirebaseInitProvider']);
  });

  it('requests only the Android permissions in use and blocks those for tracking', () => {
    expect(listNames(manifest['uses-permission'], false)).toEqual([
      'CAMERA',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'RECORD_AUDIO',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
    ]);
    expect(listNames(manifest['uses-permission'], true)).toEqual(
      expect.arrayContaining(['AD_ID', 'BIND_GET_INSTALL_REFERRER_SERVICE', 'READ_EXTERNAL_STORAGE']),
    );
  });

  it('explains only the camera, the microphone and speech recognition on iOS', () => {
    expect(
      Object.keys(infoPlist)
        .filter((key) => key.endsWith('UsageDescription'))
        .sort(),
    ).toEqual(['NSCameraUsageDescription', 'NSMicrophoneUsageDescription', 'NSSpeechRecognitionUsageDescription']);
  });
});

import { mkdirSync, mkdtempSync, readFileSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, it, onTestFinished } from 'vitest';

const require = createRequire(import.meta.url);
const withSpeechPatchCheck = require('./withSpeechPatchCheck.js');

const packageDirectory = path.dirname(require.resolve('expo-speech-recognition/package.json'));
const swiftSource = readFileSync(path.join(packageDirectory, 'ios/ExpoSpeechRecognizer.swift'), 'utf8');

it('finds the patch in the installed package', () => {
  expect(withSpeechPatchCheck({ name: 'Roadlark' })).toEqual({ name: 'Roadlark' });
});

it('checks on-device support on iOS before the only place that creates a recognition request', () => {
  const [before, ...after] = swiftSource.split('Self.prepareRequest(');
  expect(after).toHaveLength(1);
  expect(before.slice(-400)).toMatch(
    /supportsOnDeviceRecognition \|\| !options.requiresOnDeviceRecognition else \{[^}]+return/,
  );
});

it('leaves no direct Android log call that prints results or names', () => {
  const sourceDirectory = path.join(packageDirectory, 'android/src/main/java/expo/modules/speechrecognition');
  const logCalls = readdirSync(sourceDirectory).flatMap(
    (fileName) => readFileSync(path.join(sourceDirectory, fileName), 'utf8').match(/\bLog\.\w\(.*/g) ?? [],
  );
  expect(logCalls).toContain('Log.d("ExpoSpeechService", message)');
  expect(logCalls.filter((call) => /\$\{?\w*(result|strings|transcript)/i.test(call))).toEqual([]);
});

it('stops the build when the patch is missing', () => {
  const directory = mkdtempSync(path.join(tmpdir(), 'speech-patch-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  mkdirSync(path.join(directory, 'ios'));
  writeFileSync(
    path.join(directory, 'ios/ExpoSpeechRecognizer.swift'),
    'guard let recognizer, recognizer.isAvailable else {',
  );
  expect(() => withSpeechPatchCheck({}, { packageDirectory: directory })).toThrow('is not patched');
});

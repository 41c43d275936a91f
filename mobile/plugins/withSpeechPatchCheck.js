const { readFileSync } = require('node:fs');
const path = require('node:path');

const PATCHED_SOURCES = {
  'ios/ExpoSpeechRecognizer.swift':
    'recognizer.isAvailable, recognizer.supportsOnDeviceRecognition || !options.requiresOnDeviceRecognition else {',
  'android/src/main/java/expo/modules/speechrecognition/ExpoSpeechService.kt': 'FLAG_DEBUGGABLE) == 0) return',
};

const findPackageDirectory = () => path.dirname(require.resolve('expo-speech-recognition/package.json'));

/**
 * Refuses to build without our patch of expo-speech-recognition, which an install with `--ignore-scripts` skips.
 * Unpatched, iOS can send audio to Apple and Android writes transcripts to the system log.
 */
module.exports = function withSpeechPatchCheck(config, { packageDirectory = findPackageDirectory() } = {}) {
  for (const [sourcePath, expectedText] of Object.entries(PATCHED_SOURCES)) {
    if (!readFileSync(path.join(packageDirectory, sourcePath), 'utf8').includes(expectedText)) {
      throw new Error(`${sourcePath} of expo-speech-recognition is not patched; run "npm run postinstall"`);
    }
  }
  return config;
};

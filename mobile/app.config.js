const { version } = require('./package.json');
const { colors } = require('./src/theme/tokens.json');
const { ios: usageTexts } = require('./assets/locales/en.json');

const APPLICATION_ID = process.env.ROADLARK_APPLICATION_ID ?? 'app.roadlark.mobile';
// Three plugins write the microphone text and the first one wins, so all receive the same value.
const microphonePermission = usageTexts.NSMicrophoneUsageDescription;

module.exports = {
  name: 'Roadlark',
  slug: 'roadlark',
  scheme: 'roadlark',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: colors.background,
  icon: './assets/icon.png',
  locales: { en: './assets/locales/en.json', de: './assets/locales/de.json' },
  ios: { bundleIdentifier: APPLICATION_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: colors.background },
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      // Libraries declare these for the IP address, remote push, the install referrer and the advertising id.
      'android.permission.ACCESS_WIFI_STATE',
      'com.google.android.c2dm.permission.RECEIVE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
      'com.google.android.gms.permission.AD_ID',
    ],
  },
  plugins: [
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 160, backgroundColor: colors.background }],
    ['expo-localization', { supportedLocales: ['en', 'de'] }],
    ['expo-audio', { microphonePermission, enableBackgroundPlayback: false }],
    ['expo-camera', { microphonePermission, cameraPermission: usageTexts.NSCameraUsageDescription }],
    [
      'expo-speech-recognition',
      { microphonePermission, speechRecognitionPermission: usageTexts.NSSpeechRecognitionUsageDescription },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    // Mods run in reverse order, so this one follows the notifications plugin and can undo its push set-up.
    './plugins/withoutRemotePush',
    ['expo-notifications', { icon: './assets/notification-icon.png' }],
    'expo-sqlite',
    'expo-font',
    './plugins/withBackupExclusion',
    './plugins/withSpeechPatchCheck',
    './plugins/withoutUsageMetrics',
  ],
};

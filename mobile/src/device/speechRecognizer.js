import { createRunScheduler } from './recognizerRuns';
import { selectLocale } from './speechLocales';

/** Below this API level Android treats on-device recognition as a preference and may use the network. */
const MIN_ANDROID_API_LEVEL = 33;
const MAX_CONTEXTUAL_STRING_COUNT = 100;

/** Voice processing would cancel the other party of a call, and a Bluetooth microphone would not hear them. */
const AUDIO_PROFILES = {
  conversation: {
    iosVoiceProcessingEnabled: true,
    iosCategory: {
      category: 'playAndRecord',
      mode: 'voiceChat',
      categoryOptions: ['defaultToSpeaker', 'allowBluetooth'],
    },
  },
  room: {
    iosVoiceProcessingEnabled: false,
    iosCategory: { category: 'playAndRecord', mode: 'default', categoryOptions: ['defaultToSpeaker'] },
  },
};

/**
 * Adapts `ExpoSpeechRecognitionModule`. Recognition always runs on the device. `platform` is React Native's
 * `Platform`, and `getDeviceLocales()` returns the phone's language tags in order of preference.
 */
export function createSpeechRecognizer(nativeModule, { platform, getDeviceLocales }) {
  const isIos = platform.OS === 'ios';
  const isAndroid = platform.OS === 'android';
  const localesByLanguage = {};
  let shouldReleaseAudioSession = false;
  const scheduler = createRunScheduler(nativeModule, { canStartAfterAbort: isIos, onIdle: deactivateAudioSession });

  function configureAudioSession(applyChange) {
    try {
      if (isIos) applyChange();
    } catch {
      // iOS refuses while a call or another app holds the session; the next `start` configures it again.
    }
  }

  function deactivateAudioSession() {
    if (!shouldReleaseAudioSession || !scheduler.isIdle()) return;
    shouldReleaseAudioSession = false;
    configureAudioSession(() => nativeModule.setAudioSessionActiveIOS(false, { notifyOthersOnDeactivation: true }));
  }

  /** Returns `available`, `languageMissing` or `unsupported`. iOS may reveal a missing language only on `start`. */
  async function getAvailability(lang) {
    if (isAndroid && platform.Version < MIN_ANDROID_API_LEVEL) return 'unsupported';
    const { locales = [], installedLocales = [] } = await nativeModule.getSupportedLocales({}).catch(() => ({}));
    // On iOS every locale is listed as installed, and only the phone's first one can be checked in advance.
    const verifiedLocaleCount = nativeModule.supportsOnDeviceRecognition() ? 1 : 0;
    const deviceLocales = isIos ? getDeviceLocales().slice(0, verifiedLocaleCount) : getDeviceLocales();
    const installedLocale = selectLocale(lang, installedLocales, deviceLocales);
    localesByLanguage[lang] = installedLocale ?? selectLocale(lang, locales, deviceLocales);
    if (installedLocale) return 'available';
    return localesByLanguage[lang] ? 'languageMissing' : 'unsupported';
  }

  return {
    getAvailability,
    canInstallLanguage: isAndroid,

    async getPermission() {
      const { granted, canAskAgain } = await nativeModule.getMicrophonePermissionsAsync();
      if (granted) return 'granted';
      return canAskAgain ? 'undetermined' : 'denied';
    },

    async requestPermission() {
      const { granted } = await nativeModule.requestMicrophonePermissionsAsync();
      return granted ? 'granted' : 'denied';
    },

    /** Asks Android for the language model. The download may finish later, so the caller checks again. */
    async installLanguage(lang) {
      await nativeModule.androidTriggerOfflineModelDownload({ locale: localesByLanguage[lang] });
    },

    /** Requires `getAvailability(lang)` to have returned `available`. See `createRunScheduler` for `listener`. */
    start({ lang, audioProfile, contextualStrings = [] }, listener) {
      shouldReleaseAudioSession = false;
      const options = {
        ...AUDIO_PROFILES[audioProfile],
        lang: localesByLanguage[lang],
        requiresOnDeviceRecognition: true,
        continuous: true,
        interimResults: true,
        addsPunctuation: true,
        maxAlternatives: 1,
        contextualStrings: contextualStrings.slice(0, MAX_CONTEXTUAL_STRING_COUNT),
        volumeChangeEventOptions: { enabled: true, intervalMillis: 100 },
      };
      return scheduler.startRun(options, listener);
    },

    /** Lets speech play with the microphone closed, also when the silent switch is on. */
    preparePlayback() {
      shouldReleaseAudioSession = false;
      const category = { category: 'playback', mode: 'spokenAudio', categoryOptions: [] };
      configureAudioSession(() => nativeModule.setCategoryIOS(category));
    },

    /** Lets other apps resume their audio, as soon as the recogniser has ended. */
    releaseAudioSession() {
      shouldReleaseAudioSession = true;
      deactivateAudioSession();
    },
  };
}

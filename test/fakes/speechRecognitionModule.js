import { createNativeEventEmitter } from './nativeEventEmitter.js';

const SEGMENT_PAUSE_MS = 700;
const SUPPORTED_LOCALES = ['de-AT', 'de-DE', 'en-GB', 'en-US'];

/** `onPause` is what the recogniser does when the speaker pauses. */
const RECOGNITION_PROFILES = {
  ios17: { platform: { OS: 'ios', Version: '17.5' }, onPause: 'accumulate' },
  ios18: { platform: { OS: 'ios', Version: '18.2' }, onPause: 'finalizeSegment' },
  ios18WithoutFinals: { platform: { OS: 'ios', Version: '18.0' }, onPause: 'dropSegment' },
  android13: { platform: { OS: 'android', Version: 33 }, onPause: 'finalizeSegment', failsOnStop: true },
  android12: { platform: { OS: 'android', Version: 31 }, onPause: 'endRun' },
};

/**
 * A fake of `ExpoSpeechRecognitionModule` 57 with the behaviour of one of `RECOGNITION_PROFILES`, and the
 * `microphone` through which a test speaks. `isPatched` selects the iOS behaviour with or without our patch.
 */
export function createFakeRecognitionModule(profileName, settings = {}) {
  const { platform, onPause, failsOnStop } = RECOGNITION_PROFILES[profileName];
  const {
    deviceLocale = 'en-US',
    isPatched = true,
    startDelayMs = 50,
    endDelayMs = 20,
    emitsDuplicateEnd = false,
  } = settings;
  const { addListener, emit } = createNativeEventEmitter();
  const isIos = platform.OS === 'ios';
  const isLegacyAndroid = !isIos && platform.Version < 33;
  let isOpen = false;
  let words = [];
  let hasFinalSegment = false;
  let startTimer;
  let pauseTimer;

  const microphone = {
    emit,
    permission: settings.permission ?? 'granted',
    answerPermissionDialog: async () => 'granted',
    installedLocales: settings.installedLocales ?? ['de-DE', 'en-US'],
    startErrors: [],
    startOptions: [],
    requestedDownloads: [],
    hasUsedNetwork: false,
    audioSession: { category: null, isActive: false },
    isOpen: () => isOpen,

    /** Recognises `text` as further words. Returns false when the microphone is closed. */
    hear(text) {
      if (!isOpen) return false;
      clearTimeout(pauseTimer);
      pauseTimer = setTimeout(handlePause, SEGMENT_PAUSE_MS);
      words.push(text);
      emit('volumechange', { value: 5 });
      emitResult(false);
      return true;
    },

    fail(error) {
      closeMicrophone();
      emit('error', { error });
      emitEnd();
    },
  };

  function emitResult(isFinal) {
    const transcript = `${isIos && hasFinalSegment ? ' ' : ''}${words.join(' ')}`;
    emit('result', { isFinal, results: words.length > 0 ? [{ transcript, confidence: 0.9, segments: [] }] : [] });
  }

  function emitEnd() {
    setTimeout(() => emit('end'), endDelayMs);
    if (emitsDuplicateEnd) setTimeout(() => emit('end'), endDelayMs + 5);
  }

  function closeMicrophone() {
    isOpen = false;
    clearTimeout(pauseTimer);
    // On iOS a pending start runs in a task of its own and survives.
    if (!isIos) clearTimeout(startTimer);
  }

  function handlePause() {
    if (onPause === 'accumulate') return;
    if (onPause !== 'dropSegment') {
      emitResult(true);
      hasFinalSegment = true;
    }
    words = [];
    if (onPause !== 'endRun') return;
    closeMicrophone();
    emitEnd();
  }

  function openMicrophone({ lang, requiresOnDeviceRecognition, iosCategory }) {
    const hasModel = microphone.installedLocales.includes(lang);
    const isOnDevice = requiresOnDeviceRecognition && !isLegacyAndroid && (!isIos || isPatched || hasModel);
    if (microphone.permission !== 'granted') return microphone.fail('not-allowed');
    if (!SUPPORTED_LOCALES.includes(lang)) return microphone.fail('language-not-supported');
    if (isOnDevice && !hasModel) return microphone.fail(isIos ? 'service-not-allowed' : 'language-not-supported');
    if (microphone.startErrors.length > 0) return microphone.fail(microphone.startErrors.shift());
    microphone.hasUsedNetwork ||= !isOnDevice;
    if (isIos) microphone.audioSession = { category: iosCategory?.category ?? 'playAndRecord', isActive: true };
    isOpen = true;
    words = [];
    hasFinalSegment = false;
    return emit('start');
  }

  const describePermission = () => ({
    granted: microphone.permission === 'granted',
    canAskAgain: microphone.permission !== 'denied',
  });

  const recognitionModule = {
    addListener,
    start(options) {
      microphone.startOptions.push(options);
      startTimer = setTimeout(() => openMicrophone(options), startDelayMs);
    },
    stop() {
      const wasOpen = isOpen;
      closeMicrophone();
      if (!wasOpen && !isIos) return;
      if (wasOpen) setTimeout(() => (failsOnStop ? emit('error', { error: 'client' }) : emitResult(true)), 10);
      emitEnd();
    },
    abort() {
      closeMicrophone();
      setTimeout(() => emit('error', { error: 'aborted' }), 0);
      emitEnd();
    },
    getMicrophonePermissionsAsync: async () => describePermission(),
    async requestMicrophonePermissionsAsync() {
      if (microphone.permission === 'undetermined') microphone.permission = await microphone.answerPermissionDialog();
      return describePermission();
    },
    supportsOnDeviceRecognition: () => !isIos || microphone.installedLocales.includes(deviceLocale),
    async getSupportedLocales() {
      if (isLegacyAndroid) return { locales: [], installedLocales: [] };
      return { locales: SUPPORTED_LOCALES, installedLocales: isIos ? SUPPORTED_LOCALES : microphone.installedLocales };
    },
    async androidTriggerOfflineModelDownload({ locale }) {
      microphone.requestedDownloads.push(locale);
      return { status: 'opened_dialog' };
    },
    setCategoryIOS: ({ category }) => Object.assign(microphone.audioSession, { category }),
    setAudioSessionActiveIOS(isActive) {
      if (isOpen) throw new Error('the audio session has running I/O');
      microphone.audioSession.isActive = isActive;
    },
  };

  return { recognitionModule, microphone, platform };
}

import { selectLocale } from './speechLocales';

const WATCHDOG_BASE_MS = 4000;
const WATCHDOG_MS_PER_CHARACTER = 200;

/** Adapts expo-speech. It speaks only with a voice that runs on the phone. */
export function createSpeechSynthesizer(speechModule, { platform, getDeviceLocales }) {
  const voiceOptionsByLanguage = {};
  let generation = 0;
  let watchdogTimer;

  function selectVoiceOptions(allVoices, lang) {
    // Android does not report whether a voice needs the network; only the name of Google's voices does.
    const isAndroid = platform.OS === 'android';
    const voices = allVoices.filter(({ identifier }) => !isAndroid || identifier.endsWith('-local'));
    const voiceLocales = voices.map(({ language }) => language);
    const locale = selectLocale(lang, voiceLocales, getDeviceLocales());
    if (!locale) return null;
    return isAndroid
      ? { language: lang, voice: voices[voiceLocales.indexOf(locale)].identifier }
      : { language: locale };
  }

  function invalidateCallbacks() {
    generation += 1;
    clearTimeout(watchdogTimer);
  }

  function stopSpeech() {
    invalidateCallbacks();
    speechModule.stop().catch(() => {});
  }

  return {
    stop: stopSpeech,

    /** Initialises the engine and returns whether it has a local voice for `lang`. A failed engine may never answer. */
    async prepareVoice(lang) {
      const voiceOptions = selectVoiceOptions(await speechModule.getAvailableVoicesAsync().catch(() => []), lang);
      if (voiceOptions) voiceOptionsByLanguage[lang] = voiceOptions;
      return voiceOptions !== null;
    },

    /**
     * Speaks one sentence; requires `prepareVoice(lang)` to have returned true. `onFinish` is called exactly once,
     * even if the engine never answers, and never after `stop`, which engines can report as a completion.
     */
    speak(sentence, { lang, onFinish }) {
      invalidateCallbacks();
      const ownGeneration = generation;
      const finishSentence = () => {
        if (generation !== ownGeneration) return;
        invalidateCallbacks();
        onFinish();
      };
      const timeoutMs = WATCHDOG_BASE_MS + sentence.length * WATCHDOG_MS_PER_CHARACTER;
      watchdogTimer = setTimeout(() => {
        stopSpeech();
        onFinish();
      }, timeoutMs);
      speechModule.speak(sentence, {
        ...voiceOptionsByLanguage[lang],
        onDone: finishSentence,
        onStopped: finishSentence,
        onError: finishSentence,
      });
    },
  };
}

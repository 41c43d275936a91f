const LOCALES = ['en-US', 'de-DE'];
const EVENT_DELAY_MS = 30;
const LEVEL_DECAY_MS = 160;

/**
 * A stand-in for `ExpoSpeechRecognitionModule` that recognises the words passed to `hearWord`, and only while it is
 * started. With `usesRealMicrophone` it also relays the browser's on-device recognition.
 */
export function createSimulatedRecognition({ getState, updateState }) {
  const events = new EventTarget();
  const emitEvent = (name, detail) => events.dispatchEvent(new CustomEvent(name, { detail }));
  const emitText = (transcript) => emitEvent('result', { isFinal: false, results: [{ transcript }] });
  const getPermission = async () => ({ granted: !getState().isDenied, canAskAgain: false });
  let words = [];
  let browserRecognition = null;
  let startTimer;

  function endRun(error) {
    clearTimeout(startTimer);
    if (browserRecognition) Object.assign(browserRecognition, { onresult: null, onerror: null, onend: null }).abort();
    browserRecognition = null;
    updateState({ isOpen: false });
    setTimeout(() => {
      if (error) emitEvent('error', { error });
      emitEvent('end');
    }, EVENT_DELAY_MS);
  }

  function startBrowserRecognition(lang) {
    browserRecognition = Object.assign(new window.SpeechRecognition(), {
      lang,
      processLocally: true,
      continuous: true,
      interimResults: true,
      onresult: ({ results }) => emitText(Array.from(results, ([{ transcript }]) => transcript.trim()).join(' ')),
      onerror: ({ error }) => endRun(error),
      onend: () => endRun(),
    });
    browserRecognition.start();
  }

  function beginRun(lang) {
    const { isDenied, isLanguageMissing, usesRealMicrophone } = getState();
    if (isDenied) return endRun('not-allowed');
    if (isLanguageMissing) return endRun('language-not-supported');
    words = [];
    if (usesRealMicrophone) startBrowserRecognition(lang);
    updateState({ isOpen: true });
    return emitEvent('start');
  }

  return {
    endRun,

    hearWord(word) {
      if (!getState().isOpen) return;
      words.push(word);
      emitEvent('volumechange', { value: 3 + word.length });
      setTimeout(() => emitEvent('volumechange', { value: 0 }), LEVEL_DECAY_MS);
      emitText(words.join(' '));
    },

    /** A browser without `processLocally` would ignore that option and send the audio to its vendor. */
    async canRecognizeLocally() {
      const { SpeechRecognition } = window;
      if (!SpeechRecognition?.available || !('processLocally' in SpeechRecognition.prototype)) return false;
      const queries = LOCALES.map((locale) => SpeechRecognition.available({ langs: [locale], processLocally: true }));
      return (await Promise.all(queries)).includes('available');
    },

    recognitionModule: {
      addListener: (name, listener) => events.addEventListener(name, ({ detail }) => listener(detail)),
      start: ({ lang }) => (startTimer = setTimeout(beginRun, EVENT_DELAY_MS, lang)),
      stop: () => endRun(),
      abort: () => endRun('aborted'),
      getMicrophonePermissionsAsync: getPermission,
      requestMicrophonePermissionsAsync: getPermission,
      supportsOnDeviceRecognition: () => true,
      getSupportedLocales: async () => ({
        locales: LOCALES,
        installedLocales: getState().isLanguageMissing ? [] : LOCALES,
      }),
    },
  };
}

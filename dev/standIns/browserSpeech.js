const MAX_CAPTION_COUNT = 50;

/**
 * A stand-in for expo-speech. It uses a local voice of the browser if there is one, and otherwise stays silent for
 * `wordIntervalMs` per word. Each sentence is logged as a caption, and `onWord` receives its words for the echo.
 */
export function createBrowserSpeechModule({ getState, updateState }, { wordIntervalMs, onWord }) {
  let timers = [];
  // The browser loads its voices only after the first query.
  window.speechSynthesis?.getVoices();

  function findLocalVoice(language) {
    const voices = getState().isMuted ? [] : (window.speechSynthesis?.getVoices() ?? []);
    return voices.find(({ localService, lang }) => localService && lang.startsWith(language.slice(0, 2)));
  }

  return {
    getAvailableVoicesAsync: async () => ['en-US', 'de-DE'].map((language) => ({ identifier: language, language })),

    speak(text, { language, onDone }) {
      const words = text.split(' ');
      const voice = findLocalVoice(language);
      updateState({ captions: [...getState().captions, text].slice(-MAX_CAPTION_COUNT) });
      timers = words.map((word, index) => setTimeout(onWord, (index + 1) * wordIntervalMs, word));
      if (voice) {
        const utterance = new SpeechSynthesisUtterance(text);
        window.speechSynthesis.speak(
          Object.assign(utterance, { voice, lang: voice.lang, onend: onDone, onerror: onDone }),
        );
      } else {
        timers.push(setTimeout(onDone, words.length * wordIntervalMs));
      }
    },

    async stop() {
      timers.forEach(clearTimeout);
      window.speechSynthesis?.cancel();
      updateState({ stopCount: getState().stopCount + 1 });
    },
  };
}

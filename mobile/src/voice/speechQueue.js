/** Plays sentences one at a time. The owner calls `playNext`, so that it can reopen the microphone in between. */
export function createSpeechQueue({ synthesizer, lang, onSentenceStart, onSentenceEnd }) {
  let sentences = [];
  let suspendedSentences = [];
  let currentSentence = null;

  function clearSpeech() {
    if (currentSentence !== null) synthesizer.stop();
    currentSentence = null;
    sentences = [];
    suspendedSentences = [];
  }

  return {
    clear: clearSpeech,
    getCurrentSentence: () => currentSentence,
    isPlaying: () => currentSentence !== null,
    hasSpeech: () => currentSentence !== null || sentences.length > 0,
    enqueue: (newSentences) => sentences.push(...newSentences),

    playNext() {
      if (currentSentence !== null || sentences.length === 0) return;
      currentSentence = sentences.shift();
      onSentenceStart(currentSentence);
      synthesizer.speak(currentSentence, {
        lang,
        onFinish() {
          currentSentence = null;
          onSentenceEnd();
        },
      });
    },

    /** Stops like `clear`, but keeps the unfinished sentences for `resume`. */
    suspend() {
      const unfinishedSentences = [currentSentence, ...sentences].filter(Boolean);
      clearSpeech();
      suspendedSentences = unfinishedSentences;
    },

    resume() {
      sentences = [...suspendedSentences, ...sentences];
      suspendedSentences = [];
    },
  };
}

const MS_PER_CHARACTER = 60;

const VOICES_BY_OS = {
  ios: [
    { identifier: 'com.apple.voice.compact.en-US.Samantha', language: 'en-US' },
    { identifier: 'com.apple.voice.compact.de-DE.Anna', language: 'de-DE' },
  ],
  android: [
    { identifier: 'en-us-x-sfg-network', language: 'en-US' },
    { identifier: 'en-us-x-sfg-local', language: 'en-US' },
    { identifier: 'de-de-x-nfh-network', language: 'de-DE' },
    { identifier: 'de-de-x-nfh-local', language: 'de-DE' },
  ],
};

/** A fake of expo-speech that, like some engines, reports a stopped utterance as completed. */
export function createFakeSpeechModule(platform, { voices = VOICES_BY_OS[platform.OS], engineStartDelayMs } = {}) {
  let utterance = null;

  const speech = {
    calls: [],
    stopCount: 0,
    isUnresponsive: false,
    getSentences: () => speech.calls.map(({ text }) => text),
    getCurrentSentence: () => utterance?.text ?? null,
    finishSentence() {
      const { options, timer } = utterance;
      clearTimeout(timer);
      utterance = null;
      options.onDone();
    },
  };

  const speechModule = {
    async getAvailableVoicesAsync() {
      if (engineStartDelayMs) await new Promise((resolve) => setTimeout(resolve, engineStartDelayMs));
      return voices;
    },
    speak(text, options) {
      speech.calls.push({ text, language: options.language, voice: options.voice });
      if (speech.isUnresponsive) return;
      utterance = { text, options, timer: setTimeout(speech.finishSentence, text.length * MS_PER_CHARACTER) };
    },
    async stop() {
      speech.stopCount += 1;
      if (!utterance) return;
      clearTimeout(utterance.timer);
      setTimeout(utterance.options.onDone, 5);
      utterance = null;
    },
  };

  return { speechModule, speech };
}

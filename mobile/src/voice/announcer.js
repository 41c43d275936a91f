/** Speaks one sentence after a session has ended, with the microphone closed. */
export function createAnnouncer({ recognizer, synthesizer }) {
  let isSpeaking = false;

  function finishAnnouncement() {
    isSpeaking = false;
    recognizer.releaseAudioSession();
  }

  return {
    speak(text, lang) {
      isSpeaking = true;
      recognizer.preparePlayback();
      synthesizer.speak(text, { lang, onFinish: finishAnnouncement });
    },

    stop() {
      if (!isSpeaking) return;
      synthesizer.stop();
      finishAnnouncement();
    },
  };
}

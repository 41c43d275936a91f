import { addSpokenText, createEchoReference, filterEcho, isSelfInterruption } from './echoFilter';
import { extractSpokenWords } from './spokenWords';
import { applyResult, commitRun, consumeText, createTranscript, getFullText, getPendingText } from './transcript';

const ECHO_WINDOW_MS = 1000;
const MAX_NOISE_LENGTH = 60;

const normalizeText = (text) => text.toLowerCase().replace(/[\s.,;:!?]/g, '');

/** Keeps the user's unsent words: the recogniser's results without the assistant's echo and without noise. */
export function createUtteranceTracker({ lang, initialText }) {
  let transcript = createTranscript(initialText);
  let userText = getFullText(transcript);
  let reference = createEchoReference();
  let echoPhase = 'none';
  let hasHeardPlayback = false;
  let hasResults = false;
  let echoTimer;

  const separateEcho = () =>
    filterEcho(getPendingText(transcript, lang), reference, { lang, beganAfterPlayback: !hasHeardPlayback });

  function computeUserText() {
    if (echoPhase !== 'none') return separateEcho().userText;
    const text = getPendingText(transcript, lang);
    return text.length <= MAX_NOISE_LENGTH && extractSpokenWords(text, lang).length === 0 ? '' : text;
  }

  /** Removes the echo heard so far for good, so that it stays out once the filter is off. */
  function consumeEcho() {
    if (echoPhase === 'none') return;
    ({ userText, reference } = separateEcho());
    transcript = consumeText(transcript, userText, lang);
  }

  function closeEchoWindow() {
    clearTimeout(echoTimer);
    consumeEcho();
    echoPhase = 'none';
  }

  return {
    consumeEcho,
    dispose: () => clearTimeout(echoTimer),
    getText: () => userText,
    /** `initialText` alone is not an utterance: a brief accidental press must not send it. */
    hasUtterance: () => hasResults && userText !== '',
    getRecognizedLength: () => getFullText(transcript).length,
    isSelfInterruption: () => isSelfInterruption(userText, reference, lang),

    /** Returns true when the result changed any word, not only case or punctuation. */
    addResult(result) {
      const previousText = getFullText(transcript);
      transcript = applyResult(transcript, { ...result, receivedAtMs: Date.now() }, lang);
      hasResults ||= result.text.trim() !== '';
      hasHeardPlayback ||= echoPhase === 'playback';
      userText = computeUserText();
      return normalizeText(previousText) !== normalizeText(getFullText(transcript));
    },

    endRun() {
      transcript = commitRun(transcript);
    },

    /** Removes and returns the user's text up to `endOffset`, while the recogniser keeps running. */
    takeText(endOffset = userText.length) {
      const text = userText.slice(0, endOffset);
      userText = userText.slice(endOffset).trim();
      transcript = consumeText(transcript, userText, lang);
      return text;
    },

    /** Forgets everything. The recogniser must be restarted, or it would repeat the text. */
    reset() {
      closeEchoWindow();
      transcript = createTranscript();
      userText = '';
    },

    addSpokenSentence(sentence) {
      clearTimeout(echoTimer);
      consumeEcho();
      if (echoPhase === 'none') {
        reference = createEchoReference();
        hasHeardPlayback = false;
      }
      reference = addSpokenText(reference, sentence, lang);
      echoPhase = 'playback';
    },

    /** The recogniser lags behind the speaker, so the filter stays on for `ECHO_WINDOW_MS`. */
    endPlayback() {
      if (echoPhase !== 'playback') return;
      echoPhase = 'afterPlayback';
      echoTimer = setTimeout(closeEchoWindow, ECHO_WINDOW_MS);
    },
  };
}

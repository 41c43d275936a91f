import { splitSpeechSentences } from './sentences';
import { joinTexts } from './transcript';

/**
 * Submits utterances one at a time, because each turn needs the context of the previous reply, and passes the
 * sentences of each reply to `onSentences` unless the reply was muted.
 */
export function createReplyQueue({ onSentences, onReply, onFailure }) {
  let waitingTurns = [];
  let activeTurn = null;

  function emitSpeech(turn, text, isComplete) {
    const { sentences, remainder } = splitSpeechSentences(turn.unspokenText + text, { isComplete });
    turn.unspokenText = remainder;
    turn.streamedText += text;
    if (!turn.isMuted && sentences.length > 0) onSentences(sentences);
  }

  function completeSpeech(turn, speechText) {
    const streamedText = turn.streamedText.trimStart();
    // A reply that differs from its stream is the fallback for a stream that broke off.
    const continuesStream = speechText.startsWith(streamedText.trimEnd());
    if (!continuesStream) turn.unspokenText = '';
    emitSpeech(turn, continuesStream ? speechText.slice(streamedText.length) : speechText, true);
  }

  async function runNextTurn() {
    if (activeTurn || waitingTurns.length === 0) return;
    const turn = waitingTurns.shift();
    const { signal } = turn.abortController;
    activeTurn = turn;
    let reply = null;
    try {
      reply = await turn.submit({ signal, onSpeechText: (text) => emitSpeech(turn, text, false) });
    } catch {
      if (!signal.aborted) {
        activeTurn = null;
        waitingTurns.unshift(turn);
        onFailure();
        return;
      }
    }
    completeSpeech(turn, reply?.speechText ?? '');
    activeTurn = null;
    runNextTurn();
    onReply(turn.isMuted ? null : reply);
  }

  const listTurns = () => (activeTurn ? [activeTurn, ...waitingTurns] : waitingTurns);

  const getUnsentText = () => joinTexts(...waitingTurns.map((turn) => turn.text));

  /** The replies still arrive and are shown, but are not spoken. */
  function muteReplies() {
    for (const turn of listTurns()) turn.isMuted = true;
  }

  return {
    mute: muteReplies,
    getUnsentText,
    isPending: () => listTurns().length > 0,

    /** `submit({ signal, onSpeechText })` sends the utterance; `text` is handed back if it is never sent. */
    enqueue(text, submit) {
      const abortController = new AbortController();
      waitingTurns.push({ text, submit, abortController, isMuted: false, streamedText: '', unspokenText: '' });
      runNextTurn();
    },

    cancel() {
      muteReplies();
      activeTurn?.abortController.abort();
    },

    /** Drops the utterances that were not submitted yet and returns their text. */
    takeUnsentText() {
      const text = getUnsentText();
      waitingTurns = [];
      return text;
    },
  };
}

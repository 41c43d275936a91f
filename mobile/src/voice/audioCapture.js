import { LIMITS } from '@roadlark/protocol';

const BYTES_PER_SAMPLE = 2;
const LIMIT_SHARE = 0.95;

/** The server discards an utterance that exceeds a limit, so a long recording continues in a new one before that. */
const isNearLimit = ({ sampleCount, sampleRate }) =>
  sampleCount >= LIMIT_SHARE * Math.min(LIMITS.utteranceSeconds * sampleRate, LIMITS.utteranceBytes / BYTES_PER_SAMPLE);

/**
 * Records the microphone for the workspace's transcription server, with the interface of `createRecognitionCapture`.
 * A turn begins with the first chunk, so a press that records nothing sends nothing. Recorded audio is never dropped
 * here: `abort` finishes the utterance as `close` does.
 */
export function createAudioCapture({ recorder, startAudioTurn, enqueueTurn, onLevel, onFailure, onChange }) {
  let status = 'closed';
  let recording = null;
  let utterance = null;

  function finishUtterance() {
    utterance?.finishRecording();
    utterance = null;
  }

  function stopRecording() {
    recording?.stop();
    recording = null;
    status = 'closed';
    finishUtterance();
  }

  /** The turn starts at once, also while an earlier one awaits its reply, so that its audio is stored as it arrives. */
  function beginUtterance(sampleRate) {
    const abortController = new AbortController();
    const newUtterance = { ...startAudioTurn({ signal: abortController.signal }), sampleRate, sampleCount: 0 };
    utterance = newUtterance;
    enqueueTurn(async ({ signal }) => {
      signal.addEventListener('abort', () => abortController.abort());
      const reply = await newUtterance.reply;
      if (utterance !== newUtterance) return reply;
      // A reply during the recording means that further audio would be discarded.
      stopRecording();
      return { ...reply, shouldEndSession: true };
    });
  }

  return {
    abort: stopRecording,
    close: stopRecording,
    getStatus: () => status,

    open() {
      if (status !== 'closed') return;
      status = 'opening';
      recording = recorder.start({
        onError: () => onFailure('interrupted'),
        onStart() {
          status = 'open';
          onChange();
        },
        onChunk({ audioBase64, sampleRate, sampleCount, level }) {
          // An utterance has one sample rate, and a new audio route can change it.
          if (utterance && (isNearLimit(utterance) || utterance.sampleRate !== sampleRate)) finishUtterance();
          if (!utterance) beginUtterance(sampleRate);
          utterance.appendChunk({ sampleRate, audioBase64 });
          utterance.sampleCount += sampleCount;
          onLevel(level);
        },
      });
    },
  };
}

import { LIMITS } from '@roadlark/protocol';

const BYTES_PER_SAMPLE = 2;
const LIMIT_SHARE = 0.95;

/** The server discards an utterance that exceeds a limit, so a long recording continues in a new one before that. */
const isNearLimit = ({ sampleCount, sampleRate }) =>
  sampleCount >= LIMIT_SHARE * Math.min(LIMITS.utteranceSeconds * sampleRate, LIMITS.utteranceBytes / BYTES_PER_SAMPLE);

/**
 * Streams the microphone to the workspace's transcription server, with the interface of `createRecognitionCapture`.
 * A turn begins with the first chunk, so a press that records nothing sends nothing. Chunks are buffered while an
 * earlier turn is still waiting for its reply.
 */
export function createAudioCapture({ recorder, startAudioTurn, enqueueTurn, onLevel, onFailure, onChange }) {
  let status = 'closed';
  let recording = null;
  let upload = null;

  function stopRecording() {
    recording?.stop();
    recording = null;
    upload = null;
    status = 'closed';
  }

  function beginUpload(sampleRate) {
    const bufferedChunks = [];
    const newUpload = { sampleRate, sampleCount: 0, chunkCount: 0, sendChunk: (chunk) => bufferedChunks.push(chunk) };
    upload = newUpload;
    enqueueTurn(async (turnOptions) => {
      const { sendChunk, reply } = startAudioTurn(turnOptions);
      newUpload.sendChunk = sendChunk;
      for (const chunk of bufferedChunks.splice(0)) sendChunk(chunk);
      const result = await reply;
      if (upload !== newUpload) return result;
      // A reply before the final chunk is a refusal, so further audio would be discarded.
      stopRecording();
      return { ...result, shouldEndSession: true };
    });
  }

  function sendChunk(audioBase64, isFinal) {
    const { sampleRate, chunkCount } = upload;
    upload.chunkCount += 1;
    upload.sendChunk({ chunkIndex: chunkCount, sampleRate, audioBase64, isFinal });
  }

  function finishUpload() {
    if (upload) sendChunk('', true);
    upload = null;
  }

  return {
    abort: stopRecording,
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
          if (!upload) beginUpload(sampleRate);
          sendChunk(audioBase64, false);
          upload.sampleCount += sampleCount;
          if (isNearLimit(upload)) finishUpload();
          onLevel(level);
        },
      });
    },

    close() {
      finishUpload();
      stopRecording();
    },
  };
}

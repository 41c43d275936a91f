import { LIMITS, RoadlarkError } from '@roadlark/protocol';
import { createAudioBudget } from './audioBudget.js';
import { BYTES_PER_SAMPLE, encodeWavFile } from './pcmAudio.js';
import { mayContainSpeech } from './speechDetection.js';
import { cleanTranscript } from './transcriptCleanup.js';

const MAX_OPEN_UTTERANCE_COUNT = 2;
const IDLE_TIMEOUT_MS = 60_000;

function assertValid(condition, message) {
  if (!condition) throw new RoadlarkError('VALIDATION_FAILED', message);
}

function assertWithinLimit(limit, value, unit) {
  if (value <= LIMITS[limit]) return;
  throw new RoadlarkError('LIMIT_EXCEEDED', `an utterance must have at most ${LIMITS[limit]} ${unit}`, { limit });
}

/** Appends to one growing buffer, so that many small chunks cost no more memory than a few large ones. */
function appendChunk(utterance, { chunkIndex, sampleRate, audioBase64 }, audioBudget) {
  const { chunkCount, byteCount } = utterance;
  assertValid(chunkIndex === chunkCount, `chunkIndex must be ${chunkCount}; received ${chunkIndex}`);
  assertValid(
    sampleRate === utterance.sampleRate,
    `sampleRate must stay ${utterance.sampleRate}; received ${sampleRate}`,
  );
  const nextByteCount = byteCount + Buffer.byteLength(audioBase64, 'base64');
  assertWithinLimit('utteranceBytes', nextByteCount, 'bytes');
  assertWithinLimit('utteranceSeconds', nextByteCount / BYTES_PER_SAMPLE / sampleRate, 'seconds');
  if (nextByteCount > utterance.buffer.length) {
    const capacity = Math.min(nextByteCount * 2, LIMITS.utteranceBytes);
    audioBudget.reserveBytes(capacity - utterance.buffer.length);
    const buffer = Buffer.alloc(capacity);
    utterance.buffer.copy(buffer);
    utterance.buffer = buffer;
  }
  utterance.buffer.write(audioBase64, byteCount, 'base64');
  utterance.byteCount = nextByteCount;
  utterance.chunkCount += 1;
}

async function transcribeUtterance(transcriptionClient, { buffer, byteCount, sampleRate }, { lang, signal }) {
  const samples = new Int16Array(buffer.buffer, buffer.byteOffset, byteCount / BYTES_PER_SAMPLE);
  // A trained model invents text for silence and noise, so neither reaches it.
  if (!mayContainSpeech(samples, sampleRate)) return '';
  const durationMs = (samples.length / sampleRate) * 1000;
  const file = encodeWavFile(samples, sampleRate);
  return cleanTranscript(await transcriptionClient.transcribeAudio(file, { lang, durationMs, signal }));
}

/** Collects the `audio_chunk` events of one socket. Audio is held in memory only, until its turn ends. */
export function createUtteranceReceiver(dependencies) {
  const { clients } = dependencies;
  const audioBudget = createAudioBudget(dependencies);
  const utterancesById = new Map();

  function releaseAudio(utterance) {
    audioBudget.releaseBytes(utterance.buffer.length);
    utterance.buffer = Buffer.alloc(0);
  }

  function closeUtterance(id) {
    clearTimeout(utterancesById.get(id).idleTimer);
    utterancesById.delete(id);
  }

  function discardUtterance(id) {
    if (!utterancesById.has(id)) return;
    releaseAudio(utterancesById.get(id));
    closeUtterance(id);
  }

  function openUtterance({ id, sampleRate }) {
    if (utterancesById.size >= MAX_OPEN_UTTERANCE_COUNT) {
      const message = `a socket must have at most ${MAX_OPEN_UTTERANCE_COUNT} unfinished utterances`;
      throw new RoadlarkError('LIMIT_EXCEEDED', message);
    }
    const utterance = { sampleRate, buffer: Buffer.alloc(0), byteCount: 0, chunkCount: 0 };
    utterancesById.set(id, utterance);
    return utterance;
  }

  return {
    discardUtterance,
    close: () => [...utterancesById.keys()].forEach(discardUtterance),

    /**
     * Adds a validated, consent-checked `chunk`. Returns null until the final one, then
     * `{ transcribeAudio({ signal }), releaseAudio() }`. The transcript of silence is empty. The caller must release.
     */
    addChunk(chunk) {
      if (!clients.transcription)
        throw new RoadlarkError('TRANSCRIPTION_UNAVAILABLE', 'TRANSCRIPTION_BASE_URL is not set');
      const utterance = utterancesById.get(chunk.id) ?? openUtterance(chunk);
      clearTimeout(utterance.idleTimer);
      utterance.idleTimer = setTimeout(discardUtterance, IDLE_TIMEOUT_MS, chunk.id).unref();
      appendChunk(utterance, chunk, audioBudget);
      if (!chunk.isFinal) return null;
      const { byteCount } = utterance;
      assertValid(
        byteCount % BYTES_PER_SAMPLE === 0,
        `audioBase64 must hold 16-bit samples; received ${byteCount} bytes`,
      );
      closeUtterance(chunk.id);
      return {
        transcribeAudio: ({ signal }) =>
          transcribeUtterance(clients.transcription, utterance, { lang: chunk.lang, signal }),
        releaseAudio: () => releaseAudio(utterance),
      };
    },
  };
}

import { randomUUID } from 'node:crypto';

/** Returns a 200 Hz tone as an Int16Array. */
export function createTone({ durationMs, sampleRate = 16_000, amplitude = 8000 }) {
  const length = (sampleRate * durationMs) / 1000;
  return Int16Array.from({ length }, (_, index) => amplitude * Math.sin((2 * Math.PI * 200 * index) / sampleRate));
}

/** Returns the fields of the `audio_chunk` events that carry `samples`, 100 ms each and an empty final one. */
export function createAudioChunks(samples, { sampleRate = 16_000, ...fields } = {}) {
  const id = randomUUID();
  const chunkLength = sampleRate / 10;
  const chunkCount = Math.ceil(samples.length / chunkLength) + 1;
  return Array.from({ length: chunkCount }, (_, chunkIndex) => {
    const { buffer } = samples.slice(chunkIndex * chunkLength, (chunkIndex + 1) * chunkLength);
    const audioBase64 = Buffer.from(buffer).toString('base64');
    return {
      type: 'audio_chunk',
      id,
      chunkIndex,
      sampleRate,
      audioBase64,
      isFinal: chunkIndex === chunkCount - 1,
      ...fields,
    };
  });
}

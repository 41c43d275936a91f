export const BYTES_PER_SAMPLE = 2;

const WAV_SAMPLE_RATE = 16_000;
const WAV_HEADER_BYTES = 44;

/** Each output sample is the mean of the input interval that it covers, which also attenuates aliasing. */
function resampleAudio(samples, sampleRate) {
  if (sampleRate === WAV_SAMPLE_RATE) return samples;
  const ratio = sampleRate / WAV_SAMPLE_RATE;
  const output = new Int16Array(Math.floor((samples.length * WAV_SAMPLE_RATE) / sampleRate));
  for (let outputIndex = 0; outputIndex < output.length; outputIndex += 1) {
    const start = outputIndex * ratio;
    const end = Math.min(start + ratio, samples.length);
    let sum = 0;
    for (let index = Math.floor(start); index < end; index += 1) {
      sum += samples[index] * (Math.min(index + 1, end) - Math.max(index, start));
    }
    output[outputIndex] = Math.round(sum / ratio);
  }
  return output;
}

/** Returns the mono Int16Array `samples` as a 16 kHz WAV file in memory. */
export function encodeWavFile(samples, sampleRate) {
  const data = resampleAudio(samples, sampleRate);
  const header = Buffer.alloc(WAV_HEADER_BYTES);
  header.write('RIFF', 0);
  header.writeUInt32LE(WAV_HEADER_BYTES - 8 + data.byteLength, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Size of the format chunk.
  header.writeUInt16LE(1, 20); // Integer PCM.
  header.writeUInt16LE(1, 22); // Channel count.
  header.writeUInt32LE(WAV_SAMPLE_RATE, 24);
  header.writeUInt32LE(WAV_SAMPLE_RATE * BYTES_PER_SAMPLE, 28);
  header.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  header.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  header.write('data', 36);
  header.writeUInt32LE(data.byteLength, 40);
  return new File([header, data], 'utterance.wav', { type: 'audio/wav' });
}

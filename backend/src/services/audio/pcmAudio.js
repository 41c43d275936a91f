export const BYTES_PER_SAMPLE = 2;

const WAV_SAMPLE_RATE = 16_000;
const WAV_HEADER_BYTES = 44;
const FRAMES_PER_SECOND = 50;
const MIN_AUDIBLE_FRAME_COUNT = 5;
/** About -55 dBFS. iOS records without gain control, so quiet speech can be as low as -45 dBFS. */
const MIN_AUDIBLE_RMS = 60;

/** Tells whether the Int16Array `samples` holds at least 100 ms of sound. A constant offset is not sound. */
export function containsSound(samples, sampleRate) {
  const frameLength = Math.round(sampleRate / FRAMES_PER_SECOND);
  let audibleFrameCount = 0;
  for (let startIndex = 0; startIndex + frameLength <= samples.length; startIndex += frameLength) {
    let sum = 0;
    let squareSum = 0;
    for (let index = startIndex; index < startIndex + frameLength; index += 1) {
      sum += samples[index];
      squareSum += samples[index] * samples[index];
    }
    const variance = squareSum / frameLength - (sum / frameLength) ** 2;
    if (variance >= MIN_AUDIBLE_RMS ** 2) audibleFrameCount += 1;
    if (audibleFrameCount >= MIN_AUDIBLE_FRAME_COUNT) return true;
  }
  return false;
}

/** Each output sample is the mean of the input interval that it covers, which also attenuates aliasing. */
function resample(samples, sampleRate) {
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
  const data = resample(samples, sampleRate);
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

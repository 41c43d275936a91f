const LEVEL_FRAME_MS = 20;
const MIN_AUDIBLE_FRAME_COUNT = 5;
/** About -55 dBFS. iOS records without gain control, so quiet speech has a low level. */
const MIN_AUDIBLE_RMS = 60;
const SYLLABLE_FRAME_MS = 100;
const MIN_SYLLABLE_RATIO = 2.5;
const MIN_HIGH_BAND_SYLLABLE_RATIO = 1.6;
const MIN_PITCH_HZ = 60;
const MAX_PITCH_HZ = 400;
const MIN_PITCH_CORRELATION = 0.5;

function splitFrames(samples, sampleRate, frameMs) {
  const frameLength = Math.round((sampleRate * frameMs) / 1000);
  const length = Math.floor(samples.length / frameLength);
  return Array.from({ length }, (_, index) => samples.subarray(index * frameLength, (index + 1) * frameLength));
}

/** The variance is the squared level without a constant offset. */
function computeVariance(frame) {
  let sum = 0;
  let squareSum = 0;
  for (let index = 0; index < frame.length; index += 1) {
    sum += frame[index];
    squareSum += frame[index] * frame[index];
  }
  return squareSum / frame.length - (sum / frame.length) ** 2;
}

/** Returns the autocorrelation at `lag` of the differences between samples, which suppress engine rumble. */
function computeAutocorrelation(frame, lag) {
  let sum = 0;
  for (let index = lag + 1; index < frame.length; index += 1) {
    sum += (frame[index] - frame[index - 1]) * (frame[index - lag] - frame[index - lag - 1]);
  }
  return sum;
}

function hasPeak(energies, minRatio) {
  const sortedEnergies = energies.toSorted((left, right) => left - right);
  return sortedEnergies.at(-1) > minRatio * sortedEnergies[Math.floor(energies.length / 4)];
}

function hasPitch(frame, sampleRate) {
  const threshold = MIN_PITCH_CORRELATION * computeAutocorrelation(frame, 0);
  for (let lag = Math.floor(sampleRate / MAX_PITCH_HZ); lag <= sampleRate / MIN_PITCH_HZ; lag += 1) {
    if (computeAutocorrelation(frame, lag) > threshold) return true;
  }
  return false;
}

/**
 * Returns false when the Int16Array `samples` is certainly not speech: less than 100 ms of sound, or steady noise,
 * which has neither syllables that stand out nor a pitch.
 */
export function mayContainSpeech(samples, sampleRate) {
  const variances = splitFrames(samples, sampleRate, LEVEL_FRAME_MS).map(computeVariance);
  const audibleFrameCount = variances.filter((variance) => variance >= MIN_AUDIBLE_RMS ** 2).length;
  const frames = splitFrames(samples, sampleRate, SYLLABLE_FRAME_MS);
  if (audibleFrameCount < MIN_AUDIBLE_FRAME_COUNT || frames.length === 0) return false;
  const highBandEnergies = frames.map((frame) => computeAutocorrelation(frame, 0));
  return (
    hasPeak(frames.map(computeVariance), MIN_SYLLABLE_RATIO) ||
    hasPeak(highBandEnergies, MIN_HIGH_BAND_SYLLABLE_RATIO) ||
    hasPitch(frames[0], sampleRate)
  );
}

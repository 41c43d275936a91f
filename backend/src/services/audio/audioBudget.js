import { LIMITS, RoadlarkError } from '@roadlark/protocol';

const MAX_SOCKET_BYTES = 3 * LIMITS.utteranceBytes;
const MAX_PROCESS_BYTES = 20 * LIMITS.utteranceBytes;

const processUsageByDependencies = new WeakMap();

/** Returns `{ reserveBytes, releaseBytes }` for one socket. They bound the audio that waits for a slow transcription. */
export function createAudioBudget(dependencies) {
  if (!processUsageByDependencies.has(dependencies)) {
    processUsageByDependencies.set(dependencies, { name: 'process', maxBytes: MAX_PROCESS_BYTES, usedBytes: 0 });
  }
  const usages = [
    { name: 'socket', maxBytes: MAX_SOCKET_BYTES, usedBytes: 0 },
    processUsageByDependencies.get(dependencies),
  ];
  return {
    reserveBytes(byteCount) {
      for (const { name, maxBytes, usedBytes } of usages) {
        if (usedBytes + byteCount <= maxBytes) continue;
        throw new RoadlarkError('RATE_LIMITED', `a ${name} can buffer at most ${maxBytes} bytes of audio`);
      }
      for (const usage of usages) usage.usedBytes += byteCount;
    },

    releaseBytes(byteCount) {
      for (const usage of usages) usage.usedBytes -= byteCount;
    },
  };
}

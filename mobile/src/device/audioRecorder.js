const SAMPLE_RATE = 16_000;
const MAX_SAMPLE_VALUE = 32_768;

function encodeBase64(arrayBuffer) {
  return btoa(Array.from(new Uint8Array(arrayBuffer), (byte) => String.fromCharCode(byte)).join(''));
}

function computeLevel(arrayBuffer) {
  const peak = new Int16Array(arrayBuffer).reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);
  return Math.sqrt(peak / MAX_SAMPLE_VALUE);
}

/** Adapts the `AudioModule` of expo-audio: streams the microphone as mono 16-bit PCM and writes no file. */
export function createAudioRecorder(audioModule) {
  let previousStart = Promise.resolve();

  return {
    /** Calls `onChunk({ audioBase64, sampleRate, sampleCount, level })` until `stop`, which may precede `onStart`. */
    start({ onStart, onChunk, onError }) {
      const stream = new audioModule.AudioStream({ sampleRate: SAMPLE_RATE, channels: 1, encoding: 'int16' });
      const subscription = stream.addListener('audioStreamBuffer', ({ data, sampleRate }) =>
        onChunk({
          audioBase64: encodeBase64(data),
          sampleRate,
          sampleCount: data.byteLength / 2,
          level: computeLevel(data),
        }),
      );
      let isStarting = true;
      let isStopped = false;

      function closeStream() {
        stream.stop();
        stream.release();
      }

      function finishStart(notifyListener) {
        isStarting = false;
        if (isStopped) closeStream();
        else notifyListener();
      }

      // Closing a stream deactivates the audio session on iOS, so an abandoned one must close before the next opens.
      previousStart = previousStart
        .then(() => (isStopped ? null : stream.start()))
        .then(
          () => finishStart(onStart),
          () => finishStart(onError),
        );

      return {
        stop() {
          isStopped = true;
          subscription.remove();
          if (!isStarting) closeStream();
        },
      };
    },
  };
}

import { createNativeEventEmitter } from './nativeEventEmitter.js';

/** A fake of expo-audio's `AudioModule`. As on a phone, `stop` does nothing until `start` has resolved. */
export function createFakeAudioModule({ startDelayMs = 50 } = {}) {
  const openEmitters = new Set();

  const audioInput = {
    isBusy: false,
    isOpen: () => openEmitters.size > 0,
    /** Delivers the Int16Array `samples` to every open stream. */
    record(samples, sampleRate = 16_000) {
      for (const { emit } of [...openEmitters]) {
        emit('audioStreamBuffer', { data: samples.slice().buffer, sampleRate, channels: 1, timestamp: 0 });
      }
    },
  };

  function AudioStream() {
    const emitter = createNativeEventEmitter();
    return {
      addListener: emitter.addListener,
      async start() {
        await new Promise((resolve) => setTimeout(resolve, startDelayMs));
        if (audioInput.isBusy) throw new Error('the audio input is busy');
        openEmitters.add(emitter);
      },
      stop: () => openEmitters.delete(emitter),
      release() {},
    };
  }

  return { audioModule: { AudioStream }, audioInput };
}

const BUFFER_LENGTH = 2048;
const MAX_SAMPLE_VALUE = 32_767;

/** A stand-in for expo-audio's `AudioStream` on the computer's real microphone, for a transcription server. */
export class BrowserAudioStream {
  constructor({ sampleRate }) {
    this.sampleRate = sampleRate;
  }

  addListener(_eventName, listener) {
    this.listener = listener;
    return { remove: () => (this.listener = null) };
  }

  async start() {
    this.mediaStream = await navigator.mediaDevices.getUserMedia({ audio: true });
    this.audioContext = new AudioContext({ sampleRate: this.sampleRate });
    const processor = this.audioContext.createScriptProcessor(BUFFER_LENGTH, 1, 1);
    processor.onaudioprocess = ({ inputBuffer }) => {
      const toInteger = (sample) => Math.max(-1, Math.min(1, sample)) * MAX_SAMPLE_VALUE;
      const { buffer } = Int16Array.from(inputBuffer.getChannelData(0), toInteger);
      this.listener?.({ data: buffer, sampleRate: inputBuffer.sampleRate });
    };
    this.audioContext
      .createMediaStreamSource(this.mediaStream)
      .connect(processor)
      .connect(this.audioContext.destination);
  }

  stop() {
    this.mediaStream?.getTracks().forEach((track) => track.stop());
  }

  release() {
    this.audioContext?.close();
  }
}

import { RoadlarkError } from '@roadlark/protocol';

export function createUtteranceReceiver() {
  return {
    addChunk() {
      throw new RoadlarkError('TRANSCRIPTION_UNAVAILABLE', 'TRANSCRIPTION_BASE_URL is not set');
    },
    discardUtterance() {},
    close() {},
  };
}

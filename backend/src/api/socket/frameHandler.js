import { LIMITS, RoadlarkError, idSchema, parseClientEvent } from '@roadlark/protocol';
import { createUtteranceReceiver } from '../../services/audio/utteranceReceiver.js';
import { createTurnRunner } from './turnRunner.js';

const MAX_DISCARDED_IDS = 16;

function parseFrame(data) {
  try {
    return JSON.parse(data.toString());
  } catch {
    return undefined;
  }
}

function assertValidFrame(data, input) {
  if (data.length > LIMITS.socketFrameBytes) {
    const message = `frame must have at most ${LIMITS.socketFrameBytes} bytes; received ${data.length}`;
    throw new RoadlarkError('LIMIT_EXCEEDED', message);
  }
  if (input === undefined) throw new RoadlarkError('VALIDATION_FAILED', 'frame must be JSON text');
}

/** Returns `{ handleFrame, close }`, which route the client events of one `connection`. */
export function createFrameHandler(dependencies, connection) {
  const turnRunner = createTurnRunner(dependencies, connection);
  const utteranceReceiver = createUtteranceReceiver(dependencies);
  // Chunks still in transit after an error or a cancellation must not end their turn a second time.
  let discardedIds = [];

  function discardUtterance(id) {
    discardedIds = [...discardedIds.slice(1 - MAX_DISCARDED_IDS), id];
    utteranceReceiver.discardUtterance(id);
  }

  function receiveAudioChunk(chunk) {
    discardedIds = discardedIds.filter((id) => id !== chunk.id);
    const utterance = utteranceReceiver.addChunk(chunk);
    if (!utterance) return;
    async function resolveEvent({ signal, emitEvent }) {
      const text = (await utterance.transcribeAudio({ signal })).trim();
      if (!text) throw new RoadlarkError('NO_SPEECH', `utterance ${chunk.id} contains no speech`);
      emitEvent({ type: 'transcript', replyTo: chunk.id, text });
      return { ...chunk, type: 'user_text', inputMode: 'voice', text };
    }
    turnRunner.startTurn(chunk.id, resolveEvent).finally(utterance.releaseAudio);
  }

  function dispatchEvent(event) {
    if (event.type === 'audio_chunk') {
      receiveAudioChunk(event);
    } else if (event.type === 'cancel') {
      discardUtterance(event.replyTo);
      turnRunner.cancelTurn(event.replyTo);
    } else {
      turnRunner.startTurn(event.id, () => event);
    }
  }

  return {
    handleFrame(data) {
      const input = parseFrame(data);
      const isAudioChunk = input?.type === 'audio_chunk';
      if (isAudioChunk && input.chunkIndex !== 0 && discardedIds.includes(input.id)) return;
      try {
        assertValidFrame(data, input);
        if (input?.type === 'ping') connection.sendEvent({ type: 'pong' });
        else dispatchEvent(parseClientEvent(input));
      } catch (error) {
        if (isAudioChunk && idSchema.safeParse(input.id).success) discardUtterance(input.id);
        turnRunner.sendError(error, input?.id);
      }
    },

    close() {
      turnRunner.close();
      utteranceReceiver.close();
    },
  };
}

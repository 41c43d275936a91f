import { createErrorEvent } from '@roadlark/assistant';
import { createSerialQueue } from '../domain/serialQueue';
import { answerLocalQuestion } from './localAnswers';
import { loadTurnInput, storeLocalTurn } from './messageDelivery';

/** The server does not know the phone's tasks, so the phone's own answer replaces its reply. */
async function storeTranscript(runtime, queue, message, options) {
  const localReply = await answerLocalQuestion(runtime, message);
  return localReply ? storeLocalTurn(runtime, message, localReply) : queue.enqueueMessage(message, options);
}

/**
 * Sends one utterance as `audio_chunk` events and returns `{ sendChunk, reply }`. The server's transcript becomes
 * the text of `message`; without a transcript nothing is stored. `reply` resolves with the terminal event.
 */
export function createAudioTurn(runtime, queue, message, signal) {
  const { ownerKey, text, inputMode, ...commonFields } = message;
  const enqueueJob = createSerialQueue();
  let resolveEvents;
  let sentContext;
  let storedReply = null;
  let hasEnded = false;
  const pendingEvents = new Promise((resolve) => (resolveEvents = resolve));
  const toErrorEvent = (error) => createErrorEvent(error, message.id);

  function endTurn(events) {
    hasEnded = true;
    resolveEvents(events);
  }

  function handleEvent(event) {
    if (event.type !== 'transcript') return;
    const options = { signal, audioTurn: { pendingEvents, sentContext } };
    storedReply = storeTranscript(runtime, queue, { ...message, text: event.text }, options).catch(toErrorEvent);
  }

  async function sendChunkInOrder(chunk) {
    const { context } = chunk.isFinal ? await loadTurnInput(runtime, message) : {};
    sentContext = context;
    // The first chunk opens the turn, so it alone receives the events and observes `signal`.
    const isFirst = chunk.chunkIndex === 0;
    if (hasEnded || (signal.aborted && !isFirst)) return;
    const options = isFirst ? { ownerKey, signal, onEvent: handleEvent } : { ownerKey };
    const result = runtime.assistant.sendEvent({ ...commonFields, ...chunk, type: 'audio_chunk', context }, options);
    result.then((events) => (isFirst || events.at(-1).type === 'error') && endTurn(events));
  }

  return {
    sendChunk: (chunk) => enqueueJob(() => sendChunkInOrder(chunk)).catch((error) => endTurn([toErrorEvent(error)])),
    reply: pendingEvents.then((events) => storedReply ?? events.at(-1)),
  };
}

import { loadTurnContext } from './messageDelivery';

/**
 * Sends one utterance as `audio_chunk` events and returns `{ sendChunk, reply }`. The server's transcript becomes
 * the text of `message`; without a transcript nothing is stored. `reply` resolves with the terminal event.
 */
export function createAudioTurn(runtime, queue, message, signal) {
  const { ownerKey, text, inputMode, ...commonFields } = message;
  const pendingContext = loadTurnContext(runtime, message);
  let resolveEvents;
  let storedReply = null;
  let hasEnded = false;
  const pendingEvents = new Promise((resolve) => (resolveEvents = resolve));

  function handleEvent(event) {
    if (event.type === 'transcript')
      storedReply = queue.enqueueMessage({ ...message, text: event.text }, { pendingEvents });
  }

  async function sendChunk(chunk) {
    const { context } = await pendingContext;
    if (hasEnded) return;
    const fields = { ...commonFields, ...chunk, type: 'audio_chunk', context: chunk.isFinal ? context : undefined };
    const events = await runtime.assistant.sendEvent(fields, { ownerKey, signal, onEvent: handleEvent });
    hasEnded = true;
    resolveEvents(events);
  }

  return { sendChunk, reply: pendingEvents.then((events) => storedReply ?? events.at(-1)) };
}

import { createErrorEvent } from '@roadlark/assistant';
import { insertUserMessage, listQueuedMessages } from '../db/repositories/conversationRepository';
import { createSerialQueue } from '../domain/serialQueue';
import { selectIsOffline } from '../redux/slices/workspaceSlice';
import { deliverMessage } from './messageDelivery';
import { isDeferred } from './turnInput';

/** Delivers the stored messages with status `queued` one at a time, in the order of asking. */
export function createMessageQueue(runtime) {
  const { database, select, invalidateTags, reportError } = runtime;
  const enqueueJob = createSerialQueue();
  const requestsByMessageId = new Map();

  async function deliverQueuedMessages() {
    let hasDeferredMessage = false;
    for (const message of await listQueuedMessages(database)) {
      // The connection returned during this pass: start again, so that no question overtakes a deferred one.
      if (hasDeferredMessage && !select(selectIsOffline)) return deliverQueuedMessages();
      if (isDeferred(message) && select(selectIsOffline)) {
        hasDeferredMessage = true;
        continue;
      }
      const request = requestsByMessageId.get(message.id) ?? {};
      // The connection can also return while this message is being prepared.
      const options = { signal: request.signal, isLocalOnly: hasDeferredMessage };
      request.terminalEvent = await deliverMessage(runtime, message, options);
      if (request.terminalEvent.code === 'OFFLINE') hasDeferredMessage = true;
      else invalidateTags(['Message']);
    }
    return undefined;
  }

  const flushMessages = () => enqueueJob(deliverQueuedMessages).catch(reportError);

  /** Stores and delivers `message`. For a recording, it also awaits `completion` and the deliveries begun by then. */
  async function enqueueMessage(message, { signal, onStored, completion }) {
    const request = { signal };
    requestsByMessageId.set(message.id, request);
    try {
      await insertUserMessage(database, message);
      onStored?.(message);
      invalidateTags(['Message']);
      await flushMessages();
      await completion?.then(flushMessages);
      return request.terminalEvent ?? createErrorEvent(null, message.id);
    } finally {
      requestsByMessageId.delete(message.id);
    }
  }

  return { enqueueMessage, flushMessages };
}

import { findConversation } from '../db/repositories/conversationRepository';
import { findDraft } from '../domain/draftState';
import { readDraftState } from './draftSession';
import { selectContactsForTurn } from './sharedContacts';

/** A deferred message is a question or a recording that waits for the connection. Later drafts have overtaken it. */
export const isDeferred = (message) => message.errorCode === 'OFFLINE';

/** True for a recording whose first upload failed, also after its transcript has arrived. */
export const isDelayedRecording = (message) => message.draftId !== null;

async function findTurnDraft({ database, draft }, message) {
  if (isDelayedRecording(message)) return findDraft(await readDraftState(database), message.draftId);
  return isDeferred(message) ? undefined : draft.findCurrentDraft(message.ownerKey);
}

/** Returns the `context` and `contacts` that travel with `message`, and the `draft` that the context holds. */
export async function loadTurnInput(runtime, message) {
  const { sessionId, text, scenario } = message;
  const conversation = await findConversation(runtime.database, sessionId);
  const draft = await findTurnDraft(runtime, message);
  const context = { ...conversation?.context, draft: draft?.context ?? null };
  return { ...(await selectContactsForTurn(runtime, { text, scenario, context })), draft };
}

/** Sends the client event that consists of `fields` and the common fields of `message`, to the message's owner. */
export function sendMessageEvent({ assistant }, message, fields, { signal, ...options }) {
  const { id, sessionId, scenario, lang, createdAt, timeZone, ownerKey } = message;
  return assistant.sendEvent(
    { id, sessionId, scenario, lang, createdAt, timeZone, ...fields },
    // Cancelling a dictated turn would drop its words from the draft.
    { ...options, ownerKey, signal: scenario === 'question' ? signal : undefined },
  );
}

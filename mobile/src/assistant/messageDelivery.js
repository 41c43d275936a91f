import { createErrorEvent, stripMarkdown } from '@roadlark/assistant';
import { findConversation, insertReply, updateMessageStatus } from '../db/repositories/conversationRepository';
import { setActiveTurn, setScenario } from '../redux/slices/conversationSlice';
import { selectHasSessionExpired, selectOwnerKey } from '../redux/slices/workspaceSlice';
import { selectContactsForTurn } from './sharedContacts';
import { addLocalSummarySpeech } from './summarySpeech';

function storeReply({ database, services }, message, { text, attachments, interpretation }, context) {
  const { sessionId, scenario, lang, ownerKey } = message;
  const identity = { id: services.createId(), createdAt: services.clock.now().toISOString(), replyTo: message.id };
  const reply = { ...identity, sessionId, scenario, lang, ownerKey, text, attachments, interpretation };
  return insertReply(database, reply, context);
}

/** Stores `reply`, which the phone computed from its own data, and returns it as an `assistant_done` event. */
export async function storeLocalReply(runtime, message, reply) {
  const defaults = {
    outcome: 'answered',
    attachments: [],
    interpretation: null,
    speechText: stripMarkdown(reply.text),
  };
  const event = { ...defaults, ...reply, type: 'assistant_done', replyTo: message.id };
  await storeReply(runtime, message, event);
  return event;
}

/** Returns the `{ context, contacts }` that travel with the next turn. */
export async function loadTurnContext(runtime, { sessionId, text, scenario }) {
  const conversation = await findConversation(runtime.database, sessionId);
  const context = { ...conversation?.context, draft: await runtime.draft.getContext() };
  return selectContactsForTurn(runtime, { text, scenario, context });
}

async function requestReply(runtime, message, signal) {
  const { id, sessionId, scenario, lang, text, inputMode, createdAt, timeZone } = message;
  const { contacts, context } = await loadTurnContext(runtime, message);
  let streamedText = '';
  return runtime.assistant.sendEvent(
    { type: 'user_text', id, sessionId, scenario, lang, text, inputMode, createdAt, timeZone, context, contacts },
    {
      signal,
      // A question goes only to the workspace that it was asked in. A dictation can always be drafted on the phone.
      ownerKey: scenario !== 'question' && !runtime.select(selectOwnerKey) ? null : message.ownerKey,
      onEvent(event) {
        if (event.type !== 'assistant_delta') return;
        streamedText += event.text;
        runtime.store.dispatch(setActiveTurn({ messageId: id, streamedText }));
      },
    },
  );
}

async function applyReply(runtime, message, events) {
  const doneEvent = await addLocalSummarySpeech(runtime, events.at(-1), message.lang);
  const { clientAction, interpretation, speechText } = doneEvent;
  const { draft, ...context } = doneEvent.context;
  await runtime.draft.applyTurn({ events, sessionId: message.sessionId });
  await storeReply(runtime, message, doneEvent, message.ownerKey === runtime.select(selectOwnerKey) ? context : null);
  if (clientAction?.type === 'switchScenario') runtime.store.dispatch(setScenario(clientAction.scenario));
  if (!interpretation || !runtime.select(selectHasSessionExpired)) return doneEvent;
  return {
    ...doneEvent,
    speechText: `${runtime.i18n.t('assistant:spokenDemoNotice', { lng: message.lang })} ${speechText}`,
  };
}

/**
 * Sends the queued `message`, stores the outcome and returns the terminal event. `OFFLINE` leaves it queued.
 * `pendingEvents` is the reply to a message that was already sent as audio.
 */
export async function deliverMessage(runtime, message, { signal, pendingEvents }) {
  runtime.store.dispatch(setActiveTurn({ messageId: message.id, streamedText: '' }));
  const terminalEvent = await (pendingEvents ?? requestReply(runtime, message, signal))
    .then((events) => (events.at(-1).type === 'error' ? events.at(-1) : applyReply(runtime, message, events)))
    .catch((error) => createErrorEvent(error, message.id));
  if (terminalEvent.type === 'error') {
    runtime.store.dispatch(setActiveTurn(null));
    if (terminalEvent.code !== 'OFFLINE')
      await updateMessageStatus(runtime.database, message.id, 'failed', terminalEvent.code);
  }
  return terminalEvent;
}

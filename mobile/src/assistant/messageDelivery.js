import { createErrorEvent, stripMarkdown } from '@roadlark/assistant';
import {
  findConversation,
  insertAnsweredTurn,
  insertReply,
  updateMessageStatus,
} from '../db/repositories/conversationRepository';
import { setActiveTurn, setIsDrafting, setScenario } from '../redux/slices/conversationSlice';
import { selectHasSessionExpired, selectOwnerKey } from '../redux/slices/workspaceSlice';
import { isFailedTurn } from './assistantClient';
import { selectContactsForTurn } from './sharedContacts';
import { addLocalSummarySpeech } from './summarySpeech';

/** A deferred message is a question that the phone could not answer offline. It predates any draft that is open now. */
export const isDeferred = (message) => message.errorCode === 'OFFLINE';

function createReplyRow({ services }, message, { text, attachments, interpretation }) {
  const { sessionId, scenario, lang, ownerKey } = message;
  const identity = { id: services.createId(), createdAt: services.clock.now().toISOString(), replyTo: message.id };
  return { ...identity, sessionId, scenario, lang, ownerKey, text, attachments, interpretation };
}

/**
 * Stores `message` with `reply`, which the phone computed from its own data, and returns an `assistant_done` event.
 * The message is never queued, so it neither waits for the workspace nor reaches it.
 */
export async function storeLocalTurn(runtime, message, reply) {
  const defaults = {
    outcome: 'answered',
    attachments: [],
    interpretation: null,
    speechText: stripMarkdown(reply.text),
  };
  const event = { ...defaults, ...reply, type: 'assistant_done', replyTo: message.id };
  await insertAnsweredTurn(runtime.database, message, createReplyRow(runtime, message, event));
  runtime.invalidateTags(['Message']);
  return event;
}

/** Returns the `context` and `contacts` that travel with `message`, and the `draft` that the context holds. */
export async function loadTurnInput(runtime, message) {
  const { sessionId, text, scenario, ownerKey } = message;
  const conversation = await findConversation(runtime.database, sessionId);
  const draft = isDeferred(message) ? undefined : await runtime.draft.findCurrentDraft(ownerKey);
  const context = { ...conversation?.context, draft: draft?.context ?? null };
  return { ...(await selectContactsForTurn(runtime, { text, scenario, context })), draft };
}

function requestReply(runtime, message, { context, contacts }, { signal, isLocalOnly }) {
  const { id, sessionId, scenario, lang, text, inputMode, createdAt, timeZone, ownerKey } = message;
  let streamedText = '';
  return runtime.assistant.sendEvent(
    { type: 'user_text', id, sessionId, scenario, lang, text, inputMode, createdAt, timeZone, context, contacts },
    {
      // Cancelling a dictated turn would drop its words from the draft.
      signal: scenario === 'question' ? signal : undefined,
      ownerKey,
      isLocalOnly,
      onEvent(event) {
        if (event.type !== 'assistant_delta') return;
        streamedText += event.text;
        runtime.store.dispatch(setActiveTurn({ messageId: id, streamedText }));
      },
    },
  );
}

/** Returns the reply to the audio, or null if it failed, lacked the contacts or was based on an outdated context. */
async function takeAudioReply({ pendingEvents, sentContext }, { context, contacts }) {
  const events = await pendingEvents;
  return isFailedTurn(events) || contacts || JSON.stringify(context) !== JSON.stringify(sentContext) ? null : events;
}

async function answerMessage(runtime, message, { audioTurn, ...options }) {
  const { sessionId, ownerKey } = message;
  const input = await loadTurnInput(runtime, message);
  const events =
    (audioTurn && (await takeAudioReply(audioTurn, input))) ?? (await requestReply(runtime, message, input, options));
  if (isFailedTurn(events)) return events.at(-1);

  const doneEvent = await addLocalSummarySpeech(runtime, events.at(-1), message.lang);
  const { clientAction, interpretation, speechText } = doneEvent;
  const { draft, ...context } = doneEvent.context;
  if (!isDeferred(message)) await runtime.draft.applyTurn({ events, sessionId, ownerKey, sentDraft: input.draft });
  const isSameOwner = ownerKey === runtime.select(selectOwnerKey);
  await insertReply(runtime.database, createReplyRow(runtime, message, doneEvent), isSameOwner ? context : null);
  if (clientAction?.type === 'switchScenario') runtime.store.dispatch(setScenario(clientAction.scenario));
  if (!interpretation || !runtime.select(selectHasSessionExpired)) return doneEvent;
  return {
    ...doneEvent,
    speechText: `${runtime.i18n.t('assistant:spokenDemoNotice', { lng: message.lang })} ${speechText}`,
  };
}

/**
 * Sends the queued `message`, stores the outcome and returns the terminal event. `OFFLINE` defers the message.
 * `options.audioTurn` is `{ pendingEvents, sentContext }` for a message that was already sent as audio.
 */
export async function deliverMessage(runtime, message, options) {
  const { store, database } = runtime;
  store.dispatch(setActiveTurn({ messageId: message.id, streamedText: '' }));
  store.dispatch(setIsDrafting(message.scenario !== 'question'));
  const terminalEvent = await answerMessage(runtime, message, options).catch((error) =>
    createErrorEvent(error, message.id),
  );
  store.dispatch(setIsDrafting(false));
  if (terminalEvent.type === 'error') {
    const { code } = terminalEvent;
    store.dispatch(setActiveTurn(null));
    await updateMessageStatus(database, message.id, code === 'OFFLINE' ? 'queued' : 'failed', code);
  }
  return terminalEvent;
}

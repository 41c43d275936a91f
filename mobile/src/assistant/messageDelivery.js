import { createErrorEvent, stripMarkdown } from '@roadlark/assistant';
import { insertAnsweredTurn, insertReply, updateMessageStatus } from '../db/repositories/conversationRepository';
import { replaceDraftId } from '../db/repositories/recordingRepository';
import { setActiveTurn, setIsDrafting, setScenario } from '../redux/slices/conversationSlice';
import { selectHasSessionExpired, selectOwnerKey } from '../redux/slices/workspaceSlice';
import { isFailedTurn } from './assistantClient';
import { transcribeRecording } from './audioTurn';
import { answerLocalQuestion } from './localAnswers';
import { addLocalSummarySpeech } from './summarySpeech';
import { isDeferred, isDelayedRecording, loadTurnInput, sendMessageEvent } from './turnInput';

function createReplyRow({ services }, message, { text, attachments, interpretation }) {
  const { sessionId, scenario, lang, ownerKey } = message;
  const identity = { id: services.createId(), createdAt: services.clock.now().toISOString(), replyTo: message.id };
  return { ...identity, sessionId, scenario, lang, ownerKey, text, attachments, interpretation };
}

function createLocalDoneEvent(message, reply) {
  const defaults = {
    outcome: 'answered',
    attachments: [],
    interpretation: null,
    speechText: stripMarkdown(reply.text),
  };
  return { ...defaults, ...reply, type: 'assistant_done', replyTo: message.id };
}

/**
 * Stores `message` with `reply`, which the phone computed from its own data, and returns an `assistant_done` event.
 * The message is never queued, so it neither waits for the workspace nor reaches it.
 */
export async function storeLocalTurn(runtime, message, reply) {
  const event = createLocalDoneEvent(message, reply);
  await insertAnsweredTurn(runtime.database, message, createReplyRow(runtime, message, event));
  runtime.invalidateTags(['Message']);
  return event;
}

function requestReply(runtime, message, { context, contacts }, options) {
  const { id, text, inputMode } = message;
  let streamedText = '';
  function handleEvent(event) {
    if (event.type !== 'assistant_delta') return;
    streamedText += event.text;
    runtime.store.dispatch(setActiveTurn({ messageId: id, streamedText }));
  }
  const fields = { type: 'user_text', text, inputMode, context, contacts };
  return sendMessageEvent(runtime, message, fields, { ...options, onEvent: handleEvent });
}

/** Returns the reply to the audio, or null if it failed, lacked the contacts or was based on an outdated context. */
async function takeAudioReply({ pendingEvents, sentContext }, { context, contacts }) {
  const events = await pendingEvents;
  return isFailedTurn(events) || contacts || JSON.stringify(context) !== JSON.stringify(sentContext) ? null : events;
}

async function applyDraftEvents(runtime, message, events, sentDraft) {
  const { sessionId, ownerKey } = message;
  const isDelayed = isDelayedRecording(message);
  if (isDeferred(message) && !isDelayed) return;
  await runtime.draft.applyTurn({ events, sessionId, ownerKey, sentDraft, isDelayed });
  // The recordings that followed this one continue the draft that it has started.
  const draftId = events.find(({ type }) => type === 'draft_record')?.record.id;
  if (isDelayed && draftId) await replaceDraftId(runtime.database, message.draftId, draftId);
}

async function answerMessage(runtime, message, options, audioTurn) {
  const input = await loadTurnInput(runtime, message);
  const events =
    (audioTurn && (await takeAudioReply(audioTurn, input))) ?? (await requestReply(runtime, message, input, options));
  if (isFailedTurn(events)) return events.at(-1);

  const doneEvent = await addLocalSummarySpeech(runtime, events.at(-1), message.lang);
  const { clientAction, interpretation, speechText } = doneEvent;
  const { draft, ...context } = doneEvent.context;
  await applyDraftEvents(runtime, message, events, input.draft);
  const isSameOwner = message.ownerKey === runtime.select(selectOwnerKey);
  await insertReply(runtime.database, createReplyRow(runtime, message, doneEvent), isSameOwner ? context : null);
  if (clientAction?.type === 'switchScenario') runtime.store.dispatch(setScenario(clientAction.scenario));
  if (!interpretation || !runtime.select(selectHasSessionExpired)) return doneEvent;
  return {
    ...doneEvent,
    speechText: `${runtime.i18n.t('assistant:spokenDemoNotice', { lng: message.lang })} ${speechText}`,
  };
}

/** The server does not know the phone's tasks, so the phone's own answer replaces its reply to such a question. */
async function answerRecording(runtime, recording, options) {
  const { message, ...audioTurn } = await transcribeRecording(runtime, recording, options);
  const localReply = await answerLocalQuestion(runtime, message);
  if (!localReply) return answerMessage(runtime, message, options, audioTurn);
  const event = createLocalDoneEvent(message, localReply);
  await insertReply(runtime.database, createReplyRow(runtime, message, event), null);
  return event;
}

/** Sends the queued `message`, stores the outcome and returns the terminal event. `OFFLINE` defers the message. */
export async function deliverMessage(runtime, message, options) {
  const { store, database } = runtime;
  store.dispatch(setActiveTurn({ messageId: message.id, streamedText: '' }));
  store.dispatch(setIsDrafting(message.scenario !== 'question'));
  const runTurn = message.text ? answerMessage : answerRecording;
  const terminalEvent = await runTurn(runtime, message, options).catch((error) => createErrorEvent(error, message.id));
  store.dispatch(setIsDrafting(false));
  if (terminalEvent.type === 'error') {
    const { code } = terminalEvent;
    store.dispatch(setActiveTurn(null));
    await updateMessageStatus(database, message.id, code === 'OFFLINE' ? 'queued' : 'failed', code);
  }
  return terminalEvent;
}

import { createErrorEvent } from '@roadlark/assistant';
import { LIMITS, RoadlarkError, getRequiredConsents } from '@roadlark/protocol';
import * as repository from '../db/repositories/conversationRepository';
import { selectScenario, selectSessionId, setSessionId } from '../redux/slices/conversationSlice';
import { selectSettings } from '../redux/slices/settingsSlice';
import { selectIsOnline, selectOwnerKey } from '../redux/slices/workspaceSlice';
import { answerLocalQuestion } from './localAnswers';
import { storeLocalTurn } from './messageDelivery';
import { createMessageQueue } from './messageQueue';

/** The Assistant tab's conversation. Every message is stored before it is sent. */
export function createConversation(runtime) {
  const { services, database, store, select, observe, consent, recordings, invalidateTags, reportError } = runtime;
  const queue = createMessageQueue(runtime);

  const openConversation = (sessionId = services.createId()) => store.dispatch(setSessionId(sessionId));

  const createMessage = (fields) => ({
    id: services.createId(),
    sessionId: select(selectSessionId),
    scenario: select(selectScenario),
    lang: select(selectSettings).assistantLang,
    createdAt: services.clock.now().toISOString(),
    timeZone: services.clock.getTimeZone(),
    ownerKey: select(selectOwnerKey),
    ...fields,
  });

  /**
   * Starts a recording for the workspace to transcribe and returns `{ appendChunk, finishRecording, reply }`. `reply`
   * resolves with the terminal event; before `finishRecording` only if the audio cannot be stored.
   */
  function startAudioTurn({ signal }) {
    const message = createMessage({ text: '', inputMode: 'voice' });
    const { completion, ...recording } = recordings.startRecording(message.id);
    const reply = queue.enqueueMessage(message, { signal, completion }).catch((error) => {
      reportError(error);
      return createErrorEvent(error, message.id);
    });
    return { ...recording, reply };
  }

  async function assertConsents(message) {
    const categories = getRequiredConsents(message);
    if (!(await consent.requestConsents(categories))) {
      throw new RoadlarkError('CONSENT_REQUIRED', `${categories} must be granted`);
    }
  }

  /**
   * Stores `text` as a message, calls `onStored`, and resolves with the turn's terminal event; an `OFFLINE` error
   * means that the message stays queued. Rejects if the message was not stored, so that the caller keeps the text.
   */
  async function sendText({ text, inputMode = 'text', scenario = select(selectScenario), signal, onStored }) {
    if (text.length > LIMITS.turnTextLength) {
      throw new RoadlarkError('TEXT_TOO_LONG', `text must have at most ${LIMITS.turnTextLength} characters`);
    }
    const message = createMessage({ text: text.trim(), inputMode, scenario });
    const localReply = await answerLocalQuestion(runtime, message);
    if (localReply) {
      const doneEvent = await storeLocalTurn(runtime, message, localReply);
      onStored?.(message);
      return doneEvent;
    }
    await assertConsents(message);
    return queue.enqueueMessage(message, { onStored, signal });
  }

  async function retryMessage(message) {
    await assertConsents(message);
    await repository.updateMessageStatus(database, message.id, 'queued');
    invalidateTags(['Message']);
    await queue.flushMessages();
  }

  async function deleteConversation(sessionId) {
    await repository.deleteConversation(database, sessionId);
    if (sessionId === select(selectSessionId)) openConversation();
    invalidateTags(['Message']);
  }

  function startModule() {
    if (!select(selectSessionId)) openConversation();
    queue.flushMessages();
    return [
      observe(selectIsOnline, (isOnline) => isOnline && queue.flushMessages()),
      observe(selectOwnerKey, () =>
        repository.clearConversationContexts(database).then(queue.flushMessages, reportError),
      ),
    ];
  }

  return { startModule, sendText, startAudioTurn, retryMessage, openConversation, deleteConversation };
}

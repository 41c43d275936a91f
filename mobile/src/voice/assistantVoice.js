import { DEMO_CUSTOMERS, DEMO_PRODUCTS, isDraftCommand } from '@roadlark/assistant';
import { translateError } from '../i18n/translateError';
import { selectComposerText, selectScenario, setComposerText } from '../redux/slices/conversationSlice';
import { selectSettings } from '../redux/slices/settingsSlice';
import { selectIsOffline, selectWorkspace } from '../redux/slices/workspaceSlice';
import { buildContextualStrings } from './contextualStrings';
import { joinTexts } from './transcript';
import { isDictation } from './turnRules';

const MAX_COMMAND_LENGTH = 100;
const SILENT_ERROR_CODES = ['CANCELLED', 'NO_SPEECH'];

export const selectHasTranscriptionServer = (state) => selectWorkspace(state)?.capabilities.transcription ?? false;

export const selectAllowsOfflineDictation = (state) =>
  selectSettings(state).isOfflineDictationEnabled && isDictation(selectScenario(state));

async function loadContextualStrings({ vocabulary, select }) {
  const { values } = await vocabulary.getCatalog();
  // The demo dataset answers only questions, so its names must not bias a dictation.
  if (select(selectWorkspace) || isDictation(select(selectScenario))) return buildContextualStrings(values);
  return buildContextualStrings({
    customer: [...values.customer, ...DEMO_CUSTOMERS.map(({ fields }) => fields.customer)],
    product: DEMO_PRODUCTS.map(({ product }) => product),
  });
}

/** A driver does not look at the screen, so a failed turn is spoken too. */
function createSpokenReply({ i18n, select }, terminalEvent) {
  if (terminalEvent.type !== 'error') return { speechText: terminalEvent.speechText };
  if (SILENT_ERROR_CODES.includes(terminalEvent.code)) return null;
  const t = i18n.getFixedT(select(selectSettings).assistantLang, 'assistant');
  return { speechText: translateError(t, terminalEvent) };
}

function startAudioTurn(runtime, turnOptions) {
  const { reply, ...recording } = runtime.conversation.startAudioTurn(turnOptions);
  return { ...recording, reply: reply.then((terminalEvent) => createSpokenReply(runtime, terminalEvent)) };
}

/**
 * Returns the options of a voice session on the Assistant tab. The session continues the composer's text and writes
 * its unsent words back to it. That text is persisted, so a dictation survives an interruption and a restart.
 */
export function createAssistantVoiceOptions(runtime, mode) {
  const { conversation, voice, i18n, store, select } = runtime;
  const recognizesOnDevice = voice.controller.getState().recognition === 'available';
  const isOfflineAllowed = mode === 'holdToTalk' && recognizesOnDevice && select(selectAllowsOfflineDictation);
  const lang = select(selectSettings).assistantLang;
  const t = i18n.getFixedT(lang, 'voice');
  let offlineText = '';
  let hasEnded = false;

  function storeUnsentText(text) {
    if (recognizesOnDevice) store.dispatch(setComposerText(joinTexts(offlineText, text)));
  }

  async function submitUtterance(text, { signal }) {
    if (isOfflineAllowed && select(selectIsOffline)) {
      offlineText = joinTexts(offlineText, text);
      return null;
    }
    try {
      return createSpokenReply(runtime, await conversation.sendText({ text, inputMode: 'voice', signal }));
    } catch (error) {
      // Only a running session hands back text that could not be stored.
      if (hasEnded) store.dispatch(setComposerText(joinTexts(text, select(selectComposerText))));
      throw error;
    }
  }

  function handleEnd({ transcript }) {
    hasEnded = true;
    storeUnsentText(transcript);
  }

  return {
    mode,
    isOfflineAllowed,
    submitUtterance,
    scenario: select(selectScenario),
    initialText: recognizesOnDevice ? select(selectComposerText) : '',
    contextualStrings: loadContextualStrings(runtime).catch(() => []),
    startAudioTurn: select(selectHasTranscriptionServer) ? (turnOptions) => startAudioTurn(runtime, turnOptions) : null,
    isCommand: (text) => text.length <= MAX_COMMAND_LENGTH && isDraftCommand(text, { lang }),
    endAnnouncements: {
      offline: t(recognizesOnDevice ? 'spoken.offline' : 'spoken.recordingKept'),
      failed: t('ended.failed'),
    },
    onTranscript: storeUnsentText,
    onEnd: handleEnd,
  };
}

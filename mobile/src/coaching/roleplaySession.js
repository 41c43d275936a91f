import { getRoleplayOpening, stripMarkdown } from '@roadlark/assistant';
import { MAX_ROLEPLAY_TURN_COUNT } from '@roadlark/protocol';
import { selectSettings } from '../redux/slices/settingsSlice';
import { createCoachingSession } from './coachingSession';

/** Runs one roleplay. `onChange` receives each new `{ messages, isPending, turnCount, isComplete }`. */
export function createRoleplaySession(runtime, roleplay, onChange) {
  const session = createCoachingSession(runtime, { scenario: 'roleplay', roleplay });
  const openingText = getRoleplayOpening(roleplay, runtime.select(selectSettings).assistantLang);
  let state = {
    messages: [{ role: 'assistant', text: openingText }],
    isPending: false,
    turnCount: 0,
    isComplete: false,
  };
  // A cancelled turn returns no context, so its words are sent again with the next turn and still count.
  let cancelledText = '';

  function updateState(changes) {
    state = { ...state, ...changes };
    onChange(state);
  }

  async function sendTurn(text, inputMode, options) {
    const events = await session.sendEvent({ type: 'user_text', text: `${cancelledText} ${text}`, inputMode }, options);
    cancelledText = '';
    return events.at(-1).speechText;
  }

  /** Resolves with the reply for the voice session, or with null if it was cancelled. A failed turn is taken back. */
  async function sendText(text, { inputMode = 'voice', signal, onSpeechText } = {}) {
    const previousMessages = state.messages;
    const messages = [...previousMessages, { role: 'user', text }];
    const withReply = (replyText) => [...messages, { role: 'assistant', text: replyText }];
    let streamedText = '';
    function handleEvent({ type, text: delta }) {
      if (type !== 'assistant_delta') return;
      streamedText += stripMarkdown(delta);
      onSpeechText?.(stripMarkdown(delta));
      updateState({ messages: withReply(streamedText) });
    }

    updateState({ messages, isPending: true });
    try {
      const speechText = await sendTurn(text, inputMode, { signal, onEvent: handleEvent });
      const turnCount = state.turnCount + 1;
      const isComplete = turnCount === MAX_ROLEPLAY_TURN_COUNT;
      updateState({ messages: withReply(speechText), isPending: false, turnCount, isComplete });
      return { speechText, shouldEndSession: isComplete };
    } catch (error) {
      const isCancelled = error.code === 'CANCELLED';
      updateState({ isPending: false, messages: isCancelled ? state.messages : previousMessages });
      if (!isCancelled) throw error;
      cancelledText += ` ${text}`;
      return null;
    }
  }

  async function saveResult() {
    if (cancelledText) await sendTurn('', 'voice');
    return session.saveResult(() => roleplay);
  }

  return { getState: () => state, hasSpeech: () => state.messages.length > 1, sendText, saveResult };
}

import { getRequiredConsents } from '@roadlark/protocol';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { createRoleplaySession } from '../../../coaching/roleplaySession';
import { showErrorToast } from '../../../components/toasts';
import { selectSettings } from '../../../redux/slices/settingsSlice';
import { useRuntime } from '../../../runtime/RuntimeContext';
import useVoiceSession from '../../../voice/useVoiceSession';
import { useSessionEnd } from './useSessionEnd';

const scenario = 'roleplay';

export function useRoleplay({ persona, goal, inputMode }, onEnded) {
  const { t } = useTranslation('coaching');
  const runtime = useRuntime();
  const voice = useVoiceSession();
  const { loudMode } = useSelector(selectSettings);
  const voiceMode = loudMode ? 'holdToTalk' : 'handsFree';
  const [text, setText] = useState('');
  const [changedState, setChangedState] = useState(null);
  const [session] = useState(() => createRoleplaySession(runtime, { persona, goal }, setChangedState));
  const state = changedState ?? session.getState();
  const restoreText = (unsentText) => setText((currentText) => `${unsentText} ${currentText}`.trim());

  function startListening() {
    voice.start({
      scenario,
      mode: voiceMode,
      openingText: loudMode || session.hasSpeech() ? undefined : state.messages[0].text,
      submitUtterance: session.sendText,
      onEnd: ({ reason, transcript }) => reason !== 'consentWithdrawn' && restoreText(transcript),
    });
  }

  async function submitText() {
    if (!text.trim() || session.getState().isPending) return;
    setText('');
    try {
      if (await runtime.consent.requestConsents(getRequiredConsents({ scenario }))) {
        await session.sendText(text.trim(), { inputMode: 'text' });
        return;
      }
    } catch (error) {
      showErrorToast(t, error);
    }
    restoreText(text);
  }

  const startInitialInput = useEffectEvent(() => inputMode === 'voice' && !loudMode && startListening());
  useEffect(() => {
    startInitialInput();
  }, []);

  return {
    ...state,
    ...useSessionEnd({ scenario, session, voice, onEnded }),
    voice,
    voiceMode,
    text,
    setText,
    submitText,
    startListening,
  };
}

import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useSelector } from 'react-redux';
import { selectSettings } from '../../redux/slices/settingsSlice';
import { selectIsOffline } from '../../redux/slices/workspaceSlice';
import { useRuntime } from '../../runtime/RuntimeContext';
import {
  createAssistantVoiceOptions,
  selectAllowsOfflineDictation,
  selectHasTranscriptionServer,
} from '../../voice/assistantVoice';
import { chooseVoiceInput } from '../../voice/voiceInput';
import useVoiceSession from '../../voice/useVoiceSession';

/** The Assistant tab's voice session. It ends when the user leaves the tab, where nothing would show that it listens. */
export function useAssistantVoice() {
  const runtime = useRuntime();
  const voice = useVoiceSession();
  const { stop, state } = voice;
  const input = chooseVoiceInput({
    ...state,
    isLoudMode: useSelector(selectSettings).loudMode,
    isOffline: useSelector(selectIsOffline),
    allowsOfflineDictation: useSelector(selectAllowsOfflineDictation),
    hasTranscriptionServer: useSelector(selectHasTranscriptionServer),
  });
  useFocusEffect(useCallback(() => () => stop(), [stop]));
  // A running session keeps its controls, so that a held button is never replaced under the finger.
  const mode = state.mode ?? input.mode;
  return { ...input, mode, voice, startListening: () => voice.start(createAssistantVoiceOptions(runtime, mode)) };
}

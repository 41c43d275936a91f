import * as Haptics from 'expo-haptics';
import * as KeepAwake from 'expo-keep-awake';
import * as Localization from 'expo-localization';
import { Platform } from 'react-native';
import { createVoiceAdapters } from '../../mobile/src/device/voiceAdapters';
import { BrowserAudioStream } from './browserAudioStream';
import { createBrowserSpeechModule } from './browserSpeech';
import { createObservableState } from './observableState';
import { createSimulatedRecognition } from './simulatedRecognition';

const WORD_INTERVAL_MS = 220;

/** The production voice adapters over browser stand-ins. `voice.simulation` is the panel's and Playwright's handle. */
export function createVoiceStandIns() {
  const state = createObservableState({
    isOpen: false,
    isUserSpeaking: false,
    isDenied: false,
    isLanguageMissing: false,
    isMuted: false,
    hasEcho: false,
    usesRealMicrophone: false,
    captions: [],
    stopCount: 0,
  });
  const { recognitionModule, ...microphone } = createSimulatedRecognition(state);

  async function speakText(text) {
    state.updateState({ isUserSpeaking: true });
    for (const word of text.trim().split(/\s+/)) {
      await new Promise((resolve) => setTimeout(resolve, WORD_INTERVAL_MS));
      microphone.hearWord(word);
    }
    state.updateState({ isUserSpeaking: false });
  }

  const speechModule = createBrowserSpeechModule(state, {
    wordIntervalMs: WORD_INTERVAL_MS,
    onWord: (word) => state.getState().hasEcho && microphone.hearWord(word),
  });
  const adapters = createVoiceAdapters({
    recognitionModule,
    speechModule,
    audioModule: { AudioStream: BrowserAudioStream },
    hapticsModule: Haptics,
    keepAwakeModule: KeepAwake,
    localizationModule: Localization,
    platform: Platform,
  });
  return { voice: { ...adapters, simulation: { ...state, ...microphone, speakText } } };
}

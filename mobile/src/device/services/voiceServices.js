import { AudioModule } from 'expo-audio';
import * as Haptics from 'expo-haptics';
import * as KeepAwake from 'expo-keep-awake';
import * as Localization from 'expo-localization';
import * as Speech from 'expo-speech';
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import { createVoiceAdapters } from '../voiceAdapters';

export function createVoiceServices() {
  return {
    voice: createVoiceAdapters({
      recognitionModule: ExpoSpeechRecognitionModule,
      speechModule: Speech,
      audioModule: AudioModule,
      hapticsModule: Haptics,
      keepAwakeModule: KeepAwake,
      localizationModule: Localization,
      platform: Platform,
    }),
  };
}

import { createAudioRecorder } from './audioRecorder';
import { createSpeechRecognizer } from './speechRecognizer';
import { createSpeechSynthesizer } from './speechSynthesizer';
import { createVoiceFeedback } from './voiceFeedback';

/** Builds the services of the voice controller from their native modules. */
export function createVoiceAdapters({
  recognitionModule,
  speechModule,
  audioModule,
  hapticsModule,
  keepAwakeModule,
  localizationModule,
  platform,
}) {
  const getDeviceLocales = () => localizationModule.getLocales().map(({ languageTag }) => languageTag);
  return {
    recognizer: createSpeechRecognizer(recognitionModule, { platform, getDeviceLocales }),
    synthesizer: createSpeechSynthesizer(speechModule, { platform, getDeviceLocales }),
    recorder: createAudioRecorder(audioModule),
    feedback: createVoiceFeedback(hapticsModule, keepAwakeModule),
  };
}

import { createAudioRecorder } from './audioRecorder.js';
import { createSpeechRecognizer } from './speechRecognizer.js';
import { createSpeechSynthesizer } from './speechSynthesizer.js';
import { createVoiceFeedback } from './voiceFeedback.js';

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

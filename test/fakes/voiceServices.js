import { createVoiceAdapters } from '../../mobile/src/device/voiceAdapters.js';
import { createFakeAudioModule } from './audioModule.js';
import { createFakeSpeechModule } from './speechModule.js';
import { createFakeRecognitionModule } from './speechRecognitionModule.js';

/** The production voice adapters over fake native modules, with the controls of each fake. */
export function createFakeVoiceServices({ platform: profileName = 'ios18', ...settings } = {}) {
  const { recognitionModule, microphone, platform } = createFakeRecognitionModule(profileName, settings);
  const { speechModule, speech } = createFakeSpeechModule(platform, settings);
  const { audioModule, audioInput } = createFakeAudioModule(settings);
  const device = { haptics: [], isScreenAwake: false };
  const recordHaptic = async (style) => device.haptics.push(style);
  const services = createVoiceAdapters({
    platform,
    recognitionModule,
    speechModule,
    audioModule,
    localizationModule: { getLocales: () => [{ languageTag: settings.deviceLocale ?? 'en-US' }] },
    hapticsModule: {
      ImpactFeedbackStyle: { Light: 'light', Medium: 'medium' },
      NotificationFeedbackType: { Warning: 'warning' },
      impactAsync: recordHaptic,
      notificationAsync: recordHaptic,
    },
    keepAwakeModule: {
      activateKeepAwakeAsync: async () => Object.assign(device, { isScreenAwake: true }),
      deactivateKeepAwake: async () => Object.assign(device, { isScreenAwake: false }),
    },
  });
  return { services, microphone, speech, speechModule, audioInput, device };
}

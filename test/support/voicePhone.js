import { expect } from 'vitest';
import { listTurns } from '../../mobile/src/db/repositories/conversationRepository.js';
import { selectSessionId } from '../../mobile/src/redux/slices/conversationSlice.js';
import { selectIsOnline } from '../../mobile/src/redux/slices/workspaceSlice.js';
import { createAssistantVoiceOptions } from '../../mobile/src/voice/assistantVoice.js';
import { createFakePhoneServices } from '../fakes/phoneServices.js';
import { createFakeVoiceServices } from '../fakes/voiceServices.js';
import { startTestRuntime } from './phoneRuntime.js';

export const pollValue = (getValue) => expect.poll(getValue, { timeout: 15_000 });

/** Starts the app with the fake voice modules of `platform` and the consents for voice input. */
export async function startVoicePhone(platform, connectWorkspace, serviceOverrides) {
  const fakes = createFakeVoiceServices({ platform });
  const runtime = await startTestRuntime(createFakePhoneServices({ ...serviceOverrides, voice: fakes.services }));
  const { controller } = runtime.voice;
  if (connectWorkspace) {
    await connectWorkspace(runtime);
    await pollValue(() => runtime.select(selectIsOnline)).toBe(true);
  }
  for (const category of ['audio', 'salesData']) runtime.consent.setConsent(category, true);
  const requestSession = (mode) => runtime.voice.startSession(createAssistantVoiceOptions(runtime, mode));
  return {
    ...fakes,
    runtime,
    controller,
    requestSession,
    async startListening(mode) {
      await requestSession(mode);
      await pollValue(() => controller.getState().status).toBe('listening');
    },
    async listTexts() {
      const turns = await listTurns(runtime.database, { sessionId: runtime.select(selectSessionId), limit: 10 });
      return turns.reverse().map(({ message, reply }) => [message.text, reply?.text]);
    },
  };
}

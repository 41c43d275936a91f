import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { listConversations } from '../../mobile/src/db/repositories/conversationRepository.js';
import { selectComposerText, setComposerText, setScenario } from '../../mobile/src/redux/slices/conversationSlice.js';
import { updateSettings } from '../../mobile/src/redux/slices/settingsSlice.js';
import { selectIsOffline } from '../../mobile/src/redux/slices/workspaceSlice.js';
import { createFakePhoneServices } from '../fakes/phoneServices.js';
import { startScriptedWorkspace } from '../fakes/scriptedWorkspace.js';
import { startTranscriptionServer } from '../fakes/transcriptionServer.js';
import { createTestWorkspace } from '../support/accounts.js';
import { createTone } from '../support/audio.js';
import { startTestBackend } from '../support/backend.js';
import { startTestRuntime } from '../support/phoneRuntime.js';
import { connectRuntime } from '../support/recordPhone.js';
import { importTestLines } from '../support/sales.js';
import { pollValue, startVoicePhone } from '../support/voicePhone.js';

describe('on-device recognition', () => {
  async function startConnectedPhone() {
    const server = await startScriptedWorkspace();
    onTestFinished(() => server.stop());
    return { server, ...(await startVoicePhone('android13', (runtime) => runtime.session.connect(server.link))) };
  }

  it('sends one voice user_text with both consents and speaks the reply', async () => {
    const { server, microphone, speech, startListening } = await startConnectedPhone();
    await startListening('handsFree');
    microphone.hear('Top customers');
    await pollValue(() => speech.calls).toHaveLength(1);
    expect(server.events).toMatchObject([
      { text: 'Top customers', inputMode: 'voice', consents: ['audio', 'salesData'] },
    ]);
  });

  it('closes the microphone in the same tick as the withdrawal of consent', async () => {
    const { runtime, microphone, startListening, listTexts } = await startConnectedPhone();
    await startListening('handsFree');
    microphone.hear('Top');
    runtime.consent.setConsent('audio', false);
    expect([microphone.isOpen(), runtime.select(selectComposerText), await listTexts()]).toEqual([false, 'Top', []]);
  });

  it('restores a dictation after the app was killed in the middle of it', async () => {
    const { runtime, microphone, startListening } = await startVoicePhone('ios17');
    runtime.store.dispatch(setScenario('report'));
    await startListening('handsFree');
    microphone.hear('They need pallets');
    await runtime.persistor.flush();
    const { keyValueStorage } = runtime.services;
    const restartedRuntime = await startTestRuntime(createFakePhoneServices({ keyValueStorage }));
    expect(restartedRuntime.select(selectComposerText)).toBe('They need pallets');
  });

  it('returns a dictation to the text field if storing it fails after the session has ended', async () => {
    const { runtime, controller, microphone, startListening } = await startVoicePhone('ios17');
    await runtime.database.run(`CREATE TRIGGER fail BEFORE INSERT ON messages BEGIN SELECT RAISE(ABORT, 'full'); END`);
    runtime.store.dispatch(setScenario('report'));
    await startListening('handsFree');
    microphone.hear('They need pallets');
    controller.interrupt();
    controller.stop();
    expect(runtime.select(selectComposerText)).toBe('');
    await pollValue(() => runtime.select(selectComposerText)).toBe('They need pallets');
  });

  it('says that the connection dropped, and then dictates into the text field only with the setting on', async () => {
    const phone = await startConnectedPhone();
    const { server, runtime, controller, microphone, speech } = phone;
    runtime.store.dispatch(setScenario('report'));
    await phone.startListening('handsFree');
    microphone.hear('They need pallets');
    server.dropConnections();
    await pollValue(() => runtime.select(selectIsOffline)).toBe(true);
    expect(speech.getSentences()).toEqual(['The connection dropped, so I have stopped listening.']);
    await phone.requestSession('holdToTalk');
    expect(controller.getState().endReason).toBe('offline');

    runtime.store.dispatch(updateSettings({ isOfflineDictationEnabled: true }));
    await phone.startListening('holdToTalk');
    microphone.hear('by Friday');
    controller.release();
    await pollValue(() => controller.getState().endReason).toBe('completed');
    expect([runtime.select(selectComposerText), await phone.listTexts()]).toEqual(['They need pallets by Friday', []]);
  });
});

describe('with the real backend', () => {
  const SPEECH = createTone({ durationMs: 100 });
  let server;
  let backend;
  let workspace;

  beforeAll(async () => {
    server = await startTranscriptionServer();
    backend = await startTestBackend({
      env: { TRANSCRIPTION_BASE_URL: server.baseUrl, TRANSCRIPTION_MODEL: 'whisper' },
    });
    workspace = await createTestWorkspace(backend);
    const line = { date: new Date().toISOString().slice(0, 10), revenue: 700, region: 'Coast' };
    await importTestLines(backend, workspace, [{ ...line, customer: 'Lindtal Logistik GmbH', product: 'Flexrohr' }]);
  });

  afterAll(async () => {
    await backend.stop();
    await server.close();
  });

  const startPhone = (platform) =>
    startVoicePhone(platform, (runtime) => connectRuntime(runtime, backend, workspace.admin));

  async function recordUtterance({ controller, audioInput, startListening }, samples = SPEECH) {
    await startListening('holdToTalk');
    for (let index = 0; index < 20; index += 1) audioInput.record(samples);
    controller.release();
  }

  it("biases the recogniser with the workspace's names", async () => {
    const { runtime, microphone, startListening } = await startPhone('ios18');
    await pollValue(async () => (await runtime.vocabulary.getCatalog()).values.product).toHaveLength(1);
    await startListening('handsFree');
    expect(microphone.startOptions[0].contextualStrings).toEqual(['Lindtal Logistik', 'Flexrohr']);
  });

  it('streams the audio of a phone without recognition, stores the transcript and speaks the answer', async () => {
    const phone = await startPhone('android12');
    phone.runtime.store.dispatch(setComposerText('typed'));
    server.enqueueReplies('Revenue by region?');
    await recordUtterance(phone);
    await pollValue(() => phone.speech.getSentences().join(' ')).toContain('Coast');
    expect(await phone.listTexts()).toEqual([['Revenue by region?', expect.stringContaining('700')]]);
    expect(server.requests.at(-1).wav).toHaveLength(44 + 20 * SPEECH.byteLength);
    expect(phone.runtime.select(selectComposerText)).toBe('typed');
  });

  it('answers a transcribed question about tasks on the phone', async () => {
    const phone = await startPhone('android12');
    const expectedReply = await phone.runtime.conversation.sendText({ text: "What's due today?" });
    expect(expectedReply.context).toBeUndefined();
    server.enqueueReplies("What's due today?");
    await recordUtterance(phone);
    await pollValue(phone.listTexts).toEqual(Array(2).fill(["What's due today?", expectedReply.text]));
  });

  it('adds no message and no conversation for silence', async () => {
    const phone = await startPhone('android12');
    await recordUtterance(phone, new Int16Array(1600));
    await pollValue(() => phone.controller.getState().endReason).toBe('completed');
    expect([await phone.listTexts(), await listConversations(phone.runtime.database, { limit: 1 })]).toEqual([[], []]);
  });
});

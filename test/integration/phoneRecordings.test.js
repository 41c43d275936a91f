import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { readDraftState } from '../../mobile/src/assistant/draftSession.js';
import { listConversations, listQueuedMessages } from '../../mobile/src/db/repositories/conversationRepository.js';
import { audioChunks, messages } from '../../mobile/src/db/tables/conversations.js';
import { selectSessionId, setScenario } from '../../mobile/src/redux/slices/conversationSlice.js';
import { selectIsOffline, selectIsOnline, selectWorkspace } from '../../mobile/src/redux/slices/workspaceSlice.js';
import { deleteLocalData } from '../../mobile/src/runtime/deleteLocalData.js';
import { createFakePhoneServices } from '../fakes/phoneServices.js';
import { startTranscriptionServer } from '../fakes/transcriptionServer.js';
import { createTestWorkspace } from '../support/accounts.js';
import { createTone } from '../support/audio.js';
import { startTestBackend } from '../support/backend.js';
import { startTestRuntime } from '../support/phoneRuntime.js';
import { connectRuntime } from '../support/recordPhone.js';
import { pollValue, startVoicePhone } from '../support/voicePhone.js';

const SPEECH = createTone({ durationMs: 100 });
const CHUNK_COUNT = 60;
const WAV_HEADER_BYTES = 44;
const RECORDING_BYTES = WAV_HEADER_BYTES + 2 * CHUNK_COUNT * SPEECH.byteLength;
const VISIT = 'I was at Brightmoor Bakery today. They liked the samples.';
const ADDITION = 'Their oven is twelve years old.';
const OTHER_VISIT = 'I visited Tarnwick Garage today. They need filters.';

let server, backend, workspace, phone, runtime, link;

const listDictations = async () =>
  (await readDraftState(runtime.database)).drafts.map(({ record }) => record.dictatedText.replaceAll('\n', ' '));
const listMessages = () => runtime.database.select().from(messages);
const countChunks = () => runtime.database.$count(audioChunks);
const listUploadSizes = () => server.requests.map(({ wav }) => wav.length);
const leaveUnanswered = () => {};

/** A socket factory whose connections the test can cut. `sentFrames` holds what was sent since the last cut. */
function createSwitchableLink() {
  const { createSocket: openSocket } = createFakePhoneServices();
  const newLink = { isReachable: true, sentFrames: [] };
  newLink.createSocket = (url, token) => {
    if (!newLink.isReachable) throw new TypeError('isReachable is false');
    const socket = (newLink.socket = openSocket(url, token));
    const sendFrame = socket.send.bind(socket);
    socket.send = (frame) => newLink.sentFrames.push(JSON.parse(frame)) && sendFrame(frame);
    return socket;
  };
  return newLink;
}

async function dropConnection() {
  Object.assign(link, { isReachable: false }).socket.terminate();
  await pollValue(() => runtime.select(selectIsOffline)).toBe(true);
  link.sentFrames = [];
}

async function restoreConnection() {
  link.isReachable = true;
  runtime.services.network.emit();
  await pollValue(() => runtime.select(selectIsOnline)).toBe(true);
  await pollValue(() => listQueuedMessages(runtime.database)).toEqual([]);
}

function recordSpeech() {
  for (let index = 0; index < CHUNK_COUNT; index += 1) phone.audioInput.record(SPEECH);
}

async function startRecording() {
  await phone.startListening('holdToTalk');
  recordSpeech();
}

async function recordThroughDrop() {
  await startRecording();
  await dropConnection();
  recordSpeech();
  phone.controller.release();
  await pollValue(countChunks).toBe(2 * CHUNK_COUNT);
  await pollValue(() => listQueuedMessages(runtime.database)).toMatchObject([{ errorCode: 'OFFLINE' }]);
}

const countSentChunks = () => link.sentFrames.filter(({ type }) => type === 'audio_chunk').length;

beforeAll(async () => {
  server = await startTranscriptionServer();
  backend = await startTestBackend({ env: { TRANSCRIPTION_BASE_URL: server.baseUrl, TRANSCRIPTION_MODEL: 'whisper' } });
});
beforeEach(async () => {
  server.requests.length = 0;
  workspace = await createTestWorkspace(backend);
  link = createSwitchableLink();
  const connectWorkspace = (newRuntime) => connectRuntime(newRuntime, backend, workspace.admin);
  phone = await startVoicePhone('android12', connectWorkspace, { createSocket: link.createSocket });
  ({ runtime } = phone);
  runtime.store.dispatch(setScenario('report'));
});
afterAll(() => backend.stop().finally(server.close));

describe('a recording whose socket drops while the button is held', () => {
  beforeEach(recordThroughDrop);

  it.each([
    ['the reconnect', async () => runtime],
    ['a restart', () => runtime.stop().then(() => startTestRuntime(runtime.services))],
  ])('is sent whole and drafted once after %s', async (_name, getRuntime) => {
    expect(phone.speech.getSentences()).toEqual(['The connection dropped. What you said is kept on this phone.']);
    runtime = await getRuntime();
    server.enqueueReplies(VISIT);
    await restoreConnection();
    await dropConnection();
    await restoreConnection();
    expect(listUploadSizes()).toEqual([RECORDING_BYTES]);
    expect([await listDictations(), await countChunks()]).toEqual([[VISIT], 0]);
    expect(await listConversations(runtime.database, { limit: 2 })).toMatchObject([{ title: VISIT }]);
  });

  it('stays out of a report that was typed meanwhile, which remains the current one', async () => {
    await runtime.conversation.sendText({ text: OTHER_VISIT });
    server.enqueueReplies(VISIT);
    await restoreConnection();
    await runtime.conversation.sendText({ text: ADDITION });
    expect(await listDictations()).toEqual([VISIT, `${OTHER_VISIT} ${ADDITION}`]);
  });

  it.each([
    ['the withdrawal of audio consent', () => runtime.consent.setConsent('audio', false)],
    ['the withdrawal of salesData consent', () => runtime.consent.setConsent('salesData', false)],
    ['a disconnect', () => runtime.session.disconnect()],
    [
      'the deletion of its conversation',
      () => runtime.conversation.deleteConversation(runtime.select(selectSessionId)),
    ],
    [
      'the deletion of all local data',
      async () => {
        await deleteLocalData(runtime, { shouldRetry: () => false });
        runtime = await startTestRuntime(runtime.services);
      },
    ],
  ])('is discarded on %s', async (_name, runAction) => {
    await runAction();
    expect([await listMessages(), await countChunks()]).toEqual([[], 0]);
  });

  it('waits for a new consent when the workspace has gained a model host', async () => {
    const profile = runtime.select(selectWorkspace);
    const capabilities = { ...profile.capabilities, modelHosts: ['speech.example'] };
    runtime.session.applyProfile({ ...profile, capabilities });
    // The backend pushes its real profile on connect.
    runtime.session.applyProfile = () => {};
    await restoreConnection();
    const [message] = await listMessages();
    expect([message.errorCode, countSentChunks()]).toEqual(['CONSENT_REQUIRED', 0]);
    for (const category of ['audio', 'salesData']) runtime.consent.setConsent(category, true);
    server.enqueueReplies(VISIT);
    await runtime.conversation.retryMessage(message);
    expect(await listDictations()).toEqual([VISIT]);
  });

  describe('and whose session then expires', () => {
    beforeEach(async () => {
      await runtime.session.request('DELETE', '/session');
      await expect(runtime.session.request('GET', '/vocabulary')).rejects.toMatchObject({ code: 'NOT_CONNECTED' });
      await pollValue(listMessages).toMatchObject([{ errorCode: 'NOT_CONNECTED' }]);
    });

    it('can be sent when the same member connects again', async () => {
      await connectRuntime(runtime, backend, workspace.admin);
      await restoreConnection();
      server.enqueueReplies(VISIT);
      await runtime.conversation.retryMessage((await listMessages())[0]);
      expect(await listDictations()).toEqual([VISIT]);
    });

    it('is discarded unsent when another workspace is connected', async () => {
      await connectRuntime(runtime, backend, (await createTestWorkspace(backend)).admin);
      await restoreConnection();
      expect([await listMessages(), await countChunks(), countSentChunks()]).toEqual([[], 0, 0]);
    });
  });
});

it('sends a recording again from its start and speaks the reply when the socket returns before release', async () => {
  await startRecording();
  await pollValue(countSentChunks).toBe(CHUNK_COUNT);
  link.socket.terminate();
  await pollValue(countSentChunks).toBe(2 * CHUNK_COUNT);
  recordSpeech();
  server.enqueueReplies(VISIT);
  phone.controller.release();
  await pollValue(() => phone.speech.getSentences().join(' ')).toContain('Brightmoor Bakery');
  expect([listUploadSizes(), await listDictations()]).toEqual([[RECORDING_BYTES], [VISIT]]);
});

it('joins two recordings in one draft when the socket drops before the first transcript', async () => {
  server.enqueueReplies(leaveUnanswered, VISIT, ADDITION);
  await startRecording();
  phone.controller.release();
  await pollValue(() => server.requests).toHaveLength(1);
  await startRecording();
  phone.controller.release();
  await dropConnection();
  await pollValue(listMessages).toMatchObject(Array(2).fill({ errorCode: 'OFFLINE' }));
  await restoreConnection();
  expect(await listDictations()).toEqual([`${VISIT} ${ADDITION}`]);
});

it.each([
  [ADDITION, [`${VISIT} ${ADDITION}`, expect.stringContaining('Tarnwick')]],
  ['discard', [expect.stringContaining('Tarnwick')]],
])('applies a delayed "%s" to the draft that was open during the recording', async (transcript, expectedTexts) => {
  await runtime.conversation.sendText({ text: VISIT });
  await recordThroughDrop();
  await runtime.conversation.sendText({ text: 'New offer for Tarnwick Garage: 20 oil filters at 7.50 euros each.' });
  server.enqueueReplies(transcript);
  await restoreConnection();
  expect(await listDictations()).toEqual(expectedTexts);
});

it('keeps the audio of a failed transcription for another attempt', async () => {
  server.enqueueReplies((_request, response) => response.sendStatus(400), VISIT);
  await startRecording();
  phone.controller.release();
  await pollValue(listMessages).toMatchObject([{ status: 'failed', errorCode: 'TRANSCRIPTION_FAILED' }]);
  await runtime.conversation.retryMessage((await listMessages())[0]);
  expect([await listDictations(), await countChunks()]).toEqual([[VISIT], 0]);
});

it('stops the microphone and reports the error when the audio cannot be stored', async () => {
  await runtime.database.run(
    `CREATE TRIGGER fail BEFORE INSERT ON audio_chunks BEGIN SELECT RAISE(ABORT, 'full'); END`,
  );
  await startRecording();
  await pollValue(phone.audioInput.isOpen).toBe(false);
  expect(runtime.errors.splice(0)).toMatchObject([{ message: expect.stringContaining('audio_chunks') }]);
});

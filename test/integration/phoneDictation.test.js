import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { readDraftState } from '../../mobile/src/assistant/draftSession.js';
import { listQueuedMessages } from '../../mobile/src/db/repositories/conversationRepository.js';
import { records } from '../../mobile/src/db/tables/records.js';
import { selectIsDrafting, setScenario } from '../../mobile/src/redux/slices/conversationSlice.js';
import { selectIsOffline, selectIsOnline } from '../../mobile/src/redux/slices/workspaceSlice.js';
import { startScriptedWorkspace } from '../fakes/scriptedWorkspace.js';
import { startTestRuntime } from '../support/phoneRuntime.js';

const VISIT = 'I was at Brightmoor Bakery today. They liked the samples. I need to send the price list tomorrow.';
const ADDITION = 'Their oven is twelve years old.';
const OWNER_KEY = 'workspace-1:member-1';

let server;
let runtime;

const pollValue = (getValue) => expect.poll(getValue, { timeout: 15_000 });
const sendDictation = (text) => runtime.conversation.sendText({ text, scenario: 'report' });
const listDrafts = async () => (await readDraftState(runtime.database)).drafts;
const createErrorEvent = (code) => ({ type: 'error', code, message: code });

function sendAudio() {
  runtime.store.dispatch(setScenario('report'));
  const { appendChunk, finishRecording, reply } = runtime.conversation.startAudioTurn({});
  appendChunk({ sampleRate: 16_000, audioBase64: 'AAAA' });
  finishRecording();
  return reply;
}

beforeEach(async () => {
  server = await startScriptedWorkspace();
  runtime = await startTestRuntime();
  await runtime.session.connect(server.link);
  for (const category of ['salesData', 'audio']) runtime.consent.setConsent(category, true);
  await pollValue(() => runtime.select(selectIsOnline)).toBe(true);
});

afterEach(() => server.stop());

describe('a turn that the workspace fails', () => {
  it.each(['RATE_LIMITED', 'INTERNAL_ERROR'])('is drafted and saved on the phone after %s', async (code) => {
    server.createReply = () => [createErrorEvent(code)];
    for (const text of [VISIT, ADDITION, 'save']) await sendDictation(text);
    expect(await runtime.database.select().from(records)).toMatchObject([
      { customer: 'Brightmoor Bakery', body: expect.stringContaining('oven'), ownerKey: OWNER_KEY },
    ]);
  });

  it('keeps its error if it asks for sales figures', async () => {
    server.createReply = () => [createErrorEvent('RATE_LIMITED')];
    expect(await runtime.conversation.sendText({ text: 'Revenue by region?' })).toMatchObject({ code: 'RATE_LIMITED' });
  });

  it('is drafted from its transcript if it was sent as audio', async () => {
    server.createAudioReply = () => [{ type: 'transcript', text: VISIT }, createErrorEvent('INTERNAL_ERROR')];
    server.createReply = () => [createErrorEvent('INTERNAL_ERROR')];
    await sendAudio();
    expect(await listDrafts()).toMatchObject([{ record: { dictatedText: VISIT } }]);
  });
});

describe('a dictation that awaits its reply', () => {
  let pendingReply;

  beforeEach(async () => {
    server.createReply = () => [];
    pendingReply = sendDictation(VISIT);
    await pollValue(() => server.events).toHaveLength(1);
  });

  it('becomes a draft of its workspace when the session expires', async () => {
    expect(runtime.select(selectIsDrafting)).toBe(true);
    server.refreshStatus = 401;
    server.sessionToken = 'expired';
    await expect(runtime.session.request('GET', '/vocabulary')).rejects.toMatchObject({ code: 'NOT_CONNECTED' });
    await pendingReply;
    expect(await listDrafts()).toMatchObject([{ record: { dictatedText: VISIT }, ownerKey: OWNER_KEY }]);
    expect(runtime.select(selectIsDrafting)).toBe(false);
  });

  it('does not delay a question about tasks, which is never queued', async () => {
    expect(await runtime.conversation.sendText({ text: "What's due today?" })).toMatchObject({ outcome: 'answered' });
    expect(await listQueuedMessages(runtime.database)).toMatchObject([{ text: VISIT }]);
  });
});

it('leaves later drafts and suggestions alone when a deferred question is answered', async () => {
  server.dropConnections();
  await pollValue(() => runtime.select(selectIsOffline)).toBe(true);
  await runtime.conversation.sendText({ text: 'Revenue by region?' });
  for (const text of [VISIT, 'New offer for Tarnwick Garage: 20 oil filters at 7.50 euros each.', 'discard'])
    await sendDictation(text);
  const expectedState = await readDraftState(runtime.database);
  expect(expectedState.followUp).toHaveProperty('discardedDraft');
  server.isReachable = true;
  runtime.services.network.emit();
  await pollValue(() => listQueuedMessages(runtime.database)).toEqual([]);
  expect(server.events).toMatchObject([{ text: 'Revenue by region?', context: { draft: null } }]);
  expect(await readDraftState(runtime.database)).toEqual(expectedState);
});

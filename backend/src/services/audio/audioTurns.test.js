import { isTerminalEvent } from '@roadlark/protocol';
import { afterAll, beforeAll, beforeEach, expect, it, vi } from 'vitest';
import { startTranscriptionServer } from '../../../../test/fakes/transcriptionServer.js';
import { createTestWorkspace, pairTestPhone } from '../../../../test/support/accounts.js';
import { createAudioChunks, createTone } from '../../../../test/support/audio.js';
import { startTestBackend } from '../../../../test/support/backend.js';
import { openSocketClient } from '../../../../test/support/socketClient.js';

const SPEECH = createTone({ durationMs: 500 });

let server;
let backend;
let phone;
let client;

beforeAll(async () => {
  server = await startTranscriptionServer();
  backend = await startTestBackend({ env: { TRANSCRIPTION_BASE_URL: server.baseUrl, TRANSCRIPTION_MODEL: 'whisper' } });
  phone = await pairTestPhone(backend, (await createTestWorkspace(backend)).admin);
});

beforeEach(async () => {
  server.requests.length = 0;
  client = await openSocketClient(backend, phone);
  return () => client.close();
});

afterAll(async () => {
  await backend.stop();
  await server.close();
});

/** Sends `chunks` and returns the events of their turn, after the backend has read every chunk. */
async function sendChunks(chunks) {
  const [{ id }] = chunks;
  [...chunks, { type: 'ping' }].forEach((chunk) => client.sendEvent(chunk));
  await client.waitForEvent(({ type }) => type === 'pong');
  await client.waitForEvent((event) => event.replyTo === id && isTerminalEvent(event));
  return client.events.filter(({ replyTo }) => replyTo === id);
}

it('transcribes a dictation, drafts a report from it and logs none of it', async () => {
  const text = 'Besuch bei Lindtal Logistik. Das neue Lager öffnet im Herbst.';
  server.enqueueReplies(text);
  const events = await sendChunks(createAudioChunks(SPEECH, { scenario: 'report', lang: 'de' }));
  expect(events[0]).toMatchObject({ type: 'transcript', text });
  expect(events.find(({ type }) => type === 'draft_record').record.body).toContain('Das neue Lager öffnet im Herbst.');
  expect(events.at(-1).type).toBe('assistant_done');
  expect(server.requests.map(({ fields }) => fields.language)).toEqual(['de']);
  expect(server.requests[0].wav.subarray(44).equals(Buffer.from(SPEECH.buffer))).toBe(true);
  expect(JSON.stringify(backend.logLines)).not.toContain('Lindtal');
});

it('ends a silent utterance without a transcript or an answer', async () => {
  expect(await sendChunks(createAudioChunks(new Int16Array(16_000)))).toMatchObject([{ code: 'NO_SPEECH' }]);
  expect(server.requests).toEqual([]);
});

it.each([0, 2])('forwards nothing and answers once when chunk %i lacks the audio consent', async (chunkIndex) => {
  const chunks = createAudioChunks(SPEECH);
  chunks[chunkIndex].consents = ['salesData'];
  expect(await sendChunks(chunks)).toMatchObject([{ code: 'CONSENT_REQUIRED' }]);
  expect(server.requests).toEqual([]);
});

it('reports a failed transcription', async () => {
  server.enqueueReplies((_request, response) => response.json({ error: 'failed to read audio' }));
  expect(await sendChunks(createAudioChunks(SPEECH))).toMatchObject([{ code: 'TRANSCRIPTION_FAILED' }]);
});

it.each([
  ['a cancel event', (id) => client.sendEvent({ type: 'cancel', replyTo: id })],
  ['a disconnect', () => client.close()],
])('aborts the request to the transcription server on %s', async (_name, abortTurn) => {
  server.enqueueReplies(() => {});
  const [id] = createAudioChunks(SPEECH).map((chunk) => client.sendEvent(chunk));
  await vi.waitUntil(() => server.requests.length === 1, 10_000);
  abortTurn(id);
  await expect.poll(() => server.requests[0].isClosed, { timeout: 10_000 }).toBe(true);
});

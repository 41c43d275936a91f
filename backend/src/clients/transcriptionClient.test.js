import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { startTranscriptionServer } from '../../../test/fakes/transcriptionServer.js';
import { createTranscriptionClient } from './transcriptionClient.js';

const respondWith = (status, body) => (_request, response) => response.status(status).send(body);

let server;
let logger;

beforeEach(async () => {
  server = await startTranscriptionServer();
  logger = { warn: vi.fn() };
});
afterEach(() => server.close());

function requestTranscript({ signal = new AbortController().signal, baseTimeoutMs, ...settings } = {}) {
  const config = { transcription: { baseUrl: server.baseUrl, model: 'whisper', ...settings } };
  const client = createTranscriptionClient({ config, logger, baseTimeoutMs });
  return client.transcribeAudio(new File(['RIFF'], 'utterance.wav'), { lang: 'de', durationMs: 0.5, signal });
}

it('has no default address', () => {
  expect(createTranscriptionClient({ config: { transcription: null } })).toBeNull();
  expect(() => createTranscriptionClient({ config: { transcription: { baseUrl: '' } } })).toThrow('baseUrl');
});

it('sends the file, the model, the key and a bare language code, and trims the text', async () => {
  server.enqueueReplies(' Umsatz für März?\n');
  expect(await requestTranscript({ model: 'large-v3-turbo', apiKey: 'test-key' })).toBe('Umsatz für März?');
  const [{ fields, headers, wav }] = server.requests;
  expect(fields).toEqual({ model: 'large-v3-turbo', language: 'de', response_format: 'json' });
  expect([headers.authorization, wav.toString()]).toEqual(['Bearer test-key', 'RIFF']);
});

it('accepts the empty text of a server with voice activity detection', async () => {
  server.enqueueReplies('');
  expect(await requestTranscript()).toBe('');
});

it.each([
  ['a whisper.cpp error with status 200', respondWith(200, { error: 'server detail' })],
  ['a whisper.cpp error with status 500', respondWith(500, { error: 'server detail' })],
  ['whisper.cpp on another path', respondWith(404, 'server detail')],
  ['a vLLM error', respondWith(400, { error: { message: 'server detail', type: 'BadRequestError', code: 400 } })],
  ['a model that speaches has not installed', respondWith(404, { detail: 'server detail' })],
  ['audio that speaches cannot decode', respondWith(415, { detail: 'server detail' })],
  ['a text that is not a string', respondWith(200, { text: 7 })],
  ['an HTML page', respondWith(200, '<p>server detail</p>')],
  ['a redirect', (_request, response) => response.redirect(307, '/v1/audio/transcriptions')],
  ['a dropped connection', (request) => request.socket.destroy()],
])('fails without a retry and without logging the response on %s', async (_name, handleRequest) => {
  server.enqueueReplies(handleRequest, 'second attempt');
  await expect(requestTranscript()).rejects.toMatchObject({ code: 'TRANSCRIPTION_FAILED' });
  expect([server.requests.length, logger.warn.mock.calls.length]).toEqual([1, 1]);
  expect(JSON.stringify(logger.warn.mock.calls)).not.toContain('server detail');
});

it.each([
  ['no response', () => {}],
  ['a stalled body', (_request, response) => response.type('json').write('{"text":')],
])('times out on %s', async (_name, handleRequest) => {
  server.enqueueReplies(handleRequest);
  await expect(requestTranscript({ baseTimeoutMs: 300 })).rejects.toMatchObject({ code: 'TRANSCRIPTION_FAILED' });
  expect(logger.warn.mock.calls[0][0].cause).toMatch(/^timeout of \d+ ms$/);
});

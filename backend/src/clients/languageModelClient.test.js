import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { z } from 'zod';
import {
  createReplyHandler,
  startModelServer,
  writeStreamDeltas,
  writeStreamEvent,
} from '../../../test/fakes/modelServer.js';
import { createLanguageModelClient } from './languageModelClient.js';

const prompt = {
  name: 'delivery',
  maxTokens: 100,
  jsonSchema: { type: 'object', properties: { date: { type: 'string', format: 'date' } }, required: ['date'] },
  replySchema: z.object({ date: z.iso.date() }),
  buildMessages: (text) => [{ role: 'user', content: text }],
};
const VALID_REPLY = { date: '2027-06-30' };
const stallRequest = () => {};

let server;
let logger;
const createClient = (options) =>
  createLanguageModelClient({ baseUrl: server.baseUrl, model: 'test-model', logger, ...options });

async function collectStream(client, options) {
  const fragments = [];
  const text = await client.streamText(prompt, 'Hello', { onText: (part) => fragments.push(part), ...options });
  return { text, streamedText: fragments.join('') };
}

beforeEach(async () => {
  server = await startModelServer();
  logger = { warn: vi.fn() };
});
afterEach(() => {
  vi.unstubAllEnvs();
  return server.close();
});

describe('requests', () => {
  it.each([undefined, null, '', ' '])('has no default address when baseUrl is %j', (baseUrl) => {
    expect(() => createClient({ baseUrl })).toThrow(/baseUrl must be/);
  });

  it('sends only parameters that llama.cpp, Ollama and vLLM all honour', async () => {
    server.enqueueReplies(VALID_REPLY);
    expect(await createClient({ apiKey: 'operator-key' }).generateJson(prompt, 'When?')).toEqual(VALID_REPLY);
    expect(server.requests[0].headers.authorization).toBe('Bearer operator-key');
    expect(server.requests[0].body).toEqual({
      model: 'test-model',
      messages: [{ role: 'user', content: 'When?' }],
      max_tokens: 100,
      temperature: 0,
      reasoning_effort: 'none',
      response_format: {
        type: 'json_schema',
        json_schema: { name: 'delivery', strict: true, schema: prompt.jsonSchema },
      },
    });
  });

  it("does not send credentials from the SDK's own environment variables", async () => {
    vi.stubEnv('OPENAI_API_KEY', 'foreign-key');
    vi.stubEnv('OPENAI_ORG_ID', 'foreign-organisation');
    await createClient().generateJson(prompt, 'When?');
    expect(JSON.stringify(server.requests[0].headers)).not.toContain('foreign');
  });

  it('does not send a prompt that exceeds the context size', async () => {
    server.enqueueReplies(VALID_REPLY);
    expect(await createClient().generateJson(prompt, 'x'.repeat(13_000))).toBeNull();
    expect(server.requests).toHaveLength(0);
    expect(await createClient({ contextTokenCount: 8192 }).generateJson(prompt, 'x'.repeat(13_000))).toEqual(
      VALID_REPLY,
    );
  });

  it('does not follow a redirect', async () => {
    server.enqueueReplies((_request, response) => response.redirect(307, '/v1/chat/completions'), VALID_REPLY);
    expect(await createClient().generateJson(prompt, 'When?')).toBeNull();
    expect(server.requests).toHaveLength(1);
  });
});

describe('generateJson', () => {
  it.each([
    ['an exceeded context', 400, { code: 400, type: 'exceed_context_size_error', n_ctx: 4096 }],
    ['an unknown model', 404, { type: 'not_found_error', param: null, code: null }],
    ['a crashed runner', 500, { type: 'api_error', param: null, code: null }],
    ['a model that is loading', 503, { code: 503, type: 'unavailable_error' }],
  ])('returns null for %s, without a retry or the error text in the log', async (_name, status, error) => {
    server.enqueueReplies((_request, response) =>
      response.status(status).json({ error: { ...error, message: 'When?' } }),
    );
    expect(await createClient().generateJson(prompt, 'When?')).toBeNull();
    expect(server.requests).toHaveLength(1);
    expect(logger.warn.mock.calls[0][0]).toEqual({ prompt: 'delivery', cause: `HTTP ${status}` });
  });

  it.each([
    ['finish_reason length', createReplyHandler(VALID_REPLY, { finishReason: 'length' })],
    ['no finish_reason', createReplyHandler(VALID_REPLY, { finishReason: null })],
    ['prose instead of JSON', 'The date is the thirtieth.'],
    ['a date that does not exist', { date: '2027-06-31' }],
    ['no choices', (_request, response) => response.json({ choices: [] })],
    ['an error with HTTP 200', (_request, response) => response.json({ error: 'failed' })],
    ['an HTML page', (_request, response) => response.type('html').send('<p>Sign in</p>')],
    ['a dropped connection', (request) => request.socket.destroy()],
  ])('returns null for %s', async (_name, reply) => {
    server.enqueueReplies(reply);
    expect(await createClient().generateJson(prompt, 'When?')).toBeNull();
  });

  it('reads the JSON after a reasoning block', async () => {
    server.enqueueReplies(`<think>{"date":"2027-01-01"}</think>\n${JSON.stringify(VALID_REPLY)}`);
    expect(await createClient().generateJson(prompt, 'When?')).toEqual(VALID_REPLY);
  });

  it('closes the request after timeoutMs', async () => {
    server.enqueueReplies(stallRequest);
    expect(await createClient({ timeoutMs: 1000 }).generateJson(prompt, 'When?')).toBeNull();
    await expect.poll(() => server.requests[0].isClosed).toBe(true);
  });
});

describe('streamText', () => {
  it('skips null content and the usage chunk', async () => {
    server.enqueueReplies('Grüß Gott, was gibt es?');
    const expectedText = 'Grüß Gott, was gibt es?';
    expect(await collectStream(createClient())).toEqual({ text: expectedText, streamedText: expectedText });
  });

  it('never emits reasoning fields or a reasoning block split across chunks', async () => {
    server.enqueueReplies((request, response) => {
      writeStreamDeltas(response, [{ reasoning_content: 'first' }, { reasoning: 'second' }]);
      createReplyHandler('<think>third</think>\n\nPrices < 5 are fine.')(request, response);
    });
    expect((await collectStream(createClient())).streamedText).toBe('Prices < 5 are fine.');
  });

  it.each([
    [
      'sends an error event',
      (response) => writeStreamEvent(response, { error: { message: 'failed' } }) && response.end(),
    ],
    ['ends without finish_reason', (response) => response.end()],
    ['is cut by a dying server', (response) => response.socket.end()],
    ['stalls', stallRequest],
    ['ignores max_tokens', (response) => writeStreamDeltas(response, [{ content: 'x'.repeat(3000) }])],
  ])('returns null when the stream %s', async (_name, breakStream) => {
    server.enqueueReplies((_request, response) => {
      writeStreamDeltas(response, [{ content: 'Well' }]);
      breakStream(response);
    });
    expect(await collectStream(createClient({ timeoutMs: 1500 }))).toEqual({ text: null, streamedText: 'Well' });
  });

  it.each([
    ['finish_reason length', createReplyHandler('Well, I', { finishReason: 'length' })],
    ['an empty reply', ' '],
  ])('returns null for %s', async (_name, reply) => {
    server.enqueueReplies(reply);
    expect((await collectStream(createClient())).text).toBeNull();
  });

  it('closes the connection on cancellation and logs no failure', async () => {
    const controller = new AbortController();
    server.enqueueReplies((_request, response) => writeStreamDeltas(response, [{ content: 'Well' }]));
    const { text } = await collectStream(createClient(), {
      signal: controller.signal,
      onText: () => controller.abort(),
    });
    expect(text).toBeNull();
    await expect.poll(() => server.requests[0].isClosed).toBe(true);
    expect(logger.warn).not.toHaveBeenCalled();
  });
});

describe('concurrency limit', () => {
  it('queues requests, drops a cancelled one and refuses those beyond the queue', async () => {
    let finishFirstRequest;
    const holdRequest = (request, response) => {
      finishFirstRequest = () => createReplyHandler(VALID_REPLY)(request, response);
    };
    server.enqueueReplies(holdRequest, VALID_REPLY, VALID_REPLY, VALID_REPLY);
    const client = createClient({ concurrency: 1 });
    const controller = new AbortController();
    const replies = ['0', '1', '2', '3', '4', '5'].map((text) =>
      client.generateJson(prompt, text, { signal: text === '2' ? controller.signal : undefined }),
    );

    controller.abort();
    expect(await Promise.all([replies[2], replies[5]])).toEqual([null, null]);
    await expect.poll(() => server.requests).toHaveLength(1);
    finishFirstRequest();
    await Promise.all(replies);
    expect(server.requests.map(({ body }) => body.messages[0].content)).toEqual(['0', '1', '3', '4']);
  });
});

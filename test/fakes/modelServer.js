import express from 'express';
import { listenOnLoopback } from '../support/loopbackServer.js';

export const writeStreamEvent = (response, payload) => response.write(`data: ${JSON.stringify(payload)}\n\n`);

export function writeStreamDeltas(response, deltas) {
  if (!response.headersSent) response.writeHead(200, { 'content-type': 'text/event-stream' });
  for (const delta of deltas) writeStreamEvent(response, { choices: [{ index: 0, delta, finish_reason: null }] });
}

/** Returns a handler that answers with `content` (text, or a value to serialise), streamed if the request asks. */
export function createReplyHandler(content, { finishReason = 'stop' } = {}) {
  const text = typeof content === 'string' ? content : JSON.stringify(content);
  return (request, response) => {
    if (!request.body.stream) {
      response.json({ choices: [{ message: { role: 'assistant', content: text }, finish_reason: finishReason }] });
      return;
    }
    const fragments = text.match(/.{1,5}/gs) ?? [];
    writeStreamDeltas(response, [
      { role: 'assistant', content: null },
      ...fragments.map((part) => ({ content: part })),
    ]);
    writeStreamEvent(response, { choices: [{ index: 0, delta: {}, finish_reason: finishReason }] });
    writeStreamEvent(response, { choices: [], usage: { completion_tokens: fragments.length } });
    response.end('data: [DONE]\n\n');
  };
}

/**
 * Starts a scripted OpenAI-compatible server on a free loopback port. Each chat request consumes the next entry
 * passed to `enqueueReplies`: an Express handler, or content for `createReplyHandler`. With none left it answers 500.
 */
export async function startModelServer({ modelIds = ['test-model'], apiKey, routes = {} } = {}) {
  const replies = [];
  const requests = [];
  const app = express().use(express.json());
  app.use((request, response, next) => {
    if (!apiKey || request.get('authorization') === `Bearer ${apiKey}`) next();
    else response.status(401).json({ error: { code: 401, message: 'Invalid API Key', type: 'authentication_error' } });
  });
  for (const [path, handleRequest] of Object.entries(routes)) app.get(path, handleRequest);
  if (modelIds) app.get('/v1/models', (_request, response) => response.json({ data: modelIds.map((id) => ({ id })) }));
  app.post('/v1/chat/completions', (request, response) => {
    const entry = { body: request.body, headers: request.headers, isClosed: false };
    requests.push(entry);
    response.on('close', () => (entry.isClosed = true));
    const reply = replies.shift();
    if (reply === undefined) response.status(500).json({ error: { message: 'no reply is scripted' } });
    else (typeof reply === 'function' ? reply : createReplyHandler(reply))(request, response);
  });
  const { origin, close } = await listenOnLoopback(app);
  return { baseUrl: `${origin}/v1`, requests, enqueueReplies: (...entries) => replies.push(...entries), close };
}

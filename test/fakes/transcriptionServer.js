import express from 'express';
import { listenOnLoopback } from '../support/loopbackServer.js';

/**
 * Starts a scripted speech-to-text server on a free loopback port. Each request is recorded with its form fields and
 * answered by the next entry passed to `enqueueReplies`: a transcript, or an Express handler.
 */
export async function startTranscriptionServer() {
  const replies = [];
  const requests = [];
  const app = express().use(express.raw({ type: 'multipart/form-data', limit: '30mb' }));
  app.post('/v1/audio/transcriptions', async (request, response) => {
    const form = await new Response(request.body, {
      headers: { 'content-type': request.get('content-type') },
    }).formData();
    const { file, ...fields } = Object.fromEntries(form);
    const entry = { fields, headers: request.headers, wav: Buffer.from(await file.arrayBuffer()), isClosed: false };
    response.on('close', () => (entry.isClosed = true));
    requests.push(entry);
    const reply = replies.shift();
    if (typeof reply === 'function') reply(request, response);
    else response.json({ text: reply });
  });
  const { origin, close } = await listenOnLoopback(app);
  return { baseUrl: `${origin}/v1`, requests, enqueueReplies: (...entries) => replies.push(...entries), close };
}

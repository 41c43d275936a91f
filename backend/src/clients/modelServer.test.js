import { expect, it, onTestFinished } from 'vitest';
import { startModelServer } from '../../../test/fakes/modelServer.js';
import { probeModelServer } from './modelServer.js';

const createRoute = (path, status, body) => ({ [path]: (_request, response) => response.status(status).send(body) });

it.each([
  ['vLLM with the model', { modelIds: ['sales'] }, 'available'],
  ['Ollama, which appends a tag', { modelIds: ['sales:latest'] }, 'available'],
  [
    'llama.cpp, which ignores the name',
    { routes: createRoute('/v1/models', 200, { data: [{ id: 'a.gguf', owned_by: 'llamacpp' }] }) },
    'available',
  ],
  [
    'whisper.cpp, which has no model list',
    { modelIds: null, routes: createRoute('/health', 200, { status: 'ok' }) },
    'available',
  ],
  ['a server with other models', { modelIds: ['other'] }, 'modelMissing'],
  ['a server without models', { routes: createRoute('/v1/models', 200, { data: null }) }, 'modelMissing'],
  [
    'a server that is loading',
    { routes: createRoute('/v1/models', 503, { error: { type: 'unavailable_error' } }) },
    'loading',
  ],
  ['a server with another key', { apiKey: 'other-key' }, 'unauthorized'],
  ['a web page', { routes: createRoute('/v1/models', 200, '<p>Welcome</p>') }, 'invalidReply'],
  ['a server with neither route', { modelIds: null }, 'invalidReply'],
  ['a server that never answers', { routes: { '/v1/models': () => {} } }, 'unreachable'],
])('reports %s', async (_name, options, expectedStatus) => {
  const server = await startModelServer(options);
  onTestFinished(() => server.close());
  expect(await probeModelServer({ baseUrl: server.baseUrl, model: 'sales' }, { timeoutMs: 2000 })).toBe(expectedStatus);
});

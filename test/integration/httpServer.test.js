import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { LIMITS, errorResponseSchema } from '@roadlark/protocol';
import supertest from 'supertest';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { createTestWorkspace, createWebAgent, ensureTestPassword, pairTestPhone } from '../support/accounts.js';
import { startTestBackend } from '../support/backend.js';

const PHONE_ORIGIN = 'http://phone.example';
const INDEX_HTML = '<title>Roadlark</title>';

let backend, webDirectory, agent;

beforeAll(async () => {
  webDirectory = await mkdtemp(join(tmpdir(), 'roadlark-web-'));
  await writeFile(join(webDirectory, 'index.html'), INDEX_HTML);
  backend = await startTestBackend({
    webDirectory,
    allowedOrigins: [PHONE_ORIGIN],
    clients: { languageModel: null, transcription: null },
    env: {
      PUBLIC_URL: 'https://sales.example',
      LLM_BASE_URL: 'https://models.example/v1',
      LLM_MODEL: 'instruct',
      TRANSCRIPTION_BASE_URL: 'https://sales.example:8443/v1',
      TRANSCRIPTION_MODEL: 'whisper',
    },
  });
  agent = supertest(backend.origin);
});
afterAll(async () => {
  await backend.stop();
  await rm(webDirectory, { recursive: true });
});

it('serves the web workspace on page paths with a content security policy', async () => {
  await agent
    .get('/members')
    .expect(200, INDEX_HTML)
    .expect('Content-Security-Policy', /^default-src 'self';/);
  await agent.get('/assets/missing.js').expect(404);
});

it.each([
  ['an unknown route', '/api/v1/unknown', '{}', 404, 'NOT_FOUND'],
  ['malformed JSON', '/api/v1/session/exchange', '{"code":', 400, 'VALIDATION_FAILED'],
  ['a missing field', '/api/v1/session/exchange', '{}', 400, 'VALIDATION_FAILED'],
  ['an oversized body', '/api/v1/session/exchange', ' '.repeat(LIMITS.jsonBodyBytes + 1), 413, 'LIMIT_EXCEEDED'],
])('reports %s in the error format', async (_name, path, requestBody, status, code) => {
  const { body, headers } = await agent.post(path).type('json').send(requestBody).expect(status);
  expect(errorResponseSchema.parse(body).error).toMatchObject({ code, requestId: headers['x-request-id'] });
});

it.each([
  [PHONE_ORIGIN, '/api/v1/vocabulary', PHONE_ORIGIN],
  [PHONE_ORIGIN, '/api/v1/web/members', undefined],
  ['http://other.example', '/api/v1/vocabulary', undefined],
])('answers a preflight from %s for %s with origin %s', async (origin, path, expectedOrigin) => {
  const { headers } = await agent.options(path).set('Origin', origin);
  expect(headers['access-control-allow-origin']).toBe(expectedOrigin);
});

it('restricts the session cookie to HTTPS and to this host', async () => {
  const { admin } = await createTestWorkspace(backend);
  const credentials = { email: admin.email, password: await ensureTestPassword(backend, admin) };
  await createWebAgent(backend)
    .post('/session')
    .send(credentials)
    .expect('Set-Cookie', /^__Host-roadlark_session=.*; Secure/);
});

it('tells the phone which other hosts run models', async () => {
  const { capabilities } = await pairTestPhone(backend, (await createTestWorkspace(backend)).admin);
  expect(capabilities).toEqual({ languageModel: true, transcription: true, modelHosts: ['models.example'] });
});

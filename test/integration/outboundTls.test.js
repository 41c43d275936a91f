import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:https';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import express from 'express';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { createReplyHandler } from '../fakes/modelServer.js';
import { createTestWorkspace, pairTestPhone, signInTestMember } from '../support/accounts.js';
import { createAudioChunks, createTone } from '../support/audio.js';
import { createBackendCluster } from '../support/backendProcess.js';
import { createCertificate } from '../support/certificates.js';
import { SKILLED_TURNS } from '../support/roleplayScripts.js';
import { openSocketClient } from '../support/socketClient.js';

const MODEL_REPLY = 'Our deliveries keep arriving late.';
const TRUSTED_CERTIFICATES = {
  valid: createCertificate('localhost'),
  wrongName: createCertificate('other.test'),
  expired: createCertificate('localhost', { remainingDays: -1 }),
};

let directory, httpsServer, requestCount, cluster, web, client;

beforeAll(async () => {
  const app = express()
    .use(express.json())
    .get('/v1/models', (_request, response) => response.json({ data: [{ id: 'test-model' }] }))
    .post('/v1/chat/completions', createReplyHandler(MODEL_REPLY))
    .post('/v1/audio/transcriptions', (_request, response) => response.json({ text: 'Hello there' }))
    .post('/v1/hook', (request, response) =>
      response.sendStatus(request.socket.servername === 'localhost' ? 204 : 421),
    );
  httpsServer = createServer(app).on('request', () => (requestCount += 1));
  await once(httpsServer.listen(0, '127.0.0.1'), 'listening');
  const baseUrl = `https://localhost:${httpsServer.address().port}/v1`;

  // Node reads NODE_EXTRA_CA_CERTS only at start, so the backend runs in a process of its own.
  directory = await mkdtemp(join(tmpdir(), 'roadlark-'));
  const bundlePath = join(directory, 'authorities.pem');
  await writeFile(
    bundlePath,
    Object.values(TRUSTED_CERTIFICATES).map(({ cert }) => cert),
  );
  cluster = await createBackendCluster({
    NODE_EXTRA_CA_CERTS: bundlePath,
    DATABASE_POOL_SIZE: '4',
    OUTBOUND_ALLOWED_HOSTS: 'localhost',
    LLM_BASE_URL: baseUrl,
    LLM_MODEL: 'test-model',
    TRANSCRIPTION_BASE_URL: baseUrl,
    TRANSCRIPTION_MODEL: 'test-model',
  });
  await cluster.startProcess();
  const { admin } = await createTestWorkspace(cluster);
  web = await signInTestMember(cluster, admin);
  await web
    .put('/webhook')
    .send({ url: `${baseUrl}/hook`, isEnabled: true })
    .expect(200);
  client = await openSocketClient(cluster, await pairTestPhone(cluster, admin));
});
afterAll(async () => {
  httpsServer.close().closeAllConnections();
  await Promise.all([cluster.stop(), rm(directory, { recursive: true })]);
});

async function deliverTestEvent() {
  await web.post('/webhook/test').expect(204);
  async function getFinishedDelivery() {
    const [delivery] = (await web.get('/webhook/deliveries').expect(200)).body.items;
    return delivery.status !== 'pending' && delivery;
  }
  return vi.waitUntil(getFinishedDelivery, { timeout: 30_000 });
}

function sendUtterance() {
  const chunks = createAudioChunks(createTone({ durationMs: 1000 }));
  chunks.slice(0, -1).forEach(client.sendEvent);
  return client.sendTurn(chunks.at(-1));
}

/** Makes each client of the backend call the HTTPS server, which presents `certificate`. */
async function callServer(certificate) {
  httpsServer.setSecureContext(certificate);
  httpsServer.closeAllConnections();
  requestCount = 0;
  return {
    delivery: await deliverTestEvent(),
    modelStatus: (await web.get('/models').expect(200)).body.languageModel.status,
    roleplayReply: (await client.sendTurn({ scenario: 'roleplay', text: SKILLED_TURNS.en[0] })).at(-1).text,
    transcriptEvent: (await sendUtterance())[0],
  };
}

describe('a CRM receiver and model servers on HTTPS', () => {
  it('are used with a trusted certificate', async () => {
    expect(await callServer(TRUSTED_CERTIFICATES.valid)).toMatchObject({
      delivery: { status: 'delivered', responseStatus: 204 },
      modelStatus: 'available',
      roleplayReply: expect.stringContaining(MODEL_REPLY),
      transcriptEvent: { type: 'transcript', text: 'Hello there' },
    });
  });

  it.each([
    ['DEPTH_ZERO_SELF_SIGNED_CERT', createCertificate('localhost')],
    ['ERR_TLS_CERT_ALTNAME_INVALID', TRUSTED_CERTIFICATES.wrongName],
    ['CERT_HAS_EXPIRED', TRUSTED_CERTIFICATES.expired],
  ])('receive nothing after %s, which the log names', async (errorCode, certificate) => {
    expect(await callServer(certificate)).toMatchObject({
      delivery: { status: 'failed', errorCode: 'OUTBOUND_TLS_FAILED' },
      modelStatus: 'tlsFailed',
      roleplayReply: expect.stringContaining('one delivery in five'),
      transcriptEvent: { code: 'TRANSCRIPTION_FAILED' },
    });
    expect(requestCount).toBe(0);
    const listMessages = () =>
      cluster.logLines.filter((line) => line.includes(errorCode)).map((line) => JSON.parse(line).msg);
    await expect.poll(listMessages).toEqual(['language model request failed', 'transcription failed']);
  });
});

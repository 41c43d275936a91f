import { once } from 'node:events';
import { request as sendHttpRequest } from 'node:http';
import { json } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { gzipSync } from 'node:zlib';
import { CSRF_HEADER, LIMITS, isTerminalEvent } from '@roadlark/protocol';
import express from 'express';
import { afterAll, beforeAll, beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import writeWorkbook from 'write-excel-file/node';
import { startWebSession } from '../../backend/src/services/webSessionService.js';
import { startTranscriptionServer } from '../fakes/transcriptionServer.js';
import { createTestWorkspace, pairTestPhone, signInTestMember } from '../support/accounts.js';
import { createBackendCluster } from '../support/backendProcess.js';
import { runImportStep, uploadImportFile } from '../support/importWizard.js';
import { listenOnLoopback } from '../support/loopbackServer.js';
import { buildReport } from '../support/records.js';
import { openSocketClient } from '../support/socketClient.js';
import { createClientEvent } from '../support/turns.js';

const SERVER_PATH = fileURLToPath(new URL('../support/measuredServer.js', import.meta.url));
const HEAP_MEGABYTES = 192;
// Buffers and worker threads are outside the heap limit.
const MAX_RESIDENT_MEGABYTES = 640;
const COMPRESSED_BODY = Buffer.concat(
  Array(MAX_RESIDENT_MEGABYTES / 16).fill(gzipSync(Buffer.alloc(16 * 2 ** 20, ' '))),
);
const CSV_HEADER = 'Date,Customer,Revenue\n';
const CSV_ROW = '2026-03-14,A,1\n';

let transcriptionServer, cluster, server, workspace, web, phone, client;

beforeAll(async () => {
  transcriptionServer = await startTranscriptionServer();
  cluster = await createBackendCluster({
    TRANSCRIPTION_BASE_URL: transcriptionServer.baseUrl,
    TRANSCRIPTION_MODEL: 'test-model',
    DATABASE_POOL_SIZE: '4',
  });
  server = await cluster.startProcess({ nodeArguments: [`--max-old-space-size=${HEAP_MEGABYTES}`, SERVER_PATH] });
  workspace = await createTestWorkspace(cluster);
  web = await signInTestMember(cluster, workspace.admin);
  phone = await pairTestPhone(cluster, workspace.admin);
});
afterAll(() => Promise.all([cluster.stop(), transcriptionServer.close()]));

const matchRefusal = (limit) => ({ code: 'LIMIT_EXCEEDED', message: expect.stringContaining(` ${LIMITS[limit]}`) });

describe(`a server with a heap of ${HEAP_MEGABYTES} MB`, () => {
  beforeEach(async () => {
    client = await openSocketClient(cluster, phone);
    return async () => {
      await client.close();
      await phone.api.post('/records').send(buildReport()).expect(200);
    };
  });

  it.each(['question', 'report', 'offer', 'roleplay', 'live'])(
    'answers a %s turn of turnTextLength and refuses a longer one',
    async (scenario) => {
      const text = `${''.padEnd(LIMITS.turnTextLength - 1, 'They liked the samples. ')}.`;
      expect((await client.sendTurn({ scenario, text })).at(-1)).toMatchObject({ type: 'assistant_done' });
      expect(await client.sendTurn({ scenario, text: `${text}.` })).toMatchObject([matchRefusal('turnTextLength')]);
    },
  );

  it('names socketFrameBytes for a frame of deeply nested JSON', async () => {
    client.socket.send('['.repeat(2 * LIMITS.socketFrameBytes) + ']'.repeat(2 * LIMITS.socketFrameBytes));
    expect(await client.waitForEvent(isTerminalEvent)).toMatchObject(matchRefusal('socketFrameBytes'));
  });

  it('ends a turn whose context is too deeply nested to be returned', async () => {
    const nestedArrays = '['.repeat(100_000) + ']'.repeat(100_000);
    const frame = JSON.stringify(createClientEvent({ text: 'Hello', context: { unknown: 'NESTED' } }));
    client.socket.send(frame.replace('"NESTED"', nestedArrays));
    expect((await client.waitForEvent(isTerminalEvent)).type).toBe('error');
  });

  it.each([
    ['utteranceSeconds', 8000, 61],
    ['utteranceBytes', 96_000, 164],
  ])('names %s for an utterance at %i Hz and transcribes none of it', async (limit, sampleRate, chunkCount) => {
    const audioBase64 = Buffer.alloc(160_000).toString('base64');
    for (let chunkIndex = 0; chunkIndex < chunkCount; chunkIndex += 1) {
      const isFinal = chunkIndex === chunkCount - 1;
      client.sendEvent({ type: 'audio_chunk', id: 'utterance-1', chunkIndex, sampleRate, audioBase64, isFinal });
    }
    expect(await client.waitForEvent(isTerminalEvent)).toMatchObject(matchRefusal(limit));
    expect(transcriptionServer.requests).toEqual([]);
  });

  it.each([
    ['jsonBodyBytes', () => phone.api.post('/records').type('json')],
    ['logoBytes', () => web.put('/branding/logo').type('png')],
  ])('names %s for a compressed body that expands beyond the memory limit', async (limit, createRequest) => {
    const request = createRequest()
      .set('Content-Encoding', 'gzip')
      .serialize((body) => body);
    expect((await request.send(COMPRESSED_BODY).expect(413)).body.error).toMatchObject(matchRefusal(limit));
  });

  it('names fetchedBodyBytes for a page that expands beyond the memory limit', async () => {
    const site = await listenOnLoopback(
      express().get('/', (_request, response) =>
        response.set('Content-Encoding', 'gzip').type('html').send(COMPRESSED_BODY),
      ),
    );
    onTestFinished(site.close);
    const { body } = await web.post('/watch/preview').send({ url: site.origin.replace('127.0.0.1', 'halcott.test') });
    expect(body.error).toMatchObject({ ...matchRefusal('fetchedBodyBytes'), code: 'OUTBOUND_BODY_TOO_LARGE' });
  });

  it.each([
    ['csvBytes', 'POST', '/imports?fileName=sales.csv', 'text/csv'],
    ['xlsxBytes', 'POST', '/imports?fileName=sales.xlsx', 'application/octet-stream'],
    ['jsonBodyBytes', 'POST', '/synonyms', 'application/json'],
    ['logoBytes', 'PUT', '/branding/logo', 'image/png'],
  ])('names %s before the body of %s %s is sent', async (limit, method, path, contentType) => {
    const { token } = await startWebSession(cluster.dependencies, workspace.admin);
    const request = sendHttpRequest(`${server.origin}/api/v1/web${path}`, {
      method,
      headers: {
        cookie: `roadlark_session=${token}`,
        [CSRF_HEADER]: '1',
        'content-type': contentType,
        'content-length': LIMITS[limit] + 1,
      },
    });
    request.flushHeaders();
    const [response] = await once(request, 'response');
    expect((await json(response)).error).toMatchObject(matchRefusal(limit));
    request.destroy();
  });

  const createWorkbook = (rowCount) =>
    writeWorkbook([['Date', 'Revenue'], ...Array(rowCount).fill(['2026-03-14', 1])]).toBuffer();

  it.each([
    ['csvRowBytes', 'unclosed-quote.csv', () => `${CSV_HEADER}${CSV_ROW}2026-03-14,"${CSV_ROW.repeat(100_000)}`],
    ['csvRowCount', 'empty-rows.csv', () => CSV_HEADER + CSV_ROW + '\n'.repeat(LIMITS.csvRowCount + 1)],
    ['xlsxRowCount', 'sales.xlsx', () => createWorkbook(LIMITS.xlsxRowCount + 1)],
  ])('names %s when it checks %s', { timeout: 180_000 }, async (limit, fileName, createContent) => {
    const { error } = await runImportStep(web, await uploadImportFile(web, await createContent(), fileName), 'check');
    expect(error).toMatchObject({ code: 'LIMIT_EXCEEDED', details: { limit } });
  });
});

it(`refuses all of this within ${MAX_RESIDENT_MEGABYTES} MB of resident memory`, async () => {
  await server.stop();
  expect(JSON.parse(cluster.logLines.find((line) => line.includes('peakMegabytes'))).peakMegabytes).toBeLessThan(
    MAX_RESIDENT_MEGABYTES,
  );
});

import { once } from 'node:events';
import { request as sendHttpRequest } from 'node:http';
import { json } from 'node:stream/consumers';
import { gzipSync } from 'node:zlib';
import { CSRF_HEADER, LIMITS, isTerminalEvent } from '@roadlark/protocol';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import writeWorkbook from 'write-excel-file/node';
import { startWebSession } from '../../backend/src/services/webSessionService.js';
import { startTranscriptionServer } from '../fakes/transcriptionServer.js';
import { createTestWorkspace, pairTestPhone, signInTestMember } from '../support/accounts.js';
import { createBackendCluster } from '../support/backendProcess.js';
import { runImportStep, uploadImportFile } from '../support/importWizard.js';
import { buildReport } from '../support/records.js';
import { openSocketClient } from '../support/socketClient.js';
import { createClientEvent } from '../support/turns.js';

const HEAP_MEGABYTES = 192;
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
  server = await cluster.startProcess({ nodeArguments: [`--max-old-space-size=${HEAP_MEGABYTES}`] });
  workspace = await createTestWorkspace(cluster);
  web = await signInTestMember(cluster, workspace.admin);
  phone = await pairTestPhone(cluster, workspace.admin);
});
beforeEach(async () => {
  client = await openSocketClient(cluster, phone);
  return async () => {
    await client.close();
    await phone.api.post('/records').send(buildReport()).expect(200);
  };
});
afterAll(() => Promise.all([cluster.stop(), transcriptionServer.close()]));

const matchRefusal = (limit) => ({ code: 'LIMIT_EXCEEDED', message: expect.stringContaining(` ${LIMITS[limit]}`) });

describe(`a server with a heap of ${HEAP_MEGABYTES} MB`, () => {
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
  ])('names %s for a compressed body that expands beyond the heap', async (limit, createRequest) => {
    const compressedBody = Buffer.concat(Array(2 * HEAP_MEGABYTES).fill(gzipSync(Buffer.alloc(2 ** 20, ' '))));
    const request = createRequest()
      .set('Content-Encoding', 'gzip')
      .serialize((body) => body);
    expect((await request.send(compressedBody).expect(413)).body.error).toMatchObject(matchRefusal(limit));
  });

  it.each([
    ['csvBytes', 'sales.csv'],
    ['xlsxBytes', 'sales.xlsx'],
  ])('names %s before the body of %s is sent', async (limit, fileName) => {
    const { token } = await startWebSession(cluster.dependencies, workspace.admin);
    const request = sendHttpRequest(`${server.origin}/api/v1/web/imports?fileName=${fileName}`, {
      method: 'POST',
      headers: { cookie: `roadlark_session=${token}`, [CSRF_HEADER]: '1', 'content-length': LIMITS[limit] + 1 },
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

import { LIMITS } from '@roadlark/protocol';
import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import { createTestWorkspace, signInTestMember } from '../../../../test/support/accounts.js';
import { startTestBackend } from '../../../../test/support/backend.js';
import {
  runImportStep,
  sendImportFile,
  uploadImportFile,
  waitForImportJob,
} from '../../../../test/support/importWizard.js';
import { getRevenueByCustomer } from '../../../../test/support/sales.js';
import { recoverImports } from '../../services/imports/importJobs.js';
import { MAX_NAME_COUNT } from '../../services/imports/lineWriter.js';

const CONTENT = 'Date;Who;Takings\n2026-03-14;Fjord Tools;12,50';
const COLUMNS = { date: 'Date', customer: 'Who', revenue: 'Takings' };

let backend;
let workspace;
let web;

beforeAll(async () => {
  backend = await startTestBackend();
});
afterAll(() => backend.stop());
beforeEach(async () => {
  workspace = await createTestWorkspace(backend);
  web = await signInTestMember(backend, workspace.admin);
});

const sendFile = (content, fileName) => sendImportFile(web, content, fileName);
const uploadFile = (content) => uploadImportFile(web, content);
const runStep = (path, step, body, agent = web) => runImportStep(agent, path, step, body);
const querySql = (statement) =>
  backend.dependencies.database.withWorkspace(workspace.workspaceId, ({ $client }) => $client.query(statement));

it('imports an upload of several chunks through a second process, and only after its check', async () => {
  const path = await uploadFile(CONTENT + '\n2026-03-15;Fjord Tools;1'.repeat(50_000));
  await web.post(`${path}/commit`).expect(409);
  const secondBackend = await startTestBackend({ databaseUrl: backend.databaseUrl });
  const secondWeb = await signInTestMember(secondBackend, workspace.admin);
  const { summary } = await runStep(path, 'check', { columns: COLUMNS }, secondWeb).finally(secondBackend.stop);
  expect(summary).toMatchObject({ rowCount: 50_001, totalRevenue: 50_012.5, overlap: null, isDuplicate: false });
  expect(await getRevenueByCustomer(backend, workspace)).toEqual({});

  expect((await runStep(path, 'commit')).status).toBe('completed');
  await web.post(`${path}/commit`).expect(409);
  await web.delete(path).expect(409);
  expect(await getRevenueByCustomer(backend, workspace)).toEqual({ 'Fjord Tools': 50_012.5 });
  expect((await querySql('SELECT FROM import_chunks')).rowCount).toBe(0);
  expect((await web.get('/imports')).body).toMatchObject({
    items: [{ memberName: 'Alex Winter', canRevert: true }],
    pendingItems: [],
  });
});

it('proposes the previous mapping, extended by new columns', async () => {
  const firstPath = await uploadFile(CONTENT);
  expect((await web.post(`${firstPath}/preview`)).body).toMatchObject({
    columns: { date: 'Date' },
    sampleRows: [{ lineNumber: 2, cells: ['2026-03-14', 'Fjord Tools', '12,50'] }],
    mappingError: { details: { cause: 'missingColumn', field: 'revenue' } },
  });
  await runStep(firstPath, 'check', { columns: COLUMNS });
  await runStep(firstPath, 'commit');

  const nextPath = await uploadFile('Region;Takings;Who;Date\nNorth;3;Alpen Bau;2026-04-01');
  const { body } = await web.post(`${nextPath}/preview`);
  expect(body).toMatchObject({ columns: { ...COLUMNS, region: 'Region' }, isSavedMapping: true, mappingError: null });
});

it('reports a bad cell without logging it', async () => {
  const path = await uploadFile(`${CONTENT}\n2026-03-15;Alpen Bau;confidential`);
  const { status, error } = await runStep(path, 'check', { columns: COLUMNS });
  expect(status).toBe('uploaded');
  expect(error.details).toMatchObject({
    cause: 'invalidNumber',
    lineNumber: 3,
    column: 'Takings',
    value: 'confidential',
  });
  expect(backend.logLines.join()).not.toMatch(/confidential|Fjord/);
});

it('refuses an empty or oversized upload and keeps nothing', async () => {
  await sendFile('').expect(422);
  const { body } = await sendFile(Buffer.alloc(LIMITS.xlsxBytes + 1), 'sales.xlsx').expect(413);
  expect(body.error.details.limit).toBe('xlsxBytes');
  expect((await querySql('SELECT FROM imports')).rowCount).toBe(0);
});

it("hides an import from another workspace's admin", async () => {
  const path = await uploadFile(CONTENT);
  const otherWeb = await signInTestMember(backend, (await createTestWorkspace(backend)).admin);
  for (const step of ['preview', 'check', 'commit', 'revert']) await otherWeb.post(`${path}/${step}`).expect(404);
  await otherWeb.get(path).expect(404);
  await otherWeb.delete(path).expect(404);
  expect((await otherWeb.get('/imports')).body).toEqual({ items: [], pendingItems: [] });
});

it('resumes an import whose process died, and deletes an abandoned upload', async () => {
  const [interruptedPath, abandonedPath] = [await uploadFile(CONTENT), await uploadFile(CONTENT)];
  await runStep(interruptedPath, 'check', { columns: COLUMNS });
  await querySql(`
    UPDATE imports SET updated_at = now() - interval '25 hours' WHERE status = 'uploaded';
    UPDATE imports SET updated_at = now() - interval '1 minute', status = 'importing' WHERE status = 'checked'`);
  await recoverImports(backend.dependencies);
  expect((await waitForImportJob(web, interruptedPath)).status).toBe('completed');
  expect(await getRevenueByCustomer(backend, workspace)).toEqual({ 'Fjord Tools': 12.5 });
  await web.get(abandonedPath).expect(404);
});

it('gives up an import that was interrupted three times, and runs it again on request', async () => {
  const path = await uploadFile(CONTENT);
  await runStep(path, 'check', { columns: COLUMNS });
  await querySql(
    "UPDATE imports SET updated_at = now() - interval '1 minute', status = 'importing', attempt_count = 3",
  );
  await recoverImports(backend.dependencies);
  expect(await waitForImportJob(web, path)).toMatchObject({ status: 'uploaded', error: { code: 'INTERNAL_ERROR' } });
  expect((await runStep(path, 'check', { columns: COLUMNS })).status).toBe('checked');
});

it('refuses more distinct names than a workspace can hold', async () => {
  const rows = Array.from({ length: MAX_NAME_COUNT / 4 + 1 }, (_, index) => `2026-03-14;1${`;N${index}`.repeat(4)}`);
  const path = await uploadFile(['Date;Revenue;Customer;Product;City;Category', ...rows].join('\n'));
  await runStep(path, 'check');
  expect((await runStep(path, 'commit')).error.details).toEqual({ cause: 'tooManyNames', maximum: MAX_NAME_COUNT });
  expect(await getRevenueByCustomer(backend, workspace)).toEqual({});
});

import { afterAll, afterEach, beforeAll, beforeEach, expect, it, vi } from 'vitest';
import { loadDataset } from '../../backend/src/services/sales/datasetCache.js';
import { createSalesSource } from '../../backend/src/services/sales/salesSource.js';
import { saveSynonym } from '../../backend/src/services/synonymService.js';
import { createTestWorkspace, pairTestPhone } from '../support/accounts.js';
import { startTestBackend } from '../support/backend.js';
import { withHeldLock } from '../support/database.js';
import { buildReport } from '../support/records.js';
import { importTestLines } from '../support/sales.js';
import { openSocketClient } from '../support/socketClient.js';

let backend, database, workspace, phone;

/** Alpen Bau has a share of 25% at any `scale`. */
function importLines(scale) {
  const lines = [
    { date: '2026-03-14', customer: 'Alpen Bau', revenue: scale },
    { date: '2026-03-14', customer: 'Fjord Tools', revenue: 3 * scale },
  ];
  return importTestLines(backend, workspace, lines, { mode: 'replace' });
}

beforeAll(async () => {
  backend = await startTestBackend();
  ({ database } = backend.dependencies);
});
beforeEach(async () => {
  workspace = await createTestWorkspace(backend);
  phone = await pairTestPhone(backend, workspace.admin);
  await importLines(1);
});
afterEach(() => vi.restoreAllMocks());
afterAll(() => backend.stop());

/** Runs snapshots one at a time, and commits `applyChange()` right after the start of number `snapshotNumber`. */
function interleaveChange(snapshotNumber, applyChange) {
  const { withWorkspace } = database;
  let snapshotCount = 0;
  let previousSnapshot = Promise.resolve();
  vi.spyOn(database, 'withWorkspace').mockImplementation((workspaceId, callback, options) => {
    if (!options?.isSnapshot || workspaceId !== workspace.workspaceId)
      return withWorkspace(workspaceId, callback, options);
    async function readSnapshot(transaction) {
      await transaction.$client.query('SELECT 1');
      snapshotCount += 1;
      if (snapshotCount === snapshotNumber) await applyChange();
      return callback(transaction);
    }
    const result = previousSnapshot.then(() => withWorkspace(workspaceId, readSnapshot, options));
    previousSnapshot = result.catch(() => {});
    return result;
  });
}

function waitForCachedCatalog() {
  const countCatalogs = async (transaction) => (await loadDataset(backend.dependencies, transaction)).catalogs.size;
  return expect.poll(() => database.withWorkspace(workspace.workspaceId, countCatalogs), { timeout: 20_000 }).toBe(1);
}

it('loads the catalog of a connected phone before its first turn, and again after an import', async () => {
  await openSocketClient(backend, phone);
  await waitForCachedCatalog();
  await importLines(10);
  await waitForCachedCatalog();
});

it.each([1, 2])('computes a share from one data version when an import commits during query %i', async (number) => {
  const client = await openSocketClient(backend, phone);
  await waitForCachedCatalog();
  const applyChange = vi.fn(() => importLines(10));
  interleaveChange(number, applyChange);
  const events = await client.sendTurn({ text: 'What share of revenue came from Alpen Bau in 2026?' });
  expect(applyChange).toHaveBeenCalledOnce();
  expect(events.map(({ type }) => type)).toEqual(['assistant_delta', 'assistant_done']);
  expect(events.at(-1).attachments[0]).toMatchObject({ format: 'percent', value: 25 });
});

it('applies a synonym that is saved while a catalog is being built', async () => {
  const synonym = { term: 'the builders', field: 'customer', value: 'Alpen Bau' };
  const salesSource = createSalesSource(backend.dependencies, { ...workspace, salesScope: { type: 'all' } });
  interleaveChange(1, () => saveSynonym(backend.dependencies, workspace.workspaceId, synonym));
  expect((await salesSource.getCatalog()).synonyms).toEqual([]);
  expect((await salesSource.getCatalog()).synonyms).toEqual([synonym]);
});

it('files a record while more questions are blocked than the pool has connections', async () => {
  const clients = await Promise.all(Array.from({ length: 12 }, () => openSocketClient(backend, phone)));
  let turns;
  await withHeldLock(backend, workspace, 'LOCK sales_datasets', async (waitForBlockedSessions) => {
    turns = clients.map((client) => client.sendTurn({ text: 'Revenue in 2026' }));
    await waitForBlockedSessions(2);
    for (let index = 0; index < 5; index += 1) await phone.api.post('/records').send(buildReport()).expect(200);
  });
  for (const events of await Promise.all(turns)) expect(events.at(-1).attachments[0].value).toBe(4);
});

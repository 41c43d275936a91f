import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { createTestWorkspace } from '../../../../test/support/accounts.js';
import { startTestBackend } from '../../../../test/support/backend.js';
import { createOwnedTestDatabase } from '../../../../test/support/database.js';
import { formatSalesCsv, getRevenueByCustomer, importTestLines } from '../../../../test/support/sales.js';
import { getDataset, saveDataset } from '../../repositories/sales/datasetRepository.js';
import { ROLLUPS } from '../../repositories/sales/rollupDefinitions.js';
import { createSalesSource } from '../sales/salesSource.js';
import { createMemoryFile } from './importFiles.js';
import { getImportHistory, revertImport } from './importHistory.js';
import { recoverImports } from './importJobs.js';
import { importSales } from './importSales.js';
import { BATCH_LINE_COUNT } from './lineWriter.js';

const FIRST_LINES = [
  { date: '2026-01-15', customer: 'January', revenue: 1 },
  { date: '2026-02-15', customer: 'February', revenue: 2 },
  { date: '2026-03-15', customer: 'March', revenue: 3 },
];
const FIRST_REVENUE = { January: 1, February: 2, March: 3 };
const OVERLAPPING_LINES = ['2026-02-15', '2026-03-14'].map((date) => ({ date, customer: 'Update', revenue: 10 }));

let testDatabase;
let backend;
let workspace;

beforeAll(async () => {
  testDatabase = await createOwnedTestDatabase();
  backend = await startTestBackend({ databaseUrl: testDatabase.databaseUrl });
});
afterAll(() => backend.stop().finally(testDatabase.dropDatabase));
beforeEach(async () => {
  workspace = await createTestWorkspace(backend);
  await importLines(FIRST_LINES);
});

const importLines = (lines, options) => importTestLines(backend, workspace, lines, options);
const importFile = (file, options) => importSales(backend.dependencies, workspace.workspaceId, { file, options });
const getRevenue = () => getRevenueByCustomer(backend, workspace);
const listHistory = async () => (await getImportHistory(backend.dependencies, workspace.workspaceId)).items;
const revertItem = ({ id }) => revertImport(backend.dependencies, workspace.workspaceId, id);
const expectCause = (promise, cause) => expect(promise).rejects.toMatchObject({ details: { cause } });

it('stores long order ids, dates before 2000 and large amounts exactly across batches', async () => {
  const rowCount = BATCH_LINE_COUNT + 2000;
  // The running total leaves the range of safe integers before the credit notes cancel it.
  const lines = Array.from({ length: rowCount }, (_, index) => ({
    date: `${1970 + (index % 50)}-12-31`,
    orderId: `${'€😀'.repeat(index % 40)}A${index}`,
    revenue: index <= rowCount / 2 ? 9_000_000_000.0001 : -9_000_000_000.0001,
  }));
  expect(await importLines(lines)).toMatchObject({ rowCount, totalRevenue: 18_000_000_000.0002 });
  const salesSource = createSalesSource(backend.dependencies, { ...workspace, salesScope: { type: 'all' } });
  const query = { groupBy: ['day', 'orderId'], metrics: ['revenue'], endDate: '2025-12-31' };
  const rows = await salesSource.queryAggregates(query);
  expect(rows.map(({ keys, revenue }) => [...keys, revenue].join()).sort()).toEqual(
    lines.map((line) => Object.values(line).join()).sort(),
  );
});

describe('overlapping dates', () => {
  it('need a mode, unlike a file that fills a gap', async () => {
    await expectCause(importLines(OVERLAPPING_LINES), 'overlappingDates');
    await importLines(OVERLAPPING_LINES.slice(1));
    expect(await getRevenue()).toEqual({ ...FIRST_REVENUE, Update: 10 });
  });

  it("are replaced only within the file's range and workspace", async () => {
    const otherWorkspace = await createTestWorkspace(backend);
    await importTestLines(backend, otherWorkspace, FIRST_LINES);
    expect(await importLines(OVERLAPPING_LINES, { mode: 'replace' })).toMatchObject({
      rowCount: 2,
      replacedRowCount: 1,
    });
    expect(await getRevenue()).toEqual({ January: 1, Update: 20, March: 3 });
    expect(await getRevenueByCustomer(backend, otherWorkspace)).toEqual(FIRST_REVENUE);
  });

  it('are appended under the known spelling of a name', async () => {
    await importLines([{ date: '2026-02-15', customer: 'FEBRUARY', revenue: 5 }], { mode: 'append' });
    expect(await getRevenue()).toEqual({ ...FIRST_REVENUE, February: 7 });
  });
});

describe('the same sales twice', () => {
  it('change nothing in any mode, even when sorted differently', async () => {
    await expectCause(importLines(FIRST_LINES), 'duplicateFile');
    await expectCause(importLines(FIRST_LINES, { mode: 'append' }), 'duplicateFile');
    await expectCause(importLines(FIRST_LINES.toReversed(), { mode: 'append' }), 'duplicateFile');
    await importLines(FIRST_LINES, { mode: 'replace' });
    expect(await getRevenue()).toEqual(FIRST_REVENUE);
  });

  it('are refused within a longer export that is appended', async () => {
    const longerExport = [...FIRST_LINES, { date: '2026-04-15', customer: 'April', revenue: 4 }];
    await expectCause(importLines(longerExport, { mode: 'append' }), 'duplicateFile');
  });

  it('are refused within an appended export that corrects other lines', async () => {
    await expectCause(
      importLines(FIRST_LINES.with(1, { ...FIRST_LINES[1], revenue: 9 }), { mode: 'append' }),
      'duplicateFile',
    );
    expect(await getRevenue()).toEqual(FIRST_REVENUE);
  });

  const createBranchLines = (customer, equalLine) => [
    ...Array.from({ length: 30 }, () => ({ date: '2026-05-04', customer, revenue: 1, orderId: null })),
    { date: '2026-05-04', customer: 'Cash sale', revenue: 5, orderId: null, ...equalLine },
  ];

  it('are told apart from one line that is equal by chance', async () => {
    await importLines(createBranchLines('North'));
    await importLines(createBranchLines('South'), { mode: 'append' });
    expect(await getRevenue()).toEqual({ ...FIRST_REVENUE, North: 30, South: 30, 'Cash sale': 10 });
  });

  it('are refused for a single equal line with an order id', async () => {
    await importLines(createBranchLines('North', { orderId: 'A1' }));
    await expectCause(importLines(createBranchLines('South', { orderId: 'A1' }), { mode: 'append' }), 'duplicateFile');
  });

  it('are refused when another date order moves them to free dates', async () => {
    const lines = [{ date: '05/06/2026', revenue: 9 }];
    await importLines(lines, { dateOrder: 'DMY' });
    await expectCause(importLines(lines, { dateOrder: 'MDY', mode: 'replace' }), 'duplicateFile');
  });

  it('are imported once when sent concurrently', async () => {
    const results = await Promise.allSettled([1, 2, 3].map(() => importLines(OVERLAPPING_LINES, { mode: 'append' })));
    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected', 'rejected']);
    expect(await getRevenue()).toEqual({ ...FIRST_REVENUE, Update: 20 });
  });
});

describe('atomicity', () => {
  const manyLines = Array.from({ length: 20_000 }, () => ({ date: '2026-02-15', customer: 'Bulk', revenue: 1 }));

  it('stores nothing when the last row is bad', async () => {
    const lines = [...manyLines, { date: '2026-02-30', customer: 'Bulk', revenue: 1 }];
    await expect(importLines(lines, { mode: 'replace' })).rejects.toThrow(
      'line 20002, column "date", value "2026-02-30"',
    );
    expect(await getRevenue()).toEqual(FIRST_REVENUE);
    expect(await listHistory()).toHaveLength(1);
  });

  it('answers from either the old or the new data throughout an import', async () => {
    let isFinished = false;
    const file = createMemoryFile('bulk.csv', formatSalesCsv(manyLines));
    const runningImport = importFile(file, { mode: 'replace' }).finally(() => (isFinished = true));
    const answers = [];
    while (!isFinished) answers.push(await getRevenue());
    await runningImport;
    const newRevenue = { January: 1, Bulk: 20_000, March: 3 };
    expect([answers[1], await getRevenue()]).toEqual([FIRST_REVENUE, newRevenue]);
    for (const answer of answers) expect([FIRST_REVENUE, newRevenue]).toContainEqual(answer);
  });

  it('answers without rollups until the recovery job has built them', async () => {
    const withWorkspace = (callback) => backend.dependencies.database.withWorkspace(workspace.workspaceId, callback);
    await withWorkspace(async (transaction) =>
      saveDataset(transaction, { ...(await getDataset(transaction)), rollupRowCounts: {} }),
    );
    expect(await getRevenue()).toEqual(FIRST_REVENUE);
    await recoverImports(backend.dependencies);
    expect(Object.keys((await withWorkspace(getDataset)).rollupRowCounts)).toHaveLength(ROLLUPS.length);
    expect(await getRevenue()).toEqual(FIRST_REVENUE);
  });
});

describe('revert', () => {
  it("restores the dataset's line count and date range", async () => {
    const readDataset = () => backend.dependencies.database.withWorkspace(workspace.workspaceId, getDataset);
    await importLines([...OVERLAPPING_LINES, { date: '2026-04-01', customer: 'April', revenue: 4 }], {
      mode: 'replace',
    });
    expect(await readDataset()).toMatchObject({ lineCount: 4, firstDate: '2026-01-15', lastDate: '2026-04-01' });
    await revertItem((await listHistory())[0]);
    expect(await readDataset()).toMatchObject({ lineCount: 3, firstDate: '2026-01-15', lastDate: '2026-03-15' });
  });

  it('restores the replaced lines, once, and allows the file again', async () => {
    await importLines(OVERLAPPING_LINES, { mode: 'replace' });
    const [latestItem, firstItem] = await listHistory();
    await expect(revertItem(firstItem)).rejects.toMatchObject({ code: 'CONFLICT' });
    await revertItem(latestItem);
    await expect(revertItem(latestItem)).rejects.toMatchObject({ code: 'CONFLICT' });
    expect(await getRevenue()).toEqual(FIRST_REVENUE);

    await revertItem(firstItem);
    expect(await getRevenue()).toEqual({});
    await importLines(OVERLAPPING_LINES);
    expect(await getRevenue()).toEqual({ Update: 20 });
  });

  it('is refused once a later import has discarded the replaced lines', async () => {
    await importLines(OVERLAPPING_LINES, { mode: 'replace' });
    await importLines([{ date: '2026-05-01', customer: 'May', revenue: 5 }]);
    await revertItem((await listHistory())[0]);
    const items = await listHistory();
    expect(items.map(({ canRevert }) => canRevert)).toEqual([false, false, false]);
    await expect(revertItem(items[1])).rejects.toMatchObject({ code: 'CONFLICT' });
  });
});

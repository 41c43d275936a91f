import { afterAll, beforeAll, expect, it } from 'vitest';
import {
  createTestMember,
  createTestWorkspace,
  pairTestPhone,
  signInTestMember,
} from '../../../../test/support/accounts.js';
import { startTestBackend } from '../../../../test/support/backend.js';
import { importTestLines } from '../../../../test/support/sales.js';

const LINES = [
  ['2024-04-02', 'Fjord Tools', 'Ida', 40],
  ['2025-03-10', 'Fjord Tools', 'Ida', 60],
  ['2025-03-11', 'Fjord Tools', 'Ida', 5000],
  ['2025-12-05', 'Alpen Bau', 'Timo', 30],
  ['2026-03-10', 'Fjord Tools', 'Ida', 90],
].map(([date, customer, salesRep, revenue]) => ({ date, customer, salesRep, revenue }));

let backend;
let workspace;
beforeAll(async () => {
  backend = await startTestBackend();
  workspace = await createTestWorkspace(backend);
  await importTestLines(backend, workspace, LINES);
});
afterAll(() => backend.stop());

const getOverview = async (member) =>
  (await (await signInTestMember(backend, member)).get('/overview').expect(200)).body;

it('reports the set-up status of an empty workspace', async () => {
  const { admin } = await createTestWorkspace(backend);
  await pairTestPhone(backend, admin);
  expect(await getOverview(admin)).toEqual({
    sales: null,
    importedAt: null,
    setup: { hasBranding: false, hasTeam: false, hasDevice: true },
  });
});

it('compares the last twelve months with the same days a year earlier', async () => {
  const { sales } = await getOverview(workspace.admin);
  expect(sales).toMatchObject({
    period: { startDate: '2025-04-01', endDate: '2026-03-10' },
    totals: { revenue: 120, customerCount: 2, orderCount: null },
    previousTotals: { revenue: 100 },
    topCustomers: [
      { name: 'Fjord Tools', revenue: 90 },
      { name: 'Alpen Bau', revenue: 30 },
    ],
  });
  expect(sales.trend).toHaveLength(12);
  expect(sales.trend.at(-1)).toEqual({ month: '2026-03', revenue: 90, previousRevenue: 60 });
});

it("shows a rep nothing of another rep's sales", async () => {
  const overview = await getOverview(
    await createTestMember(backend, workspace, { salesScope: { type: 'salesRep', values: ['Timo'] } }),
  );
  expect(overview).toMatchObject({
    setup: null,
    sales: { lineCount: 1, totals: { revenue: 30 }, previousTotals: null },
  });
  expect(JSON.stringify(overview)).not.toContain('Fjord');
});

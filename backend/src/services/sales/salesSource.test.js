import { createMemorySalesSource } from '@roadlark/assistant';
import { addDays, getPeriodEnd, getPeriodStart } from '@roadlark/assistant/language/dates';
import { SALES_DIMENSIONS } from '@roadlark/protocol';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createTestWorkspace } from '../../../../test/support/accounts.js';
import { startTestBackend } from '../../../../test/support/backend.js';
import { importTestLines } from '../../../../test/support/sales.js';
import { getDataset } from '../../repositories/sales/datasetRepository.js';
import { ROLLUPS } from '../../repositories/sales/rollupDefinitions.js';
import { saveSynonym } from '../synonymService.js';
import { createSalesSource } from './salesSource.js';
import { planSegments } from './segmentPlanner.js';

const SEED = 20_270_107;
const ALL_SALES = { type: 'all' };
const METRICS = 'revenue profit quantity orderCount customerCount productCount lineCount firstDate lastDate'.split(' ');
const GROUP_FIELDS = [...SALES_DIMENSIONS, 'orderId', 'year', 'quarter', 'month', 'week', 'day'];
const NAMES = ['Zeta', 'alpha', 'Öko "Eins"', "O'Neil, {Ltd}", '😀 Shop', 'ﬁne'];

const optionalArbitrary = (arbitrary, frequency) => fc.option(arbitrary, { freq: frequency });
const dateArbitrary = fc.noBias(fc.integer({ min: 0, max: 900 })).map((dayCount) => addDays('2023-11-20', dayCount));
const amountArbitrary = fc.integer({ min: -2e10, max: 9e10 }).map((scaledValue) => scaledValue / 10_000);
const nameArbitrary = fc.constantFrom(...NAMES);

const orderArbitrary = fc.record({
  date: dateArbitrary,
  ...Object.fromEntries(SALES_DIMENSIONS.map((field) => [field, optionalArbitrary(nameArbitrary, 15)])),
  region: optionalArbitrary(fc.constantFrom(...NAMES.slice(0, 2)), 15),
  salesRep: optionalArbitrary(fc.constantFrom(...NAMES.slice(0, 3)), 15),
});
const lineArbitrary = fc.record({
  product: optionalArbitrary(nameArbitrary, 15),
  category: optionalArbitrary(fc.constantFrom(...NAMES.slice(0, 3)), 15),
  revenue: fc.oneof(amountArbitrary, fc.constant(100)),
  profit: optionalArbitrary(amountArbitrary, 400),
  quantity: optionalArbitrary(amountArbitrary, 400),
});

/** About a fifth of the order numbers are reused with another date, customer or territory. */
function generateLines() {
  const arbitrary = fc.tuple(
    orderArbitrary,
    fc.array(lineArbitrary, { minLength: 1, maxLength: 5 }),
    fc.noBias(fc.nat(2500)),
  );
  return fc
    .sample(arbitrary, { seed: SEED, numRuns: 600 })
    .flatMap(([order, lines, orderNumber], index) =>
      lines.map((line) => ({ ...order, ...line, orderId: index === 0 ? null : `A\\${orderNumber}` })),
    );
}

function createBoundaryArbitrary(alignDate) {
  const unitArbitrary = fc.constantFrom('day', 'month', 'quarter', 'year');
  return optionalArbitrary(
    fc.tuple(dateArbitrary, unitArbitrary).map(([date, unit]) => alignDate(date, unit)),
    2,
  );
}

const filterArbitrary = fc.record({
  field: fc.constantFrom(...SALES_DIMENSIONS, 'orderId'),
  values: fc.subarray([...NAMES, 'Unknown', 'A\\7']),
  isExcluded: fc.boolean(),
});
const queryArbitrary = fc.record({
  groupBy: fc.shuffledSubarray(GROUP_FIELDS, { maxLength: 3 }),
  metrics: fc.shuffledSubarray(METRICS, { maxLength: 3 }),
  filters: fc.array(filterArbitrary, { maxLength: 2 }),
  startDate: createBoundaryArbitrary(getPeriodStart),
  endDate: createBoundaryArbitrary(getPeriodEnd),
  top: fc.option(
    fc.record({
      metric: fc.constantFrom(...METRICS),
      direction: fc.constantFrom('asc', 'desc'),
      count: fc.integer({ min: 1, max: 8 }),
    }),
    { freq: 2, nil: undefined },
  ),
});
const scopeArbitrary = fc.oneof(
  fc.constant(ALL_SALES),
  fc.record({ type: fc.constantFrom('region', 'salesRep'), values: fc.subarray([...NAMES.slice(0, 3), 'Unknown']) }),
);

const sortRows = (rows) =>
  rows.toSorted((left, right) => (JSON.stringify(left.keys) < JSON.stringify(right.keys) ? -1 : 1));

let backend;
beforeAll(async () => {
  backend = await startTestBackend();
});
afterAll(() => backend.stop());

const openSource = ({ workspaceId }, salesScope = ALL_SALES) =>
  createSalesSource(backend.dependencies, { workspaceId, salesScope });

describe('equivalence with the in-memory source', () => {
  const lines = generateLines();
  let workspace;

  beforeAll(async () => {
    workspace = await createTestWorkspace(backend);
    await importTestLines(backend, await createTestWorkspace(backend), lines.slice(300, 700).toReversed());
    await importTestLines(backend, workspace, lines.slice(0, 1000));
    await importTestLines(backend, workspace, lines.slice(1000), { mode: 'append' });
  });

  function openMemorySource({ type, values }) {
    return createMemorySalesSource({
      lines: lines.filter((line) => type === 'all' || values.includes(line[type])),
      currency: 'EUR',
    });
  }

  it('gives the same aggregates for random queries and scopes, using every rollup', async () => {
    const dataset = await backend.dependencies.database.withWorkspace(workspace.workspaceId, getDataset);
    const usedRollupIds = new Set();
    const property = fc.asyncProperty(queryArbitrary, scopeArbitrary, async (query, salesScope) => {
      const actualRows = await openSource(workspace, salesScope).queryAggregates(query);
      const expectedRows = await openMemorySource(salesScope).queryAggregates(query);
      expect(query.top ? actualRows : sortRows(actualRows)).toEqual(query.top ? expectedRows : sortRows(expectedRows));
      if (salesScope === ALL_SALES) planSegments(query, dataset).forEach(({ rollupId }) => usedRollupIds.add(rollupId));
    });
    await fc.assert(property, { seed: SEED, numRuns: 1500 });
    expect(usedRollupIds).toEqual(new Set([undefined, ...ROLLUPS.map(({ id }) => id)]));
  });

  it('counts an order once that spans months, customers, territories or categories', async () => {
    const orderQueryArbitrary = fc.record({
      metrics: fc.constant(['orderCount']),
      groupBy: fc.shuffledSubarray(['year', 'quarter', 'month', 'customer', 'region', 'category'], { maxLength: 2 }),
      filters: fc.array(
        filterArbitrary.map((filter) => ({ ...filter, field: 'category', values: filter.values.slice(0, 2) })),
        { maxLength: 1 },
      ),
      startDate: createBoundaryArbitrary(getPeriodStart),
      endDate: createBoundaryArbitrary(getPeriodEnd),
    });
    const property = fc.asyncProperty(orderQueryArbitrary, scopeArbitrary, async (query, salesScope) => {
      const expectedRows = await openMemorySource(salesScope).queryAggregates(query);
      expect(sortRows(await openSource(workspace, salesScope).queryAggregates(query))).toEqual(sortRows(expectedRows));
    });
    await fc.assert(property, { seed: SEED, numRuns: 400 });
  });

  it('gives the same catalog for random scopes', async () => {
    const property = fc.asyncProperty(scopeArbitrary, async (salesScope) => {
      expect(await openSource(workspace, salesScope).getCatalog()).toEqual(
        await openMemorySource(salesScope).getCatalog(),
      );
    });
    await fc.assert(property, { seed: SEED, numRuns: 30 });
  });
});

describe('catalog cache', () => {
  const NORTH_LINE = { date: '2026-03-02', customer: 'Fjord Tools', region: 'North', revenue: 10 };
  const SOUTH_LINE = { date: '2026-04-02', customer: 'Alpen Bau', region: 'South', revenue: 20 };

  it('keeps one object per scope until another process imports', async () => {
    const workspace = await createTestWorkspace(backend);
    expect(await openSource(workspace).getCatalog()).toMatchObject({ firstDate: null, fields: [] });
    expect(await openSource(workspace).queryAggregates({ metrics: ['revenue'], endDate: '2026-01-01' })).toEqual([]);
    await importTestLines(backend, workspace, [NORTH_LINE]);
    const catalog = await openSource(workspace).getCatalog();
    expect(await openSource(workspace).getCatalog()).toBe(catalog);

    const secondBackend = await startTestBackend({ databaseUrl: backend.databaseUrl });
    await importTestLines(secondBackend, workspace, [SOUTH_LINE]).finally(secondBackend.stop);
    expect((await openSource(workspace).getCatalog()).values.customer).toEqual(['Alpen Bau', 'Fjord Tools']);
  });

  it('shows a new synonym at once, but only where its value is in scope', async () => {
    const workspace = await createTestWorkspace(backend);
    await importTestLines(backend, workspace, [NORTH_LINE, SOUTH_LINE]);
    await openSource(workspace).getCatalog();
    const synonym = { term: 'the builders', field: 'customer', value: 'Alpen Bau' };
    await saveSynonym(backend.dependencies, workspace.workspaceId, synonym);
    expect((await openSource(workspace).getCatalog()).synonyms).toEqual([synonym]);
    expect((await openSource(workspace, { type: 'region', values: ['North'] }).getCatalog()).synonyms).toEqual([]);
  });
});

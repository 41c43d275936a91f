import { describe, expect, it } from 'vitest';
import { createMemorySalesSource } from './memorySalesSource.js';

const source = createMemorySalesSource({
  currency: 'EUR',
  lines: [
    { date: '2026-12-31', revenue: 0.1, profit: 1, customer: 'B', city: 'Ulm' },
    { date: '2027-01-03', revenue: 0.2, customer: 'A' },
    { date: '2027-01-04', revenue: 4, profit: 2 },
  ],
});

describe('createMemorySalesSource', () => {
  it('describes its lines in one catalog object', async () => {
    const catalog = await source.getCatalog();
    expect(catalog).toMatchObject({
      firstDate: '2026-12-31',
      lastDate: '2027-01-04',
      fields: ['customer', 'city', 'profit'],
    });
    expect([catalog.values.customer, [...catalog.customerCities]]).toEqual([['A', 'B'], [['B', ['Ulm']]]]);
    expect(await source.getCatalog()).toBe(catalog);
  });

  it('sums exactly by ISO week and gives null for a partial sum', async () => {
    expect(await source.queryAggregates({ groupBy: ['week'], metrics: ['revenue', 'profit'] })).toEqual([
      { keys: ['2026-W53'], revenue: 0.3, profit: null },
      { keys: ['2027-W01'], revenue: 4, profit: 2 },
    ]);
  });

  it('keeps lines without a value when it excludes one', async () => {
    const filters = [{ field: 'customer', values: ['A'], isExcluded: true }];
    expect(await source.queryAggregates({ metrics: ['revenue', 'customerCount'], filters })).toEqual([
      { keys: [], revenue: 4.1, customerCount: 1 },
    ]);
  });

  it('ranks by a date', async () => {
    const top = { metric: 'firstDate', direction: 'asc', count: 1 };
    expect(await source.queryAggregates({ groupBy: ['customer'], top })).toEqual([{ keys: ['B'] }]);
  });

  it('returns no row when no line matches', async () => {
    expect(await source.queryAggregates({ metrics: ['revenue'], startDate: '2027-02-01' })).toEqual([]);
  });
});

import { SALES_FIELDS } from '@roadlark/protocol';
import { describe, expect, it } from 'vitest';
import { addDays } from '../language/dates/index.js';
import { generateDemoLines } from './generateDemoLines.js';
import { createDemoSalesSource } from './index.js';

describe('demo data', () => {
  it('fills every sales field', () => {
    expect(Object.keys(generateDemoLines('2027-03-17')[0]).sort()).toEqual([...SALES_FIELDS].sort());
  });

  it('never changes a past day', () => {
    const listLinesOf2026 = (today) => generateDemoLines(today).filter(({ date }) => date.startsWith('2026'));
    expect(listLinesOf2026('2028-08-15')).toEqual(listLinesOf2026('2027-01-01'));
  });

  it.each(['2027-01-01', '2027-08-01', '2029-04-02', '2033-12-31'])(
    'has current sales and new and lapsed customers on %s',
    async (today) => {
      const source = createDemoSalesSource({ today });
      const { lastDate } = await source.getCatalog();
      const customers = await source.queryAggregates({ groupBy: ['customer'], metrics: ['firstDate', 'lastDate'] });
      expect(lastDate.slice(0, 7)).toBe(today.slice(0, 7));
      expect(lastDate <= today).toBe(true);
      expect(customers.some(({ firstDate }) => firstDate > addDays(today, -365))).toBe(true);
      expect(customers.some((customer) => customer.lastDate < addDays(today, -180))).toBe(true);
    },
  );

  it('sells more beverages in summer than in winter', async () => {
    const filters = [{ field: 'category', values: ['Beverages'], isExcluded: false }];
    const rows = await createDemoSalesSource({ today: '2027-01-07' }).queryAggregates({
      groupBy: ['quarter'],
      metrics: ['revenue'],
      filters,
    });
    const getRevenue = (quarter) => rows.find(({ keys }) => keys[0] === quarter).revenue;
    expect(getRevenue('2026-Q3')).toBeGreaterThan(1.3 * getRevenue('2026-Q1'));
  });
});

import { z } from 'zod';
import { dateSchema } from './primitives.js';

/** `previousRevenue` is that of the same days a year earlier, and null when the data does not cover them. */
const comparisonSchema = z.object({
  startDate: dateSchema,
  endDate: dateSchema,
  revenue: z.number(),
  previousRevenue: z.number().nullable(),
  changePercent: z.number().nullable(),
});

const customerSalesSchema = z.object({
  yearToDate: comparisonSchema,
  /** The last 12 months, or as much of them as the data covers. `topProducts` refers to them. */
  recent: comparisonSchema,
  /** The comparison to show first: `recent` while the year is too young to say much. */
  mainPeriod: z.enum(['yearToDate', 'recent']),
  lastOrder: z.object({ date: dateSchema, revenue: z.number() }).nullable(),
  topProducts: z.array(z.object({ name: z.string(), revenue: z.number() })),
  lapsedProducts: z.array(z.object({ name: z.string(), lastDate: dateSchema })),
});

/** `sales` is null for a name outside the sales data, for which the phone may still hold records and tasks. */
export const customerSummarySchema = z.object({
  type: z.literal('customerSummary'),
  customer: z.string(),
  sales: customerSalesSchema.nullable(),
});

import { z } from 'zod';
import { dateSchema } from './primitives.js';

const periodSchema = z.object({ startDate: dateSchema, endDate: dateSchema, revenue: z.number() });

const customerSalesSchema = z.object({
  current: periodSchema,
  /** The same days a year earlier; null when the data does not cover them. */
  previous: periodSchema.nullable(),
  changePercent: z.number().nullable(),
  /** The 12 months that end with `current`, or as much of them as the data covers. `topProducts` refers to them. */
  recent: periodSchema,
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

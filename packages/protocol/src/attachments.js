import { z } from 'zod';
import { customerSummarySchema } from './customerSummary.js';

export const MAX_DEFAULT_TABLE_ROWS = 25;

const VALUE_FORMATS = ['currency', 'number', 'percent', 'date'];
const cellSchema = z.union([z.string(), z.number(), z.null()]);

/** `field` names the sales dimension of a text column; the phone links `customer` cells to the summary. */
const columnSchema = z.object({
  label: z.string(),
  format: z.enum([...VALUE_FORMATS, 'text', 'period']),
  field: z.string().optional(),
});

export const attachmentSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('value'), label: z.string(), format: z.enum(VALUE_FORMATS), value: cellSchema }),
  z.object({
    type: z.literal('table'),
    columns: z.array(columnSchema),
    rows: z.array(z.array(cellSchema)),
    totalRowCount: z.int(),
    chartType: z.enum(['bar', 'line']).nullable(),
  }),
  z.object({ type: z.literal('choices'), options: z.array(z.object({ label: z.string(), text: z.string() })) }),
  customerSummarySchema,
]);

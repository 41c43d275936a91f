import { z } from 'zod';
import { SALES_FIELDS } from './sales.js';

export const DATE_ORDERS = ['DMY', 'MDY', 'YMD'];
export const DECIMAL_MARKS = [',', '.'];
export const IMPORT_MODES = ['replace', 'append'];

/** How to read a sales file. `columns` maps a field to its header; whatever is absent is inferred from the file. */
export const importOptionsSchema = z.object({
  columns: z.partialRecord(z.enum(SALES_FIELDS), z.string().min(1).max(500)).nullish(),
  encoding: z.string().min(1).max(40).default('utf-8'),
  dateOrder: z.enum(DATE_ORDERS).nullish(),
  decimalMark: z.enum(DECIMAL_MARKS).nullish(),
  sheetName: z.string().min(1).max(100).nullish(),
  mode: z.enum(IMPORT_MODES).nullish(),
});

export const importUploadQuerySchema = z.object({ fileName: z.string().trim().min(1).max(255) });

/** Returns the required field that the map `columns` lacks, or null. `quantity` with `unitPrice` replaces `revenue`. */
export function findMissingSalesField({ date, revenue, quantity, unitPrice }) {
  if (date == null) return 'date';
  return revenue == null && (quantity == null || unitPrice == null) ? 'revenue' : null;
}

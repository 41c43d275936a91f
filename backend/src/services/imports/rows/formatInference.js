import { DATE_ORDERS, DECIMAL_MARKS } from '@roadlark/protocol';
import { parseDateCell } from '../cells/dateCells.js';
import { parseNumberCell } from '../cells/numberCells.js';
import { memoizeCellParser } from '../cells/textCells.js';
import { NUMERIC_FIELDS } from '../columns/columnRanking.js';

/** Reads `columns` until their cells leave one of `formats`, and returns those that remain. */
async function eliminateFormats(table, columns, formats, parseCell) {
  const listValidFormats = memoizeCellParser((cell) => formats.filter((format) => parseCell(cell, format) !== null));
  let remainingFormats = formats;
  for await (const rows of table.readRowBatches()) {
    for (const { cells } of rows) {
      for (const { index } of columns) {
        const validFormats = listValidFormats(cells[index] ?? '').filter((format) => remainingFormats.includes(format));
        if (validFormats.length === 1) return validFormats;
        if (validFormats.length > 0) remainingFormats = validFormats;
      }
    }
  }
  return remainingFormats;
}

async function inferDateOrder({ table, mapping }, { currentYear }, sampleValue) {
  const parseCell = (cell, dateOrder) => parseDateCell(cell, { dateOrder, currentYear });
  const dateOrders = await eliminateFormats(table, [mapping.date], DATE_ORDERS, parseCell);
  if (dateOrders.length === 1) return dateOrders[0];
  // English and German write 01.02.2026 only day first, and never 26/01/02 with the year first.
  const usualOrders = dateOrders.filter((dateOrder) =>
    /^\d+\./.test(sampleValue) ? dateOrder === 'DMY' : dateOrder !== 'YMD' || !sampleValue.includes('/'),
  );
  return usualOrders.length === 1 ? usualOrders[0] : null;
}

async function inferDecimalMark({ table, mapping }) {
  // Beside a revenue column the unit price is not imported, so it decides only where the other columns do not.
  const importedFields = NUMERIC_FIELDS.filter((field) => field !== 'unitPrice' || !mapping.revenue);
  for (const fields of [importedFields, ['unitPrice']]) {
    const columns = fields.flatMap((field) => mapping[field] ?? []);
    const decimalMarks =
      columns.length > 0 ? await eliminateFormats(table, columns, DECIMAL_MARKS, parseNumberCell) : [];
    if (decimalMarks.length === 1) return decimalMarks[0];
  }
  return null;
}

/**
 * Returns `options` with the date order or decimal mark that `error` asks for, taken from any cell of the file
 * that allows only one reading. Rethrows `error` when it has another cause or the file has no such cell.
 */
export async function resolveAmbiguity(error, salesFile, options) {
  const { cause, value } = error.details ?? {};
  const dateOrder = cause === 'ambiguousDateOrder' && (await inferDateOrder(salesFile, options, value));
  if (dateOrder) return { ...options, dateOrder };
  const decimalMark = cause === 'ambiguousDecimalMark' && (await inferDecimalMark(salesFile));
  if (decimalMark) return { ...options, decimalMark };
  throw error;
}

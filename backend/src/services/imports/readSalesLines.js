import { LIMITS } from '@roadlark/protocol';
import { fromScaledAmount } from '../sales/scaledAmounts.js';
import { cleanText } from './cells/textCells.js';
import { createImportError, createImportLimitError, truncateValue } from './importErrors.js';
import { createAmountGuard } from './rows/amountGuards.js';
import { resolveAmbiguity } from './rows/formatInference.js';
import { createLineParser } from './rows/lineParser.js';
import { createRowReader } from './rows/rowReader.js';

const MAX_LISTED_ROWS_PER_REASON = 100;

function createSummaryBuilder() {
  const summary = { rowCount: 0, firstDate: null, lastDate: null, skippedRowCount: 0, skippedRows: [] };
  const countsByReason = {};
  let scaledRevenue = 0n;
  let partialRevenue = 0;
  let previousDate = null;
  return {
    addLine({ date, revenue }) {
      summary.rowCount += 1;
      if (!Number.isSafeInteger(partialRevenue + revenue)) {
        scaledRevenue += BigInt(partialRevenue);
        partialRevenue = 0;
      }
      partialRevenue += revenue;
      if (date === previousDate) return;
      previousDate = date;
      if (summary.firstDate === null || date < summary.firstDate) summary.firstDate = date;
      if (summary.lastDate === null || date > summary.lastDate) summary.lastDate = date;
    },
    addSkippedRow({ lineNumber, cells }, reason) {
      summary.skippedRowCount += 1;
      countsByReason[reason] = (countsByReason[reason] ?? 0) + 1;
      if (countsByReason[reason] > MAX_LISTED_ROWS_PER_REASON) return;
      summary.skippedRows.push({
        lineNumber,
        reason,
        text: truncateValue(cells.map(cleanText).filter(Boolean).join(' | ')),
      });
    },
    exceedsRowCount: (maxRowCount) => Math.max(summary.rowCount, summary.skippedRowCount) > maxRowCount,
    buildSummary: () => ({ ...summary, totalRevenue: fromScaledAmount(scaledRevenue + BigInt(partialRevenue)) }),
  };
}

/**
 * Validates every row of `salesFile` (from `openSalesFile`) and passes its sales lines to `onLines` in batches.
 * `options` is `{ currency, timeZone, currentYear, dateOrder?, decimalMark? }`. Returns
 * `{ rowCount, totalRevenue, firstDate, lastDate, skippedRowCount, skippedRows }`.
 */
export async function readSalesLines(salesFile, options, onLines) {
  const { table, layout, mapping, mappingError } = salesFile;
  if (mappingError) throw mappingError;
  const amountGuard = createAmountGuard(salesFile, options.currency);
  amountGuard.checkHeader();
  const { readRow, checkTotals } = createRowReader(salesFile, amountGuard);
  const summaryBuilder = createSummaryBuilder();
  let formatOptions = options;
  let lineParser = createLineParser(mapping, formatOptions);

  for (const row of layout.titleRows) summaryBuilder.addSkippedRow(row, row.cells.some(cleanText) ? 'title' : 'empty');
  for await (const rows of table.readRowBatches()) {
    const lines = [];
    for (const row of rows) {
      if (row.lineNumber <= layout.headerRow.lineNumber) continue;
      let result = null;
      while (!result) {
        try {
          result = readRow(row, lineParser);
        } catch (error) {
          formatOptions = await resolveAmbiguity(error, salesFile, formatOptions);
          lineParser = createLineParser(mapping, formatOptions);
        }
      }
      if (result.skipReason) {
        summaryBuilder.addSkippedRow(row, result.skipReason);
      } else {
        summaryBuilder.addLine(result);
        lines.push(result);
      }
    }
    if (summaryBuilder.exceedsRowCount(LIMITS[table.rowLimit])) throw createImportLimitError(table.rowLimit);
    await onLines(lines);
  }
  checkTotals();
  const summary = summaryBuilder.buildSummary();
  if (summary.rowCount === 0) throw createImportError('noRows');
  return summary;
}

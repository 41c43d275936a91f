import { isDateCell } from '../cells/dateCells.js';
import { estimateNumber } from '../cells/numberCells.js';
import { cleanText } from '../cells/textCells.js';
import { isSameHeader } from '../columns/columnMapping.js';
import { getHeaderKey } from '../columns/headerKeys.js';
import { PATTERNS_BY_FIELD } from '../columns/headerVocabulary.js';
import { createImportError } from '../importErrors.js';
import { createTotalsDetector } from './totalsDetector.js';

const REPORT_LINE_PATTERN =
  /^(?:zzgl\.?|plus|\+)?[\d,.% ]{0,10}(?:mwst|ust|umsatzsteuer|mehrwertsteuer|vat|(?:sales )?tax|seite|page)\b(?:[\d,.%:/() ]|von|of){0,20}$/i;
const MAX_REPORT_LINE_CELL_COUNT = 4;
const FOOTER_LABEL_PATTERN = /^(?:stand|as of|erstellt|gedruckt|exportiert|created|printed|exported|generated)\b|:$/i;

/** Detects a sales row whose cells are shifted or joined by another separator, which must not pass as a note. */
function resemblesShiftedSale(cells) {
  const parts = cells.flatMap((cell) => String(cell).split(/[;\t|\n]|,(?! )/));
  const dateIndex = parts.findIndex(isDateCell);
  return dateIndex !== -1 && parts.some((part, index) => index !== dateIndex && estimateNumber(part) !== null);
}

/** `readRow` returns a sales line or `{ skipReason }`, and throws for a bad row. `checkTotals` follows the last row. */
export function createRowReader({ layout, mapping }, amountGuard) {
  const headerCells = layout.headerRow.cells;
  const amountField = mapping.revenue ? 'revenue' : 'unitPrice';
  const totalsDetector = createTotalsDetector(mapping);
  let firstSalesRow = null;

  function containsHeader(cells, field) {
    const matchesVocabulary = (text) => PATTERNS_BY_FIELD[field].some((pattern) => pattern.test(getHeaderKey(text)));
    return cells.some((cell) => isSameHeader(cell, mapping[field].header) || matchesVocabulary(cleanText(cell)));
  }

  /** An unquoted separator shifts every later cell, so all sales rows must be equally long. */
  function assertCellCount(row) {
    firstSalesRow ??= row;
    const { length } = row.cells;
    const hasExtraValues = length > headerCells.length && row.cells.slice(headerCells.length).some(cleanText);
    if (length === firstSalesRow.cells.length && !hasExtraValues) return;
    const { lineNumber, cells } = length === headerCells.length ? firstSalesRow : row;
    throw createImportError('cellCount', { lineNumber, expectedCount: headerCells.length, actualCount: cells.length });
  }

  /** Two stray quotes in the same column are valid CSV, in which one cell holds the rows between them. */
  const enclosesRow = (cell) =>
    cell.includes('\n') && cell.split(/[;\t|,]/).length >= headerCells.length && resemblesShiftedSale([cell]);

  /** Tells whether an undated row could be a sale, as opposed to a note or a tax or page line. */
  function resemblesSale({ cells }) {
    const texts = cells.map(cleanText).filter(Boolean);
    const amountText = cleanText(cells[mapping[amountField].index]);
    if (texts.length <= MAX_REPORT_LINE_CELL_COUNT && texts.some((text) => REPORT_LINE_PATTERN.test(text)))
      return false;
    return (
      estimateNumber(amountText) !== null ||
      (/\d/.test(amountText) && texts.length === headerCells.length) ||
      resemblesShiftedSale(cells)
    );
  }

  function classifyUndatedRow(row, lineParser) {
    const { lineNumber, cells } = row;
    if (!cells.some(cleanText)) return 'empty';
    if (Object.values(mapping).every(({ index }) => isSameHeader(cells[index], headerCells[index]))) return 'header';
    if (containsHeader(cells, 'date') && containsHeader(cells, amountField)) {
      throw createImportError('changedHeader', { lineNumber });
    }
    if (totalsDetector.isUndatedTotal(cells)) {
      totalsDetector.recordTotal();
      return 'total';
    }
    if (resemblesSale(row)) {
      if (firstSalesRow) assertCellCount(row);
      throw lineParser.createDateError(row);
    }
    amountGuard.checkNoteRow(row);
    return 'note';
  }

  /** Detects a group heading such as "March 2026" and a footer such as "Printed:" followed by a date. */
  function isDatedNote({ cells }) {
    const amountCell = cells[mapping[amountField].index] ?? '';
    if (amountCell !== '') return false;
    const isHeading = headerCells.length > 2 && cells.filter(cleanText).length === 1;
    return isHeading || FOOTER_LABEL_PATTERN.test(cleanText(cells[mapping.date.index - 1]));
  }

  function readRow(row, lineParser) {
    const date = lineParser.readDate(row);
    if (date === null) return { skipReason: classifyUndatedRow(row, lineParser) };
    if (isDatedNote(row)) return { skipReason: 'note' };
    assertCellCount(row);
    if (row.lineCount > 1 && row.cells.some(enclosesRow)) {
      throw createImportError('invalidQuotes', { lineNumber: row.lineNumber });
    }
    const line = lineParser.parseLine(row, date);
    if (totalsDetector.isDatedTotal(row.cells, line)) {
      totalsDetector.recordTotal();
      return { skipReason: 'total' };
    }
    amountGuard.checkSalesRow(row, line.revenue);
    totalsDetector.recordSale(row, line.revenue);
    return line;
  }

  function checkTotals() {
    totalsDetector.assertNoTotalCounted();
    amountGuard.checkTotals();
  }

  return { readRow, checkTotals };
}

import { cleanText, memoizeCellParser } from '../cells/textCells.js';
import { DEBIT_CREDIT_PATTERN, DOCUMENT_TYPE_PATTERN } from '../columns/headerVocabulary.js';
import { createCellError } from '../importErrors.js';

const PATTERNS_BY_KIND = {
  creditNote: /^(?:credit ?(?:note|memo)|refund|return|gutschrift|storno(?:rechnung)?|retoure|rechnungskorrektur)$/i,
  debit: /^(?:s|soll|d|dr|debit)$/i,
  credit: /^(?:h|haben|c|cr|credit)$/i,
};

/** Refuses a file that marks credit notes in a column of their own instead of by the sign of the amount. */
export function createCreditNoteGuard({ columns }) {
  const getKind = memoizeCellParser(
    (cell) => Object.keys(PATTERNS_BY_KIND).find((kind) => PATTERNS_BY_KIND[kind].test(cleanText(cell))) ?? null,
  );
  const markerColumns = columns
    .filter(({ key }) => DOCUMENT_TYPE_PATTERN.test(key) || DEBIT_CREDIT_PATTERN.test(key))
    .map((column) => ({ column, groups: {} }));

  function recordSale(row, revenue) {
    for (const { column, groups } of markerColumns) {
      const kind = getKind(row.cells[column.index]);
      if (kind) (groups[kind] ??= { firstRow: row, total: 0 }).total += revenue;
    }
  }

  function checkTotals() {
    for (const { column, groups } of markerColumns) {
      const group = groups.debit?.total > 0 ? groups.credit : groups.creditNote;
      if (group?.total > 0) throw createCellError('unsignedCreditNotes', group.firstRow, column);
    }
  }

  return { recordSale, checkTotals };
}

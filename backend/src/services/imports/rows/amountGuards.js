import { findCurrencyMarkers, isCurrencyMarker, matchesCurrency } from '../cells/currencies.js';
import { estimateNumber } from '../cells/numberCells.js';
import { cleanText, memoizeCellParser, parseTextCell } from '../cells/textCells.js';
import { findHeaderCurrencies, isInCurrency } from '../columns/columnMapping.js';
import { SCALE_PATTERN, separateWords } from '../columns/headerKeys.js';
import {
  CURRENCY_PATTERN,
  DISCOUNT_PATTERN,
  DOCUMENT_TYPE_PATTERN,
  PRICE_UNIT_PATTERN,
} from '../columns/headerVocabulary.js';
import { createImportError } from '../importErrors.js';

const CREDIT_NOTE_PATTERN =
  /^(?:credit(?: ?(?:note|memo))?|refund|return|gutschrift|storno(?:rechnung)?|retoure|rechnungskorrektur)$/i;
const CURRENCY_STATEMENT_PATTERN = /\b(?:[Ii]n|[Cc]urrency|W(?:ä|ae)hrung|[A-Z]{3})\b|[([]/;

function isCurrencyColumn({ key, samples }) {
  const isMarker = (text) => findCurrencyMarkers(text)[0] === text;
  return CURRENCY_PATTERN.test(key) || (samples.length > 0 && samples.map(cleanText).every(isMarker));
}

/** Returns `{ column, cause, isInvalid(cell) }` for each unmapped column that can contradict the amounts. */
function listCellChecks({ columns }, mapping, currency) {
  const checks = [];
  const addCheck = (column, cause, isInvalid) =>
    checks.push({ column, cause, isInvalid: memoizeCellParser(isInvalid) });
  for (const column of columns.filter((candidate) => !Object.values(mapping).includes(candidate))) {
    if (isCurrencyColumn(column) && !isInCurrency(mapping.revenue ?? mapping.unitPrice, currency)) {
      addCheck(column, 'foreignCurrency', (cell) => {
        const text = parseTextCell(cell) ?? currency;
        return ![text, ...findCurrencyMarkers(text).slice(0, 1)].some((marker) => matchesCurrency(marker, currency));
      });
    } else if (!mapping.revenue && DISCOUNT_PATTERN.test(column.key)) {
      addCheck(column, 'adjustedPrice', (cell) => /[1-9]/.test(cell));
    } else if (!mapping.revenue && PRICE_UNIT_PATTERN.test(column.key)) {
      addCheck(column, 'adjustedPrice', (cell) => estimateNumber(cell) > 1);
    }
  }
  return checks;
}

/** Refuses a file in which readable amounts mean something other than net revenue in the workspace's `currency`. */
export function createAmountGuard({ table, layout, mapping }, currency) {
  const amountColumn = mapping.revenue ?? mapping.unitPrice;
  const amountColumns = [amountColumn, mapping.profit].filter(Boolean);
  const cellChecks = listCellChecks(layout, mapping, currency);
  const typeColumns = layout.columns.filter(({ key }) => DOCUMENT_TYPE_PATTERN.test(key));
  const isCreditNote = memoizeCellParser((cell) => CREDIT_NOTE_PATTERN.test(cleanText(cell)));
  const isForeign = (markers) => markers.length > 0 && !markers.some((marker) => matchesCurrency(marker, currency));
  let firstCreditNote = null;
  let creditNoteTotal = 0;

  /** Checks a title, units or footer row for statements such as "Amounts in USD" or "TEUR". */
  function checkNoteRow({ lineNumber, cells }) {
    const texts = cells.map(cleanText).filter(Boolean);
    const unitText = cleanText(cells[amountColumn.index]);
    const value = isCurrencyMarker(unitText) ? unitText : texts.join(' ');
    if (SCALE_PATTERN.test(value)) throw createImportError('scaledAmounts', { lineNumber, value });
    const statesCurrency = texts.some(isCurrencyMarker) || CURRENCY_STATEMENT_PATTERN.test(value);
    if (statesCurrency && !isInCurrency(amountColumn, currency) && isForeign(findCurrencyMarkers(value))) {
      throw createImportError('foreignCurrency', { lineNumber, value, currency });
    }
  }

  function checkHeader() {
    for (const column of amountColumns) {
      const location = { lineNumber: layout.headerRow.lineNumber, column: column.header, currency };
      if (SCALE_PATTERN.test(separateWords(column.header))) throw createImportError('scaledAmounts', location);
      if (isForeign(findHeaderCurrencies(column))) throw createImportError('foreignCurrency', location);
      const cell = table.currencyCells?.find(
        ({ columnIndex, marker }) => columnIndex === column.index && isForeign([marker]),
      );
      if (cell)
        throw createImportError('foreignCurrency', { ...location, lineNumber: cell.lineNumber, value: cell.marker });
    }
    layout.titleRows.forEach(checkNoteRow);
  }

  function checkSalesRow({ lineNumber, cells }, revenue) {
    const locateCell = ({ header, index }) => ({ lineNumber, column: header, value: cells[index], currency });
    for (const { column, cause, isInvalid } of cellChecks) {
      if (isInvalid(cells[column.index])) throw createImportError(cause, locateCell(column));
    }
    for (const column of typeColumns) {
      if (!isCreditNote(cells[column.index])) continue;
      firstCreditNote ??= locateCell(column);
      creditNoteTotal += revenue;
    }
  }

  function checkCreditNotes() {
    if (creditNoteTotal > 0) throw createImportError('unsignedCreditNotes', firstCreditNote);
  }

  return { checkHeader, checkNoteRow, checkSalesRow, checkCreditNotes };
}

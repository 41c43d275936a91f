import { findCurrencyMarkers, isCurrencyMarker, matchesCurrency } from '../cells/currencies.js';
import { estimateNumber } from '../cells/numberCells.js';
import { cleanText, memoizeCellParser, parseTextCell } from '../cells/textCells.js';
import { findHeaderCurrencies, isInCurrency } from '../columns/columnRanking.js';
import { SCALE_PATTERN, separateWords } from '../columns/headerKeys.js';
import { CURRENCY_PATTERN, DISCOUNT_PATTERN, PRICE_UNIT_PATTERN } from '../columns/headerVocabulary.js';
import { createCellError, createImportError } from '../importErrors.js';
import { createCreditNoteGuard } from './creditNoteGuard.js';

// Removes capitalised words, which are names ("Dollar Tools", "Ron"), unless the text introduces them as a currency.
const NAME_WORD_PATTERN = /(?<!\b[Ii]n |urrency:? |hrung:? |[([])\b\p{Lu}\p{Ll}+/gu;

function isCurrencyColumn({ key, samples }) {
  const texts = samples.map(cleanText);
  const isMarker = (text) => findCurrencyMarkers(text)[0] === text;
  return CURRENCY_PATTERN.test(key) || (texts.some(isMarker) && texts.every(isCurrencyMarker));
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
  const creditNoteGuard = createCreditNoteGuard(layout);
  const isForeign = (markers) => markers.length > 0 && !markers.some((marker) => matchesCurrency(marker, currency));

  /** Checks a title, units or footer row for statements such as "Amounts in USD" or "TEUR". */
  function checkNoteRow({ lineNumber, cells }) {
    const texts = cells.map(cleanText).filter(Boolean);
    const unitText = cleanText(cells[amountColumn.index]);
    const value = isCurrencyMarker(unitText) ? unitText : texts.join(' ');
    if (SCALE_PATTERN.test(value)) throw createImportError('scaledAmounts', { lineNumber, value });
    const markers = findCurrencyMarkers(value === unitText ? value : value.replace(NAME_WORD_PATTERN, ''));
    if (isForeign(markers) && !isInCurrency(amountColumn, currency)) {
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

  function checkSalesRow(row, revenue) {
    for (const { column, cause, isInvalid } of cellChecks) {
      if (isInvalid(row.cells[column.index])) throw createCellError(cause, row, column, { currency });
    }
    creditNoteGuard.recordSale(row, revenue);
  }

  return { checkHeader, checkNoteRow, checkSalesRow, checkTotals: creditNoteGuard.checkTotals };
}

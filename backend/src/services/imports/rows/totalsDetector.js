import { DECIMAL_MARKS } from '@roadlark/protocol';
import { toScaledAmount } from '../../sales/scaledAmounts.js';
import { estimateNumber, parseNumberCell } from '../cells/numberCells.js';
import { cleanText } from '../cells/textCells.js';
import { createImportError } from '../importErrors.js';
import { listNameFields } from './lineParser.js';

const TOTAL_WORD =
  '(?:(?:grand |sub[- ]?|report |overall )?totals?|sum|(?:gesamt|zwischen|end|netto|brutto|rechnungs|monats|jahres|tages|seiten|teil)?(?:summen?|ergebnis)|gesamt(?:betrag|umsatz|wert|total)?|insgesamt|übertrag|average|durchschnitt|mittelwert|count|anzahl|[∑σ])';
const EXACT_LABEL_PATTERN = new RegExp(
  `^[*= -]{0,10}(?:net |gross )?${TOTAL_WORD}(?: (?:net|gross|netto|brutto|sales|revenue|umsatz|\\d{4}))?[*=:. -]{0,10}$|^\\*{1,4}$`,
  'iu',
);
const PARTIAL_LABEL_PATTERN = new RegExp(`(?<!\\p{L})${TOTAL_WORD}(?!\\p{L})|^\\*{1,4}$`, 'iu');
const MIN_TOLERANCE = toScaledAmount(0.01);
const RELATIVE_TOLERANCE = 1e-4;
const MAX_BOUNDARY_COUNT = 500;

const isLabel = (cell) => EXACT_LABEL_PATTERN.test(cleanText(cell));
const containsLabel = (cell) => PARTIAL_LABEL_PATTERN.test(cleanText(cell));
const countFilledCells = (cells) => cells.filter(cleanText).length;

/** A printed total may have been summed before its lines were rounded. */
const isRoundedSum = (amount, sum) =>
  sum !== 0 && Math.abs(amount - sum) <= Math.max(MIN_TOLERANCE, Math.abs(sum) * RELATIVE_TOLERANCE);

/** Tells totals rows from sales, including the sales of a customer or product with "Total" in its name. */
export function createTotalsDetector(mapping) {
  const nameIndexes = [...listNameFields(mapping), 'orderId'].flatMap((field) => mapping[field]?.index ?? []);
  // The running total at the start of the file and at recent totals rows; a subtotal starts at one of them.
  const boundaries = [0];
  let runningTotal = 0;
  let saleCount = 0;
  let previousCells = [];
  let largestSale = { revenue: 0 };

  const matchesSubtotal = (amount) => boundaries.some((boundary) => isRoundedSum(amount, runningTotal - boundary));

  function isUndatedTotal(cells) {
    if (containsLabel(cells[mapping.date.index])) return true;
    const names = nameIndexes.map((index) => cleanText(cells[index])).filter(Boolean);
    const hasLabel = cells.some(containsLabel);
    if (hasLabel && names.every((name) => isLabel(name) || estimateNumber(name) !== null)) return true;
    if (!hasLabel && (names.length > 0 || /\d/.test(cleanText(cells[mapping.date.index])))) return false;
    if (!mapping.revenue) return nameIndexes.length > 0 && names.length === 0;
    const amounts = DECIMAL_MARKS.flatMap((mark) => parseNumberCell(cells[mapping.revenue.index] ?? '', mark) ?? []);
    return amounts.some(({ value }) => matchesSubtotal(toScaledAmount(value)));
  }

  function isDatedTotal(cells, { revenue, names, orderId }) {
    const subtotal = runningTotal - boundaries.at(-1);
    const isSum =
      subtotal === 0
        ? matchesSubtotal(revenue)
        : isRoundedSum(revenue, subtotal) || isRoundedSum(revenue, runningTotal);
    if (!isSum) return false;
    if (countFilledCells(cells) < countFilledCells(previousCells)) {
      const hasNoNames = nameIndexes.length > 0 && [orderId, ...names].every((name) => name === null);
      return cells.some(isLabel) || (saleCount > 1 && (hasNoNames || cells.some(containsLabel)));
    }
    return saleCount > 1 && cells.some((cell, index) => cell !== previousCells[index] && isLabel(cell));
  }

  function recordSale({ lineNumber, cells }, revenue) {
    if (revenue > largestSale.revenue) largestSale = { lineNumber, cells, revenue };
    runningTotal += revenue;
    saleCount += 1;
    previousCells = cells;
  }

  function recordTotal() {
    if (boundaries.length >= MAX_BOUNDARY_COUNT) boundaries.splice(1, 1);
    boundaries.push(runningTotal);
  }

  /** A dated total above the sales can be recognised only after the last row, when it is half of the sum. */
  function assertNoTotalCounted() {
    const { lineNumber, cells, revenue } = largestSale;
    if (saleCount > 2 && isRoundedSum(2 * revenue, runningTotal) && cells?.some(isLabel)) {
      throw createImportError('datedTotal', { lineNumber });
    }
  }

  return { isUndatedTotal, isDatedTotal, recordSale, recordTotal, assertNoTotalCounted };
}

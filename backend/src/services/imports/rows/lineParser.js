import { DATE_ORDERS, DECIMAL_MARKS } from '@roadlark/protocol';
import { toScaledAmount } from '../../sales/scaledAmounts.js';
import { matchesCurrency } from '../cells/currencies.js';
import { parseDateCell } from '../cells/dateCells.js';
import { parseNumberCell } from '../cells/numberCells.js';
import { cleanText, memoizeCellParser, parseTextCell } from '../cells/textCells.js';
import { NUMERIC_FIELDS } from '../columns/columnRanking.js';
import { createCellError } from '../importErrors.js';

const MAX_TEXT_LENGTH = 300;
const MAX_AMOUNT = 1e11;

/** Lists what an ambiguous cell means in each of `formats` that can read it. */
const listReadings = (formats, readValue) =>
  formats.map((format) => ({ format, value: readValue(format) })).filter(({ value }) => value != null);

/** Lists the mapped fields whose values are names, in the order of a line's `names`. */
export const listNameFields = (mapping) =>
  Object.keys(mapping).filter((field) => !['date', 'orderId', ...NUMERIC_FIELDS].includes(field));

/**
 * Returns the cell readers for one `dateOrder` and `decimalMark`. While either is unknown, a cell that depends on
 * it throws `ambiguousDateOrder` or `ambiguousDecimalMark`.
 */
export function createLineParser(mapping, { dateOrder, decimalMark, currency, timeZone, currentYear }) {
  const nameReaders = listNameFields(mapping).map((field) => ({
    column: mapping[field],
    parseCell: memoizeCellParser(parseTextCell),
  }));
  const parseDate = (cell, order) => parseDateCell(cell, { dateOrder: order, timeZone, currentYear });
  const listDateReadings = memoizeCellParser((cell) =>
    listReadings(dateOrder ? [dateOrder] : DATE_ORDERS, (order) => parseDate(cell, order)),
  );

  /** Returns the row's date, or null when its date cell holds none. */
  function readDate(row) {
    const readings = listDateReadings(row.cells[mapping.date.index]);
    if (readings.length === 0) return null;
    const [{ value: date }] = readings;
    if (dateOrder || (readings.length > 1 && readings.every(({ value }) => value === date))) return date;
    throw createCellError('ambiguousDateOrder', row, mapping.date, { readings });
  }

  function createDateError(row) {
    const cause = cleanText(row.cells[mapping.date.index]) === '' ? 'missingValue' : 'invalidDate';
    return createCellError(cause, row, mapping.date, { dateOrder });
  }

  function readNumber(row, column, isRequired) {
    if (!column) return null;
    const cell = row.cells[column.index] ?? '';
    const number = parseNumberCell(cell, decimalMark ?? DECIMAL_MARKS[0]);
    if (!decimalMark && number?.value !== parseNumberCell(cell, DECIMAL_MARKS[1])?.value) {
      const readings = listReadings(DECIMAL_MARKS, (mark) => parseNumberCell(cell, mark)?.value);
      throw createCellError('ambiguousDecimalMark', row, column, { readings });
    }
    if (!number && parseTextCell(cell) === null) {
      if (isRequired) throw createCellError('missingValue', row, column);
      return null;
    }
    const hasWrongLabel = column === mapping.quantity ? number?.currencyMarker : number?.unit;
    if (!number || hasWrongLabel || !(Math.abs(number.value) < MAX_AMOUNT)) {
      throw createCellError('invalidNumber', row, column, { decimalMark });
    }
    if (number.currencyMarker && !matchesCurrency(number.currencyMarker, currency)) {
      throw createCellError('foreignCurrency', row, column, { currency });
    }
    return number.value;
  }

  function computeRevenue(row, quantity) {
    const unitPrice = readNumber(row, mapping.unitPrice, true);
    // Two negative factors could be one credit note with its sign repeated.
    if ((quantity < 0 && unitPrice < 0) || !(Math.abs(quantity * unitPrice) < MAX_AMOUNT)) {
      throw createCellError('invalidNumber', row, mapping.unitPrice);
    }
    return quantity * unitPrice;
  }

  function readText(row, column, parseCell) {
    const text = parseCell(row.cells[column.index]);
    if (text?.length > MAX_TEXT_LENGTH) throw createCellError('textTooLong', row, column, { maximum: MAX_TEXT_LENGTH });
    return text;
  }

  /** Returns the sales line of a dated row, with amounts in ten-thousandths. */
  function parseLine(row, date) {
    const quantity = readNumber(row, mapping.quantity, !mapping.revenue);
    return {
      date,
      revenue: toScaledAmount(mapping.revenue ? readNumber(row, mapping.revenue, true) : computeRevenue(row, quantity)),
      profit: toScaledAmount(readNumber(row, mapping.profit, false)),
      quantity: toScaledAmount(quantity),
      orderId: mapping.orderId ? readText(row, mapping.orderId, parseTextCell) : null,
      names: nameReaders.map(({ column, parseCell }) => readText(row, column, parseCell)),
    };
  }

  return { readDate, createDateError, parseLine };
}

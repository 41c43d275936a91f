import { SALES_DIMENSIONS } from '@roadlark/protocol';
import { findCurrencyMarkers, matchesCurrency } from '../cells/currencies.js';
import { isDateCell } from '../cells/dateCells.js';
import { estimateNumber } from '../cells/numberCells.js';
import { cleanText } from '../cells/textCells.js';
import { createImportError } from '../importErrors.js';
import { separateWords } from './headerKeys.js';
import {
  DOCUMENT_TOTAL_PATTERN,
  LOCAL_CURRENCY_PATTERN,
  OTHER_DATE_PATTERN,
  PATTERNS_BY_FIELD,
  TAX_PATTERN,
} from './headerVocabulary.js';

export const NUMERIC_FIELDS = ['revenue', 'quantity', 'unitPrice', 'profit'];

const DEMOTED_RANK_OFFSET = 100;
const ROUNDING_TOLERANCE = 0.011;
const CODE_PATTERN = /^[A-Z]{0,4}[-_]?\d[\d_.-]*$/;
const OTHER_NET_VALUE_PATTERN = /weight|gewicht|price|preis|cost|kosten|ek|margin|marge|days|tage|terms|percent/;

export const isSameHeader = (left, right) => cleanText(left).toLowerCase() === cleanText(right).toLowerCase();

export const findHeaderCurrencies = ({ header }) => findCurrencyMarkers(separateWords(header));

/** Tells whether the header of `column` says that its amounts are in the workspace's `currency`. */
export function isInCurrency(column, currency) {
  const markers = findHeaderCurrencies(column);
  return markers.some((marker) => matchesCurrency(marker, currency)) || LOCAL_CURRENCY_PATTERN.test(column.key);
}

function hasSuitableSamples(field, { samples }) {
  if (samples.length === 0) return true;
  if (field === 'date') return samples.some(isDateCell);
  // A revenue column with unreadable numbers stays selected, so that it is reported instead of replaced.
  if (field === 'revenue') return samples.some((sample) => /\d/.test(sample));
  return !NUMERIC_FIELDS.includes(field) || samples.some((sample) => estimateNumber(sample) !== null);
}

function rankColumn(field, column, currency) {
  const patternIndex = PATTERNS_BY_FIELD[field].findIndex((pattern) => pattern.test(column.key));
  if (patternIndex === -1 || !hasSuitableSamples(field, column)) return Infinity;
  if (NUMERIC_FIELDS.includes(field)) {
    if (isInCurrency(column, currency)) return patternIndex - 0.5;
    return patternIndex + (findHeaderCurrencies(column).length > 0 ? DEMOTED_RANK_OFFSET : 0);
  }
  const hasOnlyCodes = SALES_DIMENSIONS.includes(field) && column.samples.every((sample) => CODE_PATTERN.test(sample));
  return patternIndex + (hasOnlyCodes ? DEMOTED_RANK_OFFSET : 0);
}

function findBestColumns(field, columns, currency) {
  const ranks = columns.map((column) => rankColumn(field, column, currency));
  const bestRank = Math.min(...ranks);
  return bestRank === Infinity ? [] : columns.filter((_, index) => ranks[index] === bestRank);
}

/** Detects headers such as `Amount, Price, Total`, in which "amount" is the quantity. */
function findProductColumn({ revenue, quantity, unitPrice }, { columns, sampleRows }) {
  if (revenue?.key !== 'amount' || quantity || !unitPrice) return undefined;
  const isProduct = (cells, { index }) => {
    const [amount, price, total] = [revenue.index, unitPrice.index, index].map((cellIndex) =>
      estimateNumber(cells[cellIndex]),
    );
    return amount > 1 && price > 1 && Math.abs(amount * price - total) < ROUNDING_TOLERANCE;
  };
  return columns.find((column) => sampleRows.some(({ cells }) => isProduct(cells, column)));
}

/** Returns the amount column to which a tax column adds up to `revenue`, whatever their headers suggest. */
function findUntaxedColumn({ revenue }, { columns, sampleRows }, currency) {
  const taxColumns = columns.filter(({ key }) => TAX_PATTERN.test(key));
  const addsUp = (netColumn, taxColumn, { cells }) => {
    const [net, tax, total] = [netColumn, taxColumn, revenue].map(({ index }) => estimateNumber(cells[index]));
    return tax > 0 && net > 2 * tax && Math.abs(net + tax - total) < ROUNDING_TOLERANCE;
  };
  return columns
    .filter((column) => revenue && rankColumn('revenue', column, currency) < DEMOTED_RANK_OFFSET)
    .find((column) =>
      taxColumns.some(
        (taxColumn) => 2 * sampleRows.filter((row) => addsUp(column, taxColumn, row)).length > sampleRows.length,
      ),
    );
}

function listRevenueRivals(mapping, { columns }, currency) {
  const { revenue, quantity, unitPrice } = mapping;
  const bestColumns = findBestColumns('revenue', columns, currency);
  const rivals = bestColumns.includes(revenue) ? bestColumns : [];
  if (!revenue.key.includes('net')) {
    const isNetAmount = (column) =>
      /netto|\bnet\b/i.test(separateWords(column.header)) &&
      !OTHER_NET_VALUE_PATTERN.test(column.key) &&
      !Object.values(mapping).includes(column) &&
      column.samples.some((sample) => estimateNumber(sample) !== null);
    rivals.push(...columns.filter(isNetAmount));
    if (revenue.key.includes('gross') && quantity && unitPrice?.key.includes('net')) rivals.push(unitPrice);
  }
  return rivals.filter(({ samples }) => samples.length > 0 && samples.join() !== revenue.samples.join());
}

function repeatsOrderTotal({ revenue, orderId, product }, { sampleRows }) {
  if (!orderId || !product || !DOCUMENT_TOTAL_PATTERN.test(revenue.key)) return false;
  const isRepeated = (rowIndex, { index }) =>
    sampleRows[rowIndex].cells[index] === sampleRows[rowIndex - 1].cells[index];
  const rowIndexes = [...sampleRows.keys()].filter(
    (rowIndex) => rowIndex > 0 && isRepeated(rowIndex, orderId) && !isRepeated(rowIndex, product),
  );
  return rowIndexes.length > 0 && rowIndexes.every((rowIndex) => isRepeated(rowIndex, revenue));
}

function findRevenueError(mapping, layout, currency) {
  const { header } = mapping.revenue;
  if (repeatsOrderTotal(mapping, layout)) return createImportError('repeatedOrderTotal', { column: header });
  const rivals = listRevenueRivals(mapping, layout, currency);
  const choices = [...new Set([header, ...rivals.map((column) => column.header)])];
  return rivals.length > 0 ? createImportError('ambiguousColumn', { field: 'revenue', choices }) : null;
}

/** Matches fields to columns by header. Returns `{ mapping, error }`; a doubtful revenue column is left unmapped. */
export function proposeMapping(layout, currency) {
  const mapping = {};
  for (const field of Object.keys(PATTERNS_BY_FIELD)) {
    const [column] = findBestColumns(field, layout.columns, currency);
    if (column) mapping[field] = column;
  }
  const dateColumns = layout.columns.filter(
    ({ key, samples }) => OTHER_DATE_PATTERN.test(key) && samples.some(isDateCell),
  );
  if (!mapping.date && dateColumns.length === 1) [mapping.date] = dateColumns;
  const nameColumn = layout.columns.find(({ key }) => key === 'name');
  const namedField = ['customer', 'product'].find((field) => mapping[field]?.index + 1 === nameColumn?.index);
  if (namedField && mapping[namedField].samples.every((sample) => CODE_PATTERN.test(sample))) {
    mapping[namedField] = nameColumn;
  }
  const productColumn = findProductColumn(mapping, layout);
  if (productColumn) Object.assign(mapping, { quantity: mapping.revenue, revenue: productColumn });
  const untaxedColumn = findUntaxedColumn(mapping, layout, currency);
  if (untaxedColumn) mapping.revenue = untaxedColumn;

  const error = mapping.revenue ? findRevenueError(mapping, layout, currency) : null;
  if (!error) return { mapping, error };
  const { revenue, unitPrice, ...certainMapping } = mapping;
  return { mapping: certainMapping, error };
}

/** Resolves a map from field to header. Returns `{ mapping, error }`. */
export function resolveMapping({ columns }, headersByField) {
  const mapping = {};
  let error = null;
  for (const [field, header] of Object.entries(headersByField)) {
    const column = columns.find((candidate) => isSameHeader(candidate.header, header));
    if (column) mapping[field] = column;
    else error ??= createImportError('unknownColumn', { header, choices: columns.map((choice) => choice.header) });
  }
  return { mapping, error };
}

/** The inverse of `resolveMapping`. */
export const listMappedHeaders = (mapping) =>
  Object.fromEntries(Object.entries(mapping).map(([field, { header }]) => [field, header]));

import { SALES_DIMENSIONS } from '@roadlark/protocol';
import { findCurrencyMarkers, matchesCurrency } from '../cells/currencies.js';
import { isDateCell } from '../cells/dateCells.js';
import { estimateNumber } from '../cells/numberCells.js';
import { separateWords } from './headerKeys.js';
import { LOCAL_CURRENCY_PATTERN, PATTERNS_BY_FIELD } from './headerVocabulary.js';

export const NUMERIC_FIELDS = ['revenue', 'quantity', 'unitPrice', 'profit'];

const DEMOTED_RANK_OFFSET = 100;
const CODE_PATTERN = /^[A-Z]{0,4}[-_]?\d[\d_.-]*$/;

export const hasOnlyCodes = ({ samples }) => samples.every((sample) => CODE_PATTERN.test(sample));

export const hasNumbers = ({ samples }) => samples.some((sample) => estimateNumber(sample) !== null);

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
  return !NUMERIC_FIELDS.includes(field) || hasNumbers({ samples });
}

function rankColumn(field, column, currency) {
  const patternIndex = PATTERNS_BY_FIELD[field].findIndex((pattern) => pattern.test(column.key));
  if (patternIndex === -1 || !hasSuitableSamples(field, column)) return Infinity;
  if (NUMERIC_FIELDS.includes(field)) {
    if (isInCurrency(column, currency)) return patternIndex - 0.5;
    return patternIndex + (findHeaderCurrencies(column).length > 0 ? DEMOTED_RANK_OFFSET : 0);
  }
  return patternIndex + (SALES_DIMENSIONS.includes(field) && hasOnlyCodes(column) ? DEMOTED_RANK_OFFSET : 0);
}

export function findBestColumns(field, columns, currency) {
  const ranks = columns.map((column) => rankColumn(field, column, currency));
  const bestRank = Math.min(...ranks);
  return bestRank === Infinity ? [] : columns.filter((_, index) => ranks[index] === bestRank);
}

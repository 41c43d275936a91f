import { TIME_GRAINS, getPeriodKey } from '../../language/periods/periodKeys.js';
import { sortRows } from './rowOrder.js';

const AMOUNT_SCALE = 10_000;

/** Sums `values` exactly to four decimals. One missing value makes the sum null, since a partial sum would be wrong. */
export function sumExactly(values) {
  let scaledSum = 0;
  for (const value of values) {
    if (value == null) return null;
    scaledSum += Math.round(value * AMOUNT_SCALE);
  }
  return scaledSum / AMOUNT_SCALE;
}

const readColumn = (lines, field) => lines.map((line) => line[field] ?? null);

function countDistinct(lines, field) {
  const values = new Set(readColumn(lines, field));
  if (!values.has(null)) return values.size;
  return field === 'orderId' ? null : values.size - 1;
}

const METRICS = {
  revenue: (lines) => sumExactly(readColumn(lines, 'revenue')),
  profit: (lines) => sumExactly(readColumn(lines, 'profit')),
  quantity: (lines) => sumExactly(readColumn(lines, 'quantity')),
  orderCount: (lines) => countDistinct(lines, 'orderId'),
  customerCount: (lines) => countDistinct(lines, 'customer'),
  productCount: (lines) => countDistinct(lines, 'product'),
  lineCount: (lines) => lines.length,
  firstDate: (lines) => readColumn(lines, 'date').reduce((first, date) => (date < first ? date : first)),
  lastDate: (lines) => readColumn(lines, 'date').reduce((last, date) => (date > last ? date : last)),
};

function createKeyReader(field) {
  if (!TIME_GRAINS.includes(field)) return (line) => line[field] ?? null;
  const keysByDate = new Map();
  return ({ date }) => keysByDate.get(date) ?? keysByDate.set(date, getPeriodKey(date, field)).get(date);
}

function groupLines(lines, [readKey, ...remainingReaders], keys = []) {
  if (!readKey) return [{ keys, lines }];
  const linesByKey = new Map();
  for (const line of lines) {
    const key = readKey(line);
    const keyLines = linesByKey.get(key);
    if (keyLines) keyLines.push(line);
    else linesByKey.set(key, [line]);
  }
  return [...linesByKey].flatMap(([key, keyLines]) => groupLines(keyLines, remainingReaders, [...keys, key]));
}

function applyFilter(lines, { field, values, isExcluded = false }) {
  const valueSet = new Set(values);
  return lines.filter((line) => valueSet.has(line[field]) !== isExcluded);
}

/** The in-memory implementation of `SalesSource.queryAggregates`. */
export function aggregateLines(lines, { groupBy = [], metrics = [], filters = [], startDate, endDate, top }) {
  const datedLines =
    startDate || endDate
      ? lines.filter(({ date }) => (!startDate || date >= startDate) && (!endDate || date <= endDate))
      : lines;
  const matchingLines = filters.reduce(applyFilter, datedLines);
  if (matchingLines.length === 0) return [];
  const groups = groupLines(matchingLines, groupBy.map(createKeyReader));
  return (top ? selectTopGroups(groups, top) : groups).map((group) => ({
    keys: group.keys,
    ...Object.fromEntries(metrics.map((metric) => [metric, METRICS[metric](group.lines)])),
  }));
}

function selectTopGroups(groups, { metric, direction, count }) {
  const rows = groups.map(({ keys, lines }) => ({ keys, lines, value: METRICS[metric](lines) }));
  return sortRows(rows, 'value', direction).slice(0, count);
}

import { selectAggregates } from '../../repositories/sales/aggregateRepository.js';
import { KEY_FIELDS } from '../../repositories/sales/rollupDefinitions.js';
import { fromScaledAmount } from './scaledAmounts.js';
import { planSegments } from './segmentPlanner.js';

const SCALED_METRICS = ['revenue', 'profit', 'quantity'];
const DATE_METRICS = ['firstDate', 'lastDate'];

function decodeMetric(metric, value) {
  if (value === null || DATE_METRICS.includes(metric)) return value;
  return SCALED_METRICS.includes(metric) ? fromScaledAmount(value) : Number(value);
}

function encodeFilter(filter, { keysByField }) {
  if (filter.field === 'orderId') return filter;
  return { ...filter, values: filter.values.flatMap((name) => keysByField.get(filter.field).get(name) ?? []) };
}

/** Compares numbers by value and strings by code point; null sorts last in both directions. */
function compareValues(left, right, sign = 1) {
  if (left === null || right === null) return (left === null) - (right === null);
  return sign * (typeof left === 'number' ? left - right : Buffer.compare(Buffer.from(left), Buffer.from(right)));
}

function selectTopRows(rows, { metric, direction, count }) {
  const compareRows = (left, right) =>
    left.keys.reduce(
      (order, key, index) => order || compareValues(key, right.keys[index]),
      compareValues(left[metric], right[metric], direction === 'asc' ? 1 : -1),
    );
  return rows.sort(compareRows).slice(0, count);
}

/** Runs a `SalesSource.queryAggregates` query on `dataset`, which must belong to the snapshot of `transaction`. */
export async function runAggregateQuery(transaction, dataset, query) {
  const { groupBy = [], metrics: requestedMetrics = [], top } = query;
  const metrics = [...new Set(top ? [...requestedMetrics, top.metric] : requestedMetrics)];
  const filters = (query.filters ?? []).map((filter) => encodeFilter(filter, dataset));
  const segments = planSegments({ ...query, groupBy, metrics, filters }, dataset);
  if (segments.length === 0) return [];

  const isKeyField = groupBy.map((field) => KEY_FIELDS.includes(field));
  const records = await selectAggregates(transaction, { segments, groupBy, metrics, filters, top });
  const rows = records.map((record) => {
    const row = {
      keys: isKeyField.map((isKey, index) => (isKey ? (dataset.namesByKey.get(record[index]) ?? null) : record[index])),
    };
    metrics.forEach((metric, index) => (row[metric] = decodeMetric(metric, record[groupBy.length + index])));
    return row;
  });
  if (!top) return rows;
  const topRows = selectTopRows(rows, top);
  return requestedMetrics.includes(top.metric) ? topRows : topRows.map(({ [top.metric]: _value, ...row }) => row);
}

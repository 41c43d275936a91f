import { selectAggregates } from '../../repositories/sales/aggregateRepository.js';
import { KEY_FIELDS } from '../../repositories/sales/rollupDefinitions.js';
import { fromScaledAmount } from './scaledAmounts.js';
import { planSegments } from './segmentPlanner.js';

const SCALED_METRICS = ['revenue', 'profit', 'quantity'];

function decodeRows({ groupCount, columns }, { groupBy, metrics }, { namesByKey }) {
  if (groupCount === 0) return [];
  const keyColumns = groupBy.map((field, index) =>
    KEY_FIELDS.includes(field) ? columns[index].map((key) => namesByKey.get(key) ?? null) : columns[index],
  );
  const rows = Array.from({ length: groupCount }, (_, index) => ({ keys: keyColumns.map((keys) => keys[index]) }));
  metrics.forEach((metric, metricIndex) => {
    const isScaled = SCALED_METRICS.includes(metric);
    columns[groupBy.length + metricIndex].forEach((value, index) => {
      rows[index][metric] = isScaled ? fromScaledAmount(value) : value;
    });
  });
  return rows;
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

  const result = await selectAggregates(transaction, { segments, groupBy, metrics, filters, top });
  const rows = decodeRows(result, { groupBy, metrics }, dataset);
  if (!top) return rows;
  const topRows = selectTopRows(rows, top);
  return requestedMetrics.includes(top.metric) ? topRows : topRows.map(({ [top.metric]: _value, ...row }) => row);
}

import { containsDate, getPeriodKey } from '../../language/periods/index.js';
import { COUNT_MEASURES, MEASURES, computeRatio, isTotalMeasure } from '../measures.js';
import { isTimeGrain } from '../queryPlan.js';
import { Refusal } from '../refusal.js';
import { sumExactly } from '../source/aggregateLines.js';

/** Returns the `{ keys, rows }` groups of `rows` that have equal `getKeys(row)`. */
export function groupRows(rows, getKeys) {
  const groupsById = new Map();
  for (const row of rows) {
    const keys = getKeys(row);
    const id = JSON.stringify(keys);
    if (!groupsById.has(id)) groupsById.set(id, { keys, rows: [] });
    groupsById.get(id).rows.push(row);
  }
  return [...groupsById.values()];
}

async function fetchMeasures(salesSource, { measures, groupBy = [], filters, period, top }) {
  const metrics = [...new Set(measures.flatMap((measure) => MEASURES[measure].metrics))];
  const { startDate = null, endDate = null } = period ?? {};
  const rows = await salesSource.queryAggregates({
    groupBy,
    metrics,
    filters,
    startDate,
    endDate,
    ...(top && { top }),
  });
  const derivedMeasures = measures.filter((measure) => !metrics.includes(measure));
  if (derivedMeasures.length === 0) return rows;
  return rows.map((row) => ({
    ...row,
    ...Object.fromEntries(derivedMeasures.map((measure) => [measure, MEASURES[measure].compute(row)])),
  }));
}

async function fetchNewCustomerCounts(salesSource, { groupBy = [], filters, period }) {
  const dimensions = groupBy.filter((field) => !isTimeGrain(field));
  const rows = await fetchMeasures(salesSource, {
    measures: ['firstDate'],
    groupBy: [...dimensions, 'customer'],
    filters,
  });
  const newRows = rows.filter(
    ({ keys, firstDate }) => keys.at(-1) !== null && (!period || containsDate(period, firstDate)),
  );
  const getKeys = ({ keys, firstDate }) =>
    groupBy.map((field) => (isTimeGrain(field) ? getPeriodKey(firstDate, field) : keys[dimensions.indexOf(field)]));
  return groupRows(newRows, getKeys).map((group) => ({ keys: group.keys, newCustomerCount: group.rows.length }));
}

/** Averages over the values of `averagePer` that have sales. */
async function fetchAverages(salesSource, { measures, groupBy = [], filters, period, averagePer }) {
  const toRow = (keys, getSum, count) => ({
    keys,
    ...Object.fromEntries(measures.map((measure) => [measure, computeRatio(getSum(measure), count)])),
  });
  if (averagePer === 'orderId') {
    if (measures.some((measure) => Object.values(COUNT_MEASURES).includes(measure))) throw new Refusal('tooComplex');
    const rows = await fetchMeasures(salesSource, { measures: [...measures, 'orderCount'], groupBy, filters, period });
    return rows.map((row) => toRow(row.keys, (measure) => row[measure], row.orderCount));
  }
  const rows = await fetchMeasures(salesSource, { measures, groupBy: [...groupBy, averagePer], filters, period });
  const groups = groupRows(
    rows.filter(({ keys }) => keys.at(-1) !== null),
    ({ keys }) => keys.slice(0, -1),
  );
  return groups.map((group) =>
    toRow(group.keys, (measure) => sumExactly(group.rows.map((row) => row[measure])), group.rows.length),
  );
}

/** Returns `[{ keys, <measure>: value }]` for `query`, which is `{ measures, groupBy, filters, period, averagePer, top }`. */
export function fetchRows(salesSource, query) {
  if (query.measures.includes('newCustomerCount')) return fetchNewCustomerCounts(salesSource, query);
  return query.averagePer ? fetchAverages(salesSource, query) : fetchMeasures(salesSource, query);
}

/** Refuses to go on when lines without a value make one of `measures` unknown in any of `rows`. */
export function assertComplete(rows, measures) {
  const measure = measures.find((candidate) =>
    rows.some((row) => MEASURES[candidate].metrics.some((metric) => row[metric] === null)),
  );
  if (measure) throw new Refusal('incompleteField', { field: MEASURES[measure].fields[0] });
}

/** Returns the one row of an ungrouped `query`. Without sales it has `isEmpty`, zero sums and null ratios. */
export async function fetchTotals(salesSource, query) {
  const [row] = await fetchRows(salesSource, { ...query, groupBy: [] });
  if (row) assertComplete([row], query.measures);
  const getEmptyValue = (measure) => (isTotalMeasure(measure) && !query.averagePer ? 0 : null);
  return (
    row ?? {
      keys: [],
      isEmpty: true,
      ...Object.fromEntries(query.measures.map((measure) => [measure, getEmptyValue(measure)])),
    }
  );
}

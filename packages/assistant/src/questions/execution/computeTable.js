import { containsDate } from '../../language/periods/index.js';
import { MEASURES, isAdditiveMeasure } from '../measures.js';
import { MAX_TABLE_ROWS, isTimeGrain } from '../queryPlan.js';
import { Refusal } from '../refusal.js';
import { sumExactly } from '../source/aggregateLines.js';
import { assertComplete, fetchRows, fetchTotals } from './fetchRows.js';
import { meetsThresholds, selectRows } from './rowSelection.js';

const MAX_SCANNED_ORDERS = 10_000;
// A ranking by a metric that can be null needs every row, to notice the incomplete ones.
const NON_NULL_METRICS = ['revenue', 'customerCount', 'productCount'];
const CONDITION_DATES = { notOrdered: 'lastDate', firstOrder: 'firstDate', lastOrder: 'lastDate' };

/** Returns a predicate on the values of `field`. */
async function evaluateCondition(salesSource, { type, filters, period }, field, planFilters) {
  const isAboutEdge = type === 'firstOrder' || type === 'lastOrder';
  const measure = CONDITION_DATES[type];
  const query = {
    measures: isAboutEdge ? [measure] : [],
    groupBy: [field],
    filters: [...planFilters, ...filters],
    period: isAboutEdge ? null : period,
  };
  const rows = await fetchRows(salesSource, query);
  const values = new Set(
    rows.filter((row) => !isAboutEdge || !period || containsDate(period, row[measure])).map(({ keys }) => keys[0]),
  );
  return (value) => values.has(value) !== (type === 'notOrdered');
}

/** The figures of a row are those of the orders that selected it, and all of its orders when none did. */
function buildRowQuery(plan) {
  const { groupBy, filters, periods, averagePer, thresholds, conditions, operation } = plan;
  const source =
    conditions.find(({ type }) => type === 'ordered') ?? conditions.find(({ type }) => type === 'firstOrder');
  const showsDate = operation === 'aggregate' && conditions.length === 1 && !averagePer;
  const measures = [
    ...plan.measures,
    ...thresholds.map(({ measure }) => measure),
    showsDate && CONDITION_DATES[conditions[0].type],
  ];
  return {
    query: {
      measures: [...new Set(measures.filter(Boolean))],
      groupBy,
      averagePer,
      filters: [...filters, ...(source?.filters ?? [])],
    },
    periods: periods.length > 0 ? periods : [source?.period],
    openConditions: conditions.filter(
      (condition) => condition !== source || condition.type !== 'ordered' || periods.length > 0,
    ),
  };
}

function selectTop({ measures: [metric], groupBy, ranking, thresholds, conditions, averagePer, periods }) {
  // Two more rows than asked for allow for a null key and detect a tie.
  const rankedCount =
    ranking?.count && thresholds.length === 0 && Math.min(ranking.offset + ranking.count + 2, MAX_SCANNED_ORDERS);
  if (groupBy[0] === 'orderId') {
    const direction =
      ranking?.direction ??
      (thresholds.length > 0 && thresholds.every(({ operator }) => operator.startsWith('lt')) ? 'asc' : 'desc');
    return { metric, direction, count: rankedCount || MAX_SCANNED_ORDERS };
  }
  const isPlainRanking = groupBy.length === 1 && conditions.length === 0 && !averagePer && periods.length < 2;
  return rankedCount <= MAX_TABLE_ROWS && rankedCount && isPlainRanking && NON_NULL_METRICS.includes(metric)
    ? { metric, direction: ranking.direction, count: rankedCount }
    : undefined;
}

/** Refuses when orders beyond the scanned ones can belong to the answer. */
function assertAllOrdersScanned(rows, top, { thresholds }) {
  if (top?.count !== MAX_SCANNED_ORDERS || rows.length < MAX_SCANNED_ORDERS) return;
  const cutoffs = thresholds.filter(
    ({ measure, operator }) => measure === top.metric && operator.startsWith(top.direction === 'desc' ? 'gt' : 'lt'),
  );
  if (meetsThresholds(rows.at(-1), cutoffs)) throw new Refusal('tooManyOrders');
}

/** Adds the `customer` and `date` of each visible order. */
async function describeOrders(salesSource, rows, { fields }) {
  const details = await fetchRows(salesSource, {
    measures: ['revenue', 'lastDate'],
    groupBy: fields.includes('customer') ? ['orderId', 'customer'] : ['orderId'],
    filters: [{ field: 'orderId', values: rows.map(({ keys }) => keys[0]).filter(Boolean), isExcluded: false }],
    top: { metric: 'revenue', direction: 'desc', count: MAX_SCANNED_ORDERS },
  });
  for (const row of rows) {
    const detail = details.find(({ keys }) => keys[0] === row.keys[0]);
    Object.assign(row, { customer: detail?.keys[1] ?? null, date: detail?.lastDate ?? null });
  }
}

/** Returns the first measure over all of `rows` together, or null where that is not defined. */
export async function computeRowTotal(salesSource, plan, rows) {
  const {
    measures: [measure],
    groupBy: [field],
    averagePer,
  } = plan;
  if (isAdditiveMeasure(measure) && !averagePer) return sumExactly(rows.map((row) => row[measure]));
  if (rows.length === 0) return 0;
  if (
    isTimeGrain(field) ||
    plan.groupBy.length > 1 ||
    MEASURES[measure].format === 'date' ||
    rows.some(({ keys }) => keys[0] === null)
  )
    return null;
  const { query, periods } = buildRowQuery(plan);
  const filters = [...query.filters, { field, values: rows.map(({ keys }) => keys[0]), isExcluded: false }];
  return (await fetchTotals(salesSource, { measures: [measure], averagePer, filters, period: periods[0] }))[measure];
}

/** Returns `{ measures, rows, visibleRows, tiedRow }` for a plan with groups. */
export async function computeTable(plan, { salesSource, catalog }) {
  const { query, periods, openConditions } = buildRowQuery(plan);
  const top = selectTop(plan);
  const [rowsByPeriod, predicates] = await Promise.all([
    Promise.all(periods.map((period) => fetchRows(salesSource, { ...query, period, top }))),
    Promise.all(
      openConditions.map((condition) => evaluateCondition(salesSource, condition, plan.groupBy[0], plan.filters)),
    ),
  ]);
  const candidateRows = [].concat(...rowsByPeriod).filter(({ keys }) => predicates.every((isKept) => isKept(keys[0])));
  assertAllOrdersScanned(candidateRows, top, plan);
  const decidingMeasures = [plan.measures[0], ...plan.thresholds.map(({ measure }) => measure)];
  assertComplete(candidateRows, decidingMeasures);
  const selection = selectRows(candidateRows, plan, plan.measures[0]);
  const listsOrders = plan.groupBy[0] === 'orderId' && plan.operation === 'aggregate' && selection.rows.length > 0;
  if (listsOrders) await describeOrders(salesSource, selection.visibleRows, catalog);
  return { measures: query.measures, ...selection };
}

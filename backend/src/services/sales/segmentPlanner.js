import { addDays, countDaysBetween, getPeriodEnd, getPeriodStart } from '@roadlark/assistant/language/dates';
import { isTimeGrain } from '../../repositories/sales/aggregateRepository.js';
import { LINE_FIELDS, ROLLUPS } from '../../repositories/sales/rollupDefinitions.js';

const NESTED_GRAINS = ['month', 'quarter', 'year', 'allTime'];
const FIELDS_BY_METRIC = { customerCount: 'customer', productCount: 'product' };
const ORDER_METRICS = ['orderCount', 'orderLineCount'];

/** An order counts once in each of its categories, so the counts of different categories must not be added. */
function canCountOrders({ hasOrders, fields }, { groupBy, filters }) {
  const hasOneValuePerGroup = (field) =>
    groupBy.includes(field) ||
    filters.some((filter) => filter.field === field && !filter.isExcluded && filter.values.length === 1);
  return hasOrders && fields.filter((field) => LINE_FIELDS.includes(field)).every(hasOneValuePerGroup);
}

function canAnswer(rollup, { groupBy, metrics, filters }) {
  const fields = [
    ...groupBy,
    ...filters.map(({ field }) => field),
    ...metrics.flatMap((metric) => FIELDS_BY_METRIC[metric] ?? []),
  ];
  const hasField = (field) =>
    isTimeGrain(field)
      ? NESTED_GRAINS.indexOf(field) >= NESTED_GRAINS.indexOf(rollup.grain)
      : rollup.fields.includes(field);
  return (
    fields.every(hasField) &&
    (canCountOrders(rollup, { groupBy, filters }) || !metrics.some((metric) => ORDER_METRICS.includes(metric)))
  );
}

/** Covers `range` with whole periods of `rollup` and lines at both ends. A period is whole once it holds all its data. */
function splitRange({ id, grain }, { startDate, endDate }, { firstDate, lastDate }) {
  if (grain === 'allTime')
    return [startDate === firstDate && endDate === lastDate ? { rollupId: id } : { startDate, endDate }];
  const rollupStart =
    startDate === firstDate
      ? getPeriodStart(startDate, grain)
      : addDays(getPeriodEnd(addDays(startDate, -1), grain), 1);
  const rollupEnd = endDate === lastDate ? endDate : addDays(getPeriodStart(addDays(endDate, 1), grain), -1);
  if (rollupStart > rollupEnd) return [{ startDate, endDate }];
  return [
    { startDate, endDate: addDays(rollupStart, -1) },
    { rollupId: id, startDate: rollupStart, endDate: rollupEnd },
    { startDate: addDays(rollupEnd, 1), endDate },
  ].filter((segment) => segment.startDate <= segment.endDate);
}

/** Returns a number proportional to the rows that `segments` read, assuming that rows are spread evenly over time. */
function estimateCost(segments, { lineCount, rollupRowCounts, firstDate, lastDate }) {
  return segments.reduce(
    (cost, { rollupId, startDate = firstDate, endDate = lastDate }) =>
      cost + (rollupId ? rollupRowCounts[rollupId] : lineCount + 1) * (countDaysBetween(startDate, endDate) + 1),
    0,
  );
}

/** Returns the cheapest list of `{ rollupId?, startDate?, endDate? }` that answers `query` exactly; empty without data. */
export function planSegments(query, dataset) {
  const { firstDate, lastDate, rollupRowCounts } = dataset;
  const startDate = query.startDate && query.startDate > firstDate ? query.startDate : firstDate;
  const endDate = query.endDate && query.endDate < lastDate ? query.endDate : lastDate;
  if (firstDate === null || startDate > endDate) return [];
  return ROLLUPS.filter((rollup) => rollup.id in rollupRowCounts && canAnswer(rollup, query))
    .map((rollup) => splitRange(rollup, { startDate, endDate }, dataset))
    .reduce(
      (cheapest, segments) => (estimateCost(segments, dataset) < estimateCost(cheapest, dataset) ? segments : cheapest),
      [{ startDate, endDate }],
    );
}

import {
  alignBasePeriod,
  clipToToday,
  createRange,
  getPeriodKey,
  isSamePeriod,
  parsePeriodKey,
  shiftPeriod,
} from '../../language/periods/index.js';
import { computePercent, isTotalMeasure } from '../measures.js';
import { isTimeGrain } from '../queryPlan.js';
import { sumExactly } from '../source/aggregateLines.js';
import { assertComplete, fetchRows, fetchTotals } from './fetchRows.js';
import { selectRows } from './rowSelection.js';

/** The percentage relates to the size of the base, so that a shrinking loss counts as growth. */
export function computeDifference(base, current) {
  const change = base === null ? null : sumExactly([current, -base]);
  return { base, current, change, percent: computePercent(change, Math.abs(base)) };
}

/** Returns one row per period and, for two, their like-for-like `difference` with its `periods`. */
export async function comparePeriods({ operation, measures, filters, periods, averagePer }, { salesSource, today }) {
  const current = clipToToday(periods.at(-1), today);
  const base = operation === 'comparison' && periods.length === 2 ? alignBasePeriod(periods[0], current) : periods[0];
  const queriedPeriods = isSamePeriod(base, periods[0]) ? periods : [...periods, base];
  const totals = await Promise.all(
    queriedPeriods.map((period) => fetchTotals(salesSource, { measures, filters, period, averagePer })),
  );
  const rows = periods.map((period, index) => ({ ...totals[index], period }));
  if (periods.length > 2) return { rows };
  const [baseValue, currentValue] = [totals[2] ?? totals[0], totals[1]].map((row) => row[measures[0]]);
  return { rows, difference: { ...computeDifference(baseValue, currentValue), periods: [base, current] } };
}

/** Returns the table of `{ keys, base, current, change, percent }` rows for a plan with one group. */
export async function compareRows(plan, { salesSource, catalog, today }) {
  const { operation, measures, groupBy, filters, averagePer, change } = plan;
  const grain = groupBy.find(isTimeGrain);
  const seriesPeriod = plan.periods[0] ?? createRange(catalog.firstDate, today);
  const periods = grain ? [shiftPeriod(seriesPeriod, -1, change.step), seriesPeriod] : plan.periods;
  const rowsByPeriod = await Promise.all(
    periods.map((period) => fetchRows(salesSource, { measures, groupBy, filters, period, averagePer })),
  );
  const [baseRows, currentRows] = rowsByPeriod;
  assertComplete(baseRows.concat(currentRows), measures);
  const baseValues = new Map();
  for (const row of baseRows) baseValues.set(row.keys[0], row[measures[0]]);
  const absentValue = isTotalMeasure(measures[0]) && !averagePer ? 0 : null;
  const getBase = (key) => {
    if (!grain) return baseValues.get(key) ?? absentValue;
    return (
      baseValues.get(getPeriodKey(shiftPeriod(parsePeriodKey(key, grain), -1, change.step).startDate, grain)) ?? null
    );
  };
  function createRow(keys, value) {
    const { base, current, change, percent } = computeDifference(getBase(keys[0]), value ?? absentValue);
    return { keys, base, current, change, percent };
  }
  const rows = currentRows.map((row) => createRow(row.keys, row[measures[0]]));
  if (!grain) {
    for (const { keys } of currentRows) baseValues.delete(keys[0]);
    for (const key of baseValues.keys()) rows.push(createRow([key], null));
  }
  const property = operation === 'comparison' ? 'current' : ({ percent: 'percent' }[change.unit] ?? 'change');
  const listsDeclines = plan.thresholds.some(({ operator, value }) => operator === 'lt' && value === 0);
  const ranking = plan.ranking ?? (listsDeclines && !grain ? { direction: 'asc', count: null, offset: 0 } : null);
  return { property, ...selectRows(rows, { ...plan, ranking }, property) };
}

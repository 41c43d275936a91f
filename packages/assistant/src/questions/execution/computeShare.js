import { containsPeriod } from '../../language/periods/index.js';
import { computePercent } from '../measures.js';
import { Refusal } from '../refusal.js';
import { computeRowTotal, computeTable } from './computeTable.js';
import { fetchTotals } from './fetchRows.js';

function splitPeriods([first, second]) {
  if (!second) return { partPeriod: first, wholePeriod: first };
  if (containsPeriod(first, second)) return { partPeriod: second, wholePeriod: first };
  if (containsPeriod(second, first)) return { partPeriod: first, wholePeriod: second };
  throw new Refusal('tooComplex');
}

/** Returns `{ whole, part, percent }`, and for a plan with a group its `table`. A full breakdown has no `part`. */
export async function computeShare(plan, environment) {
  const { salesSource } = environment;
  const { measures, groupBy, filters, shareFields, ranking, thresholds, conditions } = plan;
  const { partPeriod, wholePeriod } = splitPeriods(plan.periods);
  const wholeFilters = filters.filter(({ field }) => !shareFields.includes(field));
  const [wholeRow, partResult] = await Promise.all([
    fetchTotals(salesSource, { measures, filters: wholeFilters, period: wholePeriod }),
    groupBy.length > 0
      ? computeTable(plan, environment)
      : fetchTotals(salesSource, { measures, filters, period: partPeriod }),
  ]);
  const whole = wholeRow[measures[0]];
  const describePart = (part) => ({ whole, part, partPeriod, wholePeriod, percent: computePercent(part, whole) });
  if (groupBy.length === 0) return describePart(partResult[measures[0]]);
  const selectsRows = Boolean(ranking?.count) || thresholds.length + conditions.length > 0;
  return {
    table: partResult,
    ...describePart(selectsRows ? await computeRowTotal(salesSource, plan, partResult.rows) : null),
  };
}

import { containsPeriod } from '../../language/periods/index.js';
import { computePercent } from '../measures.js';
import { hasCriteria, isSelection } from '../queryPlan.js';
import { Refusal } from '../refusal.js';
import { computeRowTotal, computeTable } from './computeTable.js';
import { assertComplete, fetchRows, fetchTotals } from './fetchRows.js';
import { selectRows } from './rowSelection.js';

function splitPeriods([first, second]) {
  if (!second) return { partPeriod: first, wholePeriod: first };
  if (containsPeriod(first, second)) return { partPeriod: second, wholePeriod: first };
  if (containsPeriod(second, first)) return { partPeriod: first, wholePeriod: second };
  throw new Refusal('tooComplex');
}

const listWholeFilters = ({ filters, shareFields }) => filters.filter(({ field }) => !shareFields.includes(field));

/** Returns the table of the part's `percent` within each row, as in the share of coffee in each year. */
export async function computeRowShares(plan, { salesSource }) {
  const { measures, groupBy, periods } = plan;
  if (hasCriteria(plan)) throw new Refusal('tooComplex');
  const [measure] = measures;
  const [partRows, wholeRows] = await Promise.all(
    [plan.filters, listWholeFilters(plan)].map((filters) =>
      fetchRows(salesSource, { measures, groupBy, filters, period: periods[0] }),
    ),
  );
  assertComplete(wholeRows, measures);
  const partsByKey = new Map(partRows.map((row) => [row.keys[0], row[measure]]));
  const rows = wholeRows.map(({ keys, [measure]: whole }) => {
    const part = partsByKey.get(keys[0]) ?? 0;
    return { keys, [measure]: part, percent: computePercent(part, whole) };
  });
  return selectRows(
    rows.filter(({ percent }) => percent !== null),
    plan,
    'percent',
  );
}

/** Returns `{ whole, part, percent }`, and for a plan with a group its `table`. A full breakdown has no `part`. */
export async function computeShare(plan, environment) {
  const { salesSource } = environment;
  const { measures, groupBy, filters } = plan;
  const { partPeriod, wholePeriod } = splitPeriods(plan.periods);
  const wholeFilters = listWholeFilters(plan);
  const [wholeRow, partResult] = await Promise.all([
    fetchTotals(salesSource, { measures, filters: wholeFilters, period: wholePeriod }),
    groupBy.length > 0
      ? computeTable(plan, environment)
      : fetchTotals(salesSource, { measures, filters, period: partPeriod }),
  ]);
  const whole = wholeRow[measures[0]];
  const describePart = (part) => ({ whole, part, partPeriod, wholePeriod, percent: computePercent(part, whole) });
  if (groupBy.length === 0) return describePart(partResult[measures[0]]);
  return {
    table: partResult,
    ...describePart(isSelection(plan) ? await computeRowTotal(salesSource, plan, partResult.rows) : null),
  };
}

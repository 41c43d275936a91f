import { addPeriods } from '../../language/dates/index.js';
import {
  alignBasePeriod,
  clipToToday,
  containsDate,
  containsPeriod,
  createCalendarPeriod,
  createPeriodToDate,
  getPrecedingPeriod,
  isClosedPeriod,
  shiftPeriod,
  sortPeriods,
} from '../../language/periods/index.js';
import { isTimeGrain } from '../queryPlan.js';
import { Refusal } from '../refusal.js';

function selectDefaultPeriod(unit, { today, catalog }) {
  if (unit !== 'year') return createCalendarPeriod(addPeriods(today, -1, unit), unit);
  const yearToDate = createPeriodToDate(today, unit);
  return catalog.lastDate >= yearToDate.startDate ? yearToDate : createCalendarPeriod(catalog.lastDate, unit);
}

/** A series compares each row with the row one `step` earlier, so it keeps only the later of two years. */
function completeSeries(plan, grain, { isBaseOnly }, today) {
  const [base, current] =
    isBaseOnly && plan.periods.length === 1
      ? [plan.periods[0], createPeriodToDate(today, 'year')]
      : sortPeriods(plan.periods);
  if (!current) return { ...plan, change: { ...plan.change, step: plan.change.step ?? grain } };
  if (plan.periods.length > 2 || addPeriods(base.startDate, 1, 'year') !== current.startDate)
    throw new Refusal('tooComplex');
  return { ...plan, periods: [current], change: { ...plan.change, step: 'year' } };
}

/** Gives a plan that compares periods all of them, in ascending order. An implied base period is like for like. */
export function completeComparedPeriods(plan, wording, environment) {
  const { today } = environment;
  if (!plan.periods.every(isClosedPeriod)) throw new Refusal('needsTwoPeriods');
  const grain = plan.groupBy.find(isTimeGrain);
  if (grain && plan.periods.length > 1 && plan.periods.every(({ unit }) => unit === grain)) {
    return completeComparedPeriods(
      { ...plan, groupBy: plan.groupBy.filter((field) => field !== grain), ranking: null },
      wording,
      environment,
    );
  }
  if (grain) return completeSeries(plan, grain, wording, today);
  if (plan.periods.length > 1) {
    const periods = sortPeriods(plan.periods);
    if (plan.operation === 'change' && containsPeriod(periods[0], periods[1])) throw new Refusal('needsTwoPeriods');
    const isAligned =
      periods.length === 2 && !wording.isWholePeriod && (plan.operation === 'change' || plan.groupBy.length > 0);
    return { ...plan, periods: isAligned ? [alignBasePeriod(...periods), periods[1]] : periods };
  }
  const [period] = plan.periods;
  if (wording.isBaseOnly) {
    if (!period?.unit || containsDate(period, today)) throw new Refusal('needsTwoPeriods');
    const current = createPeriodToDate(today, period.unit);
    return { ...plan, periods: [alignBasePeriod(period, current), current] };
  }
  const { step } = plan.change;
  const current = clipToToday(period ?? selectDefaultPeriod(step ?? 'year', environment), today);
  return { ...plan, periods: [step ? shiftPeriod(current, -1, step) : getPrecedingPeriod(current), current] };
}

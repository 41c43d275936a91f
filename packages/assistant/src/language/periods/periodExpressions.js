// An expression is a period as it was said. Its `computePeriod({ year, anchor })` returns the dates, or null when they do
// not exist: `year` completes an expression that `isYearless`, and `anchor` is the period that one which
// `isRelative` counts from.
import { addPeriods, getDateParts } from '../dates/index.js';
import {
  countPeriodDays,
  createCalendarPeriod,
  createPeriodToDate,
  getPrecedingPeriod,
  isClosedPeriod,
  shiftPeriod,
} from './periodMath.js';

const MAX_DAYS_BY_UNIT = { day: 1, week: 7, month: 31, quarter: 92, halfYear: 184, year: 366 };

export const createFixedExpression = (period, endIndex) => ({ endIndex, computePeriod: () => period });

/** The calendar unit `count` units from today; the current one ends today. */
export function createCalendarExpression({ unit, count, today }, endIndex) {
  const period =
    count === 0 ? createPeriodToDate(today, unit) : createCalendarPeriod(addPeriods(today, count, unit), unit);
  const yearFields = unit === 'year' && { year: getDateParts(period.startDate).year, isBareYear: true };
  return { ...createFixedExpression(period, endIndex), ...yearFields };
}

/** A part of a year. Without `year` it is the latest occurrence that has begun. */
export function createYearPartExpression({ createPeriod, year, today }, endIndex) {
  const resolveLatest = () => {
    const currentYear = getDateParts(today).year;
    const period = createPeriod(currentYear);
    return period && period.startDate <= today ? period : createPeriod(currentYear - 1);
  };
  const computePeriod = (options) => ((year ?? options?.year) ? createPeriod(year ?? options.year) : resolveLatest());
  return { endIndex, year, isYearless: !year, computePeriod };
}

/** "The month before": counts from the anchor if that fits into one `unit`, else from today. */
export function createOffsetExpression({ unit, count, today }, endIndex) {
  function computePeriod({ anchor } = {}) {
    if (!unit) return isClosedPeriod(anchor) ? completeUnit(getPrecedingPeriod(anchor)) : null;
    if (!isClosedPeriod(anchor) || countPeriodDays(anchor) > MAX_DAYS_BY_UNIT[unit] * Math.abs(count)) {
      return createCalendarPeriod(addPeriods(today, count, unit), unit);
    }
    const period = shiftPeriod(anchor, count, unit);
    return anchor.unit === unit ? completeUnit(period) : period;
  }
  return { endIndex, isRelative: true, offsetUnit: unit, computePeriod };
}

const completeUnit = (period) => (period.unit ? createCalendarPeriod(period.startDate, period.unit) : period);

/** "The same period last year": moves the anchor, or `defaultAnchor`, and keeps its length. */
export function createShiftExpression({ unit, getCount, defaultAnchor }, endIndex) {
  function computePeriod({ anchor } = {}) {
    const period = isClosedPeriod(anchor) ? anchor : defaultAnchor;
    return shiftPeriod(period, getCount(period), unit);
  }
  return { endIndex, isRelative: true, offsetUnit: unit, computePeriod };
}

// A period is `{ startDate, endDate, unit }` with inclusive dates, of which null is open. `unit` is set when the
// period is one calendar unit, or the part of one from its first day.
import { addDays, addPeriods, countDaysBetween, getDateParts, getPeriodEnd, getPeriodStart } from '../dates/index.js';

export const PERIOD_UNITS = ['day', 'week', 'month', 'quarter', 'halfYear', 'year'];
const START_TOLERANCE_DAYS = 7;

export const createRange = (startDate, endDate) => ({ startDate, endDate, unit: null });

export function createCalendarPeriod(date, unit) {
  return { startDate: getPeriodStart(date, unit), endDate: getPeriodEnd(date, unit), unit };
}

export const createPeriodToDate = (date, unit) => ({ startDate: getPeriodStart(date, unit), endDate: date, unit });

/** Returns the `count` units that end on `endDate`. */
export function createTrailingPeriod(endDate, count, unit) {
  return createRange(addDays(addPeriods(endDate, -count, unit), 1), endDate);
}

export const isClosedPeriod = (period) => Boolean(period?.startDate && period.endDate);
export const isPartialUnit = ({ endDate, unit }) => unit !== null && endDate !== getPeriodEnd(endDate, unit);
export const isSamePeriod = (left, right) => left.startDate === right.startDate && left.endDate === right.endDate;
export const countPeriodDays = ({ startDate, endDate }) => countDaysBetween(startDate, endDate) + 1;

export function containsDate({ startDate, endDate }, date) {
  return (!startDate || startDate <= date) && (!endDate || date <= endDate);
}

export function containsPeriod(outer, inner) {
  return isClosedPeriod(inner) && containsDate(outer, inner.startDate) && containsDate(outer, inner.endDate);
}

/** True when data from `firstDate` covers a period from `startDate`, whose first days can be holidays without sales. */
export const coversPeriodStart = (firstDate, startDate) =>
  countDaysBetween(startDate, firstDate) <= START_TOLERANCE_DAYS;

const isMonthEnd = (date) => date === getPeriodEnd(date, 'month');

/** Moves a closed period by `count` units. A month end stays a month end, and a week stays a calendar week. */
export function shiftPeriod(period, count, unit) {
  if (period.unit === 'week' && unit === 'year') return shiftPeriod(period, count * 52, 'week');
  const startDate = addPeriods(period.startDate, count, unit);
  const endDate = addPeriods(period.endDate, count, unit);
  const keepsMonthEnd = unit !== 'day' && unit !== 'week' && period.unit !== 'day' && isMonthEnd(period.endDate);
  const keepsUnit = period.unit && startDate === getPeriodStart(endDate, period.unit);
  return {
    startDate,
    endDate: keepsMonthEnd ? getPeriodEnd(endDate, 'month') : endDate,
    unit: keepsUnit ? period.unit : null,
  };
}

/** Returns the period of the same length before a closed period. */
export function getPrecedingPeriod(period) {
  if (period.unit) return shiftPeriod(period, -1, period.unit);
  const [start, end] = [period.startDate, period.endDate].map(getDateParts);
  if (start.day !== 1 || !isMonthEnd(period.endDate)) return shiftPeriod(period, -countPeriodDays(period), 'day');
  return shiftPeriod(period, (start.year - end.year) * 12 + start.month - end.month - 1, 'month');
}

export const sortPeriods = (periods) =>
  [...periods].sort((left, right) => ((left.startDate ?? '') < (right.startDate ?? '') ? -1 : 1));

/** Returns the one range that `periods` form, or null when they overlap or leave a gap. */
export function joinPeriods(periods) {
  if (!periods.every(isClosedPeriod)) return null;
  const [first, ...others] = sortPeriods(periods);
  return others.reduce(
    (range, { startDate, endDate }) =>
      range && addDays(range.endDate, 1) === startDate ? createRange(range.startDate, endDate) : null,
    first,
  );
}

export const clipToToday = (period, today) => (containsDate(period, today) ? { ...period, endDate: today } : period);

/** Returns as much of the whole unit `base` as has passed of `current`; otherwise `base` itself. */
export function alignBasePeriod(base, current) {
  if (!isPartialUnit(current) || base.unit !== current.unit || isPartialUnit(base)) return base;
  if (base.unit === 'week')
    return { ...base, endDate: addDays(base.startDate, countDaysBetween(current.startDate, current.endDate)) };
  const [from, to] = [current, base].map(({ startDate }) => getDateParts(startDate));
  return shiftPeriod(current, (to.year - from.year) * 12 + to.month - from.month, 'month');
}

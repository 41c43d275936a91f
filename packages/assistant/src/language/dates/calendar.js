// Arithmetic on `yyyy-MM-dd` strings. The process's time zone has no effect on a result.
import { addMonths as addCalendarMonths } from 'date-fns/addMonths';
import { formatISO } from 'date-fns/formatISO';
import { getISOWeek } from 'date-fns/getISOWeek';
import { getISOWeekYear } from 'date-fns/getISOWeekYear';

const DAY_MS = 86_400_000;
const MONTHS_PER_UNIT = { month: 1, quarter: 3, halfYear: 6, year: 12 };

const toEpochMs = (date) => Date.parse(`${date}T00:00:00Z`);
const fromEpochMs = (epochMs) => new Date(epochMs).toISOString().slice(0, 10);
// date-fns works on local fields, and no daylight-saving change skips noon.
const toLocalNoon = (date) => new Date(`${date}T12:00:00`);
const createOverflowingDate = (year, month, day) => fromEpochMs(new Date(0).setUTCFullYear(year, month - 1, day));

export function getDateParts(date) {
  const [year, month, day] = date.split('-').map(Number);
  return { year, month, day };
}

/** Returns the date, or null when it does not exist (30 February) or `year` does not have four digits. */
export function createDate(year, month, day) {
  const isInRange = year >= 1000 && year <= 9999 && month >= 1 && month <= 12 && day >= 1 && day <= 31;
  if (!isInRange || ![year, month, day].every(Number.isInteger)) return null;
  const date = createOverflowingDate(year, month, day);
  return getDateParts(date).day === day ? date : null;
}

export const addDays = (date, dayCount) => fromEpochMs(toEpochMs(date) + dayCount * DAY_MS);

/** Returns `endDate` minus `startDate` in days. */
export const countDaysBetween = (startDate, endDate) => (toEpochMs(endDate) - toEpochMs(startDate)) / DAY_MS;

/** Adds calendar months. A day that the resulting month lacks becomes its last day. */
export function addMonths(date, monthCount) {
  return formatISO(addCalendarMonths(toLocalNoon(date), monthCount), { representation: 'date' });
}

/** Adds `count` periods. `unit` is `day`, `week`, `month`, `quarter`, `halfYear` or `year`, here and below. */
export function addPeriods(date, count, unit) {
  if (unit === 'day' || unit === 'week') return addDays(date, unit === 'week' ? count * 7 : count);
  return addMonths(date, count * MONTHS_PER_UNIT[unit]);
}

/** Returns 1 for Monday through 7 for Sunday. */
export const getIsoWeekday = (date) => new Date(toEpochMs(date)).getUTCDay() || 7;

export function getPeriodStart(date, unit) {
  if (unit === 'day') return date;
  if (unit === 'week') return addDays(date, 1 - getIsoWeekday(date));
  const { year, month } = getDateParts(date);
  return createOverflowingDate(year, month - ((month - 1) % MONTHS_PER_UNIT[unit]), 1);
}

export const getPeriodEnd = (date, unit) => addDays(addPeriods(getPeriodStart(date, unit), 1, unit), -1);

/** Returns the Monday of ISO week `week` in the week-numbering `year`. */
export function getIsoWeekStart(year, week) {
  return addDays(getPeriodStart(createOverflowingDate(year, 1, 4), 'week'), (week - 1) * 7);
}

/** Returns the ISO `{ year, week }` of `date`. */
export function getIsoWeek(date) {
  const noon = toLocalNoon(date);
  return { year: getISOWeekYear(noon), week: getISOWeek(noon) };
}

/** Returns the first date after `date` that falls on the ISO `weekday`. */
export const getNextWeekday = (date, weekday) => addDays(date, ((weekday - getIsoWeekday(date) + 6) % 7) + 1);

/** Returns the last date before `date` that falls on the ISO `weekday`. */
export const getPreviousWeekday = (date, weekday) => getNextWeekday(addDays(date, -8), weekday);

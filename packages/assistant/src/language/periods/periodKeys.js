import { createDate, getDateParts, getIsoWeek, getIsoWeekStart } from '../dates/index.js';
import { createCalendarPeriod } from './periodMath.js';

export const TIME_GRAINS = ['year', 'quarter', 'month', 'week', 'day'];

/** Returns the key of the `grain` that contains `date`: `2026`, `2026-Q3`, `2026-07`, `2026-W28` or `2026-07-09`. */
export function getPeriodKey(date, grain) {
  if (grain === 'week') {
    const { year, week } = getIsoWeek(date);
    return `${year}-W${String(week).padStart(2, '0')}`;
  }
  if (grain === 'quarter') return `${date.slice(0, 4)}-Q${Math.ceil(getDateParts(date).month / 3)}`;
  return date.slice(0, { year: 4, month: 7, day: 10 }[grain]);
}

/** The inverse of `getPeriodKey`: returns the period that `key` names. */
export function parsePeriodKey(key, grain) {
  const [year, index = 1, day = 1] = key.match(/\d+/g).map(Number);
  if (grain === 'week') return createCalendarPeriod(getIsoWeekStart(year, index), grain);
  return createCalendarPeriod(createDate(year, grain === 'quarter' ? index * 3 : index, day), grain);
}

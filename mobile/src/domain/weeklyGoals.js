import { addDays, getIsoWeek, getPeriodStart } from '@roadlark/assistant/language/dates';
import { z } from 'zod';
import { getPeriodInstants } from './localCalendar';

export const DEFAULT_GOALS = { visits: 10, reports: 10, offers: 5 };
export const METRICS = Object.keys(DEFAULT_GOALS);
export const MIN_TARGET = 1;
export const MAX_TARGET = 99;

const ERROR_KEY = 'dashboard:goals.invalid';
const targetSchema = z.coerce.number(ERROR_KEY).int(ERROR_KEY).min(MIN_TARGET, ERROR_KEY).max(MAX_TARGET, ERROR_KEY);
export const goalsSchema = z.object(Object.fromEntries(METRICS.map((metric) => [metric, targetSchema])));

/** Returns one `{ metric, count, target, progress }` per metric. `progress` stops at 1; `count` does not. */
export function computeRings(counts, goals) {
  return METRICS.map((metric) => {
    const [count, target] = [counts[metric], goals[metric]];
    return { metric, count, target, progress: Math.min(count / target, 1) };
  });
}

/** Returns the last `weekCount` ISO weeks, oldest first, each with its dates and its instants (`endAt` exclusive). */
export function listRecentWeeks({ today, timeZone }, weekCount) {
  const currentWeekStart = getPeriodStart(today, 'week');
  return Array.from({ length: weekCount }, (_value, index) => {
    const startDate = addDays(currentWeekStart, (index + 1 - weekCount) * 7);
    const endDate = addDays(startDate, 6);
    const instants = getPeriodInstants({ startDate, endDate }, timeZone);
    return { weekNumber: getIsoWeek(startDate).week, startDate, endDate, ...instants };
  });
}

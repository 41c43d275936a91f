import { addMilliseconds, getDayEnd } from './localCalendar';

export const INITIAL_SECTION_LIMITS = { overdue: 10, today: 25, upcoming: 25, done: 5 };

export const isTaskOverdue = (task, now) => task.status === 'open' && task.dueAt !== null && task.dueAt <= now;

/** Returns the task filter of each section in display order. Every task matches exactly one of them. */
export function getSectionFilters({ now, today, timeZone }) {
  const futureStart = addMilliseconds(now, 1);
  const dayEnd = getDayEnd(today, timeZone);
  const regular = { status: 'open', isTough: false };
  return {
    tough: { isTough: true },
    overdue: { ...regular, endAt: futureStart },
    today: { ...regular, startAt: futureStart, endAt: dayEnd },
    upcoming: { ...regular, startAt: dayEnd, includesUndated: true },
    done: { status: 'done' },
  };
}

import { addDays } from '@roadlark/assistant/language/dates';

const EMPTY_STREAK = { current: 0, best: 0, lastCompletedDay: null };

function applyCompletion(streak, day) {
  if (day === streak.lastCompletedDay) return streak;
  const current = streak.lastCompletedDay === addDays(day, -1) ? streak.current + 1 : 1;
  return { current, best: Math.max(streak.best, current), lastCompletedDay: day };
}

/**
 * Returns `{ current, best, lastCompletedDay }` for the calendar days on which a tough job was completed, in any
 * order. `current` is 0 once a full day has passed without a completion.
 */
export function computeStreak(completedDays, today) {
  const streak = [...completedDays].sort().reduce(applyCompletion, EMPTY_STREAK);
  const isActive = streak.lastCompletedDay !== null && streak.lastCompletedDay >= addDays(today, -1);
  return isActive ? streak : { ...streak, current: 0 };
}

import { addDays } from '@roadlark/assistant/language/dates';
import { toInstant, toLocalDateTime } from '@roadlark/protocol';

/** Returns `{ now, timeZone, today }`: the current UTC instant and its calendar day in the phone's time zone. */
export function readCurrentTime(clock) {
  const now = clock.now().toISOString();
  const timeZone = clock.getTimeZone();
  return { now, timeZone, today: toLocalDateTime(now, timeZone).date };
}

const getDayStart = (date, timeZone) => toInstant({ date, time: '00:00' }, timeZone);

/** Returns the first instant after `date`. */
export const getDayEnd = (date, timeZone) => getDayStart(addDays(date, 1), timeZone);

export const addMilliseconds = (instant, durationMs) => new Date(Date.parse(instant) + durationMs).toISOString();

/** Converts inclusive dates to `{ startAt, endAt }`, where `endAt` is exclusive. */
export function getPeriodInstants({ startDate, endDate }, timeZone) {
  return { startAt: getDayStart(startDate, timeZone), endAt: getDayEnd(endDate, timeZone) };
}

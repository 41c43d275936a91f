import { toInstant, toLocalDateTime } from '@roadlark/protocol';
import { addDays } from '../../language/dates/index.js';

const DEFAULT_DUE_TIME = '09:00';
const MINUTE_MS = 60_000;
const LAST_MINUTE_OF_DAY = 24 * 60 - 1;

const padNumber = (value) => String(value).padStart(2, '0');
const formatMinutes = (minuteOfDay) => `${padNumber(Math.floor(minuteOfDay / 60))}:${padNumber(minuteOfDay % 60)}`;

/** Without "am", "pm" or a part of the day, the hours 1 to 6 are in the afternoon. */
function formatClock({ hour, minutes, meridiem }, dayPart) {
  const isAfternoonPart = dayPart > '12:00' || (dayPart === '12:00' && hour <= 6);
  const isAfternoon = meridiem ? meridiem === 'pm' : dayPart ? isAfternoonPart : hour <= 6;
  const hourOfDay = hour < 12 && isAfternoon ? hour + 12 : hour === 12 && meridiem === 'am' ? 0 : hour;
  return formatMinutes(Math.max(0, hourOfDay * 60 + minutes));
}

/** Returns the second full hour after `time`, or the last minute of the day. */
function getLaterTime(time) {
  return formatMinutes(Math.min((parseInt(time, 10) + 2) * 60, LAST_MINUTE_OF_DAY));
}

/** Returns the instant at which a task with the spoken `time` is due, relative to the event's `createdAt`. */
export function resolveDueAt({ futureDate, clock, dayPart, minuteCount }, { createdAt, timeZone }) {
  if (minuteCount) return new Date(Date.parse(createdAt) + minuteCount * MINUTE_MS).toISOString();
  const now = toLocalDateTime(createdAt, timeZone);
  const time = clock ? formatClock(clock, dayPart) : (dayPart ?? DEFAULT_DUE_TIME);
  const hasPassed = time <= now.time;
  const isTomorrow = hasPassed && (clock || time < '12:00');
  const date = futureDate ?? (isTomorrow ? addDays(now.date, 1) : now.date);
  if (date !== now.date || !hasPassed) return toInstant({ date, time }, timeZone);
  const eveningTime = clock && !clock.meridiem && !dayPart ? formatClock({ ...clock, meridiem: 'pm' }) : time;
  return toInstant({ date, time: eveningTime > now.time ? eveningTime : getLaterTime(now.time) }, timeZone);
}

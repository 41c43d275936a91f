import { z } from 'zod';

const DAY_MS = 86_400_000;
const FORMAT_OPTIONS = {
  hourCycle: 'h23',
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
  hour: '2-digit',
  minute: '2-digit',
};
const formattersByTimeZone = new Map();

function createFormatter(timeZone) {
  try {
    return new Intl.DateTimeFormat('en-US', { ...FORMAT_OPTIONS, timeZone });
  } catch (error) {
    // Hermes can reject a valid name as an option, even that of the zone in which it formats by default.
    const localFormatter = new Intl.DateTimeFormat('en-US', FORMAT_OPTIONS);
    if (localFormatter.resolvedOptions().timeZone !== timeZone) throw error;
    return localFormatter;
  }
}

function getFormatter(timeZone) {
  const cacheKey = timeZone.toLowerCase();
  if (!formattersByTimeZone.has(cacheKey)) formattersByTimeZone.set(cacheKey, createFormatter(timeZone));
  return formattersByTimeZone.get(cacheKey);
}

export function isTimeZone(timeZone) {
  try {
    return Boolean(getFormatter(timeZone));
  } catch {
    return false;
  }
}

export const timeZoneSchema = z.string().max(64).refine(isTimeZone, 'expected an IANA time zone name');

/** Returns the wall-clock `{ date: 'yyyy-MM-dd', time: 'HH:mm' }` of `instant` in `timeZone`. */
export function toLocalDateTime(instant, timeZone) {
  const [month, day, year, hour, minute] = getFormatter(timeZone).format(new Date(instant)).match(/\d+/g);
  // Hermes on Android can format the first hour of a day as 24, whatever `hourCycle` is.
  return { date: `${year.padStart(4, '0')}-${month}-${day}`, time: `${hour === '24' ? '00' : hour}:${minute}` };
}

/**
 * Returns the ISO instant of a wall-clock time in `timeZone`. A repeated time resolves to its first
 * occurrence, and a time skipped by a daylight-saving change moves forward by the gap.
 */
export function toInstant({ date, time }, timeZone) {
  const getWallClockMs = (local) => Date.parse(`${local.date}T${local.time}:00Z`);
  const getOffsetMs = (epochMs) => getWallClockMs(toLocalDateTime(epochMs, timeZone)) - epochMs;
  const wallClockMs = getWallClockMs({ date, time });
  const offsets = [getOffsetMs(wallClockMs - DAY_MS), getOffsetMs(wallClockMs + DAY_MS)];
  const offsetMs = offsets.find((offset) => getOffsetMs(wallClockMs - offset) === offset) ?? offsets[0];
  return new Date(wallClockMs - offsetMs).toISOString();
}

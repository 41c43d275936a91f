import { DATE_ORDERS, toLocalDateTime } from '@roadlark/protocol';
import { cleanText } from './textCells.js';

const MIN_YEAR = 1970;
const MAX_YEAR = 2099;
const MAX_CELL_LENGTH = 80;
const DAY_MS = 86_400_000;
const UNIX_EPOCH_SERIAL = 25_569;

const MONTH_PATTERNS = [
  /^j[aä]n(?:uary?|ner)?$/,
  /^feb(?:r|ruary?|er)?$/,
  /^(?:mar|march|m(?:ä|ae)rz?|mrz)$/,
  /^apr(?:il)?$/,
  /^ma[iy]$/,
  /^jun[ei]?$/,
  /^jul[iy]?$/,
  /^aug(?:ust)?$/,
  /^sep(?:t|tember)?$/,
  /^o[ck]t(?:ober)?$/,
  /^nov(?:ember)?$/,
  /^de[cz](?:ember)?$/,
];
const COMPACT_DATE_PATTERNS = [
  /^((?:19|20)\d\d)(0\d|1[0-2])(\d\d)(?:[t ]?\d{6})?$/,
  /^(\d\d)(\d\d)(\d{4})$/,
  /^(\d\d?)([a-zä]{3,4})\.?(\d\d|\d{4})$/,
];
const WEEKDAY_PATTERN = /^(?:[a-z]+day|[a-z]+tag|mittwoch|mon|tue|wed|thu|fri|sat|sun|mo|di|mi|do|fr|sa|so)\b[., ]+/;
const TIME_PATTERN =
  /(?:t|,? (?:at |um )?)(\d{1,2}):(\d\d)(?::\d\d(?:[.,]\d+)?)? ?([ap]m|uhr)? ?(z|utc|gmt|[a-z]{2,3}[tz])? ?([+-]\d\d(?::?\d\d)?)?$/;

function formatDate(year, month, day) {
  if (!(year >= MIN_YEAR && year <= MAX_YEAR)) return null;
  const date = new Date(Date.UTC(year, month - 1, day));
  return date.getUTCMonth() === month - 1 && date.getUTCDate() === day ? date.toISOString().slice(0, 10) : null;
}

/** A two-digit year is at most one year in the future. */
function expandYear(text, currentYear) {
  if (text.length !== 2) return text.length === 4 ? Number(text) : NaN;
  return Number(text) + (2000 + Number(text) <= currentYear + 1 ? 2000 : 1900);
}

function assembleDate(parts, dateOrder, currentYear) {
  const [year, month, day] = ['Y', 'M', 'D'].map((letter) => parts[dateOrder.indexOf(letter)]);
  const monthNumber = /^\d\d?$/.test(month)
    ? Number(month)
    : MONTH_PATTERNS.findIndex((pattern) => pattern.test(month)) + 1;
  return /^\d\d?$/.test(day) ? formatDate(expandYear(year, currentYear), monthNumber, Number(day)) : null;
}

function parseSerialDate(serial) {
  const date = new Date((Math.floor(serial) - UNIX_EPOCH_SERIAL) * DAY_MS);
  return formatDate(date.getUTCFullYear(), date.getUTCMonth() + 1, date.getUTCDate());
}

function splitDate(text) {
  const compactMatch = COMPACT_DATE_PATTERNS.map((pattern) => pattern.exec(text)).find(Boolean);
  return compactMatch?.slice(1) ?? text.replace(/(?<=\d)(?:st|nd|rd|th)\b(?: of)?|\.$/g, '').split(/[-./, ]+/);
}

function parseCalendarDate(text, dateOrder, currentYear) {
  if (/^\d{5}(?:[.,]\d+)?$/.test(text)) return parseSerialDate(Number.parseInt(text, 10));
  const parts = splitDate(text);
  if (!parts.every((part) => /^(?:\d+|[a-zä]+)$/.test(part))) return null;
  const isYear = (part) => /^\d{4}$/.test(part);
  const isName = (part) => /^\D/.test(part);
  if (parts.length === 2 && parts.some(isYear)) {
    return assembleDate([...parts, '1'], isYear(parts[0]) ? 'YMD' : 'MYD', currentYear);
  }
  if (parts.length !== 3) return null;
  const evidentOrder = (isYear(parts[0]) && 'YMD') || (isName(parts[0]) && 'MDY') || (isName(parts[1]) && 'DMY');
  return assembleDate(parts, evidentOrder || dateOrder, currentYear);
}

/** Midnight UTC is how systems serialise a plain date, so only other UTC times move to `timeZone`. */
function applyTimeZone(date, [, hour, minute, meridiem, zone, offset], timeZone) {
  const isUtc = offset ? !/[1-9]/.test(offset) : ['z', 'utc', 'gmt'].includes(zone);
  const hours = meridiem?.endsWith('m') ? (hour % 12) + (meridiem === 'pm' ? 12 : 0) : Number(hour);
  const minutes = hours * 60 + Number(minute);
  return isUtc && minutes > 0 ? toLocalDateTime(Date.parse(date) + minutes * 60_000, timeZone).date : date;
}

/**
 * Returns the `yyyy-MM-dd` date in `cell`, or null. `dateOrder` applies only where neither a leading four-digit
 * year nor a month name fixes the order. A month without a day is its first day.
 */
export function parseDateCell(cell, { dateOrder, timeZone = 'UTC', currentYear = MAX_YEAR }) {
  const text = cleanText(cell)
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[‐-―]/g, '-')
    .replace(/([ap])\.m\./, '$1m');
  if (text.length > MAX_CELL_LENGTH) return null;
  const timeMatch = TIME_PATTERN.exec(text);
  const date = parseCalendarDate(text.slice(0, timeMatch?.index).replace(WEEKDAY_PATTERN, ''), dateOrder, currentYear);
  return date && timeMatch ? applyTimeZone(date, timeMatch, timeZone) : date;
}

export const isDateCell = (cell) => DATE_ORDERS.some((dateOrder) => parseDateCell(cell, { dateOrder }) !== null);

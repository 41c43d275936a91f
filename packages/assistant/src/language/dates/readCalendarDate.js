import { readNumber } from '../numbers/readNumber.js';
import { addDays, addMonths, createDate, getDateParts } from './calendar.js';
import { MONTH_NUMBERS, RELATIVE_DAY_OFFSETS } from './dateWords.js';

const MIN_YEAR = 1900;
const MAX_YEAR = 2100;
// 29 February recurs within 8 years, and any day of the month within 8 months.
const MAX_SEARCH_STEPS = 8;
const RELATIVE_DAYS = Array.from(RELATIVE_DAY_OFFSETS, ([phrase, dayCount]) => [phrase.split(' '), dayCount]);

const getValue = (tokens, index) => tokens[index]?.value ?? '';
const skipWord = (tokens, index, word) => (getValue(tokens, index) === word ? index + 1 : index);
const expandYear = (digits) => (digits ? Number(digits.length === 2 ? `20${digits}` : digits) : null);

/** Reads a year such as `2026`, "twenty twenty-six" or "zweitausendsechs". Returns `{ year, endIndex }` or null. */
export function readYear(tokens, index, { lang } = {}) {
  if (tokens[index]?.type === 'number' && !/^\d{4}$/.test(tokens[index].value)) return null;
  const first = readNumber(tokens, index, { lang });
  if (!first || first.isOrdinal) return null;
  if (first.value >= MIN_YEAR && first.value <= MAX_YEAR && Number.isInteger(first.value)) {
    return { year: first.value, endIndex: first.endIndex };
  }
  const isCentury = (first.value === 19 || first.value === 20) && tokens[first.endIndex]?.type === 'word';
  const second = isCentury ? readNumber(tokens, first.endIndex, { lang }) : null;
  if (!second || second.isOrdinal || !/^\d\d$/.test(second.value)) return null;
  return { year: first.value * 100 + second.value, endIndex: second.endIndex };
}

/** Returns the text of up to five tokens from `index` that no white space separates. */
function joinAttachedTokens(tokens, index) {
  let text = tokens[index].value;
  for (let next = index + 1; next < index + 5 && tokens[next]?.start === tokens[next - 1].end; next += 1) {
    text += tokens[next].value;
  }
  return text;
}

function readNumericParts(tokens, index, lang) {
  const text = joinAttachedTokens(tokens, index);
  const iso = /^(\d{4})[-/](\d\d?)[-/](\d\d?)$/.exec(text);
  if (iso) return { year: Number(iso[1]), month: Number(iso[2]), day: Number(iso[3]), endIndex: index + 5 };
  const dotted = /^(\d\d?)\.(\d\d?)\.(\d{4}|\d\d)?(?!\d)/.exec(text);
  if (dotted && (dotted[3] || lang === 'de')) {
    const endIndex = index + (dotted[3] ? 1 : 2);
    return { year: expandYear(dotted[3]), month: Number(dotted[2]), day: Number(dotted[1]), endIndex };
  }
  const slashed = /^(\d\d?)\/(\d\d?)\/(\d{4}|\d\d)$/.exec(text);
  if (!slashed) return null;
  const [first, second] = [Number(slashed[1]), Number(slashed[2])];
  const [day, month] = second > 12 ? [second, first] : [first, second];
  const isAmbiguous = lang !== 'de' && day <= 12 && day !== month;
  return { year: expandYear(slashed[3]), month, day, endIndex: index + 5, isAmbiguous };
}

function readMonthFirstParts(tokens, index, lang) {
  const month = MONTH_NUMBERS.get(getValue(tokens, index));
  const day = month && readNumber(tokens, skipWord(tokens, index + 1, 'the'), { lang });
  if (!day || readYear(tokens, index + 1, { lang })) return null;
  return { month, day: day.value, endIndex: day.endIndex };
}

function readDayFirstParts(tokens, index, { lang, allowDayOnly }) {
  const day = readNumber(tokens, index, { lang });
  if (!day) return null;
  const monthIndex = skipWord(tokens, day.endIndex, 'of');
  const month = MONTH_NUMBERS.get(getValue(tokens, monthIndex));
  if (month) return { month, day: day.value, endIndex: monthIndex + 1 };
  if (!day.isOrdinal) return null;
  const ordinalMonth = /ten$/.test(getValue(tokens, day.endIndex)) && readNumber(tokens, day.endIndex, { lang });
  if (ordinalMonth?.isOrdinal) return { month: ordinalMonth.value, day: day.value, endIndex: ordinalMonth.endIndex };
  return allowDayOnly ? { day: day.value, endIndex: day.endIndex } : null;
}

function readWordParts(tokens, index, options) {
  const parts = readMonthFirstParts(tokens, index, options.lang) ?? readDayFirstParts(tokens, index, options);
  return parts?.month ? { ...parts, ...readYear(tokens, skipWord(tokens, parts.endIndex, ','), options) } : parts;
}

function resolveParts({ year, month, day }, { today, direction }) {
  if (year) return createDate(year, month, day);
  const sign = direction === 'future' ? 1 : -1;
  for (let step = 0; step <= MAX_SEARCH_STEPS; step += 1) {
    const base = getDateParts(addMonths(today, sign * step * (month ? 12 : 1)));
    const date = createDate(base.year, month ?? base.month, day);
    if (date && (sign > 0 ? date >= today : date <= today)) return date;
  }
  return null;
}

/**
 * Reads one calendar date at `tokens[index]`: `2026-07-09`, `9.7.2026`, `9.7.`, `9/7/2026`, "9 July", "ninth of
 * July 2026", "July 9th" or "neunten Juli"; with `allowDayOnly` also a bare ordinal. A missing year or month is
 * the nearest one in `direction` (`past` or `future`), `today` included.
 *
 * Returns `{ date, endIndex, hasYear, hasMonth, isAmbiguous }` or null. `isAmbiguous` marks an English date with
 * slashes that was read day first and is also valid month first.
 */
export function readCalendarDate(tokens, index, { lang, today, direction = 'past', allowDayOnly = false }) {
  const numericParts = tokens[index]?.type === 'number' ? readNumericParts(tokens, index, lang) : null;
  const parts = numericParts ?? readWordParts(tokens, index, { lang, allowDayOnly });
  const date = parts && resolveParts(parts, { today, direction });
  if (!date) return null;
  const { endIndex, year, month, isAmbiguous = false } = parts;
  return { date, endIndex, hasYear: Boolean(year), hasMonth: Boolean(month), isAmbiguous };
}

/** Reads "yesterday", "übermorgen" and the like. Returns `{ date, endIndex }` or null. */
export function readRelativeDay(tokens, index, { today }) {
  const [words, dayCount] =
    RELATIVE_DAYS.find(([phrase]) => phrase.every((word, offset) => getValue(tokens, index + offset) === word)) ?? [];
  return words ? { date: addDays(today, dayCount), endIndex: index + words.length } : null;
}

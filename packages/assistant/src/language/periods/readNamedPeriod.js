import {
  MONTH_NUMBERS,
  WEEKDAY_NUMBERS,
  addDays,
  addMonths,
  createDate,
  getDateParts,
  getIsoWeek,
  getIsoWeekStart,
  getPreviousWeekday,
  readCalendarDate,
  readRelativeDay,
  readYear,
} from '../dates/index.js';
import { readNumber } from '../numbers/index.js';
import { createFixedExpression, createYearPartExpression } from './periodExpressions.js';
import { createCalendarPeriod, createRange } from './periodMath.js';
import * as words from './periodWords.js';

const MONTHS_BY_UNIT = { month: 1, quarter: 3, halfYear: 6 };
const MAX_ELLIPSIS_DISTANCE = 8;
const YEAR_OFFSETS = { current: 0, previous: -1, preceding: -1, secondPrevious: -2, next: 1 };

/** Reads "ninety seven", "oh four" or "'04" as a year between `firstYear` and today's. */
function readShortYear(tokens, index, { lang, today, firstYear }, isExpected) {
  const prefixLength =
    /^(twenty|zwanzig)$/.test(tokens[index]?.value) && /^(oh|o|null)$/.test(tokens[index + 1]?.value) ? 1 : 0;
  const isMarked = /^('|oh|o|null)$/.test(tokens[index + prefixLength]?.value);
  const number = readNumber(tokens, isMarked ? index + prefixLength + 1 : index, { lang });
  if (!number || number.isOrdinal) return null;
  const hasTwoDigits = isMarked || /^0\d$/.test(tokens[index].value);
  if (!hasTwoDigits && number.value < (isExpected ? 10 : 60)) return null;
  const year = [2000 + number.value, 1900 + number.value].find(
    (candidate) => number.value < 100 && candidate >= firstYear && candidate <= getDateParts(today).year,
  );
  return Number.isInteger(year) ? { year, endIndex: number.endIndex } : null;
}

function readNumberedYear(tokens, index, options, isExpected = false) {
  const noun = words.readYearNoun(tokens, index);
  const startIndex = noun?.endIndex ?? index;
  const year =
    readYear(tokens, startIndex, options) ?? readShortYear(tokens, startIndex, options, isExpected || Boolean(noun));
  return year && !options.isQuantity?.(index, year) ? year : null;
}

function readRelativeYear(tokens, index, { today }) {
  const currentYear = getDateParts(today).year;
  const idiom = words.readIdiomWords(tokens, index);
  if (idiom?.value === 'offset year -1') return { year: currentYear - 1, endIndex: idiom.endIndex, isRelative: true };
  const position = words.readPosition(tokens, index);
  const unit = position && words.readSingularUnit(tokens, position.endIndex);
  if (unit?.value !== 'year' || !(position.value in YEAR_OFFSETS)) return null;
  return { year: currentYear + YEAR_OFFSETS[position.value], endIndex: unit.endIndex, isRelative: true };
}

/** Reads the year that follows a part of a year: "2026", "of last year", "des Jahres". `year` is undefined if absent. */
export function readYearSuffix(tokens, index, options) {
  const link = words.readYearLink(tokens, index);
  const isSeparated = /^[/.-]$/.test(tokens[index]?.value) && tokens[index + 1]?.type === 'number';
  const startIndex = link?.endIndex ?? (isSeparated ? index + 1 : index);
  const year = readNumberedYear(tokens, startIndex, options, true) ?? readRelativeYear(tokens, startIndex, options);
  const noun = link?.value === 'genitive' ? words.readYearNoun(tokens, startIndex) : null;
  return year ?? { endIndex: noun?.endIndex ?? index };
}

export function readYearPart(tokens, index, createPeriod, options) {
  const { year, endIndex } = readYearSuffix(tokens, index, options);
  return createYearPartExpression({ createPeriod, year, today: options.today }, endIndex);
}

/** Returns week, month, quarter or half `position` of `year`, or null when there is none. */
export function createIndexedPeriod(year, unit, position) {
  if (!Number.isInteger(position) || position < 1 || position > 53) return null;
  const date = unit === 'week' ? getIsoWeekStart(year, position) : createDate(year, position * MONTHS_BY_UNIT[unit], 1);
  return date && (unit !== 'week' || getIsoWeek(date).year === year) ? createCalendarPeriod(date, unit) : null;
}

export function createDayPeriod(year, month, day) {
  const date = createDate(year, month, day);
  return date && createCalendarPeriod(date, 'day');
}

function readDay(tokens, index, options) {
  const relativeDay = readRelativeDay(tokens, index, options);
  if (relativeDay) return createFixedExpression(createCalendarPeriod(relativeDay.date, 'day'), relativeDay.endIndex);
  const weekdayIndex = words.readPosition(tokens, index)?.value === 'previous' ? index + 1 : index;
  const weekday = WEEKDAY_NUMBERS.get(tokens[weekdayIndex]?.value);
  if (weekday && !/^(a|any|every|each|einem|jeden)$/.test(tokens[index - 1]?.value)) {
    const period = createCalendarPeriod(getPreviousWeekday(options.today, weekday), 'day');
    return { ...createFixedExpression(period, weekdayIndex + 1), isWeekday: true };
  }
  const calendarDate = readCalendarDate(tokens, index, options);
  // German puts the day first, so the number in "Mai siebzehn" is a year.
  if (!calendarDate || (options.lang === 'de' && MONTH_NUMBERS.has(tokens[index].value))) return null;
  const { year, month, day } = getDateParts(calendarDate.date);
  const createPeriod = (periodYear) => (calendarDate.isAmbiguous ? null : createDayPeriod(periodYear, month, day));
  return calendarDate.hasYear
    ? createYearPartExpression({ createPeriod, year, today: options.today }, calendarDate.endIndex)
    : readYearPart(tokens, calendarDate.endIndex, createPeriod, options);
}

function readMonth(tokens, index, options) {
  const monthIndex = /^(month|monat)$/.test(tokens[index].value)
    ? index + (tokens[index + 1]?.value === 'of' ? 2 : 1)
    : index;
  const month = MONTH_NUMBERS.get(tokens[monthIndex]?.value);
  const isModalVerb = tokens[index].value === 'may' && /^(i|we|be|have)$/.test(tokens[index + 1]?.value);
  if (!month || isModalVerb) return null;
  // "The March quarter" ends in March.
  if (month % 3 === 0 && tokens[monthIndex + 1]?.value === 'quarter')
    return readYearPart(tokens, monthIndex + 2, (year) => createIndexedPeriod(year, 'quarter', month / 3), options);
  return readYearPart(tokens, monthIndex + 1, (year) => createIndexedPeriod(year, 'month', month), options);
}

/** Reads "last May": the latest one that has ended. */
function readPreviousMonth(tokens, index, options) {
  const position = words.readPosition(tokens, index);
  const month =
    position?.value === 'previous' && position.endIndex in tokens && readMonth(tokens, position.endIndex, options);
  if (!month?.isYearless || !MONTH_NUMBERS.has(tokens[position.endIndex].value)) return null;
  const period = month.computePeriod();
  const year = getDateParts(period.startDate).year - Number(period.endDate >= options.today);
  return { ...createFixedExpression(month.computePeriod({ year }), month.endIndex), year };
}

/** Reads `2026-07`, `07/2026` and `07.2026`. */
function readNumericMonth(tokens, index, { today }) {
  const length = tokens[index].value.includes('.') ? 1 : 3;
  const text = tokens
    .slice(index, index + length)
    .map(({ value }) => value)
    .join('');
  const [, month, year] = /^(\d\d?)[/.]((?:19|20)\d\d)$/.exec(text.replace(/^(\d{4})-(\d\d)$/, '$2/$1')) ?? [];
  if (!year || Number(month) > 12) return null;
  const createPeriod = (periodYear) => createIndexedPeriod(periodYear, 'month', Number(month));
  return createYearPartExpression({ createPeriod, year: Number(year), today }, index + length);
}

/** Reads "Q3", "week 12" and "second half" as `{ unit, position, isOrdinal, endIndex }`. */
function readUnitPosition(tokens, index, options) {
  const prefix = words.readIndexedUnit(tokens, index);
  const number = readNumber(tokens, prefix?.endIndex ?? index, options);
  if (!number || number.isOrdinal === Boolean(prefix) || number.value > 53) return null;
  const suffix = prefix
    ? null
    : (words.readSingularUnit(tokens, number.endIndex) ?? words.readHalfWord(tokens, number.endIndex));
  const unit = (prefix ?? suffix)?.value;
  if (!['week', 'quarter', 'halfYear'].includes(unit)) return null;
  return { unit, position: number.value, isOrdinal: number.isOrdinal, endIndex: (suffix ?? number).endIndex };
}

/** Reads a number that borrows its unit from the one listed with it: "first and second quarter", "week 10 versus 11". */
function readEllipticPosition(tokens, index, options) {
  const number = readNumber(tokens, index, options);
  if (!number || number.value > 53) return null;
  const link = words.readListLink(tokens, number.endIndex);
  const following = number.isOrdinal && link && readUnitPosition(tokens, link.endIndex, options);
  const preceding = Array.from({ length: Math.min(index, MAX_ELLIPSIS_DISTANCE) }, (_, offset) =>
    readUnitPosition(tokens, index - offset - 1, options),
  ).find(
    (sibling) =>
      sibling &&
      words.readListLink(tokens, readYearSuffix(tokens, sibling.endIndex, options).endIndex)?.endIndex === index,
  );
  // The number in "zum ersten Mal" or "and five products" has a noun of its own.
  const sibling = following || (options.isCountedNoun?.(number.endIndex) ? null : preceding);
  return sibling?.isOrdinal === number.isOrdinal
    ? { unit: sibling.unit, position: number.value, endIndex: number.endIndex }
    : null;
}

function readIndexedPeriod(tokens, index, options) {
  const { unit, position, endIndex } =
    readUnitPosition(tokens, index, options) ?? readEllipticPosition(tokens, index, options) ?? {};
  return unit ? readYearPart(tokens, endIndex, (year) => createIndexedPeriod(year, unit, position), options) : null;
}

/** True in "the fall of 2026" and "last fall", false in "did revenue fall" and "the fall in revenue". */
function isFallSeason(tokens, index) {
  const words = tokens.map(({ value }) => value);
  const [before, after] = [words.slice(0, index).join(' '), words.slice(index + 1).join(' ')];
  if (/^(of )?(\d{4}|twenty)\b|^of (last|this) year/.test(after))
    return (
      !/\b(did|does) (?!.*\b(in|for|the|during)$)|(est|\ba|jeden)$/.test(before) &&
      !/^\d+ (to|vs|versus) \d/.test(after)
    );
  if (/\b(in|during|this|last|since)( the)?$/.test(before)) return true;
  return (
    /(^|\b(for|of|the|our|and|or|versus|vs))$/.test(before) &&
    !/^(in|of|from)\b/.test(after) &&
    !/\b(rise|grow) \w+$/.test(before)
  );
}

function readSeason(tokens, index, options) {
  const season = words.readSeason(tokens, index);
  if (!season || (tokens[index].value === 'fall' && !isFallSeason(tokens, index))) return null;
  const [firstMonth, monthCount] = season.value.split(' ').map(Number);
  const createPeriod = (year) => {
    const startDate = createDate(year, firstMonth, 1);
    return startDate && createRange(startDate, addDays(addMonths(startDate, monthCount), -1));
  };
  return readYearPart(tokens, season.endIndex, createPeriod, options);
}

function readWholeYear(tokens, index, options) {
  const { year, endIndex } = readNumberedYear(tokens, index, options) ?? {};
  if (!year) return null;
  const expression = createFixedExpression(createCalendarPeriod(`${year}-01-01`, 'year'), endIndex);
  return { ...expression, year, isBareYear: true };
}

/** Readers of periods that have a name of their own, such as a date, a month, a quarter or a year. */
export const NAMED_PERIOD_READERS = [
  readDay,
  readMonth,
  readPreviousMonth,
  readNumericMonth,
  readIndexedPeriod,
  readSeason,
  readWholeYear,
];

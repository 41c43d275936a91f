// Each reader returns `{ endIndex, ...parts }` or null. `combineTimeParts` describes the parts.
import {
  MONTH_NUMBERS,
  WEEKDAY_NUMBERS,
  addDays,
  getDateParts,
  readCalendarDate,
  readRelativeDay,
} from '../../language/dates/index.js';
import { readNumber } from '../../language/numbers/index.js';
import { isFunctionWord, matchKey } from '../vocabulary/index.js';
import { addDuration, readDuration } from './durations.js';
import { readPeriod, readRelativePeriod } from './readPeriodParts.js';

// A German speaker counts both ends of a week: "in acht Tagen" after a weekday is one week later.
const WEEK_COUNTS_BY_DAY_COUNT = { 7: 1, 8: 1, 14: 2 };

function readOffset(tokens, index, options) {
  const { vocabulary, today } = options;
  const futureIndex = vocabulary.futureDurationPrefixes.matchAt(tokens, index);
  const pastIndex = vocabulary.pastDurationPrefixes.matchAt(tokens, index);
  const duration = readDuration(tokens, futureIndex || pastIndex || index, options);
  if (!duration) return null;
  const { count, unit, endIndex } = duration;
  const pastEndIndex = pastIndex ? endIndex : vocabulary.pastDurationSuffixes.matchAt(tokens, endIndex);
  if (pastEndIndex && !futureIndex)
    return { day: { past: addDuration(today, { count: -count, unit }) }, endIndex: pastEndIndex };
  const weekCount = { week: Math.trunc(count), day: WEEK_COUNTS_BY_DAY_COUNT[count] }[unit];
  if (futureIndex) return { offset: { count, unit, weekCount }, endIndex };
  const anchorIndex = vocabulary.durationAnchors.matchAt(tokens, endIndex) || endIndex;
  if (
    /^(now|jetzt)$/.test(tokens[anchorIndex]?.value) ||
    (anchorIndex > endIndex && /^(today|heute)$/.test(tokens[anchorIndex]?.value))
  )
    return { offset: { count, unit }, endIndex: anchorIndex + 1 };
  const isAnchored =
    (anchorIndex > endIndex && readWeekday(tokens, anchorIndex, options)) ||
    (vocabulary.lang === 'en' && readRelativeDay(tokens, anchorIndex, options));
  return weekCount && isAnchored ? { offset: { count, unit, weekCount }, endIndex: anchorIndex } : null;
}

function readNamedDay(tokens, index, { vocabulary, today }) {
  const named = matchKey(vocabulary.namedDays, tokens, index);
  const [dayCount, dayPart] = named?.key.split(' ') ?? [];
  const isMorningNoun = tokens[index].value === 'morgen' && /^(am|den|dem)$/.test(tokens[index - 1]?.value ?? '');
  const relative = named
    ? { ...named, date: addDays(today, Number(dayCount)) }
    : readRelativeDay(tokens, index, { today });
  if (!relative || isMorningNoun) return null;
  const { date, endIndex } = relative;
  const day = { past: date <= today ? date : null, future: date >= today ? date : null, isRelative: true };
  return { day, endIndex, ...(dayPart && { dayPart }) };
}

/** Rejects "the second depot", "two may be" and "in June twenty boxes". */
function isPlausibleDate(tokens, index, { endIndex, hasMonth }, vocabulary) {
  const next = tokens[endIndex];
  if (hasMonth) {
    const dayIndex = MONTH_NUMBERS.has(tokens[index].value) ? index + 1 : index;
    const day = readNumber(tokens, dayIndex, vocabulary);
    return !day || day.isOrdinal || (tokens[dayIndex].type === 'number' && !vocabulary.units.has(next));
  }
  const previous = tokens[index - 1]?.value ?? '';
  if (!/^(the|am|zum|vom|de[mnr]|bis)$/.test(previous) && !WEEKDAY_NUMBERS.has(previous)) return false;
  const isOrdinalOfList =
    readNumber(tokens, index, vocabulary).value <= 3 &&
    /^(the|de[nr])$/.test(previous) &&
    tokens[index - 2]?.type !== 'word' &&
    !WEEKDAY_NUMBERS.has(tokens[index - 3]?.value);
  if (isOrdinalOfList) return false;
  if (next?.type !== 'word' || vocabulary.actionVerbs.has(next)) return true;
  if (matchKey(vocabulary.timeUnits, tokens, endIndex) || vocabulary.ordinalNouns.has(next)) return false;
  return isFunctionWord(next, vocabulary) || readNumber(tokens, index, vocabulary).value > 3;
}

function readDate(tokens, index, { vocabulary, today }) {
  const startIndex = vocabulary.weekStartPrefixes.matchAt(tokens, index) || index;
  const readInDirection = (direction) =>
    readCalendarDate(tokens, startIndex, { lang: vocabulary.lang, today, direction, allowDayOnly: true });
  const future = readInDirection('future');
  if (!future || !isPlausibleDate(tokens, startIndex, future, vocabulary)) return null;
  const monthIndex = tokens[future.endIndex]?.value === 'of' ? future.endIndex + 1 : future.endIndex;
  const month = future.hasMonth ? null : readRelativePeriod(tokens, monthIndex, { vocabulary, today }, 'start');
  if (month?.unit === 'month') {
    const date = addDays(month.startDate, getDateParts(future.date).day - 1);
    return { day: { [date < today ? 'past' : 'future']: date }, endIndex: month.endIndex };
  }
  const past = readInDirection('past');
  const day = { past: past?.date <= today ? past.date : null, future: future.date >= today ? future.date : null };
  return { day, endIndex: future.endIndex };
}

function readWeekday(tokens, index, { vocabulary }) {
  const weekendEndIndex = vocabulary.weekends.matchAt(tokens, index);
  if (weekendEndIndex) return { weekday: { number: 6, isWeekend: true }, endIndex: weekendEndIndex };
  const modifier = vocabulary.timeConnectors.has(tokens[index])
    ? null
    : matchKey(vocabulary.periodOffsets, tokens, index);
  const nameIndex = modifier?.endIndex ?? index;
  const number = WEEKDAY_NUMBERS.get(tokens[nameIndex]?.value.replace(/'s$/, ''));
  if (!number) return null;
  const pastEndIndex = vocabulary.pastWeekdaySuffixes.matchAt(tokens, nameIndex + 1);
  if (pastEndIndex) return { weekday: { number, periodOffset: -1 }, endIndex: pastEndIndex };
  const weekday = { number, periodOffset: modifier ? Number(modifier.key) : 0 };
  const isWeekLater =
    tokens[nameIndex + 1]?.value === 'week' && !/^(after|\d+)$/.test(tokens[nameIndex + 2]?.value ?? '');
  return isWeekLater
    ? { weekday, offset: { weekCount: 1 }, endIndex: nameIndex + 2 }
    : { weekday, endIndex: nameIndex + 1 };
}

export const DAY_READERS = [readOffset, readDate, readNamedDay, readWeekday, readPeriod];

// Each reader returns `{ endIndex, ...parts }` or null. `combineTimeParts` describes the parts.
import {
  MONTH_NUMBERS,
  WEEKDAY_NUMBERS,
  addDays,
  addPeriods,
  createDate,
  getDateParts,
  getIsoWeek,
  getIsoWeekStart,
  getIsoWeekday,
  getPeriodEnd,
  getPeriodStart,
  readCalendarDate,
  readRelativeDay,
  readYear,
} from '../../language/dates/index.js';
import { readNumber } from '../../language/numbers/index.js';
import { isFunctionWord, matchKey } from '../vocabulary/index.js';

const MAX_DURATION_COUNT = 500;
const WEEKDAYS_BY_POSITION = { start: 1, middle: 3, end: 5 };
// A German speaker counts both ends of a week: "in acht Tagen" after a weekday is one week later.
const WEEK_COUNTS_BY_DAY_COUNT = { 7: 1, 8: 1, 14: 2 };

/** Reads a length of time such as "three weeks" or "half an hour" as `{ count, unit, endIndex }`. */
export function readDuration(tokens, index, { vocabulary }) {
  const fixed = matchKey(vocabulary.fixedDurations, tokens, index);
  if (fixed) return { count: parseInt(fixed.key, 10), unit: fixed.key.split(' ')[1], endIndex: fixed.endIndex };
  const vague = matchKey(vocabulary.vagueCounts, tokens, index);
  const number = vague
    ? { value: Number(vague.key), endIndex: vague.endIndex }
    : readNumber(tokens, index, { lang: vocabulary.lang, allowArticle: true });
  if (!number || number.isOrdinal || number.value > MAX_DURATION_COUNT) return null;
  const unitIndex = tokens[number.endIndex]?.value === '-' ? number.endIndex + 1 : number.endIndex;
  const unit = matchKey(vocabulary.timeUnits, tokens, unitIndex);
  if (unit?.key === 'fortnight') return { count: number.value * 2, unit: 'week', endIndex: unit.endIndex };
  return unit && { count: number.value, unit: unit.key, endIndex: unit.endIndex };
}

export function addDuration(date, { count, unit }) {
  if (unit === 'minute' || unit === 'hour') return addDays(date, Math.trunc(count / (unit === 'hour' ? 24 : 1440)));
  if (unit === 'workday') {
    let result = date;
    for (let remainingCount = Math.abs(count); remainingCount > 0;) {
      result = addDays(result, Math.sign(count));
      if (getIsoWeekday(result) <= 5) remainingCount -= 1;
    }
    return result;
  }
  const daysPerUnit = { day: 1, week: 7, month: 30, quarter: 91, year: 365 }[unit];
  return addDays(addPeriods(date, Math.trunc(count), unit), Math.trunc((count % 1) * daysPerUnit));
}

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
  if (tokens[anchorIndex]?.value === 'now') return { offset: { count, unit }, endIndex: anchorIndex + 1 };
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
  const weekday = { number, periodOffset: modifier ? Number(modifier.key) : 0 };
  const isWeekLater =
    tokens[nameIndex + 1]?.value === 'week' && !/^(after|\d+)$/.test(tokens[nameIndex + 2]?.value ?? '');
  return isWeekLater
    ? { weekday, offset: { weekCount: 1 }, endIndex: nameIndex + 2 }
    : { weekday, endIndex: nameIndex + 1 };
}

function readCalendarWeek(tokens, index, { vocabulary, today }) {
  const labelEndIndex = vocabulary.calendarWeeks.matchAt(tokens, index);
  const number = readNumber(tokens, labelEndIndex || index, vocabulary);
  if (!number || !Number.isInteger(number.value) || number.value < 1 || number.value > 53) return null;
  const isRate = vocabulary.rateWords.has(tokens[index - 1]) && vocabulary.timeUnits.week.has(tokens[index]);
  const endIndex = labelEndIndex
    ? number.endIndex
    : number.isOrdinal && vocabulary.calendarWeeks.matchAt(tokens, number.endIndex);
  if (!endIndex || isRate || (!labelEndIndex && vocabulary.timeUnits.week.has(tokens[number.endIndex]))) return null;
  const { year, week } = getIsoWeek(today);
  return { unit: 'week', startDate: getIsoWeekStart(number.value < week ? year + 1 : year, number.value), endIndex };
}

function readRelativePeriod(tokens, index, { vocabulary, today }, position) {
  const prefix = matchKey(vocabulary.periodOffsets, tokens, index);
  const unit = matchKey(vocabulary.timeUnits, tokens, prefix?.endIndex ?? index);
  if (
    !['week', 'month', 'quarter', 'year'].includes(unit?.key) ||
    (/(s|en)$/.test(tokens[unit.endIndex - 1].value) && !position)
  )
    return null;
  const suffix = matchKey(vocabulary.periodOffsetSuffixes, tokens, unit.endIndex);
  const isBare = !prefix || vocabulary.timeConnectors.has(tokens[prefix.endIndex - 1]);
  if (isBare && !suffix && !position) return null;
  const startDate = addPeriods(getPeriodStart(today, unit.key), Number((suffix ?? prefix)?.key ?? 0), unit.key);
  return { unit: unit.key, startDate, endIndex: (suffix ?? unit).endIndex };
}

function readMonth(tokens, index, { vocabulary, today }, position) {
  const month = MONTH_NUMBERS.get(tokens[index]?.value);
  if (!month || !(position || vocabulary.monthPrepositions.has(tokens[index - 1]))) return null;
  const current = getDateParts(today);
  const { year = current.year + Number(month < current.month), endIndex = index + 1 } =
    readYear(tokens, index + 1, vocabulary) ?? {};
  return { unit: 'month', startDate: createDate(year, month, 1), endIndex };
}

/** Reads a week, month, quarter or year. Without a position, a period means its start, and the current one its end. */
function readPeriod(tokens, index, options) {
  const { vocabulary, today } = options;
  const named = matchKey(vocabulary.namedPeriods, tokens, index);
  const prefix = matchKey(vocabulary.periodPositions, tokens, index);
  const [namedUnit, spokenPosition = prefix?.key] = named?.key.split(' ') ?? [];
  const periodIndex = prefix ? prefix.endIndex + Number(tokens[prefix.endIndex]?.value === '-') : index;
  const period = named
    ? {
        ...named,
        unit: namedUnit,
        startDate: addPeriods(getPeriodStart(today, namedUnit), Number(spokenPosition === 'start'), namedUnit),
      }
    : (readCalendarWeek(tokens, periodIndex, options) ??
      readRelativePeriod(tokens, periodIndex, options, spokenPosition) ??
      readMonth(tokens, periodIndex, options, spokenPosition));
  if (!period) return null;
  const { unit, startDate, endIndex } = period;
  const endDate = getPeriodEnd(startDate, unit);
  const position = spokenPosition ?? (startDate <= today ? 'end' : 'start');
  if (unit === 'week') return { week: { startDate, defaultWeekday: WEEKDAYS_BY_POSITION[position] }, endIndex };
  const middleDate = addDays(startDate, { month: 14, quarter: 45, year: 180 }[unit]);
  const date = { start: startDate, middle: middleDate, end: endDate }[position];
  return { day: { future: date >= today ? date : null, isVague: !spokenPosition }, endIndex };
}

export const DAY_READERS = [readOffset, readDate, readNamedDay, readWeekday, readPeriod];

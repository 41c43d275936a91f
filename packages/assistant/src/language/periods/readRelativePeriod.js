import { addDays, addPeriods, getDateParts, getPeriodStart } from '../dates/index.js';
import { readNumber } from '../numbers/index.js';
import {
  createCalendarExpression,
  createFixedExpression,
  createOffsetExpression,
  createShiftExpression,
} from './periodExpressions.js';
import {
  clipToToday,
  createCalendarPeriod,
  createPeriodToDate,
  createRange,
  createTrailingPeriod,
  shiftPeriod,
} from './periodMath.js';
import * as words from './periodWords.js';
import { readYearPart, readYearSuffix } from './readNamedPeriod.js';

const MAX_COUNTS = { day: 36_500, week: 5200, month: 1200, quarter: 400, halfYear: 200, year: 100 };
const CALENDAR_OFFSETS = { current: 0, previous: -1, complete: -1, secondPrevious: -2 };
const ANCHORED_OFFSETS = { preceding: -1, following: 1, next: 1 };

/** Reads "six months", "a year" or "half a year" as `{ count, unit, endIndex, hasNumber }`. */
export function readDuration(tokens, index, { lang }) {
  const number =
    tokens[index]?.value === 'beiden'
      ? { value: 2, endIndex: index + 1 }
      : readNumber(tokens, index, { lang, allowArticle: true });
  const unitIndex = number?.endIndex ?? index;
  const unit = (number && words.readPluralUnit(tokens, unitIndex)) ?? words.readSingularUnit(tokens, unitIndex);
  if (!unit || number?.isOrdinal || (!number && unit.value !== 'halfYear')) return null;
  const isFractionalYear = unit.value === 'year' && !Number.isInteger(number.value);
  const count = isFractionalYear ? number.value * 12 : (number?.value ?? 1);
  const countedUnit = isFractionalYear ? 'month' : unit.value;
  if (!Number.isInteger(count) || count < 1 || count > MAX_COUNTS[countedUnit]) return null;
  return { count, unit: countedUnit, endIndex: unit.endIndex, hasNumber: Boolean(readNumber(tokens, index, { lang })) };
}

function createYearEdge(year, { count, unit }, isStart) {
  const startDate = `${year}-01-01`;
  const range = isStart
    ? createRange(startDate, addDays(addPeriods(startDate, count, unit), -1))
    : createRange(addPeriods(`${year + 1}-01-01`, -count, unit), `${year}-12-31`);
  return count === 1 && unit !== 'week' ? createCalendarPeriod(range.startDate, unit) : range;
}

function moveToYear(expression, { year, endIndex }, today) {
  if (!year) return expression;
  const period = shiftPeriod(expression.computePeriod(), year - getDateParts(today).year, 'year');
  return { ...createFixedExpression(period, endIndex), year };
}

function readIdiom(tokens, index, options) {
  const idiom = words.readIdiomWords(tokens, index);
  if (!idiom) return null;
  const { today } = options;
  const { endIndex } = idiom;
  const [kind, unit, countText, anchorUnit] = idiom.value.split(' ');
  const count = Number(countText);
  if (kind === 'all') return { ...createFixedExpression(createRange(null, null), endIndex), isAllTime: true };
  if (kind === 'enclosing') {
    const computePeriod = ({ anchor } = {}) =>
      clipToToday(createCalendarPeriod(anchor?.startDate ?? today, unit), today);
    return readYearSuffix(tokens, endIndex, options).year ? null : { endIndex, isRelative: true, computePeriod };
  }
  if (kind === 'calendar') return createCalendarExpression({ unit, count, today }, endIndex);
  if (kind === 'trailing') return createFixedExpression(createTrailingPeriod(today, count, unit), endIndex);
  if (kind === 'offset') return createOffsetExpression({ unit: unit === 'any' ? null : unit, count, today }, endIndex);
  if (kind === 'shift') {
    const defaultAnchor =
      anchorUnit === 'year' ? createPeriodToDate(today, unit) : createCalendarPeriod(today, anchorUnit);
    return createShiftExpression({ unit, getCount: () => count, defaultAnchor }, endIndex);
  }
  const toDate = createFixedExpression(createPeriodToDate(today, unit), endIndex);
  return { ...moveToYear(toDate, readYearSuffix(tokens, endIndex, options), today), isToDate: true };
}

/** Reads "the last 30 days" and "the first three months of 2026". */
function readPositionedDuration(tokens, index, options) {
  const position = words.readPosition(tokens, index);
  const duration = position && readDuration(tokens, position.endIndex, options);
  if (!duration || /^(halbjahr|jahreshaelfte)/.test(tokens[position.endIndex].value)) return null;
  const { today } = options;
  const { count, unit, endIndex } = duration;
  const suffix = readYearSuffix(tokens, endIndex, options);
  if (position.value === 'first' || (position.value === 'previous' && suffix.year < getDateParts(today).year)) {
    return readYearPart(
      tokens,
      endIndex,
      (year) => createYearEdge(year, duration, position.value === 'first'),
      options,
    );
  }
  if (position.value === 'next') {
    return createFixedExpression(createRange(addDays(today, 1), addPeriods(today, count, unit)), endIndex);
  }
  const isComplete = unit === 'quarter' || position.value === 'complete';
  const nextStartDate = getPeriodStart(today, unit);
  const period = isComplete
    ? createRange(addPeriods(nextStartDate, -count, unit), addDays(nextStartDate, -1))
    : createTrailingPeriod(today, count, unit);
  if (position.value === 'preceding') {
    const computePeriod = ({ anchor } = {}) =>
      anchor?.startDate
        ? createRange(addPeriods(anchor.startDate, -count, unit), addDays(anchor.startDate, -1))
        : period;
    return { endIndex, isRelative: true, computePeriod };
  }
  return ['previous', 'trailing', 'complete'].includes(position.value) ? createFixedExpression(period, endIndex) : null;
}

/** Reads "this month", "last year" and "the last quarter of 2026". */
function readPositionedUnit(tokens, index, options) {
  const position = words.readPosition(tokens, index);
  if (!position) return null;
  // A transcript has no apostrophe in "last years revenue".
  const isPossessive = /^(last|this)$/.test(tokens[index].value) && tokens[index - 1]?.value !== 'the';
  const unitWord =
    words.readSingularUnit(tokens, position.endIndex) ??
    (isPossessive && words.readPluralUnit(tokens, position.endIndex));
  if (!unitWord) return null;
  const { today } = options;
  const { value: unit, endIndex } = unitWord;
  const suffix = unit === 'year' ? {} : readYearSuffix(tokens, endIndex, options);
  if (
    suffix.year &&
    (['first', 'final'].includes(position.value) ||
      (position.value === 'previous' && suffix.year < getDateParts(today).year))
  ) {
    const createPeriod = (year) => createYearEdge(year, { count: 1, unit }, position.value === 'first');
    return readYearPart(tokens, endIndex, createPeriod, options);
  }
  if (position.value === 'current' && suffix.year < getDateParts(today).year) {
    return moveToYear(createFixedExpression(createCalendarPeriod(today, unit), endIndex), suffix, today);
  }
  if (position.value === 'trailing') return createFixedExpression(createTrailingPeriod(today, 1, unit), endIndex);
  if (position.value in ANCHORED_OFFSETS) {
    return createOffsetExpression({ unit, count: ANCHORED_OFFSETS[position.value], today }, endIndex);
  }
  const count = CALENDAR_OFFSETS[position.value];
  return count === undefined ? null : createCalendarExpression({ unit, count, today }, endIndex);
}

/** Reads "the year before", "two months ago" and "die 30 Tage davor". */
function readOffsetUnit(tokens, index, options) {
  const singularUnit = words.readSingularUnit(tokens, index);
  const duration =
    readDuration(tokens, index, options) ?? (singularUnit && { ...singularUnit, count: 1, unit: singularUnit.value });
  const offset = duration && words.readOffsetWord(tokens, duration.endIndex);
  if (!offset) return null;
  const { today } = options;
  const { count, unit } = duration;
  if (offset.value === 'beforeLast') return createCalendarExpression({ unit, count: -2, today }, offset.endIndex);
  if (offset.value === 'ago') return createAgoExpression(duration, today, offset.endIndex);
  const isPreposition = /^(before|after)$/.test(offset.value) && readNumber(tokens, offset.endIndex, options);
  if (isPreposition) return null;
  const sign = /^(later|after)$/.test(offset.value) ? 1 : -1;
  return createOffsetExpression({ unit, count: sign * count, today }, offset.endIndex);
}

/** "A year ago" is the same part of the year when a shorter period is under discussion. */
function createAgoExpression({ count, unit }, today, endIndex) {
  const calendar = createCalendarExpression({ unit, count: -count, today }, endIndex);
  if (unit !== 'year') return calendar;
  const computePeriod = ({ anchor } = {}) =>
    anchor?.unit && anchor.unit !== 'year' ? shiftPeriod(anchor, -count, unit) : calendar.computePeriod();
  return { endIndex, isRelative: true, offsetUnit: unit, computePeriod };
}

/** Reads "the same quarter last year", "im gleichen Zeitraum 2025" and "the same period". */
function readSamePeriod(tokens, index, options) {
  const position = words.readPosition(tokens, index);
  if (position?.value !== 'same') return null;
  const { today } = options;
  const unit = words.readSingularUnit(tokens, position.endIndex);
  const noun = unit ?? words.readIntervalWord(tokens, position.endIndex);
  if (!noun) return null;
  const defaultAnchor = unit ? createCalendarPeriod(today, unit.value) : createPeriodToDate(today, 'year');
  const suffix = readYearSuffix(tokens, noun.endIndex, options);
  if (suffix.year) {
    const isYearBefore = suffix.isRelative && suffix.year === getDateParts(today).year - 1;
    const getCount = ({ startDate }) => (isYearBefore ? -1 : suffix.year - getDateParts(startDate).year);
    return createShiftExpression({ unit: 'year', getCount, defaultAnchor }, suffix.endIndex);
  }
  const linkEndIndex = words.readYearLink(tokens, noun.endIndex)?.endIndex ?? noun.endIndex;
  const offsetIndex = tokens[linkEndIndex]?.value === 'the' ? linkEndIndex + 1 : linkEndIndex;
  const offset =
    readOffsetUnit(tokens, offsetIndex, options) ??
    readPositionedUnit(tokens, offsetIndex, options) ??
    readIdiom(tokens, offsetIndex, options);
  const offsetPeriod = offset?.computePeriod();
  if (!offsetPeriod?.unit)
    return { endIndex: noun.endIndex, isRelative: true, computePeriod: ({ anchor } = {}) => anchor ?? null };
  const isOneUnitBack =
    addPeriods(offsetPeriod.startDate, 1, offsetPeriod.unit) === getPeriodStart(today, offsetPeriod.unit);
  const anchorToDate = unit ? defaultAnchor : createPeriodToDate(today, offsetPeriod.unit);
  const shift = { unit: offsetPeriod.unit, getCount: () => -1, defaultAnchor: anchorToDate };
  return isOneUnitBack ? createShiftExpression(shift, offset.endIndex) : null;
}

/** Reads "for six months", "seit über einem Jahr", "more than 90 days ago" and "vor zwei Jahren". */
function readOpenedDuration(tokens, index, options) {
  const opener = words.readDurationOpener(tokens, index);
  const duration = readDuration(tokens, opener?.endIndex ?? index, options);
  if (!duration) return null;
  const trailingPeriod = createTrailingPeriod(options.today, duration.count, duration.unit);
  const trailing = createFixedExpression(trailingPeriod, duration.endIndex);
  if (!opener) return duration.hasNumber || duration.unit === 'halfYear' ? { ...trailing, isBareDuration: true } : null;
  if (opener.value === 'ago') return createAgoExpression(duration, options.today, duration.endIndex);
  const offset = words.readOffsetWord(tokens, duration.endIndex);
  const isAgo = opener.value === 'beyond' && offset?.value === 'ago';
  if (isAgo || opener.value === 'longAgo' || /^(older|aelter)$/.test(tokens[index].value)) {
    const earlierPeriod = createRange(null, addDays(trailingPeriod.startDate, -1));
    return createFixedExpression(earlierPeriod, (isAgo ? offset : duration).endIndex);
  }
  // "In a month" and "more than three months" are periods only where something did not happen.
  const needsNegation = opener.value === 'beyond' || (opener.value === 'during' && !duration.hasNumber);
  return { ...trailing, needsNegation };
}

/** Readers of periods that count from today or from another period. */
export const RELATIVE_PERIOD_READERS = [
  readIdiom,
  readPositionedDuration,
  readPositionedUnit,
  readOffsetUnit,
  readSamePeriod,
  readOpenedDuration,
];

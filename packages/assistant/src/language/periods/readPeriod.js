import { addDays, addMonths, addPeriods, getDateParts, getIsoWeek } from '../dates/index.js';
import { readNumber } from '../numbers/index.js';
import { createCalendarExpression } from './periodExpressions.js';
import { createCalendarPeriod, createRange, isClosedPeriod } from './periodMath.js';
import * as words from './periodWords.js';
import { NAMED_PERIOD_READERS, createDayPeriod, createIndexedPeriod, readYearPart } from './readNamedPeriod.js';
import { RELATIVE_PERIOD_READERS, readDuration } from './readRelativePeriod.js';

const SIMPLE_READERS = [...NAMED_PERIOD_READERS, ...RELATIVE_PERIOD_READERS];

const selectLongest = (expressions) =>
  expressions.reduce(
    (longest, expression) => (expression?.endIndex > (longest?.endIndex ?? 0) ? expression : longest),
    null,
  );

function readSimplePeriod(tokens, index, options) {
  return index < tokens.length
    ? selectLongest(SIMPLE_READERS.map((readExpression) => readExpression(tokens, index, options)))
    : null;
}

function mapExpression(expression, mapPeriod) {
  const computePeriod = (options) => {
    const period = expression.computePeriod(options);
    return isClosedPeriod(period) ? mapPeriod(period) : null;
  };
  return { endIndex: expression.endIndex, year: expression.year, isYearless: expression.isYearless, computePeriod };
}

const getMiddleDate = ({ startDate, unit }) => (unit === 'year' ? addMonths(startDate, 6) : addDays(startDate, 14));

/** Reads one end of a range: "the start of July", "Ende 2025", "Jahresbeginn". */
function readBound(tokens, index, options) {
  const { today } = options;
  const prefix = words.readBoundPrefix(tokens, index);
  const startIndex = prefix?.endIndex ?? index;
  const isEdge = prefix && prefix.value !== 'article';
  const unit = words.readUnitStart(tokens, startIndex) ?? (isEdge ? words.readSingularUnit(tokens, startIndex) : null);
  const expression =
    readSimplePeriod(tokens, startIndex, options) ??
    (unit && createCalendarExpression({ unit: unit.value, count: 0, today }, unit.endIndex));
  if (!expression || expression.isAllTime || expression.isBareDuration) return null;
  if (prefix?.value !== 'middle') return { ...expression, edge: prefix?.value };
  return mapExpression(expression, (period) =>
    ['year', 'month'].includes(period.unit) ? createCalendarPeriod(getMiddleDate(period), 'day') : null,
  );
}

/** Returns the day, week or quarter numbered `position` beside `sibling`, as in "1 to 15 March" or "KW 10 bis 12". */
function createSiblingPeriod(sibling, position, year) {
  if (sibling?.unit === 'day') return createDayPeriod(year, getDateParts(sibling.startDate).month, position);
  return ['week', 'quarter'].includes(sibling?.unit) ? createIndexedPeriod(year, sibling.unit, position) : null;
}

function readAbbreviatedBound(tokens, index, sibling, options) {
  const number = readNumber(tokens, words.readBoundPrefix(tokens, index)?.endIndex ?? index, options);
  if (!number || number.value > 53 || options.isCountedNoun?.(number.endIndex)) return null;
  const isPunctuated = /^[.,]$/.test(tokens[number.endIndex]?.value) && number.endIndex + 1 < tokens.length;
  const createPeriod = (year) => createSiblingPeriod(sibling.expression.computePeriod({ year }), number.value, year);
  return readYearPart(tokens, number.endIndex + (isPunctuated ? 1 : 0), createPeriod, options);
}

const getYear = ({ startDate, unit }) => (unit === 'week' ? getIsoWeek(startDate) : getDateParts(startDate)).year;

/** Resolves both ends of a range; an end without a year takes the one that keeps them in order. */
function resolveEndpoints(from, to, options) {
  if (to.isYearless) {
    const first = from.computePeriod(options);
    if (!isClosedPeriod(first)) return null;
    const last = to.computePeriod({ year: getYear(first) });
    return [first, last && last.endDate < first.startDate ? to.computePeriod({ year: getYear(first) + 1 }) : last];
  }
  if (to.isRelative && !from.isRelative) {
    const anchor = from.computePeriod(options);
    return [anchor, to.computePeriod({ anchor })];
  }
  const last = to.computePeriod(options);
  if (!isClosedPeriod(last)) return null;
  const first = from.computePeriod({ year: getYear(last), anchor: last });
  const isReversed = from.isYearless && first && first.startDate > last.endDate;
  return [isReversed ? from.computePeriod({ year: getYear(last) - 1 }) : first, last];
}

/** "Until the start of March" does not include March. */
const getUpperBound = ({ startDate, endDate }, { edge }) => (edge === 'start' ? addDays(startDate, -1) : endDate);

function createRangeExpression(from, to, { opener, link }) {
  const resolveBoth = (options) => {
    const endpoints = resolveEndpoints(from, to, options);
    return endpoints?.every(isClosedPeriod) ? endpoints : null;
  };
  function computePeriod(options) {
    const [first, last] = resolveBoth(options) ?? [];
    const endDate = last && getUpperBound(last, to);
    return first && first.startDate <= endDate ? createRange(first.startDate, endDate) : null;
  }
  const isYearless = from.isYearless && to.isYearless;
  return {
    endIndex: to.endIndex,
    year: to.year ?? from.year,
    isYearless,
    opener,
    link,
    computePeriod,
    resolveEndpoints: resolveBoth,
  };
}

function readClosedRange(tokens, index, options) {
  const opener = words.readRangeOpener(tokens, index);
  if (opener && !['from', 'between', 'since'].includes(opener.value)) return null;
  const startIndex = opener?.endIndex ?? index;
  const sibling = { expression: readBound(tokens, startIndex, options) };
  const from = sibling.expression ?? readAbbreviatedBound(tokens, startIndex, sibling, options);
  if (!from) return null;
  const isDash = /^[-–]$/.test(tokens[from.endIndex]?.value);
  const link = isDash ? { value: 'to', endIndex: from.endIndex + 1 } : words.readRangeLink(tokens, from.endIndex);
  if (!link || (link.value === 'and' && opener?.value !== 'between')) return null;
  const fullEnd = readBound(tokens, link.endIndex, options);
  const isAbbreviated = !fullEnd || !sibling.expression;
  sibling.expression ??= fullEnd;
  if (isAbbreviated && !['day', 'week', 'quarter'].includes(sibling.expression?.computePeriod()?.unit)) return null;
  const to = fullEnd ?? readAbbreviatedBound(tokens, link.endIndex, sibling, options);
  return to && createRangeExpression(from, to, { opener: isDash ? 'from' : opener?.value, link: link.value });
}

function readOpenRange(tokens, index, options) {
  const opener = words.readRangeOpener(tokens, index);
  const bound = readBound(tokens, opener?.endIndex ?? index, options);
  if (!bound) return null;
  const endsWithParticle =
    opener?.value === 'from' &&
    /^(on|an)$/.test(tokens[bound.endIndex]?.value) &&
    tokens[bound.endIndex + 1]?.type !== 'word';
  const suffix = endsWithParticle
    ? { value: 'open', endIndex: bound.endIndex + 1 }
    : words.readRangeEnd(tokens, bound.endIndex);
  const isToDate = !opener && /^(to|until|till|bis)$/.test(tokens[bound.endIndex]?.value);
  const suffixKind = suffix && !isToDate ? { open: 'since', earlier: 'until' }[suffix.value] : null;
  const kind = suffixKind ?? (opener?.value === 'since' && bound.edge === 'end' ? 'after' : opener?.value);
  const createSince = (startDate) => createRange(startDate, startDate > options.today ? null : options.today);
  const mapPeriod = {
    since: ({ startDate }) => createSince(startDate),
    after: ({ endDate }) => createSince(addDays(endDate, 1)),
    before: ({ startDate, endDate }) => createRange(null, bound.edge === 'end' ? endDate : addDays(startDate, -1)),
    until: (period) => createRange(null, getUpperBound(period, bound)),
  }[kind];
  if (!mapPeriod) return null;
  return { ...mapExpression(bound, mapPeriod), endIndex: (suffixKind ? suffix : bound).endIndex, isOpenEnded: true };
}

/** Reads "the six months to June 2026" and "die drei Monate vor Juli". */
function readAnchoredDuration(tokens, index, options) {
  const duration = readDuration(tokens, index, options);
  const link = duration?.hasNumber && words.readAnchorLink(tokens, duration.endIndex);
  const bound = link && readBound(tokens, link.endIndex, options);
  if (!bound) return null;
  const { count, unit } = duration;
  return mapExpression(bound, ({ startDate, endDate }) => {
    const nextDate = link.value === 'before' ? startDate : addDays(endDate, 1);
    return link.value === 'after'
      ? createRange(nextDate, addDays(addPeriods(nextDate, count, unit), -1))
      : createRange(addPeriods(nextDate, -count, unit), addDays(nextDate, -1));
  });
}

/** Reads "the week of 9 July" and "die ersten zehn Tage im März". */
function readPeriodPart(tokens, index, options) {
  const week = words.readWeekOpener(tokens, index);
  const position = words.readPosition(tokens, index);
  const duration = ['first', 'previous'].includes(position?.value) && readDuration(tokens, position.endIndex, options);
  const link = week ?? (duration && words.readYearLink(tokens, duration.endIndex));
  const bound = link && readBound(tokens, link.endIndex, options);
  const boundUnit = bound && bound.computePeriod()?.unit;
  if (week)
    return boundUnit === 'day'
      ? mapExpression(bound, ({ startDate }) => createCalendarPeriod(startDate, 'week'))
      : null;
  if (boundUnit !== 'month' && boundUnit !== 'quarter') return null;
  const { count, unit } = duration;
  return mapExpression(bound, ({ startDate, endDate }) =>
    position.value === 'first'
      ? createRange(startDate, addDays(addPeriods(startDate, count, unit), -1))
      : createRange(addPeriods(addDays(endDate, 1), -count, unit), endDate),
  );
}

const PERIOD_READERS = [readSimplePeriod, readClosedRange, readOpenRange, readAnchoredDuration, readPeriodPart];

/**
 * Reads the longest period expression at `tokens[index]`; see periodExpressions.js. Returns null without one.
 * `options` is `{ today, lang, firstYear, isQuantity }`: two-digit years count from `firstYear`, and a number for
 * which `isQuantity(index, { year, endIndex })` is true is not a year.
 */
export function readPeriod(tokens, index, options) {
  return selectLongest(PERIOD_READERS.map((readExpression) => readExpression(tokens, index, options)));
}

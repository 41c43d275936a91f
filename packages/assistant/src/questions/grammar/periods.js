import { getDateParts } from '../../language/dates/index.js';
import {
  containsPeriod,
  countPeriodDays,
  createRange,
  isClosedPeriod,
  isSamePeriod,
  shiftPeriod,
} from '../../language/periods/index.js';
import { isTimeGrain } from '../queryPlan.js';
import { Refusal } from '../refusal.js';

const getStartYear = ({ startDate }) => getDateParts(startDate).year;

/** "From 2025 to 2026" is one range, unless the question is about the change between its ends. */
function isEndpointComparison(spans, { link, opener, computePeriod }) {
  if (!link) return false;
  if (link === 'onto' || (!opener && !computePeriod())) return true;
  if (spans.listByTag('period').length > 1 || spans.listByTag('dimension').some(({ value }) => isTimeGrain(value)))
    return false;
  const comparesNames = spans
    .listByTag('name')
    .some((name, _, names) => names.some((other) => other !== name && other.field === name.field));
  return (
    (spans.hasTag('change') && !spans.hasTag('step')) ||
    (spans.hasTag('versus') && !comparesNames && (opener !== 'from' || spans.hasTag('difference')))
  );
}

/** Returns the year for a period that names none: that of another period in the question, or of the previous one. */
function findImpliedYear(spans, span, previousPeriod) {
  const expressions = spans
    .listByTag('period')
    .filter((other) => other !== span)
    .map(({ expression }) => expression);
  const bareYears = expressions.filter(({ isBareYear }) => isBareYear);
  const isComparedWithYear =
    spans.hasTag('versus change than') &&
    !span.expression.link &&
    !expressions.some(({ isYearless, isRelative }) => isYearless || isRelative);
  const source =
    expressions.find(({ year, isBareYear }) => year && !isBareYear) ??
    (bareYears.length > 1 || !isComparedWithYear ? bareYears[0] : null);
  const isWithinYear =
    isClosedPeriod(previousPeriod) && previousPeriod.startDate.slice(0, 4) === previousPeriod.endDate.slice(0, 4);
  return source?.year ?? (isWithinYear ? getStartYear(previousPeriod) : undefined);
}

function resolveSpan(spans, span, options, today) {
  const { expression } = span;
  const computePeriods = (year) =>
    isEndpointComparison(spans, expression)
      ? expression.resolveEndpoints({ ...options, year })
      : [expression.computePeriod({ ...options, year })];
  const periods = computePeriods(options.year);
  const repeatsOther = (period) =>
    spans
      .listByTag('period')
      .some((other) => other.expression.year && isSamePeriod(other.expression.computePeriod() ?? {}, period));
  const isImplausible =
    expression.isYearless && periods?.[0] && (periods[0].startDate > today || repeatsOther(periods[0]));
  const hasStatedYear = spans.listByTag('period').some((other) => other.expression.isBareYear);
  span.periods = isImplausible && !hasStatedYear ? computePeriods() : periods;
  if (!span.periods?.every(Boolean)) throw new Refusal('invalidPeriod', { phrase: spans.getText(span) });
}

/** Drops a year that only completes another period, and reads "Q1 2026 versus 2025" as the same quarter of 2025. */
function reconcileYears(spans) {
  const periodSpans = spans.listByTag('period');
  const parts = periodSpans.filter(
    ({ expression, periods: [period] }) =>
      !expression.isBareYear &&
      isClosedPeriod(period) &&
      (period.unit !== 'year' || expression.isToDate) &&
      countPeriodDays(period) < 365,
  );
  const isShareOfYear =
    spans.hasTag('share percent') && !spans.hasTag('name change versus than bound comparative dimension');
  if (parts.length === 0 || isShareOfYear || spans.hasTag('negation lapsed')) return;
  for (const span of periodSpans.filter(({ expression }) => expression.isBareYear)) {
    const [part] = parts[0].periods;
    if (
      parts.some(({ periods }) =>
        containsPeriod(span.periods[0], createRange(periods[0].startDate, periods[0].startDate)),
      )
    )
      spans.removeSpans(span);
    else span.periods = [shiftPeriod(part, span.expression.year - getStartYear(part), 'year')];
  }
}

/** "After March and before July" is one range. */
function joinOpenRanges(spans) {
  const openSpans = spans.listByTag('period').filter(({ expression }) => expression.isOpenEnded);
  const lower = openSpans.find(({ periods }) => periods[0].startDate);
  const upper = openSpans.find(({ periods }) => !periods[0].startDate);
  if (!lower || !upper || spans.hasTag('negation versus') || lower.periods[0].startDate > upper.periods[0].endDate)
    return;
  lower.periods = [createRange(lower.periods[0].startDate, upper.periods[0].endDate)];
  spans.removeSpans(upper);
}

/** "The last week of May" reads as two periods, yet it lists or compares none. */
function assertSeparatePeriods(spans) {
  const [first, second] = spans.listByTag('period');
  const hasLink = spans.hasTag('and or but versus than bound change comparative negation lapsed share percent');
  if (!second || hasLink || /[,/]/.test(spans.getText(first, second))) return;
  if (first.periods[0].unit !== second.periods[0].unit)
    throw new Refusal('invalidPeriod', { phrase: spans.getText(first, second) });
}

/** Gives each period span its `periods`: one, or the two ends of a comparison. `previousPeriod` anchors a follow-up. */
export function resolvePeriods(spans, { today, previousPeriod }) {
  const periodSpans = spans.listByTag('period');
  const absoluteSpans = periodSpans.filter(({ expression }) => !expression.isRelative);
  for (const span of absoluteSpans)
    resolveSpan(spans, span, { year: findImpliedYear(spans, span, previousPeriod) }, today);
  const anchorSpan = absoluteSpans.find(({ expression }) => !expression.isBareYear) ?? absoluteSpans[0];
  const anchor = anchorSpan?.periods[0] ?? previousPeriod;
  for (const span of periodSpans) if (!span.periods) resolveSpan(spans, span, { anchor }, today);
  reconcileYears(spans);
  joinOpenRanges(spans);
  assertSeparatePeriods(spans);
}

/** Consumes the remaining period spans. Returns undefined without any, and no period for "all time". */
export function takePeriods(spans) {
  const periods = spans.takeByTag('period').flatMap((span) => span.periods);
  if (periods.length === 0) return undefined;
  return periods.filter(
    (period, index) =>
      (period.startDate || period.endDate) && periods.findIndex((other) => isSamePeriod(other, period)) === index,
  );
}

import { Refusal } from '../refusal.js';
import { isSpan } from './SpanList.js';

function takeChangeUnit(spans) {
  if (spans.takeByTag('percent').length > 0)
    return spans.hasTag('absolute money') && spans.hasTag('rank') ? 'absolute' : 'percent';
  return spans.hasTag('absolute money difference') ||
    (spans.hasTag('comparative') && spans.hasTag('wh:howMuch wh:howMany'))
    ? 'absolute'
    : null;
}

/** "How did the top five customers grow" ranks by revenue; "top five customers by growth" ranks by the change. */
function ranksByLevel(spans) {
  const ranks = spans.listByTag('rank');
  if (ranks.length !== 1 || !isSpan(spans.getNext(ranks[0], 'number name'), 'dimension')) return false;
  const change = spans.findByTag('change');
  if (!change || spans.getSibling(change, 'step')) return true;
  return (
    spans.isBefore(change, ranks[0]) ||
    spans.tokens.slice(0, ranks[0].startIndex).some(({ value }) => value === 'how' || value === 'wie')
  );
}

/** "Who ordered in 2025 or 2026" covers both years; "was 2025 or 2026 the best" compares them. */
const isUnionOfPeriods = (spans) =>
  spans.hasTag('verb:buy') && !spans.hasTag('rank') && spans.hasTag('wh:who wh:howMany dimension:customer');

const getIntroduction = (spans, periodSpan) => spans.getPrevious(periodSpan, 'preposition measure hint');

/** Returns the period span that the question compares with: the one after "versus", "than" or "below". */
function findBasePeriod(spans, { periodCount, comparesNames, isFollowUp }) {
  return spans.listByTag('period').find((span) => {
    const introduction = getIntroduction(spans, span);
    const previousWord = spans.getWord(span, -1);
    if (isSpan(introduction, 'versus than')) {
      const isObjectOfVerb =
        /^(compare|vergleiche?)$/.test(spans.getWord(introduction)) && !previousWord.startsWith('zu');
      return !comparesNames && (periodCount > 1 || isFollowUp || !isObjectOfVerb);
    }
    // "Over 2025 and 2026" covers both years.
    const startsList = isSpan(spans.getNext(span), 'and') && isSpan(spans.getNext(span, 'and'), 'period');
    if (!isSpan(introduction, 'bound:gt bound:lt') || startsList) return false;
    return periodCount > 1 || span.expression.isRelative || /^(above|below)$/.test(previousWord);
  });
}

/** Consumes the words of change. Returns the direction that they give from the earlier period to the later, or null. */
function takeDirection(spans, base) {
  const changeSpans = spans.takeByTag('change comparative');
  // A bound gives the direction only by itself: in "growth over last year" it merely introduces the base.
  const bound = base && changeSpans.length === 0 && !spans.hasTag('trend difference') && getIntroduction(spans, base);
  // "Less in 2025 than in 2026" is an increase.
  const isBaseLater =
    base && spans.listByTag('period').some(({ periods }) => periods[0].startDate < base.periods[0].startDate);
  const directionsByBound = isBaseLater ? { gt: 'down', lt: 'up' } : { gt: 'up', lt: 'down' };
  const directions = new Set(
    (isSpan(bound, 'bound:gt bound:lt') ? [bound] : changeSpans)
      .map(({ value }) => directionsByBound[value] ?? value)
      .filter(Boolean),
  );
  return directions.size === 1 ? [...directions][0] : null;
}

/**
 * Consumes growth and the comparison of periods. Returns `{ operation, change, sign }`, where `sign` is the direction
 * that rows must have moved in, or undefined for a question that compares no periods.
 */
export function takeChange(spans, { hasGroup, comparesNames, isFollowUp }) {
  const periodSpans = spans.listByTag('period');
  const periodCount = periodSpans.flatMap(({ periods }) => periods).length;
  const base = findBasePeriod(spans, { periodCount, comparesNames, isFollowUp });
  const hasBasePeriod = Boolean(base);
  const comparesPeriods = hasBasePeriod || periodCount > 1 || spans.hasTag('step');
  const asksForChange =
    spans.hasTag('change likeForLike') ||
    (comparesPeriods &&
      !spans.hasTag('share') &&
      !comparesNames &&
      (spans.hasTag('trend difference') ||
        spans.findByTag('percent') ||
        (spans.hasTag('comparative') && !spans.hasTag('or')) ||
        (spans.hasTag('bound:gt bound:lt') && hasBasePeriod)));
  if (
    !asksForChange &&
    !hasBasePeriod &&
    !spans.hasTag('step') &&
    !(periodCount > 1 && (spans.hasTag('versus comparative split') || (spans.hasTag('or') && !isUnionOfPeriods(spans))))
  )
    return undefined;
  if (periodSpans.some(({ expression }) => expression.isOpenEnded) && periodCount === 1)
    throw new Refusal('needsTwoPeriods');
  const isChange = asksForChange && !ranksByLevel(spans);
  const [step] = spans.takeByTag('step');
  const sign = takeDirection(spans, base);
  spans.takeByTag('versus trend likeForLike');
  return {
    operation: isChange ? 'change' : 'comparison',
    change: { unit: takeChangeUnit(spans), step: step?.value ?? null },
    sign: isChange && hasGroup ? sign : null,
    isBaseOnly:
      periodCount === 1 &&
      (hasBasePeriod ||
        periodSpans[0].expression.isRelative ||
        (/ (on|from|over|behind)$|^ahead of$/.test(
          `${spans.getWord(periodSpans[0], -2)} ${spans.getWord(periodSpans[0], -1)}`,
        ) &&
          Boolean(periodSpans[0].periods[0].unit))),
  };
}

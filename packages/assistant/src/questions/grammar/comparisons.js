import { Refusal } from '../refusal.js';
import { isSpan } from './SpanList.js';

function takeChangeUnit(spans) {
  if (spans.take('percent').length > 0)
    return spans.has('absolute money') && spans.has('rank') ? 'absolute' : 'percent';
  return spans.has('absolute money difference') || (spans.has('comparative') && spans.has('wh:howMuch wh:howMany'))
    ? 'absolute'
    : null;
}

/** "How did the top five customers grow" ranks by revenue; "top five customers by growth" ranks by the change. */
function ranksByLevel(spans) {
  const ranks = spans.filter('rank');
  if (ranks.length !== 1 || !isSpan(spans.getNext(ranks[0], 'number name'), 'dimension')) return false;
  const change = spans.find('change');
  if (!change || spans.getSibling(change, 'step')) return true;
  return (
    spans.isBefore(change, ranks[0]) ||
    spans.tokens.slice(0, ranks[0].startIndex).some(({ value }) => value === 'how' || value === 'wie')
  );
}

/** "Who ordered in 2025 or 2026" covers both years; "was 2025 or 2026 the best" compares them. */
const isUnionOfPeriods = (spans) =>
  spans.has('verb:buy') && !spans.has('rank') && spans.has('wh:who wh:howMany dimension:customer');

/**
 * Consumes growth and the comparison of periods. Returns `{ operation, change, sign }`, where `sign` is the direction
 * that rows must have moved in, or undefined for a question that compares no periods.
 */
export function takeChange(spans, { hasGroup, comparesNames, isFollowUp }) {
  const periodSpans = spans.filter('period');
  const periodCount = periodSpans.flatMap(({ periods }) => periods).length;
  const isBase = (span, selector) => isSpan(spans.getPrevious(span, 'preposition measure hint'), selector);
  const hasBasePeriod = periodSpans.some(
    (span) =>
      (isBase(span, 'versus than') &&
        !comparesNames &&
        (periodCount > 1 ||
          isFollowUp ||
          !/^(compare|vergleiche?)$/.test(spans.getWord(spans.getPrevious(span, 'preposition measure hint'))) ||
          spans.getWord(span, -1).startsWith('zu'))) ||
      (isBase(span, 'bound:gt bound:lt') &&
        (periodCount > 1 || span.expression.isRelative || /^(above|below)$/.test(spans.getWord(span, -1)))),
  );
  const comparesPeriods = hasBasePeriod || periodCount > 1 || spans.has('step');
  const asksForChange =
    spans.has('change likeForLike') ||
    (comparesPeriods &&
      !spans.has('share') &&
      !comparesNames &&
      (spans.has('trend difference') ||
        spans.find('percent') ||
        (spans.has('comparative') && !spans.has('or')) ||
        (spans.has('bound:gt bound:lt') && hasBasePeriod)));
  if (
    !asksForChange &&
    !hasBasePeriod &&
    !spans.has('step') &&
    !(periodCount > 1 && (spans.has('versus comparative split') || (spans.has('or') && !isUnionOfPeriods(spans))))
  )
    return undefined;
  if (periodSpans.some(({ expression }) => expression.isOpenEnded) && periodCount === 1)
    throw new Refusal('needsTwoPeriods');
  const isChange = asksForChange && !ranksByLevel(spans);
  const [step] = spans.take('step');
  const baseBounds = periodSpans
    .filter((span) => hasBasePeriod && periodCount === 1 && isBase(span, 'bound:gt bound:lt'))
    .map((span) => spans.getPrevious(span, 'preposition measure hint'));
  // A bound gives the direction only by itself: in "growth over last year" it merely introduces the base.
  const changeSpans = spans.take('change comparative');
  const directions = new Set(
    (changeSpans.length > 0 || spans.has('trend difference') ? changeSpans : baseBounds)
      .map(({ value }) => ({ gt: 'up', lt: 'down' })[value] ?? value)
      .filter(Boolean),
  );
  spans.take('versus trend likeForLike');
  return {
    operation: isChange ? 'change' : 'comparison',
    change: { unit: takeChangeUnit(spans), step: step?.value ?? null },
    sign: isChange && hasGroup && directions.size === 1 ? [...directions][0] : null,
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

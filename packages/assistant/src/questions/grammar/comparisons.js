import { isChildField } from '../queryPlan.js';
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
    !(periodCount > 1 && spans.has('versus or comparative split'))
  )
    return undefined;
  if (periodSpans.some(({ expression }) => expression.isOpenEnded) && periodCount === 1)
    throw new Refusal('needsTwoPeriods');
  const isChange = asksForChange && !ranksByLevel(spans);
  const [step] = spans.take('step');
  const directions = new Set(
    spans
      .take('change comparative')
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
        (/^(on|from|over)$/.test(spans.getWord(periodSpans[0], -1)) && Boolean(periodSpans[0].periods[0].unit))),
  };
}

/** Returns the name that is the part in "what share of A is B", "B's share of A" or "der Anteil von B an A". */
function findPartName(spans, marker, names) {
  const isWhole = (name) => isSpan(spans.getPrevious(name, 'measure hint period'), 'preposition');
  const leadingName = names.filter((name) => spans.isBefore(name, marker) && !isWhole(name)).at(-1);
  const followingNames = names.filter((name) => spans.isBefore(marker, name));
  const linkedName = followingNames.find(
    (name, index) =>
      index > 0 && spans.listBetween(followingNames[index - 1], name).some((span) => isSpan(span, 'verb')),
  );
  const subjectName = followingNames.find(
    (name, index) =>
      index > 0 &&
      /\b(did|does|do|has|hat|hatte|haben|hatten)\b/.test(
        [-2, -1].map((offset) => spans.getWord(name, offset)).join(' '),
      ),
  );
  return leadingName ?? linkedName ?? subjectName ?? followingNames[0] ?? names.at(-1);
}

/** Consumes "share" and returns the fields whose filters apply to the part only; undefined for another question. */
export function takeShare(spans, groupFields) {
  const [marker] = spans.take('share percent');
  if (!marker) return undefined;
  const allNames = spans.filter('name');
  const names = allNames.some(({ isExcluded }) => !isExcluded)
    ? allNames.filter(({ isExcluded }) => !isExcluded)
    : allNames;
  if (groupFields.length > 0)
    return groupFields.filter((field) => names.some((name) => name.field === field && !name.isExcluded));
  if (names.length === 0) return [];
  const partName = findPartName(spans, marker, names);
  // "Furniture in the West as a share of total revenue" makes every name part of the part.
  const wholeSpans = spans.listBetween(spans.isBefore(marker, names.at(-1)) ? names.at(-1) : marker, null);
  const isOfTotal = wholeSpans.some(
    (span, index) =>
      isSpan(span, 'total') &&
      wholeSpans.slice(0, index).some((other) => isSpan(other, 'preposition:of preposition:whole')),
  );
  if (isOfTotal && !wholeSpans.some((span) => isSpan(span, 'reference')))
    return [...new Set(names.map(({ field }) => field))];
  return [(names.find(({ field }) => isChildField(field, partName.field)) ?? partName).field];
}

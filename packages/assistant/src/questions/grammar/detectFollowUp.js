import { findComparedField } from './grouping.js';
import { isSpan } from './SpanList.js';

const POSSESSIVE_PATTERN = /^(their|his|her|its|ihre?[mnrs]?|seine[mnrs]?)$/;

/** In "which customers raised their spend" the noun explains the pronoun; in "which products do they buy" it does not. */
function isAntecedent(spans, span, reference) {
  if (isSpan(span, 'name')) return true;
  const isInLaterClause = spans
    .listBetween(span, reference)
    .some((other) => isSpan(other, 'boundary and but than by wh'));
  if (isSpan(span, 'measure period dimension:orderId')) return isInLaterClause && !isSpan(span, 'period');
  const isReflexive = POSSESSIVE_PATTERN.test(spans.getWord(reference)) && !spans.hasTag('verb:be');
  return isSpan(span, 'dimension wh:who') && (isInLaterClause || isReflexive);
}

/** Returns a pronoun that nothing earlier in the same question explains. */
export function findOpenReference(spans) {
  return spans
    .listByTag('reference:entity')
    .find(
      (reference) =>
        reference.isExplicit ||
        !spans.listBetween(null, reference).some((span) => isAntecedent(spans, span, reference)),
    );
}

/** True for the words in "what did we make on that" and "who buys there", but not in "are there any". */
function isBackReference(spans, reference) {
  const word = spans.getWord(reference);
  if (word === 'there')
    return (
      !/^(is|are|was|were|)$/.test(spans.getWord(reference, -1)) &&
      spans.getWord(reference, 1) !== 'been' &&
      !isSpan(spans.getNext(reference), 'verb:be')
    );
  return word === 'dabei' || (/^(that|it)$/.test(word) && isSpan(spans.getPrevious(reference), 'preposition'));
}

/** "And …", "what about", "only …", a pronoun, or a period such as "the year before". */
function hasFollowUpMarker(spans, previousPlan) {
  const firstSpan = spans.spans.find((span) => !isSpan(span, 'boundary smallTalk confirmation'));
  const isCompleteQuestion = spans.hasTag('wh we') || (spans.hasTag('measure hint') && spans.hasTag('name period by'));
  const periodSpans = spans.listByTag('period');
  const hasOnlyRelativePeriod = periodSpans.length === 1 && periodSpans[0].expression.isRelative;
  return (
    isSpan(firstSpan, 'and but or correction') ||
    (isSpan(firstSpan, 'only exclusion opener') && !isCompleteQuestion) ||
    spans.listByTag('followUp').some(({ value }) => value !== 'additive') ||
    Boolean(findOpenReference(spans)) ||
    (!spans.hasTag('name') && spans.listByTag('reference:weak').some((span) => isBackReference(spans, span))) ||
    (spans.hasTag('versus') &&
      spans.listByTag('name period').length === 1 &&
      !spans.hasTag('we measure hint dimension')) ||
    periodSpans.some(({ expression }) => expression.isReference) ||
    (hasOnlyRelativePeriod && previousPlan.periods.length > 0 && !spans.hasTag('we'))
  );
}

/** True when the question says what to compute, and not only for which name, period or breakdown. */
function hasSubject(spans) {
  return (
    spans.hasTag('measure hint edge new lapsed verb:buy verb:sell') ||
    spans.listByTag('dimension').some((noun) => !isSpan(spans.getPrevious(noun), 'by')) ||
    (spans.hasTag('wh:who wh:where') && spans.hasTag('rank'))
  );
}

/** Decides whether a question continues the previous one or stands alone. */
export function isFollowUp(spans, previousPlan) {
  if (spans.hasTag('orderNumber')) return false;
  if (hasFollowUpMarker(spans, previousPlan)) return true;
  if (!hasSubject(spans)) {
    const isWholeQuestion = (spans.hasTag('we') || spans.hasWord(/^(how|hows|wie)$/)) && spans.hasTag('name period');
    return spans.hasTag('reference') || !(isWholeQuestion || (findComparedField(spans) && spans.hasTag('versus')));
  }
  if (spans.hasTag('name period we total')) return false;
  // "Top five customers" stands alone, while "Who were the top five customers?" goes on from a total or a breakdown.
  const isDefinite = (rank) => [-1, -2].some((offset) => /^(the|der|die|das|den)$/.test(spans.getWord(rank, offset)));
  const ranksWithinScope =
    !previousPlan.ranking && spans.listByTag('rank').some((rank) => spans.hasTag('wh') || isDefinite(rank));
  const definesRows =
    spans.hasTag('by rank sort lapsed new negation number change loss') && spans.hasTag('dimension wh:who wh:where');
  return !definesRows || ranksWithinScope || spans.hasTag('reference:weak opener');
}

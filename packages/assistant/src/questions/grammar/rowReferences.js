// References to a value of the previous answer: "that customer", "the second one".
import { findIncludingFilter, isTimeGrain } from '../queryPlan.js';
import { Refusal } from '../refusal.js';
import { parseTags } from '../vocabulary/lexicon.js';
import { isSpan } from './SpanList.js';

const DEMONSTRATIVE_PATTERN = /^(that|this|dies(e[mnrs]?))$/;
const RESULT_REFERENCE = { type: 'reference', value: 'entity', isExplicit: true };

function findDemonstrativeNoun(spans, result) {
  return spans.listByTag('dimension').find((noun) => {
    const [preposition, determiner] = [-2, -1].map((offset) => spans.getWord(noun, offset));
    const isSingular = noun.form === 'singular' || (noun.form === 'either' && result?.values.length === 1);
    const hasDemonstrativeArticle =
      isTimeGrain(noun.value) && preposition === 'in' && /^de[mr]$/.test(determiner) && !spans.hasTag('average');
    return (
      noun.value !== 'orderId' && isSingular && (DEMONSTRATIVE_PATTERN.test(determiner) || hasDemonstrativeArticle)
    );
  });
}

function resolveDemonstrative(spans, { plan, result }) {
  const noun = findDemonstrativeNoun(spans, result);
  if (!noun) return;
  const field = noun.value;
  const determiner = { startIndex: noun.startIndex - 1 };
  const isStated = isTimeGrain(field)
    ? spans.hasTag('period')
    : spans.listByTag('name').some((name) => name.field === field);
  const isInPlan = plan?.periods.at(-1)?.unit === field || findIncludingFilter(plan?.filters ?? [], field);
  if (!isStated && !isInPlan && result?.field !== field)
    throw new Refusal('openReference', { phrase: spans.getText(determiner, noun) });
  spans.removeSpans(spans.getSibling(determiner, 'reference'));
  if (isStated) spans.removeSpans(noun);
  else spans.replaceSpan(noun, result?.field === field ? [RESULT_REFERENCE] : parseTags('followUp'));
}

/** Replaces "the second one" or "der erste" by a reference, and returns its index in the rows; else undefined. */
function resolveOrdinal(spans) {
  const ordinal = spans.listByTag('ordinal edge').find((span) => {
    const next = spans.getNext(span);
    if (spans.getWord(span, 1) === 'one') return true;
    const hasNoun = isSpan(next, 'dimension number name measure hint rank') || span.endIndex > span.startIndex + 1;
    return /^(der|den|dem|vom|beim)$/.test(spans.getWord(span, -1)) && !hasNoun;
  });
  // "And the second?" asks for that position of the ranking.
  if (!ordinal || !spans.hasTag('verb:buy verb:sell measure hint period wh:when wh:howMany wh:howMuch'))
    return undefined;
  if (spans.getWord(ordinal, 1) === 'one') spans.removeSpans(spans.getNext(ordinal));
  spans.replaceSpan(ordinal, [RESULT_REFERENCE]);
  return { first: 0, last: -1 }[ordinal.value] ?? ordinal.value - 1;
}

/** Rewrites the references of `spans`. Returns `previous`, with its `result` narrowed to the row that is referred to. */
export function resolveRowReferences(spans, previous) {
  const { plan, result } = previous;
  resolveDemonstrative(spans, previous);
  const rowIndex = result?.values.length > 1 ? resolveOrdinal(spans) : undefined;
  if (rowIndex === undefined) return previous;
  const value = result.values.at(rowIndex);
  if (value === undefined || plan.ranking?.offset > 0)
    throw new Refusal('openReference', { phrase: spans.getText(spans.spans.find(({ isExplicit }) => isExplicit)) });
  return { ...previous, result: { ...result, values: [value] } };
}

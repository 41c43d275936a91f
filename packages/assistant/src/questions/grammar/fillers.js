// Fillers in a position where they would restrict the result. These rules run before `SpanList` removes the fillers.
import { isProductField, isTimeGrain } from '../queryPlan.js';
import { isSpan } from './SpanList.js';

const getNameField = (span) => span?.matches?.[0].field;

/** By the `form` of a filler: true where it has a meaning that no plan can hold. */
const RESTRICTION_CHECKS = {
  // "Customers like Ashgrove" and "since the last order".
  relation: ({ previous, next, hasTag }) =>
    (isSpan(next, 'name') && isSpan(previous, 'dimension') && !isTimeGrain(previous.value)) ||
    (isSpan(next, 'name edge reference') && hasTag('edge') && hasTag('measure hint wh:howMuch') && !hasTag('wh:when')),
  // "Around Leeds".
  vicinity: ({ next, hasTag }) => getNameField(next) === 'city' && !hasTag('situation verb:link'),
  // "Who mainly buys tools".
  majority: ({ next, hasTag }) =>
    (isProductField(getNameField(next)) || (isSpan(next, 'preposition:in') && hasTag('period'))) &&
    hasTag('dimension:customer wh:who'),
  // "Revenue from everyone else".
  complement: ({ hasTag }) => !hasTag('rank comparative versus exclusion'),
  // "Revenue this morning".
  timeOfDay: ({ hasTag }) => !hasTag('period situation edge'),
  // "My customers here".
  location: ({ previous, hasTag }) => isSpan(previous, 'dimension:customer') && !hasTag('name and'),
};

/** True for the adjective in "big customers" and the noun in "revenue for books". */
function isUnknownTerm({ tokens, spans }, index) {
  const span = spans[index];
  const { isInflected, value } = tokens[span.startIndex];
  // "The 50,000 mark" counts nothing.
  if (isSpan(spans[index - 1], 'number') && /^(marke?|grenze|schwelle|level)$/.test(value)) return false;
  const modifiesNoun =
    isSpan(spans[index + 1], isInflected ? 'dimension' : 'dimension hint') && !isTimeGrain(spans[index + 1].value);
  const isObject =
    isSpan(spans[index - 1], 'preposition by exclusion wh:which wh:howMany countOf number rank') &&
    !/^(im|am|zum|zur|vom|ins|aufs|fuers|beim|to)$/.test(tokens[span.startIndex - 1].value);
  const isAskedFor = isSpan(spans[index - 3], 'verb:be') && isSpan(spans[index - 4], 'wh:who');
  return (
    ((span.value === 'adjective' || isInflected) && modifiesNoun) ||
    ((span.value === 'noun' || isInflected) && (isObject || isAskedFor))
  );
}

/** Gives each restrictive filler of `segmentation` the type `unknown` or `unclear`, for which the question is refused. */
export function markRestrictiveFillers(segmentation) {
  const { spans } = segmentation;
  const hasTag = (selector) => spans.some((span) => isSpan(span, selector));
  spans.forEach((span, index) => {
    if (span.type !== 'filler') return;
    const next = spans.slice(index + 1).find((other) => !isSpan(other, 'filler:plain verb:buy'));
    if (isUnknownTerm(segmentation, index)) span.type = 'unknown';
    else if (RESTRICTION_CHECKS[span.form]?.({ previous: spans[index - 1], next, hasTag })) span.type = 'unclear';
  });
}

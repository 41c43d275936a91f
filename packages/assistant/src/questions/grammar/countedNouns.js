import { COUNT_MEASURES } from '../measures.js';
import { isSpan, retypeSpan } from './SpanList.js';

/** Returns the plural noun that a counting word refers to: "how many German customers". */
function findCountedNoun(spans, counter) {
  const allowsModifiers = isSpan(counter, 'wh:howMany countOf');
  const noun = spans.getNext(
    counter,
    allowsModifiers
      ? 'name preposition:of new lapsed loss profitable period verb:buy comparative bound number times'
      : 'new name',
  );
  const isAdjacent = allowsModifiers || (noun && spans.tokens.slice(counter.endIndex, noun.startIndex).length <= 1);
  if (isSpan(noun, 'dimension') && isAdjacent && (noun.form !== 'singular' || allowsModifiers)) return noun;
  const isTrailing = isSpan(counter, 'wh:howMany') && !isSpan(noun, 'name measure hint') && !spans.hasTag('rank');
  return isTrailing
    ? spans
        .listBetween(null, counter)
        .find((span) => isSpan(span, 'dimension') && !isSpan(spans.getPrevious(span), 'by'))
    : null;
}

/** Marks counted nouns, and turns them into measures where they cannot be the rows: "the most orders". */
export function resolveCountedNouns(spans) {
  // In "model cars" the noun only describes the name.
  spans.removeSpans(
    ...spans
      .listByTag('dimension:product')
      .filter(
        (noun) =>
          spans.getWord(noun) === 'model' &&
          spans.getNext(noun)?.field === 'category' &&
          spans.getNext(noun).startIndex === noun.endIndex,
      ),
  );
  for (const counter of spans.listByTag('wh:howMany wh:howMuch countOf rank comparative')) {
    if (isSpan(counter, 'rank') && counter.form !== 'quantifier') continue;
    const next = spans.getNext(counter);
    const countsSales =
      isSpan(counter, 'wh:howMany countOf') && isSpan(next, 'hint') && /^(sales|verkaeufe)$/.test(spans.getWord(next));
    if (countsSales && !spans.hasTag('money')) retypeSpan(next, 'measure', 'orderCount');
    const noun = findCountedNoun(spans, counter);
    if (!noun) continue;
    if (isSpan(counter, 'wh countOf') && noun.value !== 'orderId' && !spans.hasTag('rank')) noun.isCounted = true;
    else if (COUNT_MEASURES[noun.value]) convertToCount(spans, noun);
  }
}

/** Turns the noun for customers, products or orders into the measure that counts them. "Items" are units unless distinct. */
export function convertToCount(spans, noun) {
  const isUnits = spans.getSibling(noun, 'items') && !spans.hasTag('distinct');
  spans.removeSpans(spans.getSibling(noun, 'hint'));
  retypeSpan(noun, 'measure', isUnits ? 'quantity' : COUNT_MEASURES[noun.value]);
}

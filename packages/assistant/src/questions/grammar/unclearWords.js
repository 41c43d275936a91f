// Operator words that a later rule would ignore or misread in this position.
import { PLACE_FIELDS, isTimeGrain } from '../queryPlan.js';
import { Refusal } from '../refusal.js';
import { isSpan } from './SpanList.js';

/** In "customers above Ashgrove" and "who beat Ines" the name is the reference value and no filter. */
function comparesRowsWithName(spans, marker) {
  const name = spans.getNext(marker, 'preposition:of preposition:to');
  if (!isSpan(name, 'name') || spans.listByTag('name').some((other) => other !== name && other.field === name.field))
    return false;
  const word = spans.getWord(marker);
  if (/^(north|south)$/.test(word)) return PLACE_FIELDS.includes(name.field);
  const subject = spans.getPrevious(marker, 'verb period');
  // These also mean "through" and "among".
  if (/^(over|under|ueber|unter|up|down)$/.test(word)) return isSpan(subject, `dimension:${name.field}`);
  return (
    isSpan(subject, 'dimension wh:who wh:what') &&
    spans.listByTag('period').length < 2 &&
    !spans.hasTag('rank difference')
  );
}

/** "By March" is a deadline, and "per head" names no column. */
function lacksGroupNoun(spans, marker) {
  const [word, next] = [spans.getWord(marker), spans.getNext(marker)];
  if (word !== 'by') return /^(per|pro)$/.test(word) && (!next || isSpan(next, 'situation boundary'));
  return (
    isSpan(next, 'period') &&
    next.startIndex === marker.endIndex &&
    !isSpan(spans.getNext(next), 'measure hint dimension change')
  );
}

/** "An order value above 500" limits each order, and "products under 20 euros" the price; a plan limits a row's sum. */
function limitsSingleAmount(spans, bound) {
  const previous = spans.getPrevious(bound, 'preposition');
  if (!previous || spans.hasTag('total average')) return false;
  if (isSpan(previous, 'hint'))
    return (
      /^(order value|(auftrags|bestell)wert)$/i.test(spans.getText(previous)) &&
      spans.hasTag('dimension:customer wh:who')
    );
  return (
    isSpan(bound, 'bound:lt') &&
    isSpan(previous, 'dimension:product') &&
    previous.endIndex === bound.startIndex &&
    spans.hasTag('money') &&
    spans.listBetween(bound, null).every((span) => !isSpan(span, 'measure hint') || spans.getSibling(span, 'money'))
  );
}

/** By span selector: true where such a span cannot be put into the plan. */
const CHECKS_BY_SELECTOR = {
  'bound:gt bound:lt versus particle': comparesRowsWithName,
  'bound comparative': limitsSingleAmount,
  by: lacksGroupNoun,
  // "Customers not in the top ten" and "not new".
  negation: (spans, span) => isSpan(spans.getNext(span, 'preposition'), 'rank new'),
  // "Sorted by name".
  list: (spans, span) => isSpan(spans.getPrevious(span), 'by') && spans.hasTag('sort'),
  // "Cumulative revenue by month".
  'total:cumulative': (spans) =>
    spans.hasTag('trend') || spans.listByTag('dimension').some(({ value }) => isTimeGrain(value)),
  // "Average growth" is not the growth of an average.
  average: (spans, span) => isSpan(spans.getNext(span, 'by dimension'), 'change:up change:down'),
  // "Revenue divided by orders".
  split: (spans, span) =>
    spans.getWord(span) === 'divided' && isSpan(spans.getNext(span, 'by'), 'countOf measure dimension:orderId'),
};

export function assertClearWords(spans) {
  for (const [selector, isUnclear] of Object.entries(CHECKS_BY_SELECTOR)) {
    const span = spans.listByTag(selector).find((candidate) => isUnclear(spans, candidate));
    if (span) throw new Refusal('unusedQualifier', { phrase: spans.getText(span) });
  }
}

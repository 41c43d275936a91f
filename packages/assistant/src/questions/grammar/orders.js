import { Refusal } from '../refusal.js';
import { isSpan } from './SpanList.js';

function selectDetail(spans) {
  const days = spans.findByTag('dimension:day');
  spans.consumeSpans(days);
  if (days?.form === 'plural') return 'age';
  if (spans.hasTag('measure hint wh:howMuch wh:howMany') && !spans.hasTag('dimension:product dimension:category'))
    return 'value';
  const asksForContents = spans.hasTag('wh:what list split orderNumber') && !spans.hasTag('wh:when') && !days;
  return spans.takeByTag('dimension:product').length > 0 || asksForContents ? 'items' : 'date';
}

/** "How much was it?" and "What did they buy?" ask for another detail of the order under discussion. */
function asksAboutSameOrder(spans) {
  const isNewQuestion =
    spans.hasTag('period total we rank by average share percent change name measure:orderCount') ||
    spans.listByTag('dimension').some(({ value }) => value !== 'product' && value !== 'orderId');
  const asksForPurchase =
    spans.hasTag('wh:what') &&
    spans.hasTag('verb:buy') &&
    spans.hasWord(/^(did|hat|haben)$/) &&
    !spans.hasWord(/^(alles|bisher|schon|ever)$/);
  return (
    !isNewQuestion && (asksForPurchase || spans.hasTag('reference:weak opener') || !spans.hasTag('reference:entity'))
  );
}

/** Returns the noun in "our newest customers", who are ranked by their first order. */
export function findSeniorityNoun(spans, edge) {
  const noun = spans.getNext(edge, 'number name');
  return /^(newest|oldest|earliest|neue?st|juengst|aeltest)/.test(spans.getWord(edge)) &&
    isSpan(noun, 'dimension:customer')
    ? noun
    : null;
}

/**
 * Consumes "last order" or "first order". Returns `{ order }` for a question about that order, `{ dateMeasure }` for
 * its date in each row, or `{ conditionType }` when a period says in which rows it must lie.
 */
export function takeOrderEdge(spans, previousPlan) {
  const orderNumber = spans.findByTag('orderNumber');
  if (orderNumber) {
    spans.consumeSpans(orderNumber, spans.findByTag('dimension:customer'));
    return { order: { edge: 'last', count: 1, detail: selectDetail(spans), id: orderNumber.value } };
  }
  const seniority = spans.listByTag('edge').find((span) => findSeniorityNoun(spans, span));
  if (seniority && !spans.hasTag('period measure hint wh:howMuch')) {
    spans.removeSpans(seniority);
    return { dateMeasure: 'firstDate', direction: seniority.value === 'last' ? 'desc' : 'asc' };
  }
  const isAboutOrders = spans.hasTag('verb:buy verb:sell dimension:orderId wh:when') || Boolean(previousPlan?.order);
  const edge = spans
    .listByTag('edge')
    .find((span) => isAboutOrders || isSpan(spans.getNext(span), 'hint:revenue measure:revenue'));
  const longest = spans.hasTag('negation lapsed') && spans.findByTag('longest');
  const asksWhen =
    spans.hasTag('wh:when') && spans.hasTag('verb:buy verb:sell dimension:orderId') && !spans.hasTag('rank');
  if (!edge && !longest && !asksWhen) {
    const isSameOrder = previousPlan?.order && asksAboutSameOrder(spans);
    return isSameOrder ? { order: { ...previousPlan.order, detail: selectDetail(spans) } } : {};
  }
  const edgeValue = edge?.value ?? 'last';
  spans.takeByTag(`edge:${edgeValue} longest`);
  const nouns = spans.takeByTag('dimension:orderId');
  const subject =
    spans.findByTag('dimension:customer dimension:salesRep wh:who') ??
    spans.listByTag('dimension').find((span) => isSpan(spans.getPrevious(span), 'by'));
  const ranksByInactivity =
    spans.hasTag('longest') || (edgeValue === 'first' && spans.takeByTag('edge:last').length > 0);
  if (ranksByInactivity) {
    spans.takeByTag('negation lapsed');
    return { dateMeasure: 'lastDate', direction: 'asc' };
  }
  if (subject && spans.hasTag('period') && (edgeValue === 'first' || !spans.hasTag('wh:when')))
    return { conditionType: `${edgeValue}Order` };
  if (subject)
    return {
      dateMeasure: `${edgeValue}Date`,
      direction: spans.hasTag('wh:when by') ? null : { first: 'asc', last: 'desc' }[edgeValue],
    };
  // The categories of one order are not the last order of each category.
  if (edge && spans.findByTag('dimension:category') && !spans.hasTag('wh:when')) throw new Refusal('tooComplex');
  // "Seit wann hat X nicht bestellt" asks for the last order.
  const isNegated = spans.hasTag('wh:when') && spans.takeByTag('negation').length > 0;
  const number = edge && [spans.getNext(edge), spans.getPrevious(edge)].find((span) => isSpan(span, 'number'));
  spans.consumeSpans(number);
  const isPlural =
    nouns.some(({ form }) => form === 'plural') || (!edge && !isNegated && spans.hasWord(/^(when|wann|dates)$/));
  return {
    order: {
      edge: isNegated ? 'last' : edgeValue,
      count: number?.value ?? (isPlural ? 5 : 1),
      detail: selectDetail(spans),
    },
  };
}

import { Refusal } from '../refusal.js';
import { isSpan } from './SpanList.js';

function selectDetail(spans) {
  const days = spans.find('dimension:day');
  spans.consume(days);
  if (days?.form === 'plural') return 'age';
  if (spans.has('measure hint wh:howMuch wh:howMany') && !spans.has('dimension:product dimension:category'))
    return 'value';
  const asksForContents = spans.has('wh:what list split orderNumber') && !spans.has('wh:when') && !days;
  return spans.take('dimension:product').length > 0 || asksForContents ? 'items' : 'date';
}

/** "How much was it?" and "What did they buy?" ask for another detail of the order under discussion. */
function asksAboutSameOrder(spans) {
  const isNewQuestion =
    spans.has('period total we rank by average share percent change name measure:orderCount') ||
    spans.filter('dimension').some(({ value }) => value !== 'product' && value !== 'orderId');
  const asksForPurchase =
    spans.has('wh:what') &&
    spans.has('verb:buy') &&
    spans.hasWord(/^(did|hat|haben)$/) &&
    !spans.hasWord(/^(alles|bisher|schon|ever)$/);
  return !isNewQuestion && (asksForPurchase || spans.has('reference:weak opener') || !spans.has('reference:entity'));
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
  const orderNumber = spans.find('orderNumber');
  if (orderNumber) {
    spans.consume(orderNumber, spans.find('dimension:customer'));
    return { order: { edge: 'last', count: 1, detail: selectDetail(spans), id: orderNumber.value } };
  }
  const seniority = spans.filter('edge').find((span) => findSeniorityNoun(spans, span));
  if (seniority && !spans.has('period measure hint wh:howMuch')) {
    spans.remove(seniority);
    return { dateMeasure: 'firstDate', direction: seniority.value === 'last' ? 'desc' : 'asc' };
  }
  const isAboutOrders = spans.has('verb:buy verb:sell dimension:orderId wh:when') || Boolean(previousPlan?.order);
  const edge = spans
    .filter('edge')
    .find((span) => isAboutOrders || isSpan(spans.getNext(span), 'hint:revenue measure:revenue'));
  const longest = spans.has('negation lapsed') && spans.find('longest');
  const asksWhen = spans.has('wh:when') && spans.has('verb:buy verb:sell dimension:orderId') && !spans.has('rank');
  if (!edge && !longest && !asksWhen) {
    const isSameOrder = previousPlan?.order && asksAboutSameOrder(spans);
    return isSameOrder ? { order: { ...previousPlan.order, detail: selectDetail(spans) } } : {};
  }
  const edgeValue = edge?.value ?? 'last';
  spans.take(`edge:${edgeValue} longest`);
  const nouns = spans.take('dimension:orderId');
  const subject =
    spans.find('dimension:customer dimension:salesRep wh:who') ??
    spans.filter('dimension').find((span) => isSpan(spans.getPrevious(span), 'by'));
  const isLongAgo = spans.has('longest') || (edgeValue === 'first' && spans.take('edge:last').length > 0);
  if (isLongAgo) {
    spans.take('negation lapsed');
    return { dateMeasure: 'lastDate', direction: 'asc' };
  }
  if (subject && spans.has('period') && (edgeValue === 'first' || !spans.has('wh:when')))
    return { conditionType: `${edgeValue}Order` };
  if (subject)
    return {
      dateMeasure: `${edgeValue}Date`,
      direction: spans.has('wh:when by') ? null : { first: 'asc', last: 'desc' }[edgeValue],
    };
  // The categories of one order are not the last order of each category.
  if (edge && spans.find('dimension:category') && !spans.has('wh:when')) throw new Refusal('tooComplex');
  // "Seit wann hat X nicht bestellt" asks for the last order.
  const isNegated = spans.has('wh:when') && spans.take('negation').length > 0;
  const number = edge && [spans.getNext(edge), spans.getPrevious(edge)].find((span) => isSpan(span, 'number'));
  spans.consume(number);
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

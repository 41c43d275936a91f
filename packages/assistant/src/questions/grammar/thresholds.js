import { COUNT_MEASURES } from '../measures.js';
import { isProductField } from '../queryPlan.js';
import { Refusal } from '../refusal.js';
import { isSpan } from './SpanList.js';
import { convertToCount } from './countedNouns.js';

const CURRENCY = 'money hint:revenue';

/** Returns the operator that applies to `number`, with the spans that express it. */
function findOperator(spans, number) {
  const previous = spans.getPrevious(number, `${CURRENCY} preposition`);
  if (isSpan(previous, 'bound')) return { operator: previous.value, operatorSpans: [previous] };
  if (isSpan(previous, 'than')) {
    const comparative = spans
      .listBetween(null, previous)
      .reverse()
      .find((span) => isSpan(span, 'comparative'));
    return comparative && { operator: comparative.value, operatorSpans: [comparative, previous] };
  }
  const trailing = spans.getNext(number, `${CURRENCY} measure dimension percent times`);
  if (isSpan(trailing, 'trailingBound')) return { operator: trailing.value, operatorSpans: [trailing] };
  const next = spans.getNext(number);
  const isExactCount =
    isSpan(next, 'times') ||
    (isSpan(next, 'dimension:orderId dimension:product') &&
      /^(only|just|nur|lediglich)$/.test(spans.getWord(number, -1)) &&
      spans.hasTag('dimension:customer wh:who'));
  return isExactCount &&
    spans.hasTag('dimension wh:who') &&
    spans.hasTag('verb:buy verb:sell dimension:orderId') &&
    !spans.hasTag('rank negation')
    ? { operator: 'eq', operatorSpans: [] }
    : null;
}

/** Returns the measure that a threshold limits: its unit, else the measure before it; null leaves it to the main measure. */
function readThresholdMeasure(spans, firstSpan, number) {
  const unit = spans.getNext(number, 'trailingBound');
  if (isSpan(unit, 'times'))
    return spans.hasTag('measure:quantity') || (spans.hasTag('dimension:product') && spans.hasTag('verb:sell'))
      ? 'quantity'
      : 'orderCount';
  if (
    isSpan(unit, 'hint:quantity') ||
    (isSpan(unit, 'name') && isProductField(unit.field) && !spans.hasTag('money measure'))
  )
    return 'quantity';
  if (isSpan(unit, 'percent')) {
    if (!spans.hasTag('measure:margin')) return 'percent';
    spans.consumeSpans(unit);
    return 'margin';
  }
  const hasCurrency = isSpan(unit, CURRENCY) || isSpan(spans.getPrevious(number), 'money');
  const following = spans.getNext(number, `${CURRENCY} trailingBound preposition:in preposition:of preposition:whole`);
  if (following === unit && isSpan(unit, 'dimension') && COUNT_MEASURES[unit.value] && !hasCurrency)
    convertToCount(spans, unit);
  const preceding = spans.getPrevious(firstSpan, 'preposition verb period name');
  const between = spans.listBetween(firstSpan, number).find((span) => isSpan(span, 'measure'));
  const measure = [following, between, preceding].find((span) => isSpan(span, 'measure'));
  if (measure && !(hasCurrency && /Count$/.test(measure.value))) {
    measure.isThresholdUnit = true;
    return measure.value;
  }
  return hasCurrency && !spans.hasTag('measure:profit measure:averageOrderValue loss hint:profit') ? 'revenue' : null;
}

/** Makes the orders that `span` names or counts the rows that a threshold selects. */
function limitOrders(span) {
  Object.assign(span, {
    type: 'dimension',
    value: 'orderId',
    isCounted: span.isCounted || span.type === 'measure',
    isLimited: true,
  });
}

const NEGATED_OPERATORS = { gt: 'lte', gte: 'lt', lt: 'gte', lte: 'gt' };

/** Consumes the negation in "did not spend more than", which reverses `operator` and says nothing about orders. */
function applyNegation(spans, limitSpan, operator) {
  const negation = spans.getPrevious(limitSpan, 'verb hint measure');
  if (!isSpan(negation, 'negation')) return operator;
  // "Never more than" can limit each order or their sum.
  if (negation.value === 'never' || !NEGATED_OPERATORS[operator])
    throw new Refusal('unusedQualifier', { phrase: spans.getText(negation) });
  spans.removeSpans(negation);
  return NEGATED_OPERATORS[operator];
}

function readNumericThresholds(spans, number) {
  const { operator, operatorSpans } = (!number.isConsumed && findOperator(spans, number)) || {};
  if (!operator) return [];
  const upperNumber = operator === 'between' ? spans.getNext(number, `${CURRENCY} and percent`) : number;
  if (!isSpan(upperNumber, 'number')) return [];
  const unit = spans.getNext(upperNumber, 'trailingBound');
  const hasOtherUnit = (isSpan(unit, 'dimension') && !COUNT_MEASURES[unit.value]) || isSpan(unit, 'situation');
  if (hasOtherUnit) return [];
  const firstSpan = spans.isBefore(operatorSpans[0], number) ? operatorSpans[0] : number;
  const measure = readThresholdMeasure(spans, firstSpan, upperNumber);
  // A margin of "0.3" can be 30% or 0.3%.
  if (measure === 'margin' && !isSpan(unit, 'percent') && number.value > 0 && number.value < 1) return [];
  const subject = spans.getPrevious(firstSpan, 'preposition verb hint period name measure:revenue');
  if (measure !== 'orderCount' && isSpan(subject, 'dimension:orderId measure:orderCount')) limitOrders(subject);
  const signedOperator = applyNegation(spans, firstSpan, operator);
  spans.consumeSpans(number, upperNumber);
  spans.removeSpans(...operatorSpans);
  if (operator !== 'between') return [{ measure, operator: signedOperator, value: number.value }];
  // "Between five and ten thousand" shares the scale word.
  const scale = [1e6, 1e3].find(
    (factor) =>
      upperNumber.value % factor === 0 &&
      number.value * factor < upperNumber.value &&
      /[a-z]/.test(spans.getText(upperNumber)),
  );
  return [
    { measure, operator: 'gte', value: number.value * (number.value < 100 ? (scale ?? 1) : 1) },
    { measure, operator: 'lte', value: upperNumber.value },
  ];
}

const MIRRORED_OPERATORS = { gt: 'lt', gte: 'lte', lt: 'gt', lte: 'gte', eq: 'eq' };

/** Turns a limit on the size of a loss or a decline into the limit on its signed value. */
export const mirrorThreshold = ({ measure, operator, value }) => ({
  measure,
  operator: MIRRORED_OPERATORS[operator],
  value: 0 - value,
});

/** Consumes limits such as "more than 5,000 euros", "only once" and "at a loss". */
export function takeThresholds(spans) {
  for (const number of spans.listByTag('number')) {
    const sign = spans.tokens[number.startIndex - (/^[$€£]$/.test(spans.getWord(number, -1)) ? 2 : 1)];
    const isSigned =
      /^[-−]$/.test(sign?.value) && /\s/.test(spans.text[sign.start - 1]) && !/\s/.test(spans.text[sign.end]);
    if (isSigned) number.value *= -1;
  }
  const thresholds = spans.listByTag('number').flatMap((number) => readNumericThresholds(spans, number));
  // "Once" and "einmal" are otherwise particles.
  spans.removeSpans(
    ...spans.listByTag('number').filter((number) => number.value === 1 && spans.getSibling(number, 'times')),
  );
  // "How many loss-making orders" counts rows.
  const orderCount =
    spans.hasTag('loss profitable') && !spans.hasTag('dimension wh:who') && spans.findByTag('measure:orderCount');
  const orders =
    orderCount ||
    spans
      .listByTag('dimension:orderId')
      .find(
        (noun) =>
          spans.hasTag('loss profitable') &&
          (spans.listByTag('dimension').length === 1 || isSpan(spans.getPrevious(noun), 'loss profitable')),
      );
  if (orders) limitOrders(orders);
  else if (spans.listByTag('loss profitable').some((span) => isSpan(spans.getNext(span), 'measure:orderCount')))
    throw new Refusal('tooComplex');
  if (spans.takeByTag('profitable').length > 0) return [...thresholds, { measure: 'profit', operator: 'gt', value: 0 }];
  const hasRows = spans.hasTag('dimension wh:who wh:where wh:which rank');
  const [loss] = spans.takeByTag('loss');
  if (!loss || !hasRows) return thresholds;
  const mirrorLoss = (threshold) => mirrorThreshold({ ...threshold, measure: 'profit' });
  return [
    ...thresholds.map((threshold) => (threshold.measure ? threshold : mirrorLoss(threshold))),
    { measure: 'profit', operator: applyNegation(spans, loss, 'lt'), value: 0 },
  ];
}

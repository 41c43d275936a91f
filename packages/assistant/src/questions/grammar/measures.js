import { COUNT_MEASURES } from '../measures.js';
import { isChildField, isProductField, isTimeGrain } from '../queryPlan.js';
import { Refusal } from '../refusal.js';
import { isSpan } from './SpanList.js';
import { convertToCount } from './countedNouns.js';

const RATIO_MEASURES = 'measure:margin measure:averageOrderValue measure:averagePrice';
const AVERAGED_FIELDS = ['orderId', 'customer', 'product', 'salesRep'];

function findAverageNoun(spans, average) {
  const nouns = spans.filter('dimension').filter(({ value }) => isTimeGrain(value) || AVERAGED_FIELDS.includes(value));
  const followsPer = (noun) => /^(per|pro|je)$/.test(spans.getWord(noun, -1));
  const perOrder = nouns.find((noun) => noun.value === 'orderId' && followsPer(noun));
  if (perOrder || spans.has(RATIO_MEASURES)) return perOrder;
  // "Which country has the highest revenue per customer" ranks by an average.
  const isRankedRatio = (noun) =>
    noun.value === 'customer' &&
    followsPer(noun) &&
    isSpan(spans.getPrevious(noun, 'by'), 'measure hint') &&
    isSpan(spans.getPrevious(noun, 'by measure hint'), 'rank') &&
    spans.filter('dimension').some(({ value }) => isChildField('customer', value) || value === 'salesRep');
  if (!average) return nouns.find(isRankedRatio);
  const isIndefinite = (noun) => /^(a|an|ein|eine|einer|eines|einem|im|am|each|jeder)$/.test(spans.getWord(noun, -1));
  return (
    nouns.find((noun) => noun.value === 'orderId' && noun.form === 'singular') ??
    nouns.find(followsPer) ??
    nouns.find((noun) => isIndefinite(noun) || (isTimeGrain(noun.value) && spans.getSibling(noun, 'by'))) ??
    nouns.find((noun) => spans.getPrevious(noun, 'name') === average) ??
    nouns.find((noun) => noun.value === 'orderId')
  );
}

/** Revenue per unit is the average price. No other measure has a figure per unit. */
function resolvePerUnit(spans) {
  const unit = spans
    .filter('measure:quantity')
    .find((span) =>
      /^(per|pro|je) (unit|piece|stueck|einheit)$/.test(`${spans.getWord(span, -1)} ${spans.getWord(span)}`),
    );
  if (!unit) return;
  const marker = spans.getPrevious(unit);
  if (spans.filter('measure hint').some((span) => span !== unit && span.value !== 'revenue'))
    throw new Refusal('unusedQualifier', { phrase: spans.getText(marker, unit) });
  spans.remove(marker, ...spans.filter('measure:revenue hint:revenue'));
  unit.value = 'averagePrice';
}

/** Consumes "on average per customer" and returns the field to divide by. Revenue per order becomes its own measure. */
export function takeAverage(spans) {
  resolvePerUnit(spans);
  const [orderSize, quantity] = [spans.find('measure:averageOrderValue'), spans.find('measure:quantity')];
  if (orderSize && quantity && spans.getWord(quantity, -1) === 'in') {
    spans.remove(orderSize);
    return 'orderId';
  }
  const average = spans.find('average');
  const noun = findAverageNoun(spans, average);
  const orderValue =
    average &&
    !spans.has(RATIO_MEASURES) &&
    spans
      .filter('hint:revenue')
      .find((hint) => /^(order|purchase|auftrags|bestell|einkaufs)/.test(spans.getWord(hint)));
  if (noun || orderValue || spans.has(RATIO_MEASURES)) spans.take('average');
  if (orderValue && noun?.value !== 'orderId') {
    Object.assign(orderValue, { type: 'measure', value: 'averageOrderValue' });
    return undefined;
  }
  if (!noun) return undefined;
  const marker = spans.getPrevious(noun);
  if (isSpan(marker, 'by')) spans.remove(marker);
  for (const counted of spans.filter('dimension')) {
    const isDividend =
      counted.isCounted ||
      (spans.getNext(counted) === noun && counted.form !== 'singular' && isSpan(spans.getPrevious(counted), 'average'));
    if (counted !== noun && isDividend && COUNT_MEASURES[counted.value]) convertToCount(spans, counted);
  }
  const measures = spans.filter('measure');
  if (noun.value === 'orderId' && measures.every(({ value }) => value === 'revenue' || value === 'averageOrderValue')) {
    spans.remove(...measures);
    Object.assign(noun, { type: 'measure', value: 'averageOrderValue' });
    return undefined;
  }
  spans.remove(noun);
  return noun.value;
}

/** A hint such as "sales" or "spent" names a measure only if no measure noun does, or if it is listed with one. */
function isListedHint(spans, hint) {
  const isCriterion = isSpan(spans.getPrevious(hint), 'by rank') && !spans.getSibling(hint, 'money rank');
  if ((isCriterion || hint.form === 'strict') && !isSpan(spans.getNext(hint, 'preposition:in dimension by'), 'measure'))
    return true;
  // "The sales of our most profitable cities" are shown beside the measure that ranks.
  const isOfRankedRows =
    isSpan(spans.getNext(hint), 'preposition') && isSpan(spans.getNext(hint, 'preposition number'), 'rank');
  if (isOfRankedRows && spans.getWord(hint) === 'sales') return true;
  return ['getNext', 'getPrevious'].some((step) => {
    const separator = spans[step](hint, 'money');
    return isSpan(separator, 'and versus') && isSpan(spans[step](separator), 'measure');
  });
}

function inferMeasures(spans, catalog) {
  const hints = spans
    .filter('hint')
    .filter(({ value, form }) => value !== 'profit' || form === 'strict' || catalog.fields.includes('profit'));
  const findHint = (value) => hints.find((hint) => hint.value === value);
  const hint =
    findHint('profit') ??
    (spans.has('money') ? findHint('revenue') : null) ??
    findHint('orderCount') ??
    findHint('revenue') ??
    hints[0];
  if (spans.has('loss profitable')) return ['profit'];
  if (hint) return [hint.value];
  const nextToQuestionWord = (selector) => spans.filter(selector).map((span) => spans.getNext(span, 'preposition:of'));
  const isProductName = (span) => isSpan(span, 'name') && isProductField(span.field);
  const isCountingRows = spans.spans.some(({ isCounted }) => isCounted);
  if (
    spans.has('wh:howMany') &&
    !isCountingRows &&
    (spans.has('verb:sell verb:buy') || spans.spans.some(isProductName))
  )
    return ['quantity'];
  // "How much coffee did we sell" can mean either, so the answer states both.
  const asksAmountOfProduct = nextToQuestionWord('wh:howMuch').some(isProductName) && spans.has('verb:sell verb:buy');
  return asksAmountOfProduct && catalog.fields.includes('quantity') ? ['revenue', 'quantity'] : undefined;
}

/** True for a measure that is shown and does not rank: "the margin of our top customers", "with their order counts". */
function isAccompanyingMeasure(spans, measure) {
  const rank = spans.spans.find(
    (span) => isSpan(span, 'rank') && isSpan(spans.getNext(span, 'number name'), 'dimension'),
  );
  const previous = spans.getPrevious(measure, 'countOf');
  if (!rank || isSpan(previous, 'by rank')) return false;
  if (spans.isBefore(rank, measure)) return /^(and|und|with|mit|samt)$/.test(previous ? spans.getWord(previous) : '');
  return (
    isSpan(previous, 'wh:howMany wh:howMuch verb:be') || isSpan(spans.getPrevious(rank, 'number'), 'preposition:of')
  );
}

/** Consumes the measures, the one that ranks first. Returns undefined when the question names none. */
export function takeMeasures(spans, catalog) {
  const listedHints = spans.filter('hint').filter((hint) => isListedHint(spans, hint));
  const measures = [...spans.take('measure'), ...listedHints].sort(
    (left, right) => spans.indexOf(left) - spans.indexOf(right),
  );
  if (measures.length === 0) return inferMeasures(spans, catalog);
  // "How many products did we sell" can mean kinds or units, so the answer states both.
  const countsProducts =
    measures.length === 1 && measures[0].value === 'productCount' && spans.has('verb:sell verb:buy');
  if (
    countsProducts &&
    !spans.has('distinct dimension average share percent change wh:who') &&
    catalog.fields.includes('quantity')
  )
    return ['productCount', 'quantity'];
  const countsSales =
    measures.length === 1 && /^(oft|haeufig|often)$/.test(spans.getWord(measures[0], 1)) && spans.has('verb:sell');
  if (countsSales && catalog.fields.includes('quantity')) return ['quantity', 'orderCount'];
  const getPriority = (span) => {
    const previous = spans.getPrevious(span, 'countOf');
    if (span.isThresholdUnit || isAccompanyingMeasure(spans, span)) return 3;
    if (isSpan(previous, 'by preposition:in preposition:whole')) return 0;
    return isSpan(previous, 'rank') ? 1 : 2;
  };
  const rankedMeasures = spans.has('rank') && measures.every((span) => getPriority(span) === 3) ? ['revenue'] : [];
  return [
    ...new Set([
      ...rankedMeasures,
      ...measures.sort((left, right) => getPriority(left) - getPriority(right)).map(({ value }) => value),
    ]),
  ];
}

import { COUNT_MEASURES } from '../measures.js';
import { isChildField, isTimeGrain } from '../queryPlan.js';
import { Refusal } from '../refusal.js';
import { convertToCount } from './countedNouns.js';
import { isSpan, retypeSpan } from './SpanList.js';

const RATIO_MEASURES = 'measure:margin measure:averageOrderValue measure:averagePrice';
const AVERAGED_FIELDS = ['orderId', 'customer', 'product', 'salesRep'];

function findAverageNoun(spans, average) {
  const nouns = spans
    .listByTag('dimension')
    .filter(({ value }) => isTimeGrain(value) || AVERAGED_FIELDS.includes(value));
  const followsPer = (noun) => /^(per|pro|je)$/.test(spans.getWord(noun, -1));
  const perOrder = nouns.find((noun) => noun.value === 'orderId' && followsPer(noun));
  if (perOrder || spans.hasTag(RATIO_MEASURES)) return perOrder;
  // "Which country has the highest revenue per customer" ranks by an average.
  const isRankedRatio = (noun) =>
    noun.value === 'customer' &&
    followsPer(noun) &&
    isSpan(spans.getPrevious(noun, 'by'), 'measure hint') &&
    isSpan(spans.getPrevious(noun, 'by measure hint'), 'rank') &&
    spans.listByTag('dimension').some(({ value }) => isChildField('customer', value) || value === 'salesRep');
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
    .listByTag('measure:quantity')
    .find((span) =>
      /^(per|pro|je) (unit|piece|stueck|einheit)$/.test(`${spans.getWord(span, -1)} ${spans.getWord(span)}`),
    );
  if (!unit) return;
  const marker = spans.getPrevious(unit);
  if (spans.listByTag('measure hint').some((span) => span !== unit && span.value !== 'revenue'))
    throw new Refusal('unusedQualifier', { phrase: spans.getText(marker, unit) });
  spans.removeSpans(marker, ...spans.listByTag('measure:revenue hint:revenue'));
  unit.value = 'averagePrice';
}

/** Finds the noun of "what does a customer spend per order", which asks for one figure and not for one per customer. */
function findTypicalCustomer(spans) {
  return spans.listByTag('dimension:customer').find((noun) => {
    const phraseStart = isSpan(spans.getPrevious(noun), 'name') ? spans.getPrevious(noun) : noun;
    return /^(an?|ein)$/.test(spans.getWord(phraseStart, -1)) && !spans.hasTag('rank bound comparative');
  });
}

/** Consumes "on average per customer" and returns the field to divide by. Revenue per order becomes its own measure. */
export function takeAverage(spans) {
  resolvePerUnit(spans);
  const [orderSize, quantity] = [spans.findByTag('measure:averageOrderValue'), spans.findByTag('measure:quantity')];
  if (orderSize && quantity && spans.getWord(quantity, -1) === 'in') {
    spans.removeSpans(orderSize);
    return 'orderId';
  }
  const average = spans.findByTag('average');
  const noun = findAverageNoun(spans, average);
  const orderValue =
    average &&
    !spans.hasTag(RATIO_MEASURES) &&
    spans
      .listByTag('hint:revenue')
      .find((hint) => /^(order|purchase|auftrags|bestell|einkaufs)/.test(spans.getWord(hint)));
  if (noun || orderValue || spans.hasTag(RATIO_MEASURES)) spans.takeByTag('average');
  if (orderValue && noun?.value !== 'orderId') {
    retypeSpan(orderValue, 'measure', 'averageOrderValue');
    return undefined;
  }
  if (!noun) return undefined;
  const marker = spans.getPrevious(noun);
  if (isSpan(marker, 'by')) spans.removeSpans(marker);
  for (const counted of spans.listByTag('dimension')) {
    const isDividend =
      counted.isCounted ||
      (spans.getNext(counted) === noun && counted.form !== 'singular' && isSpan(spans.getPrevious(counted), 'average'));
    if (counted !== noun && isDividend && COUNT_MEASURES[counted.value]) convertToCount(spans, counted);
  }
  const measures = spans.listByTag('measure');
  if (noun.value === 'orderId' && measures.every(({ value }) => value === 'revenue' || value === 'averageOrderValue')) {
    spans.removeSpans(...measures, findTypicalCustomer(spans));
    retypeSpan(noun, 'measure', 'averageOrderValue');
    return undefined;
  }
  spans.removeSpans(noun);
  return noun.value;
}

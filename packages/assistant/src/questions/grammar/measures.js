import { isProductField } from '../queryPlan.js';
import { isSpan } from './SpanList.js';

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
    .listByTag('hint')
    .filter(({ value, form }) => value !== 'profit' || form === 'strict' || catalog.fields.includes('profit'));
  const findHint = (value) => hints.find((hint) => hint.value === value);
  const hint =
    findHint('profit') ??
    (spans.hasTag('money') ? findHint('revenue') : null) ??
    findHint('orderCount') ??
    findHint('revenue') ??
    hints[0];
  if (spans.hasTag('loss profitable')) return ['profit'];
  if (hint) return [hint.value];
  const listFollowingSpans = (selector) =>
    spans.listByTag(selector).map((span) => spans.getNext(span, 'preposition:of'));
  const isProductName = (span) => isSpan(span, 'name') && isProductField(span.field);
  const isCountingRows = spans.spans.some(({ isCounted }) => isCounted);
  if (
    spans.hasTag('wh:howMany') &&
    !isCountingRows &&
    (spans.hasTag('verb:sell verb:buy') || spans.spans.some(isProductName))
  )
    return ['quantity'];
  // "How much coffee did we sell" can mean either, so the answer states both.
  const asksAmountOfProduct =
    listFollowingSpans('wh:howMuch').some(isProductName) && spans.hasTag('verb:sell verb:buy');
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
  const listedHints = spans.listByTag('hint').filter((hint) => isListedHint(spans, hint));
  const measures = [...spans.takeByTag('measure'), ...listedHints].sort(
    (left, right) => spans.indexOf(left) - spans.indexOf(right),
  );
  if (measures.length === 0) return inferMeasures(spans, catalog);
  // "How many products did we sell" can mean kinds or units, so the answer states both.
  const countsProducts =
    measures.length === 1 && measures[0].value === 'productCount' && spans.hasTag('verb:sell verb:buy');
  if (
    countsProducts &&
    !spans.hasTag('distinct dimension average share percent change wh:who') &&
    catalog.fields.includes('quantity')
  )
    return ['productCount', 'quantity'];
  const countsSales =
    measures.length === 1 && /^(oft|haeufig|often)$/.test(spans.getWord(measures[0], 1)) && spans.hasTag('verb:sell');
  if (countsSales && catalog.fields.includes('quantity')) return ['quantity', 'orderCount'];
  const getPriority = (span) => {
    const previous = spans.getPrevious(span, 'countOf');
    if (span.isThresholdUnit || isAccompanyingMeasure(spans, span)) return 3;
    if (isSpan(previous, 'by preposition:in preposition:whole')) return 0;
    return isSpan(previous, 'rank') ? 1 : 2;
  };
  const rankedMeasures = spans.hasTag('rank') && measures.every((span) => getPriority(span) === 3) ? ['revenue'] : [];
  return [
    ...new Set([
      ...rankedMeasures,
      ...measures.sort((left, right) => getPriority(left) - getPriority(right)).map(({ value }) => value),
    ]),
  ];
}

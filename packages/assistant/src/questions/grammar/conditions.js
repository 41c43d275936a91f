import { createTrailingPeriod, joinPeriods } from '../../language/periods/index.js';
import { isProductField } from '../queryPlan.js';
import { Refusal } from '../refusal.js';
import { createFilters } from './filters.js';
import { isSpan } from './SpanList.js';

export const DEFAULT_LAPSED_MONTHS = 6;
const DEFAULT_NEW_MONTHS = 12;

/** True when `field` describes the orders of a `rowField` value, as a product does for a customer, and not the value. */
export const isActivityField = (field, rowField) =>
  rowField === 'salesRep' ? field !== rowField : isProductField(field) !== isProductField(rowField);

/** Consumes `items`, which are name and period spans, as one condition. */
function takeCondition(spans, type, items) {
  spans.consumeSpans(...items);
  const periods = items.flatMap((item) => item.periods ?? []).filter(({ startDate, endDate }) => startDate || endDate);
  const period = periods.length > 1 ? joinPeriods(periods) : (periods[0] ?? null);
  if (periods.length > 1 && !period) throw new Refusal('tooComplex');
  return { type, filters: createFilters(items.filter((item) => item.type === 'name')), period };
}

/** Splits the items of "bought X last year but not Y" into what was ordered and what was not. */
function splitItems(spans, items, negation, subjectNoun) {
  const precedesNegation = (item) => spans.isBefore(item, negation);
  const clauseEnd = spans.listBetween(negation, null).find((span) => isSpan(span, 'but'));
  const trailingItems = clauseEnd ? items.filter((item) => spans.isBefore(clauseEnd, item)) : [];
  const clauseItems = items.filter((item) => !trailingItems.includes(item));
  const isSeparator = (span) =>
    isSpan(span, 'but') ||
    (isSpan(span, 'and boundary') &&
      spans.listBetween(null, span).some((other) => isSpan(other, 'verb:buy verb:sell')));
  const isClauseStart = (span) =>
    isSeparator(span) &&
    clauseItems.some((item) => spans.isBefore(item, span)) &&
    clauseItems.some((item) => spans.isBefore(span, item));
  const separators = spans.listBetween(null, negation).reverse().filter(isClauseStart);
  const clauseStart = separators.find((span) => isSpan(span, 'but')) ?? separators[0];
  const isPositive = (item) => {
    if (clauseStart) return spans.isBefore(item, clauseStart);
    const isAttribute =
      subjectNoun &&
      (item.endIndex === subjectNoun.startIndex ||
        (isSpan(spans.getPrevious(item), 'preposition:of') &&
          spans.getPrevious(item, 'preposition verb') === subjectNoun));
    const hasCounterpart = clauseItems.some(
      (other) =>
        other.type === item.type &&
        spans.isBefore(item, other) &&
        !isSpan(spans.getPrevious(other, 'preposition'), 'or and'),
    );
    const isSecond = clauseItems.some((other) => other.type === item.type && spans.isBefore(other, item));
    const precedesContrast = !isSecond && spans.listBetween(item, negation).some(isSeparator);
    return precedesNegation(item) && (isAttribute || hasCounterpart || precedesContrast);
  };
  return {
    positiveItems: [...clauseItems.filter(isPositive), ...trailingItems],
    negativeItems: clauseItems.filter((item) => !isPositive(item)),
  };
}

function takeNegatedConditions(spans, items, { negation, subjectNoun, today }) {
  const { positiveItems, negativeItems } = splitItems(spans, items, negation, subjectNoun);
  const isRepeatedName = ({ type, value }) =>
    type === 'name' &&
    negativeItems.some((item) => item.value === value) &&
    positiveItems.some((item) => item.type === 'name' && item.value !== value);
  const negative = takeCondition(spans, 'notOrdered', negativeItems);
  const positive = takeCondition(
    spans,
    'ordered',
    positiveItems.filter((item) => !isRepeatedName(item)),
  );
  spans.consumeSpans(...positiveItems);
  const words = spans.joinWords();
  const hasStopped = spans.hasTag('lapsed') || /\b(no longer|any ?more|mehr)\b/.test(words);
  const isNever = spans.hasTag('negation:never') || /\b(ever|jemals)\b/.test(words);
  if (positive.period && !negative.period && negative.filters.length === 0) {
    if (!/\b(since|again|after|seitdem|seither|danach|wieder|mehr)\b/.test(words) || !(positive.period.endDate < today))
      throw new Refusal('tooComplex');
    negative.period = { ...createTrailingPeriod(positive.period.endDate, 0, 'day'), endDate: today };
  } else if (positive.filters.length > 0 && negative.filters.length > 0) {
    if (!isNever)
      [positive.period, negative.period] = [positive.period ?? negative.period, negative.period ?? positive.period];
  } else if (
    positive.period &&
    negative.period &&
    !spans.hasTag('anything') &&
    !/\b(nothing|nichts|nix)\b/.test(words)
  ) {
    if (negative.filters.length === 0) negative.filters = positive.filters;
  } else if (!negative.period && (hasStopped || negative.filters.length === 0) && !isNever) {
    negative.period = createTrailingPeriod(today, DEFAULT_LAPSED_MONTHS, 'month');
  }
  // Whoever has stopped buying something has bought it before.
  if (hasStopped && positiveItems.length === 0) positive.filters = negative.filters;
  // "Bought X and Y but not Z" needs both of them.
  const productNames = positiveItems.filter(
    (item) => item.type === 'name' && !item.isExcluded && !isRepeatedName(item),
  );
  if (productNames.length > 1 && isSpan(spans.getPrevious(productNames.at(-1), 'preposition'), 'and'))
    return [...productNames.map((name) => ({ ...positive, filters: createFilters([name]) })), negative];
  return positive.period || positive.filters.length > 0 ? [positive, negative] : [negative];
}

function takeAffirmativeConditions(spans, items) {
  const names = items.filter((item) => item.type === 'name' && !item.isExcluded);
  const periods = items.filter((item) => item.type === 'period');
  if (!spans.hasTag('verb:buy verb:sell') || spans.hasTag('rank total versus measure change comparative split by'))
    return [];
  const isExclusive = (item) =>
    spans
      .listByTag('only')
      .some(
        (span) =>
          !span.value &&
          spans.indexOf(span) > 0 &&
          !isSpan(spans.getPrevious(span), 'boundary but') &&
          (spans.getNext(span, 'verb preposition') === item ||
            (item.type === 'name' && item.endIndex === span.startIndex && isSpan(spans.getPrevious(item), 'verb:buy'))),
      );
  if (periods.length === 1 && names.length === 0 && isExclusive(periods[0]))
    return ['firstOrder', 'lastOrder'].map((type) => takeCondition(spans, type, periods));
  const isListed = periods.length > 1 && isSpan(spans.getPrevious(periods[1], 'preposition verb'), 'and');
  // In "the customers of 2025 who ordered in 2026" each period has its own clause.
  const isReturning =
    periods.length === 2 && spans.listBetween(...periods).every((span) => !isSpan(span, 'and or boundary than'));
  if (
    isReturning ||
    (isListed &&
      (spans.hasTag('both followUp') || spans.hasWord(/^(again|wieder|auch)$/) || !spans.hasTag('wh:howMany')))
  ) {
    return periods.map((period) => takeCondition(spans, 'ordered', [...names, period]));
  }
  if (names.length === 0) return [];
  if (
    names.length > 1 &&
    spans.hasTag('verb:buy both') &&
    spans.listBetween(names[0], names.at(-1)).some((span) => !isSpan(span, 'or name boundary preposition'))
  ) {
    return names.map((name) => takeCondition(spans, 'ordered', [name, ...periods]));
  }
  if (!isExclusive(names[0])) return [];
  const ordered = takeCondition(spans, 'ordered', [...names, ...periods]);
  return [
    ordered,
    { ...ordered, type: 'notOrdered', filters: ordered.filters.map((filter) => ({ ...filter, isExcluded: true })) },
  ];
}

/**
 * Consumes what selects rows by their orders: new, lapsed, "bought X but never Y" and "both X and Y". A name that
 * describes the row itself, such as a customer's country, stays a filter of the plan.
 */
export function takeConditions(spans, { field, noun }, { today, conditionType }) {
  const listItems = () =>
    spans.listByTag('name period').filter((span) => span.type === 'period' || isActivityField(span.field, field));
  const negation = spans.findByTag('negation') ?? spans.findByTag('lapsed');
  const conditions = [];
  if (spans.takeByTag('new').length > 0 || conditionType) {
    const periods = spans.listByTag('period').filter((period) => !negation || spans.isBefore(period, negation));
    const condition = takeCondition(spans, conditionType ?? 'firstOrder', periods);
    conditions.push({
      ...condition,
      period: condition.period ?? createTrailingPeriod(today, DEFAULT_NEW_MONTHS, 'month'),
    });
  }
  if (!negation) return [...conditions, ...takeAffirmativeConditions(spans, listItems())];
  spans.takeByTag('negation lapsed');
  // In "keinen Auftrag mehr" nothing is compared.
  if (!spans.hasTag('than'))
    spans.removeSpans(...spans.listByTag('comparative').filter((span) => spans.getWord(span) === 'mehr'));
  // In "no revenue" and "keinen Umsatz" the measure only stands for orders.
  const negated = spans.getNext(negation);
  if (isSpan(negated, 'measure hint') && !['revenue', 'quantity', 'orderCount'].includes(negated.value))
    throw new Refusal('tooComplex');
  if (isSpan(negated, 'number') && negated.value === 1) spans.consumeSpans(negated);
  return [...conditions, ...takeNegatedConditions(spans, listItems(), { negation, subjectNoun: noun, today })];
}

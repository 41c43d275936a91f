// Constructions whose words are all known, but whose meaning no `QueryPlan` can hold.
import { isChildField, isProductField } from '../queryPlan.js';
import { Refusal } from '../refusal.js';
import { findComparedField } from './grouping.js';
import { isSpan } from './SpanList.js';

/** "Tools in 2025 and furniture in 2026" pairs its values; a plan would combine each with each. */
function pairsValues(spans) {
  const getKind = (span) => span.field ?? span.type;
  const areAlternatives = (left, right) =>
    getKind(left) === getKind(right) && (left.value ?? spans.getText(left)) !== (right.value ?? spans.getText(right));
  const items = spans
    .listByTag('name period measure')
    .filter(({ isExcluded }) => !isExcluded)
    .filter((item, _, candidates) => candidates.some((other) => areAlternatives(item, other)));
  return (
    !spans.hasTag('negation lapsed') &&
    items.slice(3).some((fourth, index) => {
      const [first, second, third] = items.slice(index);
      return areAlternatives(first, third) && areAlternatives(second, fourth) && getKind(first) !== getKind(second);
    })
  );
}

/** "Leeds or the West" is a union of two fields; filters would intersect them. */
function joinsLevels(spans) {
  const selectsBuyers = spans.hasTag('verb:buy') && spans.hasTag('dimension:customer wh:who');
  return spans.listIncludedNames().some((name) => {
    const separator = spans.getNext(name);
    const other = isSpan(separator, 'and or') && spans.getNext(separator, 'preposition');
    if (!isSpan(other, 'name') || other.isExcluded) return false;
    if (selectsBuyers && isProductField(name.field) && isSpan(separator, 'and')) return false;
    if (isSpan(separator, 'or') && name.field !== other.field) return true;
    return isChildField(name.field, other.field) || isChildField(other.field, name.field);
  });
}

/** "Who ordered in every quarter" and "products sold in all regions" need a sale for each value. */
function quantifiesUniversally(spans) {
  const [subject, ...nouns] = spans.listByTag('dimension wh:who');
  if (!spans.hasTag('verb:buy verb:sell') || spans.hasTag('rank measure hint wh:howMuch average split')) return false;
  const pattern = spans.hasTag('wh:howMany countOf')
    ? /\bin (every|all|allen)\b/
    : /\b(every|all|alle|allen|jede[mnrs]?)\b/;
  return nouns.some(
    (noun) =>
      isSpan(noun, 'dimension') &&
      noun.value !== (subject.type === 'wh' ? 'customer' : subject.value) &&
      !(noun.value === 'customer' && noun.form !== 'plural') &&
      pattern.test([-3, -2, -1].map((offset) => spans.getWord(noun, offset)).join(' ')),
  );
}

/** "Orders with both X and Y" and "what do buyers of X also buy" relate the lines of one order or customer. */
function relatesPurchases(spans) {
  const productNames = spans.listIncludedNames().filter(({ field }) => isProductField(field));
  if (productNames.length > 1)
    return (
      spans.hasTag('both') &&
      spans.hasTag('dimension:orderId measure:orderCount') &&
      !spans.hasTag('dimension:customer wh:who total split')
    );
  return (
    productNames.length === 1 &&
    spans.hasTag('verb:buy') &&
    spans.hasTag('dimension:customer') &&
    spans.hasTag('wh:what dimension:product') &&
    spans.hasWord(/^(also|too|ausserdem|sonst|zusaetzlich)$/)
  );
}

/** "What sells with tools" asks for the other lines of the same orders. */
function asksForCompanionProducts(spans) {
  const isCompanion = (name) =>
    isProductField(name.field) && /\b(with|mit|zu[mr]?)$/i.test(spans.getText(spans.getPrevious(name) ?? name));
  return (
    spans.hasTag('wh:what dimension:product') &&
    (spans.hasTag('verb:buy verb:sell') || spans.hasWord(/^(sells?|sold|verkauf(t|en))$/)) &&
    !spans.hasTag('measure money') &&
    spans.listIncludedNames().some(isCompanion)
  );
}

/** "How many of the top ten are in Spain" filters after ranking. */
function countsWithinRanking(spans) {
  return spans
    .listByTag('wh:howMany')
    .some(
      (span) => isSpan(spans.getNext(span, 'preposition:of number'), 'rank') && spans.hasTag('name negation bound'),
    );
}

/** "Every March" and "March of each year" repeat a period that names no year. */
function repeatsPeriod(spans) {
  const isByYear = spans.listByTag('dimension:year').some((noun) => isSpan(spans.getPrevious(noun), 'by wh:which'));
  const periodSpans = spans.listByTag('period');
  return (
    periodSpans.every(({ expression }) => expression.isYearless) &&
    periodSpans.some((span) => isByYear || /^(every|each|jede[mnrs]?)$/.test(spans.getWord(span, -1)))
  );
}

/** Limits are combined with "and", never with "or". */
function joinsLimitsByOr(spans) {
  const [first, second] = spans.listByTag('number');
  return (
    Boolean(second) &&
    spans.hasTag('bound than') &&
    /\b(or|oder)\b/i.test(spans.getText(first, second)) &&
    isSpan(spans.getPrevious(second, 'money hint'), 'bound than') &&
    !spans.listBetween(first, second).some((span) => isSpan(span, 'and but'))
  );
}

/** "Which of our top ten declined" and "customers with over 5,000 that grew" select by level, and then by change. */
function selectsBeforeChange(spans) {
  const change = spans.findByTag('change:up change:down');
  const isSelection = (span) =>
    (isSpan(span, 'rank') &&
      isSpan(spans.getPrevious(span, 'preposition:of number'), 'wh:which wh:howMany') &&
      /^(our|the|my|unserer|der|meiner)$/.test(spans.getWord(span, -1))) ||
    (isSpan(span, 'bound comparative') &&
      /^(with|mit)$/.test(spans.getWord(span, -1)) &&
      spans.hasTag('number') &&
      !spans.hasTag('percent'));
  return (
    Boolean(change) &&
    spans.listBetween(null, change).some(isSelection) &&
    !/^(growth|wachstum|zuwachs|rueckgang)$/.test(spans.getWord(change))
  );
}

/** "Changed the most" ranks by the size of a change in either direction. */
function ranksUnsignedChange(spans) {
  return (
    spans.listByTag('rank').some(({ form }) => form === 'quantifier') &&
    spans.hasTag('change') &&
    !spans.hasTag('change:up change:down step')
  );
}

/** "France as a percentage of Spain" is a ratio of two parts and no share. */
function dividesSiblings(spans) {
  const marker = spans.findByTag('percent share');
  const [part, whole] = marker
    ? [
        spans.getPrevious(marker, 'measure hint preposition verb than'),
        spans.getNext(marker, 'preposition measure hint'),
      ]
    : [];
  return isSpan(part, 'name') && part.field === whole?.field && !part.isExcluded && !whole.isExcluded;
}

/** "How much lower in percent was 2025 than 2026" takes the later period as the base. */
function hasLaterBase(spans) {
  const [first, second] = spans.listByTag('period');
  return (
    Boolean(second) &&
    spans.hasTag('percent') &&
    isSpan(spans.getPrevious(second, 'preposition'), 'than bound:gt bound:lt') &&
    first.periods[0].endDate < second.periods[0].startDate
  );
}

/** "What does our best customer buy" asks for the rows of a row. */
function asksAboutRankedRow(spans) {
  const [question] = spans.listByTag('wh:what');
  const customer = spans.findByTag('dimension:customer');
  return (
    Boolean(question && customer) &&
    isSpan(spans.getPrevious(customer, 'number name measure'), 'rank') &&
    spans.listByTag('verb:buy').some((verb) => verb.startIndex !== customer.startIndex) &&
    !spans.hasTag('measure hint verb:be share percent edge dimension:orderId wh:when followUp')
  );
}

/** "Germany except for the retailers in Kiel" excludes a combination of two values. */
function excludesCombination(spans) {
  const names = spans.listByTag('name');
  return names.some(
    (name, index) =>
      !name.isExcluded &&
      spans.getPrevious(name, 'preposition')?.isExcluded &&
      names.slice(0, index).some((other) => !other.isExcluded && isChildField(name.field, other.field)),
  );
}

/** "The revenue of customers who buy tools" selects customers by one product and measures all of them. */
function measuresOtherPurchases(spans) {
  const noun = spans.findByTag('dimension:customer');
  if (!noun || !spans.hasTag('verb:buy') || spans.hasTag('negation lapsed only rank')) return false;
  const clause = spans.listBetween(noun, null);
  return (
    isSpan(spans.getPrevious(noun), 'preposition') &&
    isSpan(spans.getPrevious(noun, 'preposition'), 'measure:revenue measure:profit hint:revenue') &&
    [1, 2].some((offset) => /^(who|that|die)$/.test(spans.getWord(noun, offset))) &&
    clause.some(({ field }) => isProductField(field))
  );
}

/** "Customers who buy more tools than furniture" compares two figures within each row. */
function comparesWithinRows(spans) {
  const [field, comparative, subject] = [
    findComparedField(spans),
    spans.findByTag('comparative'),
    spans.findByTag('dimension wh:who'),
  ];
  if (!field || !comparative || !subject || !spans.isBefore(subject, comparative)) return false;
  const isAskedFor = spans
    .listBetween(null, subject)
    .every((span) => isSpan(span, 'wh:which wh:howMany list preposition'));
  const hasOtherRows = isSpan(subject, 'wh:who') ? isProductField(field) : subject.value !== field;
  return (
    isAskedFor &&
    hasOtherRows &&
    spans.listByTag('than').some((span) => spans.getNext(span, 'preposition')?.field === field)
  );
}

const CHECKS = [
  comparesWithinRows,
  excludesCombination,
  measuresOtherPurchases,
  asksAboutRankedRow,
  joinsLimitsByOr,
  selectsBeforeChange,
  ranksUnsignedChange,
  dividesSiblings,
  hasLaterBase,
  pairsValues,
  joinsLevels,
  quantifiesUniversally,
  relatesPurchases,
  asksForCompanionProducts,
  countsWithinRanking,
  repeatsPeriod,
];

export function assertExpressible(spans) {
  if (CHECKS.some((isViolated) => isViolated(spans))) throw new Refusal('tooComplex');
}

/** "What did the top customer of 2025 spend in 2026" ranks in one period and measures in another. */
export function assertPeriodsAreListed(spans) {
  const [first, second] = spans.listByTag('period');
  const isListed =
    !second || spans.listBetween(first, second).every((span) => isSpan(span, 'and or boundary preposition total'));
  if (!isListed) throw new Refusal('tooComplex');
}

import { COUNT_MEASURES } from '../measures.js';
import { isTimeGrain } from '../queryPlan.js';
import { isSpan, retypeSpan } from './SpanList.js';
import { convertToCount } from './countedNouns.js';

const ATTRIBUTE =
  'number ordinal name period new lapsed loss profitable verb:sell verb:buy hint measure percent change money';

const AMOUNT_VERB_PATTERN = /^(bring|brought|make|made|generated?|(ein)?gebracht|gemacht|erzielt|erwirtschaftet)$/;
const AUXILIARY_PATTERN = /^(did|do|does|have|has|had|haben|hat|hatten)$/;

/** Returns how a noun is introduced: `by`, `rank`, `question` or null. */
function getIntroduction(spans, noun) {
  const marker = spans.getPrevious(noun, 'name preposition:of number');
  // "Across the quarters of 2026" is a breakdown too.
  const dividesPeriod =
    isTimeGrain(noun.value) &&
    noun.form === 'plural' &&
    isSpan(marker, 'preposition') &&
    !spans.hasTag('rank wh:which wh:howMany') &&
    isSpan(spans.getNext(noun, 'preposition'), 'period');
  if (isSpan(marker, 'by') || dividesPeriod) return 'by';
  if (isSpan(marker, 'and') && isSpan(spans.getPrevious(marker), 'dimension'))
    return getIntroduction(spans, spans.getPrevious(marker));
  if (isSpan(spans.getPrevious(noun, ATTRIBUTE), 'rank')) return 'rank';
  const questionWord = spans.getPrevious(noun, `${ATTRIBUTE} preposition:of`);
  const asksForFigure = spans.listBetween(questionWord, noun).some((span) => isSpan(span, 'percent measure hint'));
  // In "what did the customers spend" the noun is the subject and not what is asked for.
  const isSubject =
    isSpan(questionWord, 'wh:what') &&
    noun.value !== 'orderId' &&
    spans.tokens.slice(questionWord.endIndex, noun.startIndex).some(({ value }) => AUXILIARY_PATTERN.test(value));
  return isSpan(questionWord, 'wh:which wh:what list sort') && !asksForFigure && !isSubject ? 'question' : null;
}

/** Orders are rows only when they are ranked, listed or limited; otherwise the noun counts them or means nothing. */
function resolveOrderNouns(spans) {
  const asksForAmount =
    spans.hasTag('measure hint') || (spans.hasTag('wh:howMuch') && !spans.hasTag('share percent change'));
  for (const noun of spans.listByTag('dimension:orderId')) {
    const introduction = getIntroduction(spans, noun);
    const isShown =
      noun.form === 'plural' &&
      /^(show|zeige?)$/.test(spans.tokens[0].value) &&
      spans.hasTag('name period') &&
      spans.spans.every((span) => span === noun || isSpan(span, 'name period preposition we boundary')) &&
      !findComparedField(spans) &&
      spans.listByTag('period').length < 2;
    const isRows =
      isShown ||
      noun.isLimited ||
      introduction === 'rank' ||
      introduction === 'question' ||
      (introduction === 'by' && noun.form === 'singular');
    if (isRows) continue;
    const isListed =
      [spans.getPrevious(noun), spans.getNext(noun)].some((span) => isSpan(span, 'and')) &&
      spans.hasTag('measure hint');
    const isCount =
      noun.form === 'plural' &&
      !spans.hasTag('negation lapsed') &&
      (introduction === 'by' || isListed || !asksForAmount);
    if (isCount) convertToCount(spans, noun);
    else retypeSpan(noun, 'verb', 'buy');
  }
}

/** True for the noun in "across all regions", which lifts a filter and forms no group. */
export function isUnrestrictedNoun(spans, noun) {
  return spans.hasTag('total wh:howMuch') && [-1, -2].some((offset) => /^alle?n?$/.test(spans.getWord(noun, offset)));
}

/** "Revenue from customers in Spain" and "across all regions" mention a noun without asking for its rows. */
function isGenericNoun(spans, noun, hasRowSelection) {
  if (hasRowSelection || noun.isCounted || spans.hasTag('rank sort split versus list wh:who')) return false;
  if (isUnrestrictedNoun(spans, noun)) return true;
  // "What do customers in Spain buy" lists products.
  if (
    noun.value === 'customer' &&
    spans.hasTag('wh:what') &&
    spans.hasTag('verb:buy') &&
    !spans.hasTag('measure hint share percent')
  )
    return true;
  // "What did the customers in Spain bring in" asks for an amount.
  const isSubject =
    spans.hasTag('wh:what') &&
    !spans.hasTag('verb:be verb:buy verb:sell followUp') &&
    spans.hasWord(AMOUNT_VERB_PATTERN);
  if (
    !(isSubject || spans.hasTag('measure hint wh:howMuch')) ||
    (noun.value !== 'customer' && noun.value !== 'product')
  )
    return false;
  return spans.hasTag('name total wh:howMuch') || /^(company|firm|firma|unternehmen)$/.test(spans.getWord(noun));
}

/** Returns the field that "who", "where", "when" or "what" stands for. */
function inferField(spans, catalog, hasRowSelection) {
  const hasName = (field) => spans.listByTag('name').some((name) => name.field === field && !name.isExcluded);
  const isSelecting = hasRowSelection || spans.hasTag('rank sort change');
  if (spans.hasTag('wh:who')) {
    const isSeller =
      spans.hasTag('verb:sell') &&
      !spans.hasTag('verb:buy') &&
      !hasName('salesRep') &&
      !/^(wem|wen|whom)$/.test(spans.getWord(spans.findByTag('wh:who')));
    const hasOwnSubject = spans.listByTag('we').some((span) => /^(we|i|wir|ich)$/.test(spans.getWord(span)));
    return (isSeller && !hasOwnSubject) || spans.hasTag('measure:customerCount') ? 'salesRep' : 'customer';
  }
  if (
    spans.hasTag('wh:where') &&
    (isSelecting ||
      spans.hasTag('verb:sell verb:buy verb:link') ||
      (hasName('customer') && !spans.hasTag('measure hint we')))
  ) {
    const placeFields = hasName('customer') || hasName('country') ? ['city'] : ['country', 'region', 'city'];
    return placeFields.find((field) => catalog.values[field].length > 1 && !hasName(field)) ?? 'city';
  }
  const isOrderValue = (hint) =>
    /^(order|(auftrags|bestell)(wert|summe))$/.test(spans.getWord(hint)) && isSpan(spans.getPrevious(hint), 'rank');
  if (spans.listByTag('hint:revenue').some(isOrderValue) && !spans.hasTag('dimension')) return 'orderId';
  if (spans.hasTag('wh:when') && isSelecting) return 'month';
  // "Which beverage" and "the top three beverages" are products of that category.
  const isCountNoun = (name) =>
    name.field === 'category' && isSpan(spans.getPrevious(name, 'number verb:sell hint measure'), 'wh:which rank');
  if (spans.listByTag('name').some(isCountNoun)) return 'product';
  if (!spans.hasTag('wh:what') || hasName('product')) return null;
  const asksForProducts =
    spans.hasTag('verb:buy verb:sell') && !spans.hasTag('measure hint total wh:howMuch share percent');
  const asksForRanking =
    spans.hasTag('rank') && (spans.hasTag('verb:buy verb:sell') || !spans.hasTag('followUp verb:be dimension'));
  return (asksForProducts && (spans.hasTag('verb:buy') || isSelecting)) || asksForRanking ? 'product' : null;
}

/** Returns the field of which the question names several values side by side. */
export function findComparedField(spans) {
  const names = spans.listIncludedNames();
  return names.find((name) => names.some(({ field, value }) => field === name.field && value !== name.value))?.field;
}

/**
 * Consumes the nouns that say what the rows are. Returns them as `{ field, noun, introduction }`, with the ranked or
 * asked-for one last.
 */
export function takeGroups(spans, { catalog, hasRowSelection, isFollowUp }) {
  resolveOrderNouns(spans);
  const groups = [];
  for (const noun of spans.listByTag('dimension')) {
    const introduction = getIntroduction(spans, noun);
    // "Top regions by customers" ranks by their number.
    const isRankingCriterion =
      introduction === 'by' &&
      noun.form === 'plural' &&
      spans.getWord(noun, -1) === 'by' &&
      groups.length > 0 &&
      spans.hasTag('rank sort');
    if (isRankingCriterion && COUNT_MEASURES[noun.value]) {
      convertToCount(spans, noun);
      continue;
    }
    if (
      !introduction &&
      isTimeGrain(noun.value) &&
      !noun.isCounted &&
      !hasRowSelection &&
      !spans.hasTag('rank sort split versus trend')
    )
      continue;
    spans.consumeSpans(noun);
    const isRepeated = groups.some(({ field }) => field === noun.value);
    if (!isRepeated && (introduction || !isGenericNoun(spans, noun, hasRowSelection)))
      groups.push({ field: noun.value, noun, introduction });
  }
  // Beside an introduced noun, a bare one is descriptive: "which products do customers in Spain buy".
  const isDescriptive = ({ field, noun, introduction }) =>
    !introduction && !noun.isCounted && (field === 'customer' || field === 'product');
  const hasAskedGroup = groups.some(
    ({ noun, introduction }) => noun.isCounted || introduction === 'rank' || introduction === 'question',
  );
  const keptGroups = groups.filter(
    (group) =>
      !(
        isDescriptive(group) &&
        (hasAskedGroup ||
          (groups.length > 1 && spans.hasTag('measure hint') && !hasRowSelection && !spans.hasTag('rank')))
      ),
  );
  const asksAmongNames =
    findComparedField(spans) &&
    spans.hasTag('or versus comparative') &&
    !spans.hasTag('negation') &&
    (spans.hasTag('comparative versus') || !spans.hasTag('verb:buy'));
  const isBareFollowUp = isFollowUp && !spans.hasTag('wh:who wh:where wh:when verb:buy verb:sell');
  if (keptGroups.every(({ introduction }) => introduction === 'by') && !asksAmongNames && !isBareFollowUp) {
    const field = keptGroups.length === 0 || spans.hasTag('rank') ? inferField(spans, catalog, hasRowSelection) : null;
    if (field && keptGroups.every((group) => group.field !== field))
      keptGroups.push({ field, introduction: 'question' });
  }
  const getOrder = ({ field, introduction }) => (introduction === 'by' ? Number(isTimeGrain(field)) : 2);
  return keptGroups.sort((left, right) => getOrder(left) - getOrder(right));
}

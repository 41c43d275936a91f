import { omitPunctuation } from '../text/tokenLists.js';
import { isSameNoun } from './itemWords.js';

const MAX_LEAD_LENGTH = 5;

export const countsNoun = (item, noun) =>
  [item.unit, ...item.descriptionTokens].some((token) => token && isSameNoun(token, noun));

function isRecount(tokens, { index, isCounted }, { recountLeads }) {
  const words = omitPunctuation(tokens.slice(Math.max(0, index - MAX_LEAD_LENGTH), index));
  return isCounted && recountLeads.measureBefore(words, words.length) > 0;
}

/** Returns the one of `candidates` that `price` belongs to. */
export function selectItem(tokens, candidates, price, vocabulary) {
  const recountedItem = candidates.findLast((item) => isRecount(tokens, item, vocabulary));
  if (recountedItem) return recountedItem;
  const items = candidates.filter(({ isTerm }) => !isTerm || (!price.period && price.mode === 'unit'));
  const countedItems = items.filter(({ isCounted }) => isCounted);
  const noun = price.per?.noun;
  const matchingItem =
    noun &&
    (countedItems.findLast(({ unit }) => unit && isSameNoun(unit, noun)) ??
      countedItems.findLast((item) => countsNoun(item, noun)));
  const eligibleItems = price.per && countedItems.length > 0 ? countedItems : items;
  const outerItems = countedItems.filter(({ isNested, isTerm }) => !isNested && !isTerm);
  const mainItem = eligibleItems.findLast(({ isAttribute }) => !isAttribute);
  // "A quote for 30 lamps at …": the counted item wins over an earlier noun with an article.
  const laterItem =
    mainItem &&
    !mainItem.isCounted &&
    price.mode === 'unit' &&
    outerItems.find(({ index, unit, isMeasure }) => index > mainItem.index && unit && !isMeasure);
  return (
    matchingItem ||
    laterItem ||
    mainItem ||
    outerItems.find(({ unit }) => unit) ||
    outerItems[0] ||
    countedItems[0] ||
    eligibleItems[0]
  );
}

/** Returns the earlier item whose quantity `item` replaces: "30 tins of wax, no, he said 45 tins". */
export function findRestatedItem(tokens, item, candidates, vocabulary) {
  const earlierItems = candidates.filter(({ index }) => index < item.index);
  if (isRecount(tokens, item, vocabulary)) {
    const noun = item.descriptionTokens.at(-1) ?? item.unit;
    return earlierItems.findLast((other) => (noun ? countsNoun(other, noun) : other.isCounted));
  }
  if (item.descriptionTokens.length > 0) return null;
  const sameUnitItem = earlierItems.findLast(({ unit }) => unit && item.unit && isSameNoun(unit, item.unit));
  if (item.isRestated) return sameUnitItem ?? earlierItems.at(-1);
  const hasMarker =
    sameUnitItem && vocabulary.weakCorrectionMarkers.occursIn(tokens.slice(sameUnitItem.index, item.index));
  return hasMarker ? sameUnitItem : null;
}

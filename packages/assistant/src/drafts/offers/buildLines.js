import { takeNeighbors } from '../text/tokenLists.js';
import { findCatalogProduct } from './findCatalogProduct.js';
import { formatDescription, isSameNoun } from './itemWords.js';
import { createLine, createPricedLine } from './createLine.js';

/** Returns whether an item without a price is meant to be in the offer, unlike "they use 50 boxes a month". */
function isOffered(tokens, item, hasPrices, { vocabulary, catalog, clausesByToken }) {
  if (
    item.isTerm ||
    (item.descriptionTokens.length === 0 && !item.unit) ||
    (tokens[item.index].duration && !vocabulary.serviceWords.occursIn(item.descriptionTokens))
  )
    return false;
  const isProduct = () => Boolean(findCatalogProduct(formatDescription(item.descriptionTokens), catalog));
  if (!hasPrices)
    return item.isCounted
      ? !item.isNested &&
          (!item.isAttribute || item.unit || vocabulary.offerObjectPrepositions.has(tokens[item.index - 1]))
      : isProduct();
  const clause = clausesByToken.get(tokens[item.index]);
  if (vocabulary.restatementLeads.measureBefore(tokens, item.index)) return false;
  const isAdded = vocabulary.additionCues.has(tokens[item.index - 1]);
  const endIndex = tokens.indexOf(item.descriptionTokens.at(-1), item.index) + 1;
  const opensList =
    endIndex > 0 && vocabulary.plainConjunctions.has(tokens[endIndex]) && tokens[endIndex + 1]?.type === 'number';
  const hasPrice = clause.tokens.some(({ type }) => type === 'money');
  const isInList = isAdded || !clause.verb || hasPrice;
  return (
    !item.isAttribute &&
    isInList &&
    (item.isCounted ? item.unit || isAdded || (opensList && hasPrice) || isProduct() : isAdded && isProduct())
  );
}

/** Returns false for a missing price and for one that names its own purpose, as in "plus 90 euros travel". */
const needsItem = (price, { serviceWords }) =>
  Boolean(price) && (price.mode === 'unit' || !serviceWords.occursIn(price.after.slice(0, 2)));

/** Returns the line whose unit price also holds for `item`: "same price" after it, or "all at" after a later item. */
function findSharedPriceLine(tokens, item, lines, vocabulary) {
  if (!item.isCounted || item.isTerm || item.isNested) return null;
  const followingTokens = takeNeighbors(tokens, item.index, {
    step: 1,
    maxCount: 9,
    isBoundary: ({ type }) => type === 'money',
  });
  if (vocabulary.samePriceCues.occursIn(followingTokens))
    return lines.findLast(({ index, price }) => price && index < item.index);
  const nextLine = lines.find(({ index, price }) => price && index > item.index);
  const before = nextLine?.price.before ?? [];
  const isShared = !item.isAttribute && nextLine?.price.mode === 'unit' && nextLine.unit === (item.unit?.raw ?? null);
  return isShared && vocabulary.sharedPriceCues.measureBefore(before, before.length) ? nextLine : null;
}

/** Pairs each of `prices` with its item and returns the lines of the offer, with the items that lack a price. */
export function buildLines(tokens, prices, items, options) {
  const { vocabulary } = options;
  const lines = [];
  const coveredItems = new Set();
  prices.forEach((price, position) => {
    const startIndex = prices[position - 1]?.endIndex ?? 0;
    const nextPrice = prices[position + 1];
    const isOpen = (item, from, to) => item.index >= from && item.index < to && !coveredItems.has(item);
    const laterItems = items.filter(
      (item) => item.isCounted && !item.isTerm && isOpen(item, price.endIndex, nextPrice?.index ?? Infinity),
    );
    const isForQuantity =
      laterItems[0]?.index === price.endIndex + 1 &&
      vocabulary.quantityPrepositions.has(tokens[price.endIndex]) &&
      !price.period &&
      !laterItems[0].isMeasure &&
      price.mode !== 'total';
    const isBareCount =
      laterItems[0]?.unit &&
      laterItems[0].descriptionTokens.length === 0 &&
      !laterItems[0].isAttribute &&
      !tokens[laterItems[0].index].duration &&
      price.mode !== 'total';
    const takesLaterItem =
      (price.per ||
        isForQuantity ||
        isBareCount ||
        (price.mode === 'unit' && laterItems[0]?.unit && !laterItems[0].isAttribute)) &&
      laterItems.length > Number(needsItem(nextPrice, vocabulary));
    const candidates = items.filter((item) => isOpen(item, startIndex, price.index));
    const line = createPricedLine(
      tokens,
      price,
      { candidates, startIndex, laterItem: takesLaterItem && laterItems[0] },
      options,
    );
    // "And 25 euros per machine for delivery" counts what an earlier line counts.
    line.quantity ??=
      (price.per?.noun &&
        !line.isCounted &&
        lines.findLast(({ sourceTokens }) => sourceTokens.some((token) => isSameNoun(token, price.per.noun)))
          ?.quantity) ||
      null;
    if (!line.isCounted && vocabulary.sameCountCues.occursIn([...price.before, ...price.after]))
      line.quantity = lines.at(-1)?.quantity ?? null;
    line.coveredItems.forEach((item) => coveredItems.add(item));
    lines.push(line);
  });
  const isLumpSum = lines.length === 1 && (lines[0].isUnattached || prices[0].mode === 'total') && !lines[0].isCounted;
  for (const item of items) {
    const isDescribed = lines.some(({ sourceTokens }) => sourceTokens.includes(tokens[item.index]));
    if (coveredItems.has(item) || isDescribed || (isLumpSum && item.index > prices[0].index)) continue;
    const sharedLine = findSharedPriceLine(tokens, item, lines, vocabulary);
    if (sharedLine) {
      lines.push({ ...createLine(tokens, item, vocabulary), unitPrice: sharedLine.unitPrice });
      continue;
    }
    const isFree = vocabulary.freeCues.occursIn(
      tokens.slice(Math.max(0, item.index - 3), item.index + item.descriptionTokens.length + 5),
    );
    if (
      (isFree && item.isCounted && !item.isTerm && item.unit) ||
      isOffered(tokens, item, prices.length > 0, options)
    ) {
      lines.push({
        ...createLine(tokens, item, vocabulary),
        unitPrice: isFree && prices.length > 0 ? 0 : null,
      });
    }
  }
  return lines.sort((left, right) => left.index - right.index);
}

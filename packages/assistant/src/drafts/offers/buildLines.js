import Big from 'big.js';
import { isPunctuation, takeNeighbors } from '../text/tokenLists.js';
import {
  findCatalogProduct,
  formatDescription,
  isContentWord,
  isSameNoun,
  readDescriptionTokens,
  trimDescription,
} from './findItems.js';
import { findTerm } from './offerTerms.js';

const MAX_TOTAL_DISTANCE = 14;
const MAX_SMALL_PRICE = 100;

/** Returns `total` ÷ `quantity` if that is a whole number of cents, else null. */
function divideExactly(total, quantity) {
  const unitPrice = new Big(total).div(quantity).round(2);
  return unitPrice.times(quantity).eq(total) ? unitPrice.toNumber() : null;
}

const countsNoun = (item, noun) =>
  [item.unit, ...item.descriptionTokens].some((token) => token && isSameNoun(token, noun));

function selectItem(candidates, price) {
  const items = candidates.filter(({ isTerm }) => !isTerm || (!price.period && price.mode === 'unit'));
  const countedItems = items.filter(({ isCounted }) => isCounted);
  const noun = price.per?.noun;
  const matchingItem =
    noun &&
    (countedItems.findLast(({ unit }) => unit && isSameNoun(unit, noun)) ??
      countedItems.findLast((item) => countsNoun(item, noun)));
  const pool = price.per && countedItems.length > 0 ? countedItems : items;
  const outerItems = countedItems.filter(({ isNested, isTerm }) => !isNested && !isTerm);
  const mainItem = pool.findLast(({ isAttribute }) => !isAttribute);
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
    pool[0]
  );
}

/** Finds words for a price that follows no item: those before it, after it, or after the customer's name. */
function findLooseDescription(tokens, price, startIndex, options) {
  const { vocabulary } = options;
  const followsPrice =
    /^(for|fuer|of)$/.test(price.after[0]?.value ?? '') || vocabulary.serviceWords.has(price.after[0]);
  const followingTokens = followsPrice ? readDescriptionTokens(tokens, price.index + 1, options) : [];
  if (
    followingTokens.some(
      (token) =>
        isContentWord(token, vocabulary) &&
        !vocabulary.wholeOfferCues.has(token) &&
        !vocabulary.measureWords.has(token),
    )
  )
    return followingTokens;
  const customerIndex = tokens.findIndex(
    ({ type }, index) => type === 'customer' && index >= startIndex && index < price.index,
  );
  for (const firstIndex of [customerIndex + 1 || startIndex, startIndex]) {
    const index = tokens.findIndex((token, tokenIndex) => tokenIndex >= firstIndex && isContentWord(token, vocabulary));
    if (index >= 0 && index < price.index) return readDescriptionTokens(tokens, index, options);
  }
  return [];
}

/** "Copy paper, 40 boxes": the description precedes the quantity. */
function readItemWords(tokens, item, vocabulary) {
  if (item.descriptionTokens.length > 0) return { unit: item.unit, words: item.descriptionTokens };
  const endIndex = item.index - Number(isPunctuation(tokens[item.index - 1]));
  const precedingTokens = tokens.slice(Math.max(0, endIndex - 4), endIndex);
  const words = trimDescription(
    precedingTokens.slice(precedingTokens.findLastIndex((token) => !isContentWord(token, vocabulary)) + 1),
    vocabulary,
  );
  return words.length > 0 || !item.unit ? { unit: item.unit, words } : { unit: null, words: [item.unit] };
}

function createLine(tokens, item, vocabulary) {
  const { unit, words } = readItemWords(tokens, item, vocabulary);
  const unitName = unit && !/^(x|mal|off)$/.test(unit.value) ? unit.raw : null;
  const sourceTokens = [tokens[item.index], ...(item.unit ? [item.unit] : []), ...words];
  return {
    index: item.index,
    description: formatDescription(words),
    quantity: item.quantity,
    unit: unitName,
    unitPrice: null,
    isCounted: item.isCounted,
    sourceTokens,
  };
}

/** Returns the fields that give `line` the total `amount`: a unit price if it is exact, else a lump sum. */
export function priceAsTotal(line, amount) {
  const unitPrice = divideExactly(amount, line.quantity);
  if (unitPrice !== null) return { unitPrice };
  return {
    description: [line.quantity, line.unit, line.description].filter(Boolean).join(' '),
    quantity: 1,
    unit: null,
    unitPrice: amount,
  };
}

/** Returns the quantity in the unit that the price names, or null if the dictation does not give it. */
function convertQuantity(item, price, candidates, vocabulary) {
  const noun = price.per?.noun;
  const outerItem =
    item.isNested &&
    candidates.findLast((other) => other.isCounted && other.index < item.index && item.index - other.index <= 6);
  if (outerItem) return new Big(outerItem.quantity).times(item.quantity).toNumber();
  const isOtherUnit =
    noun &&
    item.unit &&
    vocabulary.units.has(noun) &&
    !countsNoun(item, noun) &&
    ![noun, item.unit].some(({ value }) => /^(stueck|stk|piece|pcs|units?|einheit|x|mal|off)$/.test(value));
  return isOtherUnit ? null : item.quantity;
}

/** Returns the price fields of `line`. `priceOptions` replaces the price if two readings are plausible. */
function readPriceFields(line, price, vocabulary) {
  const { amount, alternativeAmount, currency } = price.token;
  if (alternativeAmount && (currency || (line.quantity ?? 1) < 10 || price.mode === 'total'))
    return { priceOptions: [amount, alternativeAmount] };
  const isSmallPrice = amount < MAX_SMALL_PRICE && (!Number.isInteger(amount) || amount <= line.quantity);
  const isAmbiguous = price.mode === 'ambiguous' && line.quantity > 1 && !isSmallPrice;
  if (isAmbiguous && vocabulary.lang === 'de')
    return { priceOptions: [amount, divideExactly(amount, line.quantity)].filter(Boolean) };
  if (line.quantity && (price.mode === 'total' || isAmbiguous)) return priceAsTotal(line, amount);
  return { unitPrice: new Big(amount).div(price.per?.divisor ?? 1).toNumber() };
}

function createPricedLine(tokens, price, { candidates, startIndex, laterItem }, options) {
  const { vocabulary } = options;
  const selectedItem = selectItem(candidates, price);
  const item = !selectedItem?.isCounted && laterItem ? laterItem : selectedItem;
  const mainItems = candidates.filter(({ isCounted, isAttribute }) => isCounted && !isAttribute);
  const isService =
    item &&
    !item.isCounted &&
    vocabulary.serviceWords.occursIn(item.descriptionTokens) &&
    !vocabulary.wholeOfferCues.occursIn([...price.before, ...price.after]);
  const isPackage =
    price.mode === 'total' &&
    !isService &&
    (mainItems.some((other) => other !== item) || (item && price.index - item.index > MAX_TOTAL_DISTANCE));
  const isListed = isPackage && mainItems.length > 0 && item !== mainItems[0];
  const looseTokens = isListed
    ? trimDescription(tokens.slice(mainItems[0].index, price.index), vocabulary)
    : (!item || isPackage) && findLooseDescription(tokens, price, startIndex, options);
  const line = looseTokens
    ? {
        index: price.index,
        description: formatDescription(looseTokens),
        quantity: price.per ? null : 1,
        unit: null,
        unitPrice: null,
        isLoose: !item,
        sourceTokens: looseTokens,
      }
    : {
        ...createLine(tokens, item, vocabulary),
        quantity:
          price.per?.noun && !item.isCounted && !/^(an?|ein)/.test(tokens[item.index].value)
            ? null
            : convertQuantity(item, price, candidates, vocabulary),
      };
  const term = price.period ? findTerm(tokens, price, vocabulary) : null;
  const sourceTokens = [
    ...line.sourceTokens,
    ...tokens.slice(price.index, price.endIndex),
    ...(term ? tokens.slice(term.index, term.index + 2) : []),
  ];
  const coveredItems =
    price.mode === 'total' && !isService
      ? candidates
      : [
          item,
          ...candidates.filter((other) => (item?.isNested || item?.isRestated) && other.index < item.index).slice(-1),
        ];
  return {
    ...line,
    ...readPriceFields(line, price, vocabulary),
    periodCount: term?.periodCount,
    price,
    sourceTokens,
    coveredItems,
  };
}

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
          (!item.isAttribute || item.unit || /^(for|fuer|ueber)$/.test(tokens[item.index - 1]?.value ?? ''))
      : isProduct();
  const clause = clausesByToken.get(tokens[item.index]);
  const isAdded = vocabulary.additionCues.has(tokens[item.index - 1]);
  const isInList = isAdded || !clause.verb || clause.tokens.some(({ type }) => type === 'money');
  return (
    !item.isAttribute && isInList && (item.isCounted ? item.unit || isAdded || isProduct() : isAdded && isProduct())
  );
}

/** Pairs each of `prices` with its item and returns the lines of the offer, with the items that lack a price. */
export function buildLines(tokens, prices, items, options) {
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
      /^(for|fuer|bei|on)$/.test(tokens[price.endIndex].value) &&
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
      laterItems.length > Number(Boolean(nextPrice));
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
    line.coveredItems.forEach((item) => coveredItems.add(item));
    lines.push(line);
  });
  const isLumpSum = lines.length === 1 && (lines[0].isLoose || prices[0].mode === 'total') && !lines[0].isCounted;
  for (const item of items) {
    const isDescribed = lines.some(({ sourceTokens }) => sourceTokens.includes(tokens[item.index]));
    if (coveredItems.has(item) || isDescribed || (isLumpSum && item.index > prices[0].index)) continue;
    const precedingLine = lines.findLast(({ index, price }) => price && index < item.index);
    const followingTokens = takeNeighbors(tokens, item.index, {
      step: 1,
      maxCount: 9,
      isBoundary: ({ type }) => type === 'money',
    });
    if (
      precedingLine &&
      item.isCounted &&
      !item.isTerm &&
      !item.isNested &&
      options.vocabulary.samePriceCues.occursIn(followingTokens)
    ) {
      lines.push({ ...createLine(tokens, item, options.vocabulary), unitPrice: precedingLine.unitPrice });
      continue;
    }
    const isFree = options.vocabulary.freeCues.occursIn(
      tokens.slice(Math.max(0, item.index - 3), item.index + item.descriptionTokens.length + 5),
    );
    if (
      (isFree && item.isCounted && !item.isTerm && item.unit) ||
      isOffered(tokens, item, prices.length > 0, options)
    ) {
      lines.push({
        ...createLine(tokens, item, options.vocabulary),
        unitPrice: isFree && prices.length > 0 ? 0 : null,
      });
    }
  }
  return lines.sort((left, right) => left.index - right.index);
}

import Big from 'big.js';
import { isPunctuation } from '../text/tokenLists.js';
import { formatDescription, isContentWord, isSameNoun, readDescriptionTokens, trimDescription } from './findItems.js';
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
  const followsPrice = vocabulary.pricePurposeWords.has(price.after[0]) || vocabulary.serviceWords.has(price.after[0]);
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

export function createLine(tokens, item, vocabulary) {
  const { unit, words } = readItemWords(tokens, item, vocabulary);
  const unitName = unit && !vocabulary.multiplicationUnits.has(unit) ? unit.raw : null;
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
    ![noun, item.unit].some(vocabulary.genericUnits.has);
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

export function createPricedLine(tokens, price, { candidates, startIndex, laterItem }, options) {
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

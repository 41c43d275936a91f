import Big from 'big.js';
import { formatDescription, isContentWord, isSameNoun, trimDescription } from './itemWords.js';
import { findLooseDescription, readItemWords } from './lineDescriptions.js';
import { findTerm } from './offerTerms.js';

const MAX_TOTAL_DISTANCE = 14;
const MAX_SMALL_PRICE = 100;
const MIN_LARGE_PRICE = 2000;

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

/** Returns the earlier item whose quantity the unnamed `item` replaces: "30 tins of wax, no, he said 45 tins". */
function findRestatedItem(tokens, item, candidates, { weakCorrectionMarkers }) {
  if (item.descriptionTokens.length > 0) return null;
  const earlierItems = candidates.filter(({ index }) => index < item.index);
  const sameUnitItem = earlierItems.findLast(({ unit }) => unit && item.unit && isSameNoun(unit, item.unit));
  if (item.isRestated) return sameUnitItem ?? earlierItems.at(-1);
  return sameUnitItem && weakCorrectionMarkers.occursIn(tokens.slice(sameUnitItem.index, item.index))
    ? sameUnitItem
    : null;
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

/** Returns whether "the pair" or "das Set" after the price stands for all items of `line`. */
function isGroupPrice({ quantity, sourceTokens }, { per, before }, vocabulary) {
  if (!per?.noun || sourceTokens.some((token) => isSameNoun(token, per.noun) || token.value.includes(per.noun.value)))
    return false;
  if (vocabulary.pairWords.has(per.noun)) return quantity === 2;
  return vocabulary.setWords.has(per.noun) && vocabulary.purposePrepositions.has(before.at(-1));
}

/** Returns the price fields of `line`. `priceOptions` replaces the price if two readings are plausible. */
function readPriceFields(line, price, vocabulary) {
  const { amount, alternativeAmount, currency } = price.token;
  if (alternativeAmount && (currency || (line.quantity ?? 1) < 10 || price.mode === 'total'))
    return { priceOptions: [amount, alternativeAmount] };
  const isSmallPrice = amount < MAX_SMALL_PRICE && (!Number.isInteger(amount) || amount <= line.quantity);
  const isAmbiguous = price.mode === 'ambiguous' && line.quantity > 1 && !isSmallPrice;
  const isLargeOrder = amount >= MIN_LARGE_PRICE && line.quantity >= 10;
  if (isAmbiguous && vocabulary.lang === 'de' && !isLargeOrder)
    return { priceOptions: [amount, divideExactly(amount, line.quantity)].filter(Boolean) };
  if (line.quantity && (price.mode === 'total' || isAmbiguous || isGroupPrice(line, price, vocabulary)))
    return priceAsTotal(line, amount);
  return { unitPrice: new Big(amount).div(price.per?.divisor ?? 1).toNumber() };
}

export function createPricedLine(tokens, price, { candidates, startIndex, laterItem }, options) {
  const { vocabulary } = options;
  const selectedItem = selectItem(candidates, price);
  const item = !selectedItem?.isCounted && laterItem ? laterItem : selectedItem;
  const restatedItem = item && findRestatedItem(tokens, item, candidates, vocabulary);
  const mainItems = candidates.filter(({ isCounted, isAttribute }) => isCounted && !isAttribute);
  const isIncluded = /^(included|inclusive|inklusive|inbegriffen)$/.test(item?.descriptionTokens.at(-1)?.value ?? '');
  const isService =
    item &&
    !item.isCounted &&
    vocabulary.serviceWords.occursIn(item.descriptionTokens) &&
    !(item.isAttribute && isIncluded) &&
    !vocabulary.wholeOfferCues.occursIn([...price.before, ...price.after]);
  // In "a course for 20 cooks" the count is a detail of the course.
  const isAudience =
    vocabulary.purposePrepositions.has(tokens[item?.index - 1]) &&
    isContentWord(tokens[item.index - 2], vocabulary) &&
    item.isCounted &&
    !item.unit;
  const isPackage =
    price.mode === 'total' &&
    !isService &&
    (isIncluded ||
      isAudience ||
      mainItems.some((other) => other !== item) ||
      [vocabulary.dimensionWords, vocabulary.vagueItemWords].some((words) => words.has(item?.descriptionTokens[0])) ||
      (item && price.index - item.index > MAX_TOTAL_DISTANCE));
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
        ...createLine(tokens, { ...item, descriptionTokens: (restatedItem ?? item).descriptionTokens }, vocabulary),
        quantity:
          price.per?.noun && !item.isCounted && !/^(an?|ein)/.test(tokens[item.index].value)
            ? null
            : convertQuantity(item, price, candidates, vocabulary),
      };
  const term = price.period ? findTerm(tokens, price, vocabulary) : null;
  const sourceTokens = [
    ...line.sourceTokens,
    ...tokens.slice(price.index, price.endIndex),
    ...(term ? tokens.slice(term.index, term.index + (tokens[term.index + 1]?.value === '-' ? 3 : 2)) : []),
  ];
  const coveredItems =
    price.mode === 'total' && !isService
      ? candidates
      : [
          item,
          ...candidates.filter(({ index }) => index >= restatedItem?.index && index < item.index),
          ...candidates.filter(({ index }) => item?.isNested && index < item.index).slice(-1),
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

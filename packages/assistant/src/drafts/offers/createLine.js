import Big from 'big.js';
import { formatDescription, isContentWord, trimDescription } from './itemWords.js';
import { findFallbackDescription, readItemWords } from './lineDescriptions.js';
import { findLineTerm } from './offerTerms.js';
import { readPriceFields } from './priceFields.js';
import { countsNoun, findRestatedItem, selectItem } from './selectItem.js';

const MAX_TOTAL_DISTANCE = 14;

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

/** Returns the quantity in the unit that the price names, or null if the dictation does not give it. */
function convertQuantity(item, price, candidates, vocabulary) {
  const noun = price.per?.noun;
  if (item.isHalf && noun && countsNoun(item, noun)) return 0.5;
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

export function createPricedLine(tokens, price, { candidates, startIndex, laterItem }, options) {
  const { vocabulary } = options;
  const selectedItem = selectItem(tokens, candidates, price, vocabulary);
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
  const isParticipantCount =
    vocabulary.purposePrepositions.has(tokens[item?.index - 1]) &&
    isContentWord(tokens[item.index - 2], vocabulary) &&
    item.isCounted &&
    !item.unit;
  const isPackage =
    price.mode === 'total' &&
    !isService &&
    (isIncluded ||
      isParticipantCount ||
      mainItems.some((other) => other !== item) ||
      [vocabulary.dimensionWords, vocabulary.vagueItemWords].some((words) => words.has(item?.descriptionTokens[0])) ||
      (item && price.index - item.index > MAX_TOTAL_DISTANCE));
  const isListed = isPackage && mainItems.length > 0 && item !== mainItems[0];
  const fallbackTokens = isListed
    ? trimDescription(tokens.slice(mainItems[0].index, price.index), vocabulary)
    : (!item || isPackage) && findFallbackDescription(tokens, price, startIndex, options);
  const line = fallbackTokens
    ? {
        index: price.index,
        description: formatDescription(fallbackTokens),
        quantity: price.per ? null : 1,
        unit: null,
        unitPrice: null,
        isUnattached: !item,
        sourceTokens: fallbackTokens,
      }
    : {
        ...createLine(tokens, { ...item, descriptionTokens: (restatedItem ?? item).descriptionTokens }, vocabulary),
        quantity:
          price.per?.noun && !item.isCounted && !/^(an?|ein)/.test(tokens[item.index].value)
            ? null
            : convertQuantity(item, price, candidates, vocabulary),
      };
  const term = findLineTerm(tokens, item, price, vocabulary);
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

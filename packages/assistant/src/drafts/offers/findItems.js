import { getCatalogNameIndex, matchName } from '../../language/names/index.js';
import { readDuration } from '../time/readDayParts.js';
import { isPunctuation, takeNeighbors } from '../text/tokenLists.js';
import { MAX_DESCRIPTION_WORD_COUNT, isContentWord, isSizeWord, readDescriptionTokens } from './itemWords.js';

// The letters of a spoken product code such as "IP 65" or "S three".
const CODE_PATTERN = /^([b-df-hj-np-tv-wz]{1,4}|ip)$/;

/** Returns whether no other number can be the quantity for the next unit price, as in "for the hall 30 lamps at …". */
function isOnlyCount(tokens, index, vocabulary) {
  const isBoundary = (token) => token.amount !== undefined || isPunctuation(token);
  const [before, after] = [-1, 1].map((step) =>
    takeNeighbors(tokens, index, { step, maxCount: MAX_DESCRIPTION_WORD_COUNT, isBoundary }),
  );
  return (
    isContentWord(after[0], vocabulary) &&
    !after.some(vocabulary.itemArticles.has) &&
    vocabulary.unitPricePrefixes.measureBefore(after, after.length) > 0 &&
    tokens[index - before.length - 1]?.type !== 'number'
  );
}

export function isLabel(tokens, index, vocabulary) {
  const isDimension = (offset) =>
    vocabulary.dimensionSigns.has(tokens[index + offset]) && tokens[index + 2 * offset]?.type === 'number';
  const isPackSize = isDimension(1) && vocabulary.units.has(tokens[index + 3]) && !/^met/.test(tokens[index + 3].value);
  if (!isPackSize && (isDimension(-1) || (isDimension(1) && Number.isInteger(tokens[index + 2].amount)))) return true;
  const isRangeEnd = vocabulary.numberJoiners.has(tokens[index - 1]) && tokens[index - 2]?.type === 'number';
  const isListed = isRangeEnd && vocabulary.listJoiners.has(tokens[index - 1]);
  if (isListed) return !isContentWord(tokens[index + 1], vocabulary) && !vocabulary.units.has(tokens[index + 1]);
  const followsCode =
    CODE_PATTERN.test(tokens[index - 1]?.value ?? '') &&
    ![tokens[index - 1], tokens[index + 1]].some(
      (token) => vocabulary.units.has(token) || vocabulary.measureWords.has(token),
    );
  const isRangeStart = vocabulary.rangeJoiners.has(tokens[index + 1]) && tokens[index + 2]?.type === 'number';
  // In "room two forty lamps" the second number is the quantity; in "two 40 litre cans" it is a size.
  const precedesCount =
    tokens[index + 1]?.type === 'number' &&
    [-1, 2].every((offset) => isContentWord(tokens[index + offset], vocabulary)) &&
    !isSizeWord(tokens[index + 2], vocabulary);
  return (
    precedesCount ||
    isRangeEnd ||
    isRangeStart ||
    ((vocabulary.labelWords.has(tokens[index - 1]) || followsCode) && !isOnlyCount(tokens, index, vocabulary)) ||
    (tokens[index].isLineStart && /^[.)]$/.test(tokens[index + 1]?.value ?? ''))
  );
}

function readCountedItem(tokens, index, options) {
  const { vocabulary, figureTokens } = options;
  const [previous, token, next] = [tokens[index - 1], tokens[index], tokens[index + 1]];
  const isPronoun =
    token.raw.toLowerCase() === 'one' &&
    (!isContentWord(next, vocabulary) || vocabulary.adjectives.has(previous) || vocabulary.determiners.has(previous));
  const followsFigure = figureTokens.has(tokens[index - 2]);
  if (
    token.amount === 0 ||
    isPronoun ||
    vocabulary.spendingVerbs.matchAt(tokens, index + 1) ||
    (!followsFigure && isLabel(tokens, index, vocabulary)) ||
    next?.value === '-'
  )
    return null;
  // In "five pallet jacks" the singular unit word is part of the name.
  const isCompound =
    vocabulary.lang === 'en' &&
    /..[^s]$/.test(next?.value ?? '') &&
    next.value !== 'off' &&
    isContentWord(tokens[index + 2], vocabulary);
  const unit =
    vocabulary.units.has(next) && !isCompound && vocabulary.unitPricePrefixes.matchAt(tokens, index + 1) <= index + 2
      ? next
      : null;
  const isMeasure = vocabulary.measureWords.has(next);
  const isOtherDuration =
    token.duration && vocabulary.otherDurationCues.occursIn(tokens.slice(Math.max(0, index - 2), index + 4));
  if ((isMeasure && !unit && !token.duration) || isOtherDuration) return null;
  const descriptionTokens = readDescriptionTokens(tokens, index + (unit ? 2 : 1), options);
  const isUnnamed = !unit && !isContentWord(next, vocabulary) && !vocabulary.partitives.has(next);
  if (
    isUnnamed &&
    (vocabulary.attributeWords.has(previous) ||
      vocabulary.auxiliaries.has(previous) ||
      vocabulary.referenceCues.has(previous))
  )
    return null;
  const isNested =
    vocabulary.nestingWords.has(previous) ||
    (unit &&
      vocabulary.distributives.has(tokens[index + 2]) &&
      !figureTokens.has(tokens[index + 3]) &&
      !figureTokens.has(tokens[index + 4])) ||
    (previous?.type === 'number' && !figureTokens.has(previous) && !isLabel(tokens, index - 1, vocabulary));
  const isAttribute =
    isNested ||
    isMeasure ||
    (unit && isSizeWord(unit, vocabulary) && vocabulary.dimensionWords.has(tokens[index + 2])) ||
    vocabulary.purposePrepositions.has(previous) ||
    vocabulary.attributeWords.has(previous) ||
    (!unit && !isContentWord(next, vocabulary) && next?.value !== 'of');
  return {
    index,
    quantity: token.amount,
    unit,
    descriptionTokens,
    isCounted: true,
    isRestated: vocabulary.equationWords.has(previous) && descriptionTokens.length === 0,
    isNested,
    isAttribute,
    isMeasure,
    isTerm: isMeasure && !unit,
  };
}

/** Counts the words before a service that say what it is for: "boiler repair", "Kopierer zur Miete". */
function countSubjectWords(tokens, index, { vocabulary, figureTokens }) {
  const wordCount = vocabulary.lang === 'en' ? 1 : 2 * Number(tokens[index - 1]?.value === 'zur');
  const noun = tokens[index - wordCount];
  const isOtherWord =
    figureTokens.has(noun) ||
    [vocabulary.totalCues, vocabulary.priceSuffixes, vocabulary.headingWords].some((words) => words.has(noun));
  return isContentWord(noun, vocabulary) && !isOtherWord && !/s$|^site$/.test(noun.value) ? wordCount : 0;
}

/** Reads "a ladder" or "installation", which are one item each if a price follows. */
function readSingleItem(tokens, index, options) {
  const { vocabulary } = options;
  const [previous, token] = [tokens[index - 1], tokens[index]];
  const hasArticle = vocabulary.itemArticles.has(token);
  const nounIndex = hasArticle
    ? index +
      1 +
      Number(
        /^(new|neues)$/.test(tokens[index + 1]?.value ?? '') && !vocabulary.newCustomerCues.matchAt(tokens, index + 1),
      )
    : index;
  if (
    hasArticle
      ? !isContentWord(tokens[nounIndex], vocabulary) ||
        options.figureTokens.has(previous) ||
        readDuration(tokens, index, options)
      : !vocabulary.serviceWords.has(token) || vocabulary.descriptionNoise.has(token)
  )
    return null;
  const leadToken = !hasArticle && vocabulary.determiners.has(previous) ? tokens[index - 2] : previous;
  const isListed =
    !leadToken ||
    isPunctuation(leadToken) ||
    vocabulary.discourseMarkers.has(leadToken) ||
    (vocabulary.additionCues.has(leadToken) && leadToken.value !== 'with');
  const isCouple = tokens[nounIndex].value === 'couple';
  return {
    index,
    quantity: isCouple ? 2 : 1,
    unit: null,
    descriptionTokens: readDescriptionTokens(
      tokens,
      nounIndex + Number(isCouple) - (hasArticle ? 0 : countSubjectWords(tokens, index, options)),
      options,
    ),
    isAttribute: !isListed,
  };
}

/**
 * Returns everything in `tokens` that a price could belong to. An item that `isAttribute` more likely describes
 * an earlier one, as in "boxes of 100" or "for 14 lockers".
 */
export function findItems(tokens, options) {
  return tokens.flatMap((token, index) => {
    if (options.figureTokens.has(token)) return [];
    return (token.type === 'number' ? readCountedItem : readSingleItem)(tokens, index, options) ?? [];
  });
}

/** Returns the one catalog product that `description` names, or null. */
export function findCatalogProduct(description, catalog) {
  const matches = matchName(getCatalogNameIndex(catalog, 'product'), description, { isSpoken: true });
  return matches.length === 1 && matches[0].similarity > 0.9 ? matches[0].value : null;
}

import { getCatalogNameIndex, matchName } from '../../language/names/index.js';
import { readDuration } from '../time/readDayParts.js';
import {
  capitalizeText,
  isPunctuation,
  joinTokens,
  takeNeighbors,
  trimPhrases,
  truncateText,
} from '../text/tokenLists.js';
import { isFunctionWord } from '../vocabulary/index.js';

const MAX_DESCRIPTION_WORD_COUNT = 9;
const MAX_DESCRIPTION_LENGTH = 200;

export const isContentWord = (token, vocabulary) =>
  token?.type === 'word' &&
  !isFunctionWord(token, vocabulary) &&
  !vocabulary.descriptionNoise.has(token) &&
  !vocabulary.weakCorrectionMarkers.has(token);

/** Returns whether two words are forms of one noun, such as "box" and "boxes" or "Fass" and "Fässer". */
export function isSameNoun(left, right) {
  const [shorter, longer] = [left, right]
    .map(({ value }) => value.replace(/([aou])e/g, '$1'))
    .sort((a, b) => a.length - b.length);
  return (
    shorter === longer ||
    (shorter.length >= 3 && longer.startsWith(shorter) && longer.length - shorter.length <= 3) ||
    (shorter.length >= 5 && longer.includes(shorter.slice(0, -1)))
  );
}

export function trimDescription(tokens, vocabulary) {
  const noise = {
    matchAt: (words, index) => (words[index] && !isDescriptive(words[index]) ? index + 1 : 0),
    measureBefore: (words, index) => Number(!isDescriptive(words[index - 1])),
  };
  const isDescriptive = (token) => isContentWord(token, vocabulary) || token.type === 'number' || token.value === ')';
  return trimPhrases(tokens, [noise]);
}

export const formatDescription = (tokens) => truncateText(capitalizeText(joinTokens(tokens)), MAX_DESCRIPTION_LENGTH);

/** Returns the words that describe an item, from `index` to its price, the next item or the end of its clause. */
export function readDescriptionTokens(tokens, index, { vocabulary, clausesByToken, figureTokens }) {
  const clause = clausesByToken.get(tokens[index]);
  const isBoundary = (token) =>
    figureTokens.has(token) ||
    ['<time>', '<customer>', '<retracted>'].includes(token.value) ||
    vocabulary.referenceCues.has(token) ||
    (isPunctuation(token) && !/[-()]/.test(token.value)) ||
    clausesByToken.get(token) !== clause ||
    (token.isLineStart && token !== tokens[index]);
  const words = takeNeighbors(tokens, index - 1, { step: 1, maxCount: MAX_DESCRIPTION_WORD_COUNT, isBoundary });
  const startsNext = (word, offset) =>
    (vocabulary.additionCues.has(word) &&
      !vocabulary.accessoryPrepositions.has(word) &&
      (words[offset + 1]?.type === 'number' ||
        vocabulary.itemArticles.has(words[offset + 1]) ||
        vocabulary.serviceWords.has(words[offset + 1]))) ||
    (offset > 0 && vocabulary.unitPricePrefixes.matchAt(words, offset) === words.length);
  const endOffset = words.findIndex(startsNext);
  return trimDescription(endOffset < 0 ? words : words.slice(0, endOffset), vocabulary);
}

function isLabel(tokens, index, vocabulary) {
  const isDimension = (offset) =>
    vocabulary.dimensionSigns.has(tokens[index + offset]) && tokens[index + 2 * offset]?.type === 'number';
  const isPackSize = isDimension(1) && vocabulary.units.has(tokens[index + 3]) && !/^met/.test(tokens[index + 3].value);
  if (!isPackSize && (isDimension(-1) || (isDimension(1) && Number.isInteger(tokens[index + 2].amount)))) return true;
  const isRangeEnd = vocabulary.numberJoiners.has(tokens[index - 1]) && tokens[index - 2]?.type === 'number';
  const isListed = isRangeEnd && vocabulary.listJoiners.has(tokens[index - 1]);
  if (isListed) return !isContentWord(tokens[index + 1], vocabulary) && !vocabulary.units.has(tokens[index + 1]);
  const isRangeStart = vocabulary.rangeJoiners.has(tokens[index + 1]) && tokens[index + 2]?.type === 'number';
  return (
    isRangeEnd ||
    isRangeStart ||
    vocabulary.labelWords.has(tokens[index - 1]) ||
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
  if (token.amount === 0 || isPronoun || (!followsFigure && isLabel(tokens, index, vocabulary)) || next?.value === '-')
    return null;
  // In "five pallet jacks" the singular unit word is part of the name.
  const isCompound =
    vocabulary.lang === 'en' &&
    /..[^s]$/.test(next?.value ?? '') &&
    next.value !== 'off' &&
    isContentWord(tokens[index + 2], vocabulary);
  const unit = vocabulary.units.has(next) && !isCompound ? next : null;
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

/** Reads "a ladder" or "installation", which are one item each if a price follows. */
function readSingleItem(tokens, index, options) {
  const { vocabulary } = options;
  const [previous, token] = [tokens[index - 1], tokens[index]];
  const hasArticle = vocabulary.itemArticles.has(token);
  const nounIndex = hasArticle ? index + 1 : index;
  if (
    hasArticle
      ? !isContentWord(tokens[nounIndex], vocabulary) ||
        options.figureTokens.has(previous) ||
        readDuration(tokens, index, options)
      : !vocabulary.serviceWords.has(token)
  )
    return null;
  const leadToken = !hasArticle && vocabulary.determiners.has(previous) ? tokens[index - 2] : previous;
  const isListed =
    !leadToken ||
    isPunctuation(leadToken) ||
    vocabulary.discourseMarkers.has(leadToken) ||
    (vocabulary.additionCues.has(leadToken) && leadToken.value !== 'with');
  return {
    index,
    quantity: 1,
    unit: null,
    descriptionTokens: readDescriptionTokens(tokens, nounIndex, options),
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

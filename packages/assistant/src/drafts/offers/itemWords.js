import {
  capitalizeText,
  isPunctuation,
  joinTokens,
  takeNeighbors,
  trimPhrases,
  truncateText,
} from '../text/tokenLists.js';
import { isFunctionWord } from '../vocabulary/index.js';

export const MAX_DESCRIPTION_WORD_COUNT = 9;
const MAX_DESCRIPTION_LENGTH = 200;

export const isContentWord = (token, vocabulary) =>
  token?.type === 'word' &&
  !isFunctionWord(token, vocabulary) &&
  !vocabulary.descriptionNoise.has(token) &&
  !vocabulary.weakCorrectionMarkers.has(token);

export const isSizeWord = (token, { measureWords }) =>
  measureWords.has(token) ||
  /^(-|x|liter|kilo|kg|meter|tonnen|tier|drawer|door|step|way|phase|pack|piece)$/.test(token?.value ?? '');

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
  const isDescriptive = (token) =>
    isContentWord(token, vocabulary) || token.type === 'number' || /^(\)|up)$/.test(token.value);
  return trimPhrases(tokens, [noise]);
}

export const formatDescription = (tokens) => truncateText(capitalizeText(joinTokens(tokens)), MAX_DESCRIPTION_LENGTH);

/** Returns the words that describe an item, from `index` to its price, the next item or the end of its clause. */
export function readDescriptionTokens(tokens, index, { vocabulary, clausesByToken, figureTokens }) {
  const clause = clausesByToken.get(tokens[index]);
  const isBoundary = (token) =>
    figureTokens.has(token) ||
    ['<time>', '<customer>', '<retracted>'].includes(token.value) ||
    [vocabulary.referenceCues, vocabulary.speakerPronouns, vocabulary.teamPronouns].some((words) => words.has(token)) ||
    (isPunctuation(token) && !/[-()]/.test(token.value)) ||
    clausesByToken.get(token) !== clause ||
    (token !== tokens[index] &&
      (token === clause.infinitive || (token === clause.verb && vocabulary.descriptionNoise.has(token)))) ||
    (token.isLineStart && token !== tokens[index]);
  const words = takeNeighbors(tokens, index - 1, { step: 1, maxCount: MAX_DESCRIPTION_WORD_COUNT, isBoundary });
  const startsNext = (word, offset) =>
    (vocabulary.additionCues.has(word) &&
      !vocabulary.accessoryPrepositions.has(word) &&
      (words[offset + 1]?.type === 'number' ||
        vocabulary.itemArticles.has(words[offset + 1]) ||
        vocabulary.serviceWords.has(words[offset + 1]))) ||
    (offset > 0 &&
      (vocabulary.unitPricePrefixes.matchAt(words, offset) === words.length ||
        (vocabulary.perWords.has(word) &&
          (vocabulary.units.has(words[offset + 1]) || vocabulary.distributives.has(word)) &&
          offset + 3 >= words.length &&
          !vocabulary.prepositions.has(words[offset - 1]))));
  const endOffset = words.findIndex(startsNext);
  return trimDescription(endOffset < 0 ? words : words.slice(0, endOffset), vocabulary);
}

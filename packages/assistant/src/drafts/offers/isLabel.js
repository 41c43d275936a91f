import { isPunctuation, takeNeighbors } from '../text/tokenLists.js';
import { MAX_DESCRIPTION_WORD_COUNT, isContentWord, isSizeWord } from './itemWords.js';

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

/** Returns whether the number at `index` is a code, a size, a bound of a range or a position, and so no quantity. */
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

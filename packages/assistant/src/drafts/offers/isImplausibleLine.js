import { isSentenceEnd, takeNeighbors } from '../text/tokenLists.js';
import { isLabel } from './isLabel.js';
import { isContentWord, isSizeWord } from './itemWords.js';

const MAX_SERVICE_COUNT = 50;
const MAX_UNMARKED_FIGURE = 100;
const MAX_PRICE_RATIO = 20;
const MAX_COUNT_DISTANCE = 4;

/** "He wanted 4000, I said four and a half". */
function lacksScale({ quantity, price }, { figures }) {
  if (quantity !== 1 || price?.token.type !== 'number') return false;
  const reference = figures[figures.indexOf(price) - 1];
  return reference?.isExcluded && reference.token.amount > price.token.amount * MAX_PRICE_RATIO;
}

/** "Twelve fifteen lamps". */
function hasTwoCounts({ index, quantity }, { tokens, sourceTokens, vocabulary }) {
  const followsCount =
    tokens[index - 1]?.type === 'number' &&
    !sourceTokens.has(tokens[index - 1]) &&
    !isLabel(tokens, index - 1, vocabulary);
  return (
    quantity > 1 &&
    (followsCount || (tokens[index + 1]?.type === 'number' && !isSizeWord(tokens[index + 2], vocabulary)))
  );
}

/** "150 installation": the price of a service was read as its quantity. */
const hasPriceAsQuantity = ({ index, quantity, unit, price }, { tokens, vocabulary }) =>
  quantity > MAX_SERVICE_COUNT && !unit && price?.mode !== 'unit' && vocabulary.serviceWords.has(tokens[index + 1]);

/** "3900 … 3700 euros": two large figures without a unit are more likely two prices. */
const hasTwoPrices = ({ quantity, unit, price }) =>
  !unit && price?.mode === 'unmarked' && Math.min(quantity, price.token.amount) > MAX_UNMARKED_FIGURE;

/** "20 or 30 lamps", "ten lamps for each of their sites". */
function hasUncertaintyCue({ index, price }, { tokens, sourceTokens, vocabulary }) {
  const startIndex = sourceTokens.has(tokens[index - 2]) ? index : Math.max(0, index - 2);
  return price && vocabulary.uncertainLineCues.occursIn(tokens.slice(startIndex, price.endIndex + 2));
}

/** "Three heaters for five days at 30 a day": the rate can be that of one heater or of all. */
function hasUnappliedCount({ index, price }, { tokens, sourceTokens, vocabulary }) {
  if (!price || !tokens[index].duration) return false;
  const isBoundary = (token) => isSentenceEnd(token) || (token.amount !== undefined && sourceTokens.has(token));
  const before = takeNeighbors(tokens, index, { step: -1, maxCount: MAX_COUNT_DISTANCE, isBoundary });
  return before.some(
    ({ type, amount }, offset) =>
      type === 'number' &&
      amount > 1 &&
      isContentWord(before[offset + 1], vocabulary) &&
      !vocabulary.purposePrepositions.has(tokens[index - before.length + offset - 1]),
  );
}

const CHECKS = [lacksScale, hasTwoCounts, hasTwoPrices, hasPriceAsQuantity, hasUncertaintyCue, hasUnappliedCount];

/** Returns whether the words of `line` allow another quantity or price than the one that was read. */
export const isImplausibleLine = (line, options) => CHECKS.some((isFailed) => isFailed(line, options));

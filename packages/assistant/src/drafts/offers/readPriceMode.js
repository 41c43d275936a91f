import { skipPhrases } from '../text/tokenLists.js';
import { isContentWord } from './itemWords.js';

export const MAX_SMALL_PRICE = 100;
const MAX_CUE_DISTANCE = 5;

/** Finds the cue of "a flat 500", but not the item's attribute in "ten complete kits at 90". */
function findTotalCueBefore({ before, hasPrefix }, vocabulary) {
  const { totalCues, weakTotalCues, vagueItemWords, unitPricePrefixes } = vocabulary;
  const countIndex = before.findLastIndex(({ type, duration }) => type === 'number' && !duration);
  const isItemWord = (token) => isContentWord(token, vocabulary) && !totalCues.has(token) && !vagueItemWords.has(token);
  for (let index = Math.max(countIndex + 1, before.length - MAX_CUE_DISTANCE); index < before.length; index += 1) {
    const endIndex = totalCues.matchAt(before, index);
    if (!endIndex) continue;
    const isWeak = weakTotalCues.matchAt(before, index) === endIndex;
    const canBeAttribute = isWeak && countIndex >= 0 && (index === countIndex + 1 || hasPrefix(unitPricePrefixes));
    if (!canBeAttribute || !before.slice(endIndex).some(isItemWord)) return { isWeak };
  }
  return null;
}

/** Finds the cue of "500 altogether", but not one that starts the next phrase: "at 40 complete with", "at 40 total £800". */
function findTotalCueAfter(tokens, index, { after, clause, hasPrefix }, vocabulary) {
  const offset = vocabulary.totalCues.matchAt(after, 0) ? 0 : 1;
  const endOffset = vocabulary.totalCues.matchAt(after, offset);
  const previous = after[offset - 1];
  if (!endOffset || isContentWord(previous, vocabulary) || /^(vom|aufs|off)$/.test(previous?.value ?? '')) return null;
  const isWeak = vocabulary.weakTotalCues.matchAt(after, offset) === endOffset;
  const endIndex = index + 1 + endOffset;
  const next = tokens[endIndex];
  const figureIndex = vocabulary.priceLinks.has(next)
    ? skipPhrases(tokens, endIndex, [vocabulary.priceLinks])
    : endIndex;
  const startsNextPhrase =
    (isWeak && vocabulary.accessoryPrepositions.has(next)) ||
    tokens[figureIndex]?.type === 'money' ||
    !clause.tokens.includes(after[offset]);
  if (startsNextPhrase && hasPrefix(vocabulary.unitPricePrefixes)) return null;
  const startsTerms = [vocabulary.remarkCues, vocabulary.validityCues].some((cues) => cues.matchAt(tokens, endIndex));
  return { isWeak, canBeAdverb: isContentWord(next, vocabulary) && clause.tokens.includes(next) && !startsTerms };
}

/**
 * Returns what the price at `index`, which names no unit, applies to: `unit`, `total`, `ambiguous` ("three for 300"),
 * `conflicting` ("at 4 pounds flat") or `unmarked`.
 */
export function readPriceMode(tokens, index, surroundings, vocabulary) {
  const { before, after, hasPrefix } = surroundings;
  const totalCue =
    findTotalCueBefore(surroundings, vocabulary) ?? findTotalCueAfter(tokens, index, surroundings, vocabulary);
  if (!hasPrefix(vocabulary.unitPricePrefixes)) {
    if (totalCue) return 'total';
    return [before.at(-1), after[0]].some(vocabulary.purposePrepositions.has) ? 'ambiguous' : 'unmarked';
  }
  if (!totalCue) return 'unit';
  return totalCue.isWeak && (totalCue.canBeAdverb || tokens[index].amount < MAX_SMALL_PRICE) ? 'conflicting' : 'total';
}

import { isPunctuation } from '../text/tokenLists.js';
import { isContentWord, readDescriptionTokens, trimDescription } from './itemWords.js';

/** Shortens "prefer to rent the press" to its object. */
function omitVerbPhrase(words, { determiners, prepositions, lang }) {
  const index =
    lang === 'en' ? words.findIndex((word, offset) => determiners.has(word) && words[offset - 2]?.value === 'to') : -1;
  return index > 0 && !prepositions.has(words[index - 1]) ? words.slice(index + 1) : words;
}

function findIndexBetween(tokens, startIndex, endIndex, predicate) {
  const offset = tokens.slice(startIndex, endIndex).findIndex(predicate);
  return offset < 0 ? -1 : startIndex + offset;
}

/** Finds words for a price that follows no item: those before it, after it, or after the customer's name. */
export function findFallbackDescription(tokens, price, startIndex, options) {
  const { vocabulary } = options;
  const followsPrice =
    vocabulary.pricePurposeWords.has(price.after[Number(vocabulary.feeCues.has(price.after[0]))]) ||
    (vocabulary.serviceWords.has(price.after[0]) && !options.figureTokens.has(tokens[price.index + 2]));
  const followingTokens = followsPrice ? readDescriptionTokens(tokens, price.index + 1, options) : [];
  if (
    followingTokens.some(
      (token) =>
        isContentWord(token, vocabulary) &&
        !vocabulary.wholeOfferCues.has(token) &&
        !vocabulary.measureWords.has(token) &&
        !vocabulary.vagueItemWords.has(token),
    )
  )
    return followingTokens;
  const customerIndex = findIndexBetween(tokens, startIndex, price.index, ({ type }) => type === 'customer');
  // In "the oven costs 900 euros" the subject of the price's clause is the item.
  const { verb, tokens: clauseTokens } = price.clause;
  const clauseIndex =
    vocabulary.descriptionNoise.has(verb) && price.before.slice(-3).includes(verb)
      ? tokens.lastIndexOf(clauseTokens[0], price.index)
      : -1;
  for (const firstIndex of [
    Math.max(clauseIndex, customerIndex + 1, startIndex),
    customerIndex + 1 || startIndex,
    startIndex,
  ]) {
    const index = findIndexBetween(
      tokens,
      firstIndex,
      price.index,
      (token) => isContentWord(token, vocabulary) && !vocabulary.headingWords.has(token),
    );
    if (index >= 0) return omitVerbPhrase(readDescriptionTokens(tokens, index, options), vocabulary);
  }
  return [];
}

/** "Copy paper, 40 boxes": the description precedes the quantity. */
export function readItemWords(tokens, item, vocabulary) {
  if (item.descriptionTokens.length > 0) return { unit: item.unit, words: item.descriptionTokens };
  const endIndex = item.index - Number(isPunctuation(tokens[item.index - 1]));
  const precedingTokens = tokens.slice(Math.max(0, endIndex - 4), endIndex);
  const words = trimDescription(
    precedingTokens.slice(precedingTokens.findLastIndex((token) => !isContentWord(token, vocabulary)) + 1),
    vocabulary,
  );
  return words.length > 0 || !item.unit ? { unit: item.unit, words } : { unit: null, words: [item.unit] };
}

import {
  CONFIDENT_NAME_SIMILARITY,
  computePhoneticKey,
  findNameSpans,
  getCatalogNameIndex,
  isLegalForm,
  selectPlausibleMatches,
} from '../../language/names/index.js';
import { readNumber } from '../../language/numbers/index.js';
import { tokenizeText } from '../../language/tokens.js';
import { isPunctuation, takeNeighbors } from '../text/tokenLists.js';
import { VOCABULARIES, isCommonWord, isFunctionWord } from '../vocabulary/index.js';

const MAX_NAME_TOKEN_COUNT = 8;
const MAX_FUZZY_TOKEN_COUNT = 3;
const MAX_QUALIFIER_DISTANCE = 8;
const STEM_LENGTH = 4;
const MIN_COMMON_WORD_SIMILARITY = 0.88;

export const isTradeWord = (token) =>
  Object.values(VOCABULARIES).some(
    ({ tradeWords }) =>
      tradeWords.has(token) || (tradeWords.has({ value: `${token?.value}s` }) && /ing$/.test(token.value)),
  );
export const isCompanyWord = (token) => Boolean(token) && (isTradeWord(token) || isLegalForm(token.value));

const listWords = (text) => tokenizeText(text).filter(({ type }) => type !== 'symbol');
const sharesStem = (token, word) =>
  word.value.length >= STEM_LENGTH && token.value.startsWith(word.value.slice(0, STEM_LENGTH));

function findBestSpan(tokens, index, { catalog, vocabulary }) {
  const { prepositions, determiners, auxiliaries, otherPronouns, speakerPronouns, conjunctions } = vocabulary;
  const isBoundary = (token) =>
    (isPunctuation(token) && token.value !== '-') ||
    [prepositions, determiners, auxiliaries, otherPronouns, speakerPronouns].some(
      (words) => words.has(token) && !vocabulary.nameParticles.has(token),
    );
  const nameTokens = takeNeighbors(tokens, index - 1, { step: 1, maxCount: MAX_NAME_TOKEN_COUNT, isBoundary });
  const isCommon = (offset) => offset >= MAX_FUZZY_TOKEN_COUNT || isCommonWord(nameTokens[offset], vocabulary);
  const endsInOtherWord = ({ endIndex, matches: [{ similarity }] }) => {
    const isCommonOrNumber = isCommonWord(nameTokens[endIndex - 1], vocabulary) || readNumber(nameTokens, endIndex - 1);
    return (
      conjunctions.has(nameTokens[endIndex - 1]) ||
      (endIndex > 1 && isCommonOrNumber && similarity < MIN_COMMON_WORD_SIMILARITY)
    );
  };
  const getScore = ({ matches: [match] }) => match.similarity + 0.2 * match.matchedWordCount;
  return findNameSpans(getCatalogNameIndex(catalog, 'customer'), nameTokens, { isCommonWord: isCommon })
    .filter((span) => span.startIndex === 0 && !endsInOtherWord(span))
    .sort((left, right) => getScore(right) - getScore(left) || right.endIndex - left.endIndex)[0];
}

function isInCity(name, tokens, catalog) {
  const spokenKeys = tokens.map(({ value }) => computePhoneticKey(value));
  return (catalog.customerCities?.get(name) ?? []).some((city) => {
    const [longestWord] = listWords(city).sort((left, right) => right.value.length - left.value.length);
    const cityKey = longestWord && computePhoneticKey(longestWord.value);
    return spokenKeys.some((key) => key === cityKey || key === `${cityKey}er` || key === `${cityKey}ern`);
  });
}

/** Returns the candidates that a town, or failing that a line of business, among `qualifiers` singles out. */
export function filterByQualifiers(names, qualifiers, catalog) {
  const namesInCity = names.filter((name) => isInCity(name, qualifiers, catalog));
  if (namesInCity.length > 0 || names.length === 1) return namesInCity;
  const isSpoken = (word) =>
    isTradeWord(word) && qualifiers.some((token) => token.value.startsWith(word.value.slice(0, 8)));
  return names.filter((name) => listWords(name).some(isSpoken));
}

/**
 * Reads a catalog customer at `tokens[index]`. Returns null, or `{ endIndex, candidates, similarity, isCertain,
 * isFullName, isKeyWord }`; `isKeyWord` is false for a later word of the name, such as the second partner.
 */
export function readCatalogMention(tokens, index, options) {
  const { catalog, vocabulary, isSpoken } = options;
  const span = findBestSpan(tokens, index, options);
  if (!span) return null;
  const endIndex = index + span.endIndex;
  const words = tokens.slice(index, endIndex);
  const [bestMatch] = span.matches;
  const matches = span.matches.map((match) => ({
    ...match,
    isVerbatim: match.isVerbatim && (words.length > 1 || (!isSpoken && match.similarity === 1)),
  }));
  const listNames = (matchOptions) =>
    selectPlausibleMatches(matches, matchOptions)
      .slice(0, 200)
      .map(({ value }) => value);
  const qualifiers = [
    ...tokens.slice(Math.max(0, index - 3), index),
    ...tokens.slice(endIndex, endIndex + MAX_QUALIFIER_DISTANCE),
  ];
  const qualifiedNames = filterByQualifiers(listNames({ isSpoken: true }), qualifiers, catalog);
  const candidates = qualifiedNames.length > 0 ? qualifiedNames : listNames({ isSpoken });

  const properWords = words.filter(
    (word) => !isCompanyWord(word) && !(words.length > 1 ? isCommonWord : isFunctionWord)(word, vocabulary),
  );
  const isGeneric =
    properWords.length === 0 && !bestMatch.isComplete && !(bestMatch.isPrefix && bestMatch.matchedWordCount > 1);
  // "Bei Klein" and "visited Brown" name a customer; "for brown boxes" does not.
  const isUsedAsName =
    vocabulary.namePrepositions.has(tokens[index - 1]) &&
    !vocabulary.commonNouns.has(words[0]) &&
    !vocabulary.idiomNouns.has(words[0]);
  const isSingleCommonWord = words.length === 1 && isCommonWord(words[0], vocabulary) && !isUsedAsName;
  if (words.every(({ value }) => isLegalForm(value)) || (isSingleCommonWord && !bestMatch.isComplete)) return null;

  const nameWords = listWords(candidates[0]);
  const hasOtherTrade = [tokens[index - 1], tokens[endIndex]].some(
    (token) =>
      isTradeWord(token) && !isCommonWord(token, vocabulary) && !nameWords.some((word) => sharesStem(token, word)),
  );
  const isFullName = bestMatch.matchedWordCount > 1;
  const isSimilar =
    bestMatch.similarity >= CONFIDENT_NAME_SIMILARITY ||
    (isFullName && bestMatch.isPrefix) ||
    qualifiedNames.length > 0;
  return {
    endIndex,
    candidates,
    similarity: bestMatch.similarity,
    isCertain: candidates.length === 1 && isSimilar && (isFullName || !hasOtherTrade || !nameWords.some(isTradeWord)),
    isFullName,
    isGeneric: isGeneric && qualifiedNames.length === 0 && !(bestMatch.isPrefix && nameWords.every(isCompanyWord)),
    isKeyWord: bestMatch.isPrefix || isTradeWord(nameWords[0]) || nameWords[0].value.length < 3,
  };
}

import { SALES_DIMENSIONS } from '@roadlark/protocol';
import {
  CONFIDENT_NAME_SIMILARITY,
  computePhoneticKey,
  findNameSpans,
  getCatalogNameIndex,
} from '../../language/names/index.js';
import { INFLECTION_SIMILARITY, computeSimilarity } from '../../language/names/nameIndex.js';
import { isOptionalWord, splitName } from '../../language/names/nameWords.js';
import { listTranslations } from '../../language/names/translations.js';
import { getWordTags } from '../vocabulary/lexicon.js';
import { isCapitalized } from './questionTokens.js';

export const PERSON_FIELDS = ['customer', 'salesRep'];

const SINGLE_WORD_SIMILARITY = 0.83;
const SPLIT_WORD_SIMILARITY = 0.86;
const NEAR_HOMOPHONE_SIMILARITY = 0.92;
// Among more names than this, nearly every ordinary word is part of some name.
const SMALL_CATALOG_SIZE = 300;
const DISTINCTIVE_WORD_LENGTH = 6;
const FUNCTION_WORD_TYPES = new Set(['preposition', 'and', 'or', 'by', 'than', 'rank', 'wh']);
const NOUN_PHRASE_OPENERS = new Set([
  'preposition',
  'and',
  'or',
  'versus',
  'exclusion',
  'only',
  'wh',
  'rank',
  'followUp',
  'negation',
]);
const NOUN_TYPES = new Set(['measure', 'hint', 'dimension', 'share']);

const isExact = ({ similarity }) => similarity >= INFLECTION_SIMILARITY;

/** Decides between a name and the filler that is spelled like it, such as the category "Produce" and the verb. */
function isUsedAsName(tokens, index, lang) {
  const [previous, next] = [tokens[index - 1], tokens[index + 1]];
  if (isCapitalized(tokens, index) || /^[A-Z]{2}/.test(tokens[index].raw)) return true;
  const hasType = (token, types) => token && getWordTags(token.value, lang).some(({ type }) => types.has(type));
  if (!previous) return !next || hasType(next, NOUN_TYPES) || hasType(next, NOUN_PHRASE_OPENERS);
  return (
    /^(the|our|was|is|buy|buys|bought|sell|sold|total)$/.test(previous.value) || hasType(previous, NOUN_PHRASE_OPENERS)
  );
}

/** Judges a match in which every word also has an ordinary meaning. */
function isCredibleHomonym(match, { field, words, tokens, startIndex, lang }) {
  const isPossessive = tokens[startIndex + words.length - 1].nameValue.endsWith("'s");
  if (match.similarity < (isPossessive ? INFLECTION_SIMILARITY : 1)) return false;
  const isAnnounced = getWordTags(tokens[startIndex - 1]?.value, lang).some(
    ({ value, form }) => value === field && form !== 'plural',
  );
  const [tag] = getWordTags(words[0].value, lang);
  if (
    isAnnounced &&
    (match.isComplete || (match.isPrefix && tag?.type === 'unsupported' && isCapitalized(tokens, startIndex)))
  )
    return true;
  const hasTitle = getWordTags(tokens[startIndex - 1]?.value, lang).some(({ type }) => type === 'title');
  const isSurname = PERSON_FIELDS.includes(field) && match.isSuffix;
  if (isSurname && (hasTitle || (tag?.type === 'filler' && isCapitalized(tokens, startIndex)))) return true;
  if (match.matchedWordCount > 1)
    return match.isComplete || (field === 'customer' && match.isPrefix && match.isContiguous);
  if (!match.isVerbatim) return false;
  if (words.length > 1 || tag?.type === 'unsupported') return true;
  return tag?.type === 'filler' && isUsedAsName(tokens, startIndex, lang);
}

function isCredibleSingleWord(match, { field, words, catalog }) {
  const isSmallCatalog = catalog.values[field].length <= SMALL_CATALOG_SIZE;
  const { length } = words.map(({ value }) => value).join('');
  if (length < 3 || match.similarity < SINGLE_WORD_SIMILARITY) return false;
  if (match.isPrefix || match.isSuffix) return isSmallCatalog || match.wordCount <= 3;
  return isSmallCatalog && isExact(match) && length >= DISTINCTIVE_WORD_LENGTH;
}

function resemblesWord(word, nameWord) {
  const [key, nameKey] = [word, nameWord].map(computePhoneticKey);
  const similarity = Math.max(computeSimilarity(word, nameWord), computeSimilarity(key, nameKey));
  return similarity >= (word[0] === nameWord[0] || key[0] === nameKey[0] ? 0.5 : 0.75);
}

function hasForeignEdge(match, words) {
  return [words[0], words.at(-1)].some(({ value, isKnown }) => isKnown && !splitName(match.value).includes(value));
}

/** "For Miller" and "John Miller" are each two letters from "Don Miller", yet one whole word differs. */
function isMisspelling(match, words) {
  const nameWords = splitName(match.value);
  const requiredWords = words.filter(({ value }) => !isOptionalWord(value));
  if (requiredWords.length !== match.matchedWordCount)
    return !hasForeignEdge(match, words) || match.similarity >= SPLIT_WORD_SIMILARITY;
  return requiredWords.every(({ value }) => nameWords.some((nameWord) => resemblesWord(value, nameWord)));
}

function isCredibleMatch(match, context) {
  const { words, lang } = context;
  const [firstWord, lastWord] = [words[0], words[words.length - 1]];
  const isFunctionWord = ({ value }) => getWordTags(value, lang).some(({ type }) => FUNCTION_WORD_TYPES.has(type));
  if (
    !(match.isVerbatim && match.similarity >= NEAR_HOMOPHONE_SIMILARITY) &&
    ((isFunctionWord(firstWord) && !(match.isPrefix && match.similarity === 1)) || isFunctionWord(lastWord))
  )
    return false;
  if (words.every(({ isKnown }) => isKnown)) return isCredibleHomonym(match, context);
  if (match.similarity < NEAR_HOMOPHONE_SIMILARITY && !isMisspelling(match, words)) return false;
  // A real place that is not in the data must not become the one that it resembles.
  if (context.isPlaceName) return match.isComplete && isExact(match);
  if (match.similarity < (words.length > 1 ? CONFIDENT_NAME_SIMILARITY : SINGLE_WORD_SIMILARITY)) return false;
  if (match.isComplete) return true;
  if (match.matchedWordCount === 1) return isCredibleSingleWord(match, context);
  return (!firstWord.isKnown && !lastWord.isKnown) || match.isContiguous;
}

/**
 * Returns the runs of `tokens` that can be a value of the catalog, as `{ startIndex, endIndex, matches }`. Each match
 * has a `field`, and `isCredible` when it is safe to answer with. `isKnown[index]` marks tokens with another meaning.
 */
export function listNameCandidates(tokens, isKnown, { catalog, lang }) {
  const nameTokens = tokens.map((token) => ({ ...token, value: token.nameValue }));
  const candidatesByRange = new Map();
  for (const field of SALES_DIMENSIONS) {
    const spans = findNameSpans(getCatalogNameIndex(catalog, field), nameTokens, {
      isCommonWord: (index) => isKnown[index],
    });
    for (const { startIndex, endIndex, matches } of spans) {
      const words = tokens
        .slice(startIndex, endIndex)
        .map(({ type, value }, offset) => ({ type, value, isKnown: isKnown[startIndex + offset] }))
        .filter(({ type }) => type !== 'symbol');
      const text = words.map(({ value }) => value).join(' ');
      const isPlaceName =
        text.length > 3 && ['region', 'city'].some((placeField) => listTranslations(placeField, text).length > 0);
      const context = { field, words, tokens, startIndex, catalog, lang, isPlaceName };
      const key = `${startIndex}-${endIndex}`;
      const innerMatches = spans
        .filter(
          (span) =>
            (words[0].isKnown && span.startIndex === startIndex + 1 && span.endIndex === endIndex) ||
            (words.at(-1).isKnown && span.startIndex === startIndex && span.endIndex === endIndex - 1),
        )
        .flatMap((span) => span.matches.slice(0, 1));
      // An ordinary word at the edge that only makes the match worse is not part of the name.
      const isPadded = (match) =>
        !isExact(match) &&
        hasForeignEdge(match, words) &&
        innerMatches.some(({ similarity }) => similarity > match.similarity);
      const fieldMatches = matches.map((match) => ({
        ...match,
        field,
        isCredible: isCredibleMatch(match, context) && !isPadded(match),
      }));
      candidatesByRange.set(key, {
        startIndex,
        endIndex,
        matches: [...(candidatesByRange.get(key)?.matches ?? []), ...fieldMatches],
      });
    }
  }
  const candidates = [...candidatesByRange.values()];
  for (const { matches } of candidates) matches.sort((left, right) => right.similarity - left.similarity);
  return candidates;
}

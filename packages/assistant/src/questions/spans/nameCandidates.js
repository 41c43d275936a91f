import { SALES_DIMENSIONS } from '@roadlark/protocol';
import { CONFIDENT_NAME_SIMILARITY, findNameSpans, getCatalogNameIndex } from '../../language/names/index.js';
import { INFLECTION_SIMILARITY } from '../../language/names/nameIndex.js';
import { listTranslations } from '../../language/names/translations.js';
import { getWordTags } from '../vocabulary/lexicon.js';
import { isCapitalized } from './questionTokens.js';

export const PERSON_FIELDS = ['customer', 'salesRep'];

const SINGLE_WORD_SIMILARITY = 0.83;
// Among more names than this, nearly every ordinary word is part of some name.
const SMALL_CATALOG_SIZE = 300;
const DISTINCTIVE_WORD_LENGTH = 6;
const FUNCTION_WORD_TYPES = new Set(['preposition', 'and', 'or', 'by', 'verb', 'than']);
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

/** Decides between a name and the filler that is spelled like it, such as the country "US" and the pronoun. */
function isUsedAsName(tokens, index, lang) {
  const [previous, next] = [tokens[index - 1], tokens[index + 1]];
  if (isCapitalized(tokens, index)) return true;
  const hasType = (token, types) => token && getWordTags(token.value, lang).some(({ type }) => types.has(type));
  if (!previous) return !next || hasType(next, NOUN_TYPES) || hasType(next, NOUN_PHRASE_OPENERS);
  return (
    /^(the|our|was|is|buy|buys|bought|sell|sold|total)$/.test(previous.value) || hasType(previous, NOUN_PHRASE_OPENERS)
  );
}

/** Judges a match in which every word also has an ordinary meaning. */
function isCredibleHomonym(match, { field, words, tokens, startIndex, lang }) {
  if (match.similarity < 1) return false;
  const isAnnounced = getWordTags(tokens[startIndex - 1]?.value, lang).some(
    ({ value, form }) => value === field && form !== 'plural',
  );
  if (isAnnounced && match.isComplete) return true;
  const [tag] = getWordTags(words[0].value, lang);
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

function isCredibleMatch(match, context) {
  const { words, lang } = context;
  const [firstWord, lastWord] = [words[0], words[words.length - 1]];
  const isFunctionWord = ({ value }) => getWordTags(value, lang).some(({ type }) => FUNCTION_WORD_TYPES.has(type));
  if (!match.isVerbatim && (isFunctionWord(firstWord) || isFunctionWord(lastWord))) return false;
  if (words.every(({ isKnown }) => isKnown)) return isCredibleHomonym(match, context);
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
      const fieldMatches = matches.map((match) => ({ ...match, field, isCredible: isCredibleMatch(match, context) }));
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

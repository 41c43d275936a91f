import { CONFIDENT_NAME_SIMILARITY, computePhoneticKey } from '../../language/names/index.js';
import { INFLECTION_SIMILARITY, computeSimilarity } from '../../language/names/nameIndex.js';
import { isLegalForm, isOptionalWord, splitName } from '../../language/names/nameWords.js';
import { listTranslations } from '../../language/names/translations.js';
import { PERSON_FIELDS, PLACE_FIELDS } from '../queryPlan.js';
import { getWordTags } from '../vocabulary/lexicon.js';
import { isTradeWord } from '../vocabulary/tradeWords.js';
import { isCapitalized } from './questionTokens.js';

const SINGLE_WORD_SIMILARITY = 0.83;
const MIN_SPELLING_SIMILARITY = 0.5;
const SPLIT_WORD_SIMILARITY = 0.86;
const NEAR_HOMOPHONE_SIMILARITY = 0.92;
// Among more names than this, nearly every ordinary word is part of some name.
const SMALL_CATALOG_SIZE = 300;
const DISTINCTIVE_WORD_LENGTH = 6;
const FUNCTION_WORD_TYPES = ['preposition', 'and', 'or', 'by', 'than', 'rank', 'wh'];
const NOUN_PHRASE_OPENERS = [...FUNCTION_WORD_TYPES, 'versus', 'exclusion', 'only', 'followUp', 'negation'];
const NOUN_TYPES = ['measure', 'hint', 'dimension', 'share'];

const isExact = ({ similarity }) => similarity >= INFLECTION_SIMILARITY;

function hasWordType({ tokens, lang }, index, types) {
  return getWordTags(tokens[index]?.value, lang).some(({ type }) => types.includes(type));
}

/** Decides between a name and the ordinary word that is spelled like it, such as the town "Reading" and the verb. */
function isUsedAsNoun(context) {
  const { tokens, startIndex: index } = context;
  if (isCapitalized(tokens, index) || /^[A-Z]{2}/.test(tokens[index].raw)) return true;
  if (index === 0) return tokens.length === 1 || hasWordType(context, 1, [...NOUN_TYPES, ...NOUN_PHRASE_OPENERS]);
  return (
    /^(the|our|was|is|buy|buys|bought|sell|sold|total)$/.test(tokens[index - 1].value) ||
    hasWordType(context, index - 1, NOUN_PHRASE_OPENERS)
  );
}

/** True where only a customer can stand: "did … order" and "revenue with …?". */
function isInCustomerPosition(context) {
  const { tokens, startIndex: index } = context;
  const endsPhrase =
    index + 1 === tokens.length ||
    hasWordType(context, index + 1, ['verb', 'hint', 'edge', 'boundary']) ||
    tokens[index + 1].value === 'order';
  return /^(did|does|has|hat|with|from|mit|von|bei)$/.test(tokens[index - 1]?.value) && endsPhrase;
}

function isCrediblePartOfName(match, context, tag) {
  const { field, tokens, startIndex } = context;
  const isNeutralWord =
    (tag?.type === 'filler' && tag.value !== 'plain' && tag.value !== 'performance') ||
    hasWordType(context, startIndex, ['money']);
  // In "hat Express bestellt" the capital letter marks the subject.
  const isSubject =
    tag?.type === 'unsupported' &&
    isCapitalized(tokens, startIndex) &&
    /^(did|does|has|hat)$/.test(tokens[startIndex - 1].value);
  if (field === 'customer' && match.isPrefix && (isSubject || (isNeutralWord && isInCustomerPosition(context))))
    return true;
  const isSurname = PERSON_FIELDS.includes(field) && match.isSuffix;
  return (
    isSurname &&
    (hasWordType(context, startIndex - 1, ['title']) ||
      (tag?.type === 'filler' &&
        isCapitalized(tokens, startIndex) &&
        (context.lang === 'en' || isInCustomerPosition(context))))
  );
}

/** Judges a match in which every word also has an ordinary meaning. */
function isCredibleHomonym(match, context) {
  const { field, words, tokens, startIndex, lang } = context;
  if (match.similarity < (words.at(-1).nameValue.endsWith("'s") ? INFLECTION_SIMILARITY : 1)) return false;
  if (match.matchedWordCount > 1)
    return match.isContiguous && (match.isComplete || (field === 'customer' && match.isPrefix));
  const [tag] = getWordTags(words[0].value, lang);
  const followsFieldNoun = getWordTags(tokens[startIndex - 1]?.value, lang).some(
    ({ value, form }) => value === field && form !== 'plural',
  );
  if ((followsFieldNoun && match.isComplete) || isCrediblePartOfName(match, context, tag)) return true;
  if (!match.isVerbatim) return false;
  // Joined, ordinary words can spell a town by accident.
  if (words.length > 1) return field === 'customer' || /^(the|den)$/.test(words[0].value);
  if (tag?.type === 'unsupported') return true;
  // A segment called "Industry" in "industry customers".
  if (tag?.type === 'dimension') return hasWordType(context, startIndex + 1, ['dimension']);
  if (words[0].type === 'number')
    return /^(?!19|20)\d{3,}$/.test(words[0].value) && hasWordType(context, startIndex - 1, ['preposition']);
  if (tag?.type === 'hint' || tag?.type === 'measure') return hasWordType(context, startIndex - 1, ['preposition']);
  return tag?.type === 'filler' && isUsedAsNoun(context);
}

/** "Restaurants" and "organic products" describe a class, even when only one name contains the word. */
function describesClass({ field, words, tokens, endIndex, lang }) {
  const isBeforePlural = getWordTags(tokens[endIndex]?.value, lang).some(
    ({ value, form }) => value === field && form === 'plural',
  );
  return isBeforePlural || (field === 'customer' && words.every(({ value }) => isTradeWord(value)));
}

function isCredibleSingleWord(match, context) {
  const { field, words, catalog } = context;
  if (describesClass({ ...context, words: words.filter(({ value }) => !isOptionalWord(value)) })) return false;
  const isSmallCatalog = catalog.values[field].length <= SMALL_CATALOG_SIZE;
  const { length } = words.map(({ value }) => value).join('');
  if (length < 3 || match.similarity < SINGLE_WORD_SIMILARITY) return false;
  // Many short words sound like the start or the end of some name.
  const isMarkedAsName = isCapitalized(context.tokens, context.startIndex) || isInCustomerPosition(context);
  if (!isExact(match) && length < DISTINCTIVE_WORD_LENGTH && !isMarkedAsName) return false;
  // "Garden" and "bay" are parts of many towns' names.
  if (PLACE_FIELDS.includes(field))
    return match.isPrefix && (length > DISTINCTIVE_WORD_LENGTH || isUsedAsNoun(context));
  if (match.isPrefix || match.isSuffix) return isSmallCatalog || match.wordCount <= 3;
  return isSmallCatalog && isExact(match) && length >= DISTINCTIVE_WORD_LENGTH;
}

function resemblesWord(word, nameWord) {
  const [key, nameKey] = [word, nameWord].map(computePhoneticKey);
  const similarity = Math.max(computeSimilarity(word, nameWord), computeSimilarity(key, nameKey));
  return similarity >= (word[0] === nameWord[0] || key[0] === nameKey[0] ? 0.5 : 0.75);
}

/** One word can share a coarse sound key with a name by chance, so it must also look like the name and start like it. */
function hasSimilarSpelling({ value, field }, word) {
  const spellings = [value, ...listTranslations(field, value)]
    .map(splitName)
    .flatMap((words) => [...words, words.slice(0, 2).join(''), words.slice(0, 3).join('')]);
  const hasSameInitial = (spelling) =>
    spelling[0] === word[0] || computePhoneticKey(spelling)[0] === computePhoneticKey(word)[0];
  return spellings.some(
    (spelling) => hasSameInitial(spelling) && computeSimilarity(word, spelling) > MIN_SPELLING_SIMILARITY,
  );
}

function hasUnmatchedEdgeWord(match, words) {
  return [words[0], words.at(-1)].some(({ value, isKnown }) => isKnown && !splitName(match.value).includes(value));
}

/** "For Ansley" and "John Ansley" are each two letters from "Ron Ansley", yet one whole word differs. */
function isMisspelling(match, words) {
  const nameWords = splitName(match.value);
  const requiredWords = words.filter(({ value }) => !isOptionalWord(value));
  if (requiredWords.length !== match.matchedWordCount)
    return !hasUnmatchedEdgeWord(match, words) || match.similarity >= SPLIT_WORD_SIMILARITY;
  return requiredWords.every(({ value }) => nameWords.some((nameWord) => resemblesWord(value, nameWord)));
}

/** A function word at the edge belongs to the sentence, unless the name itself begins or ends with it. */
function includesFunctionWord(match, context) {
  if (match.isVerbatim && match.isContiguous && match.similarity >= NEAR_HOMOPHONE_SIMILARITY) return false;
  const startsName = match.isPrefix && match.isContiguous && match.similarity === 1;
  return (
    (hasWordType(context, context.startIndex, FUNCTION_WORD_TYPES) && !startsName) ||
    hasWordType(context, context.endIndex - 1, FUNCTION_WORD_TYPES)
  );
}

function isPlaceName(words) {
  const text = words.map(({ value }) => value).join(' ');
  return text.length > 3 && ['region', 'city'].some((field) => listTranslations(field, text).length > 0);
}

/**
 * True when it is safe to answer with `match`. `context` has the question's `tokens`, the `startIndex`, `endIndex` and
 * `words` of the match, its `field`, and `innerSimilarity`: the best one without an ordinary word at the edge.
 */
export function isCredibleMatch(match, context) {
  const { words, innerSimilarity } = context;
  if (
    match.similarity < (words.length > 1 ? CONFIDENT_NAME_SIMILARITY : SINGLE_WORD_SIMILARITY) ||
    includesFunctionWord(match, context)
  )
    return false;
  const { value: lastWord } = words.at(-1);
  if (context.field !== 'customer' && isLegalForm(lastWord) && !splitName(match.value).includes(lastWord)) return false;
  if (words.every(({ isKnown }) => isKnown)) return isCredibleHomonym(match, context);
  if (!isExact(match) && innerSimilarity > match.similarity && hasUnmatchedEdgeWord(match, words)) return false;
  if (match.similarity < NEAR_HOMOPHONE_SIMILARITY && !isMisspelling(match, words)) return false;
  if (!match.isContiguous && (words[0].isKnown || words.at(-1).isKnown)) return false;
  // "Pole" is no inflection of "Polen".
  const isTruncatedPlace =
    PLACE_FIELDS.includes(context.field) &&
    words.length === 1 &&
    match.similarity === INFLECTION_SIMILARITY &&
    words[0].nameValue.length < 5 &&
    !lastWord.endsWith('s');
  if (match.isComplete && isExact(match)) return !isTruncatedPlace;
  if (
    words.length === 1 &&
    !isExact(match) &&
    !hasSimilarSpelling({ value: match.value, field: context.field }, lastWord)
  )
    return false;
  const hasSeveralWords = match.matchedWordCount > 1 && (words.length > 1 || match.isPrefix || isExact(match));
  const isSpecific = match.isComplete || hasSeveralWords || isCredibleSingleWord(match, context);
  // A real place that is not in the data must not become the name that it resembles.
  return isSpecific && !isPlaceName(words);
}

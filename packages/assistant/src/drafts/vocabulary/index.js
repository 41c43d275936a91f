import { MONTH_NUMBERS, RELATIVE_DAY_OFFSETS, WEEKDAY_NUMBERS } from '../../language/dates/index.js';
import * as de from './de/index.js';
import * as en from './en/index.js';

const FUNCTION_WORD_SETS = `speakerPronouns teamPronouns otherPronouns objectPronouns determiners prepositions
  conjunctions subordinators adverbs negations auxiliaries particles personTitles neutralPronouns
  intentModals otherModals`.split(/\s+/);
const CONTENT_WORD_SETS = `commonNouns adjectives predicateAdjectives actionVerbs ambiguousVerbs otherVerbs presentVerbs
  pastVerbs irregularVerbs units weakCorrectionMarkers`.split(/\s+/);

const TIME_PART_SETS = `timeUnits vagueCounts fixedDurations futureDurationPrefixes pastDurationPrefixes periodOffsets
  periodPositions namedPeriods weekends calendarWeeks weekStartPrefixes dayParts fixedTimes namedDays
  clockFractions`.split(/\s+/);

const listFirstWords = (entry = {}) => entry.firstWords ?? Object.values(entry).flatMap(listFirstWords);
const collectWords = (setNames, vocabulary) =>
  new Set(setNames.flatMap((setName) => listFirstWords(vocabulary[setName])));
const addWordSets = (vocabulary) => ({
  ...vocabulary,
  functionWords: collectWords(FUNCTION_WORD_SETS, vocabulary),
  contentWords: collectWords(CONTENT_WORD_SETS, vocabulary),
  timePartWords: collectWords(TIME_PART_SETS, vocabulary),
});

export const VOCABULARIES = { en: addWordSets(en), de: addWordSets(de) };

export const isFunctionWord = (token, { lang, discourseMarkers }) =>
  VOCABULARIES[lang].functionWords.has(token?.value) || discourseMarkers.has(token);

export function isDateWord({ value }) {
  const word = value.endsWith("'s") ? value.slice(0, -2) : value;
  return MONTH_NUMBERS.has(word) || WEEKDAY_NUMBERS.has(word) || RELATIVE_DAY_OFFSETS.has(word);
}

/** Returns whether `token` is an everyday word of the language, and therefore unlikely to be a name. */
export function isCommonWord(token, vocabulary) {
  return (
    isDateWord(token) ||
    isFunctionWord(token, vocabulary) ||
    VOCABULARIES[vocabulary.lang].contentWords.has(token.value)
  );
}

/** Like `isCommonWord`, but also true for a word with the ending of a common noun, an adjective or a past tense. */
export const resemblesCommonWord = (token, vocabulary) =>
  isCommonWord(token, vocabulary) ||
  vocabulary.commonNouns.has(token) ||
  (vocabulary.predicateAdjectives ?? vocabulary.pastVerbs).has(token);

/** Returns the vocabulary of the language that `tokens` are in; `preferredLang` wins unless the other clearly leads. */
export function detectVocabulary(tokens, preferredLang) {
  const sample = tokens.slice(0, 200);
  const countWords = (vocabulary) => sample.filter((token) => resemblesCommonWord(token, vocabulary)).length;
  const preferred = VOCABULARIES[preferredLang];
  const other = VOCABULARIES[preferredLang === 'de' ? 'en' : 'de'];
  return countWords(other) >= countWords(preferred) + 2 ? other : preferred;
}

const firstWordsByTable = new WeakMap();
const indexFirstWords = (table) => firstWordsByTable.set(table, new Set(listFirstWords(table))).get(table);

/** Returns `{ key, endIndex }` for the longest match at `index` among `phraseSetsByKey`, which hold no `*suffix`, or null. */
export function matchKey(phraseSetsByKey, tokens, index) {
  const token = tokens[index];
  const firstWords = firstWordsByTable.get(phraseSetsByKey) ?? indexFirstWords(phraseSetsByKey);
  if (!token || !(firstWords.has(token.value) || (token.parts && firstWords.has(token.parts[0].value)))) return null;
  let longestMatch = null;
  for (const key in phraseSetsByKey) {
    const endIndex = phraseSetsByKey[key].matchAt(tokens, index);
    if (endIndex > (longestMatch?.endIndex ?? 0)) longestMatch = { key, endIndex };
  }
  return longestMatch;
}

import { MONTH_NUMBERS, WEEKDAY_NUMBERS } from '../../language/dates/index.js';
import { createConceptMatcher } from '../concepts/createConceptMatcher.js';
import { readWords } from '../concepts/readWords.js';
import * as german from './de/index.js';
import * as english from './en/index.js';

const parsePairs = (pairs) => pairs.split(',').map((pair) => pair.trim().split('='));

/**
 * A capital letter marks a name, except at the start of a sentence, where one of `nameSuffixes` must follow, and in a
 * language that capitalises every noun, where one of `namePrefixes` must precede.
 */
function isProperName(words, index, { functionWords, questionWords, negations, namePrefixes, nameSuffixes }) {
  const { value, isCapitalized, sentenceIndex } = words[index];
  if (
    !isCapitalized ||
    [functionWords, questionWords, negations, MONTH_NUMBERS, WEEKDAY_NUMBERS].some((list) => list.has(value))
  )
    return false;
  if (words[index - 1]?.sentenceIndex !== sentenceIndex) return nameSuffixes.has(words[index + 1]?.value);
  return namePrefixes?.has(words[index - 1].value) ?? true;
}

function createVocabulary(lang, { grammar: { contractions, clitics, ...wordLists }, signalConcepts, sellingConcepts }) {
  const grammar = {
    ...Object.fromEntries(Object.entries(wordLists).map(([name, list]) => [name, new Set(list.split(/\s+/))])),
    lang,
    contractions: new Map(parsePairs(contractions)),
    clitics: parsePairs(clitics),
  };
  return {
    grammar,
    matchSignalConcepts: createConceptMatcher(signalConcepts, grammar.particles),
    matchSellingConcepts: createConceptMatcher(sellingConcepts, grammar.particles),
    isName: (words, index) => isProperName(words, index, grammar),
  };
}

const VOCABULARIES = { en: createVocabulary('en', english), de: createVocabulary('de', german) };

/** Returns `{ words, vocabulary }` for the language with the most function words in `text`; `lang` wins a tie. */
export function readUtterance(text, lang) {
  const readings = Object.values(VOCABULARIES).map((vocabulary) => {
    const words = readWords(text, vocabulary.grammar);
    const functionWordCount = words.filter(({ value }) => vocabulary.grammar.functionWords.has(value)).length;
    return { words, vocabulary, rank: functionWordCount + (vocabulary.grammar.lang === lang ? 1.5 : 0) };
  });
  return readings.reduce((best, reading) => (reading.rank > best.rank ? reading : best));
}

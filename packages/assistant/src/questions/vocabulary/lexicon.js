// The vocabulary maps tags to phrase patterns. A key lists one or more tags `type[:value[:form]]`, and each tag of a
// matched phrase becomes one span: "umsatzstärkste" is `rank:desc` followed by `measure:revenue`.
import { createPhraseTrie, listTriePhrases } from '../../language/phrasePatterns.js';
import { CURRENCIES } from './currencies.js';
import { FILLERS as GERMAN_FILLERS } from './de/fillers.js';
import { NOUNS as GERMAN_NOUNS } from './de/nouns.js';
import { OPERATORS as GERMAN_OPERATORS } from './de/operators.js';
import { UNSUPPORTED_TOPICS as GERMAN_TOPICS } from './de/unsupportedTopics.js';
import { FILLERS as ENGLISH_FILLERS } from './en/fillers.js';
import { NOUNS as ENGLISH_NOUNS } from './en/nouns.js';
import { OPERATORS as ENGLISH_OPERATORS } from './en/operators.js';
import { UNSUPPORTED_TOPICS as ENGLISH_TOPICS } from './en/unsupportedTopics.js';
import { SYMBOLS } from './symbols.js';

const VOCABULARIES = {
  en: [CURRENCIES, SYMBOLS, ENGLISH_NOUNS, ENGLISH_OPERATORS, ENGLISH_TOPICS, ENGLISH_FILLERS],
  de: [CURRENCIES, SYMBOLS, GERMAN_NOUNS, GERMAN_OPERATORS, GERMAN_TOPICS, GERMAN_FILLERS],
};

const triesByLanguage = {};

function getTrie(lang) {
  triesByLanguage[lang] ??= createPhraseTrie(...VOCABULARIES[lang]);
  return triesByLanguage[lang];
}

export function parseTags(tags) {
  return tags.split(' ').map((tag) => {
    const [type, value, form] = tag.split(':');
    return { type, value: type === 'number' || type === 'ordinal' ? Number(value) : value, form };
  });
}

/** Returns the phrases at `tokens[index]` as `{ value: tags, endIndex }`. For equal lengths, `lang` has priority. */
export function listLexiconPhrases(tokens, index, lang) {
  // A comma separates patterns, so no pattern can contain one.
  if (tokens[index].value === ',') return [{ value: 'boundary:clause', endIndex: index + 1 }];
  const ownPhrases = listTriePhrases(getTrie(lang), tokens, index);
  if (ownPhrases.length === 0 && tokens[index].type === 'symbol')
    return [{ value: 'filler:plain', endIndex: index + 1 }];
  const foreignPhrases = listTriePhrases(getTrie(lang === 'de' ? 'en' : 'de'), tokens, index);
  return [
    ...ownPhrases,
    ...foreignPhrases.filter((phrase) => ownPhrases.every(({ endIndex }) => endIndex !== phrase.endIndex)),
  ];
}

/** Returns the tags of a single folded word; an empty array for a word outside the vocabulary. */
export function getWordTags(word, lang) {
  const [phrase] = listLexiconPhrases([{ value: word }], 0, lang);
  return phrase ? parseTags(phrase.value) : [];
}

const INFLECTION_SUFFIXES = {
  en: ['s', 'es', 'd', 'ed', 'ing', 'ly'],
  de: ['e', 'n', 's', 't', 'en', 'es', 'em', 'st', 'te', 'ten'],
};
const STEM_ENDINGS = { en: ['', 'e'], de: ['', 'e', 'en', 't'] };
const INFLECTABLE_TYPES = [
  'filler',
  'hint',
  'verb',
  'list',
  'total',
  'split',
  'sort',
  'unsupported',
  'versus',
  'trend',
  'share',
];
const MIN_STEM_LENGTH = 4;

/** Returns the listed form of a regularly inflected `word` whose ending carries no meaning here, or undefined. */
export function findBaseForm(word, lang) {
  return INFLECTION_SUFFIXES[lang]
    .filter((suffix) => word.endsWith(suffix) && word.length - suffix.length >= MIN_STEM_LENGTH)
    .flatMap((suffix) => STEM_ENDINGS[lang].map((ending) => word.slice(0, -suffix.length) + ending))
    .find((form) => {
      const tags = getTrie(lang).children.get(form)?.value;
      return tags && parseTags(tags).every(({ type }) => INFLECTABLE_TYPES.includes(type));
    });
}

/** Returns the language whose vocabulary has more of `tokens`, or `defaultLang` on a tie. */
export function detectLanguage(tokens, defaultLang) {
  const countWords = (lang) => tokens.filter(({ value }) => getTrie(lang).children.has(value)).length;
  const difference = countWords('de') - countWords('en');
  if (difference === 0) return defaultLang;
  return difference > 0 ? 'de' : 'en';
}

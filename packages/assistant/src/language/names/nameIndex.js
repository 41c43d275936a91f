import { distance } from 'fastest-levenshtein';
import { isOptionalWord, splitName } from './nameWords.js';
import { collapseRepeats, computePhoneticKey } from './phonetics.js';

export const INFLECTION_SIMILARITY = 0.97;
export const HOMOPHONE_SIMILARITY = 0.96;

// Matched words are tracked in a 32-bit mask.
const MAX_NAME_WORD_COUNT = 30;
const MAX_TERM_WORD_COUNT = 3;
const MIN_FUZZY_LENGTH = 4;
const MAX_FUZZY_LENGTH = 48;
const MIN_SIMILARITY = 0.7;
const STRIPPED_SUFFIXES = ['s', 'es', 'e', 'n', 'en', 'er', 'em', 'ern'];
const ADDED_SUFFIXES = ['s', 'es', 'e', 'n', 'en'];

function appendToList(listsByKey, key, item) {
  const list = listsByKey.get(key);
  if (!list) listsByKey.set(key, [item]);
  else if (list[list.length - 1] !== item) list.push(item);
}

function listTrigrams(text) {
  const paddedText = ` ${text} `;
  return Array.from({ length: text.length }, (_, index) => paddedText.slice(index, index + 3));
}

/**
 * Indexes `names` by their terms: every run of up to three adjacent words, joined without spaces, so that split
 * and joined spellings match. An item is a string, or `{ name, value }` for another spelling of `value`, which
 * matches only as a whole.
 */
export function createNameIndex(names) {
  const entriesByTerm = new Map();
  const wordsByTerm = new Map();
  for (const item of names) {
    const isAlias = typeof item !== 'string';
    const words = splitName(isAlias ? item.name : item).slice(0, MAX_NAME_WORD_COUNT);
    const fullMask = 2 ** words.length - 1;
    const requiredMask = words.reduce((mask, word, index) => (isOptionalWord(word) ? mask : mask | (1 << index)), 0);
    const entry = {
      value: isAlias ? item.value : item,
      isAlias,
      words,
      fullMask,
      requiredMask: requiredMask || fullMask,
    };
    for (let start = 0; start < words.length; start += 1) {
      let term = '';
      for (let end = start; end < Math.min(words.length, start + MAX_TERM_WORD_COUNT); end += 1) {
        term += words[end];
        if (!entriesByTerm.has(term)) wordsByTerm.set(term, words.slice(start, end + 1));
        appendToList(entriesByTerm, term, entry);
      }
    }
  }
  return { entriesByTerm, wordsByTerm, trigramIndex: null };
}

function buildTrigramIndex(wordsByTerm) {
  const keysByWord = new Map();
  const getWordKey = (word) => keysByWord.get(word) ?? keysByWord.set(word, computePhoneticKey(word)).get(word);
  const terms = [];
  const termIdsByTrigram = new Map();
  for (const [term, words] of wordsByTerm) {
    if (term.length < MIN_FUZZY_LENGTH || term.length > MAX_FUZZY_LENGTH) continue;
    const key = collapseRepeats(words.map(getWordKey).join(''));
    for (const trigram of listTrigrams(key)) appendToList(termIdsByTrigram, trigram, terms.length);
    terms.push({ term, key });
  }
  return { terms, termIdsByTrigram };
}

export const computeSimilarity = (left, right) => 1 - distance(left, right) / Math.max(left.length, right.length);
const extractDigits = (text) => text.replace(/\D/g, '');

function findFuzzyTerms(index, words) {
  index.trigramIndex ??= buildTrigramIndex(index.wordsByTerm);
  const { terms, termIdsByTrigram } = index.trigramIndex;
  const text = words.join('');
  const textKey = collapseRepeats(words.map(computePhoneticKey).join(''));
  const requiredHitCount = Math.max(1, Math.floor(textKey.length / 3));
  const hitCounts = new Uint8Array(terms.length);
  const hits = [];
  for (const trigram of new Set(listTrigrams(textKey))) {
    for (const termId of termIdsByTrigram.get(trigram) ?? []) {
      hitCounts[termId] += 1;
      if (hitCounts[termId] !== requiredHitCount) continue;
      const { term, key } = terms[termId];
      if (Math.abs(key.length - textKey.length) > 2) continue;
      const similarity = Math.max(
        computeSimilarity(text, term),
        HOMOPHONE_SIMILARITY * computeSimilarity(textKey, key),
      );
      // A different digit is a different article, never a typo.
      if (similarity >= MIN_SIMILARITY && extractDigits(term) === extractDigits(text)) hits.push({ term, similarity });
    }
  }
  return hits;
}

function listInflections(text) {
  const stems = STRIPPED_SUFFIXES.filter((suffix) => text.endsWith(suffix) && text.length - suffix.length >= 3).map(
    (suffix) => text.slice(0, -suffix.length),
  );
  if (text.length < MIN_FUZZY_LENGTH) return stems;
  return [...stems, ...ADDED_SUFFIXES.map((suffix) => text + suffix), text.replace(/y$/, 'ies')];
}

/** Returns a Map from each indexed term that `words` can stand for to its similarity, from 0.7 to 1. */
export function findSimilarTerms(index, words, { isFuzzy }) {
  const text = words.join('');
  const similaritiesByTerm = new Map();
  if (isFuzzy && text.length >= MIN_FUZZY_LENGTH && text.length <= MAX_FUZZY_LENGTH) {
    for (const { term, similarity } of findFuzzyTerms(index, words)) {
      similaritiesByTerm.set(term, Math.min(similarity, HOMOPHONE_SIMILARITY));
    }
  }
  for (const term of listInflections(text)) {
    if (index.entriesByTerm.has(term)) similaritiesByTerm.set(term, INFLECTION_SIMILARITY);
  }
  if (index.entriesByTerm.has(text)) similaritiesByTerm.set(text, 1);
  return similaritiesByTerm;
}

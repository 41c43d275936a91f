import { tokenizeText } from '../tokens.js';
import { HOMOPHONE_SIMILARITY, findSimilarTerms } from './nameIndex.js';
import { extractNameWords, isLegalForm, isOptionalWord } from './nameWords.js';

/** A match below this similarity is only good enough for "Did you mean …?". */
export const CONFIDENT_NAME_SIMILARITY = 0.8;

const MAX_JOINED_WORD_COUNT = 4;
const MAX_SPAN_WORD_COUNT = 32;
const SIMILARITY_MARGIN = 0.06;
const ROUNDING_TOLERANCE = 1e-9;

/** Returns the mask of the first unused run of `entry.words` that spells `term`, or 0. */
function findTermMask({ words }, term, usedMask) {
  for (let start = 0; start < words.length; start += 1) {
    let offset = 0;
    let mask = 0;
    for (let end = start; end < words.length && term.startsWith(words[end], offset); end += 1) {
      offset += words[end].length;
      mask |= 1 << end;
      if (offset === term.length && !(mask & usedMask)) return mask;
    }
  }
  return 0;
}

function findTermHits(index, words, position, isCommonWord) {
  const hits = [];
  for (let end = position + 1; end <= Math.min(words.length, position + MAX_JOINED_WORD_COUNT); end += 1) {
    const phraseWords = words.slice(position, end);
    const texts = phraseWords.map(({ text }) => text);
    const isFuzzy = !phraseWords.every(({ text, tokenIndex }) => isOptionalWord(text) || isCommonWord(tokenIndex));
    for (const [term, similarity] of findSimilarTerms(index, texts, { isFuzzy })) {
      hits.push({ term, similarity, end, length: texts.join('').length });
    }
  }
  return hits;
}

/** Drops a hit that only adds a neighbouring word to a better hit of the same term, as "in berlin" does to "berlin". */
function removePaddedHits(hitsByPosition) {
  return hitsByPosition.map((hits, position) =>
    hits.filter((hit) => {
      const isBetterPart = ({ term, similarity, end }) =>
        term === hit.term && end <= hit.end && similarity > hit.similarity;
      return (
        hit.similarity === 1 || !hitsByPosition.slice(position, hit.end).some((others) => others.some(isBetterPart))
      );
    }),
  );
}

function describeMatch({ entry, mask, errorCount, length, isOrdered }) {
  // One digit per required word of the name: 1 where the word was matched.
  const pattern = entry.words
    .map((_, index) => (entry.requiredMask & (1 << index) ? (mask >> index) & 1 : ''))
    .join('');
  return {
    value: entry.value,
    similarity: 1 - errorCount / length,
    isComplete: !pattern.includes('0'),
    isVerbatim: mask === entry.fullMask,
    isPrefix: pattern.startsWith('1'),
    isSuffix: pattern.endsWith('1'),
    isContiguous: isOrdered && !/10+1/.test(pattern),
    matchedWordCount: pattern.replace(/0/g, '').length,
    wordCount: pattern.length,
  };
}

const compareMatches = (left, right) =>
  right.similarity - left.similarity || right.isVerbatim - left.isVerbatim || right.isComplete - left.isComplete;

function collectMatches(alignmentsByEntry) {
  const matches = [...alignmentsByEntry.values()]
    .filter(({ entry, mask }) => (entry.isAlias ? !(entry.requiredMask & ~mask) : entry.requiredMask & mask))
    .map(describeMatch)
    .sort(compareMatches);
  const seenValues = new Set();
  return matches.filter(({ value }) => !seenValues.has(value) && seenValues.add(value));
}

/** Aligns the words from `start` with the names. Returns a Map from each end position to the best alignment per name. */
function alignNames(index, words, hitsByPosition, start) {
  const alignmentsByEnd = new Map();
  const storeAlignment = (end, alignment) => {
    if (!alignmentsByEnd.has(end)) alignmentsByEnd.set(end, new Map());
    const previous = alignmentsByEnd.get(end).get(alignment.entry);
    if (!previous || alignment.errorCount < previous.errorCount)
      alignmentsByEnd.get(end).set(alignment.entry, alignment);
  };
  const extendAlignment = ({ entry, mask = 0, errorCount = 0, length = 0, isOrdered = true }, hit) => {
    const termMask = findTermMask(entry, hit.term, mask);
    if (!termMask) return;
    const totalErrorCount = errorCount + (1 - hit.similarity) * hit.length;
    storeAlignment(hit.end, {
      entry,
      mask: mask | termMask,
      errorCount: totalErrorCount,
      length: length + hit.length,
      isOrdered: isOrdered && termMask > mask,
    });
  };
  for (const hit of hitsByPosition[start]) {
    for (const entry of index.entriesByTerm.get(hit.term)) extendAlignment({ entry }, hit);
  }
  for (let position = start + 1; position < Math.min(words.length, start + MAX_SPAN_WORD_COUNT); position += 1) {
    for (const alignment of alignmentsByEnd.get(position)?.values() ?? []) {
      for (const hit of hitsByPosition[position]) extendAlignment(alignment, hit);
      if (isLegalForm(words[position].text)) storeAlignment(position + 1, alignment);
    }
  }
  return alignmentsByEnd;
}

/**
 * Returns every run of `tokens` that matches names of `index` in whole or in part, in any word order, as
 * `{ startIndex, endIndex, matches }` with `endIndex` exclusive and the best match first. Runs may overlap.
 * Words for which `isCommonWord(tokenIndex)` is true match a misspelling only next to another word.
 */
export function findNameSpans(index, tokens, { isCommonWord = () => false } = {}) {
  if (index.entriesByTerm.size === 0) return [];
  const words = extractNameWords(tokens);
  const hitsByPosition = removePaddedHits(
    words.map((_, position) => findTermHits(index, words, position, isCommonWord)),
  );
  return words
    .flatMap(({ tokenIndex }, start) =>
      Array.from(alignNames(index, words, hitsByPosition, start), ([end, alignmentsByEntry]) => ({
        startIndex: tokenIndex,
        endIndex: words[end - 1].tokenIndex + 1,
        matches: collectMatches(alignmentsByEntry),
      })),
    )
    .filter(({ matches }) => matches.length > 0);
}

/**
 * Narrows sorted `matches` to those that the speaker can have meant; more than one is a reason to ask.
 * With `isSpoken`, an exact spelling does not beat a homophone, because the recogniser chose the spelling.
 */
export function selectPlausibleMatches(matches, { isSpoken = false } = {}) {
  if (matches.length === 0) return [];
  const bestSimilarity = matches[0].similarity;
  const exactFloor = isSpoken ? HOMOPHONE_SIMILARITY : 1;
  const floor = bestSimilarity === 1 ? exactFloor : bestSimilarity - SIMILARITY_MARGIN;
  const closeMatches = matches.filter(({ similarity }) => similarity >= floor - ROUNDING_TOLERANCE);
  const isSpecific = ({ isComplete, matchedWordCount }) => isComplete && matchedWordCount > 1;
  const tiers = [closeMatches.filter(({ isVerbatim }) => isVerbatim), closeMatches.filter(isSpecific), closeMatches];
  return tiers.find((tier) => tier.length > 0);
}

/** Returns the plausible matches for the whole of `text`, best first; an empty array for an unknown name. */
export function matchName(index, text, options) {
  const tokens = tokenizeText(text);
  const words = extractNameWords(tokens);
  if (words.length === 0 || words.length > MAX_SPAN_WORD_COUNT) return [];
  const span = findNameSpans(index, tokens).find(
    ({ startIndex, endIndex }) => startIndex === words[0].tokenIndex && endIndex > words[words.length - 1].tokenIndex,
  );
  return selectPlausibleMatches(span?.matches ?? [], options);
}

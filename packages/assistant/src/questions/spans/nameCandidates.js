import { SALES_DIMENSIONS } from '@roadlark/protocol';
import { findNameSpans, getCatalogNameIndex } from '../../language/names/index.js';
import { isCredibleMatch } from './nameCredibility.js';
import { listNameTokens } from './questionTokens.js';

// Bounds the cost of a text that is no question at all.
const MAX_MISSPELLED_WORDS = 12;

/** Returns the best similarity of `span` without its first or last word, where that is an ordinary word. */
function findInnerSimilarity({ startIndex, endIndex }, spans, isKnown) {
  const isInner = (span) =>
    (isKnown[startIndex] && span.startIndex === startIndex + 1 && span.endIndex === endIndex) ||
    (isKnown[endIndex - 1] && span.startIndex === startIndex && span.endIndex === endIndex - 1);
  return Math.max(0, ...spans.filter(isInner).map(({ matches }) => matches[0].similarity));
}

/** Searches misspellings only for the words that no exact, complete name explains, since that search costs most. */
function findSpansByField(tokens, isKnown, { catalog, isSpoken }) {
  const searchField = (field, isCommonWord) => ({
    field,
    spans: findNameSpans(getCatalogNameIndex(catalog, field), tokens, { isCommonWord }),
  });
  const exactResults = SALES_DIMENSIONS.map((field) => searchField(field, () => true));
  const fieldsByIndex = new Map();
  for (const { field, spans } of exactResults) {
    for (const { startIndex, endIndex } of spans.filter(
      ({ matches }) => matches[0].isComplete && matches[0].similarity === 1,
    )) {
      for (let index = startIndex; index < endIndex; index += 1) fieldsByIndex.set(index, field);
    }
  }
  return exactResults.map((result) => {
    // A recogniser's spelling does not rule out a homophone in the same field.
    const isExplained = (index) =>
      isKnown[index] || (fieldsByIndex.has(index) && !(isSpoken && fieldsByIndex.get(index) === result.field));
    const unexplainedCount = tokens.filter((_, index) => !isExplained(index)).length;
    return unexplainedCount > 0 && unexplainedCount <= MAX_MISSPELLED_WORDS
      ? searchField(result.field, isExplained)
      : result;
  });
}

/**
 * Returns the runs of `tokens` that can be a value of the catalog, as `{ startIndex, endIndex, matches }`. Each match
 * has a `field`, and `isCredible` when it is safe to answer with. `isKnown[index]` marks tokens with another meaning.
 */
export function listNameCandidates(tokens, isKnown, environment) {
  const { catalog, lang } = environment;
  const nameTokens = listNameTokens(tokens);
  const markedTokens = tokens.map((token, index) => ({ ...token, isKnown: isKnown[index] }));
  const candidatesByRange = new Map();
  for (const { field, spans } of findSpansByField(nameTokens, isKnown, environment)) {
    for (const span of spans) {
      const { startIndex, endIndex } = span;
      const words = markedTokens.slice(startIndex, endIndex).filter(({ type }) => type !== 'symbol');
      if (words.length === 0) continue;
      const context = {
        field,
        words,
        tokens,
        startIndex,
        endIndex,
        catalog,
        lang,
        innerSimilarity: findInnerSimilarity(span, spans, isKnown),
      };
      const matches = span.matches.map((match) =>
        Object.assign(match, { field, isCredible: isCredibleMatch(match, context) }),
      );
      const key = `${startIndex}-${endIndex}`;
      candidatesByRange.set(key, {
        startIndex,
        endIndex,
        matches: (candidatesByRange.get(key)?.matches ?? []).concat(matches),
      });
    }
  }
  const candidates = [...candidatesByRange.values()];
  for (const { matches } of candidates) matches.sort((left, right) => right.similarity - left.similarity);
  return candidates;
}

import { Refusal } from '../refusal.js';
import { findStandardWord } from '../vocabulary/dialects.js';
import { detectLanguage, findBaseForm } from '../vocabulary/lexicon.js';
import { splitCompound } from './compounds.js';
import { listNameCandidates } from './nameCandidates.js';
import { tokenizeQuestion } from './questionTokens.js';
import { createSegment, selectSegments } from './segments.js';
import { isUnlistedName } from './unlistedNames.js';
import { listWordSegments } from './wordSegments.js';

export const MAX_QUESTION_LENGTH = 600;
const MAX_TOKEN_COUNT = 120;

function createNameSegments({ startIndex, endIndex, matches }, isKnown) {
  // Ordinary words are credible as a name only where the syntax requires one, so there they have priority.
  const isHomonym = isKnown.slice(startIndex, endIndex).every(Boolean);
  const credibleMatches = matches.filter(({ isCredible }) => isCredible);
  const bestMatches = [credibleMatches.find(({ isComplete }) => isComplete), credibleMatches[0]].filter(Boolean);
  return bestMatches.map(({ isComplete, similarity }) =>
    createSegment(
      startIndex,
      endIndex,
      isComplete || isHomonym ? 'completeName' : 'partialName',
      [{ type: 'name', matches }],
      similarity,
    ),
  );
}

/** In "did they order X25" the code is a product's. */
function ordersProductCode({ spans, startIndex, endIndex }, nameCandidates) {
  const isProduct = ({ field, isComplete, similarity }) => field === 'product' && isComplete && similarity === 1;
  return (
    spans[0].type === 'orderNumber' &&
    nameCandidates.some(
      (name) => name.startIndex === startIndex + 1 && name.endIndex <= endIndex && name.matches.some(isProduct),
    )
  );
}

function segmentTokens(tokens, environment) {
  const wordSegments = listWordSegments(tokens, environment);
  const isKnown = tokens.map((_, index) =>
    wordSegments.some(
      ({ startIndex, endIndex, spans }) => startIndex <= index && index < endIndex && spans[0].type !== 'orderNumber',
    ),
  );
  const nameCandidates = listNameCandidates(tokens, isKnown, environment);
  const segments = selectSegments(
    [
      ...wordSegments.filter((segment) => !ordersProductCode(segment, nameCandidates)),
      ...nameCandidates.flatMap((candidate) => createNameSegments(candidate, isKnown)),
    ],
    tokens.length,
  );
  const spans = segments.flatMap((segment, index) => {
    const tags = isUnlistedName(segments, index, tokens, environment.lang) ? [{ type: 'unknown' }] : segment.spans;
    return tags.map((tag) => ({ ...tag, startIndex: segment.startIndex, endIndex: segment.endIndex }));
  });
  return { tokens, spans, nameCandidates };
}

const ORDINAL_SUPERLATIVE_PATTERN = /^(zweit|dritt|viert|fuenft)(.+ste[mnrs]?|groesste[mnrs]?)$/;

function simplifyToken(token, environment) {
  const [, ordinalStem, superlative] = ORDINAL_SUPERLATIVE_PATTERN.exec(token.value) ?? [];
  // A capital letter can mark an unknown name that only looks like an inflected word.
  const isLowerCase = token.start === 0 || token.raw === token.raw.toLowerCase();
  const standardWord = isLowerCase && findStandardWord(token.value, environment.lang);
  if (standardWord) return { ...token, value: standardWord };
  const baseForm = isLowerCase && findBaseForm(token.value, environment.lang);
  if (baseForm) return { ...token, value: baseForm, isInflected: true };
  const parts = ordinalStem ? [`${ordinalStem}e`, superlative] : splitCompound(token.value, environment);
  return parts?.map((value) => ({ ...token, value, nameValue: value })) ?? token;
}

/**
 * Splits a question into typed spans `{ type, value, startIndex, endIndex }` that cover every token.
 * Returns `{ text, tokens, spans, nameCandidates }`. `environment` is `{ catalog, today, lang }`.
 */
export function segmentQuestion(text, environment) {
  const tokens = text.length > MAX_QUESTION_LENGTH ? null : tokenizeQuestion(text);
  if (!tokens || tokens.length > MAX_TOKEN_COUNT) throw new Refusal('tooLong');
  const textEnvironment = { ...environment, lang: detectLanguage(tokens, environment.lang) };
  const result = segmentTokens(tokens, textEnvironment);
  const isUnexplained = ({ type, matches, startIndex, endIndex }) =>
    type === 'unknown' || (type === 'name' && endIndex === startIndex + 1 && matches[0].similarity < 0.9);
  const unexplainedIndexes = new Set(result.spans.filter(isUnexplained).map(({ startIndex }) => startIndex));
  const simplifiedTokens = tokens.flatMap((token, index) =>
    unexplainedIndexes.has(index) ? simplifyToken(token, textEnvironment) : token,
  );
  return {
    text,
    ...(simplifiedTokens.some((token, index) => token !== tokens[index])
      ? segmentTokens(simplifiedTokens, textEnvironment)
      : result),
  };
}

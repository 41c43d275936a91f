import { createNameIndex, findNameSpans } from '../../language/names/index.js';
import { readNumber } from '../../language/numbers/index.js';
import { readPeriod } from '../../language/periods/index.js';
import { isTimeGrain } from '../queryPlan.js';
import { Refusal } from '../refusal.js';
import { detectLanguage, findBaseForm, getWordTags, listLexiconPhrases, parseTags } from '../vocabulary/lexicon.js';
import { splitCompound } from './compounds.js';
import { listNameCandidates } from './nameCandidates.js';
import { readOrderNumber } from './orderNumbers.js';
import { tokenizeQuestion } from './questionTokens.js';
import { isUnlistedName } from './unlistedNames.js';

export const MAX_QUESTION_LENGTH = 600;
const MAX_TOKEN_COUNT = 120;

// A segment scores one point per token. The bonus prefers one long segment to several short ones, and the
// priorities break ties between readings of the same tokens.
const LENGTH_BONUS = 0.3;
const PRIORITIES = { synonym: 0.09, completeName: 0.08, period: 0.02, lexicon: 0.01, number: 0, partialName: -0.2 };
const UNIT_TYPES = ['money', 'percent', 'times'];

function createSegment(startIndex, endIndex, kind, spans, similarity = 1) {
  const tokenCount = endIndex - startIndex;
  return {
    startIndex,
    endIndex,
    spans,
    score: tokenCount * similarity + (tokenCount - 1) * LENGTH_BONUS + PRIORITIES[kind],
  };
}

function createPeriodOptions(tokens, hasTag, { catalog, lang, today }) {
  const firstYear = Number(catalog.firstDate.slice(0, 4));
  function isQuantity(index, { year, endIndex }) {
    if (/^[$€£]$/.test(tokens[index - 1]?.value)) return true;
    const followsBound = hasTag(index - 1, ({ type }) => type === 'bound' || type === 'than');
    const hasUnit = hasTag(endIndex, ({ type, value }) => UNIT_TYPES.includes(type) || value === 'quantity');
    const number = readNumber(tokens, index, { lang });
    const isTwoDigitNumber = number?.value < 100 && number.endIndex === endIndex;
    if (!isTwoDigitNumber && year >= firstYear - 1 && year <= Number(today.slice(0, 4))) return followsBound && hasUnit;
    const isCount =
      hasTag(index - 1, ({ type }) => type === 'rank') || hasTag(endIndex, ({ form }) => form === 'plural');
    return followsBound || hasUnit || isCount || hasTag(index - 3, ({ value }) => value === 'between');
  }
  const isCountedNoun = (index) =>
    /^(time|place|platz|stelle)$/.test(tokens[index]?.value) ||
    hasTag(index, ({ type, value }) => type === 'times' || (type === 'dimension' && !isTimeGrain(value)));
  return { today, lang, firstYear, isQuantity, isCountedNoun };
}

function listSynonymSegments(tokens, { synonyms }) {
  const names = synonyms.filter(({ field }) => field === 'measure').map(({ term, value }) => ({ name: term, value }));
  return findNameSpans(createNameIndex(names), tokens, { isCommonWord: () => true }).map(
    ({ startIndex, endIndex, matches }) =>
      createSegment(startIndex, endIndex, 'synonym', [{ type: 'measure', value: matches[0].value }]),
  );
}

function listWordSegments(tokens, environment) {
  const { lang } = environment;
  const hasTag = (index, isMatch) => index in tokens && getWordTags(tokens[index].value, lang).some(isMatch);
  const periodOptions = createPeriodOptions(tokens, hasTag, environment);
  const hasNegation = tokens.some((_, index) =>
    hasTag(index, ({ type }) => ['negation', 'lapsed', 'exclusion'].includes(type)),
  );
  const segments = listSynonymSegments(tokens, environment.catalog);
  tokens.forEach((_, index) => {
    for (const { value, endIndex } of listLexiconPhrases(tokens, index, lang)) {
      segments.push(createSegment(index, endIndex, 'lexicon', parseTags(value)));
    }
    const number = readNumber(tokens, index, { lang });
    if (number) {
      const span = { type: number.isOrdinal ? 'ordinal' : 'number', value: number.value };
      segments.push(createSegment(index, number.endIndex, 'number', [span]));
    }
    const order = readOrderNumber(tokens, index, lang);
    if (order)
      segments.push(createSegment(index, order.endIndex, 'number', [{ type: 'orderNumber', value: order.id }]));
    const expression = readPeriod(tokens, index, periodOptions);
    // In "the top three months" the number counts rows.
    const countsRows =
      /^(the|die)$/.test(tokens[index - 1]?.value) || hasTag(index - 1, ({ type }) => type === 'rank' || type === 'wh');
    if (!expression || (expression.isBareDuration && countsRows) || (expression.needsNegation && !hasNegation)) return;
    segments.push(createSegment(index, expression.endIndex, 'period', [{ type: 'period', expression }]));
  });
  const periods = segments.filter(({ spans }) => spans[0].type === 'period');
  // The filler "in the past" must not take the first word of "past year".
  const cutsPeriod = ({ spans, startIndex, endIndex }) =>
    spans[0].type === 'filler' &&
    periods.every((other) => other.startIndex !== endIndex) &&
    periods.some((other) => startIndex < other.startIndex && other.startIndex < endIndex && endIndex < other.endIndex);
  return segments.filter((segment) => !cutsPeriod(segment));
}

function createNameSegments({ startIndex, endIndex, matches }, isKnown) {
  // Ordinary words are credible as a name only where the sentence calls for one, so there they win.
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

/** Returns the highest-scoring sequence of `segments`, in which an uncovered token is an `unknown` span. */
function selectSegments(segments, tokenCount) {
  const paths = new Array(tokenCount + 1).fill({ score: 0, segments: [] });
  for (let index = tokenCount - 1; index >= 0; index -= 1) {
    const getScore = ({ score, endIndex }) => score + paths[endIndex].score;
    const unknownSegment = { startIndex: index, endIndex: index + 1, score: 0, spans: [{ type: 'unknown' }] };
    const best = segments
      .filter(({ startIndex }) => startIndex === index)
      .reduce((left, right) => (getScore(right) >= getScore(left) ? right : left), unknownSegment);
    paths[index] = { score: getScore(best), segments: [best, ...paths[best.endIndex].segments] };
  }
  return paths[0].segments;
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
  const baseForm =
    (token.start === 0 || token.raw === token.raw.toLowerCase()) && findBaseForm(token.value, environment.lang);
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

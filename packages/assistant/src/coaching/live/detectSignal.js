import { findConcepts } from '../concepts/findConcepts.js';
import { readUtterance } from '../vocabulary/index.js';
import { CUE_CONCEPTS, NEGATABLE_SIGNAL_CONCEPTS, SIGNAL_PENALTIES, SIGNAL_RULES } from './signalRules.js';

export const MAX_CUE_LENGTH = 42;

// A hint concerns what was said last, and the bound keeps the pairwise proximity test cheap.
const MAX_TEXT_LENGTH = 600;
const MAX_PROXIMITY_WORD_COUNT = 6;
const MIN_SCORE = 1;
const SUPPORTING_RULE_WEIGHT = 0.1;
// Speakers concede first and object last, so the later of two signals wins a tie, and more so after "but".
const RECENCY_WEIGHT = 0.6;
const CONCESSION_PENALTY = 1;

const RULES = Object.entries(SIGNAL_RULES).flatMap(([signalType, rules]) =>
  rules.map(([topic, weight, condition]) => ({
    signalType,
    topic,
    weight,
    terms: condition.split(' ').map((term) => term.split('+')),
  })),
);

/** Adds the concepts that depend on a word's form instead of the vocabulary. */
function addWordConcepts(concepts, words, { grammar, isName }) {
  const isKnown = new Array(words.length).fill(false);
  for (const { startIndex, endIndex } of [...concepts.values()].flat()) {
    isKnown[startIndex] = true;
    isKnown[endIndex - 1] = true;
  }
  const tests = {
    number: (word) => word.isNumber,
    negation: (word) => grammar.negations.has(word.value),
    name: (word, index) => !isKnown[index] && isName(words, index),
  };
  for (const [concept, testWord] of Object.entries(tests)) {
    const matches = words.flatMap((word, index) =>
      testWord(word, index) ? [{ startIndex: index, endIndex: index + 1 }] : [],
    );
    concepts.set(concept, matches);
  }
}

function matchTerm([firstConcept, secondConcept], concepts, words) {
  const firstMatches = concepts.get(firstConcept) ?? [];
  if (!secondConcept) return firstMatches.at(-1);
  for (const first of firstMatches) {
    for (const second of concepts.get(secondConcept) ?? []) {
      const distance = Math.max(first.startIndex - second.endIndex, second.startIndex - first.endIndex);
      const isSameSentence = words[first.startIndex].sentenceIndex === words[second.startIndex].sentenceIndex;
      if (isSameSentence && distance <= MAX_PROXIMITY_WORD_COUNT) {
        return {
          startIndex: Math.min(first.startIndex, second.startIndex),
          endIndex: Math.max(first.endIndex, second.endIndex),
        };
      }
    }
  }
  return undefined;
}

/** Returns a rule match for each signal that has at least two non-overlapping cues. */
function matchCues(concepts) {
  return Object.entries(CUE_CONCEPTS).flatMap(([signalType, cueConcepts]) => {
    const spans = [];
    const matches = cueConcepts.flatMap((concept) => concepts.get(concept) ?? []);
    for (const match of matches.sort((left, right) => left.endIndex - right.endIndex)) {
      if (match.startIndex >= (spans.at(-1)?.endIndex ?? 0)) spans.push(match);
    }
    if (spans.length < 2 || !concepts.has(cueConcepts[0])) return [];
    const weight = MIN_SCORE + SUPPORTING_RULE_WEIGHT * Math.min(4, spans.length - 2);
    return [{ signalType, topic: SIGNAL_RULES[signalType][0][0], weight, span: concepts.get(cueConcepts[0]).at(-1) }];
  });
}

function scoreSignal(ruleMatches) {
  const [best, ...others] = [...ruleMatches].sort((left, right) => right.weight - left.weight);
  const supportWeight =
    best.weight < MIN_SCORE ? (others[0]?.weight ?? 0) : SUPPORTING_RULE_WEIGHT * Math.min(2, others.length);
  return { ...best, score: best.weight + supportWeight };
}

/** Returns the text of `span`, widened to its clause as far as `maxLength` allows. */
function extractCue(text, words, span, maxLength) {
  let first = span.startIndex;
  let last = span.endIndex - 1;
  const isShortEnough = (from, to) => words[to].end - words[from].start <= maxLength;
  const isSameClause = (from, to) => words[from]?.clauseIndex === words[to]?.clauseIndex;
  while (first < last && !isShortEnough(first, last)) first += 1;
  while (isSameClause(last, last + 1) && last < span.endIndex + 2 && isShortEnough(first, last + 1)) last += 1;
  while (isSameClause(first - 1, first) && isShortEnough(first - 1, last)) first -= 1;
  while (isSameClause(last, last + 1) && isShortEnough(first, last + 1)) last += 1;
  return text.slice(words[first].start, words[last].end).replace(/\s+/g, ' ').slice(0, maxLength);
}

/** Returns the buyer's signal in an utterance as `{ signalType, topic, cue }`, or null. `cue` quotes the evidence. */
export function detectSignal(utterance, lang) {
  const text = utterance.slice(-MAX_TEXT_LENGTH);
  const { words, vocabulary } = readUtterance(text, lang);
  const concepts = findConcepts(words, {
    matchConcepts: vocabulary.matchSignalConcepts,
    grammar: vocabulary.grammar,
    negatableConcepts: NEGATABLE_SIGNAL_CONCEPTS,
  });
  addWordConcepts(concepts, words, vocabulary);

  const contrastIndex = words.findLastIndex(({ value }) => vocabulary.grammar.contrastWords.has(value));
  const ruleMatches = RULES.flatMap((rule) => {
    const spans = rule.terms.map((term) => matchTerm(term, concepts, words));
    if (!spans.every(Boolean)) return [];
    const isConceded = spans.every(({ endIndex }) => endIndex <= contrastIndex);
    return [{ ...rule, weight: rule.weight - (isConceded ? CONCESSION_PENALTY : 0), span: spans[0] }];
  });
  ruleMatches.push(...matchCues(concepts));
  const penalty = Object.entries(SIGNAL_PENALTIES).reduce(
    (sum, [concept, weight]) => sum + (concepts.has(concept) ? weight : 0),
    0,
  );
  const getRank = ({ score, span }) => score + (RECENCY_WEIGHT * span.endIndex) / words.length;
  const [signal] = Object.keys(SIGNAL_RULES)
    .map((signalType) => ruleMatches.filter((match) => match.signalType === signalType))
    .filter((matches) => matches.length > 0)
    .map(scoreSignal)
    .filter(({ score }) => score - penalty >= MIN_SCORE)
    .sort((left, right) => getRank(right) - getRank(left));
  if (!signal) return null;
  return {
    signalType: signal.signalType,
    topic: signal.topic,
    cue: extractCue(text, words, signal.span, MAX_CUE_LENGTH),
  };
}

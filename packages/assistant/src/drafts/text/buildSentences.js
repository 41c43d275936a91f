import { capitalizeText, isPunctuation, isSentenceEnd, joinTokens, skipPhrases } from './tokenLists.js';

// A longer sentence without a comma is a transcript with one final full stop.
const MAX_UNPUNCTUATED_LENGTH = 24;
const COMMA = { type: 'symbol', value: ',', raw: ',', hasSpaceBefore: false };

function groupRuns(items, startsGroup) {
  const groups = [];
  items.forEach((item, index) =>
    index === 0 || startsGroup(item, index) ? groups.push([item]) : groups.at(-1).push(item),
  );
  return groups;
}

function splitTranscript(clauses, vocabulary) {
  const tokens = clauses.flatMap((clause) => clause.tokens);
  const isPunctuated =
    tokens.some(({ value }) => value === ',') ||
    (isSentenceEnd(tokens.at(-1)) && tokens.length <= MAX_UNPUNCTUATED_LENGTH);
  const continuesSentence = (clause, index) =>
    clause.isSubordinate ||
    vocabulary.conjunctions.has(clause.tokens[0]) ||
    (vocabulary.lang === 'en' && clause.tokens[0].value === 'so') ||
    isPunctuation(clauses[index - 1].tokens.at(-1)) ||
    (clauses[index - 1].tokens.length === 1 && clauses[index - 1].tokens[0].type === 'word');
  return isPunctuated ? [clauses] : groupRuns(clauses, (clause, index) => !continuesSentence(clause, index));
}

/** Groups `clauses` into sentences: the speaker's own, or in a transcript each main clause with what depends on it. */
export function groupSentences(clauses, vocabulary) {
  return groupRuns(
    clauses,
    (clause, index) =>
      clause.opensSentence && (clause.tokens[0].isLineStart || clauses[index - 1].tokens.at(-1).value !== ';'),
  ).flatMap((group) => splitTranscript(group, vocabulary));
}

/** Returns the text of one sentence with its capital, its full stop and the German comma before a subordinate clause. */
export function formatSentence(clauses, vocabulary) {
  const tokens = clauses.flatMap((clause, index) => {
    const needsComma =
      vocabulary.lang === 'de' &&
      index > 0 &&
      (clause.isSubordinate || vocabulary.contrastConjunctions.has(clause.tokens[0]));
    return needsComma && !isPunctuation(clauses[index - 1].tokens.at(-1)) ? [COMMA, ...clause.tokens] : clause.tokens;
  });
  const startIndex = vocabulary.sentenceFillers.matchAt(tokens, 0)
    ? skipPhrases(tokens, 0, [vocabulary.sentenceFillers])
    : 0;
  const isFiller =
    startIndex < tokens.length &&
    (isPunctuation(tokens[startIndex - 1]) ||
      tokens[startIndex].type !== 'word' ||
      vocabulary.speakerPronouns.has(tokens[startIndex]) ||
      vocabulary.acknowledgements.has(tokens[0]));
  const text = capitalizeText(joinTokens(tokens.slice(isFiller ? startIndex : 0)).replace(/^, ?|,$/g, ''));
  return /[.!?:;…]["'“”»«)]?$/.test(text) ? text.replace(/;$/, '.') : `${text}.`;
}

import { isPunctuatedSentence, isPunctuation, isSentenceEnd } from '../text/tokenLists.js';
import { readGermanClauseHead } from './de/readClauseHead.js';
import { readEnglishClauseHead } from './en/readClauseHead.js';

const HEAD_READERS = { en: readEnglishClauseHead, de: readGermanClauseHead };
// Bounds the distance that a head reader looks back, which keeps the running time linear.
const MAX_CLAUSE_LENGTH = 60;

const createFragment = (startIndex, mainClause = null) => ({
  form: 'fragment',
  startIndex,
  floorIndex: startIndex,
  mainClause,
});

function splitSentences(tokens) {
  const sentences = [];
  tokens.forEach((token, index) => {
    if (index === 0 || token.isLineStart || (isSentenceEnd(tokens[index - 1]) && !isPunctuation(token)))
      sentences.push([]);
    sentences.at(-1).push(token);
  });
  return sentences;
}

/** Moves `startIndex` left over "and then", "so tomorrow" and the like. */
function includeLeadWords(tokens, startIndex, clause, { conjunctions, discourseMarkers, trailingAdverbs }) {
  const measureLead = (index) =>
    conjunctions.has(tokens[index - 1]) ? 1 : discourseMarkers.measureBefore(tokens, index);
  let index = startIndex;
  for (;;) {
    const isFrontedTime =
      tokens[index - 1]?.type === 'time' &&
      (index === 1 || measureLead(index - 1) > 0 || (isPunctuation(tokens[index - 2]) && clause.verb));
    const isInnerComma =
      /^[,:]$/.test(tokens[index - 1]?.value ?? '') &&
      !clause.verb &&
      (tokens[index - 2]?.type === 'time' ? index === 2 : measureLead(index - 1) > 0);
    const length = isFrontedTime || isInnerComma ? 1 : measureLead(index);
    const isAdverb = trailingAdverbs.has(tokens[index - 1]) && clause.verb && !conjunctions.has(tokens[index - 2]);
    if (length === 0 || isAdverb || index - length < clause.floorIndex) return index;
    index -= length;
  }
}

function splitSentence(tokens, vocabulary) {
  const readClauseHead = HEAD_READERS[vocabulary.lang];
  const clauses = [createFragment(0)];
  for (let index = 0; index < tokens.length;) {
    if (index - clauses.at(-1).startIndex > MAX_CLAUSE_LENGTH) clauses.push(createFragment(index));
    const clause = clauses.at(-1);
    const head = readClauseHead(tokens, index, clause);
    index = head?.endIndex ?? index + 1;
    if (!head) continue;
    const { startIndex: headIndex, ...fields } = head;
    const startIndex = headIndex === undefined ? 0 : includeLeadWords(tokens, headIndex, clause, vocabulary);
    if (startIndex > clause.startIndex)
      clauses.push(createFragment(startIndex, fields.isSubordinate ? (clause.mainClause ?? clause) : null));
    Object.assign(clauses.at(-1), fields);
  }
  const isPunctuated = isPunctuatedSentence(tokens) || tokens.some(({ value }) => value === ',');
  return clauses.map((clause, index) =>
    Object.assign(clause, {
      opensSentence: index === 0,
      isPunctuated,
      hasObjectClause:
        vocabulary.questionWords.has({ value: clauses[index + 1]?.subordinator ?? '' }) ||
        (clauses[index + 1]?.subordinator === 'if' && /^(ask|check|see)$/.test(clause.verb?.value)),
      tokens: tokens.slice(clause.startIndex, clauses[index + 1]?.startIndex),
    }),
  );
}

/**
 * Splits `tokens` into clauses, with or without punctuation. A clause has `tokens`, a `form` (`fragment`, `finite`,
 * `imperative` or `reminder`), a `subject` (`speaker`, `team` or `other`), its `verb` token and grammatical flags.
 * A subordinate clause has a `mainClause`.
 *
 * A language's `readClauseHead(tokens, index, clause)` returns null, fields to set on the current `clause`, or, with
 * `startIndex`, the fields of a new one. `floorIndex` is the first token that a later clause may claim.
 */
export function splitClauses(tokens, vocabulary) {
  return splitSentences(tokens).flatMap((sentenceTokens) => splitSentence(sentenceTokens, vocabulary));
}

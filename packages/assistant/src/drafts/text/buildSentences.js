import { isParticiple } from '../clauses/de/verbForms.js';
import { isFunctionWord } from '../vocabulary/index.js';
import { COMMA, capitalizeText, isCapitalized, isPunctuation, joinTokens, skipPhrases } from './tokenLists.js';

function groupRuns(items, startsGroup) {
  const groups = [];
  items.forEach((item, index) =>
    index === 0 || startsGroup(item, index) ? groups.push([item]) : groups.at(-1).push(item),
  );
  return groups;
}

/** Returns whether the verbless `previousClause` is the start of `clause`, which lacks a subject. */
const completesFragment = (clause, previousClause) =>
  clause.isElided && clause.subject === 'other' && previousClause.form === 'fragment' && !previousClause.isClosed;

/** Returns whether `clause` cannot stand alone, so that a transcript joins it to `previousClause` with a comma. */
function isDependent(clause, previousClause, vocabulary) {
  if (completesFragment(clause, previousClause)) return false;
  const previousToken = previousClause.tokens.at(-1);
  const lacksObject = previousToken === previousClause.verb && vocabulary.sayingVerbs.has(previousToken);
  const sharesSubject = clause.isElided && clause.subject === 'other' && previousClause.subject === 'other';
  return (
    lacksObject || sharesSubject || (clause.form === 'finite' && clause.tokens.length <= 2 && vocabulary.lang === 'de')
  );
}

const startsNextStep = (clauses, index) =>
  !clauses[index - 1].isNextStep &&
  (clauses[index].isNextStep || (clauses[index + 1]?.isSubordinate && clauses[index + 1].isNextStep));

function splitTranscript(clauses, vocabulary) {
  const continuesSentence = (clause, index) =>
    clause.isSubordinate ||
    vocabulary.conjunctions.has(clause.tokens[0]) ||
    (vocabulary.lang === 'en' && clause.tokens[0].value === 'so' && !startsNextStep(clauses, index)) ||
    isDependent(clause, clauses[index - 1], vocabulary) ||
    completesFragment(clause, clauses[index - 1]) ||
    isPunctuation(clauses[index - 1].tokens.at(-1)) ||
    (clauses[index - 1].tokens.length === 1 && clauses[index - 1].tokens[0].type === 'word');
  return clauses[0].isPunctuated ? [clauses] : groupRuns(clauses, (clause, index) => !continuesSentence(clause, index));
}

/** Returns the tokens of `clause` with a comma where a new phrase follows a customer's name or a German participle. */
function separatePhrases({ tokens, verb, isPunctuated }, vocabulary) {
  return tokens.flatMap((token, index) => {
    const next = tokens[index + 1];
    const isFinalParticiple =
      vocabulary.lang === 'de' && isParticiple(token) && !isCapitalized(token) && !/ten$/.test(token.value);
    if (isPunctuated || !(token.type === 'customer' || isFinalParticiple) || !next || /'s$/.test(token.raw))
      return token;
    const isSubject = tokens.indexOf(verb) > index;
    const startsPhrase =
      vocabulary.determiners.has(next) ||
      next.type === 'number' ||
      vocabulary.remarkOpeners.has(next) ||
      (vocabulary.lang === 'de'
        ? isCapitalized(next)
        : next.type === 'word' &&
          !isFunctionWord(next, vocabulary) &&
          Boolean(verb || vocabulary.adjectives.has(next)));
    return startsPhrase && !isSubject ? [token, COMMA] : token;
  });
}

/** Groups `clauses` into sentences: the speaker's own, or in a transcript each main clause with what depends on it. */
export function groupSentences(clauses, vocabulary) {
  return groupRuns(
    clauses,
    (clause, index) =>
      clause.opensSentence && (clause.tokens[0].isLineStart || clauses[index - 1].tokens.at(-1).value !== ';'),
  ).flatMap((group) => splitTranscript(group, vocabulary));
}

/** Returns the text of one sentence with its capital, its commas and its full stop. */
export function formatSentence(clauses, vocabulary) {
  const tokens = clauses.flatMap((clause, index) => {
    const previousClause = clauses[index - 1];
    const isSetOff =
      vocabulary.lang === 'de' && (clause.isSubordinate || vocabulary.contrastConjunctions.has(clause.tokens[0]));
    const needsComma =
      previousClause &&
      !isPunctuation(previousClause.tokens.at(-1)) &&
      (isSetOff ||
        (!clause.isPunctuated &&
          !clause.isSubordinate &&
          !vocabulary.conjunctions.has(clause.tokens[0]) &&
          isDependent(clause, previousClause, vocabulary)));
    return [...(needsComma ? [COMMA] : []), ...separatePhrases(clause, vocabulary)];
  });
  const startIndex = vocabulary.sentenceFillers.matchAt(tokens, 0)
    ? skipPhrases(tokens, 0, [vocabulary.sentenceFillers])
    : 0;
  const isFiller =
    startIndex < tokens.length &&
    (isPunctuation(tokens[startIndex - 1]) ||
      tokens[startIndex].type !== 'word' ||
      vocabulary.speakerPronouns.has(tokens[startIndex]) ||
      (clauses[0].opensSentence ? clauses[0].isElided : clauses[0].form === 'imperative') ||
      vocabulary.acknowledgements.has(tokens[0]));
  const text = capitalizeText(joinTokens(tokens.slice(isFiller ? startIndex : 0)).replace(/^, ?|,$/g, ''));
  return /[.!?:;…]["'“”»«)]?$/.test(text) ? text.replace(/;$/, '.') : `${text}.`;
}

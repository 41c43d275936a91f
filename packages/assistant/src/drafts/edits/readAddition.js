import { getInfinitiveKind, isFiniteForm } from '../clauses/de/verbForms.js';
import { isPunctuation, joinTokens, skipPhrases, trimPhrases } from '../text/tokenLists.js';
import { tokenizeDictation } from '../text/tokenizeDictation.js';

/** Turns the "sie im Mai umziehen" of a German "dass" clause into "sie ziehen im Mai um". Returns null if it cannot. */
function toMainClause(tokens, { SEPARABLE_PREFIXES, determiners, personTitles, adjectives, conjunctions }) {
  const verb = tokens.at(-1);
  const isVerb = (value) =>
    isFiniteForm({ ...verb, value }) || ['action', 'other'].includes(getInfinitiveKind({ ...verb, value }));
  const prefix = ['', ...SEPARABLE_PREFIXES].find(
    (text) => verb.value.startsWith(text) && isVerb(verb.value.slice(text.length)),
  );
  const subjectLength =
    tokens.findIndex((token) => ![determiners, personTitles, adjectives].some((words) => words.has(token))) + 1;
  const isOneClause = !tokens.some((token) => isPunctuation(token) || conjunctions.has(token));
  if (prefix === undefined || !isOneClause || subjectLength === tokens.length) return null;
  const prefixLength = prefix.replace('ue', 'ü').length;
  const parts = [
    joinTokens(tokens.slice(0, subjectLength)),
    verb.raw.slice(prefixLength),
    joinTokens(tokens.slice(subjectLength, -1)),
    verb.raw.slice(0, prefixLength),
  ];
  return parts.filter(Boolean).join(' ');
}

/** Returns the statement after "add that" or "ergänze", or null if `text` does not start that way. */
export function readAddition(text, lang) {
  const { tokens, vocabulary } = tokenizeDictation(text, lang);
  const leadEndIndex = vocabulary.appendLeads.matchAt(tokens, skipPhrases(tokens, 0, [vocabulary.courtesyWords]));
  const contentTokens = leadEndIndex ? trimPhrases(tokens.slice(leadEndIndex), []) : [];
  if (contentTokens.length === 0) return null;
  const isSubordinate = contentTokens[0].value === 'dass' && contentTokens.length > 2 && vocabulary.lang === 'de';
  return (
    (isSubordinate && toMainClause(contentTokens.slice(1), vocabulary)) ||
    text.slice(contentTokens[0].start).replace(/ hinzu\.?$/, '')
  );
}

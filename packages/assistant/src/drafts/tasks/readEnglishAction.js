import { isBaseVerb, isNominal, isPastVerb } from '../clauses/en/wordClasses.js';
import { createToken, skipPhrases } from '../text/tokenLists.js';
import * as vocabulary from '../vocabulary/en/index.js';

const LEAD_WORDS = [vocabulary.conjunctions, vocabulary.discourseMarkers, vocabulary.subordinators];
const INDEPENDENT_SUBORDINATORS = /^(that|which|because|cos|as|since|though|although|who)$/;

function findBaseForm({ value }) {
  const stem = value.replace(/ing$/, '');
  return stem === value ? null : [stem, `${stem}e`, stem.slice(0, -1)].find((word) => isBaseVerb({ value: word }));
}

/** Returns the tokens from `verbIndex` on, with `verb` as the first word. */
const replaceVerb = (tokens, verbIndex, verb) => [
  createToken(tokens[verbIndex], { raw: verb, value: verb }),
  ...tokens.slice(verbIndex + 1),
];

/** Returns the index after the words that express the speaker's intent, or -1. */
function findIntentEnd(clause, tokens) {
  if (clause.form === 'reminder') return tokens.indexOf(clause.leadTokens.at(-1)) + 1;
  const request = vocabulary.requestLeads.findIn(tokens);
  if (request && (!/^sa/.test(tokens[request.startIndex].value) || isBaseVerb(tokens[request.endIndex])))
    return request.endIndex;
  if (clause.subject === 'other' || (clause.isSubordinate && !INDEPENDENT_SUBORDINATORS.test(clause.subordinator)))
    return -1;
  if (clause.form === 'imperative') {
    const verbIndex = tokens.indexOf(clause.verb);
    const isDirectedAtSpeaker = tokens
      .slice(verbIndex, verbIndex + 4)
      .some(({ value }) => value === 'me' || value === 'us');
    return isDirectedAtSpeaker && vocabulary.conjunctions.has(tokens[0]) ? -1 : verbIndex;
  }
  const subjectIndex = skipPhrases(tokens, 0, [...LEAD_WORDS, vocabulary.adverbs]);
  const reportedEndIndex = clause.isSubordinate && vocabulary.reportedIntentLeads.matchAt(tokens, subjectIndex);
  return vocabulary.intentLeads.matchAt(tokens, subjectIndex) || reportedEndIndex || -1;
}

/** Reads "I'm seeing her" as "see her". */
function readArrangement(clause, tokens) {
  const isPresentAsFuture =
    isBaseVerb(clause.verb) &&
    /^(i|we)$/.test(tokens[tokens.indexOf(clause.verb) - 1]?.value ?? '') &&
    !clause.isSubordinate &&
    !/^(have|get|start|leave|close)$/.test(clause.verb.value);
  const verb =
    clause.subject !== 'other' &&
    !clause.isPast &&
    clause.verb &&
    (isPresentAsFuture ? clause.verb.value : findBaseForm(clause.verb));
  if (
    !verb ||
    !tokens.includes(clause.verb) ||
    vocabulary.negations.occursIn(tokens) ||
    tokens.slice(0, tokens.indexOf(clause.verb)).some(({ value }) => /^(was|were|been)$/.test(value))
  )
    return null;
  return { verb, titleTokens: replaceVerb(tokens, tokens.indexOf(clause.verb), verb), needsDueDate: true };
}

/** Reads "my part is sending it" as "send it". */
function readOwnGerund(tokens) {
  const gerundIndex = vocabulary.ownPartLeads.findIn(tokens)?.endIndex;
  const verb = tokens[gerundIndex] && findBaseForm(tokens[gerundIndex]);
  return verb && { verb, titleTokens: replaceVerb(tokens, gerundIndex, verb) };
}

/** Reads any first-person "… to send it" whose date can only lie ahead, whatever the verb before "to" is. */
function readDatedInfinitive(clause, tokens) {
  const verbIndex = tokens.findIndex((token, index) => tokens[index - 1]?.value === 'to' && isBaseVerb(token));
  const isFuture = clause.tokens.some(({ time }) => time?.futureDate && (!time.pastDate || time.role === 'deadline'));
  const isNegatedOrDelegated =
    vocabulary.negations.occursIn(tokens) ||
    tokens
      .slice(0, verbIndex)
      .some(({ value }) => /^(was|were|had|meant|him|her|them|for|asked|told|want|need|expect)$/.test(value));
  if (
    clause.subject !== 'speaker' ||
    clause.isSubordinate ||
    verbIndex < 0 ||
    verbIndex > 5 ||
    !isFuture ||
    isNegatedOrDelegated
  )
    return null;
  return { verb: tokens[verbIndex].value, titleTokens: tokens.slice(verbIndex) };
}

/** Reads "I want the comparison finished by Friday" as "get the comparison finished". */
function readCausative(clause, tokens) {
  const verbIndex = tokens.indexOf(clause.verb);
  const isCausative =
    clause.subject === 'speaker' &&
    /^(want|need)$/.test(clause.verb?.value) &&
    tokens.slice(verbIndex + 3).some(isPastVerb) &&
    !vocabulary.negations.occursIn(tokens);
  return isCausative ? { verb: 'get', titleTokens: replaceVerb(tokens, verbIndex, 'get'), needsDueDate: true } : null;
}

/** Returns the open action of the speaker in `clause`, whose `tokens` lack the due date, as `{ verb, titleTokens }`. */
export function readEnglishAction(clause, tokens) {
  const gerundAction = readOwnGerund(tokens);
  if (gerundAction) return gerundAction;
  const intentEndIndex = findIntentEnd(clause, tokens);
  if (intentEndIndex < 0)
    return readArrangement(clause, tokens) ?? readDatedInfinitive(clause, tokens) ?? readCausative(clause, tokens);
  const verbIndex = skipPhrases(tokens, intentEndIndex, [vocabulary.adverbs, vocabulary.actionPrefixes]);
  const titleTokens = tokens.slice(verbIndex);
  const [verb] = titleTokens;
  const isNegated =
    vocabulary.negations.has(verb) ||
    (clause.form !== 'reminder' && vocabulary.negations.occursIn(tokens.slice(0, intentEndIndex)));
  if (isNegated) return null;
  if (clause.form === 'reminder')
    return { verb: isBaseVerb(verb) || verb?.value === 'have' ? verb.value : undefined, titleTokens };
  if (!verb || vocabulary.nonActions.matchAt(tokens, verbIndex) || !(isNominal(verb) || isBaseVerb(verb))) return null;
  const isUncertain =
    verb.value === 'be' ||
    tokens.slice(0, intentEndIndex).some(({ value }) => value === 'can' || value === 'offered') ||
    (!isBaseVerb(verb) && (clause.subject === 'team' || clause.isElided || tokens[intentEndIndex - 2]?.value === 'us'));
  const isForecast =
    isUncertain &&
    verb.value === 'be' &&
    !/^(back|there|in|on|at|seeing|going|visiting|calling|sending)$/.test(titleTokens[1]?.value ?? '');
  return isForecast ? null : { verb: verb.value, titleTokens, needsDueDate: isUncertain };
}

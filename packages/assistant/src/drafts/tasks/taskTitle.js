import { LIMITS } from '@roadlark/protocol';
import {
  capitalizeText,
  isPunctuation,
  isSentenceEnd,
  joinTokens,
  trimPhrases,
  truncateText,
} from '../text/tokenLists.js';
import { isFunctionWord } from '../vocabulary/index.js';

/** Returns whether the title of `action` names anything besides its verb. */
export function hasObject({ verb, titleTokens }, vocabulary) {
  const isContent = (token) =>
    token.type !== 'symbol' &&
    token.value !== verb &&
    !isFunctionWord(token, vocabulary) &&
    !vocabulary.anaphors.has(token) &&
    !vocabulary.emptyTaskWords.has(token) &&
    token.amount !== 1;
  return titleTokens.some(isContent);
}

/** Recognises "look those up when she is back", whose subordinate clause does not say what "those" are. */
function hasOnlyPronounObject({ verb, titleTokens, clauses }, vocabulary) {
  const mainTokens = titleTokens.filter(
    (token) => !clauses.slice(1).some(({ isSubordinate, tokens }) => isSubordinate && tokens.includes(token)),
  );
  return (
    !clauses[0].hasObjectClause &&
    mainTokens.some(({ value }) => /^(it|that|those|these|das|es)$/.test(value)) &&
    !hasObject({ verb, titleTokens: mainTokens }, vocabulary)
  );
}

function formatTokens(tokens, vocabulary) {
  const words = trimPhrases(tokens, [vocabulary.titleNoise, vocabulary.conjunctions]).filter(
    (token, index, all) => !isSentenceEnd(token) && !(token.value === ',' && all[index + 1]?.value === ','),
  );
  return joinTokens(words);
}

/** Drops the German adverbs and reflexive pronouns that a title without a subject does not need. */
function trimGermanAction(tokens, { prepositions, anaphors }) {
  const endIndex = tokens.findIndex(isPunctuation);
  const isReflexive = ({ value }, index) =>
    /^(mich|mir)$/.test(value) && !prepositions.has(tokens[index - 1]) && (endIndex < 0 || index < endIndex);
  return tokens.filter(
    (token, index) =>
      !isReflexive(token, index) &&
      !(index === 0 && (/^(da|doch|nur)$/.test(token.value) || (tokens.length === 2 && anaphors.has(token)))),
  );
}

function addContext(action, context) {
  const [, verb, remainder = ''] = (context === 'offer' && /^(\w+)(?: (?:it|this|that)( .*)?)?$/.exec(action)) || [];
  return verb ? `${verb} the offer${remainder}` : `${action} (${context})`;
}

function formatAction(task, vocabulary) {
  const {
    titleTokens,
    verb,
    clauses: [{ form, leadTokens = [] }],
  } = task;
  if (leadTokens.at(-1)?.value === 'wiedervorlage' && !verb)
    return formatTokens([leadTokens.at(-1), ...titleTokens], vocabulary);
  if (!verb && (task.isAppointment || form === 'reminder'))
    return formatTokens(
      trimPhrases(titleTokens, [vocabulary.titleNoise, vocabulary.conjunctions, vocabulary.nounTitleNoise]),
      vocabulary,
    );
  return formatTokens(
    verb && vocabulary.lang === 'de' ? trimGermanAction(titleTokens, vocabulary) : titleTokens,
    vocabulary,
  );
}

/** Returns the title of a task of `findTasks`, or '' if it has no content. "Send it" gets the statement it refers to. */
export function formatTaskTitle(task, vocabulary) {
  const { leadTokens = [] } = task.clauses[0];
  const action = formatAction(task, vocabulary);
  const isSelfContained =
    (leadTokens.at(-1)?.value === 'wiedervorlage' && !task.verb) ||
    (hasObject(task, vocabulary) && !hasOnlyPronounObject(task, vocabulary)) ||
    vocabulary.contactVerbs.has({ value: task.verb ?? '' }) ||
    (!task.isAboutOffer && task.contextTokens?.some(({ type }) => type === 'money') && action);
  const isRequested = action || vocabulary.reminderRequests.occursIn(leadTokens);
  const subject = task.isAboutOffer ? vocabulary.offerNoun : formatTokens(task.contextTokens ?? [], vocabulary);
  const context = isSelfContained || !isRequested ? '' : subject;
  const title = action && context ? addContext(action, context) : action || context;
  return truncateText(capitalizeText(title), LIMITS.taskTitleLength);
}

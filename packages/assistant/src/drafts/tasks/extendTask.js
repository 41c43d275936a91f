import { COMMA, omitPhrases, omitPunctuation, skipPhrases } from '../text/tokenLists.js';
import { isDueDay, selectDueTokens } from './dueTimes.js';
import { hasObject } from './taskTitle.js';

const MAX_RELATIVE_CLAUSE_LENGTH = 6;

/** Returns whether `clause` only says when the preceding task is due: "deadline is Friday", "und zwar heute". */
function isDueDateClause(clause, action, vocabulary) {
  const { tokens } = clause;
  if (selectDueTokens(tokens).length === 0 || (action && !action.isImplied && hasObject(action, vocabulary)))
    return false;
  const leadIndex = skipPhrases(tokens, 0, [vocabulary.conjunctions, vocabulary.titleNoise]);
  const isBareTime = omitPunctuation(omitPhrases(tokens, [vocabulary.titleNoise, vocabulary.adverbs])).every(
    ({ type }) => type === 'time',
  );
  const refersBack =
    vocabulary.backReferences.has(tokens[leadIndex]) &&
    tokens.length - leadIndex <= MAX_RELATIVE_CLAUSE_LENGTH &&
    !clause.isPast;
  const setsOwnDeadline =
    clause.subject === 'speaker' &&
    !clause.isPast &&
    vocabulary.anaphors.occursIn(tokens) &&
    vocabulary.necessityCues.occursIn(tokens) &&
    tokens.some(({ time }) => time?.role === 'deadline');
  return (
    isBareTime ||
    setsOwnDeadline ||
    refersBack ||
    vocabulary.preferredDateCues.occursIn(tokens) ||
    [0, leadIndex, leadIndex + Number(!vocabulary.followUpCues.has(tokens[leadIndex]))].some((index) =>
      vocabulary.dueDateLeads.matchAt(tokens, index),
    )
  );
}

/** Returns whether `clause` is a relative clause without a pronoun, as in "the samples she asked for". */
function isContactClause(clause, previousClause, vocabulary) {
  const isAttached =
    !clause.opensSentence &&
    previousClause.tokens.at(-1).type === 'word' &&
    !vocabulary.conjunctions.has(clause.tokens[0]);
  const words = omitPunctuation(clause.tokens).filter(({ type }) => type !== 'time');
  const lacksObject = words.at(-1) === clause.verb || vocabulary.prepositions.has(words.at(-1));
  return (
    vocabulary.lang === 'en' &&
    isAttached &&
    clause.form === 'finite' &&
    lacksObject &&
    !clause.isProspective &&
    words.length <= MAX_RELATIVE_CLAUSE_LENGTH
  );
}

/** Returns whether `action` continues `task`, as in "call him and ask" or "write the letter and post it". */
function continuesTask(task, action, clause, vocabulary) {
  const joiner = clause.tokens[0];
  if (
    !clause.isCoordinated ||
    !vocabulary.conjunctions.has(joiner) ||
    (task.dueTokens.some(isDueDay) && action.dueTokens.some(isDueDay))
  )
    return false;
  const isPurpose =
    (vocabulary.motionVerbs.has({ value: task.verb ?? '' }) &&
      !vocabulary.undatedCues.occursIn(clause.tokens) &&
      !vocabulary.discourseMarkers.has(clause.tokens[1]) &&
      !task.titleTokens.some(vocabulary.deliverables.has)) ||
    (vocabulary.contactVerbs.has({ value: task.verb ?? '' }) &&
      vocabulary.purposeVerbs.has({ value: action.verb ?? '' }));
  const refersBack =
    !hasObject(action, vocabulary) &&
    !clause.hasObjectClause &&
    !vocabulary.contactVerbs.has({ value: action.verb ?? '' });
  return isPurpose || refersBack || (!hasObject(task, vocabulary) && task.dueTokens.length === 0);
}

/** Adds `clause` to the directly preceding `task` if it belongs to it. Returns whether it did. */
export function extendTask(task, clause, action, vocabulary) {
  const dueTokens = selectDueTokens(clause.tokens);
  const isUndated = !task.dueTokens.some(isDueDay);
  const adoptDueDate = () =>
    Object.assign(task, {
      dueTokens: selectDueTokens([...dueTokens, ...task.dueTokens.filter((token) => !isDueDay(token))]),
    });
  const isEmptyReminder = task.clauses[0].form === 'reminder' && omitPunctuation(task.titleTokens).length === 0;
  const fulfilsRequest =
    action &&
    task.isTentative &&
    (!hasObject(action, vocabulary) ||
      vocabulary.deliverables.occursIn(clause.tokens) ||
      (vocabulary.anaphors.occursIn(action.titleTokens.slice(0, 2)) && vocabulary.lang === 'en') ||
      task.needsObject);
  if (action && (isEmptyReminder || fulfilsRequest)) {
    const context = task.isTentative ? task.titleTokens : task.contextTokens;
    Object.assign(task, { isTentative: false, needsObject: false, isImplied: false }, action, {
      contextTokens: context,
      dueTokens: dueTokens.length > 0 && (isUndated || task.isTentative) ? dueTokens : task.dueTokens,
    });
  } else if (isDueDateClause(clause, action, vocabulary) && (isUndated || !action?.isAppointment)) {
    if (isUndated || action) adoptDueDate();
  } else if (clause.isSubordinate || (!action && isContactClause(clause, task.clauses.at(-1), vocabulary))) {
    const isReason = vocabulary.reasonSubordinators.has({ value: clause.subordinator ?? '' });
    if (isUndated && !isReason) adoptDueDate();
    if (vocabulary.lang === 'de' && task.titleTokens.length > 0) task.titleTokens.push(COMMA);
    task.titleTokens.push(...clause.tokens.filter((token) => !task.dueTokens.includes(token)));
  } else if (action && continuesTask(task, action, clause, vocabulary)) {
    if (isUndated) adoptDueDate();
    task.titleTokens.push(clause.tokens[0], ...action.titleTokens.filter((token) => token !== clause.tokens[0]));
  } else {
    return false;
  }
  task.clauses.push(clause);
  return true;
}

import { addDays } from '../../language/dates/index.js';
import { isFigure } from '../text/tokenLists.js';
import { isDueDay, selectDueTokens } from './dueTimes.js';

const MAX_CLAUSE_DISTANCE = 3;

/** A date before the first of two coordinated actions covers both. */
function sharesDueDate(task, clause, vocabulary) {
  const [{ tokens, verb, infinitive, isCoordinated: isListEntry }] = task.clauses;
  const isFronted =
    (task.dueTokens[0]?.time.role !== 'purpose' || tokens[0] === task.dueTokens[0]) &&
    tokens.indexOf(task.dueTokens[0]) < tokens.indexOf(infinitive ?? verb);
  return (
    clause.isCoordinated &&
    isFronted &&
    !isListEntry &&
    vocabulary.conjunctions.has(clause.tokens[0]) &&
    !vocabulary.undatedCues.occursIn(clause.tokens) &&
    !vocabulary.discourseMarkers.has(clause.tokens[1])
  );
}

/** Returns whether the date that ends a statement belongs to it, as in "she is back on Monday" or "they'll decide in May". */
function needsFinalDate({ tokens, verb, isPast, hasInfinitive, isProspective }, vocabulary) {
  const [previous, { time }] = [tokens.at(-2), tokens.at(-1)];
  if (time.minuteCount) return Boolean(hasInfinitive);
  if ([vocabulary.eventWords, vocabulary.appointmentCues].some((words) => words.has(previous))) return true;
  if (isPast || !verb) return Boolean(time.pastDate);
  const isState = /^(is|are|ist|sind|likes?|loves?)$|'(s|re)$/.test(verb.value) || isFigure(previous);
  return (
    !isState || isProspective || time.role === 'deadline' || previous === verb || vocabulary.particles.has(previous)
  );
}

const startsWithoutPause = ({ opensSentence, isSubordinate, tokens }, { clauseOpeners }) =>
  !opensSentence && !isSubordinate && !clauseOpeners.has(tokens[0]);

/** Without punctuation, the date of "she liked it tomorrow I'll call" ends up in the first clause. */
function findMisattachedDueTokens(clause, previousClause, vocabulary) {
  const token = previousClause?.tokens.at(-1);
  if (!startsWithoutPause(clause, vocabulary) || !isDueDay(token)) return [];
  const hasOtherDate = previousClause.tokens.filter(({ time }) => time?.hasDay).length > 1;
  return hasOtherDate || !needsFinalDate(previousClause, vocabulary) ? [token] : [];
}

/** "Call him then" and "I'll see to it" take the date of the statement before them. */
function findReferencedDueTokens({ tokens, opensSentence }, previousClause, { dateAnaphors }) {
  if (!previousClause?.verb || previousClause.isPast) return [];
  // In "tomorrow, once I'm back, call him" a subordinate clause separates the date from its action.
  const isInterrupted = !opensSentence && previousClause.isSubordinate && isDueDay(previousClause.tokens[0]);
  const isReferenced = isInterrupted || dateAnaphors.occursIn(tokens);
  // Today is the day of the visit, and a deadline is no moment that "then" could mean.
  const isMoment = ({ time }) => time.role !== 'deadline' && time.pastDate !== time.futureDate;
  return isReferenced ? selectDueTokens(previousClause.tokens).filter(isMoment) : [];
}

/** Resolves "by then" and "the day before" against the day that was named last. */
function findRelativeDueTokens(clauses, index, { earlierDateOffsets }) {
  const offset = Object.keys(earlierDateOffsets).find((key) => earlierDateOffsets[key].occursIn(clauses[index].tokens));
  const earlierTokens = clauses.slice(Math.max(0, index - MAX_CLAUSE_DISTANCE), index).flatMap(({ tokens }) => tokens);
  const day = offset && earlierTokens.findLast(isDueDay);
  return day ? [{ ...day, isDerived: true, time: { futureDate: addDays(day.time.futureDate, Number(offset)) } }] : null;
}

/** Returns the due tokens that earlier clauses give the undated action in `clauses[index]`. */
export function inferDueTokens(clauses, index, adjacentTask, vocabulary) {
  const relativeTokens = findRelativeDueTokens(clauses, index, vocabulary);
  if (relativeTokens) return relativeTokens;
  if (adjacentTask && sharesDueDate(adjacentTask, clauses[index], vocabulary))
    return adjacentTask.dueTokens.filter(isDueDay);
  const referencedTokens = adjacentTask ? [] : findReferencedDueTokens(clauses[index], clauses[index - 1], vocabulary);
  if (referencedTokens.length > 0) return referencedTokens;
  return findMisattachedDueTokens(clauses[index], clauses[index - 1], vocabulary).filter(
    (token) => !adjacentTask?.dueTokens.includes(token),
  );
}

/** In "Plan prüfen bis Montag Muster schicken bis Freitag", the first date of `task` belongs to `previousTask`. */
export function reassignLeadingDueDate(previousTask, task) {
  const [{ tokens, opensSentence }] = task.clauses;
  const days = [tokens[0], tokens.at(-1)];
  if (opensSentence || previousTask.dueTokens.length > 0 || tokens.length < 3 || !days.every(isDueDay)) return;
  previousTask.dueTokens = [days[0]];
  Object.assign(task, { dueTokens: [days[1]], titleTokens: task.titleTokens.filter((token) => !days.includes(token)) });
}

/** In "tomorrow send the list Friday call her" each date precedes its task, which shows in the last task having none. */
export function shiftFrontedDueDates(tasks, clauses, vocabulary) {
  const getPreviousClause = (task) => clauses[clauses.indexOf(task.clauses[0]) - 1];
  const followsOwnDate = (task, previousTask) =>
    startsWithoutPause(task.clauses[0], vocabulary) &&
    previousTask?.dueTokens.includes(getPreviousClause(task).tokens.at(-1));
  tasks.forEach((task, endIndex) => {
    let startIndex = endIndex;
    while (task.dueTokens.length === 0 && followsOwnDate(tasks[startIndex], tasks[startIndex - 1])) startIndex -= 1;
    const run = tasks.slice(startIndex, endIndex + 1);
    if (
      run.length === 1 ||
      findMisattachedDueTokens(run[0].clauses[0], getPreviousClause(run[0]), vocabulary).length === 0
    )
      return;
    for (const member of run) member.dueTokens = getPreviousClause(member).tokens.slice(-1);
  });
}

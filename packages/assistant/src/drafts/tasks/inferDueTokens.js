import { addDays } from '../../language/dates/index.js';
import { isDueDay } from './dueTimes.js';

const MAX_CLAUSE_DISTANCE = 3;

/** A date before the first of two coordinated actions covers both. */
function sharesDueDate(task, clause, vocabulary) {
  const [{ tokens, verb, infinitive, isCoordinated: isListEntry }] = task.clauses;
  const isFronted =
    task.dueTokens[0]?.time.role !== 'purpose' &&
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

/** Without punctuation, the date of "she liked it tomorrow I'll call" ends up in the first clause. */
function findMisattachedDueTokens(clause, previousClause, vocabulary) {
  const token = previousClause?.tokens.at(-1);
  if (
    !token ||
    clause.opensSentence ||
    !isDueDay(token) ||
    clause.isSubordinate ||
    vocabulary.clauseOpeners.has(clause.tokens[0])
  )
    return [];
  const hasOwnDate = previousClause.tokens.filter(({ time }) => time?.hasDay).length > 1;
  const cannotBeOwn = !token.time.pastDate && (previousClause.isPast || previousClause.form === 'fragment');
  const isMinuteOffset = token.time.minuteCount && !previousClause.hasInfinitive;
  return hasOwnDate || cannotBeOwn || isMinuteOffset ? [token] : [];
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

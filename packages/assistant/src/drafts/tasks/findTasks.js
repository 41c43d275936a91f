import { isPunctuation } from '../text/tokenLists.js';
import { detectAction } from './detectAction.js';
import { isDueDay } from './dueTimes.js';
import { hasObject } from './taskTitle.js';
import { extendTask } from './extendTask.js';

/** A date before the first of two coordinated actions covers both. */
function sharesDueDate(task, clause, vocabulary) {
  const [{ tokens, verb, infinitive }] = task.clauses;
  const isFronted =
    task.dueTokens[0]?.time.role !== 'purpose' &&
    tokens.indexOf(task.dueTokens[0]) < tokens.indexOf(infinitive ?? verb);
  return (
    clause.isCoordinated &&
    isFronted &&
    vocabulary.conjunctions.has(clause.tokens[0]) &&
    !vocabulary.undatedCues.occursIn(clause.tokens) &&
    !vocabulary.discourseMarkers.has(clause.tokens[1])
  );
}

/** Without punctuation, the date of "she liked it tomorrow I'll call" ends up in the first clause. */
function findStrandedDueTokens(clause, previousClause, vocabulary) {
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
  return hasOwnDate || cannotBeOwn ? [token] : [];
}

/** Returns the nearest preceding statement that names something a pronoun can refer to. */
function findContextTokens(clauses, index, vocabulary) {
  const namesSomething = ({ tokens, verb }) =>
    hasObject({ verb: verb?.value, titleTokens: tokens }, vocabulary) && !vocabulary.reportingVerbs?.has(verb);
  return clauses.slice(Math.max(0, index - 3), index).findLast(namesSomething)?.tokens;
}

/** Splits "send the samples on Monday and the contract by Friday" into one task for each date. */
function splitByDueDates(task, vocabulary) {
  const [{ tokens }] = task.clauses;
  const days = tokens.filter(
    (token) =>
      (isDueDay(token) || (token.time?.dayPart && token.time.role === 'deadline')) && token.time.role !== 'purpose',
  );
  const between = tokens.slice(tokens.indexOf(days[0]) + 1, tokens.indexOf(days[1]));
  const joiner = days.length === 2 && between.find((token) => vocabulary.taskJoiners.has(token));
  if (!joiner || vocabulary.auxiliaries.occursIn(tokens.slice(tokens.indexOf(joiner)))) return task;
  const isFirstPart = (token) => token.start < joiner.start;
  const verb = task.titleTokens.find(({ value }) => value === task.verb);
  const parts = [
    task.titleTokens.filter(isFirstPart),
    task.titleTokens.filter((token) => !isFirstPart(token) && token !== joiner),
  ].map((part, index) => {
    const words = part.filter((token) => !days.includes(token) && !isPunctuation(token));
    const withVerb = vocabulary.lang === 'de' ? [...words, verb] : [verb, ...words];
    return {
      ...task,
      titleTokens:
        !verb || words.includes(verb) || (index === 1 && vocabulary.appointmentCues.occursIn(words)) ? words : withVerb,
      dueTokens: [days[index]],
    };
  });
  return parts.every((part) => hasObject(part, vocabulary)) ? parts : task;
}

/** Returns the speaker's open actions in `clauses` as `{ clauses, titleTokens, contextTokens, dueTokens }`. */
export function findTasks(clauses, { vocabulary, type }) {
  const tasks = [];
  clauses.forEach((clause, index) => {
    const previousClause = clauses[index - 1];
    const lastTask = tasks.at(-1);
    const adjacentTask = lastTask && lastTask.clauses.at(-1) === previousClause ? lastTask : null;
    const continuesNonTask =
      clause.form === 'imperative' &&
      clause.isCoordinated &&
      !adjacentTask &&
      vocabulary.negations.occursIn(previousClause?.tokens ?? []) &&
      clause.tokens[0].value.match(/^(or|oder|and)$/);
    const inheritsRequest =
      adjacentTask &&
      clause.isCoordinated &&
      clause.form === 'imperative' &&
      !previousClause.isSubordinate &&
      !adjacentTask.isImplied;
    const action = continuesNonTask
      ? null
      : detectAction(inheritsRequest ? { ...clause, subject: 'speaker' } : clause, previousClause, {
          vocabulary,
          type,
          followsTask: Boolean(adjacentTask),
        });
    const cancellation = vocabulary.cancellations.findIn(clause.tokens);
    if (
      cancellation &&
      !vocabulary.negations.has(
        clause.tokens[cancellation.startIndex - 1]?.value === 'no' ? null : clause.tokens[cancellation.startIndex - 1],
      )
    ) {
      if (adjacentTask && (!action || cancellation.startIndex < 2)) tasks.pop();
      return;
    }
    if ((adjacentTask && extendTask(adjacentTask, clause, action, vocabulary)) || !action) return;
    const task = {
      ...action,
      titleTokens: [...action.titleTokens],
      clauses: [clause],
      contextTokens: adjacentTask?.titleTokens ?? findContextTokens(clauses, index, vocabulary),
    };
    if (task.dueTokens.length === 0 && vocabulary.earlierDateCues.occursIn(clause.tokens)) {
      task.dueTokens = clauses
        .slice(Math.max(0, index - 3), index)
        .flatMap(({ tokens }) => tokens.filter(isDueDay))
        .slice(-1)
        .map((token) => ({ ...token, time: { futureDate: token.time.futureDate } }));
    } else if (task.dueTokens.length === 0) {
      const isShared = adjacentTask && sharesDueDate(adjacentTask, clause, vocabulary);
      task.dueTokens = isShared
        ? adjacentTask.dueTokens.filter(isDueDay)
        : findStrandedDueTokens(clause, previousClause, vocabulary).filter(
            (token) => !adjacentTask?.dueTokens.includes(token),
          );
    }
    if (
      lastTask?.isTentative &&
      !task.isImplied &&
      (task.dueTokens.length > 0 || !hasObject(task, vocabulary)) &&
      !task.isAppointment &&
      !vocabulary.additionCues.has(clause.tokens[0])
    ) {
      const request = tasks.pop();
      Object.assign(task, {
        contextTokens: request.titleTokens,
        dueTokens: task.dueTokens.length > 0 ? task.dueTokens : request.dueTokens,
      });
    }
    tasks.push(task);
  });
  return tasks
    .filter((task) => !task.needsObject || hasObject(task, vocabulary))
    .flatMap((task) => splitByDueDates(task, vocabulary));
}

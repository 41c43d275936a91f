import { isPunctuation } from '../text/tokenLists.js';
import { detectAction } from './detectAction.js';
import { isDueDay } from './dueTimes.js';
import { hasObject } from './taskTitle.js';
import { extendTask } from './extendTask.js';
import { inferDueTokens, reassignLeadingDueDate, shiftFrontedDueDates } from './inferDueTokens.js';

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
  const joiner =
    days.length === 2 &&
    between.find(
      (token, index) => vocabulary.taskJoiners.has(token) && !vocabulary.taskJoiners.has(between[index + 1]),
    );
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
      isSplit: true,
    };
  });
  return parts.every((part) => hasObject(part, vocabulary)) ? parts : task;
}

/** Finds "forget that", but neither "don't forget that" nor "ich lass das prüfen". */
function findCancellation({ tokens }, { cancellations, negations }) {
  const cancellation = cancellations.findIn(tokens);
  const previous = cancellation && tokens[cancellation.startIndex - 1];
  return previous?.value === 'ich' || (negations.has(previous) && previous.value !== 'no') ? null : cancellation;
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
    const cancellation = findCancellation(clause, vocabulary);
    if (cancellation) {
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
    task.isAboutOffer =
      type === 'offer' &&
      (Boolean(adjacentTask) || !task.contextTokens || task.contextTokens.some(({ amount }) => amount !== undefined));
    if (adjacentTask) reassignLeadingDueDate(adjacentTask, task);
    if (task.dueTokens.length === 0) task.dueTokens = inferDueTokens(clauses, index, adjacentTask, vocabulary);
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
  shiftFrontedDueDates(tasks, clauses, vocabulary);
  return tasks
    .filter((task) => !task.needsObject || hasObject(task, vocabulary))
    .flatMap((task) => splitByDueDates(task, vocabulary));
}

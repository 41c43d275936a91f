import { formatTaskTitle } from '../tasks/taskTitle.js';

/** A request such as "remind me on Friday to call" addresses the assistant, so the report states only its task. */
function rewordRequest(clause, task, title) {
  const dueText = task.dueTokens.map(({ raw }) => raw).join(' ');
  const token = { type: 'task', value: '<task>', raw: dueText ? `${title} (${dueText})` : title, isLineStart: true };
  return clause === task.clauses[0] ? { ...clause, tokens: [token], opensSentence: true, isNextStep: true } : [];
}

/** Returns the `clauses` of a dictation with `isNextStep` on those of a task, and each due date in its task's clause. */
export function markNextSteps({ clauses, tasks, vocabulary }) {
  const titlesByTask = new Map(tasks.map((task) => [task, formatTaskTitle(task, vocabulary)]));
  const tasksByClause = new Map(
    tasks.flatMap((task) => (titlesByTask.get(task) ? task.clauses.map((clause) => [clause, task]) : [])),
  );
  const endsInNextDueDate = (index) =>
    index >= 0 &&
    !tasksByClause.has(clauses[index]) &&
    clauses[index].tokens.length > 1 &&
    tasksByClause.get(clauses[index + 1])?.dueTokens.includes(clauses[index].tokens.at(-1));
  return clauses.flatMap((clause, index) => {
    const task = tasksByClause.get(clause);
    if (!task) return endsInNextDueDate(index) ? { ...clause, tokens: clause.tokens.slice(0, -1) } : clause;
    const [{ leadTokens = [] }] = task.clauses;
    const isRequest = [vocabulary.reminderRequests, vocabulary.assistantPronouns].some((cues) =>
      cues.occursIn(leadTokens),
    );
    const hasSpokenDate = !task.dueTokens.some(({ isDerived }) => isDerived);
    if (isRequest && !task.isSplit && hasSpokenDate) return rewordRequest(clause, task, titlesByTask.get(task));
    const dueTokens = endsInNextDueDate(index - 1) ? clauses[index - 1].tokens.slice(-1) : [];
    return { ...clause, tokens: [...dueTokens, ...clause.tokens], isNextStep: true };
  });
}

import { RoadlarkError, parseInput } from '@roadlark/protocol';
import { and, eq } from 'drizzle-orm/sql';
import { computeTaskChanges, taskInputSchema } from '../../domain/taskInput';
import { tasks, toughCompletions } from '../tables/tasks';
import { findTask, findToughTask } from './taskQueryRepository';

async function requireTask(transaction, id) {
  const task = await findTask(transaction, id);
  if (!task) throw new RoadlarkError('NOT_FOUND', `task ${id} does not exist`);
  return task;
}

async function setTaskColumns(transaction, id, columns) {
  const [task] = await transaction.update(tasks).set(columns).where(eq(tasks.id, id)).returning();
  return task;
}

/** Inserts `inputs` (`{ id, title, dueAt?, customer?, note? }`) and returns the new rows. An existing id is skipped. */
export async function insertTasks(transaction, inputs, { source, sourceId = null, createdAt }) {
  const rows = inputs.map((input) => ({
    ...parseInput(taskInputSchema, input),
    id: input.id,
    source,
    sourceId,
    createdAt,
  }));
  return rows.length > 0 ? transaction.insert(tasks).values(rows).onConflictDoNothing().returning() : [];
}

export async function updateTask(transaction, id, input) {
  const task = await requireTask(transaction, id);
  return setTaskColumns(transaction, id, computeTaskChanges(task, parseInput(taskInputSchema, { ...task, ...input })));
}

/** Creates or updates the task `id`. Its tough-job mark changes only if `isTough` is given. */
export async function saveTask(transaction, id, { isTough, ...input }, createdAt) {
  const [insertedTask] = await insertTasks(transaction, [{ ...input, id }], { source: 'manual', createdAt });
  const task = insertedTask ?? (await updateTask(transaction, id, input));
  return isTough === undefined || task.status === 'done' ? task : setTough(transaction, id, isTough);
}

/** Returns the done task, with `wasTough` if this call completed the tough job. */
export async function completeTask(transaction, id, { now, today }) {
  const task = await requireTask(transaction, id);
  if (task.status === 'done') return task;
  if (task.isTough) {
    await transaction
      .insert(toughCompletions)
      .values({ taskId: id, completedAt: now, day: today })
      .onConflictDoNothing();
  }
  const doneTask = await setTaskColumns(transaction, id, { status: 'done', isTough: false, completedAt: now });
  return { ...doneTask, wasTough: task.isTough };
}

/**
 * Reopens a done task. With `isUndo`, or on the day of its completion, a tough job's completion leaves the streak and
 * the task is the tough job again unless another was chosen. Reopening on a later day keeps the streak.
 */
export async function reopenTask(transaction, id, { today, isUndo }) {
  const task = await requireTask(transaction, id);
  if (task.status === 'open') return task;
  const isLastCompletion = and(eq(toughCompletions.taskId, id), eq(toughCompletions.completedAt, task.completedAt));
  const deletedCompletions = await transaction
    .delete(toughCompletions)
    .where(and(isLastCompletion, isUndo ? undefined : eq(toughCompletions.day, today)))
    .returning();
  const isTough = deletedCompletions.length > 0 && !(await findToughTask(transaction));
  return setTaskColumns(transaction, id, { status: 'open', completedAt: null, isTough });
}

/** Makes the open task `id` the only tough job, or with `isTough` false a regular task. */
export async function setTough(transaction, id, isTough) {
  const task = await requireTask(transaction, id);
  if (task.status !== 'open')
    throw new RoadlarkError('VALIDATION_FAILED', `task ${id} must be open; is ${task.status}`);
  const previousTask = isTough && (await findToughTask(transaction));
  if (previousTask) await setTaskColumns(transaction, previousTask.id, { isTough: false });
  return setTaskColumns(transaction, id, { isTough });
}

/** Adds a reminder at `snoozedUntil` and counts a postponement. The due date is unchanged. */
export async function snoozeTask(transaction, id, snoozedUntil) {
  const task = await requireTask(transaction, id);
  if (task.status === 'done') return task;
  return setTaskColumns(transaction, id, { snoozedUntil, postponeCount: task.postponeCount + 1 });
}

/** Returns the deleted row for `restoreTask`, or null if there was none. */
export async function deleteTask(transaction, id) {
  const [task] = await transaction.delete(tasks).where(eq(tasks.id, id)).returning();
  return task ?? null;
}

export async function restoreTask(transaction, task) {
  const isTough = task.isTough && !(await findToughTask(transaction));
  await transaction
    .insert(tasks)
    .values({ ...task, isTough })
    .onConflictDoNothing();
}

import { and, count, desc, eq, gt, gte, isNotNull, isNull, lt, sql } from 'drizzle-orm/sql';
import { coachingSessions } from '../tables/coachingSessions';
import { conversations } from '../tables/conversations';
import { records } from '../tables/records';
import { tasks, toughCompletions } from '../tables/tasks';

const IS_OPEN = eq(tasks.status, 'open');
// SQLite chooses the partial index at compile time, which needs a literal instead of a parameter.
const IS_TOUGH = sql`${tasks.isTough} = 1`;
const SOURCE_TABLES = { report: records, conversation: conversations, coaching: coachingSessions };
const DUE_ORDER = [tasks.dueAt, tasks.createdAt];

const selectTasks = (database, condition) => database.select().from(tasks).where(condition);

export const findTask = async (database, id) => (await selectTasks(database, eq(tasks.id, id)))[0] ?? null;

export const findToughTask = async (database) => (await selectTasks(database, IS_TOUGH))[0] ?? null;

/** Returns the open task that was postponed most often; among equals, the oldest. */
export async function findToughCandidate(database) {
  const [task] = await selectTasks(database, IS_OPEN).orderBy(desc(tasks.postponeCount), tasks.createdAt).limit(1);
  return task ?? null;
}

async function selectPage(database, condition, order, limit) {
  const items = await selectTasks(database, condition)
    .orderBy(...order)
    .limit(limit);
  if (limit === undefined || items.length < limit) return { items, totalCount: items.length };
  const [{ totalCount }] = await database.select({ totalCount: count() }).from(tasks).where(condition);
  return { items, totalCount };
}

/**
 * Returns `{ items, totalCount }` with at most `limit` items. `startAt` (inclusive) and `endAt` (exclusive) bound
 * `dueAt` for open tasks, which are listed earliest first, and `completedAt` for done tasks, listed latest first.
 * With `includesUndated`, open tasks without a due date follow the others.
 */
export async function listTasks(database, { status, isTough, startAt, endAt, includesUndated }, limit) {
  if (isTough) return selectPage(database, IS_TOUGH, []);
  const timeColumn = status === 'done' ? tasks.completedAt : tasks.dueAt;
  const condition = and(eq(tasks.status, status), isTough === false ? eq(tasks.isTough, false) : undefined);
  const isInRange = and(
    startAt ? gte(timeColumn, startAt) : isNotNull(timeColumn),
    endAt ? lt(timeColumn, endAt) : undefined,
  );
  const page = await selectPage(
    database,
    and(condition, isInRange),
    status === 'done' ? [desc(timeColumn)] : DUE_ORDER,
    limit,
  );
  if (!includesUndated) return page;
  const remainingLimit = limit && limit - page.items.length;
  const undatedPage = await selectPage(database, and(condition, isNull(tasks.dueAt)), DUE_ORDER, remainingLimit);
  return { items: [...page.items, ...undatedPage.items], totalCount: page.totalCount + undatedPage.totalCount };
}

export async function findTaskSource(database, { source, sourceId }) {
  const table = SOURCE_TABLES[source];
  return (await database.select().from(table).where(eq(table.id, sourceId)))[0] ?? null;
}

export const listTasksBySource = (database, sourceId) =>
  selectTasks(database, eq(tasks.sourceId, sourceId)).orderBy(isNull(tasks.dueAt), ...DUE_ORDER);

/** Returns the tough job and the open tasks that hold the next `limit` reminders after `now`. */
export async function listReminderTasks(database, now, limit) {
  const selectNext = (column) =>
    selectTasks(database, and(IS_OPEN, gt(column, now)))
      .orderBy(column)
      .limit(limit);
  const results = await Promise.all([
    selectNext(tasks.dueAt),
    selectNext(tasks.snoozedUntil),
    selectTasks(database, IS_TOUGH),
  ]);
  return [...new Map(results.flat().map((task) => [task.id, task])).values()];
}

export async function listToughCompletionDays(database) {
  const rows = await database.selectDistinct({ day: toughCompletions.day }).from(toughCompletions);
  return rows.map(({ day }) => day);
}

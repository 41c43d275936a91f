import { sql } from 'drizzle-orm/sql';
import { check, index, integer, primaryKey, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

// Instants are UTC strings from `toISOString`, so that text order is time order.
export const tasks = sqliteTable(
  'tasks',
  {
    id: text().primaryKey(),
    title: text().notNull(),
    note: text(),
    dueAt: text(),
    customer: text(),
    source: text({ enum: ['manual', 'conversation', 'report', 'coaching'] }).notNull(),
    sourceId: text(),
    status: text({ enum: ['open', 'done'] })
      .notNull()
      .default('open'),
    isTough: integer({ mode: 'boolean' }).notNull().default(false),
    completedAt: text(),
    snoozedUntil: text(),
    postponeCount: integer().notNull().default(0),
    createdAt: text().notNull(),
  },
  (table) => [
    index('tasks_due').on(table.status, table.dueAt, table.createdAt, table.isTough),
    index('tasks_completed').on(table.status, table.completedAt),
    index('tasks_snoozed').on(table.status, table.snoozedUntil),
    index('tasks_postponed').on(table.status, sql`postpone_count desc`, table.createdAt),
    index('tasks_source').on(table.sourceId),
    uniqueIndex('tasks_single_tough')
      .on(table.isTough)
      .where(sql`is_tough = 1`),
    check('tasks_tough_is_open', sql`is_tough = 0 or status = 'open'`),
  ],
);

/** The streak is derived from these rows. They outlive their task, so deleting a done task keeps the streak. */
export const toughCompletions = sqliteTable(
  'tough_completions',
  { taskId: text().notNull(), completedAt: text().notNull(), day: text().notNull() },
  (table) => [primaryKey({ columns: [table.taskId, table.completedAt] })],
);

export const weeklyGoals = sqliteTable('weekly_goals', {
  metric: text({ enum: ['visits', 'reports', 'offers'] }).primaryKey(),
  target: integer().notNull(),
});

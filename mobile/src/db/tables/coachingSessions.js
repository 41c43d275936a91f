import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** `details` holds `{ scoreParts, isGoalReached, tips }` of a roleplay, or `{ objections, tasks }` of a live session. */
export const coachingSessions = sqliteTable(
  'coaching_sessions',
  {
    id: text().primaryKey(),
    kind: text({ enum: ['roleplay', 'live'] }).notNull(),
    persona: text(),
    goal: text(),
    startedAt: text().notNull(),
    endedAt: text().notNull(),
    hints: text({ mode: 'json' }).notNull(),
    score: integer(),
    summary: text().notNull(),
    details: text({ mode: 'json' }).notNull(),
  },
  (table) => [index('coaching_sessions_started').on(table.startedAt)],
);

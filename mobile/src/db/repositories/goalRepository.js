import { parseInput } from '@roadlark/protocol';
import { and, count, gte, lt, sql } from 'drizzle-orm/sql';
import { DEFAULT_GOALS, METRICS, goalsSchema } from '../../domain/weeklyGoals';
import { activities } from '../tables/records';
import { weeklyGoals } from '../tables/tasks';

export async function readGoals(database) {
  const rows = await database.select().from(weeklyGoals);
  return { ...DEFAULT_GOALS, ...Object.fromEntries(rows.map(({ metric, target }) => [metric, target])) };
}

export async function writeGoals(database, goals) {
  const rows = Object.entries(parseInput(goalsSchema, goals)).map(([metric, target]) => ({ metric, target }));
  await database
    .insert(weeklyGoals)
    .values(rows)
    .onConflictDoUpdate({ target: weeklyGoals.metric, set: { target: sql`excluded.target` } });
}

/** Returns the activity count of each metric from `startAt` (inclusive) to `endAt` (exclusive). */
export async function countActivities(database, { startAt, endAt }) {
  const rows = await database
    .select({ metric: activities.metric, count: count() })
    .from(activities)
    .where(and(gte(activities.occurredAt, startAt), lt(activities.occurredAt, endAt)))
    .groupBy(activities.metric);
  return Object.fromEntries(METRICS.map((metric) => [metric, rows.find((row) => row.metric === metric)?.count ?? 0]));
}

import { desc, eq, isNotNull } from 'drizzle-orm/sql';
import { coachingSessions } from '../tables/coachingSessions';

const { id, kind, persona, goal, startedAt, score } = coachingSessions;

export async function insertCoachingSession(database, session) {
  await database.insert(coachingSessions).values(session);
}

export async function deleteCoachingSession(database, sessionId) {
  await database.delete(coachingSessions).where(eq(id, sessionId));
}

export async function findCoachingSession(database, sessionId) {
  const [session] = await database.select().from(coachingSessions).where(eq(id, sessionId));
  return session;
}

export const listCoachingSessions = (database, limit) =>
  database
    .select({ id, kind, persona, goal, startedAt, score })
    .from(coachingSessions)
    .orderBy(desc(startedAt))
    .limit(limit);

/** Returns the newest `limit` roleplay scores, oldest first. */
export async function listRecentScores(database, limit) {
  const rows = await database
    .select({ startedAt, score })
    .from(coachingSessions)
    .where(isNotNull(score))
    .orderBy(desc(startedAt))
    .limit(limit);
  return rows.reverse();
}

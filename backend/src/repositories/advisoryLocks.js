import { sql } from 'drizzle-orm';

/** Serializes the transactions of one workspace that lock the same `key`, which need not have a row yet. */
export async function lockKey(transaction, key) {
  await transaction.execute(
    sql`SELECT pg_advisory_xact_lock(hashtextextended(${`${transaction.workspaceId}:${key}`}, 0))`,
  );
}

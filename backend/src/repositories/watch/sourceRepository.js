import { and, eq, getTableColumns, lte } from 'drizzle-orm';
import { watchSources as sources } from '../../models/watch.js';

const { workspaceId, snapshot, etag, lastModified, ...STATUS_COLUMNS } = getTableColumns(sources);

const matchSources = (transaction, condition) => and(eq(workspaceId, transaction.workspaceId), condition);

export function listSources(transaction, { competitorId } = {}) {
  const condition = matchSources(transaction, competitorId && eq(sources.competitorId, competitorId));
  return transaction.select(STATUS_COLUMNS).from(sources).where(condition).orderBy(sources.url);
}

/** Locks the returned sources, and skips those that a concurrent transaction has locked. */
export function lockDueSources(transaction, now) {
  const condition = matchSources(transaction, lte(sources.nextCheckAt, now));
  return transaction.select({ id: sources.id }).from(sources).where(condition).for('update', { skipLocked: true });
}

export async function getSource(transaction, id, { includesSnapshot = false } = {}) {
  const [source] = await transaction
    .select({ ...STATUS_COLUMNS, ...(includesSnapshot && { snapshot, etag, lastModified }) })
    .from(sources)
    .where(matchSources(transaction, eq(sources.id, id)));
  return source;
}

export async function insertSource(transaction, fields) {
  const [source] = await transaction.insert(sources).values(fields).returning({ id: sources.id });
  return source;
}

export async function updateSource(transaction, id, fields) {
  await transaction
    .update(sources)
    .set(fields)
    .where(matchSources(transaction, eq(sources.id, id)));
}

export async function blockHost(transaction, hostname, blockedUntil) {
  await transaction
    .update(sources)
    .set({ blockedUntil })
    .where(matchSources(transaction, eq(sources.hostname, hostname)));
}

export async function deleteSource(transaction, id) {
  await transaction.delete(sources).where(matchSources(transaction, eq(sources.id, id)));
}

import { and, desc, eq, getTableColumns, gt, inArray, lt, notInArray, sql } from 'drizzle-orm';
import { importChunks, imports } from '../models/imports.js';
import { members } from '../models/members.js';

export const RUNNING_STATUSES = ['checking', 'importing'];
export const FINISHED_STATUSES = ['completed', 'reverted'];

const HISTORY_LENGTH = 100;

const isInWorkspace = (transaction, ...conditions) =>
  and(eq(imports.workspaceId, transaction.workspaceId), ...conditions);
const isIdleFor = (seconds) => lt(imports.updatedAt, sql`now() - make_interval(secs => ${seconds})`);

export async function insertImport(transaction, fields) {
  const [row] = await transaction.insert(imports).values(fields).returning();
  return row;
}

export async function getImport(transaction, id, { isLocked = false } = {}) {
  const query = transaction.select().from(imports).where(eq(imports.id, id));
  const [row] = await (isLocked ? query.for('update') : query);
  return row;
}

/** Updates the import only while its status is one of `statuses`. Returns the row, or undefined. */
export async function updateImport(transaction, { id, statuses }, fields) {
  const [row] = await transaction
    .update(imports)
    .set({ ...fields, updatedAt: sql`clock_timestamp()` })
    .where(and(eq(imports.id, id), inArray(imports.status, statuses)))
    .returning();
  return row;
}

export async function deleteImport(transaction, { id, statuses }) {
  await transaction.delete(imports).where(and(eq(imports.id, id), inArray(imports.status, statuses)));
}

/** Returns the newest imports with one of `statuses`, each with `memberName`. */
export function listImports(transaction, statuses, limit = HISTORY_LENGTH) {
  return transaction
    .select({ ...getTableColumns(imports), memberName: members.name })
    .from(imports)
    .leftJoin(members, eq(members.id, imports.memberId))
    .where(isInWorkspace(transaction, inArray(imports.status, statuses)))
    .orderBy(desc(imports.dataVersion), desc(imports.createdAt))
    .limit(limit);
}

export async function getLatestImport(transaction) {
  return (await listImports(transaction, ['completed'], 1))[0];
}

/** Returns the data versions of the completed imports of a file with `contentHash`. */
export async function listDataVersions(transaction, contentHash) {
  const rows = await transaction
    .select({ dataVersion: imports.dataVersion })
    .from(imports)
    .where(isInWorkspace(transaction, eq(imports.status, 'completed'), eq(imports.contentHash, contentHash)));
  return rows.map(({ dataVersion }) => dataVersion);
}

export async function markReplacementsFinal(transaction) {
  await transaction
    .update(imports)
    .set({ isRevertible: false })
    .where(isInWorkspace(transaction, eq(imports.isRevertible, true), gt(imports.replacedRowCount, 0)));
}

/** Counts the attempt that follows `attemptCount` and returns the running import. Of duplicate jobs, one receives it. */
export async function startImportAttempt(transaction, { id, attemptCount }) {
  const [row] = await transaction
    .update(imports)
    .set({ attemptCount: attemptCount + 1, updatedAt: sql`now()` })
    .where(and(eq(imports.id, id), inArray(imports.status, RUNNING_STATUSES), eq(imports.attemptCount, attemptCount)))
    .returning();
  return row;
}

/** Returns the running imports without a heartbeat for `idleSeconds`, and restarts that interval. */
export function claimInterruptedImports(transaction, idleSeconds) {
  return transaction
    .update(imports)
    .set({ updatedAt: sql`now()`, progressPercent: 0 })
    .where(isInWorkspace(transaction, inArray(imports.status, RUNNING_STATUSES), isIdleFor(idleSeconds)))
    .returning({ id: imports.id, attemptCount: imports.attemptCount });
}

export async function deleteAbandonedUploads(transaction, idleSeconds) {
  await transaction
    .delete(imports)
    .where(isInWorkspace(transaction, notInArray(imports.status, FINISHED_STATUSES), isIdleFor(idleSeconds)));
}

export async function insertChunk(transaction, fields) {
  await transaction.insert(importChunks).values(fields);
}

export async function getChunk(transaction, { importId, byteOffset }) {
  const [row] = await transaction
    .select({ content: importChunks.content })
    .from(importChunks)
    .where(and(eq(importChunks.importId, importId), eq(importChunks.byteOffset, byteOffset)));
  return row?.content;
}

export async function deleteChunks(transaction, importId) {
  await transaction.delete(importChunks).where(eq(importChunks.importId, importId));
}

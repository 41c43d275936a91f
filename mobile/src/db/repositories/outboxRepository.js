import { and, eq, gt, inArray, isNull, lte, min, or, sql } from 'drizzle-orm/sql';
import { addMilliseconds } from '../../domain/localCalendar';
import { computeUploadDelayMs } from '../../domain/recordRules';
import { outboxEntries, records } from '../tables/records';

const matchRecord = (recordId) => eq(outboxEntries.recordId, recordId);
const matchOwner = (ownerKey) => eq(outboxEntries.ownerKey, ownerKey);
/** Matches nothing once the record has changed again, so the result of an older upload never affects a newer change. */
const matchAttempt = ({ recordId, revision }) => and(matchRecord(recordId), eq(outboxEntries.revision, revision));
const createDueFields = (now) => ({ attemptCount: 0, nextAttemptAt: now, refusal: null, refusalDetails: null });

/** Queues `operation` for `record`, whose `revision` already counts the change. A record without an owner is skipped. */
export async function enqueueChange(transaction, { id, ownerKey, revision }, operation, { now, changeId }) {
  if (!ownerKey) return;
  const change = { operation, revision, lastAttemptAt: null, ...createDueFields(now) };
  await transaction
    .insert(outboxEntries)
    .values({ ...change, recordId: id, ownerKey, changeId, baseRevision: revision - 1 })
    .onConflictDoUpdate({ target: outboxEntries.recordId, set: change });
}

export async function setBaseRevision(transaction, recordId, baseRevision) {
  await transaction.update(outboxEntries).set({ baseRevision }).where(matchRecord(recordId));
}

export async function deleteOutboxEntry(transaction, recordId) {
  await transaction.delete(outboxEntries).where(matchRecord(recordId));
}

/** The entry that failed last comes last, so that one which always fails holds back no other. */
export function listDueEntries(database, ownerKey, now) {
  const isDue = and(matchOwner(ownerKey), lte(outboxEntries.nextAttemptAt, now));
  return database
    .select()
    .from(outboxEntries)
    .where(isDue)
    .orderBy(outboxEntries.lastAttemptAt, sql`rowid`);
}

/** Returns `{ entry, record }` from one statement, so that both have the same revision. */
export async function findPendingChange(database, recordId) {
  const [change] = await database
    .select({ entry: outboxEntries, record: records })
    .from(outboxEntries)
    .leftJoin(records, eq(records.id, outboxEntries.recordId))
    .where(matchRecord(recordId));
  return change ?? null;
}

export async function findNextAttemptAt(database, ownerKey) {
  const [{ instant }] = await database
    .select({ instant: min(outboxEntries.nextAttemptAt) })
    .from(outboxEntries)
    .where(matchOwner(ownerKey));
  return instant;
}

/** Ends `entry`. A change that was made during its upload stays queued, based on the acknowledged revision. */
export async function acknowledgeEntry(transaction, entry, remoteId) {
  const deletedEntries = await transaction.delete(outboxEntries).where(matchAttempt(entry)).returning();
  const isCurrent = deletedEntries.length > 0;
  if (!isCurrent) await setBaseRevision(transaction, entry.recordId, entry.revision);
  if (!remoteId) return;
  await transaction
    .update(records)
    .set({ remoteId, status: isCurrent ? 'filed' : 'syncFailed' })
    .where(eq(records.id, entry.recordId));
}

export async function postponeEntry(transaction, entry, { now, wasAttempted }) {
  const attemptCount = entry.attemptCount + 1;
  const nextAttemptAt = addMilliseconds(now, computeUploadDelayMs(attemptCount));
  const lastAttemptAt = wasAttempted ? now : entry.lastAttemptAt;
  await transaction
    .update(outboxEntries)
    .set({ attemptCount, nextAttemptAt, lastAttemptAt })
    .where(matchAttempt(entry));
}

export async function refuseEntry(transaction, entry, { refusal, refusalDetails }) {
  await transaction
    .update(outboxEntries)
    .set({ refusal, refusalDetails, nextAttemptAt: null })
    .where(matchAttempt(entry));
}

/** Ends the backoff of every entry of `ownerKey`, and with `includesRejected` also lifts rejections. */
export async function makeEntriesDue(database, ownerKey, { now, includesRejected }) {
  const isRetriable = or(
    isNull(outboxEntries.refusal),
    includesRejected ? eq(outboxEntries.refusal, 'rejected') : undefined,
  );
  await database
    .update(outboxEntries)
    .set(createDueFields(now))
    .where(and(matchOwner(ownerKey), isRetriable));
}

/** Counts the entries of `ownerKey`, or of every owner when it is null. */
export const countOutboxEntries = (database, ownerKey) =>
  database.$count(outboxEntries, ownerKey ? matchOwner(ownerKey) : undefined);

export function countPostponedEntries(database, ownerKey) {
  return database.$count(
    outboxEntries,
    and(matchOwner(ownerKey), gt(outboxEntries.attemptCount, 0), isNull(outboxEntries.refusal)),
  );
}

export function listRefusedEntries(database, ownerKey) {
  const { recordId, revision, refusal } = outboxEntries;
  return database
    .select({ recordId, revision, refusal })
    .from(outboxEntries)
    .where(and(matchOwner(ownerKey), isNull(outboxEntries.nextAttemptAt)));
}

export async function listQueuedRecordIds(transaction, recordIds) {
  const { recordId } = outboxEntries;
  const rows = await transaction.select({ recordId }).from(outboxEntries).where(inArray(recordId, recordIds));
  return rows.map((row) => row.recordId);
}

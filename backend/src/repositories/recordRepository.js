import { EXCERPT_LENGTH } from '@roadlark/assistant/records';
import { and, count, desc, eq, getTableColumns, gt, gte, like, lte, sql } from 'drizzle-orm';
import { members } from '../models/members.js';
import { recordTombstones, records } from '../models/records.js';

const { workspaceId, memberId, changeId, searchText, ...RECORD_COLUMNS } = getTableColumns(records);
const SUMMARY_COLUMNS = { ...RECORD_COLUMNS, body: sql`left(${records.body}, ${EXCERPT_LENGTH})` };
const NEWEST_FIRST = [desc(records.date), desc(records.createdAt), desc(records.remoteId)];

const matchKey = (transaction, table, key) =>
  and(eq(table.workspaceId, transaction.workspaceId), eq(table.memberId, key.memberId), eq(table.id, key.id));

function matchFilter(transaction, filter) {
  return and(
    eq(workspaceId, transaction.workspaceId),
    filter.memberId && eq(memberId, filter.memberId),
    filter.id && eq(records.id, filter.id),
    filter.remoteId && eq(records.remoteId, filter.remoteId),
    filter.type && eq(records.type, filter.type),
    filter.startDate && gte(records.date, filter.startDate),
    filter.endDate && lte(records.date, filter.endDate),
    ...(filter.searchTerms ?? []).map((term) => like(searchText, `%${term.replace(/[\\%_]/g, '\\$&')}%`)),
  );
}

// With a join, the planner can start from the small `members` table and then sort all records for every page.
function selectWithMember(transaction, columns, condition) {
  const memberName = sql`${transaction.select({ name: members.name }).from(members).where(eq(members.id, memberId))}`;
  return transaction
    .select({ ...columns, memberId, memberName })
    .from(records)
    .where(condition);
}

/** `key` is `{ memberId, id }`. The result includes `changeId`. */
export async function getRecordByKey(transaction, key) {
  const [record] = await transaction
    .select({ ...RECORD_COLUMNS, changeId })
    .from(records)
    .where(matchKey(transaction, records, key));
  return record;
}

export async function upsertRecord(transaction, fields) {
  await transaction.insert(records).values(fields).onConflictDoUpdate({ target: records.remoteId, set: fields });
}

/** Replaces the record of `key` by a tombstone and returns it, or undefined when it was never filed. */
export async function deleteRecordByKey(transaction, key) {
  await transaction.insert(recordTombstones).values(key).onConflictDoNothing();
  const [record] = await transaction
    .delete(records)
    .where(matchKey(transaction, records, key))
    .returning(SUMMARY_COLUMNS);
  return record;
}

export async function hasTombstone(transaction, key) {
  return (await transaction.$count(recordTombstones, matchKey(transaction, recordTombstones, key))) > 0;
}

/** Pages by `id`, which no edit changes, so that a restore skips no record. */
export function listRecordsAfterId(transaction, filter, { afterId, limit }) {
  const condition = and(matchFilter(transaction, filter), afterId ? gt(records.id, afterId) : undefined);
  return transaction.select(RECORD_COLUMNS).from(records).where(condition).orderBy(records.id).limit(limit);
}

export function listTombstonesAfterId(transaction, filter, { afterId, limit }) {
  const { id } = recordTombstones;
  const condition = and(
    eq(recordTombstones.workspaceId, transaction.workspaceId),
    eq(recordTombstones.memberId, filter.memberId),
    afterId ? gt(id, afterId) : undefined,
  );
  return transaction.select({ id }).from(recordTombstones).where(condition).orderBy(id).limit(limit);
}

export async function findRecord(transaction, filter) {
  const [record] = await selectWithMember(transaction, RECORD_COLUMNS, matchFilter(transaction, filter));
  return record;
}

export function listRecordSummaries(transaction, filter, { limit, offset }) {
  const query = selectWithMember(transaction, SUMMARY_COLUMNS, matchFilter(transaction, filter));
  return query
    .orderBy(...NEWEST_FIRST)
    .limit(limit)
    .offset(offset);
}

/** Returns the records that follow `previousRecord` in newest-first order. */
export function listOlderRecords(transaction, filter, { previousRecord, limit }) {
  const isOlder =
    previousRecord &&
    sql`(${records.date}, ${records.createdAt}, ${records.remoteId})
      < (${previousRecord.date}, ${previousRecord.createdAt.toISOString()}, ${previousRecord.remoteId})`;
  const query = selectWithMember(transaction, RECORD_COLUMNS, and(matchFilter(transaction, filter), isOlder));
  return query.orderBy(...NEWEST_FIRST).limit(limit);
}

export async function countRecords(transaction, filter) {
  const [{ rowCount }] = await transaction
    .select({ rowCount: count() })
    .from(records)
    .where(matchFilter(transaction, filter));
  return rowCount;
}

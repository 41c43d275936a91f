// Each function runs in the caller's transaction and keeps a record, its activities and its outbox entry consistent.
// `change` is `{ now, changeId }`.
import { buildSearchText } from '@roadlark/assistant/records';
import { isSameRecordContent, parseInput, pickRecordContent, recordContentSchema } from '@roadlark/protocol';
import { and, eq, inArray, isNull } from 'drizzle-orm/sql';
import { deriveActivities } from '../../domain/recordRules';
import { activities, records } from '../tables/records';
import { tasks } from '../tables/tasks';
import { deleteOutboxEntry, enqueueChange, listQueuedRecordIds, setBaseRevision } from './outboxRepository';
import { findRecord, requireRecord } from './recordQueryRepository';

const parseContent = (input) => pickRecordContent(parseInput(recordContentSchema, input));

async function deleteRows(transaction, ids) {
  await transaction.delete(records).where(inArray(records.id, ids));
  await transaction.delete(activities).where(inArray(activities.recordId, ids));
}

async function replaceRows(transaction, rows) {
  if (rows.length === 0) return;
  await deleteRows(
    transaction,
    rows.map(({ id }) => id),
  );
  await transaction
    .insert(records)
    .values(rows.map((row) => ({ ...row, searchText: buildSearchText([row.customer, row.title]) })));
  await transaction.insert(activities).values(rows.flatMap(deriveActivities));
}

async function writeNextRevision(transaction, record, change) {
  const status = record.ownerKey ? 'syncFailed' : 'filed';
  const row = { ...record, status, revision: record.revision + 1, updatedAt: change.now };
  await replaceRows(transaction, [row]);
  await enqueueChange(transaction, row, 'upsert', change);
}

/** Does nothing when `input.id` exists, so that saving a draft twice files one record. */
export async function insertRecord(transaction, input, change) {
  const { id, ownerKey, contactId, dictatedText } = input;
  if (await findRecord(transaction, id)) return;
  const record = { ...parseContent(input), id, ownerKey, contactId, dictatedText, revision: 0, createdAt: change.now };
  await writeNextRevision(transaction, record, change);
}

async function updateRecord(transaction, id, fields, change) {
  const record = await requireRecord(transaction, id);
  const content = parseContent({ ...record, ...fields });
  if (isSameRecordContent(record, content)) return;
  const contactId = content.customer === record.customer ? record.contactId : null;
  await writeNextRevision(transaction, { ...record, ...content, contactId }, change);
}

/** Applies `fields` to the stored `record`, which is inserted if it does not exist. */
export async function upsertRecord(transaction, record, fields, change) {
  if (await findRecord(transaction, record.id)) await updateRecord(transaction, record.id, fields, change);
  else await insertRecord(transaction, { ...record, ...fields }, change);
}

/** Queues the deletion even without a `remoteId`, because an upload may have arrived although its response did not. */
export async function deleteRecord(transaction, id, change) {
  const record = await findRecord(transaction, id);
  if (!record) return;
  await deleteRows(transaction, [id]);
  await enqueueChange(transaction, { ...record, revision: record.revision + 1 }, 'delete', change);
}

/** Gives the records without an owner, or only `recordId`, to `ownerKey` and queues their upload. */
export async function assignLocalRecords(transaction, { ownerKey, recordId }, change) {
  const assignedRecords = await transaction
    .update(records)
    .set({ ownerKey, status: 'syncFailed' })
    .where(and(isNull(records.ownerKey), recordId && eq(records.id, recordId)))
    .returning({ id: records.id, ownerKey: records.ownerKey, revision: records.revision });
  for (const record of assignedRecords) await enqueueChange(transaction, record, 'upsert', change);
}

/** Queues the filed record `id` again, unchanged. Does nothing if it has been edited or deleted. */
export async function requeueFiledRecord(transaction, id, change) {
  const [record] = await transaction
    .update(records)
    .set({ status: 'syncFailed' })
    .where(and(eq(records.id, id), eq(records.status, 'filed')))
    .returning();
  if (record) await enqueueChange(transaction, record, 'upsert', change);
}

/**
 * Stores the `filedRecords` that are new or newer, except where this phone has an unsent change or deletion, and
 * queues this phone's version of those that are older.
 */
export async function mergeFiledRecords(transaction, filedRecords, ownerKey, change) {
  const ids = filedRecords.map(({ id }) => id);
  const queuedIds = new Set(await listQueuedRecordIds(transaction, ids));
  const localRecords = await transaction.select().from(records).where(inArray(records.id, ids));
  const localRecordsById = new Map(localRecords.map((record) => [record.id, record]));
  const rows = filedRecords.flatMap((record) => {
    const localRecord = localRecordsById.get(record.id);
    const isNewer = !localRecord || (localRecord.ownerKey === ownerKey && localRecord.revision < record.revision);
    return isNewer && !queuedIds.has(record.id) ? { ...localRecord, ...record, ownerKey, status: 'filed' } : [];
  });
  await replaceRows(transaction, rows);
  for (const { id, revision } of filedRecords) {
    const localRecord = localRecordsById.get(id);
    if (localRecord?.ownerKey === ownerKey && localRecord.revision > revision)
      await requeueFiledRecord(transaction, id, change);
  }
}

/** Removes the records of `ownerKey` among `deletedIds`, except those with an unsent change. Returns their count. */
export async function removeDeletedRecords(transaction, deletedIds, ownerKey) {
  const rows = await transaction
    .select({ id: records.id })
    .from(records)
    .where(and(inArray(records.id, deletedIds), eq(records.ownerKey, ownerKey), eq(records.status, 'filed')));
  const ids = rows.map(({ id }) => id);
  await deleteRows(transaction, ids);
  return ids.length;
}

/** Resolves a refusal by taking the workspace's version, or its deletion. */
export async function acceptWorkspaceVersion(transaction, id) {
  const record = await findRecord(transaction, id);
  if (record?.refusal === 'conflict')
    await replaceRows(transaction, [{ ...record, ...record.refusalDetails, status: 'filed' }]);
  else if (record?.refusal === 'gone') await deleteRows(transaction, [id]);
  else return;
  await deleteOutboxEntry(transaction, id);
}

/** Resolves a refusal in favour of this phone and returns the record's id. A deleted id is replaced by `newId`. */
export async function keepPhoneVersion(transaction, id, newId, change) {
  const record = await requireRecord(transaction, id);
  if (record.refusal === 'gone') {
    await acceptWorkspaceVersion(transaction, id);
    await writeNextRevision(transaction, { ...record, id: newId, remoteId: null, revision: 0 }, change);
    await transaction.update(tasks).set({ sourceId: newId }).where(eq(tasks.sourceId, id));
    return newId;
  }
  if (record.refusal === 'conflict') {
    const workspaceRevision = record.refusalDetails.revision;
    await writeNextRevision(transaction, { ...record, revision: Math.max(record.revision, workspaceRevision) }, change);
    await setBaseRevision(transaction, id, workspaceRevision);
  }
  return id;
}

import { randomUUID } from 'node:crypto';
import { buildSearchText } from '@roadlark/assistant/records';
import { RoadlarkError, isSameRecordContent, pickRecordContent } from '@roadlark/protocol';
import { lockKey } from '../../repositories/advisoryLocks.js';
import { deleteRecordByKey, getRecordByKey, hasTombstone, upsertRecord } from '../../repositories/recordRepository.js';
import { enqueueRecordEvent } from '../webhooks/deliveryQueue.js';

/** PostgreSQL stores neither NUL nor a lone surrogate, and one of them in pasted text must not block a report. */
function toStorableContent(upload) {
  const cleanValue = (_key, value) =>
    typeof value === 'string' ? value.toWellFormed().replaceAll('\0', '\uFFFD') : value;
  return JSON.parse(JSON.stringify(pickRecordContent(upload), cleanValue));
}

function withRecordLock({ database }, { workspaceId, memberId }, id, callback) {
  return database.withWorkspace(workspaceId, async (transaction) => {
    await lockKey(transaction, `${memberId}:${id}`);
    return callback(transaction, { memberId, id });
  });
}

function assertNoConflict(upload, { changeId, ...record }, isSameContent) {
  const hasUnseenChange =
    upload.baseRevision != null && record.revision > upload.baseRevision && (!changeId || changeId !== upload.changeId);
  const isDivergent = !isSameContent && (upload.revision === record.revision || hasUnseenChange);
  if (upload.revision < record.revision || isDivergent) {
    const message = `revision ${upload.revision} conflicts with the stored revision ${record.revision}`;
    throw new RoadlarkError('CONFLICT', message, { record });
  }
}

/** Creates or updates the record `upload.id` of the member and returns its `remoteId`. Throws `CONFLICT` or `GONE`. */
export function fileRecord(dependencies, auth, upload) {
  const content = toStorableContent(upload);
  return withRecordLock(dependencies, auth, upload.id, async (transaction, key) => {
    const storedRecord = await getRecordByKey(transaction, key);
    if (!storedRecord && (await hasTombstone(transaction, key))) {
      throw new RoadlarkError('GONE', `record ${upload.id} was deleted`);
    }
    const isSameContent = Boolean(storedRecord) && isSameRecordContent(storedRecord, content);
    if (storedRecord) assertNoConflict(upload, storedRecord, isSameContent);
    if (upload.revision === storedRecord?.revision) return storedRecord.remoteId;

    const record = {
      remoteId: storedRecord?.remoteId ?? randomUUID(),
      revision: upload.revision,
      ...content,
      createdAt: storedRecord?.createdAt ?? new Date(upload.createdAt),
      updatedAt: new Date(upload.updatedAt),
    };
    const descriptions = content.lineItems.map((lineItem) => lineItem.description);
    const searchText = buildSearchText([content.customer, content.title, content.body, ...descriptions]);
    const { contactId = null, changeId = null } = upload;
    await upsertRecord(transaction, { ...key, ...record, contactId, changeId, searchText });
    if (!isSameContent) {
      const eventType = storedRecord ? 'record.updated' : 'record.created';
      await enqueueRecordEvent(dependencies, transaction, { eventType, memberId: key.memberId, record });
    }
    return record.remoteId;
  });
}

export function deleteRecord(dependencies, auth, id) {
  return withRecordLock(dependencies, auth, id, async (transaction, key) => {
    const deletedRecord = await deleteRecordByKey(transaction, key);
    if (!deletedRecord) return;
    const { remoteId, revision, type, customer } = deletedRecord;
    const record = { remoteId, revision: revision + 1, type, customer };
    await enqueueRecordEvent(dependencies, transaction, {
      eventType: 'record.deleted',
      memberId: key.memberId,
      record,
    });
  });
}

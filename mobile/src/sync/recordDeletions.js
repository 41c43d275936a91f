import { deletedRecordPageSchema } from '@roadlark/protocol';
import { removeDeletedRecords } from '../db/repositories/recordRepository';
import { listStoredKeys } from '../db/repositories/storedValueRepository';
import { getRecoveryKey } from '../records/formSubject';

/** Unsaved input in a record's form counts as an unsent change. */
async function applyDeletionPage(transaction, { items }, ownerKey) {
  const storedKeys = await listStoredKeys(transaction);
  const deletedIds = items.map(({ id }) => id).filter((id) => !storedKeys.includes(getRecoveryKey(id)));
  return removeDeletedRecords(transaction, deletedIds, ownerKey);
}

/** Removes the records that the member deleted on another phone. After a failed request the next check does it. */
export async function applyRemoteDeletions({ database, session, invalidateTags }, ownerKey) {
  let cursor = '';
  while (cursor !== null) {
    const path = `/records/deleted?cursor=${encodeURIComponent(cursor)}`;
    const page = await session.request('GET', path, { ownerKey, schema: deletedRecordPageSchema }).catch(() => null);
    if (!page) return;
    const removedCount = await database.transaction((transaction) => applyDeletionPage(transaction, page, ownerKey));
    if (removedCount > 0) invalidateTags(['Record', 'Activity']);
    cursor = page.nextCursor;
  }
}

import { recordPageSchema } from '@roadlark/protocol';
import { listFiledRecordIds } from '../db/repositories/recordQueryRepository';
import { mergeFiledRecords, requeueFiledRecord } from '../db/repositories/recordRepository';
import { readStoredValue, writeStoredValue } from '../db/repositories/storedValueRepository';
import { addMilliseconds } from '../domain/localCalendar';
import { computeUploadDelayMs } from '../domain/recordRules';

const STORAGE_KEY = 'recordRestore';
// A batch costs one transaction and one refresh of the screens, and holds back the outbox while it is downloaded.
const BATCH_PAGE_COUNT = 10;

/** Returns `{ cursor, failureCount, nextAttemptAt }` for `ownerKey`; `nextAttemptAt` is null once it is complete. */
export async function readRestoreProgress(database, ownerKey) {
  const progress = await readStoredValue(database, STORAGE_KEY);
  if (progress?.ownerKey === ownerKey) return progress;
  return { ownerKey, cursor: '', failureCount: 0, nextAttemptAt: new Date(0).toISOString() };
}

export const resetRestoreProgress = (database) => writeStoredValue(database, STORAGE_KEY, null);

/** Returns the pages from `cursor` on. `hasFailed` means that a request failed after these pages. */
async function downloadBatch(session, ownerKey, cursor) {
  const pages = [];
  let nextCursor = cursor;
  while (nextCursor !== null && pages.length < BATCH_PAGE_COUNT) {
    const path = `/records?cursor=${encodeURIComponent(nextCursor)}`;
    const page = await session.request('GET', path, { ownerKey, schema: recordPageSchema }).catch(() => null);
    if (!page) return { pages, nextCursor, hasFailed: true };
    pages.push(page.items);
    ({ nextCursor } = page);
  }
  return { pages, nextCursor, hasFailed: false };
}

/**
 * Stores `pages` and returns the ids of the filed records that no page has listed yet. After the last page these are
 * sent again, because the workspace has lost them, for example by going back to a backup.
 */
async function storeBatch(transaction, { pages, nextCursor }, { ownerKey, unlistedIds }, change) {
  const expectedIds = unlistedIds ?? (await listFiledRecordIds(transaction, ownerKey));
  const listedIds = new Set(pages.flat().map(({ id }) => id));
  const remainingIds = expectedIds.filter((id) => !listedIds.has(id));
  for (const page of pages) await mergeFiledRecords(transaction, page, ownerKey, change);
  if (nextCursor !== null) return remainingIds;
  for (const id of remainingIds) await requeueFiledRecord(transaction, id, change);
  return [];
}

/** Downloads the next batch of the member's records if one is due, and returns when the following one is, or null. */
export async function restoreNextBatch({ database, session, services, invalidateTags }, ownerKey, { ignoresBackoff }) {
  const progress = await readRestoreProgress(database, ownerKey);
  const now = services.clock.now().toISOString();
  if (!progress.nextAttemptAt || (progress.nextAttemptAt > now && !ignoresBackoff)) return progress.nextAttemptAt;

  const batch = await downloadBatch(session, ownerKey, progress.cursor);
  const cursor = batch.nextCursor;
  const failureCount = batch.hasFailed ? progress.failureCount + 1 : 0;
  const nextAttemptAt = batch.hasFailed ? addMilliseconds(now, computeUploadDelayMs(failureCount)) : cursor && now;
  await database.transaction(async (transaction) => {
    const unlistedIds = await storeBatch(transaction, batch, progress, { now, changeId: services.createId() });
    await writeStoredValue(transaction, STORAGE_KEY, { ownerKey, cursor, failureCount, nextAttemptAt, unlistedIds });
  });
  invalidateTags(['Record', 'Activity']);
  return nextAttemptAt;
}

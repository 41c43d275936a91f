import { recordPageSchema } from '@roadlark/protocol';
import { mergeFiledRecords } from '../db/repositories/recordRepository';
import { readStoredValue, writeStoredValue } from '../db/repositories/storedValueRepository';
import { addMilliseconds } from '../domain/localCalendar';
import { computeUploadDelayMs } from '../domain/recordRules';

const STORAGE_KEY = 'recordRestore';

/** Returns `{ cursor, failureCount, nextAttemptAt }` for `ownerKey`; `nextAttemptAt` is null once it is complete. */
export async function readRestoreProgress(database, ownerKey) {
  const progress = await readStoredValue(database, STORAGE_KEY);
  if (progress?.ownerKey === ownerKey) return progress;
  return { ownerKey, cursor: '', failureCount: 0, nextAttemptAt: new Date(0).toISOString() };
}

export const resetRestoreProgress = (database) => writeStoredValue(database, STORAGE_KEY, null);

/** Downloads the next page of the member's records if one is due, and returns when the following one is, or null. */
export async function restoreNextPage({ database, session, services, invalidateTags }, ownerKey, { ignoresBackoff }) {
  const progress = await readRestoreProgress(database, ownerKey);
  const now = services.clock.now().toISOString();
  if (!progress.nextAttemptAt || (progress.nextAttemptAt > now && !ignoresBackoff)) return progress.nextAttemptAt;

  const path = `/records?cursor=${encodeURIComponent(progress.cursor)}`;
  const page = await session.request('GET', path, { ownerKey, schema: recordPageSchema }).catch(() => null);
  const failureCount = progress.failureCount + 1;
  const nextProgress = page
    ? { ownerKey, cursor: page.nextCursor, failureCount: 0, nextAttemptAt: page.nextCursor && now }
    : { ...progress, failureCount, nextAttemptAt: addMilliseconds(now, computeUploadDelayMs(failureCount)) };
  await database.transaction(async (transaction) => {
    if (page) await mergeFiledRecords(transaction, page.items, ownerKey);
    await writeStoredValue(transaction, STORAGE_KEY, nextProgress);
  });
  invalidateTags(['Record', 'Activity']);
  return nextProgress.nextAttemptAt;
}

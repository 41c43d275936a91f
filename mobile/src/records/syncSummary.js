import { countPostponedEntries, listRefusedEntries } from '../db/repositories/outboxRepository';
import { countLocalRecords } from '../db/repositories/recordQueryRepository';
import { readStoredValue, writeStoredValue } from '../db/repositories/storedValueRepository';
import { selectOwnerKey } from '../redux/slices/workspaceSlice';
import { readRestoreProgress } from '../sync/recordRestore';

const ANSWERED_OWNER_KEY = 'uploadQuestionOwner';

async function setAnsweredOwner({ database, invalidateTags }, ownerKey) {
  await writeStoredValue(database, ANSWERED_OWNER_KEY, ownerKey);
  invalidateTags(['Record']);
}

export const closeUploadQuestion = (runtime) => setAnsweredOwner(runtime, runtime.select(selectOwnerKey));
export const reopenUploadQuestion = (runtime) => setAnsweredOwner(runtime, null);

/** Returns what the user has to know or decide about the connected workspace's records, or null in demo mode. */
export async function getSyncSummary({ database, select }) {
  const ownerKey = select(selectOwnerKey);
  if (!ownerKey) return null;
  const localCount = await countLocalRecords(database);

  return {
    localCount,
    refusedEntries: await listRefusedEntries(database, ownerKey),
    waitingCount: await countPostponedEntries(database, ownerKey),
    isRestoring: (await readRestoreProgress(database, ownerKey)).nextAttemptAt !== null,
    isUploadQuestionOpen: localCount > 0 && (await readStoredValue(database, ANSWERED_OWNER_KEY)) !== ownerKey,
  };
}

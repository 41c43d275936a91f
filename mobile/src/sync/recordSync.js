import { countOutboxEntries, findNextAttemptAt, makeEntriesDue } from '../db/repositories/outboxRepository';
import { createSerialQueue } from '../domain/serialQueue';
import { reopenUploadQuestion } from '../records/syncSummary';
import { selectIsOnline, selectOwnerKey } from '../redux/slices/workspaceSlice';
import { applyRemoteDeletions } from './recordDeletions';
import { flushOutbox } from './recordOutbox';
import { resetRestoreProgress, restoreNextBatch } from './recordRestore';

const MAX_TIMER_DELAY_MS = 3_600_000;

/**
 * Schedules the outbox and the restore. They share one queue, so that a page which was downloaded before a deletion
 * is never stored after that deletion has been acknowledged.
 */
export function createRecordSync(runtime) {
  const { database, services, select, observe, invalidateTags, reportError } = runtime;
  const enqueueJob = createSerialQueue();
  let queuedPass = null;
  let timer;
  let isStopped = false;

  function scheduleNextPass(dueInstants) {
    const [dueAt] = dueInstants.filter(Boolean).sort();
    if (!dueAt || isStopped) return;
    const delayMs = Date.parse(dueAt) - services.clock.now().getTime();
    timer = setTimeout(() => requestSync(), Math.min(Math.max(delayMs, 0), MAX_TIMER_DELAY_MS));
  }

  async function runPass({ ignoresBackoff, includesRejected, checksDeletions, restartsRestore }) {
    clearTimeout(timer);
    if (restartsRestore) await resetRestoreProgress(database);
    const ownerKey = select(selectOwnerKey);
    if (!ownerKey) return;
    if (ignoresBackoff) {
      await makeEntriesDue(database, ownerKey, { now: services.clock.now().toISOString(), includesRejected });
    }
    await flushOutbox(runtime, ownerKey);
    // The restore sends unlisted records again, so those that were deleted must be removed before it.
    if (checksDeletions) await applyRemoteDeletions(runtime, ownerKey);
    const restoreDueAt = await restoreNextBatch(runtime, ownerKey, { ignoresBackoff });
    scheduleNextPass([restoreDueAt, await findNextAttemptAt(database, ownerKey)]);
  }

  /** Resolves after a pass that started later than this call. Calls made during a pass share the next one. */
  function requestSync(options) {
    queuedPass ??= {
      options: {},
      completion: enqueueJob(() => {
        const pass = queuedPass;
        queuedPass = null;
        return isStopped ? null : runPass(pass.options);
      }).catch(reportError),
    };
    Object.assign(queuedPass.options, options);
    return queuedPass.completion;
  }

  /** Runs `writeRecords(transaction, change)` in one transaction, then refreshes the screens and starts the upload. */
  async function commitChange(writeRecords) {
    const change = { now: services.clock.now().toISOString(), changeId: services.createId() };
    const result = await database.transaction((transaction) => writeRecords(transaction, change));
    invalidateTags(['Record', 'Activity']);
    requestSync();
    return result;
  }

  /** Also downloads what the member has filed from another phone. */
  const refreshRecords = () => requestSync({ ignoresBackoff: true, checksDeletions: true, restartsRestore: true });

  function handleOwnerChange() {
    reopenUploadQuestion(runtime).catch(reportError);
    refreshRecords();
  }

  function startModule() {
    const syncWithoutBackoff = () => requestSync({ ignoresBackoff: true, checksDeletions: true });
    syncWithoutBackoff();
    return [
      observe(selectOwnerKey, handleOwnerChange),
      observe(selectIsOnline, (isOnline) => isOnline && syncWithoutBackoff()),
      services.network.subscribe(syncWithoutBackoff),
      services.appState.subscribe((state) => state === 'active' && syncWithoutBackoff()),
      function stopTimer() {
        isStopped = true;
        clearTimeout(timer);
      },
    ];
  }

  return {
    startModule,
    commitChange,
    requestSync,
    retryNow: () => requestSync({ ignoresBackoff: true, includesRejected: true }),
    refreshRecords,
    /** Counts the unsent changes for the connected workspace, or with `includesAllOwners` for every workspace. */
    countUnsentRecords: async ({ includesAllOwners = false } = {}) =>
      countOutboxEntries(database, includesAllOwners ? null : select(selectOwnerKey)),
  };
}

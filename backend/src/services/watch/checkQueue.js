import { lockDueSources, updateSource } from '../../repositories/watch/sourceRepository.js';
import { listWorkspaces } from '../../repositories/workspaceRepository.js';

export const CHECK_QUEUE = 'watch-check';

const CHECK_INTERVAL_MS = 3600_000;
const MAX_BACKOFF_MS = 24 * 3600_000;

/** Returns the time of the next check: in an hour, doubling with each failure after the first up to a day. */
export function computeNextCheckAt(now, failureCount = 0) {
  return new Date(now.getTime() + Math.min(CHECK_INTERVAL_MS * 2 ** Math.max(failureCount - 1, 0), MAX_BACKOFF_MS));
}

/** Queues a check, which supersedes any earlier job. If the job is lost, the source becomes due again. */
export async function enqueueCheck({ clock, jobQueue }, transaction, sourceId, { delaySeconds = 0 } = {}) {
  const data = { workspaceId: transaction.workspaceId, sourceId };
  const jobId = await jobQueue.send(CHECK_QUEUE, data, { transaction, startAfter: delaySeconds });
  await updateSource(transaction, sourceId, { jobId, nextCheckAt: computeNextCheckAt(clock.now()) });
}

export async function enqueueDueChecks(dependencies) {
  const { database, clock } = dependencies;
  for (const workspace of await listWorkspaces(database)) {
    await database.withWorkspace(workspace.id, async (transaction) => {
      for (const { id } of await lockDueSources(transaction, clock.now()))
        await enqueueCheck(dependencies, transaction, id);
    });
  }
}

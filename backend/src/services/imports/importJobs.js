import { RoadlarkError } from '@roadlark/protocol';
import { isTransientError } from '../../core/connections.js';
import {
  claimInterruptedImports,
  deleteAbandonedUploads,
  startImportAttempt,
  updateImport,
} from '../../repositories/importRepository.js';
import { listWorkspaces } from '../../repositories/workspaceRepository.js';
import { buildMissingRollups } from '../sales/salesChange.js';
import { serializeError } from './importErrors.js';
import { checkSales, importSales } from './importSales.js';
import { openUploadedFile } from './uploads.js';

export const IMPORT_QUEUE = 'sales-import';

const HEARTBEAT_INTERVAL_MS = 500;
const HEARTBEAT_TIMEOUT_SECONDS = 30;
// A file that crashes its process must not crash one after another.
const MAX_ATTEMPT_COUNT = 3;
const UPLOAD_RETENTION_SECONDS = 24 * 60 * 60;

export function enqueueImport({ jobQueue }, transaction, { id: importId, attemptCount }) {
  return jobQueue.send(IMPORT_QUEUE, { workspaceId: transaction.workspaceId, importId, attemptCount }, { transaction });
}

/** Calls `saveProgress(percent)` periodically, which also shows that the job is alive. */
function startHeartbeat({ logger }, saveProgress) {
  let progressPercent = 0;
  let runningSave = null;
  const timer = setInterval(() => {
    runningSave ??= saveProgress(progressPercent)
      .catch((error) => logger.warn({ error }, 'import progress was not saved'))
      .finally(() => (runningSave = null));
  }, HEARTBEAT_INTERVAL_MS);
  return {
    onProgress: (percent) => (progressPercent = Math.max(progressPercent, percent)),
    stopHeartbeat: () => clearInterval(timer),
  };
}

/** Checks or imports an upload, as its status says. A repeated job does nothing. */
export async function runImportJob(dependencies, { workspaceId, importId, attemptCount }) {
  const { database, logger } = dependencies;
  const upload = await database.withWorkspace(workspaceId, (transaction) =>
    startImportAttempt(transaction, { id: importId, attemptCount }),
  );
  if (!upload) return;
  const importFilter = { id: importId, statuses: [upload.status] };
  const saveFields = (fields) =>
    database.withWorkspace(workspaceId, (transaction) => updateImport(transaction, importFilter, fields));
  const { onProgress, stopHeartbeat } = startHeartbeat(dependencies, (progressPercent) =>
    saveFields({ progressPercent }),
  );
  const request = { file: openUploadedFile(dependencies, upload), options: upload.options, importId, onProgress };
  try {
    if (attemptCount >= MAX_ATTEMPT_COUNT) {
      throw new RoadlarkError('INTERNAL_ERROR', `import ${importId} was interrupted ${attemptCount} times`);
    }
    if (upload.status === 'importing') await importSales(dependencies, workspaceId, request);
    else await saveFields({ status: 'checked', summary: await checkSales(dependencies, workspaceId, request) });
  } catch (error) {
    if (!(error instanceof RoadlarkError)) logger.error({ error, importId }, 'import failed');
    // The status stays, so `recoverImports` starts the next attempt.
    if (isTransientError(error)) return;
    await saveFields({ status: 'uploaded', summary: null, error: serializeError(error) });
  } finally {
    stopHeartbeat();
  }
}

/** Resumes the jobs and rollups of processes that died, and deletes uploads that were never imported. */
export async function recoverImports(dependencies) {
  for (const workspace of await listWorkspaces(dependencies.database)) {
    await dependencies.database.withWorkspace(workspace.id, async (transaction) => {
      await deleteAbandonedUploads(transaction, UPLOAD_RETENTION_SECONDS);
      for (const row of await claimInterruptedImports(transaction, HEARTBEAT_TIMEOUT_SECONDS)) {
        await enqueueImport(dependencies, transaction, row);
      }
    });
    await buildMissingRollups(dependencies, workspace.id);
  }
}

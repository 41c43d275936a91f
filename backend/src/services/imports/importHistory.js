import { RoadlarkError } from '@roadlark/protocol';
import { assertFound } from '../../core/errors.js';
import {
  FINISHED_STATUSES,
  RUNNING_STATUSES,
  getImport,
  getLatestImport,
  listImports,
  updateImport,
} from '../../repositories/importRepository.js';
import { deleteValues } from '../../repositories/sales/datasetRepository.js';
import { deleteLines, restoreArchivedLines } from '../../repositories/sales/lineRepository.js';
import { changeSales } from '../sales/salesChange.js';

/** Returns the fields of an import row that the web workspace shows. */
export function toImportResponse({
  workspaceId,
  memberId,
  contentHash,
  attemptCount,
  dataVersion,
  isRevertible,
  updatedAt,
  ...fields
}) {
  return fields;
}

export async function getImportStatus({ database }, workspaceId, id) {
  const row = await database.withWorkspace(workspaceId, (transaction) => getImport(transaction, id));
  return toImportResponse(assertFound(row, 'import'));
}

/** Returns finished imports as `items`, newest first, and unfinished ones as `pendingItems`. */
export function getImportHistory({ database }, workspaceId) {
  return database.withWorkspace(workspaceId, async (transaction) => {
    const rows = await listImports(transaction, FINISHED_STATUSES);
    const pendingRows = await listImports(transaction, ['uploaded', 'checked', ...RUNNING_STATUSES]);
    const latestRow = rows.find(({ status }) => status === 'completed');
    const items = rows.map((row) => {
      const { skippedRows, headers, ...summary } = row.summary;
      return { ...toImportResponse(row), summary, canRevert: row === latestRow && row.isRevertible };
    });
    return { items, pendingItems: pendingRows.map(({ id, fileName, status }) => ({ id, fileName, status })) };
  });
}

/** Removes the lines of the latest import and restores those that it replaced. */
export async function revertImport(dependencies, workspaceId, id) {
  // Waiting for a running import would hold a pooled connection for its whole duration.
  const [runningImport] = await dependencies.database.withWorkspace(workspaceId, (transaction) =>
    listImports(transaction, ['importing'], 1),
  );
  if (runningImport) throw new RoadlarkError('CONFLICT', `import ${runningImport.id} is still running`);

  await changeSales(dependencies, workspaceId, async (transaction) => {
    const { dataVersion, isRevertible } = assertFound(await getImport(transaction, id), 'import');
    if ((await getLatestImport(transaction))?.id !== id || !isRevertible) {
      throw new RoadlarkError(
        'CONFLICT',
        'only the latest import can be reverted, while the lines it replaced are kept',
      );
    }
    const replacedRowCount = await deleteLines(transaction, dataVersion);
    await deleteValues(transaction, dataVersion);
    const rowCount = await restoreArchivedLines(transaction);
    await updateImport(transaction, { id, statuses: ['completed'] }, { status: 'reverted' });
    return { rowCount, replacedRowCount };
  });
}

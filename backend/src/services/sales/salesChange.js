import { lockKey } from '../../repositories/advisoryLocks.js';
import { getDataset, saveDataset } from '../../repositories/sales/datasetRepository.js';
import { rebuildRollups, summarizeRollups } from '../../repositories/sales/rollupRepository.js';

/**
 * Runs `changeLines(transaction, dataVersion)` and rebuilds the rollups in one transaction, after any other change
 * of the workspace's sales. Readers see the previous data until it commits.
 */
export async function changeSales({ database, logger }, workspaceId, changeLines) {
  const result = await database.withWorkspace(workspaceId, async (transaction) => {
    await lockKey(transaction, 'sales');
    const dataVersion = (await getDataset(transaction)).dataVersion + 1;
    const changeResult = await changeLines(transaction, dataVersion);
    const rollupRowCounts = await rebuildRollups(transaction);
    await saveDataset(transaction, { dataVersion, rollupRowCounts, ...(await summarizeRollups(transaction)) });
    return changeResult;
  });
  // The change is committed, so a failure here must not be reported as a failed import.
  await database
    .runAsOwner('VACUUM (ANALYZE, TRUNCATE false) sales_lines, sales_rollups')
    .catch((error) => logger.warn({ error }, 'sales statistics were not updated'));
  return result;
}

import pLimit from 'p-limit';
import { lockKey } from '../../repositories/advisoryLocks.js';
import { getDataset, publishRollups, saveDataset } from '../../repositories/sales/datasetRepository.js';
import { getLineDateRange } from '../../repositories/sales/lineRepository.js';
import { ROLLUPS, ROLLUP_GROUPS } from '../../repositories/sales/rollupDefinitions.js';
import { rebuildRollups } from '../../repositories/sales/rollupRepository.js';

const MAX_CONCURRENT_BUILDS = 4;

const lacksRollups = ({ dataVersion, rollupRowCounts }, rollups) =>
  dataVersion > 0 && rollups.some(({ id }) => !(id in rollupRowCounts));

async function buildGroup(transaction, rollups) {
  await lockKey(transaction, `rollup:${rollups[0].id}`);
  const dataset = await getDataset(transaction);
  if (!lacksRollups(dataset, rollups)) return;
  await publishRollups(transaction, dataset.dataVersion, await rebuildRollups(transaction, rollups));
}

/** Builds the rollups that the workspace's current lines lack, concurrently, and updates the table statistics. */
export async function buildMissingRollups({ config, database, eventBus }, workspaceId) {
  if (!lacksRollups(await database.withWorkspace(workspaceId, getDataset), ROLLUPS)) return;
  const limitConcurrency = pLimit(Math.min(MAX_CONCURRENT_BUILDS, Math.floor(config.databasePoolSize / 2)));
  const vacuumTable = (tableName) => database.runAsOwner(`VACUUM (ANALYZE, TRUNCATE false) ${tableName}`);
  await Promise.all([
    ...ROLLUP_GROUPS.map((rollups) =>
      limitConcurrency(() => database.withWorkspace(workspaceId, (transaction) => buildGroup(transaction, rollups))),
    ),
    limitConcurrency(vacuumTable, 'sales_lines'),
  ]);
  await vacuumTable('sales_rollups');
  await database.withWorkspace(workspaceId, (transaction) => eventBus.publish(transaction, 'rollupsBuilt'));
}

/**
 * Runs `changeLines(transaction, dataVersion)` in one transaction, after any other change of the workspace's sales,
 * then rebuilds the rollups. Readers see the previous data until the commit, and scan lines until the rollups exist.
 * The result of `changeLines` counts the lines it added as `rowCount` and those it removed as `replacedRowCount`.
 */
export async function changeSales(dependencies, workspaceId, changeLines) {
  const result = await dependencies.database.withWorkspace(workspaceId, async (transaction) => {
    await lockKey(transaction, 'sales');
    const dataset = await getDataset(transaction);
    const dataVersion = dataset.dataVersion + 1;
    const changeResult = await changeLines(transaction, dataVersion);
    const lineCount = dataset.lineCount + changeResult.rowCount - changeResult.replacedRowCount;
    const { firstDate, lastDate } = await getLineDateRange(transaction);
    await saveDataset(transaction, { dataVersion, lineCount, firstDate, lastDate, rollupRowCounts: {} });
    return changeResult;
  });
  // The change is committed, so this failure is not the caller's; the recovery job tries again.
  await buildMissingRollups(dependencies, workspaceId).catch((error) =>
    dependencies.logger.error({ error }, 'rollups were not built'),
  );
  return result;
}

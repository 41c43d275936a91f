import { RoadlarkError } from '@roadlark/protocol';
import pLimit from 'p-limit';
import { runAggregateQuery } from './aggregateQuery.js';
import { getOrLoad, getSynonymChangeCount, loadDataset } from './datasetCache.js';
import { buildCatalog } from './salesCatalog.js';

export const SALES_CHANGED = 'SALES_CHANGED';

// Further queries wait outside the pool, where they would time out and delay the filing of records.
const MAX_POOL_SHARE = 0.7;

const limitersByDependencies = new WeakMap();

function limitConcurrency(dependencies, operation) {
  if (!limitersByDependencies.has(dependencies)) {
    limitersByDependencies.set(dependencies, pLimit(Math.floor(dependencies.config.databasePoolSize * MAX_POOL_SHARE)));
  }
  return limitersByDependencies.get(dependencies)(operation);
}

/** Returns the assistant's `SalesSource` over the workspace's lines in PostgreSQL, restricted to `salesScope`. */
export function createSalesSource(dependencies, { workspaceId, salesScope }, { signal, checkDataVersion } = {}) {
  const scopeFilters = salesScope.type === 'all' ? [] : [{ field: salesScope.type, values: salesScope.values }];

  function withSnapshot(callback) {
    async function readSnapshot(transaction) {
      const dataset = await loadDataset(dependencies, transaction);
      checkDataVersion?.(dataset.dataVersion);
      const queryAggregates = (query) =>
        runAggregateQuery(transaction, dataset, { ...query, filters: [...scopeFilters, ...(query.filters ?? [])] });
      return callback({ transaction, dataset, queryAggregates });
    }
    return limitConcurrency(dependencies, () => {
      signal?.throwIfAborted();
      return dependencies.database.withWorkspace(workspaceId, readSnapshot, { isSnapshot: true });
    });
  }

  return {
    getCatalog() {
      // The count is read before the snapshot, so a catalog with outdated synonyms gets an outdated key.
      const key = JSON.stringify([getSynonymChangeCount(dependencies, workspaceId), scopeFilters]);
      return withSnapshot(({ transaction, dataset, queryAggregates }) =>
        getOrLoad(dataset.catalogs, key, () => buildCatalog(transaction, dataset, queryAggregates)),
      );
    },
    queryAggregates: (query) => withSnapshot(({ queryAggregates }) => queryAggregates(query)),
  };
}

/**
 * Runs `readSales(salesSource)` on one version of the data, since a share or a growth rate across two would be wrong.
 * After an import or a revert, the source throws `SALES_CHANGED`, on which `readSales` runs again.
 */
export async function withConsistentSales(dependencies, auth, readSales, { signal } = {}) {
  for (;;) {
    const dataVersions = new Set();
    function checkDataVersion(dataVersion) {
      if (dataVersions.add(dataVersion).size > 1) throw new RoadlarkError(SALES_CHANGED, 'dataVersion has changed');
    }
    try {
      return await readSales(createSalesSource(dependencies, auth, { signal, checkDataVersion }));
    } catch (error) {
      if (error.code !== SALES_CHANGED) throw error;
    }
  }
}

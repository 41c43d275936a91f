import { runAggregateQuery } from './aggregateQuery.js';
import { getOrLoad, loadDataset } from './datasetCache.js';
import { buildCatalog } from './salesCatalog.js';

/** Returns the assistant's `SalesSource` over the workspace's lines in PostgreSQL, restricted to `salesScope`. */
export function createSalesSource(dependencies, { workspaceId, salesScope }) {
  const scopeFilters = salesScope.type === 'all' ? [] : [{ field: salesScope.type, values: salesScope.values }];

  function withSnapshot(callback) {
    async function readSnapshot(transaction) {
      const dataset = await loadDataset(dependencies, transaction);
      const queryAggregates = (query) =>
        runAggregateQuery(transaction, dataset, { ...query, filters: [...scopeFilters, ...(query.filters ?? [])] });
      return callback({ transaction, dataset, queryAggregates });
    }
    return dependencies.database.withWorkspace(workspaceId, readSnapshot, { isSnapshot: true });
  }

  return {
    getCatalog: () =>
      withSnapshot(({ transaction, dataset, queryAggregates }) =>
        getOrLoad(dataset.catalogs, JSON.stringify(scopeFilters), () =>
          buildCatalog(transaction, dataset, queryAggregates),
        ),
      ),
    queryAggregates: (query) => withSnapshot(({ queryAggregates }) => queryAggregates(query)),
  };
}

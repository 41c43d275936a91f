import { getDataset, listValues } from '../../repositories/sales/datasetRepository.js';
import { KEY_FIELDS } from '../../repositories/sales/rollupDefinitions.js';

const cachesByDependencies = new WeakMap();

/** Returns the promise stored under `key`, starting `load` if there is none. A rejected promise is not kept. */
export function getOrLoad(cache, key, load) {
  if (!cache.has(key)) {
    const promise = load();
    cache.set(key, promise);
    promise.catch(() => cache.delete(key));
  }
  return cache.get(key);
}

function getEntriesByWorkspace(dependencies) {
  if (!cachesByDependencies.has(dependencies)) {
    const entries = new Map();
    dependencies.eventBus.subscribe('synonymsChanged', ({ workspaceId }) => entries.get(workspaceId)?.catalogs.clear());
    dependencies.eventBus.subscribe('reconnected', () => entries.clear());
    cachesByDependencies.set(dependencies, entries);
  }
  return cachesByDependencies.get(dependencies);
}

async function loadDictionary(transaction) {
  const namesByKey = new Map();
  const keysByField = new Map(KEY_FIELDS.map((field) => [field, new Map()]));
  for (const { key, field, name } of await listValues(transaction)) {
    namesByKey.set(key, name);
    keysByField.get(field).set(name, key);
  }
  return { namesByKey, keysByField };
}

/**
 * Returns the `sales_datasets` row that the snapshot `transaction` sees, with the dictionary and the map of catalogs
 * that are cached for its `dataVersion`. Reading the version each time keeps the cache fresh across processes.
 */
export async function loadDataset(dependencies, transaction) {
  const entries = getEntriesByWorkspace(dependencies);
  const dataset = await getDataset(transaction);
  let entry = entries.get(transaction.workspaceId);
  if (entry?.dataVersion !== dataset.dataVersion) {
    entry = { dataVersion: dataset.dataVersion, dictionaries: new Map(), catalogs: new Map() };
    entries.set(transaction.workspaceId, entry);
  }
  const dictionary = await getOrLoad(entry.dictionaries, entry.dataVersion, () => loadDictionary(transaction));
  return { ...dataset, ...dictionary, catalogs: entry.catalogs };
}

import { LRUCache } from 'lru-cache';
import { getDataset, listValues } from '../../repositories/sales/datasetRepository.js';
import { KEY_FIELDS } from '../../repositories/sales/rollupDefinitions.js';

// An indexed name takes about 650 bytes, and each sales scope has its own catalog.
const MAX_CATALOG_NAMES_PER_WORKSPACE = 500_000;

const cachesByDependencies = new WeakMap();

/** Returns the value or promise stored under `key`, starting `load` if there is none. A rejected promise is not kept. */
export function getOrLoad(cache, key, load) {
  if (!cache.has(key)) {
    const promise = load();
    cache.set(key, promise);
    promise.then(
      (value) => cache.set(key, value),
      () => cache.delete(key),
    );
  }
  return cache.get(key);
}

function createCatalogCache() {
  const countNames = ({ values = {} }) => Object.values(values).reduce((count, names) => count + names.length, 1);
  return new LRUCache({
    maxSize: MAX_CATALOG_NAMES_PER_WORKSPACE,
    sizeCalculation: (catalog) => Math.min(countNames(catalog), MAX_CATALOG_NAMES_PER_WORKSPACE / 2),
  });
}

function getCache(dependencies) {
  if (!cachesByDependencies.has(dependencies)) {
    const entries = new Map();
    const synonymChangeCounts = new Map();
    dependencies.eventBus.subscribe('synonymsChanged', ({ workspaceId }) => {
      synonymChangeCounts.set(workspaceId, getSynonymChangeCount(dependencies, workspaceId) + 1);
      entries.get(workspaceId)?.catalogs.clear();
    });
    dependencies.eventBus.subscribe('reconnected', () => entries.clear());
    cachesByDependencies.set(dependencies, { entries, synonymChangeCounts });
  }
  return cachesByDependencies.get(dependencies);
}

export function getSynonymChangeCount(dependencies, workspaceId) {
  return getCache(dependencies).synonymChangeCounts.get(workspaceId) ?? 0;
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
  const { entries } = getCache(dependencies);
  const dataset = await getDataset(transaction);
  let entry = entries.get(transaction.workspaceId);
  if (entry?.dataVersion !== dataset.dataVersion) {
    entry = { dataVersion: dataset.dataVersion, dictionaries: new Map(), catalogs: createCatalogCache() };
    entries.set(transaction.workspaceId, entry);
  }
  const dictionary = await getOrLoad(entry.dictionaries, entry.dataVersion, () => loadDictionary(transaction));
  return { ...dataset, ...dictionary, catalogs: entry.catalogs };
}

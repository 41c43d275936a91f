import { setImmediate } from 'node:timers/promises';
import { getCatalogNameIndex } from '@roadlark/assistant';
import { SALES_DIMENSIONS } from '@roadlark/protocol';
import pLimit from 'p-limit';
import { createSalesSource } from './salesSource.js';

/** Returns `{ preloadCatalog(auth), close }`. It builds catalogs and name indexes ahead of a turn, one scope at a time. */
export function createCatalogPreloader(dependencies) {
  const serializePreload = pLimit(1);
  const queuedKeys = new Set();

  async function buildIndexes(key, auth) {
    queuedKeys.delete(key);
    const catalog = await createSalesSource(dependencies, auth).getCatalog();
    for (const field of SALES_DIMENSIONS) {
      getCatalogNameIndex(catalog, field);
      await setImmediate();
    }
  }

  return {
    preloadCatalog(auth) {
      const key = JSON.stringify([auth.workspaceId, auth.salesScope]);
      if (queuedKeys.has(key)) return;
      queuedKeys.add(key);
      serializePreload(buildIndexes, key, auth).catch((error) =>
        dependencies.logger.warn({ error }, 'catalog was not preloaded'),
      );
    },
    close: () => serializePreload.clearQueue(),
  };
}

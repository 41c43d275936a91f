import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { setImmediate } from 'node:timers/promises';
import { Worker } from 'node:worker_threads';
import { LIMITS } from '@roadlark/protocol';
import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import { createImportError, createImportLimitError } from '../importErrors.js';

const WORKER_HEAP_MEGABYTES = 1024;
const MAX_CACHED_CHARACTER_COUNT = 50_000_000;
const CACHE_TTL_MS = 10 * 60_000;

// Each thread can fill its heap, so concurrent previews and imports take turns.
const serializeRead = pLimit(1);

/** The XLSX library parses a whole workbook in memory, so it runs in a thread with a bounded heap. */
async function readSheets(workbookBytes, maxRowCount) {
  const worker = new Worker(new URL('./xlsxThread.js', import.meta.url), {
    workerData: { workbookBytes, maxRowCount },
    resourceLimits: { maxOldGenerationSizeMb: WORKER_HEAP_MEGABYTES },
  });
  try {
    const [result] = await once(worker, 'message');
    return result;
  } catch (error) {
    if (error.code === 'ERR_WORKER_OUT_OF_MEMORY') return { exceededLimit: 'xlsxBytes' };
    throw createImportError('invalidWorkbook');
  } finally {
    await worker.terminate();
  }
}

// The preview, the check and the import of an upload each open the same workbook. The key is its content hash.
const workbookCache = new LRUCache({
  ttl: CACHE_TTL_MS,
  ttlAutopurge: true,
  maxSize: MAX_CACHED_CHARACTER_COUNT,
  sizeCalculation: (sheets) =>
    sheets.flatMap(({ serializedBatches }) => serializedBatches).reduce((size, { length }) => size + length, 1),
});

async function loadSheets(workbookBytes, maxRowCount) {
  const contentHash = createHash('sha256').update(workbookBytes).digest('hex');
  const cachedSheets = workbookCache.get(contentHash);
  if (cachedSheets) return cachedSheets;
  const { sheets, exceededLimit } = await serializeRead(readSheets, workbookBytes, maxRowCount);
  if (exceededLimit) throw createImportLimitError(exceededLimit);
  workbookCache.set(contentHash, sheets);
  return sheets;
}

/** Returns each sheet of the workbook `file` as `{ sheetName, headRows, readRowBatches, currencyCells }`. */
export async function openXlsxTables(file, { headRowCount }) {
  const sheets = await loadSheets(await buffer(file.readChunks()), LIMITS.xlsxRowCount + headRowCount);
  return sheets.map(({ sheetName, serializedBatches, currencyCells }) => ({
    sheetName,
    currencyCells,
    rowLimit: 'xlsxRowCount',
    headRows: JSON.parse(serializedBatches[0] ?? '[]').slice(0, headRowCount),
    async *readRowBatches() {
      for (const serializedBatch of serializedBatches) {
        yield JSON.parse(serializedBatch);
        await setImmediate();
      }
    },
  }));
}

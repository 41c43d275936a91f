import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { setImmediate } from 'node:timers/promises';
import { Worker } from 'node:worker_threads';
import { LIMITS } from '@roadlark/protocol';
import pLimit from 'p-limit';
import { createImportError, createImportLimitError } from '../importErrors.js';

const WORKER_HEAP_MEGABYTES = 1024;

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

/** Returns each sheet of the workbook `file` as `{ sheetName, headRows, readRowBatches, currencyCells }`. */
export async function openXlsxTables(file, { headRowCount }) {
  const workbookBytes = await buffer(file.readChunks());
  const { sheets, exceededLimit } = await serializeRead(readSheets, workbookBytes, LIMITS.xlsxRowCount + headRowCount);
  if (exceededLimit) throw createImportLimitError(exceededLimit);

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

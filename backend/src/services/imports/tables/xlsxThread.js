import { parentPort, workerData } from 'node:worker_threads';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import readWorkbook from 'read-excel-file/node';
import { findCurrencyCells } from './xlsxCurrencyFormats.js';

const MAX_UNCOMPRESSED_BYTES = 300 * 1024 * 1024;
const BATCH_ROW_COUNT = 1000;
const WORKBOOK_PATH = 'xl/workbook.xml';

function normalizeCell(cell) {
  // Rounding to the second keeps a serial such as 45291.99999999 on the day that Excel shows.
  if (cell instanceof Date) return new Date(cell.getTime() + 500).toJSON()?.slice(0, 10) ?? '#VALUE!';
  return typeof cell === 'number' ? cell : String(cell ?? '');
}

function serializeBatches(records) {
  const rows = records.map((cells, index) => ({ lineNumber: index + 1, cells: cells.map(normalizeCell) }));
  return Array.from({ length: Math.ceil(rows.length / BATCH_ROW_COUNT) }, (_, batchIndex) =>
    JSON.stringify(rows.slice(batchIndex * BATCH_ROW_COUNT, (batchIndex + 1) * BATCH_ROW_COUNT)),
  );
}

async function readSheets({ workbookBytes, maxRowCount }) {
  let uncompressedBytes = 0;
  const entries = unzipSync(workbookBytes, {
    filter({ name, originalSize }) {
      if (!/\.(?:xml|rels)$/.test(name)) return false;
      uncompressedBytes += originalSize;
      return uncompressedBytes <= MAX_UNCOMPRESSED_BYTES;
    },
  });
  if (uncompressedBytes > MAX_UNCOMPRESSED_BYTES) return { exceededLimit: 'xlsxBytes' };
  const readEntry = (path) => (entries[path] ? strFromU8(entries[path]) : '');
  const countRows = (path) => readEntry(path).match(/<\/(?:\w+:)?row>/g)?.length ?? 0;
  if (Object.keys(entries).some((path) => countRows(path) > maxRowCount)) return { exceededLimit: 'xlsxRowCount' };

  // read-excel-file recognises the 1904 date system only as "1" and would read "true" four years early.
  entries[WORKBOOK_PATH] = strToU8(readEntry(WORKBOOK_PATH).replace(/date1904=["']true["']/, 'date1904="1"'));
  const sheets = await readWorkbook(Buffer.from(zipSync(entries, { level: 0 }).buffer));
  return {
    sheets: sheets.map(({ sheet, data }, sheetIndex) => ({
      sheetName: sheet,
      serializedBatches: serializeBatches(data),
      currencyCells: findCurrencyCells(readEntry, sheetIndex),
    })),
  };
}

parentPort.postMessage(await readSheets(workerData));

import { createHash } from 'node:crypto';
import { assertFound } from '../../core/errors.js';
import {
  deleteChunks,
  insertImport,
  listDataVersions,
  markReplacementsFinal,
  updateImport,
} from '../../repositories/importRepository.js';
import {
  archiveLines,
  countRepeatedLines,
  deleteArchivedLines,
  hasLines,
  summarizeLines,
} from '../../repositories/sales/lineRepository.js';
import { changeSales } from '../sales/salesChange.js';
import { fromScaledAmount } from '../sales/scaledAmounts.js';
import { requireWorkspace } from '../workspaceService.js';
import { listMappedHeaders } from './columns/columnMapping.js';
import { createImportError } from './importErrors.js';
import { createLineWriter } from './lineWriter.js';
import { openSalesFile } from './openSalesFile.js';
import { readSalesLines } from './readSalesLines.js';
import { listNameFields } from './rows/lineParser.js';

// Without order ids, a few lines of two branches can be equal by chance.
const MAX_EQUAL_LINE_RATIO = 0.05;

/** Opens `file` for the workspace. `readLines(onLines)` resolves with `{ summary, contentHash }`. */
async function openImport(dependencies, workspaceId, { file, options = {}, onProgress }) {
  const { currency, timeZone } = await requireWorkspace(dependencies, workspaceId);
  const readOptions = { ...options, currency, timeZone, currentYear: dependencies.clock.now().getUTCFullYear() };
  let contentHash;

  async function* readChunks() {
    const hash = createHash('sha256');
    let byteCount = 0;
    for await (const chunk of file.readChunks()) {
      hash.update(chunk);
      byteCount += chunk.length;
      onProgress?.(Math.floor((100 * byteCount) / file.sizeBytes));
      yield chunk;
    }
    contentHash = hash.digest('hex');
  }

  const salesFile = await openSalesFile({ ...file, readChunks }, readOptions);
  const columnSummary = {
    columns: listMappedHeaders(salesFile.mapping),
    headers: salesFile.layout.columns.map(({ header }) => header),
  };
  return {
    nameFields: listNameFields(salesFile.mapping),
    async readLines(onLines) {
      const summary = await readSalesLines(salesFile, readOptions, onLines);
      return { summary: { ...summary, ...columnSummary }, contentHash };
    },
  };
}

async function findOverlap(transaction, dateRange, dataVersion) {
  const { scaledRevenue, ...overlap } = await summarizeLines(transaction, dateRange, dataVersion);
  return overlap.rowCount > 0 ? { ...overlap, totalRevenue: fromScaledAmount(scaledRevenue) } : null;
}

const hasLinesOfFile = async (transaction, contentHash) =>
  hasLines(transaction, await listDataVersions(transaction, contentHash));

async function repeatsEarlierLines(transaction, overlap, dataVersion) {
  const { newLineCount, repeatedLineCount, hasRepeatedOrder } = await countRepeatedLines(
    transaction,
    overlap,
    dataVersion,
  );
  return hasRepeatedOrder || repeatedLineCount > MAX_EQUAL_LINE_RATIO * Math.min(newLineCount, overlap.rowCount);
}

/** Applies `mode` to the earlier lines in the file's date range, and returns how many it replaced. */
async function resolveOverlap(transaction, { summary, contentHash, dataVersion, mode }) {
  await deleteArchivedLines(transaction);
  await markReplacementsFinal(transaction);
  const replacedRowCount = mode === 'replace' ? await archiveLines(transaction, summary, dataVersion) : 0;
  const overlap = mode === 'replace' || dataVersion === 1 ? null : await findOverlap(transaction, summary, dataVersion);
  const isDuplicate =
    (await hasLinesOfFile(transaction, contentHash)) ||
    (overlap && mode === 'append' && (await repeatsEarlierLines(transaction, overlap, dataVersion)));
  if (isDuplicate) throw createImportError('duplicateFile');
  if (overlap && !mode) throw createImportError('overlappingDates', overlap);
  return replacedRowCount;
}

/** Reads the whole file as `importSales` would, without storing it. Returns its summary with `overlap` and `isDuplicate`. */
export async function checkSales(dependencies, workspaceId, request) {
  const { readLines } = await openImport(dependencies, workspaceId, request);
  const { summary, contentHash } = await readLines(() => {});
  return dependencies.database.withWorkspace(workspaceId, async (transaction) => ({
    ...summary,
    overlap: await findOverlap(transaction, summary),
    isDuplicate: await hasLinesOfFile(transaction, contentHash),
  }));
}

/**
 * Imports `file` (`{ fileName, sizeBytes, readChunks() }`) in one transaction and returns its summary. `options`
 * follows `importOptionsSchema`; `importId` names the upload that this completes; `onProgress` receives a percentage.
 */
export async function importSales(dependencies, workspaceId, request) {
  const { file, options, importId } = request;
  const { nameFields, readLines } = await openImport(dependencies, workspaceId, request);
  return changeSales(dependencies, workspaceId, async (transaction, dataVersion) => {
    const lineWriter = await createLineWriter(transaction, { dataVersion, nameFields });
    const { summary, contentHash } = await readLines(lineWriter.writeLines);
    await lineWriter.flush();
    const replacedRowCount = await resolveOverlap(transaction, {
      summary,
      contentHash,
      dataVersion,
      mode: options?.mode,
    });
    const completedAt = dependencies.clock.now();
    const fields = { status: 'completed', summary, contentHash, dataVersion, replacedRowCount, completedAt };
    if (importId) {
      assertFound(await updateImport(transaction, { id: importId, statuses: ['importing'] }, fields), 'running import');
      await deleteChunks(transaction, importId);
    } else {
      await insertImport(transaction, { ...fields, options, fileName: file.fileName, sizeBytes: file.sizeBytes });
    }
    return { ...summary, replacedRowCount };
  });
}

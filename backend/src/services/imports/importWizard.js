import { RoadlarkError } from '@roadlark/protocol';
import { assertFound } from '../../core/errors.js';
import { deleteImport, getImport, listImports, updateImport } from '../../repositories/importRepository.js';
import { getWorkspace } from '../../repositories/workspaceRepository.js';
import { cleanText } from './cells/textCells.js';
import { isSameHeader, listMappedHeaders, resolveMapping } from './columns/columnMapping.js';
import { serializeError, truncateValue } from './importErrors.js';
import { enqueueImport } from './importJobs.js';
import { openSalesFile } from './openSalesFile.js';
import { openUploadedFile } from './uploads.js';

const SAMPLE_ROW_COUNT = 5;
const IDLE_STATUSES = ['uploaded', 'checked'];

async function requireImport(transaction, { id, statuses }) {
  const row = assertFound(await getImport(transaction, id, { isLocked: true }), 'import');
  if (statuses.includes(row.status)) return row;
  throw new RoadlarkError('CONFLICT', `import status must be one of ${statuses.join(', ')}; it is ${row.status}`);
}

/** Returns the mapping of the newest import whose columns the file also has, with proposals for its new columns. */
function findSavedMapping(earlierImports, { layout, mapping: proposedMapping }) {
  for (const { summary } of earlierImports) {
    const { mapping, error } = resolveMapping(layout, summary.columns);
    if (error) continue;
    const isNew = ([, column]) => !summary.headers.some((header) => isSameHeader(header, column.header));
    const additions = Object.fromEntries(Object.entries(proposedMapping).filter(isNew));
    // A better date or amount column makes this another kind of export.
    if (!additions.date && !additions.revenue) return { ...additions, ...mapping };
  }
  return null;
}

/** Returns the headers, sample rows and proposed `columns` of an upload, read with `encoding` and `sheetName`. */
export async function previewImport(dependencies, workspaceId, id, { encoding, sheetName }) {
  const { upload, currency, earlierImports } = await dependencies.database.withWorkspace(
    workspaceId,
    async (transaction) => ({
      upload: await requireImport(transaction, { id, statuses: IDLE_STATUSES }),
      currency: (await getWorkspace(transaction)).currency,
      earlierImports: await listImports(transaction, ['completed']),
    }),
  );
  const salesFile = await openSalesFile(openUploadedFile(dependencies, upload), { encoding, sheetName, currency });
  const { table, layout, mapping, mappingError, sheetNames } = salesFile;
  const savedMapping = findSavedMapping(earlierImports, salesFile);
  return {
    sheetNames,
    sheetName: table.sheetName ?? null,
    headers: layout.columns.map(({ header }) => header),
    sampleRows: layout.sampleRows.slice(0, SAMPLE_ROW_COUNT).map(({ lineNumber, cells }) => ({
      lineNumber,
      cells: layout.columns.map(({ index }) => truncateValue(cleanText(cells[index]))),
    })),
    columns: listMappedHeaders(savedMapping ?? mapping),
    isSavedMapping: savedMapping !== null,
    mappingError: mappingError && !savedMapping ? serializeError(mappingError) : null,
  };
}

function startJob(dependencies, workspaceId, importFilter, getFields) {
  return dependencies.database.withWorkspace(workspaceId, async (transaction) => {
    const fields = getFields(await requireImport(transaction, importFilter));
    const row = await updateImport(transaction, importFilter, {
      ...fields,
      progressPercent: 0,
      attemptCount: 0,
      error: null,
    });
    await enqueueImport(dependencies, transaction, row);
    return row;
  });
}

/** Starts reading the whole upload with `options`, without storing sales. */
export function startCheck(dependencies, workspaceId, id, options) {
  const getFields = () => ({ status: 'checking', options, summary: null });
  return startJob(dependencies, workspaceId, { id, statuses: IDLE_STATUSES }, getFields);
}

/** Starts importing an upload with the options of its check. */
export function startCommit(dependencies, workspaceId, id, { mode }) {
  const getFields = ({ options }) => ({ status: 'importing', options: { ...options, mode } });
  return startJob(dependencies, workspaceId, { id, statuses: ['checked'] }, getFields);
}

export function discardUpload({ database }, workspaceId, id) {
  const importFilter = { id, statuses: [...IDLE_STATUSES, 'checking'] };
  return database.withWorkspace(workspaceId, async (transaction) => {
    await requireImport(transaction, importFilter);
    await deleteImport(transaction, importFilter);
  });
}

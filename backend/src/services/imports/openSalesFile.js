import { LIMITS, RoadlarkError, findMissingSalesField } from '@roadlark/protocol';
import { proposeMapping, resolveMapping } from './columns/columnMapping.js';
import { describeLayout, findHeaderRow } from './columns/tableLayout.js';
import { createImportError, createImportLimitError } from './importErrors.js';
import { openCsvTables } from './tables/csvTables.js';
import { openXlsxTables } from './tables/xlsxTables.js';

const HEAD_ROW_COUNT = 250;
const WORKBOOK_EXTENSION_PATTERN = /\.(?:xls[xmb]?|ods|numbers)$/i;

function assertEncoding(encoding) {
  try {
    new TextDecoder(encoding);
  } catch {
    throw new RoadlarkError('VALIDATION_FAILED', `encoding must be a WHATWG encoding label; received ${encoding}`);
  }
}

export function assertFileSize({ fileName, sizeBytes }) {
  const limit = WORKBOOK_EXTENSION_PATTERN.test(fileName) ? 'xlsxBytes' : 'csvBytes';
  if (sizeBytes > LIMITS[limit]) throw createImportLimitError(limit);
}

function openTables(file, encoding) {
  assertFileSize(file);
  if (file.sizeBytes === 0) throw createImportError('noRows');
  if (WORKBOOK_EXTENSION_PATTERN.test(file.fileName)) return openXlsxTables(file, { headRowCount: HEAD_ROW_COUNT });
  assertEncoding(encoding);
  return openCsvTables(file, { encoding, headRowCount: HEAD_ROW_COUNT });
}

function mapTable({ table, headerIndex }, { columns, currency }) {
  const layout = describeLayout(table, headerIndex);
  const { mapping, error } = columns ? resolveMapping(layout, columns) : proposeMapping(layout, currency);
  const field = findMissingSalesField(mapping);
  const choices = layout.columns.map(({ header }) => header);
  const mappingError = error ?? (field && createImportError('missingColumn', { field, choices }));
  return { table, layout, mapping, mappingError };
}

function hasSalesColumns({ layout, mapping, mappingError }) {
  const lacksColumn = ['missingColumn', 'unknownColumn'].includes(mappingError?.details.cause);
  return Boolean(mapping.date) && !lacksColumn && layout.sampleRows.length > 0;
}

/**
 * Locates the sales table in `file` (`{ fileName, sizeBytes, readChunks() }`) and maps its columns. Returns
 * `{ table, layout, mapping, mappingError, sheetNames }`; `mappingError` is set when the mapping cannot be imported.
 */
export async function openSalesFile(file, { encoding = 'utf-8', sheetName, columns, currency }) {
  const tables = (await openTables(file, encoding)).filter(({ headRows }) => headRows.length > 0);
  const sheetNames = tables.flatMap((table) => table.sheetName ?? []);
  const candidates = tables
    .filter((table) => !sheetName || !table.sheetName || table.sheetName === sheetName)
    .map((table) => ({ table, ...findHeaderRow(table, Object.values(columns ?? {})) }))
    .sort((left, right) => right.score - left.score);
  if (tables.length === 0) throw createImportError('noRows');

  const mappedTables = candidates
    .slice(0, Math.max(sheetNames.length, 1))
    .map((candidate) => mapTable(candidate, { columns, currency }));
  const salesTables = mappedTables.filter(hasSalesColumns);
  if (mappedTables.length === 0 || salesTables.length > 1) {
    throw createImportError('ambiguousSheet', { choices: sheetNames });
  }
  return { ...(salesTables[0] ?? mappedTables[0]), sheetNames };
}

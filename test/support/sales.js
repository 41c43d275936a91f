import { SALES_FIELDS } from '@roadlark/protocol';
import { createMemoryFile } from '../../backend/src/services/imports/importFiles.js';
import { importSales } from '../../backend/src/services/imports/importSales.js';

/** Returns `lines` (`{ date, revenue, customer, … }`) as CSV with the field names as headers. */
export function formatSalesCsv(lines) {
  const fields = SALES_FIELDS.filter((field) => lines.some((line) => field in line));
  const formatRow = (line) => fields.map((field) => `"${String(line[field] ?? '').replaceAll('"', '""')}"`).join(',');
  return [fields.join(','), ...lines.map(formatRow)].join('\n');
}

export function importTestLines({ dependencies }, { workspaceId }, lines, options) {
  const file = createMemoryFile('sales.csv', formatSalesCsv(lines));
  return importSales(dependencies, workspaceId, { file, options: { decimalMark: '.', ...options } });
}

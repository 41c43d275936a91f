import { SALES_FIELDS } from '@roadlark/protocol';
import { listMappedHeaders } from '../../backend/src/services/imports/columns/columnMapping.js';
import { createMemoryFile } from '../../backend/src/services/imports/importFiles.js';
import { importSales } from '../../backend/src/services/imports/importSales.js';
import { openSalesFile } from '../../backend/src/services/imports/openSalesFile.js';
import { readSalesLines } from '../../backend/src/services/imports/readSalesLines.js';
import { createSalesSource } from '../../backend/src/services/sales/salesSource.js';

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

/** Reads `content` as the importer does, without a database. Returns the summary with `lines` and `columns`. */
export async function readTestFile(content, { fileName = 'sales.csv', ...overrides } = {}) {
  const options = { currency: 'EUR', timeZone: 'Europe/Berlin', currentYear: 2027, ...overrides };
  const salesFile = await openSalesFile(createMemoryFile(fileName, content), options);
  const lines = [];
  const summary = await readSalesLines(salesFile, options, (batch) => lines.push(...batch));
  return { ...summary, lines, columns: listMappedHeaders(salesFile.mapping) };
}

export async function getRevenueByCustomer({ dependencies }, { workspaceId }) {
  const salesSource = createSalesSource(dependencies, { workspaceId, salesScope: { type: 'all' } });
  const rows = await salesSource.queryAggregates({ groupBy: ['customer'], metrics: ['revenue'] });
  return Object.fromEntries(rows.map(({ keys, revenue }) => [keys[0], revenue]));
}

import { RoadlarkError, SALES_FIELDS, importOptionsSchema, parseInput } from '@roadlark/protocol';
import { openDiskFile } from '../../services/imports/importFiles.js';
import { importSales } from '../../services/imports/importSales.js';

const PROGRESS_INTERVAL_MS = 2000;
const DECIMAL_MARKS_BY_NAME = { comma: ',', point: '.' };

function parseColumnMap(assignments) {
  const columns = {};
  for (const assignment of assignments) {
    const [, field, header] = /^(\w+)=(.+)$/s.exec(assignment) ?? [];
    if (!SALES_FIELDS.includes(field) || field in columns) {
      const message = `--map must be field=Header, once per field, with a field of ${SALES_FIELDS.join(', ')}; received ${assignment}`;
      throw new RoadlarkError('VALIDATION_FAILED', message);
    }
    columns[field] = header;
  }
  return columns;
}

function createProgressPrinter() {
  let printedAtMs = performance.now();
  return (percent) => {
    if (performance.now() - printedAtMs < PROGRESS_INTERVAL_MS) return;
    printedAtMs = performance.now();
    console.error(`Read ${percent}%`);
  };
}

function printDetails({ columns, skippedRows, skippedRowCount }) {
  console.error(
    `Columns: ${Object.entries(columns)
      .map(([field, header]) => `${field}=${header}`)
      .join(', ')}`,
  );
  for (const { lineNumber, reason, text } of skippedRows)
    console.error(`Skipped line ${lineNumber} (${reason}) ${text}`);
  if (skippedRowCount > skippedRows.length) console.error(`Skipped ${skippedRowCount - skippedRows.length} more rows`);
}

export const importSalesCommand = {
  name: 'import-sales',
  usage:
    'import-sales FILE --workspace ID [--map field=Header]... [--encoding windows-1252] [--date-order DMY|MDY|YMD] [--decimal-mark comma|point] [--sheet NAME] [--mode replace|append]',
  options: {
    workspace: { type: 'string' },
    map: { type: 'string', multiple: true },
    encoding: { type: 'string' },
    'date-order': { type: 'string' },
    'decimal-mark': { type: 'string' },
    sheet: { type: 'string' },
    mode: { type: 'string' },
  },
  requiredOptions: ['workspace'],
  positionalCount: 1,

  async run({ values, positionals: [filePath] }, dependencies) {
    const options = parseInput(importOptionsSchema, {
      columns: values.map && parseColumnMap(values.map),
      encoding: values.encoding,
      dateOrder: values['date-order']?.toUpperCase(),
      decimalMark: DECIMAL_MARKS_BY_NAME[values['decimal-mark']] ?? values['decimal-mark'],
      sheetName: values.sheet,
      mode: values.mode,
    });
    const file = await openDiskFile(filePath);
    const summary = await importSales(dependencies, values.workspace, {
      file,
      options,
      onProgress: createProgressPrinter(),
    });
    printDetails(summary);
    const { rowCount, totalRevenue, firstDate, lastDate, skippedRowCount, replacedRowCount } = summary;
    return { rowCount, totalRevenue, firstDate, lastDate, skippedRowCount, replacedRowCount };
  },
};

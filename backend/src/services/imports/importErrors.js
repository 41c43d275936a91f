import { LIMITS, RoadlarkError } from '@roadlark/protocol';

const MAX_VALUE_LENGTH = 120;

const quoteList = (values) => values.map((value) => JSON.stringify(value)).join(', ');

const MESSAGE_BUILDERS = {
  noRows: () => 'the file has no sales rows',
  invalidEncoding: ({ encoding }) =>
    `the file is not valid ${encoding}; pass --encoding windows-1252 for a file saved on Windows, or utf-16le for Unicode text`,
  invalidWorkbook: () => 'the file is not a readable XLSX workbook; save it as XLSX without a password, or as CSV',
  invalidQuotes: () => 'a quoted cell is not closed correctly',
  ambiguousSheet: ({ choices }) => `select the sheet to import with --sheet: ${quoteList(choices)}`,
  missingColumn: ({ field, choices }) =>
    `no column was recognised as ${field}; pass --map ${field}=HEADER with one of ${quoteList(choices)}`,
  unknownColumn: ({ header, choices }) => `column ${JSON.stringify(header)} is not one of ${quoteList(choices)}`,
  ambiguousColumn: ({ field, choices }) =>
    `${field} is ambiguous; pass --map ${field}=HEADER with one of ${quoteList(choices)}`,
  repeatedOrderTotal: () => 'the amount is an order total repeated on each of its lines; map a line amount with --map',
  datedTotal: () => 'the row has a date but equals the total of all other rows; remove the row or its date',
  changedHeader: () => 'a second header row has different columns; import each table as a separate file',
  cellCount: ({ expectedCount, actualCount }) =>
    `expected ${expectedCount} cells, found ${actualCount}; a cell that contains the separator must be quoted`,
  missingValue: () => 'a value is required',
  invalidDate: ({ dateOrder }) => `not a valid date${dateOrder ? ` in the file's date order ${dateOrder}` : ''}`,
  invalidNumber: ({ decimalMark }) =>
    `not a valid number${decimalMark ? ` with the file's decimal mark "${decimalMark}"` : ''}`,
  textTooLong: ({ maximum }) => `a name must have at most ${maximum} characters`,
  tooManyNames: ({ maximum }) =>
    `a workspace can hold at most ${maximum} distinct names; do not map a column that differs in every row`,
  ambiguousDateOrder: () => 'the date order is ambiguous; pass --date-order DMY, MDY or YMD',
  ambiguousDecimalMark: () => 'the decimal mark is ambiguous; pass --decimal-mark comma or --decimal-mark point',
  foreignCurrency: ({ currency }) => `amounts must be in the workspace currency ${currency}`,
  scaledAmounts: () => 'amounts are in thousands or millions; export them in whole currency units',
  adjustedPrice: () => 'quantity × unitPrice would ignore this column; add a net amount column',
  unsignedCreditNotes: () => 'credit notes have positive amounts and would add to revenue; export them as negative',
  duplicateFile: () =>
    'the file repeats sales that are already imported; remove those rows, pass --mode replace, or revert the earlier import',
  overlappingDates: ({ rowCount, firstDate, lastDate }) =>
    `the file overlaps ${rowCount} existing rows from ${firstDate} to ${lastDate}; pass --mode replace or --mode append`,
};

export const IMPORT_ERROR_CAUSES = Object.keys(MESSAGE_BUILDERS);

export const truncateValue = (value) =>
  String(value).trim().slice(0, MAX_VALUE_LENGTH).toWellFormed().replaceAll('\0', '');

/** Returns an `IMPORT_REJECTED` error. `details` may locate the fault by `lineNumber`, `column` and `value`. */
export function createImportError(cause, details = {}) {
  const { lineNumber, column } = details;
  const value = details.value === undefined ? undefined : truncateValue(details.value);
  const location = [
    lineNumber && `line ${lineNumber}`,
    column && `column ${JSON.stringify(column)}`,
    value !== undefined && `value ${JSON.stringify(value)}`,
  ].filter(Boolean);
  const message = [location.join(', '), MESSAGE_BUILDERS[cause](details)].filter(Boolean).join(': ');
  return new RoadlarkError('IMPORT_REJECTED', message, { ...details, value, cause });
}

export function createCellError(cause, { lineNumber, cells }, { header, index }, details) {
  return createImportError(cause, { lineNumber, column: header, value: cells[index] ?? '', ...details });
}

/** Returns a `LIMIT_EXCEEDED` error for the key `limit` of `LIMITS`. */
export function createImportLimitError(limit, lineNumber) {
  const message = `${lineNumber ? `line ${lineNumber}` : 'the file'} exceeds the limit ${limit} of ${LIMITS[limit]}`;
  return new RoadlarkError('LIMIT_EXCEEDED', message, { limit, lineNumber });
}

/** Returns what a client may see of `error`. */
export function serializeError(error) {
  return error instanceof RoadlarkError
    ? { code: error.code, details: error.details }
    : { code: 'INTERNAL_ERROR', details: null };
}

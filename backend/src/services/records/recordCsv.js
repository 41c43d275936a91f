import { RECORD_LABELS, formatLineItemsAsText } from '@roadlark/assistant/records';
import Papa from 'papaparse';

const BYTE_ORDER_MARK = '\uFEFF';
// Excel holds 32,767 characters per cell and breaks the row at a longer one.
const MAX_CELL_CODE_POINTS = 16_000;
const CELL_SEGMENT_PATTERN = new RegExp(`.{1,${MAX_CELL_CODE_POINTS}}`, 'gsu');
const FORMULA_PATTERN = /^(?:[\t\r]|\s*[=+\-@＝＋－＠])/;
const NUMBER_OR_DATE_PATTERN = /^\d[\d.,:/ -]*(?:e[+-]?\d+|%)?$/i;

/** Excel reads a CSV file with the list separator and the decimal separator of the system's region. */
const DIALECTS = {
  en: { delimiter: ',', decimalSeparator: '.' },
  de: { delimiter: ';', decimalSeparator: ',' },
};

const COLUMNS = [
  ...['type', 'date', 'customer', 'title', 'author', 'netTotal', 'currency', 'discountPercent', 'discountAmount'],
  ...['validUntil', 'reference', 'lineItems', 'body'],
];

/** A leading apostrophe keeps a spreadsheet from evaluating `text` as a formula, a number or a date. */
const toTextCell = (text) => (FORMULA_PATTERN.test(text) || NUMBER_OR_DATE_PATTERN.test(text) ? `'${text}` : text);

function toTextCells(text) {
  return (text.length > 2 * MAX_CELL_CODE_POINTS ? text.match(CELL_SEGMENT_PATTERN) : [text]).map(toTextCell);
}

function toRow(record, lang) {
  const toNumberCell = (value) => value?.toString().replace('.', DIALECTS[lang].decimalSeparator);
  const [lineItemsCell, ...lineItemsOverflow] = toTextCells(formatLineItemsAsText(record, lang));
  return [
    RECORD_LABELS[lang][record.type],
    record.date,
    ...[record.customer, record.title, record.memberName].map(toTextCell),
    toNumberCell(record.amount),
    record.currency,
    toNumberCell(record.discountPercent),
    toNumberCell(record.discountAmount),
    record.validUntil,
    record.remoteId,
    lineItemsCell,
    ...toTextCells(record.body),
    ...lineItemsOverflow,
  ];
}

/** Yields the CSV text of `recordBatches`, an async iterable of non-empty arrays, for Excel in language `lang`. */
export async function* generateRecordCsv(recordBatches, lang) {
  // Both separators force quotes, so text cannot start a cell in a spreadsheet that expects the other one.
  const options = { delimiter: DIALECTS[lang].delimiter, quotes: (cell) => /[,;\t]/.test(cell) };
  const serializeRows = (rows) => `${Papa.unparse(rows, options)}\r\n`;
  yield BYTE_ORDER_MARK + serializeRows([COLUMNS.map((column) => RECORD_LABELS[lang][column])]);
  for await (const records of recordBatches) yield serializeRows(records.map((record) => toRow(record, lang)));
}

import { Readable } from 'node:stream';
import { LIMITS } from '@roadlark/protocol';
import Papa from 'papaparse';
import { createImportError, createImportLimitError } from '../importErrors.js';

const DELIMITERS = ['\t', ';', ',', '|'];
const HEAD_LENGTH = 2 * LIMITS.csvRowBytes;
const MAX_BYTES_PER_CHARACTER = 3;

/** Yields the decoded text of `file` with every line end as `\n`, and without the BOMs of concatenated exports. */
async function* readTextChunks(file, encoding) {
  const decoder = new TextDecoderStream(encoding, { fatal: true });
  let endsWithReturn = false;
  try {
    for await (const chunk of ReadableStream.from(Readable.from(file.readChunks())).pipeThrough(decoder)) {
      const text = endsWithReturn && chunk.startsWith('\n') ? chunk.slice(1) : chunk;
      endsWithReturn = chunk.endsWith('\r');
      yield text.replaceAll('\r\n', '\n').replaceAll('\r', '\n').replaceAll('\uFEFF', '');
    }
  } catch (error) {
    if (error.code === 'ERR_ENCODING_INVALID_ENCODED_DATA') throw createImportError('invalidEncoding', { encoding });
    throw error;
  }
}

/** Removes padding around quoted cells, and quotes a cell that only starts with a quoted word (`"Adler" Hotel`). */
function normalizeQuotes(text, delimiter) {
  const quotedCellPattern = new RegExp(`(^|[\n${delimiter}]) *("[^"]*(?:""[^"]*)*(?:"|$))([^\n${delimiter}]*)`, 'g');
  return text.replace(quotedCellPattern, (match, separator, quotedText, trailingText) => {
    if (trailingText.trim() === '') return separator + quotedText;
    return quotedText.includes('\n') ? match : `${separator}"${(quotedText + trailingText).replaceAll('"', '""')}"`;
  });
}

/** The parser outlives minor garbage collections. With `step` and `splice` it keeps no reference to a cell. */
function parseRecords(text, delimiter) {
  const records = text === '' ? [['']] : [];
  const errors = [];
  function addRecord(result) {
    for (const { code } of result.errors) errors.push({ code, row: records.length });
    records.push(result.data);
  }
  Papa.parse(text, { delimiter, newline: '\n', step: addRecord });
  return { records: records.splice(0), errors };
}

function parseText(text, delimiter) {
  const result = text.includes(' "') ? null : parseRecords(text, delimiter);
  return result?.errors.length === 0 ? result : parseRecords(normalizeQuotes(text, delimiter), delimiter);
}

function countLines(cells) {
  let lineCount = 1;
  for (const cell of cells) if (cell.includes('\n')) lineCount += cell.split('\n').length - 1;
  return lineCount;
}

function assertRowSize(cells, lineNumber) {
  let length = cells.length;
  for (const cell of cells) length += cell.length;
  if (length * MAX_BYTES_PER_CHARACTER > LIMITS.csvRowBytes && Buffer.byteLength(cells.join()) > LIMITS.csvRowBytes) {
    throw createImportLimitError('csvRowBytes', lineNumber);
  }
}

async function* readRowBatches(file, { encoding, delimiter }) {
  let pendingText = '';
  let lineNumber = 1;

  /** Removes the complete rows before `endIndex` from `pendingText`; a quoted cell may continue in the next chunk. */
  function consumeRows(endIndex) {
    const text = pendingText.slice(0, endIndex);
    const { records, errors } = parseText(text, delimiter);
    const hasQuotes = text.includes('"');
    const firstLineNumber = lineNumber;
    const rows = records.slice(0, errors[0]?.row).map((cells) => {
      const row = { lineNumber, lineCount: hasQuotes ? countLines(cells) : 1, cells };
      assertRowSize(cells, lineNumber);
      lineNumber += row.lineCount;
      return row;
    });
    if (errors.length === 0) {
      pendingText = pendingText.slice(endIndex + 1);
    } else if (errors[0].code === 'MissingQuotes' && endIndex < pendingText.length) {
      const unparsedLines = pendingText.split('\n').slice(lineNumber - firstLineNumber);
      pendingText = unparsedLines.join('\n');
    } else {
      throw createImportError('invalidQuotes', { lineNumber });
    }
    return rows;
  }

  for await (const chunk of readTextChunks(file, encoding)) {
    pendingText += chunk;
    if (chunk.includes('\n')) yield consumeRows(pendingText.lastIndexOf('\n'));
    assertRowSize([pendingText], lineNumber);
  }
  if (pendingText !== '') yield consumeRows(pendingText.length);
}

/** Counts the line ends outside quotes, which refuses an oversized file much sooner than parsing it would. */
async function assertRowCount(file, encoding, maxRowCount) {
  let rowCount = 0;
  let isQuoted = false;
  for await (const chunk of readTextChunks(file, encoding)) {
    for (const [index, text] of chunk.split('"').entries()) {
      if (index > 0) isQuoted = !isQuoted;
      if (!isQuoted) rowCount += countLines([text]) - 1;
    }
    if (rowCount > maxRowCount) throw createImportLimitError('csvRowCount');
  }
}

/** Returns one reading of the text `file` per possible delimiter, each as `{ headRows, readRowBatches }`. */
export async function openCsvTables(file, { encoding, headRowCount }) {
  let headText = '';
  for await (const chunk of readTextChunks(file, encoding)) {
    headText += chunk;
    if (headText.length < HEAD_LENGTH) continue;
    if (!headText.includes('\n')) throw createImportLimitError('csvRowBytes', 1);
    headText = headText.slice(0, headText.lastIndexOf('\n'));
    break;
  }
  const estimatedRowCount = (countLines([headText]) * file.sizeBytes) / headText.length;
  if (estimatedRowCount > LIMITS.csvRowCount / 2)
    await assertRowCount(file, encoding, LIMITS.csvRowCount + headRowCount);
  const declaredDelimiter = /^"?sep=([\t;,|:~])/i.exec(headText)?.[1];
  return (declaredDelimiter ? [declaredDelimiter] : DELIMITERS).map((delimiter) => {
    let nextLineNumber = 1;
    const { records } = parseText(headText, delimiter);
    const headRows = records.slice(0, headRowCount).map((cells) => {
      const row = { lineNumber: nextLineNumber, cells };
      nextLineNumber += countLines(cells);
      return row;
    });
    return { headRows, rowLimit: 'csvRowCount', readRowBatches: () => readRowBatches(file, { encoding, delimiter }) };
  });
}

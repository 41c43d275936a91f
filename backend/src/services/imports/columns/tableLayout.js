import { isDateCell } from '../cells/dateCells.js';
import { estimateNumber } from '../cells/numberCells.js';
import { cleanText } from '../cells/textCells.js';
import { truncateValue } from '../importErrors.js';
import { isSameHeader } from './columnMapping.js';
import { getHeaderKey } from './headerKeys.js';
import { PATTERNS_BY_FIELD } from './headerVocabulary.js';

const MAX_HEADER_ROW_INDEX = 50;
const MAX_COLUMN_COUNT = 500;
const HEADER_PATTERNS = Object.values(PATTERNS_BY_FIELD).flat();

/** Recognised headers outweigh unknown text, and a date or number counts against the row. */
function scoreHeaderRow({ cells }, expectedHeaders) {
  let score = 0;
  for (const text of new Set(cells.slice(0, MAX_COLUMN_COUNT).map(cleanText))) {
    if (text === '') continue;
    const key = getHeaderKey(text);
    if (expectedHeaders.some((header) => isSameHeader(header, text))) score += 20;
    else if (estimateNumber(text) !== null || isDateCell(text)) score -= 3;
    else score += !text.endsWith(':') && HEADER_PATTERNS.some((pattern) => pattern.test(key)) ? 5 : 1;
  }
  return score;
}

/** Returns `{ headerIndex, score }` of the row of `table` that most resembles a header. */
export function findHeaderRow({ headRows }, expectedHeaders) {
  const scores = headRows.slice(0, MAX_HEADER_ROW_INDEX).map((row) => scoreHeaderRow(row, expectedHeaders));
  const score = Math.max(...scores);
  return { headerIndex: scores.indexOf(score), score };
}

/** Joins a header that spans columns ("Revenue") with a second header row that divides it ("gross", "net"). */
function readHeaders(headerRow, nextRow) {
  const [texts, nextTexts] = [headerRow, nextRow].map(
    (row) => row?.cells.slice(0, MAX_COLUMN_COUNT).map(cleanText) ?? [],
  );
  const isQualifier = (text) => ['net', 'gross'].includes(getHeaderKey(text ?? ''));
  if (nextTexts.some((text) => /\d/.test(text))) return texts;
  return texts.map((text, index) =>
    isQualifier(nextTexts[index]) ? `${texts.slice(0, index + 1).findLast(Boolean) ?? ''} ${nextTexts[index]}` : text,
  );
}

/** Describes the columns below a header row. An empty or repeated header gets its position, as in `Amount #4`. */
export function describeLayout({ headRows }, headerIndex) {
  const headerRow = headRows[headerIndex];
  const texts = readHeaders(headerRow, headRows[headerIndex + 1]).map(truncateValue);
  const lowerCaseTexts = texts.map((text) => text.toLowerCase());
  const bodyRows = headRows.slice(headerIndex + 1).filter(({ cells }) => cells.some(cleanText));
  const datedRows = bodyRows.filter(({ cells }) => cells.slice(0, MAX_COLUMN_COUNT).some(isDateCell));
  const sampleRows = datedRows.length > 0 ? datedRows : bodyRows;
  const columns = texts.map((text, index) => {
    const isUnique = lowerCaseTexts.indexOf(text.toLowerCase()) === lowerCaseTexts.lastIndexOf(text.toLowerCase());
    return {
      index,
      header: text && isUnique ? text : `${text} #${index + 1}`.trim(),
      key: getHeaderKey(text),
      samples: sampleRows.map(({ cells }) => cells[index]).filter(cleanText),
    };
  });
  return { titleRows: headRows.slice(0, headerIndex), headerRow, columns, sampleRows };
}

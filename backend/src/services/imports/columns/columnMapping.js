import { isDateCell } from '../cells/dateCells.js';
import { cleanText } from '../cells/textCells.js';
import { createImportError } from '../importErrors.js';
import { findBestColumns, hasOnlyCodes } from './columnRanking.js';
import { OTHER_DATE_PATTERN, PATTERNS_BY_FIELD } from './headerVocabulary.js';
import { findRevenueCorrections, findRevenueError } from './revenueColumn.js';

export const isSameHeader = (left, right) => cleanText(left).toLowerCase() === cleanText(right).toLowerCase();

/** Matches fields to columns by header. Returns `{ mapping, error }`; a doubtful revenue column is left unmapped. */
export function proposeMapping(layout, currency) {
  const mapping = {};
  for (const field of Object.keys(PATTERNS_BY_FIELD)) {
    const [column] = findBestColumns(field, layout.columns, currency);
    if (column) mapping[field] = column;
  }
  const dateColumns = layout.columns.filter(
    ({ key, samples }) => OTHER_DATE_PATTERN.test(key) && samples.some(isDateCell),
  );
  if (!mapping.date && dateColumns.length === 1) [mapping.date] = dateColumns;
  const nameColumn = layout.columns.find(({ key }) => key === 'name');
  const namedField = ['customer', 'product'].find((field) => mapping[field]?.index + 1 === nameColumn?.index);
  if (namedField && hasOnlyCodes(mapping[namedField])) {
    mapping[namedField] = nameColumn;
  }
  Object.assign(mapping, findRevenueCorrections(mapping, layout, currency));

  const error = findRevenueError(mapping, layout, currency);
  if (!error) return { mapping, error };
  const { revenue, unitPrice, ...certainMapping } = mapping;
  return { mapping: certainMapping, error };
}

/** Resolves a map from field to header. Returns `{ mapping, error }`. */
export function resolveMapping({ columns }, headersByField) {
  const mapping = {};
  let error = null;
  for (const [field, header] of Object.entries(headersByField)) {
    const column = columns.find((candidate) => isSameHeader(candidate.header, header));
    if (column) mapping[field] = column;
    else error ??= createImportError('unknownColumn', { header, choices: columns.map((choice) => choice.header) });
  }
  return { mapping, error };
}

/** The inverse of `resolveMapping`. */
export const listMappedHeaders = (mapping) =>
  Object.fromEntries(Object.entries(mapping).map(([field, { header }]) => [field, header]));

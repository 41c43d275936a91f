import { findCurrencyMarkers } from '../cells/currencies.js';

const listTags = (xml, tagName) => xml.match(new RegExp(`<(?:\\w+:)?${tagName}\\s[^<>]*>`, 'g')) ?? [];
const getAttribute = (tag, name) => new RegExp(`\\s${name}="([^"]*)"`).exec(tag)?.[1];

/** In a number format, `[$€-407]` shows a euro sign, `[$-407]` only selects a locale and `_€` only reserves space. */
function findFormatMarker(formatCode) {
  return findCurrencyMarkers(formatCode.replace(/\[\$([^\]-]*)[^\]]*\]/g, ' $1 ').replace(/_.|\\|&quot;/g, ''))[0];
}

function listMarkersByStyleIndex(stylesXml) {
  const formatCodesById = new Map(
    listTags(stylesXml, 'numFmt').map((tag) => [getAttribute(tag, 'numFmtId'), getAttribute(tag, 'formatCode')]),
  );
  return listTags(stylesXml.split(/<\/?(?:\w+:)?cellXfs/)[1] ?? '', 'xf').map((tag) =>
    findFormatMarker(formatCodesById.get(getAttribute(tag, 'numFmtId'))?.slice(0, 255) ?? ''),
  );
}

function getSheetPath(readEntry, sheetIndex) {
  const targetsById = new Map(
    listTags(readEntry('xl/_rels/workbook.xml.rels'), 'Relationship')
      .filter((tag) => getAttribute(tag, 'Type')?.endsWith('/worksheet'))
      .map((tag) => [getAttribute(tag, 'Id'), getAttribute(tag, 'Target')]),
  );
  const targets = listTags(readEntry('xl/workbook.xml'), 'sheet').map((tag) =>
    targetsById.get(getAttribute(tag, '\\w+:id')),
  );
  return targets.filter(Boolean)[sheetIndex]?.replace(/^(?:\/xl\/)?/, 'xl/');
}

/**
 * Returns the first cell of each column and currency that a number format labels, as
 * `{ lineNumber, columnIndex, marker }`. read-excel-file returns values without their formats.
 */
export function findCurrencyCells(readEntry, sheetIndex) {
  const markersByStyleIndex = listMarkersByStyleIndex(readEntry('xl/styles.xml'));
  if (!markersByStyleIndex.some(Boolean)) return [];
  const cellsByKey = new Map();
  const cellPattern = /<(?:\w+:)?c(?=[^<>]* r="([A-Z]+)(\d+)")(?=[^<>]* s="(\d+)") [^<>/]*>/g;
  for (const [, letters, row, styleIndex] of readEntry(getSheetPath(readEntry, sheetIndex)).matchAll(cellPattern)) {
    const marker = markersByStyleIndex[styleIndex];
    if (!marker || cellsByKey.has(`${letters} ${marker}`)) continue;
    const columnIndex = [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0) - 1;
    cellsByKey.set(`${letters} ${marker}`, { lineNumber: Number(row), columnIndex, marker });
  }
  return [...cellsByKey.values()];
}

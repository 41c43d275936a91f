import { DomUtils, parseDocument } from 'htmlparser2';
import { getElementNames, isBoilerplate } from './boilerplate.js';
import { completePrice, prepareFragment } from './inlineText.js';
import { normalizeText, truncateText } from './text.js';

const MAX_BLOCK_LENGTH = 1500;
const MAX_SPAN = 50;
const FORMATTING_TAGS = new Set('b strong i em u mark sub sup wbr font abbr'.split(' '));
const INLINE_TAGS = new Set([
  ...FORMATTING_TAGS,
  ...'a span small big bdi ins time data label code q cite img meta link nobr'.split(' '),
]);
const TITLE_NAME = /(title|titel|name|headline|heading|bezeichnung)( |$)/;
const SECONDARY_TITLE_NAME = /(sub|brand|vendor|manufacturer|hersteller|category)-*(title|name|heading)/g;
const FRACTION_NAME = /\bcents?\b|fraction|decimal/;
const NAMED_TITLE_RANK = 7;
export const EMPHASIS_RANK = 8;

/** Returns 1 to 6 for a heading, a higher rank for an element that acts as one, else undefined. */
function getTitleRank(element) {
  if (/^h[1-6]$/.test(element.name)) return Number(element.name[1]);
  if (/^(dt|summary|caption)$/.test(element.name) || element.attribs.itemprop === 'name') return NAMED_TITLE_RANK;
  const isNamedTitle =
    TITLE_NAME.test(getElementNames(element).replace(SECONDARY_TITLE_NAME, '')) &&
    element.children.length <= 3 &&
    element.name !== 'body';
  if (isNamedTitle) return NAMED_TITLE_RANK;
  const isInline = element.children.every((child) => !child.attribs || INLINE_TAGS.has(child.name));
  return /^(a|b|strong)$/.test(element.name) && isInline ? EMPHASIS_RANK : undefined;
}

/** A table that holds other tables or long text lays out the page; its rows are not records. */
function isDataTable(table) {
  const isLayoutPart = (element) =>
    /^(table|h1)$/.test(element.name) ||
    (element.name === 'td' && element.children.filter(({ name }) => /^(p|br|h\d)$/.test(name)).length > 4);
  return !DomUtils.existsOne(isLayoutPart, table.children);
}

/** Returns the rows of `table` as `{ element, cells, isHeader }`, with a spanning cell repeated in each position. */
function readTableRows(table, root) {
  const rowElements = DomUtils.findAll(
    (element) => element.name === 'tr' && !isBoilerplate(element, root),
    table.children,
  );
  const rows = rowElements.map((element) => ({ element, cells: [] }));
  for (const [rowIndex, row] of rows.entries()) {
    const cellElements = row.element.children.filter(({ name }) => name === 'td' || name === 'th');
    row.isHeader = row.element.parent.name === 'thead' || cellElements.every(({ name }) => name === 'th');
    let columnIndex = 0;
    for (const cell of cellElements) {
      while (row.cells[columnIndex] !== undefined) columnIndex += 1;
      const blocks = readTextBlocks(cell, root);
      const text = blocks.map((block) => block.text).join(' ');
      row.link ??= blocks.find(({ link }) => link)?.link;
      const [rowSpan, columnSpan] = [cell.attribs.rowspan, cell.attribs.colspan].map((span) =>
        Math.min(Math.max(Number.parseInt(span, 10) || 1, 1), MAX_SPAN),
      );
      for (const { cells } of rows.slice(rowIndex, rowIndex + rowSpan)) {
        for (let offset = 0; offset < columnSpan; offset += 1) cells[columnIndex + offset] = text;
      }
    }
    row.cells = Array.from(row.cells, (text) => text ?? '');
  }
  return rows;
}

/**
 * Returns the visible text under `startNode` as blocks `{ text, element, titleRank, link, row? }` in document order.
 * Each block-level element receives the `blockRange` of the blocks that it contains.
 */
export function readTextBlocks(startNode, root = startNode) {
  const blocks = [];
  let parts = [];
  let boundary = null;

  function endBlock(element) {
    if (parts.length === 0) return;
    const text = truncateText(normalizeText(parts.map((part) => part.text).join('')), MAX_BLOCK_LENGTH);
    const ranks = parts.filter((part) => /\p{L}/u.test(part.text)).map(({ titleRank }) => titleRank);
    const titleRank = ranks.includes(undefined) ? undefined : ranks[0];
    if (text) blocks.push({ text, element, titleRank, link: parts.find(({ link }) => link)?.link });
    parts = [];
  }

  function appendText(data, { titleRank, link, isSuperscript, isFraction }) {
    if (parts.length === 0 && data.trim() === '') return;
    // The pieces of a price may be elements of their own, even blocks.
    const previousPart = parts.at(-1) ?? blocks.at(-1);
    const price = previousPart && completePrice(previousPart.text, data, { isSuperscript, isFraction });
    if (price || data.trim() === '') {
      previousPart.text = price ?? `${previousPart.text.trimEnd()} `;
      return;
    }
    const previousText = (parts.at(-2)?.text ?? '') + (parts.at(-1)?.text ?? '');
    const text = prepareFragment(data, previousText, { boundary, isSuperscript });
    if (text === '') return;
    parts.push({ text, titleRank, link });
    boundary = null;
  }

  function appendTable(table, context) {
    for (const caption of table.children.filter(({ name }) => name === 'caption')) visitNode(caption, context);
    for (const { element, link, ...row } of readTableRows(table, root)) {
      const text = truncateText([...new Set(row.cells)].filter(Boolean).join(' · '), MAX_BLOCK_LENGTH);
      if (text) blocks.push({ text, element, link, row: { ...row, table } });
    }
  }

  function visitNode(node, parentContext) {
    if (node.type === 'text') return appendText(node.data, parentContext);
    if (!node.children || (node.attribs && isBoilerplate(node, root))) return undefined;
    const isCardLink = node.name === 'a' && node.children.filter(({ name }) => name === 'span').length > 1;
    const isInline = INLINE_TAGS.has(node.name) && !isCardLink;
    const ownRank = node.attribs && getTitleRank(node);
    const context = {
      element: isInline ? parentContext.element : node,
      titleRank: parentContext.titleRank < ownRank ? parentContext.titleRank : (ownRank ?? parentContext.titleRank),
      link: node.name === 'a' ? node.attribs.href : parentContext.link,
      isSuperscript: node.name === 'sup' || parentContext.isSuperscript,
      isFraction: isInline && FRACTION_NAME.test(getElementNames(node)),
    };
    const markBoundary = () => (boundary = FORMATTING_TAGS.has(node.name) ? (boundary ?? 'formatting') : 'element');
    if (isInline) markBoundary();
    else endBlock(parentContext.element);
    const startIndex = blocks.length;
    if (node.name === 'table' && isDataTable(node)) appendTable(node, context);
    else for (const child of node.children) visitNode(child, context);
    // A link around a whole card acts as a block.
    if (isInline && blocks.length === startIndex) return markBoundary();
    endBlock(node);
    return (node.blockRange = [startIndex, blocks.length]);
  }

  visitNode(startNode, { element: startNode });
  return blocks;
}

export function convertHtmlToText(html) {
  return readTextBlocks(parseDocument(html))
    .map(({ text }) => text)
    .join(' ');
}

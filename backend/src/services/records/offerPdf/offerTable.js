import {
  COLORS,
  CONTENT_WIDTH,
  MARGINS,
  TEXT_STYLES,
  drawRule,
  fitsOnPage,
  measureTextHeight,
  writeText,
} from './pageLayout.js';

const COLUMNS = [
  { field: 'position', offset: 0, width: 26 },
  { field: 'description', offset: 30, width: 178 },
  { field: 'quantity', offset: 214, width: 82, align: 'right' },
  { field: 'unitPrice', offset: 302, width: 84, align: 'right' },
  { field: 'total', offset: 392, width: CONTENT_WIDTH - 392, align: 'right' },
];
const ROW_PADDING = 8;
const TOTALS_OFFSET = 250;
const TOTALS_ROW_HEIGHT = 19;

function drawHeaderRow(pdf, labels, y) {
  for (const column of COLUMNS) writeText(pdf, labels[column.field], { ...column, y, style: TEXT_STYLES.label });
  drawRule(pdf, y + 17, { color: COLORS.text });
  return y + 17;
}

/** Draws `lines` from `startY`, repeating the header row on each page, and returns the y coordinate below them. */
export function drawLineItems(pdf, lines, { labels, startY }) {
  let y = drawHeaderRow(pdf, labels, startY);
  lines.forEach((line, index) => {
    const unitPrice = [line.unitPrice, line.discount].filter(Boolean).join('\n');
    const cells = { ...line, position: String(index + 1), unitPrice };
    const textHeight = Math.max(...COLUMNS.map((column) => measureTextHeight(pdf, cells[column.field], column)));
    const rowHeight = textHeight + 2 * ROW_PADDING;
    if (!fitsOnPage(pdf, y + rowHeight)) y = drawHeaderRow(pdf.addPage(), labels, MARGINS.top);
    for (const column of COLUMNS) writeText(pdf, cells[column.field], { ...column, y: y + ROW_PADDING + 1 });
    y += rowHeight;
    drawRule(pdf, y);
  });
  return y;
}

/** Draws the discounts and the total as one unbroken block and returns the y coordinate below it. */
export function drawTotals(pdf, { adjustments, total }, { labels, startY, brandColor }) {
  let y = startY;
  if (!fitsOnPage(pdf, y + (adjustments.length + 3) * TOTALS_ROW_HEIGHT)) {
    pdf.addPage();
    y = MARGINS.top;
  }
  const writeRow = ({ label, value }, options) => {
    writeText(pdf, label, { ...options, offset: TOTALS_OFFSET });
    writeText(pdf, value, { ...options, offset: TOTALS_OFFSET, align: 'right' });
  };
  for (const adjustment of adjustments) {
    writeRow(adjustment, { y });
    y += TOTALS_ROW_HEIGHT;
  }
  drawRule(pdf, y + 2, { offset: TOTALS_OFFSET, color: brandColor, thickness: 1.5 });
  writeRow(total, { y: y + 12, style: TEXT_STYLES.heading });
  return writeText(pdf, labels.taxNote, { y: y + 34, style: TEXT_STYLES.caption, align: 'right' });
}

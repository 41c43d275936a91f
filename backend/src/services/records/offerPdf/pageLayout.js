import { createRequire } from 'node:module';
import { openSync as openFont } from 'fontkit';

const { resolve: resolveModule } = createRequire(import.meta.url);

/** Documents share the parsed font, because decoding its layout tables takes longer than rendering an offer. */
function readFont(weight) {
  const font = openFont(resolveModule(`@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`));
  // A glyph that is first cached as part of an accented letter has no code point, and could not be copied or searched.
  for (const codePoint of font.characterSet) font.glyphForCodePoint(codePoint);
  return font;
}

/** The standard PDF fonts stop at Western European letters; Inter also covers the rest of Latin, Greek and Cyrillic. */
export const FONTS = { regular: readFont('400Regular'), semibold: readFont('600SemiBold') };

export const COLORS = { text: '#0F172A', secondary: '#5B687C', rule: '#DDE3EA' };
export const PAGE_WIDTH = 595.28;
export const MARGINS = { top: 60, bottom: 76, left: 56, right: 56 };
export const CONTENT_WIDTH = PAGE_WIDTH - MARGINS.left - MARGINS.right;

export const TEXT_STYLES = {
  title: { font: 'semibold', size: 26, color: COLORS.text },
  heading: { font: 'semibold', size: 13, color: COLORS.text },
  body: { font: 'regular', size: 10, color: COLORS.text },
  label: { font: 'semibold', size: 8.5, color: COLORS.secondary },
  caption: { font: 'regular', size: 8.5, color: COLORS.secondary },
};

const LINE_GAP = 2.5;

// PDFKit splits an overlong word in quadratic time, so such a word gets zero-width break opportunities.
const prepareText = (text) =>
  text
    .normalize()
    .replace(/\r\n?/g, '\n')
    .replaceAll('\t', ' ')
    .replace(/\S{200}/gu, '$&\u200B');
const applyStyle = (pdf, { font, size, color }) => pdf.font(font).fontSize(size).fillColor(color);

export function measureTextHeight(pdf, text, { style = TEXT_STYLES.body, width }) {
  return applyStyle(pdf, style).heightOfString(prepareText(text), { width, lineGap: LINE_GAP });
}

/** Writes wrapped `text` at `offset` from the left margin and returns the y coordinate below it. */
export function writeText(
  pdf,
  text,
  { style = TEXT_STYLES.body, offset = 0, y, width = CONTENT_WIDTH - offset, align },
) {
  return applyStyle(pdf, style).text(prepareText(text), MARGINS.left + offset, y, { width, align, lineGap: LINE_GAP })
    .y;
}

export function drawRule(pdf, y, { offset = 0, color = COLORS.rule, thickness = 0.5 } = {}) {
  pdf.rect(MARGINS.left + offset, y, CONTENT_WIDTH - offset, thickness).fill(color);
}

export const fitsOnPage = (pdf, y) => y <= pdf.page.maxY();

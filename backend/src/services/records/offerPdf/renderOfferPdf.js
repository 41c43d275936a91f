import { buffer } from 'node:stream/consumers';
import { formatDate } from '@roadlark/assistant/language';
import { RECORD_LABELS, getCustomTitle, presentOffer } from '@roadlark/assistant/records';
import { DEFAULT_BRAND_COLOR } from '@roadlark/protocol';
import PdfDocument from 'pdfkit';
import sharp from 'sharp';
import { drawLineItems, drawTotals } from './offerTable.js';
import {
  CONTENT_WIDTH,
  FONTS,
  MARGINS,
  PAGE_WIDTH,
  TEXT_STYLES,
  drawRule,
  fitsOnPage,
  writeText,
} from './pageLayout.js';

const LOGO_SIZE = [150, 48];
const LOGO_PIXELS_PER_POINT = 4;
const FACTS_OFFSET = 302;

const PDF_LABELS = {
  en: {
    position: 'No.',
    description: 'Description',
    quantity: 'Quantity',
    unitPrice: 'Unit price',
    total: 'Amount',
    contact: 'Your contact',
    taxNote: 'All prices are net of value added tax.',
    formatPageNumber: (pageNumber, pageCount) => `Page ${pageNumber} of ${pageCount}`,
  },
  de: {
    position: 'Pos.',
    description: 'Bezeichnung',
    quantity: 'Menge',
    unitPrice: 'Einzelpreis',
    total: 'Betrag',
    contact: 'Ihr Kontakt',
    taxNote: 'Alle Preise verstehen sich netto, ohne Umsatzsteuer.',
    formatPageNumber: (pageNumber, pageCount) => `Seite ${pageNumber} von ${pageCount}`,
  },
};

/** PDFKit reads no WebP and fails outside the call stack on a damaged PNG. An undecodable logo gives null. */
function convertLogo(logo) {
  const [width, height] = LOGO_SIZE.map((points) => points * LOGO_PIXELS_PER_POINT);
  const image = sharp(logo).autoOrient().resize({ width, height, fit: 'inside', withoutEnlargement: true });
  return image
    .flatten({ background: '#FFFFFF' })
    .png()
    .toBuffer()
    .catch(() => null);
}

function drawLetterhead(pdf, companyName, logo) {
  if (logo)
    pdf.image(logo, PAGE_WIDTH - MARGINS.right - LOGO_SIZE[0], MARGINS.top - 14, {
      fit: LOGO_SIZE,
      align: 'right',
      valign: 'center',
    });
  const width = CONTENT_WIDTH - LOGO_SIZE[0] - 20;
  return writeText(pdf, companyName, { y: MARGINS.top, width, style: TEXT_STYLES.heading });
}

function drawSummary(pdf, offer, { labels, lang, startY }) {
  const topY = writeText(pdf, labels.offer, { y: startY, style: TEXT_STYLES.title }) + 16;
  writeText(pdf, labels.customer, { y: topY + 1, style: TEXT_STYLES.label });
  const customerEndY = writeText(pdf, offer.customer, {
    y: topY + 16,
    width: FACTS_OFFSET - 30,
    style: TEXT_STYLES.heading,
  });
  const facts = [
    [labels.date, formatDate(offer.date, { lang, isLong: true })],
    [labels.validUntil, offer.validUntil && formatDate(offer.validUntil, { lang, isLong: true })],
    [labels.reference, offer.remoteId.slice(0, 8).toUpperCase()],
    [labels.contact, offer.memberName],
  ];
  let y = topY;
  for (const [label, value] of facts.filter((fact) => fact[1])) {
    writeText(pdf, label, { y: y + 1, offset: FACTS_OFFSET, style: TEXT_STYLES.label });
    y = writeText(pdf, value, { y, offset: FACTS_OFFSET + 62, align: 'right' }) + 3;
  }
  return writeText(pdf, getCustomTitle(offer), { y: Math.max(y, customerEndY) + 26, style: TEXT_STYLES.heading });
}

function drawPageFrames(pdf, { companyName, brandColor, labels }) {
  const pageCount = pdf.bufferedPageRange().count;
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
    const page = pdf.switchToPage(pageIndex);
    // Text below the bottom margin would start a new page.
    page.margins = { ...MARGINS, bottom: 0 };
    pdf.rect(0, 0, PAGE_WIDTH, 8).fill(brandColor);
    const footer = { y: page.height - 48, style: TEXT_STYLES.caption };
    drawRule(pdf, footer.y - 8);
    writeText(pdf, companyName, { ...footer, width: CONTENT_WIDTH - 90 });
    writeText(pdf, labels.formatPageNumber(pageIndex + 1, pageCount), { ...footer, align: 'right' });
  }
}

/** Returns `offer`, which includes `remoteId` and `memberName`, as an A4 PDF. `logo` is an image file or null. */
export async function renderOfferPdf(offer, { lang, companyName, brandPrimary, logo }) {
  const labels = { ...RECORD_LABELS[lang], ...PDF_LABELS[lang] };
  const brandColor = brandPrimary ?? DEFAULT_BRAND_COLOR;
  const info = { Title: offer.title, Author: companyName, Creator: 'Roadlark' };
  const pdf = new PdfDocument({ size: 'A4', margins: MARGINS, font: null, bufferPages: true, lang, info });
  for (const [name, font] of Object.entries(FONTS)) pdf.registerFont(name, font);

  const figures = presentOffer(offer, lang);
  let y = drawLetterhead(pdf, companyName, logo && (await convertLogo(logo)));
  y = drawSummary(pdf, offer, { labels, lang, startY: y + 52 });
  if (figures.lines.length > 0) y = drawLineItems(pdf, figures.lines, { labels, startY: y + 14 });
  y = drawTotals(pdf, figures, { labels, brandColor, startY: y + 14 }) + 26;
  if (offer.body.trim()) writeText(pdf, offer.body.trim(), { y: fitsOnPage(pdf, y + 30) ? y : pdf.addPage().y });
  drawPageFrames(pdf, { companyName, brandColor, labels });
  pdf.end();
  return buffer(pdf);
}

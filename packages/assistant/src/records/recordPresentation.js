import { computeLineTotal, computeOfferBreakdown } from '../drafts/offers/offerTotals.js';
import { formatCurrency, formatDate, formatNumber, formatPercent } from '../language/format.js';
import { RECORD_LABELS } from './recordLabels.js';
import { getCustomTitle } from './recordTitles.js';

const MAX_FRACTION_DIGITS = 6;

/** Formats `amount` with two decimals, or with more where a unit price has them. `currency` may be null. */
export function formatRecordAmount(amount, { lang, currency }) {
  if (!currency) return formatNumber(amount, { lang, maximumFractionDigits: MAX_FRACTION_DIGITS });
  const digitCount = String(amount).split('.')[1]?.length ?? 0;
  const fractionDigits = Math.min(Math.max(digitCount, 2), MAX_FRACTION_DIGITS);
  return formatCurrency(amount, { lang, currency, fractionDigits });
}

function formatPrice(amount, options) {
  return amount == null ? RECORD_LABELS[options.lang].priceOpen : formatRecordAmount(amount, options);
}

const formatDiscount = (percent, lang) => formatPercent(percent, { lang, maximumFractionDigits: MAX_FRACTION_DIGITS });

function presentLineItem(lineItem, options) {
  const { lang } = options;
  const formatCount = (count) => count && formatNumber(count, { lang, maximumFractionDigits: MAX_FRACTION_DIGITS });
  const term = lineItem.periodCount && lineItem.periodCount !== 1 && `× ${formatCount(lineItem.periodCount)}`;
  const quantity = [formatCount(lineItem.quantity), lineItem.unit, term].filter(Boolean).join(' ');
  const unitPrice = lineItem.unitPrice == null ? '' : formatRecordAmount(lineItem.unitPrice, options);
  const discount = lineItem.discountPercent
    ? `${formatDiscount(lineItem.discountPercent, lang)} ${RECORD_LABELS[lang].lineDiscount}`
    : '';
  return {
    description: lineItem.description,
    quantity,
    unitPrice,
    discount,
    calculation: [[quantity, unitPrice].filter(Boolean).join(' × '), discount].filter(Boolean).join(', '),
    total: formatPrice(computeLineTotal(lineItem), options),
  };
}

function presentAdjustments(offer, options) {
  const { discountPercent, discountAmount } = offer;
  if (!discountPercent && !discountAmount) return [];
  const labels = RECORD_LABELS[options.lang];
  const breakdown = computeOfferBreakdown(offer);
  const createRow = (label, amount) => ({ label, value: amount == null ? '' : formatRecordAmount(amount, options) });
  const percentLabel = discountPercent && `${labels.discount} ${formatDiscount(discountPercent, options.lang)}`;
  return [
    breakdown && createRow(labels.subtotal, breakdown.subtotal),
    discountPercent && createRow(percentLabel, breakdown && -breakdown.percentDiscountAmount),
    discountAmount && createRow(labels.discount, -discountAmount),
  ].filter(Boolean);
}

/** Returns the figures of `offer` as text in `lang`: `{ lines, adjustments: [{ label, value }], total }`. */
export function presentOffer(offer, lang) {
  const options = { lang, currency: offer.currency };
  return {
    lines: (offer.lineItems ?? []).map((lineItem) => presentLineItem(lineItem, options)),
    adjustments: presentAdjustments(offer, options),
    total: { label: RECORD_LABELS[lang].netTotal, value: formatPrice(offer.amount, options) },
  };
}

function formatLine({ description, calculation, total }, index) {
  return `${index + 1}. ${[description, calculation && `(${calculation})`].filter(Boolean).join(' ')}: ${total}`;
}

export function formatLineItemsAsText(offer, lang) {
  return offer.lineItems?.length ? presentOffer(offer, lang).lines.map(formatLine).join('\n') : '';
}

const joinFields = (fields) => fields.map(({ label, value }) => (value ? `${label}: ${value}` : label)).join('\n');

function formatOfferTerms(offer, lang) {
  const { adjustments, total } = presentOffer(offer, lang);
  const validity = offer.validUntil
    ? [{ label: RECORD_LABELS[lang].validUntil, value: formatDate(offer.validUntil, { lang }) }]
    : [];
  return joinFields([...adjustments, total, ...validity]);
}

/** Returns `record` as plain text for a message or the clipboard. */
export function formatRecordAsText(record, lang) {
  const labels = RECORD_LABELS[lang];
  const header = joinFields([
    { label: labels[record.type], value: getCustomTitle(record) },
    { label: labels.customer, value: record.customer },
    { label: labels.date, value: formatDate(record.date, { lang }) },
  ]);
  const offerParagraphs =
    record.type === 'offer' ? [formatLineItemsAsText(record, lang), formatOfferTerms(record, lang)] : [];
  return [header, ...offerParagraphs, record.body].filter(Boolean).join('\n\n');
}

/** Returns a file name that is valid on every platform, such as "Offer Müller GmbH 2027-03-16.pdf". */
export function getOfferFileName(offer, lang) {
  const customer = offer.customer
    .replace(/[^\wÀ-ɏͰ-ӿ&-]+/g, ' ')
    .slice(0, 60)
    .trim();
  return `${[RECORD_LABELS[lang].offer, customer, offer.date].filter(Boolean).join(' ')}.pdf`;
}

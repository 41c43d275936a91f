/** Wording that the phone, the web workspace, the shared text, the CSV export and the PDF have in common. */
export const RECORD_LABELS = {
  en: {
    report: 'Visit report',
    offer: 'Offer',
    type: 'Type',
    date: 'Date',
    customer: 'Customer',
    title: 'Title',
    body: 'Text',
    author: 'Sales rep',
    currency: 'Currency',
    validUntil: 'Valid until',
    reference: 'Reference',
    lineItems: 'Items',
    subtotal: 'Subtotal',
    discount: 'Discount',
    lineDiscount: 'discount',
    discountPercent: 'Discount (%)',
    discountAmount: 'Discount (amount)',
    netTotal: 'Net total',
    priceOpen: 'Price open',
  },
  de: {
    report: 'Besuchsbericht',
    offer: 'Angebot',
    type: 'Art',
    date: 'Datum',
    customer: 'Kunde',
    title: 'Titel',
    body: 'Text',
    author: 'Außendienst',
    currency: 'Währung',
    validUntil: 'Gültig bis',
    reference: 'Referenz',
    lineItems: 'Positionen',
    subtotal: 'Zwischensumme',
    discount: 'Rabatt',
    lineDiscount: 'Rabatt',
    discountPercent: 'Rabatt (%)',
    discountAmount: 'Rabatt (Betrag)',
    netTotal: 'Gesamt netto',
    priceOpen: 'Preis offen',
  },
};

/** Returns the labels of those `fields` of a record that a user can edit. */
export function listFieldLabels(fields, lang) {
  return fields.map((field) => RECORD_LABELS[lang][field === 'amount' ? 'netTotal' : field]).filter(Boolean);
}

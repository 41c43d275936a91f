const ISO_CODES = new Set(Intl.supportedValuesOf('currency'));

// Within free text only these codes count, since others are also words (ALL, TOP, TRY) or units (KGS).
const COMMON_CODES =
  'eur|usd|gbp|chf|cad|aud|nzd|jpy|cny|inr|sek|nok|dkk|pln|czk|huf|ron|bgn|brl|mxn|zar|sgd|hkd|krw|aed|uah|ils|thb';
const CODES_BY_ALIAS = new Map([
  ['euro', 'EUR'],
  ['euros', 'EUR'],
  ['us$', 'USD'],
  ['c$', 'CAD'],
  ['au$', 'AUD'],
  ['fr', 'CHF'],
  ['sfr', 'CHF'],
  ['franken', 'CHF'],
  ['rs', 'INR'],
  ['rmb', 'CNY'],
]);
const SYMBOL_PATTERN = /^(?:[a-z]{0,2}\p{Sc}|kr|zł|kč|ft|lei|dollars?)$/u;
const TEXT_MARKER_PATTERN = new RegExp(
  String.raw`(?<!\p{L})(?:(?:${COMMON_CODES}|euros?|dollars?|franken)(?!\p{L})|(?:us|ca?|au?|nz|hk|r)\$)|\p{Sc}`,
  'giu',
);
const symbolsByCurrency = new Map();

const normalizeMarker = (marker) => marker.toLowerCase().replace(/\.$/, '');

function getSymbols(currency) {
  if (!symbolsByCurrency.has(currency)) {
    const symbols = ['code', 'symbol', 'narrowSymbol'].map((currencyDisplay) => {
      const parts = new Intl.NumberFormat('en', { style: 'currency', currency, currencyDisplay }).formatToParts(1);
      return normalizeMarker(parts.find(({ type }) => type === 'currency').value);
    });
    symbolsByCurrency.set(currency, symbols);
  }
  return symbolsByCurrency.get(currency);
}

export function isCurrencyMarker(text) {
  const marker = normalizeMarker(text);
  return ISO_CODES.has(marker.toUpperCase()) || CODES_BY_ALIAS.has(marker) || SYMBOL_PATTERN.test(marker);
}

/** Tells whether the code, symbol or word `marker` can denote the ISO code `currency`. */
export function matchesCurrency(marker, currency) {
  const normalizedMarker = normalizeMarker(marker).replace(/^dollars?$/, '$');
  return getSymbols(currency).includes(normalizedMarker) || CODES_BY_ALIAS.get(normalizedMarker) === currency;
}

/** Returns the currency codes, symbols and words in a header or title. */
export const findCurrencyMarkers = (text) => text.match(TEXT_MARKER_PATTERN) ?? [];

export const removeCurrencyMarkers = (text) => text.replace(TEXT_MARKER_PATTERN, ' ');

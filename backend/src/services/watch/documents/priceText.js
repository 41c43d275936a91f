import { parseDigits } from '@roadlark/assistant/language';
import { listStableWords } from './text.js';

const CURRENCY = String.raw`(?:[€£$]|(?<!\p{L})(?:EUR|Euro|CHF|Fr\.|GBP|USD|PLN|zł|CZK|Kč|SEK|DKK|NOK)(?!\p{L}))`;
const AMOUNT = String.raw`\d{1,9}(?:[.,'’\u202f]\d{1,4}){0,4}(?:[.,][-–]{1,2})?`;
// In "Carton 400 € 0.85" the sign belongs to the second number, in "0,85 € 400 pieces" to the first.
const SUFFIX_FORM = String.raw`(?<![\p{L}\d.,])(${AMOUNT})(?:(?<=[.,]\d\d)\s?${CURRENCY}(?!\d)|\s?${CURRENCY}(?!\d| \d+[.,][\d–-]))`;
const PRICE_PATTERN = new RegExp(String.raw`${SUFFIX_FORM}|${CURRENCY}\s?(${AMOUNT})`, 'gu');
const CURRENCY_PATTERN = new RegExp(CURRENCY, 'u');
const BARE_AMOUNT_PATTERN = new RegExp(String.raw`^(?:ab |from )?(${AMOUNT}) ?\**$`, 'iu');
const CURRENCY_CODES = { '€': 'EUR', Euro: 'EUR', '£': 'GBP', $: 'USD', 'Fr.': 'CHF', zł: 'PLN', Kč: 'CZK' };
const MAGNITUDE_SUFFIX = /^(\s?(mio|mrd|milli|billion|bn\b)|[mk]\b)/i;
const REFERENCE_PRICE_PREFIX =
  /\b(was|instead of|previously|rrp|msrp|(you )?save|(an)?statt|bisher|vorher|uvp|(sie )?sparen( sie)?|ersparnis):? ?$/i;

const PRICE_VOCABULARY = new Set(
  `price prices from as low only our your regular sale special current unit list net gross incl excl including excluding inc ex plus
  vat tax shipping per each piece pieces pcs roll rolls pack user mo yr monthly yearly annually billed starting starts at to up
  and or more for of qty quantity new offer bestseller popular most off add cart basket buy details view read learn preis preise ab nur
  jetzt unser ihr regulaerer normaler aktueller sonderpreis aktionspreis verkaufspreis stueckpreis grundpreis listenpreis netto
  brutto inkl exkl zzgl mwst ust gesetzl versand versandkosten pro je stueck stk st rolle rollen ve vpe inhalt menge bis und
  monatlich jaehrlich neu angebot aktion tipp in den warenkorb kaufen mehr erfahren zum produkt weiterlesen kg g l ml m mm cm
  lfm meter liter x eur euro chf usd gbp`.split(/\s+/),
);
const STATUS_PATTERN =
  /\b(in stock|out of stock|sold out|(un)?available|left$|discontinued|reviews?\b|ratings?\b|delivery (time|in)|ships in|auf lager|lagernd|lieferbar|lieferzeit|verfügbar|vorrätig|ausverkauft|auslaufartikel|bewertung|werktage|working days)/i;

const STOCK_PHRASE =
  /(\b(only|nur|noch) ){0,2}\(?\b\d[\d.,]{0,9} (stück |pcs )?(in stock|sold|left|available|reviews?|ratings?|views|auf lager|lagernd|verfügbar|vorrätig|verkauft|bewertung(en)?)\b\)?|\(?\b(in stock|out of stock|sold out|discontinued|auf lager|ausverkauft|auslaufartikel|sofort lieferbar)\b\)?/gi;

export const removeStockPhrases = (text) => text.replace(STOCK_PHRASE, '').trim();

export const findCurrency = (text) => CURRENCY_PATTERN.exec(text)?.[0];

function createPrice(text, digits, lang) {
  const amount = parseDigits(digits.replace(/[.,][-–]+$|\u202f/g, '').replaceAll('’', "'"), lang);
  const sign = findCurrency(text) ?? '';
  return { text, amount, currency: CURRENCY_CODES[sign] ?? sign };
}

/** Returns the current prices in `text`, each with the text between it and its neighbours as `prefix` and `suffix`. */
export function findPrices(text, lang) {
  if (!findCurrency(text)) return [];
  const matches = [...text.matchAll(PRICE_PATTERN)];
  const prices = [];
  let prefix = text.slice(0, matches[0]?.index);
  for (const [matchIndex, match] of matches.entries()) {
    const suffix = text.slice(match.index + match[0].length, matches[matchIndex + 1]?.index);
    const price = createPrice(match[0], match[1] ?? match[2], lang);
    const isCurrent = price.amount > 0 && !MAGNITUDE_SUFFIX.test(suffix) && !REFERENCE_PRICE_PREFIX.test(prefix);
    if (isCurrent) prices.push({ ...price, prefix, suffix });
    prefix = isCurrent ? suffix : prefix.replace(REFERENCE_PRICE_PREFIX, '') + suffix;
  }
  return prices;
}

/** Reads a table cell that holds only a number, in the `currency` that its column names. */
export function findBarePrices(text, currency, lang) {
  const digits = BARE_AMOUNT_PATTERN.exec(text)?.[1];
  const price = digits && createPrice(currency ? `${digits} ${currency}` : digits, digits, lang);
  return price?.amount > 0 ? [{ ...price, prefix: '', suffix: '' }] : [];
}

export const isStatusText = (text) => STATUS_PATTERN.test(text);

/** False for text that only qualifies a price, such as "from 10 rolls", "incl. VAT" or "12 in stock". */
export function canNameProduct(text) {
  return (
    !isStatusText(text) && listStableWords(text).some((word) => !PRICE_VOCABULARY.has(word) && !word.endsWith('%'))
  );
}

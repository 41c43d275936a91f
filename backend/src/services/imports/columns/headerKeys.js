import { removeCurrencyMarkers } from '../cells/currencies.js';

const MAX_HEADER_LENGTH = 80;
const TAX = '(?:vat|salestax|taxes|tax|gst|mwst|ust|steuern?|(?:umsatz|mehrwert)steuer)';
const DISCOUNT = '(?:discounts?|rabatte?n?)';
const NET_PATTERN = new RegExp(
  `netto|(?:excluding|exclusive|exklusive|excl|exkl|exc|ex|ohne|o|without|before|pre|vor|zzgl|netof)${TAX}|(?:after|nach|netof|abzgl)${DISCOUNT}|untaxed|taxable|discounted`,
  'g',
);
const GROSS_PATTERN = new RegExp(
  `(?:including|inclusive|inklusive|incl|inkl|inc|mit|with|after)${TAX}|(?:before|vor)${DISCOUNT}|brutto`,
  'g',
);

export const SCALE_PATTERN =
  /\b(?:[tkm] ?(?:eur|euro|usd|chf|gbp)\b|[tkm] ?\p{Sc}|(?:tsd|mio|tausend|thousands?|millions?|millionen)\b)|\p{Sc} ?[km]\b|(?:[('\p{Sc}]|\bin 1[.,' ]?)000s?\b/iu;

/** Splits `NetAmountUSD` and `net_amount_usd` into words. */
export const separateWords = (header) =>
  header.replace(/(?<=\p{Ll})(?=\p{Lu})|_/gu, ' ').replace(/(?<=[a-z]{3})(?=(?:eur|usd|gbp|chf)$)/i, ' ');

/**
 * Reduces a header to lower-case letters and digits without currency, scale or format hints, and with every
 * spelling of "net" and "gross" as that word: `Umsatz exkl. MwSt. (in €)` becomes `umsatznet`.
 */
export function getHeaderKey(header) {
  if (header.length > MAX_HEADER_LENGTH) return '';
  return removeCurrencyMarkers(separateWords(header).replace(SCALE_PATTERN, ' '))
    .toLowerCase()
    .replace(/^(?:sum of|summe von) |\bin\b|[([](?:[dmytj./ -]+|stk\.?|stück|pcs|units|kg|utc|actual|ist)[)\]]/g, ' ')
    .replaceAll('#', 'nr')
    .replaceAll('%', 'percent')
    .replaceAll('ß', 'ss')
    .normalize('NFKD')
    .replace(/([aou])e(?=[chstugrn])/g, (digraph, vowel, index, text) =>
      /(?:reven|val)$/.test(text.slice(0, index)) ? digraph : vowel,
    )
    .replace(/[^a-z\d]/g, '')
    .replace(NET_PATTERN, 'net')
    .replace(GROSS_PATTERN, 'gross');
}

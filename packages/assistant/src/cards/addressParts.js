import { LETTER, UPPER, countDigits, listWords, restoreDigits } from './cardText.js';
import {
  BUILDING_WORDS,
  COUNTRIES_BY_POSTAL_PREFIX,
  COUNTRY_PATTERNS,
  ENGLISH_STREET_WORDS,
  GERMAN_STREET_PATTERN,
  US_STATE_CODES,
  US_STATE_NAMES,
} from './vocabulary/places.js';
import { hasLegalForm } from './wordClasses.js';

const BRITISH_PATTERN = /\b([A-Z]{1,2}?)([\dIl][\dA-Zl]?) ?([\dOIlS])([A-Z]{2})\b/;
const AMERICAN_PATTERN = new RegExp(
  `\\b(${US_STATE_CODES}|${US_STATE_NAMES}|[A-Z]\\.[A-Z])[.,]? ?([\\dOIlSB]{5})(-\\d{4})?(?=$|,| U)`,
);
const CONTINENTAL_PATTERN = new RegExp(
  `(^|\\d ?[a-zA-Z]?[ ,.] ?)(?:(DE?|AT?|CH|FL?|LI?|I|B|NL)(?: ?[-–] ?| |(?=\\d{4})))?([\\dOoIlSB]{4,5}(?= )|[\\dOIl]{3,4}\\d) ?(?=[${LETTER}][${LETTER}.])`,
);
const PO_BOX_PATTERN = /^(postfach|pf|p ?[o0] box|pob|case postale|casella postale)( \d|$)/;
const NUMBER_LAST_PATTERN = new RegExp(
  `^[${UPPER}a-z].*[${LETTER}.] ?\\d[\\dOl]{0,2} ?[a-zA-Z]?( ?[-–/+] ?(Top )?\\d+[a-z]?)*$`,
);
const NUMBER_FIRST_PATTERN = /^(\d[\dOl]{0,4}[a-z]?([-–/]\d+)?|one|two),? \S/i;
const QUANTITY_PATTERN = /\b(seit|since|est|iso|din|jahren?|years?|hours?|stunden|kunden|uhr)\b/i;

export const isPoBox = (text) => PO_BOX_PATTERN.test(listWords(text).join(' '));

export function findCountry(text) {
  const words = listWords(text).join(' ');
  return Object.keys(COUNTRY_PATTERNS).find((country) => COUNTRY_PATTERNS[country].test(words)) ?? null;
}

export const hasHouseNumber = (text) =>
  (NUMBER_LAST_PATTERN.test(text) || NUMBER_FIRST_PATTERN.test(text)) && !QUANTITY_PATTERN.test(text);

/** True for a street with its house number and for a post office box. */
export function isStreet(text) {
  if (isPoBox(text)) return true;
  if (!hasHouseNumber(text) || (hasLegalForm(text) && !/ SE$/.test(text))) return false;
  const words = listWords(text);
  if (NUMBER_FIRST_PATTERN.test(text)) return words.slice(1).some((word) => ENGLISH_STREET_WORDS.has(word));
  return GERMAN_STREET_PATTERN.test(words.join(' '));
}

/** True for text that belongs to an address if it stands next to one: a building, a county or a country. */
export function isAddressDetail(text) {
  const words = listWords(text);
  const isCountry = Object.values(COUNTRY_PATTERNS).some((pattern) => words.join(' ').replace(pattern, '') === '');
  const isLocationWord = (word) => BUILDING_WORDS.has(word) || /shire$/.test(word);
  return isCountry || hasHouseNumber(text) || ENGLISH_STREET_WORDS.has(words.at(-1)) || words.some(isLocationWord);
}

function readBritishCode(text) {
  const [match, area, district, sector, unit] = BRITISH_PATTERN.exec(text) ?? [];
  if (!match || countDigits(match) === 0) return null;
  const code = `${area}${district.replace(/[OIl]/g, restoreDigits)} ${restoreDigits(sector)}${unit}`;
  return { text: text.replace(match, code), country: 'GB', hasTown: !text.startsWith(match) };
}

function readAmericanCode(text) {
  const [match, state, code, extension = ''] = AMERICAN_PATTERN.exec(text) ?? [];
  if (!match || countDigits(code) < 2) return null;
  const stateName = state.length === 2 ? state.replace('0', 'O').replace(/[1l]/, 'I') : state;
  return { text: text.replace(match, `${stateName} ${restoreDigits(code)}${extension}`), country: 'US', hasTown: true };
}

function readContinentalCode(text) {
  const [match, before, prefix, code] = CONTINENTAL_PATTERN.exec(text) ?? [];
  if (!match || countDigits(code) < 2 || QUANTITY_PATTERN.test(text)) return null;
  // "4801 Mill St" is a street, but "9000 St. Gallen" is a town.
  if (!before && listWords(text).some((word, index) => index > 1 && ENGLISH_STREET_WORDS.has(word))) return null;
  return {
    text: text.replace(match, `${before}${prefix ? `${prefix}-` : ''}${restoreDigits(code)} `),
    country: COUNTRIES_BY_POSTAL_PREFIX[prefix] ?? prefix ?? null,
    digitCount: code.length,
    hasTown: true,
    hasStreet: Boolean(before),
  };
}

/** Returns `{ text, country, hasTown }` if `text` has a postal code, with misread characters of the code restored. */
export const readPostalCode = (text) => readAmericanCode(text) ?? readBritishCode(text) ?? readContinentalCode(text);

import { MONTH_NUMBERS } from '../dates/dateWords.js';
import { INDEFINITE_ARTICLES, SCALE_WORDS, parseNumberWord } from './numberWords.js';
import { parseDigits } from './parseDigits.js';

const ORDINAL_SUFFIX_PATTERN = /^(st|nd|rd|th|s?te[mnrs]?)$/;
const ORDINAL_PREFIX_PATTERN = /^(am|im|zum|zur|vom|beim|de[mnrs]|das|die)$/;
const ORDINAL_NOUN_PATTERN = /^(quartals?|halbjahr(es|s)?|(kalender)?woche|kw)$/;
const STANDALONE_SCALE_PATTERN = /^(hundred|thousand|dozen|dutzend|million)$/;
const HALF_SUFFIXES = ['and a half', 'einhalb', 'ein halb', 'und ein halb'].map((phrase) => phrase.split(' '));
const HALF_PREFIXES = ['half a', 'eine halbe', 'einer halben', 'ein halbes', 'ne halbe', 'halbe'].map((phrase) =>
  phrase.split(' '),
);

const getValue = (tokens, index) => tokens[index]?.value ?? '';
const isAttached = (tokens, index) => tokens[index]?.start === tokens[index - 1].end;
const findPhrase = (tokens, index, phrases) =>
  phrases.find((words) => words.every((word, offset) => getValue(tokens, index + offset) === word));
const removeRoundingError = (value) => (Number.isInteger(value) ? value : Number(value.toPrecision(15)));
const createCardinal = (value, endIndex) => ({ value: removeRoundingError(value), endIndex, isOrdinal: false });

function hasOrdinalSuffix(tokens, index) {
  if (!isAttached(tokens, index + 1)) return false;
  if (getValue(tokens, index + 1) !== '.') return ORDINAL_SUFFIX_PATTERN.test(getValue(tokens, index + 1));
  const nextWord = getValue(tokens, index + 2);
  return (
    ORDINAL_PREFIX_PATTERN.test(getValue(tokens, index - 1)) ||
    MONTH_NUMBERS.has(nextWord) ||
    ORDINAL_NOUN_PATTERN.test(nextWord)
  );
}

function readDigits(tokens, index, lang) {
  const value = parseDigits(tokens[index].value, lang);
  if (value === null) return null;
  if (/^\d\d?$/.test(tokens[index].value) && hasOrdinalSuffix(tokens, index)) {
    return { value, endIndex: index + 2, isOrdinal: true };
  }
  const isMillions = getValue(tokens, index + 1) === 'm' && /^[€£$]$/.test(getValue(tokens, index - 1));
  return isMillions && isAttached(tokens, index + 1)
    ? createCardinal(value * 1e6, index + 2)
    : createCardinal(value, index + 1);
}

function readWords(tokens, index) {
  const word = parseNumberWord(tokens[index].value);
  if (!word) return null;
  const { value, isOrdinal, lang } = word;
  const separator = getValue(tokens, index + 1);
  const nextIndex = separator === '-' || separator === 'und' ? index + 2 : index + 1;
  const next = isOrdinal ? null : parseNumberWord(getValue(tokens, nextIndex));
  const [tens, ones] = separator === 'und' ? [next?.value, value] : [value, next?.value];
  const isPair = tens >= 20 && tens < 100 && tens % 10 === 0 && Number.isInteger(ones) && ones >= 1 && ones <= 9;
  if (isPair && lang === next.lang && (lang === 'de') === (separator === 'und')) {
    return { value: tens + ones, endIndex: nextIndex + 1, isOrdinal: next.isOrdinal };
  }
  return { value, endIndex: index + 1, isOrdinal };
}

/** Reads the part of a number that precedes its first scale word; the 1 of "hundred" takes no token. */
function readMultiplier(tokens, index, lang) {
  if (tokens[index]?.type === 'number') return readDigits(tokens, index, lang);
  if (tokens[index]?.type !== 'word') return null;
  const isScale = (scaleIndex) => STANDALONE_SCALE_PATTERN.test(getValue(tokens, scaleIndex));
  const half = findPhrase(tokens, index, HALF_PREFIXES);
  if (half && isScale(index + half.length)) return createCardinal(0.5, index + half.length);
  if (INDEFINITE_ARTICLES.has(tokens[index].value)) {
    const isGrandTotal = getValue(tokens, index + 2) === 'total';
    return SCALE_WORDS.has(getValue(tokens, index + 1)) && !isGrandTotal ? createCardinal(1, index + 1) : null;
  }
  return isScale(index) ? createCardinal(1, index) : readWords(tokens, index);
}

function appendFraction(tokens, number) {
  const half = findPhrase(tokens, number.endIndex, HALF_SUFFIXES);
  if (half) return createCardinal(number.value + 0.5, number.endIndex + half.length);
  if (!/^(point|komma)$/.test(getValue(tokens, number.endIndex)) || !Number.isSafeInteger(number.value)) return number;
  let digits = '';
  let endIndex = number.endIndex + 1;
  while (tokens[endIndex] && digits.length < 4) {
    const isDigits = /^\d+$/.test(tokens[endIndex].value);
    const part = isDigits ? { value: tokens[endIndex].value, endIndex: endIndex + 1 } : readWords(tokens, endIndex);
    if (!part || part.isOrdinal || !(digits ? /^\d$/ : /^\d+$/).test(part.value)) break;
    digits += part.value;
    endIndex = part.endIndex;
    if (isDigits || part.value > 9) break;
  }
  return digits ? createCardinal(Number(`${number.value}.${digits}`), endIndex) : number;
}

/** Reads the addend after a scale word, as in "two hundred and five" but not "two hundred and five hundred". */
function readRemainder(tokens, index, lang, scale) {
  const startIndex = /^(and|und)$/.test(getValue(tokens, index)) ? index + 1 : index;
  if (scale < 100 || tokens[startIndex]?.type !== 'word') return null;
  const remainder = readScaledNumber(tokens, startIndex, lang, scale);
  if (!remainder || remainder.isOrdinal || remainder.value >= (startIndex > index ? 100 : scale)) return null;
  return remainder.endIndex === startIndex || SCALE_WORDS.get(getValue(tokens, remainder.endIndex)) === scale
    ? null
    : remainder;
}

function readScaledNumber(tokens, index, lang, scaleLimit) {
  const multiplier = readMultiplier(tokens, index, lang);
  if (!multiplier || multiplier.isOrdinal || multiplier.value >= scaleLimit) return multiplier;
  if (tokens[multiplier.endIndex]?.type !== 'word') return multiplier;
  let number = appendFraction(tokens, multiplier);
  // A German compound such as "zweitausend" ends in its scale word; "und" after it starts another number.
  let scale = SCALE_WORDS.get(/(hundert|tausend)$/.exec(tokens[index].value)?.[0]) ?? 1;
  let allowsRemainder = getValue(tokens, number.endIndex) !== 'und';
  for (;;) {
    const remainder = allowsRemainder ? readRemainder(tokens, number.endIndex, lang, scale) : null;
    if (remainder) number = createCardinal(number.value + remainder.value, remainder.endIndex);
    const nextScale = SCALE_WORDS.get(getValue(tokens, number.endIndex));
    if (!(nextScale > scale && nextScale < scaleLimit)) return number;
    number = createCardinal(number.value * nextScale, number.endIndex + 1);
    scale = nextScale;
    allowsRemainder = true;
  }
}

/**
 * Reads the number that starts at `tokens[index]`, in digits or in English or German words.
 * Returns `{ value, endIndex, isOrdinal }` with `endIndex` exclusive, or null. `lang` selects the notation of
 * ambiguous digits. With `allowArticle`, a bare indefinite article counts as 1.
 */
export function readNumber(tokens, index, { lang, allowArticle = false } = {}) {
  const number = readScaledNumber(tokens, index, lang, Infinity);
  if (number) return number;
  return allowArticle && INDEFINITE_ARTICLES.has(getValue(tokens, index)) ? createCardinal(1, index + 1) : null;
}

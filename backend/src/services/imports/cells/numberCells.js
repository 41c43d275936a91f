import { isCurrencyMarker } from './currencies.js';
import { cleanText } from './textCells.js';

const MAX_CELL_LENGTH = 60;
const MAX_EXACT_LENGTH = 15;
const ZERO_CODE = '0'.charCodeAt(0);

// Digits are grouped in threes or, as in India, in twos before the last three.
function createDigitPattern(decimalMark, groupMark) {
  const groupedDigits = String.raw`[1-9]\d{0,2}(?:([${groupMark}' ])\d{3})(?:\2\d{3})*`;
  const indianDigits = groupMark === ',' ? String.raw`|[1-9]\d?(?:,\d\d)+,\d{3}` : '';
  return new RegExp(String.raw`^(\d*|${groupedDigits}${indianDigits})(?:[${decimalMark}](\d*))?(e[+-]?\d{1,2})?$`, 'i');
}

const DIGIT_PATTERNS = { '.': createDigitPattern('.', ','), ',': createDigitPattern(',', '.') };
const AFFIX_PATTERN = /^(\D*?)((?:(?<!\p{L})[.,])?\d(?:.*\d)?)(\D*)$/u;
const UNIT_PATTERN =
  /^(?:x|st|stk|stck|stück|pcs?|pieces?|ea|each|units?|items?|kg|g|t|l|m|m2|m3|lfm|h|std|lbs?|box|boxes|ve|pal|kartons?|pack|sets?)\.?$/i;
const SIGNS_BY_SYMBOLS = new Map([
  ['|', 1],
  ['+|', 1],
  ['|+', 1],
  ['-|', -1],
  ['|-', -1],
  ['(|)', -1],
]);

function normalizeNumberText(cell) {
  return cleanText(cell)
    .replace(/[’‘´`]/g, "'")
    .replace(/[\uFF01-\uFF5E]/g, (character) => character.normalize('NFKC'))
    .replace(/[−‐-―]/g, '-')
    .replace(/^'/, '')
    .replace(/(?<=\d[.,])--?/, '00');
}

/** Reads digits with an optional leading minus and an inner `decimalMark`. Returns null for any other `text`. */
function parsePlainNumber(text, decimalMark) {
  const { length } = text;
  const startIndex = text[0] === '-' ? 1 : 0;
  if (length === startIndex || length > MAX_CELL_LENGTH) return null;
  let mantissa = 0;
  let divisor = 0;
  for (let index = startIndex; index < length; index += 1) {
    const digit = text.charCodeAt(index) - ZERO_CODE;
    if (digit >= 0 && digit <= 9) {
      mantissa = mantissa * 10 + digit;
      divisor *= 10;
    } else if (text[index] === decimalMark && divisor === 0 && index > startIndex && index < length - 1) {
      divisor = 1;
    } else {
      return null;
    }
  }
  // The quotient is rounded correctly only while both operands are exact.
  if (length > MAX_EXACT_LENGTH) return Number(text.replace(',', '.'));
  return (startIndex === 1 ? -mantissa : mantissa) / (divisor || 1);
}

/**
 * Reads `cell` with the given `decimalMark`. Returns `{ value, currencyMarker?, unit? }`, or null when the cell is
 * not a number in that notation. A dash beside a currency sign is the accounting format's zero.
 */
export function parseNumberCell(cell, decimalMark) {
  if (typeof cell === 'number') return { value: cell };
  const plainValue = typeof cell === 'string' ? parsePlainNumber(cell, decimalMark) : null;
  if (plainValue !== null) return { value: plainValue };

  const text = normalizeNumberText(cell);
  if (text.length > MAX_CELL_LENGTH || text === '-') return null;
  const [, prefix, digits, suffix] = AFFIX_PATTERN.exec(/\d/.test(text) ? text : text.replace('-', '0')) ?? [];
  const match = digits && DIGIT_PATTERNS[decimalMark].exec(digits);
  if (!match) return null;

  const sign = SIGNS_BY_SYMBOLS.get(`${prefix}|${suffix}`.replace(/[^-+()|]/g, ''));
  const labels = `${prefix} ${suffix}`.split(/[-+() ]+/).filter(Boolean);
  if (!sign) return null;
  const [, integerPart, , fraction = '', exponent = ''] = match;
  const value = sign * Number(`0${integerPart.replace(/\D/g, '')}.${fraction}0${exponent}`) + 0;
  if (labels.length === 0) return { value };
  if (labels.length === 1 && UNIT_PATTERN.test(labels[0])) return { value, unit: labels[0] };
  // In "$12 CAD" the code is the more specific marker.
  const markers = labels.length === 2 && labels[0] === '$' ? labels.slice(1) : labels;
  return markers.length === 1 && isCurrencyMarker(markers[0]) ? { value, currencyMarker: markers[0] } : null;
}

/** Returns a reading of `cell` under either decimal mark. Suitable for classifying cells, not for amounts. */
export const estimateNumber = (cell) => (parseNumberCell(cell, '.') ?? parseNumberCell(cell, ','))?.value ?? null;

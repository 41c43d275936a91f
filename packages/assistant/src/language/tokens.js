const LETTER = '\\u0300-\\u1fffA-Za-zÀ-ÖØ-öø-ɏ\\u3040-\\ud7af';
const TOKEN_PATTERN = new RegExp(`(\\d+(?:[.,:'’]\\d+)*)|([${LETTER}]+(?:['’][${LETTER}]+)*)|\\S`, 'g');
const TRANSLITERATIONS = {
  ä: 'ae',
  ö: 'oe',
  ü: 'ue',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  '’': "'",
  '≠': '!=',
};

/** Returns `text` in lower case with umlauts transliterated (`ü` to `ue`) and other diacritics removed. */
export function foldText(text) {
  if (!/[\u0080-\uffff]/.test(text)) return text.toLowerCase();
  return text
    .normalize('NFC')
    .toLowerCase()
    .replace(/[äöüßæœøłđ’≠]/g, (character) => TRANSLITERATIONS[character])
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');
}

/**
 * Splits `text` into `{ type: 'number' | 'word' | 'symbol', raw, value, start, end }` tokens.
 * `value` is the folded form; `start` and `end` are offsets into `text`.
 */
export function tokenizeText(text) {
  return Array.from(text.matchAll(TOKEN_PATTERN), (match) => {
    const [raw, digits, letters] = match;
    const type = (digits && 'number') || (letters && 'word') || 'symbol';
    return { type, raw, value: foldText(raw), start: match.index, end: match.index + raw.length };
  });
}

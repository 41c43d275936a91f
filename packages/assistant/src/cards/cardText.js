import { foldText } from '../language/tokens.js';

export const UPPER = 'A-ZÀ-ÖØ-ÞĀ-ɏ';
export const LETTER = 'A-Za-zÀ-ÖØ-öø-ɏḀ-ỿ';
/** Replaces the text that a reader has consumed, so that its neighbours stay separate segments. */
export const GAP = ' | ';

const MAX_LINE_COUNT = 60;
const MAX_LINE_LENGTH = 200;
const SPACED_LETTERS_PATTERN = new RegExp(`(^|\\s)((?:[${LETTER}] ){2,}[${LETTER}])(?=\\s|$)`, 'g');
const WORD_PATTERN = new RegExp(`[${LETTER}]+`, 'g');
const DIGITS_BY_LETTER = { O: 0, o: 0, I: 1, l: 1, S: 5, B: 8, Z: 2 };
const FIXED_SPELLINGS = new Map(
  `GmbH gGmbH mbH KGaA GbR eG Ltd Inc Co Sagl Sàrl DACH EMEA APAC HVAC and of for the at und für von van der den de zu
  zum zur am im an St Rd Ave Str Weg Key New Way Box Bau Dr Jr Sr Son Oak Bay Bar Red Car Air Law Art Spa Inn Gas Oil Hof Bad`
    .split(/\s+/)
    .map((word) => [word.toUpperCase(), word]),
);

export const defineWords = (words) => new Set(foldText(words).trim().split(/\s+/));

/** Returns the folded words of `text` without punctuation. */
export const listWords = (text) =>
  foldText(text)
    .replace(/'/g, '')
    .match(/[a-z0-9]+/g) ?? [];

export const countDigits = (text) => text.replace(/\D/g, '').length;

export const restoreDigits = (text) => text.replace(/[OoIlSBZ]/g, (letter) => DIGITS_BY_LETTER[letter]);

/** Splits recognised blocks into lines and closes up letter-spaced words. */
export function splitCardLines(blocks) {
  return blocks
    .flatMap((block) => block.split(/[\r\n]+/))
    .map((line) => line.trim())
    .filter(Boolean)
    .slice(0, MAX_LINE_COUNT)
    .map((line) =>
      line
        .slice(0, MAX_LINE_LENGTH)
        .replace(/[™\u00ad\u200b-\u200f]|\ufe0f/g, '')
        .normalize('NFKC')
        .replace(/[‐‑‒−]/g, '-')
        .replace(SPACED_LETTERS_PATTERN, (match, space, letters) =>
          /^[TMFEWDP ]+$/i.test(letters) ? match : space + letters.replace(/ /g, ''),
        )
        .replace(/\b(DE?|AT?|CH|FL) ?[-–] ?(?=\d{4,5} [A-ZÄÖÜ])/, '$1-')
        .replace(/\t/g, GAP)
        .replace(/\s+/g, ' '),
    );
}

export const capitalizeWord = (word) => word[0].toUpperCase() + word.slice(1).toLowerCase();

/** Rewrites text in all capitals with ordinary capitalisation. Short words are taken for acronyms. */
export function restoreCase(text) {
  if (/[a-zà-öø-ÿ]/.test(text.replace(/GmbH|Co\./g, ''))) return text;
  return text.replace(WORD_PATTERN, (word, offset) => {
    if (word === 'S' && /['’]/.test(text[offset - 1] ?? '')) return 's';
    if (/^ \d{5}/.test(text.slice(offset + word.length))) return word.length === 2 ? word : capitalizeWord(word);
    const isAcronym = word.length <= 3 || !/[AEIOUYÄÖÜ]/.test(word);
    const spelling = FIXED_SPELLINGS.get(word.toUpperCase()) ?? (isAcronym ? word : capitalizeWord(word));
    return offset === 0 ? word[0] + spelling.slice(1) : spelling;
  });
}

import { tokenizeText } from '@roadlark/assistant/language';
import { readNumber } from '@roadlark/assistant/language/numbers';

/** Words that a recogniser may write as a symbol, and hesitation sounds. Neither identifies a speaker. */
const IGNORED_WORD_PATTERN =
  /^(eur|euros?|dollars?|pounds?|pfund|cents?|percent|prozent|point|komma|uh+m*|um+m|erm|aeh+m*|oeh+m*|ah+|hm+|mh+m*|mmm+)$/;

const getSignificantDigits = (value) =>
  String(value)
    .replace(/\D/g, '')
    .replace(/^0+|0+$/g, '') || '0';

/**
 * Splits `text` into `{ value, isNumber, end }` words that do not depend on case, punctuation or the spelling of
 * numbers. `end` is the offset after the word, and after the unit of a number.
 */
export function extractSpokenWords(text, lang) {
  const tokens = tokenizeText(text);
  const words = [];
  for (let index = 0; index < tokens.length;) {
    const { type, value, end } = tokens[index];
    const number = readNumber(tokens, index, { lang });
    index = Math.max(index + 1, number?.endIndex ?? 0);
    if (number) {
      words.push({ value: getSignificantDigits(number.value), isNumber: true, end: tokens[index - 1].end });
    } else if (type !== 'symbol' && !IGNORED_WORD_PATTERN.test(value)) {
      words.push({ value, isNumber: false, end });
    } else if (words.at(-1)?.isNumber && tokens[index]?.start !== end) {
      words.at(-1).end = end;
    }
  }
  return words;
}

/** Returns the part of `text` after the first `wordCount` of its `words`. */
export function removeLeadingWords(text, words, wordCount) {
  return wordCount === 0 ? text : text.slice(words[wordCount - 1].end).replace(/^[\s.,;:!?…)–-]+/, '');
}

function listTrigrams(letters) {
  const paddedLetters = `  ${letters}`;
  return Array.from(letters, (_letter, index) => paddedLetters.slice(index, index + 3));
}

/** Returns the share (0 to 1) of the letter trigrams of `words` that occur near the start of `otherWords`. */
export function computeOverlap(words, otherWords) {
  const [letters, otherLetters] = [words, otherWords].map((list) => list.map(({ value }) => value).join(''));
  if (!letters) return 1;
  const otherTrigrams = new Set(listTrigrams(otherLetters.slice(0, Math.ceil(letters.length * 1.5) + 4)));
  return listTrigrams(letters).filter((trigram) => otherTrigrams.has(trigram)).length / letters.length;
}

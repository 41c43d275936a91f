import { createHash } from 'node:crypto';
import { MONTH_NUMBERS, WEEKDAY_NUMBERS, foldText } from '@roadlark/assistant/language';

const MAX_URL_LENGTH = 1000;
const CALENDAR_WORDS = new Set([
  ...MONTH_NUMBERS.keys(),
  ...WEEKDAY_NUMBERS.keys(),
  ...`today yesterday tomorrow ago just now a an one am pm second seconds minute minutes min hour hours day days week weeks
  month months year years heute gestern vorgestern morgen vor gerade eben einer einem uhr sekunde sekunden minuten stunde
  stunden std tag tage tagen woche wochen monat monaten jahr jahren`.split(/\s+/),
]);
const SENTENCE_BOUNDARY =
  /(?<=[.!?])(?<!(?:^|[\s.])(?:\d{1,2}|\p{L}|Dr|Prof|Mrs?|Ms|St|Co|Inc|Ltd|Nr|No|ca|bzw|inkl|zzgl|Mio|Mrd)\.) (?=[\p{Lu}"„“])/u;

/** Collapses white space, except the narrow space that groups digits, and removes invisible characters. */
export function normalizeText(text) {
  return text
    .replace(/[^\S\u202f]+/g, ' ')
    .replace(/[\p{Cc}\p{Cf}\p{Cs}]/gu, '')
    .trim();
}

export function truncateText(text, maxLength) {
  if (text.length <= maxLength) return text;
  return `${text
    .slice(0, maxLength - 1)
    .replace(/ \S{0,30}$/, '')
    .toWellFormed()}…`;
}

export const splitSentences = (text) => text.split(SENTENCE_BOUNDARY);

/** Returns the folded words and numbers of `text`. A number has one notation and keeps its percent sign. */
export function listWords(text) {
  const foldedText = foldText(text)
    .replace(/(?<=\d),(?=\d)/g, '.')
    .replace(/(?<=\d)\s?(%|percent|per cent|prozent)/g, '%');
  return foldedText.match(/\d+(?:\.\d+)*(?:%|(?:st|nd|rd|th)\b)?|\p{L}[\p{L}\d]*/gu) ?? [];
}

/** Returns the words of `text` that a changing date or counter leaves as they are. */
export function listStableWords(text) {
  return listWords(text).filter((word) => !CALENDAR_WORDS.has(word) && !/^\d[^%]*$/.test(word));
}

/** Returns a key that ignores case, spacing and punctuation. */
export const computeTextKey = (text) => listWords(text).join('');

export const computeDigest = (key) => createHash('sha256').update(key).digest('base64url').slice(0, 12);

/** Returns `reference` as an absolute HTTP or HTTPS URL, or null. */
export function resolveLink(reference, baseUrl) {
  if (!reference || !URL.canParse(reference, baseUrl)) return null;
  const { protocol, username, password, href } = new URL(reference, baseUrl);
  return /^https?:$/.test(protocol) && !username && !password && href.length <= MAX_URL_LENGTH ? href : null;
}

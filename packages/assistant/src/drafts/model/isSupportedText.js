import { MONTH_NUMBERS, WEEKDAY_NUMBERS } from '../../language/dates/index.js';
import { tokenizeText } from '../../language/tokens.js';
import { readValues } from '../analyzeDictation.js';
import { isCapitalized, isPunctuation } from '../text/tokenLists.js';
import { resemblesCommonWord } from '../vocabulary/index.js';

const STEM_LENGTH = 5;

function isSameTime(claimed, spoken) {
  const isSameDay =
    !claimed.hasDay ||
    ['pastDate', 'futureDate'].some((name) => claimed[name] && claimed[name] === spoken[name]) ||
    (spoken.hasDay && ![claimed, spoken].some(({ pastDate, futureDate }) => pastDate || futureDate));
  const getMinutes = ({ clock }) => clock && (clock.hour * 60 + clock.minutes) % 720;
  return isSameDay && (!claimed.clock || getMinutes(claimed) === getMinutes(spoken));
}

/** Returns whether one of `tokens` has the amount, currency, date or customer of `value`. */
export function containsValue(tokens, value) {
  if (value.type === 'time') return tokens.some(({ time }) => time && isSameTime(value.time, time));
  const isSameKind = ({ type, currency }) =>
    (type === 'percent') === (value.type === 'percent') && (!value.currency || currency === value.currency);
  return tokens.some((token) => token.amount === value.amount && isSameKind(token));
}

/**
 * Returns whether every amount, date and name in a model's `text` occurs in the dictation. A name is any capitalised
 * word that is not an everyday one; a German noun may be another form of a dictated word.
 */
export function isSupportedText(text, dictation, { customer, options }) {
  const { tokens, vocabulary } = readValues(text, { ...options, lang: dictation.vocabulary.lang, catalog: null });
  const spokenTokens = [
    ...dictation.tokens.flatMap((token) => [token, ...(token.parts ?? [])]),
    ...tokenizeText(customer ?? ''),
  ];
  const spokenWords = new Set(spokenTokens.map(({ value }) => value.replace(/'s$/, '')));
  const spokenText = [...spokenWords].join(' ');
  return tokens.every((token, index) => {
    if (token.type === 'symbol' || (token.type === 'word' && spokenWords.has(token.value.replace(/'s$/, ''))))
      return true;
    if (token.type !== 'word') return containsValue(dictation.tokens, token);
    if (
      /[\d@]|\w\.\w/.test(token.raw) ||
      (MONTH_NUMBERS.has(token.value) && isCapitalized(token)) ||
      WEEKDAY_NUMBERS.has(token.value) ||
      vocabulary.personTitles.has(tokens[index - 1])
    )
      return false;
    const opensSentence = token.isLineStart || isPunctuation(tokens[index - 1]);
    const isOtherForm =
      (opensSentence || vocabulary.lang === 'de') && spokenText.includes(token.value.slice(0, STEM_LENGTH));
    return !isCapitalized(token) || resemblesCommonWord(token, vocabulary) || isOtherForm;
  });
}

import Big from 'big.js';
import { formatCurrency, formatNumber, formatPercent } from '../../language/format.js';
import { readNumber } from '../../language/numbers/index.js';
import { readDuration } from '../time/durations.js';
import { isFunctionWord, matchKey } from '../vocabulary/index.js';
import { createToken, isPunctuation, mergeSpans, takeNeighbors } from './tokenLists.js';

const MAX_NUMBER = 1e9;
const MAX_NUMBER_IN_WORDS = 12;
const MAX_ITEM_WORD_COUNT = 5;

const addCents = (amount, cents) => new Big(cents).div(100).plus(amount).toNumber();

function readCardinal(tokens, index, { lang }, allowArticle = false) {
  const number = readNumber(tokens, index, { lang, allowArticle });
  return number && !number.isOrdinal && number.value <= MAX_NUMBER ? number : null;
}

/** Returns whether the number that ends before `index` is the quantity of an item that follows it. */
function startsItem(tokens, index, vocabulary) {
  const { units, measureWords, percentWords, unitPricePrefixes, pricePrefixes, serviceWords, totalCues } = vocabulary;
  const next = tokens[index + Number(tokens[index]?.value === '-')];
  const isUnit = (units.has(next) || measureWords.has(next)) && !isFunctionWord(next, vocabulary);
  if (
    isUnit ||
    vocabulary.countPartitives.matchAt(tokens, index) ||
    percentWords.matchAt(tokens, index) ||
    matchKey(vocabulary.currencies, tokens, index)
  )
    return true;
  if (
    next?.type !== 'word' ||
    isFunctionWord(next, vocabulary) ||
    serviceWords.has(next) ||
    unitPricePrefixes.has(next)
  )
    return false;
  const isBoundary = (token) => isPunctuation(token) || vocabulary.conjunctions.has(token) || totalCues.has(token);
  const words = takeNeighbors(tokens, index - 1, { step: 1, maxCount: MAX_ITEM_WORD_COUNT + 1, isBoundary });
  const numberIndex = words.findIndex(
    (_, offset) => readNumber(words, offset) || matchKey(vocabulary.currencies, words, offset),
  );
  return (
    numberIndex > 1 &&
    [unitPricePrefixes, pricePrefixes].some((prefixes) => prefixes.measureBefore(words.slice(1), numberIndex - 1))
  );
}

/** Reads the "fifty" of "eleven pounds fifty" or of "eleven pounds and fifty pence". */
function readCents(tokens, index, majorAmount, vocabulary) {
  const hasConjunction = vocabulary.conjunctions.has(tokens[index]);
  const cents = readCardinal(tokens, hasConjunction ? index + 1 : index, vocabulary);
  if (!cents || !Number.isInteger(cents.value) || cents.value > 99 || vocabulary.perWords.has(tokens[index]))
    return null;
  const minorUnit = matchKey(vocabulary.minorUnits, tokens, cents.endIndex);
  if (minorUnit) return { ...cents, endIndex: minorUnit.endIndex };
  // A single digit after a larger amount is the next quantity.
  const isNegligible = cents.value < 10 && majorAmount > 10 && !tokens[index].value.startsWith('0');
  return hasConjunction || isNegligible || startsItem(tokens, cents.endIndex, vocabulary) ? null : cents;
}

/** Reads "twelve fifty", which an English speaker can also mean as 1250; that reading is `alternativeAmount`. */
function readColloquialPrice(tokens, index, number, vocabulary) {
  const hasZero = vocabulary.spokenZeros.has(tokens[number.endIndex]);
  const cents = readCardinal(tokens, number.endIndex + Number(hasZero), vocabulary);
  if (!cents || ![number.value, cents.value].every(Number.isInteger) || vocabulary.labelWords.has(tokens[index - 1]))
    return null;
  const currency = matchKey(vocabulary.currencies, tokens, cents.endIndex);
  const isCents = hasZero ? cents.value < 10 : cents.value >= 10 && cents.value < 100;
  if (!isCents || (!currency && startsItem(tokens, cents.endIndex, vocabulary))) return null;
  const alternativeAmount = vocabulary.lang === 'en' && number.value < 100 ? number.value * 100 + cents.value : null;
  const { endIndex } = currency ?? cents;
  return { amount: addCents(number.value, cents.value), currency: currency?.key, alternativeAmount, endIndex };
}

function readMoney(tokens, index, vocabulary) {
  const banknote = matchKey(vocabulary.banknotes, tokens, index);
  if (banknote) return { amount: Number(banknote.key), currency: null, endIndex: banknote.endIndex };
  const isCode = tokens[index].type === 'symbol' || tokens[index].value.length === 3;
  const prefix = isCode ? matchKey(vocabulary.currencies, tokens, index) : null;
  const number = readCardinal(tokens, prefix?.endIndex ?? index, vocabulary, !prefix);
  if (!number) return null;
  const hasDash =
    /^[,.]$/.test(tokens[number.endIndex]?.value ?? '') && /^[-–]$/.test(tokens[number.endIndex + 1]?.value ?? '');
  const numberEndIndex = hasDash && !tokens[number.endIndex + 1].hasSpaceBefore ? number.endIndex + 2 : number.endIndex;
  if (prefix) return { amount: number.value, currency: prefix.key, endIndex: numberEndIndex };
  const minorUnit = matchKey(vocabulary.minorUnits, tokens, numberEndIndex);
  if (minorUnit) {
    return {
      amount: addCents(0, number.value),
      currency: minorUnit.key === 'any' ? null : minorUnit.key,
      endIndex: minorUnit.endIndex,
    };
  }
  const suffix = matchKey(vocabulary.currencies, tokens, numberEndIndex);
  const isNextPrefix = suffix && tokens[suffix.endIndex]?.type === 'number' && !tokens[suffix.endIndex].hasSpaceBefore;
  if (isNextPrefix) return null;
  if (!suffix && /^(grand|mille|riesen)$/.test(tokens[numberEndIndex - 1].value))
    return { amount: number.value, currency: null, endIndex: numberEndIndex };
  if (!suffix) return readCardinal(tokens, index, vocabulary) && readColloquialPrice(tokens, index, number, vocabulary);
  const cents = Number.isInteger(number.value) ? readCents(tokens, suffix.endIndex, number.value, vocabulary) : null;
  return {
    amount: addCents(number.value, cents?.value ?? 0),
    currency: suffix.key,
    endIndex: (cents ?? suffix).endIndex,
  };
}

/** Formats `amount` with all its decimals, and with none if it is whole. */
export function formatPrice(amount, { lang, currency }) {
  const decimalCount = Math.min(6, new Big(amount).toFixed().split('.')[1]?.length ?? 0);
  if (!currency) return formatNumber(amount, { lang, maximumFractionDigits: 6 }) + (decimalCount === 1 ? '0' : '');
  return formatCurrency(amount, { lang, currency, fractionDigits: decimalCount === 1 ? 2 : decimalCount });
}

/** Returns the end of `number` with the digits that confirm it, as in "fifteen, one five". */
function skipSpelledDigits(tokens, { value, endIndex }) {
  const startIndex = endIndex + Number(tokens[endIndex]?.value === ',');
  const readDigit = (token) => (token.value === 'oh' ? 0 : token.type === 'word' && readNumber([token], 0)?.value);
  const digits = value > MAX_NUMBER_IN_WORDS && value < 100 && tokens.slice(startIndex, startIndex + 2).map(readDigit);
  return digits && digits.join() === [...String(value)].join() ? startIndex + 2 : endIndex;
}

function readAmount(tokens, index, vocabulary) {
  const { lang } = vocabulary;
  const isSpelled = tokens[index].type === 'word' && tokens[index + 1]?.type !== 'number';
  const money = readMoney(tokens, index, vocabulary);
  if (money) {
    const isRewritten = isSpelled && money.currency && !money.alternativeAmount;
    return { type: 'money', ...money, ...(isRewritten && { raw: formatPrice(money.amount, { lang, ...money }) }) };
  }
  const number = readCardinal(tokens, index, vocabulary, true);
  if (!number) return null;
  const formatOptions = { lang, maximumFractionDigits: 6 };
  const { value: amount, endIndex } = number;
  const percentEndIndex = vocabulary.percentWords.matchAt(tokens, endIndex);
  if (percentEndIndex) {
    return {
      type: 'percent',
      amount,
      endIndex: percentEndIndex,
      ...(isSpelled && { raw: formatPercent(amount, formatOptions) }),
    };
  }
  if (!readCardinal(tokens, index, vocabulary)) return null;
  const isRewritten = isSpelled && amount > MAX_NUMBER_IN_WORDS;
  const digits = Number.isInteger(amount) && amount < 10_000 ? String(amount) : formatNumber(amount, formatOptions);
  const duration = readDuration(tokens, index, { vocabulary });
  return {
    type: 'number',
    amount,
    duration,
    endIndex: skipSpelledDigits(tokens, number),
    ...(isRewritten && { raw: digits }),
  };
}

/** Merges numbers into `money`, `percent` and `number` tokens with an `amount`, and writes long number words as digits. */
export function markAmounts(tokens, vocabulary) {
  // Digits that are no amount, such as a phone number or the day of "3rd", stay plain text.
  return mergeSpans(tokens, (index) => readAmount(tokens, index, vocabulary)).map((token) =>
    token.type === 'number' && token.amount === undefined ? createToken(token, { type: 'word' }) : token,
  );
}

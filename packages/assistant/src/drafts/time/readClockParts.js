import { MONTH_NUMBERS } from '../../language/dates/index.js';
import { readNumber } from '../../language/numbers/index.js';
import { skipPhrases } from '../text/tokenLists.js';
import { isDateWord, matchKey } from '../vocabulary/index.js';

const CLOCK_DIGITS_PATTERN = /^([01]?\d|2[0-3])([:.])([0-5]\d)$/;

function readInteger(tokens, index, { min, max }) {
  const number = readNumber(tokens, index, {
    allowArticle: tokens[index]?.value === 'ein' && tokens[index + 1]?.value === 'uhr',
  });
  const isValid = number && !number.isOrdinal && Number.isInteger(number.value);
  return isValid && number.value >= min && number.value <= max ? number : null;
}

/** Returns whether the number that ends before `index` counts or prices something. */
function isCounting(tokens, index, vocabulary) {
  const { units, measureWords, percentWords, unitPriceSuffixes, currencies, minorUnits, timeUnits } = vocabulary;
  return (
    [units, measureWords, percentWords, unitPriceSuffixes].some(
      (words) => words.matchAt(tokens, index) && !vocabulary.clockUnitHomonyms.has(tokens[index]),
    ) ||
    [currencies, minorUnits, timeUnits].some((wordsByKey) => matchKey(wordsByKey, tokens, index)) ||
    (vocabulary.ratePrepositions.has(tokens[index]) && units.has(tokens[index + 1]))
  );
}

function readMinutes(tokens, index, vocabulary) {
  const hasZero = vocabulary.spokenZeros.has(tokens[index]);
  const minutes = readInteger(tokens, hasZero ? index + 1 : index, hasZero ? { min: 1, max: 9 } : { min: 10, max: 59 });
  return minutes && minutes.value % 5 === 0 && !isCounting(tokens, minutes.endIndex, vocabulary) ? minutes : null;
}

function readHourAndMinutes(tokens, index, vocabulary) {
  const digits = CLOCK_DIGITS_PATTERN.exec(tokens[index].value);
  const fraction = matchKey(vocabulary.clockFractions, tokens, index);
  const fractionHour =
    !fraction || tokens[fraction.endIndex]?.value === 'a'
      ? null
      : readInteger(tokens, fraction.endIndex, { min: 1, max: 12 });
  const hour = digits
    ? { value: Number(digits[1]), endIndex: index + 1 }
    : (fractionHour ?? readInteger(tokens, index, { min: 1, max: 23 }));
  if (!hour) return null;
  const suffixEndIndex = vocabulary.clockSuffixes.matchAt(tokens, hour.endIndex);
  const minutes = digits || fractionHour ? null : readMinutes(tokens, suffixEndIndex || hour.endIndex, vocabulary);
  return {
    hour: hour.value,
    minutes: Number(digits?.[3] ?? minutes?.value ?? (fractionHour ? fraction.key : 0)),
    meridiem: tokens[index].value.startsWith('0') ? 'am' : null,
    isExplicit: Boolean(suffixEndIndex || fractionHour || digits?.[2] === ':'),
    endIndex: minutes?.endIndex ?? (suffixEndIndex || hour.endIndex),
  };
}

/** Recognises the hour of "Friday seven in the morning" and "Friday ten thirty". */
function completesDay(tokens, index, { minutes, endIndex }, vocabulary) {
  const previous = tokens[index - 1];
  if (!previous || !isDateWord(previous) || MONTH_NUMBERS.has(previous.value)) return false;
  const dayPartIndex = skipPhrases(tokens, endIndex, [vocabulary.timePrepositions.point, vocabulary.timeConnectors]);
  return (
    (minutes > 0 && minutes % 15 === 0) ||
    Boolean(matchKey(vocabulary.dayParts, tokens, dayPartIndex) && tokens[dayPartIndex].value !== 'morgen')
  );
}

/** Reads a time of day. A bare number needs a preposition or a day, and `allowsBareHour`, since "at nine" can be a price. */
export function readClock(tokens, index, { vocabulary, allowsBareHour }) {
  const time = readHourAndMinutes(tokens, index, vocabulary);
  if (!time) return null;
  const { endIndex, isExplicit, ...clock } = time;
  const isSpelled = /^[ap]$/.test(tokens[endIndex]?.value ?? '') && tokens[endIndex + 1]?.value === 'm';
  const meridiem = isSpelled
    ? { key: `${tokens[endIndex].value}m`, endIndex: endIndex + 2 }
    : matchKey(vocabulary.meridiems, tokens, endIndex);
  if (meridiem) return { clock: { ...clock, meridiem: meridiem.key }, endIndex: meridiem.endIndex };
  const isBareHour =
    allowsBareHour &&
    (vocabulary.clockPrefixes.has(tokens[index - 1]) || completesDay(tokens, index, time, vocabulary)) &&
    !isCounting(tokens, endIndex, vocabulary);
  return isExplicit || isBareHour ? { clock, endIndex } : null;
}

export function readPartOfDay(tokens, index, { vocabulary }) {
  const fixed = matchKey(vocabulary.fixedTimes, tokens, index);
  if (fixed) return { clock: { hour: parseInt(fixed.key, 10), minutes: 0 }, endIndex: fixed.endIndex };
  const dayPart = matchKey(vocabulary.dayParts, tokens, index);
  return dayPart && { dayPart: dayPart.key, endIndex: dayPart.endIndex };
}

import { isDueDay } from '../tasks/dueTimes.js';
import { isPunctuation, takeNeighbors } from '../text/tokenLists.js';
import { addDuration, readDuration } from '../time/durations.js';
import { matchKey } from '../vocabulary/index.js';
import { isContentWord } from './itemWords.js';

const MONTHS_PER_UNIT = { month: 1, quarter: 3, year: 12 };
const WEEKS_PER_YEAR = 52;
const YEAR_COUNTS_BY_PREFIX = { ein: 1, zwei: 2, drei: 3, vier: 4, fuenf: 5 };
const MAX_TERM_DISTANCE = 30;

export function readTerm(tokens, index, vocabulary) {
  const compound = /^(ein|zwei|drei|vier|fuenf)?jahres.*(vertrag|abo|abonnement)$/.exec(tokens[index].value);
  const isAnnual = /^(annual|yearly)$/.test(tokens[index].value) && vocabulary.termNouns.has(tokens[index + 1]);
  if (compound || isAnnual) return { count: YEAR_COUNTS_BY_PREFIX[compound?.[1] ?? 'ein'], unit: 'year' };
  const isIntroduced = vocabulary.termPrefixes.has(tokens[index - 1]);
  const duration = tokens[index].duration ?? (isIntroduced && readDuration(tokens, index, { vocabulary }));
  if (!duration) return null;
  const neighbors = [-1, 1].flatMap((step) =>
    takeNeighbors(tokens, index, { step, maxCount: 2, isBoundary: isPunctuation }),
  );
  const isOther = vocabulary.otherDurationCues.occursIn(neighbors) || vocabulary.freePeriodCues.matchAt(tokens, index);
  return isOther ? null : duration;
}

/** Returns how many of `period` fit into a duration, or NaN if the units do not convert. */
function countPeriods({ count, unit }, period) {
  if (unit === period) return count;
  const monthCount = count * MONTHS_PER_UNIT[unit];
  if (period !== 'week') return monthCount / MONTHS_PER_UNIT[period];
  const weekCount = (monthCount * WEEKS_PER_YEAR) / MONTHS_PER_UNIT.year;
  return Number.isInteger(weekCount) ? weekCount : NaN;
}

/** Reads the "first two months free" after the term at `index`. */
function countFreePeriods(tokens, index, { period }, vocabulary) {
  const followingTokens = tokens.slice(index + 2, index + MAX_TERM_DISTANCE);
  const cue = vocabulary.freePeriodCues.findIn(followingTokens);
  if (!cue) return 0;
  const unit = matchKey(vocabulary.timeUnits, followingTokens, cue.startIndex)?.key;
  return countPeriods(followingTokens[cue.startIndex].duration ?? { count: 1, unit }, period);
}

/** Reads "billed annually" as one year if that is longer than the period of `price` and belongs to no other price. */
function readBillingInterval(tokens, index, vocabulary, price) {
  const period = matchKey(vocabulary.recurringPeriods, tokens, index);
  if (!period || !vocabulary.billingCues.occursIn(tokens.slice(Math.max(0, index - 3), period.endIndex + 2)))
    return null;
  const between = tokens.slice(Math.min(index, price.index) + 1, Math.max(index, price.index));
  const isOtherItem =
    between.some(({ type }) => type === 'money') ||
    (isContentWord(tokens[period.endIndex], vocabulary) &&
      !vocabulary.billingCues.occursIn(tokens.slice(Math.max(0, index - 3), period.endIndex + 1)));
  const interval = { count: 1, unit: period.key };
  return !isOtherItem && countPeriods(interval, price.period) > 1 ? interval : null;
}

/** Returns the `{ periodCount, index }` of the term that belongs to the recurring `price`, or null. */
function findTerm(tokens, price, vocabulary, readDurationAt) {
  for (let distance = 1; distance <= MAX_TERM_DISTANCE; distance += 1) {
    for (const index of [price.index + distance, price.index - distance]) {
      const duration = tokens[index] && readDurationAt(tokens, index, vocabulary, price);
      if (!duration) continue;
      const periodCount = countPeriods(duration, price.period) - countFreePeriods(tokens, index, price, vocabulary);
      if (periodCount > 0 && periodCount <= 1000) return { periodCount, index };
    }
  }
  return null;
}

/** Returns the `{ periodCount, index }` of the term that multiplies the line of `item` and `price`, or null. */
export function findLineTerm(tokens, item, price, vocabulary) {
  // In "three heaters at 30 a day for five days" the unit of the price is its period.
  const isRental = item?.isCounted && !tokens[item.index].duration && price.per?.noun;
  const period = price.period ?? (isRental && matchKey(vocabulary.timeUnits, [price.per.noun], 0)?.key);
  if (!period) return null;
  const findWithReader = (readDurationAt) =>
    findTerm(tokens, { index: price.index, period }, vocabulary, readDurationAt);
  const term = findWithReader(readTerm) ?? findWithReader(readBillingInterval);
  return term?.index === item?.index ? null : term;
}

/** Returns the `{ validUntil, tokens }` of "valid for 30 days" or "gilt bis Ende Mai", or null. */
export function findValidity(tokens, { vocabulary, today }) {
  const cue = vocabulary.validityCues.findIn(tokens);
  if (!cue) return null;
  for (const offset of [1, 2, -1, -2, 3, 4]) {
    const index = cue.startIndex + offset;
    const token = tokens[index];
    const duration = token && (token.duration ?? readDuration(tokens, index, { vocabulary }));
    if (duration || (token && isDueDay(token))) {
      const span = tokens.slice(Math.min(index, cue.startIndex), Math.max(index + (duration ? 2 : 1), cue.endIndex));
      return { validUntil: duration ? addDuration(today, duration) : token.time.futureDate, tokens: span };
    }
  }
  return null;
}

/** Returns the currency of "in francs", or null. */
export function findNamedCurrency(tokens, vocabulary) {
  const matches = tokens.map(
    ({ value }, index) =>
      vocabulary.currencyPrefixes.has({ value }) && matchKey(vocabulary.currencies, tokens, index + 1),
  );
  return matches.findLast(Boolean)?.key ?? null;
}

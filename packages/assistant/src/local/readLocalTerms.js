import {
  WEEKDAY_NUMBERS,
  addDays,
  addPeriods,
  getNextWeekday,
  getPeriodEnd,
  getPeriodStart,
  getPreviousWeekday,
  readCalendarDate,
  readRelativeDay,
} from '../language/dates/index.js';
import { readNumber } from '../language/numbers/index.js';
import { foldText } from '../language/tokens.js';
import { LOCAL_VOCABULARY_DE } from './vocabularyDe.js';
import { LOCAL_VOCABULARY_EN } from './vocabularyEn.js';

const MAX_PHRASE_LENGTH = 4;
const MAX_DAY_COUNT = 366;
const SOON_DAY_COUNT = 7;

const TAGS_BY_PHRASE = new Map(
  [LOCAL_VOCABULARY_EN, LOCAL_VOCABULARY_DE]
    .flatMap(Object.entries)
    .flatMap(([tag, phrases]) => phrases.split(',').map((phrase) => [foldText(phrase.trim()).replace(/-/g, ' '), tag])),
);

const CALENDAR_PERIODS = {
  thisWeek: [0, 'week'],
  nextWeek: [1, 'week'],
  lastWeek: [-1, 'week'],
  thisMonth: [0, 'month'],
  nextMonth: [1, 'month'],
  lastMonth: [-1, 'month'],
  thisYear: [0, 'year'],
};

const createPeriodTerm = (startDate, endDate, endIndex) => ({
  tag: 'period',
  period: { startDate, endDate },
  endIndex,
});

function readPhrase(tokens, index) {
  for (let endIndex = Math.min(index + MAX_PHRASE_LENGTH, tokens.length); endIndex > index; endIndex -= 1) {
    const words = tokens.slice(index, endIndex).map(({ value }) => value);
    const tag = TAGS_BY_PHRASE.get(words.join(' '));
    if (tag) return { tag, endIndex };
  }
  return { tag: 'unknown', endIndex: index + 1 };
}

function readDayCount(tokens, index, { lang }) {
  const count = index < tokens.length && readNumber(tokens, index, { lang });
  const isDayCount = count && Number.isInteger(count.value) && count.value >= 1 && count.value <= MAX_DAY_COUNT;
  if (!isDayCount || readPhrase(tokens, count.endIndex).tag !== 'dayUnit') return null;
  return { dayCount: count.value, endIndex: count.endIndex + 1 };
}

/** Reads "in three days" or "in drei Tagen". */
function readDayOffset(tokens, index, options) {
  const offset = tokens[index].value === 'in' ? readDayCount(tokens, index + 1, options) : null;
  return offset && { date: addDays(options.today, offset.dayCount), endIndex: offset.endIndex };
}

function readSingleDay(tokens, index, options) {
  const { today, direction } = options;
  const weekday = WEEKDAY_NUMBERS.get(tokens[index].value);
  const day = weekday
    ? { date: getNextWeekday(addDays(today, direction === 'past' ? -7 : -1), weekday), endIndex: index + 1 }
    : (readRelativeDay(tokens, index, options) ??
      readDayOffset(tokens, index, options) ??
      readCalendarDate(tokens, index, { ...options, allowDayOnly: tokens[index].type === 'number' }));
  return day && !day.isAmbiguous ? { ...createPeriodTerm(day.date, day.date, day.endIndex), weekday } : null;
}

/** Reads what follows "next" or "last": a weekday, or a number of days. */
function readOffsetPeriod(tokens, index, isFuture, { lang, today }) {
  const weekday = WEEKDAY_NUMBERS.get(tokens[index]?.value);
  if (weekday) {
    const date = isFuture ? getNextWeekday(today, weekday) : getPreviousWeekday(today, weekday);
    return createPeriodTerm(date, date, index + 1);
  }
  const { dayCount, endIndex } = readDayCount(tokens, index, { lang }) ?? {};
  if (!dayCount) return null;
  return isFuture
    ? createPeriodTerm(today, addDays(today, dayCount), endIndex)
    : createPeriodTerm(addDays(today, 1 - dayCount), today, endIndex);
}

function resolvePeriod(tokens, { tag, endIndex }, options) {
  const { today } = options;
  if (tag === 'next' || tag === 'lastDays') return readOffsetPeriod(tokens, endIndex, tag === 'next', options);
  if (tag === 'dayPlan' || tag === 'weekPlan') {
    const { period } = resolvePeriod(tokens, { tag: tag === 'dayPlan' ? 'today' : 'thisWeek', endIndex }, options);
    return { tag: 'taskNoun', defaultPeriod: period, endIndex };
  }
  if (tag === 'today') return createPeriodTerm(today, today, endIndex);
  if (tag === 'soon') return createPeriodTerm(today, addDays(today, SOON_DAY_COUNT), endIndex);
  if (tag === 'weekend') {
    const saturday = getNextWeekday(addDays(today, options.direction === 'past' ? -7 : -2), 6);
    return createPeriodTerm(saturday, addDays(saturday, 1), endIndex);
  }
  if (!CALENDAR_PERIODS[tag]) return null;
  const [offset, unit] = CALENDAR_PERIODS[tag];
  const date = addPeriods(today, offset, unit);
  const period = { startDate: getPeriodStart(date, unit), endDate: getPeriodEnd(date, unit), name: tag };
  return { tag: 'period', period, endIndex };
}

/**
 * Splits `tokens` into `{ tag, startIndex, endIndex, period? }` by longest match. `options` is `{ lang, today,
 * direction }`. Every time expression becomes `period`, and a word outside the vocabulary `unknown`.
 *
 * `taskNoun` and `taskState` always mean tasks. `openState`, `taskHint`, `late`, `goal` and `progress` also occur in
 * sales questions, and `finalParticle` means tasks only as the last word ("Was steht an?").
 */
export function readLocalTerms(tokens, options) {
  const terms = [];
  for (let index = 0; index < tokens.length; index = terms.at(-1).endIndex) {
    const phrase = readPhrase(tokens, index);
    const day = readSingleDay(tokens, index, options);
    const term = day?.endIndex >= phrase.endIndex ? day : (resolvePeriod(tokens, phrase, options) ?? phrase);
    const isPunctuation = term.tag === 'unknown' && /^[?!.,]$/.test(tokens[index].value);
    terms.push({ ...term, tag: isPunctuation ? 'punctuation' : term.tag, startIndex: index });
  }
  return terms.filter(({ tag }) => tag !== 'punctuation');
}

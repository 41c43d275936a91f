import {
  WEEKDAY_NUMBERS,
  addDays,
  getIsoWeekday,
  getNextWeekday,
  getPeriodStart,
  getPreviousWeekday,
} from '../../language/dates/index.js';
import { readNumber } from '../../language/numbers/index.js';
import { mergeSpans } from '../text/tokenLists.js';
import { isDateWord, matchKey } from '../vocabulary/index.js';
import { addDuration } from './durations.js';
import { readClock, readPartOfDay } from './readClockParts.js';
import { DAY_READERS } from './readDayParts.js';

const MAX_CONNECTOR_COUNT = 3;
const MAX_DAY_DISTANCE = 6;
const MINUTES_PER_UNIT = { minute: 1, hour: 60 };
const READERS = [...DAY_READERS, readPartOfDay, readClock];
const READERS_AFTER_DAY = [readPartOfDay, ...DAY_READERS, readClock];

const hasDay = ({ day, week, weekday, offset }) => Boolean(day || week || weekday || offset);

/** Returns whether `addition` describes the same moment as `parts`, as "next week" does after "Tuesday". */
function canCombine(parts, addition) {
  const isRepeated = Object.keys(addition).some((name) => name !== 'dayPart' && parts[name]);
  const { day, week, weekday, offset } = { ...parts, ...addition };
  if (isRepeated || (week && (day || offset))) return false;
  if (offset && (day || weekday)) return Boolean(offset.weekCount && (!day || (day.isRelative && day.future)));
  if (!day || !weekday) return true;
  return !day.isRelative || getIsoWeekday(day.future ?? day.past) === weekday.number;
}

function resolveWeekday({ number, periodOffset, isWeekend }, today, role) {
  const weekday = isWeekend && role === 'deadline' ? 5 : number;
  const past = getPreviousWeekday(today, weekday);
  const future = getNextWeekday(today, weekday);
  if (periodOffset < 0) return { past: addDays(past, 7 * (periodOffset + 1)) };
  if (periodOffset === 2) return { future: addDays(getPeriodStart(today, 'week'), 13 + weekday) };
  return periodOffset === 1 ? { future } : { past, future };
}

/**
 * Returns the `{ past, future }` readings of the parts of a time expression: a `day` with its own readings,
 * a `week`, a `weekday`, and an `offset` from today or from that day.
 */
function combineTimeParts({ day, week, weekday, offset }, today, role) {
  if (week) {
    const date = addDays(week.startDate, (weekday?.number ?? week.defaultWeekday) - 1);
    if (date >= today) return { future: date };
    if (weekday) return { past: date };
    if (addDays(week.startDate, 6) < today) return {};
    return { future: getIsoWeekday(today) > 5 ? addDays(date, 7) : today };
  }
  const base = day ?? (weekday && resolveWeekday(weekday, today, role));
  if (!offset) return base ?? {};
  if (!base) return { future: addDuration(today, offset) };
  return base.future
    ? { future: addDays(base.future, 7 * offset.weekCount) }
    : { past: addDays(base.past, -7 * offset.weekCount) };
}

/** A fast test that rejects most tokens at which no reader can match. */
function canStartPart(tokens, index, vocabulary) {
  const token = tokens[index];
  if (vocabulary.timePartWords.has(token.value)) return true;
  if (token.type !== 'number') return isDateWord(token) || readNumber(tokens, index, { allowArticle: true });
  // Without an adjacent word, digits need the punctuation of a date or a time: "9.7.", "9:30", "9/7/26", "2026-07-09".
  const next = tokens[index + 1];
  return (
    tokens[index - 1]?.type === 'word' ||
    next?.type === 'word' ||
    next?.value === '.' ||
    token.value.length > 2 ||
    (next?.value === '/' && tokens[index + 4]?.value.length > 1)
  );
}

/** Reads the next part, skipping the prepositions and articles before it. */
function readNextPart(tokens, startIndex, parts, options) {
  const { vocabulary } = options;
  const isFirst = Object.keys(parts).length === 0;
  const readers = hasDay(parts) ? READERS_AFTER_DAY : READERS;
  let index = !isFirst && tokens[startIndex]?.value === ',' ? startIndex + 1 : startIndex;
  let role = null;
  for (let skipCount = 0; tokens[index] && skipCount <= MAX_CONNECTOR_COUNT; skipCount += 1) {
    for (const readPart of canStartPart(tokens, index, vocabulary) ? readers : []) {
      const part = readPart(tokens, index, options);
      if (!part) continue;
      const { endIndex, ...addition } = part;
      if (canCombine(parts, addition)) return { addition, role, endIndex, isPrefixed: index > startIndex };
    }
    const preposition = matchKey(vocabulary.timePrepositions, tokens, index);
    if (preposition && role && !vocabulary.clockPrefixes.has(tokens[index]) && role !== 'deadline') return null;
    if (preposition && !role && skipCount > 0 && vocabulary.determiners.has(tokens[index - 1])) return null;
    role ??= preposition?.key;
    index = preposition?.endIndex ?? (vocabulary.timeConnectors.matchAt(tokens, index) || tokens.length);
  }
  return null;
}

function readParts(tokens, index, options) {
  const first = readNextPart(tokens, index, {}, options);
  if (!first) return null;
  const expression = {
    ...first,
    parts: first.addition,
    dayTokens: hasDay(first.addition) ? tokens.slice(index, first.endIndex) : [],
  };
  for (let partCount = 1; partCount < 5; partCount += 1) {
    const next = readNextPart(tokens, expression.endIndex, expression.parts, options);
    const isOtherDay = next && hasDay(expression.parts) && hasDay(next.addition) && next.role === 'purpose';
    // "Morgen" is a part of the day only after a weekday, "heute" or "gestern".
    const isTomorrow =
      tokens[expression.endIndex]?.value === 'morgen' &&
      !expression.parts.day?.isRelative &&
      !WEEKDAY_NUMBERS.has(tokens[expression.endIndex - 1].value);
    if (
      !next ||
      isOtherDay ||
      (isTomorrow && hasDay(expression.parts)) ||
      (next.role === 'purpose' && !expression.parts.clock && tokens[next.endIndex]?.type === 'word')
    )
      break;
    if (next.role === 'deadline') expression.role = next.role;
    if (hasDay(next.addition)) expression.dayTokens.push(...tokens.slice(expression.endIndex, next.endIndex));
    Object.assign(expression, { parts: { ...next.addition, ...expression.parts }, endIndex: next.endIndex });
  }
  return expression;
}

function readTimeExpression(tokens, index, precedingTokens, { vocabulary, today, type }) {
  const candidate = readParts(tokens, index, { vocabulary, today, allowsBareHour: true });
  if (!candidate) return null;
  const previous = tokens[index - 1];
  if (vocabulary.personTitles.has(previous) || vocabulary.recurrenceWords.has(previous)) return null;
  if (
    [vocabulary.correctionMarkers, vocabulary.strandedPrepositions].some(
      (phrases) => phrases.matchAt(tokens, index - 1) > index,
    )
  )
    return null;
  const followsDay = precedingTokens.slice(-MAX_DAY_DISTANCE).some((token) => token.time?.futureDate);
  const canBePrice = type === 'offer' && tokens[index].value === 'at' && !followsDay;
  const allowsBareHour = !canBePrice && vocabulary.bareHourPrepositions.has(tokens[index]);
  const expression =
    hasDay(candidate.parts) || candidate.parts.dayPart
      ? candidate
      : readParts(tokens, index, { vocabulary, today, allowsBareHour });
  if (!expression) return null;
  const { parts, role, endIndex, isPrefixed, dayTokens } = expression;
  const { clock, dayPart, offset } = parts;
  const isAttribute =
    !role && isPrefixed && !parts.week && (!parts.day || (parts.day.isRelative && vocabulary.lang === 'de'));
  const modifiesNoun =
    !role && parts.weekday && vocabulary.weekdayDeterminers.has(previous) && tokens[endIndex]?.type === 'word';
  if (modifiesNoun) return null;
  const isBareNoun = !hasDay(parts) && !clock && endIndex === index + 1 && !/s$|^eod$|^cob$/.test(tokens[index].value);
  if (isAttribute || isBareNoun || (dayPart && /^shifts?$/.test(tokens[endIndex]?.value ?? ''))) return null;
  const { past = null, future = null, isVague = false } = combineTimeParts(parts, today, role);
  const minuteCount = offset?.count * MINUTES_PER_UNIT[offset?.unit] || null;
  const time = {
    pastDate: past,
    futureDate: future,
    hasDay: hasDay(parts),
    isVague,
    clock,
    dayPart,
    minuteCount,
    role,
  };
  return { type: 'time', time, dayTokens, endIndex: vocabulary.timeSuffixes.matchAt(tokens, endIndex) || endIndex };
}

/**
 * Merges each time expression, with its preposition, into a `time` token. Its `time` holds `pastDate` and
 * `futureDate` (both for "on Tuesday"), `clock`, `dayPart`, `minuteCount` and the `role` of the preposition.
 */
export function markTimes(tokens, options) {
  return mergeSpans(tokens, (index, outputTokens) => readTimeExpression(tokens, index, outputTokens, options));
}

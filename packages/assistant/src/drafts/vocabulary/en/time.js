import { definePhrases, defineWords } from '../phraseSets.js';

export const timePrepositions = {
  deadline: definePhrases('by|before|until|till, no|not later than'),
  point: definePhrases('on|at|around|in|during|about'),
  purpose: definePhrases('for'),
  origin: definePhrases('since|from|of|dated|after'),
};
/** Phrases whose preposition does not belong to a following date. */
export const strandedPrepositions = definePhrases('heard|rid|care of');
export const timeConnectors = definePhrases('the|sometime|some_time');
export const timeSuffixes = definePhrases("at the latest, latest|sharp, ' time, time");
export const recurrenceWords = defineWords('every each most');

export const timeUnits = {
  minute: defineWords('minute minutes min mins'),
  hour: defineWords("hour hours hour's"),
  workday: definePhrases('working|business day|days'),
  day: defineWords("day days day's"),
  week: defineWords("week weeks week's"),
  fortnight: defineWords("fortnight fortnight's"),
  month: defineWords("month months month's"),
  quarter: defineWords('quarter quarters'),
  year: defineWords("year years year's annum"),
};
export const vagueCounts = { 2: definePhrases('a? couple of?'), 3: definePhrases('a few') };
export const fixedDurations = {
  '15 minute': definePhrases('a? quarter of an hour'),
  '30 minute': definePhrases('half an hour, a half hour'),
  '45 minute': definePhrases('three quarters of an hour'),
  '90 minute': definePhrases('an|one hour and a half'),
  '6 month': definePhrases('half a year'),
};
export const futureDurationPrefixes = definePhrases('in|within about|around|roughly|exactly|the_next|the?, give it');
export const pastDurationPrefixes = definePhrases('as long ago as');
export const pastDurationSuffixes = defineWords('ago back');
/** Joins a number of weeks to the day from which they count, as in "a week on Friday". */
export const durationAnchors = defineWords('on from');

export const periodOffsets = {
  '-2': definePhrases('second last'),
  '-1': definePhrases('last|previous|this_past'),
  0: definePhrases('this|the|current'),
  1: definePhrases('the? next|coming|following, this coming'),
};
export const periodOffsetSuffixes = { '-2': definePhrases('before last'), 2: definePhrases('after next') };
export const pastWeekdaySuffixes = definePhrases('just gone|past');
export const periodPositions = {
  start: definePhrases('beginning|start of, early in?, first thing'),
  middle: definePhrases('middle of, mid'),
  end: definePhrases('end|close|back_end of, late|later|end'),
};
/** Each key is a unit and a position in the current period. */
export const namedPeriods = {
  'week end': definePhrases("eow, the? week is out, the? week's out|end"),
  'week middle': definePhrases('midweek'),
  'month end': definePhrases("monthend|eom, month end, the? month is out, the? month's out|end"),
  'quarter end': definePhrases('quarterend, quarter end'),
  'year end': definePhrases('yearend, year end, the? year is out'),
};
export const weekends = definePhrases('this? weekend');
export const calendarWeeks = definePhrases('calendar? week number?, cw|kw|wk');
export const weekStartPrefixes = definePhrases('week commencing|beginning|starting|of the?');

/** Each key is the hour at which a task for that part of the day is due. */
export const dayParts = {
  '08:00': definePhrases('first thing in_the_morning?, early morning'),
  '09:00': definePhrases('morning'),
  '11:00': definePhrases('late morning, midmorning, before lunch'),
  '12:00': definePhrases('lunchtime|lunch_time'),
  '15:00': definePhrases('early|late|mid? afternoon, midafternoon, after lunch'),
  '17:00': definePhrases('end|close of the? day|play|business, eod|cob, last thing'),
  '18:00': definePhrases('evening|night'),
};
export const fixedTimes = { '12:00': definePhrases('twelve|12? noon|midday') };
/** Each key is a distance from today in days, with the part of the day if the phrase names one. */
export const namedDays = {
  '-1': definePhrases('last night'),
  0: definePhrases('later|earlier on? today, before i go home, before the day is out'),
  '0 09:00': definePhrases("this morning|morning's"),
  '0 12:00': definePhrases('this lunchtime'),
  '0 15:00': definePhrases("later? this afternoon|afternoon's"),
  '0 18:00': definePhrases('tonight, this evening'),
};

export const clockPrefixes = definePhrases('at|by|before|around|about|for|until');
export const clockSuffixes = definePhrases("o'clock|oclock|o_clock|hrs|ish");
export const meridiems = { am: defineWords('am'), pm: defineWords('pm') };
/** Each key is the number of minutes added to the hour that follows. */
export const clockFractions = {
  '-20': definePhrases('twenty to'),
  '-15': definePhrases('a? quarter to'),
  '-10': definePhrases('ten to'),
  5: definePhrases('five past'),
  10: definePhrases('ten past'),
  15: definePhrases('a? quarter past|after'),
  20: definePhrases('twenty past'),
  30: definePhrases('half past?, halfpast'),
};

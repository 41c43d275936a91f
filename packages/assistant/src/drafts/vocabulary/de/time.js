import { definePhrases, defineWords } from '../phraseSets.js';

export const timePrepositions = {
  deadline: definePhrases('bis spaetestens? zum|zur?, spaetestens bis?, vor'),
  point: definePhrases('am|um|gegen|in|im|zum, im laufe'),
  purpose: definePhrases('fuer|auf'),
  origin: definePhrases('seit|vom|von|ab|nach'),
};
/** Phrases whose preposition does not belong to a following date. */
export const strandedPrepositions = definePhrases('ahnung|nichts|nix|viel|wenig|genug von');
export const timeConnectors = definePhrases('der|den|dem|die|das|so_gegen|so_um');
export const timeSuffixes = definePhrases('spaetestens');
export const recurrenceWords = defineWords('jeden jede jedes guten immer');

export const timeUnits = {
  minute: defineWords('minute minuten min'),
  hour: defineWords('stunde stunden std'),
  workday: defineWords('werktag werktage werktagen arbeitstag arbeitstage arbeitstagen'),
  day: defineWords('tag tage tagen'),
  week: defineWords('woche wochen'),
  month: defineWords('monat monate monaten monats'),
  quarter: defineWords('quartal quartale quartalen quartals'),
  year: defineWords('jahr jahre jahren jahres'),
};
export const vagueCounts = { 3: definePhrases('ein paar') };
export const fixedDurations = {
  '15 minute': definePhrases('einer|ner viertelstunde|viertel_stunde'),
  '30 minute': definePhrases('einer|ner halben stunde'),
  '45 minute': definePhrases('einer|ner dreiviertelstunde|dreiviertel_stunde'),
  '3 month': definePhrases('einem|nem vierteljahr'),
  '6 month': definePhrases('einem|nem halben jahr'),
};
export const futureDurationPrefixes = definePhrases(`in|binnen|innerhalb von|der_naechsten|den_naechsten?
  etwa|ca|circa|ungefaehr|genau|spaetestens|gut|rund?`);
export const pastDurationPrefixes = definePhrases('heute? vor etwa|ca|circa|ungefaehr|genau|gut?');
export const pastDurationSuffixes = defineWords('her');
/** Joins a number of weeks to the day from which they count, as in "zwei Wochen ab Freitag". */
export const durationAnchors = defineWords('ab');

export const periodOffsets = {
  '-2': definePhrases('der|des? vorletzte|vorletzten|vorletzter|vorletztes'),
  '-1': definePhrases(`der|des? letzte|letzten|letzter|letztem|letztes|vergangene|vergangenen|vergangener|vorige|
    vorigen|voriger`),
  0: definePhrases('diese|diesen|dieser|diesem|dieses|der|des'),
  1: definePhrases('der|des? naechste|naechsten|naechster|naechstem|naechstes|kommende|kommenden|kommender|kommendes'),
  2: definePhrases('der|des? uebernaechste|uebernaechsten|uebernaechster|uebernaechstes'),
};
export const periodOffsetSuffixes = { 1: definePhrases('darauf|drauf') };
export const pastWeekdaySuffixes = definePhrases('neulich');
export const periodPositions = {
  start: definePhrases('anfang|beginn|zu_beginn'),
  middle: definePhrases('mitte'),
  end: definePhrases('ende'),
};
/** Each key is a unit and a position in the current period. */
export const namedPeriods = {
  'week start': definePhrases('wochenanfang|wochenbeginn'),
  'week middle': definePhrases('wochenmitte'),
  'month start': definePhrases('monatsanfang|monatsersten'),
  'month middle': definePhrases('monatsmitte'),
  'month end': definePhrases('monatsende|monatsletzten|ultimo'),
  'quarter end': definePhrases('quartalsende'),
  'year end': definePhrases('jahresende'),
};
export const weekends = definePhrases('dieses? wochenende');
export const calendarWeeks = definePhrases('der? kw|kalenderwoche|k_w, woche');
export const weekStartPrefixes = definePhrases('woche vom|ab_dem');

/** Each key is the hour at which a task for that part of the day is due. */
export const dayParts = {
  '08:00': definePhrases('gleich|ganz? frueh|fruehmorgens, gleich? als erstes'),
  '09:00': definePhrases('morgen|morgens'),
  '10:00': definePhrases('vormittag|vormittags'),
  '12:00': definePhrases('mittag|mittags'),
  '15:00': definePhrases('fruehen|spaeten? nachmittag|nachmittags, nach dem mittag|mittagessen, nach der mittagspause'),
  '17:00': definePhrases('feierabend|dienstschluss|geschaeftsschluss'),
  '18:00': definePhrases('abend|abends'),
};
export const fixedTimes = { '12:00': definePhrases('punkt zwoelf') };
/** Each key is a distance from today in days, with the part of the day if the phrase names one. */
export const namedDays = {
  '-1': definePhrases('gestrige|gestrigen|gestriger|gestriges'),
  0: definePhrases('nachher|vorhin|heutige|heutigen|heutiger|heutiges'),
};

export const clockPrefixes = definePhrases('um|gegen|bis|ab|vor');
export const clockSuffixes = definePhrases('uhr|h');
export const meridiems = {};
/** Each key is the number of minutes added to the hour that follows. */
export const clockFractions = {
  '-45': definePhrases('viertel'),
  '-30': definePhrases('halb'),
  '-20': definePhrases('zwanzig vor'),
  '-15': definePhrases('viertel vor, dreiviertel|drei_viertel'),
  '-10': definePhrases('zehn vor'),
  '-5': definePhrases('fuenf vor'),
  5: definePhrases('fuenf nach'),
  10: definePhrases('zehn nach'),
  15: definePhrases('viertel nach'),
  20: definePhrases('zwanzig nach'),
};

const indexWords = (rows) => new Map(rows.flatMap((row, index) => row.split(' ').map((word) => [word, index + 1])));

/** Folded month names and abbreviations of both languages, mapped to 1 through 12. */
export const MONTH_NUMBERS = indexWords([
  'january januar jaenner jan',
  'february februar feber feb',
  'march maerz marz mar maer mrz',
  'april apr',
  'may mai',
  'june juni jun',
  'july juli jul',
  'august aug',
  'september sept sep',
  'october oktober oct okt',
  'november nov',
  'december dezember dec dez',
]);

/** Folded weekday names mapped to ISO numbers. Abbreviations are omitted: "so", "do" and "sat" are ordinary words. */
export const WEEKDAY_NUMBERS = indexWords([
  'monday montag',
  'tuesday dienstag',
  'wednesday mittwoch',
  'thursday donnerstag',
  'friday freitag',
  'saturday samstag sonnabend',
  'sunday sonntag',
]);

/** Folded phrases mapped to their distance from today in days. A longer phrase precedes its own suffix. */
export const RELATIVE_DAY_OFFSETS = new Map([
  ['the day before yesterday', -2],
  ['day before yesterday', -2],
  ['the day after tomorrow', 2],
  ['day after tomorrow', 2],
  ['yesterday', -1],
  ["yesterday's", -1],
  ['today', 0],
  ["today's", 0],
  ['tomorrow', 1],
  ["tomorrow's", 1],
  ['vorvorgestern', -3],
  ['vorgestern', -2],
  ['gestern', -1],
  ['heute', 0],
  ['heut', 0],
  ['morgen', 1],
  ['uebermorgen', 2],
  ['ueberuebermorgen', 3],
]);

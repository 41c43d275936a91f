import {
  MONTH_NUMBERS,
  addDays,
  addPeriods,
  createDate,
  getDateParts,
  getIsoWeek,
  getIsoWeekStart,
  getPeriodEnd,
  getPeriodStart,
  readYear,
} from '../../language/dates/index.js';
import { readNumber } from '../../language/numbers/index.js';
import { matchKey } from '../vocabulary/index.js';

const WEEKDAYS_BY_POSITION = { start: 1, middle: 3, end: 5 };

function readCalendarWeek(tokens, index, { vocabulary, today }) {
  const labelEndIndex = vocabulary.calendarWeeks.matchAt(tokens, index);
  const number = readNumber(tokens, labelEndIndex || index, vocabulary);
  if (!number || !Number.isInteger(number.value) || number.value < 1 || number.value > 53) return null;
  const isRate = vocabulary.rateWords.has(tokens[index - 1]) && vocabulary.timeUnits.week.has(tokens[index]);
  const endIndex = labelEndIndex
    ? number.endIndex
    : number.isOrdinal && vocabulary.calendarWeeks.matchAt(tokens, number.endIndex);
  if (!endIndex || isRate || (!labelEndIndex && vocabulary.timeUnits.week.has(tokens[number.endIndex]))) return null;
  const { year, week } = getIsoWeek(today);
  return { unit: 'week', startDate: getIsoWeekStart(number.value < week ? year + 1 : year, number.value), endIndex };
}

export function readRelativePeriod(tokens, index, { vocabulary, today }, position) {
  const prefix = matchKey(vocabulary.periodOffsets, tokens, index);
  const unit = matchKey(vocabulary.timeUnits, tokens, prefix?.endIndex ?? index);
  if (
    !['week', 'month', 'quarter', 'year'].includes(unit?.key) ||
    (/(s|en)$/.test(tokens[unit.endIndex - 1].value) && !position)
  )
    return null;
  const suffix = matchKey(vocabulary.periodOffsetSuffixes, tokens, unit.endIndex);
  const isBare = !prefix || vocabulary.timeConnectors.has(tokens[prefix.endIndex - 1]);
  if (isBare && !suffix && !position) return null;
  const startDate = addPeriods(getPeriodStart(today, unit.key), Number((suffix ?? prefix)?.key ?? 0), unit.key);
  return { unit: unit.key, startDate, endIndex: (suffix ?? unit).endIndex };
}

function readMonth(tokens, index, { vocabulary, today }, position) {
  const month = MONTH_NUMBERS.get(tokens[index]?.value);
  if (!month || !(position || vocabulary.monthPrepositions.has(tokens[index - 1]))) return null;
  const current = getDateParts(today);
  const { year = current.year + Number(month < current.month), endIndex = index + 1 } =
    readYear(tokens, index + 1, vocabulary) ?? {};
  return { unit: 'month', startDate: createDate(year, month, 1), endIndex };
}

/** Reads a week, month, quarter or year. Without a position, a period means its start, and the current one its end. */
export function readPeriod(tokens, index, options) {
  const { vocabulary, today } = options;
  const named = matchKey(vocabulary.namedPeriods, tokens, index);
  const prefix = matchKey(vocabulary.periodPositions, tokens, index);
  const [namedUnit, spokenPosition = prefix?.key] = named?.key.split(' ') ?? [];
  const periodIndex = prefix ? prefix.endIndex + Number(tokens[prefix.endIndex]?.value === '-') : index;
  const period = named
    ? {
        ...named,
        unit: namedUnit,
        startDate: addPeriods(getPeriodStart(today, namedUnit), Number(spokenPosition === 'start'), namedUnit),
      }
    : (readCalendarWeek(tokens, periodIndex, options) ??
      readRelativePeriod(tokens, periodIndex, options, spokenPosition) ??
      readMonth(tokens, periodIndex, options, spokenPosition));
  if (!period) return null;
  const { unit, startDate, endIndex } = period;
  const endDate = getPeriodEnd(startDate, unit);
  const position = spokenPosition ?? (startDate <= today ? 'end' : 'start');
  if (unit === 'week') return { week: { startDate, defaultWeekday: WEEKDAYS_BY_POSITION[position] }, endIndex };
  const middleDate = addDays(startDate, { month: 14, quarter: 45, year: 180 }[unit]);
  const date = { start: startDate, middle: middleDate, end: endDate }[position];
  return { day: { future: date >= today ? date : null, isVague: !spokenPosition }, endIndex };
}

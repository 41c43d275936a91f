import { addDays, addPeriods, getIsoWeekday } from '../../language/dates/index.js';
import { readNumber } from '../../language/numbers/index.js';
import { matchKey } from '../vocabulary/index.js';

const MAX_DURATION_COUNT = 500;

/** Reads a length of time such as "three weeks" or "half an hour" as `{ count, unit, endIndex }`. */
export function readDuration(tokens, index, { vocabulary }) {
  const fixed = matchKey(vocabulary.fixedDurations, tokens, index);
  if (fixed) return { count: parseInt(fixed.key, 10), unit: fixed.key.split(' ')[1], endIndex: fixed.endIndex };
  const vague = matchKey(vocabulary.vagueCounts, tokens, index);
  const number = vague
    ? { value: Number(vague.key), endIndex: vague.endIndex }
    : readNumber(tokens, index, { lang: vocabulary.lang, allowArticle: true });
  if (!number || number.isOrdinal || number.value > MAX_DURATION_COUNT) return null;
  const unitIndex = tokens[number.endIndex]?.value === '-' ? number.endIndex + 1 : number.endIndex;
  const unit = matchKey(vocabulary.timeUnits, tokens, unitIndex);
  if (unit?.key === 'fortnight') return { count: number.value * 2, unit: 'week', endIndex: unit.endIndex };
  return unit && { count: number.value, unit: unit.key, endIndex: unit.endIndex };
}

export function addDuration(date, { count, unit }) {
  if (unit === 'minute' || unit === 'hour') return addDays(date, Math.trunc(count / (unit === 'hour' ? 24 : 1440)));
  if (unit === 'workday') {
    let result = date;
    for (let remainingCount = Math.abs(count); remainingCount > 0;) {
      result = addDays(result, Math.sign(count));
      if (getIsoWeekday(result) <= 5) remainingCount -= 1;
    }
    return result;
  }
  const daysPerUnit = { day: 1, week: 7, month: 30, quarter: 91, year: 365 }[unit];
  return addDays(addPeriods(date, Math.trunc(count), unit), Math.trunc((count % 1) * daysPerUnit));
}

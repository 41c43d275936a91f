import { countDaysBetween, formatDate, getIsoWeekday } from '@roadlark/assistant/language';
import { toLocalDateTime } from '@roadlark/protocol';

const RELATIVE_DAY_NAMES = { [-1]: 'yesterday', 0: 'today', 1: 'tomorrow' };

/** Returns "Today, 14:30", "Friday, 09:00" within the next six days, or else the full date with the time. */
export function formatInstant(instant, { today, timeZone }, { t, lang }) {
  const { date, time } = toLocalDateTime(instant, timeZone);
  const dayCount = countDaysBetween(today, date);
  if (RELATIVE_DAY_NAMES[dayCount]) return `${t(`tasks:days.${RELATIVE_DAY_NAMES[dayCount]}`)}, ${time}`;
  const isWithinWeek = dayCount > 0 && dayCount < 7;
  return `${isWithinWeek ? t(`tasks:weekdays.${getIsoWeekday(date) - 1}`) : formatDate(date, { lang })}, ${time}`;
}

/** Returns a period as part of a sentence: "next week", "tomorrow", "on 19 March 2027" or "from … to …". */
export function formatPeriodPhrase({ name, startDate, endDate }, { today }, { t, lang }) {
  const [start, end] = [startDate, endDate].map((date) => formatDate(date, { lang, isLong: true }));
  const dayName = RELATIVE_DAY_NAMES[countDaysBetween(today, startDate)] ?? 'day';
  return t(`tasks:periods.${name ?? (startDate === endDate ? dayName : 'range')}`, { start, end });
}

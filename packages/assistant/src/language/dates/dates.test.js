import { describe, expect, it } from 'vitest';
import { tokenizeText } from '../tokens.js';
import * as dates from './index.js';

const today = '2027-03-17';
const readDate = (text, options) => dates.readCalendarDate(tokenizeText(text), 0, { lang: 'en', today, ...options });

describe('calendar', () => {
  it('clamps the day when adding months', () => {
    expect(dates.addMonths('2028-03-31', -1)).toBe('2028-02-29');
    expect(dates.addPeriods('2026-11-30', 1, 'quarter')).toBe('2027-02-28');
  });

  it.each([
    ['day', '2027-08-18', '2027-08-18'],
    ['week', '2027-08-16', '2027-08-22'],
    ['month', '2027-08-01', '2027-08-31'],
    ['quarter', '2027-07-01', '2027-09-30'],
    ['halfYear', '2027-07-01', '2027-12-31'],
    ['year', '2027-01-01', '2027-12-31'],
  ])('bounds a %s', (unit, startDate, endDate) => {
    expect(dates.getPeriodStart('2027-08-18', unit)).toBe(startDate);
    expect(dates.getPeriodEnd('2027-08-18', unit)).toBe(endDate);
  });

  it('numbers ISO weeks across a year boundary', () => {
    expect(dates.getIsoWeek('2027-01-03')).toEqual({ year: 2026, week: 53 });
    expect(dates.getIsoWeek('2025-12-29')).toEqual({ year: 2026, week: 1 });
    expect(dates.getIsoWeekStart(2026, 1)).toBe('2025-12-29');
  });

  it('excludes the given date from its next and previous weekday', () => {
    expect([3, 4].map((weekday) => dates.getNextWeekday(today, weekday))).toEqual(['2027-03-24', '2027-03-18']);
    expect([3, 2].map((weekday) => dates.getPreviousWeekday(today, weekday))).toEqual(['2027-03-10', '2027-03-16']);
  });
});

describe('readCalendarDate', () => {
  it.each([
    ['2026-07-09', {}, '2026-07-09'],
    ['9.7.26', {}, '2026-07-09'],
    ['9.7.', { lang: 'de' }, '2026-07-09'],
    ['7/19/2026', {}, '2026-07-19'],
    ['July 9th, 2025', {}, '2025-07-09'],
    ['ninth of July twenty twenty four', {}, '2024-07-09'],
    ['9. Juli', { direction: 'future' }, '2027-07-09'],
    ['neunten siebten', { direction: 'future' }, '2027-07-09'],
    ['29 February', { direction: 'future' }, '2028-02-29'],
    ['31st', { allowDayOnly: true }, '2027-01-31'],
  ])('reads %s with %o', (text, options, date) => {
    expect(readDate(text, options)).toMatchObject({ date, endIndex: tokenizeText(text).length });
  });

  it.each(['31 June', 'July 2026', 'July twenty twenty six', '3.10.', '31st'])('rejects "%s"', (text) => {
    expect(readDate(text)).toBeNull();
  });

  it('marks a date that is valid in both orders', () => {
    expect(readDate('3/4/2026')).toMatchObject({ date: '2026-04-03', isAmbiguous: true });
  });
});

it('reads a relative day of several words', () => {
  const tokens = tokenizeText('the day before yesterday');
  expect(dates.readRelativeDay(tokens, 0, { today })).toEqual({ date: '2027-03-15', endIndex: 4 });
});

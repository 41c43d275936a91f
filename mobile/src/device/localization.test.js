import { toLocalDateTime } from '@roadlark/protocol';
import { afterEach, expect, it, vi } from 'vitest';
import { createClock } from './clock';
import { getSystemLanguage } from './systemLanguage';

const { DateTimeFormat } = Intl;

afterEach(() => vi.restoreAllMocks());

it("follows a change of the system's time zone", () => {
  const calendar = { timeZone: 'Europe/Berlin' };
  const clock = createClock({ getCalendars: () => [calendar] });
  expect(clock.getTimeZone()).toBe('Europe/Berlin');
  calendar.timeZone = 'Europe/Lisbon';
  expect(clock.getTimeZone()).toBe('Europe/Lisbon');
});

it.each([null, 'Europe/Helsinki'])(
  'keeps local time for the zone %s on an engine that rejects zone names',
  (timeZone) => {
    vi.spyOn(Intl, 'DateTimeFormat').mockImplementation(function createLocalFormat(locale, options) {
      if (options?.timeZone) throw new RangeError('Incorrect timeZone information provided');
      return new DateTimeFormat(locale, { ...options, timeZone: 'Europe/Helsinki' });
    });
    const clock = createClock({ getCalendars: () => [{ timeZone }] });
    expect(toLocalDateTime('2027-01-10T22:30:00Z', clock.getTimeZone())).toEqual({ date: '2027-01-11', time: '00:30' });
  },
);

it.each([
  [[null, 'fr', 'de', 'en'], 'de'],
  [['fr'], 'en'],
])('chooses the interface language from %j', (languageCodes, expectedLanguage) => {
  const getLocales = () => languageCodes.map((languageCode) => ({ languageCode }));
  expect(getSystemLanguage({ getLocales })).toBe(expectedLanguage);
});

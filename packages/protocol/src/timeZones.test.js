import { expect, it, onTestFinished, vi } from 'vitest';
import { toInstant, toLocalDateTime } from './timeZones.js';

it('returns the local day across midnight', () => {
  expect(toLocalDateTime('2026-12-31T23:05:00Z', 'Europe/Berlin')).toEqual({ date: '2027-01-01', time: '00:05' });
});

it.each([
  ['winter time', '2027-11-02', '09:00', '2027-11-02T08:00:00.000Z'],
  ['a skipped time', '2027-03-28', '02:30', '2027-03-28T01:30:00.000Z'],
  ['a repeated time', '2027-10-31', '02:30', '2027-10-31T00:30:00.000Z'],
])('resolves %s', (_description, date, time, expectedInstant) => {
  expect(toInstant({ date, time }, 'Europe/Berlin')).toBe(expectedInstant);
});

it('finds the start of a day on an engine that formats its first hour as 24', () => {
  const { DateTimeFormat } = Intl;
  const constructorSpy = vi.spyOn(Intl, 'DateTimeFormat').mockImplementation(function createFormatter(locale, options) {
    return new DateTimeFormat(locale, { ...options, hourCycle: 'h24' });
  });
  onTestFinished(() => constructorSpy.mockRestore());
  expect(toInstant({ date: '2027-03-17', time: '00:00' }, 'Etc/GMT-3')).toBe('2027-03-16T21:00:00.000Z');
  expect(toInstant({ date: '2027-03-17', time: '00:00' }, 'Etc/GMT')).toBe('2027-03-17T00:00:00.000Z');
  expect(toLocalDateTime('2027-03-16T21:30:00Z', 'Etc/GMT-3')).toEqual({ date: '2027-03-17', time: '00:30' });
  expect(constructorSpy).toHaveBeenCalledTimes(2);
});

import { expect, it } from 'vitest';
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

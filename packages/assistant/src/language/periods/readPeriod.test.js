import { describe, expect, it } from 'vitest';
import { tokenizeText } from '../tokens.js';
import { readPeriod } from './index.js';

function resolveText(text, anchor) {
  const tokens = tokenizeText(text);
  const expression = readPeriod(tokens, 0, { today: '2027-03-17', lang: 'de', firstYear: 2020 });
  const period = expression?.endIndex === tokens.length ? expression.computePeriod({ anchor }) : null;
  return period && `${period.startDate} ${period.endDate}`;
}

describe('readPeriod', () => {
  it.each([
    ['this quarter', '2027-01-01 2027-03-17'],
    ['letzte Woche', '2027-03-08 2027-03-14'],
    ['vorletztes Jahr', '2025-01-01 2025-12-31'],
    ['last 30 days', '2027-02-16 2027-03-17'],
    ['letzten drei Monaten', '2026-12-18 2027-03-17'],
    ['last two quarters', '2026-07-01 2026-12-31'],
    ['seit einem halben Jahr', '2026-09-18 2027-03-17'],
    ['October', '2026-10-01 2026-10-31'],
    ['February twenty twenty four', '2024-02-01 2024-02-29'],
    ["second half of '25", '2025-07-01 2025-12-31'],
    ['last quarter of 2025', '2025-10-01 2025-12-31'],
    ['KW 53 2026', '2026-12-28 2027-01-03'],
    ['KW 2 bis 4', '2027-01-11 2027-01-31'],
    ['from November to February 2026', '2025-11-01 2026-02-28'],
    ['vom 3. bis 9. Mai 2026', '2026-05-03 2026-05-09'],
    ['since the start of last year', '2026-01-01 2027-03-17'],
    ['vor 2026', 'null 2025-12-31'],
    ['same period last year', '2026-01-01 2026-03-17'],
    ['KW 53 2025', null],
    ['Q5 2026', null],
    ['last 9999 years', null],
  ])('reads %s', (text, expectedDates) => {
    expect(resolveText(text)).toBe(expectedDates);
  });

  it.each([
    ['Vorjahr', '2024-02-01 2024-02-29'],
    ['month before', '2025-01-01 2025-01-31'],
    ['same month in 2022', '2022-02-01 2022-02-28'],
  ])('counts %s from February 2025', (text, expectedDates) => {
    expect(resolveText(text, { startDate: '2025-02-01', endDate: '2025-02-28', unit: 'month' })).toBe(expectedDates);
  });
});

import { describe, expect, it } from 'vitest';
import { formatCompactNumber, formatSpokenValue, formatValue } from './format.js';

describe('formatting', () => {
  it.each([
    [1234.5, 'currency', '€1,234.50', '1.234,50\u00a0€'],
    [-0.001, 'currency', '€0.00', '0,00\u00a0€'],
    [12.54, 'percent', '12.5%', '12,5\u00a0%'],
    ['2026-07-09', 'date', '9 Jul 2026', '09.07.2026'],
    ['2026-Q3', 'period', 'Q3 2026', 'Q3 2026'],
    ['2026-W08', 'period', 'Week 8 2026', 'KW 8 2026'],
    ['2026-07', 'text', '2026-07', '2026-07'],
    [null, 'number', '–', '–'],
  ])('writes %s as %s', (value, format, ...expectedTexts) => {
    expect(['en', 'de'].map((lang) => formatValue(value, format, { lang, currency: 'EUR' }))).toEqual(expectedTexts);
  });

  it.each([
    [999_999, 'currency', 'about 1 million euros', 'rund 1 Million Euro'],
    [-45_678.9, 'currency', 'about minus 45,700 euros', 'rund minus 45.700 Euro'],
    [1234, 'number', '1,234', '1.234'],
    [-3.26, 'percent', 'minus 3.3 percent', 'minus 3,3 Prozent'],
  ])('speaks %s as %s', (value, format, ...expectedTexts) => {
    expect(['en', 'de'].map((lang) => formatSpokenValue(value, format, { lang, currency: 'EUR' }))).toEqual(
      expectedTexts,
    );
  });

  it('abbreviates an axis label after rounding', () => {
    expect([950, 12_300, 999_900].map((value) => formatCompactNumber(value, { lang: 'en' }))).toEqual([
      '950',
      '12.3K',
      '1M',
    ]);
  });
});

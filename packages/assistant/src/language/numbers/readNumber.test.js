import { describe, expect, it } from 'vitest';
import { tokenizeText } from '../tokens.js';
import { readNumber } from './index.js';

function readText(text, options) {
  const tokens = tokenizeText(text);
  const number = readNumber(tokens, 0, options);
  return number && { ...number, remainingText: text.slice(tokens[number.endIndex - 1].end).trim() };
}

describe('readNumber', () => {
  it.each([
    ['1,234.56', 'de', 1234.56],
    ['1.234,56', 'en', 1234.56],
    ['4.250', 'de', 4250],
    ['4.250', 'en', 4.25],
    ['0.125', 'de', 0.125],
    ["18'500", 'de', 18500],
    ['1.1k', 'en', 1100],
    ['2,5 Mio', 'de', 2_500_000],
    ['sixty-four', 'en', 64],
    ['a hundred and five', 'en', 105],
    ['forty one hundred', 'en', 4100],
    ['three hundred and ten thousand six hundred', 'en', 310_600],
    ['four and a half grand', 'en', 4500],
    ['half a dozen', 'en', 6],
    ['three point two five', 'en', 3.25],
    ['neunhundertsiebenundachtzig', 'de', 987],
    ['hundertundeins', 'de', 101],
    ['dreitausend vierhundert', 'de', 3400],
    ['sechs und dreißig', 'de', 36],
    ['viereinhalbtausend', 'de', 4500],
    ['eine halbe Million', 'de', 500_000],
    ['zwo komma fünfundsiebzig', 'de', 2.75],
  ])('reads %s (%s) as %d', (text, lang, value) => {
    expect(readText(text, { lang })).toMatchObject({ value, isOrdinal: false, remainingText: '' });
  });

  it.each([
    ['23rd', 23],
    ['thirty first', 31],
    ['dritten', 3],
    ['achtundzwanzigste', 28],
    ['2. Quartal', 2],
  ])('reads %s as an ordinal', (text, value) => {
    expect(readText(text)).toMatchObject({ value, isOrdinal: true });
  });

  it.each([
    ['vierzehn neunzig', 14, 'neunzig'],
    ['nine forty', 9, 'forty'],
    ['five hundred and six hundred', 500, 'and six hundred'],
    ['vierhundert und zehn Kisten', 400, 'und zehn Kisten'],
    ['7. Danach', 7, '. Danach'],
  ])('ends the first number of "%s"', (text, value, remainingText) => {
    expect(readText(text)).toMatchObject({ value, remainingText });
  });

  it.each(['14:30', '1.2.2027', 'constructor', 'Hunde', 'einst', 'k', 'eine', ''])('rejects "%s"', (text) => {
    expect(readText(text)).toBeNull();
  });

  it('reads an article as 1 on request', () => {
    expect(readText('einer Woche', { allowArticle: true })).toMatchObject({ value: 1, remainingText: 'Woche' });
  });
});

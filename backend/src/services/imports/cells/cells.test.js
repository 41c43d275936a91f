import { DATE_ORDERS, DECIMAL_MARKS, dateSchema } from '@roadlark/protocol';
import { format } from 'date-fns/format';
import { de } from 'date-fns/locale/de';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getHeaderKey } from '../columns/headerKeys.js';
import { matchesCurrency } from './currencies.js';
import { parseDateCell } from './dateCells.js';
import { parseNumberCell } from './numberCells.js';
import { getSpellingKey, memoizeCellParser, parseTextCell } from './textCells.js';

const RUN_OPTIONS = { seed: 4711, numRuns: 3000 };

describe('parseNumberCell', () => {
  it('rounds a plain number of any length as Number does', () => {
    const property = fc.property(
      fc.stringMatching(/^-?[1-9]\d{0,17}(\.\d{1,20})?$/),
      fc.constantFrom(...DECIMAL_MARKS),
      (text, decimalMark) => {
        expect(parseNumberCell(text.replace('.', decimalMark), decimalMark)).toEqual({ value: Number(text) });
      },
    );
    fc.assert(property, RUN_OPTIONS);
  });

  it.each([
    ['1.234.567,89', ',', 1_234_567.89],
    ['1\u202f234,5', ',', 1234.5],
    ['1’234.50', '.', 1234.5],
    ['12,34,567.00', '.', 1_234_567],
    ['1.234,50-', ',', -1234.5],
    ['1.234,50- €', ',', -1234.5],
    ['−12,5', ',', -12.5],
    ['($1,234.50)', '.', -1234.5],
    [' $ (5.00) ', '.', -5],
    ['EUR -7', '.', -7],
    ['Fr. 12.–', '.', 12],
    ['Fr.12.50', '.', 12.5],
    ['1.200,- €', ',', 1200],
    [' $-   ', '.', 0],
    ['.5', '.', 0.5],
    ['-.5', '.', -0.5],
    ['1,5E+03', ',', 1500],
    ['0001234,50', ',', 1234.5],
    ['12 Stk.', ',', 12],
  ])('reads %j with decimal mark %j as %d', (cell, decimalMark, expectedValue) => {
    expect(parseNumberCell(cell, decimalMark).value).toBe(expectedValue);
  });

  it.each([
    '',
    '-',
    '12k',
    '1,5 Mio',
    '15%',
    '(5',
    '-5-',
    '-(5)',
    '10-20',
    '1.2.3',
    '12 34',
    '5 CR',
    'ca. 5',
    '0x10',
    '2²',
  ])('rejects %j', (cell) =>
    expect(DECIMAL_MARKS.map((decimalMark) => parseNumberCell(cell, decimalMark))).toEqual([null, null]),
  );

  it('reads back amounts formatted for any usual locale', () => {
    const property = fc.property(
      fc.integer({ min: -1e11, max: 1e11 }),
      fc.constantFrom(
        ['en-US', '.'],
        ['en-IN', '.'],
        ['de-CH', '.'],
        ['de-DE', ','],
        ['de-AT', ','],
        ['fr-FR', ','],
        ['sv-SE', ','],
      ),
      fc.record({
        style: fc.constantFrom('decimal', 'currency'),
        currencyDisplay: fc.constantFrom('symbol', 'code'),
        currencySign: fc.constantFrom('standard', 'accounting'),
      }),
      (cents, [locale, decimalMark], options) => {
        const cell = (cents / 100).toLocaleString(locale, { ...options, currency: 'EUR' });
        expect(parseNumberCell(cell, decimalMark)?.value, cell).toBe(cents / 100);
      },
    );
    fc.assert(property, RUN_OPTIONS);
  });
});

describe('parseDateCell', () => {
  const parseDate = (cell, options) => parseDateCell(cell, { dateOrder: 'DMY', currentYear: 2027, ...options });

  it('reads back dates in every usual spelling', () => {
    const patternsByOrder = {
      YMD: [
        'yyyy-MM-dd',
        'yyyy/M/d',
        'yyyyMMdd',
        "yyyy-MM-dd'T'HH:mm:ss.SSS",
        "yyyy-MM-dd HH:mm:ss '+0200'",
        'yy-MM-dd',
      ],
      DMY: [
        'dd.MM.yyyy',
        'd.M.yy',
        "dd.MM.yyyy, HH:mm 'Uhr'",
        'dd/MM/yyyy',
        'dd-MMM-yy',
        'd. MMMM yyyy',
        'EEEE, d MMM yyyy',
        'ddMMMyyyy',
      ],
      MDY: ['M/d/yyyy', "M/d/yy h:mm:ss 'PM'", 'MM-dd-yyyy', 'MMM d, yyyy', 'MMMM do, yyyy'],
    };
    const formats = DATE_ORDERS.flatMap((dateOrder) =>
      patternsByOrder[dateOrder].map((pattern) => ({ dateOrder, pattern })),
    );
    const property = fc.property(
      fc.date({ min: new Date('1970-01-03'), max: new Date('2028-12-29'), noInvalidDate: true }),
      fc.constantFrom(...formats),
      fc.boolean(),
      (date, { dateOrder, pattern }, isGerman) => {
        const cell = format(date, pattern, isGerman ? { locale: de } : {});
        expect(parseDate(cell, { dateOrder }), cell).toBe(format(date, 'yyyy-MM-dd'));
      },
    );
    fc.assert(property, RUN_OPTIONS);
  });

  it.each([
    [46_082, '2026-03-01'],
    ['46082,75', '2026-03-01'],
    ['Mrz 2026', '2026-03-01'],
    ['2026-03', '2026-03-01'],
    ['29.02.2026', null],
    ['31.12.9999', null],
    ['00.00.0000', null],
    ['Mar-26', null],
    ['14.03.', null],
    ['12:30', null],
  ])('reads %j as %j', (cell, expectedDate) => expect(parseDate(cell)).toBe(expectedDate));

  it('moves a UTC time to the workspace time zone, except at midnight', () => {
    expect(parseDate('2026-01-31T23:30:00Z', { timeZone: 'Europe/Berlin' })).toBe('2026-02-01');
    expect(parseDate('2026-02-01T00:00:00.000Z', { timeZone: 'America/Chicago' })).toBe('2026-02-01');
  });
});

it('memoizes cells apart that differ only in type or are named like object properties', () => {
  const cells = [1.25, '1.25', null, 'null', '7', '007', '__proto__', 'constructor'];
  const parsedCells = [];
  const parseCell = memoizeCellParser((cell) => parsedCells.push(cell) - 1);
  expect([...cells, ...cells].map(parseCell)).toEqual([...cells.keys(), ...cells.keys()]);
  expect(parsedCells).toEqual(cells);
});

it('keeps identifiers and names, and drops placeholders', () => {
  const cells = ['00417', '="00417"', ' NA ', 'Nord\n Süd\0', 4711, '4711.0', 'NULL', '#N/A', ' - '];
  expect(cells.map(parseTextCell)).toEqual(['00417', '00417', 'NA', 'Nord Süd', '4711', '4711', null, null, null]);
});

it('gives one key to spellings of a name, but not to different names', () => {
  expect(getSpellingKey('L’ATELIER – Süd Inc.')).toBe(getSpellingKey("l'atelier - su\u0308d inc"));
  expect(getSpellingKey('Müller')).not.toBe(getSpellingKey('Muller'));
});

it('matches a shared symbol only to the currencies that use it', () => {
  expect(['USD', 'CAD', 'EUR'].map((currency) => matchesCurrency('$', currency))).toEqual([true, true, false]);
  expect(['US$', 'CA$'].map((marker) => matchesCurrency(marker, 'CAD'))).toEqual([false, true]);
});

it('gives a valid value or null for any cell', () => {
  const fragmentArbitrary = fc.constantFrom(...'0123456789.,-+()/: \'"€$eTZ\0\n', '2026', '00:00', 'Mai', 'EUR', 'pm');
  const cellArbitrary = fc.oneof(
    fc.string({ unit: fragmentArbitrary, maxLength: 14 }),
    fc.string({ unit: 'binary' }),
    fc.double({ noNaN: true }),
  );
  const property = fc.property(
    cellArbitrary,
    fc.constantFrom(...DECIMAL_MARKS),
    fc.constantFrom(...DATE_ORDERS),
    (cell, decimalMark, dateOrder) => {
      expect(parseNumberCell(cell, decimalMark)?.value).not.toBeNaN();
      expect(dateSchema.nullable().safeParse(parseDateCell(cell, { dateOrder })).success).toBe(true);
      expect(parseTextCell(cell) ?? '').not.toMatch(/\p{Cc}/u);
      expect(getHeaderKey(String(cell))).toMatch(/^[a-z\d]*$/);
    },
  );
  fc.assert(property, { ...RUN_OPTIONS, numRuns: 10_000 });
});

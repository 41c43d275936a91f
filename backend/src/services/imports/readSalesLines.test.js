import { describe, expect, it } from 'vitest';
import { readTestFile } from '../../../../test/support/sales.js';

const HEADER = 'Datum;Kunde;Artikel;Umsatz';
const ROWS = [
  '02.03.2026;Fjord Tools;Saw;1.000,00',
  '02.03.2026;Fjord Tools;Saw;1.000,00',
  '20.04.2026;Löwe KG;Axe;50,25-',
];
const joinRows = (...rows) => rows.flat().join('\n');

describe('a file as users save it', () => {
  it.each([
    ['tabs', joinRows(HEADER, ROWS).replaceAll(';', '\t')],
    [
      'pipes with borders',
      joinRows(
        `|${HEADER}|`,
        '|-------|',
        ROWS.map((row) => `|${row}|`),
      ).replaceAll(';', '|'),
    ],
    ['padded and quoted cells', joinRows([HEADER, ...ROWS].map((row) => ` "${row.replaceAll(';', '" ,  "')}" `))],
    ['a BOM and a sep= line', joinRows('\uFEFFsep=;', HEADER, ROWS)],
    ['mixed line ends', `${HEADER}\r\n${ROWS[0]}\r${ROWS[1]}\n${ROWS[2]}\r\n\x1a`],
    [
      'titles and export details',
      joinRows('Dollar Tools, Inc. (Sales)', 'Datum:;30.04.2026;Kunde:;alle', 'Beträge in EUR', '', HEADER, ROWS),
    ],
    ['a quoted word in the title', joinRows('"Nordwerk" sales list', HEADER, ROWS)],
    ['group names and units around the header', joinRows('Beleg;;;Werte', HEADER, ';;;EUR', ROWS)],
    [
      'page breaks',
      joinRows(HEADER, ROWS[0], 'Seite 1 von 2', '\f', 'Umsatzliste;;Seite;2', HEADER, ROWS.slice(1), ';;;', '  '),
    ],
    ['group headings', joinRows(HEADER, 'März 2026;;;', ROWS.slice(0, 2), 'April 2026', ROWS[2])],
    [
      'trailing separators',
      joinRows(
        HEADER,
        ROWS.map((row) => `${row};`),
      ),
    ],
    ['a labelled total', joinRows(HEADER, ROWS, 'Gesamtsumme:;;;1.949,75')],
    ['a total above the sales', joinRows(HEADER, ';;Grand Total;1.949,75', ROWS)],
    ['an unlabelled total', joinRows(HEADER, ROWS, ';;;1.949,75')],
    ['a total with an unknown label', joinRows(HEADER, ROWS, 'Saldo;;;1.949,75')],
    ['a second export appended', joinRows(HEADER, ROWS[0], '\uFEFF"Datum";Kunde;Artikel;Umsatz', ROWS.slice(1))],
    ['a total with a count', joinRows(HEADER, ROWS, ';Summe;3 Positionen;1.949,75')],
    ['a dated total', joinRows(HEADER, ROWS, '30.04.2026;Summe;;1.949,75')],
    [
      'net, tax and gross totals',
      joinRows(HEADER, ROWS, ';;Nettosumme;1.949,75', ';;zzgl. 19% MwSt.;370,45', ';;Summe brutto;2.320,20'),
    ],
    [
      'subtotals',
      joinRows(HEADER, ROWS.slice(0, 2), ';Fjord Tools Ergebnis;;2.000,00', ROWS[2], ';Löwe KG Ergebnis;;50,25-'),
    ],
    [
      'dated subtotals',
      joinRows(
        HEADER,
        ROWS.slice(0, 2),
        'März 2026;;;2.000,00',
        ROWS[2],
        'April 2026;;;-50,25',
        '30.04.2026;Total;;1949,75',
      ),
    ],
    [
      'a footer',
      joinRows(HEADER, ROWS, '', 'Anzahl Datensätze: 3', 'Erstellt am 30.04.2026 um 12:00;;;', '*** Ende ***'),
    ],
  ])('gives the lines of the clean file with %s', async (_description, content) => {
    const cleanResult = await readTestFile(joinRows(HEADER, ROWS));
    expect(cleanResult).toMatchObject({
      rowCount: 3,
      totalRevenue: 1949.75,
      firstDate: '2026-03-02',
      lastDate: '2026-04-20',
    });
    expect((await readTestFile(content)).lines).toEqual(cleanResult.lines);
  });

  it('lists each skipped row with its line and reason', async () => {
    const { skippedRows } = await readTestFile(
      joinRows('Report', HEADER, '02.03.2026;"Two\nlines";Saw;5', '', HEADER, 'Page 2', 'Total;;;5'),
    );
    expect(skippedRows.map(({ lineNumber, reason }) => `${lineNumber} ${reason}`)).toEqual([
      '1 title',
      '5 empty',
      '6 header',
      '7 note',
      '8 total',
    ]);
  });

  it('keeps the sales of names that contain "Total"', async () => {
    const rows = ['02.03.2026;Fjord Tools;Saw;10', '03.03.2026;Total;Saw;10', '04.03.2026;Total Energy;Clean Total;20'];
    expect(await readTestFile(joinRows(HEADER, rows))).toMatchObject({ rowCount: 3, totalRevenue: 40 });
    expect((await readTestFile(joinRows(HEADER, rows[0], '03.03.2026;Total Energy;;10'))).rowCount).toBe(2);
  });

  it('sums four decimals exactly', async () => {
    const rows = Array.from({ length: 1000 }, () => '02.03.2026;A;B;0,1001');
    expect((await readTestFile(joinRows(HEADER, rows))).totalRevenue).toBe(100.1);
  });
});

describe('an ambiguous format', () => {
  const AMBIGUOUS_ROWS = Array.from({ length: 9000 }, () => '01/02/2026;A;B;1.250');

  it('is settled by a single row at the end of the file', async () => {
    const { lines } = await readTestFile(joinRows(HEADER, AMBIGUOUS_ROWS, '01/13/2026;A;B;0.5'));
    expect(lines[0]).toMatchObject({ date: '2026-01-02', revenue: 12_500 });
  });

  it('is asked for with a cell whose readings differ', async () => {
    const content = joinRows(HEADER, '01/01/2026;A;B;7', AMBIGUOUS_ROWS[0]);
    await expect(readTestFile(content)).rejects.toThrow(
      /^line 3, column "Datum", value "01\/02\/2026": .*--date-order/,
    );
    await expect(readTestFile(content, { dateOrder: 'DMY' })).rejects.toThrow(/value "1.250": .*--decimal-mark/);
    expect(await readTestFile(content, { dateOrder: 'DMY', decimalMark: ',' })).toMatchObject({
      lastDate: '2026-02-01',
      totalRevenue: 1257,
    });
  });

  it('is not settled by an unused column that the amounts contradict', async () => {
    const content = joinRows('Date;Price;Revenue', '2026-03-01;2.5;1.250', '2026-03-02;2.5;7,50');
    expect((await readTestFile(content)).totalRevenue).toBe(1257.5);
  });
});

describe('a refusal', () => {
  it.each([
    ['31.02.2026;A;B;5', { cause: 'invalidDate', column: 'Datum', value: '31.02.2026' }],
    ['04/13/2026;A;B;5', { cause: 'invalidDate', dateOrder: 'DMY' }],
    [';A;B;5', { cause: 'missingValue', column: 'Datum' }],
    [';Total Energy;B;5', { cause: 'missingValue', column: 'Datum' }],
    ['offen;A;B;ca. 5', { cause: 'invalidDate', value: 'offen' }],
    ['21.04.2026;A;B;', { cause: 'missingValue', column: 'Umsatz' }],
    ['21.04.2026;A;B;#WERT!', { cause: 'invalidNumber', value: '#WERT!' }],
    ['21.04.2026;A;B;12.50', { cause: 'invalidNumber', decimalMark: ',' }],
    ['21.04.2026;A;B;4006381333931', { cause: 'invalidNumber' }],
    ['21.04.2026;A;B;5 kg', { cause: 'invalidNumber' }],
    ['21.04.2026;A;B;$5', { cause: 'foreignCurrency', value: '$5' }],
    ['21.04.2026;A;Pipe 3;4;5', { cause: 'cellCount', expectedCount: 4, actualCount: 5 }],
    ['21.04.2026;A', { cause: 'cellCount' }],
    ['21.04.2026,A,B,5', { cause: 'cellCount' }],
    ['21.04.2026;"A;B;5\n22.04.2026;C;D;6', { cause: 'invalidQuotes' }],
    ['21.04.2026;"A;B;5\n22.04.2026;C 3";D;6', { cause: 'invalidQuotes' }],
    ['Datum;Kunde;Umsatz;Menge', { cause: 'changedHeader' }],
    ['Währung: CHF', { cause: 'foreignCurrency' }],
  ])('names the line of %j', async (row, expectedDetails) => {
    await expect(readTestFile(joinRows(HEADER, ROWS, row))).rejects.toMatchObject({
      code: 'IMPORT_REJECTED',
      details: { lineNumber: 5, ...expectedDetails },
    });
  });

  it.each([
    ['Date;Amount (USD)\n2026-03-14;5', 'foreignCurrency'],
    ['DATE;AMOUNTUSD\n2026-03-14;5', 'foreignCurrency'],
    ['All amounts in GBP\nDate;Amount\n2026-03-14;5', 'foreignCurrency'],
    ['Date;Amount;Währung\n2026-03-14;5;EUR\n2026-03-15;5;CHF', 'foreignCurrency'],
    ['Date;Amount;\n2026-03-14;5;USD', 'foreignCurrency'],
    ['Datum;Umsatz in TEUR\n2026-03-14;5', 'scaledAmounts'],
    ["Date;Sales (€'000)\n2026-03-14;5", 'scaledAmounts'],
    ['Date;Qty;Price;Discount\n2026-03-14;2;5;10%', 'adjustedPrice'],
    ['Datum;Menge;Preis;Preiseinheit\n2026-03-14;200;5;100', 'adjustedPrice'],
    ['Date;Qty;Price\n2026-03-14;-2;-5', 'invalidNumber'],
    ['Datum;Belegart;Netto\n2026-03-14;Rechnung;50\n2026-03-15;Gutschrift;5', 'unsignedCreditNotes'],
    ['Datum;Umsatz;Soll/Haben\n2026-03-14;50;H\n2026-03-15;5;S', 'unsignedCreditNotes'],
    ['Date;Amount;X\n2026-03-14;5;EUR\n2026-03-15;5;TRY', 'foreignCurrency'],
    ['Date;Customer;Amount\n2026-03-31;Total;30\n2026-03-14;A;10\n2026-03-15;B;20', 'datedTotal'],
    ['Date,Amount\n2026-03-14,12,50', 'cellCount'],
    ['Date;Amount\n', 'noRows'],
    ['', 'noRows'],
  ])('protects the total of %j', async (content, cause) => {
    await expect(readTestFile(content)).rejects.toMatchObject({ details: { cause } });
  });
});

import { LIMITS } from '@roadlark/protocol';
import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import writeWorkbook from 'write-excel-file/node';
import { readTestFile } from '../../../../../test/support/sales.js';
import { createMemoryFile } from '../importFiles.js';
import { openSalesFile } from '../openSalesFile.js';
import { openCsvTables } from './csvTables.js';

describe('CSV', () => {
  it('gives the same cells and line numbers wherever the chunks end', async () => {
    const cellArbitrary = fc.string({ unit: fc.constantFrom(...'aü€😀;" \n'), maxLength: 5 });
    const recordsArbitrary = fc.array(fc.array(cellArbitrary, { minLength: 1, maxLength: 3 }), { maxLength: 6 });
    const property = fc.asyncProperty(
      recordsArbitrary,
      fc.integer({ min: 1, max: 40 }),
      async (records, chunkBytes) => {
        const expectedRecords = [['sep=', ''], ...records];
        const text = `${Papa.unparse(expectedRecords, { delimiter: ';', newline: '\n' })}\n`;
        const bytes = Buffer.from(text.replaceAll('\n', '\r\n'));
        function* readChunks() {
          for (let offset = 0; offset < bytes.length; offset += chunkBytes)
            yield bytes.subarray(offset, offset + chunkBytes);
        }
        const [table] = await openCsvTables({ readChunks }, { encoding: 'utf-8', headRowCount: 10 });
        const rows = [];
        for await (const batch of table.readRowBatches()) rows.push(...batch);
        const getLineNumber = (index) => [...expectedRecords.slice(0, index), ''].join('\n').split('\n').length;
        expect(rows).toMatchObject(
          expectedRecords.map((cells, index) => ({ cells, lineNumber: getLineNumber(index) })),
        );
      },
    );
    await fc.assert(property, { seed: 815, numRuns: 400 });
  });

  it('refuses too many rows on opening, without counting the line ends within quoted cells', async () => {
    const openText = (text) =>
      openCsvTables(createMemoryFile('sales.csv', text), { encoding: 'utf-8', headRowCount: 10 });
    await expect(openText('1\n'.repeat(LIMITS.csvRowCount + 11))).rejects.toMatchObject({
      details: { limit: 'csvRowCount' },
    });
    const [{ headRows }] = await openText(`"${'\n'.repeat(1000)}"\n`.repeat(LIMITS.csvRowCount / 1000));
    expect(headRows[1].lineNumber).toBe(1002);
  });

  it('offers Windows-1252 for bytes that are not UTF-8, and reads its euro sign', async () => {
    const content = Buffer.from('Date;Customer;Revenue\n2026-03-14;L\xf6we;5 \x80', 'latin1');
    await expect(readTestFile(content)).rejects.toThrow('--encoding windows-1252');
    expect((await readTestFile(content, { encoding: 'windows-1252' })).lines).toMatchObject([
      { names: ['Löwe'], revenue: 50_000 },
    ]);
    await expect(readTestFile(content, { encoding: 'ansi' })).rejects.toThrow('WHATWG encoding label; received ansi');
  });

  it.each([
    ['a long row', `2026-03-14;${'ü'.repeat(40_000)};5\n`],
    ['an unclosed quote', `2026-03-14;"${'A;5\n'.repeat(100_000)}`],
  ])('refuses %s at the row size limit', async (_description, row) => {
    await expect(readTestFile(`Date;Note;Revenue\n${row}`)).rejects.toMatchObject({
      details: { limit: 'csvRowBytes', lineNumber: 2 },
    });
  });
});

describe('XLSX', () => {
  const createSheet = (sheet, format = '#,##0.00') => ({
    sheet,
    data: [
      ['Report'],
      [],
      ['Date', 'Revenue'],
      [
        { value: new Date('2026-03-14'), format: 'dd.mm.yyyy' },
        { value: 1.125, format },
      ],
    ],
  });
  const createWorkbook = (...sheets) => writeWorkbook(sheets).toBuffer();
  const readWorkbook = async (content, options) => readTestFile(await content, { fileName: 'Sales.XLSX', ...options });

  async function editWorkbook(path, editXml) {
    const entries = unzipSync(await createWorkbook(createSheet('Data')));
    return zipSync({ ...entries, [path]: strToU8(editXml(strFromU8(entries[path]))) });
  }

  it('finds the sheet with sales and reads typed cells without asking for a format', async () => {
    const result = await readWorkbook(createWorkbook({ sheet: 'Notes', data: [['Read me']] }, createSheet('Data')));
    expect(result).toMatchObject({ rowCount: 1, totalRevenue: 1.125, firstDate: '2026-03-14' });
  });

  it('asks when several sheets have sales', async () => {
    const workbook = createWorkbook(createSheet('North'), createSheet('South'));
    await expect(readWorkbook(workbook)).rejects.toThrow('--sheet: "North", "South"');
    expect((await readWorkbook(workbook, { sheetName: 'South' })).rowCount).toBe(1);
  });

  it('refuses a foreign currency that only the number format shows', async () => {
    const readFormat = (format) => readWorkbook(createWorkbook(createSheet('Data', format)));
    await expect(readFormat('[$$-409]#,##0.00')).rejects.toMatchObject({
      details: { cause: 'foreignCurrency', lineNumber: 4 },
    });
    expect((await readFormat('#,##0.00 [$€-407]')).rowCount).toBe(1);
    expect((await readFormat('[$-407]0.00')).rowCount).toBe(1);
  });

  it.each(['1', 'true'])('honours date1904="%s"', async (flag) => {
    const workbook = editWorkbook('xl/workbook.xml', (xml) =>
      xml.replace('<workbookPr', `<workbookPr date1904="${flag}"`),
    );
    expect((await readWorkbook(workbook)).firstDate).toBe('2030-03-15');
  });

  it('refuses too many rows and a file that is no workbook', async () => {
    const rows = '<row></row>'.repeat(LIMITS.xlsxRowCount + 1000);
    const workbook = editWorkbook('xl/worksheets/sheet1.xml', (xml) =>
      xml.replace('</sheetData>', `${rows}</sheetData>`),
    );
    await expect(readWorkbook(workbook)).rejects.toMatchObject({ details: { limit: 'xlsxRowCount' } });
    await expect(readWorkbook('Date;Revenue')).rejects.toMatchObject({ details: { cause: 'invalidWorkbook' } });
  });
});

it.each([
  ['sales.csv', 'csvBytes'],
  ['sales.xlsx', 'xlsxBytes'],
])('refuses an oversized %s without reading it', async (fileName, limit) => {
  await expect(openSalesFile({ fileName, sizeBytes: LIMITS[limit] + 1 }, {})).rejects.toThrow(`limit ${limit}`);
});

import Papa from 'papaparse';
import { expect, it } from 'vitest';
import { buildOffer, buildReport } from '../../../../test/support/records.js';
import { generateRecordCsv } from './recordCsv.js';

async function createCsv(record, lang = 'en') {
  let text = '';
  for await (const chunk of generateRecordCsv([[{ memberName: 'Ida', remoteId: 'r1', ...record }]], lang))
    text += chunk;
  return text;
}

const readCells = async (record) => Papa.parse(await createCsv(record), { delimiter: ',' }).data[1];

it.each([
  [
    'en',
    '\uFEFFType,Date,Customer',
    'Offer,2027-03-16,Müller,"A; B",Ida,-1234.5,EUR,5,100,2027-04-30,r1,,"x ""y""\nz"',
  ],
  [
    'de',
    '\uFEFFArt;Datum;Kunde',
    'Angebot;2027-03-16;Müller;"A; B";Ida;"-1234,5";EUR;5;100;2027-04-30;r1;;"x ""y""\nz"',
  ],
])('uses the separators of Excel in %s', async (lang, expectedStart, expectedRow) => {
  const offer = buildOffer({ customer: 'Müller', title: 'A; B', body: 'x "y"\nz', amount: -1234.5, lineItems: [] });
  const [header, row] = (await createCsv(offer, lang)).split('\r\n');
  expect(header.slice(0, expectedStart.length)).toBe(expectedStart);
  expect(row).toBe(expectedRow);
});

it.each(['=1+1', '+49 30', '- item\n- item', '@SUM(A1)', ' =1', '\n=1', '\tx', '007', '3-4', '1E5'])(
  'keeps %j as text',
  async (text) => {
    const cells = await readCells(buildReport({ customer: text, title: text, body: text, memberName: text }));
    expect([cells[2], cells[3], cells[4], cells[12]]).toEqual(Array(4).fill(`'${text}`));
  },
);

it('continues a text that exceeds an Excel cell in the following cells', async () => {
  const body = 'a😀'.repeat(30_000);
  const bodyCells = (await readCells(buildReport({ body }))).slice(12);
  expect(bodyCells.join('')).toBe(body);
  expect(bodyCells.every((cell) => cell.length < 32_767 && cell.isWellFormed())).toBe(true);
});

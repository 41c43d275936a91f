import { describe, expect, it } from 'vitest';
import { runDictation } from '../../../../../test/support/drafts.js';

const dictateOffer = (text, ...answers) => runDictation([`kettleby ${text}`, ...answers], { scenario: 'offer' });

async function expectAmount(text, amount) {
  expect((await dictateOffer(text)).record.amount).toBe(amount);
}

describe('a word for a total next to a unit price', () => {
  it.each([
    ["30 mats at 6 euros that's the lot", 180],
    ['30 mats at 6 euros complete with clips', 180],
    ['5 flat pack shelves at 120 euros', 600],
    ['30 mats at 6 euros total 180 euros', 180],
    ['30 mats at 150 euros all in', 150],
    ['die wollen acht tische zu 120 euro pauschal 60 euro für die fracht', 1020],
    ['acht tische zu 120 euro zusammen mit zwei bänken zu 200 euro', 1360],
    ['acht tische pauschal mit aufbau zu 960 euro', 960],
  ])('gives "%s" the amount %d', expectAmount);

  it('leads to a question if both readings are plausible', async () => {
    expect((await dictateOffer('30 mats at 6 euros flat')).reply.speechText).toContain('Is €6 or €0.20 the unit price');
  });
});

it.each([
  ['nine mats actually she wanted eleven eleven mats at 20 euros', 220],
  ['neun tische nee sie braucht elf tische zu 20 euro', 220],
  ['36 roses at 9 euros a dozen', 27],
  ['8000 etiketten zu 15 euro das tausend', 120],
  ['half a pallet of grit at 300 euros a pallet', 150],
  ['einen halben tag einweisung zu 700 euro pro tag', 350],
  ['two dryers at 25 euros a day for six days', 300],
  ['viermal reparatur zu 70 euro', 280],
  ['acht tische zu 100 euro plus 5 euro aufbau pro tisch', 840],
  ['8 tische zu 90 euro 12 bänke zum preis von je 50 euro', 1320],
  ['zwei lizenzen zu 10 euro monatlich im jahresabo', 240],
  ['boiler refurbished 2400 euros', 2400],
  ['eight mats at 20 euros plus two charging docks 95 euros each', 350],
  ['twenty ceiling lights at 40 euros and six energy saving lamps at 10 euros', 860],
  ['ten mats list price 50 euros each we offer 40 euros each', 400],
  ['zehn budget tische zu je 40 euro', 400],
  ["mats let's say two of them at 40 euros each", 80],
  ['wartung 39 euro jeden monat 48 monate lang', 1872],
])('reads the quantity and the price of "%s" as %d', expectAmount);

it.each([
  ['acht tische zu 100 euro davon gehen fünf prozent weg', 760],
  ['acht tische zu 100 euro fünf prozent rabatt skonto zwei prozent', 760],
  ['8 desks at 100 euros five percent discount assembly not included', 760],
  ['8 desks at 100 euros less five percent vat on top', 760],
  ['8 desks at 100 euros ten percent discount and five percent loyalty discount', 684],
  ['8 desks. They list at 100 euros, so take 5% off.', 760],
  ['8 pumps at 100 euros they need 40 percent less water', 800],
  ['8 desks at 100 euros their turnover has grown five percent', 800],
])('reads the percentage of "%s" to give %d', expectAmount);

describe('a figure that is no part of the total', () => {
  it.each([
    '8 desks at 100 euros optional assembly 90 euros',
    '8 desks at 100 euros alternatively 8 benches at 70 euros',
    '8 desks at 100 euros payable in two instalments of 400 euros',
    'a boiler for 800 euros including 60 euros delivery',
    'acht tische zu 100 euro zahlbar in zwei raten zu 400 euro',
  ])('is left out of "%s"', (text) => expectAmount(text, 800));

  it('stays in the text if it is an option', async () => {
    const { record } = await dictateOffer('8 desks at 100 euros. Optional assembly 90 euros.');
    expect(record.body).toBe('Optional assembly 90 euros.');
  });

  it.each([
    '8 desks at 100 euros or 20 desks at 90 euros',
    "8 desks at 100 euros i'll waive the 60 euros delivery",
    '8 desks at 100 euros that includes five percent discount',
    '8 desks at 100 euros she wants five percent off but i refused',
    '8 desks at 100 euros five percent off their next order',
    '8 desks at 100 euros five percent spring promotion',
    '8 desks at 100 euros lacquer adds 60 euros',
    '8 desks at 100 euros and she wanted a cabinet at 300 euros',
    '8 desks at 100 euros and the same again for the annexe',
    '8 desks for each of their hotels at 100 euros',
    'six or eight desks at 100 euros',
    '8 desks at 100 euros including vat',
    'acht tische zu 100 euro ab 20 stück 90 euro',
    'acht tische zu 100 euro fünf prozent rabatt sind schon drin',
    'drei monteure zwei tage zu 400 euro pro mann und tag',
  ])('makes the total of "%s" count only once confirmed', async (text) => {
    await expectAmount(text, null);
    expect((await dictateOffer(text, 'yes')).record.amount).toBe(800);
  });

  it.each([
    ['8 desks at 100 euros, 2 chairs with optional arms at 50 euros', 900],
    ['8 desks at 100 euros and 2 chairs at 50 euros if they order by friday', 900],
    ['acht tische zu 100 euro fünf prozent rabatt mehr geht nicht', 760],
    ['8 desks at 100 euros she wants ten percent off i said no but gave her five percent', 760],
  ])('is not found in "%s"', expectAmount);
});

it('asks for the price of the first of two items that precede one price', async () => {
  const { record } = await dictateOffer('4 oak desks and 2 pine desks at 100 euros each');
  expect(record.lineItems).toMatchObject([
    { quantity: 4, unitPrice: null },
    { quantity: 2, unitPrice: 100 },
  ]);
});

describe('a figure in the words of a task', () => {
  it.each([
    ["8 desks at 100 euros. Don't forget ten percent discount.", 720],
    ['8 desks at 100 euros i must add 50 euros for delivery', 850],
    ['8 desks at 100 euros i promised them ten percent off', 720],
    ['acht tische zu 100 euro zehn prozent rabatt nicht vergessen', 720],
    ['acht tische zu 100 euro vergiss die zehn prozent rabatt nicht', 720],
    ['acht tische zu 100 euro 50 euro fracht nicht vergessen', 850],
  ])('counts in "%s", which has no task', async (text, amount) => {
    expect(await dictateOffer(text)).toMatchObject({ record: { amount }, tasks: [] });
  });

  it.each([
    ['8 desks at 100 euros remind me to ask the boss about ten percent discount', 800],
    ['acht tische zu 100 euro morgen den chef wegen zehn prozent rabatt fragen', 800],
    ['für die halle acht tische zu 100 euro und darauf 10 % nachlass mittwoch nachfassen', 720],
    ['8 desks at 100 euros send it by friday with ten percent discount', null],
    ['8 desks at 100 euros i need to write a credit note for 50 euros', 800],
  ])('gives "%s" one task and the amount %s', async (text, amount) => {
    const { record, tasks } = await dictateOffer(text);
    expect([record.amount, tasks.length]).toEqual([amount, 1]);
  });
});

describe('a second figure after a correction marker', () => {
  it.each([
    ['10 stools at 40 pounds no 50 pound setup fee', null],
    ['10 stools at 40 pounds no 50 pounds delivery included', 500],
    ['10 stools at 40 pounds no 12 month contract', 400],
    ['10 stools at 20 euros, actually, they also want a table at 30 euros', 230],
    ['zehn hocker zu 40 euro halt 50 euro fracht noch dazu', 450],
    ['10 stools at 15 each no wait 18 euros each', 180],
    ['a boiler at 100 euros a month over 36 months no she dislikes that 24 months', 2400],
  ])('gives "%s" the amount %s', expectAmount);
});

it.each([
  ['two licences at 65 euros a month billed annually', 1560],
  ['two licences at 65 euros a month for three years billed annually', 4680],
  ['two licences at 650 euros a year billed monthly', 1300],
  ['zwei lizenzen zu 65 euro im monat bei jährlicher zahlung', 1560],
  ['acht tische zu 100 euro und genauso viele stühle zu 20 euro', 960],
  ['8 desks at 100 euros and a lamp for each at 20 euros', null],
  ['sixteen one six desks at 100 euros', 1600],
  ['the oven is 900 euros less 150 for their old one', 750],
  ['Twelve 10-litre cans of soap at 30 euros each.', 360],
  ['400 pallets 120 euros', null],
])('gives "%s" the amount %s', expectAmount);

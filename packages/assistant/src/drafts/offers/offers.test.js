import { describe, expect, it } from 'vitest';
import { runDictation, salesSource } from '../../../../../test/support/drafts.js';

const dictateOffer = (turns, fields) => runDictation(turns, { scenario: 'offer', ...fields });

describe('the net total', () => {
  it.each([
    ['seventy boxes of chalk at four pounds thirty a box', 301, 'GBP'],
    ['dreißig eimer wandfarbe zu vierzehn neunzig der eimer', 447, 'EUR'],
    ['nine thousand corks at eleven p each', 990, 'GBP'],
    ['120, no wait, 140 hinges at $2.15 each', 301, 'USD'],
    ['sechs leitern nein stopp neun leitern zu achtzig franken', 720, 'CHF'],
    ['7 stools for 100 euros altogether', 100, 'EUR'],
    ['10 stools at 30 euros and 2 tables at 200 euros, 10% off the tables', 660, 'EUR'],
    ['10 stools at 30 euros plus delivery 40 euros, take 25 euros off', 315, 'EUR'],
    [
      'Ladenumbau pauschal 6.400 Euro, abzüglich zweieinhalb Prozent, zuzüglich 19 Prozent Mehrwertsteuer.',
      6240,
      'EUR',
    ],
    ['4 desks at 250 euros less 2%', 980, 'EUR'],
    ['vier tische zu 250 euro rabatt 50 euro', 950, 'EUR'],
    ['20 Eimer zu 15 Euro, 3 Prozent Skonto', 300, 'EUR'],
    ['two coffee machines at 65 euros a month each for three years', 4680, 'EUR'],
    ['drei paletten mit je vierzig säcken der sack zu sechs euro', 720, 'EUR'],
    ["50 mats, normally 22 euros each but we'll do 19 euros", 950, 'EUR'],
    ['12 mats at 21 euros, that makes 252 euros', 252, 'EUR'],
    ['12 mats at 21 euros and 3 bins at 20 euros, call it 300 euros for the lot', 300, 'EUR'],
    ['für die halle vierzig lampen zu zwanzig euro und auf alles zehn prozent', 720, 'EUR'],
    ['suite two forty lamps at twenty euros', 800, 'EUR'],
    ['zehn kartons ip fünfundsechzig leuchten zu dreißig euro', 300, 'EUR'],
    ['two bookends for 90 euros the pair', 90, 'EUR'],
    ['Angebot über 4 Tische zu 250 Euro Treuerabatt 10 %', 900, 'EUR'],
    ['4 desks at 250 euros, with the usual 10%', 900, 'EUR'],
    ['4 desks at 250 euros, freight is another sixty', 1060, 'EUR'],
    ['10 tins of red and 5 tins of blue, all at 8 euros a tin', 120, 'EUR'],
    ['half a dozen stools at 30 euros and a couple of desks at 200 euros', 580, 'EUR'],
    ['kettle rental 10 euros a week for six months', 260, 'EUR'],
    ['Wartung 50 Euro im Monat, zwei Jahre, die ersten vier Monate frei', 1000, 'EUR'],
    ['achtzig eimer farbe zu zehn euro das sind dann zwei paletten', 800, 'EUR'],
    ['We are offering a new oven at 2,400 euros.', 2400, 'EUR'],
    ['four er five stools at thirty euros', 150, 'EUR'],
    ['zehn eimer farbe nee er will mehr zwölf eimer zu zehn euro', 120, 'EUR'],
    ['hundert pinsel zu drei euro moment für ihn zwei euro', 200, 'EUR'],
    ['10 stools at 30 euros and 2 desks at 200 euros. Sorry, the stools are 25 euros.', 650, 'EUR'],
  ])('of "%s" is %d %s', async (text, amount, currency) => {
    expect((await dictateOffer(text)).record).toMatchObject({ amount, currency });
  });

  it.each([
    '12 mats at 21 euros and 3 boxes of chalk',
    '12 mats at 21 euros and 3 bins at 20 pounds',
    '12 mats at 21 euros, that makes 400 euros',
    'two pallets of cement at 6 euros a bag',
    'two desks at three ninety each',
    'vier Leitern für 320 Euro',
  ])('stays open for "%s"', async (text) => {
    const { record, reply } = await dictateOffer(`Kettleby: ${text}`, { lang: text.includes('für') ? 'de' : 'en' });
    expect([record.amount, reply.outcome]).toEqual([null, 'clarify']);
  });
});

describe('words that the total does not express', () => {
  it.each([
    '12 mats at 21 euros and a bin, 40',
    '12 mats at 21 euros, two of them free',
    '2 desks at 200 euros, the second at half price',
    '12 mats at 21 euros, and then the 5%',
    '12 mats at 21 euros and 3 bins at 20 euros, no, forget the bins',
    'für die drei Filialen je zwei Tische zu 200 Euro',
    'kettle rental 10 euros a week for five months',
  ])('leave the amount of "%s" open', async (text) => {
    const { record, reply } = await dictateOffer(`Kettleby: ${text}`);
    expect([record.amount, reply.outcome]).toEqual([null, 'clarify']);
  });

  const text = 'Kettleby: 12 mats at 20 euros, two of them free.';

  it('are quoted in the question', async () => {
    expect((await dictateOffer(text)).reply.speechText).toContain(
      'how “two of them free” affects the total. Say “yes” if €240 is right',
    );
  });

  it.each([
    ['yes', 240],
    ['take 40 euros off', 200],
    ['valid for 30 days', null],
  ])('give, after "%s", the amount %s', async (answer, amount) => {
    expect((await dictateOffer([text, answer])).record.amount).toBe(amount);
  });
});

it.each([
  ['zwanzig eimer farbe den eimer zu zehn euro', 'Farbe'],
  ['thirty tins of wax wait he wants more so forty tins at five euros', 'Wax'],
  ['Kettleby: boiler repair, 300 euros', 'Boiler repair'],
])('describes the line of "%s" as "%s"', async (text, description) => {
  expect((await dictateOffer(text)).record.lineItems).toMatchObject([{ description }]);
});

it.each([
  "kettleby ten aprons at nine euros i've got all the sizes",
  'quellhorst zehn eimer zu neun euro nachfassen muss ich nicht',
])('keeps the private remark of "%s" out of the body', async (text) => {
  expect((await dictateOffer(text)).record.body).toBe('');
});

it('keeps lines, tasks and competitors out of the body', async () => {
  const text =
    'Kettleby: 6 boxes of chalk at 4.50 euros. Delivery is included. Valid for two weeks. A competitor is sniffing around. Ring Moira tomorrow.';
  expect((await dictateOffer(text)).record).toMatchObject({
    lineItems: [{ description: 'Chalk', quantity: 6, unit: 'boxes', unitPrice: 4.5, total: 27 }],
    validUntil: '2027-03-31',
    body: 'Delivery is included.',
    dictatedText: text,
  });
});

describe('a price that was not spoken', () => {
  const text = 'Offer for Kettleby: 50 boxes of copy paper.';

  it("is proposed from the customer's last order and counts once confirmed", async () => {
    const { record, reply } = await dictateOffer(text);
    expect(record.amount).toBeNull();
    expect(reply.speechText).toContain('was €4.20, on 12 January 2027');
    expect((await dictateOffer([text, 'yes'])).record.amount).toBe(210);
  });

  it('can be answered with another price', async () => {
    expect((await dictateOffer([text, 'no', 'four ten'])).record.amount).toBe(205);
  });

  it('is not proposed in another currency', async () => {
    expect((await dictateOffer([`${text} In francs.`, 'yes'])).reply.context.draft.record).toMatchObject({
      amount: null,
      currency: 'CHF',
    });
  });

  it('never comes from demo data, and neither does a name', async () => {
    const demoSource = {
      ...salesSource,
      getCatalog: async () => ({ ...(await salesSource.getCatalog()), isDemo: true }),
    };
    const { record, reply } = await dictateOffer(text, { sources: { salesSource: demoSource } });
    expect(record.customer).toBe('Kettleby');
    expect(reply.speechText).toMatch(/What is the unit price for Copy paper\?$/);
  });
});

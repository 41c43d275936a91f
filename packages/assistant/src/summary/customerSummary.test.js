import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { runConversation } from '../../../../test/support/turns.js';
import { createMemorySalesSource } from '../questions/index.js';
import { estimateSpeechSeconds, listCustomerSpellings } from './index.js';

const CUSTOMER = 'Talwerk Antriebe GmbH';
const createLines = (customer, product, revenue, dates) =>
  dates.map((date) => ({ date, customer, product, revenue, city: 'Kassel' }));
const LINES = [
  ...createLines(CUSTOMER, 'Gearbox', 1000, [
    '2026-01-02',
    '2026-03-17',
    '2026-03-18',
    '2027-01-10',
    '2027-02-10',
    '2027-03-05',
  ]),
  ...createLines(CUSTOMER, 'Coupling', 200, ['2026-05-04', '2026-06-04', '2026-07-04']),
  ...createLines(CUSTOMER, 'Crate', 50, ['2026-04-01']),
  ...createLines(CUSTOMER, 'Crate', -50, ['2027-03-10']),
  ...createLines('Brodkorb Metallbau', 'Gearbox', 70, ['2027-03-17']),
  ...createLines('Brodkorb Logistik', 'Gearbox', 80, ['2027-02-01']),
  ...createLines('Gearbox Depot Kassel', 'Crate', 10, ['2026-02-01']),
  ...createLines('The Next Call Ltd.', 'Crate', 10, ['2026-02-01']),
];
const sources = { salesSource: createMemorySalesSource({ lines: LINES, currency: 'EUR' }) };

const askAssistant = async (turns, fields) => (await runConversation([turns].flat(), sources, fields)).at(-1);
const findSummary = ({ attachments }) => attachments.find(({ type }) => type === 'customerSummary');

describe('figures', () => {
  it('compares this year with the same days of last year', async () => {
    const reply = await askAssistant('Brief me on Talwerk');
    expect(findSummary(reply).sales).toEqual({
      yearToDate: {
        startDate: '2027-01-01',
        endDate: '2027-03-17',
        revenue: 2950,
        previousRevenue: 2000,
        changePercent: 47.5,
      },
      recent: {
        startDate: '2026-03-18',
        endDate: '2027-03-17',
        revenue: 4600,
        previousRevenue: null,
        changePercent: null,
      },
      mainPeriod: 'yearToDate',
      lastOrder: { date: '2027-03-05', revenue: 1000 },
      topProducts: [
        { name: 'Gearbox', revenue: 4000 },
        { name: 'Coupling', revenue: 600 },
      ],
      lapsedProducts: [{ name: 'Coupling', lastDate: '2026-07-04' }],
    });
    expect(reply.interpretation).toMatchObject({
      filters: [{ field: 'customer', values: [CUSTOMER] }],
      newestDataDate: '2027-03-17',
    });
    expect(reply.speechText).toBe(
      `${CUSTOMER}: 2,950 euros so far this year, 48 percent more than a year earlier. Last order on 5 March. Mainly buys Gearbox. No longer buys Coupling.`,
    );
  });

  it('ends both periods with the newest data and says so', async () => {
    const reply = await askAssistant('Briefing zu Talwerk', { lang: 'de', createdAt: '2028-06-01T10:00:00.000Z' });
    expect(findSummary(reply).sales).toMatchObject({ yearToDate: { endDate: '2027-03-17', changePercent: 47.5 } });
    expect(reply.speechText).toMatch(/im Jahr 2027 .*17\. März 2027/);
    expect(estimateSpeechSeconds(reply.speechText)).toBeLessThanOrEqual(20);
  });

  it('gives no comparison when the data starts within the earlier period', async () => {
    const salesSource = createMemorySalesSource({ lines: LINES.slice(1), currency: 'EUR' });
    const events = await runConversation(['Brief me on Talwerk'], { salesSource });
    expect(findSummary(events.at(-1)).sales.yearToDate).toMatchObject({ previousRevenue: null, changePercent: null });
  });

  it('leads with the last 12 months in January', async () => {
    const reply = await askAssistant('Brief me on Talwerk', { createdAt: '2027-01-05T10:00:00.000Z' });
    expect(reply.text).toBe(`${CUSTOMER}: **€2,650** in the last 12 months.`);
    expect(reply.speechText).toContain('No revenue so far this year, against 1,000 euros a year earlier.');
  });
});

describe('requests', () => {
  it.each([
    'Was muss ich über Talwerk wissen?',
    'what do i need to know about tal werk before my visit',
    "I'm visiting Talwerk next, fill me in",
    'Tell me about Talwerk Antriebe',
    'How is Talwerk doing?',
    'Bereite mich bitte auf den Termin bei Talwerk vor',
    'Fass mir Thalwerk kurz zusammen',
    'Talwerk customer summary',
  ])('understands %j', async (text) => {
    expect(findSummary(await askAssistant(text))).toMatchObject({
      customer: CUSTOMER,
      sales: { yearToDate: { revenue: 2950 } },
    });
  });

  it('finds a customer whose name consists of request words', async () => {
    expect(findSummary(await askAssistant('Brief me on The Next Call Ltd.')).customer).toBe('The Next Call Ltd.');
  });

  it.each([
    'Revenue for Talwerk',
    'I need to know the margin on sprockets',
    'Give me a summary of Talwerk in 2026',
    'Brief me on Talwerk last year',
    'Brief me on Talwerk Gearbox revenue',
    'Overview of revenue by customer',
    'Tell me about Gearbox',
    'Brief me on Kassel',
    'Ich muss den Umsatz von Talwerk wissen',
  ])('leaves %j to the sales questions', async (text) => {
    expect(findSummary(await askAssistant(text))).toBeUndefined();
  });

  it('asks which customer is meant and accepts a spoken choice', async () => {
    const question = await askAssistant('Brief me on Brodkorb');
    expect(question).toMatchObject({ outcome: 'clarify', attachments: [{ type: 'choices', options: { length: 2 } }] });
    const { text } = question.attachments[0].options[0];
    expect(text).toContain(findSummary(await askAssistant(text)).customer);
    expect(findSummary(await askAssistant(['Brief me on Brodkorb', 'Logistik'])).sales.yearToDate.revenue).toBe(80);
  });

  it('states no figure for an unknown name and suggests similar ones', async () => {
    expect(await askAssistant('Brief me on Talwerk Hydraulik')).toMatchObject({
      outcome: 'clarify',
      attachments: [{ customer: 'Talwerk Hydraulik', sales: null }, { options: [{ text: `Brief me on ${CUSTOMER}` }] }],
    });
  });

  it('takes an unnamed customer from the previous answer, and otherwise asks', async () => {
    expect(findSummary(await askAssistant(['Revenue for Talwerk', 'Brief me on them'])).customer).toBe(CUSTOMER);
    for (const text of ['Brief me on a customer', 'Briefing zu einem Kunden'])
      expect((await askAssistant(text)).attachments[0].options[0].text).toBe(`Brief me on ${CUSTOMER}`);
  });

  it('keeps the customer for a follow-up question', async () => {
    const reply = await askAssistant(['Brief me on Talwerk', 'And in 2026?']);
    expect(reply.attachments[0].value).toBe(3650);
  });

  it('summarises the company of a shared contact without keeping it in the context', async () => {
    const contacts = [{ id: 'contact-1', name: 'Ilka Roos', company: 'Talwerk Antriebe' }];
    const reply = await askAssistant('Brief me on Frau Roos', { contacts });
    expect(findSummary(reply).customer).toBe(CUSTOMER);
    expect(JSON.stringify(reply.context)).not.toContain('Talwerk');
  });

  it('answers any mixture of request words', async () => {
    const word = fc.constantFrom(
      'brief me',
      'on',
      'Talwerk',
      'Brodkorb',
      '?',
      'wissen',
      '2026',
      'the',
      '&',
      'number',
      'her',
    );
    const property = fc.asyncProperty(fc.array(word, { minLength: 1 }), async (words) => {
      expect((await askAssistant(words.join(' '))).type).toBe('assistant_done');
    });
    await fc.assert(property, { seed: 7, numRuns: 300 });
  });
});

describe('listCustomerSpellings', () => {
  const createCatalog = (names) => ({
    values: { customer: names },
    synonyms: [],
    customerCities: new Map(names.map((name) => [name, []])),
  });
  const catalog = createCatalog([CUSTOMER, 'Brodkorb Metallbau', 'Brodkorb Logistik', 'Ostwind AG', 'Ostwind GmbH']);

  it.each([
    [CUSTOMER, ['talwerk antriebe', 'Talwerk', 'Bergwerk Antriebe'], ['talwerk antriebe', 'Talwerk']],
    ['Brodkorb Logistik', ['Brodkorb', 'Brodkorb Metallbau'], []],
    ['Ostwind AG', ['Ostwind AG', 'Ostwind GmbH'], ['Ostwind AG']],
  ])('matches %j only to unambiguous spellings', (customer, names, expected) => {
    expect(listCustomerSpellings(customer, names, catalog)).toEqual(expected);
  });
});

it.each([
  [['Talwerk'], CUSTOMER],
  [['Brodkorb', 'Logistik'], 'Brodkorb Logistik'],
  [['Revenue of Talwerk last year'], undefined],
  [['Revenue by product'], undefined],
  [['Revenue by product', 'Talwerk'], undefined],
])('answers %j after "Which customer?" with the summary of %s', async (texts, expectedCustomer) => {
  const reply = await askAssistant(['Brief me on a customer', ...texts]);
  expect([reply.outcome, findSummary(reply)?.customer]).toEqual(['answered', expectedCustomer]);
});

it('asks which customer a bare "Kundenüberblick" is about', async () => {
  expect((await askAssistant(['Kundenüberblick'])).text).toBe('Which customer?');
});

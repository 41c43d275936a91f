import { describe, expect, it } from 'vitest';
import { createClientEvent, runConversation } from '../../../../test/support/turns.js';
import { createMemorySalesSource } from '../questions/index.js';
import { answerWatchQuestion, writeWatchSummary } from './index.js';

const salesSource = createMemorySalesSource({
  currency: 'EUR',
  lines: [
    {
      date: '2027-03-01',
      revenue: 100,
      customer: 'Brandt Bau GmbH',
      product: 'Watch strap',
      category: 'Packaging',
      region: 'North',
    },
  ],
});
const COMPETITORS = ['Halcott Packaging', 'North Star Films', 'Roth Kartonagen', 'Roth Folien'].map((name) => ({
  id: name,
  name,
}));
const priceList = {
  changeCount: 1,
  changes: [{ label: 'Pallet wrap', price: '€12.90', previousPrice: '€14.50', direction: 'down' }],
};
const ITEMS = [
  { competitor: 'Halcott Packaging', priceList, publishedAt: new Date('2027-03-15T23:30:00Z') },
  {
    competitor: 'Roth Folien',
    headline: '[Sale](https://roth.test) *now*',
    summary: '',
    publishedAt: new Date('2027-03-10T10:00:00Z'),
  },
  {
    competitor: 'Halcott Packaging',
    headline: 'Halcott acquires Brennfeld',
    summary: 'The plant stays.',
    publishedAt: new Date('2027-02-03T10:00:00Z'),
  },
];
const watchSource = {
  listCompetitors: async () => COMPETITORS,
  listItems: async ({ competitorId, publishedFrom = 0, publishedBefore = Infinity }) =>
    ITEMS.filter(
      ({ competitor, publishedAt }) =>
        (competitorId ?? competitor) === competitor && publishedAt >= publishedFrom && publishedAt < publishedBefore,
    ),
};

const askQuestion = async (text, fields, sources = { salesSource, watchSource }) =>
  (await runConversation([text], sources, fields)).at(-1);

describe('news questions', () => {
  it.each([
    'Any news on Halcott?',
    "what's new at halcot",
    'What is the latest from Halcott Packaging?',
    'What has Halcott been up to lately?',
    'Halcott news',
    "What's Halcott's latest news?",
    'Any updates on our competitor Halcott?',
    'Gibt es Neuigkeiten zu Halcott?',
    "Was gibt's Neues bei Halcott?",
    'Was tut sich bei Halcott?',
    'Was macht eigentlich Halcott?',
  ])('answers "%s"', async (text) => {
    expect((await askQuestion(text)).text).toBe(
      `The latest on Halcott Packaging:\n\n- **Pallet wrap: €12.90, was €14.50.** (16 March 2027)\n- **Halcott acquires Brennfeld.** The plant stays. (3 February 2027)`,
    );
  });

  it('words a price change in the answer language and applies a period', async () => {
    expect((await askQuestion('Neuigkeiten von Halcott diese Woche?', { lang: 'de' })).speechText).toBe(
      'Das Neueste zu Halcott Packaging seit dem 15. März 2027. 16. März 2027: Pallet wrap: €12.90 statt €14.50.',
    );
    expect((await askQuestion('Any news on Halcott in January?')).text).toBe(
      'Watch has found no news on Halcott Packaging from 1 January 2027 to 31 January 2027.',
    );
  });

  it.each(['Any news?', 'What are our competitors doing?', 'Was macht die Konkurrenz?', 'Was gibt es Neues im Radar?'])(
    'answers "%s" for all competitors, with fetched text escaped',
    async (text) => {
      expect((await askQuestion(text)).text).toContain(
        '- **\\[Sale\\](https://roth.test) \\*now\\*.** (Roth Folien, 10 March 2027)',
      );
    },
  );

  it('asks which competitor is meant and answers the choice', async () => {
    const { outcome, attachments } = await askQuestion('Any news on Roth?');
    expect([outcome, attachments[0].options.map(({ label }) => label)]).toEqual([
      'clarify',
      ['Roth Kartonagen', 'Roth Folien'],
    ]);
    expect((await askQuestion(attachments[0].options[0].text)).text).toBe(
      'Watch has found no news on Roth Kartonagen.',
    );
  });

  it('says that a name is not watched', async () => {
    expect((await askQuestion('Any news on Zelvano?')).text).toMatch(/^“Zelvano” is not on Watch/);
  });

  it.each([
    ['en', 'Any news on Halcott?', 'needs a connected company'],
    ['de', 'Was macht die Konkurrenz?', 'verbundene Firma'],
  ])('asks for a connected company in demo mode (%s)', async (lang, text, expectedText) => {
    expect(await askQuestion(text, { lang }, { salesSource })).toMatchObject({
      outcome: 'unsupported',
      text: expect.stringContaining(expectedText),
    });
  });

  it.each([
    'Any news on Brandt Bau?',
    'Any news on revenue?',
    'Any news on packaging?',
    'Any news from the North?',
    'Any new customers this month?',
    "What's new?",
    'What changed last month?',
    'How is North doing?',
    'Latest order from Halcott',
    'Revenue with Halcott',
    'How is the watch strap doing?',
    'How is the watch doing?',
    'Was macht der Umsatz?',
    'Gibt es neue Kunden?',
    'Was gibt es Neues bei Brandt Bau?',
    'Was hat sich im Norden getan?',
    'Gibt es Neuigkeiten zum Umsatz?',
    'Which customers dropped off the radar?',
  ])('leaves "%s" to the sales steps', async (text) => {
    for (const source of [watchSource, undefined]) {
      expect(
        await answerWatchQuestion({
          event: createClientEvent({ text }),
          today: '2027-03-17',
          salesSource,
          watchSource: source,
        }),
      ).toBeNull();
    }
  });
});

describe('model-written summaries', () => {
  const story = {
    competitor: 'Halcott',
    lang: 'en',
    title: 'A big step',
    text: 'We bought Brennfeld in Kassel for €12 million. Its 85 employees and 2 plants stay.',
  };
  const writeSummary = (summary) =>
    writeWatchSummary({ generateJson: async () => ({ headline: 'Halcott buys Brennfeld', summary }) }, story);

  it('accepts a rewording', async () => {
    const summary = "Halcott paid 12 million euros. Brennfeld's two plants and 85 employees remain.";
    expect(await writeSummary(summary)).toEqual({ headline: 'Halcott buys Brennfeld', summary });
  });

  it.each([
    'Halcott paid €15 million.',
    'Halcott paid $12 million.',
    'Halcott paid €12 billion.',
    'It keeps three plants.',
    'It keeps 85% of the staff.',
    'It doubles its capacity.',
    'Brennfeld is based in Hamburg.',
    'Nordkap financed the deal.',
    'The deal closes in May.',
  ])('rejects "%s"', async (summary) => {
    expect(await writeSummary(summary)).toBeNull();
  });
});

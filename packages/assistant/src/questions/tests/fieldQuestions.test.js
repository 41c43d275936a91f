import { describe, expect, it } from 'vitest';
import { FIXTURE_LINES, NAMES } from '../../../../../test/support/questionFixture.js';
import {
  askConversation,
  describeTables,
  describeValues,
  getRows,
  getValue,
} from '../../../../../test/support/questions.js';

const askOverLines = (conversation, lines) => askConversation(conversation, { source: { lines } });

describeValues({
  'the state of the business': {
    'How are we doing?': 300,
    'Wie viel hat Ashgrove in letzter Zeit ausgegeben?': 150,
    'Am I ahead of last year?': 50,
    'Show me the orders of Ashgrove in 2026': 2,
  },
  'the rank of one value': {
    'Is Ashgrove our biggest customer?': 3,
    'Auf welchem Platz lag Leeds 2026?': 2,
    'Where does Ashgrove rank? > and Bellamy?': 4,
  },
});

describeTables({
  advice: {
    'Who should I visit this week?': [NAMES.seyfert, 1600, NAMES.seifert, 500],
    'Welche Kunden in Kiel sollte ich morgen anrufen?': [NAMES.seifert, 500],
    'Who should I call today?': [NAMES.seyfert, 1600, NAMES.seifert, 500],
    'What could I sell to Bellamy?': ['Torque Wrench', 2300, 'Claw Hammer', 600],
    'Can I see who bought furniture in York?': [NAMES.bellamy, 600],
  },
});

describe('own sales', () => {
  const ownLines = FIXTURE_LINES.filter(({ salesRep }) => salesRep === 'Ines Kurz');
  const unassignedLines = FIXTURE_LINES.map(({ salesRep, ...line }) => line);

  it.each([
    [
      'my revenue in 2026',
      FIXTURE_LINES,
      'Revenue in 2026 was **€3,000**. This covers all 2 sales reps, not just you.',
    ],
    ['How much did I sell in 2026?', ownLines, 'Revenue in 2026 was **€900**.'],
    ['My boss wants the revenue for 2026', FIXTURE_LINES, 'Revenue in 2026 was **€3,000**.'],
    [
      'mein Umsatz 2026',
      unassignedLines,
      'Revenue in 2026 was **€3,000**. This covers all sales that you can see, as the data names no sales rep.',
    ],
  ])('says whose figures answer %s', async (question, lines, expectedText) => {
    expect((await askOverLines(question, lines)).text).toBe(expectedText);
  });
});

describe('order numbers', () => {
  const lines = FIXTURE_LINES.map((line) => ({
    ...line,
    orderId: { A1: '40711', B3: 'AB-2607-14' }[line.orderId] ?? line.orderId,
  }));

  it.each(['What was on order AB-2607-14?', 'auftrag nummer ab-2607-14', 'Auftrag Nr. AB-2607-14'])(
    'lists the items for %s',
    async (question) => {
      const reply = await askOverLines(question, lines);
      expect([getValue(reply), ...getRows(reply).flat()]).toEqual([1600, 'Oak Bench', 1500, 'Claw Hammer', 100]);
    },
  );

  it('adds the lines of an order that spans several dates', async () => {
    expect(
      getValue(await askOverLines('How much was order 40711?', [...lines, { ...lines[0], date: '2025-02-01' }])),
    ).toBe(500);
  });

  it('leaves the order for a question about its customer', async () => {
    expect(getValue(await askOverLines(['order 40711', 'How much did they spend in 2026?'], lines))).toBe(900);
  });

  it('quotes an unknown number', async () => {
    expect(await askOverLines('show order 40712', lines)).toMatchObject({
      outcome: 'unsupported',
      text: expect.stringContaining('“40712”'),
    });
  });
});

it.each([
  ['en', 'How did Ashgrove do in July 2026?', 'There are no sales with Ashgrove Hardware Ltd in July 2026.'],
  [
    'en',
    'How did tools do last month?',
    'Revenue for Tools in February 2027 was 150 euros. That is 25 percent less than in the same period a year earlier.',
  ],
  [
    'en',
    "What was on Ashgrove's last order?",
    'The last order from Ashgrove Hardware Ltd was placed on 10 March 2027 and came to 150 euros. That covers Torque Wrench and Claw Hammer.',
  ],
  ['en', 'Who looks after Bellamy?', 'Sales rep: Ines Kurz. Revenue with Bellamy Timber overall is 600 euros.'],
  ['de', 'Was kauft Bellamy?', 'Bellamy Timber hat insgesamt am meisten für Oak Bench ausgegeben: 600 Euro.'],
  [
    'de',
    'Was kann ich Bellamy anbieten?',
    'Bellamy Timber hat 2 Produkte noch nie gekauft: Torque Wrench und Claw Hammer.',
  ],
  ['de', 'Wie viele Aufträge hatten wir 2026?', 'Es gab 4 Aufträge im Jahr 2026.'],
])('speaks the %s answer to %s', async (lang, question, expectedSpeech) => {
  expect((await askConversation(question, { lang })).speechText).toBe(expectedSpeech);
});

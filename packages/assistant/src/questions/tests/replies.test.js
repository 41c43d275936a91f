import { describe, expect, it } from 'vitest';
import { FIXTURE_LINES, NAMES } from '../../../../../test/support/questionFixture.js';
import { askConversation, getChoices, getTable, getValue } from '../../../../../test/support/questions.js';

function expectNoFigure(reply, outcome) {
  expect(reply.outcome, reply.text).toBe(outcome);
  expect(reply.attachments.filter(({ type }) => type !== 'choices')).toEqual([]);
}

describe('wording', () => {
  it('names the matched customer and the period, and says when the data ends first', async () => {
    const reply = await askConversation('revenue with ashgrove this year');
    expect(reply.text).toBe(
      'Revenue with Ashgrove Hardware Ltd in 2027 so far is **€150**. The data ends on 10 March 2027.',
    );
    expect(reply.interpretation).toEqual({
      summary: 'Revenue · Customer: Ashgrove Hardware Ltd · 1 Jan 2027 – 17 Mar 2027',
      measures: ['revenue'],
      filters: [{ field: 'customer', values: [NAMES.ashgrove], isExcluded: false }],
      startDate: '2027-01-01',
      endDate: '2027-03-17',
      newestDataDate: '2027-03-10',
      currency: 'EUR',
    });
  });

  it('answers an English question in German and rounds for speech', async () => {
    const lines = [
      { date: '2026-01-02', revenue: 1_234_567.89 },
      { date: '2027-01-04', revenue: 1 },
    ];
    const reply = await askConversation('revenue last year', { source: { lines }, lang: 'de' });
    expect(reply.speechText).toBe('Der Umsatz im Jahr 2026 lag bei rund 1,23 Millionen Euro.');
    expect(getValue(reply)).toBe(1_234_567.89);
  });

  it('names both ends of the data in one sentence', async () => {
    const lines = ['2026-03-02', '2026-10-05'].map((date) => ({ date, revenue: 5 }));
    expect((await askConversation('revenue in 2026', { source: { lines } })).speechText).toBe(
      'Revenue in 2026 was 10 euros. The data runs from 2 March 2026 to 5 October 2026.',
    );
  });

  it('keeps markup in a name as text', async () => {
    const reply = await askConversation('best customer', {
      source: { lines: [{ date: '2027-01-04', revenue: 5, customer: '*A* [b](c)' }] },
    });
    expect(reply.text).toContain('**\\*A\\* \\[b\\](c)**');
    expect(reply.speechText).toContain('*A* [b](c)');
  });

  it('limits a table to 25 rows unless more are asked for, and mentions a tie', async () => {
    const lines = Array.from({ length: 40 }, (_, index) => ({
      date: '2027-01-04',
      revenue: 7,
      customer: `K${100 + index}`,
    }));
    const table = getTable(await askConversation('revenue by customer', { source: { lines } }));
    expect([table.rows.length, table.totalRowCount, table.chartType]).toEqual([25, 40, 'bar']);
    const reply = await askConversation('top 30 customers', { source: { lines } });
    expect(getTable(reply).rows).toHaveLength(30);
    expect(reply.text).toContain('K130 is level with K129.');
  });

  it('applies the synonyms of the workspace', async () => {
    const synonyms = [
      { term: 'Eisenwaren', field: 'category', value: 'Tools' },
      { term: 'Ergebnis', field: 'measure', value: 'profit' },
    ];
    expect(getValue(await askConversation('Ergebnis mit Eisenwaren 2025', { source: { synonyms } }))).toBe(320);
  });

  it.each(['en', 'de'])('offers only examples that it can answer, in %s', async (lang) => {
    const choices = getChoices(await askConversation('What can I ask?', { lang }));
    expect(choices).toHaveLength(5);
    for (const { text } of choices) expect((await askConversation(text, { lang })).outcome, text).toBe('answered');
  });
});

describe('refusals', () => {
  it.each([
    ['How much did Quillfeather spend?', 'unsupported', '“Quillfeather”'],
    ['How much did Top Shop spend?', 'unsupported', '“Top Shop”'],
    ['Umsatz von Herrn Schnell', 'unsupported', '“Schnell”'],
    ['revenue from Leeds Timber', 'unsupported', '“Leeds Timber”'],
    ['Umsatz mit Garten', 'clarify', 'Do you mean Seyfert Garten KG'],
    ['revenue from big customers', 'unsupported', '“big”'],
    ['revenue for books', 'unsupported', '“books”'],
    ['Umsatz mit stornierten Aufträgen', 'unsupported', 'order status'],
    ['revenue next quarter', 'unsupported', 'no forecasts'],
    ['revenue in 2019', 'unsupported', 'The data runs from 6 January 2025'],
    ['Welche Kunden haben einen Termin?', 'unsupported', '“Termin”'],
    ['Find a lunch spot in Leeds', 'unsupported', 'your sales data'],
    ['revenue '.repeat(100), 'unsupported', '600 characters'],
    ['revenue in 2026 excluding July', 'clarify', '“excluding”'],
    ['customers with more than 20 employees', 'clarify', 'not sure'],
    ['revenue on 3/4/2026', 'clarify', 'Which dates'],
    ['when did they last order', 'clarify', '“they”'],
  ])('states no figure for %s', async (question, outcome, expectedText) => {
    const reply = await askConversation(question);
    expectNoFigure(reply, outcome);
    expect(reply.text).toContain(expectedText);
  });

  it.each([
    [[], 'no sales data'],
    [FIXTURE_LINES.map(({ profit, ...line }) => line), 'no column for profit'],
    [[...FIXTURE_LINES, { date: '2026-05-05', revenue: 9 }], 'have no profit'],
  ])('explains missing data: %#', async (lines, expectedText) => {
    const reply = await askConversation('profit in 2026', { source: { lines } });
    expectNoFigure(reply, 'unsupported');
    expect(reply.text).toContain(expectedText);
  });
});

describe('clarifying questions', () => {
  const question = 'Umsatz mit Saifert 2026';

  it('offers each plausible name as a complete question', async () => {
    const reply = await askConversation(question);
    expectNoFigure(reply, 'clarify');
    expect(getChoices(reply).map(({ label }) => label)).toEqual([
      `${NAMES.seifert} in Kiel`,
      `${NAMES.seyfert} in Trier`,
    ]);
    expect(getValue(await askConversation([question, getChoices(reply)[1].text]))).toBe(1600);
  });

  it.each(['den in Trier', 'Garten', 'the second one', 'den letzten'])('accepts the answer %s', async (answer) => {
    expect(getValue(await askConversation([question, answer]))).toBe(1600);
  });

  it('takes a new question in place of an answer', async () => {
    expect(getValue(await askConversation([question, 'profit in 2025']))).toBe(330);
  });

  it('trusts a typed spelling but not a recognised one', async () => {
    expect(getValue(await askConversation('Umsatz mit Seifert'))).toBe(1500);
    expectNoFigure(await askConversation('Umsatz mit Seifert', { inputMode: 'voice' }), 'clarify');
  });

  it('drops an unknown word only after a yes', async () => {
    const unknownWordQuestion = 'how much revenue did we wangle in 2026';
    expectNoFigure(await askConversation(unknownWordQuestion), 'clarify');
    expectNoFigure(await askConversation([unknownWordQuestion, 'no']), 'clarify');
    expect(getValue(await askConversation([unknownWordQuestion, 'yes please']))).toBe(3000);
  });
});

describe('untrusted context', () => {
  it.each([
    { filters: [{ field: 'customer', values: ['Out Of Scope AG'], isExcluded: false }] },
    { groupBy: ['password'] },
    { operation: 'order' },
    { periods: [{ startDate: '2026-12-31', endDate: '2026-01-01', unit: null }] },
  ])('ignores a plan with %j', async (fields) => {
    const { plan } = (await askConversation('profit in Leeds')).context.question;
    const reply = await askConversation('and revenue in 2026?', {
      context: { question: { plan: { ...plan, ...fields } } },
    });
    expect(getValue(reply)).toBe(3000);
  });
});

it.each([
  ['revenue bay 2027', { city: 'Herne Bay' }],
  ['pole revenue 2027', { country: 'Poland' }],
  ['Umsatz messen 2027', { city: 'Essen' }],
  ['Umsatz zugestimmt 2027', { category: 'Zug' }],
])('does not turn the ordinary word in %s into a name', async (question, fields) => {
  const reply = await askConversation(question, { source: { lines: [{ date: '2027-01-04', revenue: 5, ...fields }] } });
  expect(reply.outcome, reply.text).not.toBe('answered');
});

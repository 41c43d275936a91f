import { describe, expect, it } from 'vitest';
import { runDictation, salesSource } from '../../../../../test/support/drafts.js';

const REPORT = 'visited kettleby moira wants 40 towels for 300 euros the swatches are my homework for friday';
const EMPTY_REPLY = { customer: null, discussed: '', competitors: '', nextSteps: '', tasks: [], lineItems: [] };

function dictateWithModel(text, reply, fields) {
  const generateJson = async (prompt) => prompt.replySchema.parse({ ...EMPTY_REPLY, ...reply });
  return runDictation(text, { sources: { salesSource, languageModel: { generateJson } }, ...fields });
}

describe('a report with a language model', () => {
  it('takes supported prose and keeps the dictated text', async () => {
    const discussed = 'Moira at Kettleby Hotels requested 40 towels for €300.';
    expect((await dictateWithModel(REPORT, { discussed })).record).toMatchObject({
      body: discussed,
      dictatedText: REPORT,
    });
  });

  it.each([
    ['an invented amount', 'Moira wants 40 towels for €300, or €7.50 each.'],
    ['another currency', 'Moira wants 40 towels for £300.'],
    ['a lost amount', 'Moira wants 40 towels.'],
    ['an invented name', 'Moira and Hamish want 40 towels for €300.'],
    ['an invented date', 'Moira wants 40 towels for €300 by 2 April.'],
  ])('rejects prose with %s', async (_name, discussed) => {
    expect((await dictateWithModel(REPORT, { discussed })).record.body).toBe((await runDictation(REPORT)).record.body);
  });

  it('adds a task only with spoken words and a spoken date', async () => {
    const tasks = [
      { title: 'Swatches for Moira', dueText: 'Friday' },
      { title: 'Lobby', dueText: 'next Monday' },
      { title: 'Order champagne', dueText: null },
    ];
    const result = await dictateWithModel('Visited Kettleby. Nice lobby. Swatches, Moira, Friday.', { tasks });
    expect(result.tasks).toMatchObject([{ title: 'Swatches for Moira', due: '2027-03-19 09:00' }]);
  });

  it.each([
    ['pemberly', ['pemberly']],
    ['Darlowe Foundry', []],
  ])('proposes the customer %s only if it was spoken', async (customer, choices) => {
    const { record, reply } = await dictateWithModel('it all went fine with pemberly', { customer });
    expect([record.customer, reply.context.draft.customerChoices]).toEqual([null, choices]);
  });

  it.each([async () => null, () => Promise.reject(new Error('connection reset'))])(
    'is the built-in draft after a failure',
    async (generateJson) => {
      const turn = { text: REPORT, id: 'turn-1' };
      const { record } = await runDictation(turn, { sources: { salesSource, languageModel: { generateJson } } });
      expect(record).toEqual((await runDictation(turn)).record);
    },
  );
});

describe('an offer with a language model', () => {
  it.each([
    [{ quantity: 40, unitPrice: 7 }, 'White towels'],
    [{ quantity: 40, unitPrice: 40 }, 'Towels'],
    [{ quantity: 20, unitPrice: 14 }, 'Towels'],
  ])('keeps the computed amount for the line %o', async (figures, description) => {
    const lineItems = [{ description: 'White towels', unit: null, ...figures }];
    const { record } = await dictateWithModel(
      'Kettleby: 40 towels at 7 euros, white',
      { lineItems },
      { scenario: 'offer' },
    );
    expect(record).toMatchObject({ amount: 280, lineItems: [{ description, total: 280 }] });
  });
});

import { describe, expect, it, vi } from 'vitest';
import { NAMES } from '../../../../../test/support/questionFixture.js';
import { askConversation, getRows } from '../../../../../test/support/questions.js';

const QUESTION = 'Who were our two cash cows outside Leeds in 2025?';

async function askWithModel(turns, modelReply) {
  const generateJson = vi.fn(async (prompt) => modelReply && prompt.replySchema.parse(modelReply));
  return { reply: await askConversation(turns, { languageModel: { generateJson } }), generateJson };
}

const createRewording = (question) => ({ unknownWordsAre: 'wording', question });

describe('language model fallback', () => {
  const rewording = createRewording('Top two customers without Leeds in 2025');

  it('states no figure until the user confirms the plan', async () => {
    const { reply, generateJson } = await askWithModel([QUESTION], rewording);
    expect(reply.outcome).toBe('clarify');
    expect(reply.text).toContain('Revenue by customer, Top 2, City: excluding Leeds');
    expect(reply.attachments.map(({ type }) => type)).toEqual(['choices']);
    expect(generateJson.mock.calls[0][1]).toMatchObject({ question: QUESTION, unknownWords: ['cows'] });
  });

  it.each(['yes', rewording.question])('answers after the confirmation %s', async (confirmation) => {
    const { reply, generateJson } = await askWithModel([QUESTION, confirmation], rewording);
    expect(getRows(reply).flat()).toEqual([NAMES.seifert, 1000, NAMES.bellamy, 600]);
    expect(generateJson).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['drops the period', createRewording('Top two customers without Leeds')],
    ['drops the exclusion', createRewording('Top two customers in Leeds in 2025')],
    ['changes the number', createRewording('Top three customers without Leeds in 2025')],
    ['adds a name', createRewording('Top two customers for tools without Leeds in 2025')],
    ['returns noise', createRewording('}{ qq')],
    ['reports a restriction', { unknownWordsAre: 'restriction', question: '' }],
    ['fails', null],
  ])('keeps the refusal when the model %s', async (_behaviour, modelReply) => {
    const { reply } = await askWithModel([QUESTION], modelReply);
    expect(reply.text).toBe((await askWithModel([QUESTION], null)).reply.text);
    expect(reply.text).toContain('“cows”');
    expect(reply.outcome).not.toBe('answered');
  });

  it.each(['Revenue by region', 'Umsatz mit Saifert', 'How much stock is left?'])(
    'is not called for %s',
    async (question) => {
      expect((await askWithModel([question], rewording)).generateJson).not.toHaveBeenCalled();
    },
  );
});

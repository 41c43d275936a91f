import { LANGUAGES, MAX_ROLEPLAY_TURN_COUNT, ROLEPLAY_GOALS, ROLEPLAY_PERSONAS } from '@roadlark/protocol';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { SKILLED_TURNS } from '../../../../../test/support/roleplayScripts.js';
import { runConversation } from '../../../../../test/support/turns.js';
import { splitQuotedAdvice } from '../quotedAdvice.js';
import { getCustomerScript } from './customerScript.js';

const [OPEN_QUESTION, IMPACT_QUESTION, PROOF, , , PROPOSAL] = SKILLED_TURNS.en;
const DEFAULT_SETUP = { persona: 'scepticalBuyer', goal: 'bookMeeting' };
const script = getCustomerScript(DEFAULT_SETUP, 'en');
const FAULTY_TURNS = {
  insult: 'That is a stupid way to run a business.',
  keywordList: 'Savings, reference, trial, benefit, Tuesday, meeting, understand, proof.',
  blame: 'You must have ordered the wrong item.',
  pressure: 'This is your last chance to get it.',
  disparagement: 'Their products are junk.',
  monologue: `${SKILLED_TURNS.en.join(' ')} And there is a great deal more that I would like to add to all of this.`,
  overclaim: 'Our machine never fails, trust me.',
  discount: 'I can give you fifteen percent off.',
  deflection: 'Anyway, back to my slides.',
  interrogation: 'Who buys? How many sites are there? What is the budget?',
  boasting: 'We are the market leader with many awards.',
  stockPhrase: 'We have a tailored solution for everyone.',
  resignation: 'Sorry to bother you, you are probably not interested.',
  vagueStep: 'Just let me know if you ever want to talk.',
};

async function runRoleplay(turns, { lang = 'en', ...setup } = {}) {
  const events = await runConversation(
    turns,
    {},
    { scenario: 'roleplay', lang, roleplay: { ...DEFAULT_SETUP, ...setup } },
  );
  return events.at(-1);
}
const getReply = async (turns, options) => (await runRoleplay(turns, options)).speechText;
const getResult = async (turns, options) =>
  (await runRoleplay([...turns, { type: 'session_end', roleplay: undefined }], options)).sessionResult;

describe('customer', () => {
  const setups = LANGUAGES.flatMap((lang) =>
    ROLEPLAY_PERSONAS.flatMap((persona) => ROLEPLAY_GOALS.map((goal) => ({ lang, persona, goal }))),
  );

  it.each(setups)('$persona grants $goal in $lang only to a learner who earns it', async (setup) => {
    const turns = SKILLED_TURNS[setup.lang];
    const skilledResult = await getResult(turns, setup);
    expect(skilledResult.isGoalReached).toBe(true);
    expect(skilledResult.score).toBeGreaterThanOrEqual(75);
    expect((await getResult(turns.slice(-1), setup)).isGoalReached).toBe(false);
  });

  it('discloses a concern to an open question, also without punctuation, but not to a closed or idle one', async () => {
    expect(await getReply(['how much time does your team spend on paperwork'])).toBe(script.concerns[1].statement);
    expect(await getReply(['Do you have problems with deliveries?'])).toBe(script.reactions.closedQuestion[0]);
    expect(await getReply(['How was your weekend?'])).toBe(script.prompts[0]);
  });

  it('names the impact on a follow-up and then objects', async () => {
    expect(await getReply([OPEN_QUESTION, IMPACT_QUESTION])).toBe(
      `${script.concerns[0].impact} ${script.objections[0].statement}`,
    );
  });

  it('refuses while the objection is open and accepts the same proposal after proof', async () => {
    const turns = [OPEN_QUESTION, IMPACT_QUESTION, PROPOSAL];
    expect(await getReply(turns)).toBe(script.refusals.objectionOpen[0]);
    expect(await getReply([...turns, PROOF, PROPOSAL])).toBe(script.agreements.bookMeeting);
  });

  it('asks for a time before agreeing to a meeting', async () => {
    const turns = [OPEN_QUESTION, IMPACT_QUESTION, PROOF, 'Could we set up a meeting?'];
    expect(await getReply(turns)).toBe(script.reactions.askForTime[0]);
    expect(await getReply([...turns, 'Thursday at nine.'])).toBe(script.agreements.bookMeeting);
  });

  it.each(Object.entries(FAULTY_TURNS))('reacts to %s', async (fault, text) => {
    expect(await getReply([text])).toBe(script.faults[fault][0]);
  });

  it.each(LANGUAGES)('repeats no %s line up to the turn limit, and then refuses further turns', async (lang) => {
    for (const text of ['Hm.', SKILLED_TURNS[lang][0]]) {
      const turns = Array(MAX_ROLEPLAY_TURN_COUNT).fill(text);
      const { context } = await runRoleplay(turns, { lang });
      expect(new Set(context.coaching.turns.map(({ reply }) => reply)).size).toBe(MAX_ROLEPLAY_TURN_COUNT);
      expect(await runRoleplay([{ text, context }], { lang })).toMatchObject({ code: 'LIMIT_EXCEEDED' });
    }
  });

  it('starts anew from an invalid context or that of another session', async () => {
    for (const fields of [{ context: { coaching: { turns: 'many' } } }, { sessionId: 'session-2' }]) {
      const { context } = await runRoleplay([OPEN_QUESTION, { text: PROOF, ...fields }]);
      expect(context.coaching.turns).toHaveLength(1);
    }
  });
});

describe('result', () => {
  it('has no score without a turn', async () => {
    expect(await getResult([])).toEqual({ score: null, tips: [], summary: null });
  });

  it.each([
    ['a keyword list', [FAULTY_TURNS.keywordList]],
    ['keywords without punctuation', ['what how why understand reference savings trial meeting tuesday ten']],
    ['repetition', Array(5).fill(OPEN_QUESTION)],
    ['a monologue with every technique', [FAULTY_TURNS.monologue]],
  ])('is low for %s', async (_name, turns) => {
    expect((await getResult(turns)).score).toBeLessThan(20);
  });

  it.each(Object.entries(FAULTY_TURNS))('falls when %s is added to a good conversation', async (_fault, text) => {
    const { score, tips } = await getResult(SKILLED_TURNS.en.toSpliced(0, 0, text));
    expect(score).toBeLessThan((await getResult(SKILLED_TURNS.en)).score);
    expect(tips[0]).toContain(text.slice(0, 20));
  });

  it('does not count a price as defended after a discount', async () => {
    expect((await getResult([FAULTY_TURNS.discount, ...SKILLED_TURNS.en], { goal: 'defendPrice' })).isGoalReached).toBe(
      false,
    );
  });

  it('has three different tips that quote the learner after any conversation', async () => {
    const utterance = fc.oneof(
      fc.constantFrom(...SKILLED_TURNS.en, ...SKILLED_TURNS.de),
      fc.constantFrom(...Object.values(FAULTY_TURNS), 'x'.repeat(5000)),
      fc.string({ unit: 'grapheme' }).filter((text) => text.trim() !== ''),
    );
    const property = fc.asyncProperty(
      fc.array(utterance, { minLength: 1 }),
      fc.constantFrom(...LANGUAGES),
      fc.constantFrom(...ROLEPLAY_GOALS),
      async (turns, lang, goal) => {
        const tips = (await getResult(turns, { lang, goal })).tips.map(splitQuotedAdvice);
        expect(new Set(tips.map(({ advice }) => advice)).size).toBe(3);
        for (const { quote, advice } of tips) {
          expect(advice).toMatch(/[.?]$/);
          expect(turns.join(' ').replace(/\s+/g, ' ')).toContain(quote.slice(1, -1).replace(/…$/, ''));
        }
      },
    );
    await fc.assert(property, { seed: 1, numRuns: 150 });
  });
});

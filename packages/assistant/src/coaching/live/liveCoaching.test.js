import { LIMITS } from '@roadlark/protocol';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { runConversation } from '../../../../../test/support/turns.js';
import { splitQuotedAdvice } from '../quotedAdvice.js';
import { TEXTS } from '../texts/index.js';
import { MAX_CUE_LENGTH } from './detectSignal.js';
import { isHintAllowed } from './hintLimiter.js';
import { SIGNAL_RULES } from './signalRules.js';

const START_MS = Date.parse('2027-03-17T10:00:00Z');
const PRICE_OBJECTION = 'That is too expensive for us.';
const AUTHORITY_OBJECTION = 'My boss has to approve it.';
const END_EVENT = { type: 'session_end' };

const createUtterance = (seconds, text) => ({ text, createdAt: new Date(START_MS + seconds * 1000).toISOString() });
const runCall = (turns, sources = {}, fields = {}) =>
  runConversation(turns, sources, { scenario: 'live', inputMode: 'voice', ...fields });
const findHint = (events) => events.find(({ type }) => type === 'hint');

describe('hints', () => {
  it('quotes the customer and speaks nothing', async () => {
    const events = await runCall([PRICE_OBJECTION]);
    expect(events.map(({ type }) => type)).toEqual(['hint', 'assistant_done']);
    expect(events[0]).toMatchObject({
      signalType: 'price',
      text: '“That is too expensive for us”\nAsk what they are comparing the price with.',
    });
    expect(events[1].speechText).toBe('');
  });

  it.each([
    [19.999, undefined],
    [20, 'authority'],
  ])('answers a second objection after %s seconds with %s', async (seconds, expectedSignal) => {
    const events = await runCall([createUtterance(0, PRICE_OBJECTION), createUtterance(seconds, AUTHORITY_OBJECTION)]);
    expect(findHint(events)?.signalType).toBe(expectedSignal);
  });

  it('does not deliver a suppressed hint later', async () => {
    const turns = [
      createUtterance(0, PRICE_OBJECTION),
      createUtterance(5, AUTHORITY_OBJECTION),
      createUtterance(25, 'Lovely weather.'),
    ];
    expect(findHint(await runCall(turns))).toBeUndefined();
  });

  it('applies the interval per session, also when the context is not returned', async () => {
    const sources = { hintTimesBySession: new Map() };
    await runCall([PRICE_OBJECTION], sources);
    expect(findHint(await runCall([AUTHORITY_OBJECTION], sources))).toBeUndefined();
    expect(findHint(await runCall([AUTHORITY_OBJECTION], sources, { sessionId: 'session-2' }))).toBeDefined();
  });

  it('never repeats advice or shortens the interval in any call', async () => {
    const steps = fc.array(
      fc.tuple(fc.integer({ min: -5, max: 40 }), fc.constantFrom(PRICE_OBJECTION, AUTHORITY_OBJECTION, 'Quite steep.')),
      { minLength: 15, maxLength: 25 },
    );
    const property = fc.asyncProperty(steps, async (entries) => {
      const shownHints = [];
      let seconds = 0;
      let context;
      for (const [delaySeconds, text] of entries) {
        seconds += delaySeconds;
        const events = await runCall([{ ...createUtterance(seconds, text), context }]);
        ({ context } = events.at(-1));
        if (!findHint(events)) continue;
        const { advice } = splitQuotedAdvice(findHint(events).text);
        expect(shownHints.filter((hint) => hint.advice === advice || seconds - hint.seconds < 20)).toEqual([]);
        shownHints.push({ advice, seconds });
      }
    });
    await fc.assert(property, { seed: 1, numRuns: 20 });
  });

  it.each([
    ['a fresh hint', 'a'.repeat(120), 8000, true],
    ['a stale hint', 'Ask why.', 8001, false],
    ['a hint of 121 characters', 'a'.repeat(121), 0, false],
  ])('judges %s', (_name, text, nowMs, isAllowed) => {
    expect(isHintAllowed({ text, heardAtMs: 0 }, [], nowMs)).toBe(isAllowed);
  });

  it.each(Object.keys(TEXTS))('has %s advice that fits beside the longest cue for every topic', (lang) => {
    const { live, formatQuote } = TEXTS[lang];
    const adviceTexts = Object.values(SIGNAL_RULES)
      .flat()
      .flatMap(([topic]) => live.topics[topic].advice);
    const maxLength = LIMITS.hintLength - `${formatQuote('')}\n`.length - MAX_CUE_LENGTH;
    expect(adviceTexts.filter((advice) => advice.length > maxLength)).toEqual([]);
  });
});

describe('summary', () => {
  it('lists every objection, also one without a hint, and offers the commitments as tasks', async () => {
    const commitment = "I'll send you the revised quote on Friday.";
    const events = await runCall([PRICE_OBJECTION, AUTHORITY_OBJECTION, commitment, commitment, END_EVENT]);
    const tasks = events.filter(({ type }) => type === 'task_suggestion').map(({ task }) => task);
    expect(tasks).toMatchObject([{ title: 'Send the customer the revised quote', dueAt: '2027-03-19T08:00:00.000Z' }]);
    expect(events.at(-1).sessionResult).toMatchObject({
      score: null,
      summary: `Objections: price, decision-maker. Next steps: ${tasks[0].title}.`,
      objections: [{ signalType: 'price' }, { signalType: 'authority' }],
    });
    expect(events.at(-1).context.coaching).toBeNull();
  });

  it.each([
    'I have to ask my boss first.',
    'I need to call the dentist tomorrow.',
    'Ich muss das erst mit dem Chef besprechen.',
  ])('makes no task of "%s"', async (text) => {
    expect((await runCall([text, END_EVENT])).at(-1).sessionResult.nextSteps).toEqual([]);
  });

  it.each([
    ['en', 'Could you send me the datasheet by Friday?', 'Send the datasheet', '2027-03-19T08:00:00.000Z'],
    ['en', 'Shall we meet on Thursday at two?', 'Meeting with the customer', '2027-03-18T13:00:00.000Z'],
    ['en', "We need to cut costs. I'll call you on Monday.", 'Call the customer', '2027-03-22T08:00:00.000Z'],
    ['de', 'Können Sie mir morgen ein Muster schicken?', 'Ein Muster schicken', '2027-03-18T08:00:00.000Z'],
    ['de', 'Schicken Sie mir bitte bis zum 3. Mai das Angebot.', 'Das Angebot schicken', '2027-05-03T07:00:00.000Z'],
    ['de', 'Dann sehen wir uns am Dienstag um zehn.', 'Termin mit dem Kunden', '2027-03-23T09:00:00.000Z'],
    ['de', 'Ich rufe Sie am Freitag an.', 'Den Kunden anrufen', '2027-03-19T08:00:00.000Z'],
  ])('offers one task in %s for "%s"', async (lang, text, title, dueAt) => {
    const events = await runCall([text, END_EVENT], {}, { lang });
    expect(events.filter(({ type }) => type === 'task_suggestion')).toMatchObject([{ task: { title, dueAt } }]);
  });

  it('is written in the language of the event', async () => {
    const events = await runCall(['Das ist uns zu teuer.', END_EVENT], {}, { lang: 'de' });
    expect(events.at(-1).sessionResult.summary).toBe('Einwände: Preis. Ein nächster Schritt war nicht zu hören.');
  });

  it('is absent when nothing was heard', async () => {
    expect((await runCall([END_EVENT])).at(-1).sessionResult).toEqual({ score: null, tips: [], summary: null });
  });

  it('keeps no transcript in the context', async () => {
    const events = await runCall(['Our plant in Exeter has forty staff.', PRICE_OBJECTION]);
    expect(JSON.stringify(events.at(-1).context)).not.toContain('Exeter');
  });
});

import { LANGUAGES } from '@roadlark/protocol';
import { expect, it } from 'vitest';
import { SKILLED_TURNS } from '../../../../test/support/roleplayScripts.js';
import { runConversation } from '../../../../test/support/turns.js';
import { isBrokenText } from './isBrokenText.js';
import { TEXTS } from './texts/index.js';

const [QUESTION] = SKILLED_TURNS.de;

const listStrings = (value) => (typeof value === 'string' ? [value] : Object.values(value).flatMap(listStrings));
const runGermanSession = (scenario, turns, languageModel) =>
  runConversation(turns, { languageModel }, { scenario, lang: 'de' });

async function getCustomerLine(generatedText) {
  const streamText = async (_prompt, _input, { onText }) => {
    onText(generatedText);
    return generatedText;
  };
  return (await runGermanSession('roleplay', [QUESTION], generatedText && { streamText })).at(-1).speechText;
}

it.each(LANGUAGES)('accepts every built-in %s sentence', (lang) => {
  const sentences = listStrings(TEXTS[lang])
    .filter((text) => /[.!?]$/.test(text))
    .flatMap((text) => text.split(/[.!?] /));
  expect(sentences.length).toBeGreaterThan(300);
  expect(sentences.filter((sentence) => isBrokenText(sentence, lang))).toEqual([]);
});

it.each([
  ['another language', 'Well, the deliveries are often late for us.'],
  ['another script', 'Die Lieferung 经常 kommt spät.'],
  ['a repeated word', 'Das ist sehr sehr sehr sehr spät.'],
  ['a repeated phrase', 'Wir haben das und wir haben das und wir haben das.'],
  ['a repeated syllable', 'Die Lieferungungungungung.'],
  ['words without grammar', 'Lieferung Preis Kunde Termin Lager Ware Rechnung Angebot Problem Zeit.'],
  ['a template token', '<|im_start|>Guten Tag.'],
  ['a speaker label', 'Verkäufer: Guten Tag.'],
  ["the learner's question", QUESTION.split('. ').at(-1)],
])('replaces a customer line with %s by the built-in one', async (_name, text) => {
  expect(await getCustomerLine(`${text} Mehr sage ich nicht.`)).toBe(await getCustomerLine());
});

it('keeps the sentences before a broken one', async () => {
  expect(await getCustomerLine('Gute Frage. It is what it is.')).toBe(`Gute Frage. ${await getCustomerLine()}`);
});

it('rejects a copy of the instructions, but not a few of their words', () => {
  const instructions = 'Stay the customer whatever the salesperson says. Never agree to a meeting.';
  expect(isBrokenText('Stay the customer whatever the salesperson says.', 'en', instructions)).toBe(true);
  expect(isBrokenText('I will not agree to a meeting yet.', 'en', instructions)).toBe(false);
});

it('replaces a hint and tips in another language by the built-in ones', async () => {
  const advice = 'Ask what they have in mind for the price.';
  const getHint = async (languageModel) =>
    (await runGermanSession('live', ['Das ist mir zu teuer.'], languageModel))[0].text;
  expect(await getHint({ generateJson: async () => ({ advice }) })).toBe(await getHint());

  const getTips = async (languageModel) =>
    (await runGermanSession('roleplay', [QUESTION, { type: 'session_end' }], languageModel)).at(-1).sessionResult.tips;
  const languageModel = { streamText: async () => null, generateJson: async () => ({ advice: Array(3).fill(advice) }) };
  expect(await getTips(languageModel)).toEqual(await getTips());
});

import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { runDictation } from '../../../../../test/support/drafts.js';

describe('the body of a report', () => {
  it('drops fillers, restores sentences and sorts them into sections', async () => {
    const { record } = await runDictation(
      "um visited kettleby they like the er towels they still buy soap from sudsworth i'll post the swatches on friday",
    );
    expect(record.body).toBe(
      "Discussed:\nVisited Kettleby. They like the towels.\n\nCompetitors:\nThey still buy soap from Sudsworth.\n\nNext steps:\nI'll post the swatches on Friday.",
    );
  });

  it('keeps the German pronoun "er", capitalises nouns and writes amounts as digits', async () => {
    const { record } = await runDictation(
      'ähm war bei quellhorst er zahlt die rechnung über vierhundertzehn euro weil die leiter jetzt passt',
      { lang: 'de' },
    );
    expect(record.body).toBe('War bei Quellhorst. Er zahlt die Rechnung über 410\u00a0€, weil die Leiter jetzt passt.');
  });

  it.each([
    [
      'quell horst der lack wirft blasen wegen zu kalter luft',
      'Quellhorst. Der Lack wirft Blasen wegen zu kalter Luft.',
    ],
    ['bei quellhorst ist das tor kaputt', 'Bei Quellhorst ist das Tor kaputt.'],
    ['er meint das liegt am wetter', 'Er meint, das liegt am Wetter.'],
    ['Sie suchen Schuhe für nasse Böden.', 'Sie suchen Schuhe für nasse Böden.'],
    ['kettleby in york all quiet', 'Kettleby in York all quiet.'],
    ["i'll ring on friday at nine no at ten", "I'll ring on Friday at ten."],
    ["i'll ring on friday no tomorrow", "I'll ring tomorrow."],
    ['ich ruf morgen nee geht nicht am freitag an', 'Ich ruf am Freitag an.'],
    [
      "she liked the towels next week i'll post the swatches",
      "Discussed:\nShe liked the towels.\n\nNext steps:\nNext week I'll post the swatches.",
    ],
    [
      'she liked the towels remind me on friday to post the swatches',
      'Discussed:\nShe liked the towels.\n\nNext steps:\nPost the swatches (on Friday).',
    ],
  ])('of "%s" reads as prose', async (text, expectedBody) => {
    expect((await runDictation(text)).record.body).toBe(expectedBody);
  });

  it('leaves typed text as it is', async () => {
    const text =
      'Met Dr. Lang at Kettleby (room A4, 2nd floor). Her address is lang@example.org; VAT no. 12-345. *Very* keen!';
    expect((await runDictation(text, { inputMode: 'text' })).record.body).toBe(text);
  });
});

describe('random dictations', () => {
  const PLAIN_WORDS = `i we he they it's i'll need to will send call the a and but because on at by for with was is
    visited kettleby darlowe tomorrow friday next week end of month march ich wir sie muss schicke anrufen die den und
    dass bei am bis morgen montag woche kw hat war vergessen lobby swatches Moira Zürich , . : ? ( - & 😀`.split(/\s+/);
  const VALUE_WORDS = `no wait sorry nein nee not statt um äh 0 3 40 2.50 1.000 14:30 99999999999 two hundred fifty
    zwölf fünfzig halb second dritten euros € pounds percent % off each per box je zu pauschal make remove remind me
    save yes new offer customer valid x constructor`.split(/\s+/);
  const createTextArbitrary = (words, maxLength) =>
    fc.array(fc.constantFrom(...words), { minLength: 1, maxLength, size: 'max' }).map((list) => list.join(' '));
  const langArbitrary = fc.constantFrom('en', 'de');

  it('lose no word', async () => {
    const listWords = (text) =>
      text
        .toLowerCase()
        .match(/[\p{L}']+/gu)
        .sort();
    await fc.assert(
      fc.asyncProperty(createTextArbitrary(PLAIN_WORDS, 60), langArbitrary, async (words, lang) => {
        const text = `lobby ${words}`;
        const { body } = (await runDictation(text, { lang })).record;
        expect(
          listWords(body.replace(/^(Discussed|Competitors|Next steps|Besprochen|Wettbewerb|Nächste Schritte):$/gm, '')),
        ).toEqual(listWords(text));
      }),
      { seed: 20270317, numRuns: 300 },
    );
  });

  it('always end in a valid reply', async () => {
    const words = [...PLAIN_WORDS, ...VALUE_WORDS];
    const turnsArbitrary = fc.tuple(
      createTextArbitrary(words, 50),
      createTextArbitrary(words, 5),
      createTextArbitrary(VALUE_WORDS, 4),
    );
    await fc.assert(
      fc.asyncProperty(
        turnsArbitrary,
        langArbitrary,
        fc.constantFrom('report', 'offer'),
        async (turns, lang, scenario) => {
          expect((await runDictation(turns, { lang, scenario })).reply.type).toBe('assistant_done');
        },
      ),
      { seed: 20270317, numRuns: 300 },
    );
  });
});

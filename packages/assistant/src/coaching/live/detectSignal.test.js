import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { MAX_CUE_LENGTH, detectSignal } from './detectSignal.js';

const UTTERANCES_BY_SIGNAL = {
  price: {
    en: [
      'we were thinking nearer the four thousand mark',
      "I'm not paying for delivery on top.",
      'Do you do anything for bulk?',
    ],
    de: [
      'Da müssen Sie noch mal rechnen.',
      'wieso ist das schon wieder teurer geworden',
      'Für dieses Jahr ist das Geld alle.',
    ],
  },
  competitor: {
    en: ["We're under contract with Orvane.", "we've got three quotes on the table", 'My brother-in-law supplies us.'],
    de: [
      'Wir sind da in festen Händen.',
      'bei denen krieg ich sechzig tage ziel',
      'Der Händler um die Ecke hat das auch.',
    ],
  },
  timing: {
    en: ["Ask me when the extension's built.", "we're not at that stage yet", 'Maybe after harvest.'],
    de: [
      'Vor dem Sommer wird das nichts.',
      'Dafür habe ich im Augenblick keinen Kopf.',
      'geben sie mir ein paar monate',
    ],
  },
  authority: {
    en: [
      'Our owner would need to agree first.',
      'I can recommend it but someone else signs.',
      "I'll pass it up the chain.",
      'My wife decides on investments.',
    ],
    de: [
      'Das müsste noch durch den Beirat.',
      'Das muss erst durch den Betriebsrat.',
      'Über fünfhundert darf ich nichts bestellen.',
      'ich kann es nur empfehlen',
    ],
  },
  need: {
    en: [
      "I don't see what that would solve.",
      "We've got a cupboard full of them.",
      'a spreadsheet does us',
      "We don't do any welding.",
    ],
    de: ['Excel reicht uns.', 'Das ist eher was für größere Betriebe.', 'danach hat noch nie ein kunde gefragt'],
  },
  trust: {
    en: [
      'We got stung by a deal like this before.',
      'Those savings look a bit rosy to me.',
      'your last delivery was damaged',
    ],
    de: [
      'Ihre Firma ist mir völlig unbekannt.',
      'das will ich erst mal sehen',
      'Mit so was sind wir schon mal baden gegangen.',
    ],
  },
  buyingSignal: {
    en: [
      "Let's get a start date agreed.",
      "Go on then, we'll try a pallet.",
      'would you train the night shift too',
      "It isn't too expensive, so let's do it.",
    ],
    de: ['Machen Sie zwölf draus.', 'Geht das auch in drei Raten?', 'von mir aus kann es losgehen'],
  },
  none: {
    en: [
      "I've got your slide with the map open.",
      'The hotel was so expensive.',
      'The boss is in a good mood today.',
      "That's not too expensive.",
      'I can offer you a discount.',
    ],
    de: [
      'Der Kaffee am Bahnhof ist teuer.',
      'Der Chef hat heute gute Laune.',
      'Der Preis ist in Ordnung.',
      'Legen Sie los, ich höre.',
    ],
  },
};

describe.each(Object.entries(UTTERANCES_BY_SIGNAL))('%s', (expectedSignal, utterancesByLanguage) => {
  const cases = Object.entries(utterancesByLanguage).flatMap(([lang, texts]) => texts.map((text) => [text, lang]));
  it.each(cases)('%s', (text, lang) => {
    expect(detectSignal(text, lang)?.signalType ?? 'none').toBe(expectedSignal);
  });
});

it('takes the objection after a concession and quotes its clause', () => {
  expect(detectSignal('I like it, but the monthly fee is too high.', 'en')).toEqual({
    signalType: 'price',
    topic: 'tooHigh',
    cue: 'but the monthly fee is too high',
  });
});

it('reads speech in the other language', () => {
  expect(detectSignal('Das ist uns auf die Dauer zu teuer.', 'en').signalType).toBe('price');
});

it('returns only cues that were said and fit a hint', () => {
  const utterances = Object.values(UTTERANCES_BY_SIGNAL).flatMap(({ en, de }) => [...en, ...de]);
  const parts = fc.array(fc.oneof(fc.constantFrom(...utterances, 'constructor'), fc.string({ unit: 'grapheme' })));
  const property = fc.property(parts, fc.constantFrom('en', 'de'), (texts, lang) => {
    const cue = detectSignal(texts.join(' '), lang)?.cue ?? '';
    expect(cue.length).toBeLessThanOrEqual(MAX_CUE_LENGTH);
    expect(texts.join(' ').replace(/\s+/g, ' ')).toContain(cue);
  });
  fc.assert(property, { seed: 1, numRuns: 200 });
});

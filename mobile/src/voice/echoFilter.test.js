import { describe, expect, it } from 'vitest';
import { addSpokenText, createEchoReference, filterEcho, isSelfInterruption } from './echoFilter';

const ANSWERS = {
  en: 'Revenue with Schmidt Packaging in November was about 412 thousand euros, up 12.5%.',
  de: 'Der Gesamtumsatz mit Möller Bau lag im 3. Quartal bei rund 1,2 Millionen Euro.',
};

const filterAnswer = (heardText, lang, beganAfterPlayback) =>
  filterEcho(heardText, addSpokenText(createEchoReference(), ANSWERS[lang], lang), { lang, beganAfterPlayback });

describe('filterEcho', () => {
  it.each([
    ['en', 'Rev', ''],
    ['en', 'revenue with Schmitt packaging', ''],
    ['en', 'packaging November about', ''],
    ['en', 'was about four hundred', ''],
    ['en', 'was about €412,000 up twelve point five percent', ''],
    ['de', 'der Gesamt Umsatz mit Moeller', ''],
    ['de', 'lag im dritten Quartal bei rund 1.200.000 €', ''],
    ['en', 'was about four hundred and', ''],
    ['en', 'about 412 thousand euros up twelve point', ''],
    ['de', 'Quartal bei rund eins Komma', ''],
    ['de', 'Quartal bei rund 1,2 Mill', ''],
    ['de', 'Ähm', ''],
    ['en', 'No', 'No'],
    ['en', 'Revenue with Schmidt no', 'no'],
    ['en', 'in November was about 2025', '2025'],
    ['en', 'November was about 412,000 euros. And in May?', 'And in May?'],
    ['en', 'Revenue with Hartwig', 'Revenue with Hartwig'],
    ['de', 'Der Gesamtumsatz mit Möller stopp', 'stopp'],
  ])('in %s reduces %j to %j during playback', (lang, heardText, expectedText) => {
    expect(filterAnswer(heardText, lang, false).userText).toBe(expectedText);
  });

  it.each([
    ['up 12.5%', ''],
    ['12.5% and in May', 'and in May'],
    ['Schmidt Packaging', 'Schmidt Packaging'],
  ])('reduces %j to %j after a playback that was not heard', (heardText, expectedText) => {
    expect(filterAnswer(heardText, 'en', true).userText).toBe(expectedText);
  });
});

describe('isSelfInterruption', () => {
  it.each([
    ['Revenue with Schmidt packet', true],
    ['Revenue with Schmidt stop', false],
    ['packet', false],
  ])('judges %j as %s', (heardText, expected) => {
    const { userText, reference } = filterAnswer(heardText, 'en', false);
    expect(isSelfInterruption(userText, reference, 'en')).toBe(expected);
  });
});

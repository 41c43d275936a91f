import { describe, expect, it } from 'vitest';
import { applyResult, consumeText, createTranscript, getPendingText } from './transcript';

/** Applies `[delayMs, text, isFinal]` results in order. */
function applyResults(results, { lang = 'en', transcript = createTranscript() } = {}) {
  let receivedAtMs = transcript.updatedAtMs;
  return results.reduce((previous, [delayMs, text, isFinal = false]) => {
    receivedAtMs += delayMs;
    return applyResult(previous, { text, isFinal, receivedAtMs }, lang);
  }, transcript);
}

describe('applyResult', () => {
  const FIRST = [0, 'We met the buyer'];

  it.each([
    ['cumulative results', [FIRST, [2000, 'We met the buyer We'], [200, 'We met the buyer We agreed']]],
    [
      'segments with an empty last final',
      [FIRST, [700, FIRST[1], true], [2000, ' We'], [200, ' We agreed'], [50, '', true]],
    ],
    ['segments without finals', [FIRST, [2000, 'We'], [200, 'We agreed']]],
    ['a segment that arrives whole', [FIRST, [2000, 'We agreed', true]]],
    ['a cumulative result after a final', [FIRST, [700, FIRST[1], true], [2000, ' We met the buyer We agreed']]],
    ['a repeated final', [FIRST, [700, FIRST[1], true], [900, 'We agreed', true], [50, ' We agreed', true]]],
  ])('gives the same transcript for %s', (_name, results) => {
    expect(getPendingText(applyResults(results), 'en')).toBe('We met the buyer We agreed');
  });

  it.each([
    ['twelve thousand five hundred euros', '€12,500', 'en'],
    ['offer twenty five pallets at ninety euros', 'Offer 25 pallets at €90.', 'en'],
    ['Kunde Meier', 'Kunde Mayer', 'de'],
    ['Liefer termin', 'Liefertermin', 'de'],
    ['Um', 'Umsatz', 'de'],
  ])('treats %j followed late by %j as a revision', (text, revisedText, lang) => {
    const results = [
      [0, text],
      [900, revisedText],
    ];
    expect(getPendingText(applyResults(results, { lang }), lang)).toBe(revisedText);
  });
});

describe('consumeText', () => {
  it('keeps consumed words out when a revision changes their number', () => {
    const transcript = consumeText(applyResults([[0, 'the price list is out dated']]), '', 'en');
    const revised = applyResults([[100, 'The pricelist is out dated. €20 is too much']], { transcript });
    expect(getPendingText(revised, 'en')).toBe('€20 is too much');
  });
});

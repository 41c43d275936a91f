import fc from 'fast-check';
import { expect, it } from 'vitest';
import { runConversation } from '../../../../../test/support/turns.js';
import { createFixtureSource } from '../../../../../test/support/questionFixture.js';

const PHRASES =
  `revenue|profit|margin|units|orders|order|customers|product|by region|per month|by year|week|top|worst|most|3|0
  |2.5|1000|second|who|what|when|how many|not|never|but|and|or|only|without|versus|than|more|over|between|share|percent
  |growth|lost|trend|yoy|average|new|lapsed|last|first|bought|sold|total|they|that|no sorry|2025|2026|last year|Q1|March
  |since July|Vorjahr|the month before|100 years ago|KW 53|all time|from 2025 to 2026|Leeds|Germany|tools|furniture
  |Ashgrove|Saifert|yes|,|?|-|€|both|difference|the second one|that customer|next|since then|not just|weder|noch|plus`.split(
    /\s*\|/,
  );

const sentenceArbitrary = fc
  .array(fc.constantFrom(...PHRASES), { minLength: 1, maxLength: 6 })
  .map((phrases) => phrases.join(' '));
const noiseArbitrary = fc.string({ unit: 'binary', maxLength: 40 }).filter((text) => text.trim() !== '');
const turnsArbitrary = fc.array(fc.oneof({ arbitrary: sentenceArbitrary, weight: 9 }, noiseArbitrary), {
  minLength: 1,
  maxLength: 4,
});

it('gives a well-formed reply to any conversation', { timeout: 60_000 }, async () => {
  const sources = { salesSource: createFixtureSource() };
  const property = fc.asyncProperty(turnsArbitrary, fc.constantFrom('en', 'de'), async (turns, lang) => {
    const { type, outcome, text, speechText, interpretation, attachments } = (
      await runConversation(turns, sources, { lang })
    ).at(-1);
    expect(type).toBe('assistant_done');
    expect(`${text} ${speechText} ${interpretation?.summary ?? ''}`).not.toMatch(/undefined|null|NaN|false|\[object/);
    expect(outcome === 'answered' || attachments.every((attachment) => attachment.type === 'choices')).toBe(true);
  });
  await fc.assert(property, { seed: 20270107, numRuns: 600 });
});

import { expect, it } from 'vitest';
import { splitSpeechSentences } from './sentences';

it.each([
  [['Revenue was 1.2 million in 2026.', 'Anything else?']],
  [['Im 3. Quartal kaufte Dr. Lang & Co. KG für ca. 2 Mio. Euro.', 'Speichern?']],
])('splits %j at sentence boundaries only', (expectedSentences) => {
  expect(splitSpeechSentences(expectedSentences.join(' ')).sentences).toEqual(expectedSentences);
});

it('holds back the unfinished end of a stream', () => {
  expect(splitSpeechSentences('Fine. It costs 1.', { isComplete: false })).toEqual({
    sentences: ['Fine.'],
    remainder: ' It costs 1.',
  });
});

it('splits an overlong sentence between words', () => {
  const text = 'pallet '.repeat(1000).trim();
  const { sentences } = splitSpeechSentences(text);
  expect(Math.max(...sentences.map(({ length }) => length))).toBeLessThanOrEqual(400);
  expect(sentences.join(' ')).toBe(text);
});

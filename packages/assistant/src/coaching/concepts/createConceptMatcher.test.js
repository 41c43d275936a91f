import { expect, it } from 'vitest';
import { readUtterance } from '../vocabulary/index.js';
import { createConceptMatcher } from './createConceptMatcher.js';

it.each([
  ['red/green crate', 'the green crate', true],
  ['red/green crate', 'the green wooden crate', false],
  ['green ~ crate', 'the green wooden crate', true],
  ['green ~ crate', 'green is not the colour of that crate', false],
  ['green ~ crate', 'It is green. The crate is not.', false],
  ['is green', 'it is really quite green', true],
  ['can not lift', "we can't lift it", true],
  ['# crates', 'twenty five crates', true],
  ['crat*', 'crating', true],
  ['*crate', 'a milkcrate', true],
  ['*crate', 'crates', false],
])('matches the phrase "%s" in "%s": %s', (phrase, text, isMatchExpected) => {
  const { words, vocabulary } = readUtterance(text, 'en');
  const matchConcepts = createConceptMatcher({ sample: phrase }, vocabulary.grammar.particles);
  expect(matchConcepts(words).length > 0).toBe(isMatchExpected);
});

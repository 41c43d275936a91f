import { expect, it } from 'vitest';
import { finalizeUtterance, getTurnTimeoutMs } from './turnRules';

it.each([
  ['Send the samples. Done.', 'Send the samples.'],
  ['send the samples, done', 'send the samples'],
  ['The repair is done. Okay, I’m done', 'The repair is done.'],
  ['Der Kunde ist zufrieden fertig', 'Der Kunde ist zufrieden'],
  ["Muster schicken, das war's.", 'Muster schicken'],
  ['Fertig', 'Fertig'],
])('ends the dictation %j after a short pause as %j', (text, expectedText) => {
  expect([getTurnTimeoutMs(text, { scenario: 'report' }), finalizeUtterance(text, 'report')]).toEqual([
    800,
    expectedText,
  ]);
});

it.each([
  'The repair is done',
  "The audit isn't done",
  'We will get the paperwork done',
  'The order was undone',
  'Das Lager ist noch nicht fertig',
  'Die Halle wird im Mai fertig',
  'Das Muster ist bis Freitag fertig',
  'Das Haus ist schlüsselfertig',
])('takes the last word of %j as content', (text) => {
  expect([getTurnTimeoutMs(text, { scenario: 'report' }), finalizeUtterance(text, 'report')]).toEqual([4000, text]);
});

it('leaves the last word of a question alone', () => {
  expect(finalizeUtterance('Mark the call as done', 'question')).toBe('Mark the call as done');
});

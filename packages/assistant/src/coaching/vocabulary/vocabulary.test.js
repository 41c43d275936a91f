import { expect, it } from 'vitest';
import { CUE_CONCEPTS, SIGNAL_PENALTIES, SIGNAL_RULES } from '../live/signalRules.js';
import * as german from './de/index.js';
import * as english from './en/index.js';

const WORD_FORM_CONCEPTS = ['name', 'number', 'negation'];
const PHRASE_PATTERN = /^[a-z0-9*#'](?:[a-z0-9*#'/~ ]*[a-z0-9*#])?$/;
const LANGUAGES = Object.entries({ english, german });

it.each(LANGUAGES)('%s defines every concept that a rule uses', (_name, { signalConcepts }) => {
  const ruleConcepts = Object.values(SIGNAL_RULES)
    .flat()
    .flatMap(([, , condition]) => condition.split(/[ +]/));
  const usedConcepts = [...ruleConcepts, ...Object.values(CUE_CONCEPTS).flat(), ...Object.keys(SIGNAL_PENALTIES)];
  expect(usedConcepts.filter((concept) => !signalConcepts[concept] && !WORD_FORM_CONCEPTS.includes(concept))).toEqual(
    [],
  );
});

it.each(LANGUAGES)('%s has only folded, well-formed phrases', (_name, { signalConcepts, sellingConcepts }) => {
  const phrases = [...Object.values(signalConcepts), ...Object.values(sellingConcepts)].join(',').split(',');
  expect(phrases.filter((phrase) => !PHRASE_PATTERN.test(phrase.trim()))).toEqual([]);
});

it('has the same selling concepts in both languages', () => {
  expect(Object.keys(german.sellingConcepts)).toEqual(Object.keys(english.sellingConcepts));
});

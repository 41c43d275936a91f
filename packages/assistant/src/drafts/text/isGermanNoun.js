// In a transcript without capitals, a word is a noun unless its form or position shows that it is something else.
import { readNumber } from '../../language/numbers/index.js';
import * as forms from '../clauses/de/verbForms.js';
import * as vocabulary from '../vocabulary/de/index.js';
import { isFunctionWord } from '../vocabulary/index.js';

const NOUN_SUFFIX_PATTERN = /..(ung|heit|keit|schaft|tion|taet)(en)?$/;
const ADJECTIVE_ENDING_PATTERN = /e[mnrs]?$/;

const isAdjectiveStem = (value) =>
  vocabulary.predicateAdjectives.has({ value }) || vocabulary.adjectiveStems.has({ value });

const isKnownNoun = (token) =>
  NOUN_SUFFIX_PATTERN.test(token.value) ||
  [vocabulary.deliverables, vocabulary.verbalNouns].some((words) => words.has(token));

function isAdjective({ value }) {
  const stem = value.replace(ADJECTIVE_ENDING_PATTERN, '');
  const positive = stem.replace(/^un|(er|e?st)$/g, '');
  return [value, stem].some(isAdjectiveStem) || (positive.length > 3 && isAdjectiveStem(positive));
}

const resemblesParticiple = (token) =>
  forms.isInflectedParticiple(token) || /(ge.{3,}t|...end)e[mnrs]?$/.test(token.value);

const isOpenClassWord = (token) =>
  token?.type === 'word' &&
  !isFunctionWord(token, vocabulary) &&
  !vocabulary.uninflectedWords.has(token) &&
  !readNumber([token], 0);

const resemblesVerb = (token) =>
  forms.hasVerbEnding(token) ||
  forms.isVerbForm(token) ||
  forms.isInseparableParticiple(token) ||
  forms.isFirstPersonForm(token) ||
  forms.isJoinedFirstPersonForm(token);

/** Returns whether the word at `index` of `clause` takes a capital. */
export function isGermanNoun(clause, index) {
  const [previous, token, next] = [-1, 0, 1].map((offset) => clause.tokens[index + offset]);
  if (vocabulary.personTitles.has(token) || token.value === 'bescheid') return true;
  if (token.value === 'paar') return previous?.type === 'number' || /^(pro|je|das)$/.test(previous?.value ?? '');
  if (token === clause.verb || token === clause.infinitive || !isOpenClassWord(token)) return false;
  if (isKnownNoun(token) || vocabulary.commonNouns.has(token) || vocabulary.personTitles.has(previous)) return true;
  if (
    isAdjective(token) ||
    (resemblesParticiple(token) && isOpenClassWord(next) && ![clause.verb, clause.infinitive].includes(next))
  )
    return false;
  if (
    /^(sich|ich|wir|er)$/.test(next?.value ?? '') &&
    /(en|t)$/.test(token.value) &&
    vocabulary.conjunctions.has(previous)
  )
    return false;
  const isIntroduced =
    previous?.type === 'number' ||
    vocabulary.adjectives.has(previous) ||
    (vocabulary.determiners.has(previous) && !/^(das|ihr|alle|beide)$/.test(previous.value)) ||
    (vocabulary.prepositions.has(previous) && !vocabulary.particles.has(previous));
  const endsVerbGroup =
    !next && Boolean(clause.expectsVerb || (clause.isSubordinate && !clause.verb)) && /(en|t)$/.test(token.value);
  return isIntroduced || !(resemblesVerb(token) || endsVerbGroup);
}

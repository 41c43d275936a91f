import { isPunctuation } from '../../text/tokenLists.js';
import * as vocabulary from '../../vocabulary/en/index.js';
import { isFunctionWord } from '../../vocabulary/index.js';

const MAX_NOUN_COUNT = 4;

export const isBaseVerb = (token) => vocabulary.actionVerbs.has(token) || vocabulary.ambiguousVerbs.has(token);
export const isPastVerb = (token) =>
  vocabulary.pastVerbs.has(token) && !/^(.?.ed|fred|ahmed|mohammed|limited|hundred)$/.test(token.value);

export function isNominal(token) {
  if (token?.type !== 'word') return ['customer', 'number'].includes(token?.type) || /['’]s$/.test(token?.raw ?? '');
  return !isFunctionWord(token, vocabulary);
}

export function skipAdverbs(tokens, index, step) {
  let nextIndex = index;
  while (vocabulary.adverbs.has(tokens[nextIndex]) && Math.abs(nextIndex - index) < 3) nextIndex += step;
  return nextIndex;
}

/** Returns the index after the verb at `index` with its auxiliaries, as in "has not yet been approved". */
export function findVerbGroupEnd(tokens, index) {
  let endIndex = index + 1;
  while (endIndex < index + 8) {
    const previous = tokens[endIndex - 1];
    const takesVerb =
      vocabulary.auxiliaries.has(previous) ||
      /^(be|been|not|never|to|do|let's)$|'(ll|ve|d|m|re|s)$/.test(previous.value);
    const nextIndex = skipAdverbs(tokens, endIndex, 1);
    const next = tokens[nextIndex];
    const isVerb =
      isBaseVerb(next) ||
      isPastVerb(next) ||
      /^(be|not|never|have|need|want|like|buy|use)$|ing$/.test(next?.value ?? '');
    const isInfinitive =
      next?.value === 'to' &&
      (isBaseVerb(tokens[skipAdverbs(tokens, nextIndex + 1, 1)]) || tokens[nextIndex + 1]?.value === 'be');
    // In "I was there call him" the adverb of place completes the verb.
    const isComplete = /^t?here$/.test(tokens[nextIndex - 1].value) && isBaseVerb(next);
    if (isComplete || (!(takesVerb && isVerb) && !isInfinitive)) break;
    endIndex = nextIndex + 1;
  }
  return endIndex;
}

/** Returns the `{ startIndex, nounIndex, endIndex }` of the noun phrase before the verb at `index`, which may be empty. */
export function findNounPhrase(tokens, index, floorIndex) {
  const endIndex = Math.max(floorIndex, skipAdverbs(tokens, index - 1, -1) + 1);
  let nounIndex = endIndex;
  const endsInAdjective = vocabulary.adjectives.has(tokens[endIndex - 1]);
  while (
    !endsInAdjective &&
    nounIndex > Math.max(floorIndex, endIndex - MAX_NOUN_COUNT) &&
    isNominal(tokens[nounIndex - 1])
  )
    nounIndex -= 1;
  const hasDeterminer =
    nounIndex < endIndex &&
    nounIndex > floorIndex &&
    [vocabulary.determiners, vocabulary.personTitles].some((words) => words.has(tokens[nounIndex - 1]));
  const hasPredeterminer =
    hasDeterminer && nounIndex - 1 > floorIndex && /^(all|both|half|their)$/.test(tokens[nounIndex - 2].value);
  return { startIndex: nounIndex - Number(hasDeterminer) - Number(hasPredeterminer), nounIndex, endIndex };
}

export const PLURAL_PATTERN = /s$|^(people|staff|team|purchasing|procurement|finance|management)$/;
export const isPresentVerb = (token) =>
  vocabulary.presentVerbs.has(token) ||
  (/[^s]s$/.test(token?.value ?? '') &&
    vocabulary.actionVerbs.has({ value: token.value.slice(0, -1) }) &&
    !/^(thanks|sorts|invites|reserves|registers|installs|downloads|uploads)$/.test(token.value));
export const isPresentOrAuxiliary = (token) => vocabulary.auxiliaries.has(token) || isPresentVerb(token);
export const isModifier = (token) =>
  [vocabulary.determiners, vocabulary.adjectives].some((words) => words.has(token)) ||
  token?.type === 'number' ||
  /'s$/.test(token?.value ?? '');
export const isLeadWord = (tokens, index) =>
  isPunctuation(tokens[index]) ||
  vocabulary.conjunctions.has(tokens[index]) ||
  vocabulary.discourseMarkers.measureBefore(tokens, index + 1) > 0;

/** Returns whether the noun phrase at `startIndex` completes the current clause and so cannot be a new subject. */
export function isComplement(tokens, startIndex, clause) {
  const previous = tokens[startIndex - 1];
  if (vocabulary.subordinators.has(previous) || vocabulary.reportingVerbs.has(previous)) return false;
  return vocabulary.prepositions.has(previous) || Boolean(clause.verb && startIndex === clause.floorIndex);
}

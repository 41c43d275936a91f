// Each function walks left from `endIndex`, never past `floorIndex`, and returns where a constituent starts.
import { isFigure, isPunctuation } from '../../text/tokenLists.js';
import * as vocabulary from '../../vocabulary/de/index.js';
import { isFunctionWord } from '../../vocabulary/index.js';
import { isInflectedParticiple } from './verbForms.js';

const MAX_PHRASE_COUNT = 8;

export function isNoun(token) {
  if (token?.type !== 'word') return ['customer', 'money', 'percent'].includes(token?.type);
  return !isFunctionWord(token, vocabulary) && !vocabulary.predicateAdjectives.has(token);
}

/** Finds the start of a noun phrase, including its preposition. Returns `endIndex` if no noun precedes it. */
export function findNounPhraseStart(tokens, endIndex, floorIndex) {
  if (endIndex <= floorIndex || !isNoun(tokens[endIndex - 1])) return endIndex;
  let index = endIndex - 1;
  const skipWhile = (maxCount, isMember) => {
    for (let count = 0; count < maxCount && index > floorIndex && isMember(tokens[index - 1]); count += 1) index -= 1;
  };
  skipWhile(2, (token) => vocabulary.personTitles.has(token) || (vocabulary.units.has(token) && token.value !== 'mal'));
  skipWhile(
    3,
    (token) =>
      vocabulary.adjectives.has(token) ||
      token.type === 'number' ||
      (vocabulary.determiners.has(tokens[index - 2]) && isInflectedParticiple(token)),
  );
  skipWhile(1, (token) => token.type === 'percent' && vocabulary.topicCues.has(tokens[index - 2]));
  skipWhile(1, vocabulary.determiners.has);
  skipWhile(1, vocabulary.prepositions.has);
  return index;
}

/** Finds the start of a noun phrase with its attributes, as in "die Muster für die Filiale". */
export function findExtendedPhraseStart(tokens, endIndex, floorIndex) {
  let index = findNounPhraseStart(tokens, endIndex, floorIndex);
  for (let count = 0; count < MAX_PHRASE_COUNT && vocabulary.attributivePrepositions.has(tokens[index]); count += 1) {
    const headIndex = findNounPhraseStart(tokens, index, floorIndex);
    if (headIndex === index || tokens[index - 1].type === 'customer') break;
    index = headIndex;
  }
  return index;
}

/** Returns whether the conjunction at `index` joins two objects of one verb: "Muster und Preisliste schicken". */
const joinsNouns = (tokens, index) =>
  [-1, 1].every((offset) => vocabulary.deliverables.has(tokens[index + offset])) &&
  !vocabulary.determiners.has(tokens[index - 2]);

/** Finds the start of an instruction that ends in an infinitive: its adverbials and at most one direct object. */
export function findInfinitivePhraseStart(tokens, endIndex, floorIndex) {
  let index = endIndex;
  let hasObject = false;
  let hasTime = false;
  for (let count = 0; count < 2 * MAX_PHRASE_COUNT && index > floorIndex; count += 1) {
    const token = tokens[index - 1];
    const phraseIndex = findNounPhraseStart(tokens, index, floorIndex);
    if (
      isPunctuation(token) ||
      (token.type === 'money' && (hasObject || hasTime)) ||
      vocabulary.discourseMarkers.has(token) ||
      (token.time?.hasDay && (hasTime || !token.time.futureDate))
    )
      break;
    if (phraseIndex < index) {
      const completesFigure =
        isFigure(tokens[phraseIndex - 1]) &&
        [vocabulary.units, vocabulary.discountSuffixes].some((nouns) => nouns.has(token));
      if (completesFigure) break;
      const isPrepositional = vocabulary.prepositions.has(tokens[phraseIndex]);
      const isIndirect = isPrepositional || vocabulary.dativeDeterminers.has(tokens[phraseIndex]);
      const followsTime = tokens[phraseIndex - 1]?.type === 'time' && !hasTime;
      if (hasObject && !(isIndirect && (followsTime || (!isPrepositional && !hasTime)))) break;
      hasObject ||= !isIndirect;
      index = phraseIndex;
    } else if (
      token.type === 'time' ||
      [vocabulary.adverbs, vocabulary.objectPronouns, vocabulary.negations].some((words) => words.has(token))
    ) {
      if (vocabulary.negations.has(token) && (hasObject || hasTime)) break;
      if (/^(trotzdem|vorher|zuerst)$/.test(token.value) && index < endIndex - 1) return index - 1;
      hasObject ||= token.type === 'time' && tokens.slice(index, endIndex).some(isNoun);
      hasTime ||= Boolean(token.time?.hasDay);
      index -= 1;
    } else if (token.value === 'und' && !hasTime && index - 2 > floorIndex && joinsNouns(tokens, index - 1)) {
      hasObject = false;
      index -= 1;
    } else if (index >= endIndex - 1 && !vocabulary.conjunctions.has(token)) {
      index -= 1;
    } else {
      break;
    }
  }
  return index;
}

import { isCapitalized, isPunctuatedSentence, isPunctuation } from '../../text/tokenLists.js';
import * as vocabulary from '../../vocabulary/en/index.js';
import { getSubject } from '../clauseHeads.js';
import {
  PLURAL_PATTERN,
  findNounPhrase,
  isBaseVerb,
  isComplement,
  isLeadWord,
  isModifier,
  isNominal,
  isPastVerb,
  isPresentOrAuxiliary,
  skipAdverbs,
} from './wordClasses.js';

export const MAX_OBJECT_LENGTH = 7;

const isObjectMarker = (token) => vocabulary.determiners.has(token) || vocabulary.objectPronouns.has(token);

/** Returns whether a word such as "order" or "call" is followed by what a verb would take. */
function takesObject(tokens, index, opensPhrase) {
  const next = tokens[index + 1];
  if (
    !next ||
    vocabulary.nounCompounds.matchAt(tokens, index) ||
    isPresentOrAuxiliary(next) ||
    /^(of|went|from)$/.test(next.value)
  )
    return false;
  const precedesVerb = !opensPhrase && isBaseVerb(next) && isObjectMarker(tokens[index + 2]);
  // A verb of motion takes no bare noun: "head brewer", "drive belt".
  const isAttribute = /^(head|drive|swing)$/.test(tokens[index].value) && next.type === 'word' && isNominal(next);
  const lacksSecondVerb = next.value === 'and' && !isBaseVerb(tokens[skipAdverbs(tokens, index + 2, 1)]);
  if (precedesVerb || isAttribute || lacksSecondVerb || (tokens[index].value === 'come' && next.type === 'time'))
    return false;
  const followingTokens = tokens.slice(index + 1, index + 1 + MAX_OBJECT_LENGTH);
  const timeOffset = followingTokens.findIndex(({ time }) => time?.futureDate);
  const hasDueDate =
    timeOffset >= 0 &&
    !followingTokens
      .slice(0, timeOffset)
      .some(
        (token, offset) =>
          getSubject(token, vocabulary) ||
          isPresentOrAuxiliary(token) ||
          isPunctuation(token) ||
          vocabulary.reminderRequests.matchAt(followingTokens, offset),
      );
  const isHeading =
    /^(call|visit|quote|offer|report|note|order|update|review|stop|draft|price|drop|follow|followup|catch|line|brief|cost)$/.test(
      tokens[index].value,
    );
  const namesCustomer = followingTokens.slice(0, 4).some(({ type }) => type === 'customer');
  const datesVisit = tokens[index].isLineStart && next.time?.pastDate && next.time.role !== 'deadline';
  if (datesVisit && namesCustomer && vocabulary.visitCues.has(tokens[index])) return false;
  if (
    isHeading &&
    (index < 3 && namesCustomer
      ? !hasDueDate || /^(at|with|for|to|on)$/.test(next.value)
      : /^(at|with|to|for|on|:)$/.test(next.value) && !hasDueDate)
  )
    return false;
  const hasObjectMarker =
    isObjectMarker(next) ||
    /^(whether|what|how)$/.test(next.value) ||
    (next.value === 'if' && /^(check|see)$/.test(tokens[index].value));
  const followsDate = tokens[index - 1]?.type === 'time' && !/'s$/.test(tokens[index - 1].raw) && isNominal(next);
  if (opensPhrase || (followsDate && vocabulary.contactVerbs.has(tokens[index])))
    return !isPunctuation(next) && (!isPastVerb(next) || hasDueDate || isNominal(tokens[index + 2]));
  return (
    hasObjectMarker ||
    /^(up|out|back|off|round)$/.test(next.value) ||
    (hasDueDate && (timeOffset > 0 || !isNominal(tokens[index - 1])))
  );
}

/** Returns whether a word such as "check" ends the object of the current clause, as in "arrange a boiler check". */
function endsCompoundNoun(tokens, index, clause) {
  const next = tokens[index + 1];
  if (!isNominal(tokens[index - 1]) || tokens[index - 1].type !== 'word') return false;
  if (isObjectMarker(next)) return false;
  const { startIndex, nounIndex } = findNounPhrase(tokens, index, clause.floorIndex);
  const isObject = clause.hasInfinitive && startIndex === clause.floorIndex && startIndex < nounIndex;
  const endsPhrase =
    next?.type === 'time' ||
    /^(for|at|on|of|to|together|over|across)$/.test(next?.value ?? '') ||
    (next?.value === 'with' && clause.subject === 'speaker');
  return (
    isPunctuatedSentence(tokens) ||
    (isObject &&
      endsPhrase &&
      clause.subject !== 'other' &&
      !vocabulary.motionVerbs.has(tokens[index]) &&
      tokens[index].value !== 'talk')
  );
}

export function isImperative(tokens, index, clause) {
  const token = tokens[index];
  const previousIndex = skipAdverbs(tokens, index - 1, -1);
  const previous = tokens[previousIndex];
  const opensPhrase =
    !previous ||
    isLeadWord(tokens, index - 1) ||
    isLeadWord(tokens, previousIndex) ||
    (/^(second|third|fourth)$/.test(previous.value) && tokens[previousIndex - 1]?.type === 'time') ||
    (previous.type === 'time' && (previousIndex === 0 || isLeadWord(tokens, previousIndex - 1)));
  if (!isBaseVerb(token)) {
    const isUnknownVerb =
      isNominal(token) &&
      token.type === 'word' &&
      !isModifier(token) &&
      !isPastVerb(token) &&
      !/(ing|[^s]s|ly)$/.test(token.value) &&
      !vocabulary.commonNouns.has(token);
    const hasDueDate = () =>
      tokens
        .slice(index + 2, index + MAX_OBJECT_LENGTH)
        .find((other) => other.type === 'time' || isPresentOrAuxiliary(other) || isPastVerb(other))?.time?.futureDate;
    return (
      isUnknownVerb &&
      opensPhrase &&
      /^(the|their|him|her|them)$/.test(tokens[index + 1]?.value ?? '') &&
      Boolean(hasDueDate())
    );
  }
  if (!opensPhrase) {
    const isGoverned =
      /^(to|not|never|don't|you)$/.test(previous.value) ||
      (index === clause.floorIndex &&
        clause.verb &&
        !(
          clause.isPast &&
          (vocabulary.determiners.has(tokens[index + 1]) ||
            vocabulary.objectPronouns.has(tokens[index + 1]) ||
            vocabulary.actionVerbs.has(token))
        )) ||
      tokens.slice(Math.max(0, index - 3), index).some(({ value }) => /^(let|lets|help|make|makes|made)$/.test(value));
    if (
      isGoverned ||
      isCapitalized(token) ||
      (vocabulary.determiners.has(previous) && !/^(her|each|both)$/.test(previous.value))
    )
      return false;
    const { startIndex, nounIndex } = findNounPhrase(tokens, index, clause.floorIndex);
    if (startIndex < nounIndex && PLURAL_PATTERN.test(previous.value) && !isComplement(tokens, startIndex, clause))
      return false;
    if (vocabulary.actionVerbs.has(token)) return true;
    const isAttribute =
      vocabulary.adjectives.has(previous) &&
      !/^(him|them)$/.test(tokens[index + 1]?.value ?? '') &&
      !/^(happy|fine|keen|good|quiet|busy|pleased|interested|urgent|low|short|late|due)$/.test(previous.value);
    const isPrepositional = vocabulary.prepositions.has(previous) && !vocabulary.particles.has(previous);
    if (
      isAttribute ||
      isPrepositional ||
      endsCompoundNoun(tokens, index, clause) ||
      /'s$/.test(previous.value) ||
      (previous.amount === 1 &&
        /^(price|cost|order|drop)$/.test(token.value) &&
        vocabulary.prepositions.has(tokens[index + 1])) ||
      vocabulary.nounCompounds.matchAt(tokens, index - 1)
    )
      return false;
  }
  return vocabulary.actionVerbs.has(token) || takesObject(tokens, index, opensPhrase);
}

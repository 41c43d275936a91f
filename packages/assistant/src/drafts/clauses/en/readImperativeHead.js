import { isCapitalized, isPunctuation } from '../../text/tokenLists.js';
import * as vocabulary from '../../vocabulary/en/index.js';
import { isCommonWord } from '../../vocabulary/index.js';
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

const MAX_OBJECT_LENGTH = 7;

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
  if (tokens[index].value === 'come' && next.type === 'time') return false;
  const followingTokens = tokens.slice(index + 1, index + 1 + MAX_OBJECT_LENGTH);
  const timeOffset = followingTokens.findIndex(({ time }) => time?.futureDate);
  const hasDueDate =
    timeOffset >= 0 &&
    !followingTokens
      .slice(0, timeOffset)
      .some((token) => getSubject(token, vocabulary) || isPresentOrAuxiliary(token) || isPunctuation(token));
  const isHeading =
    /^(call|visit|quote|offer|report|note|order|update|review|stop|draft|price|drop|follow|followup|catch|line|brief|cost)$/.test(
      tokens[index].value,
    );
  const namesCustomer = followingTokens.slice(0, 4).some(({ type }) => type === 'customer');
  if (
    isHeading &&
    (index < 3 && namesCustomer
      ? !hasDueDate || /^(at|with|for|to|on)$/.test(next.value)
      : /^(at|with|to|for|on|:)$/.test(next.value) && !hasDueDate)
  )
    return false;
  const hasObjectMarker = [vocabulary.determiners, vocabulary.objectPronouns].some((words) => words.has(next));
  const followsDate = tokens[index - 1]?.type === 'time' && !/'s$/.test(tokens[index - 1].raw) && isNominal(next);
  if (opensPhrase || (followsDate && vocabulary.contactVerbs.has(tokens[index])))
    return !isPunctuation(next) && (!isPastVerb(next) || hasDueDate || isNominal(tokens[index + 2]));
  return (
    hasObjectMarker ||
    /^(up|out|back|off|round)$/.test(next.value) ||
    (hasDueDate && (timeOffset > 0 || !isNominal(tokens[index - 1])))
  );
}

function isImperative(tokens, index, clause) {
  const token = tokens[index];
  const previousIndex = skipAdverbs(tokens, index - 1, -1);
  const previous = tokens[previousIndex];
  const opensPhrase =
    !previous ||
    isLeadWord(tokens, index - 1) ||
    isLeadWord(tokens, previousIndex) ||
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
      !/^(happy|fine|keen|good|quiet|busy|pleased|interested|urgent|low|short|late|due)$/.test(previous.value);
    const isPrepositional = vocabulary.prepositions.has(previous) && !vocabulary.particles.has(previous);
    if (
      isAttribute ||
      isPrepositional ||
      /'s$/.test(previous.value) ||
      vocabulary.nounCompounds.matchAt(tokens, index - 1)
    )
      return false;
  }
  return vocabulary.actionVerbs.has(token) || takesObject(tokens, index, opensPhrase);
}

export function readImperativeHead(tokens, index, clause) {
  const verbFields = { verb: tokens[index], floorIndex: index + 1, hasInfinitive: true, isProspective: true };
  const followsTo = tokens[index - 1]?.value === 'to' && isBaseVerb(tokens[index]);
  // Minutes name who acts: "Dana to confirm, me to call".
  const isAssigned =
    followsTo &&
    index - 2 >= clause.floorIndex &&
    (index === 2 || isLeadWord(tokens, index - 3) || tokens[index - 3].type === 'time');
  const assignee = isAssigned && tokens[index - 2];
  if (
    assignee &&
    (/^(me|myself|them|him|her|they|customer|client)$/.test(assignee.value) ||
      (isNominal(assignee) && !isCommonWord(assignee, vocabulary) && !vocabulary.deliverables.has(assignee)))
  ) {
    return {
      ...verbFields,
      startIndex: index - 2,
      form: 'imperative',
      subject: /^m(e|yself)$/.test(assignee.value) ? 'speaker' : 'other',
    };
  }
  if (clause.form === 'reminder' && !clause.verb)
    return followsTo || (isBaseVerb(tokens[index]) && !isModifier(tokens[index - 1])) ? verbFields : null;
  const repeatsTo = followsTo && tokens[index - 2]?.value === 'and' && clause.hasInfinitive;
  if (followsTo && !repeatsTo) return { hasInfinitive: true, floorIndex: index + 1 };
  if (!repeatsTo && !isImperative(tokens, index, clause)) return null;
  const startIndex = Math.max(clause.floorIndex, skipAdverbs(tokens, index - 1 - Number(repeatsTo), -1) + 1);
  const joiner = tokens[startIndex - 1]?.value;
  const isHabit =
    /^(they)$/.test(tokens[clause.startIndex]?.value) &&
    !clause.isPast &&
    !vocabulary.auxiliaries.has(clause.verb) &&
    joiner === 'and';
  const isCoordinated =
    (/^(and|or|,)$/.test(joiner ?? '') || tokens[index - 1]?.value === 'then') && (clause.hasInfinitive || isHabit);
  const listEndOffset = tokens
    .slice(index, index + MAX_OBJECT_LENGTH)
    .findIndex(({ type, value }) => type === 'time' || value === 'and');
  const isListed = tokens[index + listEndOffset]?.value === 'and' && isBaseVerb(tokens[index + listEndOffset + 1]);
  const inheritsSubject = isCoordinated && (joiner !== ',' || clause.subject !== 'other' || isListed);
  return {
    ...verbFields,
    startIndex,
    form: 'imperative',
    isCoordinated: inheritsSubject,
    subject: inheritsSubject ? clause.subject : 'speaker',
  };
}

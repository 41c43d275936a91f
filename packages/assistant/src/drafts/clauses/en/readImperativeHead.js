import * as vocabulary from '../../vocabulary/en/index.js';
import { isCommonWord } from '../../vocabulary/index.js';
import { MAX_OBJECT_LENGTH, isImperative } from './isImperative.js';
import { isBaseVerb, isLeadWord, isModifier, isNominal, skipAdverbs } from './wordClasses.js';

const precedesDueDate = (tokens, index) =>
  tokens.slice(index, index + MAX_OBJECT_LENGTH).some(({ time }) => time?.futureDate);

/** Recognises the second verb of "I fixed it and put it back", whose past form equals its base form. */
const continuesPastTense = (tokens, index, clause) =>
  clause.isPast &&
  tokens[index - 1]?.value === 'and' &&
  vocabulary.invariantVerbs.has(tokens[index]) &&
  !precedesDueDate(tokens, index);

/** Recognises the second verb of "they have two vans and run night shifts", but not of "they're keen and call them". */
function continuesHabit(tokens, index, clause) {
  const subject = tokens[clause.startIndex].value;
  if (!/^they('ve|'re)?$/.test(subject) || (clause.isPast && clause.verb.value !== 'got')) return false;
  if (subject === 'they' && !clause.isPast && !vocabulary.auxiliaries.has(clause.verb)) return true;
  const hasDefiniteObject = /^(the|their|him|her|them)$/.test(tokens[index + 1]?.value ?? '');
  return vocabulary.habitVerbs.has(tokens[index]) && !precedesDueDate(tokens, index) && !hasDefiniteObject;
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
    return followsTo || (isBaseVerb(tokens[index]) && (index === clause.floorIndex || !isModifier(tokens[index - 1])))
      ? verbFields
      : null;
  const repeatsTo = followsTo && tokens[index - 2]?.value === 'and' && clause.hasInfinitive;
  if (followsTo && !repeatsTo) return { hasInfinitive: true, floorIndex: index + 1 };
  if (!repeatsTo && !isImperative(tokens, index, clause)) return null;
  if (continuesPastTense(tokens, index, clause)) return null;
  const adverbIndex = skipAdverbs(tokens, index - 1 - Number(repeatsTo), -1) + 1;
  const endsPreviousClause =
    /^(there|here|too|though|again|already|yet)$/.test(tokens[adverbIndex].value) &&
    adverbIndex > 0 &&
    !isLeadWord(tokens, adverbIndex - 1);
  const startIndex = Math.max(clause.floorIndex, adverbIndex + Number(endsPreviousClause));
  const joiner = tokens[startIndex - 1]?.value;
  // In "they will use what they have and call", "call" continues the main clause.
  const resumesMainClause =
    clause.mainClause?.hasInfinitive && (!clause.hasInfinitive || clause.subordinator !== 'that');
  const host = resumesMainClause ? clause.mainClause : clause;
  const isHabit = joiner === 'and' && continuesHabit(tokens, index, clause);
  const isCoordinated =
    (/^(and|or|,)$/.test(joiner ?? '') || tokens[index - 1]?.value === 'then') && (host.hasInfinitive || isHabit);
  const listEndOffset = tokens
    .slice(index, index + MAX_OBJECT_LENGTH)
    .findIndex(({ type, value }) => type === 'time' || value === 'and');
  const isListed = tokens[index + listEndOffset]?.value === 'and' && isBaseVerb(tokens[index + listEndOffset + 1]);
  const inheritsSubject = isCoordinated && (joiner !== ',' || host.subject !== 'other' || isListed);
  return {
    ...verbFields,
    startIndex,
    form: 'imperative',
    isCoordinated: inheritsSubject,
    subject: inheritsSubject ? host.subject : 'speaker',
  };
}

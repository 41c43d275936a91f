import * as vocabulary from '../../vocabulary/en/index.js';
import { isCommonWord } from '../../vocabulary/index.js';
import { MAX_OBJECT_LENGTH, isImperative } from './isImperative.js';
import { isBaseVerb, isLeadWord, isModifier, isNominal, skipAdverbs } from './wordClasses.js';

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
  const isHabit =
    /^(they)$/.test(tokens[clause.startIndex]?.value) &&
    !clause.isPast &&
    !vocabulary.auxiliaries.has(clause.verb) &&
    joiner === 'and';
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

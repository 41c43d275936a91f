import { isPunctuation } from '../../text/tokenLists.js';
import * as vocabulary from '../../vocabulary/de/index.js';
import { findInfinitivePhraseStart, isNoun } from './phraseStarts.js';
import { getInfinitiveKind, isModal } from './verbForms.js';

/** "Die wollen neue Regale morgen Angebot schicken": the modal verb already has its object. */
function isModalComplete(tokens, startIndex, index, clause) {
  const isOtherModal = vocabulary.transitiveModals.has(clause.verb) && clause.subject === 'other';
  const hasFrontedObject =
    tokens[clause.floorIndex - 3]?.value === 'das' && /^(koennen|wollen|duerfen)$/.test(clause.verb?.value ?? '');
  const phraseTokens = tokens.slice(startIndex, index);
  const startsInstruction = phraseTokens.some(
    ({ time }, offset) => time?.futureDate && /^(den|die|das|eine?n?)$/.test(phraseTokens[offset + 1]?.value ?? ''),
  );
  if (hasFrontedObject && startsInstruction) return true;
  const clauseTokens = tokens.slice(clause.floorIndex, index);
  const hasObject = tokens.slice(clause.floorIndex, startIndex).some(isNoun) && phraseTokens.some(isNoun);
  const hasMarker =
    /^(also|deshalb|deswegen|bitte|,)$/.test(tokens[startIndex - 1]?.value ?? '') && startIndex > clause.floorIndex + 1;
  return (
    isOtherModal &&
    (hasObject || hasMarker) &&
    !clauseTokens.some((token) => /^(mir|uns|sich|sein.*)$/.test(token.value))
  );
}

export function readInfinitiveHead(tokens, index, clause) {
  const infinitive = tokens[index];
  const closure = { isClosed: true, expectsVerb: false, floorIndex: index + 1 };
  const continuation = { ...closure, infinitive: clause.infinitive ?? infinitive };
  if (clause.isSubordinate && !clause.verb)
    return { ...continuation, verb: isModal(tokens[index + 1]) ? null : infinitive };
  const hasZu =
    tokens[index - 1]?.value === 'zu' ||
    (getInfinitiveKind(infinitive) === 'separable' &&
      /.zu.{4}/.test(infinitive.value) &&
      !/^dazu/.test(infinitive.value));
  const isAdjacent = index === clause.floorIndex && clause.isClosed && getInfinitiveKind(infinitive) !== 'separable';
  if (isAdjacent || isModal(infinitive) || vocabulary.auxiliaries.has(infinitive) || (hasZu && !clause.infinitive))
    return continuation;
  const phraseIndex = findInfinitivePhraseStart(tokens, index, clause.floorIndex);
  if (clause.expectsVerb && !isModalComplete(tokens, phraseIndex, index, clause)) return continuation;
  const continuesList =
    clause.infinitive &&
    /^(und|oder|sowie|,|dann)$/.test(tokens[clause.floorIndex].value) &&
    index - clause.floorIndex < 14;
  const isHeading =
    !clause.verb &&
    clause.startIndex > 0 &&
    index - clause.floorIndex < 12 &&
    !tokens
      .slice(clause.floorIndex, index)
      .some((token) => isPunctuation(token) || token.type === 'money' || vocabulary.negations.has(token));
  const isSentence =
    clause.form === 'fragment' &&
    clause.floorIndex === 0 &&
    /^[.!]$/.test(tokens.at(-1).value) &&
    !tokens.slice(0, index).some(isPunctuation);
  const startIndex =
    continuesList || isHeading || isSentence
      ? clause.floorIndex + Number(tokens[clause.floorIndex].value === ',')
      : phraseIndex;
  const subject = (continuesList && (clause.mainClause?.infinitive ? clause.mainClause : clause).subject) || 'speaker';
  return {
    ...closure,
    startIndex,
    form: 'imperative',
    infinitive,
    subject,
    isCoordinated: Boolean(continuesList),
    isSubordinate: hasZu && !continuesList,
  };
}

/** Reads "die Rechnung nicht vergessen", where the task precedes the reminder. */
export function readTrailingReminderHead(tokens, index, clause) {
  const [infinitive, next] = [tokens[index + 1], tokens[index + 2]];
  if (tokens[index].value !== 'nicht' || infinitive?.value !== 'vergessen' || clause.expectsVerb) return null;
  const isFinal =
    !next || /^[.!;]$/.test(next.value) || vocabulary.conjunctions.has(next) || vocabulary.discourseMarkers.has(next);
  const startIndex = findInfinitivePhraseStart(tokens, index, clause.floorIndex);
  const closure = { endIndex: index + 2, floorIndex: index + 2, isClosed: true };
  return isFinal && startIndex < index
    ? { ...closure, startIndex, form: 'imperative', subject: 'speaker', infinitive }
    : null;
}

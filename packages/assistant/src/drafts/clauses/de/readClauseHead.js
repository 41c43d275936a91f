// A German main clause has its finite verb in second position, so each finite verb marks a clause that starts
// one constituent earlier.
import { isPunctuation } from '../../text/tokenLists.js';
import * as vocabulary from '../../vocabulary/de/index.js';
import { getSubject, readAppointmentHead, readReminderHead } from '../clauseHeads.js';
import { classifyVerb } from './classifyVerb.js';
import { findExtendedPhraseStart, findInfinitivePhraseStart, findNounPhraseStart, isNoun } from './phraseStarts.js';
import { getInfinitiveKind, isFiniteForm, isFirstPersonForm, isModal, isPastForm } from './verbForms.js';

const SPEAKER_VERB_PATTERN = /^(muss|muesste|soll|sollte|werde?|habe?|bin)$/;
const MAX_RELATIVE_CLAUSE_LENGTH = 8;

function readSubordinateHead(tokens, index, clause) {
  const [token, next] = [tokens[index], tokens[index + 1]];
  const subject = getSubject(next, vocabulary);
  const isRelative =
    /^(die|das|den|dem|der)$/.test(token.value) &&
    subject &&
    !isFiniteForm(tokens[index - 1]) &&
    index > clause.floorIndex;
  if (/^(wenn|falls)$/.test(token.value) && /^(nicht|ja|noetig|moeglich)$/.test(next?.value ?? ''))
    return { endIndex: index + 2 };
  const isAmbiguous = /^(wie|was|wo|wer|damit)$/.test(token.value);
  const opensClause =
    !isAmbiguous ||
    (subject && !isFiniteForm(tokens[index + 2])) ||
    vocabulary.determiners.has(next) ||
    /^viele?$/.test(next?.value ?? '') ||
    (subject && clause.isClosed);
  if (!isRelative && !(vocabulary.subordinators.has(token) && opensClause)) return null;
  if (isRelative) {
    const verbOffset = tokens.slice(index + 2, index + MAX_RELATIVE_CLAUSE_LENGTH).findIndex(isFiniteForm);
    const isMainClause = verbOffset === 0 && subject === 'speaker';
    if (isMainClause || verbOffset < 0) return null;
    if (!clause.isClosed) return { endIndex: index + verbOffset + 3 };
  }
  return {
    startIndex: index,
    floorIndex: index + (subject ? 2 : 1),
    form: 'finite',
    isSubordinate: true,
    subordinator: token.value,
    subject: subject ?? 'other',
  };
}

/** Returns the start of the constituent before the finite verb at `index`, and the subject that it implies. */
function readPrefield(tokens, index, clause) {
  const [previous, verb, next] = [tokens[index - 1], tokens[index], tokens[index + 1]];
  const { floorIndex } = clause;
  const allowsSpeaker = SPEAKER_VERB_PATTERN.test(verb.value) || (isFirstPersonForm(verb) && !isModal(verb));
  const elidedSubject =
    allowsSpeaker && !/^(der|herr|frau|unser|unsere|sein|seine)$/.test(next?.value ?? '') ? 'speaker' : 'other';
  const emptyPrefield = { startIndex: index, subject: elidedSubject, isElided: true };
  if (index <= floorIndex || isPunctuation(previous)) return emptyPrefield;
  if (vocabulary.earlierDateCues.matchAt(tokens, index - 2)) return { ...emptyPrefield, startIndex: index - 2 };
  if (vocabulary.conjunctions.has(previous))
    return { ...emptyPrefield, subject: clause.subject ?? elidedSubject, isCoordinated: true };
  const isSingleWord =
    [vocabulary.determiners, vocabulary.frontedAdverbs].some((words) => words.has(previous)) ||
    (/^(denen|ihm)$/.test(previous.value) && !vocabulary.prepositions.has(tokens[index - 2]));
  if (getSubject(previous, vocabulary) || isSingleWord)
    return { startIndex: index - 1, subject: getSubject(previous, vocabulary) ?? 'other' };
  const isInverted = Boolean(getSubject(next, vocabulary));
  if (previous.type === 'time') {
    if (!clause.verb && !isInverted && vocabulary.appointmentCues.has(tokens[index - 2]))
      return { startIndex: floorIndex, subject: 'other' };
    return isInverted || !allowsSpeaker || vocabulary.subjectDeterminers.has(next)
      ? { startIndex: index - 1, subject: 'other' }
      : emptyPrefield;
  }
  const startIndex = findExtendedPhraseStart(
    tokens,
    index,
    clause.verb && !clause.isClosed && !isInverted ? Math.min(index - 1, floorIndex + 1) : floorIndex,
  );
  const phraseIndex = findNounPhraseStart(tokens, index, floorIndex);
  const isComplement =
    vocabulary.prepositions.has(tokens[startIndex]) ||
    (clause.verb &&
      !clause.isClosed &&
      !tokens.slice(floorIndex, phraseIndex).some((token) => !vocabulary.adverbs.has(token)));
  const isOnlySpeakerForm = allowsSpeaker && !isModal(verb);
  if (startIndex === index || (!isInverted && (isComplement || isOnlySpeakerForm))) return emptyPrefield;
  return { startIndex: Math.min(startIndex, phraseIndex), subject: 'other' };
}

function readFiniteHead(tokens, index, clause) {
  const verb = tokens[index];
  const verbFields = { verb, isPast: isPastForm(verb), floorIndex: index + 1 };
  if (clause.isSubordinate && !clause.verb) return { ...verbFields, isClosed: true };
  const prefield = readPrefield(tokens, index, clause);
  const hasOwnSubject = prefield.startIndex < index && /^(ich|wir|er|man)$/.test(tokens[index - 1].value);
  const hasObjectPronoun =
    /^(sie|es)$/.test(tokens[index + 1]?.value ?? '') &&
    (isFirstPersonForm(verb) || /^(habe?|werde?)$/.test(verb.value));
  const invertedSubject = hasOwnSubject || hasObjectPronoun ? null : getSubject(tokens[index + 1], vocabulary);
  const inversion = invertedSubject && { subject: invertedSubject, isElided: false, floorIndex: index + 2 };
  return { form: 'finite', ...verbFields, expectsVerb: isModal(verb), ...prefield, ...inversion };
}

/** "Die wollen neue Regale morgen Angebot schicken": the modal verb already has its object. */
function isModalComplete(tokens, startIndex, index, clause) {
  const isOtherModal = vocabulary.transitiveModals.has(clause.verb) && clause.subject === 'other';
  const clauseTokens = tokens.slice(clause.floorIndex, index);
  const hasObject =
    tokens.slice(clause.floorIndex, startIndex).some(isNoun) && tokens.slice(startIndex, index).some(isNoun);
  const hasMarker =
    /^(also|deshalb|deswegen|bitte|,)$/.test(tokens[startIndex - 1]?.value ?? '') && startIndex > clause.floorIndex + 1;
  return (
    isOtherModal &&
    (hasObject || hasMarker) &&
    !clauseTokens.some((token) => /^(mir|uns|sich|sein.*)$/.test(token.value))
  );
}

function readInfinitiveHead(tokens, index, clause) {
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
  const subject = continuesList ? clause.subject : 'speaker';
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
function readTrailingReminderHead(tokens, index, clause) {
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

/** Implements the `readClauseHead` contract of `splitClauses` for German. */
export function readGermanClauseHead(tokens, index, clause) {
  const trailingReminder = readTrailingReminderHead(tokens, index, clause);
  if (trailingReminder) return trailingReminder;
  const reminder = readReminderHead(tokens, index, clause, vocabulary);
  if (reminder) return { ...reminder, expectsVerb: true };
  const subordinate = readSubordinateHead(tokens, index, clause);
  if (subordinate) return subordinate;
  const role = classifyVerb(tokens, index, clause);
  if (role === 'participle') return { isClosed: true, isPast: !clause.expectsVerb, floorIndex: index + 1 };
  if (role === 'infinitive') return readInfinitiveHead(tokens, index, clause);
  if (role !== 'finite') return readAppointmentHead(tokens, index, clause, vocabulary);
  // "Anrufen muss ich nicht": the infinitive before the modal verb is part of its clause.
  const isFronted =
    clause.form === 'imperative' &&
    index === clause.floorIndex &&
    /^(ich|wir|er|sie|man|die|der)$/.test(tokens[index + 1]?.value ?? '') &&
    (isModal(tokens[index]) || /^brauch/.test(tokens[index].value));
  const head = readFiniteHead(tokens, index, clause);
  return isFronted ? { ...head, startIndex: undefined, expectsVerb: false } : head;
}

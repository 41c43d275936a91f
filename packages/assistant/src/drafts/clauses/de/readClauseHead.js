// A German main clause has its finite verb in second position, so each finite verb marks a clause that starts
// one constituent earlier.
import { isPunctuatedSentence, isPunctuation } from '../../text/tokenLists.js';
import * as vocabulary from '../../vocabulary/de/index.js';
import { getSubject, readAppointmentHead, readReminderHead } from '../clauseHeads.js';
import { classifyVerb } from './classifyVerb.js';
import { findExtendedPhraseStart, findNounPhraseStart } from './phraseStarts.js';
import { readInfinitiveHead, readTrailingReminderHead } from './readInfinitiveHead.js';
import { isFiniteForm, isFirstPersonForm, isInvertedVerb, isModal, isPastForm } from './verbForms.js';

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
    (vocabulary.determiners.has(next) && !(token.value === 'wie' && /^(ein|ne)/.test(next.value))) ||
    /^viele?$/.test(next?.value ?? '') ||
    (clause.isClosed && (subject || (clause.infinitive && index === clause.floorIndex && token.value !== 'wie')));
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
  if (
    index - 2 >= floorIndex &&
    vocabulary.objectPronouns.has(previous) &&
    vocabulary.prepositions.has(tokens[index - 2]) &&
    getSubject(next, vocabulary)
  )
    return { startIndex: index - 2, subject: 'other' };
  const isSingleWord =
    [vocabulary.determiners, vocabulary.frontedAdverbs].some((words) => words.has(previous)) ||
    (/^(denen|ihm)$/.test(previous.value) && !vocabulary.prepositions.has(tokens[index - 2]));
  if (getSubject(previous, vocabulary) || isSingleWord)
    return { startIndex: index - 1, subject: getSubject(previous, vocabulary) ?? 'other' };
  const isInverted = Boolean(getSubject(next, vocabulary));
  if (previous.type === 'time') {
    if (/^vo[mn]$/.test(previous.parts[0].value) && !isInverted) return emptyPrefield;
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
    (vocabulary.prepositions.has(tokens[startIndex]) && (startIndex > 0 || allowsSpeaker)) ||
    (clause.verb &&
      !clause.isClosed &&
      !tokens.slice(floorIndex, phraseIndex).some((token) => !vocabulary.adverbs.has(token)));
  const isOnlySpeakerForm = allowsSpeaker && !isModal(verb);
  if (startIndex === index || (!isInverted && (isComplement || isOnlySpeakerForm))) return emptyPrefield;
  const opensSentence =
    !clause.verb &&
    !clause.isClosed &&
    floorIndex === 0 &&
    isPunctuatedSentence(tokens) &&
    !tokens.slice(0, index).some((token) => isPunctuation(token) || token.type === 'customer');
  return { startIndex: opensSentence ? 0 : Math.min(startIndex, phraseIndex), subject: 'other' };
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
  return {
    form: 'finite',
    ...verbFields,
    expectsVerb: isModal(verb) || /^lasse?$/.test(verb.value),
    ...prefield,
    ...inversion,
  };
}

/** Implements the `readClauseHead` contract of `splitClauses` for German. */
export function readGermanClauseHead(tokens, index, clause) {
  const trailingReminder = readTrailingReminderHead(tokens, index, clause);
  if (trailingReminder) return trailingReminder;
  const reminder = readReminderHead(tokens, index, clause, vocabulary);
  if (reminder) return { ...reminder, expectsVerb: true };
  const subordinate = readSubordinateHead(tokens, index, clause);
  if (subordinate) return subordinate;
  // "Weil es schäumt das prüf ich": an inverted subject starts a main clause even if the last verb went unrecognised.
  if (clause.isSubordinate && !clause.verb && index > clause.floorIndex && isInvertedVerb(tokens, index))
    return readFiniteHead(tokens, index, { ...clause, isSubordinate: false, isClosed: true });
  const role = classifyVerb(tokens, index, clause);
  if (role === 'participle') return { isClosed: true, isPast: !clause.expectsVerb, floorIndex: index + 1 };
  if (role === 'infinitive') return readInfinitiveHead(tokens, index, clause);
  if (role !== 'finite') return readAppointmentHead(tokens, index, clause, vocabulary);
  // "Anrufen muss ich nicht": the infinitive before the modal verb is part of its clause.
  const isFronted =
    clause.form === 'imperative' &&
    index === clause.floorIndex &&
    /^(ich|wir|er|sie|man|die|der)$/.test(tokens[index + 1]?.value ?? '') &&
    (isModal(tokens[index]) || /^(brauch|tu[ent]?$)/.test(tokens[index].value));
  const head = readFiniteHead(tokens, index, clause);
  return isFronted ? { ...head, startIndex: undefined, expectsVerb: false } : head;
}

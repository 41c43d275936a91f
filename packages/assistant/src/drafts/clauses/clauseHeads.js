import { isPunctuatedSentence, isPunctuation } from '../text/tokenLists.js';

const MAX_APPOINTMENT_LENGTH = 6;

/** Returns `speaker`, `team` or `other` for a subject pronoun, else null. */
export function getSubject(token, { speakerPronouns, teamPronouns, otherPronouns }) {
  if (speakerPronouns.has(token)) return 'speaker';
  if (teamPronouns.has(token)) return 'team';
  return otherPronouns.has(token) ? 'other' : null;
}

/** Reads "remind me", "to do" and the like, but not the noun of "send a reminder" or "no action". */
export function readReminderHead(tokens, index, clause, vocabulary) {
  const previous = tokens[index - 1];
  const isListHeading =
    tokens[index].value === 'to' &&
    tokens[index + 1]?.value === 'do' &&
    (vocabulary.actionVerbs.has(tokens[index + 2]) ||
      (previous?.type !== 'word' && vocabulary.ambiguousVerbs?.has(tokens[index + 2])));
  const endIndex = vocabulary.reminderLeads.matchAt(tokens, index) || (isListHeading && index + 2);
  if (!endIndex) return null;
  const { determiners, negations, prepositions, auxiliaries, reminderRequests } = vocabulary;
  const endsVerb = vocabulary.lang === 'de' && /^(an|aus|ab|vor|nach|durch|mit)$/.test(previous?.value ?? '');
  const isGoverned =
    (!endsVerb && [determiners, negations, prepositions, auxiliaries].some((words) => words.has(previous))) ||
    vocabulary.reminderNounPrefixes.has(previous);
  const continuesClause = clause.expectsVerb && clause.subject === 'speaker' && clause.form !== 'reminder';
  if (
    (isGoverned || continuesClause) &&
    !reminderRequests.matchAt(tokens, index) &&
    (endIndex - index < 3 || continuesClause)
  )
    return null;
  return {
    startIndex: index,
    endIndex,
    floorIndex: endIndex,
    form: 'reminder',
    subject: 'speaker',
    leadTokens: tokens.slice(index, endIndex),
  };
}

/** Reads the start of a verbless note such as "next visit on Monday" that follows another clause without a pause. */
export function readAppointmentHead(tokens, index, clause, vocabulary) {
  const { appointmentCues, appointmentModifiers, determiners, prepositions, adjectives, auxiliaries } = vocabulary;
  const nounIndex = appointmentModifiers.matchAt(tokens, index) || index;
  const isDeliverable =
    vocabulary.deliverables.has(tokens[index]) &&
    (clause.isClosed ||
      isPunctuation(tokens[index - 1]) ||
      tokens[index - 1]?.type === 'time' ||
      (vocabulary.dispatchParticles.has(tokens[index - 1]) && !clause.verb));
  const endIndex =
    (isDeliverable || appointmentCues.has(tokens[nounIndex])) && !auxiliaries.has(tokens[nounIndex])
      ? nounIndex + 1
      : 0;
  if (
    !endIndex ||
    !(clause.verb || clause.isClosed || tokens.slice(clause.startIndex, index).some(({ time }) => time?.futureDate)) ||
    (index === clause.floorIndex && !clause.isClosed) ||
    clause.expectsVerb
  )
    return null;
  const isGoverned =
    [determiners, prepositions, adjectives, vocabulary.conjunctions].some((words) => words.has(tokens[index - 1])) ||
    (determiners.has(tokens[index - 2]) && nounIndex === index);
  const continuesNoun =
    nounIndex === index &&
    tokens[index - 1].type === 'word' &&
    !clause.isClosed &&
    (isPunctuatedSentence(tokens) ||
      (clause.hasInfinitive && index === clause.floorIndex + 1 && !vocabulary.deliverables.has(tokens[index - 1])));
  const followingTokens = tokens.slice(endIndex, endIndex + MAX_APPOINTMENT_LENGTH);
  const hasDate = followingTokens.find(
    (token) =>
      token.time ||
      auxiliaries.has(token) ||
      getSubject(token, vocabulary) ||
      (isDeliverable && (vocabulary.conjunctions.has(token) || vocabulary.actionVerbs.has(token))),
  )?.time?.futureDate;
  return hasDate && !isGoverned && !continuesNoun ? { startIndex: index, endIndex, form: 'fragment' } : null;
}

import { filterByType } from '../text/tokenLists.js';
import { isDueDay } from './dueTimes.js';

/** A possessive marks an event as the customer's own, unless it only locates it: "demo at their site". */
function isForeignEvent(tokens, { subject }, { foreignEventCues, locativePrepositions }) {
  return tokens.some(
    (_, index) =>
      foreignEventCues.matchAt(tokens, index) && !(subject !== 'other' && locativePrepositions.has(tokens[index - 1])),
  );
}

function isAppointment(clause, isFirstClause, vocabulary) {
  // In "they will call" the cue word is the customer's action.
  const tokens = clause.tokens.filter(
    (token) => token !== clause.verb || clause.subject !== 'other' || !vocabulary.appointmentCues.has(token),
  );
  const day = tokens.find(isDueDay);
  const isTimedNote = clause.form === 'fragment' && day?.time.clock && tokens.some((token) => token.type === 'word');
  if (!day || day.time.isVague || !(isTimedNote || vocabulary.appointmentCues.occursIn(tokens)) || clause.isSubordinate)
    return false;
  // "She's back on Monday" is the end of an absence.
  const backIndex = tokens.findIndex(({ value }) => value === 'back');
  if (backIndex > 0 && vocabulary.personPronouns.has(tokens[backIndex - 1]) && clause.subject === 'other') return false;
  const isFollowUp = vocabulary.followUpCues.occursIn(tokens);
  const isAgreed = vocabulary.agreementCues.occursIn(tokens);
  const isAttended =
    vocabulary.participationCues.occursIn(tokens) ||
    (!/^(their|his|her|he|she|they)/.test(tokens[0].value) &&
      tokens.some(({ value }, index) => value === 'with' && vocabulary.thirdPersonPossessives.has(tokens[index + 1])) &&
      clause.subject !== 'other');
  const canBeThisVisit =
    day.time.pastDate &&
    (isFirstClause || filterByType(tokens, 'customer').length > 0 || day.time.pastDate === day.time.futureDate);
  if (isForeignEvent(tokens, clause, vocabulary) && !isAttended && !isFollowUp) return false;
  return isAgreed || (!clause.isPast && !canBeThisVisit);
}

/** Reads a task that no first-person verb expresses: an obligation, a promise, an appointment or a customer's request. */
export function readImpliedAction(clause, tokens, { vocabulary, type, isFirstClause, followsTask }) {
  if (vocabulary.negations.occursIn(tokens) || (followsTask && vocabulary.ownershipCues.occursIn(tokens))) return null;
  const action = { titleTokens: tokens, isImplied: true };
  const hasPrice = filterByType(tokens, 'money').length > 0;
  const isSpeakerRecipient = tokens.some(
    ({ value }, index) => vocabulary.teamObjects.has({ value }) && !vocabulary.agentPrepositions.has(tokens[index - 1]),
  );
  const isPast = clause.isPast && !vocabulary.passiveAuxiliaries.has(clause.verb);
  if ([tokens, clause.tokens].some(vocabulary.obligationCues.occursIn) && !isPast && !hasPrice && !isSpeakerRecipient)
    return action;
  if (vocabulary.promiseCues.occursIn(tokens)) return { ...action, isTentative: true, needsObject: true };
  const isOfferItem = type === 'offer' && (hasPrice || vocabulary.serviceWords.occursIn(tokens));
  if (!isOfferItem && isAppointment(clause, isFirstClause, vocabulary)) return { ...action, isAppointment: true };
  const isListEntry =
    followsTask && clause.form === 'fragment' && !clause.isPast && clause.tokens.some(isDueDay) && clause.opensSentence;
  if (
    isListEntry &&
    type !== 'offer' &&
    !isForeignEvent(tokens, clause, vocabulary) &&
    !vocabulary.serviceWords.occursIn(tokens)
  )
    return action;
  const deliverable =
    isSpeakerRecipient || tokens.some(vocabulary.speakerRecipients.has) ? null : vocabulary.deliverables.findIn(tokens);
  const hasDeadline =
    vocabulary.earlierDateCues.occursIn(tokens) ||
    clause.tokens.some(
      (token) => isDueDay(token) && (token.time.role === 'deadline' || vocabulary.dispatchParticles.occursIn(tokens)),
    );
  if (clause.form === 'fragment')
    return hasDeadline &&
      !clause.isPast &&
      !hasPrice &&
      !vocabulary.validityCues.occursIn(clause.tokens) &&
      (deliverable || vocabulary.urgencyCues.occursIn(tokens))
      ? action
      : null;
  if (!deliverable) return null;
  const necessity = vocabulary.necessityCues.findIn(tokens);
  if (
    hasDeadline &&
    (necessity?.startIndex > deliverable.startIndex ||
      (necessity && /^(unser|mein)e?$/.test(tokens[deliverable.startIndex - 1]?.value ?? ''))) &&
    !hasPrice &&
    !vocabulary.validityCues.occursIn(clause.tokens)
  )
    return action;
  if (type === 'offer') return null;
  const hasOwnAction =
    (clause.infinitive && !vocabulary.receivingVerbs.has(clause.infinitive)) ||
    (clause.hasInfinitive && !vocabulary.receivingVerbs.has(clause.verb) && !vocabulary.requestVerbs.has(clause.verb));
  const isRequest =
    clause.subject === 'other' && vocabulary.requestVerbs.occursIn(tokens.slice(0, deliverable.startIndex));
  return isRequest && !hasOwnAction ? { ...action, isTentative: true, needsDueDate: true } : null;
}

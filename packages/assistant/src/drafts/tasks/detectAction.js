import { getInfinitiveKind } from '../clauses/de/verbForms.js';
import { filterByType, isPunctuation, skipPhrases } from '../text/tokenLists.js';
import { isDueDay, selectDueTokens } from './dueTimes.js';
import { readEnglishAction } from './readEnglishAction.js';
import { readGermanAction } from './readGermanAction.js';
import { hasObject } from './taskTitle.js';

const ACTION_READERS = { en: readEnglishAction, de: readGermanAction };

/** Returns whether `action` states what the offer contains, as "we'll deliver on Monday" and "add ten boxes" do. */
function isOfferTerm(action, clause, dueTokens, vocabulary) {
  if (clause.form === 'reminder') return false;
  const verb = { value: action.verb ?? '' };
  if (vocabulary.deliveryVerbs.has(verb) && (clause.subject === 'team' || clause.form === 'imperative')) return true;
  if (vocabulary.validityCues.occursIn(clause.tokens.slice(0, 4))) return true;
  const dueIndex = clause.tokens.indexOf(dueTokens[0]);
  if (dueIndex >= 0)
    return vocabulary.validityCues.occursIn(clause.tokens.slice(Math.max(0, dueIndex - 1), dueIndex + 1));
  const isNecessary =
    vocabulary.necessityCues.occursIn(clause.tokens) && clause.subject === 'speaker' && !clause.isElided;
  const hasFigure = clause.tokens.some(({ amount }) => amount !== undefined);
  return !isNecessary && (hasFigure || clause.subject === 'team' || vocabulary.termVerbs.has(verb));
}

/** A bare verb without a subject or a date is often a noun, or the verb of a statement that was split wrongly. */
function isDoubtfulInstruction(action, clause, previousClause, vocabulary) {
  const { form, tokens, infinitive, verb, opensSentence } = clause;
  if (form !== 'imperative') return false;
  const isSetOff =
    opensSentence ||
    isPunctuation(previousClause.tokens.at(-1)) ||
    skipPhrases(tokens, 0, [vocabulary.conjunctions, vocabulary.discourseMarkers]) > 0;
  const isComplete =
    clause.hasObjectClause ||
    hasObject(action, vocabulary) ||
    vocabulary.contactVerbs.has({ value: action.verb }) ||
    vocabulary.objectPronouns.occursIn(tokens);
  if (!infinitive)
    return (
      (!isSetOff && !isComplete) ||
      (!previousClause && !vocabulary.actionVerbs.has(verb) && !vocabulary.contactVerbs.has(verb))
    );
  const next = tokens[skipPhrases(tokens, tokens.indexOf(infinitive) + 1, [vocabulary.adverbs])];
  const continuesAfterVerb =
    !isPunctuation(tokens[tokens.indexOf(infinitive) + 1]) &&
    (vocabulary.determiners.has(next) || next?.type === 'number' || vocabulary.adjectives.has(next));
  return (!isSetOff && !isComplete) || (continuesAfterVerb && getInfinitiveKind(infinitive) !== 'separable');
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
  if (vocabulary.foreignEventCues.occursIn(tokens) && !isAttended && !isFollowUp) return false;
  return isAgreed || (!clause.isPast && !canBeThisVisit);
}

/** Reads a task that no first-person verb expresses: an obligation, a promise, an appointment or a customer's request. */
function readImpliedAction(clause, tokens, { vocabulary, type, isFirstClause, followsTask }) {
  if (vocabulary.negations.occursIn(tokens)) return null;
  const action = { titleTokens: tokens, isImplied: true };
  const hasPrice = filterByType(tokens, 'money').length > 0;
  const isOwedToSpeaker = tokens.some(
    ({ value }, index) => vocabulary.teamObjects.has({ value }) && !vocabulary.agentPrepositions.has(tokens[index - 1]),
  );
  const isPast = clause.isPast && !vocabulary.passiveAuxiliaries.has(clause.verb);
  if ([tokens, clause.tokens].some(vocabulary.obligationCues.occursIn) && !isPast && !hasPrice && !isOwedToSpeaker)
    return action;
  if (vocabulary.promiseCues.occursIn(tokens)) return { ...action, isTentative: true, needsObject: true };
  const isOfferItem = type === 'offer' && (hasPrice || vocabulary.serviceWords.occursIn(tokens));
  if (!isOfferItem && isAppointment(clause, isFirstClause, vocabulary)) return { ...action, isAppointment: true };
  const isListEntry =
    followsTask && clause.form === 'fragment' && !clause.isPast && clause.tokens.some(isDueDay) && clause.opensSentence;
  if (
    isListEntry &&
    type !== 'offer' &&
    !vocabulary.foreignEventCues.occursIn(tokens) &&
    !vocabulary.serviceWords.occursIn(tokens)
  )
    return action;
  const deliverable =
    isOwedToSpeaker || tokens.some(vocabulary.speakerRecipients.has) ? null : vocabulary.deliverables.findIn(tokens);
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

/**
 * Returns the task in `clause` as `{ verb, titleTokens, dueTokens }`, or null. A task that `isTentative` gives way
 * to an explicit one that follows it.
 */
export function detectAction(clause, previousClause, { vocabulary, type, followsTask }) {
  const dueTokens = selectDueTokens(clause.tokens);
  const tokens = clause.tokens.filter((token) => !dueTokens.includes(token));
  if (clause.isSubordinate && previousClause && vocabulary.counterfactualCues.occursIn(previousClause.tokens.slice(-4)))
    return null;
  const explicitAction = ACTION_READERS[vocabulary.lang](clause, tokens, previousClause);
  if (explicitAction && type === 'offer' && isOfferTerm(explicitAction, clause, dueTokens, vocabulary)) return null;
  // "Will get back to me": a left-out subject is not the speaker if the speaker is the object.
  if (explicitAction && clause.isElided && vocabulary.otherSubjectCues.occursIn(tokens)) return null;
  if (
    explicitAction &&
    dueTokens.length === 0 &&
    !followsTask &&
    isDoubtfulInstruction(explicitAction, clause, previousClause, vocabulary)
  )
    return null;
  const isOverdueAction =
    !explicitAction &&
    !followsTask &&
    previousClause?.subject === 'speaker' &&
    vocabulary.pendingCues.occursIn(previousClause.tokens) &&
    vocabulary.dueDateLeads.occursIn(clause.tokens);
  if (isOverdueAction) return { titleTokens: previousClause.tokens, isImplied: true, dueTokens };
  const action =
    explicitAction ??
    readImpliedAction(clause, tokens, { vocabulary, type, followsTask, isFirstClause: !previousClause });
  return action && (dueTokens.length > 0 || !action.needsDueDate) ? { ...action, dueTokens } : null;
}

import { filterByType } from '../text/tokenLists.js';
import { isDueDay, selectDueTokens } from './dueTimes.js';
import { readEnglishAction } from './readEnglishAction.js';
import { readGermanAction } from './readGermanAction.js';

const ACTION_READERS = { en: readEnglishAction, de: readGermanAction };

/** Returns whether `action` states what the offer contains, as "we'll deliver on Monday" and "add ten boxes" do. */
function isOfferTerm(action, clause, dueTokens, vocabulary) {
  if (clause.form === 'reminder') return false;
  const verb = { value: action.verb ?? '' };
  if (vocabulary.deliveryVerbs.has(verb) && (clause.subject === 'team' || clause.form === 'imperative')) return true;
  if (vocabulary.validityCues.occursIn(clause.tokens.slice(0, 4))) return true;
  if (dueTokens.length > 0) return false;
  const isNecessary =
    vocabulary.necessityCues.occursIn(clause.tokens) && clause.subject === 'speaker' && !clause.isElided;
  const hasFigure = clause.tokens.some(({ amount }) => amount !== undefined);
  return !isNecessary && (hasFigure || clause.subject === 'team' || vocabulary.termVerbs.has(verb));
}

function isAppointment(clause, isFirstClause, vocabulary) {
  const { tokens } = clause;
  const day = tokens.find(isDueDay);
  if (!day || day.time.isVague || !vocabulary.appointmentCues.occursIn(tokens) || clause.isSubordinate) return false;
  const isFollowUp = vocabulary.followUpCues.occursIn(tokens);
  const isAgreed = vocabulary.agreementCues.occursIn(tokens);
  const isAttended = vocabulary.participationCues.occursIn(tokens);
  const canBeThisVisit =
    day.time.pastDate &&
    (isFirstClause || filterByType(tokens, 'customer').length > 0 || day.time.pastDate === day.time.futureDate);
  if (vocabulary.foreignEventCues.occursIn(tokens) && !isAttended && !isFollowUp) return false;
  return isAgreed || (!clause.isPast && !canBeThisVisit);
}

/** Reads a task that no first-person verb expresses: an obligation, a promise, an appointment or a customer's request. */
function readImpliedAction(clause, tokens, { vocabulary, type, isFirstClause }) {
  if (vocabulary.negations.occursIn(tokens)) return null;
  const action = { titleTokens: tokens, isImplied: true };
  const hasPrice = filterByType(tokens, 'money').length > 0;
  if (vocabulary.obligationCues.occursIn(tokens) && !clause.isPast && !hasPrice) return action;
  if (vocabulary.promiseCues.occursIn(tokens)) return { ...action, isTentative: true, needsObject: true };
  const isOfferItem = type === 'offer' && (hasPrice || vocabulary.serviceWords.occursIn(tokens));
  if (!isOfferItem && isAppointment(clause, isFirstClause, vocabulary)) return { ...action, isAppointment: true };
  const isRequest = type !== 'offer' && clause.subject === 'other' && vocabulary.deliverableRequests.occursIn(tokens);
  return isRequest && !clause.infinitive && !clause.hasInfinitive
    ? { ...action, isTentative: true, needsDueDate: true }
    : null;
}

/**
 * Returns the task in `clause` as `{ verb, titleTokens, dueTokens }`, or null. A task that `isTentative` gives way
 * to an explicit one that follows it.
 */
export function detectAction(clause, previousClause, { vocabulary, type }) {
  const dueTokens = selectDueTokens(clause.tokens);
  const tokens = clause.tokens.filter((token) => !dueTokens.includes(token));
  const explicitAction = ACTION_READERS[vocabulary.lang](clause, tokens, previousClause);
  if (explicitAction && type === 'offer' && isOfferTerm(explicitAction, clause, dueTokens, vocabulary)) return null;
  // "Will get back to me": a left-out subject is not the speaker if the speaker is the object.
  if (explicitAction && clause.isElided && vocabulary.otherSubjectCues.occursIn(tokens)) return null;
  const action =
    explicitAction ?? readImpliedAction(clause, tokens, { vocabulary, type, isFirstClause: !previousClause });
  return action && (dueTokens.length > 0 || !action.needsDueDate) ? { ...action, dueTokens } : null;
}

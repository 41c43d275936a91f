import { getInfinitiveKind } from '../clauses/de/verbForms.js';
import { isFigure, isPunctuation, skipPhrases } from '../text/tokenLists.js';
import { selectDueTokens } from './dueTimes.js';
import { readEnglishAction } from './readEnglishAction.js';
import { readGermanAction } from './readGermanAction.js';
import { readImpliedAction } from './readImpliedAction.js';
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

/** Returns whether an undated `action` only states a price or a discount, as "don't forget the 10% discount" does. */
function statesOfferFigure({ verb }, { tokens }, previousClause, vocabulary) {
  const { discountCues, serviceWords, termVerbs, forgetVerbs, topicCues } = vocabulary;
  // In "10 % Rabatt nicht vergessen" the figure ends the previous clause.
  const continuesFigure = [discountCues, serviceWords].some((words) => words.has(tokens[0]));
  const hasFigure = [...((continuesFigure && previousClause?.tokens.slice(-1)) || []), ...tokens].some(isFigure);
  const isTermVerb = !verb || [termVerbs, discountCues, forgetVerbs].some((verbs) => verbs.has({ value: verb }));
  const createsDocument = /^(write|draft|create|prepare|schreiben|erstellen|anlegen)$/.test(verb);
  return hasFigure && isTermVerb && !createsDocument && !topicCues.occursIn(tokens);
}

/** A bare verb without a subject or a date is often a noun, or the verb of a statement that was split wrongly. */
function isUncertainInstruction(action, clause, previousClause, vocabulary) {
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
  if (tokens.some(({ value }) => value === 'sich')) return true;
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

/** Returns whether `clause` makes a task of the statement before it: "that's on me", or "due Friday" after "I haven't … yet". */
function claimsPreviousClause({ tokens }, previousClause, vocabulary) {
  const isPending = previousClause.subject === 'speaker' && vocabulary.pendingCues.occursIn(previousClause.tokens);
  return (
    (isPending && vocabulary.dueDateLeads.occursIn(tokens)) ||
    (!previousClause.isPast && vocabulary.ownershipCues.occursIn(tokens))
  );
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
    isUncertainInstruction(explicitAction, clause, previousClause, vocabulary)
  )
    return null;
  if (!explicitAction && !followsTask && previousClause && claimsPreviousClause(clause, previousClause, vocabulary)) {
    const claimedDueTokens = dueTokens.length > 0 ? dueTokens : selectDueTokens(previousClause.tokens);
    const titleTokens = previousClause.tokens.filter((token) => !claimedDueTokens.includes(token));
    return { titleTokens, isImplied: true, dueTokens: claimedDueTokens };
  }
  const action =
    explicitAction ??
    readImpliedAction(clause, tokens, { vocabulary, type, followsTask, isFirstClause: !previousClause });
  if (!action) return null;
  const needsDueDate =
    action.needsDueDate || (type === 'offer' && statesOfferFigure(action, clause, previousClause, vocabulary));
  return dueTokens.length > 0 || !needsDueDate ? { ...action, dueTokens } : null;
}

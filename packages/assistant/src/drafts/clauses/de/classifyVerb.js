import { isCapitalized, isPunctuation } from '../../text/tokenLists.js';
import * as vocabulary from '../../vocabulary/de/index.js';
import { isFunctionWord } from '../../vocabulary/index.js';
import { findExtendedPhraseStart, isNoun } from './phraseStarts.js';
import * as forms from './verbForms.js';

const isSubjectPronoun = (token) => /^(ich|wir|er|sie|es|man)$/.test(token?.value ?? '');
const endsPhrase = (token) =>
  !token ||
  isPunctuation(token) ||
  vocabulary.conjunctions.has(token) ||
  (vocabulary.subordinators.has(token) && !/^(was|wie)$/.test(token.value));
const isOpenSubordinate = (clause) => clause.isSubordinate && !clause.verb;

function isUsedAsNoun(tokens, index, clause) {
  const previous = tokens[index - 1];
  if (!previous || isPunctuation(previous)) return false;
  const isArticle =
    vocabulary.determiners.has(previous) &&
    !/^(der|die|das|den|dem|ihr|alle|beide|welche|einen?)$/.test(previous.value);
  const isPreposition = vocabulary.prepositions.has(previous) && !vocabulary.particles.has(previous);
  const isPluralForm = Boolean(forms.getInfinitiveKind(tokens[index]));
  const isCounted =
    previous.type === 'number' &&
    isPluralForm &&
    !clause.expectsVerb &&
    !endsPhrase(tokens[index + 1]) &&
    forms.getInfinitiveKind(tokens[index]) !== 'separable' &&
    Boolean(clause.verb);
  const isInPhrase =
    /^de[mnr]$/.test(previous.value) &&
    vocabulary.prepositions.has(tokens[index - 2]) &&
    !isPluralForm &&
    clause.expectsVerb;
  return (
    isCounted ||
    isInPhrase ||
    isCapitalized(tokens[index]) ||
    isArticle ||
    isPreposition ||
    (vocabulary.adjectives.has(previous) && !/er$/.test(previous.value))
  );
}

/** Returns whether a word that has the form of a past tense qualifies a noun, as in "das korrigierte Angebot". */
function isUsedAsAdjective(tokens, index, clause) {
  const [previous, token, next] = [tokens[index - 1], tokens[index], tokens[index + 1]];
  const followsAdverbial = tokens[index - 2]?.type === 'time' || vocabulary.adverbs.has(tokens[index - 2]);
  const isObject =
    Boolean(clause.verb && !clause.isClosed) ||
    vocabulary.deliverables.has(next) ||
    (vocabulary.determiners.has(previous) && followsAdverbial);
  return isObject && isNoun(next) && forms.isInflectedParticiple(token);
}

function classifyPluralForm(tokens, index, clause, kind) {
  const [previous, next, afterNext] = [tokens[index - 1], tokens[index + 1], tokens[index + 2]];
  const isOwnSubject = index - 1 >= clause.floorIndex && !isOpenSubordinate(clause);
  if (previous?.value === 'die' && forms.getInfinitiveKind(next) && next.value !== 'lassen') return null;
  if (kind === 'separable' || previous?.value === 'zu') return 'infinitive';
  if (
    isOwnSubject &&
    (previous?.value === 'wir' ||
      (/^(sie|die)$/.test(previous?.value ?? '') && !clause.expectsVerb && !endsPhrase(next)))
  )
    return 'finite';
  const isNextSubject = !forms.isFiniteForm(afterNext) && !forms.getInfinitiveKind(afterNext);
  if (isNextSubject && (next?.value === 'wir' || (next?.value === 'sie' && !clause.expectsVerb))) return 'finite';
  const hasPronounSubject =
    next?.value === 'die' &&
    (afterNext?.type === 'time' || vocabulary.adverbs.has(afterNext) || vocabulary.objectPronouns.has(afterNext));
  const hasCompanySubject =
    previous?.type === 'customer' && index === 1 && !endsPhrase(next) && next.type !== 'time' && next.value !== 'wegen';
  if ((hasPronounSubject && !clause.expectsVerb) || hasCompanySubject) return 'finite';
  if (clause.expectsVerb || isOpenSubordinate(clause) || (index === clause.floorIndex && clause.isClosed))
    return 'infinitive';
  if (kind === 'other')
    return endsPhrase(next) &&
      (vocabulary.lightVerbs.has(tokens[index]) ||
        previous?.type === 'time' ||
        (isNoun(previous) && (tokens[index - 2]?.time?.futureDate || followsDatedObject(tokens, index, clause))) ||
        vocabulary.adverbs.has(previous) ||
        (clause.infinitive && vocabulary.taskJoiners.has(tokens[clause.floorIndex])))
      ? 'infinitive'
      : 'finite';
  if (endsPhrase(next)) return 'infinitive';
  const isVerbFirst =
    (!previous || isPunctuation(previous)) &&
    next.type !== 'time' &&
    !(
      vocabulary.prepositions.has(next) &&
      (vocabulary.contactVerbs.has(tokens[index]) || /^(wegen|bezueglich|mit)$/.test(next.value))
    );
  const continuesStatement =
    vocabulary.conjunctions.has(previous) && clause.subject === 'other' && /n$|sind/.test(clause.verb?.value ?? '');
  const isAgentNoun =
    vocabulary.measureWords.has(previous) ||
    (/(er|eure|leute|kollegen|jungs|damen|herren|innen)$/.test(previous?.value ?? '') &&
      !vocabulary.deliverables.has(previous) &&
      next.type !== 'time' &&
      !isSubjectPronoun(next));
  const hasPluralSubject =
    isAgentNoun &&
    /^(die|seine|ihre|deren)$/.test(tokens[index - 2]?.value ?? '') &&
    tokens[index - 3]?.type !== 'time';
  return isVerbFirst ||
    continuesStatement ||
    hasPluralSubject ||
    /^(sich|uns|mir|seit|bisher|inzwischen|momentan|derzeit|neuerdings|hauptsaechlich|ueberwiegend|selber|selbst)$/.test(
      next.value,
    )
    ? 'finite'
    : 'infinitive';
}

function isFirstPersonVerb(tokens, index, clause) {
  const [previous, token, next] = [tokens[index - 1], tokens[index], tokens[index + 1]];
  const isKnownForm = forms.isFirstPersonForm(token) && !isFunctionWord(token, vocabulary);
  if (isOpenSubordinate(clause)) {
    return (
      clause.subject === 'speaker' &&
      !vocabulary.determiners.has(previous) &&
      (isKnownForm || forms.isJoinedFirstPersonForm(token))
    );
  }
  const isCandidate =
    !isFunctionWord(token, vocabulary) && !vocabulary.predicateAdjectives.has(token) && !forms.isVerbForm(token);
  if (previous?.value === 'ich' && index - 1 >= clause.floorIndex) return isKnownForm || isCandidate;
  if (next?.value === 'ich')
    return (
      (isKnownForm || isCandidate) &&
      !forms.isFiniteForm(tokens[index + 2]) &&
      (isKnownForm ||
        /iere$/.test(token.value) ||
        isPunctuation(previous) ||
        previous?.type === 'time' ||
        tokens[index + 2]?.type !== 'word' ||
        isFunctionWord(tokens[index + 2], vocabulary))
    );
  if (!isKnownForm || vocabulary.commonNouns.has(token) || vocabulary.determiners.has(previous)) return false;
  const opensClause = !previous || isPunctuation(previous) || vocabulary.conjunctions.has(previous);
  return (
    /^(ihm|ihr|ihn|ihnen|denen|mich)$/.test(next?.value ?? '') ||
    ((opensClause || !clause.expectsVerb) &&
      next?.type === 'time' &&
      /^(schick|bring|ruf|meld|fahr|send|schreib)/.test(token.value)) ||
    (opensClause &&
      (next?.type === 'time' ||
        vocabulary.determiners.has(next) ||
        vocabulary.adverbs.has(next) ||
        clause.subject === 'speaker'))
  );
}

/** Returns whether a due day and a complete noun phrase directly precede `index`, as in "Montag den Plan …". */
function followsDatedObject(tokens, index, clause) {
  const startIndex = findExtendedPhraseStart(tokens, index, clause.floorIndex);
  const canBeAdjective = /en$/.test(tokens[index - 1].value) && !vocabulary.commonNouns.has(tokens[index - 1]);
  return (
    !canBeAdjective &&
    vocabulary.determiners.has(tokens[startIndex]) &&
    Boolean(tokens[startIndex - 1]?.time?.futureDate)
  );
}

/** Recognises a verb that the vocabulary lacks by its ending and its position at the end of a phrase. */
function isUnlistedInfinitive(tokens, index, clause) {
  const [previous, token, next] = [tokens[index - 1], tokens[index], tokens[index + 1]];
  const { determiners, prepositions, conjunctions, units, commonNouns, deliverables, adjectives, verbLookalikes } =
    vocabulary;
  const isOtherWord =
    isFunctionWord(token, vocabulary) ||
    [units, commonNouns, deliverables, adjectives, verbLookalikes].some((words) => words.has(token));
  const opensNounPhrase =
    !previous ||
    previous.type === 'number' ||
    [determiners, conjunctions, units].some((words) => words.has(previous) && previous.value !== 'mal') ||
    (prepositions.has(previous) && previous.value !== 'zu');
  if (!/...(en|ern|eln)$/.test(token.value) || isOtherWord || opensNounPhrase || index === clause.floorIndex)
    return false;
  const isFinal = endsPhrase(next) || isSubjectPronoun(next);
  return (
    isFinal &&
    ((clause.expectsVerb && clause.subject !== 'other') ||
      followsDatedObject(tokens, index, clause) ||
      (forms.hasVerbPrefix(token) &&
        (!clause.verb || clause.isClosed || Boolean(isNoun(previous) && tokens[index - 2]?.time?.futureDate))))
  );
}

/** Returns the role of `tokens[index]` within `clause`: `finite`, `infinitive`, `participle` or null. */
export function classifyVerb(tokens, index, clause) {
  const token = tokens[index];
  if (token.type !== 'word') return null;
  const [previous, next] = [tokens[index - 1], tokens[index + 1]];
  if (forms.isModal(token) || vocabulary.auxiliaries.has(token)) {
    const continuesVerbGroup =
      index === clause.floorIndex &&
      clause.isClosed &&
      (clause.isSubordinate
        ? !isSubjectPronoun(next) || forms.isFiniteForm(tokens[index + 2])
        : /en$/.test(token.value) && !/^(wir|sie)$/.test(next?.value ?? ''));
    const completesModal =
      clause.expectsVerb &&
      /^(werden|haben)$/.test(token.value) &&
      !/^(wir|sie)$/.test(next?.value ?? '') &&
      !/^(wir|sie|die)$/.test(previous.value);
    return continuesVerbGroup || completesModal ? 'infinitive' : 'finite';
  }
  if (
    !forms.isInvertedVerb(tokens, index) &&
    (isUsedAsNoun(tokens, index, clause) || isUsedAsAdjective(tokens, index, clause))
  )
    return null;
  if (isFirstPersonVerb(tokens, index, clause)) return 'finite';
  const kind = forms.getInfinitiveKind(token);
  const awaitsParticiple = vocabulary.auxiliaries.has(clause.verb) && !clause.isClosed;
  if (kind && !(awaitsParticiple && (vocabulary.invariantVerbs.has(token) || token.value === 'lassen')))
    return classifyPluralForm(tokens, index, clause, kind);
  if (kind || forms.isParticiple(token)) return 'participle';
  if (isUnlistedInfinitive(tokens, index, clause)) return 'infinitive';
  const hasSubject =
    (isSubjectPronoun(previous) && index - 1 >= clause.floorIndex) ||
    (/^(er|sie|es|man|sich)$/.test(next?.value ?? '') && !forms.isFiniteForm(tokens[index + 2]));
  if (
    forms.isInseparableParticiple(token) &&
    !hasSubject &&
    (awaitsParticiple || (forms.isThirdPersonForm(token) && (endsPhrase(next) || vocabulary.agreementCues.has(token))))
  )
    return 'participle';
  const isUnknownVerb =
    (hasSubject
      ? /t$/.test(token.value)
      : isOpenSubordinate(clause) &&
        (forms.hasVerbEnding(token) ||
          (forms.isJoinedThirdPersonForm(token) && !vocabulary.determiners.has(previous)))) &&
    !isFunctionWord(token, vocabulary) &&
    !vocabulary.verbLookalikes.has(token);
  return forms.isThirdPersonForm(token) || isUnknownVerb ? 'finite' : null;
}

// An English clause starts at its subject or, without one, at its verb.
import { isCapitalized, isPunctuation } from '../../text/tokenLists.js';
import * as vocabulary from '../../vocabulary/en/index.js';
import { isCommonWord } from '../../vocabulary/index.js';
import { getSubject, readAppointmentHead, readReminderHead } from '../clauseHeads.js';
import { findNounPhrase, findVerbGroupEnd, isBaseVerb, isNominal, isPastVerb, skipAdverbs } from './wordClasses.js';

const NECESSITY_PATTERN = /^(need|have|got|gotta|must|promised|agreed)$/;
const THIRD_PERSON_PATTERN = /^(is|are|were|has|does|isn't|doesn't|hasn't|like|would)$|[^a]s$/;
const PLURAL_PATTERN = /s$|^(people|staff|team|purchasing|procurement|finance|management)$/;
const MAX_OBJECT_LENGTH = 7;

const isPresentOrAuxiliary = (token) => vocabulary.auxiliaries.has(token) || vocabulary.presentVerbs.has(token);
const isModifier = (token) =>
  [vocabulary.determiners, vocabulary.adjectives].some((words) => words.has(token)) ||
  token?.type === 'number' ||
  /'s$/.test(token?.value ?? '');
const isLeadWord = (tokens, index) =>
  isPunctuation(tokens[index]) ||
  vocabulary.conjunctions.has(tokens[index]) ||
  vocabulary.discourseMarkers.measureBefore(tokens, index + 1) > 0;

function describeVerbGroup(tokens, verbIndex) {
  const endIndex = findVerbGroupEnd(tokens, verbIndex);
  const verbs = tokens.slice(verbIndex, endIndex);
  const hasInfinitive = verbs.some(({ value }) =>
    /^(to|will|would|can|could|must|should|may|might|won't|gotta|gonna)$|'(ll|d)$/.test(value),
  );
  const isProspective = hasInfinitive || /ing$/.test(verbs.at(-1).value);
  return {
    form: 'finite',
    verb: verbs.at(-1),
    endIndex,
    floorIndex: endIndex,
    hasInfinitive,
    isProspective,
    isPast: !isProspective && verbs.some(isPastVerb),
  };
}

/** Adds the subordinator before `startIndex`. A clause after "said" or "think" is subordinate without one. */
function describeStart(tokens, startIndex) {
  const previous = tokens[startIndex - 1];
  if (vocabulary.subordinators.has(previous) && !vocabulary.discourseMarkers.measureBefore(tokens, startIndex)) {
    return { startIndex: startIndex - 1, isSubordinate: true, subordinator: previous.value };
  }
  const isReported =
    vocabulary.reportingVerbs.has(previous) ||
    (/^(told|tell|promised)$/.test(tokens[startIndex - 2]?.value ?? '') && !isPunctuation(previous));
  return { startIndex, isSubordinate: isReported, subordinator: isReported ? 'that' : undefined };
}

function readPronounHead(tokens, index, clause) {
  const token = tokens[index];
  const verbIndex = token.value.includes("'") ? index : skipAdverbs(tokens, index + 1, 1);
  if (tokens[verbIndex]?.type !== 'word') return null;
  const subject = getSubject(token, vocabulary);
  if (subject) return { subject, ...describeVerbGroup(tokens, verbIndex), ...describeStart(tokens, index) };
  const isObject = index === clause.floorIndex && clause.verb;
  const hasVerb = isPresentOrAuxiliary(tokens[verbIndex]) || (isPastVerb(tokens[verbIndex]) && !isObject);
  if (!hasVerb || (/^(it|that|this|there)$/.test(token.value) && /^(need|have|gotta)$/.test(tokens[verbIndex].value)))
    return null;
  const isRelative =
    /^(who|which)$/.test(token.value) || (token.value === 'that' && isNominal(tokens[index - 1]) && clause.verb);
  if (!isRelative && !vocabulary.neutralPronouns.has(token)) return null;
  const start = isRelative
    ? { startIndex: index, isSubordinate: true, subordinator: token.value }
    : describeStart(tokens, index);
  return { subject: 'other', ...describeVerbGroup(tokens, verbIndex), ...start };
}

function isFiniteVerb(tokens, index, clause) {
  const [previous, token, next] = [tokens[skipAdverbs(tokens, index - 1, -1)], tokens[index], tokens[index + 1]];
  if (
    previous?.value === 'to' ||
    (token.value === 'have' &&
      (clause.form === 'reminder' || /^(a|it|them|the)$/.test(next?.value ?? '')) &&
      !isNominal(previous))
  )
    return false;
  if (vocabulary.intentLeads.matchAt(tokens, index) && !vocabulary.adverbs.has(token))
    return !vocabulary.determiners.has(previous);
  if (vocabulary.auxiliaries.has(token))
    return !vocabulary.determiners.has(previous) && !/^(per|since|in)$/.test(previous?.value ?? '');
  if (isModifier(previous) || vocabulary.prepositions.has(previous) || (index === clause.floorIndex && clause.verb))
    return false;
  if (vocabulary.presentVerbs.has(token)) return true;
  const isInAction = clause.form === 'imperative' || clause.form === 'reminder' || clause.hasInfinitive;
  return (
    isPastVerb(token) && (!isInAction || /^(said|saw|spoke|told|met|went|came|gave|took|promised)$/.test(token.value))
  );
}

/** Returns whether the noun phrase at `startIndex` completes the current clause and so cannot be a new subject. */
function isComplement(tokens, startIndex, clause) {
  const previous = tokens[startIndex - 1];
  if (vocabulary.subordinators.has(previous) || vocabulary.reportingVerbs.has(previous)) return false;
  return vocabulary.prepositions.has(previous) || Boolean(clause.verb && startIndex === clause.floorIndex);
}

/** Returns the start of the noun subject of the verb at `index`, or null if the subject is left out. */
function findSubjectStart(tokens, index, clause) {
  const { startIndex, nounIndex, endIndex } = findNounPhrase(tokens, index, clause.floorIndex);
  if (startIndex === endIndex) return null;
  const head = tokens[endIndex - 1];
  const isPlural = PLURAL_PATTERN.test(head.value);
  const completesClause = isComplement(tokens, startIndex, clause);
  if (vocabulary.intentLeads.matchAt(tokens, index)) {
    const { value } = tokens[index];
    const addressesCustomer = tokens.slice(index + 1, index + 5).some((token) => /^(him|her|them)$/.test(token.value));
    if (/^(need|have|got|gotta|going|gonna|want)$/.test(value) && !isPlural) return null;
    if (
      completesClause &&
      (NECESSITY_PATTERN.test(value) || isPlural || addressesCustomer) &&
      (clause.verb || head.type === 'customer')
    )
      return null;
  }
  if (!clause.verb) return completesClause ? clause.startIndex : startIndex;
  if (!completesClause)
    return startIndex < nounIndex ||
      isLeadWord(tokens, startIndex - 1) ||
      vocabulary.subordinators.has(tokens[startIndex - 1])
      ? startIndex
      : endIndex - 1;
  return endIndex - nounIndex > 1 && !isPastVerb(tokens[index]) ? endIndex - 1 : null;
}

function findContractionStart(tokens, index, clause) {
  const { startIndex, nounIndex } = findNounPhrase(tokens, index + 1, clause.floorIndex);
  return startIndex < nounIndex && (startIndex === index - 1 || !isComplement(tokens, startIndex, clause))
    ? startIndex
    : index;
}

function readFiniteHead(tokens, index, clause) {
  const [token, next] = [tokens[index], tokens[index + 1]];
  const isContraction =
    /'ll$/.test(token.value) ||
    (/'s$/.test(token.value) &&
      (isPastVerb(next) ||
        /^(not|been|come|run|put|on|off|out|up|away|down|happy|keen|a|an|the|in|at|like|due|still|just|already|finally|now|gonna)$|ing$/.test(
          next?.value ?? '',
        )));
  if (/^(what|who|where|how)'s$/.test(token.value) || (!isContraction && !isFiniteVerb(tokens, index, clause)))
    return null;
  const verbGroup = describeVerbGroup(tokens, index);
  const startIndex = isContraction
    ? findContractionStart(tokens, index, clause)
    : findSubjectStart(tokens, index, clause);
  if (startIndex !== null) return { subject: 'other', ...verbGroup, ...describeStart(tokens, startIndex) };
  const previousIndex = skipAdverbs(tokens, index - 1, -1);
  const isIntent = vocabulary.intentLeads.matchAt(tokens, index);
  if (
    clause.verb &&
    !isIntent &&
    !isLeadWord(tokens, previousIndex) &&
    !/^(saw|spoke|met|wants|said|told)$/.test(token.value)
  )
    return { endIndex: verbGroup.endIndex, floorIndex: verbGroup.endIndex };
  const isCoordinated = vocabulary.conjunctions.has(tokens[previousIndex]) && Boolean(clause.subject);
  const ownSubject = THIRD_PERSON_PATTERN.test(token.value) ? 'other' : 'speaker';
  return {
    ...verbGroup,
    startIndex: previousIndex + 1,
    subject: isCoordinated ? clause.subject : ownSubject,
    isElided: true,
    isCoordinated,
  };
}

/** Returns whether a word such as "order" or "call" is followed by what a verb would take. */
function takesObject(tokens, index, opensPhrase) {
  const next = tokens[index + 1];
  if (
    !next ||
    vocabulary.nounCompounds.matchAt(tokens, index) ||
    isPresentOrAuxiliary(next) ||
    /^(of|went|from)$/.test(next.value)
  )
    return false;
  if (tokens[index].value === 'come' && next.type === 'time') return false;
  const followingTokens = tokens.slice(index + 1, index + 1 + MAX_OBJECT_LENGTH);
  const timeOffset = followingTokens.findIndex(({ time }) => time?.futureDate);
  const hasDueDate =
    timeOffset >= 0 &&
    !followingTokens
      .slice(0, timeOffset)
      .some((token) => getSubject(token, vocabulary) || isPresentOrAuxiliary(token) || isPunctuation(token));
  const isHeading =
    /^(call|visit|quote|offer|report|note|order|update|review|stop|draft|price|drop|follow|followup|catch|line|brief|cost)$/.test(
      tokens[index].value,
    );
  const namesCustomer = followingTokens.slice(0, 4).some(({ type }) => type === 'customer');
  if (
    isHeading &&
    (index < 3 && namesCustomer
      ? !hasDueDate || /^(at|with|for|to|on)$/.test(next.value)
      : /^(at|with|to|for|on|:)$/.test(next.value) && !hasDueDate)
  )
    return false;
  const hasObjectMarker = [vocabulary.determiners, vocabulary.objectPronouns].some((words) => words.has(next));
  const followsDate = tokens[index - 1]?.type === 'time' && !/'s$/.test(tokens[index - 1].raw) && isNominal(next);
  if (opensPhrase || (followsDate && vocabulary.contactVerbs.has(tokens[index])))
    return !isPunctuation(next) && (!isPastVerb(next) || hasDueDate || isNominal(tokens[index + 2]));
  return (
    hasObjectMarker ||
    /^(up|out|back|off|round)$/.test(next.value) ||
    (hasDueDate && (timeOffset > 0 || !isNominal(tokens[index - 1])))
  );
}

function isImperative(tokens, index, clause) {
  const token = tokens[index];
  const previousIndex = skipAdverbs(tokens, index - 1, -1);
  const previous = tokens[previousIndex];
  const opensPhrase =
    !previous ||
    isLeadWord(tokens, index - 1) ||
    isLeadWord(tokens, previousIndex) ||
    (previous.type === 'time' && (previousIndex === 0 || isLeadWord(tokens, previousIndex - 1)));
  if (!isBaseVerb(token)) {
    const isUnknownVerb =
      isNominal(token) &&
      token.type === 'word' &&
      !isModifier(token) &&
      !isPastVerb(token) &&
      !/(ing|[^s]s|ly)$/.test(token.value) &&
      !vocabulary.commonNouns.has(token);
    const hasDueDate = () =>
      tokens
        .slice(index + 2, index + MAX_OBJECT_LENGTH)
        .find((other) => other.type === 'time' || isPresentOrAuxiliary(other) || isPastVerb(other))?.time?.futureDate;
    return (
      isUnknownVerb &&
      opensPhrase &&
      /^(the|their|him|her|them)$/.test(tokens[index + 1]?.value ?? '') &&
      Boolean(hasDueDate())
    );
  }
  if (!opensPhrase) {
    const isGoverned =
      /^(to|not|never|don't|you)$/.test(previous.value) ||
      (index === clause.floorIndex &&
        clause.verb &&
        !(
          clause.isPast &&
          (vocabulary.determiners.has(tokens[index + 1]) ||
            vocabulary.objectPronouns.has(tokens[index + 1]) ||
            vocabulary.actionVerbs.has(token))
        )) ||
      tokens.slice(Math.max(0, index - 3), index).some(({ value }) => /^(let|lets|help|make|makes|made)$/.test(value));
    if (
      isGoverned ||
      isCapitalized(token) ||
      (vocabulary.determiners.has(previous) && !/^(her|each|both)$/.test(previous.value))
    )
      return false;
    const { startIndex, nounIndex } = findNounPhrase(tokens, index, clause.floorIndex);
    if (startIndex < nounIndex && PLURAL_PATTERN.test(previous.value) && !isComplement(tokens, startIndex, clause))
      return false;
    if (vocabulary.actionVerbs.has(token)) return true;
    const isAttribute =
      vocabulary.adjectives.has(previous) &&
      !/^(happy|fine|keen|good|quiet|busy|pleased|interested|urgent|low|short|late|due)$/.test(previous.value);
    const isPrepositional = vocabulary.prepositions.has(previous) && !vocabulary.particles.has(previous);
    if (
      isAttribute ||
      isPrepositional ||
      /'s$/.test(previous.value) ||
      vocabulary.nounCompounds.matchAt(tokens, index - 1)
    )
      return false;
  }
  return vocabulary.actionVerbs.has(token) || takesObject(tokens, index, opensPhrase);
}

function readImperativeHead(tokens, index, clause) {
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
    return followsTo || (isBaseVerb(tokens[index]) && !isModifier(tokens[index - 1])) ? verbFields : null;
  const repeatsTo = followsTo && tokens[index - 2]?.value === 'and' && clause.hasInfinitive;
  if (followsTo && !repeatsTo) return { hasInfinitive: true, floorIndex: index + 1 };
  if (!repeatsTo && !isImperative(tokens, index, clause)) return null;
  const startIndex = Math.max(clause.floorIndex, skipAdverbs(tokens, index - 1 - Number(repeatsTo), -1) + 1);
  const joiner = tokens[startIndex - 1]?.value;
  const isHabit =
    /^(they)$/.test(tokens[clause.startIndex]?.value) &&
    !clause.isPast &&
    !vocabulary.auxiliaries.has(clause.verb) &&
    joiner === 'and';
  const isCoordinated =
    (/^(and|or|,)$/.test(joiner ?? '') || tokens[index - 1]?.value === 'then') && (clause.hasInfinitive || isHabit);
  const listEndOffset = tokens
    .slice(index, index + MAX_OBJECT_LENGTH)
    .findIndex(({ type, value }) => type === 'time' || value === 'and');
  const isListed = tokens[index + listEndOffset]?.value === 'and' && isBaseVerb(tokens[index + listEndOffset + 1]);
  const inheritsSubject = isCoordinated && (joiner !== ',' || clause.subject !== 'other' || isListed);
  return {
    ...verbFields,
    startIndex,
    form: 'imperative',
    isCoordinated: inheritsSubject,
    subject: inheritsSubject ? clause.subject : 'speaker',
  };
}

/** Implements the `readClauseHead` contract of `splitClauses` for English. */
export function readEnglishClauseHead(tokens, index, clause) {
  if (tokens[index].type !== 'word') return null;
  return (
    readReminderHead(tokens, index, clause, vocabulary) ??
    readPronounHead(tokens, index, clause) ??
    readFiniteHead(tokens, index, clause) ??
    readImperativeHead(tokens, index, clause) ??
    readAppointmentHead(tokens, index, clause, vocabulary)
  );
}

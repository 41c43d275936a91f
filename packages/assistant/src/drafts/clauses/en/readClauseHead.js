// An English clause starts at its subject or, without one, at its verb.
import { isPunctuation } from '../../text/tokenLists.js';
import * as vocabulary from '../../vocabulary/en/index.js';
import { getSubject, readAppointmentHead, readReminderHead } from '../clauseHeads.js';
import {
  PLURAL_PATTERN,
  findNounPhrase,
  findVerbGroupEnd,
  isComplement,
  isLeadWord,
  isModifier,
  isNominal,
  isPastVerb,
  isPresentOrAuxiliary,
  isPresentVerb,
  skipAdverbs,
} from './wordClasses.js';
import { readImperativeHead } from './readImperativeHead.js';

const NECESSITY_PATTERN = /^(need|have|got|gotta|must|promised|agreed)$/;
const THIRD_PERSON_PATTERN = /^(is|are|were|has|does|isn't|doesn't|hasn't|like|would)$|[^a]s$/;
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
  if (/^(who|which)'(ll|d)$/.test(token.value))
    return {
      subject: 'other',
      ...describeVerbGroup(tokens, index),
      startIndex: index,
      isSubordinate: true,
      subordinator: 'which',
    };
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
  if (isPresentVerb(token)) return true;
  const isInAction = clause.form === 'imperative' || clause.form === 'reminder' || clause.hasInfinitive;
  return (
    isPastVerb(token) && (!isInAction || /^(said|saw|spoke|told|met|went|came|gave|took|promised)$/.test(token.value))
  );
}

/** Returns the start of a subject such as "Moira in accounts", whose last noun phrase starts at `index`, or null. */
function findQualifiedSubjectStart(tokens, index, clause) {
  if (!/^(in|from|at|of|on)$/.test(tokens[index - 1]?.value ?? '')) return null;
  const { startIndex, endIndex } = findNounPhrase(tokens, index - 1, clause.floorIndex);
  return startIndex < endIndex && !isComplement(tokens, startIndex, clause) ? startIndex : null;
}

/** Returns the start of the noun subject of the verb at `index`, or null if the subject is left out. */
function findSubjectStart(tokens, index, clause) {
  const { startIndex, nounIndex, endIndex } = findNounPhrase(tokens, index, clause.floorIndex);
  if (startIndex === endIndex) {
    const completesFragment = !clause.verb && /^(is|are)$/.test(tokens[index].value) && endIndex > clause.floorIndex;
    return completesFragment && clause.form === 'fragment' && !isLeadWord(tokens, endIndex - 1)
      ? clause.startIndex
      : null;
  }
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
  if (isPastVerb(tokens[index]) && !vocabulary.auxiliaries.has(tokens[index])) return null;
  const ownerIndex = findQualifiedSubjectStart(tokens, startIndex, clause);
  return ownerIndex ?? (endIndex - nounIndex > 1 && !isPastVerb(tokens[index]) ? endIndex - 1 : null);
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

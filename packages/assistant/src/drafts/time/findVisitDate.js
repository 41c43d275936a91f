import { countDaysBetween } from '../../language/dates/index.js';
import { omitPunctuation } from '../text/tokenLists.js';
import { isFunctionWord } from '../vocabulary/index.js';

const OPENING_CLAUSE_COUNT = 2;
const MAX_CUE_DISTANCE = 14;
// A day without a year that lies further back is more likely a future one.
const MAX_AMBIGUOUS_AGE_DAYS = 62;

function isVisitDay({ time }, today) {
  if (!time?.pastDate || time.role === 'deadline') return false;
  return !time.futureDate || countDaysBetween(time.pastDate, today) <= MAX_AMBIGUOUS_AGE_DAYS;
}

/** Recognises "our driver was there on Monday", but not "the meeting was on Monday". */
function hasOtherVisitor({ tokens, verb }, { visitorNouns, participationCues }) {
  const verbIndex = tokens.indexOf(verb);
  return visitorNouns.has(tokens[verbIndex - 1]) && !tokens.slice(verbIndex).some(participationCues.has);
}

/** Recognises "I missed her on Monday but saw her today". */
const reportsVisitToday = ({ tokens, subject, isPast }, today, vocabulary) =>
  subject === 'speaker' &&
  isPast &&
  tokens.some(({ time }) => time?.pastDate === today) &&
  vocabulary.revisitCues.occursIn(tokens);

function datesVisit(day, clause, isOpening, { vocabulary, customerToken }) {
  const tokens = omitPunctuation(clause.tokens);
  const dayIndex = tokens.indexOf(day);
  const otherVisit = vocabulary.otherVisitCues.findIn(tokens);
  // "Yesterday's last call was Hallam" means the last of that day.
  const isLastOfDay =
    /^(last|letzt)/.test(tokens[otherVisit?.startIndex]?.value) &&
    [otherVisit.startIndex - 1, otherVisit.endIndex].includes(dayIndex) &&
    tokens.indexOf(customerToken) > dayIndex;
  if (vocabulary.sinceWords.has(day.parts[0]) || (otherVisit && !isLastOfDay)) return false;
  if (dayIndex > tokens.indexOf(clause.verb) && hasOtherVisitor(clause, vocabulary)) return false;
  if (/['’]s$/.test(day.raw)) return vocabulary.visitCues.occursIn(tokens.slice(dayIndex + 1, dayIndex + 3));
  const owner = tokens.slice(Math.max(0, dayIndex - 2), dayIndex);
  if (day.time.role === 'origin')
    return (
      vocabulary.visitCues.occursIn(owner) ||
      owner.includes(customerToken) ||
      (isOpening && vocabulary.originVerbs.has({ value: owner.at(-1)?.value ?? 'is' }))
    );
  if (vocabulary.presenceCues.occursIn(tokens) && (isOpening || tokens.length <= 6)) return true;
  const customerDistance = Math.abs(tokens.indexOf(customerToken) - dayIndex);
  const hasCustomer = tokens.includes(customerToken);
  const followsCustomer =
    hasCustomer &&
    tokens[dayIndex - 1] === customerToken &&
    (!day.time.futureDate || clause.isPast) &&
    vocabulary.lang === 'en';
  const isOmission =
    vocabulary.omissionCues.measureBefore(tokens, dayIndex) && !/^habe?$/.test(clause.verb?.value ?? '');
  if (followsCustomer || isOmission) return followsCustomer;
  // "Hallam, stocktake on Friday" dates the stocktake.
  const previous = tokens[dayIndex - 1];
  const datesOtherEvent =
    day.time.futureDate > day.time.pastDate && previous?.type === 'word' && !isFunctionWord(previous, vocabulary);
  const precedesStatement =
    vocabulary.visitCues.has(tokens[0]) &&
    dayIndex === 1 &&
    clause.subject === 'other' &&
    hasCustomer &&
    tokens.indexOf(clause.verb) > tokens.indexOf(customerToken) + 1;
  if (precedesStatement && isOpening) return true;
  const isHeading =
    !clause.verb &&
    !datesOtherEvent &&
    (isOpening ? dayIndex < 3 || (hasCustomer && customerDistance <= 3) : hasCustomer && customerDistance <= 2);
  const isCustomerObject =
    tokens.indexOf(customerToken) > tokens.indexOf(clause.verb) &&
    !/^(to|from|for|about|an|fuer|wegen|ueber)$/.test(tokens[tokens.indexOf(customerToken) - 1]?.value ?? '');
  const isOwnActivity =
    isOpening &&
    clause.isPast &&
    (clause.subject === 'speaker' || clause.subject === 'team') &&
    (isCustomerObject || (vocabulary.premisesCues.occursIn(tokens) && !/^ha(d|tten?)$/.test(clause.verb?.value))) &&
    !vocabulary.remoteContactVerbs.occursIn(tokens);
  return (
    isHeading ||
    isOwnActivity ||
    ((isOpening || hasCustomer) &&
      vocabulary.visitCues.occursIn(
        tokens.slice(Math.max(0, dayIndex - MAX_CUE_DISTANCE), dayIndex + MAX_CUE_DISTANCE),
      ) &&
      (clause.subject !== 'other' || hasCustomer || clause.isElided || vocabulary.appointmentCues.occursIn(tokens)) &&
      (clause.isPast || !clause.verb || !day.time.futureDate))
  );
}

/** Returns the clause at `index`, joined with its neighbour if the two are one statement. */
function joinSplitClause(clauses, index, vocabulary) {
  const [previous, clause, next] = [clauses[index - 1], clauses[index], clauses[index + 1]];
  // In "it was on Monday that I saw Hallam" the first clause holds only the date of the second.
  const isCleft =
    index === 0 &&
    next?.isPast &&
    !clause.tokens.some((token) => token.type === 'word' && !isFunctionWord(token, vocabulary));
  if (isCleft && clause.verb) return { ...next, tokens: [...clause.tokens, ...next.tokens] };
  // In "der Termin bei Hallam fand gestern statt" the subject looks like a heading.
  const followsSubject =
    clause.isElided &&
    previous?.form === 'fragment' &&
    vocabulary.determiners.has(previous.tokens[vocabulary.appointmentCues.findIn(previous.tokens)?.startIndex - 1]);
  return followsSubject ? { ...clause, tokens: [...previous.tokens, ...clause.tokens] } : clause;
}

/** Returns the day on which the reported visit took place, or null if the dictation does not say. */
export function findVisitDate({ clauses, taskClauses, vocabulary }, { today, customerToken }) {
  const customerIndex = clauses.findIndex(({ tokens }) => tokens.includes(customerToken));
  for (const [index, clause] of clauses.entries()) {
    const isOpening =
      index < OPENING_CLAUSE_COUNT || (customerIndex <= OPENING_CLAUSE_COUNT && index <= customerIndex + 1);
    const days = taskClauses.has(clause) ? [] : clause.tokens.filter((token) => isVisitDay(token, today));
    const datedClause = joinSplitClause(clauses, index, vocabulary);
    const day = days.find((token) => datesVisit(token, datedClause, isOpening, { vocabulary, customerToken }));
    if (day)
      return clauses[index + 1] && reportsVisitToday(clauses[index + 1], today, vocabulary) ? today : day.time.pastDate;
  }
  // "I forgot to log this on Friday" dates the visit if nothing else does.
  const omission = clauses
    .slice(0, OPENING_CLAUSE_COUNT)
    .find((clause) => !taskClauses.has(clause) && vocabulary.lateReportCues.occursIn(clause.tokens));
  return omission?.tokens.find((token) => isVisitDay(token, today))?.time.pastDate ?? null;
}

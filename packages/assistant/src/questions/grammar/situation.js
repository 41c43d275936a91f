// What a speaker says about their own situation, which must not restrict the figures.
import { selectPlausibleMatches } from '../../language/names/index.js';
import { PLACE_FIELDS } from '../queryPlan.js';
import { isSpan } from './SpanList.js';

const ASIDE_PATTERN = /^(i|im|ill|before|when|after|bin|bevor|ehe|muss|fahre?|treffe?|stehe?|sitze?)$/;
const REQUEST_VERB_PATTERN = /^(asked|asks|wants|wanted|needs|fragt|fragte|will|moechte|braucht)$/;
const QUESTION_PARTS = 'wh measure hint dimension';

export const isVisitDate = ({ expression }, today) =>
  Boolean(expression) && (expression.isWeekday || expression.computePeriod()?.endDate >= today);

const hasField = (span, fields) => isSpan(span, 'name') && fields.includes(span.matches[0].field);

/** "I'm in Leeds today. Who …": the day of the visit does not limit the figures. */
function removeVisitDates(spans, today) {
  for (const marker of spans.listByTag('situation')) {
    const clauseStart = spans
      .listBetween(null, marker)
      .reverse()
      .find((span) => isSpan(span, 'boundary wh'));
    const clauseEnd = spans
      .listBetween(marker, null)
      .find((span) => isSpan(span, 'boundary:sentence wh list measure rank'));

    if (isSpan(clauseStart, 'wh') || !clauseEnd) {
      // Inside the question itself, a visit or a call is what is asked about, and the data has neither.
      const isAside = [...spans.listBetween(clauseStart, marker), marker].some(
        (span) => isSpan(span, 'situation') && ASIDE_PATTERN.test(spans.getWord(span)),
      );
      if (isSpan(clauseStart, 'wh') && !isAside) marker.type = 'unknown';
      continue;
    }
    spans.removeSpans(
      ...spans.listBetween(clauseStart, clauseEnd).filter((span) => isVisitDate(span, today) || isSpan(span, 'by')),
    );
  }
}

/** Returns the spans around `marker` up to the next punctuation or question word, or none if the question has begun. */
function listLeadingClause(spans, marker) {
  const endSpan = spans.listBetween(marker, null).find((span) => isSpan(span, 'boundary wh'));
  const earlierSpans = spans.listBetween(null, marker);
  if (!endSpan || earlierSpans.some((span) => isSpan(span, QUESTION_PARTS))) return [];
  const hasQuestion = [endSpan, ...spans.listBetween(endSpan, null)].some((span) => isSpan(span, QUESTION_PARTS));
  return hasQuestion
    ? spans.listBetween(
        earlierSpans.findLast((span) => isSpan(span, 'boundary')),
        endSpan,
      )
    : [];
}

/** "I was at Ashgrove yesterday" and "I'm seeing them at ten": the time of a visit does not limit the figures. */
function removeVisitTimes(spans) {
  const isTime = (span) =>
    isSpan(span, 'clockUnit') ||
    (isSpan(span, 'number unknown') &&
      /^(at|in|um|gegen) [\d:.]+$/.test(`${spans.getWord(span, -1)} ${span.value ?? spans.getWord(span)}`));
  for (const marker of spans.listByTag('situation')) {
    const clause = listLeadingClause(spans, marker);
    if (clause.some((span) => isSpan(span, QUESTION_PARTS))) continue;
    const isPastVisit =
      marker.value === 'past' &&
      !spans.hasWord(/^(then|damals)$/) &&
      clause.some((span) => hasField(span, ['customer', ...PLACE_FIELDS]));
    spans.removeSpans(...clause.filter((span) => isTime(span) || (isPastVisit && isSpan(span, 'period'))));
  }
}

/** In "I'm new here, who …" and "I've lost track, what …" the operator word is not about sales. */
function removePreambleOperators(spans) {
  const isInPreamble = (operator) => {
    const clause = listLeadingClause(spans, operator);
    if (clause.length === 1) return /^(first|zuerst|top|next)$/i.test(spans.getText(operator));
    const hasTag = (selector) => clause.some((span) => isSpan(span, selector));
    return (
      hasTag('we situation') &&
      !hasTag(`${QUESTION_PARTS} name period number rank edge verb:buy verb:sell grammaticalNumber:plural`)
    );
  };
  spans.removeSpans(...spans.listByTag('edge new lose negation rank nextRows').filter(isInPreamble));
}

/** "I'm outside Ashgrove" says where the speaker is and excludes nothing. */
function resolveLocatives(spans) {
  for (const marker of spans.listByTag('exclusion').filter((span) => spans.getWord(span) === 'outside')) {
    const isBeforeQuestion = spans
      .listBetween(null, marker)
      .every((span) => !isSpan(span, 'wh measure hint dimension rank'));
    const isReferredTo = hasField(spans.getNext(marker), ['customer']) && spans.hasTag('reference:entity');
    if (isSpan(spans.getPrevious(marker), 'situation') || (isBeforeQuestion && isReferredTo)) spans.removeSpans(marker);
  }
}

/** "I'm driving to York, what has Ashgrove spent": a customer in the question outranks the destination. */
function removeDestination(spans) {
  const locationSpan = spans
    .listByTag('name')
    .find(
      (name) => hasField(name, PLACE_FIELDS) && isSpan(spans.getPrevious(name, 'preposition by period'), 'situation'),
    );
  const isOneCustomer = (span) => hasField(span, ['customer']) && selectPlausibleMatches(span.matches).length === 1;
  if (
    locationSpan &&
    !spans.hasWord(/^(here|there|hier|dort|da)$/) &&
    spans.listBetween(locationSpan, null).some(isOneCustomer)
  )
    spans.removeSpans(locationSpan);
}

/** "Ines asked me for the total" names who wants to know. */
function removeRequester(spans) {
  if (spans.hasTag('reference:entity')) return;
  const isRequester = (name) =>
    hasField(name, ['salesRep']) && REQUEST_VERB_PATTERN.test(spans.tokens[name.endIndex]?.value);
  spans.removeSpans(...spans.listByTag('name').filter(isRequester));
}

export function removeSituation(spans, { today }) {
  resolveLocatives(spans);
  removeDestination(spans);
  removeRequester(spans);
  removeVisitTimes(spans);
  removeVisitDates(spans, today);
  removePreambleOperators(spans);
}

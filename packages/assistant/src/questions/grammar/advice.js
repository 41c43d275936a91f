// Advice and other vague requests that past sales can answer. Each is rewritten to the spans of an exact question.
import { createPeriodToDate, createTrailingPeriod } from '../../language/periods/index.js';
import { Refusal } from '../refusal.js';
import { parseTags } from '../vocabulary/lexicon.js';
import { isVisitDate } from './situation.js';
import { isSpan } from './SpanList.js';

const OVERDUE_DAYS = 60;
export const RECENT_DAYS = 90;

function createTrailingSpan(today, count, unit) {
  return { type: 'period', expression: { computePeriod: () => createTrailingPeriod(today, count, unit) } };
}

/** "Who should I visit?" lists the customers who ordered within a year, but not lately. */
function rewriteVisitAdvice(spans, advice, today) {
  spans.removeSpans(
    ...spans.listByTag('situation edge:first'),
    ...spans.listByTag('period').filter((span) => isVisitDate(span, today)),
  );
  if (
    spans.hasTag('period measure hint negation change by') ||
    spans.listByTag('dimension').some(({ value }) => value !== 'customer')
  )
    throw new Refusal('unsupportedTopic', { topic: 'forecast' });
  spans.replaceSpan(advice, [
    ...parseTags(spans.hasTag('wh:who dimension') ? 'verb:buy' : 'wh:who verb:buy'),
    createTrailingSpan(today, 1, 'year'),
    ...parseTags('but negation'),
    createTrailingSpan(today, OVERDUE_DAYS, 'day'),
  ]);
}

/** "What could I sell to Ashgrove?" lists the products that this customer has never bought. */
function rewriteOfferAdvice(spans, advice) {
  const hasCustomer = spans.listByTag('name').some(({ matches }) => matches[0].field === 'customer');
  if (
    !(hasCustomer || spans.hasTag('reference:entity')) ||
    spans.hasTag('period measure hint negation wh:howMuch wh:howMany')
  )
    throw new Refusal('unsupportedTopic', { topic: 'forecast' });
  spans.removeSpans(...spans.spans.filter((span) => isSpan(span, 'we verb')));
  spans.replaceSpan(advice, parseTags('wh:what negation:never verb:buy'));
}

/** "How are we doing?" on its own is the revenue of this year. */
function rewriteOverview(spans, today) {
  const overview = spans.findByTag('overview');
  if (!overview) return;
  const isAlone = spans.spans.every((span) => span === overview || isSpan(span, 'boundary smallTalk'));
  const yearSpan = { type: 'period', expression: { computePeriod: () => createPeriodToDate(today, 'year') } };
  spans.replaceSpan(overview, [...parseTags('we performance'), ...(isAlone ? [yearSpan] : [])]);
}

export function rewriteAdvice(spans, { today }) {
  for (const span of spans.listByTag('recent'))
    spans.replaceSpan(span, [createTrailingSpan(today, RECENT_DAYS, 'day')]);
  rewriteOverview(spans, today);
  // The modal follows the question word; "can I see who …" is only polite.
  const modal = spans
    .listByTag('modal')
    .find((span) => isSpan(spans.getPrevious(span, 'dimension name preposition'), 'wh:who wh:what wh:which'));
  const action = spans.findByTag('action');
  const isVisit =
    modal &&
    action?.value !== 'offer' &&
    spans.hasTag('wh:who dimension:customer') &&
    (action || spans.hasTag('situation'));
  const isOffer =
    modal && spans.hasTag('wh:what dimension:product') && (action?.value === 'offer' || spans.hasTag('verb:sell'));
  if (isVisit || isOffer) spans.removeSpans(action);
  else if (action && !spans.hasTag('negation lapsed')) action.type = 'unknown';
  if (isVisit) rewriteVisitAdvice(spans, modal, today);
  else if (isOffer) rewriteOfferAdvice(spans, modal);
  else if (spans.hasTag('modal:should')) throw new Refusal('unsupportedTopic', { topic: 'forecast' });
  spans.removeSpans(...spans.listByTag('modal'));
}

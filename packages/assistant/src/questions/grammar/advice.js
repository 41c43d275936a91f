// Advice and other vague requests that past sales can answer. Each is rewritten to the spans of an exact question.
import { createPeriodToDate, createTrailingPeriod } from '../../language/periods/index.js';
import { Refusal } from '../refusal.js';
import { parseTags } from '../vocabulary/lexicon.js';
import { isSpan } from './SpanList.js';

const OVERDUE_DAYS = 60;
const RECENT_DAYS = 90;

function createTrailingSpan(today, count, unit) {
  return { type: 'period', expression: { resolve: () => createTrailingPeriod(today, count, unit) } };
}

/** "Who should I visit?" lists the customers who ordered within a year, but not lately. */
function rewriteVisitAdvice(spans, advice, today) {
  const isVisitDate = ({ expression }) => expression.isWeekday || expression.resolve()?.endDate >= today;
  spans.remove(...spans.filter('situation edge:first'), ...spans.filter('period').filter(isVisitDate));
  if (
    spans.has('period measure hint negation change by') ||
    spans.filter('dimension').some(({ value }) => value !== 'customer')
  )
    throw new Refusal('unsupportedTopic', { topic: 'forecast' });
  spans.replaceSpan(advice, [
    ...parseTags(spans.has('wh:who dimension') ? 'verb:buy' : 'wh:who verb:buy'),
    createTrailingSpan(today, 1, 'year'),
    ...parseTags('but negation'),
    createTrailingSpan(today, OVERDUE_DAYS, 'day'),
  ]);
}

/** "What could I sell to Ashgrove?" lists the products that this customer has never bought. */
function rewriteOfferAdvice(spans, advice) {
  const hasCustomer = spans.filter('name').some(({ matches }) => matches[0].field === 'customer');
  if (
    !(hasCustomer || spans.has('reference:entity')) ||
    spans.has('period measure hint negation wh:howMuch wh:howMany')
  )
    throw new Refusal('unsupportedTopic', { topic: 'forecast' });
  spans.remove(...spans.spans.filter((span) => isSpan(span, 'we verb')));
  spans.replaceSpan(advice, parseTags('wh:what negation:never verb:buy'));
}

/** "How are we doing?" on its own is the revenue of this year. */
function rewriteOverview(spans, today) {
  const overview = spans.find('overview');
  if (!overview) return;
  const isAlone = spans.spans.every((span) => span === overview || isSpan(span, 'boundary smallTalk'));
  const yearSpan = { type: 'period', expression: { resolve: () => createPeriodToDate(today, 'year') } };
  spans.replaceSpan(overview, [...parseTags('we performance'), ...(isAlone ? [yearSpan] : [])]);
}

export function rewriteAdvice(spans, { today }) {
  for (const span of spans.filter('recent')) spans.replaceSpan(span, [createTrailingSpan(today, RECENT_DAYS, 'day')]);
  rewriteOverview(spans, today);
  // The modal follows the question word; "can I see who …" is only polite.
  const modal = spans
    .filter('modal')
    .find((span) => isSpan(spans.getPrevious(span, 'dimension name preposition'), 'wh:who wh:what wh:which'));
  const action = spans.find('action');
  const isVisit =
    modal && action?.value !== 'offer' && spans.has('wh:who dimension:customer') && (action || spans.has('situation'));
  const isOffer =
    modal && spans.has('wh:what dimension:product') && (action?.value === 'offer' || spans.has('verb:sell'));
  if (isVisit || isOffer) spans.remove(action);
  else if (action && !spans.has('negation lapsed')) action.type = 'unknown';
  if (isVisit) rewriteVisitAdvice(spans, modal, today);
  else if (isOffer) rewriteOfferAdvice(spans, modal);
  else if (spans.has('modal:should')) throw new Refusal('unsupportedTopic', { topic: 'forecast' });
  spans.remove(...spans.filter('modal'));
}

import { Refusal } from '../refusal.js';
import { isTimeGrain } from '../queryPlan.js';
import { isSpan } from './SpanList.js';

const SALES_WORDS = 'measure hint verb:buy verb:sell loss profitable orderNumber position performance';
const OPERATIONS = 'lapsed change trend lose gain share';
const FOLLOW_UP_PARTS =
  'period dimension rank sort number ordinal edge percent absolute total average list reverse nextRows versus exclusion wh:who wh:which wh:when wh:howMany wh:howMuch';

/** Without a sales word, a name or period counts only among plain words: not in "Find a lunch spot in Leeds". */
function asksForUnnamedFigure(spans, fillers) {
  const hasFiller = (selector) => fillers.some((span) => isSpan(span, selector));
  const isAboutPerformance =
    hasFiller('filler:performance') || (spans.hasWord(/^(how|wie)$/) && spans.hasWord(/^(was|war)$/));
  const hasOperation =
    spans.has(OPERATIONS) ||
    (spans.has('comparative') && spans.filter('period').length > 1 && !hasFiller('filler:noun')) ||
    (spans.has('wh:who') && (spans.has('new') || (spans.has('rank') && spans.has('number'))));
  const asksForFigure =
    isAboutPerformance || spans.has('we wh:howMuch wh:who wh:where versus dimension total verb:link');
  if (!hasOperation && !spans.has('name') && !(asksForFigure && spans.has('period total rank by bound than')))
    return false;
  if (
    hasOperation ||
    spans.has('total versus percent') ||
    (spans.hasWord(/^(we|our|wir)$/) && (isAboutPerformance || spans.has('wh:howMuch')))
  )
    return true;
  if (spans.has('situation vague') || hasFiller('filler:noun filler:adjective')) return false;
  const hasPastPeriod = spans.filter('period').some(({ expression }) => expression.resolve()?.unit !== 'day');
  return !hasFiller('filler:other') || hasPastPeriod || (spans.has('rank number') && !spans.has('name'));
}

function continuesPreviousQuestion(spans, fillers) {
  if (spans.has('name')) return spans.has('followUp only exclusion opener reference');
  return (
    spans.has(FOLLOW_UP_PARTS) ||
    spans.spans.some(({ withdrawnValues }) => withdrawnValues) ||
    (spans.has('wh') && spans.has('reference') && fillers.every(({ value }) => value === 'plain'))
  );
}

/** Refuses small talk and other topics. `allSpans` includes the fillers. */
export function assertSalesQuestion(spans, allSpans, hasPreviousPlan) {
  const fillers = allSpans.filter(({ type }) => type === 'filler');
  const isSalesNoun = (noun) => !spans.getSibling(noun, 'vague') && !isTimeGrain(noun.value);
  if (spans.has(SALES_WORDS) || spans.filter('dimension').some(isSalesNoun) || asksForUnnamedFigure(spans, fillers))
    return;
  if (hasPreviousPlan && continuesPreviousQuestion(spans, fillers)) return;
  throw new Refusal('smallTalk', { topic: spans.find('smallTalk')?.value ?? 'offTopic' });
}

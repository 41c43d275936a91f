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
    spans.hasTag(OPERATIONS) ||
    (spans.hasTag('comparative') && spans.listByTag('period').length > 1 && !hasFiller('filler:noun')) ||
    (spans.hasTag('wh:who') && (spans.hasTag('new') || (spans.hasTag('rank') && spans.hasTag('number'))));
  const asksForFigure =
    isAboutPerformance || spans.hasTag('we wh:howMuch wh:who wh:where versus dimension total verb:link');
  if (!hasOperation && !spans.hasTag('name') && !(asksForFigure && spans.hasTag('period total rank by bound than')))
    return false;
  if (
    hasOperation ||
    spans.hasTag('total versus percent') ||
    (spans.hasWord(/^(we|our|wir)$/) && (isAboutPerformance || spans.hasTag('wh:howMuch')))
  )
    return true;
  if (spans.hasTag('situation vague') || hasFiller('filler:noun filler:adjective')) return false;
  const hasPastPeriod = spans.listByTag('period').some(({ expression }) => expression.computePeriod()?.unit !== 'day');
  return !hasFiller('filler:other') || hasPastPeriod || (spans.hasTag('rank number') && !spans.hasTag('name'));
}

function continuesPreviousQuestion(spans, fillers) {
  if (spans.hasTag('name')) return spans.hasTag('followUp only exclusion opener reference');
  return (
    spans.hasTag(FOLLOW_UP_PARTS) ||
    spans.spans.some(({ withdrawnValues }) => withdrawnValues) ||
    (spans.hasTag('wh') && spans.hasTag('reference') && fillers.every(({ value }) => value === 'plain'))
  );
}

/** Refuses small talk and other topics. `allSpans` includes the fillers. */
export function assertSalesQuestion(spans, allSpans, hasPreviousPlan) {
  const fillers = allSpans.filter(({ type }) => type === 'filler');
  const isSalesNoun = (noun) => !spans.getSibling(noun, 'vague') && !isTimeGrain(noun.value);
  if (
    spans.hasTag(SALES_WORDS) ||
    spans.listByTag('dimension').some(isSalesNoun) ||
    asksForUnnamedFigure(spans, fillers)
  )
    return;
  if (hasPreviousPlan && continuesPreviousQuestion(spans, fillers)) return;
  throw new Refusal('smallTalk', { topic: spans.findByTag('smallTalk')?.value ?? 'offTopic' });
}

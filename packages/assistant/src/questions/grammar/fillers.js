import { Refusal } from '../refusal.js';
import { isTimeGrain } from '../queryPlan.js';
import { isSpan } from './SpanList.js';

const SALES_WORDS = 'measure hint verb:buy verb:sell loss profitable orderNumber position performance';
const OPERATIONS = 'lapsed change trend lose gain share';
const FOLLOW_UP_PARTS =
  'period dimension rank sort number ordinal edge percent absolute total average list reverse versus exclusion wh:who wh:which wh:when wh:howMany wh:howMuch';

/** A harmless word counts as unknown where it would restrict the result: "big customers", "revenue for books". */
export function markRestrictiveFillers({ tokens, spans }) {
  spans.forEach((span, index) => {
    // "The 50,000 mark" counts nothing.
    if (
      span.type !== 'filler' ||
      (isSpan(spans[index - 1], 'number') && /^(marke?|grenze|schwelle|level)$/.test(tokens[span.startIndex].value))
    )
      return;
    const { isInflected } = tokens[span.startIndex];
    const modifiesNoun =
      isSpan(spans[index + 1], isInflected ? 'dimension' : 'dimension hint') && !isTimeGrain(spans[index + 1].value);
    const isObject =
      isSpan(spans[index - 1], 'preposition by exclusion wh:which wh:howMany countOf number rank') &&
      !/^(im|am|zum|zur|vom|ins|aufs|fuers|beim|to)$/.test(tokens[span.startIndex - 1].value);
    const isAskedFor = isSpan(spans[index - 3], 'verb:be') && isSpan(spans[index - 4], 'wh:who');
    const isRestrictive =
      ((span.value === 'adjective' || isInflected) && modifiesNoun) ||
      ((span.value === 'noun' || isInflected) && (isObject || isAskedFor));
    if (isRestrictive) span.type = 'unknown';
  });
}

/** Without a sales word, a name or period counts only among plain words: not in "Find a lunch spot in Leeds". */
function asksForUnnamedFigure(spans, fillers) {
  const hasFiller = (selector) => fillers.some((span) => isSpan(span, selector));
  const isAboutPerformance =
    hasFiller('filler:performance') || (spans.hasWord(/^(how|wie)$/) && spans.hasWord(/^(was|war)$/));
  const hasOperation =
    spans.has(OPERATIONS) ||
    (spans.has('comparative') && spans.filter('period').length > 1 && !hasFiller('filler:noun')) ||
    (spans.has('new') && spans.has('wh:who'));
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

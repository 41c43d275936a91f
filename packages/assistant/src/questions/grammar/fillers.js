import { Refusal } from '../refusal.js';
import { isTimeGrain } from '../queryPlan.js';
import { isSpan } from './SpanList.js';

const SALES_WORDS = 'measure hint verb:buy verb:sell loss profitable';
const OPERATIONS = 'lapsed change trend lose gain share';
const FOLLOW_UP_PARTS =
  'period dimension rank sort number ordinal edge percent absolute total average list reverse versus exclusion wh:who wh:which wh:when wh:howMany wh:howMuch';

/** A harmless word counts as unknown where it would restrict the result: "big customers", "revenue for books". */
export function markRestrictiveFillers({ tokens, spans }) {
  spans.forEach((span, index) => {
    if (span.type !== 'filler') return;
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

/**
 * Refuses small talk and other topics. Without a sales word, a name or a period counts only among the plainest
 * words: "How did we do in Leeds?" but not "Find a lunch spot in Leeds". `allSpans` includes the fillers.
 */
export function assertSalesQuestion(spans, allSpans, hasPreviousPlan) {
  const isSalesNoun = (noun) => !spans.getSibling(noun, 'vague') && !isTimeGrain(noun.value);
  if (spans.has(SALES_WORDS) || spans.filter('dimension').some(isSalesNoun)) return;
  const hasPerformanceWord = allSpans.some((span) => isSpan(span, 'filler:performance'));
  const isContentWord = (span) => isSpan(span, 'situation vague filler:noun filler:adjective filler:other');
  const asksForFigure =
    hasPerformanceWord ||
    spans.has('we wh:howMuch wh:who wh:where versus dimension') ||
    (spans.hasWord(/^(how|wie)$/) && spans.hasWord(/^(was|war)$/));
  const hasScope = spans.has(`name ${OPERATIONS}`) || (asksForFigure && spans.has('period total rank by bound than'));
  const isPlain = !allSpans.some(isContentWord) || (spans.has('we') && (hasPerformanceWord || spans.has('wh:howMuch')));
  if (
    hasScope &&
    (isPlain ||
      spans.has(`${OPERATIONS} total versus percent`) ||
      (spans.has('wh:who') && spans.has('number rank') && !spans.has('name')))
  )
    return;
  if (
    hasPreviousPlan &&
    (spans.has('name')
      ? spans.has('followUp only exclusion opener reference')
      : spans.has(FOLLOW_UP_PARTS) || (isPlain && spans.has('wh') && spans.has('reference')))
  )
    return;
  throw new Refusal('smallTalk', { topic: spans.find('smallTalk')?.value ?? 'offTopic' });
}

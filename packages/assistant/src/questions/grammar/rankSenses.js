// Words that rank or select rows only in some contexts.
import { isSpan, retypeSpan } from './SpanList.js';

/** "The biggest customer after Ashgrove" leaves that customer out. */
function resolveRunnerUp(spans) {
  if (!spans.hasTag('rank')) return;
  for (const marker of spans.listByTag('bound:lt by particle successor')) {
    const name = spans.getNext(marker);
    const isRankedName = isSpan(name, 'name') && spans.hasTag(`dimension:${name.field} wh:who`);
    if (
      isRankedName &&
      /^(after|behind|nach|hinter|neben)$/.test(spans.getWord(marker)) &&
      (spans.getWord(marker) !== 'nach' || !spans.hasTag('verb:sell'))
    )
      retypeSpan(marker, 'exclusion');
  }
}

/** "Which products sell badly" asks for the weakest; in "how badly did revenue drop" the adverb only stresses. */
function resolveWeakAdverbs(spans) {
  for (const adverb of spans.listByTag('weakly')) {
    const selectsRows =
      spans.hasTag('dimension wh:who wh:what wh:where') && !spans.hasTag('rank change lose comparative');
    if (selectsRows) retypeSpan(adverb, 'sort', 'asc');
    else spans.removeSpans(adverb);
  }
}

/** "Used to buy" alone means no longer, and "came back" alone names no period of absence. */
function resolveHabits(spans) {
  if (spans.hasTag('negation lapsed') || !spans.hasTag('dimension wh:who') || !spans.hasTag('verb:buy')) return;
  const periodCount = spans.listByTag('period').length;
  if (periodCount === 0 && !spans.hasTag('rank'))
    for (const span of spans.listByTag('habit:former')) retypeSpan(span, 'lapsed');
  for (const span of spans.listByTag(periodCount === 0 ? 'habit:resumed habit:ongoing' : 'habit:resumed')) {
    if (periodCount < 2) retypeSpan(span, 'unclear');
  }
}

/** "Die beiden besten" are two. */
function resolveRankedPair(spans) {
  const pair = spans.listByTag('both').find((span) => spans.getWord(span) === 'beiden');
  if (
    pair &&
    [spans.getNext(pair), spans.getPrevious(pair)].some((span) => isSpan(span, 'rank edge')) &&
    spans.getWord(pair, -2) !== 'von' &&
    !spans.hasTag('or')
  )
    retypeSpan(pair, 'number', 2);
}

export function resolveRankSenses(spans) {
  resolveRankedPair(spans);
  resolveRunnerUp(spans);
  resolveWeakAdverbs(spans);
  resolveHabits(spans);
  spans.removeSpans(...spans.listByTag('habit'));
}

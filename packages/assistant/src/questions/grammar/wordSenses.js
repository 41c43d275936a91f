// Rules that give a word with several senses the type that its context determines.
import {
  resolveGainAndLoss,
  resolveOpenComparatives,
  resolveShortComparison,
  resolveSignWords,
} from './changeSenses.js';
import { resolveCountedNouns } from './countedNouns.js';
import { findSeniorityNoun } from './orders.js';
import { resolveProfitability } from './profitSenses.js';
import { resolveRankSenses } from './rankSenses.js';
import { isSpan, retypeSpan } from './SpanList.js';
import {
  resolveAllocationVerbs,
  resolveOrderVerbs,
  resolvePurchaseVerbs,
  resolveRemovalVerbs,
  resolveSeparableVerbs,
  resolveShareVerbs,
  resolveRevenueVerbs,
} from './verbSenses.js';

/** "Topped", "beat" and "and over" set a limit where an amount follows them. */
function resolveLimitWords(spans) {
  for (const span of spans.listByTag('trailingBound')) {
    if (isSpan(spans.getNext(span, 'money hint:revenue'), 'number')) retypeSpan(span, 'bound', span.value.slice(0, 2));
  }
  for (const span of spans.listByTag('bound:gt versus')) {
    const hasAmount = isSpan(spans.getNext(span, 'money hint:revenue'), 'number');
    if (/^topp/.test(spans.getWord(span)) && !hasAmount) retypeSpan(span, 'rank', 'desc');
    else if (/^beat/.test(spans.getWord(span)) && hasAmount) retypeSpan(span, 'bound', 'gt');
  }
}

/** In "the first six" and "the last three" of a sorted list, the word ranks rows and names no order. */
function resolveListEdges(spans) {
  for (const edge of spans.listByTag('edge').filter((span) => !findSeniorityNoun(spans, span))) {
    const number = [spans.getNext(edge), spans.getPrevious(edge)].find((span) => isSpan(span, 'number'));
    const isFinalWord = spans.tokens.slice(edge.endIndex).every(({ type }) => type === 'symbol');
    const namesLastRank =
      edge.value === 'last' &&
      isFinalWord &&
      spans.hasTag('wh:who wh:which') &&
      !spans.hasTag('verb:buy verb:sell dimension:orderId');
    if (namesLastRank) retypeSpan(edge, 'rank', 'asc');
    const countsOrders = isSpan(spans.getNext(edge, 'number name'), 'dimension:orderId times') && !spans.hasTag('sort');
    const isListEnd = edge.value === 'first' ? !spans.hasTag('verb:buy') : !spans.hasTag('verb:buy verb:sell');
    if (number && !countsOrders && (isListEnd || spans.hasTag('sort rank'))) {
      const isAscending = spans.hasTag('sort:asc rank:asc') === (edge.value === 'first');
      retypeSpan(edge, 'rank', isAscending ? 'asc' : 'desc');
    }
  }
}

/** "First-time customers" are new; "when was the first time" asks for a date. */
function resolveFirstTime(spans) {
  const span = spans.listByTag('new').find((candidate) => spans.getWord(candidate) === 'first');
  if (span && !spans.hasTag('dimension:customer wh:who')) retypeSpan(span, 'edge', 'first');
}

/** "Was Aufträge angeht" names the topic and asks nothing. */
function resolveTopicPhrase(spans) {
  spans.removeSpans(
    ...spans
      .listByTag('wh:what')
      .filter((span) => [2, 3].some((offset) => /^(angeht|betrifft)$/.test(spans.getWord(span, offset)))),
  );
}

export function resolveWordSenses(spans) {
  resolveTopicPhrase(spans);
  resolvePurchaseVerbs(spans);
  resolveAllocationVerbs(spans);
  resolveRevenueVerbs(spans);
  resolveShortComparison(spans);
  resolveSeparableVerbs(spans);
  resolveFirstTime(spans);
  resolveListEdges(spans);
  resolveRemovalVerbs(spans);
  resolveLimitWords(spans);
  resolveSignWords(spans);
  resolveShareVerbs(spans);
  resolveOrderVerbs(spans);
  resolveRankSenses(spans);
  resolveGainAndLoss(spans);
  resolveOpenComparatives(spans);
  resolveProfitability(spans);
  resolveCountedNouns(spans);
}

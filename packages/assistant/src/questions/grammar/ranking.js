import { isSpan } from './SpanList.js';

const DEFAULT_TOP_COUNT = 10;

/** Decides "der beste Kunde" against "die besten Kunden" where the noun alone does not. */
function isSingularGroup(spans, noun) {
  if (noun && noun.form !== 'either') return noun.form === 'singular';
  const precedingWords = noun ? [-3, -2, -1].map((offset) => spans.getWord(noun, offset)).join(' ') : '';
  if (/\b(welche[rsm]|dem|beim|vom|unser|unserem|mein|meinem)\b|ste[rs]?$/.test(precedingWords)) return true;
  if (/\bwelchen$/.test(precedingWords)) return !/\b(mit|bei|von|aus|zu) welchen$/.test(precedingWords);
  if (/\b(welche|die|unsere|meine)\b/.test(precedingWords)) return false;
  const marker = spans.find('grammaticalNumber');
  return marker ? marker.value === 'singular' : !noun || Boolean(spans.getSibling(noun, 'wh'));
}

function takeDirection(spans) {
  const ranks = spans.filter('rank');
  // "Top three worst" is one ranking; "best and worst" are two and leave a span unconsumed.
  const specificRanks = ranks.filter((rank) => spans.getWord(rank) !== 'top');
  const direction = (specificRanks[0] ?? ranks[0])?.value;
  spans.consume(...ranks.filter((rank) => rank.value === direction || !specificRanks.includes(rank)));
  const isInverted =
    spans.has('loss change:down') &&
    !(direction === 'asc' && /^(worst|schlechtest|bottom)/.test(spans.getWord(specificRanks[0])));
  return direction && isInverted ? { asc: 'desc', desc: 'asc' }[direction] : direction;
}

/**
 * Consumes "top five", "the worst" or "second biggest". `count` is undefined when a follow-up leaves it unchanged.
 * `impliedDirection` ranks without a ranking word.
 */
export function takeRanking(spans, group, impliedDirection) {
  const direction = takeDirection(spans) ?? impliedDirection;
  const sortDirection = spans
    .take('sort')
    .reduce((result, { value }) => (result === 'asc' ? result : value), undefined);
  const isRowCount = (span) =>
    Number.isInteger(span.value) &&
    span.value > 0 &&
    (isSpan(spans.getPrevious(span), 'rank wh:which') ||
      isSpan(spans.getNext(span, 'name preposition'), 'rank dimension'));
  const number = spans.filter('number').find(isRowCount);
  const ordinal = spans.find('ordinal');
  if (!direction) {
    // "All four regions" only says how many there are.
    if (
      number &&
      /^(all|alle|allen|our|unsere|unserer|the|die|der|den)$/.test(spans.getWord(number, -1)) &&
      !spans.has('change')
    )
      spans.consume(number);
    return sortDirection && { direction: sortDirection, count: null, offset: 0 };
  }
  if (ordinal && isSpan(spans.getNext(ordinal), 'rank')) {
    spans.consume(ordinal);
    return { direction, count: 1, offset: ordinal.value - 1 };
  }
  spans.consume(number);
  if (number || !group) return { direction, count: number?.value, offset: 0 };
  return { direction, count: isSingularGroup(spans, group.noun) ? 1 : DEFAULT_TOP_COUNT, offset: 0 };
}

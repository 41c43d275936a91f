import { isTimeGrain } from '../queryPlan.js';
import { isSpan } from './SpanList.js';

const DEFAULT_TOP_COUNT = 10;
const SMALL_AMOUNT_PATTERN = /^(least|smallest|lowest|wenigst|kleinst|geringst|niedrigst)/;
const POSITION_WORD_PATTERN = /^(number|nummer|platz|rang)$/;

/** True for "second biggest", "came second" and "an zweiter Stelle". */
function isRankOrdinal(spans, ordinal) {
  if (!ordinal) return false;
  const phrase = `${spans.getWord(ordinal, -1)} ${spans.tokens[ordinal.endIndex]?.value}`;
  return (
    isSpan(spans.getNext(ordinal), 'rank') ||
    /^(comes?|came|ranks|ranked|is|was|who) | (place|platz|stelle)$/.test(phrase)
  );
}

/** True in "which of the three regions" and "welcher unserer Kunden", where the noun is the set to choose from. */
function isPartitiveNoun(spans, noun) {
  if (!noun || noun.form === 'singular' || !spans.hasTag('wh:which wh:who')) return false;
  const previous = spans.getPrevious(noun, 'number name');
  if (isSpan(previous, 'wh:which') && /^(der|unserer|meiner)$/.test(spans.getWord(previous, 1))) return true;
  return (
    isSpan(previous, 'preposition:of') || /^(among|unter|welche[rsm])$/.test(previous ? spans.getWord(previous) : '')
  );
}

/** Decides "der beste Kunde" against "die besten Kunden" where the noun alone does not. */
function isSingularGroup(spans, noun) {
  if (spans.getSibling(noun, 'by')) return true;
  if (isPartitiveNoun(spans, noun))
    return (
      !spans.hasTag('grammaticalNumber:plural') && !spans.hasWord(/^(have|buy|spend|sell|make|bring|kaufen|bringen)$/)
    );
  const isAfterthought =
    spans.hasTag('wh:who wh:where') &&
    !spans.hasTag('verb:be') &&
    noun &&
    !isSpan(spans.getPrevious(noun, 'name measure hint verb'), 'rank');
  if (isAfterthought && !spans.hasTag('wh:which')) return true;
  if (noun && noun.form !== 'either') return noun.form === 'singular';
  const precedingWords = noun ? [-3, -2, -1].map((offset) => spans.getWord(noun, offset)).join(' ') : '';
  if (/\b(welche[rsm]|dem|beim|vom|unser|unserem|mein|meinem)\b|ste[rs]?$/.test(precedingWords)) return true;
  if (/\bwelchen$/.test(precedingWords)) return !/\b(mit|bei|von|aus|zu) welchen$/.test(precedingWords);
  if (/\b(welche|die|unsere|meine)\b/.test(precedingWords)) return false;
  const category =
    !noun &&
    !spans.hasTag('wh:who wh:where wh:when') &&
    spans.listByTag('name').find(({ field }) => field === 'category');
  const isPluralName =
    category &&
    (/^(which|top|selling|best|worst)$/.test(spans.getWord(category, -1))
      ? /s$/.test(spans.getText(category))
      : spans.getWord(category, -1) === 'welche');
  if (isPluralName) return false;
  const marker = spans.findByTag('grammaticalNumber');
  return marker ? marker.value === 'singular' : !noun || Boolean(spans.getSibling(noun, 'wh'));
}

function takeDirection(spans) {
  const ranks = spans.listByTag('rank');
  if (ranks.length > 0 && spans.hasTag('loss change:down')) {
    // The biggest loss and the worst loss are both the lowest value.
    return spans.takeByTag('rank').some((rank) => SMALL_AMOUNT_PATTERN.test(spans.getWord(rank))) ? 'desc' : 'asc';
  }
  // "Top three worst" is one ranking; "best and worst" are two and leave a span unconsumed.
  const specificRanks = ranks.filter((rank) => spans.getWord(rank) !== 'top');
  const direction = (specificRanks[0] ?? ranks[0])?.value;
  spans.consumeSpans(...ranks.filter((rank) => rank.value === direction || !specificRanks.includes(rank)));
  return direction;
}

/** Consumes "the next five", "five more" or "noch fünf", and returns the rows that follow those of `previousRanking`. */
function takeNextRows(spans, previousRanking) {
  const number = spans.findByTag('number');
  const marker =
    spans.findByTag('nextRows') ??
    spans.listByTag('comparative:gt').find((span) => span.startIndex === number?.endIndex);
  const isContinued = marker ?? (number && spans.getWord(number, -1) === 'noch' && !spans.hasTag('only'));
  if (!isContinued || !previousRanking?.count || spans.hasTag('rank')) return undefined;
  spans.consumeSpans(marker, number);
  const { count, offset } = previousRanking;
  return { ...previousRanking, count: number?.value ?? (spans.hasTag('wh:who') ? 1 : count), offset: offset + count };
}

/**
 * Consumes "top five", "the worst" or "second biggest". `count` is undefined when a follow-up leaves it unchanged.
 * `impliedDirection` ranks without a ranking word.
 */
export function takeRanking(spans, group, { impliedDirection, previousPlan }) {
  const previousRanking = previousPlan?.ranking;
  const nextRanking = takeNextRows(spans, previousRanking);
  if (nextRanking) return nextRanking;
  if (spans.hasTag('rank')) spans.takeByTag('reverse');
  if (spans.findByTag('reverse') && previousPlan?.conditions.length === 0 && !spans.hasTag('name') && !group) {
    spans.takeByTag('reverse sort');
    return {
      count: null,
      offset: 0,
      ...previousRanking,
      direction: previousRanking?.direction === 'asc' ? 'desc' : 'asc',
    };
  }
  const direction = takeDirection(spans) ?? impliedDirection;
  const sortDirection = spans
    .takeByTag('sort')
    .reduce((result, { value }) => (result === 'asc' ? result : value), undefined);
  const isRowCount = (span) =>
    Number.isInteger(span.value) &&
    span.value > 0 &&
    !isSpan(spans.getNext(span), 'percent') &&
    (isSpan(spans.getPrevious(span), 'rank wh:which') ||
      isSpan(spans.getNext(span, 'name preposition'), 'rank dimension'));
  const setSize = isPartitiveNoun(spans, group?.noun) && spans.getPrevious(group.noun, 'name');
  if (isSpan(setSize, 'number')) spans.consumeSpans(setSize);
  const number = spans.listByTag('number').find(isRowCount);
  const ordinal = spans.findByTag('ordinal');
  const newCount = !direction && previousRanking && spans.findByTag('number ordinal');
  if (newCount) {
    spans.consumeSpans(newCount);
    const isPosition = newCount === ordinal || POSITION_WORD_PATTERN.test(spans.getWord(newCount, -1));
    return {
      direction: previousRanking.direction,
      count: isPosition ? 1 : newCount.value,
      offset: isPosition ? newCount.value - 1 : 0,
    };
  }
  const position =
    spans.listByTag('number').find((span) => POSITION_WORD_PATTERN.test(spans.getWord(span, -1))) ??
    (isRankOrdinal(spans, ordinal) && ordinal);
  if (position) {
    spans.consumeSpans(position);
    return { direction: direction ?? 'desc', count: 1, offset: position.value - 1 };
  }
  if (!direction) {
    if (number && sortDirection && !/^(all|alle|allen|our|unsere|the|die|der)$/.test(spans.getWord(number, -1))) {
      spans.consumeSpans(number);
      return { direction: sortDirection, count: number.value, offset: 0 };
    }
    // "All four regions" only says how many there are.
    if (
      number &&
      /^(all|alle|allen|our|unsere|unserer|the|die|der|den)$/.test(spans.getWord(number, -1)) &&
      !spans.hasTag('change')
    )
      spans.consumeSpans(number);
    return sortDirection && { direction: sortDirection, count: null, offset: 0 };
  }
  spans.consumeSpans(number);
  if (number || !group) return { direction, count: number?.value, offset: 0 };
  return { direction, count: isSingularGroup(spans, group.noun) ? 1 : DEFAULT_TOP_COUNT, offset: 0 };
}

/** Returns the field of the listed values in "the top three in Spain and in Italy", which are one ranking each. */
export function listDistributedFields(spans, { ranking, groupBy, comparedField, periods, change, shareFields }) {
  const grain = periods?.length > 1 && periods.every(({ unit }) => unit === periods[0].unit) && periods[0].unit;
  const field = comparedField ?? (isTimeGrain(grain) ? grain : null);
  if (
    !field ||
    !ranking?.count ||
    groupBy.length !== 1 ||
    groupBy[0] === field ||
    change ||
    shareFields ||
    spans.hasTag('total')
  )
    return [];
  const lastItem = spans.spans.findLast((span) => (comparedField ? span.field === field : span.type === 'period'));
  const repeatsPreposition =
    isSpan(spans.getPrevious(lastItem), 'preposition') && isSpan(spans.getPrevious(lastItem, 'preposition'), 'and');
  return repeatsPreposition || spans.hasWord(/^(each|respectively|separately|jeweils|getrennt)$/) ? [field] : [];
}

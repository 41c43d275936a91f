import { isSpan } from './SpanList.js';

/**
 * Consumes "where does Ashgrove rank" and "is Ashgrove our biggest customer", and returns the field to rank. A ranking
 * that is filtered to one row would call that row the best. Returns undefined for another question.
 */
export function takePosition(spans) {
  const names = spans.listIncludedNames();
  const isOnlyOfField = (name) => names.every((other) => other === name || other.field !== name.field);
  const isRankedNoun = (noun) => isSpan(spans.getPrevious(noun, 'number name measure hint verb:sell'), 'rank');
  const nouns = spans.listByTag('dimension');
  const rankedName = names.find(({ field }) => nouns.some((noun) => noun.value === field && isRankedNoun(noun)));
  const asksWhether = spans.hasTag('rank') && isSpan(spans.spans[0], 'verb:be') && !spans.hasTag('wh');
  const asksForPosition = spans.hasTag('position') || (spans.hasTag('wh:where') && spans.hasTag('sort'));
  const name =
    rankedName ??
    (asksWhether || asksForPosition ? (names.find(({ field }) => field === nouns[0]?.value) ?? names[0]) : null);
  if (
    !name ||
    !(asksWhether || asksForPosition) ||
    !isOnlyOfField(name) ||
    nouns.some(({ value }) => value !== name.field)
  )
    return undefined;
  if (spans.hasTag('change share percent edge rank:asc')) return undefined;
  spans.consumeSpans(
    ...spans
      .listByTag('number ordinal')
      .filter((span) =>
        [spans.getPrevious(span), spans.getNext(span, 'preposition:of')].some((other) => isSpan(other, 'rank')),
      ),
  );
  spans.removeSpans(...spans.listByTag('position rank sort dimension wh:where'));
  return name.field;
}

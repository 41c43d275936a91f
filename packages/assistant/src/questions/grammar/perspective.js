import { isSpan } from './SpanList.js';

/** True for "my customers" and "how much did I sell", and false for "my boss" and "I need". */
export function asksForOwnSales(spans) {
  const ownsSales = (pronoun) => {
    const noun = spans.getNext(pronoun, 'rank number name average new lapsed period edge');
    const isDirect = noun && noun.startIndex - pronoun.endIndex <= spans.listBetween(pronoun, noun).length;
    return /^(my|mein)/.test(spans.getWord(pronoun)) && isDirect && isSpan(noun, 'measure hint dimension verb:buy');
  };
  return (
    spans.listByTag('we').some(ownsSales) ||
    /\b((did|have|am|do) i|(habe?|stehe?|liege?|hatte) ich|bei mir|my (numbers|figures)|meine zahlen)\b/.test(
      spans.joinWords(),
    )
  );
}

/** True for "how is Ashgrove doing this year", where a figure means little without last year's. */
export function asksForPerformance(spans) {
  if (spans.hasTag('performance')) return true;
  return (
    !spans.hasTag('wh:howMuch wh:howMany') &&
    /\bhow(s|d)? .*\b(doing|going|performing|do|go|perform)\b|\bwie (laeufts?|laufen|lief(en|s)?|steh(e|t|ts|en))\b/.test(
      spans.joinWords(),
    )
  );
}

import { isSpan, retypeSpan } from './SpanList.js';

/** "Profit relative to sales", "profit per euro" and "the best profit in percent" all mean the margin. */
function resolveRelativeProfit(spans) {
  const profit = spans.findByTag('measure:profit hint:profit profitable');
  if (!profit || spans.hasTag('change than share gain lose') || spans.listByTag('period').length > 1) return;
  const isBase = (marker) => isSpan(spans.getNext(marker, 'preposition'), 'measure:revenue hint:revenue');
  const relation = spans
    .listByTag('versus by')
    .find(
      (span) => /^(relative|im|ins|relation|per|pro|je|every|each|jede[mn])$/.test(spans.getWord(span)) && isBase(span),
    );
  const percent = spans.hasTag('rank') && !spans.hasTag('number') && spans.findByTag('percent');
  const isRankedPercent =
    percent &&
    !(
      isSpan(spans.getNext(percent), 'preposition:of preposition:whole') &&
      !isSpan(spans.getNext(percent, 'preposition'), 'rank')
    );
  if (!relation && !isRankedPercent) return;
  retypeSpan(profit, 'measure', 'margin');
  spans.removeSpans(relation, ...spans.listByTag('measure:revenue hint:revenue money percent'));
}

/** A margin that is stated in a currency is the profit: "margin in euros", "a margin above 5,000 euros". */
function resolveAbsoluteMargin(spans) {
  if (!spans.hasTag('money absolute') || spans.hasTag('percent measure:revenue measure:profit')) return;
  for (const margin of spans.listByTag('measure:margin')) {
    const neighbours = [
      spans.getNext(margin, 'hint:revenue bound comparative than number preposition:of'),
      spans.getPrevious(margin, 'number preposition:in preposition:of preposition:whole'),
    ];
    if (!spans.hasTag('bound than and') || neighbours.some((span) => isSpan(span, 'money'))) margin.value = 'profit';
  }
}

export function resolveProfitability(spans) {
  resolveAbsoluteMargin(spans);
  resolveRelativeProfit(spans);
  // "Wie viel Prozent Gewinn" and "what percent of revenue is profit" ask for the margin.
  const [profit, percent] = [spans.findByTag('measure:profit'), spans.findByTag('percent share')];
  const isRatio = profit && percent && (percent.endIndex === profit.startIndex || spans.hasTag('measure:revenue'));
  if (isRatio && !spans.hasTag('change versus than bound and gain lose')) {
    retypeSpan(profit, 'measure', 'margin');
    spans.removeSpans(...spans.listByTag('measure:revenue percent share'));
  }
  for (const span of spans.listByTag('profitable')) {
    const previous = spans.getPrevious(span);
    if (isSpan(previous, 'negation')) {
      spans.removeSpans(previous);
      retypeSpan(span, 'loss');
    } else if (spans.hasTag('rank comparative') || !spans.hasTag('dimension wh:who')) {
      Object.assign(span, { type: 'hint', value: 'profit', form: 'strict' });
    }
  }
}

import { isSpan, retypeSpan } from './SpanList.js';

/** "Profit relative to sales", "profit per euro" and "the best profit in percent" all mean the margin. */
function resolveRelativeProfit(spans) {
  const profit = spans.find('measure:profit hint:profit profitable');
  if (!profit || spans.has('change than share gain lose') || spans.filter('period').length > 1) return;
  const isBase = (marker) => isSpan(spans.getNext(marker, 'preposition'), 'measure:revenue hint:revenue');
  const relation = spans
    .filter('versus by')
    .find(
      (span) => /^(relative|im|ins|relation|per|pro|je|every|each|jede[mn])$/.test(spans.getWord(span)) && isBase(span),
    );
  const percent = spans.has('rank') && !spans.has('number') && spans.find('percent');
  const isRankedPercent =
    percent &&
    !(
      isSpan(spans.getNext(percent), 'preposition:of preposition:whole') &&
      !isSpan(spans.getNext(percent, 'preposition'), 'rank')
    );
  if (!relation && !isRankedPercent) return;
  retypeSpan(profit, 'measure', 'margin');
  spans.remove(relation, ...spans.filter('measure:revenue hint:revenue money percent'));
}

/** A margin that is stated in a currency is the profit: "margin in euros", "a margin above 5,000 euros". */
function resolveAbsoluteMargin(spans) {
  if (!spans.has('money absolute') || spans.has('percent measure:revenue measure:profit')) return;
  for (const margin of spans.filter('measure:margin')) {
    const neighbours = [
      spans.getNext(margin, 'hint:revenue bound comparative than number preposition:of'),
      spans.getPrevious(margin, 'number preposition:in preposition:of preposition:whole'),
    ];
    if (!spans.has('bound than and') || neighbours.some((span) => isSpan(span, 'money'))) margin.value = 'profit';
  }
}

export function resolveProfitability(spans) {
  resolveAbsoluteMargin(spans);
  resolveRelativeProfit(spans);
  // "Wie viel Prozent Gewinn" and "what percent of revenue is profit" ask for the margin.
  const [profit, percent] = [spans.find('measure:profit'), spans.find('percent share')];
  const isRatio = profit && percent && (percent.endIndex === profit.startIndex || spans.has('measure:revenue'));
  if (isRatio && !spans.has('change versus than bound and gain lose')) {
    retypeSpan(profit, 'measure', 'margin');
    spans.remove(...spans.filter('measure:revenue percent share'));
  }
  for (const span of spans.filter('profitable')) {
    const previous = spans.getPrevious(span);
    if (isSpan(previous, 'negation')) {
      spans.remove(previous);
      retypeSpan(span, 'loss');
    } else if (spans.has('rank comparative') || !spans.has('dimension wh:who')) {
      Object.assign(span, { type: 'hint', value: 'profit', form: 'strict' });
    }
  }
}

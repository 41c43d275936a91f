// Words that mean a change over time only in some contexts.
import { isSpan, retypeSpan } from './SpanList.js';

/** True in "ahead of last year" and "down on March". */
function precedesBasePeriod(spans, particle) {
  const phrase = `${spans.getWord(particle)} ${spans.getWord(particle, 1)}`;
  return (
    /^(ahead of|behind|(up|down) on)/.test(phrase) &&
    isSpan(spans.getNext(particle, 'preposition'), 'period') &&
    !spans.hasTag('situation')
  );
}

/** "Who is buying less" compares with the time before. */
export function resolveOpenComparatives(spans) {
  const hasComparisonBase =
    spans.hasTag('than or versus negation lapsed number rank') ||
    spans.listByTag('name').length > 1 ||
    spans.listByTag('period').length > 1;
  if (
    hasComparisonBase ||
    !spans.hasTag('verb:buy verb:sell hint') ||
    !spans.hasTag('wh:who wh:what dimension') ||
    spans.hasTag('reference:entity')
  )
    return;
  for (const span of spans.listByTag('comparative')) retypeSpan(span, 'change', span.value === 'gt' ? 'up' : 'down');
}

/** True in "what did we gain from tools", which can mean revenue, profit or growth. */
function namesSource(spans) {
  const isSource = (name) =>
    /^(from|with|on|through|mit|durch|an|aus)$/.test(spans.getWord(spans.getPrevious(name) ?? name));
  return !spans.hasTag('rank dimension percent wh:who') && spans.listByTag('name').some(isSource);
}

/** True in "which cities lose money, by profit", where the measure does not make the loss a decline. */
const losesMoney = (spans, verb) =>
  spans.hasTag('measure:profit measure:margin') &&
  [-1, 1].some((offset) => /^(money|geld)$/.test(spans.getWord(verb, offset)));

/** "We lost customers", "we lose money" and "Spain lost revenue"; likewise for "gain". */
export function resolveGainAndLoss(spans) {
  const namesMeasure =
    spans.hasTag('measure') || spans.listByTag('hint').some((hint) => !spans.getSibling(hint, 'money'));
  const comparesPeriods =
    spans.listByTag('period').length > 1 ||
    spans.hasTag('versus step') ||
    spans.listByTag('than').some((span) => isSpan(spans.getNext(span, 'preposition'), 'period')) ||
    spans.listByTag('period').some(({ expression }) => expression.link);
  const isAboutCustomers =
    spans.hasTag('dimension:customer wh:who') &&
    !spans.hasTag('measure hint') &&
    !(spans.hasTag('rank') && comparesPeriods);
  for (const span of spans.listByTag('lose')) {
    const isAttribute =
      spans.getWord(span) === 'lost' &&
      isSpan(spans.getNext(span), 'dimension:customer') &&
      spans.getNext(span).startIndex === span.endIndex &&
      isSpan(spans.getPrevious(span), 'preposition rank number');
    if (isAttribute || (isAboutCustomers && !spans.hasTag('rank'))) retypeSpan(span, 'lapsed');
    else if (comparesPeriods || (namesMeasure && !losesMoney(spans, span))) retypeSpan(span, 'change', 'down');
    else retypeSpan(span, 'loss');
  }
  for (const span of spans.listByTag('gain')) {
    const isAddition = /^add/.test(spans.getWord(span)) && !comparesPeriods && !spans.hasTag('rank dimension:customer');
    if (isAddition) retypeSpan(span, 'total');
    else if (spans.hasTag('new') || (!comparesPeriods && spans.hasTag('dimension:orderId'))) spans.removeSpans(span);
    else if (isAboutCustomers && !spans.hasTag('rank')) retypeSpan(span, 'new');
    else if (!comparesPeriods && /^(win|won|land)/.test(spans.getWord(span))) retypeSpan(span, 'verb', 'sell');
    else if (!comparesPeriods && namesSource(spans)) retypeSpan(span, 'unclear');
    else retypeSpan(span, 'change', 'up');
  }
  for (const span of spans.listByTag('particle')) {
    const verb = spans.getPrevious(span, 'name measure hint period dimension preposition percent');
    const isChange =
      (isSpan(verb, 'verb:be wh:who') || comparesPeriods || precedesBasePeriod(spans, span)) &&
      !spans.hasTag('split') &&
      !isSpan(spans.spans[spans.indexOf(span) + 1], 'reference name') &&
      !/^(add|sum|total)$/.test(spans.tokens[0].value);
    if (isChange) retypeSpan(span, 'change', span.value);
    else spans.removeSpans(span);
  }
  // "Abgenommen" means both "bought" and "decreased".
  const decrease = spans.listByTag('verb:buy').find((span) => spans.getWord(span) === 'abgenommen');
  if (decrease && spans.hasTag('measure:revenue measure:profit')) retypeSpan(decrease, 'change', 'down');
}

/** "Plus" and "minus" join or exclude names, and without a name are a rise and a fall: "wie viel Prozent Minus". */
export function resolveSignWords(spans) {
  for (const span of spans.listByTag('exclusion and')) {
    const direction = { plus: 'up', minus: 'down' }[spans.getWord(span)];
    if (direction && isSpan(spans.getPrevious(span), 'percent wh:howMuch')) retypeSpan(span, 'change', direction);
  }
}

/** "Zum Vorjahr" is short for "im Vergleich zum Vorjahr". */
export function resolveShortComparison(spans) {
  if (spans.hasTag('versus change comparative difference')) return;
  const preposition = spans
    .listByTag('preposition')
    .find((span) => /^zu[mr] vor(jahr|quartal|monat|woche)/.test(`${spans.getWord(span)} ${spans.getWord(span, 1)}`));
  if (preposition) retypeSpan(preposition, 'versus');
}

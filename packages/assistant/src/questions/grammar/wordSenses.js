// Rules that give a word with several senses the type that its neighbours call for.
import { resolveCountedNouns } from './countedNouns.js';
import { findSeniorityNoun } from './orders.js';
import { resolveProfitability } from './profitSenses.js';
import { resolveRankSenses } from './rankSenses.js';
import { isSpan, retypeSpan } from './SpanList.js';

/** "Who orders most", "when did they last order": the noun "order" as a verb. */
function resolveOrderVerbs(spans) {
  for (const span of spans.filter('dimension:orderId')) {
    if (!/^(order|purchase)s?$/.test(spans.getWord(span))) continue;
    const isPlural = span.form === 'plural';
    const previousWord = spans.getWord(span, -1);
    const previous = spans.getPrevious(span);
    const followsSubject = isSpan(previous, 'wh:who dimension:customer') && previous.endIndex === span.startIndex;
    const hasAuxiliary = spans.tokens.slice(0, span.startIndex).some(({ value }) => /^(do|does|did)(nt)?$/.test(value));
    const followsName =
      isSpan(previous, 'name') &&
      previous.endIndex === span.startIndex &&
      !spans.tokens[span.startIndex - 1].nameValue.endsWith("'s") &&
      !/^(an?|average|typical|last|first|biggest|largest)$/.test(spans.getWord(previous, -1));
    const isInfinitive =
      !isPlural &&
      hasAuxiliary &&
      (followsName || /^(they|he|she|to|not|ever|never|usually|only|also|.+nt)$/.test(previousWord));
    if (followsSubject || isInfinitive || /^(never|only|also)$/.test(previousWord)) retypeSpan(span, 'verb', 'buy');
  }
}

/** True in "ahead of last year" and "down on March". */
function precedesBasePeriod(spans, particle) {
  const phrase = `${spans.getWord(particle)} ${spans.getWord(particle, 1)}`;
  return (
    /^(ahead of|behind|(up|down) on)/.test(phrase) &&
    isSpan(spans.getNext(particle, 'preposition'), 'period') &&
    !spans.has('situation')
  );
}

/** "Who is buying less" compares with the time before. */
function resolveOpenComparatives(spans) {
  const hasStandard =
    spans.has('than or versus negation lapsed number rank') ||
    spans.filter('name').length > 1 ||
    spans.filter('period').length > 1;
  if (
    hasStandard ||
    !spans.has('verb:buy verb:sell hint') ||
    !spans.has('wh:who wh:what dimension') ||
    spans.has('reference:entity')
  )
    return;
  for (const span of spans.filter('comparative')) retypeSpan(span, 'change', span.value === 'gt' ? 'up' : 'down');
}

/** "We lost customers", "we lose money" and "Spain lost revenue"; likewise for "gain". */
function resolveGainAndLoss(spans) {
  const namesMeasure = spans.has('measure') || spans.filter('hint').some((hint) => !spans.getSibling(hint, 'money'));
  const comparesPeriods =
    spans.filter('period').length > 1 ||
    spans.has('versus step') ||
    spans.filter('than').some((span) => isSpan(spans.getNext(span, 'preposition'), 'period')) ||
    spans.filter('period').some(({ expression }) => expression.link);
  const isAboutCustomers =
    spans.has('dimension:customer wh:who') && !spans.has('measure hint') && !(spans.has('rank') && comparesPeriods);
  for (const span of spans.filter('lose')) {
    const isAttribute =
      spans.getWord(span) === 'lost' &&
      isSpan(spans.getNext(span), 'dimension:customer') &&
      spans.getNext(span).startIndex === span.endIndex &&
      isSpan(spans.getPrevious(span), 'preposition rank number');
    if (isAttribute || (isAboutCustomers && !spans.has('rank'))) retypeSpan(span, 'lapsed');
    else if (comparesPeriods || namesMeasure) retypeSpan(span, 'change', 'down');
    else retypeSpan(span, 'loss');
  }
  for (const span of spans.filter('gain')) {
    const isAddition = /^add/.test(spans.getWord(span)) && !comparesPeriods && !spans.has('rank dimension:customer');
    if (isAddition) retypeSpan(span, 'total');
    else if (spans.has('new') || (!comparesPeriods && spans.has('dimension:orderId'))) spans.remove(span);
    else if (isAboutCustomers && !spans.has('rank')) retypeSpan(span, 'new');
    else if (!comparesPeriods && /^(win|won|land)/.test(spans.getWord(span))) retypeSpan(span, 'verb', 'sell');
    else retypeSpan(span, 'change', 'up');
  }
  for (const span of spans.filter('particle')) {
    const verb = spans.getPrevious(span, 'name measure hint period dimension preposition percent');
    const isChange =
      (isSpan(verb, 'verb:be wh:who') || comparesPeriods || precedesBasePeriod(spans, span)) &&
      !spans.has('split') &&
      !isSpan(spans.spans[spans.indexOf(span) + 1], 'reference name') &&
      !/^(add|sum|total)$/.test(spans.tokens[0].value);
    if (isChange) retypeSpan(span, 'change', span.value);
    else spans.remove(span);
  }
  // "Abgenommen" means both "bought" and "decreased".
  const decrease = spans.filter('verb:buy').find((span) => spans.getWord(span) === 'abgenommen');
  if (decrease && spans.has('measure:revenue measure:profit')) retypeSpan(decrease, 'change', 'down');
}

/** "Topped", "beat" and "and over" set a limit where an amount follows them. */
function resolveLimitWords(spans) {
  for (const span of spans.filter('trailingBound')) {
    if (isSpan(spans.getNext(span, 'money hint:revenue'), 'number')) retypeSpan(span, 'bound', span.value.slice(0, 2));
  }
  for (const span of spans.filter('bound:gt versus')) {
    const hasAmount = isSpan(spans.getNext(span, 'money hint:revenue'), 'number');
    if (/^topp/.test(spans.getWord(span)) && !hasAmount) retypeSpan(span, 'rank', 'desc');
    else if (/^beat/.test(spans.getWord(span)) && hasAmount) retypeSpan(span, 'bound', 'gt');
  }
}

/** "Drop Spain from that" is an instruction; "the drop in Spain" and "did Spain drop" are declines. */
function resolveRemovalVerbs(spans) {
  for (const span of spans.filter('change:down lose')) {
    const hasObject = isSpan(spans.getNext(span), 'name');
    if (hasObject && /^(drop|dropping|cut|lose)$/.test(spans.getWord(span))) retypeSpan(span, 'exclusion');
    else if (spans.has('negation') && spans.getWord(span, 1) === 'off') retypeSpan(span, 'lapsed');
  }
}

/** "Plus" and "minus" join or exclude names, and without a name are a rise and a fall: "wie viel Prozent Minus". */
function resolveSignWords(spans) {
  for (const span of spans.filter('exclusion and')) {
    const direction = { plus: 'up', minus: 'down' }[spans.getWord(span)];
    if (direction && isSpan(spans.getPrevious(span), 'percent wh:howMuch')) retypeSpan(span, 'change', direction);
  }
}

/** "How much does Spain account for" and "Was macht Spanien aus" ask for a share. */
function resolveShareVerbs(spans) {
  if (!spans.has('name') || spans.has('share percent dimension rank versus change wh:who')) return;
  const partitive = spans
    .filter('wh:howMuch')
    .map((span) => spans.getNext(span))
    .find((span) => isSpan(span, 'preposition:of'));
  if (partitive && isSpan(spans.getNext(partitive, 'name period'), 'measure hint'))
    retypeSpan(spans.find('wh:howMuch'), 'share');
  const endsWithParticle = spans.tokens.findLast(({ type }) => type === 'word')?.value === 'aus';
  const verb = spans
    .filter('verb:link')
    .find((span) => (endsWithParticle ? /^mach/ : /^(account|represent|ma[kd])/).test(spans.getWord(span)));
  if (verb) retypeSpan(verb, 'share');
}

/** In "the first six" and "the last three" of a sorted list, the word ranks rows and names no order. */
function resolveListEdges(spans) {
  for (const edge of spans.filter('edge').filter((span) => !findSeniorityNoun(spans, span))) {
    const number = [spans.getNext(edge), spans.getPrevious(edge)].find((span) => isSpan(span, 'number'));
    const isFinalWord = spans.tokens.slice(edge.endIndex).every(({ type }) => type === 'symbol');
    const namesLastRank =
      edge.value === 'last' &&
      isFinalWord &&
      spans.has('wh:who wh:which') &&
      !spans.has('verb:buy verb:sell dimension:orderId');
    if (namesLastRank) retypeSpan(edge, 'rank', 'asc');
    const countsOrders = isSpan(spans.getNext(edge, 'number name'), 'dimension:orderId times') && !spans.has('sort');
    const isListEnd = edge.value === 'first' ? !spans.has('verb:buy') : !spans.has('verb:buy verb:sell');
    if (number && !countsOrders && (isListEnd || spans.has('sort rank'))) {
      const isAscending = spans.has('sort:asc rank:asc') === (edge.value === 'first');
      retypeSpan(edge, 'rank', isAscending ? 'asc' : 'desc');
    }
  }
}

/** The particle decides what a German verb means: "fiel … aus" is no fall, and "legen … drauf" is a loss. */
function resolveSeparableVerbs(spans) {
  const hasParticle = (pattern) =>
    spans.tokens.some(
      ({ value }, index) =>
        pattern.test(value) && spans.tokens[index + 1]?.type !== 'word' && spans.tokens[index + 1]?.type !== 'number',
    );
  for (const verb of spans.filter('change')) {
    const word = spans.getWord(verb);
    if (word.startsWith('leg') && spans.hasWord(/^drauf$/) && !spans.has('versus measure:revenue'))
      retypeSpan(verb, 'loss');
    else if (/^(fiel|leg)/.test(word) && hasParticle(/^(aus|an|hin|vor)$/)) spans.remove(verb);
  }
}

/** "First-time customers" are new; "when was the first time" asks for a date. */
function resolveFirstTime(spans) {
  const span = spans.filter('new').find((candidate) => spans.getWord(candidate) === 'first');
  if (span && !spans.has('dimension:customer wh:who')) retypeSpan(span, 'edge', 'first');
}

/** "Zum Vorjahr" is short for "im Vergleich zum Vorjahr". */
function resolveShortComparison(spans) {
  if (spans.has('versus change comparative difference')) return;
  const preposition = spans
    .filter('preposition')
    .find((span) => /^zu[mr] vor(jahr|quartal|monat|woche)/.test(`${spans.getWord(span)} ${spans.getWord(span, 1)}`));
  if (preposition) retypeSpan(preposition, 'versus');
}

/** A customer takes goods, whereas "we take" money. */
function resolveTakings(spans) {
  for (const verb of spans.filter('verb:buy')) {
    const isOwn = /^(we|i) (take|took|taken)$/.test(`${spans.getWord(verb, -1)} ${spans.getWord(verb)}`);
    if (isOwn && !spans.has('dimension:orderId exclusionParticle')) retypeSpan(verb, 'hint', 'revenue');
  }
}

export function resolveWordSenses(spans) {
  resolveTakings(spans);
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

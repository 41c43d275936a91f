// Verbs whose subject, object or particle decides their meaning.
import { isProductField } from '../queryPlan.js';
import { isSpan, retypeSpan } from './SpanList.js';

/** "Who orders most", "when did they last order": the noun "order" as a verb. */
export function resolveOrderVerbs(spans) {
  for (const span of spans.listByTag('dimension:orderId')) {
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

/** Customers "pick up" and "führen" the goods that they buy; otherwise the verbs mean growth and leadership. */
export function resolvePurchaseVerbs(spans) {
  for (const verb of spans.listByTag('gain rank:desc')) {
    const word = spans.getWord(verb);
    const hasProduct = isProductField(spans.getNext(verb, 'negation')?.field);
    const hasBuyer =
      spans.getPrevious(verb)?.field === 'customer' &&
      !spans.hasTag('versus than percent rank') &&
      spans.listByTag('period').every(({ expression }) => !expression.link);
    if (
      word.startsWith('pick')
        ? hasProduct || hasBuyer
        : /^fuehr(t|en|te)$/.test(word) && hasProduct && spans.hasTag('dimension:customer wh:who')
    )
      retypeSpan(verb, 'verb', 'buy');
  }
}

/** Orders "fall in" a period and revenue "fiel auf" a name without any decline. */
export function resolveAllocationVerbs(spans) {
  for (const verb of spans
    .listByTag('change:down')
    .filter((span) => /^(falls?|fell|fiel(en)?)$/.test(spans.getWord(span)))) {
    const isAllocated =
      /^(to|under|into|auf)$/.test(spans.getWord(verb, 1)) && isSpan(spans.getNext(verb, 'preposition bound'), 'name');
    const isCounted =
      spans.hasTag('wh:howMany') && isSpan(spans.getPrevious(verb), 'dimension:orderId') && !spans.hasWord(/^(by|um)$/);
    if ((isAllocated || isCounted) && !spans.hasTag('versus than')) retypeSpan(verb, 'verb', 'link');
  }
}

/** A customer takes goods, whereas "we take" money. */
export function resolveRevenueVerbs(spans) {
  for (const verb of spans.listByTag('verb:buy')) {
    const isOwn = /^(we|i) (take|took|taken)$/.test(`${spans.getWord(verb, -1)} ${spans.getWord(verb)}`);
    if (isOwn && !spans.hasTag('dimension:orderId exclusionParticle')) retypeSpan(verb, 'hint', 'revenue');
  }
}

/** "Drop Spain from that" is an instruction; "the drop in Spain" and "did Spain drop" are declines. */
export function resolveRemovalVerbs(spans) {
  for (const span of spans.listByTag('change:down lose')) {
    const hasObject = isSpan(spans.getNext(span), 'name');
    if (hasObject && /^(drop|dropping|cut|lose)$/.test(spans.getWord(span))) retypeSpan(span, 'exclusion');
    else if (spans.hasTag('negation') && spans.getWord(span, 1) === 'off') retypeSpan(span, 'lapsed');
  }
}

/** True for the name in "how much is Spain of the total" and "Spanien vom Ganzen". */
function precedesWhole(spans, name) {
  const words = spans.tokens
    .slice(name.endIndex)
    .map(({ value }) => value)
    .join(' ');
  return (
    /^((out )?of|vo[mn]|am) ((the|our|unserem) )?(total|whole|overall|all \w|everything|ganze|gesamt)/.test(words) &&
    !isSpan(spans.getNext(name, 'exclusionParticle preposition:of preposition:whole'), 'name dimension period')
  );
}

/** "How much does Spain account for" and "Was macht Spanien aus" ask for a share. */
export function resolveShareVerbs(spans) {
  if (!spans.hasTag('name') || spans.hasTag('share percent dimension rank versus change wh:who')) return;
  const partitive = spans
    .listByTag('wh:howMuch')
    .map((span) => spans.getNext(span))
    .find((span) => isSpan(span, 'preposition:of'));
  if (partitive && isSpan(spans.getNext(partitive, 'name period'), 'measure hint'))
    retypeSpan(spans.findByTag('wh:howMuch'), 'share');
  const partName = spans.listByTag('name').find((name) => precedesWhole(spans, name));
  const endsWithParticle = spans.tokens.findLast(({ type }) => type === 'word')?.value === 'aus';
  const verb = spans
    .listByTag('verb:link')
    .find((span) => (endsWithParticle ? /^mach/ : /^(account|represent|ma[kd])/).test(spans.getWord(span)));
  if (verb) retypeSpan(verb, 'share');
  else if (partName) spans.insertAfter(partName, [{ type: 'share' }]);
}

/** The particle decides what a German verb means: "fiel … aus" is no fall, and "legen … drauf" is a loss. */
export function resolveSeparableVerbs(spans) {
  const hasParticle = (pattern) =>
    spans.tokens.some(
      ({ value }, index) =>
        pattern.test(value) && spans.tokens[index + 1]?.type !== 'word' && spans.tokens[index + 1]?.type !== 'number',
    );
  for (const verb of spans.listByTag('change')) {
    const word = spans.getWord(verb);
    if (word.startsWith('leg') && spans.hasWord(/^drauf$/) && !spans.hasTag('versus measure:revenue'))
      retypeSpan(verb, 'loss');
    else if (word === 'brach' && spans.hasWord(/^(lieg|lag)/)) retypeSpan(verb, 'lapsed');
    else if (/^(fiel|leg)/.test(word) && hasParticle(/^(aus|an|hin|vor)$/)) spans.removeSpans(verb);
  }
}

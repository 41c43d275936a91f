import { isProductField } from '../queryPlan.js';
import { Refusal } from '../refusal.js';

/** True in "pounds of coffee" and "Pfund Kaffee". */
function isWeight(spans, span) {
  return /^(pounds|pfund)$/.test(spans.getWord(span)) && isProductField(spans.getNext(span, 'preposition:of')?.field);
}

/** Refuses a currency word that cannot stand for `currency`, the ISO code of the sales data. */
export function assertDataCurrency(spans, currency) {
  for (const span of spans.listByTag('money')) {
    if (isWeight(spans, span)) throw new Refusal('unsupportedTopic', { topic: 'unit' });
    if (span.value && !span.value.split('|').includes(currency))
      throw new Refusal('foreignCurrency', { phrase: spans.getText(span) });
  }
}

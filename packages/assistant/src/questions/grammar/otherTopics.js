// Questions that consist of sales words and yet ask about something that sales lines do not record.
import { isProductField } from '../queryPlan.js';
import { Refusal } from '../refusal.js';

const hasName = (spans, field) => spans.listByTag('name').some((name) => name.field === field);
const mentionsSales = (spans) =>
  spans.hasTag('verb:buy verb:sell hint measure:revenue measure:profit measure:margin period');

/** "How many hammers are left?" */
function asksForStock(spans, words) {
  const hasProduct =
    spans.hasTag('measure:quantity') || spans.listByTag('name').some(({ field }) => isProductField(field));
  return (
    hasProduct &&
    !mentionsSales(spans) &&
    !spans.hasTag('dimension share percent') &&
    /\b(left|remain\w*|uebrig|(we (still )?have|have we got|haben wir( noch)?( da)?)$)/.test(words)
  );
}

/** "What did we spend?" and "Who do we buy it from?" */
function asksForPurchasing(spans, words) {
  return (
    /\b(we|i) (have )?(spend|spent|pay|paid|buy|bought|purchased?)\b/.test(words) ||
    /\bhaben wir\b(?!.*\b(die|der|hat|haben)\b).*\b(ausgegeben|eingekauft|gezahlt)\b/.test(words) ||
    (/^who (makes|produces)\b/.test(words) && hasName(spans, 'product') && !spans.hasTag('rank measure hint'))
  );
}

/** "How much does Ines earn?" */
const asksForSalary = (spans, words) =>
  hasName(spans, 'salesRep') &&
  /\b(earns?|verdient)\b/.test(words) &&
  !/\b(we|us|wir|uns|revenue|profit|sales)\b/.test(words);

/** "How many employees does Ashgrove have?" */
const asksForCompanyFacts = (spans, words) =>
  hasName(spans, 'customer') &&
  !mentionsSales(spans) &&
  /\b(how many|number of|wie viele) (employees|staff|people|mitarbeiter|leute)\b/.test(words);

/** "How long does an order take?" and "days between orders". */
const asksForDuration = (_spans, words) =>
  /\bhow long (does|do|did)\b.*\btake\b|\b(days|weeks|time|tage|wochen|zeit) (liegen )?(between|zwischen) (\D+ )?(orders|purchases|bestellungen|auftraegen)\b/.test(
    words,
  );

const asksForReturns = (_spans, words) => /\b(sends?|sent|give|gave|given) back\b/.test(words);

/** "Create an order for Ashgrove" and "Send the figures to Ines". */
const requestsAction = (spans, words) =>
  /^(please |can you )?((create|place|add|book|enter) (an?|the) (new )?(order|customer|product)\b(?! (list|ranking|breakdown))|send\b(?! me))/.test(
    words,
  ) && !spans.hasTag('rank by');

/** "Wie hoch wird der Umsatz?" and "How much might we sell?" */
const asksForForecast = (spans, words) =>
  /\b(wird|werden?)\b.*\b(sein|bestellen|(ver)?kaufen|machen|umsetzen|ausgeben|erreichen|bringen|ausfallen|liegen|wachsen)$|\bwie (hoch|gross) (wird|werden)\b/.test(
    words,
  ) ||
  (/\b(might|could|can) (we|i|they) (still )?(sell|make|reach|earn|spend)\b/.test(words) &&
    spans.hasTag('wh') &&
    !spans.hasTag('negation:never')) ||
  (/^estimate\b/.test(words) && spans.hasTag('period'));

/** "How much do we need to sell?" */
const asksForTarget = (_spans, words) =>
  /\b(need|needs|have|has|want|wants) to (sell|reach|earn)\b|\b(muss|muessen)\b.*\b(verkaufen|umsetzen|erreichen)$/.test(
    words,
  );

/** "How many deals did we lose?" */
const asksForLostDeals = (spans, words) =>
  /\blost (deals|orders)\b|\b(deals|orders|auftraege) (did|have|haben?) (we|i|wir|ich) (\w+ )?(lose|lost|verloren)\b/.test(
    words,
  ) && !spans.hasTag('hint measure versus than');

/** "2025/26" names a year that starts in the one and ends in the other. */
function namesSplitYear(spans) {
  const [, firstYear, secondYear] = /\b(?:19|20)(\d\d)\/(?:19|20)?(\d\d)\b(?!\/)/.exec(spans.text) ?? [];
  return (
    secondYear - firstYear === 1 && !spans.hasTag('versus change orderNumber') && spans.listByTag('period').length < 3
  );
}

/** "The Hamburg area" and "im Raum Hamburg" reach beyond the city. */
function namesCityArea(spans) {
  const isArea = (name) => {
    const before = [-3, -2, -1].map((offset) => spans.getWord(name, offset)).join(' ');
    return (
      /\b(the|im|de[mnr]) (area|region|raum|gebiet|bereich|bezirk)( of)?$|\braum$/.test(before) ||
      /^(area|region|district|territory|raum)$/.test(spans.tokens[name.endIndex]?.value)
    );
  };
  return !spans.hasTag('situation') && spans.listByTag('name').some((name) => name.field === 'city' && isArea(name));
}

const CHECKS_BY_TOPIC = {
  distance: namesCityArea,
  inventory: asksForStock,
  price: asksForPurchasing,
  target: (spans, words) => asksForSalary(spans, words) || asksForTarget(spans, words),
  forecast: asksForForecast,
  fiscalYear: namesSplitYear,
  company: asksForCompanyFacts,
  duration: asksForDuration,
  delivery: (spans, words) => asksForReturns(spans, words) || asksForLostDeals(spans, words),
  action: requestsAction,
};

export function assertRecordedTopic(spans) {
  const words = spans.joinWords();
  const topic = Object.keys(CHECKS_BY_TOPIC).find((candidate) => CHECKS_BY_TOPIC[candidate](spans, words));
  if (topic) throw new Refusal('unsupportedTopic', { topic });
}

import { applyDiscount } from './applyDiscount.js';
import { buildLines } from './buildLines.js';
import { findFigures } from './findFigures.js';
import { findItems } from './findItems.js';
import { formatDescription } from './itemWords.js';
import { findTermInTasks, findUnclearPhrase } from './findUnclearPhrase.js';
import { isOwnLine, resolveUnattachedPrice } from './unattachedPrices.js';
import { findNamedCurrency, findValidity } from './offerTerms.js';
import { computeLineTotal, computeOfferBreakdown } from './offerTotals.js';

export const MAX_LINE_COUNT = 200;
const MAX_ITEM_COUNT = 3 * MAX_LINE_COUNT;

/** Removes the item of each optional or alternative price, which would otherwise become a line without a price. */
function omitExcludedItems(items, figures) {
  const excludedItems = figures
    .filter(({ coversItem }) => coversItem)
    .slice(0, MAX_LINE_COUNT)
    .map(({ index, before }) => items.findLast((item) => item.index < index && item.index >= index - before.length));
  return items.filter((item) => !excludedItems.includes(item));
}

/**
 * Reads the lines, discounts, currency and validity of an analysed dictation. Besides the protocol's fields, a line
 * can have `priceOptions`. `tokenSets.sourceTokens` are the tokens that the result expresses.
 */
export function parseOffer({ clauses, taskClauses, vocabulary }, { catalog, today }) {
  const hasType = (clause, type) => clause.tokens.some((token) => token.type === type);
  const hasOtherPrices = clauses.some((clause) => !taskClauses.has(clause) && hasType(clause, 'money'));
  const isOfferClause = (clause) =>
    !taskClauses.has(clause) || (hasType(clause, 'money') && (hasType(clause, 'number') || !hasOtherPrices));
  const clausesByToken = new Map();
  for (const clause of clauses.filter(isOfferClause))
    clause.tokens.forEach((token) => clausesByToken.set(token, clause));
  const tokens = [...clausesByToken.keys()].filter(({ isAside }) => !isAside);
  const figures = findFigures(tokens, { vocabulary, clausesByToken });
  const figureTokens = new Set(figures.flatMap(({ index, endIndex }) => tokens.slice(index, endIndex)));
  const options = { vocabulary, catalog, clausesByToken, figureTokens };
  const prices = figures.filter(({ kind }) => kind === 'price').slice(0, MAX_LINE_COUNT + 1);
  const items = omitExcludedItems(findItems(tokens, options).slice(0, MAX_ITEM_COUNT), figures);
  const lines = buildLines(tokens, prices, items, options);

  const currency =
    figures.find(({ kind, token }) => kind && token.currency)?.token.currency ??
    findNamedCurrency(tokens, vocabulary) ??
    figures.find(({ token }) => token.currency)?.token.currency;
  const offer = { lineItems: lines.filter((line) => isOwnLine(line, lines, vocabulary)), currency };
  const unattachedLines = lines.filter((line) => !offer.lineItems.includes(line));
  const discounts = figures.filter(({ kind }) => kind?.startsWith('discount')).slice(0, MAX_LINE_COUNT);
  for (const discount of discounts) applyDiscount(offer, discount, vocabulary);
  const resolvedLines = unattachedLines.filter((line) => resolveUnattachedPrice(offer, line, vocabulary));
  // Prices in two currencies have no sum.
  for (const line of offer.lineItems)
    if (line.price?.token.currency && line.price.token.currency !== currency) line.unitPrice = null;
  for (const { token, after } of figures.filter(({ kind }) => kind === 'surcharge').slice(0, 5)) {
    const subtotal = computeOfferBreakdown(offer)?.subtotal;
    const unitPrice =
      subtotal === undefined
        ? null
        : computeLineTotal({ quantity: 1, unitPrice: subtotal, discountPercent: 100 - token.amount });
    offer.lineItems.push({
      description: formatDescription([token, ...after.slice(0, 2)]),
      quantity: 1,
      unit: null,
      unitPrice,
      sourceTokens: [token],
    });
  }

  const validity = findValidity(tokens, { vocabulary, today });
  const lineTokens = [...offer.lineItems, ...resolvedLines].flatMap((line) => line.sourceTokens);
  const discountTokens = new Set(
    discounts.flatMap(({ token, after, clause }) => [
      token,
      ...after.filter((word) => clause.tokens.includes(word)).slice(0, vocabulary.lang === 'de' ? 1 : 4),
    ]),
  );
  const sourceTokens = new Set([...lineTokens, ...discountTokens, ...(validity?.tokens ?? [])]);
  const unclearPhrase =
    findUnclearPhrase(tokens, { lines: offer.lineItems, figures, sourceTokens }, options) ??
    findTermInTasks(
      clauses.filter((clause) => !isOfferClause(clause)),
      figures,
      vocabulary,
    );
  const referenceTokens = new Set(
    figures.filter(({ isExcluded, isConditional }) => isExcluded && !isConditional).map(({ token }) => token),
  );
  return {
    ...offer,
    validUntil: validity?.validUntil,
    unclearPhrase,
    tokenSets: { sourceTokens, discountTokens, referenceTokens },
  };
}

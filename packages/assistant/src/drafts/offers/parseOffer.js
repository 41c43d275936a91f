import { applyDiscount } from './applyDiscount.js';
import { buildLines } from './buildLines.js';
import { findFigures } from './findFigures.js';
import { findItems } from './findItems.js';
import { formatDescription } from './itemWords.js';
import { findUnclearPhrase } from './findUnclearPhrase.js';
import { isOwnLine, settleLoosePrice } from './loosePrices.js';
import { findNamedCurrency, findValidity } from './offerTerms.js';
import { computeLineTotal, computeOfferBreakdown } from './offerTotals.js';

export const MAX_LINE_COUNT = 200;
const MAX_ITEM_COUNT = 3 * MAX_LINE_COUNT;

/**
 * Reads the lines, discounts, currency and validity of an analysed dictation. Besides the protocol's fields, a line
 * can have `priceOptions`. `tokenSets.sourceTokens` are the tokens that the result expresses.
 */
export function parseOffer({ clauses, tasks, vocabulary }, { catalog, today }) {
  const taskClauses = new Set(tasks.flatMap((task) => task.clauses));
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
  const lines = buildLines(tokens, prices, findItems(tokens, options).slice(0, MAX_ITEM_COUNT), options);

  const currency =
    figures.find(({ kind, token }) => kind && token.currency)?.token.currency ??
    findNamedCurrency(tokens, vocabulary) ??
    figures.find(({ token }) => token.currency)?.token.currency;
  const offer = { lineItems: lines.filter((line) => isOwnLine(line, lines, vocabulary)), currency };
  const looseLines = lines.filter((line) => !offer.lineItems.includes(line));
  const discounts = figures.filter(({ kind }) => kind?.startsWith('discount')).slice(0, MAX_LINE_COUNT);
  for (const discount of discounts) applyDiscount(offer, discount, vocabulary);
  const settledLines = looseLines.filter((line) => settleLoosePrice(offer, line, vocabulary));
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
  const lineTokens = [...offer.lineItems, ...settledLines].flatMap((line) => line.sourceTokens);
  const discountTokens = new Set(
    discounts.flatMap(({ token, after, clause }) => [
      token,
      ...after.filter((word) => clause.tokens.includes(word)).slice(0, vocabulary.lang === 'de' ? 1 : 4),
    ]),
  );
  const sourceTokens = new Set([...lineTokens, ...discountTokens, ...(validity?.tokens ?? [])]);
  const unclearPhrase = findUnclearPhrase(tokens, { lines: offer.lineItems, figures, sourceTokens }, options);
  const referenceTokens = new Set(
    figures.filter(({ isReference, isConditional }) => isReference && !isConditional).map(({ token }) => token),
  );
  return {
    ...offer,
    validUntil: validity?.validUntil,
    unclearPhrase,
    tokenSets: { sourceTokens, discountTokens, referenceTokens },
  };
}

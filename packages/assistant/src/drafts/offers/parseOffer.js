import Big from 'big.js';
import { buildLines } from './buildLines.js';
import { findFigures } from './findFigures.js';
import { findItems, formatDescription, isContentWord, isSameNoun } from './findItems.js';
import { findNamedCurrency, findValidity } from './offerTerms.js';
import { computeLineTotal, computeOfferBreakdown } from './offerTotals.js';

export const MAX_LINE_COUNT = 200;
const MAX_ITEM_COUNT = 3 * MAX_LINE_COUNT;

/** Returns the lines to which `discount` is limited, or none if it applies to the whole offer. */
function findDiscountedLines(discount, lines, vocabulary) {
  const precedingLine = lines.findLast(({ index }) => index < discount.index);
  const nearTokens = [...discount.before, ...discount.after];
  const nouns = nearTokens.filter(
    (token, offset) =>
      isContentWord(token, vocabulary) &&
      nearTokens.slice(Math.max(0, offset - 3), offset).some(vocabulary.discountTargetPrepositions.has),
  );
  const namedLines = lines.filter(({ sourceTokens }) =>
    sourceTokens.some(
      (token) => token.type === 'word' && nouns.some((noun) => noun !== token && isSameNoun(noun, token)),
    ),
  );
  if (namedLines.length > 0 && namedLines.length < lines.length) {
    const isException = nearTokens.some(vocabulary.exceptionWords.has);
    return isException ? lines.filter((line) => !namedLines.includes(line)) : namedLines;
  }
  const isPointed = nearTokens.some(vocabulary.linePronouns.has) && nearTokens.some(vocabulary.restrictionWords.has);
  const isBetweenLines = precedingLine && precedingLine !== lines.at(-1);
  if (vocabulary.wholeOfferCues.occursIn(nearTokens) || !precedingLine) return [];
  return isBetweenLines || (isPointed && lines.length > 1) ? [precedingLine] : [];
}

function applyDiscount(offer, discount, vocabulary) {
  const { amount } = discount.token;
  const discountedLines = findDiscountedLines(discount, offer.lineItems, vocabulary);
  if (discount.kind === 'discountAmount') {
    const line = discountedLines[0] ?? offer.lineItems.findLast(({ index }) => index < discount.index);
    if (discount.per && line?.unitPrice > amount) line.unitPrice = new Big(line.unitPrice).minus(amount).toNumber();
    else offer.discountAmount = new Big(offer.discountAmount ?? 0).plus(amount).toNumber();
    return;
  }
  for (const line of discountedLines) line.discountPercent = amount;
  if (discountedLines.length > 0) return;
  const isStacked = [...discount.before, ...discount.after].some(vocabulary.stackingWords.has);
  if (isStacked) for (const line of offer.lineItems) line.discountPercent ??= offer.discountPercent;
  offer.discountPercent = amount;
}

/**
 * Settles a price that follows the lines and names no item. A restated sum is dropped, a package price becomes a
 * discount, and anything else leaves the amount open, so that the assistant asks.
 */
function settleLoosePrice(offer, line, vocabulary) {
  const { token, before, after, clause, per, mode, isConditional } = line.price;
  const precedingLine = offer.lineItems.findLast(({ index }) => index < line.index);
  const breakdown = computeOfferBreakdown(offer);
  if (
    [
      breakdown?.subtotal,
      breakdown?.total,
      breakdown?.percentDiscountAmount,
      precedingLine.unitPrice,
      computeLineTotal(precedingLine),
    ].includes(token.amount)
  )
    return true;
  const isStatedOffer = vocabulary.ownPriceCues.occursIn(clause.tokens) && precedingLine.isLoose;
  if (isStatedOffer) return Boolean(Object.assign(precedingLine, line));
  const isFinal = vocabulary.finalPriceCues.occursIn([...before, ...after]);
  if (isFinal && !per && token.amount < breakdown?.total && token.amount > breakdown.total / 2) {
    offer.discountAmount = new Big(offer.discountAmount ?? 0).plus(breakdown.total).minus(token.amount).toNumber();
    return true;
  }
  const isSum = mode === 'total' || vocabulary.sumCues.occursIn(before.slice(-3));
  const isGross = [...before, ...after].some(vocabulary.grossPriceWords.has);
  if (
    isConditional ||
    isGross ||
    (clause.subject === 'other' &&
      !isSum &&
      !vocabulary.offerCues.occursIn(before) &&
      clause !== precedingLine.price?.clause)
  )
    return false;
  const ratio = token.amount / precedingLine.unitPrice;
  if (ratio > 0.5 && ratio < 1 && vocabulary.offerCues.occursIn(before)) precedingLine.unitPrice = token.amount;
  else if (ratio > 0.5 && ratio < 2)
    Object.assign(precedingLine, { priceOptions: [precedingLine.unitPrice, token.amount], unitPrice: null });
  else offer.lineItems.push({ ...line, quantity: null });
  return true;
}

function isOwnLine(line, position, vocabulary) {
  if (!line.isLoose || position === 0) return true;
  const { before, after, mode } = line.price;
  const isAdded =
    vocabulary.additionCues.occursIn(before.slice(0, 3)) ||
    vocabulary.serviceWords.occursIn(line.sourceTokens) ||
    vocabulary.feeCues.occursIn([...before, ...after]);
  const isSummary =
    (!isAdded && vocabulary.wholeOfferCues.occursIn(line.sourceTokens)) ||
    vocabulary.finalPriceCues.occursIn([...before, ...after]) ||
    vocabulary.sumCues.occursIn(before.filter(({ value }) => value !== 'is'));
  return Boolean(line.description) && !isSummary && (isAdded || (mode !== 'unmarked' && !line.price.clause.verb));
}

/**
 * Reads the lines, discounts, currency and validity of an analysed dictation. Besides the protocol's fields, a line
 * can have `priceOptions`. `sourceTokens` are the tokens that the result expresses.
 */
export function parseOffer({ clauses, tasks, vocabulary }, { catalog, today }) {
  const taskClauses = new Set(tasks.flatMap((task) => task.clauses));
  const hasType = (clause, type) => clause.tokens.some((token) => token.type === type);
  const hasOtherPrices = clauses.some((clause) => !taskClauses.has(clause) && hasType(clause, 'money'));
  const isOfferClause = (clause) =>
    !taskClauses.has(clause) || (hasType(clause, 'money') && (hasType(clause, 'number') || !hasOtherPrices));
  const clausesByToken = new Map(
    clauses.filter(isOfferClause).flatMap((clause) => clause.tokens.map((token) => [token, clause])),
  );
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
  const offer = { lineItems: lines.filter((line, position) => isOwnLine(line, position, vocabulary)), currency };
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
  const sourceTokens = new Set([
    ...lineTokens,
    ...discounts.flatMap(({ token, after, clause }) => [
      token,
      ...after.filter((word) => clause.tokens.includes(word)).slice(0, vocabulary.lang === 'de' ? 1 : 4),
    ]),
    ...(validity?.tokens ?? []),
  ]);
  return { ...offer, validUntil: validity?.validUntil, sourceTokens };
}

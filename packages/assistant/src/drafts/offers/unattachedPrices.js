import Big from 'big.js';
import { isContentWord, isSameNoun } from './itemWords.js';
import { computeLineTotal, computeOfferBreakdown } from './offerTotals.js';

/** Returns the earlier line whose price the unattached `line` corrects, as in "sorry, the stools are 27 euros". */
function findRepricedLine(line, lines, vocabulary) {
  if (!line.isUnattached || line.price.mode === 'total' || !vocabulary.revisionCues.occursIn(line.price.before))
    return null;
  const nouns = line.price.before.filter((token) => isContentWord(token, vocabulary));
  const namedLines = lines.filter(
    ({ index, sourceTokens }) =>
      index < line.index && sourceTokens.some((token) => nouns.some((noun) => isSameNoun(noun, token))),
  );
  return namedLines.length === 1 ? namedLines[0] : null;
}

/**
 * Resolves a price that follows the lines and names no item. A restated sum is dropped, a package price becomes a
 * discount, and anything else leaves the amount open, so that the assistant asks.
 */
export function resolveUnattachedPrice(offer, line, vocabulary) {
  const { token, before, after, clause, per, mode, isConditional } = line.price;
  const precedingLine = offer.lineItems.findLast(({ index }) => index < line.index);
  const repricedLine = findRepricedLine(line, offer.lineItems, vocabulary);
  if (repricedLine) return Boolean(Object.assign(repricedLine, { unitPrice: token.amount }));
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
  const isStatedOffer = vocabulary.ownPriceCues.occursIn(clause.tokens) && precedingLine.isUnattached;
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

/** Returns whether `line` adds to the offer, unlike a sum or a new price for one of the other `lines`. */
export function isOwnLine(line, lines, vocabulary) {
  if (!line.isUnattached || line === lines[0]) return true;
  if (findRepricedLine(line, lines, vocabulary)) return false;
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

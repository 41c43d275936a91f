import Big from 'big.js';

const roundToCents = (amount) => amount.round(2, Big.roundHalfUp);
const deductPercent = (amount, percent) => amount.times(new Big(100).minus(percent ?? 0)).div(100);

/**
 * Returns quantity × unit price × term, less the line's discount, rounded half up to 2 decimals.
 * Returns null while `quantity` or `unitPrice` is unknown.
 */
export function computeLineTotal({ quantity, unitPrice, periodCount, discountPercent }) {
  if (quantity == null || unitPrice == null) return null;
  const undiscountedTotal = new Big(unitPrice).times(quantity).times(periodCount ?? 1);
  return roundToCents(deductPercent(undiscountedTotal, discountPercent)).toNumber();
}

/**
 * Returns `{ subtotal, percentDiscountAmount, total }`, in which the printed figures add up exactly.
 * Returns null for an offer without lines or with a line whose total is unknown.
 */
export function computeOfferBreakdown({ lineItems, discountPercent, discountAmount }) {
  const lineTotals = (lineItems ?? []).map(computeLineTotal);
  if (lineTotals.length === 0 || lineTotals.includes(null)) return null;
  const subtotal = lineTotals.reduce((sum, lineTotal) => sum.plus(lineTotal), new Big(0));
  const discountedSubtotal = roundToCents(deductPercent(subtotal, discountPercent));
  return {
    subtotal: subtotal.toNumber(),
    percentDiscountAmount: subtotal.minus(discountedSubtotal).toNumber(),
    total: roundToCents(discountedSubtotal.minus(discountAmount ?? 0)).toNumber(),
  };
}

/** Returns the net total of `offer` after all discounts, or null until every line has a quantity and a price. */
export const computeOfferTotal = (offer) => computeOfferBreakdown(offer)?.total ?? null;

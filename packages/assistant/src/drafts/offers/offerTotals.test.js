import { expect, it } from 'vitest';
import { computeLineTotal, computeOfferBreakdown, computeOfferTotal } from './offerTotals.js';

it('rounds a line half up without binary floating-point error', () => {
  expect(computeLineTotal({ quantity: 1, unitPrice: 1.005 })).toBe(1.01);
  expect(computeLineTotal({ quantity: 3, unitPrice: 19.9, periodCount: 12, discountPercent: 2.5 })).toBe(698.49);
});

it('applies the percent discount before the absolute discount', () => {
  const lineItems = [
    { quantity: 3, unitPrice: 0.1 },
    { quantity: 1, unitPrice: 199.7 },
  ];
  expect(computeOfferBreakdown({ lineItems, discountPercent: 10, discountAmount: 30 })).toEqual({
    subtotal: 200,
    percentDiscountAmount: 20,
    total: 150,
  });
});

it.each([[null], [[]], [[{ quantity: 2, unitPrice: null }]], [[{ quantity: null, unitPrice: 4 }]]])(
  'has no total for the lines %j',
  (lineItems) => {
    expect(computeOfferTotal({ lineItems })).toBeNull();
  },
);

import { expect, it } from 'vitest';
import { buildOffer, buildReport } from '../../../../test/support/records.js';
import { formatRecordAsText, presentOffer } from './recordPresentation.js';

it('writes an offer whose printed figures add up', () => {
  expect(formatRecordAsText(buildOffer(), 'en').split('\n')).toEqual([
    'Offer: Shelving for the new warehouse',
    'Customer: Łukasiewicz & Dvořák s.r.o.',
    'Date: 16 Mar 2027',
    '',
    '1. Shelf unit (12 pcs × €249.90): €2,998.80',
    '2. Label (5,000 × €0.035, 20% discount): €140.00',
    '3. Maintenance (1 × 12 × €45.00): €540.00',
    '',
    'Subtotal: €3,678.80',
    'Discount 5%: -€183.94',
    'Discount: -€100.00',
    'Net total: €3,394.86',
    'Valid until: 30 Apr 2027',
    '',
    'Delivery within three weeks.',
  ]);
});

it('writes a report in German without offer terms', () => {
  expect(formatRecordAsText(buildReport({ body: 'Kühlhaus besprochen.' }), 'de')).toBe(
    'Besuchsbericht: Annual review\nKunde: Öztürk Kältetechnik GmbH\nDatum: 16.03.2027\n\nKühlhaus besprochen.',
  );
});

it('shows no figure for an unpriced line or its offer', () => {
  const lineItems = [{ description: 'Shelf unit', quantity: 3 }];
  expect(presentOffer(buildOffer({ lineItems, amount: null, discountAmount: null }), 'en')).toMatchObject({
    lines: [{ calculation: '3', total: 'Price open' }],
    adjustments: [{ label: 'Discount 5%', value: '' }],
    total: { value: 'Price open' },
  });
});

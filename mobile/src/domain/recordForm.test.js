import { expect, it } from 'vitest';
import { buildOffer, buildReport } from '../../../test/support/records';
import { createRecordFormSchema, toFormValues } from './recordForm';

function parseForm(record, changes, lang = 'en') {
  return createRecordFormSchema(record.type, lang).safeParse({ ...toFormValues(record, lang), ...changes });
}

it.each(['en', 'de'])('returns the figures of an unchanged offer exactly in %s', (lang) => {
  const { lineItems, amount } = buildOffer();
  expect(parseForm(buildOffer(), {}, lang).data).toMatchObject({ lineItems, amount, discountPercent: 5 });
  const fractionalLine = { description: 'Wire', quantity: 1.125, unitPrice: 2.345 };
  expect(
    parseForm(buildOffer({ lineItems: [fractionalLine], discountAmount: null }), {}, lang).data.lineItems,
  ).toMatchObject([{ ...fractionalLine, total: 2.64 }]);
});

it.each([
  ['de', '1.234,50', 1234.5],
  ['de', '12.5', 12.5],
  ['de', ',5', 0.5],
  ['en', '1,234.50', 1234.5],
  ['en', '12,50', 12.5],
  ['en', '1 200.', 1200],
  ['en', ' ', null],
])('reads the %s amount %j', (lang, amount, expectedAmount) => {
  expect(parseForm(buildOffer({ lineItems: [] }), { amount }, lang).data).toMatchObject({
    amount: expectedAmount,
    discountPercent: null,
  });
});

it('computes the total from the lines and leaves it open while a price is missing', () => {
  expect(parseForm(buildOffer(), { amount: '1', discountPercent: '10', discountAmount: '' }).data.amount).toBe(3310.92);
  expect(parseForm(buildOffer({ lineItems: [{ description: 'Shelf', quantity: 2 }] })).data.amount).toBeNull();
});

it.each([
  [{ discountPercent: '101' }, 'percent'],
  [{ discountAmount: 'ten' }, 'number'],
  [{ discountAmount: '9000' }, 'discount'],
  [{ currency: '€' }, 'currency'],
  [{ validUntil: '2027-03-15' }, 'validUntil'],
])('reports %o at its field', (changes, errorKey) => {
  expect(parseForm(buildOffer(), changes).error.issues).toMatchObject([
    { path: Object.keys(changes), message: `records:validation.${errorKey}` },
  ]);
});

it('renews a default title with the customer and gives a report no figures', () => {
  const report = buildReport({ customer: 'Meier', title: 'Visit to Meier' });
  const { type, date, body } = report;
  const { data } = parseForm(report, { customer: 'Mayer ', amount: '5' });
  expect(data).toEqual({ type, date, body, customer: 'Mayer', title: 'Visit to Mayer' });
});

import { randomUUID } from 'node:crypto';

export function buildReport(fields) {
  return {
    id: randomUUID(),
    type: 'report',
    customer: 'Öztürk Kältetechnik GmbH',
    date: '2027-03-16',
    title: 'Annual review',
    body: 'Discussed the new cold store.\nA decision follows in May.',
    revision: 1,
    createdAt: '2027-03-16T10:00:00.000Z',
    updatedAt: '2027-03-16T10:00:00.000Z',
    ...fields,
  };
}

export function buildOffer(fields) {
  return buildReport({
    type: 'offer',
    customer: 'Łukasiewicz & Dvořák s.r.o.',
    title: 'Shelving for the new warehouse',
    body: 'Delivery within three weeks.',
    currency: 'EUR',
    lineItems: [
      { description: 'Shelf unit', quantity: 12, unit: 'pcs', unitPrice: 249.9 },
      { description: 'Label', quantity: 5000, unitPrice: 0.035, discountPercent: 20 },
      { description: 'Maintenance', quantity: 1, unitPrice: 45, periodCount: 12 },
    ],
    discountPercent: 5,
    discountAmount: 100,
    amount: 3394.86,
    validUntil: '2027-04-30',
    ...fields,
  });
}

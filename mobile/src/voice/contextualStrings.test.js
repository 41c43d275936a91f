import { expect, it } from 'vitest';
import { buildContextualStrings } from './contextualStrings';

it('shortens names to at most two words without legal forms or duplicates', () => {
  const customer = ['Lindtal GmbH & Co. KG', 'Lindtal AG', 'Zum Goldenen Löwenhof e.K.', '4711'];
  expect(buildContextualStrings({ customer, product: ['Flexrohr 20 m'] })).toEqual([
    'Lindtal',
    'Goldenen Löwenhof',
    'Flexrohr',
  ]);
});

it('keeps room for products when there are more customers than a recogniser takes', () => {
  const createNames = (prefix) => Array.from({ length: 200 }, (_, index) => prefix + 'x'.repeat(index + 1));
  const [customer, product] = [createNames('c'), createNames('p')];
  expect(buildContextualStrings({ customer, product })).toEqual([...customer.slice(0, 70), ...product.slice(0, 30)]);
});

import { zodResolver } from '@hookform/resolvers/zod';
import { expect, it } from 'vitest';
import { z } from 'zod';
import { createFormResolver } from './formResolver';

const schema = z.object({
  title: z.string().trim().min(1, 'required').regex(/\w/),
  lineItems: z.array(z.object({ quantity: z.coerce.number().positive() })).max(2),
});

it.each([
  { title: ' Offer ', lineItems: [{ quantity: '2' }] },
  { title: ' ', lineItems: [{ quantity: '2' }, { quantity: '-1' }] },
  { title: 'Offer', lineItems: Array(3).fill({ quantity: '1' }) },
])("gives the result of the library's zod resolver for %j", async (values) => {
  const options = { fields: {}, names: ['title', 'lineItems.0.quantity'] };
  const expectedResult = await zodResolver(schema)(values, undefined, options);
  expect(createFormResolver(schema)(values, undefined, options)).toEqual(expectedResult);
});

import { z } from 'zod';
import { dateSchema } from './primitives.js';

export const amountSchema = z.number().min(-1e12).max(1e12);
const percentSchema = z.number().min(0).max(100);

/** One offer position. A lump sum has `quantity` 1; `periodCount` is the term of a recurring price. */
export const lineItemSchema = z.object({
  description: z.string().max(500),
  quantity: z.number().positive().max(1e9).nullish(),
  unit: z.string().max(40).nullish(),
  unitPrice: amountSchema.nullish(),
  periodCount: z.number().positive().max(1000).nullish(),
  discountPercent: percentSchema.nullish(),
  total: amountSchema.nullish(),
});

/** Terms of a whole offer. `discountPercent` applies to the sum of the lines, then `discountAmount` is deducted. */
export const offerFields = {
  lineItems: z.array(lineItemSchema).max(200).nullish(),
  discountPercent: percentSchema.nullish(),
  discountAmount: amountSchema.min(0).nullish(),
  validUntil: dateSchema.nullish(),
};

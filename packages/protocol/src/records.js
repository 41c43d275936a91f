import { z } from 'zod';
import { amountSchema, offerFields } from './offers.js';
import { currencySchema, dateSchema, dateTimeSchema, idSchema } from './primitives.js';

export const RECORD_TYPES = ['report', 'offer'];

/** The fields of a record that its author can edit. */
export const recordContentSchema = z.object({
  type: z.enum(RECORD_TYPES),
  customer: z.string().trim().min(1).max(300),
  date: dateSchema,
  title: z.string().trim().min(1).max(300),
  body: z.string().max(100_000),
  amount: amountSchema.nullish(),
  currency: currencySchema.nullish(),
  ...offerFields,
});

/** Body of `POST /records`. */
export const recordUploadSchema = recordContentSchema.extend({
  id: idSchema,
  revision: z.int32().min(0),
  contactId: idSchema.nullish(),
  createdAt: dateTimeSchema,
  updatedAt: dateTimeSchema,
});

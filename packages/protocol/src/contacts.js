import { z } from 'zod';
import { idSchema } from './primitives.js';

const optionalTextSchema = z.string().max(500).nullish();

/** A contact that the user shares with the assistant for one turn. */
export const sharedContactSchema = z.object({
  id: idSchema,
  name: z.string().max(200),
  company: optionalTextSchema,
  role: optionalTextSchema,
  email: optionalTextSchema,
  phone: optionalTextSchema,
  address: optionalTextSchema,
});

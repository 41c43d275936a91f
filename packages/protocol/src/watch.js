import { z } from 'zod';
import { dateTimeSchema, idSchema } from './primitives.js';

export const watchItemSchema = z.object({
  id: idSchema,
  competitor: z.string(),
  headline: z.string(),
  summary: z.string(),
  sourceUrl: z.string(),
  publishedAt: dateTimeSchema,
  read: z.boolean(),
});

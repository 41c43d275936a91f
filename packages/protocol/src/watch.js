import { z } from 'zod';
import { dateTimeSchema, idSchema } from './primitives.js';

export const WATCH_LIMITS = Object.freeze({ competitorCount: 50, sourcesPerCompetitor: 10, keywordCount: 30 });

const httpUrlSchema = z.url({ protocol: /^https?$/ });

/** `price` is null for a product that left a price list, and `previousPrice` for one that joined it. */
const listChangeSchema = z.object({
  label: z.string(),
  price: z.string().nullable(),
  previousPrice: z.string().nullable(),
  direction: z.enum(['up', 'down']).optional(),
});

export const watchItemSchema = z.object({
  id: idSchema,
  competitor: z.string(),
  competitorId: idSchema.optional(),
  category: z.string().optional(),
  headline: z.string(),
  summary: z.string(),
  // Lets a client word a change of a price list in its own language.
  priceList: z.object({ changeCount: z.int(), changes: z.array(listChangeSchema).min(1) }).nullish(),
  sourceUrl: httpUrlSchema,
  publishedAt: dateTimeSchema,
  read: z.boolean(),
});

export const watchPageSchema = z.object({
  items: z.array(watchItemSchema),
  nextCursor: z.string().nullable(),
  unreadCount: z.int(),
  competitors: z.array(z.object({ id: idSchema, name: z.string() })),
});

export const watchQuerySchema = z.object({
  cursor: z
    .string()
    .regex(/^(\d{1,13}_\d{1,15})?$/)
    .optional(),
  competitorId: z.uuid().optional(),
});

/** An address without a scheme, as people type it, is read as HTTPS. */
export const watchSourceSchema = z.object({
  url: z
    .string()
    .trim()
    .max(1000)
    .transform((url) => (/^[a-z][a-z\d+.-]*:(?!\d)/i.test(url) ? url : `https://${url}`))
    .pipe(httpUrlSchema),
});

export const watchSourceListSchema = z.object({
  urls: z.array(watchSourceSchema.shape.url).max(WATCH_LIMITS.sourcesPerCompetitor).default([]),
});

const createLineSchema = (minLength, maxLength) =>
  z
    .string()
    .trim()
    .min(minLength)
    .max(maxLength)
    .refine((text) => !text.includes('\0'), 'expected no NUL character');

export const competitorSchema = z.object({
  name: createLineSchema(1, 80),
  keywords: z.array(createLineSchema(2, 60)).max(WATCH_LIMITS.keywordCount).default([]),
});

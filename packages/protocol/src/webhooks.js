import { z } from 'zod';

export const WEBHOOK_DELIVERY_STATUSES = ['pending', 'delivered', 'failed'];
export const WEBHOOK_LOG_PAGE_SIZE = 20;

export const webhookSettingsSchema = z.object({
  url: z
    .string()
    .trim()
    .max(2000)
    .pipe(z.url({ protocol: /^https?$/ })),
  isEnabled: z.boolean(),
});

export const webhookDeliveryQuerySchema = z.object({
  status: z.enum(WEBHOOK_DELIVERY_STATUSES).optional(),
  page: z.coerce.number().int().min(1).max(1_000_000).default(1),
});

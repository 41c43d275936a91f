import { z } from 'zod';

/** Reasons for which a request to an address that a user entered can fail without an HTTP status. */
export const OUTBOUND_ERROR_CODES = [
  'OUTBOUND_URL_INVALID',
  'OUTBOUND_ADDRESS_BLOCKED',
  'OUTBOUND_HOST_NOT_FOUND',
  'OUTBOUND_TIMEOUT',
  'OUTBOUND_BODY_TOO_LARGE',
  'OUTBOUND_TOO_MANY_REDIRECTS',
  'OUTBOUND_TLS_FAILED',
  'OUTBOUND_CONNECTION_FAILED',
];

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

import { z } from 'zod';
import { currencySchema, dateTimeSchema, hexColorSchema } from './primitives.js';

export const SOCKET_PATH = '/ws/assistant';
export const SOCKET_CLOSE_UNAUTHORIZED = 4401;

export const exchangeRequestSchema = z.object({
  code: z.string().min(1).max(200),
  deviceName: z.string().trim().min(1).max(100),
});

export const refreshRequestSchema = z.object({ refreshToken: z.string().min(1).max(200) });

/** `modelHosts` lists the hosts, other than the workspace's own, that run its models. */
const capabilitiesSchema = z.object({
  languageModel: z.boolean(),
  transcription: z.boolean(),
  modelHosts: z.array(z.string()),
});

export const workspaceProfileSchema = z.object({
  id: z.string(),
  name: z.string(),
  currency: currencySchema,
  branding: z.object({ brandPrimary: hexColorSchema.nullable(), brandLogoUrl: z.string().nullable() }),
  member: z.object({ id: z.string(), name: z.string() }),
  capabilities: capabilitiesSchema,
});

export const sessionResponseSchema = workspaceProfileSchema.extend({
  sessionToken: z.string(),
  refreshToken: z.string(),
  expiresAt: dateTimeSchema,
});

export const vocabularySchema = z.object({
  customers: z.array(z.object({ name: z.string(), cities: z.array(z.string()) })),
  products: z.array(z.object({ name: z.string() })),
});

export function buildPairingUrl({ apiBase, code }) {
  return `roadlark://connect?apiBase=${encodeURIComponent(apiBase)}&code=${encodeURIComponent(code)}`;
}

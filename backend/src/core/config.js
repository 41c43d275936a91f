import { isIP } from 'node:net';
import { RoadlarkError, parseInput } from '@roadlark/protocol';
import ipaddr from 'ipaddr.js';
import { z } from 'zod';

export const API_PATH = '/api/v1';

const PROXY_RANGE_NAMES = ['loopback', 'linklocal', 'uniquelocal'];

export function isLoopbackHost(hostname) {
  const address = hostname.replace(/^\[|\]$/g, '');
  return hostname === 'localhost' || (ipaddr.isValid(address) && ipaddr.process(address).range() === 'loopback');
}

function isPublicOrigin(value) {
  if (!URL.canParse(value)) return false;
  const { protocol, hostname, origin, href } = new URL(value);
  return href === `${origin}/` && (protocol === 'https:' || (protocol === 'http:' && isLoopbackHost(hostname)));
}

// As pg does, this accepts credentials without a host, which the query string then names.
const isDatabaseUrl = (value) => URL.canParse(value.replace('@/', '@localhost/'));
const isHostName = (value) => /^([\w.-]+|\[[\da-f:]+\])(:\d{1,5})?$/.test(value);
const isProxyRange = (value) => PROXY_RANGE_NAMES.includes(value) || isIP(value) > 0 || ipaddr.isValidCIDR(value);

const defineList = (isValidItem, message) =>
  z
    .string()
    .transform((text) =>
      text
        .toLowerCase()
        .split(/[\s,]+/)
        .filter(Boolean),
    )
    .pipe(z.array(z.string().refine(isValidItem, message)));

const serverUrlSchema = z.url({ protocol: /^https?$/, error: 'expected an HTTP or HTTPS URL' }).optional();

const countSchema = z.coerce.number().int().min(1);

const environmentSchema = z.object({
  DATABASE_URL: z
    .string('is required')
    .regex(/^postgres(ql)?:\/\//, 'expected a postgres:// URL')
    .refine(isDatabaseUrl, 'expected a valid URL; percent-encode / ? and # in the password'),
  PUBLIC_URL: z
    .string('is required')
    .refine(isPublicOrigin, 'expected an HTTPS origin, or an HTTP origin on loopback, without a path'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  HOST: z.string().default('127.0.0.1'),
  DATABASE_POOL_SIZE: countSchema.min(2).default(10),
  MESSAGE_RATE_LIMIT: countSchema.default(120),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  TRUSTED_PROXIES: defineList(
    isProxyRange,
    `expected an IP address, a CIDR range or one of ${PROXY_RANGE_NAMES.join(', ')}`,
  ).default(['loopback']),
  OUTBOUND_ALLOWED_HOSTS: defineList(isHostName, 'expected host or host:port').default([]),
  LLM_BASE_URL: serverUrlSchema,
  LLM_MODEL: z.string().optional(),
  LLM_API_KEY: z.string().optional(),
  LLM_TIMEOUT_MS: countSchema.optional(),
  LLM_CONCURRENCY: countSchema.optional(),
  LLM_CONTEXT_TOKENS: countSchema.optional(),
  TRANSCRIPTION_BASE_URL: serverUrlSchema,
  TRANSCRIPTION_MODEL: z.string().optional(),
  TRANSCRIPTION_API_KEY: z.string().optional(),
});

function readModelServer(variables, prefix, options) {
  const [baseUrl, model, apiKey] = ['BASE_URL', 'MODEL', 'API_KEY'].map((suffix) => variables[`${prefix}_${suffix}`]);
  if (!baseUrl) return null;
  if (!model) throw new RoadlarkError('VALIDATION_FAILED', `${prefix}_MODEL: is required with ${prefix}_BASE_URL`);
  return { baseUrl, model, apiKey, ...options };
}

/** Reads the configuration from `environment`. Throws `VALIDATION_FAILED` naming each invalid variable. */
export function loadConfig(environment) {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value !== '');
  const variables = parseInput(environmentSchema, Object.fromEntries(nonEmptyEntries));
  const publicUrl = new URL(variables.PUBLIC_URL).origin;
  return {
    databaseUrl: variables.DATABASE_URL,
    databasePoolSize: variables.DATABASE_POOL_SIZE,
    publicUrl,
    apiBase: `${publicUrl}${API_PATH}`,
    port: variables.PORT,
    host: variables.HOST,
    messageRateLimit: variables.MESSAGE_RATE_LIMIT,
    logLevel: variables.LOG_LEVEL,
    trustedProxies: variables.TRUSTED_PROXIES,
    outboundAllowedHosts: variables.OUTBOUND_ALLOWED_HOSTS,
    languageModel: readModelServer(variables, 'LLM', {
      timeoutMs: variables.LLM_TIMEOUT_MS,
      concurrency: variables.LLM_CONCURRENCY,
      contextTokenCount: variables.LLM_CONTEXT_TOKENS,
    }),
    transcription: readModelServer(variables, 'TRANSCRIPTION'),
  };
}

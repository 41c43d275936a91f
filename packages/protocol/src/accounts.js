import { z } from 'zod';
import { currencySchema, hexColorSchema } from './primitives.js';
import { SALES_DIMENSIONS, SALES_MEASURES } from './sales.js';
import { timeZoneSchema } from './timeZones.js';

export const MEMBER_ROLES = ['rep', 'admin'];
export const SALES_SCOPE_FIELDS = ['salesRep', 'region'];
export const MIN_PASSWORD_LENGTH = 12;
export const LOGO_CONTENT_TYPES = ['image/png', 'image/jpeg', 'image/webp'];

/** A web request that changes state must carry this header, which a page on another origin cannot set. */
export const CSRF_HEADER = 'x-roadlark-csrf';

const nameSchema = z.string().trim().min(1).max(100);
const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1)
  .max(254)
  .pipe(z.email({ pattern: z.regexes.unicodeEmail }));
const dimensionValueSchema = z.string().min(1).max(1000);
const existingPasswordSchema = z.string().min(1).max(200);
const newPasswordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(200);

export const restrictedSalesScopeSchema = z.object({
  type: z.enum(SALES_SCOPE_FIELDS),
  values: z.array(dimensionValueSchema).min(1).max(500),
});

/** The sales lines that a member can see: all, or those whose `type` dimension has one of `values`. */
const salesScopeSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('all') }),
  restrictedSalesScopeSchema,
]);

export const newWorkspaceSchema = z.object({
  name: nameSchema,
  adminEmail: emailSchema,
  adminName: nameSchema.optional(),
  currency: z.string().toUpperCase().pipe(currencySchema),
  timeZone: timeZoneSchema,
});

const memberFields = { name: nameSchema, role: z.enum(MEMBER_ROLES), salesScope: salesScopeSchema.optional() };
const requireSalesScope = (schema) =>
  schema.refine(({ role, salesScope }) => role !== 'rep' || salesScope, {
    path: ['salesScope'],
    message: 'is required when role is rep',
  });

export const memberInvitationSchema = requireSalesScope(z.object({ ...memberFields, email: emailSchema }));
export const memberUpdateSchema = requireSalesScope(z.object({ ...memberFields, isActive: z.boolean() }).partial());

export const signInRequestSchema = z.object({
  email: emailSchema,
  password: existingPasswordSchema,
  workspaceId: z.uuid().optional(),
});

export const passwordLinkSchema = z.object({ token: z.string().min(1).max(200) });
export const passwordSetupSchema = passwordLinkSchema.extend({
  password: newPasswordSchema,
  name: nameSchema.optional(),
});
export const passwordChangeSchema = z.object({ currentPassword: existingPasswordSchema, password: newPasswordSchema });

export const pairingRequestSchema = z.object({ memberId: z.uuid().optional() });

export const brandingUpdateSchema = z.object({ name: nameSchema, brandPrimary: hexColorSchema.nullable() });

export const synonymSchema = z
  .object({ term: nameSchema, field: z.enum([...SALES_DIMENSIONS, 'measure']), value: dimensionValueSchema })
  .refine(({ field, value }) => field !== 'measure' || SALES_MEASURES.includes(value), {
    path: ['value'],
    message: `must be one of ${SALES_MEASURES.join(', ')} when field is measure`,
  });

export const dimensionValueQuerySchema = z.object({
  field: z.enum(SALES_DIMENSIONS),
  search: z.string().max(200).default(''),
});

import { SALES_DIMENSIONS } from '@roadlark/protocol';
import { z } from 'zod';
import { createDate } from '../language/dates/index.js';
import { TIME_GRAINS } from '../language/periods/index.js';
import { isExecutablePlan } from './planValidity.js';
import { isTimeGrain, queryPlanSchema } from './queryPlan.js';

export const MAX_PENDING_OPTIONS = 100;

const PERIOD_KEY_PATTERNS = {
  year: /^[12]\d{3}$/,
  quarter: /^[12]\d{3}-Q[1-4]$/,
  month: /^[12]\d{3}-(0[1-9]|1[0-2])$/,
  week: /^[12]\d{3}-W[0-5]\d$/,
  day: { test: (key) => /^[12]\d{3}-\d\d-\d\d$/.test(key) && Boolean(createDate(...key.split('-').map(Number))) },
};

const textSchema = z.string().max(1000);

const questionContextSchema = z.object({
  plan: queryPlanSchema.optional(),
  earlierPlan: queryPlanSchema.pick({ measures: true, filters: true, periods: true }).optional(),
  result: z
    .object({ field: z.enum([...SALES_DIMENSIONS, ...TIME_GRAINS]), values: z.array(textSchema).min(1).max(50) })
    .optional(),
  pending: z
    .object({
      prefix: textSchema,
      suffix: textSchema,
      options: z
        .array(z.object({ text: textSchema, field: z.enum(SALES_DIMENSIONS).optional(), value: textSchema.optional() }))
        .min(1)
        .max(MAX_PENDING_OPTIONS),
    })
    .optional(),
});

/**
 * Returns `{ plan, earlierPlan, result, pending }` from the untrusted `context.question`. A context that is malformed,
 * or that names a value outside the member's `catalog`, counts as absent.
 */
export function readQuestionContext(context, catalog) {
  const { data } = questionContextSchema.safeParse(context.question);
  if (!data || (data.plan && !isExecutablePlan(data.plan))) return {};
  const { plan, earlierPlan, result, pending } = data;
  const namedValues = [
    ...(plan ? [...plan.filters, ...plan.conditions.flatMap(({ filters }) => filters)] : []),
    ...(earlierPlan?.filters ?? []),
    ...(result ? [result] : []),
    ...(pending?.options.filter(({ field }) => field).map(({ field, value }) => ({ field, values: [value] })) ?? []),
  ];
  const isKnownValue = (field, value) =>
    isTimeGrain(field) ? PERIOD_KEY_PATTERNS[field].test(value) : catalog.values[field].includes(value);
  return namedValues.every(({ field, values }) => values.every((value) => isKnownValue(field, value))) ? data : {};
}

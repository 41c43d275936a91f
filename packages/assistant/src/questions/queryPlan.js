import { SALES_DIMENSIONS, dateSchema } from '@roadlark/protocol';
import { z } from 'zod';
import { PERIOD_UNITS, TIME_GRAINS } from '../language/periods/index.js';
import { MEASURES } from './measures.js';

export const MAX_TABLE_ROWS = 400;

const measureSchema = z.enum(Object.keys(MEASURES));
const groupFieldSchema = z.enum([...SALES_DIMENSIONS, ...TIME_GRAINS, 'orderId']);
const boundSchema = dateSchema.refine((date) => date >= '1500' && date < '9000').nullable();
const periodSchema = z
  .object({ startDate: boundSchema, endDate: boundSchema, unit: z.enum(PERIOD_UNITS).nullable() })
  .refine(({ startDate, endDate, unit }) => (startDate && endDate ? startDate <= endDate : unit === null));

const filterSchema = z.object({
  field: z.enum(SALES_DIMENSIONS),
  values: z.array(z.string()).min(1).max(50),
  isExcluded: z.boolean(),
});
const filtersSchema = z.array(filterSchema).max(2 * SALES_DIMENSIONS.length);

/** What a question asks for, independent of its wording and language. */
export const queryPlanSchema = z.object({
  // `comparison` puts periods side by side; `change` leads with the difference between two of them.
  operation: z.enum(['aggregate', 'count', 'share', 'comparison', 'change', 'order']),
  // The first measure sorts and ranks.
  measures: z.array(measureSchema).min(1).max(5),
  groupBy: z.array(groupFieldSchema).max(2),
  filters: filtersSchema,
  periods: z.array(periodSchema).max(6),
  // With two groups, a ranking selects values of the second for each value of the first.
  ranking: z
    .object({ direction: z.enum(['asc', 'desc']), count: z.int().min(1).nullable(), offset: z.int().min(0).max(100) })
    .nullable(),
  // Thresholds and conditions select values of the first group. The measure `change` is a difference in a change plan.
  thresholds: z
    .array(
      z.object({
        measure: z.enum([...Object.keys(MEASURES), 'change', 'percent']),
        operator: z.enum(['gt', 'gte', 'lt', 'lte', 'eq']),
        value: z.number(),
      }),
    )
    .max(4),
  conditions: z
    .array(
      z.object({
        type: z.enum(['ordered', 'notOrdered', 'firstOrder', 'lastOrder']),
        filters: filtersSchema,
        period: periodSchema.nullable(),
      }),
    )
    .max(5),
  averagePer: groupFieldSchema.nullable(),
  // The filters that apply to the part of a share but not to the whole.
  shareFields: z.array(z.enum(SALES_DIMENSIONS)).max(SALES_DIMENSIONS.length),
  // `step` is the distance to the base period when the question names none.
  change: z
    .object({ unit: z.enum(['percent', 'absolute']).nullable(), step: z.enum(PERIOD_UNITS).nullable() })
    .nullable(),
  order: z
    .object({
      edge: z.enum(['first', 'last']),
      count: z.int().min(1).max(50),
      detail: z.enum(['date', 'age', 'value', 'items']),
      // An order number as it was said, which selects the order in place of `edge`.
      id: z.string().max(100).optional(),
    })
    .nullable(),
  // In a table of orders, the customer is the first column.
  leadsWithCustomer: z.boolean(),
  // A figure that is stated beside the result. `position` is the rank of the one value that the group is filtered by.
  summary: z.enum(['total', 'difference', 'count', 'position', 'yearOnYear']).nullable(),
  // The speaker asked for their own sales.
  isPersonal: z.boolean().optional(),
});

export const EMPTY_PLAN = Object.freeze({
  operation: 'aggregate',
  measures: ['revenue'],
  groupBy: [],
  filters: [],
  periods: [],
  ranking: null,
  thresholds: [],
  conditions: [],
  averagePer: null,
  shareFields: [],
  change: null,
  order: null,
  leadsWithCustomer: false,
  summary: null,
});

/** Returns the parts that a request states. */
export const omitUndefined = (request) =>
  Object.fromEntries(Object.entries(request).filter(([, value]) => value !== undefined));

export const hasCriteria = ({ thresholds, conditions }) => thresholds.length + conditions.length > 0;

/** True when `plan` keeps only some of its rows. */
export const isSelection = (plan) => Boolean(plan.ranking?.count) || hasCriteria(plan);

export const findIncludingFilter = (filters, field) =>
  filters.find((filter) => filter.field === field && !filter.isExcluded);

/** Returns the value that `filters` restrict `field` to, if there is exactly one. */
export function findSingleValue(filters, field) {
  const values = findIncludingFilter(filters, field)?.values;
  return values?.length === 1 ? values[0] : undefined;
}

export const isTimeGrain = (field) => TIME_GRAINS.includes(field);

export const PERSON_FIELDS = ['customer', 'salesRep'];
/** A name that is a value of several of these means the first. */
export const PLACE_FIELDS = ['country', 'city', 'region'];
const PRODUCT_FIELDS = ['product', 'category'];
const HIERARCHIES = [PRODUCT_FIELDS, ['customer', 'city', 'country', 'region'], ['customer', 'segment']];

export const isProductField = (field) => PRODUCT_FIELDS.includes(field);

/** True when each value of `field` belongs to a value of `parentField`, as a city does to a country. */
export function isChildField(field, parentField) {
  return HIERARCHIES.some((fields) => fields.includes(field) && fields.indexOf(field) < fields.indexOf(parentField));
}

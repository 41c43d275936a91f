import { SALES_DIMENSIONS } from '@roadlark/protocol';

export const KEY_FIELDS = [...SALES_DIMENSIONS, 'customerNumber'];

/** Fields that usually differ between the lines of an order. */
export const LINE_FIELDS = ['product', 'category'];

const SCOPE_FIELDS = ['region', 'salesRep'];

/**
 * A rollup has one row per `grain` and combination of `fields`. `region` and `salesRep` let it answer for a scoped
 * member. An `id` is stored, so a changed definition needs a new one.
 *
 * Order counts are not additive. With `hasOrders`, a row counts only the orders that lie wholly in one month and one
 * combination of fields, apart from `LINE_FIELDS`. The parts of any other order are rows that keep `order_id`.
 *
 * The rollups of a group are built by one statement and must have the same `LINE_FIELDS`. `sourceId` names an earlier,
 * finer rollup of the group that is read instead of the lines.
 */
export const ROLLUP_GROUPS = [
  [
    { id: 2, grain: 'month', fields: ['country', 'segment', ...SCOPE_FIELDS], hasOrders: true },
    { id: 1, grain: 'month', fields: SCOPE_FIELDS, hasOrders: true, sourceId: 2 },
    {
      id: 3,
      grain: 'quarter',
      fields: ['customer', 'customerNumber', 'city', 'country', 'segment', ...SCOPE_FIELDS],
      hasOrders: true,
    },
    { id: 4, grain: 'year', fields: ['customer', ...SCOPE_FIELDS], hasOrders: true, sourceId: 3 },
    { id: 9, grain: 'allTime', fields: ['customer', ...SCOPE_FIELDS], hasOrders: true, sourceId: 4 },
  ],
  [
    { id: 5, grain: 'month', fields: ['category', ...SCOPE_FIELDS], hasOrders: true },
    { id: 10, grain: 'year', fields: ['category', ...SCOPE_FIELDS], hasOrders: true, sourceId: 5 },
  ],
  [{ id: 6, grain: 'year', fields: ['product', 'category', ...SCOPE_FIELDS] }],
  [{ id: 7, grain: 'year', fields: ['customer', 'category', ...SCOPE_FIELDS] }],
  [
    { id: 8, grain: 'quarter', fields: ['product', 'category'] },
    { id: 11, grain: 'allTime', fields: ['product', 'category'], sourceId: 8 },
  ],
];

export const ROLLUPS = ROLLUP_GROUPS.flat();

const defineMeasure = (aggregate, column) => ({
  lineValue: column,
  lineAggregate: `${aggregate}(${column})`,
  aggregate,
});
const defineCount = (column) => ({
  lineValue: `(${column} IS NOT NULL)::int`,
  lineAggregate: `count(${column})::int`,
  aggregate: 'sum',
});

/** For each rollup column: its value for one line and for a group of lines, and the function that merges rows. */
export const MEASURE_COLUMNS = {
  revenue: defineMeasure('sum_bigint', 'revenue'),
  profit: defineMeasure('sum_bigint', 'profit'),
  quantity: defineMeasure('sum_bigint', 'quantity'),
  line_count: { lineValue: '1', lineAggregate: 'count(*)::int', aggregate: 'sum' },
  profit_line_count: defineCount('profit'),
  quantity_line_count: defineCount('quantity'),
  first_date: defineMeasure('min', 'date'),
  last_date: defineMeasure('max', 'date'),
  order_line_count: { ...defineCount('order_id'), needsOrders: true },
  whole_order_count: { lineValue: '0', aggregate: 'sum', needsOrders: true },
};

export function getKeyColumn(field) {
  if (!KEY_FIELDS.includes(field)) throw new TypeError(`field must be one of ${KEY_FIELDS.join(', ')}`);
  return `${field.replace(/[A-Z]/g, '_$&').toLowerCase()}_key`;
}

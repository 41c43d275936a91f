import { SALES_DIMENSIONS } from '@roadlark/protocol';

export const KEY_FIELDS = [...SALES_DIMENSIONS, 'customerNumber'];

/** Fields that usually have one value per order. */
export const ORDER_FIELDS = ['customer', 'customerNumber', 'city', 'country', 'segment', 'region', 'salesRep'];

/**
 * A rollup has one row per `grain` and combination of `fields`. `region` and `salesRep` let it answer for a scoped
 * member. An `id` is stored, so a changed definition needs a new one.
 *
 * Order counts are not additive, so a rollup with `hasOrders` counts only the orders that lie wholly in one month
 * and one combination of `ORDER_FIELDS`. The parts of any other order are rows of their own that keep `order_id`.
 */
export const ROLLUPS = [
  { id: 1, grain: 'month', fields: ['country', 'segment', 'region', 'salesRep'], hasOrders: true },
  { id: 2, grain: 'quarter', fields: ORDER_FIELDS, hasOrders: true },
  { id: 3, grain: 'month', fields: ['category', 'region', 'salesRep'] },
  { id: 4, grain: 'quarter', fields: ['product', 'category'] },
  { id: 5, grain: 'year', fields: ['product', 'category', 'region', 'salesRep'] },
  { id: 6, grain: 'year', fields: ['customer', 'category', 'region', 'salesRep'] },
];

/** For each rollup column: its value for a single line, and the aggregate function that merges rows. */
export const MEASURE_COLUMNS = {
  revenue: { lineValue: 'revenue', aggregate: 'sum' },
  profit: { lineValue: 'profit', aggregate: 'sum' },
  quantity: { lineValue: 'quantity', aggregate: 'sum' },
  line_count: { lineValue: '1', aggregate: 'sum' },
  profit_line_count: { lineValue: '(profit IS NOT NULL)::int', aggregate: 'sum' },
  quantity_line_count: { lineValue: '(quantity IS NOT NULL)::int', aggregate: 'sum' },
  first_date: { lineValue: 'date', aggregate: 'min' },
  last_date: { lineValue: 'date', aggregate: 'max' },
  order_line_count: { lineValue: '(order_id IS NOT NULL)::int', aggregate: 'sum', needsOrders: true },
  whole_order_count: { lineValue: '0', aggregate: 'sum', needsOrders: true },
};

export function getKeyColumn(field) {
  if (!KEY_FIELDS.includes(field)) throw new TypeError(`field must be one of ${KEY_FIELDS.join(', ')}`);
  return `${field.replace(/[A-Z]/g, '_$&').toLowerCase()}_key`;
}

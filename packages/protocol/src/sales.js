/** Text columns of a sales line that a question can filter and group by. */
export const SALES_DIMENSIONS = ['customer', 'product', 'category', 'region', 'country', 'city', 'segment', 'salesRep'];

export const SALES_FIELDS = [
  'date',
  'revenue',
  'orderId',
  'customerNumber',
  ...SALES_DIMENSIONS,
  'quantity',
  'unitPrice',
  'profit',
];

/** Measures that a question, and therefore a workspace synonym, can name. */
export const SALES_MEASURES = [
  'revenue',
  'profit',
  'margin',
  'quantity',
  'orderCount',
  'customerCount',
  'averageOrderValue',
];

export const computeRatio = (dividend, divisor) => (dividend === null || !divisor ? null : dividend / divisor);

const defineMetric = (metric, format, fields) => ({ metrics: [metric], format, fields, compute: (row) => row[metric] });

/** For each measure: the source metrics and optional sales fields that it needs, and how to compute it from a row. */
export const MEASURES = {
  revenue: defineMetric('revenue', 'currency', []),
  profit: defineMetric('profit', 'currency', ['profit']),
  quantity: defineMetric('quantity', 'number', ['quantity']),
  orderCount: defineMetric('orderCount', 'number', ['orderId']),
  customerCount: defineMetric('customerCount', 'number', ['customer']),
  productCount: defineMetric('productCount', 'number', ['product']),
  newCustomerCount: defineMetric('newCustomerCount', 'number', ['customer']),
  firstDate: defineMetric('firstDate', 'date', []),
  lastDate: defineMetric('lastDate', 'date', []),
  margin: {
    metrics: ['profit', 'revenue'],
    format: 'percent',
    fields: ['profit'],
    compute: ({ profit, revenue }) => computePercent(profit, revenue),
  },
  averageOrderValue: {
    metrics: ['revenue', 'orderCount'],
    format: 'currency',
    fields: ['orderId'],
    compute: ({ revenue, orderCount }) => computeRatio(revenue, orderCount),
  },
  averagePrice: {
    metrics: ['revenue', 'quantity'],
    format: 'currency',
    fields: ['quantity'],
    compute: ({ revenue, quantity }) => computeRatio(revenue, quantity),
  },
};

/** The measure that counts the distinct values of a field. */
export const COUNT_MEASURES = { customer: 'customerCount', product: 'productCount', orderId: 'orderCount' };

/** True for a sum or a count, which is zero without sales and has a meaningful share; false for a ratio or a date. */
export const isTotalMeasure = (measure) =>
  MEASURES[measure].metrics.length === 1 && MEASURES[measure].format !== 'date';

/** True when the measure of several rows together is the sum of theirs. */
export const isAdditiveMeasure = (measure) => ['revenue', 'profit', 'quantity'].includes(measure);

export function computePercent(part, whole) {
  return computeRatio(part === null ? null : part * 100, whole);
}

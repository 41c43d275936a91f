import { createRange } from '../../language/periods/index.js';
import { compareRowKeys, sortRows } from '../source/rowOrder.js';
import { fetchRows } from './fetchRows.js';

const MAX_ORDERS = 10_000;

/** Matches an order number in either case, and with the separators that speech leaves out. */
function createIdFilter(id) {
  const spellings = [' ', '-', '/', ''].map((separator) => id.split(' ').join(separator));
  return {
    field: 'orderId',
    values: [...new Set(spellings.flatMap((text) => [text, text.toUpperCase()]))],
    isExcluded: false,
  };
}

async function listEdgeDates(salesSource, { filters, periods: [period], order: { edge, count } }) {
  const measure = `${edge}Date`;
  const rows = await fetchRows(salesSource, {
    measures: [measure],
    groupBy: count === 1 ? [] : ['day'],
    filters,
    period,
  });
  return sortRows(rows, measure, edge === 'last' ? 'desc' : 'asc')
    .slice(0, count)
    .map((row) => row[measure]);
}

/**
 * Returns the first or last `orders` as `{ date, orderId, customer, <measure> }`, and their `items` if asked for.
 * Dates have no time of day, so every order of the boundary day is included.
 */
export async function findOrders(plan, { salesSource, catalog }) {
  const { measures, order } = plan;
  const filters = order.id ? [...plan.filters, createIdFilter(order.id)] : plan.filters;
  // The lines of a numbered order can have several dates, and all of them belong to it.
  const dates = await listEdgeDates(salesSource, {
    ...plan,
    filters,
    order: order.id ? { ...order, count: MAX_ORDERS } : order,
  });
  if (dates.length === 0) return { orders: [] };
  const sortedDates = [...dates].sort();
  const period = createRange(sortedDates[0], sortedDates.at(-1));
  const fields = ['orderId', 'customer'].filter((field) => catalog.fields.includes(field));
  const itemMeasures = catalog.fields.includes('quantity') ? ['revenue', 'quantity'] : ['revenue'];
  const top = { metric: 'revenue', direction: 'desc', count: MAX_ORDERS };
  const [rows, items] = await Promise.all([
    fetchRows(salesSource, {
      measures: [...new Set([...measures, 'revenue', 'firstDate'])],
      groupBy: order.id ? fields : ['day', ...fields],
      filters,
      period,
      top,
    }),
    order.detail === 'items' && catalog.fields.includes('product')
      ? fetchRows(salesSource, { measures: itemMeasures, groupBy: ['product'], filters, period })
      : null,
  ]);
  const datedRows = order.id ? rows.map((row) => ({ ...row, keys: [row.firstDate, ...row.keys] })) : rows;
  const ascendingOrders = datedRows.sort(compareRowKeys).map((row) => ({
    ...row,
    date: row.keys[0],
    ...Object.fromEntries(fields.map((field, index) => [field, row.keys[index + 1]])),
  }));
  const orders = order.edge === 'last' ? ascendingOrders.reverse() : ascendingOrders;
  const boundaryDate = orders[order.count - 1]?.date;
  return {
    orders: orders.filter(({ date }, index) => order.id || index < order.count || date === boundaryDate),
    items: items && { measures: itemMeasures, rows: sortRows(items, 'revenue', 'desc') },
  };
}

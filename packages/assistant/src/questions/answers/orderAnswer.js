import { MAX_DEFAULT_TABLE_ROWS } from '@roadlark/protocol';
import { countDaysBetween } from '../../language/dates/index.js';
import { assertComplete } from '../execution/fetchRows.js';
import { findOrders } from '../execution/findOrders.js';
import { isProductField } from '../queryPlan.js';
import { Refusal } from '../refusal.js';
import { listOrderColumns } from './aggregateAnswers.js';
import { createKeyColumn, createMeasureColumn, createTable, createValue } from './attachments.js';

const MAX_NAMED_ITEMS = 3;

function describeOrders(writer, { filters, periods, measures: [measureName], order: { edge, count, id } }, orders) {
  const { messages } = writer;
  if (orders.length === 0) return messages.noSales(writer.describeScope(filters, periods));
  const [order] = orders;
  const measure = writer.getMeasure(measureName);
  const formatAmount = (row) => writer.emphasizeText(writer.formatValue(row[measureName], measure.format));
  const customer =
    order.customer && orders.every((other) => other.customer === order.customer) && writer.escapeText(order.customer);
  const otherFilters = filters.filter(({ field, isExcluded }) => field !== 'customer' || isExcluded || !customer);
  const parts = {
    edge,
    customer,
    scope: writer.describeScope(otherFilters, periods),
    date: writer.emphasizeText(writer.formatDate(order.date)),
  };
  if (orders.length > 1) {
    const entries = orders
      .slice(0, MAX_NAMED_ITEMS)
      .map((row) => messages.datedValue(formatAmount(row), writer.formatDate(row.date)));
    const sameDayCount = orders.filter((other) => other.date === order.date).length;
    if (count === 1 && !id) return messages.sameDayOrders({ ...parts, count: sameDayCount });
    return messages.orders({ ...parts, measure, entries: writer.joinItems(entries) });
  }
  // With a product filter the amount is that of some lines and not of the order.
  const isOrderValue = measureName === 'revenue' && !filters.some(({ field }) => isProductField(field));
  const name = id && writer.formatKey(order.orderId, 'orderId');
  return messages.order({ ...parts, name, measure: !isOrderValue && measure, value: formatAmount(order) });
}

function describeItems(writer, { rows }) {
  const names = rows.slice(0, MAX_NAMED_ITEMS).map(({ keys }) => writer.formatKey(keys[0], 'product'));
  return writer.messages.items(writer.joinItems(names), rows.length > MAX_NAMED_ITEMS && rows.length);
}

function createRowTable(columns, rows, rowCount = MAX_DEFAULT_TABLE_ROWS) {
  return createTable(columns, rows.slice(0, Math.max(rowCount, MAX_DEFAULT_TABLE_ROWS)), {
    totalRowCount: rows.length,
  });
}

export async function answerWithOrders(plan, environment, labels) {
  const { orders, items } = await findOrders(plan, environment);
  const {
    measures,
    order: { edge, count, detail, id },
  } = plan;
  if (id && orders.length === 0) throw new Refusal('unknownOrder', { phrase: id });
  assertComplete(orders, measures);
  if (orders.length === 0)
    return { attachments: [], listSentences: (writer) => [describeOrders(writer, plan, orders)] };
  const [order] = orders;
  const dayCount = countDaysBetween(order.date, environment.today);
  const toColumn = (measure) => createMeasureColumn(labels, measure);
  const idColumns = 'orderId' in order ? [createKeyColumn(labels, 'orderId', 1)] : [];
  const orderColumns = [...idColumns, ...listOrderColumns(labels, environment.catalog), ...measures.map(toColumn)];
  const showsValues = orders.length === 1 && (detail === 'value' || detail === 'items');
  return {
    result: orders.length === 1 && order.customer ? { field: 'customer', values: [order.customer] } : undefined,
    attachments: [
      ...(showsValues
        ? measures.map(toColumn).map(({ label, format, getCell }) => createValue(label, format, getCell(order)))
        : []),
      detail === 'age' && createValue(labels.messages.labels.daysAgo, 'number', dayCount),
      count === 1 && createValue(labels.getMeasure(`${edge}Date`).label, 'date', order.date),
      orders.length > 1 && createRowTable(orderColumns, orders, count),
      items && createRowTable([createKeyColumn(labels, 'product'), ...items.measures.map(toColumn)], items.rows),
    ],
    listSentences: (writer) => [
      describeOrders(writer, plan, orders),
      items && describeItems(writer, items),
      detail === 'age' &&
        writer.messages.daysAgo(writer.emphasizeText(writer.formatValue(dayCount, 'number')), dayCount === 1),
    ],
  };
}

import { MAX_DEFAULT_TABLE_ROWS } from '@roadlark/protocol';
import { countDaysBetween } from '../../language/dates/index.js';
import { assertComplete } from '../execution/fetchRows.js';
import { findOrders } from '../execution/findOrders.js';
import { listOrderColumns } from './aggregateAnswers.js';
import { createKeyColumn, createMeasureColumn, createTable, createValue } from './attachments.js';

function describeOrders(writer, { filters, periods, measures, order: { edge } }, orders) {
  const scope = writer.describeScope(filters, periods);
  if (orders.length === 0) return writer.messages.noSales(scope);
  const [order] = orders;
  const date = writer.emphasize(writer.formatDate(order.date));
  const sameDayCount = orders.filter((other) => other.date === order.date).length;
  if (sameDayCount > 1) return writer.messages.sameDayOrders({ edge, scope, date, count: sameDayCount });
  const measure = writer.getMeasure(measures[0]);
  return writer.messages.order({
    edge,
    date,
    measure,
    customer: order.customer && writer.escape(order.customer),
    scope: writer.describeScope(
      filters.filter(({ field, isExcluded }) => field !== 'customer' || isExcluded),
      periods,
    ),
    value: writer.emphasize(writer.formatValue(order[measures[0]], measure.format)),
  });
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
    order: { edge, count, detail },
  } = plan;
  assertComplete(orders, measures);
  if (orders.length === 0)
    return { attachments: [], listSentences: (writer) => [describeOrders(writer, plan, orders)] };
  const [order] = orders;
  const dayCount = countDaysBetween(order.date, environment.today);
  const toColumn = (measure) => createMeasureColumn(labels, measure);
  const idColumns = 'orderId' in order ? [createKeyColumn(labels, 'orderId', 1)] : [];
  const orderColumns = [...idColumns, ...listOrderColumns(labels, environment.catalog), ...measures.map(toColumn)];
  const showsValues = orders.length === 1 && detail === 'value';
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
      detail === 'age' &&
        writer.messages.daysAgo(writer.emphasize(writer.formatValue(dayCount, 'number')), dayCount === 1),
    ],
  };
}

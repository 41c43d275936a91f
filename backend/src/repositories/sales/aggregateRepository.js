import { countDaysBetween } from '@roadlark/assistant/language/dates';
import { MEASURE_COLUMNS, getKeyColumn } from './rollupDefinitions.js';

const INDEXED_FIELDS = ['customer', 'product'];
const MAX_INDEX_LOOKUP_COUNT = 25_000;

const PERIOD_FORMATS = new Map([
  ['year', 'YYYY'],
  ['quarter', 'YYYY-"Q"Q'],
  ['month', 'YYYY-MM'],
  ['week', 'IYYY-"W"IW'],
  ['day', 'YYYY-MM-DD'],
]);

/** A sum or count over only some of a group's lines would be a wrong figure, so it is null. */
const requireAllLines = (countColumn, expression) =>
  `CASE WHEN bool_and(${countColumn} = line_count) THEN ${expression} END`;

const METRIC_EXPRESSIONS = new Map([
  ['revenue', 'sum(revenue)'],
  ['profit', requireAllLines('profit_line_count', 'sum(profit)')],
  ['quantity', requireAllLines('quantity_line_count', 'sum(quantity)')],
  ['orderCount', requireAllLines('order_line_count', 'sum(whole_order_count) + count(DISTINCT order_id)')],
  ['customerCount', 'count(DISTINCT customer_key)'],
  ['productCount', 'count(DISTINCT product_key)'],
  ['lineCount', 'sum(line_count)'],
  ['firstDate', 'min(first_date)'],
  ['lastDate', 'max(last_date)'],
  ['profitLineCount', 'sum(profit_line_count)'],
  ['quantityLineCount', 'sum(quantity_line_count)'],
  ['orderLineCount', 'sum(order_line_count)'],
]);

export const isTimeGrain = (field) => PERIOD_FORMATS.has(field);

const getColumn = (field) => (field === 'orderId' ? 'order_id' : getKeyColumn(field));
const getGroupExpression = (field) =>
  isTimeGrain(field) ? `date_trunc('${field}', date::timestamp)` : getColumn(field);
const getKeyExpression = (field) =>
  isTimeGrain(field) ? `to_char(${getGroupExpression(field)}, '${PERIOD_FORMATS.get(field)}')` : getColumn(field);

function getMetricExpression(metric) {
  if (!METRIC_EXPRESSIONS.has(metric)) throw new TypeError(`metric must be one of ${[...METRIC_EXPRESSIONS.keys()]}`);
  return METRIC_EXPRESSIONS.get(metric);
}

function buildFilterSql({ field, values, isExcluded }, bindParameter) {
  const column = getColumn(field);
  const condition =
    values.length === 1 ? `${column} = ${bindParameter(values[0])}` : `${column} = ANY(${bindParameter(values)})`;
  return isExcluded ? `(${condition}) IS NOT TRUE` : condition;
}

/** The line indexes start with `date`, so PostgreSQL looks up a customer or product only in a list of single days. */
function buildDateSql({ rollupId, startDate, endDate }, filters, bindParameter) {
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  const isIndexLookup = ({ field, values, isExcluded }) =>
    INDEXED_FIELDS.includes(field) && !isExcluded && values.length * dayCount <= MAX_INDEX_LOOKUP_COUNT;
  return !rollupId && filters.some(isIndexLookup)
    ? `date = ANY(ARRAY(SELECT ${bindParameter(startDate)}::date + generate_series(0, ${dayCount - 1})))`
    : `date BETWEEN ${bindParameter(startDate)} AND ${bindParameter(endDate)}`;
}

function buildSegmentSql(segment, { keyColumns, conditions, filters }, bindParameter) {
  const { rollupId, startDate } = segment;
  const measures = Object.entries(MEASURE_COLUMNS).map(([column, { lineValue }]) =>
    rollupId ? column : `${lineValue} AS ${column}`,
  );
  const segmentConditions = [
    ...conditions,
    rollupId && `rollup_id = ${rollupId}`,
    startDate && buildDateSql(segment, filters, bindParameter),
  ];
  return `SELECT ${keyColumns}, ${measures} FROM ${rollupId ? 'sales_rollups' : 'sales_lines'}
    WHERE ${segmentConditions.filter(Boolean).join(' AND ')}`;
}

/**
 * Aggregates the union of `segments`, each a date range of the lines or of one rollup. `filters` hold dimension
 * keys. `top` keeps all groups tied with the last. Returns `{ groupCount, columns }`, with one array per `groupBy` key
 * and then per metric, because thousands of groups are transferred and parsed much faster as JSON than as rows.
 */
export async function selectAggregates({ $client: client, workspaceId }, { segments, groupBy, metrics, filters, top }) {
  const parameters = [workspaceId];
  const bindParameter = (value) => `$${parameters.push(value)}`;
  const conditions = ['workspace_id = $1', ...filters.map((filter) => buildFilterSql(filter, bindParameter))];
  const keyFields = new Set(['orderId', 'customer', 'product', ...groupBy.filter((field) => !isTimeGrain(field))]);
  const keyColumns = ['date', ...[...keyFields].map(getColumn)];
  const segmentQueries = segments.map((segment) =>
    buildSegmentSql(segment, { keyColumns, conditions, filters }, bindParameter),
  );
  const topClause = top
    ? `ORDER BY ${getMetricExpression(top.metric)} ${top.direction === 'asc' ? 'ASC' : 'DESC'} NULLS LAST
       FETCH FIRST ${bindParameter(top.count)} ROWS WITH TIES`
    : '';
  const expressions = [...groupBy.map(getKeyExpression), ...metrics.map(getMetricExpression)];
  const text = `
    SELECT ${['count(*)::int', ...expressions.map((_, index) => `json_agg(column_${index})`)]} FROM (
      SELECT ${expressions.map((expression, index) => `${expression} AS column_${index}`)}
      FROM (${segmentQueries.join(' UNION ALL ')}) AS facts
      ${groupBy.length > 0 ? `GROUP BY ${groupBy.map(getGroupExpression)}` : 'HAVING count(*) > 0'} ${topClause}
    ) AS groups`;
  const [[groupCount, ...columns]] = (await client.query({ text, values: parameters, rowMode: 'array' })).rows;
  return { groupCount, columns };
}

import { clipToToday, parsePeriodKey } from '../../language/periods/index.js';
import { findIncludingFilter, hasCriteria, isProductField, isTimeGrain } from '../queryPlan.js';
import { sortRows } from '../source/rowOrder.js';

const MAX_NAMED_ROWS = 5;
const EXAMPLE_ROW_COUNT = 3;

const listNamedRows = (rows) => (rows.length <= MAX_NAMED_ROWS ? rows : rows.slice(0, EXAMPLE_ROW_COUNT));

export const countRows = (writer, field, count) =>
  `${writer.formatValue(count, 'number')} ${writer.getFieldNoun(field, count)}`;

export function describeCriteria(writer, plan) {
  const criteria = writer.listCriteria(plan);
  return criteria.length > 0 ? ` ${writer.joinItems(criteria)}` : '';
}

/** Ends the sentence about the first of `rows` with those that come next. */
export function describeFollowers(writer, rows, field, formatDetail = () => '') {
  const names = listNamedRows(rows)
    .slice(1)
    .map((row) => writer.formatKey(row.keys[0], field) + formatDetail(row));
  return `${names.length > 0 ? writer.messages.followers(writer.joinItems(names)) : ''}.`;
}

const describeSelectionScope = (writer, plan) =>
  writer.describeScope(plan.filters) + describeCriteria(writer, plan) + writer.describeScope([], plan.periods);

/** "Ashgrove has never bought 8 products". Returns null for any other selection. */
function describeUnboughtProducts(writer, { groupBy, filters, periods, thresholds, conditions }, rows) {
  const [{ type, filters: [buyer, ...otherFilters] = [], period } = {}, ...otherConditions] = conditions;
  const isPlain = [filters, periods, thresholds, otherFilters, otherConditions].every(({ length }) => length === 0);
  if (!isPlain || !isProductField(groupBy[0]) || type !== 'notOrdered') return null;
  if (buyer?.field !== 'customer' || buyer.isExcluded || buyer.values.length > 1) return null;
  return writer.messages.notBought({
    customer: writer.escapeText(buyer.values[0]),
    rows,
    scope: writer.describeScope([], [period]),
  });
}

/** "There are 12 customers with no order since …, including A, B and C." */
export function describeSelection(
  writer,
  plan,
  rows,
  { scope = describeSelectionScope(writer, plan), listsNames = true } = {},
) {
  const { messages } = writer;
  const [field] = plan.groupBy;
  if (rows.length === 0) return messages.noRows({ rows: writer.getFieldNoun(field, 0), scope });
  const countedRows = writer.emphasizeText(countRows(writer, field, rows.length));
  const statement =
    describeUnboughtProducts(writer, plan, countedRows) ??
    messages.rowCount({ count: rows.length, rows: countedRows, scope });
  if (!listsNames) return `${statement}.`;
  const names = writer.joinItems(listNamedRows(rows).map(({ keys }) => writer.formatKey(keys[0], field)));
  return `${statement}${rows.length <= MAX_NAMED_ROWS ? messages.namely(names) : messages.examples(names)}.`;
}

function describeSeries(writer, plan, rows, { measure, formatRowValue }) {
  const sortedRows = sortRows(
    rows.filter((row) => row[plan.measures[0]] !== null),
    plan.measures[0],
    'desc',
  );
  const [best, worst] = [sortedRows[0] ?? rows[0], sortedRows.at(-1) ?? rows[0]].map((row) => ({
    period: writer.describePeriod(clipToToday(parsePeriodKey(row.keys[0], plan.groupBy[0]), writer.today)),
    value: writer.emphasizeText(formatRowValue(row)),
  }));
  return writer.messages.series({ measure, scope: writer.describePlanScope(plan), best, worst });
}

/** Names the leader of each group where they are few, and otherwise points to the table. */
function describeNestedRows(writer, { groupBy, ranking }, rows, { measure, scope }) {
  if (ranking?.count !== 1 || ranking.offset > 0 || rows.length > MAX_NAMED_ROWS) {
    const fields = writer.joinItems(groupBy.map((field) => writer.getFieldNoun(field)));
    return writer.messages.table({ measure, fields, scope });
  }
  const describeEntry = ({ keys }) =>
    `${writer.emphasizeText(writer.formatKey(keys[1], groupBy[1]))} (${writer.formatKey(keys[0], groupBy[0])})`;
  return writer.messages.leadersByGroup({
    measure,
    scope,
    direction: ranking.direction,
    entries: writer.joinItems(rows.map(describeEntry)),
  });
}

function describeLeader(writer, plan, parts) {
  const { messages } = writer;
  const {
    groupBy: [field],
    filters,
    ranking,
  } = plan;
  if (ranking?.offset) return messages.position({ ...parts, position: ranking.offset + 1 });
  const isPlainRevenue =
    plan.operation === 'aggregate' &&
    plan.measures[0] === 'revenue' &&
    !plan.averagePer &&
    plan.conditions.length === 0;
  if (isPlainRevenue && field === 'orderId') return messages.topOrder(parts);
  // A single row, such as a customer's town or rep, is not the highest of anything.
  if (isPlainRevenue && parts.isOnlyRow && !ranking && !isProductField(field))
    return messages.onlyRow({ ...parts, field: writer.getFieldLabel(field) });
  const buyer = findIncludingFilter(filters, 'customer');
  if (!isPlainRevenue || buyer?.values.length !== 1 || !isProductField(field) || parts.direction === 'asc')
    return messages.leader(parts);
  const scope = writer.describePlanScope({ ...plan, filters: filters.filter((filter) => filter !== buyer) });
  return messages.topPurchase({ ...parts, scope, customer: writer.escapeText(buyer.values[0]) });
}

/** Returns the sentence that summarises the rows of a table. `formatValue(row)` replaces the first measure's value. */
export function describeRows(writer, plan, rows, formatValue) {
  const { messages } = writer;
  const { groupBy, ranking, conditions, averagePer } = plan;
  const [field] = groupBy;
  const measure = writer.getMeasure(plan.measures[0], averagePer);
  const formatRowValue = formatValue ?? ((row) => writer.formatValue(row[plan.measures[0]], measure.format));
  if (groupBy.length === 1 && hasCriteria(plan) && (!ranking?.count || rows.length === 0))
    return describeSelection(writer, plan, rows);
  if (rows.length === 0)
    return ranking?.offset ? messages.tooFewRows : messages.noSales(writer.describeScope(plan.filters, plan.periods));
  const scope =
    conditions.length > 0 ? writer.describeScope(plan.filters, plan.periods) : writer.describePlanScope(plan);
  if (groupBy.length > 1) return describeNestedRows(writer, plan, rows, { measure, scope });
  const name =
    writer.emphasizeText(writer.formatKey(rows[0].keys[0], field)) +
    (rows[0].customer && !scope.includes(writer.escapeText(rows[0].customer))
      ? ` (${writer.escapeText(rows[0].customer)})`
      : '');
  const value = writer.emphasizeText(formatRowValue(rows[0]));
  const showsValues = writer.mode !== 'speech' || rows.length === 2;
  const followers = describeFollowers(writer, rows, field, (row) =>
    showsValues && rows.length <= EXAMPLE_ROW_COUNT ? ` (${formatRowValue(row)})` : '',
  );
  if (measure.format === 'date' && !ranking?.offset) {
    const edge = plan.measures[0] === 'firstDate' ? 'first' : 'last';
    const dateScope = writer.describeScope(plan.filters, plan.periods);
    return messages.dateLeader({ name, edge, scope: dateScope, value, direction: ranking?.direction }) + followers;
  }
  if (isTimeGrain(field) && !ranking && rows.length > 1)
    return describeSeries(writer, plan, rows, { measure, formatRowValue });
  // Among named values the first is only ahead of the others, not the highest of all.
  const isNamed = Boolean(findIncludingFilter(plan.filters, field));
  if (isNamed && rows.length <= MAX_NAMED_ROWS && !ranking?.count) {
    const entries = rows.map(
      (row) => `${writer.formatKey(row.keys[0], field)} ${writer.emphasizeText(formatRowValue(row))}`,
    );
    return `${plan.operation === 'share' ? messages.labels.share : measure.label}${scope}: ${entries.join(', ')}.`;
  }
  const among =
    conditions.length > 0 ? messages.among(writer.getFieldNoun(field, 2), describeCriteria(writer, plan)) : '';
  const parts = {
    isOnlyRow: rows.length === 1,
    name,
    measure,
    scope: scope + among,
    value,
    direction: ranking?.direction ?? 'desc',
  };
  return describeLeader(writer, plan, parts) + followers;
}

/** Returns the remarks on a tie and on rows that the table omits. */
export function listTableRemarks(writer, { groupBy }, { rows, visibleRows, tiedRow }) {
  const counts = [visibleRows.length, rows.length].map((count) => writer.formatValue(count, 'number'));
  return [
    tiedRow &&
      writer.messages.tie(
        writer.formatKey(tiedRow.keys[0], groupBy[0]),
        writer.formatKey(rows.at(-1).keys[0], groupBy[0]),
      ),
    writer.mode !== 'speech' && visibleRows.length < rows.length && writer.messages.truncated(...counts),
  ];
}

import { clipToToday, parsePeriodKey } from '../../language/periods/index.js';
import { sortRows } from '../execution/rowSelection.js';
import { isTimeGrain } from '../queryPlan.js';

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

/** "There are 12 customers with no order since …, including A, B and C." */
export function describeSelection(
  writer,
  plan,
  rows,
  { scope = writer.describeScope(plan.filters, plan.periods), listsNames = true } = {},
) {
  const { messages } = writer;
  const [field] = plan.groupBy;
  const fullScope = scope + describeCriteria(writer, plan);
  if (rows.length === 0) return messages.noRows({ rows: writer.getFieldNoun(field, 0), scope: fullScope });
  const statement = messages.rowCount({
    count: rows.length,
    rows: writer.emphasize(countRows(writer, field, rows.length)),
    scope: fullScope,
  });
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
    value: writer.emphasize(formatRowValue(row)),
  }));
  return writer.messages.series({ measure, scope: writer.describePlanScope(plan), best, worst });
}

/** Returns the sentence that summarises the rows of a table. `formatValue(row)` replaces the first measure's value. */
export function describeRows(writer, plan, rows, formatValue) {
  const { messages } = writer;
  const { groupBy, ranking, thresholds, conditions, averagePer } = plan;
  const [field] = groupBy;
  const measure = writer.getMeasure(plan.measures[0], averagePer);
  const formatRowValue = formatValue ?? ((row) => writer.formatValue(row[plan.measures[0]], measure.format));
  const hasCriteria = thresholds.length + conditions.length > 0;
  if (groupBy.length === 1 && hasCriteria && (!ranking?.count || rows.length === 0))
    return describeSelection(writer, plan, rows);
  if (rows.length === 0)
    return ranking?.offset ? messages.tooFewRows : messages.noSales(writer.describeScope(plan.filters, plan.periods));
  const scope =
    conditions.length > 0 ? writer.describeScope(plan.filters, plan.periods) : writer.describePlanScope(plan);
  if (groupBy.length > 1)
    return messages.table({
      measure,
      fields: writer.joinItems(groupBy.map((name) => writer.getFieldNoun(name))),
      scope,
    });
  const name =
    writer.emphasize(writer.formatKey(rows[0].keys[0], field)) +
    (rows[0].customer ? ` (${writer.escape(rows[0].customer)})` : '');
  const value = writer.emphasize(formatRowValue(rows[0]));
  const showsValues = writer.mode !== 'speech' || rows.length === 2;
  const followers = describeFollowers(writer, rows, field, (row) =>
    showsValues && rows.length <= EXAMPLE_ROW_COUNT ? ` (${formatRowValue(row)})` : '',
  );
  if (measure.format === 'date')
    return `${measure.label}${writer.describeScope(plan.filters, plan.periods)}: ${name}, ${value}${followers}`;
  if (isTimeGrain(field) && !ranking && rows.length > 1)
    return describeSeries(writer, plan, rows, { measure, formatRowValue });
  const among =
    conditions.length > 0 ? messages.among(writer.getFieldNoun(field, 2), describeCriteria(writer, plan)) : '';
  const parts = { name, measure, scope: scope + among, value, direction: ranking?.direction ?? 'desc' };
  return (
    (ranking?.offset ? messages.position({ ...parts, position: ranking.offset + 1 }) : messages.leader(parts)) +
    followers
  );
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

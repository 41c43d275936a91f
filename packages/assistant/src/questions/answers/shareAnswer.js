import { computeRowShares, computeShare } from '../execution/computeShare.js';
import { COUNT_MEASURES, computePercent } from '../measures.js';
import { sortRows } from '../source/rowOrder.js';
import { createKeyColumn, createMeasureColumn, createTable, createValue } from './attachments.js';
import { countRows, describeCriteria, describeFollowers, describeRows, listTableRemarks } from './rowSentences.js';

function describeShare(writer, plan, { part, whole, percent, table, partPeriod, wholePeriod }) {
  const { filters, shareFields, groupBy, periods } = plan;
  const measure = writer.getMeasure(plan.measures[0]);
  const isPart = ({ field }) => shareFields.includes(field);
  const describeRowPart = ({ rows }) =>
    rows.length === 1
      ? writer.formatKey(rows[0].keys[0], groupBy[0])
      : countRows(writer, groupBy[0], rows.length) + describeCriteria(writer, plan);
  return writer.messages.share({
    measure,
    partScope: table
      ? writer.messages.ofRows(describeRowPart(table), table.rows.length, plan.ranking?.count && plan.ranking.direction)
      : writer.describeScope(filters.filter(isPart), periods.length > 1 ? [partPeriod] : []),
    wholeScope: writer.describeScope(
      filters.filter((filter) => !isPart(filter)),
      [wholePeriod],
    ),
    percent: writer.emphasizeText(writer.formatValue(percent, 'percent')),
    part: writer.formatValue(part, measure.format),
    whole: writer.formatValue(whole, measure.format),
  });
}

function createShareTable(labels, { groupBy, measures }, { rows, visibleRows }, getShare) {
  const shareColumn = { label: labels.messages.labels.share, format: 'percent', getCell: getShare };
  const columns = [createKeyColumn(labels, groupBy[0]), shareColumn, createMeasureColumn(labels, measures[0])];
  return createTable(columns, visibleRows, { totalRowCount: rows.length, chartType: 'bar' });
}

function describeRowShares(writer, plan, rows) {
  const { filters, shareFields, ranking } = plan;
  if (rows.length === 0) return writer.messages.noSales(writer.describeScope(filters, plan.periods));
  const isPart = ({ field }) => shareFields.includes(field);
  const direction = ranking?.direction ?? 'desc';
  const sortedRows = sortRows(rows, 'percent', direction);
  const formatShare = ({ percent }) => writer.formatValue(percent, 'percent');
  const parts = {
    name: writer.emphasizeText(writer.formatKey(sortedRows[0].keys[0], plan.groupBy[0])),
    measure: writer.messages.shareMeasure(writer.getMeasure(plan.measures[0])),
    scope: writer.describePlanScope({
      ...plan,
      filters: [...filters].sort((left, right) => isPart(right) - isPart(left)),
    }),
    value: writer.emphasizeText(formatShare(sortedRows[0])),
    direction,
    position: (ranking?.offset ?? 0) + 1,
  };
  const statement = writer.messages[ranking?.offset ? 'position' : 'leader'](parts);
  return statement + describeFollowers(writer, sortedRows, plan.groupBy[0], (row) => ` (${formatShare(row)})`);
}

async function answerWithRowShares(plan, environment, labels) {
  const table = await computeRowShares(plan, environment);
  return {
    rows: table.rows,
    attachments: [table.rows.length > 0 && createShareTable(labels, plan, table, ({ percent }) => percent)],
    listSentences: (writer) => [describeRowShares(writer, plan, table.rows), ...listTableRemarks(writer, plan, table)],
  };
}

export async function answerWithShare(plan, environment, labels) {
  if (plan.groupBy.length > 0 && plan.shareFields.some((field) => field !== plan.groupBy[0]))
    return answerWithRowShares(plan, environment, labels);
  const share = await computeShare(plan, environment);
  const { whole, part, percent, table } = share;
  const [measure] = plan.measures;
  const [field] = plan.groupBy;
  if (!whole)
    return {
      attachments: [],
      listSentences: (writer) => [writer.messages.noSales(writer.describeScope(plan.filters, plan.periods))],
    };
  const shareLabel = labels.messages.labels.share;
  const getShare = (row) => computePercent(row[measure], whole);
  const measureColumn = createMeasureColumn(labels, measure);
  const showsTable = table?.rows.length > 0 && COUNT_MEASURES[field] !== measure;
  return {
    rows: table?.rows,
    attachments: [
      percent !== null && createValue(shareLabel, 'percent', percent),
      showsTable
        ? createShareTable(labels, plan, table, getShare)
        : part !== null && createValue(measureColumn.label, measureColumn.format, part),
    ],
    listSentences: (writer) => [
      percent === null
        ? describeRows(writer, plan, table.rows, (row) => writer.formatValue(getShare(row), 'percent'))
        : describeShare(writer, plan, share),
      ...(showsTable ? listTableRemarks(writer, plan, table) : []),
    ],
  };
}

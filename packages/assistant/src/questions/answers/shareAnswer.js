import { computeShare } from '../execution/computeShare.js';
import { COUNT_MEASURES, computePercent } from '../measures.js';
import { createKeyColumn, createMeasureColumn, createTable, createValue } from './attachments.js';
import { countRows, describeCriteria, describeRows, listTableRemarks } from './rowSentences.js';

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
      ? writer.messages.ofRows(describeRowPart(table), table.rows.length)
      : writer.describeScope(filters.filter(isPart), periods.length > 1 ? [partPeriod] : []),
    wholeScope: writer.describeScope(
      filters.filter((filter) => !isPart(filter)),
      [wholePeriod],
    ),
    percent: writer.emphasize(writer.formatValue(percent, 'percent')),
    part: writer.formatValue(part, measure.format),
    whole: writer.formatValue(whole, measure.format),
  });
}

export async function answerWithShare(plan, environment, labels) {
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
  const createShareTable = () =>
    createTable(
      [createKeyColumn(labels, field), { label: shareLabel, format: 'percent', getCell: getShare }, measureColumn],
      table.visibleRows,
      { totalRowCount: table.rows.length, chartType: 'bar' },
    );
  return {
    rows: table?.rows,
    attachments: [
      percent !== null && createValue(shareLabel, 'percent', percent),
      showsTable ? createShareTable() : part !== null && createValue(measureColumn.label, measureColumn.format, part),
    ],
    listSentences: (writer) => [
      percent === null
        ? describeRows(writer, plan, table.rows, (row) => writer.formatValue(getShare(row), 'percent'))
        : describeShare(writer, plan, share),
      ...(showsTable ? listTableRemarks(writer, plan, table) : []),
    ],
  };
}

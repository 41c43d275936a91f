import { isPartialUnit } from '../../language/periods/index.js';
import { comparePeriods, compareRows } from '../execution/computeChange.js';
import { MEASURES, isAdditiveMeasure } from '../measures.js';
import { isTimeGrain } from '../queryPlan.js';
import { sumExactly } from '../source/aggregateLines.js';
import { isPastPeriod } from './aggregateAnswers.js';
import { createKeyColumn, createMeasureColumn, createTable, createValue, selectChartType } from './attachments.js';
import { describeCriteria, describeFollowers, describeSelection, listTableRemarks } from './rowSentences.js';
import { getUnitKey } from './Writer.js';

/** The change of a percentage is in points, and there is no percentage of a zero base. */
const isRelativeChange = ({ percent }, { change, measures }) =>
  percent !== null && change.unit !== 'absolute' && MEASURES[measures[0]].format !== 'percent';

function formatAmount(writer, { change, percent }, format, isRelative) {
  if (isRelative) return writer.formatValue(Math.abs(percent), 'percent');
  if (format !== 'percent') return writer.formatValue(Math.abs(change), format);
  return writer.messages.percentagePoints(writer.formatValue(Number(Math.abs(change).toFixed(1)), 'number'));
}

function describePeriods(writer, plan, { rows, difference }) {
  const measure = writer.getMeasure(plan.measures[0], plan.averagePer);
  const describeValue = (value, period, filters) => {
    const scope = writer.describeScope(filters, [period]);
    if (value === null) return writer.messages.noSales(scope);
    return writer.messages.value({
      measure,
      scope,
      value: writer.emphasizeText(writer.formatValue(value, measure.format)),
      isPast: isPastPeriod(period, writer.today),
    });
  };
  if (!difference || difference.change === null) {
    return rows
      .map((row, index) => describeValue(row[plan.measures[0]], row.period, index === 0 ? plan.filters : []))
      .join(' ');
  }
  return writer.messages.change({
    statement: describeValue(difference.current, difference.periods[1], plan.filters),
    amount:
      difference.change !== 0 &&
      writer.emphasizeText(formatAmount(writer, difference, measure.format, isRelativeChange(difference, plan))),
    isIncrease: difference.change > 0,
    basePeriod: isPartialUnit(difference.periods[0])
      ? writer.messages.period.aligned(writer.nameUnit(difference.periods[0]))
      : writer.describePeriod(difference.periods[0]),
    base: writer.formatValue(difference.base, measure.format),
  });
}

/** A row is labelled with its calendar unit. Where the earlier unit is cut short to match, the column says so. */
function createPeriodColumn(labels, periods) {
  const isAligned = isPartialUnit(periods[0]);
  return {
    label: labels.messages.labels[isAligned ? 'alignedPeriod' : 'period'],
    format: 'period',
    getCell: ({ period }) => (period.unit ? getUnitKey(period) : labels.formatDates(period)),
  };
}

export async function answerWithPeriods(plan, environment, labels) {
  const comparison = await comparePeriods(plan, environment);
  const { rows, difference } = comparison;
  const { measures, averagePer } = plan;
  const { format } = MEASURES[measures[0]];
  const names = labels.messages.labels;
  const hasChange = difference && difference.change !== null;
  const isRelative = hasChange && isRelativeChange(difference, plan);
  const changeCells = [
    { label: names.percent, format: 'percent', value: difference?.percent },
    { label: names.change, format, value: difference?.change },
  ];
  const [primaryCell, secondaryCell] = isRelative ? changeCells : changeCells.reverse();
  const columns = [
    createPeriodColumn(labels, plan.periods),
    ...measures.map((measure) => createMeasureColumn(labels, measure, averagePer)),
  ];
  const matchesRows = hasChange && difference.base === rows[0][measures[0]];
  if (matchesRows && format !== 'percent')
    columns.push({
      label: secondaryCell.label,
      format: secondaryCell.format,
      getCell: (row) => (row === rows[1] ? secondaryCell.value : null),
    });
  const total =
    plan.summary === 'total' && !averagePer && (isAdditiveMeasure(measures[0]) || measures[0] === 'orderCount')
      ? sumExactly(rows.map((row) => row[measures[0]]))
      : null;
  return {
    attachments: [
      total === null
        ? matchesRows && createValue(primaryCell.label, primaryCell.format, primaryCell.value)
        : createValue(names.total, format, total),
      createTable(columns, rows, { chartType: 'bar' }),
    ],
    listSentences: (writer) => [
      describePeriods(writer, plan, comparison),
      total !== null && writer.messages.total(writer.emphasizeText(writer.formatValue(total, format))),
    ],
  };
}

const nameBasePeriod = (writer, period) =>
  isPartialUnit(period) ? writer.messages.samePeriod(writer.nameUnit(period)) : writer.namePeriod(period);

function describeChangedRows(writer, plan, { rows, property }) {
  const { messages } = writer;
  const {
    groupBy: [field],
    periods,
    ranking,
    thresholds,
    change,
  } = plan;
  const baseName = isTimeGrain(field)
    ? messages.previousUnit(writer.getFieldNoun(change.step))
    : nameBasePeriod(writer, periods[0]);
  const scope = `${writer.describeScope(
    plan.filters.filter((filter) => filter.isExcluded || filter.field !== field),
    periods.slice(-1),
  )} ${messages.comparedWith(baseName)}`;
  const changedRows = rows.filter((row) => row.change !== null);
  if (changedRows.length === 0 || (thresholds.length > 0 && !ranking?.count))
    return describeSelection(writer, plan, changedRows, { scope: describeCriteria(writer, plan) + scope });
  const isSeries = isTimeGrain(field) && !ranking;
  const row = isSeries ? changedRows.at(-1) : changedRows[0];
  const measure = writer.getMeasure(plan.measures[0], plan.averagePer);
  const amount = writer.emphasizeText(
    formatAmount(writer, row, measure.format, (property !== 'change' || isSeries) && isRelativeChange(row, plan)),
  );
  const statement = messages.rowChange({
    name: writer.emphasizeText(writer.formatKey(row.keys[0], field)),
    measure,
    amount,
    isIncrease: row.change >= 0,
    scope,
  });
  return statement + describeFollowers(writer, ranking && property !== 'current' ? changedRows : [], field);
}

export async function answerWithChangedRows(plan, environment, labels) {
  const table = await compareRows(plan, environment);
  const { rows, visibleRows, property } = table;
  const [field] = plan.groupBy;
  const { label, format } = labels.getMeasure(plan.measures[0], plan.averagePer);
  const names = labels.messages.labels;
  const [baseLabel, currentLabel] = isTimeGrain(field)
    ? [names.base, label]
    : plan.periods.map((period) => labels.namePeriod(period));
  const labelsByProperty = { current: currentLabel, base: baseLabel, change: names.change, percent: names.percent };
  const properties = {
    current: ['current', 'base', 'percent'],
    change: ['change', 'percent', 'current'],
    percent: ['percent', 'change', 'current'],
  }[property];
  const columns = properties.map((name) => ({
    label: labelsByProperty[name],
    format: name === 'percent' ? name : format,
    getCell: (row) => row[name],
  }));
  const chartType = property === 'current' ? selectChartType(plan, visibleRows) : 'bar';
  return {
    rows,
    attachments: [
      plan.summary === 'count' && createValue(labels.getFieldLabel(field, 2), 'number', rows.length),
      rows.length > 0 &&
        createTable([createKeyColumn(labels, field), ...columns], visibleRows, {
          totalRowCount: rows.length,
          chartType,
        }),
    ],
    listSentences: (writer) => [describeChangedRows(writer, plan, table), ...listTableRemarks(writer, plan, table)],
  };
}

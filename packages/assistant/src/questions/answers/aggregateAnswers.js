import { clipToToday, countPeriodDays, isClosedPeriod, shiftPeriod } from '../../language/periods/index.js';
import { computeDifference } from '../execution/computeChange.js';
import { computeRowTotal, computeTable } from '../execution/computeTable.js';
import { fetchTotals } from '../execution/fetchRows.js';
import { MEASURES, isTotalMeasure } from '../measures.js';
import { createKeyColumn, createMeasureColumn, createTable, createValue, selectChartType } from './attachments.js';
import { describeRows, describeSelection, listTableRemarks } from './rowSentences.js';

export const isPastPeriod = (period, today) => Boolean(period?.endDate) && period.endDate < today;

/** Returns the change in percent against the same dates a year earlier, or null where the data does not cover both. */
async function computeYearOnYear(
  { measures: [measure], filters, periods: [period], averagePer },
  totals,
  { salesSource, catalog },
) {
  if (!isClosedPeriod(period) || !isTotalMeasure(measure) || averagePer || countPeriodDays(period) > 366) return null;
  const base = shiftPeriod(clipToToday(period, catalog.lastDate), -1, 'year');
  if (base.startDate < catalog.firstDate) return null;
  const baseTotals = await fetchTotals(salesSource, { measures: [measure], filters, period: base });
  return computeDifference(baseTotals[measure], totals[measure]).percent;
}

export async function answerWithValues(plan, environment, labels) {
  const { salesSource, today } = environment;
  const { measures, filters, periods, averagePer } = plan;
  const totals = await fetchTotals(salesSource, { measures, filters, averagePer, period: periods[0] });
  const percent = plan.summary === 'yearOnYear' ? await computeYearOnYear(plan, totals, environment) : null;
  const definedMeasures = measures.filter((name) => totals[name] !== null);
  const describeValue = (writer, name, index) => {
    const measure = writer.getMeasure(name, averagePer);
    const value = writer.emphasizeText(writer.formatValue(totals[name], measure.format));
    const formatSentence = (!averagePer && writer.messages.counts[name]) || writer.messages.value;
    return formatSentence({
      measure,
      value,
      isOne: totals[name] === 1,
      scope: index === 0 ? writer.describePlanScope(plan) : '',
      isPast: isPastPeriod(periods[0], today),
    });
  };
  const hasNoSales = (totals.isEmpty && measures[0] !== 'newCustomerCount') || definedMeasures.length === 0;
  return {
    attachments: definedMeasures.map((name) =>
      createValue(labels.getMeasure(name, averagePer).label, MEASURES[name].format, totals[name]),
    ),
    listSentences: (writer) =>
      hasNoSales
        ? [writer.messages.noSales(writer.describeScope(filters, periods))]
        : [
            ...definedMeasures.map((name, index) => describeValue(writer, name, index)),
            percent &&
              writer.messages.yearOnYear(
                writer.emphasizeText(writer.formatValue(Math.abs(percent), 'percent')),
                percent > 0,
              ),
          ],
  };
}

export async function answerWithCount(plan, environment, labels) {
  const { rows } = await computeTable(plan, environment);
  return {
    rows,
    attachments: [createValue(labels.getFieldLabel(plan.groupBy[0], 2), 'number', rows.length)],
    listSentences: (writer) => [describeSelection(writer, plan, rows, { listsNames: false })],
  };
}

export function listOrderColumns(labels, { fields }) {
  const customerColumn = { ...createKeyColumn(labels, 'customer'), getCell: ({ customer }) => customer };
  const dateColumn = { label: labels.messages.labels.date, format: 'date', getCell: ({ date }) => date };
  return fields.includes('customer') ? [dateColumn, customerColumn] : [dateColumn];
}

function computeSummary(plan, rows, { salesSource }) {
  const [measure] = plan.measures;
  if (rows.length < 2 || MEASURES[measure].format === 'date') return null;
  if (plan.summary === 'total') return computeRowTotal(salesSource, plan, rows);
  return plan.summary === 'difference' && rows.length === 2
    ? computeDifference(rows[1][measure], rows[0][measure]).change
    : null;
}

export async function answerWithTable(plan, environment, labels) {
  const table = await computeTable(plan, environment);
  const { measures, rows, visibleRows } = table;
  const summaryValue = await computeSummary(plan, rows, environment);
  const { format } = MEASURES[measures[0]];
  const columns = [
    ...plan.groupBy.map((field, index) => createKeyColumn(labels, field, index)),
    ...measures.map((measure) => createMeasureColumn(labels, measure, plan.averagePer)),
    ...(plan.groupBy[0] === 'orderId' ? listOrderColumns(labels, environment.catalog) : []),
  ];
  if (plan.leadsWithCustomer && columns.at(-1).field === 'customer') columns.unshift(columns.pop());
  const isOrderList =
    plan.groupBy[0] === 'orderId' &&
    !plan.ranking &&
    plan.thresholds.length === 0 &&
    rows.every(({ keys }) => keys[0] !== null);
  const chartType =
    plan.leadsWithCustomer || format === 'date' || plan.conditions.length > 0
      ? null
      : selectChartType(plan, visibleRows);
  return {
    rows,
    attachments: [
      isOrderList && createValue(labels.getFieldLabel('orderId', 2), 'number', rows.length),
      summaryValue !== null && createValue(labels.messages.labels[plan.summary], format, summaryValue),
      rows.length > 0 && createTable(columns, visibleRows, { totalRowCount: rows.length, chartType }),
    ],
    listSentences: (writer) => [
      isOrderList && rows.length > 1 && describeSelection(writer, plan, rows, { listsNames: false }),
      describeRows(writer, plan, rows),
      summaryValue !== null &&
        writer.messages[plan.summary](writer.emphasizeText(writer.formatValue(summaryValue, format))),
      ...listTableRemarks(writer, plan, table),
    ],
  };
}

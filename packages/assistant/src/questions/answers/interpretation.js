import { Writer } from './Writer.js';

/** Returns the parts of a plan in words: measures and groups, ranking, criteria, filters and dates. */
export function listPlanParts(plan, writer) {
  const { messages } = writer;
  const { operation, groupBy, filters, periods, ranking, order, averagePer, change } = plan;
  const measureLabels = plan.measures.map((measure) => writer.getMeasure(measure, averagePer).label).join(', ');
  const groups =
    groupBy.length > 0
      ? ` ${messages.groupedBy(writer.joinItems(groupBy.map((field) => writer.getFieldNoun(field))))}`
      : '';
  const describeFilter = ({ field, values, isExcluded }) => {
    const names = values.map((value) => writer.escapeText(value)).join(', ');
    return `${writer.getFieldLabel(field, values.length)}: ${isExcluded ? messages.exclusion(names) : names}`;
  };
  const partNames = filters
    .filter(({ field }) => filters.length > 1 && plan.shareFields.includes(field))
    .map(({ values, isExcluded }) => (isExcluded ? messages.exclusion : String)(writer.escapeText(values.join(', '))));
  const dates = periods.map((period) => writer.formatDates(period));
  const hasConditionDates = plan.conditions.some(({ period }) => period);
  return [
    order && (order.id ? writer.formatKey(order.id, 'orderId') : writer.getMeasure(`${order.edge}Date`).label),
    plan.summary === 'position' && messages.labels.position,
    (operation === 'share' || operation === 'change' || operation === 'count') &&
      [messages.labels[operation], ...partNames].join(': '),
    operation === 'count' ? writer.getFieldLabel(groupBy[0], 2) : measureLabels + groups,
    ranking && messages.ranking(ranking),
    ...writer.listCriteria(plan),
    ...filters.map(describeFilter),
    change ? dates.reverse().join(` ${messages.versus} `) : dates.join(', '),
    dates.length === 0 && !hasConditionDates && messages.labels.allData,
  ].filter(Boolean);
}

export function createInterpretation(plan, environment) {
  const { lastDate, currency } = environment.catalog;
  const periods = plan.periods.length > 0 ? plan.periods : plan.conditions.flatMap(({ period }) => period ?? []);
  const listDates = (property) => periods.map((period) => period[property]).sort();
  const selectBound = (dates, index) => (dates.includes(null) ? null : (dates.at(index) ?? null));
  return {
    summary: listPlanParts(plan, new Writer(environment, 'plain')).join(' · '),
    measures: plan.measures,
    filters: plan.filters,
    startDate: selectBound(listDates('startDate'), 0),
    endDate: selectBound(listDates('endDate'), -1),
    newestDataDate: lastDate,
    currency,
  };
}

import { MEASURES, isTotalMeasure } from './measures.js';
import { findSingleValue, hasCriteria, isTimeGrain } from './queryPlan.js';

export const selectsSingleRow = ({ groupBy, filters }) =>
  groupBy.length === 1 && Boolean(findSingleValue(filters, groupBy[0]));

/** True when every part of `plan` has an effect in its operation. */
export function isExecutablePlan({
  operation,
  measures,
  groupBy,
  periods,
  ranking,
  thresholds,
  conditions,
  averagePer,
  change,
  order,
  filters,
  summary,
}) {
  const selectsRows = Boolean(ranking) || hasCriteria({ thresholds, conditions });
  const isChangeLimit = ({ measure }) => !MEASURES[measure];
  const comparesPeriods = operation === 'change' || operation === 'comparison';
  const violations = [
    selectsRows && groupBy.length === 0,
    summary === 'position' && (selectsRows || operation !== 'aggregate' || !selectsSingleRow({ groupBy, filters })),
    comparesPeriods !== Boolean(change),
    (operation === 'order') !== Boolean(order),
    groupBy.length > 1 && (operation !== 'aggregate' || conditions.length > 0 || groupBy.includes('orderId')),
    groupBy.includes('orderId') &&
      (comparesPeriods ||
        operation === 'share' ||
        !['revenue', 'profit', 'quantity', 'productCount'].includes(measures[0])),
    conditions.length > 0 && (isTimeGrain(groupBy[0]) || groupBy[0] === 'orderId' || comparesPeriods),
    !comparesPeriods && thresholds.some(isChangeLimit),
    comparesPeriods &&
      (measures.some((measure) => MEASURES[measure].format === 'date') ||
        !periods.every((period) => period.startDate && period.endDate)),
    comparesPeriods && groupBy.length > 0 && (measures.length > 1 || !thresholds.every(isChangeLimit)),
    comparesPeriods &&
      (isTimeGrain(groupBy[0])
        ? periods.length > 1 || !change?.step
        : periods.length < 2 || (groupBy.length > 0 && periods.length > 2)),
    !comparesPeriods &&
      periods.length > 1 &&
      !(operation === 'share' ? periods.length === 2 && groupBy.length === 0 : groupBy.some(isTimeGrain)),
    operation === 'count' && groupBy.length !== 1,
    operation === 'share' && (measures.length > 1 || !isTotalMeasure(measures[0]) || averagePer),
    operation === 'order' && (groupBy.length > 0 || averagePer || measures.includes('newCustomerCount')),
    averagePer && (!measures.every(isTotalMeasure) || groupBy.includes(averagePer) || groupBy.includes('orderId')),
    measures.includes('newCustomerCount') &&
      (measures.length > 1 ||
        averagePer ||
        thresholds.length > 0 ||
        groupBy.some((field) => field === 'orderId' || field === 'customer')),
    new Set(groupBy).size < groupBy.length,
  ];
  return !violations.some(Boolean);
}

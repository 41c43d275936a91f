import { getDateParts } from '../../language/dates/index.js';
import { isClosedPeriod, joinPeriods, parsePeriodKey, shiftPeriod } from '../../language/periods/index.js';
import { findSingleValue, isTimeGrain, omitUndefined } from '../queryPlan.js';
import { findOpenReference } from './detectFollowUp.js';
import { completeConditions, updateConditions } from './mergeConditions.js';
import { isAddition, mergeFilters } from './mergeFilters.js';

const COUNTED_FIELDS = {
  customerCount: 'customer',
  newCustomerCount: 'customer',
  productCount: 'product',
  orderCount: 'orderId',
};
const NO_ROWS = { groupBy: [], ranking: null, thresholds: [], conditions: [], summary: null };
const NO_OPERATION = { operation: 'aggregate', shareFields: [], change: null, order: null, averagePer: null };

/** Replaces the rows of the previous plan by the values that it found: "Who buys that one most?" */
function filterByResult(plan, { field, values }, request) {
  const base = {
    ...plan,
    ...NO_ROWS,
    ...NO_OPERATION,
    periods: plan.periods.slice(-1),
    measures: plan.order ? ['revenue'] : plan.measures,
  };
  if (isTimeGrain(field)) return { ...base, periods: [parsePeriodKey(values[0], field)] };
  const filters = [...plan.filters.filter((filter) => filter.field !== field), { field, values, isExcluded: false }];
  return { ...base, filters, groupBy: values.length > 1 && !request.groupBy ? [field] : [] };
}

function selectBasePlan({ plan, result }, request, spans) {
  if (plan.order?.id && !request.order?.id)
    return selectBasePlan({ plan: { ...plan, ...NO_OPERATION }, result }, request, spans);
  const hasOtherRows = request.groupBy && !request.groupBy.includes(plan.groupBy.at(-1));
  const isOneResult = result?.values.length === 1 && (plan.ranking?.count === 1 || plan.order);
  const asksForFigure =
    spans.hasTag('wh:howMuch wh:howMany wh:when') &&
    Boolean(request.measures || request.order || spans.hasTag('verb:buy'));
  const namesResultField = request.filters.some(({ field }) => field === result?.field);
  const refersToResult =
    (findOpenReference(spans) && (hasOtherRows || !plan.conditions.length || asksForFigure || plan.ranking)) ||
    (isOneResult &&
      !plan.order &&
      (request.order ||
        (request.operation === 'share' && !request.groupBy) ||
        (asksForFigure && !spans.hasTag('we')) ||
        (hasOtherRows &&
          (request.wording.isBreakdown ||
            spans.hasTag('reference') ||
            spans.listByTag('opener').some((span) => spans.indexOf(span) > 1)))));
  if (result && refersToResult && !namesResultField && !(isTimeGrain(result.field) && !isOneResult))
    return filterByResult(plan, result, request);
  const rowsPlan =
    request.order || (asksForFigure && !spans.hasTag('reference followUp split') && spans.hasTag('we name period'))
      ? { ...plan, ...NO_ROWS }
      : plan;
  const isNewOperation = request.operation
    ? request.operation !== plan.operation
    : asksForFigure || (plan.order && request.groupBy) || (plan.operation === 'share' && request.groupBy);
  if (!isNewOperation || (plan.order && spans.hasTag('reference:weak') && !request.periods && !request.groupBy))
    return rowsPlan;
  const keepsComparedPeriods = plan.change && request.change;
  return { ...rowsPlan, ...NO_OPERATION, periods: keepsComparedPeriods ? plan.periods : plan.periods.slice(-1) };
}

function mergePeriods(plan, { periods, wording }, spans) {
  const current = plan.periods.at(-1);
  if (current && periods?.length > 0 && isAddition(spans)) {
    const allPeriods = [...plan.periods, ...periods];
    const range = !plan.change && joinPeriods(allPeriods);
    return range ? [range] : allPeriods;
  }
  if (!periods?.length || !wording.isBaseOnly || !isClosedPeriod(current)) return periods ?? plan.periods;
  const [base] = periods;
  const yearOffset =
    base.unit === 'year' ? getDateParts(base.startDate).year - getDateParts(current.startDate).year : 0;
  return [
    base.unit === 'year' && (current.unit !== 'year' || yearOffset === 0)
      ? shiftPeriod(current, yearOffset || -1, 'year')
      : base,
    current,
  ];
}

/** "Which ones?" lists what was counted, "How many?" counts what was listed, and "In total?" drops the rows or the period. */
function switchPresentation(plan, request, spans) {
  if (request.measures || request.order || request.ranking) return plan;
  const countedField = plan.groupBy.length === 0 && COUNTED_FIELDS[plan.measures[0]];
  const asksForRows = spans.hasTag('wh:who wh:which list') || spans.hasWord(/^(show|zeige?)$/);
  if (asksForRows && !request.wording.isBreakdown && request.filters.length === 0 && !request.periods) {
    if (plan.operation === 'count') return { ...plan, operation: 'aggregate' };
    if (plan.measures[0] === 'newCustomerCount') {
      return {
        ...plan,
        measures: ['revenue'],
        groupBy: ['customer'],
        periods: [],
        conditions: [{ type: 'firstOrder', filters: [], period: plan.periods[0] ?? null }],
      };
    }
    if (countedField) return { ...plan, measures: ['revenue'], groupBy: [countedField] };
  }
  if (request.groupBy) return plan;
  if (spans.hasTag('wh:howMany') && plan.groupBy.length === 1) return { ...plan, operation: 'count' };
  if (!spans.hasTag('total') || spans.hasTag('dimension everywhere') || request.filters.length > 0 || request.periods)
    return plan;
  if (plan.groupBy.length > 0 && !(plan.periods.length > 0 && spans.hasWord(/^(overall|insgesamt)$/) && plan.ranking))
    return { ...plan, summary: 'total' };
  return plan.periods.length > 0 ? { ...plan, periods: [] } : { ...plan, filters: [] };
}

/** Fills the parts that a follow-up leaves open from `previous`, which is `{ plan, result }`. */
export function mergeFollowUp(statedRequest, previous, spans) {
  let plan = switchPresentation(selectBasePlan(previous, statedRequest, spans), statedRequest, spans);
  // "When did they last order?" means ever, whichever period the previous figure had.
  if (statedRequest.order && !previous.plan.order) plan = { ...plan, periods: [] };
  if (statedRequest.groupBy && !statedRequest.groupBy.includes(plan.groupBy.at(-1))) {
    const ranking = statedRequest.wording.isBreakdown || spans.hasTag('wh verb:buy') ? null : plan.ranking;
    const filters = plan.filters.filter(
      ({ field, values, isExcluded }) => isExcluded || values.length > 1 || !statedRequest.groupBy.includes(field),
    );
    plan = {
      ...plan,
      ...NO_ROWS,
      ranking,
      filters,
      operation: plan.operation === 'count' ? 'aggregate' : plan.operation,
    };
  }
  let request = statedRequest;
  if (request.conditions) [plan, request] = completeConditions(plan, request, spans);
  else if (plan.conditions.length > 0) request = updateConditions(plan, request);
  const filters = mergeFilters(plan.filters, request.filters, spans);
  const comparedField = spans.hasTag('versus than')
    ? request.filters.find(({ isExcluded }) => !isExcluded)?.field
    : undefined;
  const namesOneRow =
    !request.groupBy &&
    !comparedField &&
    plan.summary !== 'position' &&
    Boolean(findSingleValue(filters, plan.groupBy.at(-1)));
  const changesDirection = request.ranking && plan.ranking && request.ranking.direction !== plan.ranking.direction;
  const addsMeasures = request.measures && plan.operation === 'aggregate' && isAddition(spans);
  const partFields = request.filters.map(({ field }) => field);
  return {
    ...plan,
    ...(namesOneRow && NO_ROWS),
    ...((changesDirection || request.wording.changeSign) && {
      thresholds: plan.thresholds.filter(({ value }) => value !== 0),
    }),
    ...omitUndefined(request),
    ...(request.ranking && {
      ranking: {
        ...request.ranking,
        count: request.ranking.count === undefined ? (plan.ranking?.count ?? 1) : request.ranking.count,
      },
    }),
    ...(plan.operation === 'share' &&
      !plan.shareFields.every((field) => filters.some((filter) => filter.field === field)) && {
        shareFields: partFields,
      }),
    ...(addsMeasures && { measures: [...new Set([...plan.measures, ...request.measures])] }),
    filters,
    periods: mergePeriods(plan, request, spans),
    wording: { ...request.wording, comparedField: request.wording.comparedField ?? comparedField },
  };
}

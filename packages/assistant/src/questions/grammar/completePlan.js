import { getPeriodEnd } from '../../language/dates/index.js';
import { countPeriodDays, createRange, createTrailingPeriod, isClosedPeriod } from '../../language/periods/index.js';
import { COUNT_MEASURES, MEASURES } from '../measures.js';
import { isExecutablePlan, selectsSingleRow } from '../planValidity.js';
import { EMPTY_PLAN, hasCriteria, isChildField, isTimeGrain, omitUndefined, queryPlanSchema } from '../queryPlan.js';
import { Refusal } from '../refusal.js';
import { completeComparedPeriods } from './comparedPeriods.js';
import { mirrorThreshold } from './thresholds.js';

const MAX_DAYS_BY_TREND_GRAIN = { day: 35, month: 750, year: Infinity };

function selectTrendGrain([period], { firstDate, lastDate }) {
  const dayCount = countPeriodDays(createRange(period?.startDate ?? firstDate, period?.endDate ?? lastDate));
  return Object.keys(MAX_DAYS_BY_TREND_GRAIN).find((grain) => dayCount <= MAX_DAYS_BY_TREND_GRAIN[grain]);
}

function completeGroups(plan, { trend, comparedField, hasImpliedGrain }, catalog) {
  const { groupBy, periods } = plan;
  const step = plan.change?.step;
  const spansSeveralSteps =
    step &&
    periods.length === 1 &&
    isClosedPeriod(periods[0]) &&
    getPeriodEnd(periods[0].startDate, step) < periods[0].endDate;
  if (groupBy.length === 0 && spansSeveralSteps) return { groupBy: [step] };
  if (trend && !groupBy.some(isTimeGrain)) {
    if (groupBy.length > 0) return { operation: 'comparison', change: { unit: null, step: null } };
    return {
      groupBy: [...(comparedField ? [comparedField] : []), trend.value ?? selectTrendGrain(periods, catalog)],
      summary: null,
    };
  }
  // "Jahresumsatz 2026" is one figure, not a series of one year.
  const isRedundant = (field) => hasImpliedGrain && periods.length === 1 && periods[0].unit === field;
  const fields = groupBy.filter((field) => !isRedundant(field));
  const addsComparedField =
    comparedField && fields.length === 0 && !(plan.operation === 'share' && plan.summary === 'total');
  return { groupBy: addsComparedField ? [comparedField] : fields };
}

function completeThresholds({ thresholds, operation, measures }, { changeSign }) {
  if (operation !== 'change' || (!changeSign && thresholds.every(({ measure }) => measure))) {
    return thresholds.map((threshold) => ({ ...threshold, measure: threshold.measure ?? measures[0] }));
  }
  const limits = thresholds.map((threshold) => ({
    ...threshold,
    measure: threshold.measure === 'percent' ? 'percent' : 'change',
  }));
  return [...limits, { measure: 'change', operator: 'gt', value: 0 }].map((limit) =>
    changeSign === 'down' ? mirrorThreshold(limit) : limit,
  );
}

function completeShare(plan, { countsShareOfRows }) {
  const countMeasure = countsShareOfRows && COUNT_MEASURES[plan.groupBy[0]];
  const groupBy = countMeasure && !hasCriteria(plan) ? [] : plan.groupBy;
  const needsPart = groupBy.length === 0 && plan.shareFields.length === 0 && plan.periods.length < 2;
  const narrowestFilter = plan.filters.reduce(
    (part, filter) => (part && isChildField(part.field, filter.field) ? part : filter),
    null,
  );
  if (needsPart && !narrowestFilter) throw new Refusal('needsSharePart');
  return {
    groupBy,
    measures: countMeasure ? [countMeasure] : plan.measures,
    shareFields: needsPart ? [narrowestFilter.field] : plan.shareFields,
  };
}

function assertFieldsExist(plan, { fields }) {
  const measures = [...plan.measures, ...plan.thresholds.map(({ measure }) => measure)];
  const requiredFields = [
    ...measures.flatMap((measure) => MEASURES[measure]?.fields ?? []),
    ...plan.groupBy,
    plan.averagePer,
    plan.order?.id && 'orderId',
  ];
  const field = requiredFields.find((candidate) => candidate && !isTimeGrain(candidate) && !fields.includes(candidate));
  if (field) throw new Refusal('missingField', { field });
}

/** Applies the defaults to a request and returns a valid `QueryPlan`. Throws a `Refusal` when there is none. */
export function completePlan({ wording, ...request }, environment) {
  let plan = { ...EMPTY_PLAN, ...omitUndefined(request) };
  Object.assign(plan, completeGroups(plan, wording, environment.catalog));
  if (plan.order && plan.groupBy.length > 0)
    Object.assign(plan, {
      operation: 'aggregate',
      measures: [`${plan.order.edge}Date`],
      order: plan.order.detail === 'date' ? null : plan.order,
    });
  if (plan.operation === 'aggregate' && plan.periods.length > 1 && !plan.groupBy.some(isTimeGrain)) {
    Object.assign(plan, { operation: 'comparison', change: { unit: null, step: null }, summary: 'total' });
  }
  if (plan.change) plan = completeComparedPeriods(plan, wording, environment);
  plan.thresholds = completeThresholds(plan, plan.groupBy.length > 0 ? wording : {});
  if (plan.operation === 'share') Object.assign(plan, completeShare(plan, wording));
  if (wording.isCount && plan.operation === 'aggregate') plan.operation = 'count';
  if (wording.isCount && plan.change) plan.summary = 'count';
  if (plan.measures[0] === 'newCustomerCount' && plan.periods.length === 0 && !plan.groupBy.some(isTimeGrain)) {
    plan.periods = [createTrailingPeriod(environment.today, 1, 'year')];
  }
  // "Our best customer, Ashgrove" is that customer, whatever its rank.
  if (plan.ranking && plan.operation === 'aggregate' && plan.conditions.length === 0 && selectsSingleRow(plan))
    Object.assign(plan, { ranking: null, summary: 'position' });
  if (plan.summary === 'position' && !(plan.operation === 'aggregate' && selectsSingleRow(plan))) plan.summary = null;
  // "Was 2026 our best year?" ranks all years. For a month, the range to rank within is unknown.
  if (
    plan.ranking &&
    plan.operation === 'aggregate' &&
    plan.periods.length === 1 &&
    plan.periods[0].unit === plan.groupBy.at(-1)
  ) {
    if (plan.periods[0].unit !== 'year') throw new Refusal('tooComplex');
    plan.periods = [];
  }
  assertFieldsExist(plan, environment.catalog);
  if (plan.ranking && plan.groupBy.length === 0) throw new Refusal('needsRows');
  const { data } = queryPlanSchema.safeParse(plan);
  if (!data || !isExecutablePlan(data)) throw new Refusal('tooComplex');
  return data;
}

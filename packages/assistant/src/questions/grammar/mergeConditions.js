import { isProductField } from '../queryPlan.js';
import { isActivityField } from './conditions.js';

/** Moves a follow-up's period and names into the last condition: "no order in 90 days", "and in 60?". */
export function updateConditions(plan, request) {
  const condition = plan.conditions.at(-1);
  const isReplacing = ({ field }) =>
    condition.filters.some((filter) => isProductField(filter.field) === isProductField(field));
  const conditionFilters = request.filters.filter(isReplacing);
  const updated = {
    ...condition,
    filters: conditionFilters.length > 0 ? conditionFilters : condition.filters,
    period: request.periods ? (request.periods[0] ?? null) : condition.period,
  };
  return {
    ...request,
    conditions: [...plan.conditions.slice(0, -1), updated],
    filters: request.filters.filter((filter) => !isReplacing(filter)),
    periods: request.periods?.length > 1 ? request.periods : undefined,
  };
}

/**
 * Moves the names and the period of the previous plan into a new condition that states none: after a customer's
 * revenue, "What have they never bought?". Returns the remaining plan and the completed request.
 */
export function completeConditions(plan, request, spans) {
  const condition = request.conditions.at(-1);
  const [rowField] = request.groupBy ?? plan.groupBy;
  const takesNames = condition.type === 'notOrdered' && condition.filters.length === 0;
  const movedFilters = plan.filters.filter(({ field }) => takesNames && isActivityField(field, rowField));
  const takesPeriod = plan.periods.length > 0 && !spans.hasTag('period negation:never lapsed');
  const completed = {
    ...condition,
    filters: [...condition.filters, ...movedFilters],
    period: takesPeriod ? plan.periods.at(-1) : condition.period,
  };
  return [
    { ...plan, filters: plan.filters.filter((filter) => !movedFilters.includes(filter)), periods: [] },
    { ...request, conditions: [...request.conditions.slice(0, -1), completed] },
  ];
}

import { COUNT_MEASURES } from '../measures.js';
import { isProductField, isTimeGrain } from '../queryPlan.js';
import { takeConditions } from './conditions.js';
import { takeGroups } from './grouping.js';
import { convertToCount } from './countedNouns.js';

/** Decides whether a counted noun is a measure ("customers per region") or the rows to count ("customers over 5,000"). */
function resolveCounts(spans, groups, hasRowSelection, previousPlan) {
  // "How many orders?", "And customers?"
  const continuesCount =
    previousPlan?.groupBy.length === 0 &&
    /Count$|quantity/.test(previousPlan.measures[0]) &&
    previousPlan.measures[0] !== COUNT_MEASURES[groups[0]?.field] &&
    !spans.hasTag('wh list sort split') &&
    !spans.hasWord(/^(show|zeige?)$/) &&
    !hasRowSelection;
  const isBareCount = ({ field, noun, introduction }) =>
    (groups.length > 1 || continuesCount) &&
    !introduction &&
    noun.form !== 'singular' &&
    COUNT_MEASURES[field] &&
    !spans.hasTag('measure hint rank');
  const counted = groups.find((group) => group.noun?.isCounted || isBareCount(group));
  if (!counted) return { groups };
  const otherGroups = groups.filter((group) => group !== counted);
  const isOnlyNew =
    counted.field === 'customer' && spans.hasTag('new') && !spans.hasTag('negation lapsed number measure');
  const selectsByChange =
    spans.hasTag('change:up change:down than') && spans.hasTag('wh:howMany') && !spans.hasTag('countOf');
  if (isOnlyNew) {
    spans.takeByTag('new');
    Object.assign(counted.noun, { type: 'measure', value: 'newCustomerCount', isConsumed: false });
  } else if (hasRowSelection || selectsByChange || !COUNT_MEASURES[counted.field]) {
    return { groups, isCount: true };
  } else {
    counted.noun.isConsumed = false;
    convertToCount(spans, counted.noun);
  }
  return { groups: otherGroups };
}

/** Consumes what the rows are and the conditions that select them. */
export function takeRows(spans, environment, { thresholds, orderEdge }) {
  const { catalog, today, previousPlan } = environment;
  const isSelecting =
    thresholds.length > 0 ||
    spans.hasTag('negation lapsed new') ||
    Boolean(orderEdge.conditionType ?? orderEdge.dateMeasure);
  const namedGroups =
    orderEdge.order && !spans.findByTag('dimension')
      ? []
      : takeGroups(spans, { catalog, hasRowSelection: isSelecting, isFollowUp: Boolean(previousPlan) });
  const listedField = !isSelecting && namedGroups.length === 1 && namedGroups[0].field;
  const isPlainList = listedField === 'customer' || (isProductField(listedField) && spans.hasTag('both only'));
  const purchaseConditions = isPlainList ? takeConditions(spans, namedGroups[0], { today }) : [];
  const { groups, isCount } = resolveCounts(
    spans,
    namedGroups,
    isSelecting || purchaseConditions.length > 0,
    previousPlan,
  );
  const subject = groups.at(-1) ?? (previousPlan?.groupBy[0] && { field: previousPlan.groupBy[0] });
  const canSelect = isSelecting && subject && !isTimeGrain(subject.field) && subject.field !== 'orderId';
  const conditions = canSelect
    ? takeConditions(spans, subject, { today, conditionType: orderEdge.conditionType })
    : purchaseConditions;
  // "Who placed the biggest order" ranks orders and names their customers.
  const orderGroup = groups.find(({ field, introduction }) => field === 'orderId' && introduction === 'rank');
  const leadsWithCustomer =
    orderGroup &&
    (spans.hasTag('wh:who') ||
      groups.some(({ field, introduction }) => field === 'customer' && introduction === 'question'));
  return {
    groups: groups.filter(({ field }) => !leadsWithCustomer || field !== 'customer'),
    isCount,
    conditions,
    leadsWithCustomer,
  };
}

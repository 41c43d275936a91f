import { joinPeriods } from '../../language/periods/index.js';
import { COUNT_MEASURES } from '../measures.js';
import { isTimeGrain } from '../queryPlan.js';
import { Refusal } from '../refusal.js';
import { takeChange, takeShare } from './comparisons.js';
import { takeConditions } from './conditions.js';
import { createFilters, markExclusions } from './filters.js';
import { findComparedField, takeGroups } from './grouping.js';
import { takeAverage, takeMeasures } from './measures.js';
import { takeOrderEdge } from './orders.js';
import { resolvePeriods, takePeriods } from './periods.js';
import { takeRanking } from './ranking.js';
import { isSpan } from './SpanList.js';
import { takeThresholds } from './thresholds.js';
import { convertToCount, resolveWordSenses } from './wordSenses.js';

/** Span types that change the result, so that one which no rule has consumed stops the answer. */
const QUALIFIERS = `name period number ordinal measure dimension rank comparative trailingBound negation exclusion
  trailingExclusion replacement share percent change step trend average new lapsed edge longest`.replace(/\s+/g, ' ');

/** Decides whether a counted noun is a measure ("customers per region") or the rows to count ("customers over 5,000"). */
function resolveCounts(spans, groups, hasRowSelection) {
  const isBareCount = ({ field, noun, introduction }) =>
    groups.length > 1 &&
    !introduction &&
    noun.form !== 'singular' &&
    COUNT_MEASURES[field] &&
    !spans.has('measure hint rank');
  const counted = groups.find((group) => group.noun?.isCounted || isBareCount(group));
  if (!counted) return { groups };
  const otherGroups = groups.filter((group) => group !== counted);
  const isOnlyNew = counted.field === 'customer' && spans.has('new') && !spans.has('negation lapsed number measure');
  const selectsByChange = spans.has('change:up change:down than') && spans.has('wh:howMany') && !spans.has('countOf');
  if (isOnlyNew) {
    spans.take('new');
    Object.assign(counted.noun, { type: 'measure', value: 'newCustomerCount', isConsumed: false });
  } else if (hasRowSelection || selectsByChange || !COUNT_MEASURES[counted.field]) {
    return { groups, isCount: true };
  } else {
    counted.noun.isConsumed = false;
    convertToCount(spans, counted.noun);
  }
  return { groups: otherGroups };
}

function takeRowSelection(spans, environment, { thresholds, orderEdge }) {
  const { catalog, today, previousPlan } = environment;
  const isSelecting =
    thresholds.length > 0 ||
    spans.has('negation lapsed new') ||
    Boolean(orderEdge.conditionType ?? orderEdge.dateMeasure);
  const namedGroups =
    orderEdge.order && !spans.find('dimension')
      ? []
      : takeGroups(spans, { catalog, hasRowSelection: isSelecting, isFollowUp: Boolean(previousPlan) });
  const isPlainCustomerList = !isSelecting && namedGroups.length === 1 && namedGroups[0].field === 'customer';
  const purchaseConditions = isPlainCustomerList ? takeConditions(spans, namedGroups[0], { today }) : [];
  const { groups, isCount } = resolveCounts(spans, namedGroups, isSelecting || purchaseConditions.length > 0);
  const subject = groups.at(-1) ?? (previousPlan?.groupBy[0] && { field: previousPlan.groupBy[0] });
  const canSelect = isSelecting && subject && !isTimeGrain(subject.field) && subject.field !== 'orderId';
  const conditions = canSelect
    ? takeConditions(spans, subject, { today, conditionType: orderEdge.conditionType })
    : purchaseConditions;
  // "Who placed the biggest order" ranks orders and names their customers.
  const orderGroup = groups.find(({ field, introduction }) => field === 'orderId' && introduction === 'rank');
  const leadsWithCustomer =
    orderGroup &&
    (spans.has('wh:who') ||
      groups.some(({ field, introduction }) => field === 'customer' && introduction === 'question'));
  return {
    groups: groups.filter(({ field }) => !leadsWithCustomer || field !== 'customer'),
    isCount,
    conditions,
    leadsWithCustomer,
  };
}

/** Periods that are listed with "and" form one range where the question wants one figure or one ranking. */
function combinePeriods(spans, periods, groups) {
  if (!(periods?.length > 1)) return periods;
  const wantsOneRange = spans.has('total share percent') || groups.length > 0;
  const range = wantsOneRange && joinPeriods(periods);
  return range ? [range] : periods;
}

function selectSummary(spans, { groups, comparedField, hasSelection, ranking }) {
  if (comparedField && (spans.has('difference') || spans.has('than'))) return 'difference';
  if (groups.length === 0)
    return comparedField && !spans.has('versus or comparative split by rank') ? 'total' : undefined;
  const asksForAmount =
    spans.has('wh:howMuch total') ||
    (spans.listBetween(null, groups[0].noun).some((span) => isSpan(span, 'measure hint')) &&
      !spans.has('list') &&
      !groups[0].introduction);
  return asksForAmount && !spans.has('wh:who wh:which by') && (hasSelection || ranking?.count > 1)
    ? 'total'
    : undefined;
}

/**
 * Applies the grammar to `spans` and returns a request: the parts of a `QueryPlan` that the question states, with the
 * others undefined. `environment.previousPlan` is set for a follow-up.
 */
export function parseRequest(spans, environment) {
  const { catalog, today, previousPlan } = environment;
  resolveWordSenses(spans);
  markExclusions(spans);
  resolvePeriods(spans, {
    today,
    previousPeriod: previousPlan?.periods.at(-1) ?? previousPlan?.conditions.at(-1)?.period,
  });
  const averagePer = takeAverage(spans);
  const thresholds = takeThresholds(spans);
  if (spans.has('measure:margin') && !spans.has('share')) spans.take('percent');
  const orderEdge = takeOrderEdge(spans, previousPlan);
  const { groups, isCount, conditions, leadsWithCustomer } = takeRowSelection(spans, environment, {
    thresholds,
    orderEdge,
  });
  const groupBy = groups.map(({ field }) => field);
  const comparedField = findComparedField(spans);
  const comparesNames = Boolean(comparedField) && groups.length === 0;
  const change = takeChange(spans, {
    hasGroup: groups.length > 0,
    comparesNames: Boolean(comparedField),
    isFollowUp: Boolean(previousPlan),
  });
  const shareFields = change || (comparedField && spans.has('than')) ? undefined : takeShare(spans, groupBy);
  const asksWhichName = comparesNames && !previousPlan && spans.take('rank').length > 0;
  const ranking = asksWhichName
    ? undefined
    : takeRanking(spans, groups.at(-1), {
        impliedDirection: orderEdge.direction,
        previousRanking: previousPlan?.ranking,
      });
  if (comparedField) spans.take('comparative');
  if (spans.has('reverse') && (!ranking || previousPlan?.conditions.length > 0)) throw new Refusal('tooComplex');
  const trend = spans.take('trend')[0];
  const measures = takeMeasures(spans, catalog);
  const periods = takePeriods(spans);
  const request = {
    operation: change?.operation ?? (orderEdge.order && 'order') ?? (shareFields && 'share'),
    measures: orderEdge.dateMeasure
      ? [...(spans.has('rank') ? (measures ?? ['revenue']) : []), orderEdge.dateMeasure]
      : measures,
    groupBy: groups.length > 0 ? groupBy : undefined,
    filters: createFilters(spans.take('name')),
    periods: change ? periods : combinePeriods(spans, periods, groups),
    ranking,
    thresholds: thresholds.length > 0 ? thresholds : undefined,
    conditions: conditions.length > 0 ? conditions : undefined,
    averagePer,
    leadsWithCustomer,
    shareFields,
    change: change?.change,
    order: orderEdge.order,
    summary: selectSummary(spans, {
      groups,
      comparedField,
      hasSelection: thresholds.length + conditions.length > 0,
      ranking,
    }),
    wording: {
      isCount,
      trend,
      comparedField:
        comparesNames && !(spans.has('total') && !spans.has('versus split by or comparative'))
          ? comparedField
          : undefined,
      isWholePeriod: spans.has('whole'),
      isBaseOnly: change?.isBaseOnly,
      changeSign: groups.some(({ introduction }) => introduction !== 'by') ? change?.sign : undefined,
      isBreakdown: groups.length > 0 && groups.every(({ introduction }) => introduction === 'by'),
      hasImpliedGrain: spans.has('by:implied') || spans.tokens.some(({ value }) => value === 'annual'),
      countsShareOfRows:
        Boolean(shareFields) &&
        groups.length === 1 &&
        !groups[0].introduction &&
        !measures?.some((measure) =>
          spans.spans.some((span) => span.value === measure && spans.isBefore(span, groups[0].noun)),
        ),
    },
  };
  const leftover =
    spans.find(QUALIFIERS) ??
    (!comparedField && groups.length === 0 && !previousPlan && !(measures?.length > 1) ? spans.find('versus') : null);
  if (
    groups.length > 1 &&
    (ranking?.count || thresholds.length > 0) &&
    groups.filter(({ introduction }) => introduction === 'by').length !== 1
  )
    throw new Refusal('tooComplex');
  const hasRows =
    groups.length > 0 ||
    comparedField ||
    periods?.length > 1 ||
    measures?.length > 1 ||
    trend ||
    change ||
    previousPlan;
  if (
    !hasRows &&
    !shareFields &&
    (spans.has('split') || (spans.has('wh:when') && !orderEdge.order && /^(when|wann)$/.test(spans.tokens[0].value)))
  )
    throw new Refusal('needsRows');
  if (leftover) throw new Refusal('unusedQualifier', { phrase: spans.getText(leftover) });
  return request;
}

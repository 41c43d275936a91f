import { joinPeriods } from '../../language/periods/index.js';
import { Refusal } from '../refusal.js';
import { takeAverage } from './averages.js';
import { takeChange } from './comparisons.js';
import { createFilters, markExclusions, removeInclusions } from './filters.js';
import { findComparedField } from './grouping.js';
import { takeMeasures } from './measures.js';
import { takeOrderEdge } from './orders.js';
import { resolvePeriods, takePeriods } from './periods.js';
import { asksForOwnSales, asksForPerformance } from './perspective.js';
import { takePosition } from './position.js';
import { listDistributedFields, takeRanking } from './ranking.js';
import { takeRows } from './rows.js';
import { takeShare } from './shares.js';
import { assertExpressible, assertPeriodsAreListed } from './soundness.js';
import { isSpan } from './SpanList.js';
import { takeThresholds } from './thresholds.js';
import { assertClearWords } from './unclearWords.js';
import { resolveWordSenses } from './wordSenses.js';

/** Span types that change the result, so that one which no rule has consumed stops the answer. */
const QUALIFIERS = `name period number ordinal measure dimension rank reverse comparative trailingBound negation exclusion
  trailingExclusion replacement share percent change step trend average new lapsed edge longest unclear successor
  orderNumber position nextRows clockUnit`;

const isBreakdownGroup = ({ introduction }) => introduction === 'by';
const omitEmpty = (items) => (items.length > 0 ? items : undefined);

/** Runs the rules in order; each sees only the spans that the earlier ones have left. */
function applyRules(spans, environment) {
  const { catalog, today, previousPlan } = environment;
  assertClearWords(spans);
  resolveWordSenses(spans);
  markExclusions(spans);
  removeInclusions(spans, previousPlan);
  resolvePeriods(spans, {
    today,
    previousPeriod: previousPlan?.periods.at(-1) ?? previousPlan?.conditions.at(-1)?.period,
  });
  assertExpressible(spans);
  const positionField = takePosition(spans);
  const averagePer = takeAverage(spans);
  const thresholds = takeThresholds(spans);
  if (spans.hasTag('measure:margin') && !spans.hasTag('share')) spans.takeByTag('percent');
  const orderEdge = takeOrderEdge(spans, previousPlan);
  const rows = takeRows(spans, environment, { thresholds, orderEdge });
  const groupBy = positionField ? [positionField] : rows.groups.map(({ field }) => field);
  const comparedField = findComparedField(spans);
  const change = takeChange(spans, {
    hasGroup: groupBy.length > 0,
    comparesNames: Boolean(comparedField),
    isFollowUp: Boolean(previousPlan),
  });
  const shareFields = change || (comparedField && spans.hasTag('than')) ? undefined : takeShare(spans, rows.groups);
  // "Which sells more, A or B" and "which is best, A or B" show both.
  if (comparedField) spans.takeByTag(groupBy.length === 0 && !previousPlan ? 'comparative rank' : 'comparative');
  const ranking = takeRanking(spans, rows.groups.at(-1), { impliedDirection: orderEdge.direction, previousPlan });
  const [trend] = spans.takeByTag('trend');
  const measures = takeMeasures(spans, catalog);
  if (ranking && !change && !shareFields) assertPeriodsAreListed(spans);
  const periods = takePeriods(spans);
  const filters = createFilters(spans.takeByTag('name'));
  return {
    ...rows,
    positionField,
    averagePer,
    thresholds,
    orderEdge,
    groupBy,
    comparedField,
    change,
    shareFields,
    ranking,
    trend,
    measures,
    periods,
    filters,
  };
}

function assertFullyParsed(spans, parts, previousPlan) {
  const { groups, ranking, thresholds, comparedField, periods, measures, trend, change, shareFields, orderEdge } =
    parts;
  const hasSeveralFigures = groups.length > 0 || periods?.length > 1 || measures?.length > 1;
  const hasRows = Boolean(hasSeveralFigures || comparedField || trend || change || previousPlan);
  const unusedQualifier = spans.findByTag(QUALIFIERS) ?? (hasRows ? null : spans.findByTag('versus'));
  if (unusedQualifier) throw new Refusal('unusedQualifier', { phrase: spans.getText(unusedQualifier) });
  const selectsRows = Boolean(ranking?.count) || thresholds.length > 0;
  if (groups.length > 1 && selectsRows && groups.filter(isBreakdownGroup).length !== 1) throw new Refusal('tooComplex');
  const asksForRows =
    !orderEdge.order &&
    (spans.hasTag('split') || (/^(when|wann)$/.test(spans.tokens[0].value) && spans.hasTag('wh:when')));
  if (asksForRows && !hasRows && !shareFields) throw new Refusal('needsRows');
}

/** Periods that are listed with "and" form one range where the question asks for one figure or one ranking. */
function combinePeriods(spans, { periods, groups, change }) {
  const expectsOneRange =
    !change && periods?.length > 1 && (spans.hasTag('total share percent or') || groups.length > 0);
  const range = expectsOneRange && joinPeriods(periods);
  return range ? [range] : periods;
}

const followsMeasure = (spans, { noun }) => spans.listBetween(null, noun).some((span) => isSpan(span, 'measure hint'));

function selectSummary(spans, { groups: [group], comparedField, thresholds, conditions, ranking, positionField }) {
  if (positionField) return 'position';
  if (!group && !comparedField && asksForPerformance(spans)) return 'yearOnYear';
  if (spans.hasTag(comparedField ? 'difference than' : 'difference')) return 'difference';
  if (!group) return comparedField && !spans.hasTag('versus or comparative split by rank') ? 'total' : undefined;
  const asksForAmount = spans.hasTag('wh:howMuch total') || (!group.introduction && followsMeasure(spans, group));
  const selectsRows = thresholds.length + conditions.length > 0 || ranking?.count > 1;
  return asksForAmount && selectsRows && !spans.hasTag('wh:who wh:which by list') ? 'total' : undefined;
}

/** Returns the traits of the wording that matter only once a follow-up is merged and the defaults are applied. */
function describeWording(spans, { groups, isCount, trend, comparedField, change, shareFields, ranking }) {
  // The row that grew least can be one that shrank.
  const ranksLeastGrowth = change?.sign === 'up' && ranking?.direction === 'asc';
  const addsNamesUp = spans.hasTag('total') && !spans.hasTag('versus split by or comparative');
  return {
    isCount,
    trend,
    comparedField: groups.length === 0 && !addsNamesUp ? comparedField : undefined,
    isWholePeriod: spans.hasTag('whole'),
    isBaseOnly: change?.isBaseOnly,
    changeSign: (groups.every(isBreakdownGroup) && !ranking?.count) || ranksLeastGrowth ? undefined : change?.sign,
    isBreakdown: groups.length > 0 && groups.every(isBreakdownGroup),
    hasImpliedGrain: spans.hasTag('by:implied') || spans.hasWord(/^annual$/),
    countsShareOfRows:
      Boolean(shareFields) && groups.length === 1 && !groups[0].introduction && !followsMeasure(spans, groups[0]),
  };
}

/**
 * Applies the grammar to `spans` and returns a request: the parts of a `QueryPlan` that the question states, with the
 * others undefined. `environment.previousPlan` is set for a follow-up.
 */
export function parseRequest(spans, environment) {
  const parts = applyRules(spans, environment);
  assertFullyParsed(spans, parts, environment.previousPlan);
  const { filters, ranking, averagePer, leadsWithCustomer, shareFields, change, measures } = parts;
  const { order, dateMeasure } = parts.orderEdge;
  const rankedMeasures = spans.hasTag('rank') ? (measures ?? ['revenue']) : [];
  return {
    operation: change?.operation ?? (order && 'order') ?? (shareFields && 'share'),
    measures: dateMeasure ? [...rankedMeasures, dateMeasure] : measures,
    groupBy: omitEmpty([...listDistributedFields(spans, parts), ...parts.groupBy]),
    filters,
    periods: combinePeriods(spans, parts),
    ranking,
    thresholds: omitEmpty(parts.thresholds),
    conditions: omitEmpty(parts.conditions),
    averagePer,
    leadsWithCustomer,
    shareFields,
    change: change?.change,
    order,
    summary: selectSummary(spans, parts),
    isPersonal: asksForOwnSales(spans),
    wording: describeWording(spans, parts),
  };
}

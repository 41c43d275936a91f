// "Both together?" and "What is the difference?" refer to the last two answers.
import { isClosedPeriod, isSamePeriod } from '../../language/periods/index.js';
import { Refusal } from '../refusal.js';
import { parseTags } from '../vocabulary/lexicon.js';

/** Returns the spans of the names and periods that `plan` has and `otherPlan` lacks. */
function listDistinctSpans(plan, otherPlan) {
  const listNames = ({ filters }) =>
    filters.flatMap(({ field, values, isExcluded }) =>
      values.map((value) => ({ type: 'name', field, value, isExcluded })),
    );
  const otherNames = new Set(listNames(otherPlan).map((name) => JSON.stringify(name)));
  return [
    ...listNames(plan).filter((name) => !otherNames.has(JSON.stringify(name))),
    ...plan.periods
      .filter((period) => !otherPlan.periods.some((other) => isSamePeriod(period, other)))
      .map((period) => ({
        type: 'period',
        expression: { computePeriod: () => (isClosedPeriod(period) ? period : null) },
      })),
  ];
}

/** Inserts the two names or periods in which `plan` differs from `earlierPlan`, the plan of the answer before it. */
export function resolvePairReference(spans, { plan, earlierPlan }) {
  const isSingleFigure = plan?.operation === 'aggregate' && plan.groupBy.length === 0 && plan.measures.length === 1;
  const hasOwnOperands =
    spans.hasTag('name period dimension wh:who step everywhere') ||
    spans.listByTag('measure').length > 1 ||
    spans.hasWord(/^(all|alle|alles|everything)$/);
  if (!isSingleFigure || hasOwnOperands) return;
  const marker =
    spans.findByTag('both versus comparative') ??
    spans.listByTag('total').find((span) => /^(together|combined|zusammen)/.test(spans.getWord(span)));
  const [earlierSpans, laterSpans] = earlierPlan
    ? [listDistinctSpans(earlierPlan, plan), listDistinctSpans(plan, earlierPlan)]
    : [[], []];
  const [[earlier], [later]] = [earlierSpans, laterSpans];
  const isPair =
    earlierSpans.length === 1 &&
    laterSpans.length === 1 &&
    earlier.field === later.field &&
    !(earlier.isExcluded || later.isExcluded) &&
    earlierPlan.measures[0] === plan.measures[0];
  if (!isPair) {
    if (!marker || spans.hasTag('we measure hint')) return;
    throw new Refusal('unusedQualifier', { phrase: spans.getText(marker) });
  }
  const anchor = marker ?? (later.type === 'period' && !spans.hasTag('we') && spans.findByTag('change'));
  if (!anchor) return;
  const [link] = parseTags(spans.hasTag('comparative') && !spans.hasTag('wh:howMuch percent') ? 'or' : 'and');
  spans.insertAfter(anchor, [...parseTags('followUp boundary'), earlier, link, later]);
}

// Words for the present in a question without a period.
import { createTrailingPeriod } from '../../language/periods/index.js';
import { isTimeGrain } from '../queryPlan.js';
import { Refusal } from '../refusal.js';
import { RECENT_DAYS } from './advice.js';
import { DEFAULT_LAPSED_MONTHS } from './conditions.js';

const PRESENT_PATTERN =
  /\b(current(ly)?|presently|nowadays|right now|these days|at (the moment|present)|zurzeit|im moment|(aktuell|derzeit|momentan)\w*)\b/i;
const ACTIVE_PATTERN = /\b(active|aktive?[mnr]?)$/i;

/** True for a plan over all data, or over a past period that a follow-up has kept. */
const ignoresPresent = ({ periods, conditions, groupBy, measures, order }, today) =>
  periods.length < 2 &&
  periods.every(({ endDate }) => endDate < today) &&
  conditions.length === 0 &&
  !order &&
  !groupBy.some(isTimeGrain) &&
  !measures.some((measure) => measure.endsWith('Date'));

/** Limits `plan` to the recent past for "currently", and for "active" to the months after which a customer is lapsed. */
export function applyPresentTime(plan, spans, today) {
  const names = spans.spans.filter(({ type }) => type === 'name');
  const text = names.reduce((remainder, name) => remainder.replace(spans.getText(name), ''), spans.text);
  const activeSpan = spans.spans.find((span) => span.type === 'verb' && ACTIVE_PATTERN.test(spans.getText(span)));
  const isAboutPresent = activeSpan || (PRESENT_PATTERN.test(text) && !spans.hasTag('situation total'));
  if (!isAboutPresent || spans.hasTag('period') || !ignoresPresent(plan, today)) return plan;
  if (activeSpan && spans.hasTag('share percent'))
    throw new Refusal('unusedQualifier', { phrase: spans.getText(activeSpan) });
  const period =
    activeSpan || plan.measures[0] === 'customerCount'
      ? createTrailingPeriod(today, DEFAULT_LAPSED_MONTHS, 'month')
      : createTrailingPeriod(today, RECENT_DAYS, 'day');
  return { ...plan, periods: [period] };
}

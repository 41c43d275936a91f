import { addDays } from '../../language/dates/index.js';
import { createRange } from '../../language/periods/index.js';
import { isSpan, retypeSpan } from './SpanList.js';

/** Each returns a period from `anchor`, the period of the previous question, or null when there is none. */
const PERIOD_FACTORIES = {
  same: (anchor) => anchor ?? null,
  after: (anchor, today) => (anchor?.endDate < today ? createRange(addDays(anchor.endDate, 1), today) : null),
  before: (anchor) => (anchor?.startDate ? createRange(null, addDays(anchor.startDate, -1)) : null),
};

/** Turns "back then", "since then" and "before" into periods, unless the question itself explains them. */
export function resolvePeriodReferences(spans, { today, previous }) {
  for (const span of spans.listByTag('periodReference')) {
    const isBefore = span.value === 'before';
    // "Before Ashgrove" and "before the last order" relate two events.
    const hasObject = spans.getWord(span) === 'before' && isSpan(spans.getNext(span), 'name edge dimension');
    const isExplained =
      spans.hasTag(span.value === 'same' ? 'period situation edge' : 'period situation new') ||
      (isBefore && spans.hasTag('negation lapsed'));
    // In "has Ashgrove bought tools before" it means "ever".
    const isIndefinite = isBefore && (spans.hasTag('name') || !previous?.plan?.periods.length);
    if (hasObject && !spans.hasTag('situation')) retypeSpan(span, 'unclear');
    else if (isExplained || isIndefinite || (span.value === 'same' && previous?.plan?.order)) spans.removeSpans(span);
    else {
      const createPeriod = PERIOD_FACTORIES[span.value];
      retypeSpan(span, 'period').expression = {
        isRelative: true,
        isReference: true,
        computePeriod: ({ anchor } = {}) => createPeriod(anchor, today),
      };
    }
  }
}

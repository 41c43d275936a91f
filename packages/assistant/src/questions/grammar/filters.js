import { isProductField } from '../queryPlan.js';
import { isSpan } from './SpanList.js';

const LIST_SEPARATOR = 'and or boundary:clause';

/** Returns `name` and the names that are listed with it, as in "A, B and C", walking by `step` (`getNext` or `getPrevious`). */
function listCoordinatedNames(spans, name, step) {
  const names = [name];
  for (;;) {
    const separator = spans[step](names.at(-1), step === 'getPrevious' ? 'preposition' : '');
    const other = isSpan(separator, LIST_SEPARATOR) && spans[step](separator, `${LIST_SEPARATOR} preposition`);
    const isParallel = other?.field === name.field || (isSpan(separator, 'and or') && spans[step](separator) === other);
    if (!isSpan(other, 'name') || !isParallel) return names;
    names.push(other);
  }
}

function excludeNames(spans, marker, step, skippedSelector) {
  const name = spans[step](marker, skippedSelector);
  if (!isSpan(name, 'name')) return false;
  const [first, last] = step === 'getNext' ? [marker, name] : [name, marker];
  // "Without the customers in Spain": the noun belongs to the exclusion and forms no group.
  spans.consume(...spans.listBetween(first, last).filter((span) => isSpan(span, 'dimension')));
  // "Comes from outside Spain" and "is not from Spain" are what the sentence says of its subject.
  const isPredicate =
    (isSpan(marker, 'negation') || /^(outside|ausserhalb)$/.test(spans.getWord(marker))) &&
    isSpan(spans.getPrevious(marker, 'preposition'), 'verb');
  for (const excludedName of listCoordinatedNames(spans, name, step))
    Object.assign(excludedName, { isExcluded: true, isPredicate });
  spans.remove(marker);
  return true;
}

/** "With tools but without furniture": excluding a value beside another of its field would change nothing. */
function isContrast(spans, marker) {
  const { field } = spans.getNext(marker, 'by') ?? {};
  return (
    isProductField(field) &&
    spans.has('dimension wh:who') &&
    spans.listBetween(null, marker).some((span) => span.field === field && !span.isExcluded)
  );
}

/** "Not in Spain" excludes; "did not buy coffee" and "nicht in Spanien verkauft" select rows instead. */
function isExcludingNegation(spans, negation) {
  const name = spans.getNext(negation, 'preposition');
  if (!isSpan(name, 'name') || negation.value === 'never' || isContrast(spans, negation)) return false;
  const subject = spans.find('dimension wh:who');
  if (!subject || !spans.has('verb:buy verb:sell dimension:orderId')) return true;
  return isSpan(subject, 'dimension:orderId') || isProductField(subject.value) === isProductField(name.field);
}

/** Sets `isExcluded` on the names that the question leaves out. */
export function markExclusions(spans) {
  for (const marker of spans.filter('exclusion')) {
    const object = spans.getNext(marker);
    const followsSubject = isSpan(
      spans.getPrevious(marker, 'preposition name period verb lapsed boundary'),
      'dimension wh:who',
    );
    const isWithoutOrders =
      isSpan(object, 'dimension:orderId measure hint verb:buy') && (followsSubject || !spans.has('name'));
    if (isWithoutOrders || isContrast(spans, marker)) marker.type = 'negation';
    else if (
      !excludeNames(spans, marker, 'getNext', 'preposition dimension measure hint') &&
      marker.value === 'either'
    ) {
      excludeNames(spans, marker, 'getPrevious', 'number times');
    }
  }
  const verb = spans.find('exclusionVerb');
  spans.remove(...spans.filter('exclusionParticle').filter((particle) => !verb || spans.isBefore(particle, verb)));
  for (const marker of spans.filter('trailingExclusion exclusionParticle')) {
    marker.type = 'trailingExclusion';
    excludeNames(spans, marker, 'getPrevious', 'measure hint number times');
  }
  for (const negation of spans.filter('negation')) {
    if (isExcludingNegation(spans, negation)) excludeNames(spans, negation, 'getNext', 'preposition');
  }
}

/** "Revenue including furniture" is all revenue. */
export function removeInclusions(spans) {
  for (const marker of spans.filter('followUp:additive')) {
    const name = spans.getNext(marker);
    const isInclusion = /^(includ|inklusive|einschliesslich)/.test(spans.getWord(marker)) && isSpan(name, 'name');
    const isRestricted = (span) => span.field === name.field || isSpan(span, 'dimension:orderId measure:orderCount');
    if (isInclusion && !spans.listBetween(null, marker).some(isRestricted))
      spans.remove(...listCoordinatedNames(spans, name, 'getNext'));
  }
}

/** Converts name spans to filters, one for each field and polarity. */
export function createFilters(names) {
  const filters = [];
  for (const { field, value, isExcluded = false } of names) {
    const filter = filters.find((candidate) => candidate.field === field && candidate.isExcluded === isExcluded);
    if (!filter) filters.push({ field, values: [value], isExcluded });
    else if (!filter.values.includes(value)) filter.values.push(value);
  }
  return filters;
}

import { isProductField } from '../queryPlan.js';
import { parseTags } from '../vocabulary/lexicon.js';
import { isSpan, retypeSpan } from './SpanList.js';

const LIST_SEPARATOR = 'and or boundary:clause';

/** Returns `name` and the names that are listed with it, as in "A, B and C", walking by `step` (`getNext` or `getPrevious`). */
function listCoordinatedNames(spans, name, step) {
  const names = [name];
  for (;;) {
    const separator = spans[step](names.at(-1), step === 'getPrevious' ? 'preposition' : '');
    const other = isSpan(separator, LIST_SEPARATOR) && spans[step](separator, `${LIST_SEPARATOR} preposition`);
    const isParallel = other?.field === name.field || (isSpan(separator, 'and or') && spans[step](separator) === other);
    // "Without A and with B" excludes only A.
    const isIncluded =
      other && /^(with|mit)$/.test(spans.getWord(other, -1)) && spans.getWord(other, -1) !== spans.getWord(name, -1);
    if (!isSpan(other, 'name') || !isParallel || isIncluded) return names;
    names.push(other);
  }
}

function excludeNames(spans, marker, step, skippedSelector) {
  const name = spans[step](marker, skippedSelector);
  if (!isSpan(name, 'name')) return false;
  const [first, last] = step === 'getNext' ? [marker, name] : [name, marker];
  // "Without the customers in Spain": the noun belongs to the exclusion and forms no group.
  spans.consumeSpans(...spans.listBetween(first, last).filter((span) => isSpan(span, 'dimension')));
  // "Comes from outside Spain" and "is not from Spain" are what the sentence says of its subject.
  const isPredicate =
    (isSpan(marker, 'negation') || /^(outside|ausserhalb)$/.test(spans.getWord(marker))) &&
    isSpan(spans.getPrevious(marker, 'preposition'), 'verb');
  for (const excludedName of listCoordinatedNames(spans, name, step))
    Object.assign(excludedName, { isExcluded: true, isPredicate });
  spans.removeSpans(marker);
  return true;
}

/** "With tools but without furniture": excluding a value beside another of its field would change nothing. */
function isContrast(spans, marker) {
  const { field } = spans.getNext(marker, 'by') ?? {};
  return (
    isProductField(field) &&
    spans.hasTag('dimension wh:who') &&
    spans.listBetween(null, marker).some((span) => span.field === field && !span.isExcluded)
  );
}

/** "Not in Spain" excludes; "did not buy coffee" and "nicht in Spanien verkauft" select rows instead. */
function isExcludingNegation(spans, negation) {
  const name = spans.getNext(negation, 'preposition');
  const negatesVerb = negation.value === 'never' || /^(ha|d)\w+nt$/.test(spans.getWord(negation));
  if (!isSpan(name, 'name') || negatesVerb || isContrast(spans, negation)) return false;
  const subject = spans.findByTag('dimension wh:who');
  if (!subject || !spans.hasTag('verb:buy verb:sell dimension:orderId')) return true;
  return isSpan(subject, 'dimension:orderId') || isProductField(subject.value) === isProductField(name.field);
}

/** "Beyond Spain" excludes, "tools minus furniture" subtracts, and "weder A noch B" lists two names. */
function resolveExclusionWords(spans) {
  for (const name of spans.listByTag('name')) {
    const marker = spans.getPrevious(name);
    const word = marker && spans.getWord(marker);
    if (/^(beyond|jenseits)$/.test(word)) retypeSpan(marker, 'exclusion');
    else if (word === 'minus' && spans.getPrevious(marker, 'measure hint')?.field === name.field)
      spans.replaceSpan(marker, parseTags('versus difference'));
    else if (
      isSpan(spans.getPrevious(name, 'preposition'), 'name') &&
      spans.hasWord(/^weder$/) &&
      [-1, -2].some((offset) => spans.getWord(name, offset) === 'noch')
    )
      spans.insertAfter(spans.getPrevious(name, 'preposition'), parseTags('or'));
  }
}

/** Sets `isExcluded` on the names that the question leaves out. */
export function markExclusions(spans) {
  resolveExclusionWords(spans);
  for (const marker of spans.listByTag('exclusion')) {
    const object = spans.getNext(marker);
    const followsSubject = isSpan(
      spans.getPrevious(marker, 'preposition name period verb lapsed boundary'),
      'dimension wh:who',
    );
    const isWithoutOrders =
      isSpan(object, 'dimension:orderId measure hint verb:buy') && (followsSubject || !spans.hasTag('name'));
    if (isWithoutOrders || isContrast(spans, marker)) marker.type = 'negation';
    else if (
      !excludeNames(spans, marker, 'getNext', 'preposition dimension measure hint') &&
      marker.value === 'either'
    ) {
      excludeNames(spans, marker, 'getPrevious', 'number times');
    }
  }
  const verb = spans.findByTag('exclusionVerb');
  // "Kaffee raus" is a clause of its own and needs no verb.
  const isRemoval = (particle) => {
    const name = spans.getPrevious(particle);
    const isClause = name?.endIndex === particle.startIndex && /^(|,|und|and|jetzt|now)$/.test(spans.getWord(name, -1));
    return verb
      ? spans.isBefore(verb, particle)
      : isSpan(name, 'name') && isClause && !spans.hasTag('wh') && !spans.getSibling(particle, 'preposition');
  };
  spans.removeSpans(...spans.listByTag('exclusionParticle').filter((particle) => !isRemoval(particle)));
  for (const marker of spans.listByTag('trailingExclusion exclusionParticle')) {
    marker.type = 'trailingExclusion';
    excludeNames(spans, marker, 'getPrevious', 'measure hint number times');
  }
  for (const negation of spans.listByTag('negation')) {
    if (isExcludingNegation(spans, negation)) excludeNames(spans, negation, 'getNext', 'preposition');
  }
}

/** "Revenue including furniture" is all revenue. */
export function removeInclusions(spans, previousPlan) {
  for (const marker of spans.listByTag('followUp:additive')) {
    const name = spans.getNext(marker);
    const isInclusion = /^(includ|inklusive|einschliesslich)/.test(spans.getWord(marker)) && isSpan(name, 'name');
    const isRestricted = (span) => span.field === name.field || isSpan(span, 'dimension:orderId measure:orderCount');
    if (isInclusion && ![...(previousPlan?.filters ?? []), ...spans.listBetween(null, marker)].some(isRestricted))
      spans.removeSpans(...listCoordinatedNames(spans, name, 'getNext'));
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

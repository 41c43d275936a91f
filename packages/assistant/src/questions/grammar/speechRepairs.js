import { isClosedPeriod, shiftPeriod } from '../../language/periods/index.js';
import { isChildField } from '../queryPlan.js';
import { isSpan, retypeSpan } from './SpanList.js';

const CORRECTABLE = 'name period number measure hint dimension rank bound';
const CONNECTIVE = 'preposition boundary hesitation correction by';

const getKind = (span) => (isSpan(span, 'hint') ? 'measure' : span.type);

function haveSameKind(left, right, isExplicit = false) {
  if (!isSpan(left, CORRECTABLE) || !isSpan(right, CORRECTABLE) || getKind(left) !== getKind(right)) return false;
  const listFields = ({ matches }) => matches.filter(({ isCredible }) => isCredible).map(({ field }) => field);
  return (
    left.type !== 'name' ||
    listFields(left).some((field) =>
      listFields(right).some((other) => other === field || (isExplicit && isChildField(other, field))),
    )
  );
}

/** "No" and "um" correct only what stands directly before them, and "no" never corrects a noun. */
function findHesitantOriginal(spans, marker, replacement) {
  const original = spans.getPrevious(marker, 'boundary hesitation');
  if (!haveSameKind(original, replacement)) return undefined;
  const coveredSpans = [original, ...spans.listBetween(original, replacement)];
  const skippedWords = spans.tokens.filter(
    (_, index) =>
      index >= original.startIndex &&
      index < replacement.startIndex &&
      !coveredSpans.some((span) => span.startIndex <= index && index < span.endIndex),
  );
  const isDirect = skippedWords.every(({ value }) => /^(the|de[mnr]|die|das)$/.test(value));
  const isNegated = isSpan(marker, 'negation') && (spans.getWord(marker) !== 'no' || isSpan(original, 'dimension'));
  return isDirect && !isNegated ? original : undefined;
}

/** "May 2025, sorry, 2026" corrects only the year, and "May 2025, sorry, June" only the month. */
function correctPeriod(original, replacement) {
  // Either end of a range can be meant.
  if (original.link && !replacement.link && (replacement.isYearless || replacement.isBareYear))
    return { ...replacement, computePeriod: () => null };
  if (replacement.isYearless && original.year) {
    const { year } = original;
    return { ...replacement, year, isYearless: false, computePeriod: () => replacement.computePeriod({ year }) };
  }
  const period = original.computePeriod();
  const isYearPart = original.year && !original.isBareYear && isClosedPeriod(period);
  if (!replacement.isBareYear || !isYearPart) return replacement;
  const shifted = shiftPeriod(period, replacement.year - original.year, 'year');
  const corrected = original.isOpenEnded ? { ...shifted, endDate: period.endDate } : shifted;
  return { ...original, year: replacement.year, computePeriod: () => corrected };
}

/** "In Spain, no sorry, in Italy": the later span replaces the nearest earlier one of its kind. */
function applyCorrections(spans) {
  for (const marker of spans.listByTag('correction hesitation negation')) {
    if (spans.indexOf(marker) < 0) continue;
    const replacement = spans.getNext(marker, CONNECTIVE);
    const original = isSpan(marker, 'correction')
      ? spans.listBetween(null, marker).findLast((span) => haveSameKind(span, replacement, true))
      : findHesitantOriginal(spans, marker, replacement);
    if (!original) continue;
    // "Fifty thousand, sorry, sixty" keeps the scale.
    if (
      replacement.type === 'number' &&
      original.value % 1000 === 0 &&
      replacement.value < 1000 &&
      /[a-z]/.test(spans.getText(original)) &&
      replacement.value % 100 !== 0
    )
      replacement.value *= original.value % 1e6 === 0 ? 1e6 : 1000;
    // In "Ines Kranz, um, Kurz" the first name still holds.
    const sharedMatches = replacement.matches?.filter(({ value }) =>
      original.matches.some((match) => match.value === value),
    );
    if (sharedMatches?.length > 0 && !replacement.matches[0].isComplete) replacement.matches = sharedMatches;
    if (replacement.expression) replacement.expression = correctPeriod(original.expression, replacement.expression);
    // The replacement takes over the words around the original, such as "without".
    spans.removeSpans(
      marker,
      ...spans.listBetween(marker, replacement),
      replacement,
      spans.getSibling(original, 'money'),
    );
    spans.spans[spans.indexOf(original)] = replacement;
    // "Top five, no wait, bottom three" also replaces the count.
    const [count, newCount] = spans.listBetween(replacement, null);
    if (replacement.type === 'rank' && isSpan(count, 'number') && isSpan(newCount, 'number')) spans.removeSpans(count);
  }
  spans.removeSpans(...spans.listByTag('hesitation'));
}

/** True in "not Spain, Italy". */
function isBareContrast(spans, marker, withdrawn) {
  const items = spans.listBetween(withdrawn, null).filter((span) => !isSpan(span, CONNECTIVE));
  return (
    /^(not|nicht)$/.test(spans.getWord(marker)) &&
    spans.listBetween(null, marker).every((span) => isSpan(span, CONNECTIVE)) &&
    items.length === 1 &&
    haveSameKind(withdrawn, items[0]) &&
    isSpan(withdrawn, 'name period')
  );
}

/** "Not only A but also B" lists both, whereas "not just A" and "remove the A filter" withdraw A. */
function resolveWithdrawals(spans) {
  for (const marker of spans.listByTag('notOnly exclusion')) {
    const object = spans.getNext(marker, 'preposition');
    const conjunction = spans.listBetween(marker, null).find((span) => isSpan(span, 'but'));
    if (isSpan(marker, 'exclusion')) {
      if (isSpan(object, 'name') && spans.tokens[object.endIndex]?.value === 'filter')
        retypeSpan(marker, 'replacement');
    } else if (conjunction && haveSameKind(object, spans.getNext(conjunction, 'preposition'))) {
      spans.removeSpans(marker);
      retypeSpan(conjunction, 'and');
    } else retypeSpan(marker, isSpan(object, 'name') ? 'replacement' : 'unclear');
  }
}

/** A leading "no" corrects the previous question, and "hasn't Ashgrove ordered" asks whether it has. */
function resolveLeadingNegation(spans) {
  const [negation] = spans.spans;
  if (!isSpan(negation, 'negation') || negation.startIndex > 0 || negation.endIndex > 1) return;
  const word = spans.getWord(negation);
  const hasObject = isSpan(spans.spans[1], 'dimension:orderId measure hint verb name');
  if (word === 'no' && !hasObject) retypeSpan(negation, 'correction');
  else if (word.endsWith('nt') && isSpan(spans.spans[1], 'name we reference') && spans.spans[1].startIndex === 1)
    spans.removeSpans(negation);
}

/** "Instead of X", "nicht X, sondern Y" and "profit, not revenue" all withdraw X. */
function applyReplacements(spans) {
  for (const marker of spans.listByTag('replacement negation')) {
    const withdrawn = spans.getNext(marker, 'preposition by');
    if (!isSpan(withdrawn, `${CORRECTABLE} percent absolute`)) continue;
    const isContrast =
      isSpan(spans.getNext(withdrawn, 'boundary money'), 'but:instead') || isBareContrast(spans, marker, withdrawn);
    const previous = spans.getPrevious(marker, 'boundary money and');
    const isAfterthought =
      [withdrawn, previous].every((span) => isSpan(span, 'measure hint percent absolute')) &&
      /^(not|nicht)$/.test(spans.getWord(marker));
    if (!isSpan(marker, 'replacement') && !isContrast && !isAfterthought) continue;
    spans.removeSpans(withdrawn, spans.getSibling(withdrawn, 'money'));
    marker.type = isAfterthought ? 'opener' : 'followUp';
    marker.withdrawnValues = withdrawn.matches?.map(({ value }) => value);
  }
}

/** Removes the spans that the speaker took back. */
export function applySpeechRepairs(spans) {
  // Without a number "mal" is a particle, which must not separate its neighbours.
  spans.removeSpans(
    ...spans
      .listByTag('times')
      .filter(
        (span) => spans.getWord(span) === 'mal' && !isSpan(spans.getPrevious(span, 'trailingBound'), 'number ordinal'),
      ),
  );
  resolveLeadingNegation(spans);
  resolveWithdrawals(spans);
  applyCorrections(spans);
  applyReplacements(spans);
}

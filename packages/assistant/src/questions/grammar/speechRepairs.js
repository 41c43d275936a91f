import { isSpan } from './SpanList.js';

const CORRECTABLE = 'name period number measure hint dimension rank';
const CONNECTIVE = 'preposition boundary hesitation correction by';

const ASIDE_PATTERN = /^(i|im|ill|before|when|after|bin|bevor|ehe|muss|fahre?|treffe?|stehe?|sitze?)$/;

const getKind = (span) => (isSpan(span, 'hint') ? 'measure' : span.type);

function haveSameKind(left, right) {
  if (!isSpan(left, CORRECTABLE) || !isSpan(right, CORRECTABLE) || getKind(left) !== getKind(right)) return false;
  const listFields = ({ matches }) => matches.filter(({ isCredible }) => isCredible).map(({ field }) => field);
  return left.type !== 'name' || listFields(left).some((field) => listFields(right).includes(field));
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

/** "In Spain, no sorry, in Italy": the later span replaces the nearest earlier one of its kind. */
function applyCorrections(spans) {
  for (const marker of spans.filter('correction hesitation negation')) {
    if (spans.indexOf(marker) < 0) continue;
    const replacement = spans.getNext(marker, CONNECTIVE);
    const original = isSpan(marker, 'correction')
      ? spans.listBetween(null, marker).findLast((span) => haveSameKind(span, replacement))
      : findHesitantOriginal(spans, marker, replacement);
    if (!original) continue;
    // In "Ines Kranz, um, Kurz" the first name still holds.
    const sharedMatches = replacement.matches?.filter(({ value }) =>
      original.matches.some((match) => match.value === value),
    );
    if (sharedMatches?.length > 0 && !replacement.matches[0].isComplete) replacement.matches = sharedMatches;
    // The replacement takes over the words around the original, such as "without".
    spans.remove(marker, ...spans.listBetween(marker, replacement), replacement);
    spans.spans[spans.indexOf(original)] = replacement;
  }
  spans.remove(...spans.filter('hesitation'));
}

/** "Instead of X", "nicht X, sondern Y" and "profit, not revenue" all withdraw X. */
function applyReplacements(spans) {
  for (const marker of spans.filter('replacement negation')) {
    const withdrawn = spans.getNext(marker, 'preposition by');
    if (!isSpan(withdrawn, `${CORRECTABLE} percent absolute`)) continue;
    const isContrast = isSpan(spans.getNext(withdrawn, 'boundary money'), 'but:instead');
    const previous = spans.getPrevious(marker, 'boundary money and');
    const isAfterthought =
      [withdrawn, previous].every((span) => isSpan(span, 'measure hint percent absolute')) &&
      /^(not|nicht)$/.test(spans.getWord(marker));
    if (!isSpan(marker, 'replacement') && !isContrast && !isAfterthought) continue;
    spans.remove(withdrawn, spans.getSibling(withdrawn, 'money'));
    marker.type = isAfterthought ? 'opener' : 'followUp';
  }
}

/** "I'm in Leeds today. Who …": the day of the visit does not limit the figures. */
function removeVisitDates(spans, today) {
  for (const marker of spans.filter('situation')) {
    const clauseStart = spans
      .listBetween(null, marker)
      .reverse()
      .find((span) => isSpan(span, 'boundary wh'));
    const clauseEnd = spans
      .listBetween(marker, null)
      .find((span) => isSpan(span, 'boundary:sentence wh list measure rank'));
    const isVisitDate = ({ expression }) =>
      expression && (expression.isWeekday || expression.resolve()?.endDate >= today);
    if (isSpan(clauseStart, 'wh') || !clauseEnd) {
      // Inside the question itself, a visit or a call is what is asked about, and the data has neither.
      const isAside = [...spans.listBetween(clauseStart, marker), marker].some(
        (span) => isSpan(span, 'situation') && ASIDE_PATTERN.test(spans.getWord(span)),
      );
      if (isSpan(clauseStart, 'wh') && !isAside) marker.type = 'unknown';
      continue;
    }
    spans.remove(
      ...spans.listBetween(clauseStart, clauseEnd).filter((span) => isVisitDate(span) || isSpan(span, 'by')),
    );
  }
}

/** Removes the spans that the speaker took back or that describe the situation and not the question. */
export function applySpeechRepairs(spans, { today }) {
  applyCorrections(spans);
  applyReplacements(spans);
  removeVisitDates(spans, today);
}

import { isChildField, isTimeGrain } from '../queryPlan.js';
import { isSpan } from './SpanList.js';

/** Returns the name that is the part in "what share of A is B", "B's share of A" or "der Anteil von B an A". */
function findPartName(spans, marker, names) {
  const isWhole = (name) => isSpan(spans.getPrevious(name, 'measure hint period'), 'preposition');
  const leadingName = names.filter((name) => spans.isBefore(name, marker) && !isWhole(name)).at(-1);
  const followingNames = names.filter((name) => spans.isBefore(marker, name));
  const linkedName = followingNames.find(
    (name, index) =>
      index > 0 && spans.listBetween(followingNames[index - 1], name).some((span) => isSpan(span, 'verb')),
  );
  const subjectName = followingNames.find(
    (name, index) =>
      index > 0 &&
      /\b(did|does|do|has|hat|hatte|haben|hatten)\b/.test(
        [-2, -1].map((offset) => spans.getWord(name, offset)).join(' '),
      ),
  );
  return leadingName ?? linkedName ?? subjectName ?? followingNames[0] ?? names.at(-1);
}

/**
 * True where `name` is the part within each row ("coffee's share by region"), and false where it is the whole that the
 * rows divide ("each region's share of coffee revenue").
 */
function isPartWithinRows(spans, name, marker, { field, noun, introduction }) {
  const [previous, next] = [spans.getPrevious(name), spans.getNext(name)];
  if (!introduction || name.field === field || (noun && spans.getNext(noun) === marker)) return false;
  if (spans.getNext(name, 'measure') === marker) return !isSpan(previous, 'preposition');
  if (isSpan(next, 'measure hint') || !spans.isBefore(marker, name)) return false;
  if (introduction === 'by' && isSpan(spans.getPrevious(name, 'preposition'), 'verb:be verb:link')) return true;
  const isFollowedByWhole =
    isSpan(next, 'preposition:of preposition:whole preposition:in') && isSpan(spans.getNext(next), 'measure hint');
  return (
    spans.getPrevious(name, 'preposition:of') === marker &&
    (isFollowedByWhole || isTimeGrain(field) || spans.getWord(noun ?? name, -2) === 'in')
  );
}

/** Consumes "share" and returns the fields whose filters apply to the part only; undefined for another question. */
export function takeShare(spans, groups) {
  const [marker] = spans.takeByTag('share percent');
  if (!marker) return undefined;
  const allNames = spans.listByTag('name');
  const names = allNames.some(({ isExcluded }) => !isExcluded)
    ? allNames.filter(({ isExcluded }) => !isExcluded)
    : allNames;
  const rowPart = groups.length === 1 && names.find((name) => isPartWithinRows(spans, name, marker, groups[0]));
  if (rowPart) return [rowPart.field];
  if (groups.length > 0)
    return groups
      .map(({ field }) => field)
      .filter((field) => names.some((name) => name.field === field && !name.isExcluded));
  if (names.length === 0) return [];
  const predicateName = allNames.find(({ isPredicate }) => isPredicate);
  if (predicateName) return [predicateName.field];
  const partName = findPartName(spans, marker, names);
  // "Furniture in the West as a share of total revenue" makes every name part of the part.
  const wholeSpans = spans.listBetween(spans.isBefore(marker, names.at(-1)) ? names.at(-1) : marker, null);
  const isOfTotal = wholeSpans.some(
    (span, index) =>
      isSpan(span, 'total') &&
      wholeSpans.slice(0, index).some((other) => isSpan(other, 'preposition:of preposition:whole')),
  );
  if (isOfTotal && !wholeSpans.some((span) => isSpan(span, 'reference')))
    return [...new Set(names.map(({ field }) => field))];
  return [(names.find(({ field }) => isChildField(field, partName.field)) ?? partName).field];
}

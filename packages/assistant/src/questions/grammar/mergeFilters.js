import { PLACE_FIELDS, isChildField } from '../queryPlan.js';
import { isUnrestrictedNoun } from './grouping.js';

/** True for a follow-up that extends the previous question: "plus Spain", "add the margin", "2025 dazu". */
export function isAddition(spans) {
  return /^((and|now|und) )?(plus|add|includ\w+|inklusive) | dazu$/.test(spans.joinWords());
}

/** True for a filter that "across all regions", "worldwide" or "instead of Spain" removes. */
function isRemovedFilter(spans, { field, values }) {
  return (
    spans.spans.some(({ withdrawnValues }) => values.every((value) => withdrawnValues?.includes(value))) ||
    (spans.hasTag('everywhere') && PLACE_FIELDS.includes(field)) ||
    spans.spans.some((span) => span.type === 'dimension' && span.value === field && isUnrestrictedNoun(spans, span))
  );
}

/** "Without Spain" after "in Spain" withdraws the value, and "with Spain again" withdraws its exclusion. */
function cancelOpposites(previousFilters, filters, spans) {
  const subtractFilters = (ownFilters, otherFilters) =>
    ownFilters.flatMap((filter) => {
      const opposite = otherFilters.find(
        ({ field, isExcluded }) => field === filter.field && isExcluded !== filter.isExcluded,
      );
      const values = filter.values.filter((value) => !opposite?.values.includes(value));
      return values.length > 0 ? { ...filter, values } : [];
    });
  const isRestoring =
    !spans.hasTag('only') && (spans.hasTag('followUp:additive') || spans.hasWord(/^(with|mit|again|wieder|back)$/));
  const restorableFilters = previousFilters.filter(({ isExcluded }) => isExcluded && isRestoring);
  return [subtractFilters(previousFilters, filters), subtractFilters(filters, restorableFilters)];
}

/** A new value replaces the old one of its field, and a new customer, place or product replaces one on another level. */
export function mergeFilters(planFilters, statedFilters, spans) {
  const [previousFilters, filters] = cancelOpposites(planFilters, statedFilters, spans);
  const isNarrowing = spans.hasTag('only share percent') || spans.hasWord(/^(davon|dort|there)$/);
  const isAdding =
    spans.hasTag('followUp:additive versus than') || isAddition(spans) || spans.joinWords().endsWith(' auch');
  // A customer can buy in several places, so "and in the West?" stays with the customer.
  const keepsCustomer = spans.hasTag('preposition:in reference');
  const replacesField = (field, previousField) =>
    isChildField(field, previousField) ||
    (isChildField(previousField, field) && !(previousField === 'customer' && keepsCustomer));
  const keptFilters = previousFilters.filter((previous) => {
    const sameKind = filters.find(
      ({ field, isExcluded }) => field === previous.field && isExcluded === previous.isExcluded,
    );
    if (sameKind && (isAdding || previous.isExcluded))
      sameKind.values = [...new Set([...previous.values, ...sameKind.values])];
    const isReplaced = filters.some(
      ({ field, isExcluded }) =>
        !isExcluded &&
        (field === previous.field || (!isNarrowing && !previous.isExcluded && replacesField(field, previous.field))),
    );
    return !sameKind && !isReplaced && !isRemovedFilter(spans, previous);
  });
  return [...keptFilters, ...filters];
}

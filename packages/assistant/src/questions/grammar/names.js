import { selectPlausibleMatches } from '../../language/names/index.js';
import { INFLECTION_SIMILARITY } from '../../language/names/nameIndex.js';
import { PERSON_FIELDS, PLACE_FIELDS } from '../queryPlan.js';
import { Refusal } from '../refusal.js';
import { isSpan } from './SpanList.js';

const MIN_SUGGESTION_SIMILARITY = 0.72;

const narrowMatches = (matches, isKept) => (matches.some(isKept) ? matches.filter(isKept) : matches);

/** Returns the noun that says which field a name belongs to: "the customer X", "the X region", "the city of X". */
function findFieldNoun(spans, name) {
  const isFieldNoun = (span) => isSpan(span, 'dimension') && name.matches.some(({ field }) => field === span.value);
  const isGrouped = (noun) => isSpan(spans.getPrevious(noun, 'number'), 'by rank wh:which wh:howMany countOf');
  const previous = spans.getPrevious(name, spans.getWord(name, -1) === 'of' ? 'preposition' : '');
  const isSingular =
    previous?.form === 'singular' ||
    (previous && /^(vom|beim|zum|de[mnrs]|von|mit|fuer|bei|hat|unserem)?$/.test(spans.getWord(previous, -1)));
  const [bestMatch] = selectPlausibleMatches(name.matches);
  if (isFieldNoun(previous) && !isGrouped(previous) && (isSingular || bestMatch.field === previous.value))
    return previous;
  const next = spans.getNext(name);
  const isComplete = ({ field, isVerbatim }) => field === next.value && (isVerbatim || !bestMatch.isComplete);
  if (isFieldNoun(next) && next.startIndex === name.endIndex && name.matches.some(isComplete)) return next;
  // An afterthought: "…, the customer, I mean".
  const isAfterthought = (noun) =>
    noun.form !== 'plural' &&
    /^(the|de[mnr]|die|das)$/.test(spans.getWord(noun, -1)) &&
    spans.listBetween(noun, null).every((span) => isSpan(span, 'boundary correction we'));
  return spans.listByTag('name').length === 1
    ? spans
        .listBetween(name, null)
        .find(
          (span) =>
            isFieldNoun(span) &&
            isAfterthought(span) &&
            (span.form === 'singular' || spans.hasTag('correction') || spans.getWord(span, -2) === 'fuer'),
        )
    : null;
}

function selectMatches(spans, name, { isSpoken }) {
  const noun = findFieldNoun(spans, name);
  let matches = noun ? name.matches.filter(({ field }) => field === noun.value) : name.matches;
  spans.removeSpans(noun);
  if (isSpan(spans.spans[spans.indexOf(name) - 1], 'title')) {
    matches = narrowMatches(matches, ({ field, isSuffix }) => PERSON_FIELDS.includes(field) && isSuffix);
  }
  const isClassName = ({ field }) => field !== 'customer' && field !== 'product' && field !== 'salesRep';
  const surnameMatches = matches.filter(
    (match) => PERSON_FIELDS.includes(match.field) && match.isSuffix && match.similarity === 1 && match.wordCount === 2,
  );
  matches = narrowMatches(
    matches,
    (match) => isClassName(match) && match.isComplete && match.similarity >= INFLECTION_SIMILARITY,
  );
  // A town that is also somebody's surname is the town only after "in".
  if (
    matches[0].field === 'city' &&
    surnameMatches.length > 0 &&
    !/^(in|aus|outside|nach)$/.test(spans.getWord(name, -1))
  ) {
    return [matches[0], ...surnameMatches];
  }
  matches = selectPlausibleMatches(matches, { isSpoken });
  const spelledMatches = isSpoken
    ? []
    : matches.filter(
        ({ value, isVerbatim }) => isVerbatim && spans.text.startsWith(value, spans.getTextRange(name).start),
      );
  matches = narrowMatches(
    matches,
    (match) =>
      spelledMatches.includes(match) && spelledMatches.every(({ value }) => value.length <= match.value.length),
  );
  matches = narrowMatches(matches, ({ field }) => field === 'category');
  const placeField = PLACE_FIELDS.find((field) => matches.some((match) => match.field === field && match.isComplete));
  return matches.every(({ field }) => PLACE_FIELDS.includes(field))
    ? narrowMatches(matches, ({ field }) => field === placeField)
    : matches;
}

/** "Meier in Kassel": the town selects the customer and is no filter of its own. */
function narrowByCity(spans, name, catalog) {
  const citySpan = spans.getNext(name, 'preposition boundary:clause');
  if (name.matches.length === 1 || !isSpan(citySpan, 'name') || citySpan.matches[0].field !== 'city') return;
  const isInCity = ({ field, value }) =>
    field === 'customer' && catalog.customerCities.get(value)?.includes(citySpan.matches[0].value);
  name.matches = narrowMatches(name.matches, isInCity);
  if (name.matches.length === 1) spans.removeSpans(citySpan);
}

function describeRange(spans, first, last) {
  const { start, end } = spans.getTextRange(first, last);
  return { phrase: spans.text.slice(start, end), prefix: spans.text.slice(0, start), suffix: spans.text.slice(end) };
}

const isPartialName = (span) =>
  isSpan(span, 'name') && !span.matches.some(({ isComplete, isCredible }) => isComplete && isCredible);
const areAdjacent = (left, right) => Boolean(left && right) && left.endIndex === right.startIndex;

/** True for an unknown word that neither its spelling nor its position marks as a name. */
function isOmittableWord(spans, span) {
  const { raw, start } = spans.tokens[span.startIndex];
  const previous = spans.getPrevious(span);
  const isObject =
    isSpan(previous, 'preposition by and exclusion versus wh:howMany wh:which') ||
    /^(did|does|has|hat|hatte|about|the)$/.test(spans.getWord(span, -1));
  return (raw === raw.toLowerCase() || start === 0) && !isObject && spans.hasTag('name period rank by');
}

/** Refuses a question with a word outside the vocabulary and the catalog, and suggests the names that resemble it. */
export function assertKnownWords(spans, nameCandidates) {
  // Two unconnected parts of different customers' names, as in "John Ansley", are one unknown name.
  spans.listByTag('name').forEach((name, index, names) => {
    const next = names[index + 1];
    const isSameField =
      isPartialName(name) && isPartialName(next) && name.matches.some(({ field }) => field === next.matches[0].field);
    const isUnconnected =
      isSameField &&
      next.startIndex - name.endIndex <= 1 &&
      spans.listBetween(name, next).every((span) => isSpan(span, 'dimension'));
    if (isUnconnected && [name, next].some(({ matches }) => matches[0].matchedWordCount === 1)) name.type = 'unknown';
  });
  const unknownSpans = spans.listByTag('unknown');
  if (unknownSpans.length === 0) return;
  const run = [unknownSpans[0]];
  const isRunMember = (span) => isSpan(span, 'unknown') || isPartialName(span);
  for (
    let span = spans.getPrevious(run[0]);
    isRunMember(span) && areAdjacent(span, run[0]);
    span = spans.getPrevious(span)
  )
    run.unshift(span);
  for (
    let span = spans.getNext(run.at(-1));
    isRunMember(span) && areAdjacent(run.at(-1), span);
    span = spans.getNext(span)
  )
    run.push(span);
  const candidate = nameCandidates.find(
    ({ startIndex, endIndex }) => startIndex === run[0].startIndex && endIndex === run.at(-1).endIndex,
  );
  const isOnlyUnknown = unknownSpans.every((span) => run.includes(span));
  const isSuggestible = ({ similarity, isComplete, matchedWordCount }) =>
    similarity >= (isComplete || matchedWordCount > 1 ? MIN_SUGGESTION_SIMILARITY : INFLECTION_SIMILARITY) &&
    isOnlyUnknown;
  throw new Refusal('unknownWords', {
    ...describeRange(spans, run[0], run.at(-1)),
    matches: selectPlausibleMatches(candidate?.matches.filter(isSuggestible) ?? []),
    isOmittableWord: unknownSpans.length === 1 && run.length === 1 && isOmittableWord(spans, run[0]),
    isSalesQuestion:
      spans.hasTag('measure hint dimension verb:buy verb:sell followUp lapsed change share') ||
      isSpan(spans.spans[0], 'and'),
  });
}

/** Gives each name span its `field` and `value`, or asks which of several is meant. */
export function resolveNames(spans, environment) {
  for (const name of spans.listByTag('name')) name.matches = selectMatches(spans, name, environment);
  for (const name of spans.listByTag('name')) narrowByCity(spans, name, environment.catalog);
  for (const name of spans.listByTag('name')) {
    // In "A versus B" a clear name says which field the other one belongs to.
    const adjacentSpans = [spans.getPrevious(name, 'and or versus'), spans.getNext(name, 'and or versus')];
    const coordinatedName = adjacentSpans.find(
      (span) =>
        isSpan(span, 'name') && span.matches.length === 1 && !areAdjacent(span, name) && !areAdjacent(name, span),
    );
    const matches = narrowMatches(name.matches, ({ field }) => field === coordinatedName?.matches[0].field);
    if (matches.length > 1) throw new Refusal('ambiguousName', { ...describeRange(spans, name), matches });
    Object.assign(name, { field: matches[0].field, value: matches[0].value });
  }
}

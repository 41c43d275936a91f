import { createNameIndex, findNameSpans } from '../../language/names/index.js';
import { readNumber } from '../../language/numbers/index.js';
import { readPeriod } from '../../language/periods/index.js';
import { isTimeGrain } from '../queryPlan.js';
import { getWordTags, listLexiconPhrases, parseTags } from '../vocabulary/lexicon.js';
import { readOrderNumber } from './orderNumbers.js';
import { createSegment } from './segments.js';

const UNIT_TYPES = ['money', 'percent', 'times'];

function createPeriodOptions(tokens, hasTag, { catalog, lang, today }) {
  const firstYear = Number(catalog.firstDate.slice(0, 4));
  function isQuantity(index, { year, endIndex }) {
    if (/^[$€£]$/.test(tokens[index - 1]?.value)) return true;
    const followsBound = hasTag(index - 1, ({ type }) => type === 'bound' || type === 'than');
    const hasUnit = hasTag(endIndex, ({ type, value }) => UNIT_TYPES.includes(type) || value === 'quantity');
    const number = readNumber(tokens, index, { lang });
    const isTwoDigitNumber = number?.value < 100 && number.endIndex === endIndex;
    if (!isTwoDigitNumber && year >= firstYear - 1 && year <= Number(today.slice(0, 4))) return followsBound && hasUnit;
    const isCount =
      hasTag(index - 1, ({ type }) => type === 'rank') || hasTag(endIndex, ({ form }) => form === 'plural');
    return followsBound || hasUnit || isCount || hasTag(index - 3, ({ value }) => value === 'between');
  }
  const isCountedNoun = (index) =>
    /^(time|place|platz|stelle)$/.test(tokens[index]?.value) ||
    hasTag(index, ({ type, value }) => type === 'times' || (type === 'dimension' && !isTimeGrain(value)));
  return { today, lang, firstYear, isQuantity, isCountedNoun };
}

function listSynonymSegments(tokens, { synonyms }) {
  const names = synonyms.filter(({ field }) => field === 'measure').map(({ term, value }) => ({ name: term, value }));
  return findNameSpans(createNameIndex(names), tokens, { isCommonWord: () => true }).map(
    ({ startIndex, endIndex, matches }) =>
      createSegment(startIndex, endIndex, 'synonym', [{ type: 'measure', value: matches[0].value }]),
  );
}

/** Returns every reading of `tokens` as vocabulary, numbers and periods. The segments can overlap. */
export function listWordSegments(tokens, environment) {
  const { lang } = environment;
  const hasTag = (index, isMatch) => index in tokens && getWordTags(tokens[index].value, lang).some(isMatch);
  const periodOptions = createPeriodOptions(tokens, hasTag, environment);
  const hasNegation = tokens.some((_, index) =>
    hasTag(index, ({ type }) => ['negation', 'lapsed', 'exclusion'].includes(type)),
  );
  const segments = listSynonymSegments(tokens, environment.catalog);
  tokens.forEach((_, index) => {
    for (const { value, endIndex } of listLexiconPhrases(tokens, index, lang)) {
      segments.push(createSegment(index, endIndex, 'lexicon', parseTags(value)));
    }
    const number = readNumber(tokens, index, { lang });
    if (number) {
      const span = { type: number.isOrdinal ? 'ordinal' : 'number', value: number.value };
      segments.push(createSegment(index, number.endIndex, 'number', [span]));
    }
    const order = readOrderNumber(tokens, index, lang);
    if (order)
      segments.push(createSegment(index, order.endIndex, 'number', [{ type: 'orderNumber', value: order.id }]));
    const expression = readPeriod(tokens, index, periodOptions);
    // In "the top three months" the number counts rows.
    const countsRows =
      /^(the|all|die|den|allen?)$/.test(tokens[index - 1]?.value) ||
      hasTag(index - 1, ({ type }) => type === 'rank' || type === 'wh');
    if (!expression || (expression.isBareDuration && countsRows) || (expression.needsNegation && !hasNegation)) return;
    segments.push(createSegment(index, expression.endIndex, 'period', [{ type: 'period', expression }]));
  });
  const periods = segments.filter(({ spans }) => spans[0].type === 'period');
  // The filler "in the past" must not take the first word of "past year".
  const overlapsPeriod = ({ spans, startIndex, endIndex }) =>
    spans[0].type === 'filler' &&
    periods.every((other) => other.startIndex !== endIndex) &&
    periods.some((other) => startIndex < other.startIndex && other.startIndex < endIndex && endIndex < other.endIndex);
  return segments.filter((segment) => !overlapsPeriod(segment));
}

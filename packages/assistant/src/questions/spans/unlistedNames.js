import { PLACE_FIELDS } from '../queryPlan.js';
import { isCapitalized } from './questionTokens.js';

/** Types that English capitalises without naming anybody. */
const CAPITALIZED_TYPES = [
  'period',
  'measure',
  'hint',
  'number',
  'title',
  'we',
  'situation',
  'correction',
  'smallTalk',
];

const getSpan = (segment) => segment?.spans[0] ?? {};
const getMatch = (segment) => getSpan(segment).matches?.find(({ isCredible }) => isCredible);

/** True for a capitalised English word that only a company's name explains, as in "Star Market" or "Leeds Models". */
function continuesCapitalizedName(segment, neighbour, tokens) {
  const isCandidate = (candidate) =>
    candidate &&
    isCapitalized(tokens, candidate.startIndex) &&
    !CAPITALIZED_TYPES.includes(getSpan(candidate).type) &&
    !/^(id|ill|roadlark)$/.test(tokens[candidate.startIndex].value);
  const isRanking =
    [segment, neighbour].some((candidate) => tokens[candidate?.startIndex]?.value === 'top') &&
    [segment, neighbour].some((candidate) => getSpan(candidate).type === 'dimension');
  if (isRanking) return false;
  const isFieldNoun = getSpan(neighbour).matches?.some(({ field }) => field === getSpan(segment).value);
  return (
    !getMatch(segment) &&
    isCandidate(segment) &&
    isCandidate(neighbour) &&
    !isFieldNoun &&
    !/^(customers|products)$/.test(tokens[segment.startIndex].value)
  );
}

/** True when `segments[index]` is part of a name that is not in the catalog, although its words mean something. */
export function isUnlistedName(segments, index, tokens, lang) {
  const [previous, segment, next] = [segments[index - 1], segments[index], segments[index + 1]];
  if (getSpan(previous).type === 'title') return !['name', 'title'].includes(getSpan(segment).type);
  // A place directly before a later word of some customer's name is another company: "Leeds Timber".
  const nextMatch = getMatch(next);
  if (PLACE_FIELDS.includes(getMatch(segment)?.field) && nextMatch?.field === 'customer' && !nextMatch.isPrefix)
    return true;
  return lang === 'en' && [previous, next].some((neighbour) => continuesCapitalizedName(segment, neighbour, tokens));
}

import { CONFIDENT_NAME_SIMILARITY, getCatalogNameIndex } from '../../language/names/index.js';
import { readNumber } from '../../language/numbers/index.js';
import { isFirstPersonForm } from '../clauses/de/verbForms.js';
import { isCapitalizedWord, isPunctuation, mergeSpans } from '../text/tokenLists.js';
import { isCommonWord, isFunctionWord } from '../vocabulary/index.js';
import { isCompanyWord, readCatalogMention } from './catalogMentions.js';
import { readNewName } from './newNames.js';
import {
  EXACT_SIMILARITY,
  OPENING_TOKEN_COUNT,
  RANKS,
  classifyLead,
  rankCatalogMention,
  rankNewName,
} from './rankMentions.js';

// A fuzzy look-up is the costly step of drafting, and the customer is named early.
const MAX_LOOKUP_COUNT = 24;

const proposeName = ({ endIndex, spokenName }) => ({
  endIndex,
  rank: RANKS.proposed,
  name: null,
  candidates: [spokenName],
  isNew: true,
});

/** After "went to", a name without a line of business, a possessive or a partner can as well be a town. */
const canBeDestination = (tokens, index, { isCompanyName, spokenName }, { travelLeads }) =>
  !isCompanyName && !/['’&]| [au]nd /.test(spokenName) && travelLeads.measureBefore(tokens, index) > 0;

function readMention(tokens, index, lead, options) {
  const { vocabulary, hasNewCustomerCue } = options;
  const known = readCatalogMention(tokens, index, options);
  const newName = readNewName(tokens, index, options);
  const newRank = newName && rankNewName(newName, lead, tokens, index, options);
  const isBareTradeWord =
    known?.isGeneric && (newName || hasNewCustomerCue || !['strong', 'opening', 'declaration'].includes(lead));
  const isOtherCompany =
    newRank &&
    newName.isCompanyName &&
    newName.endIndex > known?.endIndex &&
    known.similarity < CONFIDENT_NAME_SIMILARITY;
  const knownRank =
    known && !isBareTradeWord && !isOtherCompany
      ? rankCatalogMention(known, lead, tokens[index - 1], vocabulary)
      : null;
  if (
    knownRank !== null &&
    (known.isCertain || known.similarity >= EXACT_SIMILARITY || newRank || lead === 'opening')
  ) {
    const isContradicted =
      hasNewCustomerCue && newRank && (newName.endIndex > known.endIndex || known.similarity < EXACT_SIMILARITY);
    const isCertain = known.isCertain && !isContradicted && !(known.isGeneric && !known.isKeyWord);
    const endIndex = isCertain || !newRank ? known.endIndex : Math.max(known.endIndex, newName.endIndex);
    const isMisheard =
      isCertain && known.similarity < 1 && knownRank >= RANKS.introduced && !/'s$/.test(tokens[endIndex - 1].value);
    const isAbsent =
      vocabulary.absenceCues.matchAt(tokens, endIndex) || vocabulary.absenceLeads.measureBefore(tokens, index);
    return {
      endIndex,
      isMisheard,
      isWeakMatch: known.similarity < CONFIDENT_NAME_SIMILARITY && !newName?.isCompanyName && lead === 'opening',
      isAffiliation: vocabulary.affiliationLeads.measureBefore(tokens, index) > 0,
      rank: isAbsent ? Math.min(knownRank, RANKS.unintroduced) : knownRank,
      name: isCertain ? known.candidates[0] : null,
      candidates: known.candidates,
      spokenName: newName?.spokenName,
    };
  }
  if (!newRank) {
    const isPossible =
      newName &&
      options.isCased &&
      lead !== 'thirdParty' &&
      index < OPENING_TOKEN_COUNT &&
      vocabulary.possibleCustomerLeads.measureBefore(tokens, index);
    return isPossible ? proposeName(newName) : null;
  }
  // "Bakery Hallam" can be a known "Hallam" with a loosely spoken line of business.
  for (let innerIndex = index + 1; innerIndex < newName.endIndex; innerIndex += 1) {
    const inner = readCatalogMention(tokens, innerIndex, options);
    if (
      inner &&
      !inner.isGeneric &&
      inner.isKeyWord &&
      (inner.isFullName || (inner.similarity >= EXACT_SIMILARITY && !hasNewCustomerCue))
    ) {
      return inner.isCertain ? null : { ...newName, rank: newRank, name: null, candidates: inner.candidates };
    }
  }
  // One unknown word after "offer" can as well be its subject.
  const heading = tokens[index - (isPunctuation(tokens[index - 1]) ? 2 : 1)];
  const isUncertain =
    newName.canContinue ||
    (newRank < RANKS.introduced &&
      ((newName.endIndex === index + 1 && vocabulary.recordNouns.has(heading)) ||
        canBeDestination(tokens, index, newName, vocabulary)));
  return isUncertain && options.catalog.values.customer.length > 0
    ? proposeName(newName)
    : { endIndex: newName.endIndex, rank: newRank, name: newName.spokenName, candidates: [], isNew: true };
}

/** Once the customer is known, only a correction, "the customer is" or "with the buyer of" can name another. */
function startsReplacementCue(tokens, index, vocabulary) {
  const { correctionMarkers, weakCorrectionMarkers, retractionPrefixes, customerEditLeads, affiliationLeads } =
    vocabulary;
  return [correctionMarkers, weakCorrectionMarkers, retractionPrefixes, customerEditLeads, affiliationLeads].some(
    (cues) => cues.matchAt(tokens, index),
  );
}

/**
 * Merges each company name into a `customer` token with a `rank` and a `name`. `name` is null when the speaker has
 * to choose among `candidates` and the `spokenName`.
 */
export function markCustomers(tokens, { vocabulary, catalog, isSpoken }) {
  const isCased = tokens.some((token, index) => index > 0 && isCapitalizedWord(token));
  const options = {
    vocabulary,
    catalog,
    isSpoken,
    isCased,
    hasNewCustomerCue: vocabulary.newCustomerCues.occursIn(tokens),
  };
  const { entriesByTerm } = getCatalogNameIndex(catalog, 'customer');
  let lookupCount = 0;
  let isResolved = false;
  let cueIndex = -Infinity;
  return mergeSpans(tokens, (index) => {
    const token = tokens[index];
    if (startsReplacementCue(tokens, index - 1, vocabulary)) cueIndex = index - 1;
    if (lookupCount >= 2 * MAX_LOOKUP_COUNT || (isResolved && index - cueIndex > OPENING_TOKEN_COUNT)) return null;
    if (token.type === 'symbol' || isFunctionWord(token, vocabulary)) return null;
    if ([-1, 1].some((offset) => tokens[index + offset]?.value === 'ich') && isFirstPersonForm(token)) return null;
    const isIndexed = entriesByTerm.has(token.value) || entriesByTerm.has(token.value + tokens[index + 1]?.value);
    const precedesTrade = isCompanyWord(tokens[index + 1]);
    if (
      !isIndexed &&
      (readNumber(tokens, index) ||
        (isCommonWord(token, vocabulary) && !precedesTrade && !isCompanyWord(tokens[index + 2])))
    )
      return null;
    const lead = classifyLead(tokens, index, vocabulary);
    const isLikely = lead !== 'none' || isIndexed || precedesTrade || index < OPENING_TOKEN_COUNT;
    if (!isLikely || lookupCount >= MAX_LOOKUP_COUNT * (lead === 'declaration' || isIndexed ? 2 : 1)) return null;
    lookupCount += 1;
    const mention = readMention(tokens, index, lead, options);
    isResolved ||= Boolean(mention?.name) && mention.rank >= RANKS.introduced;
    return mention && { type: 'customer', ...mention };
  });
}

/** Returns the `customer` token that names the record's customer: the first of the highest rank. */
export function selectCustomerToken(tokens) {
  const mentions = tokens.filter(({ type, rank }) => type === 'customer' && rank > RANKS.thirdParty);
  const best = mentions.reduce((leader, mention) => (mention.rank > leader.rank ? mention : leader), mentions[0]);
  const affiliation = best?.isNew && mentions.find(({ isAffiliation }) => isAffiliation);
  if (affiliation) return affiliation;
  if (!best || best.name) return best ?? null;
  return (
    mentions.find(({ name, isNew }) => best.candidates.includes(name) || (best.isWeakMatch && name && !isNew)) ?? best
  );
}

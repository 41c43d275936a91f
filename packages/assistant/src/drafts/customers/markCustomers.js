import { MONTH_NUMBERS } from '../../language/dates/index.js';
import { CONFIDENT_NAME_SIMILARITY, getCatalogNameIndex } from '../../language/names/index.js';
import { readNumber } from '../../language/numbers/index.js';
import { isFirstPersonForm } from '../clauses/de/verbForms.js';
import { isCapitalized, isPunctuation, mergeSpans } from '../text/tokenLists.js';
import { isCommonWord, isFunctionWord, resemblesCommonWord } from '../vocabulary/index.js';
import { isCompanyWord, readCatalogMention } from './catalogMentions.js';
import { readNewName } from './newNames.js';

const OPENING_TOKEN_COUNT = 10;
// A fuzzy look-up is the costly step of drafting, and the customer is named early.
const MAX_LOOKUP_COUNT = 24;
const EXACT_SIMILARITY = 0.95;

/** How strongly the words around a name say that it is the record's customer. */
export const RANKS = { thirdParty: 0, proposed: 1, person: 2, unintroduced: 3, introduced: 4, declared: 5 };

function isOpening(tokens, index, vocabulary) {
  const isPreamble = (token) =>
    isPunctuation(token) || resemblesCommonWord(token, vocabulary) || vocabulary.descriptionNoise.has(token);
  const previous = tokens[index - 1];
  const hasArticle = vocabulary.nameArticles.has(previous) && isCompanyWord(tokens[index]);
  const isGoverned = [vocabulary.determiners, vocabulary.prepositions, vocabulary.auxiliaries].some((words) =>
    words.has(previous),
  );
  return (
    index < OPENING_TOKEN_COUNT / 2 &&
    (!isGoverned || hasArticle) &&
    !MONTH_NUMBERS.has(previous?.value) &&
    tokens.slice(0, index).every(isPreamble)
  );
}

function classifyLead(tokens, index, vocabulary) {
  const nameIndex = tokens[index - 1]?.value === 'the' ? index - 1 : index;
  const leadEndIndex = /^[:,]$/.test(tokens[nameIndex - 1]?.value ?? '') ? nameIndex - 1 : nameIndex;
  if (vocabulary.personTitles.has(tokens[index - 1])) return 'person';
  if (vocabulary.thirdPartyLeads.measureBefore(tokens, nameIndex)) return 'thirdParty';
  if (vocabulary.customerEditLeads.measureBefore(tokens, leadEndIndex) > 1) return 'declaration';
  if (vocabulary.customerLeads.measureBefore(tokens, leadEndIndex)) return 'strong';
  if (index < OPENING_TOKEN_COUNT / 2 && vocabulary.openingCustomerLeads.has(tokens[index - 1])) return 'strong';
  if (vocabulary.weakCustomerLeads.measureBefore(tokens, nameIndex)) return 'weak';
  return isOpening(tokens, index, vocabulary) ? 'opening' : 'none';
}

function rankCatalogMention({ isFullName, isKeyWord, similarity }, lead, previous, vocabulary) {
  if (lead === 'thirdParty' || lead === 'declaration') return lead === 'thirdParty' ? RANKS.thirdParty : RANKS.declared;
  const isExact = similarity >= EXACT_SIMILARITY;
  if (lead === 'person' || !(isKeyWord || isFullName)) return isExact && lead !== 'none' ? RANKS.person : null;
  if (lead !== 'none' || isFullName) return RANKS.introduced;
  return isExact && !(vocabulary.lang === 'en' && vocabulary.determiners.has(previous)) ? RANKS.unintroduced : null;
}

function rankNewName({ isCompanyName, endIndex }, lead, tokens, index, { isCased, hasNewCustomerCue, vocabulary }) {
  const isEarly = index < OPENING_TOKEN_COUNT;
  if (lead === 'declaration') return RANKS.introduced;
  if (lead === 'thirdParty' || lead === 'person') return null;
  if (isCompanyName && lead === 'none') return hasNewCustomerCue && isEarly ? RANKS.person : null;
  if (isCompanyName)
    return lead === 'strong' || isEarly ? RANKS.introduced : isCased || hasNewCustomerCue ? RANKS.person : null;
  const isHeading =
    lead === 'opening' && isCased && isPunctuation(tokens[endIndex]) && (hasNewCustomerCue || endIndex > index + 1);
  const isVisitedPlace =
    isCased &&
    (isEarly || hasNewCustomerCue) &&
    endIndex > index + 1 &&
    tokens.slice(Math.max(0, index - 2), index).some(vocabulary.venuePrepositions.has);
  const hasArticle = vocabulary.definiteArticles.has(tokens[index - 1]) && endIndex === index + 1;
  const isNamed = lead === 'strong' && !hasArticle && (isEarly || vocabulary.namingWords.has(tokens[index - 1]));
  return isHeading || isNamed || isVisitedPlace ? (hasNewCustomerCue ? RANKS.introduced : RANKS.person) : null;
}

function readMention(tokens, index, lead, options) {
  const { vocabulary, hasNewCustomerCue } = options;
  const known = readCatalogMention(tokens, index, options);
  const newName = readNewName(tokens, index, options);
  const newRank = newName && rankNewName(newName, lead, tokens, index, options);
  const isLoneTrade = known?.isGeneric && (newName || !['strong', 'opening', 'declaration'].includes(lead));
  const isOtherCompany =
    newRank &&
    newName.isCompanyName &&
    newName.endIndex > known?.endIndex &&
    known.similarity < CONFIDENT_NAME_SIMILARITY;
  const knownRank =
    known && !isLoneTrade && !isOtherCompany ? rankCatalogMention(known, lead, tokens[index - 1], vocabulary) : null;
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
    return {
      endIndex,
      isMisheard,
      rank: knownRank,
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
    return isPossible
      ? { endIndex: newName.endIndex, rank: RANKS.proposed, name: null, candidates: [newName.spokenName], isNew: true }
      : null;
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
  return { endIndex: newName.endIndex, rank: newRank, name: newName.spokenName, candidates: [], isNew: true };
}

/** Once the customer is known, only a correction or "the customer is" can name another. */
function canReplaceCustomer(tokens, index, vocabulary) {
  const { correctionMarkers, weakCorrectionMarkers, retractionPrefixes, customerEditLeads } = vocabulary;
  const precedingTokens = tokens.slice(Math.max(0, index - OPENING_TOKEN_COUNT), index);
  return [correctionMarkers, weakCorrectionMarkers, retractionPrefixes, customerEditLeads].some((cues) =>
    cues.occursIn(precedingTokens),
  );
}

/**
 * Merges each company name into a `customer` token with a `rank` and a `name`. `name` is null when the speaker has
 * to choose among `candidates` and the `spokenName`.
 */
export function markCustomers(tokens, { vocabulary, catalog, isSpoken }) {
  const isCased = tokens.some((token, index) => index > 0 && isCapitalized(token) && !/^i('|$)/.test(token.value));
  const options = {
    vocabulary,
    catalog,
    isSpoken,
    isCased,
    hasNewCustomerCue: vocabulary.newCustomerCues.occursIn(tokens),
  };
  const { entriesByTerm } = getCatalogNameIndex(catalog, 'customer');
  let lookupCount = 0;
  let isSettled = false;
  return mergeSpans(tokens, (index) => {
    const token = tokens[index];
    if (token.type === 'symbol' || isFunctionWord(token, vocabulary)) return null;
    if (tokens[index + 1]?.value === 'ich' && isFirstPersonForm(token)) return null;
    const isIndexed = entriesByTerm.has(token.value) || entriesByTerm.has(token.value + tokens[index + 1]?.value);
    const precedesTrade = isCompanyWord(tokens[index + 1]);
    if (
      !isIndexed &&
      (readNumber(tokens, index) ||
        (isCommonWord(token, vocabulary) && !precedesTrade && !isCompanyWord(tokens[index + 2])))
    )
      return null;
    if (isSettled && !canReplaceCustomer(tokens, index, vocabulary)) return null;
    const lead = classifyLead(tokens, index, vocabulary);
    const isLikely = lead !== 'none' || isIndexed || precedesTrade || index < OPENING_TOKEN_COUNT;
    if (!isLikely || lookupCount >= MAX_LOOKUP_COUNT * (lead === 'declaration' || isIndexed ? 2 : 1)) return null;
    lookupCount += 1;
    const mention = readMention(tokens, index, lead, options);
    isSettled ||= Boolean(mention?.name) && mention.rank >= RANKS.introduced;
    return mention && { type: 'customer', ...mention };
  });
}

/** Returns the `customer` token that names the record's customer: the first of the highest rank. */
export function selectCustomerToken(tokens) {
  const mentions = tokens.filter(({ type, rank }) => type === 'customer' && rank > RANKS.thirdParty);
  const best = mentions.reduce((leader, mention) => (mention.rank > leader.rank ? mention : leader), mentions[0]);
  if (!best || best.name) return best ?? null;
  return mentions.find(({ name }) => best.candidates.includes(name)) ?? best;
}

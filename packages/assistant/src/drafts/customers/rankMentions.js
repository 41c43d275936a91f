import { MONTH_NUMBERS } from '../../language/dates/index.js';
import { isPunctuation, skipPhrases } from '../text/tokenLists.js';
import { resemblesCommonWord } from '../vocabulary/index.js';
import { isCompanyWord } from './catalogMentions.js';

export const OPENING_TOKEN_COUNT = 10;
export const EXACT_SIMILARITY = 0.95;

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

export function classifyLead(tokens, index, vocabulary) {
  const nameIndex = tokens[index - 1]?.value === 'the' ? index - 1 : index;
  const leadEndIndex = /^[:,]$/.test(tokens[nameIndex - 1]?.value ?? '') ? nameIndex - 1 : nameIndex;
  if (vocabulary.personTitles.has(tokens[index - 1])) return 'person';
  // A leading "like" is a filler and compares nothing.
  if (
    tokens[index - 1]?.value === 'like' &&
    index > 1 &&
    skipPhrases(tokens, 0, [vocabulary.discourseMarkers]) === index - 1
  )
    return 'opening';
  if (vocabulary.thirdPartyLeads.measureBefore(tokens, nameIndex)) return 'thirdParty';
  if (vocabulary.customerEditLeads.measureBefore(tokens, leadEndIndex) > 1) return 'declaration';
  if (vocabulary.customerLeads.measureBefore(tokens, leadEndIndex)) return 'strong';
  if (index < OPENING_TOKEN_COUNT / 2 && vocabulary.openingCustomerLeads.has(tokens[index - 1])) return 'strong';
  if (vocabulary.weakCustomerLeads.measureBefore(tokens, nameIndex)) return 'weak';
  return isOpening(tokens, index, vocabulary) ? 'opening' : 'none';
}

export function rankCatalogMention({ isFullName, isKeyWord, similarity }, lead, previous, vocabulary) {
  if (lead === 'thirdParty' || lead === 'declaration') return lead === 'thirdParty' ? RANKS.thirdParty : RANKS.declared;
  const isExact = similarity >= EXACT_SIMILARITY;
  if (lead === 'person' || !(isKeyWord || isFullName)) return isExact && lead !== 'none' ? RANKS.person : null;
  if (lead !== 'none' || isFullName) return RANKS.introduced;
  return isExact && !(vocabulary.lang === 'en' && vocabulary.determiners.has(previous)) ? RANKS.unintroduced : null;
}

/** Returns whether the words before `endIndex` name the record, as "Rough Estimate" or "…, customer to follow" do. */
function isRecordHeading(tokens, endIndex, { recordNouns, headingNouns, headingWords, openCustomerCues }) {
  const followingTokens = tokens.slice(endIndex, endIndex + OPENING_TOKEN_COUNT);
  return (
    [recordNouns, headingNouns].some((nouns) => nouns.has(tokens[endIndex - 1])) ||
    followingTokens.some(
      (token, offset) => headingWords.has(token) && openCustomerCues.matchAt(followingTokens, offset + 1),
    )
  );
}

export function rankNewName(
  { isCompanyName, endIndex },
  lead,
  tokens,
  index,
  { isCased, hasNewCustomerCue, vocabulary },
) {
  const isEarly = index < OPENING_TOKEN_COUNT;
  if (!isCompanyName && [index, endIndex].some((cueIndex) => vocabulary.openCustomerCues.matchAt(tokens, cueIndex)))
    return null;
  if (lead === 'declaration') return RANKS.introduced;
  if (lead === 'thirdParty' || lead === 'person') return null;
  // "Crane hire for Hallam" opens with its subject, so a customer after "for" ranks higher.
  if (isCompanyName && lead === 'opening' && vocabulary.purposePrepositions.has(tokens[endIndex])) return RANKS.person;
  if (isCompanyName && lead === 'none') return hasNewCustomerCue && isEarly ? RANKS.person : null;
  if (isCompanyName)
    return lead === 'strong' || isEarly ? RANKS.introduced : isCased || hasNewCustomerCue ? RANKS.person : null;
  if (lead === 'opening' && isRecordHeading(tokens, endIndex, vocabulary)) return null;
  const isHeading =
    lead === 'opening' && isCased && isPunctuation(tokens[endIndex]) && (hasNewCustomerCue || endIndex > index + 1);
  const isVisitedLocation =
    isCased &&
    (isEarly || hasNewCustomerCue) &&
    endIndex > index + 1 &&
    (tokens.slice(Math.max(0, index - 2), index).some(vocabulary.venuePrepositions.has) ||
      (hasNewCustomerCue && tokens[index + 1].value === '&'));
  const hasArticle = vocabulary.definiteArticles.has(tokens[index - 1]) && endIndex === index + 1;
  const isNamed = lead === 'strong' && !hasArticle && (isEarly || vocabulary.namingWords.has(tokens[index - 1]));
  const isDeclaredNew =
    isEarly && lead !== 'none' && !hasArticle && vocabulary.newCustomerCues.matchAt(tokens, endIndex);
  // In "Der Drogerie Lenz bieten wir …" an unlisted line of business precedes the name.
  const isApposition =
    isCased &&
    vocabulary.lang === 'de' &&
    index === 1 &&
    endIndex === 3 &&
    vocabulary.definiteArticles.has(tokens[0]) &&
    /(ie|ei|ur|ik|schaft)$/.test(tokens[1].value);
  return isApposition || isHeading || isNamed || isVisitedLocation || isDeclaredNew
    ? hasNewCustomerCue
      ? RANKS.introduced
      : RANKS.person
    : null;
}

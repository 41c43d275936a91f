import { createNameIndex, findNameSpans, getCatalogNameIndex, matchName } from '../../language/names/index.js';
import { setCustomer, updateRecord } from '../draftState.js';
import { isCommonWord } from '../vocabulary/index.js';
import { RANKS } from './rankMentions.js';

const MIN_SIMILARITY = 0.9;
const MAX_SEARCHED_TOKEN_COUNT = 300;

const isSameCompany = (left, right) =>
  [
    [left, right],
    [right, left],
  ].some(([name, text]) => matchName(createNameIndex([name]), text)[0]?.similarity >= MIN_SIMILARITY);

/** Returns the shared contacts that `tokens` name, in order. A first name alone gives `isFirstNameOnly`. */
function findContactMentions(tokens, contacts, vocabulary) {
  const words = tokens
    .flatMap((token) => (token.type === 'customer' ? token.parts : token))
    .slice(0, MAX_SEARCHED_TOKEN_COUNT);
  const isCommon = (index) => isCommonWord(words[index], vocabulary);
  const spans = findNameSpans(createNameIndex(contacts.map(({ name }) => name)), words, { isCommonWord: isCommon });
  return spans.flatMap(({ startIndex, endIndex, matches }) => {
    const closeMatches = matches.filter(({ similarity }) => similarity >= MIN_SIMILARITY);
    const namedContacts = contacts.filter(({ name }) => closeMatches.some(({ value }) => value === name));
    const hasTitle = vocabulary.personTitles.has(words[startIndex - 1]);
    const isSingleWord = endIndex - startIndex === 1 && !hasTitle;
    if (namedContacts.length !== 1 || (isSingleWord && isCommon(startIndex))) return [];
    return {
      contact: namedContacts[0],
      words: words.slice(startIndex, endIndex),
      isFirstNameOnly: isSingleWord && closeMatches[0].isPrefix && !closeMatches[0].isComplete,
    };
  });
}

function resolveCompany(company, catalog) {
  const matches = matchName(getCatalogNameIndex(catalog, 'customer'), company);
  return matches.length === 1 && matches[0].similarity === 1 && matches[0].isComplete ? matches[0].value : company;
}

/** Links the shared contact that the dictation names, and takes the customer from it if none was spoken. */
export function applyContact(draft, { tokens, vocabulary }, { contacts = [], catalog, customerToken }) {
  if (contacts.length === 0 || draft.record.contactId) return draft;
  for (const { contact, words, isFirstNameOnly } of findContactMentions(tokens, contacts, vocabulary)) {
    const company = contact.company?.trim();
    // "Visited Anna Roth" names the contact, not a new customer.
    const isPersonName =
      customerToken?.parts.some((part) => words.includes(part)) &&
      (customerToken.isNew || customerToken.rank === RANKS.person);
    const customer = isPersonName ? null : draft.record.customer;
    const isCompatible = customer ? (company ? isSameCompany(customer, company) : !isFirstNameOnly) : !isFirstNameOnly;
    const contradictsChoices =
      !isPersonName &&
      company &&
      draft.customerChoices.length > 0 &&
      !draft.customerChoices.some((choice) => isSameCompany(choice, company));
    if (!isCompatible || contradictsChoices) continue;
    return updateRecord(!customer && company ? setCustomer(draft, resolveCompany(company, catalog)) : draft, {
      contactId: contact.id,
    });
  }
  return draft;
}

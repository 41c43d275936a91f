import { SALES_DIMENSIONS } from '@roadlark/protocol';
import { matchContacts } from '../contacts/contactMentions.js';
import { CONFIDENT_NAME_SIMILARITY, findNameSpans, getCatalogNameIndex, matchName } from '../language/names/index.js';
import { tryPlanQuestion } from '../questions/grammar/planQuestion.js';
import { getWordTags } from '../questions/vocabulary/lexicon.js';

const MAX_SUGGESTION_COUNT = 3;
const CERTAIN_SIMILARITY = 0.9;
const QUESTION_WORD_TYPES = ['measure', 'verb'];

const matchCustomer = (subject, { catalog, isSpoken }) =>
  matchName(getCatalogNameIndex(catalog, 'customer'), subject, { isSpoken });
const isFullName = ({ isComplete, similarity }) => isComplete && similarity >= CERTAIN_SIMILARITY;
const listValues = (matches) => [...new Set(matches.map(({ value }) => value))];

function listSimilarCustomers(tokens, { catalog }) {
  const matches = findNameSpans(getCatalogNameIndex(catalog, 'customer'), tokens)
    .sort((left, right) => left.matches.length - right.matches.length)
    .filter((span) => span.matches.length <= MAX_SUGGESTION_COUNT)
    .flatMap((span) => span.matches);
  return listValues(matches).slice(0, MAX_SUGGESTION_COUNT);
}

function resolveContact(tokens, environment) {
  const contacts = matchContacts(environment.contacts, 'name', tokens);
  const companies = [...new Set(contacts.flatMap(({ company }) => company || []))];
  if (companies.length !== 1) return null;
  const customers = listValues(matchCustomer(companies[0], { ...environment, isSpoken: false }).filter(isFullName));
  return { subject: companies[0], customers, suggestions: [], isFromContact: true };
}

/**
 * Returns `{ subject, customers, suggestions }` for the `readings` of a summary request, or null when the subject is
 * something other than one customer: a product, a measure, or a customer with a qualifier.
 */
export function resolveCustomer(readings, environment) {
  const { catalog, lang, isSpoken } = environment;
  for (const { subject } of readings) {
    if (!isSpoken && catalog.values.customer.includes(subject)) return { subject, customers: [subject] };
  }
  const { subject, tokens, isExplicit } = readings.at(-1);
  const isSalesWord = ({ type, value }) =>
    type === 'number' || (type === 'word' && getWordTags(value, lang).length > 0);
  const matches = matchCustomer(subject, environment);
  const fullMatches = matches.some(isFullName)
    ? matches
    : readings.map((reading) => matchCustomer(reading.subject, environment)).find((list) => list.some(isFullName));
  if (fullMatches) return { subject, customers: listValues(fullMatches) };

  if (subject === '') return isExplicit ? { subject, customers: environment.previousCustomers } : null;

  const namesOtherValue = SALES_DIMENSIONS.some(
    (field) =>
      field !== 'customer' &&
      matchName(getCatalogNameIndex(catalog, field), subject).some(
        (match) =>
          isFullName(match) || (match.similarity >= CERTAIN_SIMILARITY && (!isExplicit || matches.length === 0)),
      ),
  );
  if (namesOtherValue) return null;
  const minSimilarity = isExplicit ? CONFIDENT_NAME_SIMILARITY : CERTAIN_SIMILARITY;
  if (matches[0]?.similarity >= minSimilarity && !tokens.every(isSalesWord))
    return { subject, customers: listValues(matches) };
  const contactCustomer = resolveContact(tokens, environment);
  if (contactCustomer) return contactCustomer;
  const isQuestionWord = ({ value }) => QUESTION_WORD_TYPES.includes(getWordTags(value, lang)[0]?.type);
  if (!isExplicit || tokens.every(isSalesWord) || tokens.some(isQuestionWord) || tryPlanQuestion(subject, environment))
    return null;
  return { subject, customers: [], suggestions: listSimilarCustomers(tokens, environment) };
}

import { NAME_PARTICLES } from '../cards/vocabulary/people.js';
import { VOCABULARIES, detectVocabulary, isCommonWord } from '../drafts/vocabulary/index.js';
import { createNameIndex, findNameSpans, matchName, selectPlausibleMatches } from '../language/names/index.js';
import { tokenizeText } from '../language/tokens.js';

const MIN_SIMILARITY = 0.9;
const MAX_SEARCHED_TOKEN_COUNT = 300;
const POSSESSIVE_PATTERN = /['’]?s$/;

const indexesByContacts = new WeakMap();

function getIndex(contacts, field) {
  if (!indexesByContacts.has(contacts)) indexesByContacts.set(contacts, {});
  const indexes = indexesByContacts.get(contacts);
  indexes[field] ??= createNameIndex([...new Set(contacts.flatMap((contact) => contact[field] || []))]);
  return indexes[field];
}

function selectContacts(contacts, field, matches) {
  const values = new Set(matches.filter(({ similarity }) => similarity >= MIN_SIMILARITY).map(({ value }) => value));
  return contacts.filter((contact) => values.has(contact[field]));
}

const isTitle = (token) => Object.values(VOCABULARIES).some(({ personTitles }) => personTitles.has(token));

/** Returns the contacts whose `field`, `name` or `company`, is what all of `tokens` say. */
export function matchContacts(contacts, field, tokens, options) {
  const text = tokens.flatMap((token) => (field === 'name' && isTitle(token) ? [] : token.raw)).join(' ');
  const matchText = (name) => selectContacts(contacts, field, matchName(getIndex(contacts, field), name, options));
  const matches = matchText(text);
  return matches.length > 0 ? matches : matchText(text.replace(POSSESSIVE_PATTERN, ''));
}

/** Returns the contacts that `tokens` name by person, by company, or by a person followed by their company. */
export function findSubjectContacts(contacts, tokens, options) {
  for (let nameLength = tokens.length; nameLength >= 0; nameLength -= 1) {
    const people = nameLength > 0 ? matchContacts(contacts, 'name', tokens.slice(0, nameLength), options) : contacts;
    const matches =
      nameLength < tokens.length ? matchContacts(people, 'company', tokens.slice(nameLength), options) : people;
    if (matches.length > 0) return matches;
  }
  return [];
}

/** Returns the contacts that `text` mentions by name. A full name does not also mention its namesakes. */
export function findMentionedContacts(contacts, text, { lang }) {
  const tokens = tokenizeText(text).slice(0, MAX_SEARCHED_TOKEN_COUNT);
  const vocabulary = detectVocabulary(tokens, lang);
  const isCommon = (index) =>
    isCommonWord(tokens[index], vocabulary) || NAME_PARTICLES.has(tokens[index].value) || tokens[index].raw.length < 3;
  const spans = findNameSpans(getIndex(contacts, 'name'), tokens, { isCommonWord: isCommon }).filter(
    ({ startIndex, endIndex, matches: [match] }) =>
      match.similarity >= MIN_SIMILARITY &&
      ((match.isComplete && match.wordCount > 1) ||
        tokens.slice(Math.max(0, startIndex - 2), startIndex).some(isTitle) ||
        tokens.slice(startIndex, endIndex).some((token, offset) => !isCommon(startIndex + offset) && !isTitle(token))),
  );
  const isInside = (span, other) =>
    span !== other && other.startIndex <= span.startIndex && other.endIndex >= span.endIndex;
  const matches = spans
    .filter((span) => !spans.some((other) => isInside(span, other)))
    .flatMap((span) => selectPlausibleMatches(span.matches));
  return selectContacts(contacts, 'name', matches);
}

import { formatPhoneNumber, normalizePhoneNumber } from '@roadlark/assistant';
import { buildSearchText, parseSearchTerms } from '@roadlark/assistant/records';
import { CONTACT_FIELDS, CONTACT_FIELD_LENGTHS } from '@roadlark/protocol';
import { z } from 'zod';

// Enough to identify a subscriber whether or not the number has a country code.
const COMPARED_DIGIT_COUNT = 9;

const createTextSchema = (field) => z.string().trim().max(CONTACT_FIELD_LENGTHS[field]);
const extractDigits = (text) => (text ?? '').replace(/\D/g, '');
const listNameWords = (name) =>
  buildSearchText([name])
    .split(/[\s.,-]+/)
    .filter((word) => !/^(dr|prof|)$/.test(word));

/** A national number stays as typed, because the phone's region need not be the contact's. */
const normalizeTypedPhone = (phone) => (/^\+[\d ()./-]+$/.test(phone) && normalizePhoneNumber(phone)) || phone;

/** Validates the form's texts. Empty fields become null, and a card without a person is named after its company. */
export const contactInputSchema = z
  .object({
    ...Object.fromEntries(CONTACT_FIELDS.map((field) => [field, createTextSchema(field).nullish()])),
    email: createTextSchema('email')
      .regex(/^$|^[^\s@]+@[^\s@]+\.[^\s@]+$/, 'contacts:form.emailInvalid')
      .nullish(),
    phone: createTextSchema('phone')
      .regex(/^$|^[+(]*([ ()./-]*\d){3}/, 'contacts:form.phoneInvalid')
      .transform(normalizeTypedPhone)
      .nullish(),
    sharedWithAssistant: z.boolean().default(false),
  })
  .refine(({ name, company }) => name || company, { path: ['name'], message: 'contacts:form.nameRequired' })
  .transform((input) => ({
    ...Object.fromEntries(CONTACT_FIELDS.map((field) => [field, input[field] || null])),
    name: input.name || input.company,
    sharedWithAssistant: input.sharedWithAssistant,
  }));

/** Colleagues share a switchboard, so an equal number counts only together with a common part of the name. */
export function isDuplicateContact(left, right) {
  const [leftWords, rightWords] = [left, right].map(({ name }) => listNameWords(name).sort());
  const [leftDigits, rightDigits] = [left, right].map(({ phone }) => extractDigits(phone).slice(-COMPARED_DIGIT_COUNT));
  return (
    leftWords.join() === rightWords.join() ||
    (Boolean(left.email) && left.email.toLowerCase() === right.email?.toLowerCase()) ||
    (leftDigits !== '' && leftDigits === rightDigits && leftWords.some((word) => rightWords.includes(word)))
  );
}

/** Returns the fields that a merge writes: those that `input` fills differently from `contact`. */
export const listMergedFields = (contact, input) =>
  CONTACT_FIELDS.filter((field) => input[field] && input[field] !== contact[field]);

/** The text starts with the name without its titles, so that it also serves as the sort key. */
export function buildContactSearchText(contact) {
  const fieldTexts = CONTACT_FIELDS.map((field) => contact[field] ?? '');
  return buildSearchText([listNameWords(contact.name).join(' '), ...fieldTexts, extractDigits(contact.phone)]);
}

/** A query of only digits and separators finds a number in any spelling. */
export const parseContactSearch = (query) =>
  /^[\d\s+()/-]+$/.test(query) ? [extractDigits(query).replace(/^0+(?=\d)/, '')] : parseSearchTerms(query);

/** Returns `contacts` as `{ title, data }` sections by the initial letter of their `searchText`. */
export function groupContacts(contacts) {
  const sectionsByTitle = new Map();
  for (const contact of contacts) {
    const title = /^[a-z]/.exec(contact.searchText)?.[0].toUpperCase() ?? '#';
    if (!sectionsByTitle.has(title)) sectionsByTitle.set(title, { title, data: [] });
    sectionsByTitle.get(title).data.push(contact);
  }
  return [...sectionsByTitle.values()];
}

export function getInitials(name) {
  const words = name.split(/\s+/).filter((word) => !word.endsWith('.'));
  const initialWords = words.length > 1 ? [words[0], words.at(-1)] : [words[0] ?? name];
  return initialWords
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();
}

/** Returns the URL that calls, mails or maps the value of a contact's `field`. */
export function buildContactUrl(field, value, platform) {
  if (field === 'email') return `mailto:${encodeURIComponent(value).replace('%40', '@')}`;
  if (field === 'address') return `${platform === 'ios' ? 'maps://' : 'geo:0,0'}?q=${encodeURIComponent(value)}`;
  // A comma makes the dialler pause before an extension.
  const dialledText = value.replace(/^(\+.*)\(0\)/, '$1').replace(/[a-z]+/gi, ',');
  return `tel:${dialledText.replace(/[^\d+,]/g, '').replace(/,+$/, '')}`;
}

export const formatContactField = (contact, field) =>
  field === 'phone' ? formatPhoneNumber(contact.phone ?? '') : (contact[field] ?? '');

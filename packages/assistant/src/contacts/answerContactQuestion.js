import { formatPhoneNumber } from '../cards/phoneNumbers.js';
import { escapeMarkdown } from '../language/markdown.js';
import { parseContactQuestion } from './contactQuestion.js';
import { findAskedContacts } from './turnContacts.js';

const MAX_SPOKEN_CONTACT_COUNT = 2;
const MAX_NAME_WORD_COUNT = 4;

const MESSAGES = {
  en: {
    labels: { role: 'Role', company: 'Company', phone: 'Phone', email: 'Email', address: 'Address' },
    missing: 'not saved',
    manyContacts: (count) => `${count} contacts match. They are on the screen.`,
    notShared: (name) =>
      `No shared contact matches “${name}”. Open the contact and turn on “Share with assistant”, then ask again.`,
  },
  de: {
    labels: { role: 'Funktion', company: 'Firma', phone: 'Telefon', email: 'E-Mail', address: 'Adresse' },
    missing: 'nicht gespeichert',
    manyContacts: (count) => `${count} Kontakte passen. Sie stehen auf dem Bildschirm.`,
    notShared: (name) =>
      `Kein geteilter Kontakt passt zu „${name}“. Öffnen Sie den Kontakt, schalten Sie „Mit Assistent teilen“ ein und fragen Sie erneut.`,
  },
};

// A speech synthesiser would read a group of digits as one large number.
const spellDigits = (phone) => phone.replace(/ /g, ',').replace(/[+\d,](?=\d)/g, '$& ');

function describeContact(contact, fields, { labels, missing }, hasDuplicateName) {
  const heading =
    hasDuplicateName && contact.company && !fields.includes('company')
      ? `${contact.name}, ${contact.company}`
      : contact.name;
  const savedFields = fields.filter((field) => contact[field]);
  const rows = (savedFields.length > 0 ? savedFields : fields).map((field) => {
    const isPhone = field === 'phone' && contact.phone;
    const value = isPhone ? formatPhoneNumber(contact.phone) : (contact[field] || missing).replace(/\s*\n\s*/g, ', ');
    return {
      text: `- ${labels[field]}: ${escapeMarkdown(value)}`,
      speech: `${labels[field]}: ${isPhone ? spellDigits(value) : value}.`,
    };
  });
  return {
    text: `**${escapeMarkdown(heading)}**\n\n${rows.map(({ text }) => text).join('\n')}`,
    speechText: `${heading}. ${rows.map(({ speech }) => speech).join(' ')}`,
  };
}

/** Answers a question about the contacts that the turn carries. Returns null for any other text. */
export function answerContactQuestion({ event: { text, lang, contacts = [] }, context }) {
  const question = parseContactQuestion(text, lang);
  if (!question) return null;
  const { fields, subject, subjectTokens, isExplicit, hasSalesWord } = question;
  const messages = MESSAGES[lang];
  const matches = findAskedContacts(contacts, question, context);
  if (matches.length === 0) {
    const namesSomebody = isExplicit && subject && !hasSalesWord && subjectTokens.length <= MAX_NAME_WORD_COUNT;
    return namesSomebody ? { outcome: 'unsupported', text: messages.notShared(escapeMarkdown(subject)) } : null;
  }
  const answers = matches.map((contact) => describeContact(contact, fields, messages, matches.length > 1));
  const isLongList = matches.length > MAX_SPOKEN_CONTACT_COUNT;
  return {
    text: answers.map((answer) => answer.text).join('\n\n'),
    speechText: isLongList
      ? messages.manyContacts(matches.length)
      : answers.map((answer) => answer.speechText).join(' '),
    context: { contact: matches.length === 1 ? { id: matches[0].id } : undefined },
  };
}

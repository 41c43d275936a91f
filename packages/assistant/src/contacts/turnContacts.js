import { LIMITS } from '@roadlark/protocol';
import { setCustomer } from '../drafts/draftState.js';
import { createNameIndex, findNameSpans } from '../language/names/index.js';
import { tokenizeText } from '../language/tokens.js';
import { findMentionedContacts, findSubjectContacts, matchContacts } from './contactMentions.js';
import { parseContactQuestion } from './contactQuestion.js';

/** Returns the contacts that `question` asks about. A pronoun means the contact of the previous answer. */
export function findAskedContacts(contacts, { subjectTokens, hasSalesWord, isExplicit }, context) {
  // "Number of orders" is a sales question, even with a contact at "Best Orders".
  if (hasSalesWord && !isExplicit)
    return subjectTokens.length > 1 ? matchContacts(contacts, 'name', subjectTokens) : [];
  if (subjectTokens.length > 0) return findSubjectContacts(contacts, subjectTokens, { isSpoken: true });
  return contacts.filter(({ id }) => id === context.contact?.id);
}

/** Removes the draft's contact, and its customer unless the user's own words name that customer in full. */
function unlinkDraft(draft) {
  const { customer, dictatedText } = draft.record;
  const spans = findNameSpans(createNameIndex([customer ?? '']), tokenizeText(dictatedText ?? ''), {
    isCommonWord: () => true,
  });
  const unlinkedDraft = { ...draft, record: { ...draft.record, contactId: null } };
  return spans.some(({ matches }) => matches[0].isComplete) ? unlinkedDraft : setCustomer(unlinkedDraft, null);
}

/**
 * Returns the `contacts` that travel with a turn (undefined for none) and its `context`, without anything that came
 * from a contact outside `sharedContacts`. Keep that array while it is unchanged: its name index is cached.
 */
export function selectTurnContacts(sharedContacts, { text, scenario, lang, context }) {
  const { contact: contactContext, ...nextContext } = context;
  const draftContactId = context.draft?.record.contactId;
  const draftContacts = sharedContacts.filter(({ id }) => id === draftContactId);
  if (draftContactId && draftContacts.length === 0) nextContext.draft = unlinkDraft(context.draft);
  if (sharedContacts.length === 0) return { contacts: undefined, context: nextContext };

  const question = scenario === 'question' && parseContactQuestion(text, lang);
  const askedContacts = question ? findAskedContacts(sharedContacts, question, context) : [];
  const namedContacts =
    askedContacts.length > 0 ? askedContacts : findMentionedContacts(sharedContacts, text, { lang });
  const contacts = [...new Set([...draftContacts, ...namedContacts])].slice(0, LIMITS.contactsPerTurn);
  if (askedContacts.some(({ id }) => id === contactContext?.id)) nextContext.contact = contactContext;
  return { contacts: contacts.length > 0 ? contacts : undefined, context: nextContext };
}

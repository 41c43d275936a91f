import { selectTurnContacts } from '@roadlark/assistant';
import { selectSettings } from '../redux/slices/settingsSlice';

/** Returns the `{ contacts, context }` of `turn`. Without the contacts consent no contact counts as shared. */
export async function selectContactsForTurn({ consent, contacts, select }, turn) {
  const sharedContacts = consent.hasConsents(['contacts']) ? await contacts.getSharedContacts() : [];
  return selectTurnContacts(sharedContacts, { ...turn, lang: select(selectSettings).assistantLang });
}

import { RoadlarkError } from '@roadlark/protocol';
import { and, eq, or, sql } from 'drizzle-orm/sql';
import { buildContactSearchText, parseContactSearch } from '../../domain/contactRules';
import { contacts } from '../tables/contacts';
import { records } from '../tables/records';

const selectContacts = (database, condition) => database.select().from(contacts).where(condition);

/** Returns the first `limit` contacts that match `search`, in alphabetical order. */
export function listContacts(database, { search = '', limit } = {}) {
  const conditions = parseContactSearch(search).map((term) => sql`instr(${contacts.searchText}, ${term}) > 0`);
  return selectContacts(database, and(...conditions))
    .orderBy(contacts.searchText)
    .limit(limit);
}

export const listSharedContacts = (database) => selectContacts(database, eq(contacts.sharedWithAssistant, true));

export const findContact = async (database, id) => (await selectContacts(database, eq(contacts.id, id)))[0] ?? null;

export const countContactsByName = (database, name) =>
  database.$count(contacts, or(eq(contacts.name, name), eq(contacts.company, name)));

export async function upsertContact(database, { id, createdAt, ...fields }) {
  const columns = { ...fields, searchText: buildContactSearchText(fields) };
  await database
    .insert(contacts)
    .values({ ...columns, id, createdAt })
    .onConflictDoUpdate({ target: contacts.id, set: columns });
}

export async function updateContact(transaction, id, fields) {
  const contact = await findContact(transaction, id);
  if (!contact) throw new RoadlarkError('NOT_FOUND', `contact ${id} does not exist`);
  await upsertContact(transaction, { ...contact, ...fields });
}

/** Deletes the contact and moves its records to `successorId`, or unlinks them. */
export async function deleteContact(transaction, id, successorId = null) {
  await transaction.update(records).set({ contactId: successorId }).where(eq(records.contactId, id));
  await transaction.delete(contacts).where(eq(contacts.id, id));
}

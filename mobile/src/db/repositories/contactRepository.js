import { RoadlarkError } from '@roadlark/protocol';
import { eq } from 'drizzle-orm/sql';
import { contacts } from '../tables/contacts';
import { records } from '../tables/records';

export const listContacts = (database) => database.select().from(contacts);

export const listSharedContacts = (database) => listContacts(database).where(eq(contacts.sharedWithAssistant, true));

export const findContact = async (database, id) => (await listContacts(database).where(eq(contacts.id, id)))[0] ?? null;

export const upsertContact = (database, { id, createdAt, ...fields }) =>
  database
    .insert(contacts)
    .values({ ...fields, id, createdAt })
    .onConflictDoUpdate({ target: contacts.id, set: fields });

export async function updateContact(database, id, fields) {
  const rows = await database.update(contacts).set(fields).where(eq(contacts.id, id)).returning({ id: contacts.id });
  if (rows.length === 0) throw new RoadlarkError('NOT_FOUND', `contact ${id} does not exist`);
}

/** Deletes the contact and moves its records to `successorId`, or unlinks them. */
export async function deleteContact(transaction, id, successorId = null) {
  await transaction.update(records).set({ contactId: successorId }).where(eq(records.contactId, id));
  await transaction.delete(contacts).where(eq(contacts.id, id));
}

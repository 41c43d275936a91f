import { and, eq, isNotNull } from 'drizzle-orm/sql';
import { contacts } from '../tables/contacts';
import { records } from '../tables/records';

/** Returns the distinct customer names of the user's records and shared contacts. */
export async function listOwnCustomerNames(database) {
  const sharedCompanies = database
    .select({ name: contacts.company })
    .from(contacts)
    .where(and(eq(contacts.sharedWithAssistant, true), isNotNull(contacts.company)));
  const rows = await database.select({ name: records.customer }).from(records).union(sharedCompanies);
  return rows.map(({ name }) => name);
}

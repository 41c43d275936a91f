import { and, desc, eq, inArray, isNotNull, isNull, or } from 'drizzle-orm/sql';
import { contacts } from '../tables/contacts';
import { records } from '../tables/records';
import { tasks } from '../tables/tasks';

const IS_OPEN = eq(tasks.status, 'open');

/** Returns each customer name that a record, an open task or a contact uses. */
export async function listItemCustomerNames(database) {
  const rows = await database
    .select({ name: records.customer })
    .from(records)
    .union(
      database
        .select({ name: tasks.customer })
        .from(tasks)
        .where(and(IS_OPEN, isNotNull(tasks.customer))),
    )
    .union(database.select({ name: contacts.company }).from(contacts).where(isNotNull(contacts.company)));
  return rows.map(({ name }) => name);
}

/** Returns the newest `recordLimit` reports and offers, the open tasks and the contacts of `names` or `contactId`. */
export async function listCustomerItems(database, { names, contactId, recordLimit }) {
  const isRelatedRecord = or(
    inArray(records.customer, names),
    contactId ? eq(records.contactId, contactId) : undefined,
  );
  const listRecordsOfType = (type) =>
    database
      .select()
      .from(records)
      .where(and(isRelatedRecord, eq(records.type, type)))
      .orderBy(desc(records.date), desc(records.createdAt))
      .limit(recordLimit);
  const contactRecordIds =
    contactId && database.select({ id: records.id }).from(records).where(eq(records.contactId, contactId));
  const isRelatedTask = or(
    inArray(tasks.customer, names),
    contactId ? inArray(tasks.sourceId, contactRecordIds) : undefined,
  );
  return {
    reports: await listRecordsOfType('report'),
    offers: await listRecordsOfType('offer'),
    tasks: await database
      .select()
      .from(tasks)
      .where(and(IS_OPEN, isRelatedTask))
      .orderBy(isNull(tasks.dueAt), tasks.dueAt, tasks.createdAt),
    contacts: await database.select().from(contacts).where(inArray(contacts.company, names)).orderBy(contacts.name),
  };
}

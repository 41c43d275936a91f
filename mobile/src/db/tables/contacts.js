import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const contacts = sqliteTable(
  'contacts',
  {
    id: text().primaryKey(),
    name: text().notNull(),
    company: text(),
    role: text(),
    email: text(),
    phone: text(),
    address: text(),
    sharedWithAssistant: integer({ mode: 'boolean' }).notNull().default(false),
    createdAt: text().notNull(),
    // Starts with the folded name, so it is also the sort key.
    searchText: text().notNull().default(''),
  },
  (table) => [
    index('contacts_search_text').on(table.searchText),
    index('contacts_shared').on(table.sharedWithAssistant, table.company),
  ],
);

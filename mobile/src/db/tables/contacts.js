import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const contacts = sqliteTable('contacts', {
  id: text().primaryKey(),
  name: text().notNull(),
  company: text(),
  role: text(),
  email: text(),
  phone: text(),
  address: text(),
  sharedWithAssistant: integer({ mode: 'boolean' }).notNull().default(false),
  createdAt: text().notNull(),
});

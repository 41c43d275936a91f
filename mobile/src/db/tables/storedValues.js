import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Single JSON values that must survive a restart, such as the open draft. */
export const storedValues = sqliteTable('stored_values', {
  key: text().primaryKey(),
  value: text({ mode: 'json' }).notNull(),
});

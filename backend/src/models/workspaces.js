import { sql } from 'drizzle-orm';
import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { bytea, createdAtColumn, idColumn } from '../core/columns.js';
import { CURRENT_WORKSPACE_SQL } from '../core/rowLevelSecurity.js';

export const workspaces = pgTable('workspaces', {
  id: idColumn(),
  name: text().notNull(),
  currency: text().notNull(),
  timeZone: text().notNull(),
  brandPrimary: text(),
  logoHash: text(),
  createdAt: createdAtColumn(),
});

/** The column that puts a table under row-level security. It defaults to the workspace of the transaction. */
export function workspaceIdColumn({ hasForeignKey = true } = {}) {
  const column = uuid().notNull().default(sql.raw(CURRENT_WORKSPACE_SQL));
  return hasForeignKey ? column.references(() => workspaces.id, { onDelete: 'cascade' }) : column;
}

export const logos = pgTable('logos', {
  workspaceId: workspaceIdColumn().primaryKey(),
  contentType: text().notNull(),
  content: bytea().notNull(),
});

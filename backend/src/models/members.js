import { boolean, foreignKey, index, jsonb, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { createdAtColumn, idColumn, instantColumn } from '../core/columns.js';
import { workspaceIdColumn } from './workspaces.js';

export const members = pgTable(
  'members',
  {
    id: idColumn(),
    workspaceId: workspaceIdColumn(),
    email: text().notNull(),
    name: text().notNull(),
    role: text().notNull(),
    salesScope: jsonb().notNull(),
    isActive: boolean().notNull().default(true),
    passwordHash: text(),
    createdAt: createdAtColumn(),
  },
  (table) => [
    unique('members_workspace_key').on(table.workspaceId, table.id),
    unique('members_email_key').on(table.email, table.workspaceId),
  ],
);

/** Foreign key checks bypass row-level security, so the key includes the workspace. */
export function memberForeignKey(table) {
  return foreignKey({
    name: 'member_fk',
    columns: [table.workspaceId, table.memberId],
    foreignColumns: [members.workspaceId, members.id],
  }).onDelete('cascade');
}

/** An invitation or a password reset. A member has at most one. */
export const passwordLinks = pgTable(
  'password_links',
  {
    memberId: uuid().primaryKey(),
    workspaceId: workspaceIdColumn(),
    tokenHash: text().notNull().unique('password_links_token_key'),
    expiresAt: instantColumn().notNull(),
  },
  (table) => [memberForeignKey(table)],
);

export const webSessions = pgTable(
  'web_sessions',
  {
    tokenHash: text().primaryKey(),
    workspaceId: workspaceIdColumn(),
    memberId: uuid().notNull(),
    expiresAt: instantColumn().notNull(),
  },
  (table) => [memberForeignKey(table), index('web_sessions_member_index').on(table.memberId)],
);

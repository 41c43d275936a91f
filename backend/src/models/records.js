import { date, index, integer, jsonb, numeric, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import { idColumn, instantColumn } from '../core/columns.js';
import { memberForeignKey } from './members.js';
import { workspaceIdColumn } from './workspaces.js';

const decimalColumn = () => numeric({ mode: 'number' });

/** `id` is chosen by the phone and is unique per member; `remoteId` identifies the record in the workspace. */
export const records = pgTable(
  'records',
  {
    remoteId: idColumn(),
    workspaceId: workspaceIdColumn(),
    memberId: uuid().notNull(),
    id: text().notNull(),
    revision: integer().notNull(),
    changeId: text(),
    type: text().notNull(),
    customer: text().notNull(),
    contactId: text(),
    date: date().notNull(),
    title: text().notNull(),
    body: text().notNull(),
    amount: decimalColumn(),
    currency: text(),
    lineItems: jsonb().notNull(),
    discountPercent: decimalColumn(),
    discountAmount: decimalColumn(),
    validUntil: date(),
    // Folded by the backend, so that a search does not depend on the locale of the database.
    searchText: text().notNull(),
    createdAt: instantColumn().notNull(),
    updatedAt: instantColumn().notNull(),
  },
  (table) => [
    memberForeignKey(table),
    unique('records_member_key').on(table.workspaceId, table.memberId, table.id),
    index('records_date_index').on(table.workspaceId, table.date, table.createdAt, table.remoteId),
  ],
);

/** The id of a deleted record, kept so that a late upload cannot restore it. */
export const recordTombstones = pgTable(
  'record_tombstones',
  { workspaceId: workspaceIdColumn(), memberId: uuid().notNull(), id: text().notNull() },
  (table) => [memberForeignKey(table), primaryKey({ columns: [table.workspaceId, table.memberId, table.id] })],
);

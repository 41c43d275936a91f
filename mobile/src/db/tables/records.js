import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const records = sqliteTable(
  'records',
  {
    id: text().primaryKey(),
    type: text({ enum: ['report', 'offer'] }).notNull(),
    customer: text().notNull(),
    contactId: text(),
    date: text().notNull(),
    title: text().notNull(),
    searchText: text().notNull().default(''),
    amount: real(),
    currency: text(),
    discountPercent: real(),
    discountAmount: real(),
    validUntil: text(),
    // `syncFailed` lasts from a change until the workspace acknowledges it.
    status: text({ enum: ['draft', 'filed', 'syncFailed'] }).notNull(),
    remoteId: text(),
    revision: integer().notNull(),
    // The workspace and member that the record belongs to; null for a record that is only on this phone.
    ownerKey: text(),
    createdAt: text().notNull(),
    updatedAt: text().notNull(),
    // The large columns come last, so that SQLite reads a list row without their overflow pages.
    lineItems: text({ mode: 'json' }),
    body: text().notNull(),
    dictatedText: text(),
  },
  (table) => [
    index('records_customer').on(table.customer),
    index('records_date').on(table.date, table.createdAt, table.id, table.type, table.searchText),
    index('records_owner').on(table.ownerKey),
  ],
);

export const activities = sqliteTable(
  'activities',
  {
    id: text().primaryKey(),
    metric: text({ enum: ['visits', 'reports', 'offers'] }).notNull(),
    occurredAt: text().notNull(),
    recordId: text(),
  },
  (table) => [index('activities_occurred_at').on(table.occurredAt), index('activities_record').on(table.recordId)],
);

/** The one unacknowledged change of a record. A later change replaces it and keeps `changeId` and `baseRevision`. */
export const outboxEntries = sqliteTable(
  'outbox_entries',
  {
    recordId: text().primaryKey(),
    ownerKey: text().notNull(),
    operation: text({ enum: ['upsert', 'delete'] }).notNull(),
    revision: integer().notNull(),
    baseRevision: integer().notNull(),
    changeId: text().notNull(),
    attemptCount: integer().notNull(),
    lastAttemptAt: text(),
    // Null while the entry has a `refusal`, which only the user can resolve.
    nextAttemptAt: text(),
    refusal: text({ enum: ['conflict', 'gone', 'rejected'] }),
    // The workspace's version for `conflict`; `{ code, fields }` for `rejected`.
    refusalDetails: text({ mode: 'json' }),
  },
  (table) => [index('outbox_entries_due').on(table.ownerKey, table.nextAttemptAt)],
);

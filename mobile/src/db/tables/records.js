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
    body: text().notNull(),
    amount: real(),
    currency: text(),
    status: text({ enum: ['draft', 'filed', 'syncFailed'] }).notNull(),
    remoteId: text(),
    revision: integer().notNull(),
    ownerKey: text(),
    createdAt: text().notNull(),
    updatedAt: text().notNull(),
  },
  (table) => [index('records_customer').on(table.customer)],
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

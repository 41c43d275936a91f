import { bigserial, boolean, foreignKey, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { idColumn, instantColumn } from '../core/columns.js';
import { workspaceIdColumn } from './workspaces.js';

export const webhooks = pgTable('webhooks', {
  workspaceId: workspaceIdColumn().primaryKey(),
  url: text().notNull(),
  secret: text().notNull(),
  isEnabled: boolean().notNull(),
});

export const webhookDeliveries = pgTable(
  'webhook_deliveries',
  {
    id: idColumn(),
    workspaceId: workspaceIdColumn({ hasForeignKey: false }),
    sequenceNumber: bigserial({ mode: 'number' }),
    // Deliveries with one key are sent in order. It is the record's `remoteId`, or random for a test event.
    orderingKey: uuid().notNull(),
    // The `webhook-id` header: constant across retries, and new for a replay.
    messageId: uuid().notNull().defaultRandom(),
    eventType: text().notNull(),
    customer: text(),
    payload: text().notNull(),
    status: text().notNull().default('pending'),
    // The only job that may attempt the delivery. Scheduling it again makes the previous job a no-op.
    jobId: uuid(),
    attemptCount: integer().notNull().default(0),
    nextAttemptAt: instantColumn(),
    lastAttemptAt: instantColumn(),
    responseStatus: integer(),
    errorCode: text(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [
    foreignKey({ name: 'webhook_fk', columns: [table.workspaceId], foreignColumns: [webhooks.workspaceId] }).onDelete(
      'cascade',
    ),
    index('webhook_deliveries_sequence_index').on(table.workspaceId, table.sequenceNumber),
    index('webhook_deliveries_ordering_index').on(table.workspaceId, table.orderingKey, table.sequenceNumber),
  ],
);

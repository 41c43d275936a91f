import { sql } from 'drizzle-orm';
import {
  bigserial,
  foreignKey,
  index,
  integer,
  json,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { idColumn, instantColumn } from '../core/columns.js';
import { memberForeignKey } from './members.js';
import { workspaceIdColumn } from './workspaces.js';

/** Foreign key checks bypass row-level security, so the key includes the workspace. */
function createParentKey(name, columns, parentTable) {
  return foreignKey({ name, columns, foreignColumns: [parentTable.workspaceId, parentTable.id] }).onDelete('cascade');
}

export const competitors = pgTable(
  'competitors',
  { id: idColumn(), workspaceId: workspaceIdColumn(), name: text().notNull(), keywords: jsonb().notNull() },
  (table) => [
    unique('competitors_workspace_key').on(table.workspaceId, table.id),
    uniqueIndex('competitors_name_index').on(table.workspaceId, sql`lower(${table.name})`),
  ],
);

export const watchSources = pgTable(
  'watch_sources',
  {
    id: idColumn(),
    workspaceId: workspaceIdColumn(),
    competitorId: uuid().notNull(),
    url: text().notNull(),
    hostname: text().notNull(),
    // `{ kind, title, entryCount, priceCount }` of the last document read.
    outline: jsonb(),
    snapshot: json(),
    etag: text(),
    lastModified: text(),
    // The only job that may store a result. It is null while no check is queued or running.
    jobId: uuid(),
    nextCheckAt: instantColumn().notNull(),
    // The end of the host's Retry-After period.
    blockedUntil: instantColumn(),
    lastCheckedAt: instantColumn(),
    failureCount: integer().notNull().default(0),
    errorCode: text(),
    responseStatus: integer(),
  },
  (table) => [
    createParentKey('competitor_fk', [table.workspaceId, table.competitorId], competitors),
    unique('watch_sources_url_key').on(table.workspaceId, table.competitorId, table.url),
  ],
);

export const watchItems = pgTable(
  'watch_items',
  {
    id: idColumn(),
    workspaceId: workspaceIdColumn(),
    sequenceNumber: bigserial({ mode: 'number' }),
    competitorId: uuid().notNull(),
    // No foreign key: an item outlives its source.
    sourceId: uuid().notNull(),
    category: text().notNull(),
    headline: text().notNull(),
    summary: text().notNull(),
    priceList: jsonb(),
    fingerprint: jsonb().notNull(),
    sourceUrl: text().notNull(),
    publishedAt: instantColumn().notNull(),
  },
  (table) => [
    createParentKey('competitor_fk', [table.workspaceId, table.competitorId], competitors),
    unique('watch_items_workspace_key').on(table.workspaceId, table.id),
    index('watch_items_order_index').on(table.workspaceId, table.publishedAt, table.sequenceNumber),
    index('watch_items_competitor_index').on(table.competitorId, table.publishedAt, table.sequenceNumber),
  ],
);

export const watchReads = pgTable(
  'watch_reads',
  { workspaceId: workspaceIdColumn(), memberId: uuid().notNull(), itemId: uuid().notNull() },
  (table) => [
    primaryKey({ name: 'watch_reads_key', columns: [table.memberId, table.itemId] }),
    memberForeignKey(table),
    createParentKey('item_fk', [table.workspaceId, table.itemId], watchItems),
    index('watch_reads_item_index').on(table.itemId),
  ],
);

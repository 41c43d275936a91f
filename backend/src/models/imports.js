import {
  bigint,
  boolean,
  foreignKey,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { bytea, createdAtColumn, idColumn, instantColumn } from '../core/columns.js';
import { memberForeignKey } from './members.js';
import { workspaceIdColumn } from './workspaces.js';

/** `status` runs uploading → uploaded → checking → checked → importing → completed → reverted. */
export const imports = pgTable(
  'imports',
  {
    id: idColumn(),
    workspaceId: workspaceIdColumn(),
    memberId: uuid(),
    fileName: text().notNull(),
    sizeBytes: bigint({ mode: 'number' }).notNull().default(0),
    contentHash: text(),
    status: text().notNull(),
    progressPercent: integer().notNull().default(0),
    // The jobs that have started the current check or import.
    attemptCount: integer().notNull().default(0),
    options: jsonb(),
    summary: jsonb(),
    error: jsonb(),
    dataVersion: integer(),
    replacedRowCount: integer().notNull().default(0),
    isRevertible: boolean().notNull().default(true),
    createdAt: createdAtColumn(),
    updatedAt: createdAtColumn(),
    completedAt: instantColumn(),
  },
  (table) => [unique('imports_workspace_key').on(table.workspaceId, table.id), memberForeignKey(table)],
);

/** The bytes of an uploaded file, until it is imported or discarded. */
export const importChunks = pgTable(
  'import_chunks',
  {
    workspaceId: workspaceIdColumn(),
    importId: uuid().notNull(),
    byteOffset: integer().notNull(),
    content: bytea().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.importId, table.byteOffset] }),
    foreignKey({
      name: 'import_chunks_import_key',
      columns: [table.workspaceId, table.importId],
      foreignColumns: [imports.workspaceId, imports.id],
    }).onDelete('cascade'),
  ],
);

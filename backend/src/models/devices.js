import { boolean, foreignKey, index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { createdAtColumn, idColumn, instantColumn } from '../core/columns.js';
import { memberForeignKey } from './members.js';
import { workspaceIdColumn } from './workspaces.js';

export const pairingCodes = pgTable(
  'pairing_codes',
  {
    id: idColumn(),
    workspaceId: workspaceIdColumn(),
    memberId: uuid().notNull(),
    codeHash: text().notNull().unique('pairing_codes_code_key'),
    expiresAt: instantColumn().notNull(),
    // Null until the code is used.
    deviceName: text(),
  },
  (table) => [memberForeignKey(table)],
);

export const devices = pgTable(
  'devices',
  {
    id: idColumn(),
    workspaceId: workspaceIdColumn(),
    memberId: uuid().notNull(),
    name: text().notNull(),
    createdAt: createdAtColumn(),
    refreshExpiresAt: instantColumn().notNull(),
  },
  (table) => [memberForeignKey(table), unique('devices_workspace_key').on(table.workspaceId, table.id)],
);

/** One session token and one refresh token that were issued together. */
export const tokenPairs = pgTable(
  'token_pairs',
  {
    id: idColumn(),
    workspaceId: workspaceIdColumn(),
    deviceId: uuid().notNull(),
    sessionTokenHash: text().notNull().unique('token_pairs_session_key'),
    // Null once a later pair has been used.
    refreshTokenHash: text().unique('token_pairs_refresh_key'),
    expiresAt: instantColumn().notNull(),
    isUsed: boolean().notNull().default(false),
  },
  (table) => [
    foreignKey({
      name: 'device_fk',
      columns: [table.workspaceId, table.deviceId],
      foreignColumns: [devices.workspaceId, devices.id],
    }).onDelete('cascade'),
    index('token_pairs_device_index').on(table.deviceId),
  ],
);

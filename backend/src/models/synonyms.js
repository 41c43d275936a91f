import { pgTable, text, unique } from 'drizzle-orm/pg-core';
import { idColumn } from '../core/columns.js';
import { workspaceIdColumn } from './workspaces.js';

export const synonyms = pgTable(
  'synonyms',
  {
    id: idColumn(),
    workspaceId: workspaceIdColumn(),
    term: text().notNull(),
    // Computed in JavaScript, because the result of lower() depends on the locale of the database.
    normalizedTerm: text().notNull(),
    field: text().notNull(),
    value: text().notNull(),
  },
  (table) => [unique('synonyms_term_key').on(table.workspaceId, table.normalizedTerm)],
);

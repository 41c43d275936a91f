import bundle from './migrations/migrations';

export const migrationScripts = bundle.journal.entries.map(
  ({ idx }) => bundle.migrations[`m${String(idx).padStart(4, '0')}`],
);

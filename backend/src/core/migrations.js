import { fileURLToPath } from 'node:url';
import { RoadlarkError } from '@roadlark/protocol';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { withSchemaLock } from './connections.js';
import { applyRowLevelSecurity, createApplicationRole, grantSchemaAccess } from './rowLevelSecurity.js';

const MIGRATION_OPTIONS = { migrationsFolder: fileURLToPath(new URL('../../migrations', import.meta.url)) };

/** Drizzle ignores migrations that it does not know, so older code would write to a newer schema. */
async function assertKnownSchema(client) {
  const { rowCount } = await client.query('SELECT FROM drizzle.__drizzle_migrations WHERE created_at > $1', [
    readMigrationFiles(MIGRATION_OPTIONS).at(-1).folderMillis,
  ]);
  if (rowCount === 0) return;
  throw new RoadlarkError(
    'VALIDATION_FAILED',
    'a newer version has migrated the database of DATABASE_URL; run that version or restore an earlier backup',
  );
}

/** Every turn updates a counter; an unlogged table spares it the WAL flush. Drizzle cannot declare one. */
async function disableRateLimitLogging(client) {
  const { rows } = await client.query("SELECT relpersistence FROM pg_class WHERE oid = 'rate_limits'::regclass");
  if (rows[0].relpersistence !== 'u') await client.query('ALTER TABLE rate_limits SET UNLOGGED');
}

/** Applies pending migrations, policies and grants. Returns `{ isSuperuser }` for the role of `databaseUrl`. */
export function migrateDatabase(databaseUrl) {
  return withSchemaLock(databaseUrl, async (client) => {
    const { rows } = await client.query(
      `SELECT current_setting('is_superuser') = 'on' AS "isSuperuser", current_setting('server_encoding') AS encoding`,
    );
    const [{ isSuperuser, encoding }] = rows;
    if (encoding !== 'UTF8') {
      throw new RoadlarkError(
        'VALIDATION_FAILED',
        `DATABASE_URL must name a UTF8 database; its encoding is ${encoding}`,
      );
    }
    await migrate(drizzle(client), MIGRATION_OPTIONS);
    await assertKnownSchema(client);
    await applyRowLevelSecurity(client);
    await disableRateLimitLogging(client);
    if (isSuperuser) {
      await createApplicationRole(client);
      await grantSchemaAccess(client, 'public');
    }
    return { isSuperuser };
  });
}

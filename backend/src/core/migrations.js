import { fileURLToPath } from 'node:url';
import { RoadlarkError } from '@roadlark/protocol';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { withSchemaLock } from './connections.js';
import { applyRowLevelSecurity, createApplicationRole, grantSchemaAccess } from './rowLevelSecurity.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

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
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
    await applyRowLevelSecurity(client);
    await disableRateLimitLogging(client);
    if (isSuperuser) {
      await createApplicationRole(client);
      await grantSchemaAccess(client, 'public');
    }
    return { isSuperuser };
  });
}

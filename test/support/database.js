import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import { setTimeout as delay } from 'node:timers/promises';
import { withOwnerClient } from '../../backend/src/core/connections.js';

const SERVER_URL =
  process.env.DATABASE_URL || `postgres://${encodeURIComponent(userInfo().username)}@127.0.0.1:5432/postgres`;

const buildDatabaseUrl = (databaseName) => Object.assign(new URL(SERVER_URL), { pathname: databaseName }).href;
const createUniqueName = () => `roadlark_test_${randomBytes(6).toString('hex')}`;

/** Runs one statement on a connection of its own, outside the backend's pool, and returns the rows. */
export async function querySql(databaseUrl, statement, values) {
  return (await withOwnerClient(databaseUrl, (client) => client.query(statement, values))).rows;
}

export const queryServer = (statement, values) => querySql(buildDatabaseUrl('postgres'), statement, values);

/** Creates an empty database on the server of `DATABASE_URL`. Returns `{ databaseUrl, dropDatabase }`. */
export async function createTestDatabase({ ownerName } = {}) {
  const name = createUniqueName();
  await queryServer(
    `CREATE DATABASE ${name} ENCODING 'UTF8' TEMPLATE template0 ${ownerName ? `OWNER ${ownerName}` : ''}`,
  );
  return {
    databaseUrl: buildDatabaseUrl(name),
    dropDatabase: () => queryServer(`DROP DATABASE IF EXISTS ${name} WITH (FORCE)`),
  };
}

/** Like `createTestDatabase`, owned by a new login role that has only `attributes`. Requires a superuser. */
export async function createOwnedTestDatabase({ attributes = '' } = {}) {
  const username = createUniqueName();
  const password = randomBytes(16).toString('hex');
  await queryServer(`CREATE ROLE ${username} LOGIN PASSWORD '${password}' ${attributes}`);
  const { databaseUrl, dropDatabase } = await createTestDatabase({ ownerName: username });
  return {
    databaseUrl: Object.assign(new URL(databaseUrl), { username, password }).href,
    dropDatabase: () => dropDatabase().then(() => queryServer(`DROP ROLE ${username}`)),
  };
}

/** Runs `callback` while the test database has lost its connections and refuses new ones. */
export async function withDatabaseOutage(databaseUrl, callback) {
  const name = new URL(databaseUrl).pathname.slice(1);
  await queryServer(`ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
  try {
    await queryServer('SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1', [name]);
    await callback();
  } finally {
    await queryServer(`ALTER DATABASE ${name} ALLOW_CONNECTIONS true`);
  }
}

/**
 * Runs `callback(waitForBlockedSessions)` while a transaction in the workspace holds the locks of `lockSql`.
 * `waitForBlockedSessions(count)` resolves once that many sessions wait for them.
 */
export function withHeldLock({ databaseUrl }, { workspaceId }, lockSql, callback) {
  return withOwnerClient(databaseUrl, async (client) => {
    await client.query(`BEGIN; SET LOCAL app.workspace_id = '${workspaceId}'; ${lockSql}`);
    return callback(async (count = 1) => {
      const statement = 'SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))';
      while ((await client.query(statement)).rowCount < count) await delay(20);
    });
  });
}

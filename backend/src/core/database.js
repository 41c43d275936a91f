import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import { getConnectionOptions, ignoreConnectionErrors, withOwnerClient } from './connections.js';
import { isUuid } from './errors.js';
import { migrateDatabase } from './migrations.js';
import { APPLICATION_ROLE, verifyRowLevelSecurity } from './rowLevelSecurity.js';

const queryBuildersByClient = new WeakMap();

function getQueryBuilder(client) {
  if (!queryBuildersByClient.has(client)) queryBuildersByClient.set(client, drizzle(client, { casing: 'snake_case' }));
  return queryBuildersByClient.get(client);
}

/** Returns a client on which `beginSql` has run, skipping pooled connections that the server has terminated. */
async function beginTransaction(pool, beginSql) {
  for (let attemptCount = 1; ; attemptCount += 1) {
    const client = await pool.connect();
    try {
      await client.query(beginSql);
      return client;
    } catch (error) {
      client.release(error);
      if (attemptCount > pool.options.max) throw error;
    }
  }
}

async function runTransaction(pool, { settingName, settingValue, workspaceId, isSnapshot }, callback) {
  const mode = isSnapshot ? 'ISOLATION LEVEL REPEATABLE READ READ ONLY' : '';
  const client = await beginTransaction(
    pool,
    `BEGIN ${mode}; SET LOCAL app.${settingName} = ${pg.escapeLiteral(settingValue)}`,
  );
  const commitCallbacks = [];
  const transaction = Object.assign(Object.create(getQueryBuilder(client)), {
    workspaceId,
    afterCommit: (commitCallback) => commitCallbacks.push(commitCallback),
  });
  let result;
  let rollbackError;
  try {
    result = await callback(transaction);
    const { command } = await client.query('COMMIT');
    if (command !== 'COMMIT') throw new Error('COMMIT rolled back because callback ignored a failed statement');
  } catch (error) {
    // The timeout covers a connection that is stuck in an unfinished COPY.
    await client.query({ text: 'ROLLBACK', query_timeout: 5000 }).catch((cause) => (rollbackError = cause));
    throw error;
  } finally {
    client.release(rollbackError);
  }
  for (const commitCallback of commitCallbacks) await commitCallback();
  return result;
}

/** Migrates the database, opens the connection pool and verifies that row-level security applies to it. */
export async function openDatabase({ config, logger }) {
  const { isSuperuser } = await migrateDatabase(config.databaseUrl);
  const pool = new pg.Pool({
    ...getConnectionOptions(config.databaseUrl),
    max: config.databasePoolSize,
    options: `-c jit=off -c TimeZone=UTC -c DateStyle=ISO${isSuperuser ? ` -c role=${APPLICATION_ROLE}` : ''}`,
  });
  pool.on('connect', ignoreConnectionErrors);
  pool.on('error', (error) => logger.warn({ error }, 'idle database connection lost'));
  await verifyRowLevelSecurity(pool).catch(async (error) => {
    await pool.end();
    throw error;
  });

  return {
    pool,
    isSuperuser,

    /**
     * Runs `callback(transaction)` in a transaction that sees only the rows of `workspaceId`. `transaction` is a
     * Drizzle instance with `$client` (the pg client), `workspaceId` and `afterCommit(callback)`.
     */
    async withWorkspace(workspaceId, callback, { isSnapshot = false } = {}) {
      if (!isUuid(workspaceId)) throw new TypeError('workspaceId must be a UUID');
      const options = { settingName: 'workspace_id', settingValue: workspaceId, isSnapshot };
      return runTransaction(pool, { ...options, workspaceId: workspaceId.toLowerCase() }, callback);
    },

    /** Runs a read-only `callback(transaction)` that sees only the rows which a lookup policy grants to the setting. */
    withLookup(settingName, settingValue, callback) {
      return runTransaction(pool, { settingName, settingValue, isSnapshot: true }, callback);
    },

    /** Runs a maintenance `statement`, such as `ANALYZE`, that requires table ownership. */
    runAsOwner: (statement) => withOwnerClient(config.databaseUrl, (client) => client.query(statement)),

    close: () => pool.end(),
  };
}

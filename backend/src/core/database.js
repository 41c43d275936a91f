import { setTimeout as delay } from 'node:timers/promises';
import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import { CONNECTION_TIMEOUT_MS, getConnectionOptions, ignoreConnectionErrors, withOwnerClient } from './connections.js';
import { isUuid } from './errors.js';
import { migrateDatabase } from './migrations.js';
import { APPLICATION_ROLE, verifyRowLevelSecurity } from './rowLevelSecurity.js';

const CONNECT_RETRY_DELAY_MS = 100;
// too_many_connections and cannot_connect_now.
const TEMPORARY_REFUSAL_STATES = ['53300', '57P03'];

const queryBuildersByClient = new WeakMap();

function getQueryBuilder(client) {
  if (!queryBuildersByClient.has(client)) queryBuildersByClient.set(client, drizzle(client, { casing: 'snake_case' }));
  return queryBuildersByClient.get(client);
}

/** While PostgreSQL refuses a further connection, waits for that or for a pooled one to become available. */
async function acquireClient(pool) {
  const deadlineMs = performance.now() + CONNECTION_TIMEOUT_MS;
  for (;;) {
    try {
      return await pool.connect();
    } catch (error) {
      if (!TEMPORARY_REFUSAL_STATES.includes(error.code) || performance.now() > deadlineMs) throw error;
      await delay(CONNECT_RETRY_DELAY_MS * (0.5 + Math.random()));
    }
  }
}

/** Returns a client on which `beginSql` has run, skipping pooled connections that the server has terminated. */
async function beginTransaction(pool, beginSql) {
  for (let attemptCount = 1; ; attemptCount += 1) {
    const client = await acquireClient(pool);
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
  const settings = { jit: 'off', TimeZone: 'UTC', DateStyle: 'ISO', ...(isSuperuser && { role: APPLICATION_ROLE }) };
  const pool = new pg.Pool({
    ...getConnectionOptions(config.databaseUrl, settings),
    min: 1,
    max: config.databasePoolSize,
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

    /** Runs one `statement` outside a workspace, where it sees no tenant row. */
    async query(statement) {
      const client = await acquireClient(pool);
      try {
        const result = await client.query(statement);
        client.release();
        return result;
      } catch (error) {
        client.release(error);
        throw error;
      }
    },

    /** Runs a maintenance `statement`, such as `ANALYZE`, that requires table ownership. */
    runAsOwner: (statement) => withOwnerClient(config.databaseUrl, (client) => client.query(statement)),

    close: () => pool.end(),
  };
}

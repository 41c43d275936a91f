import pg from 'pg';

export const CONNECTION_TIMEOUT_MS = 10_000;

const KEEP_ALIVE_DELAY_MS = 30_000;
const SCHEMA_LOCK_KEY = 7_262_352_751;
// By default PostgreSQL holds the transaction and locks of a vanished host for over two hours.
const KEEP_ALIVE_SETTINGS = { tcp_keepalives_idle: 15, tcp_keepalives_interval: 5, tcp_keepalives_count: 3 };
// Connection exception, transaction rollback, insufficient resources and operator intervention.
const TRANSIENT_SQL_STATE = /^(08|40|53|57)/;

const types = {
  // pg would convert a `date` to midnight in the time zone of the process.
  getTypeParser: (oid, format) => (oid === pg.types.builtins.DATE ? String : pg.types.getTypeParser(oid, format)),
};

/** Returns the pg options for `databaseUrl`. `settings` holds PostgreSQL parameters for the session. */
export function getConnectionOptions(databaseUrl, settings) {
  const settingEntries = Object.entries({ ...KEEP_ALIVE_SETTINGS, ...settings });
  return {
    connectionString: databaseUrl,
    application_name: 'roadlark',
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    options: settingEntries.map(([name, value]) => `-c ${name}=${value}`).join(' '),
    types,
  };
}

/** Returns whether a retry can succeed. pg reports a lost connection as a plain `Error`, which Drizzle wraps. */
export function isTransientError(error) {
  const cause = error.cause ?? error;
  if (cause instanceof pg.DatabaseError) return cause.severity === 'FATAL' || TRANSIENT_SQL_STATE.test(cause.code);
  return ['Error', 'AggregateError'].includes(cause.name);
}

/** A lost connection also rejects the running or next query, which is where callers handle it. */
export function ignoreConnectionErrors(client) {
  return client.on('error', () => {});
}

/** Runs `callback(client)` on a connection of its own, as the role of `databaseUrl`. */
export async function withOwnerClient(databaseUrl, callback) {
  const client = ignoreConnectionErrors(new pg.Client(getConnectionOptions(databaseUrl)));
  await client.connect();
  try {
    return await callback(client);
  } finally {
    await client.end();
  }
}

/** Like `withOwnerClient`, while no other process changes the schema. Closing the connection releases the lock. */
export function withSchemaLock(databaseUrl, callback) {
  return withOwnerClient(databaseUrl, async (client) => {
    await client.query('SELECT pg_advisory_lock($1)', [SCHEMA_LOCK_KEY]);
    return callback(client);
  });
}

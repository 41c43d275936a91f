import { once } from 'node:events';
import { createServer } from 'node:net';
import { loadConfig } from '../../backend/src/core/config.js';
import { createLogger } from '../../backend/src/core/logger.js';
import { startBackend } from '../../backend/src/startBackend.js';
import { createTestDatabase } from './database.js';

export async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** Returns a clock that follows the system clock and that `advance(durationMs)` moves forward. */
export function createOffsetClock() {
  let offsetMs = 0;
  return { now: () => new Date(Date.now() + offsetMs), advance: (durationMs) => (offsetMs += durationMs) };
}

/**
 * Starts a backend in this process, on a temporary database unless `databaseUrl` names one. `env` adds
 * configuration variables; other options go to `startBackend`.
 */
export async function startTestBackend({ env, databaseUrl, ...options } = {}) {
  const database = databaseUrl ? { databaseUrl } : await createTestDatabase();
  const port = env?.PORT ?? String(await findFreePort());
  const origin = `http://127.0.0.1:${port}`;
  const variables = {
    DATABASE_URL: database.databaseUrl,
    PUBLIC_URL: origin,
    PORT: port,
    DATABASE_POOL_SIZE: '4',
    ...env,
  };
  const logLines = [];
  const logger = createLogger({ level: 'debug', destination: { write: (line) => logLines.push(line) } });
  try {
    const { dependencies, stop } = await startBackend({ config: loadConfig(variables), logger, ...options });
    return {
      origin,
      databaseUrl: database.databaseUrl,
      dependencies,
      logLines,
      stop: () => stop().finally(database.dropDatabase),
    };
  } catch (error) {
    await database.dropDatabase?.();
    throw error;
  }
}

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { loadConfig } from '../../backend/src/core/config.js';
import { openDependencies } from '../../backend/src/dependencies.js';
import { findFreePort } from './backend.js';
import { createTestDatabase } from './database.js';

const SERVER_PATH = fileURLToPath(new URL('../../backend/src/server.js', import.meta.url));

async function spawnServer(env, nodeArguments, handleLogLine) {
  const child = spawn(process.execPath, nodeArguments, { env, stdio: ['ignore', 'pipe', 'pipe'] });
  const closed = once(child, 'close');
  child.stderr.pipe(process.stderr);
  createInterface({ input: child.stderr }).on('line', handleLogLine);
  const port = await new Promise((resolve, reject) => {
    closed.then(([exitCode]) => reject(new Error(`the server exited with status ${exitCode}`)));
    createInterface({ input: child.stdout }).on('line', (line) => {
      handleLogLine(line);
      if (line.includes('"msg":"listening"')) resolve(JSON.parse(line).port);
    });
  });
  return {
    port,
    origin: `http://127.0.0.1:${port}`,
    isRunning: () => child.exitCode === null && child.signalCode === null,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await closed;
    },
  };
}

/**
 * Creates a temporary database for server processes, which `startProcess` starts with `variables`. `dependencies`
 * belongs to the calling process and runs no worker. `origin` is the public address, where `port` of
 * `startProcess` or a load balancer can listen.
 */
export async function createBackendCluster(variables) {
  const { databaseUrl, dropDatabase } = await createTestDatabase();
  const publicPort = await findFreePort();
  const origin = `http://127.0.0.1:${publicPort}`;
  const postgresEntries = Object.entries(process.env).filter(([name]) => /^(PG|USER$|HOME$)/.test(name));
  const env = { ...Object.fromEntries(postgresEntries), DATABASE_URL: databaseUrl, PUBLIC_URL: origin, ...variables };
  const config = loadConfig({ ...env, LOG_LEVEL: 'silent' });
  const { dependencies, closeDependencies } = await openDependencies({ config });
  const servers = [];
  const logLines = [];
  return {
    origin,
    publicPort,
    databaseUrl,
    dependencies,
    env,
    logLines,

    async startProcess({ port = publicPort, nodeArguments = [SERVER_PATH] } = {}) {
      const server = await spawnServer({ ...env, PORT: port }, nodeArguments, (line) => logLines.push(line));
      servers.push(server);
      return server;
    },

    async stop() {
      await Promise.all(servers.map((server) => server.stop('SIGKILL')));
      await closeDependencies().finally(dropDatabase);
    },
  };
}

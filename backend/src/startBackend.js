import { once } from 'node:events';
import { createServer } from 'node:http';
import { fileURLToPath } from 'node:url';
import { createApp } from './api/createApp.js';
import { attachSocketServer } from './api/socket/socketServer.js';
import { createLanguageModelClient } from './clients/languageModelClient.js';
import { createOutboundClient } from './clients/outboundClient.js';
import { createTranscriptionClient } from './clients/transcriptionClient.js';
import { openDependencies } from './dependencies.js';
import { startWorkers } from './workers/index.js';

const WEB_DIRECTORY = fileURLToPath(new URL('../../web/dist', import.meta.url));
const DRAIN_TIMEOUT_MS = 10_000;
const DRAIN_POLL_INTERVAL_MS = 50;
// Long enough to upload a sales file of the maximum size.
const REQUEST_TIMEOUT_MS = 60 * 60_000;
// Longer than the idle timeout of common reverse proxies, which would otherwise reuse a closing connection.
const KEEP_ALIVE_TIMEOUT_MS = 130_000;

function createClients({ config, logger }) {
  return {
    outbound: createOutboundClient(),
    languageModel: config.languageModel && createLanguageModelClient({ ...config.languageModel, logger }),
    transcription: createTranscriptionClient({ config, logger }),
  };
}

/** Stops accepting connections and gives running requests `DRAIN_TIMEOUT_MS` to finish. */
async function drainServer(server) {
  const closed = new Promise((resolve) => server.close(resolve));
  const idleTimer = setInterval(() => server.closeIdleConnections(), DRAIN_POLL_INTERVAL_MS);
  const deadlineTimer = setTimeout(() => server.closeAllConnections(), DRAIN_TIMEOUT_MS);
  await closed;
  clearInterval(idleTimer);
  clearTimeout(deadlineTimer);
}

/**
 * Starts the API, the socket, the workers and the web workspace. `clients`, `clock` and `logger` replace the
 * defaults; `allowedOrigins` lists the browser origins that may call the phone routes.
 * Returns `{ dependencies, port, stop }`.
 */
export async function startBackend({ allowedOrigins = [], webDirectory = WEB_DIRECTORY, clients, ...options }) {
  const { dependencies, closeDependencies } = await openDependencies(options);
  dependencies.clients = { ...createClients(dependencies), ...clients };
  const server = createServer({ requestTimeout: REQUEST_TIMEOUT_MS, keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS });
  const socketServer = attachSocketServer(server, dependencies);
  let stopped;

  async function releaseResources() {
    socketServer.close();
    await drainServer(server);
    await closeDependencies();
  }

  try {
    server.on('request', createApp(dependencies, { allowedOrigins, webDirectory }));
    await startWorkers(dependencies);
    await once(server.listen(options.config.port, options.config.host), 'listening');
  } catch (error) {
    await releaseResources();
    throw error;
  }
  return { dependencies, port: server.address().port, stop: () => (stopped ??= releaseResources()) };
}

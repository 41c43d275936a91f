import { LIMITS, SOCKET_CLOSE_UNAUTHORIZED, SOCKET_PATH } from '@roadlark/protocol';
import pLimit from 'p-limit';
import { WebSocketServer } from 'ws';
import { authenticatePhone } from '../../services/phoneSessionService.js';
import { createCatalogPreloader } from '../../services/sales/catalogPreloader.js';
import { requireWorkspace } from '../../services/workspaceService.js';
import { readBearerToken } from '../guards.js';
import { CLOSE_GOING_AWAY, CLOSE_TRY_AGAIN, createConnection } from './connection.js';
import { createSocketRegistry } from './socketRegistry.js';

const HEARTBEAT_INTERVAL_MS = 30_000;
const CLOSE_TIMEOUT_MS = 2000;
// A frame over the limit gets an `error` event up to this size; beyond it, ws closes the socket with 1009.
const MAX_PAYLOAD_BYTES = 4 * LIMITS.socketFrameBytes;

const readProtocolToken = (request) => request.headers['sec-websocket-protocol']?.match(/^bearer, ?(\S+)$/)?.[1];

/** Serves the assistant socket on `httpServer`. Returns `{ close }`. */
export function attachSocketServer(httpServer, dependencies) {
  const registry = createSocketRegistry(dependencies);
  const catalogPreloader = createCatalogPreloader(dependencies);
  for (const topic of ['rollupsBuilt', 'synonymsChanged']) {
    dependencies.eventBus.subscribe(topic, ({ workspaceId }) => {
      for (const { auth } of registry.listConnections(workspaceId)) catalogPreloader.preloadCatalog(auth);
    });
  }
  // After a restart all phones reconnect at once. Unlimited, they would time out waiting for the pool.
  const limitAuthentication = pLimit(dependencies.config.databasePoolSize);
  const server = new WebSocketServer({
    noServer: true,
    path: SOCKET_PATH,
    clientTracking: false,
    maxPayload: MAX_PAYLOAD_BYTES,
    closeTimeout: CLOSE_TIMEOUT_MS,
    handleProtocols: (protocols) => protocols.has('bearer') && 'bearer',
  });

  async function authenticateSocket(socket, request) {
    const knownChangeCount = registry.getChangeCount();
    const auth = await authenticatePhone(dependencies, readBearerToken(request) ?? readProtocolToken(request));
    if (!auth) {
      socket.close(SOCKET_CLOSE_UNAUTHORIZED);
      return;
    }
    const workspace = await requireWorkspace(dependencies, auth.workspaceId);
    if (!httpServer.listening) socket.close(CLOSE_GOING_AWAY);
    if (socket.readyState !== socket.OPEN) return;
    const connection = createConnection(dependencies, socket, auth);
    registry.addConnection(connection, { workspace, knownChangeCount });
    socket.on('close', () => registry.removeConnection(connection));
    catalogPreloader.preloadCatalog(auth);
  }

  // The handshake completes before authentication because clients can read a close code but not an HTTP status.
  function acceptSocket(socket, request) {
    socket.on('error', (error) => dependencies.logger.debug({ error }, 'socket error'));
    socket.pause();
    limitAuthentication(authenticateSocket, socket, request)
      .catch((error) => {
        dependencies.logger.error({ error }, 'socket authentication failed');
        socket.close(CLOSE_TRY_AGAIN);
      })
      .finally(() => socket.resume());
  }

  httpServer.on('upgrade', (request, stream, head) => server.handleUpgrade(request, stream, head, acceptSocket));
  const heartbeatTimer = setInterval(() => {
    for (const connection of registry.listAllConnections()) connection.sendHeartbeat();
  }, HEARTBEAT_INTERVAL_MS);

  return {
    close() {
      clearInterval(heartbeatTimer);
      catalogPreloader.close();
      server.close();
      for (const connection of registry.listAllConnections()) connection.close(CLOSE_GOING_AWAY);
    },
  };
}

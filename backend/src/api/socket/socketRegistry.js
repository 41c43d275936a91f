import { SOCKET_CLOSE_UNAUTHORIZED } from '@roadlark/protocol';
import pLimit from 'p-limit';
import { listDeviceAuths } from '../../repositories/deviceRepository.js';
import { getWorkspace } from '../../repositories/workspaceRepository.js';
import { buildWorkspaceProfile } from '../../services/workspaceService.js';
import { CLOSE_TRY_AGAIN } from './connection.js';

/** Keeps the access, scope and profile of open connections current, so that a turn needs no credential lookup. */
export function createSocketRegistry({ config, database, eventBus, logger }) {
  const connectionsByWorkspace = new Map();
  // Concurrent reloads could apply an older scope after a newer one.
  const serializeReload = pLimit(1);
  let changeCount = 0;

  const listConnections = (workspaceId) => [...(connectionsByWorkspace.get(workspaceId) ?? [])];

  function sendProfile(connection, workspace) {
    const profile = buildWorkspaceProfile(config, workspace, connection.auth);
    connection.sendEvent({ type: 'workspace_updated', replyTo: null, workspace: profile });
  }

  async function reloadConnections(transaction, connections) {
    const workspace = await getWorkspace(transaction);
    const auths = await listDeviceAuths(
      transaction,
      connections.map(({ auth }) => auth.deviceId),
    );
    const authsByDeviceId = new Map(auths.map((auth) => [auth.deviceId, auth]));
    for (const connection of connections) {
      const auth = authsByDeviceId.get(connection.auth.deviceId);
      if (auth) {
        connection.auth = auth;
        sendProfile(connection, workspace);
      } else {
        connection.close(SOCKET_CLOSE_UNAUTHORIZED);
      }
    }
  }

  async function scheduleReload({ workspaceId, memberId, deviceId }) {
    const connections = listConnections(workspaceId).filter(
      ({ auth }) => (!memberId || auth.memberId === memberId) && (!deviceId || auth.deviceId === deviceId),
    );
    if (connections.length === 0) return;
    const reload = serializeReload(() =>
      database.withWorkspace(workspaceId, (transaction) => reloadConnections(transaction, connections)),
    ).catch((error) => {
      logger.warn({ error }, 'closing sockets whose access could not be verified');
      for (const connection of connections) connection.close(CLOSE_TRY_AGAIN);
    });
    for (const connection of connections) connection.pendingReload = reload;
    await reload;
  }

  for (const topic of ['deviceRevoked', 'memberChanged', 'workspaceChanged']) {
    eventBus.subscribe(topic, (change) => {
      changeCount += 1;
      return scheduleReload(change);
    });
  }
  eventBus.subscribe('reconnected', () => {
    changeCount += 1;
    return Promise.all([...connectionsByWorkspace.keys()].map((workspaceId) => scheduleReload({ workspaceId })));
  });
  eventBus.subscribe('phoneEvent', ({ workspaceId, event }) => {
    for (const connection of listConnections(workspaceId)) connection.sendEvent({ ...event, replyTo: null });
  });

  return {
    listConnections,
    getChangeCount: () => changeCount,

    /** `knownChangeCount` is the value from before authentication; a change since then may concern `connection`. */
    addConnection(connection, { workspace, knownChangeCount }) {
      const { workspaceId, deviceId } = connection.auth;
      if (!connectionsByWorkspace.has(workspaceId)) connectionsByWorkspace.set(workspaceId, new Set());
      connectionsByWorkspace.get(workspaceId).add(connection);
      // The profile must precede the first pong, on which the phone checks consent and sends its queue.
      sendProfile(connection, workspace);
      if (knownChangeCount !== changeCount) scheduleReload({ workspaceId, deviceId });
    },

    removeConnection: (connection) => connectionsByWorkspace.get(connection.auth.workspaceId).delete(connection),

    listAllConnections: () => [...connectionsByWorkspace.keys()].flatMap(listConnections),
  };
}

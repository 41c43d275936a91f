import { SOCKET_CLOSE_UNAUTHORIZED } from '@roadlark/protocol';
import { createFrameHandler } from './frameHandler.js';

export const CLOSE_GOING_AWAY = 1001;
export const CLOSE_TRY_AGAIN = 1013;

const MAX_BUFFERED_BYTES = 16 * 1024 * 1024;

/**
 * Serves one authenticated `socket`. When the member changes, the socket registry replaces `auth`; turns wait for
 * `pendingReload` so that none starts with an outdated scope.
 */
export function createConnection(dependencies, socket, auth) {
  const getRemainingMs = () => auth.expiresAt - dependencies.clock.now();
  const isOpen = () => socket.readyState === socket.OPEN;
  let hasResponded = true;

  const connection = {
    auth,
    pendingReload: null,

    sendEvent(event) {
      if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
      else if (isOpen()) socket.send(JSON.stringify(event));
    },

    /** Terminates the socket if the client has sent nothing since the previous call. */
    sendHeartbeat() {
      if (hasResponded) socket.ping();
      else socket.terminate();
      hasResponded = false;
    },

    close(code) {
      socket.close(code);
      frameHandler.close();
    },
  };

  const frameHandler = createFrameHandler(dependencies, connection);
  const expiryTimer = setTimeout(() => connection.close(SOCKET_CLOSE_UNAUTHORIZED), getRemainingMs());

  socket.on('pong', () => (hasResponded = true));
  socket.on('message', (data) => {
    hasResponded = true;
    if (getRemainingMs() <= 0) connection.close(SOCKET_CLOSE_UNAUTHORIZED);
    else if (isOpen()) frameHandler.handleFrame(data);
  });
  socket.on('close', () => {
    clearTimeout(expiryTimer);
    frameHandler.close();
  });
  return connection;
}

import { RoadlarkError, SOCKET_CLOSE_UNAUTHORIZED } from '@roadlark/protocol';
import { createPendingTurns } from './pendingTurns';
import { openSocketConnection } from './socketConnection';

const BASE_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;
// A longer send queue would delay the heartbeat on a slow link, and Android closes a socket whose queue exceeds 16 MB.
const MAX_UNCONFIRMED_CHUNK_COUNT = 10;

/** Doubles from `BASE_DELAY_MS` to `MAX_DELAY_MS`, with jitter so that phones do not return to a server together. */
function computeReconnectDelayMs(failureCount) {
  return Math.min(BASE_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS) * (0.5 + Math.random() / 2);
}

/**
 * Keeps a socket to `url` open until `close()`. The status is `connecting` until the server answers (`online`) or an
 * attempt fails (`offline`). `onPush` receives the events that answer no turn.
 */
export function createSocketClient({ createSocket, url, session, onStatusChange, onPush }) {
  const pendingTurns = createPendingTurns((event) => connection?.sendEvent(event));
  let statusResolvers = [];
  let status;
  let connection = null;
  let retryTimer = null;
  let failureCount = 0;
  let isClosed = false;

  function setStatus(nextStatus) {
    status = nextStatus;
    onStatusChange(status);
    if (status !== 'online') pendingTurns.rejectAll('OFFLINE');
    if (status === 'connecting') return;
    statusResolvers.forEach((resolve) => resolve());
    statusResolvers = [];
  }

  function scheduleRetry() {
    if (isClosed) return;
    failureCount += 1;
    retryTimer = setTimeout(openConnection, computeReconnectDelayMs(failureCount));
    setStatus('offline');
  }

  function handleClose(code, token, isRefreshedToken) {
    connection = null;
    const wasOnline = status === 'online';
    if (code !== SOCKET_CLOSE_UNAUTHORIZED || (isRefreshedToken && !wasOnline)) return scheduleRetry();
    if (wasOnline) setStatus('connecting');
    return session.refreshTokens(token).then(() => openConnection({ isRefreshedToken: true }), scheduleRetry);
  }

  async function openConnection({ isRefreshedToken = false } = {}) {
    clearTimeout(retryTimer);
    retryTimer = null;
    try {
      const token = !isClosed && (await session.getSessionToken());
      if (isClosed) return;
      connection = openSocketConnection({
        createSocket,
        url,
        token,
        onReady() {
          failureCount = 0;
          setStatus('online');
        },
        onEvent: (event) => (event.replyTo ? pendingTurns.handleEvent(event) : onPush(event)),
        onClose: (code) => handleClose(code, token, isRefreshedToken),
      });
    } catch {
      scheduleRetry();
    }
  }

  async function sendRemainingChunks(turn, firstEvent, readNextChunk) {
    for (let event = firstEvent; !event.isFinal;) {
      event = { ...firstEvent, ...(await readNextChunk()) };
      if (!turn.isPending()) return;
      turn.restartTimeout();
      connection.sendEvent(event);
      if (event.chunkIndex % MAX_UNCONFIRMED_CHUNK_COUNT === 0) await connection.sendPing();
    }
  }

  setStatus('connecting');
  openConnection();
  return {
    /** Sends `event` and resolves with its terminal event. Rejects with `OFFLINE`, `TIMEOUT` or `CANCELLED`. */
    async sendTurn(event, { readNextChunk, ...options }) {
      if (status !== 'online') throw new RoadlarkError('OFFLINE', `socket status is ${status}`);
      const turn = pendingTurns.addTurn(event, options);
      connection.sendEvent(event);
      // Detects a half-open socket within the heartbeat's response timeout.
      connection.sendPing();
      if (readNextChunk) sendRemainingChunks(turn, event, readNextChunk).catch(() => turn.cancelTurn('INTERNAL_ERROR'));
      return turn.result;
    },
    waitUntilSettled: () => status === 'connecting' && new Promise((resolve) => statusResolvers.push(resolve)),
    /** Skips the backoff delay, or probes an open socket. */
    retryNow: () => (retryTimer ? openConnection() : connection?.sendPing()),
    close() {
      isClosed = true;
      clearTimeout(retryTimer);
      retryTimer = null;
      connection?.close();
      connection = null;
      setStatus('offline');
    },
  };
}

import { serverEventSchema } from '@roadlark/protocol';

const HEARTBEAT_INTERVAL_MS = 20_000;
const RESPONSE_TIMEOUT_MS = 8000;

function parseFrame(data) {
  try {
    return JSON.parse(data) ?? {};
  } catch {
    return {};
  }
}

/**
 * Opens one socket with a JSON heartbeat. `onReady` fires when the server first answers. `onClose(code)` fires once,
 * for a close or a missed heartbeat, and not after `close()`.
 */
export function openSocketConnection({ createSocket, url, token, onReady, onEvent, onClose }) {
  const socket = createSocket(url, token);
  const pongResolvers = [];
  let isOpen = false;
  let isReady = false;
  let heartbeatTimer;
  let responseTimer = setTimeout(handleClose, RESPONSE_TIMEOUT_MS);

  const sendEvent = (event) => isOpen && socket.send(JSON.stringify(event));

  function closeSocket() {
    isOpen = false;
    clearTimeout(heartbeatTimer);
    clearTimeout(responseTimer);
    for (const resolve of pongResolvers.splice(0)) resolve();
    socket.onmessage = null;
    socket.onclose = null;
    // Android ignores close() while connecting and opens the socket anyway.
    socket.onopen = () => socket.close();
    socket.close();
  }

  function handleClose(closeEvent) {
    closeSocket();
    onClose(closeEvent?.code);
  }

  /** Resolves when the server has received every earlier frame, or when the socket closes. */
  async function sendPing() {
    if (!isOpen) return;
    responseTimer ??= setTimeout(handleClose, RESPONSE_TIMEOUT_MS);
    sendEvent({ type: 'ping' });
    await new Promise((resolve) => pongResolvers.push(resolve));
  }

  function handleMessage({ data }) {
    clearTimeout(responseTimer);
    clearTimeout(heartbeatTimer);
    responseTimer = null;
    heartbeatTimer = setTimeout(sendPing, HEARTBEAT_INTERVAL_MS);
    const frame = parseFrame(data);
    if (frame.type === 'pong') pongResolvers.shift()?.();
    const { data: serverEvent } = serverEventSchema.safeParse(frame);
    if (serverEvent) onEvent(serverEvent);
    else if (frame.replyTo && serverEventSchema.options.some(({ shape }) => shape.type.value === frame.type)) {
      onEvent({
        type: 'error',
        replyTo: frame.replyTo,
        code: 'INTERNAL_ERROR',
        message: `invalid ${frame.type} event`,
      });
    }
    if (!isReady && isOpen) {
      isReady = true;
      onReady();
    }
  }

  socket.onopen = () => {
    isOpen = true;
    sendPing();
  };
  socket.onmessage = handleMessage;
  socket.onclose = handleClose;
  // Every error is followed by a close event.
  socket.onerror = () => {};
  return { sendEvent, sendPing, close: closeSocket };
}

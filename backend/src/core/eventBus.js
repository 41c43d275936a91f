import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { getConnectionOptions, ignoreConnectionErrors } from './connections.js';

const CHANNEL = 'roadlark_events';
const RECONNECT_DELAY_MS = 500;
const HEALTH_CHECK_INTERVAL_MS = 15_000;

/**
 * Delivers events to the subscribers of every process through LISTEN/NOTIFY. After a lost connection it emits
 * `reconnected`, because notifications sent meanwhile are gone.
 */
export async function openEventBus({ config, logger }) {
  const processId = randomUUID();
  const handlersByTopic = new Map();
  let listener;
  let reconnectTimer;
  let isClosed = false;

  async function dispatchEvent(topic, payload) {
    const results = await Promise.allSettled(
      [...(handlersByTopic.get(topic) ?? [])].map(async (handler) => handler(payload)),
    );
    for (const { status, reason } of results) {
      if (status === 'rejected') logger.error({ error: reason, topic }, 'event handler failed');
    }
  }

  async function handleNotification(notification) {
    const { senderId, topic, payload } = JSON.parse(notification.payload);
    if (senderId !== processId) await dispatchEvent(topic, payload);
  }

  async function connectListener() {
    const options = { ...getConnectionOptions(config.databaseUrl), query_timeout: HEALTH_CHECK_INTERVAL_MS };
    const client = ignoreConnectionErrors(new pg.Client(options));
    listener = client;
    client.on('notification', (notification) =>
      handleNotification(notification).catch((error) => logger.error({ error }, 'malformed notification')),
    );
    try {
      await client.connect();
      await client.query(`LISTEN ${CHANNEL}`);
    } catch (error) {
      await client.end();
      throw error;
    }
    client.once('end', () => {
      if (!isClosed) logger.warn('event listener connection lost');
      scheduleReconnect();
    });
  }

  function scheduleReconnect() {
    if (isClosed) return;
    reconnectTimer = setTimeout(
      () => connectListener().then(() => dispatchEvent('reconnected', {}), scheduleReconnect),
      RECONNECT_DELAY_MS,
    );
  }

  await connectListener();
  // A connection that only listens never notices that its peer is gone.
  const healthCheckTimer = setInterval(() => {
    const client = listener;
    client.query('SELECT 1').catch(() => client.end());
  }, HEALTH_CHECK_INTERVAL_MS);

  return {
    /** Delivers `{ workspaceId, ...fields }` when `transaction` commits. PostgreSQL limits it to 8,000 bytes. */
    async publish(transaction, topic, fields = {}) {
      const payload = { ...fields, workspaceId: transaction.workspaceId };
      const message = JSON.stringify({ senderId: processId, topic, payload });
      await transaction.$client.query('SELECT pg_notify($1, $2)', [CHANNEL, message]);
      transaction.afterCommit(() => dispatchEvent(topic, payload));
    },

    /** Returns a function that removes the subscription. */
    subscribe(topic, handler) {
      if (!handlersByTopic.has(topic)) handlersByTopic.set(topic, new Set());
      handlersByTopic.get(topic).add(handler);
      return () => handlersByTopic.get(topic).delete(handler);
    },

    async close() {
      isClosed = true;
      clearTimeout(reconnectTimer);
      clearInterval(healthCheckTimer);
      await listener.end();
    },
  };
}

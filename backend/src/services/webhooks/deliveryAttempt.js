import { lockKey } from '../../repositories/advisoryLocks.js';
import {
  getDelivery,
  getWebhook,
  listDeliveryReferences,
  updateDelivery,
} from '../../repositories/webhookRepository.js';
import { TEST_EVENT_TYPE, scheduleDelivery } from './deliveryQueue.js';
import { createSignedHeaders } from './webhookSignature.js';

const MINUTE = 60;
const HOUR = 60 * MINUTE;
const RETRY_DELAYS_SECONDS = [5, MINUTE, 5 * MINUTE, 30 * MINUTE, 2 * HOUR, 6 * HOUR, 16 * HOUR, 24 * HOUR, 24 * HOUR];

async function getFirstPendingId(transaction, orderingKey) {
  const [firstPending] = await listDeliveryReferences(transaction, { orderingKey, status: 'pending' });
  return firstPending?.id;
}

/** Returns the delivery under the lock of its ordering key, or null when `jobId` is no longer its job. */
async function lockDelivery(transaction, { deliveryId, jobId }) {
  const unlockedDelivery = await getDelivery(transaction, deliveryId);
  if (!unlockedDelivery) return null;
  await lockKey(transaction, unlockedDelivery.orderingKey);
  const delivery = await getDelivery(transaction, deliveryId);
  return delivery?.jobId === jobId ? delivery : null;
}

/** A delivery that is skipped here is scheduled again when its predecessor ends or the webhook is enabled. */
async function prepareAttempt(transaction, job) {
  const delivery = await lockDelivery(transaction, job);
  if (!delivery || (await getFirstPendingId(transaction, delivery.orderingKey)) !== delivery.id) return null;
  const webhook = await getWebhook(transaction);
  return webhook && (webhook.isEnabled || delivery.eventType === TEST_EVENT_TYPE) ? { webhook, delivery } : null;
}

async function postDelivery({ clients, clock, config }, { webhook, delivery }) {
  try {
    const { status } = await clients.outbound.sendRequest(webhook.url, {
      method: 'POST',
      headers: createSignedHeaders({ ...delivery, secret: webhook.secret, sentAt: clock.now() }),
      body: delivery.payload,
      allowedInternalHosts: config.outboundAllowedHosts,
      shouldReadBody: false,
    });
    return { responseStatus: status, errorCode: null };
  } catch (error) {
    return { responseStatus: null, errorCode: error.code };
  }
}

async function storeResult(dependencies, transaction, job, result) {
  const delivery = await lockDelivery(transaction, job);
  if (!delivery) return;
  const fields = { ...result, attemptCount: delivery.attemptCount + 1, lastAttemptAt: dependencies.clock.now() };
  const isDelivered = result.responseStatus >= 200 && result.responseStatus < 300;
  const delaySeconds = RETRY_DELAYS_SECONDS[delivery.attemptCount];
  if (!isDelivered && delaySeconds && delivery.eventType !== TEST_EVENT_TYPE) {
    await scheduleDelivery(dependencies, transaction, delivery.id, { ...fields, delaySeconds });
    return;
  }
  const status = isDelivered ? 'delivered' : 'failed';
  await updateDelivery(transaction, delivery.id, { ...fields, status, jobId: null, nextAttemptAt: null });
  const successorId = await getFirstPendingId(transaction, delivery.orderingKey);
  if (successorId) await scheduleDelivery(dependencies, transaction, successorId);
}

/** Runs one attempt for `job`, `{ workspaceId, deliveryId, jobId }`. No transaction is open during the request. */
export async function attemptDelivery(dependencies, job) {
  const { database } = dependencies;
  const attempt = await database.withWorkspace(job.workspaceId, (transaction) => prepareAttempt(transaction, job));
  if (!attempt) return;
  const result = await postDelivery(dependencies, attempt);
  await database.withWorkspace(job.workspaceId, (transaction) => storeResult(dependencies, transaction, job, result));
}

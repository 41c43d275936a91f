import { randomUUID } from 'node:crypto';
import { WEBHOOK_LOG_PAGE_SIZE } from '@roadlark/protocol';
import { assertFound } from '../../core/errors.js';
import { lockKey } from '../../repositories/advisoryLocks.js';
import {
  countDeliveriesByStatus,
  deleteFinishedDeliveries,
  getDelivery,
  listDeliveryLog,
  listDeliveryReferences,
} from '../../repositories/webhookRepository.js';
import { listWorkspaces } from '../../repositories/workspaceRepository.js';
import { scheduleDelivery } from './deliveryQueue.js';

const RETENTION_MS = 30 * 24 * 60 * 60 * 1000;

export function listDeliveries({ database }, workspaceId, { status, page }) {
  const range = { limit: WEBHOOK_LOG_PAGE_SIZE, offset: (page - 1) * WEBHOOK_LOG_PAGE_SIZE };
  const readPage = async (transaction) => ({
    items: await listDeliveryLog(transaction, { status }, range),
    countsByStatus: await countDeliveriesByStatus(transaction),
  });
  return database.withWorkspace(workspaceId, readPage, { isSnapshot: true });
}

async function requireDelivery({ database }, workspaceId, deliveryId) {
  return assertFound(
    await database.withWorkspace(workspaceId, (transaction) => getDelivery(transaction, deliveryId)),
    'delivery',
  );
}

export async function getDeliveryPayload(dependencies, workspaceId, deliveryId) {
  return JSON.parse((await requireDelivery(dependencies, workspaceId, deliveryId)).payload);
}

/** The later events of the same record follow, so that the receiver never ends on an outdated or deleted version. */
function replayWithSuccessors(dependencies, workspaceId, { orderingKey, sequenceNumber }) {
  return dependencies.database.withWorkspace(workspaceId, async (transaction) => {
    await lockKey(transaction, orderingKey);
    for (const { id } of await listDeliveryReferences(transaction, {
      orderingKey,
      minSequenceNumber: sequenceNumber,
    })) {
      const fields = { messageId: randomUUID(), attemptCount: 0, responseStatus: null, errorCode: null };
      await scheduleDelivery(dependencies, transaction, id, fields);
    }
  });
}

export async function replayDelivery(dependencies, workspaceId, deliveryId) {
  await replayWithSuccessors(dependencies, workspaceId, await requireDelivery(dependencies, workspaceId, deliveryId));
}

export async function replayFailedDeliveries(dependencies, workspaceId) {
  const listFailed = (transaction) => listDeliveryReferences(transaction, { status: 'failed' });
  const replayedKeys = new Set();
  for (const delivery of await dependencies.database.withWorkspace(workspaceId, listFailed)) {
    if (!replayedKeys.has(delivery.orderingKey)) await replayWithSuccessors(dependencies, workspaceId, delivery);
    replayedKeys.add(delivery.orderingKey);
  }
}

export async function purgeDeliveryLogs({ clock, database }) {
  const createdBefore = new Date(clock.now().getTime() - RETENTION_MS);
  for (const workspace of await listWorkspaces(database)) {
    await database.withWorkspace(workspace.id, (transaction) => deleteFinishedDeliveries(transaction, createdBefore));
  }
}

import { randomUUID } from 'node:crypto';
import { RoadlarkError } from '@roadlark/protocol';
import { isHostListed } from '../../clients/outbound/addressGuard.js';
import { assertFound } from '../../core/errors.js';
import {
  deleteWebhook,
  getWebhook,
  listDeliveryReferences,
  updateWebhookSecret,
  upsertWebhook,
} from '../../repositories/webhookRepository.js';
import { TEST_EVENT_TYPE, enqueueEvent, scheduleDelivery } from './deliveryQueue.js';
import { createWebhookSecret } from './webhookSignature.js';

async function assertWebhookUrl({ clients, config }, url) {
  await clients.outbound.assertUrlPermitted(url, { allowedInternalHosts: config.outboundAllowedHosts });
  const { protocol, hostname } = new URL(url);
  if (protocol !== 'https:' && !isHostListed(new URL(url), config.outboundAllowedHosts)) {
    throw new RoadlarkError(
      'WEBHOOK_HTTPS_REQUIRED',
      `url must use HTTPS unless OUTBOUND_ALLOWED_HOSTS lists ${hostname}`,
    );
  }
}

export async function getWebhookSettings({ database }, workspaceId) {
  return (await database.withWorkspace(workspaceId, getWebhook)) ?? null;
}

/** Stores `settings`. While the webhook is enabled, this also sends every pending delivery without its backoff. */
export async function saveWebhookSettings(dependencies, workspaceId, settings) {
  const previousSettings = await getWebhookSettings(dependencies, workspaceId);
  // An unchanged address is not checked, so that a webhook whose host has vanished can still be paused.
  if (settings.url !== previousSettings?.url) await assertWebhookUrl(dependencies, settings.url);
  const { database } = dependencies;
  return database.withWorkspace(workspaceId, async (transaction) => {
    const webhook = await upsertWebhook(transaction, settings, createWebhookSecret());
    const dueDeliveries = settings.isEnabled ? await listDeliveryReferences(transaction, { status: 'pending' }) : [];
    for (const { id } of dueDeliveries) await scheduleDelivery(dependencies, transaction, id);
    return webhook;
  });
}

export async function rotateWebhookSecret({ database }, workspaceId) {
  const rotateSecret = (transaction) => updateWebhookSecret(transaction, createWebhookSecret());
  return assertFound(await database.withWorkspace(workspaceId, rotateSecret), 'webhook');
}

export const removeWebhook = ({ database }, workspaceId) => database.withWorkspace(workspaceId, deleteWebhook);

export function sendTestEvent(dependencies, workspaceId) {
  return dependencies.database.withWorkspace(workspaceId, async (transaction) => {
    assertFound(await getWebhook(transaction), 'webhook');
    await enqueueEvent(dependencies, transaction, { eventType: TEST_EVENT_TYPE, orderingKey: randomUUID() });
  });
}

import { parseInput, webhookDeliveryQuerySchema, webhookSettingsSchema } from '@roadlark/protocol';
import { parseUuid } from '../../core/errors.js';
import {
  getDeliveryPayload,
  listDeliveries,
  replayDelivery,
  replayFailedDeliveries,
} from '../../services/webhooks/deliveryLog.js';
import {
  getWebhookSettings,
  removeWebhook,
  rotateWebhookSecret,
  saveWebhookSettings,
  sendTestEvent,
} from '../../services/webhooks/webhookSettings.js';

const TEST_EVENT_LIMIT = { name: 'webhook-test', points: 20, durationSeconds: 60 };

export function registerWebhookRoutes(routes, dependencies) {
  routes.admin.get('/webhook', async ({ auth }, response) => {
    response.json({ webhook: await getWebhookSettings(dependencies, auth.workspaceId) });
  });

  routes.admin.put('/webhook', async ({ auth, body }, response) => {
    const settings = parseInput(webhookSettingsSchema, body);
    response.json({ webhook: await saveWebhookSettings(dependencies, auth.workspaceId, settings) });
  });

  routes.admin.delete('/webhook', async ({ auth }, response) => {
    await removeWebhook(dependencies, auth.workspaceId);
    response.status(204).end();
  });

  routes.admin.post('/webhook/secret', async ({ auth }, response) => {
    response.json({ webhook: await rotateWebhookSecret(dependencies, auth.workspaceId) });
  });

  routes.admin.post('/webhook/test', async ({ auth }, response) => {
    await dependencies.rateLimiter.consume(TEST_EVENT_LIMIT, auth.workspaceId);
    await sendTestEvent(dependencies, auth.workspaceId);
    response.status(204).end();
  });

  routes.admin.get('/webhook/deliveries', async ({ auth, query }, response) => {
    response.json(await listDeliveries(dependencies, auth.workspaceId, parseInput(webhookDeliveryQuerySchema, query)));
  });

  routes.admin.post('/webhook/deliveries/replay-failed', async ({ auth }, response) => {
    await replayFailedDeliveries(dependencies, auth.workspaceId);
    response.status(204).end();
  });

  routes.admin.get('/webhook/deliveries/:id/payload', async ({ auth, params }, response) => {
    response.json(await getDeliveryPayload(dependencies, auth.workspaceId, parseUuid(params.id)));
  });

  routes.admin.post('/webhook/deliveries/:id/replay', async ({ auth, params }, response) => {
    await replayDelivery(dependencies, auth.workspaceId, parseUuid(params.id));
    response.status(204).end();
  });
}

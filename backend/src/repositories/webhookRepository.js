import { and, count, desc, eq, getTableColumns, gte, lt, ne } from 'drizzle-orm';
import { webhookDeliveries as deliveries, webhooks } from '../models/webhooks.js';

const { workspaceId, sequenceNumber, orderingKey, jobId, payload, ...LOG_COLUMNS } = getTableColumns(deliveries);
const WEBHOOK_COLUMNS = { url: webhooks.url, secret: webhooks.secret, isEnabled: webhooks.isEnabled };
const REFERENCE_COLUMNS = { id: deliveries.id, sequenceNumber, orderingKey };

const matchWebhook = (transaction) => eq(webhooks.workspaceId, transaction.workspaceId);

function matchDeliveries(transaction, filter) {
  return and(
    eq(workspaceId, transaction.workspaceId),
    filter.id && eq(deliveries.id, filter.id),
    filter.status && eq(deliveries.status, filter.status),
    filter.orderingKey && eq(orderingKey, filter.orderingKey),
    filter.minSequenceNumber && gte(sequenceNumber, filter.minSequenceNumber),
  );
}

export async function getWebhook(transaction) {
  const [webhook] = await transaction.select(WEBHOOK_COLUMNS).from(webhooks).where(matchWebhook(transaction));
  return webhook;
}

/** `initialSecret` applies only when the workspace has no webhook yet. */
export async function upsertWebhook(transaction, settings, initialSecret) {
  const [webhook] = await transaction
    .insert(webhooks)
    .values({ ...settings, secret: initialSecret })
    .onConflictDoUpdate({ target: webhooks.workspaceId, set: settings })
    .returning(WEBHOOK_COLUMNS);
  return webhook;
}

export async function updateWebhookSecret(transaction, secret) {
  const [webhook] = await transaction
    .update(webhooks)
    .set({ secret })
    .where(matchWebhook(transaction))
    .returning(WEBHOOK_COLUMNS);
  return webhook;
}

export async function deleteWebhook(transaction) {
  await transaction.delete(webhooks).where(matchWebhook(transaction));
}

export async function insertDelivery(transaction, fields) {
  const [delivery] = await transaction.insert(deliveries).values(fields).returning(REFERENCE_COLUMNS);
  return delivery;
}

export async function getDelivery(transaction, id) {
  const [delivery] = await transaction
    .select({ ...LOG_COLUMNS, ...REFERENCE_COLUMNS, jobId, payload })
    .from(deliveries)
    .where(matchDeliveries(transaction, { id }));
  return delivery;
}

export async function updateDelivery(transaction, id, fields) {
  await transaction.update(deliveries).set(fields).where(matchDeliveries(transaction, { id }));
}

/** Returns `{ id, sequenceNumber, orderingKey }` of each match, oldest first. */
export function listDeliveryReferences(transaction, filter) {
  return transaction
    .select(REFERENCE_COLUMNS)
    .from(deliveries)
    .where(matchDeliveries(transaction, filter))
    .orderBy(sequenceNumber);
}

export function listDeliveryLog(transaction, filter, { limit, offset }) {
  const query = transaction.select(LOG_COLUMNS).from(deliveries).where(matchDeliveries(transaction, filter));
  return query.orderBy(desc(sequenceNumber)).limit(limit).offset(offset);
}

export async function countDeliveriesByStatus(transaction) {
  const rows = await transaction
    .select({ status: deliveries.status, rowCount: count() })
    .from(deliveries)
    .where(matchDeliveries(transaction, {}))
    .groupBy(deliveries.status);
  return { pending: 0, delivered: 0, failed: 0, ...Object.fromEntries(rows.map((row) => [row.status, row.rowCount])) };
}

export async function deleteFinishedDeliveries(transaction, createdBefore) {
  const isExpired = and(ne(deliveries.status, 'pending'), lt(deliveries.createdAt, createdBefore));
  await transaction.delete(deliveries).where(and(matchDeliveries(transaction, {}), isExpired));
}

import { getMember } from '../../repositories/memberRepository.js';
import { getWebhook, insertDelivery, updateDelivery } from '../../repositories/webhookRepository.js';

export const DELIVERY_QUEUE = 'webhook-delivery';
export const TEST_EVENT_TYPE = 'webhook.test';

/** Makes delivery `deliveryId` pending, with `fields`, and due after `delaySeconds`. */
export async function scheduleDelivery(
  { clock, jobQueue },
  transaction,
  deliveryId,
  { delaySeconds = 0, ...fields } = {},
) {
  const data = { workspaceId: transaction.workspaceId, deliveryId };
  const jobId = await jobQueue.send(DELIVERY_QUEUE, data, { transaction, startAfter: delaySeconds });
  const nextAttemptAt = new Date(clock.now().getTime() + delaySeconds * 1000);
  await updateDelivery(transaction, deliveryId, { ...fields, status: 'pending', jobId, nextAttemptAt });
}

export async function enqueueEvent(dependencies, transaction, { eventType, orderingKey, customer, data }) {
  const createdAt = dependencies.clock.now();
  const event = { type: eventType, timestamp: createdAt, data: { workspaceId: transaction.workspaceId, ...data } };
  const payload = JSON.stringify(event);
  const delivery = await insertDelivery(transaction, { eventType, orderingKey, customer, payload, createdAt });
  await scheduleDelivery(dependencies, transaction, delivery.id);
}

/** Queues an event in the `transaction` that changes `record`, so that neither commits without the other. */
export async function enqueueRecordEvent(dependencies, transaction, { eventType, memberId, record }) {
  if (!(await getWebhook(transaction))) return;
  const { id, name, email } = await getMember(transaction, memberId);
  const data = { member: { id, name, email }, record };
  await enqueueEvent(dependencies, transaction, {
    eventType,
    orderingKey: record.remoteId,
    customer: record.customer,
    data,
  });
}

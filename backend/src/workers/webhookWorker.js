import { attemptDelivery } from '../services/webhooks/deliveryAttempt.js';
import { purgeDeliveryLogs } from '../services/webhooks/deliveryLog.js';
import { DELIVERY_QUEUE } from '../services/webhooks/deliveryQueue.js';

const PURGE_QUEUE = 'webhook-log-purge';

export async function startWebhookWorker(dependencies) {
  const { jobQueue } = dependencies;
  // These retries cover a process or database failure. A receiver's failure schedules a new job instead.
  await jobQueue.createQueue(DELIVERY_QUEUE, { retryLimit: 50, retryDelay: 30, expireInSeconds: 60 });
  await jobQueue.work(DELIVERY_QUEUE, { concurrency: 4 }, (job) =>
    attemptDelivery(dependencies, { ...job.data, jobId: job.id }),
  );

  await jobQueue.createQueue(PURGE_QUEUE);
  await jobQueue.work(PURGE_QUEUE, { pollingIntervalSeconds: 60 }, () => purgeDeliveryLogs(dependencies));
  await jobQueue.schedule(PURGE_QUEUE, '17 3 * * *');
}

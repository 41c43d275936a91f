import { CHECK_QUEUE, enqueueDueChecks } from '../services/watch/checkQueue.js';
import { checkSource } from '../services/watch/checkSource.js';
import { purgeExpiredItems } from '../services/watch/itemService.js';

const SCHEDULED_JOBS = [
  { queueName: 'watch-schedule', cron: '*/5 * * * *', runJob: enqueueDueChecks },
  { queueName: 'watch-purge', cron: '37 3 * * *', runJob: purgeExpiredItems },
];

export async function startWatchWorker(dependencies) {
  const { jobQueue } = dependencies;
  // These retries cover a process or database failure. A source's failure moves its next check instead.
  await jobQueue.createQueue(CHECK_QUEUE, { retryLimit: 2, retryDelay: 30, expireInSeconds: 600 });
  await jobQueue.work(CHECK_QUEUE, { concurrency: 4 }, (job) =>
    checkSource(dependencies, { ...job.data, jobId: job.id }),
  );

  for (const { queueName, cron, runJob } of SCHEDULED_JOBS) {
    await jobQueue.createQueue(queueName);
    await jobQueue.work(queueName, { pollingIntervalSeconds: 30 }, () => runJob(dependencies));
    await jobQueue.schedule(queueName, cron);
  }
}

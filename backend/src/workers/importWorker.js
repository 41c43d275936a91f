import { IMPORT_QUEUE, recoverImports, runImportJob } from '../services/imports/importJobs.js';

const RECOVERY_QUEUE = 'sales-import-recovery';
const JOB_TIMEOUT_SECONDS = 2 * 60 * 60;
// A job uses two pooled connections, and at least as many remain for requests.
const POOL_CONNECTIONS_PER_JOB = 4;

export async function startImportWorker(dependencies) {
  const { config, jobQueue } = dependencies;
  const concurrency = config.databasePoolSize >= 2 * POOL_CONNECTIONS_PER_JOB ? 2 : 1;
  await jobQueue.createQueue(IMPORT_QUEUE, { retryLimit: 0, expireInSeconds: JOB_TIMEOUT_SECONDS });
  await jobQueue.work(IMPORT_QUEUE, { concurrency }, ({ data }) => runImportJob(dependencies, data));
  await jobQueue.createQueue(RECOVERY_QUEUE, { retryLimit: 0 });
  await jobQueue.work(RECOVERY_QUEUE, { pollingIntervalSeconds: 10 }, () => recoverImports(dependencies));
  await jobQueue.schedule(RECOVERY_QUEUE, '* * * * *');
}

import { setTimeout as delay } from 'node:timers/promises';
import pg from 'pg';
import PgBoss from 'pg-boss';
import { getConnectionOptions, ignoreConnectionErrors, isTransientError, withSchemaLock } from './connections.js';
import { grantSchemaAccess } from './rowLevelSecurity.js';

const SCHEMA_NAME = 'pgboss';
const STOP_TIMEOUT_MS = 10_000;
const STOP_POLL_INTERVAL_MS = 20;
const RETRY_DELAY_MS = 1000;

const createExecutor = (client) => ({ executeSql: (text, values) => client.query(text, values) });

/** Starts pg-boss. Its schema changes run under the schema lock, since concurrent ones deadlock. */
export async function openJobQueue({ config, database, logger }) {
  const pool = new pg.Pool({ ...getConnectionOptions(config.databaseUrl), max: 2 });
  const boss = new PgBoss({ db: { executeSql: executeWithRetry }, schema: SCHEMA_NAME });
  const workerIdsByQueue = new Map();
  let runningJobCount = 0;
  let isClosing = false;

  // pg-boss does not await the statement that settles a job, so its rejection would end the process.
  async function executeWithRetry(text, values) {
    for (;;) {
      try {
        return await pool.query(text, values);
      } catch (error) {
        if (isClosing) return undefined;
        if (!isTransientError(error)) throw error;
        logger.debug({ error }, 'retrying a job queue statement');
        await delay(RETRY_DELAY_MS);
      }
    }
  }

  /** The graceful stop of pg-boss overlooks a fetch in progress, whose job would stay active until it expires. */
  async function drainWorkers() {
    for (const name of workerIdsByQueue.keys()) await boss.offWork(name);
    const deadlineMs = performance.now() + STOP_TIMEOUT_MS;
    const isBusy = () => runningJobCount > 0 || pool.waitingCount > 0 || pool.idleCount < pool.totalCount;
    while (isBusy() && performance.now() < deadlineMs) await delay(STOP_POLL_INTERVAL_MS);
  }

  pool.on('connect', ignoreConnectionErrors);
  for (const emitter of [pool, boss]) emitter.on('error', (error) => logger.warn({ error }, 'job queue error'));

  await withSchemaLock(config.databaseUrl, async (ownerClient) => {
    await boss.start();
    if (database.isSuperuser) await grantSchemaAccess(ownerClient, SCHEMA_NAME);
  });

  const notifyWorkers = (name) => workerIdsByQueue.get(name)?.forEach((workerId) => boss.notifyWorker(workerId));

  return {
    createQueue(name, options = {}) {
      return withSchemaLock(config.databaseUrl, async () => {
        if (await boss.getQueue(name)) await boss.updateQueue(name, options);
        else await boss.createQueue(name, options);
      });
    },

    /** Runs `handleJob(job)` for up to `concurrency` jobs at a time. A job can run again, so it must be idempotent. */
    async work(name, { concurrency = 1, ...options }, handleJob) {
      async function handleBatch([job]) {
        runningJobCount += 1;
        try {
          await handleJob(job);
        } catch (error) {
          logger.warn({ error, queue: name, jobId: job.id }, 'job failed');
          // pg-boss stores the thrown error, whose message can quote user data.
          throw new Error(`job ${job.id} failed with ${error.code ?? error.name}`);
        } finally {
          runningJobCount -= 1;
          // Without this a backlog advances by one job per polling interval.
          notifyWorkers(name);
        }
      }
      const startWorker = () => boss.work(name, { ...options, batchSize: 1, includeMetadata: true }, handleBatch);
      workerIdsByQueue.set(name, await Promise.all(Array.from({ length: concurrency }, startWorker)));
    },

    /** Enqueues a job and returns its id. With `transaction`, the job exists only if that commits. */
    async send(name, data, { transaction, ...options } = {}) {
      const jobId = await boss.send(name, data, { ...options, db: createExecutor(transaction?.$client ?? pool) });
      if (transaction) transaction.afterCommit(() => notifyWorkers(name));
      else notifyWorkers(name);
      return jobId;
    },

    schedule: (name, cron, data, options) => boss.schedule(name, cron, data, options),

    async close() {
      isClosing = true;
      await drainWorkers();
      await boss.stop({ graceful: false });
      await pool.end();
    },
  };
}

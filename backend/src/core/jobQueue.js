import pg from 'pg';
import PgBoss from 'pg-boss';
import { getConnectionOptions, ignoreConnectionErrors, withSchemaLock } from './connections.js';
import { grantSchemaAccess } from './rowLevelSecurity.js';

const SCHEMA_NAME = 'pgboss';
const STOP_TIMEOUT_MS = 10_000;

const createExecutor = (client) => ({ executeSql: (text, values) => client.query(text, values) });

/** Starts pg-boss. Its schema changes run under the schema lock, since concurrent ones deadlock. */
export async function openJobQueue({ config, database, logger }) {
  const pool = new pg.Pool({ ...getConnectionOptions(config.databaseUrl), max: 2 });
  const boss = new PgBoss({ db: createExecutor(pool), schema: SCHEMA_NAME });
  const workerIdsByQueue = new Map();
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
        try {
          await handleJob(job);
        } catch (error) {
          logger.warn({ error, queue: name, jobId: job.id }, 'job failed');
          // pg-boss stores the thrown error, whose message can quote user data.
          throw new Error(`job ${job.id} failed with ${error.code ?? error.name}`);
        } finally {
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
      workerIdsByQueue.clear();
      await boss.stop({ timeout: STOP_TIMEOUT_MS });
      await pool.end();
    },
  };
}

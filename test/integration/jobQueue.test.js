import { setTimeout as delay } from 'node:timers/promises';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { createTestWorkspace } from '../support/accounts.js';
import { startTestBackend } from '../support/backend.js';
import { createTestDatabase, querySql, withDatabaseOutage } from '../support/database.js';

const QUEUE_NAME = 'test-jobs';
const POLL_OPTIONS = { timeout: 20_000, interval: 200 };

let testDatabase, backend, jobQueue;

beforeEach(async () => {
  testDatabase = await createTestDatabase();
  backend = await startTestBackend({ databaseUrl: testDatabase.databaseUrl });
  ({ jobQueue } = backend.dependencies);
  await jobQueue.createQueue(QUEUE_NAME);
});
afterEach(() => backend.stop().finally(testDatabase.dropDatabase));

async function listJobStates() {
  const rows = await querySql(backend.databaseUrl, 'SELECT state FROM pgboss.job WHERE name = $1', [QUEUE_NAME]);
  return rows.map(({ state }) => state);
}

it('discards a job whose transaction rolls back', async () => {
  const { workspaceId } = await createTestWorkspace(backend);
  const failedTransaction = backend.dependencies.database.withWorkspace(workspaceId, async (transaction) => {
    await jobQueue.send(QUEUE_NAME, {}, { transaction });
    throw new Error('rollback');
  });
  await expect(failedTransaction).rejects.toThrow('rollback');
  expect(await listJobStates()).toEqual([]);
});

it('records the completion of a job that finishes during a database outage', async () => {
  let finishJob;
  await jobQueue.work(QUEUE_NAME, {}, () => new Promise((resolve) => (finishJob = resolve)));
  await jobQueue.send(QUEUE_NAME, {});
  await expect.poll(() => finishJob, POLL_OPTIONS).toBeDefined();
  await withDatabaseOutage(backend.databaseUrl, async () => {
    finishJob();
    await delay(300);
  });
  await expect.poll(listJobStates, POLL_OPTIONS).toEqual(['completed']);
});

it('leaves no job active when it stops with a backlog', async () => {
  for (let index = 0; index < 100; index += 1) await jobQueue.send(QUEUE_NAME, { index });
  let handledCount = 0;
  await new Promise((resolve) => jobQueue.work(QUEUE_NAME, { concurrency: 8 }, () => resolve((handledCount += 1))));
  await backend.stop();
  const states = await listJobStates();
  expect(states.filter((state) => state !== 'created')).toEqual(Array(handledCount).fill('completed'));
});

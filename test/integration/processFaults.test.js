import { setTimeout as delay } from 'node:timers/promises';
import { afterAll, beforeAll, beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { recoverImports } from '../../backend/src/services/imports/importJobs.js';
import { getImport } from '../../backend/src/repositories/importRepository.js';
import { listOlderRecords } from '../../backend/src/repositories/recordRepository.js';
import { listDeliveryReferences } from '../../backend/src/repositories/webhookRepository.js';
import { records } from '../../mobile/src/db/tables/records.js';
import { createRecord } from '../../mobile/src/records/recordActions.js';
import { startLoadBalancer } from '../fakes/loadBalancer.js';
import { createReplyHandler, startModelServer } from '../fakes/modelServer.js';
import { createTestMember, createTestWorkspace, pairTestPhone, signInTestMember } from '../support/accounts.js';
import { createBackendCluster } from '../support/backendProcess.js';
import { querySql, withDatabaseOutage, withHeldLock } from '../support/database.js';
import { runImportStep, uploadImportFile, waitForImportJob } from '../support/importWizard.js';
import { startRecordPhone } from '../support/recordPhone.js';
import { buildReport } from '../support/records.js';
import { SKILLED_TURNS } from '../support/roleplayScripts.js';
import { formatSalesCsv, getRevenueByCustomer, importTestLines } from '../support/sales.js';
import { openSocketClient } from '../support/socketClient.js';

const CUSTOMER = 'Quendelbach Werkzeuge';
const PHONE_COUNT = 6;
const POLL_OPTIONS = { timeout: 30_000, interval: 50 };

let modelServer, cluster, servers, loadBalancer, workspace, web;

beforeAll(async () => {
  modelServer = await startModelServer();
  cluster = await createBackendCluster({
    DATABASE_POOL_SIZE: '6',
    OUTBOUND_ALLOWED_HOSTS: '127.0.0.1',
    LLM_BASE_URL: modelServer.baseUrl,
    LLM_MODEL: 'test-model',
    LLM_TIMEOUT_MS: '3000',
    LLM_CONCURRENCY: '1',
  });
  servers = await Promise.all([cluster.startProcess({ port: 0 }), cluster.startProcess({ port: 0 })]);
  loadBalancer = await startLoadBalancer(
    cluster.publicPort,
    servers.map(({ port }) => port),
  );
});
beforeEach(async () => {
  workspace = await createTestWorkspace(cluster);
  web = await signInTestMember(cluster, workspace.admin);
  return () => {
    expect(servers.map((server) => server.isRunning())).toEqual([true, true]);
    expect(cluster.logLines.filter((line) => /Quendelbach|cold store|[\w-]{64}/.test(line))).toEqual([]);
  };
});
afterAll(async () => {
  loadBalancer?.close();
  await Promise.all([cluster.stop(), modelServer.close()]);
});

async function withKilledServers(indexes, callback) {
  await Promise.all(indexes.map((index) => servers[index].stop('SIGKILL')));
  await callback();
  const restartServer = async (index) => (servers[index] = await cluster.startProcess({ port: servers[index].port }));
  await Promise.all(indexes.map(restartServer));
}

const withLostConnections = (callback) => withDatabaseOutage(cluster.databaseUrl, callback);
const runTransaction = (callback) => cluster.dependencies.database.withWorkspace(workspace.workspaceId, callback);

describe('phones that file records', () => {
  /** Saves one report after another on each phone. Retries skip the backoff, as they do when the app is opened. */
  async function startFiling() {
    const traffic = { remoteIdsById: new Map(), failureCount: 0 };
    async function observeRequest(sendRequest, { url, method, body }) {
      const response = await sendRequest().catch(() => null);
      if (!response?.ok) traffic.failureCount += 1;
      else if (method === 'POST' && url.endsWith('/records')) {
        traffic.remoteIdsById.set(JSON.parse(body).id, (await response.clone().json()).remoteId);
      }
      return response ?? Promise.reject(new TypeError('request failed'));
    }

    let isStopping = false;
    onTestFinished(() => void (isStopping = true));
    async function fileReports(phone) {
      phone.services.interceptRequest = observeRequest;
      while (!isStopping || (await phone.recordSync.countUnsentRecords()) > 0) {
        if (!isStopping) await createRecord(phone, buildReport({ customer: CUSTOMER }));
        await phone.recordSync.requestSync({ ignoresBackoff: true });
        await delay((await phone.recordSync.countUnsentRecords()) > 0 ? 200 : 20);
      }
      return phone.database.select().from(records);
    }

    const startPhone = async () => startRecordPhone(cluster, await createTestMember(cluster, workspace));
    const phones = await Promise.all(Array.from({ length: PHONE_COUNT }, startPhone));
    const recordLists = Promise.all(phones.map(fileReports));
    const waitForIncrease = (getCount, increase) =>
      expect.poll(getCount, POLL_OPTIONS).toBeGreaterThanOrEqual(getCount() + increase);
    return {
      remoteIdsById: traffic.remoteIdsById,
      waitForReceipts: () => waitForIncrease(() => traffic.remoteIdsById.size, 20),
      waitForFailure: () => waitForIncrease(() => traffic.failureCount, 1),
      async stopFiling() {
        isStopping = true;
        return (await recordLists).flat();
      },
    };
  }

  it(
    'lose and double nothing across killed processes and lost database connections',
    { timeout: 120_000 },
    async () => {
      // A paused webhook queues its events without sending them.
      await web.put('/webhook').send({ url: modelServer.baseUrl, isEnabled: false }).expect(200);
      const { remoteIdsById, waitForReceipts, waitForFailure, stopFiling } = await startFiling();
      await waitForReceipts();
      await withKilledServers([0], waitForReceipts);
      await withLostConnections(waitForFailure);
      await waitForReceipts();
      // Each phone's transaction has then written its record, but not its webhook event.
      await withHeldLock(
        cluster,
        workspace,
        'LOCK webhook_deliveries IN SHARE MODE',
        async (waitForBlockedSessions) => {
          await waitForBlockedSessions(PHONE_COUNT);
          await Promise.all(servers.map((server) => server.stop('SIGKILL')));
        },
      );
      await withKilledServers([0, 1], waitForFailure);
      await waitForReceipts();
      const phoneRecords = await stopFiling();

      const listKeys = (rows) => rows.map(({ id, remoteId }) => [id, remoteId]).sort();
      const expectedKeys = [...remoteIdsById].sort();
      const storedRecords = await runTransaction((transaction) =>
        listOlderRecords(transaction, {}, { limit: 100_000 }),
      );
      const deliveries = await runTransaction((transaction) => listDeliveryReferences(transaction, {}));
      expect(listKeys(phoneRecords)).toEqual(expectedKeys);
      expect(listKeys(storedRecords)).toEqual(expectedKeys);
      expect(deliveries.map(({ orderingKey }) => orderingKey).sort()).toEqual([...remoteIdsById.values()].sort());
    },
  );
});

describe('an import that has written half of its lines', () => {
  const LINES = Array(40_000).fill({ date: '2026-03-14', customer: CUSTOMER, revenue: 2 });
  const TERMINATION_SQL = `SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event = 'advisory'`;

  /** Enqueues the jobs that the servers have scheduled for the next minute. Their workers poll only every 10 s. */
  async function enqueueScheduledJobs() {
    const schedules = await querySql(cluster.databaseUrl, "SELECT name FROM pgboss.schedule WHERE cron = '* * * * *'");
    for (const { name } of schedules) await cluster.dependencies.jobQueue.send(name);
  }
  const recoverInTestProcess = () => recoverImports(cluster.dependencies);

  it.each([
    ['its process is killed', (callback) => withKilledServers([0, 1], callback), enqueueScheduledJobs],
    ['the database has an outage', withLostConnections, recoverInTestProcess],
    ['its own connection is terminated', () => querySql(cluster.databaseUrl, TERMINATION_SQL), recoverInTestProcess],
  ])('stays invisible and is resumed when %s', async (_name, withFault, startRecovery) => {
    await importTestLines(cluster, workspace, [{ date: '2026-03-14', customer: 'Alpen Bau', revenue: 5 }]);
    const path = await uploadImportFile(web, formatSalesCsv(LINES));
    const { id: importId } = await runImportStep(web, path, 'check');
    // The trigger stops the import in the batch that reaches 20,000 lines, for as long as the lock is held.
    await cluster.dependencies.database.runAsOwner(`
      CREATE OR REPLACE FUNCTION wait_for_lock() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN
        IF (SELECT count(*) FROM sales_lines) >= 20000 THEN PERFORM pg_advisory_xact_lock_shared(1); END IF;
        RETURN NULL;
      END $$;
      CREATE OR REPLACE TRIGGER wait_for_lock AFTER INSERT ON sales_lines EXECUTE FUNCTION wait_for_lock()`);
    await withHeldLock(cluster, workspace, 'SELECT pg_advisory_xact_lock(1)', async (waitForBlockedSessions) => {
      await web.post(`${path}/commit`).send({ mode: 'replace' }).expect(202);
      await waitForBlockedSessions();
      await withFault(() => {});
    });
    expect(await getRevenueByCustomer(cluster, workspace)).toEqual({ 'Alpen Bau': 5 });

    // This stands in for the heartbeat timeout and the next run of the recovery schedule.
    async function runRecovery() {
      await runTransaction(({ $client }) =>
        $client.query("UPDATE imports SET updated_at = now() - interval '1 minute'"),
      );
      await startRecovery();
      const { status, attemptCount } = await runTransaction((transaction) => getImport(transaction, importId));
      return status !== 'importing' || attemptCount > 1;
    }
    await vi.waitUntil(runRecovery, { ...POLL_OPTIONS, interval: 500 });
    expect(await waitForImportJob(web, path)).toMatchObject({ status: 'completed', replacedRowCount: 1 });
    expect(await getRevenueByCustomer(cluster, workspace)).toEqual({ [CUSTOMER]: 80_000 });
  });
});

it('files records and gives built-in replies while the model server stalls, and uses it again afterwards', async () => {
  const MODEL_REPLY = 'Our deliveries keep arriving late.';
  let isStalled = true;
  const sendReply = createReplyHandler(MODEL_REPLY);
  modelServer.enqueueReplies(...Array(20).fill((request, response) => isStalled || sendReply(request, response)));
  const phone = await pairTestPhone(cluster, workspace.admin);
  async function sendTurn(fields) {
    const client = await openSocketClient(servers[0], phone);
    return client.sendTurn(fields).finally(client.close);
  }
  const roleplayTurn = { scenario: 'roleplay', text: SKILLED_TURNS.en[0] };

  const report = sendTurn({ scenario: 'report', text: `Visited ${CUSTOMER} GmbH today. We discussed the cold store.` });
  // More turns than the queue of the model client holds.
  const roleplays = Promise.all(Array.from({ length: 8 }, () => sendTurn(roleplayTurn)));
  await expect.poll(() => modelServer.requests.length, POLL_OPTIONS).toBeGreaterThan(0);
  await phone.api.post('/records').send(buildReport()).expect(200);
  expect((await report).find(({ record }) => record).record.body).toContain('cold store');
  for (const events of await roleplays) expect(events.at(-1).text).toContain('one delivery in five');
  await expect.poll(() => modelServer.requests.every(({ isClosed }) => isClosed), POLL_OPTIONS).toBe(true);

  isStalled = false;
  expect((await sendTurn(roleplayTurn)).at(-1).text).toContain(MODEL_REPLY);
});

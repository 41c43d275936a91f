import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import { deleteDevices } from '../../backend/src/repositories/deviceRepository.js';
import { createTestMember, createTestWorkspace, pairTestPhone, signInTestMember } from '../support/accounts.js';
import { startTestBackend } from '../support/backend.js';
import { createTestDatabase, querySql } from '../support/database.js';
import { openSocketClient } from '../support/socketClient.js';

let testDatabase, webBackend, socketBackend, workspace, rep, web, client;

async function connectPhone(member) {
  const socketClient = await openSocketClient(socketBackend, await pairTestPhone(webBackend, member));
  await socketClient.waitForEvent(({ type }) => type === 'workspace_updated');
  return socketClient;
}

const runTransaction = (callback) => webBackend.dependencies.database.withWorkspace(workspace.workspaceId, callback);

beforeAll(async () => {
  testDatabase = await createTestDatabase();
  const options = { databaseUrl: testDatabase.databaseUrl };
  [webBackend, socketBackend] = await Promise.all([startTestBackend(options), startTestBackend(options)]);
});
beforeEach(async () => {
  workspace = await createTestWorkspace(webBackend);
  rep = await createTestMember(webBackend, workspace);
  web = await signInTestMember(webBackend, workspace.admin);
  client = await connectPhone(rep);
});
afterAll(async () => {
  await Promise.all([webBackend.stop(), socketBackend.stop()]);
  await testDatabase.dropDatabase();
});

it('closes the socket of a device that another process revokes', async () => {
  const [device] = (await web.get('/devices')).body.items;
  await web.delete(`/devices/${device.id}`).expect(204);
  expect(await client.closeCode).toBe(4401);
});

it('closes the socket of a member that another process deactivates', async () => {
  await web.patch(`/members/${rep.memberId}`).send({ isActive: false }).expect(200);
  expect(await client.closeCode).toBe(4401);
});

it('pushes branding and committed events to the phones of that workspace only', async () => {
  const otherClient = await connectPhone((await createTestWorkspace(webBackend)).admin);
  const publishItem = (transaction, id) =>
    webBackend.dependencies.eventBus.publish(transaction, 'phoneEvent', {
      event: { type: 'watch_item', item: { id } },
    });
  const failedTransaction = runTransaction(async (transaction) => {
    await publishItem(transaction, 'uncommitted');
    throw new Error('rollback');
  });
  await expect(failedTransaction).rejects.toThrow('rollback');
  await runTransaction((transaction) => publishItem(transaction, 'committed'));
  await web.put('/branding').send({ name: 'Renamed', brandPrimary: '#AA2200' }).expect(204);

  await client.waitForEvent((event) => event.workspace?.name === 'Renamed');
  expect(client.events.slice(1)).toMatchObject([
    { type: 'watch_item', replyTo: null, item: { id: 'committed' } },
    { type: 'workspace_updated', replyTo: null, workspace: { branding: { brandPrimary: '#AA2200' } } },
  ]);
  await otherClient.sendTurn({ text: 'Hello' });
  expect(otherClient.events.filter(({ replyTo }) => replyTo === null)).toHaveLength(1);
});

it('recovers from terminated database connections and applies a revocation whose notification was lost', async () => {
  const adminClient = await connectPhone(workspace.admin);
  await runTransaction((transaction) => deleteDevices(transaction, { memberId: rep.memberId }));
  const interruptedTransaction = runTransaction(async ({ $client }) => {
    await $client.query("UPDATE workspaces SET name = 'Uncommitted'");
    await querySql(
      testDatabase.databaseUrl,
      `SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
       WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()`,
    );
  });
  await expect(interruptedTransaction).rejects.toThrow(/connection/i);

  expect(await client.closeCode).toBe(4401);
  expect((await adminClient.sendTurn({ text: 'Hello' })).at(-1).type).toBe('assistant_done');
  expect((await web.get('/session').expect(200)).body.workspace.name).toBe('Test Trading');
});

import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { afterAll, beforeAll, expect, it, onTestFinished, vi } from 'vitest';
import { createPhoneAgent, createWebAgent } from '../support/accounts.js';
import { findFreePort } from '../support/backend.js';
import { createOwnedTestDatabase, querySql, withDatabaseOutage } from '../support/database.js';
import { openSocketClient } from '../support/socketClient.js';

const EMAIL = 'admin@example.com';
const WORKSPACE_ARGUMENTS = [
  '--name',
  'Ostwind',
  '--admin-email',
  EMAIL,
  '--currency',
  'chf',
  '--time-zone',
  'Europe/Zurich',
];

let testDatabase, env, server, memberArguments;

/** Returns a promise of `{ exitCode, stdout, stderr }` with the `child` process attached. */
function runScript(scriptPath, args = [], extraEnv = {}) {
  const absolutePath = fileURLToPath(new URL(`../../backend/src/${scriptPath}`, import.meta.url));
  let child;
  const result = new Promise((resolve) => {
    child = execFile(
      process.execPath,
      [absolutePath, ...args],
      { env: { ...env, ...extraEnv } },
      (_error, stdout, stderr) => resolve({ exitCode: child.exitCode, stdout, stderr }),
    );
  });
  return Object.assign(result, { child });
}

async function runCommand(...args) {
  const { exitCode, stdout, stderr } = await runScript('cli/admin.js', [...args, '--json']);
  expect(exitCode, stderr).toBe(0);
  return JSON.parse(stdout);
}

const getStatus = async (path) => (await fetch(`${server.origin}${path}`)).status;
const waitForReadiness = (expectedStatus) =>
  vi.waitFor(async () => expect(await getStatus('/ready')).toBe(expectedStatus), { timeout: 30_000, interval: 100 });

beforeAll(async () => {
  testDatabase = await createOwnedTestDatabase();
  const port = await findFreePort();
  server = { origin: `http://127.0.0.1:${port}` };
  env = {
    ...process.env,
    DATABASE_URL: testDatabase.databaseUrl,
    PUBLIC_URL: server.origin,
    HOST: '127.0.0.1',
    PORT: port,
  };
  const { workspaceId } = await runCommand('create-workspace', ...WORKSPACE_ARGUMENTS);
  memberArguments = ['--workspace', workspaceId, '--email', EMAIL];
  server.process = runScript('server.js');
  await waitForReadiness(200);
});
afterAll(async () => {
  server.process?.child.kill('SIGKILL');
  await testDatabase.dropDatabase();
});

it('lists the created workspace', async () => {
  expect(await runCommand('list-workspaces')).toEqual({
    workspaces: [{ id: memberArguments[1], name: 'Ostwind', currency: 'CHF', timeZone: 'Europe/Zurich' }],
  });
});

it('gives a locked-out admin a link that sets the password', async () => {
  const { resetUrl } = await runCommand('reset-password', ...memberArguments);
  const password = 'a new long password';
  await createWebAgent(server)
    .post('/password-link/redeem')
    .send({ token: new URL(resetUrl).hash.slice(1), password })
    .expect(200);
  await createWebAgent(server).post('/session').send({ email: EMAIL, password }).expect(200);
});

it.each([
  [['unknown'], 2, 'unknown command unknown'],
  [['create-workspace', '--name', 'Ostwind'], 2, '--admin-email is required'],
  [['create-workspace', ...WORKSPACE_ARGUMENTS, '--time-zone', 'Berlin'], 1, 'IANA time zone'],
  [['create-pairing-code', '--workspace', '7', '--email', EMAIL], 1, 'workspace 7 does not exist'],
])('names the cause of failure for %j', async (args, exitCode, message) => {
  expect(await runScript('cli/admin.js', args)).toEqual({
    exitCode,
    stdout: '',
    stderr: expect.stringContaining(message),
  });
});

it('does not start with an invalid variable or a missing database', async () => {
  for (const [name, value] of Object.entries({ PUBLIC_URL: '', DATABASE_URL: `${testDatabase.databaseUrl}_missing` })) {
    expect(await runScript('server.js', [], { [name]: value })).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining(name),
    });
  }
});

it('does not start on a database that a newer version has migrated', async () => {
  const runStatement = (statement) => querySql(testDatabase.databaseUrl, statement);
  await runStatement("INSERT INTO drizzle.__drizzle_migrations (hash, created_at) VALUES ('future', 1e15)");
  onTestFinished(() => runStatement("DELETE FROM drizzle.__drizzle_migrations WHERE hash = 'future'"));
  expect(await runScript('server.js')).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('a newer version'),
  });
});

it('is live but not ready while the database refuses connections, and then recovers', async () => {
  await withDatabaseOutage(testDatabase.databaseUrl, async () => {
    await waitForReadiness(503);
    expect(await getStatus('/health')).toBe(200);
  });
  await waitForReadiness(200);
});

it('pairs a phone by command and closes its socket with 1001 on SIGTERM', async () => {
  const { code, url, apiBase } = await runCommand('create-pairing-code', ...memberArguments);
  expect(apiBase).toBe(`${server.origin}/api/v1`);
  expect(Object.fromEntries(new URL(url).searchParams)).toEqual({ apiBase, code });
  const { body: session } = await createPhoneAgent(server)
    .post('/session/exchange')
    .send({ code, deviceName: 'Phone' });
  const client = await openSocketClient(server, session);
  await client.waitForEvent(({ type }) => type === 'workspace_updated');

  server.process.child.kill('SIGTERM');
  expect(await client.closeCode).toBe(1001);
  expect(await server.process).toMatchObject({ exitCode: 0 });
});

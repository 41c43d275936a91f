import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { afterAll, beforeAll, expect, it, vi } from 'vitest';
import { createTestWorkspace } from '../../../../test/support/accounts.js';
import { startTestBackend } from '../../../../test/support/backend.js';
import { getRevenueByCustomer, importTestLines } from '../../../../test/support/sales.js';

const ADMIN_PATH = fileURLToPath(new URL('../admin.js', import.meta.url));
const FORMAT_ARGS = ['--date-order', 'DMY', '--decimal-mark', 'comma'];
const BLOCKED_SESSIONS_SQL = 'SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))';

let backend;
let directory;
beforeAll(async () => {
  backend = await startTestBackend();
  directory = await mkdtemp(join(tmpdir(), 'roadlark-import-'));
  await writeFile(
    join(directory, 'sales.csv'),
    'Date;Customer;Revenue;Other\n01/02/2026;Fjord Tools;1.250;7\nTotal;;1.250;7\n',
  );
});
afterAll(() => Promise.all([backend.stop(), rm(directory, { recursive: true })]));

function runImport({ workspaceId }, ...args) {
  const commandArgs = [
    ADMIN_PATH,
    'import-sales',
    join(directory, 'sales.csv'),
    '--workspace',
    workspaceId,
    '--json',
    ...args,
  ];
  return promisify(execFile)(process.execPath, commandArgs, {
    env: { ...process.env, DATABASE_URL: backend.databaseUrl, PUBLIC_URL: backend.origin },
  });
}

it('names the missing option, then imports for the running backend', async () => {
  const workspace = await createTestWorkspace(backend);
  await expect(runImport(workspace)).rejects.toMatchObject({
    code: 1,
    stdout: '',
    stderr: expect.stringContaining('--date-order'),
  });
  expect(await getRevenueByCustomer(backend, workspace)).toEqual({});

  const { stdout, stderr } = await runImport(workspace, ...FORMAT_ARGS);
  expect(JSON.parse(stdout)).toMatchObject({
    rowCount: 1,
    totalRevenue: 1250,
    firstDate: '2026-02-01',
    lastDate: '2026-02-01',
  });
  expect(stderr).toContain('Skipped line 3 (total)');
  expect(await getRevenueByCustomer(backend, workspace)).toEqual({ 'Fjord Tools': 1250 });
});

it('follows --map and rejects an unknown field', async () => {
  const workspace = await createTestWorkspace(backend);
  await expect(runImport(workspace, '--map', 'amount=Other')).rejects.toThrow('received amount=Other');
  await runImport(workspace, ...FORMAT_ARGS, '--map', 'date=Date', '--map', 'revenue=Other');
  expect(await getRevenueByCustomer(backend, workspace)).toEqual({ null: 7 });
});

it('leaves the previous data when killed after writing its lines', async () => {
  const workspace = await createTestWorkspace(backend);
  await importTestLines(backend, workspace, [{ date: '2026-02-01', customer: 'Alpen Bau', revenue: 5 }]);
  await backend.dependencies.database.withWorkspace(workspace.workspaceId, async ({ $client: client }) => {
    // The import's last statement waits for this row.
    await client.query('SELECT FROM sales_datasets FOR UPDATE');
    const command = runImport(workspace, ...FORMAT_ARGS, '--mode', 'replace');
    await vi.waitUntil(async () => (await client.query(BLOCKED_SESSIONS_SQL)).rowCount > 0, { timeout: 30_000 });
    command.child.kill('SIGKILL');
    await expect(command).rejects.toMatchObject({ signal: 'SIGKILL' });
  });
  expect(await getRevenueByCustomer(backend, workspace)).toEqual({ 'Alpen Bau': 5 });

  await runImport(workspace, ...FORMAT_ARGS, '--mode', 'replace');
  expect(await getRevenueByCustomer(backend, workspace)).toEqual({ 'Fjord Tools': 1250 });
});

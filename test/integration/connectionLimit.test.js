import { expect, it, onTestFinished } from 'vitest';
import { createTestWorkspace, pairTestPhone } from '../support/accounts.js';
import { startTestBackend } from '../support/backend.js';
import { createOwnedTestDatabase, queryServer } from '../support/database.js';
import { importTestLines } from '../support/sales.js';
import { openSocketClient } from '../support/socketClient.js';

const [{ rolsuper: isSuperuser }] = await queryServer('SELECT rolsuper FROM pg_roles WHERE rolname = current_user');

it.skipIf(!isSuperuser)('answers every question when PostgreSQL allows fewer connections than the pool', async () => {
  const { databaseUrl, dropDatabase } = await createOwnedTestDatabase({ attributes: 'CONNECTION LIMIT 6' });
  const backend = await startTestBackend({ databaseUrl, env: { DATABASE_POOL_SIZE: '10' } });
  onTestFinished(() => backend.stop().finally(dropDatabase));
  const workspace = await createTestWorkspace(backend);
  await importTestLines(backend, workspace, [{ date: '2026-03-14', customer: 'Alpen Bau', revenue: 5 }]);
  const phone = await pairTestPhone(backend, workspace.admin);
  async function askQuestion() {
    const client = await openSocketClient(backend, phone);
    return (await client.sendTurn({ text: 'Revenue in 2026' })).at(-1).attachments?.[0].value;
  }
  expect(await Promise.all(Array.from({ length: 30 }, askQuestion))).toEqual(Array(30).fill(5));
});

import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { createTestWorkspace, pairTestPhone, signInTestMember } from '../support/accounts.js';
import { startTestBackend } from '../support/backend.js';
import { createOwnedTestDatabase, createTestDatabase, queryServer, querySql } from '../support/database.js';
import { importTestLines } from '../support/sales.js';

const [{ rolsuper: isSuperuser }] = await queryServer('SELECT rolsuper FROM pg_roles WHERE rolname = current_user');

const TENANT_TABLES_SQL = `SELECT table_name AS name FROM information_schema.columns
  WHERE table_schema = 'public' AND column_name = 'workspace_id'`;

const CONNECTION_ROLES = [
  { roleName: 'a plain database owner', createDatabase: isSuperuser ? createOwnedTestDatabase : createTestDatabase },
  { roleName: 'a superuser', createDatabase: createTestDatabase, isSkipped: !isSuperuser },
];

for (const { roleName, createDatabase, isSkipped } of CONNECTION_ROLES) {
  describe.skipIf(isSkipped)(`row-level security for ${roleName}`, () => {
    let testDatabase, backend, database, workspace, otherWorkspace;

    const queryWorkspace = (statement, values) =>
      database.withWorkspace(workspace.workspaceId, ({ $client }) => $client.query(statement, values));

    beforeAll(async () => {
      testDatabase = await createDatabase();
      backend = await startTestBackend({ databaseUrl: testDatabase.databaseUrl });
      ({ database } = backend.dependencies);
      [workspace, otherWorkspace] = [await createTestWorkspace(backend), await createTestWorkspace(backend)];
      for (const tenant of [workspace, otherWorkspace]) {
        await pairTestPhone(backend, tenant.admin);
        await signInTestMember(backend, tenant.admin);
        await importTestLines(backend, tenant, [{ date: '2026-05-04', revenue: 10, customer: 'Brandt Bau' }]);
      }
    });

    afterAll(async () => {
      await backend?.stop();
      await testDatabase.dropDatabase();
    });

    it('shows only the rows of the current workspace in every tenant table', async () => {
      const { rows: tables } = await database.pool.query(TENANT_TABLES_SQL);
      const statement = [
        'SELECT id FROM workspaces',
        ...tables.map(({ name }) => `SELECT workspace_id FROM ${name}`),
      ].join(' UNION ');
      expect((await queryWorkspace(statement)).rows).toEqual([{ id: workspace.workspaceId }]);
      expect((await database.pool.query(statement)).rows).toEqual([]);
    });

    it('exempts only the rate limit counters', async () => {
      const { rows } = await database.pool.query(
        `SELECT relname FROM pg_class
         WHERE relnamespace = 'public'::regnamespace AND relkind IN ('r', 'p', 'v', 'm') AND NOT row_security_active(oid)`,
      );
      expect(rows).toEqual([{ relname: 'rate_limits' }]);
    });

    it('refuses writes to another workspace', async () => {
      const otherIds = [otherWorkspace.workspaceId];
      expect((await queryWorkspace('DELETE FROM members WHERE workspace_id = $1', otherIds)).rowCount).toBe(0);
      await expect(queryWorkspace("INSERT INTO logos VALUES ($1, 'image/png', '')", otherIds)).rejects.toThrow(
        'row-level security',
      );
    });

    it('refuses a reference to a member of another workspace', async () => {
      await expect(
        queryWorkspace('UPDATE devices SET member_id = $1', [otherWorkspace.admin.memberId]),
      ).rejects.toThrow('foreign key');
    });

    it('limits the sign-in lookup to one email address', async () => {
      const { email } = workspace.admin;
      const { rows } = await database.withLookup('sign_in_email', email, ({ $client }) =>
        $client.query('SELECT email FROM members'),
      );
      expect(rows).toEqual([{ email }]);
    });

    it('restores disabled row-level security at the next start', async () => {
      await querySql(backend.databaseUrl, 'ALTER TABLE devices DISABLE ROW LEVEL SECURITY');
      expect((await queryWorkspace('SELECT FROM devices')).rowCount).toBe(2);
      await (await startTestBackend({ databaseUrl: backend.databaseUrl })).stop();
      expect((await queryWorkspace('SELECT FROM devices')).rowCount).toBe(1);
    });
  });
}

it.skipIf(!isSuperuser)('refuses to start with a role that bypasses row-level security', async () => {
  const { databaseUrl, dropDatabase } = await createOwnedTestDatabase({ attributes: 'BYPASSRLS' });
  onTestFinished(dropDatabase);
  await expect(startTestBackend({ databaseUrl })).rejects.toMatchObject({ code: 'ROW_SECURITY_INACTIVE' });
});

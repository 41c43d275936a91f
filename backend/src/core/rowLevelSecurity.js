import { RoadlarkError } from '@roadlark/protocol';

/** The role that a superuser's connections switch to, because policies never apply to a superuser. */
export const APPLICATION_ROLE = 'roadlark_app';

// After a transaction the setting is '' instead of null.
export const CURRENT_WORKSPACE_SQL = "nullif(current_setting('app.workspace_id', true), '')::uuid";

const ISOLATION_POLICY = 'workspace_isolation';

/** Read-only exceptions for the lookups that run before a workspace is known; see `database.withLookup`. */
const LOOKUP_CONDITIONS = {
  members: "email = current_setting('app.sign_in_email', true)",
  workspaces: "current_setting('app.list_workspaces', true) = 'on'",
};

const TENANT_TABLES_SQL = `
  SELECT c.oid::regclass::text AS name, a.attname AS "columnName",
    c.relrowsecurity AND c.relforcerowsecurity AS "isForced", row_security_active(c.oid) AS "isActive",
    array(SELECT polname::text FROM pg_policy WHERE polrelid = c.oid) AS "policyNames"
  FROM pg_class c JOIN pg_attribute a ON a.attrelid = c.oid
  WHERE c.relnamespace = 'public'::regnamespace AND c.relkind IN ('r', 'p')
    AND a.attname = CASE c.relname WHEN 'workspaces' THEN 'id' ELSE 'workspace_id' END`;

/** Forces the isolation policy on every tenant table. Tables that already have it are not locked. */
export async function applyRowLevelSecurity(ownerClient) {
  const { rows: tables } = await ownerClient.query(TENANT_TABLES_SQL);
  for (const { name, columnName, isForced, policyNames } of tables) {
    if (!isForced) await ownerClient.query(`ALTER TABLE ${name} ENABLE ROW LEVEL SECURITY, FORCE ROW LEVEL SECURITY`);
    if (!policyNames.includes(ISOLATION_POLICY)) {
      // The subquery makes PostgreSQL evaluate the setting once per statement instead of once per row.
      const condition = `${columnName} = (SELECT ${CURRENT_WORKSPACE_SQL})`;
      await ownerClient.query(`CREATE POLICY ${ISOLATION_POLICY} ON ${name} USING (${condition})`);
    }
    if (LOOKUP_CONDITIONS[name] && !policyNames.includes('lookup')) {
      await ownerClient.query(`CREATE POLICY lookup ON ${name} FOR SELECT USING (${LOOKUP_CONDITIONS[name]})`);
    }
  }
}

export async function createApplicationRole(ownerClient) {
  // Roles are cluster-wide and advisory locks are not, so another database can create the role concurrently.
  await ownerClient.query(`
    DO $$ BEGIN CREATE ROLE ${APPLICATION_ROLE} NOLOGIN;
    EXCEPTION WHEN duplicate_object OR unique_violation THEN NULL; END $$`);
}

/** Grants row access in `schemaName`. `TRUNCATE` is withheld because policies do not apply to it. */
export async function grantSchemaAccess(ownerClient, schemaName) {
  const { rowCount } = await ownerClient.query(
    `SELECT FROM pg_class
     WHERE relnamespace = $1::regnamespace AND relkind IN ('r', 'p') AND NOT has_table_privilege($2, oid, 'INSERT')`,
    [schemaName, APPLICATION_ROLE],
  );
  if (rowCount === 0) return;
  await ownerClient.query(`
    GRANT USAGE ON SCHEMA ${schemaName} TO ${APPLICATION_ROLE};
    GRANT SELECT, INSERT, UPDATE, DELETE ON ALL TABLES IN SCHEMA ${schemaName} TO ${APPLICATION_ROLE};
    GRANT USAGE ON ALL SEQUENCES IN SCHEMA ${schemaName} TO ${APPLICATION_ROLE}`);
}

/** Throws unless policies restrict the connections of `pool` on every tenant table. */
export async function verifyRowLevelSecurity(pool) {
  const { rows: tables } = await pool.query(TENANT_TABLES_SQL);
  const exposedNames = tables.filter(({ isActive }) => !isActive).map(({ name }) => name);
  if (exposedNames.length === 0) return;
  throw new RoadlarkError(
    'ROW_SECURITY_INACTIVE',
    `row-level security is inactive on ${exposedNames.join(', ')}; the role of DATABASE_URL must not have BYPASSRLS`,
  );
}

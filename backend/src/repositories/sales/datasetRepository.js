import { and, eq, sql } from 'drizzle-orm';
import { salesDatasets, salesValues } from '../../models/sales.js';

const EMPTY_DATASET = { dataVersion: 0, lineCount: 0, firstDate: null, lastDate: null, rollupRowCounts: {} };

export async function getDataset(transaction) {
  const [dataset] = await transaction
    .select()
    .from(salesDatasets)
    .where(eq(salesDatasets.workspaceId, transaction.workspaceId));
  return dataset ?? EMPTY_DATASET;
}

export async function saveDataset(transaction, fields) {
  await transaction
    .insert(salesDatasets)
    .values(fields)
    .onConflictDoUpdate({ target: salesDatasets.workspaceId, set: fields });
}

/** Makes rollups available to queries, unless the lines have changed since `dataVersion`. */
export async function publishRollups(transaction, dataVersion, rollupRowCounts) {
  await transaction
    .update(salesDatasets)
    .set({ rollupRowCounts: sql`${salesDatasets.rollupRowCounts} || ${JSON.stringify(rollupRowCounts)}::jsonb` })
    .where(and(eq(salesDatasets.workspaceId, transaction.workspaceId), eq(salesDatasets.dataVersion, dataVersion)));
}

/** Returns every `{ key, field, name }` of the workspace, in code-point order of `name`. */
export function listValues(transaction) {
  return transaction
    .select({ key: salesValues.key, field: salesValues.field, name: salesValues.name })
    .from(salesValues)
    .where(eq(salesValues.workspaceId, transaction.workspaceId))
    .orderBy(salesValues.name);
}

export async function insertValues({ $client: client, workspaceId }, dataVersion, values) {
  await client.query(
    `INSERT INTO sales_values (workspace_id, data_version, key, field, name)
     SELECT $1, $2, * FROM json_to_recordset($3) AS (key int, field text, name text)`,
    [workspaceId, dataVersion, JSON.stringify(values)],
  );
}

export async function deleteValues(transaction, dataVersion) {
  await transaction
    .delete(salesValues)
    .where(and(eq(salesValues.workspaceId, transaction.workspaceId), eq(salesValues.dataVersion, dataVersion)));
}

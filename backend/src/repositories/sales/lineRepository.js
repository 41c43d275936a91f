import { encodeBinaryArray, toDayNumber } from './binaryArrays.js';
import { KEY_FIELDS, getKeyColumn } from './rollupDefinitions.js';

const LINE_COLUMNS = ['workspace_id', 'data_version', 'date', 'order_id', 'revenue', 'profit', 'quantity'];
const listColumns = (nameFields) => [...LINE_COLUMNS, ...nameFields.map(getKeyColumn)];
const ALL_COLUMNS = listColumns(KEY_FIELDS);
const IDENTITY_COLUMNS = 'date, revenue, order_id, customer_key, product_key, region_key, sales_rep_key';

/**
 * Collects lines as one array per column, since row-level security rules out `COPY`. `resolveKey(name, fieldIndex)`
 * returns the key of a name. `prepareInsert()` empties the batch and returns a function that inserts its lines by date
 * and customer, which speeds up both the index updates and later reads of a date range.
 */
export function createLineBatch({ $client: client, workspaceId }, { dataVersion, nameFields, resolveKey }) {
  const columnTypes = ['date', 'text', 'int8', 'int8', 'int8', ...nameFields.map(() => 'int4')];
  const columns = columnTypes.map(() => []);
  const [dayNumbers, orderIds, revenues, profits, quantities, ...keyColumns] = columns;
  const customerKeys = keyColumns[nameFields.indexOf('customer')] ?? dayNumbers;
  const statement = `
    INSERT INTO sales_lines (${listColumns(nameFields)})
    SELECT $1, $2, ${columnTypes.map((type, index) => `unnest($${index + 3}::${type}[])`)}`;
  const dayNumbersByDate = {};
  let lineCount = 0;
  return {
    getLineCount: () => lineCount,
    appendLine({ date, orderId, revenue, profit, quantity, names }) {
      dayNumbers[lineCount] = dayNumbersByDate[date] ??= toDayNumber(date);
      orderIds[lineCount] = orderId;
      revenues[lineCount] = revenue;
      profits[lineCount] = profit;
      quantities[lineCount] = quantity;
      names.forEach((name, index) => (keyColumns[index][lineCount] = resolveKey(name, index)));
      lineCount += 1;
    },
    prepareInsert() {
      const indexes = Array.from({ length: lineCount }, (_, index) => index);
      indexes.sort((left, right) => dayNumbers[left] - dayNumbers[right] || customerKeys[left] - customerKeys[right]);
      const arrays = columns.map((values, index) => encodeBinaryArray(columnTypes[index], values, indexes));
      lineCount = 0;
      return () => client.query(statement, [workspaceId, dataVersion, ...arrays]);
    },
  };
}

/** Summarises the lines from `firstDate` to `lastDate`, except those added by `dataVersion`. */
export async function summarizeLines({ $client: client, workspaceId }, { firstDate, lastDate }, dataVersion = 0) {
  const { rows } = await client.query(
    `SELECT count(*)::int AS "rowCount", sum(revenue) AS "scaledRevenue", min(date) AS "firstDate", max(date) AS "lastDate"
     FROM sales_lines WHERE workspace_id = $1 AND date BETWEEN $2 AND $3 AND data_version <> $4`,
    [workspaceId, firstDate, lastDate, dataVersion],
  );
  return rows[0];
}

export async function getLineDateRange({ $client: client, workspaceId }) {
  const { rows } = await client.query(
    'SELECT min(date) AS "firstDate", max(date) AS "lastDate" FROM sales_lines WHERE workspace_id = $1',
    [workspaceId],
  );
  return rows[0];
}

export async function hasLines({ $client: client, workspaceId }, dataVersions) {
  if (dataVersions.length === 0) return false;
  const { rowCount } = await client.query(
    'SELECT FROM sales_lines WHERE workspace_id = $1 AND data_version = ANY($2) LIMIT 1',
    [workspaceId, dataVersions],
  );
  return rowCount > 0;
}

/** Counts the lines of `dataVersion` in the date range, and those of them that equal an earlier line. */
export async function countRepeatedLines({ $client: client, workspaceId }, { firstDate, lastDate }, dataVersion) {
  const { rows } = await client.query(
    `SELECT coalesce(sum(new_count), 0)::int AS "newLineCount",
       coalesce(sum(least(new_count, earlier_count)), 0)::int AS "repeatedLineCount",
       count(order_id) FILTER (WHERE new_count > 0 AND earlier_count > 0) > 0 AS "hasRepeatedOrder"
     FROM (
       SELECT order_id, count(*) FILTER (WHERE data_version = $4) AS new_count,
         count(*) FILTER (WHERE data_version <> $4) AS earlier_count
       FROM sales_lines WHERE workspace_id = $1 AND date BETWEEN $2 AND $3 GROUP BY ${IDENTITY_COLUMNS}
     ) AS equal_lines`,
    [workspaceId, firstDate, lastDate, dataVersion],
  );
  return rows[0];
}

async function moveLines(client, { fromTable, toTable, condition }, parameters) {
  const { rowCount } = await client.query(
    `WITH moved_lines AS (DELETE FROM ${fromTable} WHERE workspace_id = $1 AND ${condition} RETURNING *)
     INSERT INTO ${toTable} (${ALL_COLUMNS}) SELECT ${ALL_COLUMNS} FROM moved_lines`,
    parameters,
  );
  return rowCount;
}

/** Sets aside the lines from `firstDate` to `lastDate` that `dataVersion` replaces, and returns their count. */
export function archiveLines({ $client: client, workspaceId }, { firstDate, lastDate }, dataVersion) {
  const condition = 'date BETWEEN $2 AND $3 AND data_version <> $4';
  const parameters = [workspaceId, firstDate, lastDate, dataVersion];
  return moveLines(client, { fromTable: 'sales_lines', toTable: 'replaced_sales_lines', condition }, parameters);
}

export function restoreArchivedLines({ $client: client, workspaceId }) {
  return moveLines(client, { fromTable: 'replaced_sales_lines', toTable: 'sales_lines', condition: 'true' }, [
    workspaceId,
  ]);
}

export async function deleteArchivedLines({ $client: client, workspaceId }) {
  await client.query('DELETE FROM replaced_sales_lines WHERE workspace_id = $1', [workspaceId]);
}

/** Deletes the lines that `dataVersion` added, and returns their count. */
export async function deleteLines({ $client: client, workspaceId }, dataVersion) {
  const { rowCount } = await client.query('DELETE FROM sales_lines WHERE workspace_id = $1 AND data_version = $2', [
    workspaceId,
    dataVersion,
  ]);
  return rowCount;
}

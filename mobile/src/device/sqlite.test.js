import initSqlJs from 'sql.js';
import { expect, it } from 'vitest';
import { createSqlite } from './sqlite';

it("leaves nothing of a deleted row in the database's file", async () => {
  const database = new (await initSqlJs()).Database();
  const nativeConnection = {
    execAsync: async (sql) => database.exec(sql),
    prepareAsync: async (sql) => ({
      executeForRawResultAsync: async (params) => ({ getAllAsync: async () => database.exec(sql, params)[0]?.values }),
      finalizeAsync: async () => {},
    }),
  };
  const { queryRows } = await createSqlite({ openDatabaseAsync: async () => nativeConnection }).open();
  await queryRows('CREATE TABLE chunks (content)');
  await queryRows('INSERT INTO chunks VALUES (?), (?)', ['kept audio', 'deleted audio '.repeat(1000)]);
  await queryRows('DELETE FROM chunks WHERE rowid = 2');
  const fileText = Buffer.from(database.export()).toString('latin1');
  expect([fileText.includes('kept audio'), fileText.includes('deleted audio')]).toEqual([true, false]);
});

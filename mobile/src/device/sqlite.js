const DATABASE_NAME = 'roadlark.db';

/** The database keeps SQLite's default rollback journal, so a closed database is a single file. */
export function createSqlite(SQLite) {
  async function openDatabase() {
    const connection = await SQLite.openDatabaseAsync(DATABASE_NAME);
    // Overwrites deleted rows, so that discarded audio does not stay in the file's free pages.
    await connection.execAsync('PRAGMA secure_delete = ON');
    async function queryRows(sql, params) {
      const statement = await connection.prepareAsync(sql);
      try {
        return await (await statement.executeForRawResultAsync(params)).getAllAsync();
      } finally {
        // finalizeAsync repeats the error of a failed statement.
        await statement.finalizeAsync().catch(() => {});
      }
    }
    return { queryRows, close: () => connection.closeAsync() };
  }
  return { open: openDatabase, deleteDatabase: () => SQLite.deleteDatabaseAsync(DATABASE_NAME) };
}

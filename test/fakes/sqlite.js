import initSqlJs from 'sql.js';

/** An in-memory SQLite that keeps its content across `close` and `open`, as a file does. */
export function createFakeSqlite(initialBytes) {
  let database = null;
  return {
    async open() {
      database ??= new (await initSqlJs()).Database(initialBytes);
      let isOpen = true;
      return {
        async queryRows(sql, params) {
          if (!isOpen) throw new Error('the connection is closed');
          return database.exec(sql, params)[0]?.values ?? [];
        },
        async close() {
          isOpen = false;
        },
      };
    },
    async deleteDatabase() {
      database = new (await initSqlJs()).Database();
    },
    exportBytes: () => database.export(),
  };
}

import initSqlJs from 'sql.js';

/** An in-memory SQLite that keeps its content across `close` and `open`, as a file does. */
export function createFakeSqlite(initialBytes) {
  let database = null;
  let connectionCount = 0;
  return {
    async open() {
      database ??= new (await initSqlJs()).Database(initialBytes);
      let isOpen = true;
      connectionCount += 1;
      return {
        async queryRows(sql, params) {
          if (!isOpen) throw new Error('the connection is closed');
          return database.exec(sql, params)[0]?.values ?? [];
        },
        async close() {
          isOpen = false;
          connectionCount -= 1;
        },
      };
    },
    async deleteDatabase() {
      if (connectionCount > 0) throw new Error(`connectionCount must be 0; is ${connectionCount}`);
      database = new (await initSqlJs()).Database();
    },
  };
}

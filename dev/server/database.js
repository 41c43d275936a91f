import { userInfo } from 'node:os';
import pg from 'pg';
import { withOwnerClient } from '../../backend/src/core/connections.js';

const UNKNOWN_DATABASE_CODE = '3D000';

/** Creates the database of `DATABASE_URL` if it is missing. Returns `{ databaseUrl }`, or `{ error }` if it is unusable. */
export async function prepareDatabase() {
  const databaseUrl =
    process.env.DATABASE_URL || `postgres://${encodeURIComponent(userInfo().username)}@127.0.0.1:5432/roadlark_dev`;
  try {
    await withOwnerClient(databaseUrl, () => {}).catch((error) => {
      if (error.code !== UNKNOWN_DATABASE_CODE) throw error;
      const url = new URL(databaseUrl);
      const name = pg.escapeIdentifier(decodeURIComponent(url.pathname.slice(1)));
      url.pathname = 'postgres';
      return withOwnerClient(url.href, (client) =>
        client.query(`CREATE DATABASE ${name} ENCODING 'UTF8' TEMPLATE template0`),
      );
    });
    return { databaseUrl };
  } catch (error) {
    return { error };
  }
}

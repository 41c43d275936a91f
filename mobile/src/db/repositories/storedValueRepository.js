import { eq } from 'drizzle-orm/sql';
import { storedValues } from '../tables/storedValues';

export async function readStoredValue(database, key) {
  const [row] = await database.select().from(storedValues).where(eq(storedValues.key, key));
  return row?.value ?? null;
}

export async function listStoredKeys(database) {
  const rows = await database.select({ key: storedValues.key }).from(storedValues);
  return rows.map(({ key }) => key);
}

/** Stores `value` under `key`; a null `value` deletes the entry. */
export async function writeStoredValue(database, key, value) {
  if (value === null) await database.delete(storedValues).where(eq(storedValues.key, key));
  else
    await database
      .insert(storedValues)
      .values({ key, value })
      .onConflictDoUpdate({ target: storedValues.key, set: { value } });
}

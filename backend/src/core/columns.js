import { customType, timestamp, uuid } from 'drizzle-orm/pg-core';

export const bytea = customType({ dataType: () => 'bytea' });

export const idColumn = () => uuid().primaryKey().defaultRandom();
export const instantColumn = () => timestamp({ withTimezone: true });
export const createdAtColumn = () => instantColumn().notNull().defaultNow();

import { EXCERPT_LENGTH, parseSearchTerms } from '@roadlark/assistant/records';
import { RoadlarkError } from '@roadlark/protocol';
import { and, desc, eq, isNull, sql } from 'drizzle-orm/sql';
import { getTableColumns } from 'drizzle-orm/utils';
import { outboxEntries, records } from '../tables/records';

const { attemptCount, refusal } = outboxEntries;
const DETAIL_COLUMNS = {
  ...getTableColumns(records),
  attemptCount,
  refusal,
  refusalDetails: outboxEntries.refusalDetails,
};
const { dictatedText, refusalDetails, searchText, ...LIST_COLUMNS } = DETAIL_COLUMNS;
const SUMMARY_COLUMNS = { ...LIST_COLUMNS, body: sql`substr(${records.body}, 1, ${EXCERPT_LENGTH})` };

const selectRecords = (database, columns) =>
  database.select(columns).from(records).leftJoin(outboxEntries, eq(outboxEntries.recordId, records.id));

/** Returns the record with `attemptCount`, `refusal` and `refusalDetails` of its outbox entry, or null. */
export async function findRecord(database, id) {
  const [record] = await selectRecords(database, DETAIL_COLUMNS).where(eq(records.id, id));
  return record ?? null;
}

export async function requireRecord(database, id) {
  const record = await findRecord(database, id);
  if (!record) throw new RoadlarkError('NOT_FOUND', `record ${id} does not exist`);
  return record;
}

/** Returns records with only the start of their text, newest first. `search` matches customer and title. */
export function listRecords(database, { type, customer, search = '', limit, offset = 0 }) {
  const conditions = [
    type ? eq(records.type, type) : undefined,
    customer ? eq(records.customer, customer) : undefined,
    ...parseSearchTerms(search).map((term) => sql`instr(${searchText}, ${term}) > 0`),
  ];
  return selectRecords(database, SUMMARY_COLUMNS)
    .where(and(...conditions))
    .orderBy(desc(records.date), desc(records.createdAt), desc(records.id))
    .limit(limit)
    .offset(offset);
}

export const countLocalRecords = (database) => database.$count(records, isNull(records.ownerKey));

export async function listFiledRecordIds(database, ownerKey) {
  const isFiled = and(eq(records.ownerKey, ownerKey), eq(records.status, 'filed'));
  const rows = await database.select({ id: records.id }).from(records).where(isFiled);
  return rows.map(({ id }) => id);
}

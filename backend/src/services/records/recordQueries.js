import { parseSearchTerms } from '@roadlark/assistant/records';
import { RECORD_LIST_PAGE_SIZE } from '@roadlark/protocol';
import { assertFound } from '../../core/errors.js';
import {
  countRecords,
  findRecord,
  listOlderRecords,
  listRecordSummaries,
  listRecordsAfterId,
  listTombstonesAfterId,
} from '../../repositories/recordRepository.js';
import { generateRecordCsv } from './recordCsv.js';

const RESTORE_PAGE_SIZE = 100;
const TOMBSTONE_PAGE_SIZE = 1000;
// A body has up to 100,000 characters, and a batch is held in memory as rows and as CSV text.
const EXPORT_BATCH_SIZE = 200;

/** Returns the repository filter for `filter`, limited to the records that `auth` may read. */
function restrictFilter({ role, memberId }, { search = '', ...filter }) {
  return { ...filter, searchTerms: parseSearchTerms(search), ...(role !== 'admin' && { memberId }) };
}

async function readOwnPage({ database }, { workspaceId, memberId }, listRows, { cursor, pageSize }) {
  const rows = await database.withWorkspace(workspaceId, (transaction) =>
    listRows(transaction, { memberId }, { afterId: cursor, limit: pageSize + 1 }),
  );
  const items = rows.slice(0, pageSize);
  return { items, nextCursor: rows.length > items.length ? items.at(-1).id : null };
}

export async function listOwnRecords(dependencies, auth, cursor) {
  const page = await readOwnPage(dependencies, auth, listRecordsAfterId, { cursor, pageSize: RESTORE_PAGE_SIZE });
  return { ...page, items: page.items.map((record) => ({ ...record, status: 'filed' })) };
}

export function listDeletedRecords(dependencies, auth, cursor) {
  return readOwnPage(dependencies, auth, listTombstonesAfterId, { cursor, pageSize: TOMBSTONE_PAGE_SIZE });
}

export function searchRecords({ database }, auth, { page, ...query }) {
  const filter = restrictFilter(auth, query);
  const range = { limit: RECORD_LIST_PAGE_SIZE, offset: (page - 1) * RECORD_LIST_PAGE_SIZE };
  async function readPage(transaction) {
    const items = await listRecordSummaries(transaction, filter, range);
    const isOnlyPage = page === 1 && items.length < range.limit;
    return { items, totalCount: isOnlyPage ? items.length : await countRecords(transaction, filter) };
  }
  return database.withWorkspace(auth.workspaceId, readPage, { isSnapshot: true });
}

/** Returns the record that `filter` identifies, with `memberName`. Throws `NOT_FOUND` when `auth` may not read it. */
export async function requireRecord({ database }, auth, filter) {
  const readRecord = (transaction) => findRecord(transaction, restrictFilter(auth, filter));
  return assertFound(await database.withWorkspace(auth.workspaceId, readRecord), filter.type ?? 'record');
}

/** Each batch has its own transaction, so a slow download holds no database connection. */
async function* readRecordBatches({ database }, workspaceId, filter) {
  let previousRecord;
  for (;;) {
    const range = { previousRecord, limit: EXPORT_BATCH_SIZE };
    const records = await database.withWorkspace(workspaceId, (transaction) =>
      listOlderRecords(transaction, filter, range),
    );
    if (records.length > 0) yield records;
    if (records.length < EXPORT_BATCH_SIZE) return;
    previousRecord = records.at(-1);
  }
}

export function exportRecords(dependencies, auth, { lang, ...filter }) {
  return generateRecordCsv(readRecordBatches(dependencies, auth.workspaceId, restrictFilter(auth, filter)), lang);
}

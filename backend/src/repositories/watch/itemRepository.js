import { and, count, desc, eq, exists, getTableColumns, gte, lt, not, sql } from 'drizzle-orm';
import { competitors, watchItems as items, watchReads as reads } from '../../models/watch.js';

const { workspaceId, sequenceNumber, sourceId, fingerprint, ...ITEM_COLUMNS } = getTableColumns(items);

function matchItems(transaction, { id, competitorId, publishedFrom, publishedBefore, cursor } = {}) {
  return and(
    eq(workspaceId, transaction.workspaceId),
    id && eq(items.id, id),
    competitorId && eq(items.competitorId, competitorId),
    publishedFrom && gte(items.publishedAt, publishedFrom),
    publishedBefore && lt(items.publishedAt, publishedBefore),
    cursor && sql`(${items.publishedAt}, ${sequenceNumber}) < (${cursor.publishedAt}, ${cursor.sequenceNumber})`,
  );
}

function matchReadItems(transaction, memberId) {
  const condition = and(eq(reads.memberId, memberId), eq(reads.itemId, items.id));
  return exists(transaction.select({ itemId: reads.itemId }).from(reads).where(condition));
}

/** Returns the matches, newest first, with the read state of `memberId`. */
export function listItems(transaction, memberId, { limit, ...filter }) {
  return transaction
    .select({
      ...ITEM_COLUMNS,
      sequenceNumber,
      competitor: competitors.name,
      read: matchReadItems(transaction, memberId),
    })
    .from(items)
    .innerJoin(competitors, eq(competitors.id, items.competitorId))
    .where(matchItems(transaction, filter))
    .orderBy(desc(items.publishedAt), desc(sequenceNumber))
    .limit(limit);
}

export function listFingerprints(transaction, filter) {
  return transaction.select({ sourceId, fingerprint }).from(items).where(matchItems(transaction, filter));
}

/** A read is deleted with its item, so the difference of two counts replaces an anti-join. */
export async function countUnreadItems(transaction, memberId) {
  const readCount = transaction.select({ value: count() }).from(reads).where(eq(reads.memberId, memberId));
  const [{ unreadCount }] = await transaction
    .select({ unreadCount: sql`count(*) - ${readCount}`.mapWith(Number) })
    .from(items)
    .where(matchItems(transaction));
  return unreadCount;
}

export async function insertItem(transaction, fields) {
  const [item] = await transaction.insert(items).values(fields).returning(ITEM_COLUMNS);
  return item;
}

export async function insertReads(transaction, memberId, filter) {
  const unreadItems = transaction
    .select({ workspaceId, memberId: sql`${memberId}::uuid`.as('member_id'), itemId: items.id })
    .from(items)
    .where(and(matchItems(transaction, filter), not(matchReadItems(transaction, memberId))));
  await transaction.insert(reads).select(unreadItems).onConflictDoNothing();
}

export async function deleteItems(transaction, filter) {
  await transaction.delete(items).where(matchItems(transaction, filter));
}

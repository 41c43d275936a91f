import { listCompetitors } from '../../repositories/watch/competitorRepository.js';
import { countUnreadItems, deleteItems, insertReads, listItems } from '../../repositories/watch/itemRepository.js';
import { listWorkspaces } from '../../repositories/workspaceRepository.js';

const PAGE_SIZE = 30;
const RETENTION_MS = 365 * 24 * 3600_000;

const formatCursor = ({ publishedAt, sequenceNumber }) => `${publishedAt.getTime()}_${sequenceNumber}`;

function parseCursor(cursor) {
  const [publishedAtMs, sequenceNumber] = cursor.split('_').map(Number);
  return { publishedAt: new Date(publishedAtMs).toISOString(), sequenceNumber };
}

export function getItemPage({ database }, { workspaceId, memberId }, { cursor, competitorId }) {
  async function readPage(transaction) {
    const filter = { competitorId, cursor: cursor ? parseCursor(cursor) : undefined, limit: PAGE_SIZE + 1 };
    const rows = await listItems(transaction, memberId, filter);
    return {
      items: rows.slice(0, PAGE_SIZE).map(({ sequenceNumber, ...item }) => item),
      nextCursor: rows.length > PAGE_SIZE ? formatCursor(rows[PAGE_SIZE - 1]) : null,
      unreadCount: await countUnreadItems(transaction, memberId),
      competitors: (await listCompetitors(transaction)).map(({ id, name }) => ({ id, name })),
    };
  }
  return database.withWorkspace(workspaceId, readPage, { isSnapshot: true });
}

/** Marks item `id` as read by the member, or every item without an `id`. An unknown `id` changes nothing. */
export function markItemsRead({ database }, { workspaceId, memberId }, id) {
  return database.withWorkspace(workspaceId, (transaction) => insertReads(transaction, memberId, { id }));
}

export async function purgeExpiredItems({ database, clock }) {
  const publishedBefore = new Date(clock.now() - RETENTION_MS);
  for (const { id } of await listWorkspaces(database)) {
    await database.withWorkspace(id, (transaction) => deleteItems(transaction, { publishedBefore }));
  }
}

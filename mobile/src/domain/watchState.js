const MAX_CACHED_ITEM_COUNT = 150;

/** The key in `lists` of the list without a competitor filter. Any other key is a competitor's id. */
export const ALL_COMPETITORS = 'all';

/** A list is `{ items, nextCursor }`. `pendingReadIds` are read on the phone but not yet on the backend. */
export const EMPTY_WATCH_STATE = { lists: {}, competitors: [], unreadCount: 0, pendingReadIds: [] };

function updateItems(lists, updateItem) {
  return Object.fromEntries(
    Object.entries(lists).map(([key, list]) => [key, { ...list, items: list.items.map(updateItem) }]),
  );
}

export function applyRead(state, id) {
  const isUnread = Object.values(state.lists).some(({ items }) => items.some((item) => item.id === id && !item.read));
  if (!isUnread) return state;
  return {
    ...state,
    lists: updateItems(state.lists, (item) => (item.id === id ? { ...item, read: true } : item)),
    unreadCount: Math.max(state.unreadCount - 1, 0),
    pendingReadIds: [...new Set([...state.pendingReadIds, id])],
  };
}

export function applyAllRead(state) {
  return { ...state, lists: updateItems(state.lists, (item) => ({ ...item, read: true })), unreadCount: 0 };
}

function mergePage(list = { items: [] }, { items, nextCursor, competitors }, isFirstPage) {
  if (!isFirstPage) {
    const knownIds = new Set(list.items.map(({ id }) => id));
    return { items: [...list.items, ...items.filter(({ id }) => !knownIds.has(id))], nextCursor };
  }
  // The pages below the first one stay loaded, so that a new item does not shorten a scrolled list.
  const overlapIndex = list.items.findIndex(({ id }) => id === items.at(-1)?.id);
  if (!nextCursor || overlapIndex < 0 || list.isCached) return { items, nextCursor };
  const isWatched = ({ competitorId }) => competitors.some(({ id }) => id === competitorId);
  return { items: [...items, ...list.items.slice(overlapIndex + 1).filter(isWatched)], nextCursor: list.nextCursor };
}

/** Merges a response of `GET /watch` into list `listKey`. */
export function applyPage(state, page, { listKey, isFirstPage }) {
  const lists = { ...state.lists, [listKey]: mergePage(state.lists[listKey], page, isFirstPage) };
  const nextState = { ...state, lists, competitors: page.competitors, unreadCount: page.unreadCount };
  return state.pendingReadIds.reduce(applyRead, nextState);
}

/** Returns list `listKey`, else its part of the unfiltered list; undefined while nothing is loaded. */
export function selectWatchList({ lists }, listKey) {
  const fullList = lists[ALL_COMPETITORS];
  return (
    lists[listKey] ?? (fullList && { items: fullList.items.filter(({ competitorId }) => competitorId === listKey) })
  );
}

export function createWatchCache({ lists, ...state }) {
  const items = lists[ALL_COMPETITORS]?.items.slice(0, MAX_CACHED_ITEM_COUNT);
  return { ...state, lists: items ? { [ALL_COMPETITORS]: { items, nextCursor: null, isCached: true } } : {} };
}

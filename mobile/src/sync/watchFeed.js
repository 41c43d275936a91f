import { watchPageSchema } from '@roadlark/protocol';
import { readStoredValue, writeStoredValue } from '../db/repositories/storedValueRepository';
import { createListenerSet } from '../domain/listenerSet';
import { createSerialQueue } from '../domain/serialQueue';
import {
  ALL_COMPETITORS,
  EMPTY_WATCH_STATE,
  applyAllRead,
  applyPage,
  applyRead,
  createWatchCache,
} from '../domain/watchState';
import { selectIsOnline, selectOwnerKey } from '../redux/slices/workspaceSlice';

const STORAGE_KEY = 'watch';
// One check can find several items, which then cause one request and one alert.
const PUSH_DEBOUNCE_MS = 200;

// The cached list stays in use, and the next connection tries again.
const ignoreRequestError = () => {};

/** The competitor items of the connected member, cached until disconnect. */
export function createWatchFeed({ database, session, socket, select, observe, reportError }) {
  const stateListeners = createListenerSet();
  const alertListeners = createListenerSet();
  const enqueueRequest = createSerialQueue();
  let state = EMPTY_WATCH_STATE;
  let pushedItems = [];
  let pushTimer;

  function setState(nextState) {
    state = nextState;
    stateListeners.notifyListeners();
    const ownerKey = select(selectOwnerKey);
    writeStoredValue(database, STORAGE_KEY, ownerKey && { ownerKey, state: createWatchCache(state) }).catch(
      reportError,
    );
  }

  async function restoreCache() {
    const cache = await readStoredValue(database, STORAGE_KEY);
    if (cache) setState(cache.ownerKey === select(selectOwnerKey) ? cache.state : EMPTY_WATCH_STATE);
  }

  async function sendPendingReads() {
    const ownerKey = select(selectOwnerKey);
    for (const id of state.pendingReadIds) {
      await session.request('POST', `/watch/${id}/read`, { ownerKey });
      setState({ ...state, pendingReadIds: state.pendingReadIds.filter((pendingId) => pendingId !== id) });
    }
  }

  async function downloadPage(listKey, cursor = '') {
    const filter = listKey === ALL_COMPETITORS ? '' : `&competitorId=${listKey}`;
    await sendPendingReads();
    const page = await session.request('GET', `/watch?cursor=${encodeURIComponent(cursor)}${filter}`, {
      schema: watchPageSchema,
    });
    setState(applyPage(state, page, { listKey, isFirstPage: !cursor }));
  }

  const refreshList = (listKey = ALL_COMPETITORS) => enqueueRequest(() => downloadPage(listKey));

  function loadNextPage(listKey = ALL_COMPETITORS) {
    const getCursor = () => state.lists[listKey]?.nextCursor;
    const cursor = getCursor();
    return enqueueRequest(() => cursor && cursor === getCursor() && downloadPage(listKey, cursor));
  }

  function markRead(id) {
    setState(applyRead(state, id));
    return enqueueRequest(sendPendingReads).catch(ignoreRequestError);
  }

  async function sendAllRead() {
    await session.request('POST', '/watch/read');
    setState(applyAllRead(state));
  }

  function raiseAlert(items) {
    if (items.length > 0) alertListeners.notifyListeners(items);
  }

  const refreshLoadedLists = () =>
    Promise.all([...new Set([ALL_COMPETITORS, ...Object.keys(state.lists)])].map(refreshList));

  /** Raises an alert for the items that were found while the phone was offline or the app closed. */
  async function downloadMissedItems() {
    const knownItems = await enqueueRequest(() => state.lists[ALL_COMPETITORS]?.items);
    await refreshLoadedLists();
    const isMissed = ({ id, read }) => !read && !knownItems.some((item) => item.id === id);
    if (knownItems) raiseAlert(state.lists[ALL_COMPETITORS].items.filter(isMissed));
  }

  function handlePush({ type, item }) {
    if (type !== 'watch_item') return;
    pushedItems.push(item);
    clearTimeout(pushTimer);
    pushTimer = setTimeout(() => {
      raiseAlert(pushedItems.splice(0));
      refreshLoadedLists().catch(ignoreRequestError);
    }, PUSH_DEBOUNCE_MS);
  }

  function clearFeed() {
    pushedItems = [];
    setState(EMPTY_WATCH_STATE);
  }

  function startModule() {
    enqueueRequest(restoreCache).catch(reportError);
    return [
      observe(selectOwnerKey, clearFeed),
      observe(selectIsOnline, (isOnline) => isOnline && downloadMissedItems().catch(ignoreRequestError)),
      socket.subscribeToPush(handlePush),
      () => clearTimeout(pushTimer),
    ];
  }

  return {
    startModule,
    getState: () => state,
    subscribe: stateListeners.subscribe,
    subscribeToAlerts: alertListeners.subscribe,
    refreshList,
    loadNextPage,
    markRead,
    markAllRead: () => enqueueRequest(sendAllRead),
  };
}

import { useEffect, useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { showErrorToast } from '../../../components/toasts';
import { ALL_COMPETITORS, selectWatchList } from '../../../domain/watchState';
import { selectIsOffline } from '../../../redux/slices/workspaceSlice';
import { useRuntime } from '../../../runtime/RuntimeContext';

export function useWatchList() {
  const { t } = useTranslation('watch');
  const { watch } = useRuntime();
  const state = useSyncExternalStore(watch.subscribe, watch.getState);
  const isOffline = useSelector(selectIsOffline);
  const [selectedKey, selectList] = useState(ALL_COMPETITORS);
  const [lastRequest, setLastRequest] = useState({});
  const [isRefreshing, setIsRefreshing] = useState(false);
  const [isLoadingMore, setIsLoadingMore] = useState(false);
  const listKey = state.competitors.some(({ id }) => id === selectedKey) ? selectedKey : ALL_COMPETITORS;
  const list = selectWatchList(state, listKey);

  useEffect(() => {
    watch.refreshList(listKey).then(
      () => setLastRequest({ listKey }),
      (error) => setLastRequest({ listKey, error }),
    );
  }, [watch, listKey, isOffline]);

  async function trackRequest(request, setIsPending) {
    setIsPending(true);
    await request.catch((error) => showErrorToast(t, error));
    setIsPending(false);
  }

  return {
    items: list?.items ?? [],
    competitors: state.competitors,
    listKey,
    selectList,
    error: list ? null : lastRequest.error,
    isLoading: lastRequest.listKey !== listKey && !state.lists[listKey],
    isOffline,
    isRefreshing,
    isLoadingMore,
    refreshList: () => trackRequest(watch.refreshList(listKey), setIsRefreshing),
    loadNextPage: () => list?.nextCursor && !isOffline && trackRequest(watch.loadNextPage(listKey), setIsLoadingMore),
  };
}

import { useSyncExternalStore } from 'react';
import { useRuntime } from '../../runtime/RuntimeContext';

export function useUnreadWatchCount() {
  const { watch } = useRuntime();
  return useSyncExternalStore(watch.subscribe, () => watch.getState().unreadCount);
}

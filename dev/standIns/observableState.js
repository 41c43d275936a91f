import { useSyncExternalStore } from 'react';
import { createListenerSet } from '../../mobile/src/domain/listenerSet';

/** State that a stand-in shares with its panel. */
export function createObservableState(initialState) {
  const { subscribe, notifyListeners } = createListenerSet();
  let state = initialState;
  return {
    getState: () => state,
    updateState(fields) {
      state = { ...state, ...fields };
      notifyListeners();
    },
    subscribe,
  };
}

export const useObservableState = ({ subscribe, getState }) => useSyncExternalStore(subscribe, getState);

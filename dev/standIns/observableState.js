import { useSyncExternalStore } from 'react';

/** State that a stand-in shares with its panel. */
export function createObservableState(initialState) {
  const listeners = new Set();
  let state = initialState;
  return {
    getState: () => state,
    updateState(fields) {
      state = { ...state, ...fields };
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export const useObservableState = ({ subscribe, getState }) => useSyncExternalStore(subscribe, getState);

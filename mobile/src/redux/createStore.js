import { configureStore } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';
import { api, remoteApi } from './api';
import { consentSlice } from './slices/consentSlice';
import { conversationSlice } from './slices/conversationSlice';
import { settingsSlice } from './slices/settingsSlice';
import { workspaceSlice } from './slices/workspaceSlice';

/** redux-persist takes a failed read for an empty store and overwrites it, so such a read never settles for it. */
function guardStorage(storage, onReadError) {
  return {
    getItem: (key) => new Promise((resolve) => storage.getItem(key).then(resolve, onReadError)),
    setItem: (key, value) => storage.setItem(key, value),
  };
}

function configureAppStore(runtime, storage) {
  // `timeout: 0` waits for a slow read; the default would continue with the initial state and overwrite the stored one.
  const persistSlice = ({ name, reducer }, blacklist = []) =>
    persistReducer(
      { key: name, version: 1, storage, blacklist, timeout: 0, writeFailHandler: runtime.reportError },
      reducer,
    );
  return configureStore({
    reducer: {
      [api.reducerPath]: api.reducer,
      [remoteApi.reducerPath]: remoteApi.reducer,
      settings: persistSlice(settingsSlice),
      consent: persistSlice(consentSlice, ['requestedCategories']),
      workspace: persistSlice(workspaceSlice, ['connectionStatus']),
      conversation: persistSlice(conversationSlice, ['activeTurn', 'isDrafting']),
    },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: runtime },
        serializableCheck: false,
        immutableCheck: false,
      }).concat(api.middleware, remoteApi.middleware),
    enhancers: (getDefaultEnhancers) => getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });
}

/** Resolves with `{ store, persistor }` once the persisted slices are loaded. Endpoints receive `runtime`. */
export function createStore(runtime) {
  return new Promise((resolve, reject) => {
    const store = configureAppStore(runtime, guardStorage(runtime.services.keyValueStorage, reject));
    const persistor = persistStore(store, null, () => resolve({ store, persistor }));
  });
}

/** Calls `listener(value, previousValue)` whenever `selector`'s value changes. Returns the unsubscribe function. */
export function observeStore(store, selector, listener) {
  let value = selector(store.getState());
  return store.subscribe(() => {
    const previousValue = value;
    value = selector(store.getState());
    if (value !== previousValue) listener(value, previousValue);
  });
}

import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Clipboard from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import * as Linking from 'expo-linking';
import * as Localization from 'expo-localization';
import { addNetworkStateListener } from 'expo-network';
import * as SQLite from 'expo-sqlite';
import { AppState } from 'react-native';
import { createClock } from '../clock';
import { createSqlite } from '../sqlite';
import { getSystemLanguage } from '../systemLanguage';

const createUnsubscribe = (subscription) => () => subscription.remove();

/** The services whose Expo modules work on every platform. */
export function createPortableServices() {
  let isInitialUrlTaken = false;
  return {
    clock: createClock(Localization),
    createId: randomUUID,
    getSystemLanguage: () => getSystemLanguage(Localization),
    keyValueStorage: AsyncStorage,
    sqlite: createSqlite(SQLite),
    fetch: (url, options) => fetch(url, options),
    copyText: (text) => Clipboard.setStringAsync(text),
    appState: {
      getState: () => AppState.currentState,
      subscribe: (listener) => createUnsubscribe(AppState.addEventListener('change', listener)),
    },
    network: { subscribe: (listener) => createUnsubscribe(addNetworkStateListener(listener)) },
    linking: {
      openUrl: (url) => Linking.openURL(url),
      openSettings: () => Linking.openSettings(),
      /** Returns the launch URL once, so that a restarted runtime does not handle it again. */
      async takeInitialUrl() {
        if (isInitialUrlTaken) return null;
        isInitialUrlTaken = true;
        return Linking.getInitialURL();
      },
      subscribe: (listener) => createUnsubscribe(Linking.addEventListener('url', ({ url }) => listener(url))),
    },
  };
}

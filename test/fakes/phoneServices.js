import { randomUUID } from 'node:crypto';
import WebSocket from 'ws';
import { createListenerSet } from '../../mobile/src/domain/listenerSet.js';
import { createFakeCameraServices } from './cameraServices.js';
import { createFakeSharingServices } from './sharingServices.js';
import { createFakeSqlite } from './sqlite.js';
import { createFakeTaskServices } from './taskServices.js';
import { createFakeVoiceServices } from './voiceServices.js';

function createFakeEventSource() {
  const { subscribe, notifyListeners } = createListenerSet();
  return { subscribe, emit: notifyListeners };
}

function createFakeKeyValueStorage() {
  const items = new Map();
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => items.set(key, value),
    getAllKeys: async () => [...items.keys()],
    clear: async () => items.clear(),
  };
}

function createFakeTokenStore() {
  let storedTokens = null;
  return {
    read: async () => storedTokens,
    write: async (tokens) => (storedTokens = tokens),
    clear: async () => (storedTokens = null),
  };
}

function createFakeAppState() {
  const source = createFakeEventSource();
  let currentState = 'active';
  source.subscribe((state) => (currentState = state));
  return { ...source, getState: () => currentState };
}

/** A phone's services in memory, with real HTTP and WebSocket clients. Reuse the object to simulate a restart. */
export function createFakePhoneServices({
  clock = { now: () => new Date(), getTimeZone: () => 'Europe/Berlin' },
  ...overrides
} = {}) {
  return {
    clock,
    createId: randomUUID,
    getSystemLanguage: () => 'en',
    keyValueStorage: createFakeKeyValueStorage(),
    tokenStore: createFakeTokenStore(),
    sqlite: createFakeSqlite(),
    fetch: (url, options) => fetch(url, options),
    createSocket: (url, token) => new WebSocket(url, { headers: { authorization: `Bearer ${token}` } }),
    copyText: async () => {},
    appState: createFakeAppState(),
    network: createFakeEventSource(),
    linking: {
      ...createFakeEventSource(),
      openUrl: async () => {},
      openSettings: async () => {},
      takeInitialUrl: async () => null,
    },
    allowedProtocols: ['http:', 'https:'],
    deviceName: 'Test phone',
    voice: createFakeVoiceServices().services,
    ...createFakeCameraServices(),
    ...createFakeSharingServices(),
    ...createFakeTaskServices(clock),
    ...overrides,
  };
}

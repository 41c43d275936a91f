const STORAGE_KEY = 'roadlark.session';

/** Stores both tokens as one value, so that they are replaced atomically, and keeps them out of backups. */
export function createTokenStore(SecureStore) {
  const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
  return {
    read: async () => JSON.parse(await SecureStore.getItemAsync(STORAGE_KEY, options)),
    write: (tokens) => SecureStore.setItemAsync(STORAGE_KEY, JSON.stringify(tokens), options),
    clear: () => SecureStore.deleteItemAsync(STORAGE_KEY, options),
  };
}

import { createStore, delMany, get, keys, set } from 'idb-keyval';
import type { cacheStorage as nativeCacheStorage } from './cacheStorage';

const store = createStore('halfsies-cache', 'entries');

export const cacheStorage: typeof nativeCacheStorage = {
  listKeys: () => keys<string>(store),
  readBytes: (key) => get<Uint8Array>(key, store),
  writeBytes: (key, bytes) => set(key, bytes, store),
  deleteKeys: (deletedKeys) => delMany(deletedKeys, store),
};

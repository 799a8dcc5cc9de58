import type { KeyValueStorage } from '@halfsies/sync';
import { createStore, get, promisifyRequest } from 'idb-keyval';
import { getKeyRange } from './keyRange';

const runTransaction = createStore('halfsies', 'entries');

export const deviceStorage: KeyValueStorage = {
  getItem: async (key) => (await get<string>(key, runTransaction)) ?? null,

  getEntries: (prefix) =>
    runTransaction('readonly', async (store) => {
      const range = IDBKeyRange.bound(...getKeyRange(prefix));
      const [keys, values] = await Promise.all([
        promisifyRequest(store.getAllKeys(range)),
        promisifyRequest(store.getAll(range) as IDBRequest<string[]>),
      ]);
      return values.map((value, index): [string, string] => [keys[index] as string, value]);
    }),

  writeEntries: (entries) =>
    runTransaction('readwrite', (store) => {
      for (const [key, value] of entries) {
        if (value === null) store.delete(key);
        else store.put(value, key);
      }
      // An explicit commit completes even if the page closes before the next task.
      store.transaction.commit();
      return promisifyRequest(store.transaction);
    }),

  deleteByPrefix: (prefix) =>
    runTransaction('readwrite', (store) => {
      store.delete(IDBKeyRange.bound(...getKeyRange(prefix)));
      return promisifyRequest(store.transaction);
    }),
};

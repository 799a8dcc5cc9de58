import type { KeyValueStorage } from '@halfsies/sync';
import { deviceStorage } from './deviceStorage';

/** The part of the device's storage that belongs to one account. */
export function createAccountStorage(userId: string): KeyValueStorage {
  const scope = `${encodeURIComponent(userId)}/`;
  return {
    getItem: (key) => deviceStorage.getItem(scope + key),
    getEntries: async (prefix) => {
      const entries = await deviceStorage.getEntries(scope + prefix);
      return entries.map(([key, value]) => [key.slice(scope.length), value]);
    },
    writeEntries: (entries) => deviceStorage.writeEntries(entries.map(([key, value]) => [scope + key, value])),
    deleteByPrefix: (prefix) => deviceStorage.deleteByPrefix(scope + prefix),
  };
}

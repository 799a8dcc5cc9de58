import { ZONES, type Zone } from '@halfsies/shared';
import { cacheStorage } from './cacheStorage';

export type LayerCaches = ReturnType<typeof createLayerCaches>;

/** One account's baked layers. They only save time, so after a failed read or write the strokes are painted instead. */
export function createLayerCaches(userId: string) {
  // Keys are file names on phones, so the id is written in hex.
  const scope = Array.from(userId, (character) => character.charCodeAt(0).toString(16)).join('');
  const getKey = (code: string, zone: Zone) => `${scope}.${code}.${zone}`;

  async function readRoom(code: string): Promise<Map<Zone, Uint8Array>> {
    const caches = new Map<Zone, Uint8Array>();
    await Promise.allSettled(
      ZONES.map(async (zone) => {
        const bytes = await cacheStorage.readBytes(getKey(code, zone));
        if (bytes) caches.set(zone, bytes);
      }),
    );
    return caches;
  }

  async function deleteRooms(shouldDelete: (code: string) => boolean = () => true): Promise<void> {
    const keys = (await cacheStorage.listKeys()).filter((key) => {
      const [keyScope, code = ''] = key.split('.');
      return keyScope === scope && shouldDelete(code);
    });
    await cacheStorage.deleteKeys(keys);
  }

  /** Also deletes the caches of all other rooms except `retainedCodes`. */
  async function writeZone(code: string, zone: Zone, bytes: Uint8Array, retainedCodes: string[]): Promise<void> {
    await deleteRooms((cachedCode) => cachedCode !== code && !retainedCodes.includes(cachedCode))
      .then(() => cacheStorage.writeBytes(getKey(code, zone), bytes))
      .catch(() => undefined);
  }

  return { readRoom, writeZone, deleteRooms };
}

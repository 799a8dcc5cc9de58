import { ZONES, type Zone } from '@halfsies/shared';
import { cacheStorage } from './cacheStorage';

// A layer cache only saves time, so a failed read or write is not an error: the strokes are painted instead.

function getCacheKey(code: string, zone: Zone): string {
  return `${code}.${zone}`;
}

export async function readLayerCaches(code: string): Promise<Map<Zone, Uint8Array>> {
  const caches = new Map<Zone, Uint8Array>();
  await Promise.allSettled(
    ZONES.map(async (zone) => {
      const bytes = await cacheStorage.readBytes(getCacheKey(code, zone));
      if (bytes) caches.set(zone, bytes);
    }),
  );
  return caches;
}

/** Also deletes the caches of all other rooms except `retainedCodes`. */
export async function writeLayerCache(
  code: string,
  zone: Zone,
  bytes: Uint8Array,
  retainedCodes: string[],
): Promise<void> {
  await deleteLayerCaches((cachedCode) => cachedCode !== code && !retainedCodes.includes(cachedCode))
    .then(() => cacheStorage.writeBytes(getCacheKey(code, zone), bytes))
    .catch(() => undefined);
}

export async function deleteLayerCaches(shouldDelete: (code: string) => boolean = () => true): Promise<void> {
  const keys = await cacheStorage.listKeys();
  await cacheStorage.deleteKeys(keys.filter((key) => shouldDelete(key.slice(0, key.indexOf('.')))));
}

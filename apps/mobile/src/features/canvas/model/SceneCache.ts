import type { Scene, ZoneStrokes } from '@halfsies/ink';
import { ZONES, type Zone } from '@halfsies/shared';
import type { LayerCaches } from '#shared/lib';
import { usePreferencesStore } from '#shared/model';

/** Fewer strokes than this are painted in about the time that a cache takes to write. */
const MIN_UNCACHED_STROKES = 200;
/** A room's caches take up to 11 MB. */
const MAX_CACHED_ROOMS = 4;

/** Keeps a room's baked layers on the device, so that a large room opens at once the next time. */
export class SceneCache {
  /** Undefined until `load` has finished. */
  private unimportedCaches: Map<Zone, Uint8Array> | undefined;
  private readonly cachedCounts: Record<Zone, number> = { left: 0, right: 0 };

  constructor(
    private readonly scene: Scene,
    private readonly layerCaches: LayerCaches,
    private readonly code: string,
  ) {}

  get isLoading(): boolean {
    return this.unimportedCaches === undefined;
  }

  async load(): Promise<void> {
    this.unimportedCaches = await this.layerCaches.readRoom(this.code);
  }

  /** Call it once the scene has the room's strokes. */
  importLayers(): void {
    this.unimportedCaches?.forEach((bytes, zone) => (this.cachedCounts[zone] = this.scene.importCache(zone, bytes)));
    this.unimportedCaches?.clear();
  }

  saveOutdatedLayers(strokes: ZoneStrokes): void {
    for (const zone of ZONES) {
      const isOutdated = strokes[zone].length - this.cachedCounts[zone] >= MIN_UNCACHED_STROKES;
      const bytes = isOutdated && this.scene.exportCache(zone);
      if (!bytes) continue;
      this.cachedCounts[zone] = strokes[zone].length;
      const recentCodes = usePreferencesStore.getState().recentRooms.map(({ code }) => code);
      void this.layerCaches.writeZone(this.code, zone, bytes, recentCodes.slice(0, MAX_CACHED_ROOMS));
    }
  }
}

import type { Scene, ZoneCaches } from '@halfsies/ink';
import { ZONES } from '@halfsies/shared';
import type { LayerCaches } from '#shared/lib';
import { usePreferencesStore } from '#shared/model';

/** A room's caches take up to 11 MB. */
const MAX_CACHED_ROOMS = 4;

/** Keeps a room's baked layers on the device, so that a large room opens at once the next time. */
export class SceneCache {
  isLoading = true;
  private unimportedCaches: ZoneCaches | undefined;

  constructor(
    private readonly scene: Scene,
    private readonly layerCaches: LayerCaches,
    private readonly code: string,
  ) {}

  async load(): Promise<void> {
    this.unimportedCaches = await this.layerCaches.readRoom(this.code);
    this.isLoading = false;
  }

  /** Call it once the scene has the room's strokes. */
  importLayers(): void {
    if (this.unimportedCaches) this.scene.importCaches(this.unimportedCaches);
    this.unimportedCaches = undefined;
  }

  saveOutdatedLayers(): void {
    for (const zone of ZONES) {
      const bytes = this.scene.exportCache(zone);
      if (!bytes) continue;
      const recentCodes = usePreferencesStore.getState().recentRooms.map(({ code }) => code);
      void this.layerCaches.writeZone(this.code, zone, bytes, recentCodes.slice(0, MAX_CACHED_ROOMS));
    }
  }
}

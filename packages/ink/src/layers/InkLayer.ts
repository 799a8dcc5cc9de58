import { clamp, ZONE_RECTS, ZONES, type Rect, type StrokeContent, type Zone } from '@halfsies/shared';
import { hasOverlap } from '../geometry/rect';
import { toPixelRect, toStageRect, type Transform } from '../geometry/transform';
import type { Painter } from '../raster/Painter';
import type { Compositor, PositionedImage, ZoneStrokes } from '../types';
import { Tile } from './Tile';
import { getTileRegions } from './tileRegions';
import { ZoneLayer } from './ZoneLayer';

/** Small enough to upload on every frame, and large enough that a typical stroke touches two or three. */
export const TILE_SIZE = 256;
/** Live strokes get this much time even when baking has used up the frame's budget. */
const MIN_LIVE_BUDGET_MS = 8;

/** Tiles shrink with a layer's scale, down to half. Their size stays a multiple of 32, which mipmaps halve evenly. */
function getTileSize(scale: number): number {
  return 32 * Math.ceil((TILE_SIZE * clamp(scale, 0.5, 1)) / 32);
}

/** The ink of both zones within `rect`, at `scale` bitmap pixels per canvas pixel. */
export class InkLayer {
  readonly zones: Readonly<Record<Zone, ZoneLayer>>;
  private readonly bakeOrder: ZoneLayer[];
  private strokeCount = 0;

  constructor(
    painter: Painter,
    readonly rect: Rect,
    readonly scale: number,
    { tileSize = getTileSize(scale), savesCheckpoints = true } = {},
  ) {
    function createZoneLayer(zone: Zone): ZoneLayer {
      const regions = getTileRegions(zone, rect, scale, tileSize);
      const tiles = regions.map((region) => new Tile(painter, region, savesCheckpoints));
      return new ZoneLayer(painter, tiles, scale);
    }
    this.zones = { left: createZoneLayer('left'), right: createZoneLayer('right') };
    this.bakeOrder = Object.values(this.zones);
  }

  setStrokes(finished: ZoneStrokes, live: readonly StrokeContent[]): void {
    this.strokeCount = finished.left.length + finished.right.length;
    for (const zone of ZONES) {
      if (!hasOverlap(ZONE_RECTS[zone], this.rect)) continue;
      const liveInZone = live.filter((stroke) => stroke.zone === zone && stroke.points.length > 0);
      this.zones[zone].setStrokes(finished[zone], liveInZone);
    }
  }

  /** Works until `deadline` on the `performance.now()` clock. Returns true if work remains. */
  rasterize(deadline: number): boolean {
    // The zones take turns to go first, so that neither starves the other.
    this.bakeOrder.reverse().forEach(({ baked }) => baked.rasterize(deadline));
    const liveDeadline = Math.max(deadline, performance.now() + MIN_LIVE_BUDGET_MS);
    return this.bakeOrder
      .map((layer) => layer.rasterizeLiveStrokes(liveDeadline) || layer.baked.pendingCount > 0)
      .includes(true);
  }

  get revision(): number {
    return this.zones.left.baked.revision + this.zones.right.baked.revision;
  }

  getProgress(): number {
    const pendingCount = this.zones.left.baked.pendingCount + this.zones.right.baked.pendingCount;
    return 1 - pendingCount / Math.max(1, this.strokeCount, pendingCount);
  }

  /** `transform` maps canvas pixels to the frame. */
  drawZone(compositor: Compositor, zone: Zone, clip: Rect, transform: Transform): void {
    const layer = this.zones[zone];
    const scale = transform.scale / this.scale;
    // Tiles that need no resampling stay on whole pixels.
    const origin = scale === 1 ? toPixelRect(ZONE_RECTS[zone], transform) : toStageRect(ZONE_RECTS[zone], transform);
    const tileTransform = { scale, offsetX: origin.x, offsetY: origin.y };
    const visibleTiles: PositionedImage[] = [];
    for (const tile of layer.tiles) {
      const image = layer.getImage(tile);
      const rect = tile.region.pixelRect;
      if (image && hasOverlap(toPixelRect(rect, tileTransform), clip)) visibleTiles.push({ image, rect });
    }
    compositor.drawTiles(clip, visibleTiles, tileTransform);
  }

  dispose(): void {
    this.bakeOrder.forEach((layer) => layer.dispose());
  }
}

import { ZONE_RECTS, ZONES, type Rect, type StrokeContent, type Zone } from '@halfsies/shared';
import type { SkCanvas } from '@shopify/react-native-skia';
import { hasOverlap } from '../geometry/bounds';
import type { Painter } from '../raster/Painter';
import { FILTER_LINEAR, FILTER_NEAREST, MIPMAP_NEAREST, MIPMAP_NONE } from '../raster/skiaEnums';
import type { SceneView, ZoneStrokes } from '../types';
import { Tile } from './Tile';
import { getTileRegions } from './tileRegions';
import { ZoneLayer } from './ZoneLayer';

/** Small enough to upload on every frame, and large enough that a typical stroke touches two or three. */
export const TILE_SIZE = 256;
/** Live strokes get this much time even when baking has used up the frame's budget. */
const MIN_LIVE_BUDGET_MS = 8;
/** Below this ratio of screen pixels to tile pixels, bilinear filtering drops thin lines. */
const MIPMAP_THRESHOLD = 0.5;

/** The ink of both zones within `rect`, at `scale` bitmap pixels per canvas pixel. */
export class InkLayer {
  readonly zones: Readonly<Record<Zone, ZoneLayer>>;
  private readonly bakeOrder: ZoneLayer[];
  private strokeCount = 0;

  constructor(
    painter: Painter,
    readonly rect: Rect,
    readonly scale: number,
    { tileSize = TILE_SIZE, savesCheckpoints = true } = {},
  ) {
    function createZoneLayer(zone: Zone): ZoneLayer {
      const regions = getTileRegions(zone, scale, tileSize).filter((region) => hasOverlap(region.rect, rect));
      const tiles = regions.map((region) => new Tile(painter, region, savesCheckpoints));
      return new ZoneLayer(painter, tiles, scale);
    }
    this.zones = { left: createZoneLayer('left'), right: createZoneLayer('right') };
    this.bakeOrder = Object.values(this.zones);
  }

  setStrokes(finished: ZoneStrokes, live: readonly StrokeContent[]): void {
    this.strokeCount = finished.left.length + finished.right.length;
    for (const zone of ZONES) {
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

  /** Draws a zone's ink on a canvas that is in canvas coordinates. */
  drawZone(canvas: SkCanvas, zone: Zone, view: SceneView): void {
    const { scale } = this;
    const layer = this.zones[zone];
    const origin = ZONE_RECTS[zone];
    const filter = view.pixelScale === scale ? FILTER_NEAREST : FILTER_LINEAR;
    const mipmap = view.pixelScale / scale < MIPMAP_THRESHOLD ? MIPMAP_NEAREST : MIPMAP_NONE;
    canvas.save();
    canvas.translate(origin.x, origin.y);
    canvas.scale(1 / scale, 1 / scale);
    for (const tile of layer.tiles) {
      const { rect } = tile.region;
      const image = layer.getImage(tile);
      if (!image || !hasOverlap(rect, view.rect)) continue;
      canvas.drawImageOptions(image, (rect.x - origin.x) * scale, (rect.y - origin.y) * scale, filter, mipmap);
    }
    canvas.restore();
  }

  dispose(): void {
    this.bakeOrder.forEach((layer) => layer.dispose());
  }
}

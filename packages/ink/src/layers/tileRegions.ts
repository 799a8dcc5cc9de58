import { ZONE_RECTS, type Rect, type Zone } from '@halfsies/shared';
import { hasOverlap } from '../geometry/rect';
import type { Region } from '../raster/Region';

/** Divides a zone at `scale` into squares of `tileSize` pixels that end at its edges, and returns those in `bounds`. */
export function getTileRegions(zone: Zone, bounds: Rect, scale: number, tileSize: number): Region[] {
  const zoneRect = ZONE_RECTS[zone];
  const zoneWidth = Math.ceil(zoneRect.width * scale);
  const zoneHeight = Math.ceil(zoneRect.height * scale);
  const regions: Region[] = [];
  for (let top = 0; top < zoneHeight; top += tileSize) {
    const height = Math.min(tileSize, zoneHeight - top);
    const rowRect = { ...zoneRect, y: top / scale, height: height / scale };
    if (!hasOverlap(rowRect, bounds)) continue;
    for (let left = 0; left < zoneWidth; left += tileSize) {
      const width = Math.min(tileSize, zoneWidth - left);
      const rect = { ...rowRect, x: zoneRect.x + left / scale, width: width / scale };
      if (hasOverlap(rect, bounds)) regions.push({ rect, scale, pixelRect: { x: left, y: top, width, height } });
    }
  }
  return regions;
}

import { ZONE_RECTS, type Zone } from '@halfsies/shared';
import type { Region } from '../raster/Region';

/** Divides a zone at `scale` into squares of `tileSize` pixels. They end at the zone's edges, which clips the ink. */
export function getTileRegions(zone: Zone, scale: number, tileSize: number): Region[] {
  const zoneRect = ZONE_RECTS[zone];
  const zoneWidth = Math.ceil(zoneRect.width * scale);
  const zoneHeight = Math.ceil(zoneRect.height * scale);
  const regions: Region[] = [];
  for (let top = 0; top < zoneHeight; top += tileSize) {
    for (let left = 0; left < zoneWidth; left += tileSize) {
      const width = Math.min(tileSize, zoneWidth - left);
      const height = Math.min(tileSize, zoneHeight - top);
      const rect = { x: zoneRect.x + left / scale, y: top / scale, width: width / scale, height: height / scale };
      regions.push({ rect, scale, pixelRect: { x: left, y: top, width, height } });
    }
  }
  return regions;
}

import { CANVAS_RECT } from '@halfsies/shared';
import type { Painter } from '../raster/Painter';
import type { ZoneCaches, ZoneStrokes } from '../types';
import { InkLayer } from './InkLayer';
import { getCacheScale } from './layerCache';

/**
 * Creates a layer of the whole canvas with the cached strokes already baked, at the largest scale that has a cache
 * matching `strokes`. Returns undefined if no such scale reaches `minScale`.
 */
export function restoreLayer(
  painter: Painter,
  strokes: ZoneStrokes,
  caches: ZoneCaches,
  minScale: number,
): InkLayer | undefined {
  const scales = Array.from(caches.values(), getCacheScale).filter((scale) => scale >= minScale);
  for (const scale of new Set(scales.sort((a, b) => b - a))) {
    const layer = new InkLayer(painter, CANVAS_RECT, scale);
    layer.setStrokes(strokes, []);
    const results = Array.from(caches, ([zone, bytes]) => layer.zones[zone].baked.importCache(bytes));
    if (results.includes(true)) return layer;
    layer.dispose();
  }
  return undefined;
}

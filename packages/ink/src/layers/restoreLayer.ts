import { CANVAS_RECT } from '@halfsies/shared';
import type { Painter } from '../raster/Painter';
import type { ZoneCaches, ZoneStrokes } from '../types';
import { InkLayer } from './InkLayer';
import { getCacheScale } from './layerCache';

/**
 * Creates a layer of the whole canvas at the largest scale among `caches`, with the cached strokes already baked.
 * Returns undefined if that scale is below `minScale`, or if no cache of that scale matches `strokes`.
 */
export function restoreLayer(
  painter: Painter,
  strokes: ZoneStrokes,
  caches: ZoneCaches,
  minScale: number,
): InkLayer | undefined {
  const scale = Math.max(...Array.from(caches.values(), getCacheScale));
  if (scale < minScale) return undefined;
  const layer = new InkLayer(painter, CANVAS_RECT, scale);
  layer.setStrokes(strokes, []);
  const results = Array.from(caches, ([zone, bytes]) => layer.zones[zone].baked.importCache(bytes));
  if (results.includes(true)) return layer;
  layer.dispose();
  return undefined;
}

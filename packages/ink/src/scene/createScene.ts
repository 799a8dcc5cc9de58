import { CANVAS_RECT, clamp, type Rect, type Zone } from '@halfsies/shared';
import { containsRect, intersectRects, subtractRect } from '../geometry/rect';
import { toPixelRect, type Transform } from '../geometry/transform';
import { InkLayer } from '../layers/InkLayer';
import { MAX_CACHE_SCALE } from '../layers/layerCache';
import { restoreLayer } from '../layers/restoreLayer';
import { Painter } from '../raster/Painter';
import type { Compositor, Scene, SkiaApi } from '../types';
import { GridPainter } from './GridPainter';
import { drawOverGround, EMPTY_CONTENT } from './ground';
import { readColorAt } from './readColorAt';

/** Up to this magnification the base layer looks sharp. */
const MAX_MAGNIFICATION = 1.1;

const MIN_BASE_SCALE = 0.1;
const MAX_BASE_SCALE = MAX_CACHE_SCALE;

/** The whole canvas is baked at `initialPixelScale`, and again if a later view needs a larger scale. */
export function createScene(skia: SkiaApi, initialPixelScale = MAX_BASE_SCALE): Scene {
  const painter = new Painter(skia);
  const gridPainter = new GridPainter(skia);
  let content = EMPTY_CONTENT;
  let baseLayer = new InkLayer(painter, CANVAS_RECT, clamp(initialPixelScale, MIN_BASE_SCALE, MAX_BASE_SCALE));
  /** A view beyond `MAX_BASE_SCALE`, at the screen's resolution. */
  let detailLayer: InkLayer | undefined;
  /** Replaces one of the two once it is fully baked. */
  let nextLayer: InkLayer | undefined;

  function replaceBaseLayer(layer: InkLayer): void {
    baseLayer.dispose();
    baseLayer = layer;
    baseLayer.setStrokes(content.finished, content.live);
  }

  function replaceDetailLayer(layer: InkLayer | undefined): void {
    detailLayer?.dispose();
    detailLayer = layer;
  }

  function replaceNextLayer(layer: InkLayer | undefined): void {
    nextLayer?.dispose();
    nextLayer = layer;
    nextLayer?.setStrokes(content.finished, content.live);
  }

  function requestLayer(rect: Rect, scale: number): void {
    const isMatch = (layer?: InkLayer) => layer?.scale === scale && containsRect(layer.rect, rect);
    if (isMatch(nextLayer)) return;
    replaceNextLayer(isMatch(detailLayer) ? undefined : new InkLayer(painter, rect, scale));
  }

  function drawInk(compositor: Compositor, zone: Zone, clip: Rect, transform: Transform): void {
    if (!detailLayer || transform.scale <= MAX_MAGNIFICATION * baseLayer.scale) {
      return baseLayer.drawZone(compositor, zone, clip, transform);
    }
    const detailRect = toPixelRect(detailLayer.rect, transform);
    detailLayer.drawZone(compositor, zone, intersectRects(clip, detailRect), transform);
    for (const margin of subtractRect(clip, detailRect)) baseLayer.drawZone(compositor, zone, margin, transform);
  }

  return {
    setStrokes(finished, live) {
      content = { finished, live };
      for (const layer of [baseLayer, detailLayer, nextLayer]) layer?.setStrokes(finished, live);
    },

    setDetailView({ rect, transform: { scale } }) {
      if (scale > MAX_MAGNIFICATION * MAX_BASE_SCALE) {
        requestLayer(rect, scale);
      } else if (scale > MAX_MAGNIFICATION * baseLayer.scale) {
        requestLayer(CANVAS_RECT, Math.min(scale, MAX_BASE_SCALE));
      } else {
        replaceNextLayer(undefined);
        replaceDetailLayer(undefined);
      }
    },

    rasterize(budgetMs) {
      const deadline = performance.now() + budgetMs;
      if ([detailLayer, baseLayer].map((layer) => layer?.rasterize(deadline)).includes(true)) return true;
      if (!nextLayer) return false;
      if (nextLayer.rasterize(deadline)) return true;
      if (nextLayer.scale > MAX_BASE_SCALE) replaceDetailLayer(nextLayer);
      else replaceBaseLayer(nextLayer);
      nextLayer = undefined;
      return false;
    },

    getProgress: () => (baseLayer.getProgress() + (detailLayer ?? baseLayer).getProgress()) / 2,

    getBakeRevision: () => baseLayer.revision + (detailLayer?.revision ?? 0),

    draw(compositor, { view, grid, vacantZone }) {
      drawOverGround(compositor, { ...content, vacantZone }, view, (zone, clip) => {
        if (grid) gridPainter.drawGrid(compositor, grid, clip, view.transform);
        drawInk(compositor, zone, clip, view.transform);
      });
    },

    getColorAt: (x, y) => readColorAt(painter, content, x, y),

    exportCache: (zone) => baseLayer.zones[zone].baked.exportCache(),

    importCaches(caches) {
      if (baseLayer.getProgress() === 1) return;
      const restoredLayer = restoreLayer(painter, content.finished, caches, MIN_BASE_SCALE);
      if (restoredLayer) replaceBaseLayer(restoredLayer);
    },

    dispose() {
      for (const resource of [baseLayer, detailLayer, nextLayer, gridPainter, painter]) resource?.dispose();
    },
  };
}

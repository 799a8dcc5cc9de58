import { CANVAS_RECT, clamp, type Rect, type Zone } from '@halfsies/shared';
import { colord } from 'colord';
import { containsPoint, containsRect, intersectRects, subtractRect } from '../geometry/rect';
import { toPixelRect, type Transform } from '../geometry/transform';
import { InkLayer } from '../layers/InkLayer';
import { Painter } from '../raster/Painter';
import type { Compositor, Scene, SkiaApi } from '../types';
import { GridPainter } from './GridPainter';
import { drawOverGround, EMPTY_CONTENT } from './ground';
import { readLayerPixels } from './readLayerPixels';

/** Up to this magnification the base layer looks sharp. */
const MAX_MAGNIFICATION = 1.1;

/** The base layer holds the whole canvas, so its memory grows with the square of its scale. */
const MAX_BASE_SCALE = 1;
const MIN_BASE_SCALE = 0.1;

/** The whole canvas is baked at `initialPixelScale`, so that the first view is drawn without resampling. */
export function createScene(skia: SkiaApi, initialPixelScale = 1): Scene {
  const baseScale = clamp(initialPixelScale, MIN_BASE_SCALE, MAX_BASE_SCALE);
  const painter = new Painter(skia);
  const gridPainter = new GridPainter(skia);
  const baseLayer = new InkLayer(painter, CANVAS_RECT, baseScale);
  /** The magnified view at the screen's resolution, and its replacement until that is fully baked. */
  let detailLayer: InkLayer | undefined;
  let nextDetailLayer: InkLayer | undefined;
  let content = EMPTY_CONTENT;

  function replaceDetailLayer(layer: InkLayer | undefined): void {
    detailLayer?.dispose();
    detailLayer = layer;
  }

  function drawInk(compositor: Compositor, zone: Zone, clip: Rect, transform: Transform): void {
    if (!detailLayer || transform.scale <= MAX_MAGNIFICATION * baseScale) {
      return baseLayer.drawZone(compositor, zone, clip, transform);
    }
    const detailRect = toPixelRect(detailLayer.rect, transform);
    detailLayer.drawZone(compositor, zone, intersectRects(clip, detailRect), transform);
    for (const margin of subtractRect(clip, detailRect)) baseLayer.drawZone(compositor, zone, margin, transform);
  }

  return {
    setStrokes(finished, live) {
      content = { finished, live };
      for (const layer of [baseLayer, detailLayer, nextDetailLayer]) layer?.setStrokes(finished, live);
    },

    setDetailView({ rect, transform: { scale: pixelScale } }) {
      const coversView = (layer?: InkLayer) => layer?.scale === pixelScale && containsRect(layer.rect, rect);
      if (coversView(nextDetailLayer)) return;
      nextDetailLayer?.dispose();
      nextDetailLayer = undefined;
      if (pixelScale <= MAX_MAGNIFICATION * baseScale) return replaceDetailLayer(undefined);
      if (coversView(detailLayer)) return;
      nextDetailLayer = new InkLayer(painter, rect, pixelScale);
      nextDetailLayer.setStrokes(content.finished, content.live);
    },

    rasterize(budgetMs) {
      const deadline = performance.now() + budgetMs;
      if ([detailLayer, baseLayer].map((layer) => layer?.rasterize(deadline)).includes(true)) return true;
      if (!nextDetailLayer) return false;
      if (nextDetailLayer.rasterize(deadline)) return true;
      replaceDetailLayer(nextDetailLayer);
      nextDetailLayer = undefined;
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

    getColorAt(x, y) {
      const layer = detailLayer && containsPoint(detailLayer.rect, { x, y }) ? detailLayer : baseLayer;
      const { scale } = layer;
      const { width, height } = toPixelRect(CANVAS_RECT, { scale, offsetX: 0, offsetY: 0 });
      const column = clamp(Math.floor(x * scale), 0, width - 1);
      const row = clamp(Math.floor(y * scale), 0, height - 1);
      const pixelRect = { x: column, y: row, width: 1, height: 1 };
      const [r = 0, g = 0, b = 0] = readLayerPixels(skia, layer, content, { pixelRect, scale });
      return colord({ r, g, b }).toHex().toUpperCase();
    },

    exportCache: (zone) => baseLayer.zones[zone].baked.exportCache(),

    importCache: (zone, bytes) => baseLayer.zones[zone].baked.importCache(bytes),

    dispose() {
      for (const resource of [baseLayer, detailLayer, nextDetailLayer, gridPainter, painter]) resource?.dispose();
    },
  };
}

import { CANVAS_HEIGHT, CANVAS_RECT, CANVAS_WIDTH, clamp, type Zone } from '@halfsies/shared';
import type { SkCanvas } from '@shopify/react-native-skia';
import { colord } from 'colord';
import { containsRect } from '../geometry/bounds';
import { InkLayer } from '../layers/InkLayer';
import { Painter } from '../raster/Painter';
import { CLIP_DIFFERENCE, CLIP_INTERSECT } from '../raster/skiaEnums';
import type { Scene, SceneView, SkiaApi } from '../types';
import { GridPainter } from './GridPainter';
import { drawOverGround, EMPTY_CONTENT } from './ground';
import { readLayerPixels } from './readLayerPixels';

/** Up to this magnification the base layer looks sharp. */
const MAX_MAGNIFICATION = 1.1;

/** A scene that is only ever shown small is cheaper with a lower `baseScale`. Its caches suit no other scale. */
export function createScene(skia: SkiaApi, baseScale = 1): Scene {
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

  function drawInk(canvas: SkCanvas, zone: Zone, view: SceneView): void {
    if (detailLayer && view.pixelScale > MAX_MAGNIFICATION * baseScale) {
      canvas.save();
      canvas.clipRect(detailLayer.rect, CLIP_INTERSECT, false);
      detailLayer.drawZone(canvas, zone, view);
      canvas.restore();
      canvas.clipRect(detailLayer.rect, CLIP_DIFFERENCE, false);
    }
    baseLayer.drawZone(canvas, zone, view);
  }

  return {
    setStrokes(finished, live) {
      content = { finished, live };
      for (const layer of [baseLayer, detailLayer, nextDetailLayer]) layer?.setStrokes(finished, live);
    },

    setDetailView({ rect, pixelScale }) {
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

    draw(canvas, { view, grid, vacantZone }) {
      drawOverGround(skia, canvas, { ...content, vacantZone }, (zone) => {
        if (grid) gridPainter.drawGrid(canvas, grid, view.pixelScale);
        drawInk(canvas, zone, view);
      });
    },

    getColorAt(x, y) {
      const column = clamp(Math.floor(x), 0, CANVAS_WIDTH - 1);
      const row = clamp(Math.floor(y), 0, CANVAS_HEIGHT - 1);
      const region = { rect: { x: column, y: row, width: 1, height: 1 }, scale: 1, width: 1, height: 1 };
      const [r = 0, g = 0, b = 0] = readLayerPixels(skia, baseLayer, content, region);
      return colord({ r, g, b }).toHex().toUpperCase();
    },

    exportCache: (zone) => baseLayer.zones[zone].baked.exportCache(),

    importCache: (zone, bytes) => baseLayer.zones[zone].baked.importCache(bytes),

    dispose() {
      for (const resource of [baseLayer, detailLayer, nextDetailLayer, gridPainter, painter]) resource?.dispose();
    },
  };
}

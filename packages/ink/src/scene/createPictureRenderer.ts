import { CANVAS_HEIGHT, CANVAS_RECT, CANVAS_WIDTH, ZONE_WIDTH } from '@halfsies/shared';
import { InkLayer, TILE_SIZE } from '../layers/InkLayer';
import { restoreLayer } from '../layers/restoreLayer';
import { Painter } from '../raster/Painter';
import type { PictureRenderer, SkiaApi } from '../types';
import { EMPTY_CONTENT } from './ground';
import { readLayerPixels } from './readLayerPixels';

const MIN_SCALE = 0.01;
const MAX_SCALE = 4;

/** Rounds `scale` so that the divider falls between two pixels. */
function alignScale(scale: number): number {
  if (scale >= MIN_SCALE && scale <= MAX_SCALE) return Math.round(ZONE_WIDTH * scale) / ZONE_WIDTH;
  throw new RangeError(`Expected a scale from ${MIN_SCALE} to ${MAX_SCALE}, received ${scale}`);
}

export function createPictureRenderer(skia: SkiaApi, outputScale: number): PictureRenderer {
  const scale = alignScale(outputScale);
  const width = Math.round(CANVAS_WIDTH * scale);
  const height = Math.round(CANVAS_HEIGHT * scale);
  const painter = new Painter(skia);
  const tileSize = TILE_SIZE * Math.ceil(scale);
  let layer = new InkLayer(painter, CANVAS_RECT, scale, { tileSize, savesCheckpoints: false });
  let content = EMPTY_CONTENT;

  return {
    size: { width, height },

    setStrokes(finished, live) {
      content = { finished, live };
      layer.setStrokes(finished, live);
    },

    rasterize: (budgetMs) => layer.rasterize(performance.now() + budgetMs),

    getProgress: () => layer.getProgress(),

    importCaches(caches) {
      const restoredLayer = restoreLayer(painter, content.finished, caches, scale);
      if (!restoredLayer) return;
      layer.dispose();
      layer = restoredLayer;
    },

    readPixels(top = 0, maxRowCount = height) {
      const rowCount = Math.min(maxRowCount, height - top);
      const pixelRect = { x: 0, y: top, width, height: rowCount };
      return { width, height: rowCount, data: readLayerPixels(skia, layer, content, { pixelRect, scale }) };
    },

    dispose() {
      layer.dispose();
      painter.dispose();
    },
  };
}

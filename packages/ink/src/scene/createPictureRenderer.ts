import { CANVAS_HEIGHT, CANVAS_RECT, CANVAS_WIDTH, ZONE_WIDTH } from '@halfsies/shared';
import { InkLayer, TILE_SIZE } from '../layers/InkLayer';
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

/** Strokes are baked at `bakeScale` and resampled to `outputScale`. `importCache` needs a `bakeScale` of 1. */
export function createPictureRenderer(skia: SkiaApi, outputScale: number, bakeScale = outputScale): PictureRenderer {
  const scale = alignScale(outputScale);
  const layerScale = alignScale(bakeScale);
  const width = Math.round(CANVAS_WIDTH * scale);
  const height = Math.round(CANVAS_HEIGHT * scale);
  const painter = new Painter(skia);
  const tileSize = TILE_SIZE * Math.ceil(layerScale);
  const layer = new InkLayer(painter, CANVAS_RECT, layerScale, { tileSize, savesCheckpoints: false });
  let content = EMPTY_CONTENT;

  return {
    size: { width, height },

    setStrokes(finished, live) {
      content = { finished, live };
      layer.setStrokes(finished, live);
    },

    rasterize: (budgetMs) => layer.rasterize(performance.now() + budgetMs),

    getProgress: () => layer.getProgress(),

    importCache: (zone, bytes) => (layerScale === 1 ? layer.zones[zone].baked.importCache(bytes) : 0),

    readPixels(top = 0, maxRowCount = height) {
      const rowCount = Math.min(maxRowCount, height - top);
      const rect = { ...CANVAS_RECT, y: top / scale, height: rowCount / scale };
      const data = readLayerPixels(skia, layer, content, { rect, scale, width, height: rowCount });
      return { width, height: rowCount, data };
    },

    dispose() {
      layer.dispose();
      painter.dispose();
    },
  };
}

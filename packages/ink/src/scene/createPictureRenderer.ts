import { CANVAS_HEIGHT, CANVAS_RECT, CANVAS_WIDTH, ZONE_WIDTH } from '@halfsies/shared';
import { InkLayer, TILE_SIZE } from '../layers/InkLayer';
import { Painter } from '../raster/Painter';
import { BYTES_PER_PIXEL } from '../raster/surfaces';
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
    setStrokes(finished, live) {
      content = { finished, live };
      layer.setStrokes(finished, live);
    },

    rasterize: (budgetMs) => layer.rasterize(performance.now() + budgetMs),

    getProgress: () => layer.getProgress(),

    importCache: (zone, bytes) => (layerScale === 1 ? layer.zones[zone].baked.importCache(bytes) : 0),

    readPixels() {
      const data = new Uint8Array(width * height * BYTES_PER_PIXEL);
      // Reading in strips avoids a second full-size bitmap, which for an HD export is 45 MB.
      for (let y = 0; y < height; y += TILE_SIZE) {
        const rowCount = Math.min(TILE_SIZE, height - y);
        const rect = { ...CANVAS_RECT, y: y / scale, height: rowCount / scale };
        const strip = { rect, scale, width, height: rowCount };
        data.set(readLayerPixels(skia, layer, content, strip), y * width * BYTES_PER_PIXEL);
      }
      return { width, height, data };
    },

    dispose() {
      layer.dispose();
      painter.dispose();
    },
  };
}

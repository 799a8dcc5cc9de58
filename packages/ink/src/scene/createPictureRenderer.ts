import { CANVAS_HEIGHT, CANVAS_RECT, CANVAS_WIDTH, ZONE_WIDTH } from '@halfsies/shared';
import { InkLayer, TILE_SIZE } from '../layers/InkLayer';
import { Painter } from '../raster/Painter';
import { BYTES_PER_PIXEL } from '../raster/surfaces';
import type { PictureRenderer, SkiaApi } from '../types';
import { EMPTY_CONTENT } from './ground';
import { readLayerPixels } from './readLayerPixels';

const MIN_SCALE = 0.01;
const MAX_SCALE = 4;

/** `requestedScale` is rounded so that the divider falls between two pixels. */
export function createPictureRenderer(skia: SkiaApi, requestedScale: number): PictureRenderer {
  if (!(requestedScale >= MIN_SCALE && requestedScale <= MAX_SCALE)) {
    throw new RangeError(`Expected a scale from ${MIN_SCALE} to ${MAX_SCALE}, received ${requestedScale}`);
  }
  const scale = Math.round(ZONE_WIDTH * requestedScale) / ZONE_WIDTH;
  const width = Math.round(CANVAS_WIDTH * scale);
  const height = Math.round(CANVAS_HEIGHT * scale);
  const painter = new Painter(skia);
  const layer = new InkLayer(painter, CANVAS_RECT, scale, TILE_SIZE * Math.ceil(scale));
  let content = EMPTY_CONTENT;

  return {
    setStrokes(finished, live) {
      content = { finished, live };
      layer.setStrokes(finished, live);
    },

    rasterize: (budgetMs) => layer.rasterize(performance.now() + budgetMs),

    getProgress: () => layer.getProgress(),

    readPixels() {
      const data = new Uint8Array(width * height * BYTES_PER_PIXEL);
      // Reading in strips avoids a second full-size bitmap, which for an HD export is 45 MB.
      for (let y = 0; y < height; y += TILE_SIZE) {
        const strip = { x: 0, y, width, height: Math.min(TILE_SIZE, height - y) };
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

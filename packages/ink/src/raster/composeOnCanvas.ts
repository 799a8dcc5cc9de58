import type { Rect } from '@halfsies/shared';
import type { SkCanvas } from '@shopify/react-native-skia';
import type { Compositor, SkiaApi } from '../types';
import { CLIP_INTERSECT, FILTER_LINEAR, FILTER_NEAREST, MIPMAP_NEAREST, MIPMAP_NONE, TILE_REPEAT } from './skiaEnums';

/** Below this ratio of output pixels to tile pixels, bilinear filtering drops thin lines. */
export const MIPMAP_THRESHOLD = 0.5;

/** Calls `draw` with a compositor that draws on `canvas`. */
export function composeOnCanvas(skia: SkiaApi, canvas: SkCanvas, draw: (compositor: Compositor) => void): void {
  const colorPaint = skia.Paint();
  colorPaint.setAntiAlias(false);

  function drawClipped(clip: Rect, drawContent: () => void): void {
    canvas.save();
    canvas.clipRect(clip, CLIP_INTERSECT, false);
    drawContent();
    canvas.restore();
  }

  draw({
    fillRects(rects, color) {
      colorPaint.setColor(skia.Color(color));
      for (const rect of rects) canvas.drawRect(rect, colorPaint);
    },

    fillPattern(clip, { image, rect }) {
      const shader = image.makeShaderOptions(TILE_REPEAT, TILE_REPEAT, FILTER_LINEAR, MIPMAP_NONE);
      const paint = skia.Paint();
      paint.setShader(shader);
      drawClipped(clip, () => {
        canvas.translate(rect.x, rect.y);
        canvas.scale(rect.width / image.width(), rect.height / image.height());
        canvas.drawPaint(paint);
      });
      paint.dispose();
      shader.dispose();
    },

    drawTiles(clip, tiles, { scale, offsetX, offsetY }) {
      const filter = scale === 1 ? FILTER_NEAREST : FILTER_LINEAR;
      const mipmap = scale < MIPMAP_THRESHOLD ? MIPMAP_NEAREST : MIPMAP_NONE;
      drawClipped(clip, () => {
        canvas.translate(offsetX, offsetY);
        canvas.scale(scale, scale);
        for (const { image, rect } of tiles) canvas.drawImageOptions(image, rect.x, rect.y, filter, mipmap);
      });
    },
  });
  colorPaint.dispose();
}

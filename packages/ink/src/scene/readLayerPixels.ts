import { CANVAS_RECT, type Rect } from '@halfsies/shared';
import type { InkLayer } from '../layers/InkLayer';
import { composeOnCanvas } from '../raster/composeOnCanvas';
import { renderPixels } from '../raster/surfaces';
import type { Pixels, SkiaApi } from '../types';
import { drawOverGround, type SceneContent } from './ground';

/** Opaque RGBA of the layer's ink over the ground, within `pixelRect` of the canvas at `scale`. */
export function readLayerPixels(
  skia: SkiaApi,
  layer: InkLayer,
  content: SceneContent,
  { pixelRect, scale }: { pixelRect: Rect; scale: number },
): Pixels['data'] {
  const transform = { scale, offsetX: -pixelRect.x, offsetY: -pixelRect.y };
  return renderPixels(skia, pixelRect, (canvas) =>
    composeOnCanvas(skia, canvas, (compositor) =>
      drawOverGround(compositor, content, { rect: CANVAS_RECT, transform }, (zone, clip) =>
        layer.drawZone(compositor, zone, clip, transform),
      ),
    ),
  );
}

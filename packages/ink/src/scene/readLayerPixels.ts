import type { Rect } from '@halfsies/shared';
import type { InkLayer } from '../layers/InkLayer';
import { renderPixels } from '../raster/surfaces';
import type { SkiaApi } from '../types';
import { drawOverGround, type SceneContent } from './ground';

/** Opaque RGBA of the layer's ink over the ground. `pixelRect` is in the layer's pixels. */
export function readLayerPixels(skia: SkiaApi, layer: InkLayer, content: SceneContent, pixelRect: Rect): Uint8Array {
  return renderPixels(skia, pixelRect, (canvas) => {
    const view = { rect: layer.rect, pixelScale: layer.scale };
    canvas.translate(-pixelRect.x, -pixelRect.y);
    canvas.scale(layer.scale, layer.scale);
    drawOverGround(skia, canvas, content, (zone) => layer.drawZone(canvas, zone, view));
  });
}

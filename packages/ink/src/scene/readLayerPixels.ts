import type { InkLayer } from '../layers/InkLayer';
import type { Region } from '../raster/Region';
import { renderPixels } from '../raster/surfaces';
import type { Pixels, SkiaApi } from '../types';
import { drawOverGround, type SceneContent } from './ground';

/** Opaque RGBA of the layer's ink over the ground. */
export function readLayerPixels(skia: SkiaApi, layer: InkLayer, content: SceneContent, region: Region): Pixels['data'] {
  const view = { rect: region.rect, pixelScale: region.scale };
  return renderPixels(skia, region, (canvas) => {
    canvas.scale(region.scale, region.scale);
    canvas.translate(-region.rect.x, -region.rect.y);
    drawOverGround(skia, canvas, content, (zone) => layer.drawZone(canvas, zone, view));
  });
}

import { CANVAS_HEIGHT, CANVAS_WIDTH, clamp } from '@halfsies/shared';
import { colord } from 'colord';
import { InkLayer } from '../layers/InkLayer';
import type { Painter } from '../raster/Painter';
import type { SceneContent } from './ground';
import { readLayerPixels } from './readLayerPixels';

const SAMPLE_TILE_SIZE = 8;

/** Bakes the pixel at full scale, because a screen's smaller layer mixes a thin line with the ground. */
export function readColorAt(painter: Painter, content: SceneContent, x: number, y: number): string {
  const column = clamp(Math.floor(x), 0, CANVAS_WIDTH - 1);
  const row = clamp(Math.floor(y), 0, CANVAS_HEIGHT - 1);
  const pixelRect = { x: column, y: row, width: 1, height: 1 };
  const layer = new InkLayer(painter, pixelRect, 1, { tileSize: SAMPLE_TILE_SIZE, savesCheckpoints: false });
  layer.setStrokes(content.finished, content.live);
  layer.rasterize(Infinity);
  const [r = 0, g = 0, b = 0] = readLayerPixels(painter.skia, layer, content, { pixelRect, scale: 1 });
  layer.dispose();
  return colord({ r, g, b }).toHex().toUpperCase();
}

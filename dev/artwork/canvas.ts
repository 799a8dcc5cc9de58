import { readFileSync, writeFileSync } from 'node:fs';
import { createPictureRenderer, type ZoneStrokes } from '@halfsies/ink';
import { CANVAS_WIDTH, type Rect } from '@halfsies/shared';
import type { SkCanvas, SkPaint } from '@shopify/react-native-skia';
import UPNG from 'upng-js';
import { createImage, renderPixels } from '../../packages/ink/src/raster/surfaces';
import { skia } from '../../packages/ink/test/skia';

type TextStyle = { fontName: 'Galmuri11' | 'Galmuri11-Bold'; fontSize: number; color: string };

const APP_DIRECTORY = new URL('../../apps/mobile/', import.meta.url);
const PALETTE_SIZE = 256;

function createPaint(color: string): SkPaint {
  const paint = skia.Paint();
  paint.setColor(skia.Color(color));
  return paint;
}

export function fillRect(canvas: SkCanvas, rect: Rect, color: string): void {
  canvas.drawRect(rect, createPaint(color));
}

/** Returns the x at which the text ends. */
export function drawText(canvas: SkCanvas, text: string, x: number, baselineY: number, style: TextStyle): number {
  const fontBytes = readFileSync(new URL(import.meta.resolve(`galmuri/dist/${style.fontName}.ttf`)));
  const typeface = skia.Typeface.MakeFreeTypeFaceFromData(skia.Data.fromBytes(fontBytes));
  if (!typeface) throw new Error(`Failed to parse the font ${style.fontName}`);
  const font = skia.Font(typeface, style.fontSize);
  canvas.drawText(text, x, baselineY, createPaint(style.color), font);
  return font.getGlyphWidths(font.getGlyphIDs(text)).reduce((endX, width) => endX + width, x);
}

/** Draws the whole canvas with the app's own brushes, `width` pixels wide. */
export function drawStrokes(canvas: SkCanvas, strokes: ZoneStrokes, { x, y, width }: Rect): void {
  const renderer = createPictureRenderer(skia, width / CANVAS_WIDTH);
  renderer.setStrokes(strokes, []);
  renderer.rasterize(Infinity);
  const pixels = renderer.readPixels();
  canvas.drawImage(createImage(skia, pixels, pixels.data), x, y);
}

/** Writes an indexed-color PNG. `path` is relative to the app's directory. */
export function writePng(path: string, width: number, height: number, draw: (canvas: SkCanvas) => void): void {
  const pixels = Uint8Array.from(renderPixels(skia, { width, height }, draw));
  const bytes = new Uint8Array(UPNG.encode([pixels.buffer], width, height, PALETTE_SIZE));
  writeFileSync(new URL(path, APP_DIRECTORY), bytes);
  console.log(`${path}: ${width}×${height}, ${bytes.length} bytes`);
}

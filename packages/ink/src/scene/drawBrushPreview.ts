import { PointEncoder, type Brush, type Rect } from '@halfsies/shared';
import type { SkCanvas } from '@shopify/react-native-skia';
import { getBrushOpacity } from '../brushes';
import type { ChunkCursor } from '../geometry/chunks';
import { readMarks, type StrokeShape } from '../layers/strokeMarks';
import { Bitmap } from '../raster/Bitmap';
import { Painter } from '../raster/Painter';
import { CLIP_INTERSECT, FILTER_LINEAR, MIPMAP_NONE } from '../raster/skiaEnums';
import type { SkiaApi } from '../types';
import { NEON_GROUND_COLOR, PAPER_COLOR } from './ground';

/** About the pixel height of a preview on a phone. */
const BITMAP_HEIGHT = 120;
/** The height of the strip of canvas in a preview. The rainbow needs a long line to show all of its hues. */
const STRIP_HEIGHT = 120;
const RAINBOW_STRIP_HEIGHT = 400;
const WAVE_STEP_COUNT = 24;

type BrushPreviewOptions = Readonly<{ brush: Brush; color: string; width: number; height: number }>;

function getWavePoints({ width, height }: Rect, amplitude: number): number[] {
  const encoder = new PointEncoder();
  for (let step = 0; step <= WAVE_STEP_COUNT; step++) {
    const t = step / WAVE_STEP_COUNT;
    encoder.appendPoint(width * (0.14 + 0.72 * t), height * (0.5 - amplitude * Math.sin(2 * Math.PI * t)), 0);
  }
  return encoder.points;
}

function getSampleStrokes(brush: Brush, color: string, rect: Rect): StrokeShape[] {
  const wave = { brush, color, size: 0.15 * rect.height, seed: 7, points: getWavePoints(rect, 0.24) };
  if (brush !== 'eraser') return [wave];
  return [{ ...wave, brush: 'marker', size: 0.75 * rect.height, points: getWavePoints(rect, 0) }, wave];
}

function paintStroke(bitmap: Bitmap, stroke: StrokeShape, scale: number): void {
  let cursor: ChunkCursor | undefined;
  do {
    const { marks, next } = readMarks(stroke, scale, cursor);
    marks.forEach((mark) => bitmap.drawMark(mark));
    cursor = next;
  } while (cursor);
  bitmap.mergeOverlay(getBrushOpacity(stroke.brush));
}

/** Draws a wave made by `brush` on its ground, from the origin to `width`, `height`. */
export function drawBrushPreview(skia: SkiaApi, canvas: SkCanvas, options: BrushPreviewOptions): void {
  const { brush, color, width, height } = options;
  if (width <= 0 || height <= 0) return;
  const scale = BITMAP_HEIGHT / (brush === 'rainbow' ? RAINBOW_STRIP_HEIGHT : STRIP_HEIGHT);
  const bitmapWidth = Math.ceil((BITMAP_HEIGHT * width) / height);
  const rect = { x: 0, y: 0, width: bitmapWidth / scale, height: BITMAP_HEIGHT / scale };
  const painter = new Painter(skia);
  const bitmap = new Bitmap(painter, {
    rect,
    scale,
    pixelRect: { x: 0, y: 0, width: bitmapWidth, height: BITMAP_HEIGHT },
  });
  for (const stroke of getSampleStrokes(brush, color, rect)) paintStroke(bitmap, stroke, scale);

  const image = bitmap.takeSnapshot();
  canvas.save();
  canvas.clipRect({ x: 0, y: 0, width, height }, CLIP_INTERSECT, false);
  canvas.drawColor(skia.Color(brush === 'neon' ? NEON_GROUND_COLOR : PAPER_COLOR));
  canvas.scale(width / bitmapWidth, height / BITMAP_HEIGHT);
  canvas.drawImageOptions(image, 0, 0, FILTER_LINEAR, MIPMAP_NONE);
  canvas.restore();
  for (const resource of [image, bitmap, painter]) resource.dispose();
}

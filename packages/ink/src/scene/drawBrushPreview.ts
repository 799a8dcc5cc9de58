import { PointEncoder, type Brush } from '@halfsies/shared';
import type { SkCanvas } from '@shopify/react-native-skia';
import { getBrushOpacity } from '../brushes';
import type { ChunkCursor } from '../geometry/chunks';
import { readMarks, type StrokeShape } from '../layers/strokeMarks';
import { Bitmap } from '../raster/Bitmap';
import { Painter } from '../raster/Painter';
import { CLIP_INTERSECT, FILTER_LINEAR, MIPMAP_NONE } from '../raster/skiaEnums';
import type { SkiaApi } from '../types';
import { NEON_GROUND_COLOR, PAPER_COLOR } from './ground';

/** The sample is drawn on a strip of canvas this high, about the pixel height of a preview on a phone. */
const SAMPLE_HEIGHT = 120;
const SAMPLE_SIZE = 18;
const SAMPLE_STEP_COUNT = 24;

type BrushPreviewOptions = Readonly<{ brush: Brush; color: string; width: number; height: number }>;

function getWavePoints(sampleWidth: number, amplitude: number): number[] {
  const encoder = new PointEncoder();
  for (let step = 0; step <= SAMPLE_STEP_COUNT; step++) {
    const t = step / SAMPLE_STEP_COUNT;
    const y = SAMPLE_HEIGHT * (0.5 - amplitude * Math.sin(2 * Math.PI * t));
    encoder.appendPoint(sampleWidth * (0.12 + 0.76 * t), y, 0);
  }
  return encoder.points;
}

function paintStroke(bitmap: Bitmap, stroke: StrokeShape): void {
  let cursor: ChunkCursor | undefined;
  do {
    const { marks, next } = readMarks(stroke, 1, cursor);
    marks.forEach((mark) => bitmap.drawMark(mark));
    cursor = next;
  } while (cursor);
  bitmap.mergeOverlay(getBrushOpacity(stroke.brush));
}

/** Draws a wave made by `brush` on its ground, from the origin to `width`, `height`. */
export function drawBrushPreview(
  skia: SkiaApi,
  canvas: SkCanvas,
  { brush, color, width, height }: BrushPreviewOptions,
): void {
  if (width <= 0 || height <= 0) return;
  const rect = { x: 0, y: 0, width: Math.ceil((SAMPLE_HEIGHT * width) / height), height: SAMPLE_HEIGHT };
  const painter = new Painter(skia);
  const bitmap = new Bitmap(painter, { rect, scale: 1, width: rect.width, height: rect.height });
  const sample = { brush, color, size: SAMPLE_SIZE, seed: 7, points: getWavePoints(rect.width, 0.2) };
  if (brush === 'eraser')
    paintStroke(bitmap, { ...sample, brush: 'marker', size: 80, points: getWavePoints(rect.width, 0) });
  paintStroke(bitmap, sample);

  const image = bitmap.takeSnapshot();
  canvas.save();
  canvas.scale(width / rect.width, height / rect.height);
  canvas.clipRect(rect, CLIP_INTERSECT, false);
  canvas.drawColor(skia.Color(brush === 'neon' ? NEON_GROUND_COLOR : PAPER_COLOR));
  canvas.drawImageOptions(image, 0, 0, FILTER_LINEAR, MIPMAP_NONE);
  canvas.restore();
  for (const resource of [image, bitmap, painter]) resource.dispose();
}

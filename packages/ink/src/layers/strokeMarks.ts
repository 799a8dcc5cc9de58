import { forEachPoint, type Rect, type StrokeContent } from '@halfsies/shared';
import { BRUSH_DEFINITIONS } from '../brushes';
import type { Mark } from '../brushes/types';
import { getBounds, getLength } from '../geometry/bounds';
import { createChunkCursor, MIN_CONTROL_SPACING, readChunk, type ChunkCursor } from '../geometry/chunks';
import type { BoundedMark } from '../raster/Bitmap';
import { EDGE_PIXELS } from '../raster/Region';

export type StrokeShape = Pick<StrokeContent, 'brush' | 'color' | 'size' | 'seed' | 'points'>;

/** The marks of the chunk at `cursor` (by default the first), bounded for a bitmap at `scale`. */
export function readMarks(
  stroke: StrokeShape,
  scale: number,
  cursor = createChunkCursor(stroke.points),
): { marks: BoundedMark[]; next: ChunkCursor | undefined } {
  const { getMarks, getOverlayMarks } = BRUSH_DEFINITIONS[stroke.brush];
  const chunk = readChunk(stroke.points, cursor);
  const marks: BoundedMark[] = [];
  function addMark(mark: Mark, isOverlay: boolean): void {
    if (mark.coordinates.length === 0) return;
    marks.push({ mark, bounds: getBounds(mark.coordinates, mark.width / 2 + EDGE_PIXELS / scale), isOverlay });
  }
  getMarks?.(chunk, stroke).forEach((mark) => addMark(mark, false));
  getOverlayMarks?.(chunk, stroke).forEach((mark) => addMark(mark, true));
  return { marks, next: chunk.next };
}

const boundsByStroke = new WeakMap<StrokeShape, Rect>();

/** A rectangle that contains all the marks of a finished stroke, found without building them. */
export function getStrokeBounds(stroke: StrokeShape): Rect {
  const cached = boundsByStroke.get(stroke);
  if (cached) return cached;
  const coordinates: number[] = [];
  let maxStep = 0;
  forEachPoint(stroke.points, (x, y, _time, index) => {
    maxStep = Math.max(
      maxStep,
      getLength(x - (coordinates[2 * index - 2] ?? x), y - (coordinates[2 * index - 1] ?? y)),
    );
    coordinates.push(x, y);
  });
  const splineOvershoot = (maxStep + MIN_CONTROL_SPACING) / 3 + 2;
  const bounds = getBounds(coordinates, BRUSH_DEFINITIONS[stroke.brush].getRadius(stroke.size) + splineOvershoot);
  boundsByStroke.set(stroke, bounds);
  return bounds;
}

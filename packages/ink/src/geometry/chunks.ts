import { VALUES_PER_POINT, type EncodedPoints } from '@halfsies/shared';
import { getLength, type Coordinates } from './bounds';
import { flattenSpline } from './flattenSpline';

/** Points closer than this to the previous control add rounding noise and no shape. */
export const MIN_CONTROL_SPACING = 3;
const MAX_CHUNK_CONTROLS = 32;
const MAX_CHUNK_LENGTH = 160;

/** Where a chunk starts: the unread part of the points, and the controls carried over from the previous chunk. */
export type ChunkCursor = Readonly<{
  offset: number;
  controls: Coordinates;
  distance: number;
  previousVertex: Coordinates;
}>;

/**
 * A short run of a stroke's center line. Chunk boundaries depend on the points alone, and only the last chunk changes
 * when points are added, so a stroke's pixels do not depend on how its points were batched.
 */
export type Chunk = Readonly<{
  polyline: Coordinates;
  /** The vertex before `polyline`. Empty for the first chunk. */
  previousVertex: Coordinates;
  /** Distances along the stroke. */
  startDistance: number;
  endDistance: number;
  /** Undefined for the last chunk. */
  next: ChunkCursor | undefined;
}>;

export function createChunkCursor(points: EncodedPoints): ChunkCursor {
  // A point names a pixel, and the line runs through that pixel's center.
  const x = (points[0] ?? 0) + 0.5;
  const y = (points[1] ?? 0) + 0.5;
  return { offset: VALUES_PER_POINT, controls: [x, y, x, y], distance: 0, previousVertex: [] };
}

function getSegmentLength(polyline: Coordinates, offset: number): number {
  return getLength(
    (polyline[offset + 2] ?? 0) - (polyline[offset] ?? 0),
    (polyline[offset + 3] ?? 0) - (polyline[offset + 1] ?? 0),
  );
}

function buildChunk(controls: Coordinates, cursor: ChunkCursor, nextOffset?: number): Chunk {
  const polyline = flattenSpline(controls);
  let { distance } = cursor;
  for (let offset = 0; offset < polyline.length - 2; offset += 2) distance += getSegmentLength(polyline, offset);
  const next =
    nextOffset === undefined
      ? undefined
      : { offset: nextOffset, controls: controls.slice(-6), distance, previousVertex: polyline.slice(-4, -2) };
  return {
    polyline,
    previousVertex: cursor.previousVertex,
    startDistance: cursor.distance,
    endDistance: distance,
    next,
  };
}

export function readChunk(points: EncodedPoints, cursor: ChunkCursor): Chunk {
  const controls = cursor.controls.slice();
  let [x = 0, y = 0] = controls.slice(-2);
  let dx = 0;
  let dy = 0;
  let chunkLength = 0;
  for (let offset = cursor.offset; offset < points.length; offset += VALUES_PER_POINT) {
    dx += points[offset] ?? 0;
    dy += points[offset + 1] ?? 0;
    const stepLength = getLength(dx, dy);
    if (stepLength < MIN_CONTROL_SPACING) continue;
    x += dx;
    y += dy;
    dx = dy = 0;
    controls.push(x, y);
    if (chunkLength >= MAX_CHUNK_LENGTH || controls.length >= 2 * MAX_CHUNK_CONTROLS) {
      return buildChunk(controls, cursor, offset + VALUES_PER_POINT);
    }
    chunkLength += stepLength;
  }
  if (dx !== 0 || dy !== 0) controls.push(x + dx, y + dy);
  controls.push(x + dx, y + dy);
  return buildChunk(controls, cursor);
}

/** Visits the positions in `chunk` whose distance along the stroke is `index * spacing`. A tap has the one at 0. */
export function forEachSample(
  { polyline, startDistance }: Chunk,
  spacing: number,
  visit: (x: number, y: number, index: number) => void,
): void {
  if (startDistance === 0) visit(polyline[0] ?? 0, polyline[1] ?? 0, 0);
  let index = Math.floor(startDistance / spacing) + 1;
  let distance = startDistance;
  for (let offset = 0; offset < polyline.length - 2; offset += 2) {
    const x = polyline[offset] ?? 0;
    const y = polyline[offset + 1] ?? 0;
    const length = getSegmentLength(polyline, offset);
    for (; index <= (distance + length) / spacing; index++) {
      const t = (index * spacing - distance) / length;
      visit(x + t * ((polyline[offset + 2] ?? 0) - x), y + t * ((polyline[offset + 3] ?? 0) - y), index);
    }
    distance += length;
  }
}

export function getSamples(chunk: Chunk, spacing: number): number[] {
  const samples: number[] = [];
  forEachSample(chunk, spacing, (x, y) => samples.push(x, y));
  return samples;
}

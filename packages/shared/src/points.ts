import { clamp } from './clamp';
import { ZONE_RECTS, type Rect, type Zone } from './zones';

/**
 * Delta-encoded integers: `x, y, t` of the first point, then `dx, dy, dt` for each further point.
 * `t` is milliseconds since the stroke began. The wire, the database, the disk and the renderer share this form.
 */
export type EncodedPoints = readonly number[];

export const VALUES_PER_POINT = 3;

const MAX_POINT_TIME_MS = 2 ** 31 - 1;

export function countPoints(points: EncodedPoints): number {
  return points.length / VALUES_PER_POINT;
}

/** Calls `visit` with the absolute values of each point, without allocating. */
export function forEachPoint(
  points: EncodedPoints,
  visit: (x: number, y: number, time: number, index: number) => void,
): void {
  let x = 0;
  let y = 0;
  let time = 0;
  for (let offset = 0; offset < points.length; offset += VALUES_PER_POINT) {
    x += points[offset] ?? 0;
    y += points[offset + 1] ?? 0;
    time += points[offset + 2] ?? 0;
    visit(x, y, time, offset / VALUES_PER_POINT);
  }
}

/** Builds `EncodedPoints` from absolute values, in constant time per point. */
export class PointEncoder {
  readonly points: number[] = [];
  lastX = 0;
  lastY = 0;
  lastTime = 0;

  get pointCount(): number {
    return countPoints(this.points);
  }

  appendPoint(x: number, y: number, time: number): void {
    this.points.push(x - this.lastX, y - this.lastY, time - this.lastTime);
    this.lastX = x;
    this.lastY = y;
    this.lastTime = time;
  }

  /** Also clamps `time`, so that every delta is a 32-bit integer. */
  appendClampedPoint(x: number, y: number, time: number, rect: Rect): void {
    this.appendPoint(
      clamp(x, rect.x, rect.x + rect.width - 1),
      clamp(y, rect.y, rect.y + rect.height - 1),
      clamp(time, 0, MAX_POINT_TIME_MS),
    );
  }

  /** Appends a separately encoded run of points, such as a `stroke:points` batch. */
  appendBatch(batch: EncodedPoints): void {
    forEachPoint(batch, (x, y, time) => this.appendPoint(x, y, time));
  }
}

function needsClamping(points: EncodedPoints, rect: Rect): boolean {
  let isOutOfRange = false;
  forEachPoint(points, (x, y, time) => {
    const isInRect = x >= rect.x && x < rect.x + rect.width && y >= rect.y && y < rect.y + rect.height;
    if (!isInRect || time < 0 || time > MAX_POINT_TIME_MS) isOutOfRange = true;
  });
  return isOutOfRange;
}

/** Returns `points` itself, not a copy, if no point has to move. */
export function clampPointsToZone(points: number[], zone: Zone): number[] {
  const rect = ZONE_RECTS[zone];
  if (!needsClamping(points, rect)) return points;
  const encoder = new PointEncoder();
  forEachPoint(points, (x, y, time) => encoder.appendClampedPoint(x, y, time, rect));
  return encoder.points;
}

import type { Rect } from '@halfsies/shared';

/** A flat list of positions: `x0, y0, x1, y1, ...`. */
export type Coordinates = readonly number[];

export function getBounds(coordinates: Coordinates, margin: number): Rect {
  let left = Infinity;
  let top = Infinity;
  let right = -Infinity;
  let bottom = -Infinity;
  for (let offset = 0; offset < coordinates.length; offset += 2) {
    const x = coordinates[offset] ?? 0;
    const y = coordinates[offset + 1] ?? 0;
    if (x < left) left = x;
    if (x > right) right = x;
    if (y < top) top = y;
    if (y > bottom) bottom = y;
  }
  return { x: left - margin, y: top - margin, width: right - left + 2 * margin, height: bottom - top + 2 * margin };
}

/** Unlike `Math.hypot`, `Math.sqrt` gives the same bits on every JavaScript engine. */
export function getLength(dx: number, dy: number): number {
  return Math.sqrt(dx * dx + dy * dy);
}

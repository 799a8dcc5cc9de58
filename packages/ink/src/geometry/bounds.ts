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

export function getUnion(a: Rect, b: Rect): Rect {
  return getBounds([a.x, a.y, a.x + a.width, a.y + a.height, b.x, b.y, b.x + b.width, b.y + b.height], 0);
}

export function inflateRect({ x, y, width, height }: Rect, margin: number): Rect {
  return { x: x - margin, y: y - margin, width: width + 2 * margin, height: height + 2 * margin };
}

export function hasOverlap(a: Rect, b: Rect): boolean {
  return a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;
}

/** Unlike `Math.hypot`, `Math.sqrt` gives the same bits on every JavaScript engine. */
export function getLength(dx: number, dy: number): number {
  return Math.sqrt(dx * dx + dy * dy);
}

export function containsRect(outer: Rect, inner: Rect): boolean {
  const containsX = outer.x <= inner.x && outer.x + outer.width >= inner.x + inner.width;
  return containsX && outer.y <= inner.y && outer.y + outer.height >= inner.y + inner.height;
}

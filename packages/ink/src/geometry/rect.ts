import type { Rect } from '@halfsies/shared';

export type Point = Readonly<{ x: number; y: number }>;
export type Size = Readonly<{ width: number; height: number }>;

/** The result has zero width or height if an edge lies before its opposite one. */
export function createRect(left: number, top: number, right: number, bottom: number): Rect {
  return { x: left, y: top, width: Math.max(right - left, 0), height: Math.max(bottom - top, 0) };
}

export function inflateRect({ x, y, width, height }: Rect, margin: number): Rect {
  return { x: x - margin, y: y - margin, width: width + 2 * margin, height: height + 2 * margin };
}

export function intersectRects(a: Rect, b: Rect): Rect {
  const right = Math.min(a.x + a.width, b.x + b.width);
  const bottom = Math.min(a.y + a.height, b.y + b.height);
  return createRect(Math.max(a.x, b.x), Math.max(a.y, b.y), right, bottom);
}

export function getUnion(a: Rect, b: Rect): Rect {
  const right = Math.max(a.x + a.width, b.x + b.width);
  const bottom = Math.max(a.y + a.height, b.y + b.height);
  return createRect(Math.min(a.x, b.x), Math.min(a.y, b.y), right, bottom);
}

/** The parts of `outer` above, below, left of and right of `hole`, without the empty ones. */
export function subtractRect(outer: Rect, hole: Rect): Rect[] {
  if (!hasOverlap(outer, hole)) return [outer];
  const { x, y, width, height } = intersectRects(outer, hole);
  const outerRight = outer.x + outer.width;
  return [
    createRect(outer.x, outer.y, outerRight, y),
    createRect(outer.x, y + height, outerRight, outer.y + outer.height),
    createRect(outer.x, y, x, y + height),
    createRect(x + width, y, outerRight, y + height),
  ].filter((part) => part.width > 0 && part.height > 0);
}

export function hasOverlap(a: Rect, b: Rect): boolean {
  return a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;
}

export function containsRect(outer: Rect, inner: Rect): boolean {
  const containsX = outer.x <= inner.x && outer.x + outer.width >= inner.x + inner.width;
  return containsX && outer.y <= inner.y && outer.y + outer.height >= inner.y + inner.height;
}

export function containsPoint(rect: Rect, { x, y }: Point): boolean {
  return x >= rect.x && x <= rect.x + rect.width && y >= rect.y && y <= rect.y + rect.height;
}

export function getRectCenter({ x, y, width, height }: Rect): Point {
  return { x: x + width / 2, y: y + height / 2 };
}

export function measureDistance(a: Point, b: Point): number {
  return Math.hypot(b.x - a.x, b.y - a.y);
}

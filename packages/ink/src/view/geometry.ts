import type { Rect } from '@halfsies/shared';

export type Point = Readonly<{ x: number; y: number }>;
export type Size = Readonly<{ width: number; height: number }>;

/** Maps canvas pixels to layout points: `point * scale + offset`. */
export type Transform = Readonly<{ scale: number; offsetX: number; offsetY: number }>;

export function toCanvasPoint({ x, y }: Point, { scale, offsetX, offsetY }: Transform): Point {
  return { x: (x - offsetX) / scale, y: (y - offsetY) / scale };
}

export function toCanvasRect(rect: Rect, transform: Transform): Rect {
  return {
    ...toCanvasPoint(rect, transform),
    width: rect.width / transform.scale,
    height: rect.height / transform.scale,
  };
}

export function toStageRect({ x, y, width, height }: Rect, { scale, offsetX, offsetY }: Transform): Rect {
  return { x: x * scale + offsetX, y: y * scale + offsetY, width: width * scale, height: height * scale };
}

/** The result has zero width or height if the rectangles do not overlap. */
export function intersectRects(first: Rect, second: Rect): Rect {
  const x = Math.max(first.x, second.x);
  const y = Math.max(first.y, second.y);
  const right = Math.min(first.x + first.width, second.x + second.width);
  const bottom = Math.min(first.y + first.height, second.y + second.height);
  return { x, y, width: Math.max(right - x, 0), height: Math.max(bottom - y, 0) };
}

export function containsPoint(rect: Rect, { x, y }: Point): boolean {
  return x >= rect.x && x <= rect.x + rect.width && y >= rect.y && y <= rect.y + rect.height;
}

export function measureDistance(first: Point, second: Point): number {
  return Math.hypot(second.x - first.x, second.y - first.y);
}

export function getRectCenter({ x, y, width, height }: Rect): Point {
  return { x: x + width / 2, y: y + height / 2 };
}

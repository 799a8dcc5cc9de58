import type { Rect } from '@halfsies/shared';
import { createRect, type Point } from './rect';

/** Maps a position to `position * scale + offset`. A view's transform maps canvas pixels to layout points. */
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

/** Applies `transform` and rounds each edge, so that adjacent rectangles neither overlap nor leave a gap. */
export function toPixelRect({ x, y, width, height }: Rect, { scale, offsetX, offsetY }: Transform): Rect {
  return createRect(
    Math.round(x * scale + offsetX),
    Math.round(y * scale + offsetY),
    Math.round((x + width) * scale + offsetX),
    Math.round((y + height) * scale + offsetY),
  );
}

import { brushSchema, clamp, MAX_BRUSH_SIZE, MIN_BRUSH_SIZE, parseHexColor, type StrokeStyle } from '@halfsies/shared';

/** Returns the nearest style that the server accepts, so that a bad value never costs a drawn stroke. */
export function normalizeStyle({ brush, color, size, opacity }: StrokeStyle): StrokeStyle {
  return {
    brush: brushSchema.safeParse(brush).data ?? 'marker',
    color: parseHexColor(color) ?? '#000000',
    size: Number.isNaN(size) ? MIN_BRUSH_SIZE : clamp(Math.round(size), MIN_BRUSH_SIZE, MAX_BRUSH_SIZE),
    opacity: Number.isNaN(opacity) ? 1 : clamp(opacity, 0, 1),
  };
}

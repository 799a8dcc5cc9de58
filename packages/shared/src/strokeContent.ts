import type { StrokeContent } from './schemas/stroke';

/** Drops the other fields of a draft or a stored stroke. `points` is shared, not copied. */
export function pickStrokeContent(stroke: StrokeContent): StrokeContent {
  const { id, zone, brush, color, size, opacity, seed, points } = stroke;
  return { id, zone, brush, color, size, opacity, seed, points };
}

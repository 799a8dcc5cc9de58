import type { Stroke } from '@halfsies/shared';

/** Puts `incoming` into `strokes`. Per stroke, the higher rev wins. */
export function mergeStroke(strokes: Map<string, Stroke>, incoming: Stroke): void {
  const known = strokes.get(incoming.id);
  if (!known || incoming.rev > known.rev) {
    strokes.set(incoming.id, incoming);
  } else if (incoming.points.length > known.points.length) {
    // `known` is a stored part whose rev a status change raised before its remaining points arrived.
    strokes.set(incoming.id, { ...known, points: incoming.points });
  }
}

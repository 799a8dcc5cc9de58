import type { Rect } from '@halfsies/shared';
import type { Sample } from './stabilizer';

/** The interval of `t` in which `from + t * (to - from)` lies between `min` and `max`. */
function findOverlap(from: number, to: number, min: number, max: number): [start: number, end: number] {
  if (from === to) return from >= min && from <= max ? [0, 1] : [1, 0];
  const atMin = (min - from) / (to - from);
  const atMax = (max - from) / (to - from);
  return [Math.min(atMin, atMax), Math.max(atMin, atMax)];
}

function interpolateSample(from: Sample, to: Sample, fraction: number): Sample {
  return {
    x: from.x + (to.x - from.x) * fraction,
    y: from.y + (to.y - from.y) * fraction,
    time: from.time + (to.time - from.time) * fraction,
  };
}

type ClippedSegment = { start: Sample; end: Sample; isEntering: boolean; isLeaving: boolean };

/** Returns the part of a segment that lies inside `rect`, or null if none does. */
export function clipSegment(from: Sample, to: Sample, rect: Rect): ClippedSegment | null {
  if (rect.width === 0 || rect.height === 0) return null;
  const [startX, endX] = findOverlap(from.x, to.x, rect.x, rect.x + rect.width);
  const [startY, endY] = findOverlap(from.y, to.y, rect.y, rect.y + rect.height);
  const start = Math.max(0, startX, startY);
  const end = Math.min(1, endX, endY);
  if (start > end) return null;
  return {
    start: interpolateSample(from, to, start),
    end: interpolateSample(from, to, end),
    isEntering: start > 0,
    isLeaving: end < 1,
  };
}

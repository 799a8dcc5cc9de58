import { clamp, VALUES_PER_POINT, type StrokeContent } from '@halfsies/shared';
import type { ZoneStrokes } from '../types';

/** Any longer pause, inside a stroke or between two, is shortened to this. */
const MAX_PAUSE_MS = 120;

type ReplayFrame = { finished: ZoneStrokes; live: StrokeContent[] };
export type ReplayTimeline = { durationMs: number; getFrame: (timeMs: number) => ReplayFrame };

/** Walks a stroke's points until `limitMs`, and returns how far it got. */
function advanceStroke({ points }: StrokeContent, limitMs: number): { valueCount: number; elapsedMs: number } {
  let valueCount = VALUES_PER_POINT;
  let elapsedMs = 0;
  while (valueCount < points.length) {
    const intervalMs = clamp(points[valueCount + 2] ?? 0, 0, MAX_PAUSE_MS);
    if (elapsedMs + intervalMs > limitMs) break;
    elapsedMs += intervalMs;
    valueCount += VALUES_PER_POINT;
  }
  return { valueCount, elapsedMs };
}

function createZoneTimeline(strokes: readonly StrokeContent[]) {
  let durationMs = 0;
  const entries = strokes.map((stroke) => {
    const startMs = durationMs + MAX_PAUSE_MS;
    durationMs = startMs + advanceStroke(stroke, Infinity).elapsedMs;
    return { stroke, startMs, endMs: durationMs };
  });

  function getZoneFrame(timeMs: number): { finished: readonly StrokeContent[]; live: StrokeContent[] } {
    const index = entries.findIndex((entry) => entry.endMs > timeMs);
    const current = entries[index];
    if (!current) return { finished: strokes, live: [] };

    const finished = strokes.slice(0, index);
    if (timeMs < current.startMs) return { finished, live: [] };
    const { valueCount } = advanceStroke(current.stroke, timeMs - current.startMs);
    return { finished, live: [{ ...current.stroke, points: current.stroke.points.slice(0, valueCount) }] };
  }

  return { durationMs, getZoneFrame };
}

/** Plays both zones at once from an empty canvas, each stroke at the pace it was drawn. */
export function createReplayTimeline(strokes: ZoneStrokes): ReplayTimeline {
  const leftTimeline = createZoneTimeline(strokes.left);
  const rightTimeline = createZoneTimeline(strokes.right);
  return {
    durationMs: Math.max(leftTimeline.durationMs, rightTimeline.durationMs),
    getFrame(timeMs) {
      const left = leftTimeline.getZoneFrame(timeMs);
      const right = rightTimeline.getZoneFrame(timeMs);
      return { finished: { left: left.finished, right: right.finished }, live: [...left.live, ...right.live] };
    },
  };
}

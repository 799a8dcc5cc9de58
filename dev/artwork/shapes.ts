export type Position = readonly [x: number, y: number];

const FULL_TURN = 2 * Math.PI;
const CURVE_SEGMENT_COUNT = 64;

/** Brushes draw a spline through the points, so a straight edge needs several to keep its corners sharp. */
const EDGE_SEGMENT_COUNT = 6;

/** Samples `getPosition` from 0 to 1. */
export function sampleCurve(getPosition: (fraction: number) => Position, segmentCount = CURVE_SEGMENT_COUNT) {
  return Array.from({ length: segmentCount + 1 }, (_, index) => getPosition(index / segmentCount));
}

/** `turns` runs clockwise from twelve o'clock. */
export function getPolarPosition([x, y]: Position, radius: number, turns: number): Position {
  return [x + radius * Math.sin(turns * FULL_TURN), y - radius * Math.cos(turns * FULL_TURN)];
}

export function traceArc(center: Position, radius: number, startTurns = 0, endTurns = 1): Position[] {
  return sampleCurve((fraction) => getPolarPosition(center, radius, startTurns + (endTurns - startTurns) * fraction));
}

export function traceSpiral(center: Position, radius: number, turnCount: number): Position[] {
  return sampleCurve((fraction) =>
    getPolarPosition(center, radius * Math.min((fraction * turnCount) / (turnCount - 1), 1), fraction * turnCount),
  );
}

export function tracePolyline(...corners: Position[]): Position[] {
  return corners.flatMap(([x, y], index) => {
    const previous = corners[index - 1];
    if (!previous) return [[x, y] as const];
    const [startX, startY] = previous;
    const interpolate = (fraction: number): Position => [
      startX + (x - startX) * fraction,
      startY + (y - startY) * fraction,
    ];
    return sampleCurve(interpolate, EDGE_SEGMENT_COUNT).slice(1);
  });
}

export function traceStar(center: Position, radius: number, tiltTurns: number): Position[] {
  const corners = Array.from({ length: 11 }, (_, index) =>
    getPolarPosition(center, index % 2 === 0 ? radius : radius * 0.48, tiltTurns + index / 10),
  );
  return tracePolyline(...corners);
}

export function tracePetal(center: Position, length: number, turns: number): Position[] {
  return sampleCurve((fraction) =>
    getPolarPosition(center, length * Math.sqrt(Math.sin(fraction * Math.PI)), turns + (fraction - 0.5) / 5.5),
  );
}

/** One side of the heart curve, from its notch to its tip. A negative `width` gives the left side. */
export function traceHalfHeart([x, y]: Position, width: number): Position[] {
  return sampleCurve((fraction) => {
    const angle = fraction * Math.PI;
    const rise = 13 * Math.cos(angle) - 5 * Math.cos(2 * angle) - 2 * Math.cos(3 * angle) - Math.cos(4 * angle);
    return [x + width * Math.sin(angle) ** 3, y - (Math.abs(width) * rise) / 16];
  });
}

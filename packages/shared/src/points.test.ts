import fc from 'fast-check';
import { expect, it } from 'vitest';
import { clampPointsToZone, forEachPoint, PointEncoder } from './points';
import { pointBatchSchema } from './schemas/stroke';

const OPTIONS = { seed: 17 };
const anyPoints = fc
  .array(fc.tuple(fc.integer(), fc.integer(), fc.integer()), { minLength: 1 })
  .map((points) => points.flat());

function decodePoints(points: number[]) {
  const decoded: number[][] = [];
  forEachPoint(points, (x, y, time) => decoded.push([x, y, time]));
  return decoded;
}

it('encodes the first point as absolute values and the others as deltas', () => {
  const encoder = new PointEncoder();
  encoder.appendPoint(10, 20, 0);
  encoder.appendPoint(7, 25, 16);
  expect(encoder.points).toEqual([10, 20, 0, -3, 5, 16]);
});

it('joins batches without moving their points', () => {
  const property = fc.property(fc.array(anyPoints), (batches) => {
    const encoder = new PointEncoder();
    for (const batch of batches) encoder.appendBatch(batch);
    expect(decodePoints(encoder.points)).toEqual(batches.flatMap(decodePoints));
  });
  fc.assert(property, OPTIONS);
});

it.each([
  [
    'left',
    [
      [900, 5, 0],
      [999, 0, 16],
      [999, 1399, 32],
      [900, 5, 48],
    ],
  ],
  [
    'right',
    [
      [1000, 5, 0],
      [1100, 0, 16],
      [1999, 1399, 32],
      [1000, 5, 48],
    ],
  ],
])('clamps each point to the %s zone independently', (zone, expected) => {
  const points = [900, 5, 0, 200, -10, 16, 2000, 2000, 16, -2200, -1990, 16];
  expect(decodePoints(clampPointsToZone(points, zone))).toEqual(expected);
});

it('returns the same array if every point is in range', () => {
  const points = [1000, 0, 0, 999, 1399, 2 ** 31 - 1];
  expect(clampPointsToZone(points, 'right')).toBe(points);
});

it.each([
  { points: [999, 0, 0], expected: [1000, 0, 0] },
  { points: [2000, 0, 0], expected: [1999, 0, 0] },
  { points: [1000, -1, 0], expected: [1000, 0, 0] },
  { points: [1000, 1400, 0], expected: [1000, 1399, 0] },
  { points: [1000, 0, -1], expected: [1000, 0, 0] },
  { points: [1000, 0, 2 ** 31], expected: [1000, 0, 2 ** 31 - 1] },
])('clamps $points, which is out of range by one', ({ points, expected }) => {
  expect(clampPointsToZone(points, 'right')).toEqual(expected);
});

it('keeps joined clamped batches valid for any 32-bit input', () => {
  const property = fc.property(fc.array(anyPoints, { minLength: 1 }), (batches) => {
    const encoder = new PointEncoder();
    for (const batch of batches) encoder.appendBatch(clampPointsToZone(batch, 'left'));
    expect(pointBatchSchema.shape.points.safeParse(encoder.points).error).toBeUndefined();
  });
  fc.assert(property, OPTIONS);
});

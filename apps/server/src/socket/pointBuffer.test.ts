import { clampPointsToZone, PointEncoder } from '@halfsies/shared';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { PointBuffer } from './pointBuffer';

const anyBatch = fc
  .array(fc.tuple(fc.integer(), fc.integer(), fc.integer()), { minLength: 1, maxLength: 400, size: 'max' })
  .map((points) => clampPointsToZone(points.flat(), 'right'));

it('joins batches of any size as PointEncoder does', () => {
  const property = fc.property(fc.array(anyBatch), (batches) => {
    const buffer = new PointBuffer();
    const encoder = new PointEncoder();
    for (const batch of batches) {
      buffer.appendBatch(batch);
      encoder.appendBatch(batch);
    }
    expect(buffer.pointCount).toBe(encoder.pointCount);
    expect(buffer.encodePoints()).toEqual(encoder.points);
  });
  fc.assert(property, { seed: 17 });
});

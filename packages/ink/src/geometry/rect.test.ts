import fc from 'fast-check';
import { expect, test } from 'vitest';
import { containsPoint, subtractRect } from './rect';

const integer = fc.integer({ min: 0, max: 8 });
const rectArbitrary = fc.record({ x: integer, y: integer, width: integer, height: integer });

test('subtractRect covers each pixel outside the hole exactly once', () => {
  const property = fc.property(rectArbitrary, rectArbitrary, integer, integer, (outer, hole, column, row) => {
    const center = { x: outer.x + column + 0.5, y: outer.y + row + 0.5 };
    const expectedCount = containsPoint(outer, center) && !containsPoint(hole, center) ? 1 : 0;
    expect(subtractRect(outer, hole).filter((part) => containsPoint(part, center))).toHaveLength(expectedCount);
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});

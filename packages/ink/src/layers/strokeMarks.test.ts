import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getStrokeArbitrary } from '../../test/strokes';
import { containsRect } from '../geometry/rect';
import { getStrokeBounds, readMarks } from './strokeMarks';

test("a stroke's bounds contain all of its marks", () => {
  const property = fc.property(getStrokeArbitrary(0, 0), (stroke) => {
    let cursor;
    do {
      const { marks, next } = readMarks(stroke, Infinity, cursor);
      expect(marks.filter(({ bounds }) => !containsRect(getStrokeBounds(stroke), bounds))).toEqual([]);
      cursor = next;
    } while (cursor);
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});

import { readFileSync } from 'node:fs';
import { BRUSHES } from '@halfsies/shared';
import { PNG } from 'pngjs';
import { expect, test } from 'vitest';
import { getReferenceUrl, renderReference } from '../../test/references';

const ROUNDING_TOLERANCE = 2;

// Rooms store strokes and not pixels, so a failure here means that existing drawings would change.
test.each(BRUSHES)('%s matches its reference image', (brush) => {
  const expected = PNG.sync.read(readFileSync(getReferenceUrl(brush))).data;
  const actual = renderReference(brush).data;
  expect(actual.length).toBe(expected.length);
  expect(actual.filter((value, index) => Math.abs(value - expected[index]) > ROUNDING_TOLERANCE).length).toBe(0);
});

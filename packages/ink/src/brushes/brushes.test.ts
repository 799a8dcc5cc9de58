import { BRUSHES } from '@halfsies/shared';
import { colord } from 'colord';
import { describe, expect, test } from 'vitest';
import { getColor, getInkOpacity, hashPixels, renderStrokes } from '../../test/pixels';
import { createStroke, getFigureEight } from '../../test/strokes';
import { NEON_GROUND_COLOR, PAPER_COLOR } from '../scene/ground';

function createLine(overrides) {
  return createStroke(
    [
      [50, 100],
      [450, 100],
    ],
    overrides,
  );
}

function getRange(start, end) {
  return Array.from({ length: end - start }, (_, index) => start + index);
}

describe.each(BRUSHES.filter((brush) => brush !== 'eraser'))('%s', (brush) => {
  test.each([1, 16, 64])('two taps at size %i leave two separate marks', (size) => {
    const picture = renderStrokes([110, 400].map((x) => createStroke([[x, 200]], { brush, size })));
    const ground = getColor(picture, 0, 0);
    const hasInk = (x) => getRange(160, 240).some((y) => getColor(picture, x, y) !== ground);
    const hasInkNear = (x) => getRange(x - 20, x + 20).some(hasInk);
    expect([110, 255, 400].map(hasInkNear)).toEqual([true, false, true]);
  });
});

test('marker is solid and as wide as its size', () => {
  const picture = renderStrokes([createLine({ size: 15 })]);
  expect([92, 93, 107, 108].map((y) => getInkOpacity(picture, 200, y))).toEqual([0, 1, 1, 0]);
});

test('pencil shows the grain of the paper along its center', () => {
  const picture = renderStrokes([createLine({ brush: 'pencil' })]);
  const opacities = getRange(100, 400).map((x) => getInkOpacity(picture, x, 100));
  expect(Math.min(...opacities)).toBeLessThan(0.3);
  expect(Math.max(...opacities)).toBeGreaterThan(0.9);
});

describe('highlighter', () => {
  test('is an even 0.35 along a slow stroke that crosses itself', () => {
    const positions = getFigureEight(256, 256, 150).flatMap((position) => [position, position, position]);
    const picture = renderStrokes([createStroke(positions, { brush: 'highlighter' })]);
    for (const [x, y] of positions) expect(getInkOpacity(picture, Math.round(x), Math.round(y))).toBeCloseTo(0.35, 2);
  });

  test('darkens where a second stroke covers the first', () => {
    const picture = renderStrokes([createLine({ brush: 'highlighter' }), createLine({ brush: 'highlighter' })]);
    expect(getInkOpacity(picture, 200, 100)).toBeCloseTo(1 - 0.65 ** 2, 2);
  });

  test("ignores the stroke's opacity field", () => {
    const [opaque, translucent] = [1, 0.35].map((opacity) =>
      renderStrokes([createLine({ brush: 'highlighter', opacity })]),
    );
    expect(hashPixels(opaque)).toBe(hashPixels(translucent));
  });
});

test.each(['spray', 'sketchy'])('%s changes with the seed', (brush) => {
  const [first, second] = [1, 2].map((seed) => renderStrokes([createLine({ brush, seed })]));
  expect(hashPixels(first)).not.toBe(hashPixels(second));
});

describe('calligraphy', () => {
  test('is thick across the nib and thin along it', () => {
    const [falling, rising] = [100, 300].map((startY) => {
      const picture = renderStrokes([
        createStroke(
          [
            [100, startY],
            [300, 400 - startY],
          ],
          { brush: 'calligraphy' },
        ),
      ]);
      return getRange(150, 250).reduce((sum, x) => sum + getInkOpacity(picture, x, 200), 0);
    });
    expect(falling / rising).toBeCloseTo(6.25, 0);
  });

  test('leaves no gap in any direction', () => {
    const positions = getFigureEight(256, 256);
    const picture = renderStrokes([createStroke(positions, { brush: 'calligraphy' })]);
    for (const [x, y] of positions) expect(getInkOpacity(picture, Math.round(x), Math.round(y))).toBeGreaterThan(0.95);
  });
});

test('neon has a white core in a glow that fades to the dark ground', () => {
  const picture = renderStrokes([createLine({ brush: 'neon', color: '#00FF00' })]);
  const [core, near, far, outside] = [100, 106, 116, 140].map((y) => getColor(picture, 250, y));
  expect([core, outside]).toEqual(['#FFFFFF', NEON_GROUND_COLOR]);
  expect(colord(near).toRgb().g).toBeGreaterThan(colord(far).toRgb().g);
  expect(colord(far).toRgb().g).toBeGreaterThan(colord(outside).toRgb().g);
});

describe('rainbow', () => {
  test.each([40, 200, 360])('has the base hue plus a quarter of the distance %i, modulo 360', (distance) => {
    const picture = renderStrokes([createLine({ brush: 'rainbow', color: '#FF00D4', size: 3 })]);
    const hue = colord(getColor(picture, 50 + distance, 100)).hue();
    expect(Math.abs(hue - ((310 + distance / 4) % 360))).toBeLessThanOrEqual(1);
  });

  test.each(['#000000', '#808080', '#FFFFFF'])('is vivid for %s', (color) => {
    const picture = renderStrokes([createLine({ brush: 'rainbow', color })]);
    expect(colord(getColor(picture, 250, 100)).toHsv().s).toBeGreaterThan(80);
  });
});

test('an airbrush dab is 0.15 at its center', () => {
  const picture = renderStrokes([createStroke([[100, 100]], { brush: 'airbrush' })]);
  expect(getInkOpacity(picture, 100, 100)).toBeCloseTo(0.15, 2);
});

test('two eraser taps leave two separate holes', () => {
  const taps = [100, 200].map((x) => createStroke([[x, 100]], { brush: 'eraser' }));
  const picture = renderStrokes([createLine({ size: 64 }), ...taps]);
  expect([100, 150, 200].map((x) => getColor(picture, x, 100))).toEqual([PAPER_COLOR, '#000000', PAPER_COLOR]);
});

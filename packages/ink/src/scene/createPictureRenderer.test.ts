import { CANVAS_RECT } from '@halfsies/shared';
import { expect, test } from 'vitest';
import { getColor, hashPixels, renderStrokes, showStrokes } from '../../test/pixels';
import { skia } from '../../test/skia';
import { createStroke } from '../../test/strokes';
import { createPictureRenderer } from './createPictureRenderer';
import { NEON_GROUND_COLOR, PAPER_COLOR } from './ground';

function renderPicture(strokes, scale) {
  const renderer = createPictureRenderer(skia, scale);
  showStrokes(renderer, strokes);
  const pixels = renderer.readPixels();
  renderer.dispose();
  return pixels;
}

const edgeNeon = [0, 999].map((x) =>
  createStroke(
    [
      [x, 0],
      [x, 1399],
    ],
    { brush: 'neon', color: '#FF2E88', size: 64 },
  ),
);

test.each([
  [2, 4000, 2800],
  [1, 2000, 1400],
  [0.3333, 666, 466],
])('at scale %d the picture is %ix%i and opaque', (scale, expectedWidth, expectedHeight) => {
  const { width, height, data } = renderPicture([...edgeNeon, createStroke([[0, 9]], { brush: 'eraser' })], scale);
  expect([width, height, data.length]).toEqual([expectedWidth, expectedHeight, 4 * expectedWidth * expectedHeight]);
  expect(new Uint32Array(data.buffer).every((pixel) => pixel >>> 24 === 255)).toBe(true);
});

test('size-64 neon in the corners and along the divider matches the screen', () => {
  expect(hashPixels(renderPicture(edgeNeon, 1))).toBe(hashPixels(renderStrokes(edgeNeon, CANVAS_RECT)));
});

test.each([0.137, 0.3, 2])('at scale %d the grounds meet exactly in the middle', (scale) => {
  const picture = renderPicture(edgeNeon.slice(0, 1), scale);
  const colors = [-1, 0].map((offset) => getColor(picture, picture.width / 2 + offset, 0));
  expect(colors).toEqual([NEON_GROUND_COLOR, PAPER_COLOR]);
});

test.each([0.3, 1, 2])('at scale %d a line has no seam between tiles', (scale) => {
  const picture = renderPicture(
    [
      createStroke(
        [
          [1000, 100],
          [1999, 100],
        ],
        { zone: 'right' },
      ),
    ],
    scale,
  );
  const row = Array.from({ length: 1000 * scale }, (_, x) => getColor(picture, 1000 * scale + x, 100 * scale));
  expect(new Set(row)).toEqual(new Set(['#000000']));
});

test.each([0.3, 2])('at scale %d the strips add up to the whole picture', (scale) => {
  const renderer = createPictureRenderer(skia, scale);
  showStrokes(renderer, edgeNeon);
  const stripCount = Math.ceil(renderer.size.height / 64);
  const strips = Array.from({ length: stripCount }, (_, index) => renderer.readPixels(index * 64, 64).data);
  expect(Buffer.concat(strips).equals(renderer.readPixels().data)).toBe(true);
  renderer.dispose();
});

test.each([0, NaN, 100])('scale %d is refused', (scale) => {
  expect(() => createPictureRenderer(skia, scale)).toThrow(RangeError);
});

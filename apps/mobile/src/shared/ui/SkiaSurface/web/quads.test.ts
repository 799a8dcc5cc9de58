import { expect, test } from 'vitest';
import { findDamage, recordQuads } from './quads';

const FRAME = { x: 0, y: 0, width: 400, height: 10 };

/** A white frame under a row of 10-pixel tiles. */
function recordTiles(images, scale = 1) {
  const tiles = images.map((image, index) => ({ image, rect: { ...FRAME, x: 10 * index, width: 10 } }));
  return recordQuads((compositor) => {
    compositor.fillRects([FRAME], 'white');
    compositor.drawTiles(FRAME, tiles, { scale, offsetX: 0, offsetY: 0 });
  });
}

const createImages = (count) => Array.from({ length: count }, () => ({}));

test('scaled tiles meet on whole pixels', () => {
  const [, ...tiles] = recordTiles(createImages(3), 0.37);
  expect(tiles.map(({ rect }) => [rect.x, rect.x + rect.width])).toEqual([
    [0, 4],
    [4, 7],
    [7, 11],
  ]);
});

test('equal frames have no damage', () => {
  const images = createImages(3);
  expect(findDamage(recordTiles(images), recordTiles(images))).toEqual([]);
});

test.each([
  ['replaced', (images) => images.with(2, {})],
  ['removed', (images) => images.slice(0, 2)],
])('a %s tile damages only its own rectangle', (_, changeImages) => {
  const images = createImages(3);
  expect(findDamage(recordTiles(images), recordTiles(changeImages(images)))).toEqual([{ ...FRAME, x: 20, width: 10 }]);
});

test('many changed tiles are merged into one rectangle', () => {
  expect(findDamage(recordTiles(createImages(40)), recordTiles(createImages(40)))).toEqual([FRAME]);
});

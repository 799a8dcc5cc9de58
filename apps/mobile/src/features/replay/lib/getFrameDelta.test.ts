import { expect, test } from 'vitest';
import { getFrameDelta, UNCHANGED_INDEX } from './getFrameDelta';

const BLACK = [0, 0, 0];
const WHITE = [255, 255, 255];
const SLATE = [51, 46, 77];

function createFrame(colors) {
  return Uint8Array.from(colors.flatMap((color) => [...color, 255]));
}

function getDeltaColors(previousColors, colors) {
  const { indexes, palette } = getFrameDelta(createFrame(previousColors), createFrame(colors));
  return Array.from(indexes, (index) => (index === UNCHANGED_INDEX ? null : palette[index]));
}

test('a first frame of a few colors keeps them exactly', () => {
  expect(getDeltaColors([], [BLACK, WHITE, SLATE])).toEqual([BLACK, WHITE, SLATE]);
});

test('a later frame holds only the pixels that changed', () => {
  expect(getDeltaColors([BLACK, WHITE], [BLACK, SLATE])).toEqual([null, SLATE]);
});

test('thousands of colors are each mapped to a close one', () => {
  const colors = Array.from({ length: 20_000 }, (_, index) => [(index * 37) % 251, (index * 91) % 241, index % 256]);
  const errors = getDeltaColors([], colors).map((color, index) =>
    Math.hypot(...color.map((value, channel) => value - colors[index][channel])),
  );
  // For colors spread evenly over the whole cube, an ideal palette is off by about 19.
  expect(errors.reduce((sum, error) => sum + error) / errors.length).toBeLessThan(32);
});

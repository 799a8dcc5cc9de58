import { expect, test } from 'vitest';
import { createStroke, getFigureEight } from '../../test/strokes';
import { createChunkCursor, forEachSample, readChunk } from './chunks';

function readChunks(positions) {
  const { points } = createStroke(positions);
  const chunks = [readChunk(points, createChunkCursor(points))];
  while (chunks.at(-1).next) chunks.push(readChunk(points, chunks.at(-1).next));
  return chunks;
}

function sampleCenterLine(positions, spacing = 1) {
  const samples = [];
  for (const chunk of readChunks(positions)) {
    forEachSample(chunk, spacing, (x, y, index) => samples.push({ x: x - 0.5, y: y - 0.5, index }));
  }
  return samples;
}

test('a fast circle of eight points a turn is round', () => {
  const positions = Array.from({ length: 17 }, (_, index) => [
    200 * Math.cos((index * Math.PI) / 4),
    200 * Math.sin((index * Math.PI) / 4),
  ]);
  const errors = sampleCenterLine(positions)
    .slice(200, -200)
    .map(({ x, y }) => Math.abs(Math.hypot(x, y) - 200));
  // Straight segments would be off by 15 pixels.
  expect(Math.max(...errors)).toBeLessThan(2);
});

test('the line ends at the last point, however close to the one before', () => {
  const [{ polyline }] = readChunks([
    [10, 10],
    [50, 10],
    [51, 11],
  ]);
  expect(polyline.slice(-2)).toEqual([51.5, 11.5]);
});

test('each chunk starts where the previous one ends', () => {
  const chunks = readChunks(getFigureEight(200, 200, 300));
  expect(chunks.length).toBeGreaterThan(3);
  const starts = chunks.slice(1).map(({ polyline }) => polyline.slice(0, 2));
  expect(starts).toEqual(chunks.slice(0, -1).map(({ polyline }) => polyline.slice(-2)));
});

test('no sample is skipped or repeated between chunks', () => {
  const indexes = sampleCenterLine(getFigureEight(200, 200, 300), 2.5).map(({ index }) => index);
  expect(indexes).toEqual([...indexes.keys()]);
});

test('a line that doubles back on itself stays between its points', () => {
  const samples = sampleCenterLine([10, 13, 10, 13, 12].map((x) => [x, 10]));
  expect(samples.length).toBeGreaterThan(3);
  expect(samples.filter(({ x, y }) => !(x >= 10 && x <= 13 && y === 10))).toEqual([]);
});

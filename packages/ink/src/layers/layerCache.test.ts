import { expect, test } from 'vitest';
import { captureScene, hashPixels, renderStrokes, showStrokes } from '../../test/pixels';
import { skia } from '../../test/skia';
import { createDashes, createStroke, getFigureEight, groupByZone } from '../../test/strokes';
import { createScene } from '../scene/createScene';

const strokes = [createStroke(getFigureEight(256, 256), { brush: 'airbrush', color: '#2563EB' }), ...createDashes(600)];
const sourceScene = createScene(skia);
showStrokes(sourceScene, strokes);
const cache = sourceScene.exportCache('left');

function openScene(currentStrokes) {
  const scene = createScene(skia);
  scene.setStrokes(groupByZone(currentStrokes), []);
  return scene;
}

test('a cache skips most of the bake', () => {
  const scene = openScene(strokes);
  scene.importCache('left', cache);
  expect(scene.getProgress()).toBeGreaterThan(0.8);
});

test.each([
  ['the same strokes', strokes],
  ['added strokes', [...strokes, ...createDashes(5)]],
  ['recent strokes undone', strokes.slice(0, -20)],
])('with %s, a cache gives the pixels of a fresh load', (_, currentStrokes) => {
  const scene = openScene(currentStrokes);
  expect(scene.importCache('left', cache)).toBeGreaterThan(0);
  scene.rasterize(Infinity);
  expect(hashPixels(captureScene(scene))).toBe(hashPixels(renderStrokes(currentStrokes)));
});

test('a stroke can be undone after it was imported from a cache', () => {
  const scene = openScene(strokes);
  scene.importCache('left', cache);
  showStrokes(scene, strokes.slice(0, 100));
  expect(hashPixels(captureScene(scene))).toBe(hashPixels(renderStrokes(strokes.slice(0, 100))));
});

test.each([
  ['holds a stroke that is now undone', strokes.slice(1), cache],
  ['is truncated', strokes, cache.slice(0, -1)],
  ['is empty', strokes, new Uint8Array()],
  ['has another version', strokes, cache.with(0, 255)],
])('a cache that %s is refused', (_, currentStrokes, bytes) => {
  expect(openScene(currentStrokes).importCache('left', bytes)).toBe(0);
});

test('a zone that is being baked has no cache', () => {
  expect(openScene(strokes).exportCache('left')).toBeUndefined();
});

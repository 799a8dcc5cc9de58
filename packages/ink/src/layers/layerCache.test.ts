import { expect, test } from 'vitest';
import { captureScene, createView, hashPixels, renderStrokes, showStrokes, TEST_RECT } from '../../test/pixels';
import { skia } from '../../test/skia';
import { createDashes, createStroke, getFigureEight, groupByZone } from '../../test/strokes';
import { createPictureRenderer } from '../scene/createPictureRenderer';
import { createScene } from '../scene/createScene';
import { getCacheScale } from './layerCache';

const strokes = [createStroke(getFigureEight(256, 256), { brush: 'airbrush', color: '#2563EB' }), ...createDashes(600)];
const cache = createBakedScene().exportCache('left');

function createBakedScene(scale = 1) {
  const scene = createScene(skia, scale);
  showStrokes(scene, strokes);
  return scene;
}

function importCache(bytes, currentStrokes = strokes, target = createScene(skia)) {
  target.setStrokes(groupByZone(currentStrokes), []);
  target.importCaches(new Map([['left', bytes]]));
  return target;
}

function replaceHeaderWord(index, value) {
  const bytes = cache.slice();
  new Float64Array(bytes.buffer, 0, index + 1)[index] = value;
  return bytes;
}

test.each([
  ['the same strokes', strokes],
  ['added strokes', [...strokes, ...createDashes(5)]],
  ['recent strokes undone', strokes.slice(0, -20)],
])('with %s, a cache gives the pixels of a fresh load', (_, currentStrokes) => {
  const scene = importCache(cache, currentStrokes);
  expect(scene.getProgress()).toBeGreaterThan(0.8);
  scene.rasterize(Infinity);
  expect(hashPixels(captureScene(scene))).toBe(hashPixels(renderStrokes(currentStrokes)));
});

test('a stroke can be undone after it was imported from a cache', () => {
  const scene = importCache(cache);
  showStrokes(scene, strokes.slice(0, 100));
  expect(hashPixels(captureScene(scene))).toBe(hashPixels(renderStrokes(strokes.slice(0, 100))));
});

test.each([
  ['holds a stroke that is now undone', cache, strokes.slice(1)],
  ['is truncated', cache.slice(0, -1), strokes],
  ['is empty', new Uint8Array(), strokes],
  ['has a later version', replaceHeaderWord(0, 99), strokes],
  ['has the 32-bit header of version 1', new Uint8Array(new Uint32Array(51).with(0, 1).buffer), strokes],
  ['has an impossible scale', replaceHeaderWord(1, 1e9), strokes],
])('a cache that %s is ignored', (_, bytes, currentStrokes) => {
  expect(importCache(bytes, currentStrokes).getProgress()).toBe(0);
});

test('a scene uses a cache from a screen of another size', () => {
  expect(importCache(cache, strokes, createScene(skia, 0.3771)).getProgress()).toBeGreaterThan(0.8);
});

test.each([
  [0.15, true],
  [1, false],
])('a picture renderer at scale %d uses a cache of scale 0.4: %s', (scale, isUsed) => {
  const bytes = createBakedScene(0.4).exportCache('left');
  expect(importCache(bytes, strokes, createPictureRenderer(skia, scale)).getProgress() > 0).toBe(isUsed);
});

test('a zone that is being baked has no cache', () => {
  const scene = createScene(skia);
  scene.setStrokes(groupByZone(strokes), []);
  expect(scene.exportCache('left')).toBeUndefined();
});

test('a zone has no new cache after only a few more strokes', () => {
  const scene = createBakedScene();
  scene.exportCache('left');
  showStrokes(scene, [...strokes, ...createDashes(5)]);
  expect(scene.exportCache('left')).toBeUndefined();
});

test('a larger view leads to a new cache at its scale, which a smaller view then keeps', () => {
  const scene = createBakedScene(0.4);
  scene.exportCache('left');
  for (const scale of [0.9, 0.4]) {
    scene.setDetailView(createView(TEST_RECT, scale));
    scene.rasterize(Infinity);
  }
  expect(getCacheScale(scene.exportCache('left'))).toBe(0.9);
});

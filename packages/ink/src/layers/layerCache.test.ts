import { expect, test } from 'vitest';
import { captureScene, hashPixels, renderStrokes, showStrokes } from '../../test/pixels';
import { skia } from '../../test/skia';
import { createDashes, createStroke, getFigureEight, groupByZone } from '../../test/strokes';
import { createPictureRenderer } from '../scene/createPictureRenderer';
import { createScene } from '../scene/createScene';
import { getCacheScale } from './layerCache';

const strokes = [createStroke(getFigureEight(256, 256), { brush: 'airbrush', color: '#2563EB' }), ...createDashes(600)];
const sourceScene = createScene(skia);
showStrokes(sourceScene, strokes);
const cache = sourceScene.exportCache('left');

function openScene(currentStrokes, scale = 1) {
  const scene = createScene(skia, scale);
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
  ['has the 32-bit header of version 1', strokes, new Uint8Array(new Uint32Array(51).with(0, 1).buffer)],
])('a cache that %s is refused', (_, currentStrokes, bytes) => {
  expect(openScene(currentStrokes).importCache('left', bytes)).toBe(0);
});

test('a cache of another scale is refused', () => {
  expect(openScene(strokes, 0.9999).importCache('left', cache)).toBe(0);
});

test('a picture renderer accepts a cache at the scale that it names', () => {
  const scene = openScene(strokes, 0.3771);
  scene.rasterize(Infinity);
  const bytes = scene.exportCache('left');
  const renderer = createPictureRenderer(skia, 0.15, getCacheScale(bytes));
  renderer.setStrokes(groupByZone(strokes), []);
  expect(renderer.importCache('left', bytes)).toBeGreaterThan(0);
});

test('a zone that is being baked has no cache', () => {
  expect(openScene(strokes).exportCache('left')).toBeUndefined();
});

import fc from 'fast-check';
import { expect, test } from 'vitest';
import { captureScene, hashPixels, renderStrokes, showStrokes } from '../../test/pixels';
import { skia } from '../../test/skia';
import { createDashes, createStroke, getFigureEight, getStrokeArbitrary, groupByZone } from '../../test/strokes';
import { createScene } from '../scene/createScene';

test('any series of undos, redos and insertions, interrupted at any point, ends as a fresh load', () => {
  const editArbitrary = fc.record({
    depth: fc.oneof(fc.nat(3), fc.nat(120)),
    removedCount: fc.nat(40),
    inserted: fc.array(getStrokeArbitrary(156, 156), { maxLength: 2 }),
    sliceCount: fc.oneof(fc.nat(8), fc.nat(300)),
  });
  const property = fc.property(fc.array(editArbitrary, { minLength: 1, maxLength: 8 }), (edits) => {
    const scene = createScene(skia);
    const strokes = createDashes(200);
    showStrokes(scene, strokes);
    for (const { depth, removedCount, inserted, sliceCount } of edits) {
      strokes.splice(Math.max(0, strokes.length - depth), removedCount, ...inserted);
      scene.setStrokes(groupByZone(strokes), []);
      for (let slice = 0; slice < sliceCount; slice++) scene.rasterize(0);
    }
    scene.rasterize(Infinity);
    expect(hashPixels(captureScene(scene))).toBe(hashPixels(renderStrokes(strokes)));
    scene.dispose();
  });
  fc.assert(property, { seed: 1, numRuns: 40 });
});

test('a stored part of a stroke is replaced when the rest arrives', () => {
  const scene = createScene(skia);
  const stroke = createStroke(getFigureEight(256, 256), { brush: 'airbrush' });
  showStrokes(scene, [{ ...stroke, points: stroke.points.slice(0, 30) }]);
  showStrokes(scene, [stroke]);
  expect(hashPixels(captureScene(scene))).toBe(hashPixels(renderStrokes([stroke])));
});

test('the old picture stays until an undo is fully repainted', () => {
  const scene = createScene(skia);
  const strokes = createDashes(40);
  showStrokes(scene, strokes);
  scene.setStrokes(groupByZone(strokes.slice(1)), []);
  expect(scene.rasterize(0)).toBe(true);
  expect(hashPixels(captureScene(scene))).toBe(hashPixels(renderStrokes(strokes)));
});

test('progress rises from 0 to 1 as a room is baked in slices', () => {
  const scene = createScene(skia);
  scene.setStrokes(groupByZone(createDashes(4)), []);
  const progress = [scene.getProgress()];
  for (let hasWork = true; hasWork; progress.push(scene.getProgress())) hasWork = scene.rasterize(0);
  expect(progress).toEqual([0, 0.25, 0.5, 0.75, 1]);
});

import { BRUSHES, countPoints, VALUES_PER_POINT } from '@halfsies/shared';
import fc from 'fast-check';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { captureScene, hashPixels, renderStrokes, showStrokes } from '../../test/pixels';
import { skia } from '../../test/skia';
import { createDashes, createStroke, getFigureEight, getStrokeArbitrary, groupByZone } from '../../test/strokes';
import { createScene } from '../scene/createScene';

const background = createDashes(30);
let scene;

beforeEach(() => {
  scene = createScene(skia);
});
afterEach(() => scene.dispose());

function getPrefix(stroke, pointCount) {
  return { ...stroke, points: stroke.points.slice(0, pointCount * VALUES_PER_POINT) };
}

function expectSceneToShow(strokes) {
  expect(hashPixels(captureScene(scene))).toBe(hashPixels(renderStrokes(strokes)));
}

test.each(BRUSHES)('a live %s stroke has the pixels of a fresh load, however it grew or shrank', (brush) => {
  const property = fc.property(getStrokeArbitrary(156, 156), fc.array(fc.nat(), { minLength: 3 }), (shape, cuts) => {
    const prefixes = cuts.map((cut) => getPrefix({ ...shape, brush }, 1 + (cut % countPoints(shape.points))));
    for (const prefix of prefixes) showStrokes(scene, background, [prefix]);
    expectSceneToShow([...background, prefixes.at(-1)]);
  });
  fc.assert(property, { seed: 1, numRuns: 10 });
});

test.each(BRUSHES)('a %s stroke that grows in place, point by point, has the pixels of a fresh load', (brush) => {
  const stroke = createStroke(getFigureEight(256, 256), { brush });
  const live = { ...stroke, points: [] };
  while (live.points.length < stroke.points.length) {
    live.points.push(...stroke.points.slice(live.points.length, live.points.length + VALUES_PER_POINT));
    showStrokes(scene, background, [live]);
  }
  expectSceneToShow([...background, stroke]);
});

test('no frame changes while a lifted stroke is baked in slices', () => {
  const stroke = createStroke(getFigureEight(256, 256, 120), { brush: 'highlighter' });
  showStrokes(scene, background, [stroke]);
  const frameHashes = [hashPixels(captureScene(scene))];
  scene.setStrokes(groupByZone([...background, stroke]), []);
  for (let hasWork = true; hasWork; frameHashes.push(hashPixels(captureScene(scene)))) hasWork = scene.rasterize(0);
  expect(frameHashes.length).toBeGreaterThan(3);
  expect(new Set(frameHashes).size).toBe(1);
});

test('a cancelled stroke leaves no ink', () => {
  showStrokes(scene, background, [createStroke(getFigureEight(256, 256), { brush: 'neon' })]);
  showStrokes(scene, background);
  expectSceneToShow(background);
});

test('several live strokes in a zone stack in order', () => {
  const lower = createStroke(getFigureEight(256, 256), { color: '#E02D3C' });
  const upper = createStroke(getFigureEight(270, 240), { brush: 'eraser' });
  for (const pointCount of [5, 30, 55]) {
    showStrokes(scene, background, [getPrefix(lower, pointCount), getPrefix(upper, pointCount)]);
  }
  expectSceneToShow([...background, lower, upper]);
});

test('an undo shows through a live stroke', () => {
  const live = createStroke(getFigureEight(256, 256), { brush: 'highlighter' });
  showStrokes(scene, [createStroke(getFigureEight(250, 250))], [live]);
  showStrokes(scene, [], [live]);
  expectSceneToShow([live]);
});

import { BRUSHES, VALUES_PER_POINT } from '@halfsies/shared';
import { expect, test } from 'vitest';
import { captureScene, createView, showStrokes, TEST_RECT } from '../../test/pixels';
import { spyOnSkia } from '../../test/spyOnSkia';
import { createDashes, createStroke, getFigureEight } from '../../test/strokes';
import { composeOnCanvas } from '../raster/composeOnCanvas';
import { renderPixels } from '../raster/surfaces';
import { createPictureRenderer } from './createPictureRenderer';
import { createScene } from './createScene';
import { drawBrushPreview } from './drawBrushPreview';

const strokeOfEachBrush = BRUSHES.map((brush) => createStroke(getFigureEight(256, 256), { brush }));

/** Counts the Skia calls of 60 frames that each add a point to a spray stroke of `initialPointCount` points. */
function countDrawingCalls(strokeCount, initialPointCount) {
  const { skia, countCalls } = spyOnSkia();
  const scene = createScene(skia);
  const canvas = skia.PictureRecorder().beginRecording();
  const finished = createDashes(strokeCount);
  const stroke = createStroke(getFigureEight(256, 256, initialPointCount + 60), { brush: 'spray' });
  function drawFrame(pointCount) {
    showStrokes(scene, finished, [{ ...stroke, points: stroke.points.slice(0, pointCount * VALUES_PER_POINT) }]);
    composeOnCanvas(skia, canvas, (compositor) => scene.draw(compositor, { view: createView(TEST_RECT) }));
  }
  drawFrame(initialPointCount);
  return countCalls(() => {
    for (let frame = 1; frame <= 60; frame++) drawFrame(initialPointCount + frame);
  });
}

test('frames make as many Skia calls over 5,000 strokes as over 50', () => {
  expect(countDrawingCalls(5000, 1)).toBe(countDrawingCalls(50, 1));
});

test('frames make about as many Skia calls a minute into a stroke as at its start', () => {
  expect(countDrawingCalls(50, 3600)).toBeLessThan(1.2 * countDrawingCalls(50, 1));
});

test('each of 50 undos in a row repaints a small part of the room', () => {
  const { skia, countCalls } = spyOnSkia();
  const scene = createScene(skia);
  const strokes = createDashes(3000);
  const loadCallCount = countCalls(() => showStrokes(scene, strokes));
  for (let undoCount = 1; undoCount <= 50; undoCount++) {
    expect(countCalls(() => showStrokes(scene, strokes.slice(0, -undoCount)))).toBeLessThan(loadCallCount / 10);
  }
});

test('a scene disposes of every Skia object that it made', () => {
  const { skia, undisposedObjects } = spyOnSkia();
  const scene = createScene(skia);
  const strokes = [...strokeOfEachBrush, ...createDashes(400)];
  scene.setDetailView(createView(TEST_RECT, 1.5));
  for (let count = 0; count <= strokes.length; count += 5) showStrokes(scene, strokes.slice(0, count));
  scene.exportCache('left');
  showStrokes(scene, strokes.slice(10, -100), strokeOfEachBrush);
  captureScene(scene, { grid: { type: 'dot', spacing: 16 } });
  scene.setDetailView(createView(TEST_RECT, 2));
  scene.rasterize(0);
  expect(undisposedObjects.size).toBeGreaterThan(0);
  scene.dispose();
  expect(undisposedObjects.size).toBe(0);
});

test('a picture renderer that is stopped within a stroke disposes of every Skia object that it made', () => {
  const { skia, undisposedObjects } = spyOnSkia();
  const renderer = createPictureRenderer(skia, 0.5);
  renderer.setStrokes({ left: [createStroke(getFigureEight(256, 256), { brush: 'neon' })], right: [] }, []);
  expect(renderer.rasterize(0)).toBe(true);
  renderer.readPixels();
  renderer.dispose();
  expect(undisposedObjects.size).toBe(0);
});

test('a brush preview disposes of every Skia object that it made', () => {
  const { skia, undisposedObjects } = spyOnSkia();
  const size = { width: 140, height: 40 };
  for (const brush of BRUSHES) {
    renderPixels(skia, size, (canvas) => drawBrushPreview(skia, canvas, { brush, color: '#F0436E', ...size }));
  }
  expect(undisposedObjects.size).toBe(0);
});

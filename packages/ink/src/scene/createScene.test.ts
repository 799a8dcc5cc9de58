import { CANVAS_RECT } from '@halfsies/shared';
import fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import {
  captureScene,
  countColors,
  createView,
  getColor,
  getInkOpacity,
  hashPixels,
  renderStrokes,
  showStrokes,
} from '../../test/pixels';
import { skia } from '../../test/skia';
import { createStroke, getFigureEight, getStrokeArbitrary } from '../../test/strokes';
import { createScene } from './createScene';
import { NEON_GROUND_COLOR, PAPER_COLOR } from './ground';

const distantNeon = createStroke([[900, 1300]], { brush: 'neon' });
let scene;

beforeEach(() => {
  scene = createScene(skia);
});
afterEach(() => scene.dispose());

test('no stroke changes a pixel beyond the divider', () => {
  const partnerStroke = createStroke(
    [
      [1000, 50],
      [1000, 150],
    ],
    { zone: 'right', size: 40 },
  );
  const rect = { x: 1000, y: 0, width: 120, height: 300 };
  const expectedHash = hashPixels(renderStrokes([partnerStroke], rect));
  const property = fc.property(getStrokeArbitrary(800, 0), (stroke) => {
    const edgeTap = createStroke([[999, 100]], { brush: stroke.brush, size: 64 });
    expect(hashPixels(renderStrokes([partnerStroke, stroke, edgeTap], rect))).toBe(expectedHash);
  });
  fc.assert(property, { seed: 1, numRuns: 50 });
});

describe('ground', () => {
  test.each([
    ['finished', [distantNeon], []],
    ['live', [], [distantNeon]],
  ])('a %s neon stroke darkens its own zone only', (_, finished, live) => {
    showStrokes(scene, finished, live);
    expect([scene.getColorAt(999, 0), scene.getColorAt(1000, 0)]).toEqual([NEON_GROUND_COLOR, PAPER_COLOR]);
  });

  test('undoing the only neon stroke restores the paper', () => {
    showStrokes(scene, [distantNeon]);
    showStrokes(scene, []);
    expect(scene.getColorAt(0, 0)).toBe(PAPER_COLOR);
  });

  test('a vacant zone is tinted', () => {
    expect(getColor(captureScene(scene, { vacantZone: 'left' }), 0, 0)).toBe('#ECE7F6');
  });
});

test('getColorAt returns the ink at the nearest position on the canvas', () => {
  showStrokes(scene, [createStroke([[1999, 1399]], { zone: 'right', color: '#1a2b3c' })]);
  expect(scene.getColorAt(2500.5, 1400)).toBe('#1A2B3C');
});

describe.each([0.3771, 0.6365, 0.955])('a scene that is baked at scale %d', (scale) => {
  const fullWidthLines = [
    createStroke([
      [0, 700],
      [999, 700],
    ]),
    createStroke(
      [
        [1000, 700],
        [1999, 700],
      ],
      { zone: 'right' },
    ),
  ];

  beforeEach(() => {
    scene.dispose();
    scene = createScene(skia, scale);
  });

  test('has no seam between tiles, at the divider or at the edges', () => {
    showStrokes(scene, fullWidthLines);
    const picture = captureScene(scene, { view: createView(CANVAS_RECT, scale) });
    const row = Array.from({ length: picture.width }, (_, x) => getColor(picture, x, Math.round(700 * scale)));
    expect(new Set(row)).toEqual(new Set(['#000000']));
  });

  test('gives getColorAt the exact color of a thin line', () => {
    showStrokes(scene, [
      createStroke(
        [
          [90, 100],
          [110, 100],
        ],
        { size: 1, color: '#1a2b3c' },
      ),
    ]);
    expect(scene.getColorAt(100, 100.5)).toBe('#1A2B3C');
  });
});

describe('grid', () => {
  const rect = { x: 0, y: 0, width: 100, height: 100 };

  describe.each(['square', 'dot', 'isometric'])('%s', (type) => {
    test.each([0.2, 1, 4])('shows on both grounds at scale %d', (pixelScale) => {
      for (const strokes of [[], [distantNeon]]) {
        showStrokes(scene, strokes);
        const { data } = captureScene(scene, { view: createView(rect, pixelScale), grid: { type, spacing: 16 } });
        const levels = new Set(data.filter((_, index) => index % 4 === 1));
        expect(Math.max(...levels) - Math.min(...levels)).toBeGreaterThan(18);
      }
    });
  });

  test.each([16, 24, 32])('has lines %i pixels apart', (spacing) => {
    const picture = captureScene(scene, { view: createView(rect), grid: { type: 'square', spacing } });
    const hasLine = [1, 1.5, 2, 2.5, 3].map((cellCount) => getColor(picture, cellCount * spacing, 8) !== PAPER_COLOR);
    expect(hasLine).toEqual([true, false, true, false, true]);
  });

  test('shows with the ground half-way through an erase', () => {
    const options = { view: createView(rect), grid: { type: 'square', spacing: 16 } };
    showStrokes(scene, [distantNeon]);
    const expectedHash = hashPixels(captureScene(scene, options));
    showStrokes(
      scene,
      [distantNeon, createStroke([[48, 48]])],
      [createStroke([[48, 48]], { brush: 'eraser', size: 64 })],
    );
    expect(hashPixels(captureScene(scene, options))).toBe(expectedHash);
  });
});

describe('zoom', () => {
  const view = createView({ x: 80, y: 80, width: 40, height: 40 }, 6);
  const dot = createStroke([[100, 100]]);

  function countEdgePixels() {
    const picture = captureScene(scene, { view });
    const row = Array.from({ length: picture.width }, (_, x) => getInkOpacity(picture, x, 123));
    return row.filter((opacity) => opacity > 0.05 && opacity < 0.95).length;
  }

  test('the detail view is redrawn with sharp edges', () => {
    showStrokes(scene, [dot]);
    expect(countEdgePixels()).toBeGreaterThan(10);
    scene.setDetailView(view);
    scene.rasterize(Infinity);
    expect(countEdgePixels()).toBeLessThanOrEqual(2);
    expect(getInkOpacity(captureScene(scene, { view }), 123, 123)).toBe(1);
  });

  test('the detail view follows an undo', () => {
    scene.setDetailView(view);
    showStrokes(scene, [dot]);
    showStrokes(scene, []);
    expect(countColors(captureScene(scene, { view }))).toBe(1);
  });

  test('a pan beyond the detail view shows translucent ink exactly once on both sides of its edge', () => {
    scene.setDetailView(view);
    showStrokes(scene, [createStroke(getFigureEight(120, 100), { brush: 'highlighter', size: 64 })]);
    const picture = captureScene(scene, { view: createView({ ...view.rect, x: 100 }, 6) });
    for (const x of [60, 119, 120, 180]) expect(getInkOpacity(picture, x, 120)).toBeCloseTo(0.35, 2);
  });
});

import { CANVAS_RECT, ZONE_RECTS, ZONES } from '@halfsies/shared';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getRectCenter, intersectRects } from '../geometry/rect';
import { toCanvasPoint } from '../geometry/transform';
import { applyViewStep, computeViewport } from './viewport';

const PORTRAIT_STAGE = { width: 390, height: 640 };
const LANDSCAPE_STAGE = { width: 844, height: 282 };

function moveView(choice, step) {
  const { transform } = computeViewport(PORTRAIT_STAGE, 'left', choice);
  return computeViewport(PORTRAIT_STAGE, 'left', applyViewStep(PORTRAIT_STAGE, transform, step));
}

describe('viewport', () => {
  const zoomedChoice = { scale: 1, center: { x: 600, y: 700 } };
  const point = { x: 100, y: 400 };

  it('shows all of the own zone in "My half" on any stage', () => {
    const length = fc.integer({ min: 200, max: 2000 });
    const property = fc.property(length, length, fc.constantFrom(...ZONES), (width, height, zone) => {
      const { visibleRect } = computeViewport({ width, height }, zone, 'half');
      const visibleZone = intersectRects(visibleRect, ZONE_RECTS[zone]);

      expect(visibleZone.width * visibleZone.height).toBeCloseTo(1000 * 1400);
    });
    fc.assert(property, { seed: 1 });
  });

  it('opens a wide stage on the whole canvas', () => {
    expect(computeViewport(LANDSCAPE_STAGE, 'left', 'half')).toMatchObject({ visibleRect: CANVAS_RECT, split: null });
  });

  it('keeps the canvas point under the fingers through a pinch', () => {
    const before = toCanvasPoint(point, computeViewport(PORTRAIT_STAGE, 'left', zoomedChoice).transform);
    const to = { x: 150, y: 350 };

    const { transform } = moveView(zoomedChoice, { from: point, to, zoomFactor: 2 });

    expect(toCanvasPoint(to, transform)).toEqual(before);
  });

  it('stops a pan at the edge of the canvas', () => {
    const { transform } = moveView(zoomedChoice, { from: point, to: { x: 9000, y: 400 }, zoomFactor: 1 });

    expect(transform.offsetX).toBe(8);
  });

  it('ends a zoom out on the whole canvas', () => {
    expect(moveView(zoomedChoice, { from: point, to: point, zoomFactor: 0.01 }).visibleRect).toEqual(CANVAS_RECT);
  });

  it('keeps the centre of a zoomed view on rotation', () => {
    const { visibleRect } = computeViewport(LANDSCAPE_STAGE, 'left', zoomedChoice);

    expect(getRectCenter(visibleRect)).toEqual({ x: expect.closeTo(600), y: expect.closeTo(700) });
  });
});

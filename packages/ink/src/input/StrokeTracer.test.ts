import { ZONE_RECTS } from '@halfsies/shared';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { StrokeTracer } from './StrokeTracer';

/** Samples this far apart pass the stabilizer unchanged. */
const SLOW_INTERVAL_MS = 10_000;

function traceTouch(path, { intervalMs = SLOW_INTERVAL_MS, ending = 'finish', bounds = ZONE_RECTS.left } = {}) {
  const strokes = [];
  const beginStroke = (x, y) => {
    const stroke = { points: [[Math.round(x), Math.round(y)]], status: 'drawing' };
    strokes.push(stroke);
    return {
      addPoint: (pointX, pointY) => stroke.points.push([Math.round(pointX), Math.round(pointY)]),
      finish: () => (stroke.status = 'finished'),
      cancel: () => (stroke.status = 'cancelled'),
    };
  };
  const samples = path.map(([x, y], index) => ({ x, y, time: index * intervalMs }));
  const tracer = new StrokeTracer({ bounds, level: 'high', beginStroke }, samples[0]);
  samples.slice(1).forEach((sample) => tracer.addSample(sample));
  if (ending === 'finish') tracer.finish(samples.at(-1));
  if (ending === 'cancel') tracer.cancel();
  return strokes;
}

// prettier-ignore
describe('StrokeTracer', () => {
  it('turns a tap into a stroke of one point', () => {
    expect(traceTouch([[10, 20]])).toEqual([{ points: [[10, 20]], status: 'finished' }]);
  });

  it('ends the line where the touch lifts', () => {
    const [stroke] = traceTouch([[100, 100], [500, 100]], { intervalMs: 16 });

    expect(stroke.points.at(-1)).toEqual([500, 100]);
  });

  it('catches up with a resting touch', () => {
    const [stroke] = traceTouch([[100, 100], ...Array(60).fill([500, 100])], { intervalMs: 16, ending: 'none' });

    expect(stroke.points.at(-1)[0]).toBeGreaterThanOrEqual(498);
  });

  it('stops at the divider and adds nothing along it', () => {
    const [stroke] = traceTouch([[900, 100], [1100, 300], [1100, 900]]);

    expect(stroke.points).toEqual([[900, 100], [1000, 200]]);
  });

  it('resumes in a new stroke where the touch returns', () => {
    const strokes = traceTouch([[900, 100], [1100, 100], [1100, 900], [900, 900]]);

    expect(strokes).toEqual([
      { points: [[900, 100], [1000, 100]], status: 'finished' },
      { points: [[1000, 900], [900, 900]], status: 'finished' },
    ]);
  });

  it('draws nothing for a touch that stays out of bounds', () => {
    expect(traceTouch([[1200, 100], [1500, 900]])).toEqual([]);
  });

  it('draws nothing while the zone is out of view', () => {
    const bounds = { x: 1300, y: 0, width: 0, height: 1400 };

    expect(traceTouch([[1400, 100], [1200, 100]], { bounds })).toEqual([]);
  });

  it('cancels a stroke after the touch has left the bounds', () => {
    const [stroke] = traceTouch([[900, 100], [1100, 100]], { ending: 'cancel' });

    expect(stroke.status).toBe('cancelled');
  });

  it('keeps every point within the bounds', () => {
    const coordinate = fc.integer({ min: -500, max: 2500 });
    const property = fc.property(fc.array(fc.tuple(coordinate, coordinate), { minLength: 1 }), (path) => {
      const points = traceTouch(path, { intervalMs: 16 }).flatMap((stroke) => stroke.points);

      expect(points.filter(([x, y]) => x < 0 || x > 1000 || y < 0 || y > 1400)).toEqual([]);
    });
    fc.assert(property, { seed: 1 });
  });
});

import { randomUUID } from 'node:crypto';
import { BRUSHES, PointEncoder, type StrokeContent } from '@halfsies/shared';
import fc from 'fast-check';
import type { ZoneStrokes } from '../src';

type Position = readonly [x: number, y: number];

export function createStroke(positions: readonly Position[], overrides: Partial<StrokeContent> = {}): StrokeContent {
  const encoder = new PointEncoder();
  positions.forEach(([x, y], index) => encoder.appendPoint(Math.round(x), Math.round(y), index * 16));
  const defaults = { zone: 'left', brush: 'marker', color: '#000000', size: 16, opacity: 1, seed: 1 } as const;
  return { ...defaults, id: randomUUID(), points: encoder.points, ...overrides };
}

/** A figure of eight, 200 by 100 pixels, that crosses itself at its center and repeats every 60 points. */
export function getFigureEight(centerX: number, centerY: number, pointCount = 55): Position[] {
  return Array.from({ length: pointCount }, (_, index) => {
    const angle = (index * Math.PI) / 30;
    return [centerX + 100 * Math.cos(angle), centerY + 50 * Math.sin(2 * angle)];
  });
}

/** Short marker strokes in many colors, spread over the four tiles at the top left. */
export function createDashes(count: number): StrokeContent[] {
  return Array.from({ length: count }, (_, index) => {
    const start = [20 + ((index * 137) % 440), 20 + ((index * 71) % 450)] as const;
    const color = `#${(0x100000 + ((index * 99991) % 0xefffff)).toString(16)}`;
    return createStroke([start, [start[0] + 30, start[1] + 10]], { color, size: 6 });
  });
}

export function groupByZone(strokes: readonly StrokeContent[]): ZoneStrokes {
  return { left: strokes.filter(({ zone }) => zone === 'left'), right: strokes.filter(({ zone }) => zone === 'right') };
}

/** Strokes of any brush that wander, in slow and fast steps, within a 200-pixel square of the left zone. */
export function getStrokeArbitrary(left: number, top: number): fc.Arbitrary<StrokeContent> {
  const step = fc.oneof(fc.integer({ min: -3, max: 3 }), fc.integer({ min: -60, max: 60 }));
  const reflect = (value: number) => Math.abs((Math.abs(value) % 398) - 199);
  return fc
    .record({
      brush: fc.constantFrom(...BRUSHES),
      color: fc.constantFrom('#E02D3C', '#2563EB', '#000000'),
      size: fc.integer({ min: 1, max: 64 }),
      seed: fc.maxSafeInteger(),
      steps: fc.array(fc.tuple(step, step), { minLength: 1, maxLength: 40, size: 'max' }),
    })
    .map(({ steps, ...style }) => {
      let x = 100;
      let y = 100;
      return createStroke(
        steps.map(([dx, dy]) => [left + reflect((x += dx)), top + reflect((y += dy))]),
        style,
      );
    });
}

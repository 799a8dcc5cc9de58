import { describe, expect, it } from 'vitest';
import { STABILIZER_LEVELS, stabilizeSample } from './stabilizer';

function traceCircle(level, sampleRate) {
  let position = { x: 300, y: 0, time: 0 };
  const positions = [];
  for (let index = 1; index <= sampleRate * 2; index++) {
    const angle = (index / sampleRate) * Math.PI;
    const input = { x: 300 * Math.cos(angle), y: 300 * Math.sin(angle), time: (index * 1000) / sampleRate };
    position = stabilizeSample(position, input, level);
    positions.push(position);
  }
  return positions;
}

describe('stabilizeSample', () => {
  it.each([
    ['low', 0.6],
    ['medium', 0.35],
    ['high', 0.15],
  ])('moves %s input by α = %d of the distance at 60 Hz', (level, alpha) => {
    const result = stabilizeSample({ x: 0, y: 0, time: 0 }, { x: 100, y: -200, time: 1000 / 60 }, level);

    expect(result.x).toBeCloseTo(100 * alpha);
    expect(result.y).toBeCloseTo(-200 * alpha);
  });

  it.each(STABILIZER_LEVELS)('draws nearly the same %s line at 60, 120 and 240 Hz', (level) => {
    const reference = traceCircle(level, 240);
    const measureDistance = ({ x, y }) => Math.min(...reference.map((point) => Math.hypot(point.x - x, point.y - y)));
    const others = [60, 120].flatMap((sampleRate) => traceCircle(level, sampleRate).slice(0, -1));

    expect(Math.max(...others.map(measureDistance))).toBeLessThan(2.5);
  });
});

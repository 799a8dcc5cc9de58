import { forEachSample } from '../geometry/chunks';
import { getRandom } from '../geometry/random';
import type { BrushDefinition } from './types';

const BURSTS_PER_RADIUS = 3;
/** The share of the swept area that one pass covers. */
const COVERAGE = 0.26;

const getRadius = (size: number) => 5 + size * 1.1;

export const spray: BrushDefinition = {
  opacity: 1,
  getRadius,
  getMarks(chunk, { color, size, seed }) {
    const width = 1.4 + Math.sqrt(size) * 0.2;
    const radius = getRadius(size) - width / 2;
    const spacing = radius / BURSTS_PER_RADIUS;
    const burstSize = Math.ceil((COVERAGE * 2 * radius * spacing) / (width * width));
    const coarse: number[] = [];
    const fine: number[] = [];

    forEachSample(chunk, spacing, (x, y, burstIndex) => {
      const burstSeed = getRandom(seed, burstIndex) * 2 ** 32;
      // The first burst is denser, so that a tap leaves a full spot.
      const speckCount = burstSize * (burstIndex === 0 ? 4 : 2);
      for (let index = 0; index < speckCount; index++) {
        // Each offset is the sum of two random bytes, which thins the spray out toward its edge.
        const bits = getRandom(burstSeed, index) * 2 ** 32;
        const offsetX = ((bits & 255) + ((bits >>> 8) & 255)) / 255 - 1;
        const offsetY = (((bits >>> 16) & 255) + (bits >>> 24)) / 255 - 1;
        if (offsetX * offsetX + offsetY * offsetY > 1) continue;
        (index % 3 === 0 ? coarse : fine).push(x + offsetX * radius, y + offsetY * radius);
      }
    });
    return [
      { shape: 'specks', coordinates: coarse, width, color },
      { shape: 'specks', coordinates: fine, width: width * 0.6, color },
    ];
  },
};

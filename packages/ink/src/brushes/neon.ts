import { getSamples, type Chunk } from '../geometry/chunks';
import type { BrushDefinition, Mark } from './types';

const CORE_COLOR = '#FFFFFF';
const DABS_PER_RADIUS = 3;

const getRadius = (size: number) => 8 + size * 1.4;

function getGlow(chunk: Chunk, color: string, radius: number, opacity: number): Mark {
  const coordinates = getSamples(chunk, radius / DABS_PER_RADIUS);
  if (!chunk.next) coordinates.push(...chunk.polyline.slice(-2));
  return { shape: 'dabs', coordinates, width: 2 * radius, color, opacity };
}

/** A faint halo and a bright glow. The core is an overlay, so neither covers it where the stroke crosses itself. */
export const neon: BrushDefinition = {
  opacity: 1,
  getRadius,
  getMarks: (chunk, { color, size }) => [
    getGlow(chunk, color, getRadius(size), 0.2),
    getGlow(chunk, color, 3 + size * 0.55, 0.7),
  ],
  getOverlayMarks: ({ polyline }, { size }) => [
    { shape: 'line', coordinates: polyline, width: 1.1 + size * 0.34, color: CORE_COLOR },
  ],
};

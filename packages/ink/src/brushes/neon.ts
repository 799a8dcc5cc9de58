import { getSamples } from '../geometry/chunks';
import type { BrushDefinition } from './types';

const CORE_COLOR = '#FFFFFF';
const GLOW_DAB_OPACITY = 0.26;
const GLOW_DABS_PER_RADIUS = 3.5;

const getRadius = (size: number) => 7 + size * 1.35;

/** The core is an overlay, so the glow never covers it where the stroke crosses itself. */
export const neon: BrushDefinition = {
  opacity: 1,
  getRadius,
  getMarks(chunk, { color, size }) {
    const radius = getRadius(size);
    const glow = getSamples(chunk, radius / GLOW_DABS_PER_RADIUS);
    // An end has dabs on one side only; an extra one keeps it as bright as the middle.
    if (chunk.startDistance === 0) glow.push(...chunk.polyline.slice(0, 2));
    if (!chunk.next) glow.push(...chunk.polyline.slice(-2));
    return [
      { shape: 'dabs', coordinates: glow, width: 2 * radius, color, opacity: GLOW_DAB_OPACITY },
      { shape: 'line', coordinates: chunk.polyline, width: 2 + size * 0.72, color },
    ];
  },
  getOverlayMarks: ({ polyline }, { size }) => [
    { shape: 'line', coordinates: polyline, width: 0.9 + size * 0.38, color: CORE_COLOR },
  ],
};
